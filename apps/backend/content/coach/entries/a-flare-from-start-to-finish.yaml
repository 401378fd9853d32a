- id: what-is-a-flare
  question: What is a gout flare?
  answer: >-
    A flare is a bout of inflammation caused by your body’s reaction to uric acid crystals. “Attack”
    and “acute gout” mean the same thing, while gout is the long-term condition behind them.


    The joint becomes severely painful, hot, swollen and often red. Flares often start at night,
    reach their worst within a day, and last from a few days to about two weeks. The first twinge is
    the time to begin the plan you agreed on with your doctor.


    The crystals stay after the pain ends, so flares tend to return unless uric acid is lowered.
    Inflammation that never settles is called chronic gouty arthritis.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - what is a flare
    - flare meaning
    - acute gout
    - gout episode
  phrasings:
    - what is a gout attack
    - is a flare the same as an attack
    - what does flare up mean
    - acute gout meaning
    - what happens during a gout episode
    - what does acute gout mean
    - what counts as a flare
    - what happens during a gout attack
- id: flare-symptoms
  question: What are the symptoms of gout?
  answer: >-
    A gout flare brings sudden, severe pain, often in the big toe, foot or ankle, and sometimes in a
    knee, hand, wrist or elbow. The joint is usually hot, swollen, stiff and hard to move or walk
    on, and even bedding can be too much.


    The area around it can swell too. The skin may be red and shiny, although redness is harder to
    see on brown or black skin. It often starts at night and peaks within a day.


    Pain that doesn’t fit this pattern may be another condition, so have it examined. Fever, chills,
    feeling sick or worsening pain needs urgent care, because the joint could be infected.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - symptoms
    - feel like
    - look like
    - signs of gout
    - throbbing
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
    - what kind of pain is gout
    - does gout hurt when touched
    - is gout pain sharp or constant
    - how does gout show itself
    - is this a flare
- id: flare-duration
  question: How long does a flare last?
  answer: >-
    A flare lasts from a few days to about two weeks. Without treatment, one to two weeks is
    typical, so start your agreed plan early.


    The worst usually comes in the first day, and you are on the mend when the pain, heat and
    swelling are fading. Milder soreness can linger for days or weeks, so return to activity
    gradually.


    Call your doctor if flare medicine hasn’t begun to help within 2 days, or if pain or swelling
    lasts beyond two weeks or comes straight back. Get urgent care if the pain keeps getting worse,
    or if you have a fever or chills or feel sick.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - how long flare
    - flare last
    - duration
    - how many days
    - recovery time
  phrasings:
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
- id: early-flare-signs
  question: What are the early signs of a flare?
  answer: >-
    The first sign may be a twinge in the joint, although flares often come at night with little
    warning. Pain, heat, stiffness and swelling then build, usually peaking in less than 24 hours.


    If you recognize that twinge, begin the plan you agreed on with your doctor, because guidelines
    advise treating a flare as early as possible. Rest and raise the joint, and use a wrapped cold
    pack. If twinges come and go without building, log them and show your doctor.


    Get urgent care for pain that keeps getting worse, a fever, chills or feeling sick.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - early signs
    - twinge
    - coming on
    - flare starting
    - brewing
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
- id: flares-at-night
  question: Why do flares start at night?
  answer: >-
    The reason isn’t proven, but researchers suspect a cooler body, loss of fluid during sleep, or a
    nightly dip in the hormone cortisol.


    In one study, flares were more than twice as likely to start between midnight and 8 a.m. as in
    the daytime, even without alcohol. They can still start at any hour. That study was about when
    flares begin, so it doesn’t explain pain that is worse each evening or morning. Log that pattern
    and show your doctor.


    If a flare wakes you, begin your agreed plan then, raise the joint, keep bedding off it and use
    a wrapped cold pack.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - at night
    - nighttime
    - early morning
    - overnight
    - wakes me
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
- id: flare-peak
  question: When is a flare at its worst?
  answer: >-
    Gout pain usually reaches its worst in less than 24 hours, and then eases more slowly, over a
    few days to about two weeks.


    You can tell that it is ending when the pain, heat and swelling are fading, although milder
    soreness may linger. If you take allopurinol or febuxostat and your skin itches or peels, stop
    that medicine and get help right away.


    Call your doctor if flare medicine hasn’t begun to help within 2 days. Pain that keeps getting
    worse doesn’t fit the pattern and needs urgent care, as does a fever, chills or feeling sick.
    The joint could be infected.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - peak
    - worst day
    - how fast
    - sudden onset
    - phases of a flare
  phrasings:
    - when does gout pain peak
    - which day of an attack is the worst
    - how fast does gout come on
    - can it start this suddenly
    - what are the phases of a flare
    - which day of a gout attack is the worst
    - will this flare get worse before it eases
- id: flare-without-treatment
  question: Will a flare go away on its own?
  answer: >-
    A flare usually does settle by itself, typically in one to two weeks. Flare medicine should
    begin to help within 2 days, so there is no need to tough it out. Resting, raising and cooling
    the joint can ease the wait.


    The gout itself doesn’t go away, because crystals stay in the joint. Over half of people flare
    again within a year, and without treatment to lower uric acid, flares can come closer together
    and last longer.


    Call your doctor if it goes beyond two weeks. Get urgent care for worsening pain, a fever,
    chills or feeling sick.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - on its own
    - by itself
    - wait it out
    - ride out
    - flare without medicine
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
- id: flare-not-ending
  question: What if my flare has lasted for weeks?
  answer: >-
    Call your doctor, because most flares end within about two weeks. Your treatment may need
    changing, but don’t extend it yourself.


    Flares also increase for a while after starting uric acid medicine. Sometimes crystals cause
    inflammation that doesn’t settle, and the long-term answer is lowering uric acid. The pain could
    also be joint damage or a different condition, which takes an exam to tell. Mention any pain
    that returns or moves between joints.


    Get urgent care if the pain keeps getting worse, or if you have a fever or chills, feel sick or
    can’t eat.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - lasted weeks
    - won’t go away
    - flare for a month
    - never ending
    - prolonged flare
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
- id: lingering-pain
  question: Why is my joint still sore or swollen after a flare?
  answer: >-
    Flares ease more slowly than they start, and milder soreness can linger for days or weeks before
    the joint feels normal. Return to activity gradually. If pain, swelling or stiffness lasts
    beyond about two weeks, or keeps returning, call your doctor.


    Crystals stay in the joint and sometimes cause inflammation that doesn’t settle, which is
    treated over time by lowering uric acid. A joint that still aches, looks bigger or won’t bend
    could also have damage or another condition. It takes an exam to tell which, and how much can
    recover.


    Get urgent care for pain that keeps getting worse, a fever, chills or feeling sick.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - lingering
    - still sore
    - still swollen
    - residual
    - stiff
    - dull ache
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
- id: several-joints
  question: Can a flare affect more than one joint?
  answer: >-
    Yes. A flare often involves a single joint in the big toe, foot or ankle, but it can strike two
    or more, including a knee, hand, wrist or elbow.


    Flares tend to involve more joints when gout goes untreated, so ask about lowering your uric
    acid. Tell your doctor promptly if several joints are inflamed at once, or if pain moves between
    joints or from one foot to the other. That can affect the choice of treatment, and lasting pain
    may be another condition. Note each joint in your log.


    Get urgent care if the pain keeps getting worse, or if you have a fever or chills or feel sick.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - multiple joints
    - both feet
    - move to another joint
    - polyarticular
    - more than one joint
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
- id: flare-frequency
  question: How often do flares come back?
  answer: >-
    It varies, and nobody can predict the date. Over half of people flare again within a year,
    although some have only a few in a lifetime. Early on, flares may be months or years apart.


    Crystals stay in the joint, so without treatment to lower uric acid, flares can come closer
    together, last longer and involve more joints. That treatment can increase flares for a while
    before it prevents them. US guidance strongly advises it if you have two or more flares a year.


    Log each one, including the mild ones, and agree on a plan with your doctor so that you can
    treat the next one early.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - how often flares
    - another attack
    - come back
    - recur
    - happen again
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
    - can gout come and go
- id: flare-without-redness
  question: Can it be a flare if the joint isn’t red or the pain is mild?
  answer: >-
    It can be, because not every flare has every sign, and redness is harder to see on brown or
    black skin. Heat, swelling and pain at rest are useful clues, especially when they come on
    within a day and feel like your past flares. If you recognize the start of one, begin your
    agreed plan.


    Those clues aren’t a self-test, so log mild episodes and show your doctor. A steady ache, or a
    joint that stays enlarged with little pain, could be lasting inflammation, a lump of crystals,
    joint damage or another condition. It takes an exam to tell which.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - mild flare
    - no redness
    - without swelling
    - mini flare
    - dark skin
    - niggle
  phrasings:
    - gout without swelling
    - can you have a mild gout attack
    - no redness could it still be a flare
    - mini flares
    - what does gout look like on dark skin
    - does a small niggle count as a flare
    - can gout be painless
    - swollen joint but not much pain, is that a flare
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
- id: skin-changes-after-flare
  question: Is peeling or itchy skin over the joint part of a flare?
  answer: >-
    It can be, but don’t assume so. If you take allopurinol or febuxostat, itching, peeling or a
    rash can be the start of a serious reaction, so stop that medicine and get help right away.


    Skin over the joint can look red and shiny during a flare, and may itch or peel as the swelling
    goes down. But you can’t tell that from a medicine reaction at home. If you take neither
    medicine, show the change to your doctor or pharmacist.


    Get urgent care if the pain keeps getting worse, or if you have a fever or chills or feel sick.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - peeling after flare
    - itchy joint
    - flaky
    - shiny skin
  phrasings:
    - skin peeling on my toe after gout
    - toe itches as the attack fades
    - flaky skin after a flare
    - shiny skin over the gout joint
    - why is my foot peeling where the swelling was
    - why does my foot itch as the attack ends
    - flaky skin following a flare
- id: chronic-gouty-arthritis
  question: What is chronic gout?
  answer: >-
    People often use that term for joint inflammation from crystals that doesn’t settle, which
    doctors call chronic gouty arthritis. It differs from acute gout, meaning a flare that comes on
    fast and ends within about two weeks. When there are lumps of crystals, it is called tophaceous
    gout.


    These are forms of one long-term condition, since crystals stay in the joint even between
    flares. The chronic forms can be treated too, by lowering uric acid.


    Lasting pain or stiffness can also come from joint damage or another condition, so see your
    doctor for an exam if a joint never fully calms down.
  lessonId: a-flare-from-start-to-finish
  keywords:
    - chronic gout
    - chronic gouty arthritis
    - acute versus chronic
    - constant pain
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
