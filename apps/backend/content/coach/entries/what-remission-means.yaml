- id: gout-cure
  question: Can gout be cured?
  answer: >-
    Not quite, but it can be controlled so well that it feels like a cure. When daily medicine such
    as allopurinol keeps uric acid low, crystals dissolve over months or years, and many people stop
    having flares. Diet alone tends to lower the level only a little.


    The reasons for a high level, such as your genes and kidneys, usually remain, so gout can return
    if you stop. Treatment normally goes on for life, unless a rash or allergy signs mean stopping
    it and getting help at once. A long gap between flares isn’t a cure, because crystals may still
    be building.
  lessonId: what-remission-means
  keywords:
    - cure
    - curable
    - permanent
    - forever
    - for good
    - reversible
  phrasings:
    - is there a cure for gout
    - will gout ever go away for good
    - is gout permanent
    - do I have this forever
    - how to get rid of gout permanently
    - is gout reversible
    - is gout a lifelong condition
    - does gout ever go away completely
    - once you get gout do you have it for life
    - permanent cure for high uric acid
    - can allopurinol cure gout
    - can gout go away permanently
    - will I always have gout
    - how do I get rid of gout
    - can gout be cured naturally or with medicine
    - is gout something you have for life
    - can you get rid of gout for good
    - does gout ever go away
    - will I have gout for the rest of my life
    - can high uric acid be cured
    - does gout ever go away for good
    - will I have gout all my life
    - can gout be reversed
    - has anybody beaten gout completely
    - is there a permanent fix for uric acid
    - once you have gout do you always have it
    - is gout curable
    - can you ever get rid of gout
- id: remission-definition
  question: What does remission mean in gout?
  answer: >-
    Remission means that gout has gone quiet and uric acid is under control. The expert group G-CAN
    names three parts: no flares for 12 months, no tophi (lumps of crystals), and uric acid below 6
    mg/dL (0.36 mmol/L) across those months. Your own goal is agreed with your doctor, and may be
    lower.


    Many people get there with daily medicine, though it often takes more than a year.


    It isn’t a cure, since some crystals may remain and gout can return if your level climbs. So
    treatment normally continues, unless a rash or allergy signs mean stopping it and getting help
    at once.
  lessonId: what-remission-means
  keywords:
    - remission
    - definition
    - criteria
    - g-can
    - controlled
  phrasings:
    - what is gout remission
    - criteria for remission
    - can gout go into remission
    - g-can definition
    - is remission the same as cured
    - what counts as controlled gout
- id: am-i-in-remission
  question: Am I in remission?
  answer: >-
    Only your doctor can judge that, after looking at your records and examining you. Remission
    takes three things: 12 months without a flare, low uric acid across that time, and no tophi
    (lumps of crystals).


    A quiet spell alone, even a long one, doesn’t mean that gout has gone, because crystals can keep
    building while your level is high. If you haven’t had a recent test, that is the next step.


    If you take medicine, it normally continues in remission. The exception is a rash or allergy
    signs, which mean stopping it and getting help at once.
  lessonId: what-remission-means
  keywords:
    - am i in remission
    - flare-free
    - no attacks
    - a year
    - gone
  phrasings:
    - no attacks for a year, is my gout gone
    - how do I know if I've reached remission
    - flare free for 18 months does that count
    - my levels are good and no flares am I cured
    - who decides if I'm in remission
- id: time-to-remission
  question: How long does it take to reach remission?
  answer: >-
    It often takes more than a year. The usual route is a daily medicine such as allopurinol, raised
    in steps until you reach the uric acid goal that you agreed on with your doctor. Crystals then
    dissolve over months or years.


    In a Norwegian study of this approach, about 8 in 100 people were in remission after one year,
    45 in 100 after two years and 59 in 100 after five. Flares ease along the way: most people had
    one in the first year, but only about one in four did in the second.


    If you aren’t there yet, you haven’t failed. Ask whether your level is low enough.
  lessonId: what-remission-means
  keywords:
    - remission
    - how long
    - chances
    - timeline
    - reach
  phrasings:
    - how do I get into remission
    - what are my chances of remission
    - how many people become flare free
    - when will I be free of gout
    - timeline to remission
- id: app-milestones
  question: What do the three remission milestones in Evenstep mean?
  answer: >-
    They track your days without a flare, your readings compared with your goal, and your tophi
    (lumps of crystals). These echo how experts define remission: 12 months with no flares and low
    uric acid, and no tophi.


    They aren’t the same test, because the app counts readings at or below the personal goal that
    you agreed on with your doctor. So Evenstep can’t tell you that you are in remission, but your
    doctor can judge from your records.


    A flare restarts your count of days. That is common in the first year of treatment, and it
    doesn’t erase the months that your level was low.
  lessonId: what-remission-means
  keywords:
    - milestones
    - streak
    - remission journey
    - evenstep
    - reset
  phrasings:
    - what is the flare free streak
    - how does the remission journey work
    - why did my streak reset
    - what are the milestone cards
    - what does readings at goal mean in the app
