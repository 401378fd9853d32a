- id: what-is-urate-lowering-therapy
  question: What is urate-lowering therapy?
  phrasings:
    - what does ULT mean
    - what is long term gout treatment
    - medicines that lower uric acid
    - is there a daily pill to prevent gout
    - what are gout preventer tablets
    - which medicine is best for high uric acid
    - what can I take to lower uric acid
    - what medication prevents gout attacks
    - best tablet to lower uric acid
    - my uric acid is 8, what medicine is used for that
    - which drugs reduce uric acid
    - medicine for high uric acid
    - which drugs dissolve gout crystals
    - what medicines lower uric acid
    - what are the long term gout medications
    - how do uric acid lowering drugs work
  keywords:
    - urate-lowering therapy
    - ULT
    - long-term treatment
    - daily pill
    - preventive medicine
  answer: >-
    Urate-lowering therapy, or ULT, is long-term treatment that lowers the uric acid in your
    blood. It usually means a daily pill, such as allopurinol or febuxostat. When the level
    stays low, crystals dissolve. Over time, that prevents flares, shrinks the lumps called
    tophi and protects your joints. Flare medicine gets you through a bad week, while this aims
    to stop those weeks from coming.
  lessonId: who-is-offered-long-term-treatment

- id: who-needs-long-term-treatment
  question: Do I need daily medicine for gout?
  phrasings:
    - should i go on allopurinol
    - who needs urate lowering treatment
    - how many attacks before they put you on medication
    - two flares this year is it time for a preventer
    - do i qualify for long term gout meds
    - when is allo recommended
    - should I take allopurinol or not
    - when should I start uric acid lowering medicine
    - third attack this year, is it time for allo
    - do I need medication for gout
    - at what uric acid level do you need medicine
    - how many flares a year before you need a preventative
    - do I really need allopurinol
    - should I start allopurinol
    - at what point should I consider allopurinol
    - 3 attacks in 2 years, should I be on preventive medication
    - when do you need long term medicine for gout
    - I keep getting attacks, should I ask for allopurinol
    - is medication necessary for gout
    - when is allopurinol prescribed
    - should I start a medicine to lower my uric acid
    - would allopurinol be right for me
    - who should take allopurinol
    - do I need long term treatment
    - how do I know if I need preventive medicine
    - is it time to go on something permanent for gout
    - how bad does gout have to be before you take daily medicine
    - doctor suggests allopurinol but I'm unsure that I need it
    - two attacks in six months, should I start medication
    - who should get allopurinol
    - is allopurinol necessary
    - is my level high enough to need allopurinol
    - is allo the right choice for me
    - should I go on daily allopurinol or try something else first
    - do I have to start medicine with a uric acid of 8
    - I was handed a prescription for allopurinol, do I need it
    - should I be on something to lower my uric acid
    - had my second attack and the doctor wants me on allopurinol
    - at what stage is allopurinol indicated
    - is it time I went on allopurinol
    - at what point do doctors prescribe allo
    - three attacks this year, should I be on a preventive
    - can't decide whether to begin allopurinol
    - is my gout bad enough for daily tablets
    - would I be a candidate for urate lowering drugs
    - level is 8.5 with a few attacks, do I need medication
    - should I give in and go on allo
    - does everybody with gout need medication
    - when is allopurinol recommended
    - how many attacks before you go on long term medicine
    - should I ask my gp for allopurinol
    - is allo the right move for me
    - who should take uric acid medicine
    - doctor is offering allo and I am on the fence
    - when should urate lowering therapy be considered
    - I get two or three attacks a year, is it time for preventive tablets
    - do I have to take medicine for gout
    - what are the criteria for going on allopurinol
    - is allopurinol necessary in my case
    - at what uric acid level should medication begin
  keywords:
    - need daily medicine
    - should I go on allopurinol
    - who needs
    - qualify
    - two flares a year
  answer: >-
    The American College of Rheumatology strongly advises it if you have two or more flares a year,
    a tophus (a lump of crystals) or joint damage from gout. The UK guideline also offers it to
    people with gout who take a water pill or have kidney disease at stage 3 or beyond. With rarer
    flares, the advice is less firm and your wishes count for more. After a single flare, guidelines
    differ, and a high level with no symptoms usually isn’t treated with medicine. Decide together
    with your doctor.
  lessonId: who-is-offered-long-term-treatment

- id: treatment-after-first-flare
  question: Should I start long-term treatment after just one flare?
  phrasings:
    - only had one attack do i need allopurinol
    - doctor wants me on meds after my first flare
    - is a single gout attack enough for daily tablets
    - can i wait for a second attack before starting
    - first flare and offered allo
    - one flare so far and the doctor wants me on zyloprim, is it too soon
    - had my first attack, do I have to go on allopurinol
    - should I ask for allopurinol before a second attack
    - is it too early for lifelong tablets after one bout
    - just one attack ever and my level is high, start medicine or wait
    - I haven't had a second attack, do I need allo
    - only ever had one attack, is allopurinol overkill
    - first bout of gout and the doctor wants me on pills for life
    - wait for a second attack before starting allo
    - is a single flare enough to need daily medicine
    - too early for allopurinol after my first episode
    - one gout attack so far, medicate or wait and see
    - had my first attack last month, do I need allopurinol already
    - is it normal to be prescribed allo after one episode
    - one flare and a level of 8, should I take medicine
    - do I need lifelong treatment after a first gout attack
  keywords:
    - one flare
    - single attack
    - after first flare
    - wait for second attack
  answer: >-
    Guidelines differ, so this is a decision to make with your doctor. The American College of
    Rheumatology usually advises waiting, unless you have kidney stones, kidney disease at stage 3
    or beyond, or uric acid above 9 mg/dL. The European guideline says to consider it from the first
    flare, and the British Society for Rheumatology would offer it to everyone. Waiting has a cost,
    because crystals keep forming. If you wait, agree on what would change your mind.
  lessonId: who-is-offered-long-term-treatment

- id: treatment-for-rare-flares
  question: Can I just treat flares when they happen?
  phrasings:
    - i only get gout once a year is daily medicine worth it
    - attacks are rare do i need a preventer
    - rather just take painkillers when it flares
    - one flare every few years should i bother with allopurinol
    - can i skip the daily pill and treat attacks only
    - I get one attack a year, is a daily tablet overkill
    - is it ok to just use naproxen or colchicine when it flares
    - my gout is mild and infrequent, would allopurinol benefit me
    - I get gout once a year, can I skip the daily tablets
    - is it ok to manage with just colchicine when it hits
    - attacks are years apart so why take a preventive
    - can I rely on painkillers and not go on allopurinol
    - happy to treat each attack as it comes, any harm
  keywords:
    - rare flares
    - once a year
    - just treat flares
    - occasional attacks
    - infrequent
  answer: >-
    You can choose that with your doctor, but waiting has a cost, because crystals keep forming.
    If you have had more than one flare and they are rare, the American College of Rheumatology
    still leans toward long-term treatment, although less firmly. With two or more flares a
    year, tophi or joint damage, it strongly advises it. If you wait, agree on what would change
    your mind.
  lessonId: who-is-offered-long-term-treatment

- id: high-uric-acid-without-symptoms
  question: Should high uric acid be treated if I have no symptoms?
  phrasings:
    - uric acid is high but ive never had gout
    - asymptomatic hyperuricemia treatment
    - high UA on routine blood work no pain do i need meds
    - elevated urate no attacks should i worry
    - allopurinol without ever having a flare
    - my uric acid is 8 with no symptoms
    - does hyperuricemia need treatment
    - blood test shows high uric acid but I have no pain, do I need medicine
    - can you have high uric acid and no gout
    - should I take allopurinol for high uric acid without gout
    - routine test found high urate but I feel fine
    - never had an attack but my level is 9, what should I do
    - routine bloods showed raised urate but I have never had gout
    - uric acid 8 and no pain, do I need tablets
    - is asymptomatic hyperuricemia treated
    - high reading but no attacks, should I worry
    - will I get gout if my uric acid is high
    - should I take allopurinol with no history of flares
    - health check found uric acid of 7.9 but I feel perfectly well
    - does everybody with high uric acid get gout
    - can uric acid be high without gout
    - no symptoms but elevated urate, what should I do
    - is medicine needed for raised uric acid alone
  keywords:
    - no symptoms
    - asymptomatic
    - never had gout
    - high uric acid no pain
    - routine blood work
  answer: >-
    Usually not with medicine. If you have never had a flare or a tophus, the American College of
    Rheumatology suggests not using medicine to lower uric acid, and the US allopurinol label
    agrees. Many people with a high level never get gout. It is still worth going over the result
    with your doctor, and telling them if a joint ever becomes suddenly painful and swollen. If you
    have had even one flare, the advice is different, and long-term treatment is worth discussing.
  lessonId: who-is-offered-long-term-treatment

- id: long-term-treatment-tradeoffs
  question: What are the pros and cons of long-term treatment?
  phrasings:
    - is going on allopurinol worth it
    - nervous about starting a daily gout pill
    - benefits of lowering uric acid
    - i dont want to be on medication
    - reasons for and against urate lowering drugs
    - can't decide whether to start allopurinol
    - do the benefits of allopurinol outweigh the risks
    - I hate the idea of a daily gout pill
    - benefits against risks of urate lowering
    - arguments for and against allopurinol
    - reluctant to take gout medication forever
  keywords:
    - pros and cons
    - worth it
    - benefits
    - nervous about starting
    - reluctant
  answer: >-
    The benefit is that crystals dissolve, which prevents flares, shrinks tophi and protects
    your joints. In return, treatment usually continues for life, you need regular blood tests
    at first, and flares can increase in the early months. Rarely, allopurinol causes a severe
    skin reaction, so any rash means stopping it and getting help right away. Weigh that with
    your doctor against what flares take from your sleep, work and plans.
  lessonId: who-is-offered-long-term-treatment

- id: treatment-not-offered
  question: Why hasn’t my doctor offered long-term treatment?
  phrasings:
    - my gp only gives me painkillers for gout
    - years of gout and never been offered a daily tablet
    - how do i ask to be put on a preventer
    - nobody has mentioned lowering my uric acid
    - two doctors disagree on whether i need daily meds
    - I was only prescribed anti-inflammatories and nothing to lower uric acid
    - doctor refuses to prescribe allopurinol
    - my gp won't put me on allo
    - my doctor only ever gives me painkillers for gout
    - gp won't prescribe allopurinol
    - why was I not given anything to lower uric acid
  keywords:
    - not offered
    - ask for allopurinol
    - doctors disagree
    - only painkillers
  answer: >-
    There may be a good reason, since guidelines differ after a single flare. But this treatment
    is also underused. The authors of the UK guideline reported that only about one in three
    people with gout is given it. You can raise the subject yourself: “Would you advise
    long-term treatment for me, and why?” It is strongly advised for two or more flares a year,
    tophi or joint damage.
  lessonId: who-is-offered-long-term-treatment

- id: uric-acid-goal
  question: What uric acid level should I aim for?
  phrasings:
    - what should my uric acid be
    - target urate level for gout
    - what number do i need to get under
    - ideal UA for someone with gout
    - how low does it need to go
    - what goal should i set
    - what is a good uric acid level
    - what level prevents attacks
    - what is a safe uric acid number
    - what level do crystals dissolve at
    - what uric acid level do I need to stop getting gout
    - what level should I keep my uric acid at
    - is below 6 low enough
    - what should my level be
    - my level is 6.4 on allopurinol, is that low enough
    - what number am I trying to get to
    - what level is recommended for people with gout
    - is 6 low enough to dissolve crystals
    - what is the best uric acid level for someone with gout
    - what level do I need for crystals to start dissolving
    - how far should uric acid be lowered
    - what number should my urate be under
    - is below 6 low enough to stop gout
    - ideal uric acid for somebody with gout
    - should I aim for 5 or 6 uric acid
    - what is a safe uric acid level
    - how far down does uric acid need to come
    - at what level do crystals begin to dissolve
    - target sua on allopurinol
    - what level keeps attacks away
    - recommended urate range for gout patients
    - how low must I get my ua
    - what is the target uric acid for gout
    - my doctor is happy with 6.5, should it be lower
    - what is a good urate level on treatment
    - is 360 the right goal for urate
    - what uric acid level prevents gout
    - optimal serum urate
    - why is 6 the magic number for uric acid
  keywords:
    - goal
    - target level
    - aim for
    - ideal uric acid
    - how low
  answer: >-
    Your goal is one to agree on with your doctor. The American College of Rheumatology, the
    European group EULAR and NICE in the UK all advise a level below 6 mg/dL (360 µmol/L) for people
    on treatment. For severe gout, EULAR advises below 5 mg/dL (300 µmol/L). The aim is to stay
    comfortably below the point where crystals form, so that old ones dissolve. Lower is not always
    better, and EULAR advises against staying below 3 mg/dL for the long term. If you are above your
    goal, your doctor raises the dose in steps.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: treat-to-target
  question: What does “treat to target” mean?
  phrasings:
    - explain treat to target
    - what is the t2t approach
    - why treat a number if i feel ok
    - why does my doctor keep testing and adjusting
    - why does the uric acid goal matter
  keywords:
    - treat to target
    - T2T
    - treat a number
    - why goal matters
  answer: >-
    It means adjusting your medicine until your uric acid reaches a goal that you agree on with
    your doctor. You start on a low dose and have a blood test. If you are above your goal, your
    doctor raises the dose a step, and you test again. The number matters because you can’t feel
    your level, so a quiet month doesn’t tell you whether treatment is working.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: lower-goal-for-severe-gout
  question: Who needs a lower uric acid goal?
  phrasings:
    - should my target be 5 or 6
    - why does my rheumatologist want me under 5
    - 300 or 360 which target is right
    - urate goal with tophi
    - stricter target for severe gout
    - how low should uric acid be with tophi
    - what level dissolves tophi
    - what urate target with tophi
    - should I aim below 300 or 360
    - is under 5 better than under 6 for gout
  keywords:
    - lower goal
    - under 5
    - 300 or 360
    - severe gout target
    - goal with tophi
  answer: >-
    The European guideline advises below 5 mg/dL (300 µmol/L) for severe gout. NICE in the UK
    considers that goal for people with tophi, lasting joint inflammation or flares that stay
    frequent. The British Society for Rheumatology uses 300 µmol/L in general. In one study,
    tophi shrank faster when the level was kept lower. Your own goal is one to agree on with
    your doctor.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: uric-acid-too-low
  question: Can uric acid be too low?
  phrasings:
    - my urate is 2.5 is that too low
    - is very low uric acid dangerous
    - can allopurinol drop it too far
    - whats the lowest safe level
    - is lower always better for UA
    - my level is only 2 on febuxostat
    - what does low uric acid mean
    - what causes low uric acid
    - my uric acid has gone below 3 on treatment, is that harmful
    - result is under the normal range, does that matter
    - uloric took my uric acid from 8 to 3, is that too low
    - urate is down to 2.5, is that harmful
    - has my uric acid fallen too far
    - dangers of very low uric acid
    - is there a lower limit for urate
    - what does a low uric acid result mean
    - level of 3 on uloric, should I be concerned
    - can allopurinol overdo it and lower urate too much
    - what is hypouricemia
    - is a uric acid of 2 too low
    - can you lower urate too far
    - side effects of low uric acid
    - my level is under the lab range on allopurinol, is that a problem
    - is very low urate bad for the brain
    - how low is too low for uric acid
  keywords:
    - too low
    - very low uric acid
    - lowest safe
    - lower limit
    - drop too far
  answer: >-
    Lower is not always better. The European guideline advises against staying below 3 mg/dL for the
    long term. If your results are that low, ask your doctor to review your treatment, and leave any
    dose change to them. A single result can mislead, because uric acid drifts from one test to the
    next. A low result also doesn’t mean that the crystals have gone, since they can take months or
    years to clear. Your own goal is one to agree on with your doctor.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: time-to-reach-goal
  question: How long does it take to reach my uric acid goal?
  phrasings:
    - how long to get uric acid down to target
    - when will my levels be under control
    - how many months until i hit my goal
    - how fast can urate be lowered
    - timeline for getting to target
    - how long does febuxostat take to work
    - how long until uric acid is back to normal
    - how quickly does uloric bring levels down
    - how many days does it take to reduce uric acid
    - how long does it take to lower uric acid
    - when can I expect my uric acid to be under 6
    - how soon will my uric acid come down
    - how many months to get urate under 6
    - how quickly can uric acid be brought down to target
    - how long before my level is back to normal
    - how long to go from 9 to 5 uric acid
    - how fast should urate drop
  keywords:
    - time to reach goal
    - months to target
    - how long to lower
    - timeline
  answer: >-
    It often takes weeks to months. You start on a low dose, and your doctor raises it in steps
    until blood tests show that you have reached the goal you agreed on. NICE in the UK suggests a
    test each month at this stage. Your blood improves before your joints do, since crystals can
    take months or even a few years to clear. You may still have flares in the meantime, even with a
    good result.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: flares-at-goal
  question: Why do I still get flares when my uric acid is at goal?
  phrasings:
    - levels are good but i still had an attack
    - UA is 5 and im flaring why
    - under target and still getting gout
    - numbers came down but flares havent stopped
    - attack even though urate is controlled
    - uric acid has been 5 for months so why another flare
    - my level is normal now but I still have pain
    - can you get an attack when your level is under 6
    - I take allopurinol every day and my levels are fine, so why do I keep getting gout
    - uric acid is down to 4.5 and I still get twinges
    - blood results are great but the attacks continue
    - how can I have a flare when I'm at target
    - I take allo every day, my UA is 5 and I still had a flare
    - how long do flares continue once urate is low
    - gout persists although my uric acid is now low
    - I expected the flares to stop with my level under 300
    - why do my joints still hurt now that uric acid is down
    - can food still trigger a flare when my uric acid is low
    - pain has come back although my uric acid is low
    - level is 4.5 and I am having an attack, how
    - uric acid is under control but the gout continues
    - good numbers on allo yet still sore joints
    - why flare when my urate has been low for months
    - can attacks happen below 5
    - bloods are at target so why the pain
    - urate is down but gout is not
    - my uric acid has been under 5 for half a year so why another attack
    - can you have a flare with urate at target
    - level is perfect on allopurinol yet my toe flared
    - still getting gout although my numbers are now normal
    - why does it still hurt when my uric acid has come down
    - attack with a urate of 3.9 on uloric
  keywords:
    - flare at goal
    - levels good still flaring
    - under target still attacks
    - controlled but flare
  answer: >-
    Your blood improves before your joints do. Crystals can take months or even a few years to
    clear, so you may still have flares with a good result. It doesn’t mean that treatment has
    failed. Look at several results, since a single one can mislead. If flares stay frequent,
    ask your doctor whether a lower goal would suit you.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: guidelines-on-goals
  question: Do all doctors agree on using a uric acid goal?
  phrasings:
    - my doctor says the number doesnt matter
    - gp doesnt believe in urate targets
    - why do gout guidelines disagree
    - acp vs acr on gout
    - which guidelines does this app follow
  keywords:
    - guidelines disagree
    - number doesn’t matter
    - American College of Physicians
    - which guidelines
    - ACR
    - EULAR
  answer: >-
    Not all of them. The American College of Rheumatology, the European group EULAR and NICE in
    the UK advise treating to a uric acid goal. In 2017, the American College of Physicians
    found too little evidence for that, and offered treating by symptoms as an option.
    Evenstep’s lessons follow the rheumatology guidelines. Ask your doctor which approach they
    advise for you, and agree on any goal together.
  lessonId: agreeing-on-a-goal-with-your-doctor

- id: flares-after-starting
  question: Why am I getting flares after starting allopurinol?
  phrasings:
    - started allopurinol and now my gout is worse
    - can allo trigger an attack
    - flare two weeks into febuxostat
    - does allopurinol make gout worse at first
    - more attacks since beginning urate lowering meds
    - flare after my dose went up
    - can allopurinol cause gout
    - does febuxostat cause flares
    - started allo ten days ago and now have my worst attack
    - joint pain and twinges since I began allopurinol
    - my foot hurts 3 weeks into allo
    - dose increased from 100 to 200 and I flared
    - is a flare normal when starting treatment
    - constant flares since starting uloric
    - why does lowering uric acid trigger attacks
    - does gout get worse before it improves on allopurinol
    - just started 100 mg of allo and now my joints hurt, is that expected
    - allopurinol is making my gout worse
    - can starting allopurinol bring on an attack
    - got gout a week after starting allopurinol, what do I do
    - why do I have more pain since taking febuxostat
    - is it normal to flare in the first month of allo
    - does increasing the dose cause a flare
    - will I get a flare when I start allopurinol
    - does everyone flare when they start allo
    - why do I get an attack when my uric acid drops
    - can allopurinol make gout worse
    - why would medicine that lowers uric acid cause an attack
    - two weeks into febuxostat and my toe has flared, do I give up
    - since going on allo it's been one joint after another, are the tablets causing it
    - gout has been worse since I went on the tablets
    - first week of allopurinol and I have an attack already
    - I read that allo gives you gout at first, is it true
    - is it the allopurinol causing these flares
    - getting gout in new joints since starting treatment
    - pain after starting allopurinol
    - aches in all my joints since going on allo
    - joints swelling up since I began allopurinol
    - how can bringing uric acid down cause more attacks
    - more pain now that my uric acid is falling
    - how soon after starting allo might a flare come
    - long spell of pain after beginning treatment
    - sore joints after taking allopurinol
    - pain moving from joint to joint since I started febuxostat
    - does uloric make gout worse at first
    - flare after switching from allopurinol to febuxostat
    - mild attacks since I started allo
    - could my recent increase in allopurinol have caused this attack
    - an attack two or three months into allopurinol
    - does 100 mg of allopurinol cause flares
    - began allo last week and now I have the worst attack
    - can allopurinol bring on gout
    - gout got worse since going on tablets
    - why does lowering uric acid set off attacks
    - aches in new joints since starting febuxostat
    - flare after my allopurinol was increased
    - does a quick fall in urate cause flares
    - is more pain to be expected at the start of allopurinol
    - do dissolving crystals cause attacks
    - does it get worse before it gets better on allo
    - one month into uloric and flaring constantly
    - will I definitely flare when I begin allopurinol
    - twinges all over since beginning treatment
    - is this pain from old crystals breaking up on allo
    - can a dose change trigger gout
    - allopurinol induced attack
    - is it normal to get gout after starting allopurinol
    - why does allopurinol make gout worse at first
    - I have had more attacks since the medicine than before it
    - can falling uric acid levels trigger an attack
    - two weeks on febuxostat and both feet hurt
    - does raising the dose of allo cause flare ups
    - my urate dropped fast and now I am flaring
    - does uloric trigger attacks in the beginning
  keywords:
    - flare after starting
    - allopurinol worse
    - early flares
    - allopurinol trigger attack
    - worse at first
  answer: >-
    Flares can become more frequent just after you start allopurinol, febuxostat or a similar
    medicine. This is well known, and it doesn’t mean that treatment has failed. In one study,
    flares were most common in months 3 to 6, and much less common in the second year. Treat the
    flare with your agreed plan and keep taking your uric acid medicine. The exception is a rash or
    allergy signs: stop it and get medical help right away. Ask your doctor about a second medicine
    to protect you in the first months.
  lessonId: the-first-months-expecting-early-flares

- id: when-early-flares-end
  question: When will flares stop once I’m on treatment?
  phrasings:
    - how long do the startup flares last on allopurinol
    - six months on allo when do attacks stop
    - will the flares ever settle on urate lowering therapy
    - how long until im flare free on medication
    - what to expect in the first year of treatment
    - how long do flares continue after starting allopurinol
    - when does it get better after starting allo
    - how many months of flares should I expect on allo
    - do the attacks eventually stop on allopurinol
    - how long does the initial flare period last
    - how long before the attacks stop for good
    - will I ever be pain free on allopurinol
    - how long does the pain go on while the crystals dissolve
    - how many attacks should I expect while my uric acid comes down
    - do flares get milder and shorter on allopurinol
    - are flares less severe once you're on uric acid medicine
    - how many months of attacks should I expect on allopurinol
    - when does it settle down after starting allo
    - four months into treatment, when do the flares finish
    - do attacks get milder the longer you are on allopurinol
    - how long until I am attack free on uloric
    - how long does the bad patch at the start of allo go on
    - will the flares ever end now that my urate is low
    - when will allo stop my attacks
    - how long will I keep getting gout on febuxostat
    - does it take a year for attacks to stop on allopurinol
    - how long until the start up flares pass
    - at what point did your gout stop after going on allo
    - will attacks become less frequent as treatment goes on
    - will it keep hurting the whole time the crystals dissolve
    - do flares get further apart on allopurinol
  keywords:
    - when flares stop
    - first year
    - flare free on treatment
    - settle down
    - startup flares
  answer: >-
    It varies, but the second year tends to be much calmer than the first. In a Norwegian study of
    211 people treated to a goal, about 8 in 10 had a flare in the first year, most often in months
    3 to 6. In the second year, only about 1 in 4 did. While crystals remain, a flare is possible.
    In a small study, crystals took 3 to 33 months to leave the joint fluid. Tell your doctor if
    flares are frequent or wearing you down.
  lessonId: the-first-months-expecting-early-flares

- id: early-flare-meaning
  question: Does an early flare mean the medicine is working?
  phrasings:
    - is a flare a sign the crystals are dissolving
    - does an attack mean allo is doing its job
    - no flares since starting is it still working
    - is getting worse before better a good sign
    - what is a mobilization flare
    - two attacks in my first month on febuxostat, does that mean it's working
    - is this pain from old crystals dissolving
    - does it hurt when crystals dissolve
    - can dissolving crystals cause a flare
    - are these twinges the crystals breaking up
  keywords:
    - sign it is working
    - good sign
    - mobilization flare
    - worse before better
  answer: >-
    A flare can’t tell you either way. Early flares are a well-known part of lowering uric acid, so
    having one doesn’t mean that treatment has failed. You also don’t need to have one for it to be
    working. Blood tests are the better guide to early progress. Reaching your goal takes weeks to
    months, and clearing the crystals takes longer still. Treat the flare with your agreed plan, and
    tell your doctor if flares are frequent or wearing you down.
  lessonId: the-first-months-expecting-early-flares

- id: starting-during-flare
  question: Can I start allopurinol during a flare, or should I wait?
  phrasings:
    - when should i start allopurinol after an attack
    - just prescribed allo but im still flaring
    - do i wait for the gout to settle before beginning
    - how long after a flare to start febuxostat
    - is it ok to begin urate lowering mid attack
    - how soon after an attack can I start uric acid tablets
    - why can't you start allopurinol in an acute attack
    - when is the right time to begin allopurinol
    - toe is still sore, should I start allo now or wait
    - why shouldn't uric acid lowering medicine be started during a flare
    - can febuxostat be started during an attack
    - do I have to wait until the flare is over to start allopurinol
    - prescribed allopurinol but the attack hasn't fully gone
    - how many weeks after a flare should I begin allo
    - will starting allopurinol now prolong this flare
    - when do I start the allopurinol
    - best time to start allopurinol
    - should I begin allo while I still have some pain
    - I started allopurinol in the middle of an attack, was that a mistake
    - what is the right time to start allo
    - is now a good time to begin allo
    - can I start allopurinol while still taking indomethacin for a flare
    - should I delay starting allopurinol
    - must the attack be over before I begin allopurinol
    - doctor says wait two weeks after the flare to start allo
    - got my first allopurinol prescription but the toe still hurts, begin now
    - when is the right moment to start allopurinol
    - is it bad to begin uloric mid attack
    - my flare never clears so how can I ever start allo
    - how soon after an attack can allopurinol be started
    - will beginning allo now prolong this attack
    - is it ok to start allopurinol in the middle of a gout attack
    - why are you told not to begin allo during a flare
    - should I wait until the swelling has gone to start febuxostat
    - how long do I wait after gout to start allopurinol
    - still a bit sore from the attack, can I commence allo
    - when should I begin taking my allopurinol
  keywords:
    - start during flare
    - when to start allopurinol
    - wait to start
    - begin after attack
  answer: >-
    Guidelines differ, so follow the plan your doctor gives you. NICE in the UK usually waits at
    least 2 to 4 weeks after a flare ends, unless flares are frequent. The American College of
    Rheumatology leans toward starting during the flare. That debate is only about starting. If you
    already take it, keep taking it, but stop and get help right away for a rash or allergy signs.
    Whenever you start, ask about a second medicine to prevent early flares.
  lessonId: the-first-months-expecting-early-flares

- id: preventing-early-flares
  question: How can I prevent flares when starting long-term treatment?
  phrasings:
    - what is flare prophylaxis
    - how to avoid attacks when beginning allopurinol
    - do i need cover while starting allo
    - wasnt given anything to prevent flares with my new tablets
    - naproxen as prophylaxis when starting febuxostat
    - what can prevent flares in the first months of allopurinol besides colchicine
    - how do I start allopurinol without getting an attack
    - how can I reduce the chance of a flare when I begin allo
    - should I have been given something to take alongside allopurinol at first
    - I've heard that starting a preventer sets off attacks, can that be avoided
    - how do I avoid attacks when I go on allopurinol
    - what cover should I have while starting allo
    - can naproxen be used as prophylaxis when beginning febuxostat
    - can I start allopurinol without colchicine
    - tips for getting through the first months of urate lowering
    - does building the dose slowly reduce flares
    - worried that starting allo will set off an attack, how do I prevent it
    - should I take an anti inflammatory for the first months of allopurinol
    - what can I use in place of colchicine while starting allo
    - how to start urate lowering without flaring
    - low dose prednisone as cover when starting uloric
  keywords:
    - prophylaxis
    - prevent early flares
    - cover when starting
    - protection first months
  answer: >-
    Ask your doctor about a second medicine for the first several months. This is called
    prophylaxis, and it is an anti-inflammatory medicine, often colchicine. The American College of
    Rheumatology advises it for at least 3 to 6 months. If colchicine doesn’t suit you, ask about
    another anti-inflammatory. Agree on a plan for any flare that breaks through, so you can treat
    it early. If you take colchicine daily, don’t add more unless your doctor has told you exactly
    how.
  lessonId: the-first-months-expecting-early-flares

- id: colchicine-with-allopurinol
  question: Why was I given colchicine along with allopurinol?
  phrasings:
    - can i take colchicine and allopurinol together
    - allo plus colchicine at the same time
    - doctor prescribed both allopurinol and colcrys
    - colchicine with febuxostat
    - do i really need both tablets
    - do I need colchicine when I start allopurinol
    - can I take colchicine while on allopurinol
    - should I take colchicine when my allopurinol dose goes up
    - should I add colchicine to my allo
    - why both febuxostat and colchicine
    - does colchicine alongside allopurinol lower the risk of a flare
    - can colchicine and allopurinol be taken together
    - do I need both allo and colcrys
    - prescribed uloric plus colchicine, why two
    - should I add colchicine when my allopurinol goes up
    - is it safe to be on colchicine and allo at once
    - allopurinol and colchicine combination
    - should I be taking colchicine as well as allopurinol
    - doctor started allo with no colchicine, do I need it
    - what is the colchicine for if I have allopurinol
    - any problem taking colchicine with febuxostat
    - do allo and colchicine interact
  keywords:
    - colchicine and allopurinol together
    - colchicine with febuxostat
    - both tablets
    - prescribed both
  answer: >-
    They are often prescribed together because they do different jobs. Allopurinol lowers uric
    acid and is for the long term. Flares can increase when you first start it, so colchicine
    guards against them for the first several months. Take each as prescribed, and don’t add
    extra colchicine for a flare unless your doctor has told you exactly how. For a rash or
    allergy signs, stop allopurinol and get help right away.
  lessonId: the-first-months-expecting-early-flares

- id: flare-medicine-with-allopurinol
  question: Can I use my flare medicine while I’m on allopurinol?
  phrasings:
    - can i take ibuprofen with allopurinol
    - naproxen and allo together
    - prednisone while on allopurinol
    - painkillers with febuxostat
    - is indomethacin ok with my daily gout tablet
    - can I take aleve or advil if I'm on allopurinol
    - what painkillers can I take with allopurinol
    - can I take prednisone and allopurinol together
    - how do I treat a flare while I'm on allopurinol
    - what can I take for pain while taking allo
    - is ibuprofen ok with allopurinol
    - can I have naproxen while on allo
    - prednisone and allopurinol at the same time
    - which painkillers go with allopurinol
    - indomethacin alongside uloric
    - can I take tylenol when on zyloprim
    - what do I take if I get an attack while on allopurinol
    - how are flares treated once you are on allo
  keywords:
    - ibuprofen with allopurinol
    - naproxen with allopurinol
    - prednisone with allopurinol
    - painkiller with febuxostat
  answer: >-
    The usual plan is to treat a flare with your agreed medicine while you keep taking
    allopurinol or febuxostat. The exception is a rash or allergy signs: stop the uric acid
    medicine and get medical help right away. Which flare medicine is safe depends on your
    health and your other medicines. If you have no agreed plan, ask a doctor or pharmacist
    before taking one.
  lessonId: the-first-months-expecting-early-flares

- id: prophylaxis-duration
  question: How long do I take daily colchicine to prevent flares?
  phrasings:
    - can i take colchicine every day
    - when can i come off the daily colchicine
    - is long term colchicine ok
    - how many months of prophylaxis
    - been on colchicine for a year should i still be
    - how long do I stay on colchicine after starting allopurinol
    - can colchicine be used to prevent attacks
    - long term effects of daily colchicine
    - is it safe to take colchicine long term
    - should I take colchicine every day to prevent gout
    - when can I stop the colchicine that I take with allopurinol
    - been on allo and colchicine for 6 months, can I drop the colchicine
    - I flare whenever I try to stop daily colchicine
    - do I stay on colchicine until my uric acid is down
    - when can I drop the colchicine and just take allo
    - is six months of daily colchicine usual
    - how many months of colchicine cover with allopurinol
    - when to stop preventive colchicine
    - is it ok to be on colchicine every day long term
  keywords:
    - daily colchicine
    - long-term colchicine
    - prophylaxis length
    - come off colchicine
    - colchicine every day
  answer: >-
    Usually for the first several months of uric acid treatment. The American College of
    Rheumatology advises at least 3 to 6 months, and the European guideline 6 months. NICE in
    the UK offers it until you reach your goal. It is meant to be temporary, but your doctor
    sets the end date. Ask for a review before it ends, especially if you are still having
    flares.
  lessonId: the-first-months-expecting-early-flares

- id: flare-on-daily-colchicine
  question: What if I flare while already taking daily colchicine?
  phrasings:
    - breakthrough attack on prophylaxis
    - already on colchicine every day and got a flare
    - can i increase my preventive colchicine for an attack
    - daily colcrys didnt stop this flare
    - flaring despite colchicine cover
    - I take colchicine daily and still get attacks
    - constant pain despite daily colchicine
    - on allo and a colchicine every day and now flaring, do I take more
    - attack despite preventive colchicine
    - can I raise my daily colchicine when a flare breaks through
  keywords:
    - breakthrough flare
    - flare on daily colchicine
    - despite prophylaxis
    - already on colchicine
  answer: >-
    Don’t add more colchicine unless your doctor has told you exactly how. Use the flare plan
    you agreed on, or call your doctor today if you have none. Keep taking your uric acid
    medicine as usual, but stop it and get help right away for a rash or allergy signs. Log the
    flare, and call if it isn’t easing within 2 days. Your protection may need adjusting.
  lessonId: the-first-months-expecting-early-flares

- id: treatment-duration
  question: Do I have to take allopurinol for life?
  phrasings:
    - how long do i need to stay on allopurinol
    - is gout medication forever
    - will i be on these pills the rest of my life
    - is allo lifelong
    - is febuxostat permanent or just a course
    - how long should allopurinol be taken
    - for how long do I continue febuxostat
    - how long do I have to take uric acid medicine
    - once you start allopurinol can you ever stop
    - is allopurinol a short course or long term
    - will I always need medication for gout
    - how many months should I take zyloric 100 mg
    - why is treatment lifelong
    - do I need medicine for the rest of my life to control gout
    - how long should I take febuxostat 80 mg
    - how long do people stay on allopurinol
    - do I need to take uric acid tablets lifelong
    - is gout treatment permanent
    - how long will I need this medicine
    - on allopurinol for 2 years, how much longer must I continue
    - is there a time limit on taking allopurinol
    - do you have to take allopurinol forever once you start
    - am I stuck on allopurinol for good
    - is it true that you can never come off allo
    - doctor says it's tablets for life, is that right
    - how many years do you take gout medicine
    - how long can you take allopurinol
    - my level came down on zyloric, how long should I continue
    - is allopurinol a forever drug
    - once you start allo can you ever come off
    - how many years do you stay on allopurinol
    - is gout medication lifelong
    - is allopurinol a short course or permanent
    - for how long should febuxostat be continued
    - will I always need uric acid tablets
    - am I stuck with allo until I die
    - can allopurinol be temporary
    - how long do I need to be on gout treatment
    - how long should I take allopurinol
    - do I need to take uric acid medicine for life
    - will I ever be able to stop allo
    - is febuxostat for life
    - why must gout tablets be taken forever
    - how many months is a course of zyloric
    - does gout need lifelong treatment
    - is there no going back once you start allopurinol
    - does starting allo commit me for life
  keywords:
    - for life
    - forever
    - lifelong
    - how long take allopurinol
    - rest of my life
  answer: >-
    Most people need it for the long term. Uric acid medicine works only while you take it, and it
    doesn’t change the reason your level was high. Guidelines say it normally continues after you
    reach your goal, usually for life. When people stop, their level tends to climb again. If you
    hope to manage on lifestyle changes, talk with your doctor first and agree on how to check your
    level. If you get a rash or any sign of allergy, however, stop the medicine and get medical help
    right away.
  lessonId: keeping-going-when-you-feel-well

- id: stopping-when-well
  question: Can I stop my medicine now that I feel well?
  phrasings:
    - no attacks for two years can i quit allopurinol
    - my uric acid is normal now can i stop the tablets
    - want to come off allo
    - can i wean off febuxostat
    - do i still need it if i have no flares
    - when can I stop taking allopurinol
    - level is down to 5 on febuxostat, continue or stop
    - is it ok to stop allopurinol
    - can I get off allo if I lose weight and change my diet
    - I feel fine so why keep taking daily tablets
    - how do I stop allopurinol safely
    - should I discontinue my gout medication
    - can medication be stopped once uric acid is under control
    - can I stop allopurinol
    - haven't had a flare in 5 years, do I still need allo
    - can I come off my gout tablets
    - should I keep taking allopurinol if my levels are normal
    - has anyone been able to quit allopurinol
    - can I stop febuxostat now that my level is good
    - do I need to taper off allopurinol
    - no gout for 7 years on allopurinol, could I do without it now
    - levels have been good for a year, can I try stopping allo
    - I'd like to get off allopurinol, is that realistic
    - is it worth continuing allo when I never get gout now
    - can I take a break from allopurinol
    - do I stop the tablets once I hit my target
    - stopping allopurinol
    - is it ever right to withdraw allopurinol
    - thinking about quitting allo
    - can I stop uric acid medicine once the level is normal
    - uric acid is now 4 after three months of febuxostat, do I continue
    - why take medicine when I have no pain
    - my level has come down to normal on zyloric, should I carry on
    - can I use allopurinol to get my level down and then stop and rely on diet
    - if my uric acid is lowered, can I ever come off the drug
    - no attacks for three years, can I quit allo
    - uric acid is normal now so do I still need the tablets
    - I want to get off allopurinol
    - lost weight and eat well, could I drop the allopurinol
    - has anybody come off allo successfully
    - can febuxostat be discontinued once crystals are gone
    - how do I wean myself off zyloric
    - level came down to 4, carry on with the medicine or not
    - I have had no gout for five years, is it safe to come off allopurinol
    - can I stop febuxostat now that my uric acid is 4.8
    - should I continue allo if I have no symptoms
    - thinking about quitting allo and using diet
    - my tests are normal, may I discontinue zyloric
    - after a few years on allo with the crystals dissolved, could I come off it
    - my urate is fine now, should I keep taking feburic
  keywords:
    - stop allopurinol
    - quit
    - come off
    - wean off
    - feel well
    - still need
  answer: >-
    Talk with your doctor first, because feeling well is usually a sign that the medicine is doing
    its job. It works only while you take it, and crystals can outlast the pain by months or years.
    In a study of people who stopped after at least five years, average uric acid rose from 4.9 to
    8.5 mg/dL. Guidelines say treatment normally continues after you reach your goal. The exception
    is a rash or any sign of allergy. In that case, stop it and get medical help right away.
  lessonId: keeping-going-when-you-feel-well

- id: after-stopping-treatment
  question: What happens if I stop taking uric acid medicine?
  phrasings:
    - will gout come back if i stop allopurinol
    - what happens when you quit allo cold turkey
    - does urate go back up after stopping
    - i stopped my tablets months ago and feel fine
    - effects of discontinuing febuxostat
    - is it dangerous to stop allopurinol suddenly
    - are there withdrawal symptoms from allopurinol
    - stopped allo and the gout is back
    - how soon does uric acid rise after quitting febuxostat
    - can stopping allopurinol cause a flare
    - what are the side effects of stopping allopurinol
    - my husband quit his allopurinol because he feels cured, will the gout return
    - is it bad that I gave up my gout tablets
    - came off allopurinol and had a flare a few months later
    - how long after stopping allo does gout return
    - what's the risk of quitting my uric acid medicine
    - attack after a few weeks without allopurinol
    - been off allo for a month and now I have a flare
    - uric acid shot up when I stopped febuxostat
    - why did gout hit so soon after I stopped the tablets
    - can allo be stopped suddenly
    - quit allo a few months ago and gout is back
    - how fast does urate climb after stopping allopurinol
    - are there withdrawal effects from allopurinol
    - will attacks return if I give up uloric
    - danger of suddenly stopping allo
    - went off my gout tablets and now I am flaring
    - what to expect after coming off allopurinol
    - what happens when you quit allopurinol
    - stopped my febuxostat and uric acid shot up
    - how long after stopping allo does gout come back
    - can stopping allopurinol trigger an attack
    - side effects of coming off allopurinol
    - does allo need to be tapered
  keywords:
    - what happens if I stop
    - after stopping
    - cold turkey
    - discontinue
    - go back up
  answer: >-
    Your uric acid is likely to climb again, and gout can return. In a study of 211 people who
    stopped after at least five years, the average level rose from 4.9 to 8.5 mg/dL. The medicine
    doesn’t change the reason your level was high, so this can happen even after crystals have
    cleared. You wouldn’t feel that rise, so a few good months can be misleading. Talk with your
    doctor before stopping, unless you have a rash or allergy signs. Then stop and get medical help
    right away.
  lessonId: keeping-going-when-you-feel-well

- id: reducing-dose-at-goal
  question: Can I take less once I reach my goal?
  phrasings:
    - can i cut my allopurinol in half now
    - lower my dose since my levels are good
    - take allo every other day
    - reduce febuxostat after hitting target
    - is there a smaller maintenance dose
    - can I drop my allopurinol from 300 to 200 mg
    - can I reduce my allopurinol
    - is it ok to decrease the febuxostat dose
    - can I take a smaller dose of allo now that my uric acid is low
    - my uric acid is 3.5 on 300 mg, should I lower the dose
    - will I be able to reduce my dose later
    - stable for years on allopurinol, could I manage on less
    - can I halve my allopurinol
    - doctor wants to lower my allo, is that ok
    - is a smaller dose enough once the crystals have gone
    - how to reduce the allopurinol dose
    - when can the allo dosage come down
    - can allopurinol be reduced after I lose weight
    - stepping down from 300 mg of allopurinol
    - lowering my dose of allopurinol
    - my level is good now, should I stay on the same dose
    - can I take febuxostat on alternate days
    - can I cut febuxostat down from 80 mg to 40 mg
    - can I cut allopurinol from 300 to 100 now my level is good
    - is a smaller maintenance dose possible later
    - urate is 4, could I halve my allo
    - when can the allopurinol dose be reduced
    - would alternate days of allo do now I am stable
    - doctor wants to decrease my febuxostat
    - thinking of dropping my allopurinol to 200
    - my level is well under target, do I need this much allo
    - can I take less allopurinol after a few good years
    - will lowering my allo dose bring attacks back
    - is it ok to reduce uloric to 40 now
    - how long must I stay on 300 allopurinol before stepping down
    - when can I go to a lower dose of allo
  keywords:
    - reduce dose
    - cut in half
    - every other day
    - maintenance dose
    - take less
  answer: >-
    Don’t cut back on your own. A good result shows what your level is on your current dose, and the
    medicine works only while you take it. If you want to take less, talk with your doctor first and
    agree on how to check your level afterward. That also applies if you have lost weight, changed
    your diet or stopped drinking. The exception is a rash or any sign of allergy, which means
    stopping the medicine and getting medical help right away.
  lessonId: keeping-going-when-you-feel-well

- id: missed-daily-dose
  question: What if I miss a dose of allopurinol?
  phrasings:
    - forgot my allopurinol this morning
    - missed a dose should i take two
    - skipped allo for a day
    - forgot to take febuxostat last night
    - cant remember if i took my gout pill
    - missed my allopurinol for 3 days
    - went away without my zyloric
    - what happens if I skip a gout pill
    - will missing one dose cause a flare
    - ran out of allopurinol for a few days
    - I haven't taken my allo for a few days
    - what if I forget a dose
    - just noticed I didn't take this morning's allo, is it too late
    - late taking my allopurinol
    - left my allopurinol at home for the week
    - does it matter if I miss the odd allo
    - missed two days of febuxostat, do I double up
    - forgot my tablet
    - missed my pill last night
    - didn't take my medicine this morning
    - skipped my meds for two days
    - forgot my allo last night
    - skipped allopurinol for a few days, does it matter
    - should I double up after forgetting allopurinol
    - left my uloric at home for the weekend
    - can one missed allopurinol cause an attack
    - not sure if I took my allo this morning
    - late taking my febuxostat
    - missed two days of febuxostat
    - been without my allo for four days, is that a problem
    - does skipping a dose of allopurinol matter
    - remembered my allopurinol at night, take it or wait
  keywords:
    - missed dose
    - forgot allopurinol
    - skipped
    - take two
    - forgot febuxostat
  answer: >-
    Take it when you remember, or skip it if your next dose is nearly due. Never take two doses to
    make up for one. If you miss doses often, try a weekly pill box or a phone alarm, and let your
    doctor know. If you have been off it for a while, call before you restart. If you have a rash or
    allergy signs, take no more and get medical help right away.
  lessonId: keeping-going-when-you-feel-well

- id: extra-daily-dose
  question: What if I took extra allopurinol by mistake?
  phrasings:
    - accidentally took my allopurinol twice
    - double dose of allo today
    - took two febuxostat by accident
    - too much allopurinol
    - allopurinol overdose
    - took two 300 mg allopurinol tablets by accident
    - what happens with an overdose of febuxostat
    - took my uloric twice today
    - accidentally doubled my allo
  keywords:
    - allopurinol twice
    - double dose by mistake
    - too much allopurinol
    - allopurinol overdose
  answer: >-
    Call a pharmacist, doctor or poison center for advice right away. Tell them which medicine
    it was, how much you took and when, and ask what to do about your next dose. A rash or any
    sign of allergy needs medical help at once. If the extra pills were colchicine, call your
    local emergency number, even if you feel well. A weekly pill box can help prevent mix-ups.
  lessonId: keeping-going-when-you-feel-well

- id: restarting-treatment
  question: How do I restart after a break from my medicine?
  phrasings:
    - been off allopurinol for months can i just start again
    - ran out of allo for three weeks
    - restart at my old dose
    - going back on febuxostat after stopping
    - resume gout tablets after a gap
    - off allopurinol for 6 months, do I start at a low dose again
    - stopped my allo and want to start taking it again
    - I stopped allo last year and gout is back, can I go straight back on it
    - will restarting allopurinol cause a flare
    - second try at allopurinol after giving up
    - how do I get back on allo
    - I quit my tablets and the gout returned, should I restart
    - just started allo again
    - trying allo again, do I start from 100 mg or go back to my old dose
    - going back on allopurinol after a year off
    - do I resume allo at my old dose
    - stopped my gout tablets and want to begin again
    - is it safe to pick up allopurinol again after a gap
    - second try at allopurinol
  keywords:
    - restart
    - start again
    - resume
    - back on allopurinol
    - after a break
  answer: >-
    Call your doctor before you restart. Treatment normally begins low and builds up, so your
    old dose may not be the place to start. Flares can also increase just after starting, so ask
    how to prepare for that. If you stopped because of a rash or allergy signs, never restart on
    your own. Tell your doctor what led to the break, so the new plan fits your life.
  lessonId: keeping-going-when-you-feel-well

- id: allopurinol-as-needed
  question: Can I take allopurinol only when I have a flare?
  phrasings:
    - can i use allo as needed
    - i only take allopurinol when my toe hurts
    - does it have to be every day
    - on and off allopurinol ok
    - take allopurinol just before a big weekend
    - take allopurinol when I feel an attack coming instead of daily
    - do I have to take allopurinol every day
    - can allopurinol be taken short term or only now and then
    - can I take allopurinol for a few months and then stop
    - can I use allo just when gout plays up
    - is it ok to take allopurinol on and off
  keywords:
    - as needed
    - only when it hurts
    - on and off
    - must be daily
    - occasionally
  answer: >-
    Allopurinol doesn’t work as an on-and-off remedy. It won’t relieve a flare, and flares can
    increase just after you start it. It lowers uric acid only while you take it, and crystals
    need months or years to dissolve. If you have been taking it now and then, tell your doctor
    and agree on a steady plan. For a rash or allergy signs, stop it and get help right away.
  lessonId: keeping-going-when-you-feel-well

- id: remembering-daily-medicine
  question: How can I remember my daily pill?
  phrasings:
    - i keep forgetting my gout medication
    - hard to stick with daily tablets
    - pill reminder ideas
    - how to make allo a habit
    - I always forget to take my allopurinol, any tricks
    - tips for taking allopurinol regularly
  keywords:
    - remember
    - keep forgetting
    - reminder
    - pill box
    - habit
    - stick with
  answer: >-
    Tie it to something you already do every day, such as making breakfast. A weekly pill box, kept
    away from children, shows at a glance whether you have taken it, and a phone alarm helps too.
    Order refills before you run low, and pack spares for trips. If you do miss one, never take two
    to make up for it. Tell your doctor if it happens often. For a rash or allergy signs, stop the
    pill and get help right away.
  lessonId: keeping-going-when-you-feel-well

- id: does-treatment-work
  question: How well does long-term treatment work?
  phrasings:
    - does urate lowering therapy actually work
    - success rate of gout medication
    - will daily tablets really stop my attacks
    - evidence that treating to target helps
    - is there hope of getting this under control
    - does allopurinol give you a pain free life
    - allopurinol success stories
    - will medicine stop the attacks completely
    - will allopurinol end my attacks for good
    - success stories with allo
    - does lowering uric acid really stop gout
    - what is the success rate of urate lowering
    - will life get better on allopurinol
  keywords:
    - success rate
    - actually work
    - evidence
    - effective treatment
    - under control
  answer: >-
    It works well when it is adjusted to a goal and followed through. In a UK trial of 517
    adults, nurses explained gout and adjusted each person’s medicine. After two years, 95% of
    that group were at goal, compared with 30% in usual care. In the second year, 8% had two or
    more flares, compared with 24%. It takes patience, because crystals need months or years to
    dissolve.
  lessonId: keeping-going-when-you-feel-well

- id: splitting-tablets
  question: Can I split my gout tablets?
  phrasings:
    - cutting allopurinol in two
    - can febuxostat be halved
    - pill cutter for gout meds
    - half a tablet of uloric
    - my tablets have no score line, can I still cut them
    - does a halved pill still work
    - are both halves the same strength
    - can I quarter my allopurinol
    - splitting colchicine tablets
    - can I crush allopurinol
    - the pills are too big to swallow, may I snap them
    - My doctor wants me on one and a half tablets. What is the right way to divide them?
    - can I cut a month's supply in advance
    - splitting bigger pills to save money
    - my tablet crumbles when I cut it
    - is the line on the pill meant for breaking it
    - I have a box of the stronger ones left over. Can I just chop them up?
    - uneven halves when I split my pill
    - can coated febuxostat tablets be divided
    - how should I store the other half
    - is pill splitting safe with gout medicine
    - can I open or chew my gout pills
    - my dose falls between two tablet sizes
    - can I alternate a whole tablet and a half every other day
    - is the drug spread evenly through the tablet
    - The pharmacy only had the larger strength. Is halving them okay?
    - alternating a higher and a lower dose on different days
  keywords:
    - split
    - cut
    - half
    - tablet
    - scored
    - crush
  answer: >-
    Ask your pharmacist first, because it depends on the product. A tablet that is approved for
    splitting has a score line, and its leaflet says so. With other tablets, the pieces may not hold
    equal amounts. If you are told to split them, do one at a time, and use both halves before you
    split the next. Ask whether another strength would save you the trouble, and check before
    crushing one too. Don’t split tablets, or alternate amounts from day to day, to change your dose
    on your own.
  lessonId: keeping-going-when-you-feel-well

- id: changing-brand
  question: Does it matter if my gout medicine changes brand?
  phrasings:
    - is generic allopurinol as good as zyloric
    - generic febuxostat versus uloric
    - pharmacy gave me a different make this month
    - my pills are a new color and shape
    - does the manufacturer matter
    - are all brands of allopurinol the same
    - can a new generic bring on a flare
    - My refill came from another company and a week later my toe flared. Could the new pills be weaker?
    - brand name or generic for gout
    - is colcrys better than plain colchicine
    - switching from adenuric to a generic
    - do I need a blood test after a brand switch
    - which maker of allopurinol is best
    - lactose in gout tablets
    - I react to the dye in my pills, is there another version
    - inactive ingredients in allopurinol
    - can fillers in the tablets cause side effects
    - should I insist on the same brand each time
    - My insurer is moving me to generic febuxostat. Will it work as well?
    - different looking tablets in my refill
    - are cheaper versions less effective
    - is zyloprim different from allopurinol
    - I moved countries and the brand here is different, does that matter
    - gout medicine without certain additives
    - do generics have the same amount of drug
    - new supplier for my tablets
    - allergic to an excipient in my gout pills
  keywords:
    - brand
    - generic
    - manufacturer
    - fillers
    - switch
  answer: >-
    A change of brand shouldn’t affect how the medicine works. An approved generic has the same
    active ingredient and strength as the brand, although the fillers can differ. If your pills look
    different, check the name and strength on the label, and ask the pharmacist. Tell them if you
    are allergic to a filler, since another version may suit you. A flare after a switch doesn’t
    prove that the new pills failed, so ask for a uric acid test. For a rash or signs of an allergy,
    stop the medicine and get medical help at once.
  lessonId: keeping-going-when-you-feel-well

- id: aches-while-crystals-dissolve
  question: Are aches and twinges normal while crystals dissolve?
  phrasings:
    - little twinges since starting allopurinol
    - niggles in different joints on treatment
    - can you feel crystals dissolving
    - dull ache in my feet now that my level is low
    - wandering pains on urate lowering therapy
    - does it hurt when the deposits break up
    - mini flares that never become a full attack
    - joints that never had gout are aching since allopurinol
    - random stabs in my toes on febuxostat
    - Two months into allopurinol I get a sore wrist one day and a sore knee the next. Is that expected?
    - low grade soreness while the crystals clear
    - do loosened crystals move to other joints
    - achy all over since my uric acid came down
    - are these niggles a sign of healing
    - background gout pain during treatment
    - how long do the twinges last on allopurinol
    - My level has been 4.8 since spring, yet my big toe grumbles most mornings. Why?
    - stiff tender joints as urate drops
    - should I treat every twinge like a flare
    - fleeting pains after a dose increase
    - is mild discomfort part of clearing old deposits
    - pain hops around since I started the daily pill
    - grumbling joints on uloric
    - does the dissolving process cause aches
    - No real attacks anymore, just odd twinges here and there. Should I be worried?
    - old gout spots feel sore again on treatment
    - can crystals shift from one joint to another as they melt
  keywords:
    - twinges
    - aches
    - niggles
    - dissolving
    - moving
  answer: >-
    Flares are common in the first months of treatment, and they remain possible until the crystals
    clear. I have no evidence on smaller twinges, or on aches that move between joints. They can’t
    tell you whether crystals are dissolving, so judge progress by your blood tests. Log them, and
    tell your doctor if they last, since a medicine or another problem could be the cause. If one
    builds into a flare, use your agreed plan. If you take colchicine and have muscle pain, weakness
    or tingling, stop it and be seen at once.
  lessonId: the-first-months-expecting-early-flares
