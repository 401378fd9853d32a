- id: uric-acid-goal
  question: What uric acid level should I aim for?
  answer: >-
    Your goal is one to agree on with your doctor. The American College of Rheumatology, Europe’s
    EULAR and the UK’s NICE all advise below 6 mg/dL (360 µmol/L, or 0.36 mmol/L). That is
    comfortably under the point where crystals form, so old ones dissolve.


    With tophi or frequent flares, EULAR advises below 5 mg/dL (300 µmol/L), but not below 3 mg/dL
    long term.


    Diet moves the level only a little, so reaching a goal usually takes medicine, which your doctor
    raises in steps. If one medicine can’t get you there, ask about another. Even at goal, flares
    can continue until old crystals clear.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - goal
    - target level
    - aim for
    - ideal uric acid
    - how low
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
- id: treat-to-target
  question: What does “treat to target” mean?
  answer: >-
    It means adjusting your medicine until your uric acid reaches a goal that you agree on with your
    doctor. You start on a low dose and have a blood test, often monthly. If you are above your
    goal, your doctor raises the dose a step, which doesn’t mean that your gout is worse. This often
    takes weeks to months.


    The number matters because crystals dissolve only when the level stays low. You can’t feel your
    level, so a quiet month doesn’t tell you whether treatment is working. Once you reach the goal,
    a yearly test checks that you are staying there.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - treat to target
    - T2T
    - treat a number
    - why goal matters
  phrasings:
    - explain treat to target
    - what is the t2t approach
    - why treat a number if i feel ok
    - why does my doctor keep testing and adjusting
    - why does the uric acid goal matter
- id: lower-goal-for-severe-gout
  question: Who needs a lower uric acid goal?
  answer: >-
    A lower goal is mainly for people with tophi, lasting joint inflammation or frequent flares. For
    them, the European guideline advises below 5 mg/dL (300 µmol/L, or 0.30 mmol/L) until the
    crystals have cleared, because crystals and tophi dissolve faster at that level. Clearing can
    still take months or years.


    For other people, US and European guidelines and the UK’s NICE advise below 6 mg/dL (360 µmol/L,
    or 0.36 mmol/L), although the British Society for Rheumatology uses 300 µmol/L in general. The
    European guideline advises against staying below 3 mg/dL long term. Your own goal is one to
    agree on with your doctor.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - lower goal
    - under 5
    - 300 or 360
    - severe gout target
    - goal with tophi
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
- id: uric-acid-too-low
  question: Can uric acid be too low?
  answer: >-
    Possibly, because lower is not always better. The European guideline advises against staying
    below 3 mg/dL for the long term. If your results are that low, ask your doctor for a review, and
    leave any dose change to them. The same guideline advises below 5 mg/dL for severe gout, to
    dissolve crystals faster, but your own goal is one to agree on with your doctor.


    One low result doesn’t rule out gout, since the level drifts and can read low during a flare.
    Nor does it mean that the crystals have gone, which takes months or years.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - too low
    - very low uric acid
    - lowest safe
    - lower limit
    - drop too far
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
- id: time-to-reach-goal
  question: How long does it take to reach my uric acid goal?
  answer: >-
    It often takes weeks to months, depending on how many dose steps you need. You start on a low
    dose. Your doctor then tests your blood, often monthly, and raises the dose until you reach the
    goal you agreed on.


    Diet alone usually moves the level only a little. If one medicine can’t get you there, ask about
    another.


    Your blood improves before your joints do, since crystals take months or even a few years to
    clear. Flares are common in the first year and much less so in the second.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - time to reach goal
    - months to target
    - how long to lower
    - timeline
  phrasings:
    - how long to get uric acid down to target
    - when will my levels be under control
    - how many months until i hit my goal
    - how fast can urate be lowered
    - timeline for getting to target
    - how long until uric acid is back to normal
    - how many days does it take to reduce uric acid
    - when can I expect my uric acid to be under 6
    - how soon will my uric acid come down
    - how many months to get urate under 6
    - how quickly can uric acid be brought down to target
    - how long before my level is back to normal
    - how long to go from 9 to 5 uric acid
    - how fast should urate drop
- id: flares-at-goal
  question: Why do I still get flares when my uric acid is at goal?
  answer: >-
    Your blood improves before your joints do. Old crystals take months or even a few years to
    clear, so no number can promise zero flares, and having one doesn’t mean that treatment has
    failed. It usually gets better: in one study, about 8 in 10 people flared in the first year of
    treatment, but only 1 in 4 in the second.


    Look at several results, since a test during a flare can read low. If flares stay frequent, ask
    your doctor whether a lower goal would suit you. Have lasting aches checked for joint damage or
    another condition.


    A hot joint with fever or worsening pain needs urgent care.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - flare at goal
    - levels good still flaring
    - under target still attacks
    - controlled but flare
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
- id: guidelines-on-goals
  question: Do all doctors agree on using a uric acid goal?
  answer: >-
    Not all of them. The American College of Rheumatology, the European group EULAR and NICE in the
    UK advise treating to a uric acid goal, so that crystals dissolve.


    In 2017, the American College of Physicians found too little evidence for that, and offered
    treating by symptoms as an option. In a later trial, people treated to a goal by nurses had
    fewer flares in the second year. Evenstep follows the rheumatology guidelines.


    If your doctor calls a result normal, remember that a lab’s range is not a treatment goal. Ask
    for your exact number, and agree on any goal together.
  lessonId: agreeing-on-a-goal-with-your-doctor
  keywords:
    - guidelines disagree
    - number doesn’t matter
    - American College of Physicians
    - which guidelines
    - ACR
    - EULAR
  phrasings:
    - my doctor says the number doesnt matter
    - gp doesnt believe in urate targets
    - why do gout guidelines disagree
    - acp vs acr on gout
    - which guidelines does this app follow
