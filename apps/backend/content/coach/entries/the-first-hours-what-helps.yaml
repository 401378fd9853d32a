- id: flare-first-steps
  question: What should I do when a flare starts?
  answer: >-
    Start the flare medicine you agreed on with your doctor, exactly as prescribed. Rest and raise
    the joint, and use a wrapped cold pack for up to 20 minutes at a time. Drink water unless you
    were told to limit fluids. Keep taking any daily uric acid medicine, but stop it and get help
    right away for a rash or allergy signs. Call your doctor if this is your first flare, or if the
    medicine hasn’t started to help within 2 days. Fever, chills, feeling sick or pain that keeps
    getting worse needs urgent care first.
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
    The usual choices are an anti-inflammatory painkiller (an NSAID), colchicine or a steroid. Your
    doctor picks the one that is safe for you, and guidelines say to start it as early as you can.
    Rest, raising the joint and a wrapped cold pack help alongside it. The medicine should start to
    help within 2 days. If it doesn’t, call your doctor instead of taking extra. Keep taking any
    daily uric acid medicine, but stop it and get help right away for a rash or allergy signs.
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
    Take your agreed flare medicine as early as you can, exactly as prescribed and never extra. The
    usual choices are an anti-inflammatory painkiller, colchicine or a steroid, and they should
    start to help within 2 days. Meanwhile, rest the joint, raise it on pillows and hold a wrapped
    cold pack on it for up to 20 minutes at a time. If you have no medicine, call your doctor, an
    after-hours line or a pharmacist today. Get urgent care for pain that keeps getting worse, a
    fever, chills or feeling sick.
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
    Ice can help with the pain. Wrap a cold pack or a bag of frozen peas in a towel, and hold it on
    the joint for up to 20 minutes at a time. US and UK guidelines support ice as an extra way to
    ease a flare. Use it along with your flare medicine, and rest and raise the joint too.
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
    Cold is the better choice. US and UK guidelines support ice for a flare, and that advice doesn’t
    extend to heat or foot soaks. Wrap a cold pack in a towel and use it for up to 20 minutes at a
    time, with the joint rested and raised. Use it along with the flare medicine you agreed on with
    your doctor.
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
    Yes, resting and raising the joint is standard advice for a flare. Prop the leg or arm on
    pillows, keep pressure off it, and don’t let bedding touch it. You can add a wrapped cold pack
    for up to 20 minutes at a time. These steps are for comfort, so use them along with the flare
    medicine you agreed on with your doctor.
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
    Rest the joint. Stay off a sore foot as much as you can, prop it on pillows and keep pressure
    away from the joint. Exercise can wait until the flare settles. Your flare medicine should start
    to help within 2 days, so call your doctor if it doesn’t. Get urgent care if the pain keeps
    getting worse, or if you have a fever or chills or feel sick.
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
    Keep bedding off the joint. Leave it outside the covers or lift them with a pillow, and prop the
    leg or arm up. Before you settle down, try a wrapped cold pack for up to 20 minutes. Take your
    flare medicine exactly as prescribed, and don’t take extra to get through the night. Pain that
    keeps getting worse, a fever, chills or feeling sick needs urgent care, whatever the hour.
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
    Flare advice is to keep pressure off the joint, so don’t rub or squeeze it. Creams and gels are
    not among the usual flare treatments, so check with a pharmacist before adding one to your other
    medicines. What guidelines do support is starting your agreed flare medicine early, and using a
    wrapped cold pack for up to 20 minutes at a time.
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
    Drink plenty of water through the day, unless your doctor has told you to limit fluids. In that
    case, stick to your limit. Keeping a glass within reach saves you trips on a sore foot. Water is
    one part of flare care, along with starting your agreed medicine early and resting, raising and
    cooling the joint.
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
    If you already take allopurinol or another medicine to lower uric acid, keep taking it as usual
    through the flare. There is one exception: if you have a rash or signs of an allergy, stop that
    medicine and get medical help right away. Your daily medicine won’t ease today’s pain, so use
    the flare medicine you agreed on with your doctor as well. Don’t raise the daily amount to fight
    the flare.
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
    No. Allopurinol won’t ease today’s pain, so don’t raise the amount. Its job is to prevent flares
    in the future. If you already take it, keep taking your usual amount, unless you have a rash or
    allergy signs. Then stop it and get medical help right away. For the flare itself, use the
    medicine you agreed on with your doctor, or call if you have none.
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
    Call your doctor, an after-hours line or a pharmacist today, because a flare is best treated
    early. Don’t borrow someone else’s pills. Ask before using store-bought ibuprofen or naproxen,
    which can be unsafe with kidney, heart or stomach problems, blood thinners or pregnancy. Never
    use them after an allergic reaction to a painkiller. Meanwhile, rest and raise the joint, and
    use a wrapped cold pack for up to 20 minutes at a time.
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
    Call your doctor if your flare medicine hasn’t started to help within 2 days. Don’t take extra
    or add someone else’s pills while you wait. Keep resting, raising and cooling the joint. Get
    urgent care now if the pain keeps getting worse, or if you have a fever or chills or feel sick.
    An infected joint can look just like gout.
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
    See a doctor if this is your first flare, if you have no flare medicine, or if your medicine
    hasn’t started to help within 2 days. Some signs can’t wait for an appointment. Get urgent care
    now if you have a fever or chills, feel sick, or have pain that keeps getting worse. An infected
    joint can look just like gout, and home care won’t treat it.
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
    Agree on a plan with your doctor, and put together a small kit. Include your flare medicine,
    stored away from children, and written instructions on when to start and stop it. Add a number
    to call after hours, and keep a cold pack in the freezer. The American College of Rheumatology
    supports keeping flare medicine at home, so that you can start it at the first signs.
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
    Prescribed flare medicine should start to help within 2 days, whether it is a steroid, an NSAID
    or colchicine. Take it exactly as prescribed, and don’t take extra to speed it up. Rest, raise
    and cool the joint while you wait. Call your doctor if it hasn’t helped by then. Get urgent care
    for a fever, chills, feeling sick or pain that keeps getting worse.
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
