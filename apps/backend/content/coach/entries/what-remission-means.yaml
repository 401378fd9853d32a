- id: gout-cure
  question: Can gout be cured?
  answer: >-
    Not quite, but it can be controlled so well that it feels like a cure. Many people who keep
    their uric acid low stop having flares. The reasons for a high level, such as your genes and
    kidneys, are usually still there. Treatment normally goes on for life, unless a rash or allergy
    signs mean stopping it and getting help at once. Experts use the word remission for a year with
    no flares and low uric acid, and no tophi. Getting there often takes more than a year.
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
    names three parts: no flares for 12 months, no tophi under the skin, and uric acid below 6 mg/dL
    (0.36 mmol/L) across those months. Your own treatment goal is agreed with your doctor, and may
    be lower. Remission doesn’t prove that every crystal has gone, so treatment normally continues.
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
    Only your doctor can judge that, after looking at your records and examining you. Feeling well
    is one of three parts. The others are low uric acid across a full 12 months, and no tophi.
    Crystals stay in the joints between flares, so a quiet year with a high level doesn’t count.
    Take your flare dates and test results to your next visit, and ask which parts you have met.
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
    It often takes more than a year. A study in Norway followed people who were treated to a uric
    acid goal. After one year, about 8 in 100 were in remission. After two years, about 45 in 100
    were, and after five years about 59. The slow start makes sense, because flares are common early
    in treatment and remission needs a full year without one. If you aren’t there yet, you haven’t
    failed.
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
    They track your days without a flare, your readings compared with your goal, and your tophi.
    These echo the three parts that experts use to define remission. They aren’t the same test,
    because the app counts readings at or below your personal goal. So Evenstep can’t tell you that
    you are in remission. A flare restarts your count of days, but it doesn’t erase the months that
    your level was low.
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
