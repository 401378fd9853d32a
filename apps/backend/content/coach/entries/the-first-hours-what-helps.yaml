- id: flare-first-steps
  question: What should I do when a flare starts?
  answer: >-
    Check for warning signs first. Fever, chills, feeling sick or worsening pain needs urgent care.


    Otherwise, start your agreed flare medicine now, exactly as prescribed. If you have none, call a
    doctor or pharmacist today. Rest and raise the joint. Use a wrapped cold pack for up to 20
    minutes at a time. Drink water unless you have a fluid limit, and skip alcohol.


    Keep taking any daily uric acid medicine, but stop it and get help right away for a rash or
    allergy signs. Call your doctor if this is your first flare, or if the medicine hasn’t started
    to help within 2 days.
  lessonId: the-first-hours-what-helps
  keywords:
    - having a flare
    - flare right now
    - what to do
    - first aid
    - stop a flare
  phrasings:
    - im having a gout attack what do i do
    - help my gout is flaring right now
    - flare just started
    - gout first aid
    - woke up with an attack what now
    - how to stop a flare in its tracks
    - gout pain right now what can I do
    - what works for you in an attack
    - how do I deal with a flare at home
    - I feel an attack coming on, what should I do
    - first ever flare, what do I do
    - I can feel a flare starting in my toe, can I head it off
    - gout just came on, what are the first steps
    - woke up at 3 am with gout, what should I do
    - best thing to do at the first sign of an attack
    - having my worst attack ever right now
    - my first attack, any tips
    - what should I do during a gout attack
    - dos and don'ts in a flare
    - my toe is flaring again
    - my foot has flared up today
    - gout attack right now, help
    - I feel a flare coming, what do I do
    - woke up with gout this morning, what now
    - how to stop an attack in its tracks
    - first thing to do when gout hits
    - can I head off a flare at the first twinge
    - having my first attack and need advice
    - how to cope with an acute attack at home
    - what to do during a gout attack
    - my toe is starting to go, how do I stop the flare
    - what can I do at home for a gout attack
    - self care for a flare
    - gout has just kicked off, what should I do
    - can you abort a gout attack
- id: flare-treatment
  question: How is a flare treated?
  answer: >-
    Start your agreed medicine early: an anti-inflammatory painkiller (such as naproxen), colchicine
    or a steroid. None is best for everyone, so the choice depends on your health. Ask a pharmacist
    before reusing an old prescription. Rest, raise and cool the joint.


    If the medicine hasn’t helped within 2 days, call your doctor instead of taking extra. They may
    switch or combine medicines, or give a steroid shot.


    Keep taking any daily uric acid medicine, but stop it and get help right away for a rash or
    allergy signs. Get urgent care for fever, chills, feeling sick or worsening pain. Afterward,
    book a visit about prevention.
  lessonId: the-first-hours-what-helps
  keywords:
    - flare treatment
    - treat attack
    - take for flare
    - flare medicine
    - prescribe
  phrasings:
    - what can i take for a gout attack
    - treatment for acute gout
    - what do doctors prescribe for a flare up
    - medicine for gout pain
    - which drugs treat an attack
    - what to take for gout
    - what can I take for the pain during an attack
    - which medication is used for an acute attack
    - how do you treat a gout flare up
    - what is the first line treatment for a flare
    - what do I take when gout flares
    - what's normally prescribed when you have an attack
    - what are my options for treating a flare
    - what do doctors give for a gout attack
    - medicines used for acute gout
    - what should I take for a flare
    - standard therapy for a gout episode
    - which drugs bring down gout inflammation
    - what can be prescribed when gout flares
    - options for treating an attack
    - how do you treat a gout attack
    - what medication is used for a flare
    - treatment of acute gout
    - what will the doctor prescribe for my attack
    - which tablets stop a gout attack
    - what do you take when gout strikes
- id: fast-pain-relief
  question: What is the fastest way to ease gout pain?
  answer: >-
    Take your agreed flare medicine now, exactly as prescribed and never extra. That is usually an
    anti-inflammatory painkiller, colchicine or a steroid, and it should start to help within 2
    days. Meanwhile, rest and raise the joint, and keep bedding off it. Use a wrapped cold pack for
    up to 20 minutes at a time.


    If you have no medicine, or yours isn’t enough, call your doctor, an after-hours line or a
    pharmacist today. They may suggest acetaminophen (Tylenol) or a steroid shot. Ask before using
    ibuprofen or naproxen, which aren’t safe for everyone.


    Get urgent care for fever, chills, feeling sick or worsening pain.
  lessonId: the-first-hours-what-helps
  keywords:
    - pain relief
    - fast relief
    - ease pain
    - unbearable
    - reduce swelling
    - shorten flare
  phrasings:
    - how to get rid of gout pain fast
    - quick relief for gout
    - the pain is unbearable what helps
    - how do i bring the swelling down
    - need instant gout relief
    - how can i shorten an attack
    - my toe is on fire please help
    - in agony with gout, help
    - what helps gout pain
    - how to stop an attack quickly
    - how to cure gout fast
    - how to relieve gout pain at home
    - how do I get rid of an attack
    - how can I reduce gout swelling and inflammation
    - what can I do about the pain
    - how do I make the pain stop
    - how do I ease the pain in my toe
    - is there a quick fix for a flare
    - how can I get this cleared by tomorrow
    - how do I get back on my feet quickly
    - severe gout pain, need relief
    - how to speed up recovery from an attack
    - what helps the pain
    - in agony with gout, what helps
    - need this attack gone by tomorrow
    - best thing for gout pain
    - anything to calm a throbbing gouty toe
    - how to bring gout swelling down
    - how can I speed up recovery from a flare
    - desperate for relief from gout
    - what eases the pain of gout
    - gout pain management
    - how can I relieve gout pain
    - what is good for the pain of gout
    - quickest way to end a gout attack
    - can't stand this gout pain, what can I do
    - how to reduce swelling from gout
    - immediate relief for gout
    - how to make gout stop hurting
- id: ice-for-flare
  question: Should I put ice on a flare?
  answer: >-
    Yes, ice can ease the pain. Wrap a cold pack or frozen peas in a towel. Hold it on for up to 20
    minutes at a time. Use it along with your flare medicine, and rest and raise the joint.


    You may have heard that cold makes more crystals. They do form more easily at low temperatures
    in the lab, but in a small trial, people who added ice to their medicine had more pain relief.
    US and UK guidelines support ice, and that advice doesn’t extend to heat or foot soaks. It is a
    comfort measure, so it won’t clear the crystals.
  lessonId: the-first-hours-what-helps
  keywords:
    - ice
    - icing
    - cold pack
    - cold compress
    - frozen peas
  phrasings:
    - does icing help gout
    - how long can i keep a cold pack on
    - ice pack on my toe good or bad
    - frozen peas on gout
    - cold compress for an attack
    - is icing good or bad for gout
    - does cold make more crystals form in the joint
    - frozen peas on my gout
    - how long to keep a cold pack on a flare
- id: heat-for-flare
  question: Is heat or a foot soak good for a flare?
  answer: >-
    Choose cold over heat during a flare. Wrap a cold pack in a towel, and use it for up to 20
    minutes at a time. Take your agreed flare medicine too. Ask a pharmacist before trying heat or a
    soak.


    US and UK guidelines support ice, which eased pain in a small trial. That advice doesn’t extend
    to heating pads, hot baths or Epsom salts. I have no good evidence that they help or harm a
    flare, or that warming a joint dissolves its crystals.


    If you use a sauna or hot tub between flares, remember that dehydration is a possible trigger.
  lessonId: the-first-hours-what-helps
  keywords:
    - heat
    - heating pad
    - soak
    - epsom salt
    - hot bath
    - warm water
  phrasings:
    - ice or heat on a gouty foot
    - heat or ice for gout
    - can i use a heating pad on gout
    - epsom salt soak for an attack
    - hot bath during a flare
    - should i soak my foot in warm water
    - hot water bottle on my toe
    - does hot water relieve an attack
    - does heat make gout worse
    - hot water seems to ease my gout
    - is a warm bath ok in an attack
    - does warming the joint help dissolve crystals
    - sauna or hot tub with gout
    - heating pad on a gouty toe
- id: elevating-the-joint
  question: Does raising the joint help during a flare?
  answer: >-
    Yes, raising the joint is standard flare advice. Prop the leg or arm on pillows when you sit or
    lie down. Keep bedding and tight socks off it. Add a wrapped cold pack for up to 20 minutes at a
    time.


    I have no set height or number of hours, so go by comfort. Raising it doesn’t replace your flare
    medicine.


    Call your doctor if the medicine hasn’t started to help within 2 days, or if the flare lasts
    beyond about two weeks. Get urgent care if the pain keeps getting worse, or for fever, chills or
    feeling sick.
  lessonId: the-first-hours-what-helps
  keywords:
    - elevate
    - raise the joint
    - leg up
    - prop
    - position
  phrasings:
    - should i elevate my foot with gout
    - keep my leg up during an attack
    - prop foot on pillows
    - is elevation good for a flare
    - best position for a gouty foot
- id: walking-during-flare
  question: Should I walk on it or rest during a flare?
  answer: >-
    Rest the joint, and walk only as much as you need to. Don’t try to walk it off. Prop the foot on
    pillows, and skip tight shoes. Once the pain and swelling settle, build up slowly.


    If you can’t put weight on it, call your doctor today. Call too if your medicine hasn’t started
    to help within 2 days, or if walking still hurts after about two weeks. Get urgent care for
    fever, chills, feeling sick or worsening pain.
  lessonId: the-first-hours-what-helps
  keywords:
    - walk on it
    - rest the joint
    - stay off
    - crutches
    - put weight on
  phrasings:
    - can i walk with a gout attack
    - should i stay off my foot
    - is it ok to walk it off
    - cant put weight on my foot from gout
    - do i need crutches or a cane for a flare
    - does walking make an attack worse
    - does walking make a gout attack worse
    - stay off my foot or keep moving with gout
    - can I walk off a flare
    - will using the joint during an attack damage it
    - should I get crutches for gout
    - can't put weight on my foot with gout
- id: sleeping-during-flare
  question: How can I sleep during a flare?
  answer: >-
    Keep bedding off the joint, and prop the leg or arm on pillows. Leave the joint outside the
    covers, or lift them with a pillow. Skip tight socks. Before bed, use a wrapped cold pack for up
    to 20 minutes, and take it off before you sleep.


    Take your flare medicine exactly as prescribed, with no extra for the night. Don’t use alcohol
    to get to sleep, since it is a possible trigger. If pain still keeps you awake, ask a pharmacist
    or after-hours line whether you can add acetaminophen (Tylenol).


    Worsening pain, fever, chills or feeling sick needs urgent care, whatever the hour.
  lessonId: the-first-hours-what-helps
  keywords:
    - sleep with flare
    - bed sheet
    - blanket
    - bedding
    - comfortable in bed
  phrasings:
    - cant sleep because of gout pain
    - even the bed sheet hurts my toe
    - how to get comfortable in bed with gout
    - blanket touching my foot is agony
    - tips for getting through the night with an attack
    - can't sleep for the gout pain
    - best sleeping position with gout
    - even the sheet hurts my toe, how do I sleep
- id: massage-and-creams
  question: Do massage or creams help a flare?
  answer: >-
    Don’t rub or squeeze a flaring joint, because it needs rest and no pressure. Check with a
    pharmacist before using a cream or gel. Diclofenac (Voltaren) gel is an anti-inflammatory
    painkiller, so say if you also take ibuprofen or naproxen.


    Start your agreed flare medicine early. Use a wrapped cold pack for up to 20 minutes at a time.


    Creams, gels and cooling rubs are not among the usual flare treatments. I have no evidence that
    massage, cracking the joint or anything rubbed on the skin breaks up crystals. They clear
    slowly, with medicine that lowers uric acid.
  lessonId: the-first-hours-what-helps
  keywords:
    - massage
    - rub
    - cream
    - gel
    - topical
    - ointment
  phrasings:
    - should i massage a gout joint
    - can i rub the crystals out
    - is there a cream for gout
    - voltaren gel on my toe
    - topical ointment for an attack
    - icy hot or biofreeze for gout
- id: fluids-during-flare
  question: Should I drink more water during a flare?
  answer: >-
    Yes, drink plenty of water through the day. If your doctor has told you to limit fluids, stick
    to that limit. Skip alcohol.


    Start your agreed flare medicine too, and rest, raise and cool the joint. I have no set amount
    of water to give you, so keep a glass within reach and drink steadily.


    Water matters because dehydration is a possible trigger. But I have no evidence that extra water
    eases pain right away, shortens a flare or flushes out crystals, so it can’t replace your
    medicine. Call your doctor if that hasn’t started to help within 2 days.
  lessonId: the-first-hours-what-helps
  keywords:
    - water during flare
    - fluids
    - fluid restriction
    - drink while flaring
  phrasings:
    - does drinking water help an attack
    - what should i drink while flaring
    - will lots of fluids end a flare sooner
    - hydration during a gout attack
    - im on a fluid restriction and having a flare
- id: daily-medicine-during-flare
  question: Should I keep taking allopurinol during a flare?
  answer: >-
    Yes, keep taking allopurinol, febuxostat or another uric acid medicine through the flare. There
    is one exception. For a rash or allergy signs, stop it and get medical help right away. Don’t
    raise the amount.


    Take your agreed flare medicine alongside it, whether that is colchicine, an anti-inflammatory
    painkiller or a steroid. The daily medicine won’t ease today’s pain, but it prevents future
    flares by slowly clearing crystals.


    Advice can seem to conflict because guidelines differ on whether to start it during a flare,
    which is a separate question. If you were told to pause it, or have already stopped, ask your
    doctor what to do next.
  lessonId: the-first-hours-what-helps
  keywords:
    - allopurinol during flare
    - febuxostat during flare
    - keep taking
    - pause
    - continue
    - stop during attack
  phrasings:
    - do i stop allopurinol during an attack
    - take allo while flaring or pause it
    - continue febuxostat during a flare up
    - im on allopurinol and having gout should i skip it
    - is it ok to carry on with my daily tablet in an attack
    - can allopurinol be taken during an attack
    - should I take my uric acid medicine when I have a flare
    - will allopurinol make this attack worse if I keep taking it
    - having a flare, should I stop my allopurinol
    - is it safe to take allo while I have gout pain
    - my doctor said to stop allopurinol until the attack is over
    - foot is flaring, do I hold off the allo until it's over
    - should I leave off allopurinol in an attack or not
    - got a flare today, do I take my usual allopurinol
    - one doctor says stop allo in an attack and another says continue
    - when an attack comes, do I stop allo and switch to colchicine
    - do I carry on with febuxostat while I take colchicine for a flare
    - is it wrong to stop allopurinol in an attack
    - attack has started, do I pause the allo
    - stop or continue allopurinol while flaring
    - gp told me to come off allopurinol until the attack passes
    - do I stay on uloric through a flare
    - is it ok to take my usual allopurinol with gout pain
    - will carrying on with allo make this attack worse
    - allopurinol during an acute attack
    - should allopurinol be stopped during a gout attack
    - I am on allo and having a flare, do I keep taking it
    - can I take febuxostat during an attack
    - will allopurinol make a flare last longer if I continue
    - conflicting advice about staying on allo in an attack
    - do I swap allo for colchicine when I flare
- id: extra-allopurinol-for-flare
  question: Will allopurinol ease a flare, or should I take extra?
  answer: >-
    No. Allopurinol or febuxostat won’t ease a flare, so don’t take extra.


    If you already take one, keep taking your usual amount, unless you have a rash or allergy signs.
    Then stop it and get medical help right away. Already took extra? Call a pharmacist or doctor
    now.


    For the pain, use your agreed flare medicine, or call today if you have none. It should start to
    help within 2 days. Allopurinol is not a painkiller. It prevents future flares by slowly
    clearing crystals, and raising it too fast risks a serious skin reaction. After the flare, ask
    for a uric acid test and a review.
  lessonId: the-first-hours-what-helps
  keywords:
    - extra allopurinol
    - more allopurinol
    - double during flare
    - allopurinol for pain
  phrasings:
    - should i double my allopurinol when i get an attack
    - can i take more allo for the pain
    - take two allopurinol to end a flare sooner
    - increase my daily tablet during a flare
    - bump up my febuxostat while flaring
    - does allopurinol help an acute attack
    - will allopurinol take the pain away
    - is allopurinol a painkiller
    - does allopurinol work once an attack has started
    - can allopurinol treat a flare
    - does allopurinol give pain relief
    - will allo help the pain and swelling I have now
    - will a 300 mg allopurinol tablet ease the pain
    - does allopurinol relieve gout pain
    - should I up my allo while having an attack
    - will an additional allopurinol shift this flare
    - is allopurinol any use for an acute attack
- id: no-flare-medicine
  question: What if I have a flare and no medicine at home?
  answer: >-
    Call your doctor, an after-hours line or a pharmacist today. Get urgent care for fever, chills,
    feeling sick or worsening pain.


    Don’t borrow pills or take extra allopurinol. Ask before reusing an old prescription. Ask too
    before using store-bought ibuprofen or naproxen. They can be unsafe with kidney, heart or
    stomach problems, blood thinners or pregnancy. Never use them after an allergic reaction to a
    painkiller. A pharmacist may suggest acetaminophen (Tylenol) instead.


    Meanwhile, rest and raise the joint, and use a wrapped cold pack for up to 20 minutes at a time.
    Ask for medicine to keep at home for next time.
  lessonId: the-first-hours-what-helps
  keywords:
    - no medicine
    - ran out
    - weekend
    - borrow pills
    - nothing to take
  phrasings:
    - gout attack and no meds
    - ran out of colchicine and im flaring
    - its the weekend and i cant get a prescription
    - flare with nothing to take
    - can i borrow my friends gout pills
    - my pills have run out and my toe is flaring
- id: flare-medicine-not-helping
  question: What if my flare medicine isn’t helping?
  answer: >-
    Call your doctor if it hasn’t started to help within 2 days. Get urgent care now for worsening
    pain, fever, chills or feeling sick. An infected joint can look just like gout.


    Don’t take extra, combine medicines yourself or borrow pills. Keep resting, raising and cooling
    the joint.


    There are other options, because anti-inflammatory painkillers, colchicine and steroids all
    treat the inflammation itself. Your doctor may switch between them, combine two, give a steroid
    shot or check the diagnosis. Allopurinol won’t ease today’s pain. Call too if the flare comes
    straight back after a course ends, or lasts beyond about two weeks.
  lessonId: the-first-hours-what-helps
  keywords:
    - not helping
    - no better
    - colchicine not working
    - painkiller not working
    - nothing helps
  phrasings:
    - why is my gout not getting better
    - nothing touches this gout pain, any tips
    - colchicine isnt working
    - naproxen not touching the pain
    - took my meds for 3 days and the attack is no better
    - nothing is helping this flare
    - ibuprofen does nothing for my gout
    - prednisone not helping
    - still in pain after finishing my colchicine
    - tried colchicine and naproxen and it's still painful
    - what if steroids don't work for gout
    - why isn't my gout responding to medication
    - day 3 of treatment and the flare is just as bad
    - on anti-inflammatories and the attack is getting worse
    - tried everything for this flare and nothing works
    - the medicine only helps for a few hours
    - naproxen eases it but the flare won't go away
    - colchicine and allopurinol aren't working on this attack
    - what is stronger than ibuprofen for gout
    - colchicine has done nothing for this attack
    - tried naproxen and ice and the gout is no better
    - indomethacin no longer works for me
    - nothing touches this gout pain
    - finished the steroids and the flare is unchanged
    - tried everything for this attack
    - painkillers aren't shifting my gout, what next
    - three days of colchicine and I am still in pain
    - prednisone isn't working on my gout
    - ibuprofen does nothing for my attack
    - why is my flare not responding to treatment
    - naproxen not helping gout, what else can I do
    - gout pain no better after the tablets
- id: when-to-call-doctor
  question: When should I see a doctor about a flare?
  answer: >-
    Get urgent care now for fever, chills, feeling sick or pain that keeps getting worse. An
    infected joint can look just like gout.


    Call your doctor today if this is your first flare, or if you have no flare medicine. Call if
    your medicine hasn’t started to help within 2 days. Call too if the flare lasts beyond about two
    weeks or comes straight back. An after-hours line or pharmacist can advise on weekends.


    Otherwise, you can treat a familiar flare at home with your agreed plan. Even if it clears, book
    a visit afterward to test your uric acid and discuss prevention.
  lessonId: the-first-hours-what-helps
  keywords:
    - see a doctor
    - call the doctor
    - first attack
    - manage at home
  phrasings:
    - do i need to see a doctor for gout
    - should i call my gp about this attack
    - first ever gout attack do i need an appointment
    - can i manage a flare at home or go in
    - at what point do i phone the doctor
    - should I go to the doctor for gout
    - do I need to go to the doctor for gout
    - at what point should I call my gp about an attack
    - should I be seen for my first flare
- id: flare-kit
  question: How can I be ready for the next flare?
  answer: >-
    Agree on a plan with your doctor, and keep flare medicine at home so that you can start it at
    the first signs. Store it away from children, and check its date. Add written instructions on
    when to start and stop, an after-hours number and a cold pack.


    Take the medicine on trips. Check with a pharmacist whenever you add another medicine, even an
    antibiotic.


    The usual choices are an anti-inflammatory painkiller, colchicine or a steroid, depending on
    your health and other medicines. A kit only treats flares, so ask about preventing them by
    lowering uric acid too.
  lessonId: the-first-hours-what-helps
  keywords:
    - flare kit
    - rescue pack
    - keep at home
    - action plan
    - be ready
    - on hand
  phrasings:
    - should i keep gout medicine at home just in case
    - what goes in a gout flare kit
    - rescue pack for gout
    - pill in pocket approach
    - how do i make a flare action plan
    - should I keep some colchicine at home just in case
    - should I keep colchicine at home just in case
    - what should I have on hand for an attack
- id: flare-medicine-time-to-work
  question: How soon should prednisone or an NSAID start to help?
  answer: >-
    It should start to help within 2 days, whether it is prednisone, colchicine, or an NSAID such as
    naproxen or indomethacin. Take your medicine exactly as prescribed. Don’t take extra or add a
    second medicine to speed it up. Rest, raise and cool the joint while you wait.


    Call your doctor if it hasn’t helped within 2 days, since they may switch it or give a steroid
    shot. The whole flare can take from a few days to about two weeks to settle. Call too if the
    pain comes straight back when the course ends.


    Get urgent care for fever, chills, feeling sick or worsening pain.
  lessonId: the-first-hours-what-helps
  keywords:
    - prednisone kick in
    - naproxen kick in
    - how fast steroid
    - take effect
    - indomethacin time to work
  phrasings:
    - how fast does prednisone work for gout
    - when will naproxen kick in
    - how long until steroids help the attack
    - how quickly does indomethacin work
    - how long for flare meds to take effect
    - how long does naproxen take to work on gout
    - how long before prednisone helps
    - how fast does a steroid shot work
