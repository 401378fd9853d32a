- id: what-is-a-flare
  question: What is a gout flare?
  phrasings:
    - what is a gout attack
    - is a flare the same as an attack
    - what does flare up mean
    - acute gout meaning
    - what happens during a gout episode
    - what does acute gout mean
    - what counts as a flare
  keywords:
    - what is a flare
    - flare meaning
    - acute gout
    - gout episode
  answer: >-
    A flare, also called an attack, is a bout of inflammation caused by your body’s reaction to
    uric acid crystals. The joint becomes severely painful, hot, swollen and often red. Flares
    often start at night, reach their worst within a day, and last from a few days to about two
    weeks. The first twinge is the time to begin the plan you agreed on with your doctor.
  lessonId: a-flare-from-start-to-finish

- id: flare-symptoms
  question: What are the symptoms of gout?
  phrasings:
    - what does gout feel like
    - signs of a gout attack
    - what does a flare look like
    - gout symptoms
    - is it normal for the joint to be red hot and throbbing
    - describe gout pain
    - is gout a burning or stabbing pain
    - how painful is gout
    - does gout cause swelling
    - is gout painful
    - can gout make the whole foot swell
    - are these typical gout symptoms
    - is this kind of pain usual with gout
    - does gout turn the skin red or purple
    - does gout cause a burning feeling
    - is a gout joint painful to touch
    - how bad is gout pain
    - what does a gout attack feel like
    - how does gout present
    - typical signs of gout in the foot
    - does gout burn or throb
    - what does a gouty joint look like
    - is the skin hot and shiny with gout
    - main features of gout
    - does gout cause swelling and redness
    - signs and symptoms of gout
    - what happens during a gout attack
    - what kind of pain is gout
    - does gout hurt when touched
    - is gout pain sharp or constant
    - how does gout show itself
  keywords:
    - symptoms
    - feel like
    - look like
    - signs of gout
    - throbbing
  answer: >-
    A gout flare brings sudden, severe pain in a joint, often in the foot or ankle. It can also
    strike a knee, hand, wrist or elbow. The joint is usually hot, swollen and red, although redness
    can be harder to see on brown or black skin. Even bedding can be too much. It often starts at
    night and peaks within a day. Fever, chills, feeling sick or pain that keeps getting worse needs
    urgent care, because the joint could be infected.
  lessonId: a-flare-from-start-to-finish

- id: flare-duration
  question: How long does a flare last?
  phrasings:
    - how long does a gout attack last
    - when will this pain go away
    - how many days till a flare ends
    - typical length of a flare up
    - day 4 of gout how much longer
    - gout recovery time
    - how long does the swelling last
    - how long does gout take to go away
    - day 9 and still limping, when does it end
    - how long does gout last with treatment
    - how long does gout pain last
    - how long will this attack last
    - how long does gout usually last
    - how long until the gout clears up
    - how long does it take to get over gout
    - how long does gout in the knee or foot last
    - how long does an attack last without treatment
    - is it normal for gout to last a week
    - how long will it last
    - flare began on Sunday, will it be over by next week
    - how much longer will this flare go on
    - it's been 5 days, when will the gout ease
    - how long until I can walk normally after an attack
    - do attacks usually last this long
    - day 6 and slowly improving, how much longer
    - how do I know when an attack is over
    - how long does the swelling take to go down
    - how long does a first attack last
    - how long does it take to recover from a flare
    - how long does a mild attack last
    - how can I tell that a flare is getting better
    - signs that an attack is healing
    - how long should I expect gout in the knee to last
    - early signs that a flare is ending
    - is my gout improving
    - how long before I am pain free after a first attack
    - how many days until a gout attack clears
    - day five of gout, how much longer
    - typical length of an episode of gout
    - when will this attack be over
    - how do I know the flare is ending
    - can an attack be over in one day
    - average recovery time from gout
    - how long does gout swelling take to go down
    - is a week normal for a gout attack
    - how long will my toe hurt with gout
    - signs that gout is on the mend
    - how long before I can walk normally after gout hits
    - how long does it take for gout to go away
    - my attack began four days ago, when should it ease
    - how long does a flare last with treatment
    - duration of acute gout
    - can a gout attack last two weeks
    - how long does gout in the ankle take to heal
  keywords:
    - how long flare
    - flare last
    - duration
    - how many days
    - recovery time
  answer: >-
    A flare lasts from a few days to about two weeks. Without treatment, one to two weeks is
    typical. Prescribed flare medicine should begin to help within 2 days, so call your doctor if it
    hasn’t, or if pain lingers beyond about two weeks. Call too if it clears and then comes straight
    back. Get urgent care if the pain keeps getting worse, or if you have a fever or chills or feel
    sick.
  lessonId: a-flare-from-start-to-finish

- id: early-flare-signs
  question: What are the early signs of a flare?
  phrasings:
    - how do i know an attack is coming
    - i feel a twinge in my toe is a flare starting
    - first signs of gout coming on
    - warning before a flare up
    - think a flare is brewing
    - what do the twinges before an attack feel like
    - how can I spot an attack early
    - how can I tell an attack is on the way
    - what are gout twinges
    - tingling in the toe before gout
    - is there any warning before a flare
    - what does the very beginning of gout feel like
    - how to spot a flare early
  keywords:
    - early signs
    - twinge
    - coming on
    - flare starting
    - brewing
  answer: >-
    Flares come on fast, often at night, so there may be little warning. If you have had them
    before, you may recognize the first twinge in the joint. Pain, heat and swelling then build,
    usually peaking in less than 24 hours. That first twinge is the time to begin the plan you
    agreed on with your doctor. Ask which early signs should tell you to start treatment.
  lessonId: a-flare-from-start-to-finish

- id: flares-at-night
  question: Why do flares start at night?
  phrasings:
    - why is gout worse at night
    - why does it always hit at 3am
    - gout wakes me up in the middle of the night why
    - attacks in the early morning
    - nighttime flare reason
    - why do attacks happen while I'm asleep
    - why does gout hurt more at night
    - why does gout always start while I'm in bed
    - can attacks start in the daytime
    - is gout worse in the morning
    - is gout worse lying down
    - why does gout wake me in the small hours
    - gout hurts more in bed
    - is gout worse in the morning or evening
    - do attacks ever start in the daytime
    - why does gout strike while asleep
    - my attacks always start around 3 am
    - why does gout pain ease in the day and come back in the evening
    - gout at night
    - how come I wake up with gout
  keywords:
    - at night
    - nighttime
    - early morning
    - overnight
    - wakes me
  answer: >-
    The reason isn’t proven, but the pattern is real. In a study of 724 people with gout, flares
    were more than twice as likely to start between midnight and 8 a.m. as in the daytime. That was
    true even when people had not been drinking. Researchers suspect a cooler body, loss of fluid
    during sleep, or a nightly dip in the hormone cortisol. A flare can still start at any hour.
  lessonId: a-flare-from-start-to-finish

- id: flare-peak
  question: When is a flare at its worst?
  phrasings:
    - when does gout pain peak
    - which day of an attack is the worst
    - how fast does gout come on
    - can it start this suddenly
    - what are the phases of a flare
    - which day of a gout attack is the worst
    - will this flare get worse before it eases
  keywords:
    - peak
    - worst day
    - how fast
    - sudden onset
    - phases of a flare
  answer: >-
    Gout pain usually reaches its worst in less than 24 hours. You may go to bed feeling fine
    and wake with a throbbing joint. After the peak, a flare eases more slowly, over a few days
    to about two weeks. Pain that keeps getting worse doesn’t fit that pattern and needs urgent
    care, as does a fever, chills or feeling sick. The joint could be infected.
  lessonId: a-flare-from-start-to-finish

- id: flare-without-treatment
  question: Will a flare go away on its own?
  phrasings:
    - does gout go away by itself
    - can i just wait out an attack
    - do i have to take anything or will it pass
    - ride out a flare without meds
    - will it clear up with no medication
    - can gout heal on its own
    - does gout clear up by itself
    - can I just wait an attack out
    - will gout pass without medicine
  keywords:
    - on its own
    - by itself
    - wait it out
    - ride out
    - flare without medicine
  answer: >-
    A flare usually does settle by itself, but without treatment that typically takes one to two
    weeks. Prescribed flare medicine should begin to help within 2 days, so there is no need to
    tough it out. The end of a flare is not the end of gout, either. Without treatment to lower
    uric acid, the gaps between flares can shrink and the flares may last longer.
  lessonId: a-flare-from-start-to-finish

- id: flare-not-ending
  question: What if my flare has lasted for weeks?
  phrasings:
    - gout attack going on 3 weeks
    - flare wont go away
    - can a flare last a month
    - never ending gout attack
    - had this flare for ages is that normal
    - gout for 6 weeks, is that normal
    - can gout go on for months
    - what's the longest an attack can last
    - why is this flare lasting so long
    - still in pain after two weeks of gout
    - gout in my foot for 3 weeks and it's still swollen, what now
    - my gout is not going away
    - why won't this flare clear up
    - this attack has dragged on for over a month
    - flare seems to go and then comes back for weeks
    - months of gout pain
    - four week flare
    - gout that won't shift
    - are attacks that go on for weeks normal
    - two months on and this attack is still here
    - ongoing gout for 5 weeks
    - why is my gout not getting better
    - persistent attack in my foot
    - can an attack last a year
    - stuck in bed for weeks with this flare
    - six weeks of gout and no end in sight
    - can one attack go on for months
    - this flare just will not quit
    - gout for over a month now, is that possible
    - why is this bout dragging on so much longer than usual
    - third week and my foot is as bad as ever with gout
    - prolonged gout flare
    - stubborn attack that won't clear
    - had gout continuously since the spring
    - longest attack I have ever had, what can I do
    - I have had gout in my foot for five weeks, is that normal
    - gout not going away
    - can gout last for three months
    - why won't my gout clear up
    - two months in and the attack is still going
    - what to do about a flare that never ends
  keywords:
    - lasted weeks
    - won’t go away
    - flare for a month
    - never ending
    - prolonged flare
  answer: >-
    Call your doctor. Most flares last from a few days to about two weeks, so a longer one needs
    another look. Sometimes crystals cause inflammation that doesn’t settle, and sometimes the pain
    comes from joint damage or a different condition. Say so if the pain comes straight back or has
    moved to other joints, since that can affect the choice of treatment. Get urgent care if the
    pain keeps getting worse, or if you have a fever or chills, feel sick or can’t eat.
  lessonId: a-flare-from-start-to-finish

- id: lingering-pain
  question: Why is my joint still sore or swollen after a flare?
  phrasings:
    - attack is over but toe still aches
    - lingering pain after gout
    - foot still puffy after the flare ended
    - joint stiff after an attack
    - dull ache between flares
    - residual swelling wont go down
    - pain has gone but my foot is still swollen a month later
    - can't bend my toe since the attack
    - toe still red or purple after the flare
    - low level ache in my toe between attacks
    - is it normal to still have pain after a flare
    - how long does the soreness last after an attack is over
    - my attack was weeks ago and the toe still hurts when I walk
    - the worst is over but it still aches and feels stiff
    - will my toe ever go back to normal after gout
    - swelling hasn't gone down weeks after the flare
    - joint is still tender long after the last attack
    - toe still won't bend, will it get better
    - the main attack has gone but my foot remains sore and a bit swollen
    - feels bruised when I walk since the flare
    - is it normal to be stiff for weeks after gout
    - constant mild pain since my attack
    - my toe is still bigger than the other one after gout
    - persistent pain after a flare
    - will my foot ever feel normal again after these attacks
    - long term pain in my knee or ankle after a flare
    - attack is over but the toe still aches
    - dull ache left behind after gout
    - foot remains puffy weeks after the flare
    - joint stiff ever since my last attack
    - residual soreness following gout
    - is it normal to be tender long after a flare
    - can't fully bend my toe after gout
    - low level pain between attacks
    - the worst has passed but walking still hurts after gout
    - will my joint go back to normal after the attack
    - gout pain gone but swelling stays
    - toe still discoloured after the flare
    - the flare ended a month ago but my foot is not right
    - how long does soreness last after gout
    - why does my toe still hurt when the gout has gone
    - no more attacks but the joint is still tender in shoes
    - ankle stays swollen after gout
    - constant mild discomfort since my attack
    - stiffness after a flare
    - no attack for months but the joint hurts every day
    - why the ongoing pain when I no longer flare
  keywords:
    - lingering
    - still sore
    - still swollen
    - residual
    - stiff
    - dull ache
  answer: >-
    Flares ease more slowly than they start, and can take about two weeks to settle. If pain or
    swelling lingers beyond that, call your doctor. Sometimes crystals cause inflammation that
    doesn’t settle, which is called chronic gouty arthritis. Lasting pain can also come from joint
    damage or from another condition. It takes an exam to tell which, so note how long it has
    lasted. Get urgent care if the pain keeps getting worse, or if you have a fever or chills or
    feel sick.
  lessonId: a-flare-from-start-to-finish

- id: several-joints
  question: Can a flare affect more than one joint?
  phrasings:
    - gout in both feet at once
    - can gout move from one joint to another
    - it spread from my toe to my ankle
    - multiple joints flaring at the same time
    - polyarticular gout
    - pain jumped to the other foot
    - can gout spread to other joints
    - can you have gout in two joints at the same time
    - gout went from my toe to my knee
    - now it's in the other foot as well
    - can it move from one foot to the other
    - can gout cause pain in all my joints
    - gout keeps moving around
    - is it normal for gout to spread
    - gout jumped from one foot to the other
    - attack in my knee and ankle together
    - does gout travel around the body
    - can you have gout in lots of places at once
    - pain keeps moving from joint to joint, does gout do that
    - gout in both big toes
    - is my gout spreading
    - as one joint clears another flares
    - can gout affect both feet
    - does gout spread
    - it began in my toe and now the gout is in my knee as well
    - gout in multiple joints
    - can gout switch sides
  keywords:
    - multiple joints
    - both feet
    - move to another joint
    - polyarticular
    - more than one joint
  answer: >-
    Yes. A flare often involves a single joint in the foot or ankle, but gout can also strike a
    knee, hand, wrist or elbow. Tell your doctor promptly if several joints are inflamed at once,
    since that can affect the choice of treatment. The same goes for pain that moves from one joint
    to the next. Note each joint when you log the flare. Get urgent care if the pain keeps getting
    worse, or if you have a fever or chills or feel sick.
  lessonId: a-flare-from-start-to-finish

- id: flare-frequency
  question: How often do flares come back?
  phrasings:
    - will i get another attack
    - how often do people get gout flares
    - does gout always come back
    - had one attack will it happen again
    - how many flares a year is typical
    - time between attacks
    - what are the chances of a second attack
    - can you go years without an attack
    - how long between the first and second attack
    - can gout be a one off
    - does gout come back in the same joint
    - why does gout come back
    - how many attacks a year is typical
    - will I get gout again after the first time
    - usual gap between gout attacks
    - how likely is a second flare
    - does gout keep returning
    - can you go years between attacks
    - how often does gout happen
    - will gout come back
    - how soon might I get my next attack
    - what are the odds of gout recurring
    - how long between flares is normal
  keywords:
    - how often flares
    - another attack
    - come back
    - recur
    - happen again
  answer: >-
    It varies, and nobody can predict the date. Early on, flares may be months or years apart.
    Crystals stay in the joint, so a first flare may not be the last. Without treatment to lower
    uric acid, the gaps can shrink and the flares may last longer. Flares can also increase for a
    while when that treatment begins. Keep a record of each one, including the mild ones, because
    how often you flare helps you and your doctor decide about treatment.
  lessonId: a-flare-from-start-to-finish

- id: flare-without-redness
  question: Can it be a flare if the joint isn’t red or the pain is mild?
  phrasings:
    - gout without swelling
    - can you have a mild gout attack
    - no redness could it still be a flare
    - mini flares
    - what does gout look like on dark skin
    - does a small niggle count as a flare
    - can gout be painless
    - swollen joint but not much pain, is that a flare
    - can gout come and go
    - little twinges that never become a full attack
    - is gout always very painful
    - does gout always cause redness and swelling
    - can you have gout without a swollen or red joint
    - can gout be a mild ache
    - can gout be mild
    - gout with no swelling
    - painful toe but not red or hot, can that be gout
    - does gout always hurt badly
    - are mini attacks a thing
    - can gout be just a dull ache
    - swelling without much pain, still gout
    - my attacks are not as severe as people describe
    - can you have gout without redness
    - I can walk on it and it is only slightly sore, can gout be that mild
    - low grade gout
    - does gout always swell
    - is there such a thing as a minor gout attack
    - why is my gout less painful than other people's
    - can gout be a moderate ache that fades after a few days
  keywords:
    - mild flare
    - no redness
    - without swelling
    - mini flare
    - dark skin
    - niggle
  answer: >-
    It can be. Redness can be harder to see on brown or black skin, and not every flare has every
    sign. Researchers look for three of four things in someone with known gout: they believe it is a
    flare, their resting pain is above 3 out of 10, a joint is swollen, and a joint is warm. That
    isn’t a self-test, so log mild episodes and show your doctor. A mild ache that lasts can also
    come from joint damage or another condition, and it takes an exam to tell.
  lessonId: a-flare-from-start-to-finish

- id: skin-changes-after-flare
  question: Is peeling or itchy skin over the joint part of a flare?
  phrasings:
    - skin peeling on my toe after gout
    - toe itches as the attack fades
    - flaky skin after a flare
    - shiny skin over the gout joint
    - why is my foot peeling where the swelling was
    - why does my foot itch as the attack ends
    - flaky skin following a flare
  keywords:
    - peeling after flare
    - itchy joint
    - flaky
    - shiny skin
  answer: >-
    Don’t assume that it is. If you take allopurinol or febuxostat, itching, peeling or a rash can
    be the start of a serious reaction, so stop that medicine and get help right away. If you take
    neither, show the skin change to your doctor or pharmacist. Get urgent care if the pain keeps
    getting worse, or if you have a fever or chills or feel sick.
  lessonId: a-flare-from-start-to-finish

- id: chronic-gouty-arthritis
  question: What is chronic gout?
  phrasings:
    - acute vs chronic gout
    - what does chronic gouty arthritis mean
    - gout pain all the time
    - can gout become constant
    - doctor says my gout is chronic
    - I have gout pain every day
    - can gout cause a constant nagging ache without full attacks
    - acute versus chronic gout
    - gout pain every single day
    - what is advanced gout
    - when does gout count as chronic
  keywords:
    - chronic gout
    - chronic gouty arthritis
    - acute versus chronic
    - constant pain
  answer: >-
    People often use that term for joint inflammation from crystals that doesn’t settle. Doctors
    call it chronic gouty arthritis. It differs from a flare, which comes on fast and lasts from
    a few days to about two weeks. Lasting pain can also come from joint damage or from another
    condition. It takes an exam to tell, so see your doctor if a joint never fully calms down.
  lessonId: a-flare-from-start-to-finish

- id: flare-first-steps
  question: What should I do when a flare starts?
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
  keywords:
    - having a flare
    - flare right now
    - what to do
    - first aid
    - stop a flare
  answer: >-
    Start the flare medicine you agreed on with your doctor, exactly as prescribed. Rest and raise
    the joint, and use a wrapped cold pack for up to 20 minutes at a time. Drink water unless you
    were told to limit fluids. Keep taking any daily uric acid medicine, but stop it and get help
    right away for a rash or allergy signs. Call your doctor if this is your first flare, or if the
    medicine hasn’t started to help within 2 days. Fever, chills, feeling sick or pain that keeps
    getting worse needs urgent care first.
  lessonId: the-first-hours-what-helps

- id: flare-treatment
  question: How is a flare treated?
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
  keywords:
    - flare treatment
    - treat attack
    - take for flare
    - flare medicine
    - prescribe
  answer: >-
    The usual choices are an anti-inflammatory painkiller (an NSAID), colchicine or a steroid. Your
    doctor picks the one that is safe for you, and guidelines say to start it as early as you can.
    Rest, raising the joint and a wrapped cold pack help alongside it. The medicine should start to
    help within 2 days. If it doesn’t, call your doctor instead of taking extra. Keep taking any
    daily uric acid medicine, but stop it and get help right away for a rash or allergy signs.
  lessonId: the-first-hours-what-helps

- id: fast-pain-relief
  question: What is the fastest way to ease gout pain?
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
    - nothing touches this gout pain, any tips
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
    - what painkiller works for gout
    - how to make gout stop hurting
  keywords:
    - pain relief
    - fast relief
    - ease pain
    - unbearable
    - reduce swelling
    - shorten flare
  answer: >-
    Take your agreed flare medicine as early as you can, exactly as prescribed and never extra. The
    usual choices are an anti-inflammatory painkiller, colchicine or a steroid, and they should
    start to help within 2 days. Meanwhile, rest the joint, raise it on pillows and hold a wrapped
    cold pack on it for up to 20 minutes at a time. If you have no medicine, call your doctor, an
    after-hours line or a pharmacist today. Get urgent care for pain that keeps getting worse, a
    fever, chills or feeling sick.
  lessonId: the-first-hours-what-helps

- id: ice-for-flare
  question: Should I put ice on a flare?
  phrasings:
    - does icing help gout
    - how long can i keep a cold pack on
    - ice pack on my toe good or bad
    - frozen peas on gout
    - cold compress for an attack
    - is icing good or bad for gout
    - does cold make more crystals form in the joint
    - ice or heat on a gouty foot
    - frozen peas on my gout
    - how long to keep a cold pack on a flare
  keywords:
    - ice
    - icing
    - cold pack
    - cold compress
    - frozen peas
  answer: >-
    Ice can help with the pain. Wrap a cold pack or a bag of frozen peas in a towel, and hold it
    on the joint for up to 20 minutes at a time. US and UK guidelines support ice as an extra
    way to ease a flare. Use it along with your flare medicine, and rest and raise the joint
    too.
  lessonId: the-first-hours-what-helps

- id: heat-for-flare
  question: Is heat or a foot soak good for a flare?
  phrasings:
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
  keywords:
    - heat
    - heating pad
    - soak
    - epsom salt
    - hot bath
    - warm water
  answer: >-
    Cold is the better choice. US and UK guidelines support ice for a flare, and that advice doesn’t
    extend to heat or foot soaks. Wrap a cold pack in a towel and use it for up to 20 minutes at a
    time, with the joint rested and raised. Use it along with the flare medicine you agreed on with
    your doctor.
  lessonId: the-first-hours-what-helps

- id: elevating-the-joint
  question: Does raising the joint help during a flare?
  phrasings:
    - should i elevate my foot with gout
    - keep my leg up during an attack
    - prop foot on pillows
    - is elevation good for a flare
    - best position for a gouty foot
  keywords:
    - elevate
    - raise the joint
    - leg up
    - prop
    - position
  answer: >-
    Yes, resting and raising the joint is standard advice for a flare. Prop the leg or arm on
    pillows, keep pressure off it, and don’t let bedding touch it. You can add a wrapped cold
    pack for up to 20 minutes at a time. These steps are for comfort, so use them along with the
    flare medicine you agreed on with your doctor.
  lessonId: the-first-hours-what-helps

- id: walking-during-flare
  question: Should I walk on it or rest during a flare?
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
  keywords:
    - walk on it
    - rest the joint
    - stay off
    - crutches
    - put weight on
  answer: >-
    Rest the joint. Stay off a sore foot as much as you can, prop it on pillows and keep
    pressure away from the joint. Exercise can wait until the flare settles. Your flare medicine
    should start to help within 2 days, so call your doctor if it doesn’t. Get urgent care if
    the pain keeps getting worse, or if you have a fever or chills or feel sick.
  lessonId: the-first-hours-what-helps

- id: sleeping-during-flare
  question: How can I sleep during a flare?
  phrasings:
    - cant sleep because of gout pain
    - even the bed sheet hurts my toe
    - how to get comfortable in bed with gout
    - blanket touching my foot is agony
    - tips for getting through the night with an attack
    - can't sleep for the gout pain
    - best sleeping position with gout
    - even the sheet hurts my toe, how do I sleep
  keywords:
    - sleep with flare
    - bed sheet
    - blanket
    - bedding
    - comfortable in bed
  answer: >-
    Keep bedding off the joint. Leave it outside the covers or lift them with a pillow, and prop
    the leg or arm up. Before you settle down, try a wrapped cold pack for up to 20 minutes.
    Take your flare medicine exactly as prescribed, and don’t take extra to get through the
    night. Pain that keeps getting worse, a fever, chills or feeling sick needs urgent care,
    whatever the hour.
  lessonId: the-first-hours-what-helps

- id: massage-and-creams
  question: Do massage or creams help a flare?
  phrasings:
    - should i massage a gout joint
    - can i rub the crystals out
    - is there a cream for gout
    - voltaren gel on my toe
    - topical ointment for an attack
    - icy hot or biofreeze for gout
  keywords:
    - massage
    - rub
    - cream
    - gel
    - topical
    - ointment
  answer: >-
    Flare advice is to keep pressure off the joint, so don’t rub or squeeze it. Creams and gels are
    not among the usual flare treatments, so check with a pharmacist before adding one to your other
    medicines. What guidelines do support is starting your agreed flare medicine early, and using a
    wrapped cold pack for up to 20 minutes at a time.
  lessonId: the-first-hours-what-helps

- id: fluids-during-flare
  question: Should I drink more water during a flare?
  phrasings:
    - does drinking water help an attack
    - what should i drink while flaring
    - will lots of fluids end a flare sooner
    - hydration during a gout attack
    - im on a fluid restriction and having a flare
  keywords:
    - water during flare
    - fluids
    - fluid restriction
    - drink while flaring
  answer: >-
    Drink plenty of water through the day, unless your doctor has told you to limit fluids. In
    that case, stick to your limit. Keeping a glass within reach saves you trips on a sore foot.
    Water is one part of flare care, along with starting your agreed medicine early and resting,
    raising and cooling the joint.
  lessonId: the-first-hours-what-helps

- id: daily-medicine-during-flare
  question: Should I keep taking allopurinol during a flare?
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
  keywords:
    - allopurinol during flare
    - febuxostat during flare
    - keep taking
    - pause
    - continue
    - stop during attack
  answer: >-
    If you already take allopurinol or another medicine to lower uric acid, keep taking it as usual
    through the flare. There is one exception: if you have a rash or signs of an allergy, stop that
    medicine and get medical help right away. Your daily medicine won’t ease today’s pain, so use
    the flare medicine you agreed on with your doctor as well. Don’t raise the daily amount to fight
    the flare.
  lessonId: the-first-hours-what-helps

- id: extra-allopurinol-for-flare
  question: Will allopurinol ease a flare, or should I take extra?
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
  keywords:
    - extra allopurinol
    - more allopurinol
    - double during flare
    - allopurinol for pain
  answer: >-
    No. Allopurinol won’t ease today’s pain, so don’t raise the amount. Its job is to prevent
    flares in the future. If you already take it, keep taking your usual amount, unless you have
    a rash or allergy signs. Then stop it and get medical help right away. For the flare itself,
    use the medicine you agreed on with your doctor, or call if you have none.
  lessonId: the-first-hours-what-helps

- id: no-flare-medicine
  question: What if I have a flare and no medicine at home?
  phrasings:
    - gout attack and no meds
    - ran out of colchicine and im flaring
    - its the weekend and i cant get a prescription
    - flare with nothing to take
    - can i borrow my friends gout pills
    - my pills have run out and my toe is flaring
  keywords:
    - no medicine
    - ran out
    - weekend
    - borrow pills
    - nothing to take
  answer: >-
    Call your doctor, an after-hours line or a pharmacist today, because a flare is best treated
    early. Don’t borrow someone else’s pills. Ask before using store-bought ibuprofen or naproxen,
    which can be unsafe with kidney, heart or stomach problems, blood thinners or pregnancy. Never
    use them after an allergic reaction to a painkiller. Meanwhile, rest and raise the joint, and
    use a wrapped cold pack for up to 20 minutes at a time.
  lessonId: the-first-hours-what-helps

- id: flare-medicine-not-helping
  question: What if my flare medicine isn’t helping?
  phrasings:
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
  keywords:
    - not helping
    - no better
    - colchicine not working
    - painkiller not working
    - nothing helps
  answer: >-
    Call your doctor if your flare medicine hasn’t started to help within 2 days. Don’t take
    extra or add someone else’s pills while you wait. Keep resting, raising and cooling the
    joint. Get urgent care now if the pain keeps getting worse, or if you have a fever or chills
    or feel sick. An infected joint can look just like gout.
  lessonId: the-first-hours-what-helps

- id: when-to-call-doctor
  question: When should I see a doctor about a flare?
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
  keywords:
    - see a doctor
    - call the doctor
    - first attack
    - manage at home
  answer: >-
    See a doctor if this is your first flare, if you have no flare medicine, or if your medicine
    hasn’t started to help within 2 days. Some signs can’t wait for an appointment. Get urgent
    care now if you have a fever or chills, feel sick, or have pain that keeps getting worse. An
    infected joint can look just like gout, and home care won’t treat it.
  lessonId: the-first-hours-what-helps

- id: flare-kit
  question: How can I be ready for the next flare?
  phrasings:
    - should i keep gout medicine at home just in case
    - what goes in a gout flare kit
    - rescue pack for gout
    - pill in pocket approach
    - how do i make a flare action plan
    - should I keep some colchicine at home just in case
    - should I keep colchicine at home just in case
    - what should I have on hand for an attack
  keywords:
    - flare kit
    - rescue pack
    - keep at home
    - action plan
    - be ready
    - on hand
  answer: >-
    Agree on a plan with your doctor, and put together a small kit. Include your flare medicine,
    stored away from children, and written instructions on when to start and stop it. Add a
    number to call after hours, and keep a cold pack in the freezer. The American College of
    Rheumatology supports keeping flare medicine at home, so that you can start it at the first
    signs.
  lessonId: the-first-hours-what-helps

- id: flare-medicine-time-to-work
  question: How soon should prednisone or an NSAID start to help?
  phrasings:
    - how fast does prednisone work for gout
    - when will naproxen kick in
    - how long until steroids help the attack
    - how quickly does indomethacin work
    - how long for flare meds to take effect
    - how long does naproxen take to work on gout
    - how long before prednisone helps
  keywords:
    - prednisone kick in
    - naproxen kick in
    - how fast steroid
    - take effect
    - indomethacin time to work
  answer: >-
    Prescribed flare medicine should start to help within 2 days, whether it is a steroid, an
    NSAID or colchicine. Take it exactly as prescribed, and don’t take extra to speed it up.
    Rest, raise and cool the joint while you wait. Call your doctor if it hasn’t helped by then.
    Get urgent care for a fever, chills, feeling sick or pain that keeps getting worse.
  lessonId: the-first-hours-what-helps

- id: when-to-get-urgent-help
  question: When is gout an emergency?
  phrasings:
    - should i go to the ER for gout
    - when to go to a&e with a flare
    - gout red flags
    - what warning signs need urgent care
    - do i need the hospital for a gout attack
    - can urgent care treat a gout attack
    - what can urgent care or the er do for gout
    - when does gout need hospital
    - is urgent care right for a gout attack
  keywords:
    - emergency
    - urgent care
    - emergency room
    - red flags
    - warning signs
    - hospital
  answer: >-
    Get urgent care for a painful, swollen joint with a fever, chills, feeling sick or pain that
    keeps getting worse. For a rash on allopurinol or febuxostat, stop it and get help right
    away. Call your local emergency number for chest pain, trouble breathing, stroke signs, a
    swollen face or a blistering rash. Do the same for black stools, vomiting blood,
    fast-spreading redness or too much colchicine.
  lessonId: when-to-get-urgent-help

- id: fever-with-flare
  question: What if I have a fever or chills with a flare?
  phrasings:
    - can gout cause a fever
    - shivering and my knee is hot and swollen
    - high temperature with gout attack
    - flare plus chills and sweats
    - feel flu-ish and sick with my gout
    - burning up and toe is swollen
    - hot joint and a fever
    - my ankle is hot and I've got chills
    - can a flare make you feel sick or nauseous
    - is a temperature normal with an attack
    - can gout make you feel fluey
  keywords:
    - fever
    - chills
    - shivering
    - high temperature
    - feel sick with flare
  answer: >-
    Get urgent care now. A painful, swollen joint with a fever, chills or shivering could be
    infected, and so could one that leaves you feeling sick or unable to eat. Infection can be
    hard to tell from gout, even for a doctor, and it can damage a joint within days. If redness
    is spreading fast, or you are confused or your pulse is racing, call your local emergency
    number.
  lessonId: when-to-get-urgent-help

- id: gout-or-joint-infection
  question: How can I tell gout from a joint infection?
  phrasings:
    - is it gout or septic arthritis
    - could my joint be infected
    - what is septic arthritis
    - no temperature so it cant be infection right
    - infected toe or gout
    - this feels different from my usual attacks
  keywords:
    - septic arthritis
    - joint infection
    - infected
    - feels different
  answer: >-
    You can’t tell safely at home. An infected joint, called septic arthritis, can be hard to
    tell from gout even for a doctor. Be seen now if you have a fever or chills, feel sick, or
    have pain that keeps getting worse. A normal temperature doesn’t rule it out, since only
    about half of people with an infected joint have a fever. If you suspect infection, get
    urgent care.
  lessonId: when-to-get-urgent-help

- id: artificial-joint
  question: What if an artificial joint is hot or swollen?
  phrasings:
    - my knee replacement is red and swollen is it gout
    - gout in a replaced hip
    - prosthetic joint feels hot
    - flare in my artificial knee
    - swelling around my joint implant
  keywords:
    - knee replacement
    - hip replacement
    - artificial joint
    - prosthetic
    - implant
  answer: >-
    Get urgent care now, and don’t assume it is gout. New heat, redness or swelling at an
    artificial hip or knee can be a sign of joint infection. Only about half of people with an
    infected joint have a fever, so a normal temperature is no reason to wait. Tell the staff
    about the artificial joint and your gout, and bring a list of your medicines.
  lessonId: when-to-get-urgent-help

- id: gout-or-cellulitis
  question: Could spreading redness be a skin infection?
  phrasings:
    - gout or cellulitis
    - redness is creeping up my leg
    - red area on my foot keeps getting bigger
    - red streaks from my toe
    - skin is hot and tight way past the joint
  keywords:
    - cellulitis
    - spreading redness
    - skin infection
    - red streaks
  answer: >-
    Yes. Hot, painful, swollen skin may be cellulitis, an infection that needs antibiotics, so
    get care now. Call your local emergency number if the redness is spreading fast, or if you
    also have a fever, confusion or a racing pulse. Cellulitis can look like gout, and it isn’t
    safe to wait and see whether flare medicine helps.
  lessonId: when-to-get-urgent-help

- id: chest-pain
  question: What if I have chest pain or trouble breathing?
  phrasings:
    - tight chest during a gout flare
    - short of breath since my attack
    - pressure in my chest and arm
    - can gout give you chest pain
    - coughing up blood
    - cant catch my breath
  keywords:
    - chest pain
    - trouble breathing
    - short of breath
    - chest pressure
    - coughing blood
  answer: >-
    Call your local emergency number now. Chest pain or pressure and trouble breathing can mean
    a heart attack or a blood clot in the lung. Other signs include sweating, nausea, fainting,
    coughing up blood, or discomfort in the arms, neck or back. Never write these off as gout.
    Tell the staff when it began and which medicines you take.
  lessonId: when-to-get-urgent-help

- id: stroke-signs
  question: What are the signs of a stroke?
  phrasings:
    - one side of my body went numb
    - sudden slurred speech
    - my arm is weak and face is drooping
    - suddenly cant see properly or keep my balance
    - stroke symptoms to watch for
  keywords:
    - stroke signs
    - slurred speech
    - one side weak
    - face drooping
    - sudden numbness
  answer: >-
    Sudden weakness or numbness on one side of the body can be a stroke. So can sudden trouble
    with speech, sight or balance. If you or someone with you has any of these signs, call your
    local emergency number now. Don’t put them down to gout or a medicine. Tell the staff what
    changed and when it began, and bring your medicines or a list.
  lessonId: when-to-get-urgent-help

- id: swollen-calf
  question: What if my calf is painful and swollen?
  phrasings:
    - my calf hurts and is bigger than the other one
    - one calf is warm and swollen after a flare
    - could this be a dvt
    - back of my lower leg is tender and puffy
    - calf pain with gout
  keywords:
    - calf
    - blood clot
    - DVT
    - deep vein thrombosis
    - lower leg swollen
  answer: >-
    Get urgent care now. One painful, warm, swollen calf may be a blood clot, so don’t assume it
    is part of a flare. Call your local emergency number if you also have trouble breathing or
    chest pain, cough up blood or faint. Those signs can mean that a clot has reached a lung.
    Mention any recent flare, and bring a list of your medicines.
  lessonId: when-to-get-urgent-help

- id: kidney-stone-warning-signs
  question: What if I have severe side or back pain, or blood in my urine?
  phrasings:
    - blood in my pee
    - terrible pain in my side and back
    - am i passing a kidney stone
    - flank pain and throwing up
    - burning cloudy urine with gout
  keywords:
    - blood in urine
    - flank pain
    - side pain
    - passing a stone
    - burning urine
  answer: >-
    Get urgent care now. Severe pain in your side or back may be a kidney stone. Other signs are
    bloody, cloudy or burning urine, vomiting and fever. These need a doctor, and they are not
    something to treat as a flare at home. Tell the staff that you have gout and when the
    symptoms began, and bring your medicines or a list of them.
  lessonId: when-to-get-urgent-help

- id: serious-allergic-reaction
  question: What are the signs of a serious medicine allergy?
  phrasings:
    - my lips are swelling after taking my gout pill
    - throat feels tight after a tablet
    - wheezing since i took the medicine
    - tongue and face puffed up
    - what does anaphylaxis look like
  keywords:
    - swollen lips
    - tight throat
    - wheezing
    - swollen tongue
    - swollen face
    - anaphylaxis
  answer: >-
    A swollen face, lips or tongue, wheezing, a tight throat or trouble breathing can mean a
    serious allergy. A rash that spreads or blisters may be a severe reaction too. For any of
    these, call your local emergency number now and take no more of the medicine. Tell the staff
    what you took and when, and bring your medicines or a list of them.
  lessonId: when-to-get-urgent-help

- id: stomach-bleeding-signs
  question: What if I have black stools or vomit blood?
  phrasings:
    - my poop is black after taking naproxen
    - tarry stool on indomethacin
    - threw up blood
    - blood in my stool since starting painkillers
    - signs of a stomach bleed
  keywords:
    - black stools
    - vomiting blood
    - tarry
    - bloody stool
    - stomach bleed
  answer: >-
    Call your local emergency number now. Black or bloody stools and vomiting blood suggest
    bleeding in the stomach or gut. Take no more ibuprofen, naproxen or similar painkillers.
    Feeling faint, or stomach pain that won’t go away, on one of those medicines also means
    stopping it and getting urgent care. Bring your medicines or a list, so the staff know what
    you took.
  lessonId: when-to-get-urgent-help

- id: child-swallowed-medicine
  question: What if a child has swallowed my gout medicine?
  phrasings:
    - my grandson ate some of my colchicine
    - toddler got into my gout pills
    - kid may have swallowed a tablet
    - baby chewed one of my pills
    - found my daughter with the open pill bottle
  keywords:
    - child swallowed
    - toddler
    - grandchild ate
    - kid took pills
  answer: >-
    Call your local emergency number now, even if the child seems well and even if you aren’t
    sure that any was swallowed. This matters most with colchicine, where too much is an
    emergency whether or not there are symptoms. Tell the staff which medicine it was, when it
    happened and how much may be missing. Take the container with you.
  lessonId: when-to-get-urgent-help

- id: flare-triggers
  question: What can trigger a flare?
  phrasings:
    - what sets off gout attacks
    - common gout triggers
    - what brought on this flare
    - why did i get an attack
    - what causes flare ups
    - things that make gout act up
    - what makes gout worse
    - what should I avoid with gout
    - what causes a gout attack
    - why does gout flare up suddenly
    - what are the common triggers
    - what sets off my attacks
    - what usually brings on an attack
    - why do flares happen
    - what are the triggers for gout
    - list of gout triggers
    - what triggers gout
    - what could have caused my latest attack
    - what aggravates gout
    - gout triggers
    - what are my triggers
    - what sets gout off
    - common triggers of gout
    - what brings on an attack
    - why did I get a flare out of nowhere
    - things that aggravate gout
    - what makes gout flare up
    - reasons for a sudden attack
    - what causes gout attacks
    - why does gout flare up
    - what can make gout worse
    - what could have caused this flare
    - things that bring gout on
    - are all attacks down to food or drink
    - can a flare happen with no dietary cause
  keywords:
    - triggers
    - set off
    - bring on
    - cause flare
    - act up
  answer: >-
    Possible triggers include an illness with a fever, dehydration, an injury to a joint, heavy
    drinking, a very big fatty meal, a stressful event and some medicines. Flares can also increase
    just after you start medicine to lower uric acid. Studies of food and drink point to the day or
    two before a flare, so think back over that time. A trigger may set off a flare, but the cause
    is crystals already in the joint. You won’t always find one, and that is not a failure.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: stress-as-trigger
  question: Can stress trigger a flare?
  phrasings:
    - does stress cause gout attacks
    - flare after a really stressful week
    - can anxiety bring on gout
    - emotional upset and gout
    - is worry making my gout flare
    - can lack of sleep trigger gout
    - can being run down or tired bring on a flare
    - does stress push uric acid up
    - does stress cause gout
    - flare after a stressful week
    - can anxiety or lack of sleep bring on an attack
  keywords:
    - stress
    - stressful
    - emotional strain
    - anxiety trigger
  answer: >-
    It may. A stressful event is on the list of possible flare triggers, although nobody can
    prove that it set off any one flare. The underlying cause is still crystals in the joint.
    Note stressful times when you log a flare, and see whether a pattern appears. You can’t
    avoid every hard week, which is one reason to ask your doctor about lowering uric acid.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: injury-as-trigger
  question: Can an injury trigger a flare?
  phrasings:
    - stubbed my toe and now i have gout
    - can a knock set off an attack
    - flare after twisting my ankle
    - does trauma to a joint bring on gout
    - bumped my foot and it flared
    - can an injury cause gout
    - hurt my foot and a few days later got gout in it
    - does gout go to previously injured joints
    - does gout settle in old injuries
    - stubbed my toe and gout followed
    - can a knock set off gout
    - does gout go for old injuries
    - can trauma dislodge crystals
    - can tight shoes or pressure start an attack
    - gout after breaking a bone
    - dropped something on my foot and two days later it is gout
    - does a sprain lead to a flare
    - can banging a joint trigger an attack
    - gout in a joint I hurt years ago
    - can physical trauma bring on gout
  keywords:
    - injury trigger
    - stubbed
    - knock
    - trauma
    - twisted
    - bumped
  answer: >-
    Yes, an injury to a joint, such as a stubbed toe or a twisted ankle, is a possible trigger.
    It may set off a flare when crystals are already there. That doesn’t mean pain after a knock
    is always gout, so have it checked if you are unsure. Note the injury when you log the
    flare, and mention it at your follow-up visit.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: illness-as-trigger
  question: Can being sick trigger a flare?
  phrasings:
    - gout attack after the flu
    - can covid set off gout
    - flare every time i get a cold
    - does a virus or infection bring on gout
    - got gout after a stomach bug
    - can an infection cause a flare
    - flare after food poisoning or diarrhea
    - why did I get gout when I was ill in the hospital
    - can a cold raise uric acid
    - gout and the common cold
    - can a fever trigger an attack
    - gout flared after a cold
    - can an infection or fever set off gout
    - attack following a stomach bug
    - does covid bring on gout
    - why do I get gout whenever I am ill
    - can the flu trigger gout
    - got an attack while sick with a virus
    - does being unwell raise uric acid
    - gout after food poisoning
    - flare during a chest infection, related
  keywords:
    - illness trigger
    - after flu
    - covid
    - virus
    - stomach bug
  answer: >-
    Yes, an illness with a fever is a possible trigger, and so is being short of fluid. Either
    may set off a flare when crystals are already in the joint. Ask your doctor what to do about
    your gout when you are sick. If you have a fever and a hot, swollen joint at the same time,
    don’t assume it is gout. Get urgent care.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: dehydration-as-trigger
  question: Can dehydration trigger a flare?
  phrasings:
    - does being dehydrated cause gout attacks
    - flare after not drinking enough
    - sweating a lot then got gout
    - can lack of fluids set it off
    - dehydration and gout
    - does not drinking enough cause gout
    - attack after sweating all day
    - can being dehydrated raise uric acid
  keywords:
    - dehydration
    - dehydrated
    - not drinking enough
    - lack of fluids
  answer: >-
    Yes. Dehydration, which means your body is short of fluid, is one of the possible triggers for a
    flare. It isn’t the root cause, though. That is the crystals already in the joint, which
    lowering uric acid slowly clears. Dehydration can still matter while you take allopurinol, as
    long as crystals remain. When you log a flare, think back over the last two days and note
    whether you were short on fluids, so you can spot a pattern.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: weather-as-trigger
  question: Does the weather affect gout?
  phrasings:
    - is gout worse in winter
    - can cold weather trigger an attack
    - more flares in summer heat
    - humidity or barometric pressure and gout
    - is gout seasonal
    - flares on hot days
    - do cold feet bring on gout
    - do cold feet bring on attacks
    - more flares in hot weather
  keywords:
    - weather and gout
    - winter
    - summer
    - seasonal
    - humidity
    - barometric
  answer: >-
    Hot weather may play a part. In a study of 632 people with gout, flares were about 40% more
    likely after hot weather than after mild weather. That is a link, not proof, but dehydration is
    a possible trigger and is worth guarding against on hot days. If you think the seasons affect
    you, log your flares and show your doctor any pattern.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: surgery-or-vaccine-as-trigger
  question: Can surgery or a vaccine trigger a flare?
  phrasings:
    - gout attack after my operation
    - flare after flu shot
    - can the shingles vaccine cause gout
    - having surgery soon worried about a flare
    - gout after covid jab
    - why do people get gout after surgery
    - gout attack after an operation
    - can the covid jab set off gout
    - why does surgery bring on a flare
  keywords:
    - flare after surgery
    - operation
    - vaccine
    - jab
    - flu shot
  answer: >-
    Both have been linked to flares. After an operation, a flare usually comes within about eight
    days, so tell the surgical team about your gout beforehand. One study linked vaccines to flares
    over the next two days, but its authors stressed that the added risk is small and the benefits
    of vaccines are far greater. If you have flared after either before, agree on a plan with your
    doctor.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: finding-triggers
  question: How can I find my own triggers?
  phrasings:
    - how do i work out what sets off my gout
    - cant figure out my trigger
    - flare for no reason
    - attack came out of nowhere and i did nothing different
    - are triggers different for everyone
    - how do I figure out my trigger foods
    - I changed nothing and still got an attack, why
    - can you trace an attack to one food
    - how do I work out which food sets off my gout
    - can't pin down what causes my attacks
    - are gout triggers different for everybody
    - should I do an elimination diet for gout
    - no pattern to my flares
  keywords:
    - find my triggers
    - no reason
    - out of nowhere
    - pattern
    - identify trigger
  answer: >-
    When you log a flare, think back over the last two days. Were you sick, short on fluids or
    under strain? Did a medicine change? Something that appears once may be chance, while
    something that appears again and again is worth raising with your doctor. You won’t always
    find a trigger, and that is not a failure. The real cause is the crystals in the joint.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: preventing-flares
  question: How can I prevent flares?
  phrasings:
    - best way to avoid future attacks
    - gout prevention
    - can flares be prevented
    - i never want another flare what should i do
    - ways to have fewer attacks
    - how do I lower my risk of gout
    - what can I do to avoid another attack
    - can gout be prevented
    - what can I do to stop gout coming back
    - how do I stop getting gout
    - how to reduce gout attacks
    - what can I do so that this never happens again
    - ways to avoid another attack
    - gout prevention tips
    - I never want this pain again, how do I keep gout away
    - what can I take to prevent gout
    - how to cut the risk of future flares
    - how can I keep gout from flaring
    - what can I do to avoid gout attacks
    - best way to prevent gout
    - how to stop recurrent attacks
    - what prevents gout
    - steps to reduce flares
  keywords:
    - prevent flares
    - prevention
    - avoid attacks
    - fewer attacks
  answer: >-
    The lasting way is to clear the crystals by lowering uric acid, so ask your doctor about
    long-term treatment. Think of crystals as dry firewood and triggers as sparks. It makes
    sense to avoid sparks such as dehydration, heavy drinking and very big fatty meals. But you
    can’t avoid every illness or stressful week, and lowering uric acid slowly takes away the
    wood.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: between-flares
  question: Do I still have gout between flares?
  phrasings:
    - pain is gone so is my gout gone
    - what is intercritical gout
    - are the crystals still there when it doesnt hurt
    - is gout doing harm when i feel fine
    - what happens in between attacks
    - I have no pain now, so has the gout gone
    - what should I be doing between flares
    - is gout still there when I have no pain
    - what happens between attacks
    - can crystals be present without symptoms
  keywords:
    - between flares
    - intercritical
    - crystals still there
    - gout gone
    - quiet period
  answer: >-
    Gout is still there between flares. The joint may feel completely normal, but crystals remain in
    it after a flare ends. Doctors call this quiet stretch intercritical gout. A trigger can set off
    a new flare from those same crystals. Without treatment, more crystals build up, and flares may
    come closer together. That makes the quiet time a good moment to see your doctor, test your uric
    acid and discuss long-term treatment, which clears crystals and protects the joints.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: untreated-gout
  question: What happens if gout isn’t treated?
  phrasings:
    - complications of gout
    - long term effects of untreated gout
    - what if i just ignore it
    - does gout get worse over time
    - what are the stages of gout
    - how does gout progress
    - what happens if uric acid stays high
    - what if I don't take medicine for gout
    - what are the long term effects of gout
    - what can gout lead to
    - is it bad to leave gout untreated
    - is there long term harm if I just put up with the attacks
    - does it matter if I don't treat my gout
    - will years of untreated high uric acid cause lasting damage
    - what happens if I don't take allopurinol
    - what if I just live with gout and take nothing
    - long term complications of gout
    - how does gout progress over the years
    - consequences of ignoring gout
    - will gout get worse without medication
    - is it dangerous to leave gout untreated
    - long term effects of gout
    - what does gout do to the body over time
    - what happens if I never take gout medicine
    - does gout get worse with age
  keywords:
    - untreated
    - complications
    - ignore
    - worse over time
    - stages
    - progress
  answer: >-
    Without treatment, crystals keep building up. Flares may come closer together and last
    longer. Over years, some people develop lumps called tophi, inflammation that never quite
    settles, or permanent joint damage. This path is not a given. Long-term treatment that
    lowers uric acid clears crystals and protects the joints, so it is worth discussing even if
    your flares are still far apart.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: joint-damage
  question: Can gout damage my joints for good?
  phrasings:
    - does gout cause permanent joint damage
    - can gout erode bone
    - will gout deform my toes
    - could i end up disabled from gout
    - is gout destroying my joints
    - do tophi damage the bone
    - can joint damage from gout be reversed
    - my x-ray shows erosions, will they heal
    - do repeated attacks damage the joint
    - how do crystals damage a joint over the years
    - can gout cause arthritis later
    - what if tophi go untreated
    - will gout leave me with permanent damage and pain
    - does gout eat away bone
    - is joint damage from gout reversible
    - is harm being done to my joints between attacks
    - can gout leave a toe deformed
    - does every flare damage cartilage
    - x ray shows erosion from gout
    - can gout cripple you
    - can gout cause permanent damage
    - has gout ruined my joint
    - does gout lead to osteoarthritis
    - will bone erosions heal when urate is low
    - how quickly does gout harm joints
    - is silent damage building up from crystals
  keywords:
    - joint damage
    - permanent
    - erosion
    - deformity
    - disabled
  answer: >-
    Yes, it can if it goes untreated. Crystals stay in a joint between flares and keep building up.
    Over years, some people develop inflammation that never quite settles, or permanent joint
    damage. Long-term treatment clears crystals and protects the joints, so this is not a given. If
    a joint stays painful or has changed shape, ask your doctor to look at it. It takes an exam to
    judge how much is lasting damage and how much is inflammation that can be treated.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: flares-more-frequent
  question: Why are my flares coming more often?
  phrasings:
    - why do i keep getting gout attacks
    - back to back flares
    - attacks every month now
    - used to be once a year now its constant
    - recurring gout again and again
    - why am I getting so many attacks
    - another flare right after the last one
    - attacks are getting closer together and worse
    - second attack in two months
    - why did I get a new attack so soon after the last one
    - one attack after another
    - my gout keeps coming back
    - non stop attacks
    - my gout has been getting worse over the years
    - attack started to settle and then came back within days
    - why does the gout pain keep returning
    - flares every other week
    - attacks used to be yearly and now they are monthly
    - one flare after another
    - my gout is getting worse with time
    - back to back gout attacks
    - third bout in two months
    - why do I keep getting gout
    - flares are closer together and last longer
    - gout returns as soon as it clears
    - I used to get one attack a year and now it is five
    - why is my gout happening more often
    - getting gout every few weeks
    - recurring gout, what can I do
    - as soon as one attack ends another starts
    - repeated flares this year
  keywords:
    - more frequent
    - keep getting flares
    - back to back
    - recurring
    - more often
  answer: >-
    Without treatment to lower uric acid, crystals keep building up, so flares may come closer
    together and last longer. Flares can also increase just after you start uric acid medicine,
    and some other medicines are possible triggers. Either way, book a visit and bring your
    flare log. Your doctor can test your uric acid, review your medicines and discuss long-term
    treatment.
  lessonId: triggers-and-the-quiet-time-between-flares

- id: gout-medicine-side-effects
  question: Which side effects of gout medicines should I watch for?
  phrasings:
    - side effects of gout medication
    - are gout pills safe
    - do uric acid tablets have side effects
    - what are the risks of gout drugs
    - is medication for gout dangerous
    - which gout medicine has the fewest side effects
    - safest medicine for gout
    - what are the side effects of my tablets
    - do medicines that lower uric acid have serious side effects
    - could my gout medication be causing this symptom
    - are gout medications safe
    - what side effects do gout drugs have
  keywords:
    - gout medicine side effects
    - medicine risks
    - medicine safe
  answer: >-
    It depends on the medicine. On allopurinol or febuxostat, stop and get urgent care at the first
    sign of a rash. On colchicine, do the same for vomiting, diarrhea, weak muscles or tingling. On
    ibuprofen, naproxen or a similar painkiller, stop and get urgent care for faintness or stomach
    pain that won’t go away. Black stools or vomiting blood is an emergency. Ask your pharmacist
    what to expect from each medicine that you take.
  lessonId: when-to-get-urgent-help

- id: numbness-with-gout
  question: Can gout cause numbness or tingling?
  phrasings:
    - toe feels numb after gout
    - is tingling in my foot a gout symptom
    - pins and needles with gout
    - does gout affect the nerves
    - gout or neuropathy
    - can high uric acid make my feet tingle
    - pins and needles in my foot with gout
    - does gout affect nerves
    - toe feels numb after an attack
    - gout and neuropathy
  keywords:
    - gout numbness
    - gout tingling
    - gout nerve pain
  answer: >-
    Don’t assume that numbness or tingling is gout, and have a doctor check it. If you take
    colchicine and your fingers or toes are numb or tingling, stop it and get urgent care. Sudden
    weakness or numbness on one side of the body can be a stroke, so call your local emergency
    number for that. Say when it began, and bring a list of your medicines.
  lessonId: when-to-get-urgent-help

- id: blue-or-cold-foot
  question: What if my foot or toe turns blue, black or cold?
  phrasings:
    - my toe has gone blue
    - foot turning purple
    - can gout make a toe go black
    - dark discolored toe with gout
    - one foot is cold and pale
    - is a purple toe normal in a flare
    - gout or gangrene
    - could this be gangrene
    - dusky toes
    - foot looks bluish when I stand
    - My father's sore toe was red on Monday and today it is nearly black. Is that part of gout?
    - painful foot that feels icy instead of hot
    - does gout cut off the blood to the toes
    - mottled purple skin on my foot
    - toe is white and numb
    - can gout turn into gangrene
    - why is my gouty foot so dark
    - blackened tip of toe
    - I'm diabetic and the toe they called gout is changing color to dark purple
    - how do I tell a blocked artery from gout
    - foot suddenly cold and very painful
    - blue tinge to my toes during an attack
    - should a flare look bruised and purple
    - skin over the joint has gone gray
    - one foot is a darker color and colder than the other
    - is the tissue in my toe dying
    - purplish blue big toe
  keywords:
    - blue
    - black
    - purple
    - cold
    - gangrene
    - foot
  answer: >-
    Get urgent care now, and don’t put it down to gout. A flare usually makes a joint hot and red. A
    foot or toe that turns blue, purple or black, or becomes cold and pale, may be losing its blood
    supply. Without quick treatment, the tissue can die, which is called gangrene. This matters all
    the more if you have diabetes or poor circulation. Call your local emergency number if the
    change is sudden, or comes with severe pain, numbness, a fever or confusion.
  lessonId: when-to-get-urgent-help
