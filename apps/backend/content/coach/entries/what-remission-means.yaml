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
    - permanent solution for gout
    - get rid of gout for good
    - uric acid permanent cure
    - is gout for life
    - cured my gout
    - end gout forever
    - Is gout incurable?
    - Has anyone actually been cured of this?
    - Can I ever be totally free of gout?
    - Will my body ever go back to handling uric acid properly?
    - Does a long spell without attacks mean I'm cured?
    - Is there any treatment that removes gout from the root?
    - Can gout be fixed or only managed?
    - Is it possible never to have another attack if I stay on my tablets?
    - Just wondering whether this is a lifelong condition
    - Why is there no cure for something so common?
    - Does allopurinol cure gout or merely control it?
    - Can uric acid problem be cured permanently?
    - How do I beat gout once and for all?
    - Do people ever grow out of gout?
    - If all the crystals dissolve, is the disease gone?
    - Is gout something you can heal from completely?
    - Are the websites promising a gout cure telling the truth?
    - Can I make this go away and never come back?
    - Is gout a permanent diagnosis?
    - Any hope of eliminating gout altogether?
    - Is complete recovery from gout possible?
    - What's the difference between controlled and cured?
    - How can I be rid of this disease?
    - I'm 29 and just diagnosed. Will I have gout forever?
    - No attacks for fourteen months. Can I say I'm cured?
    - My father has suffered for 20 years. Is there no permanent cure?
    - Lost 50 pounds and feel great. Could I have reversed my gout?
    - A guy at work claims he cured his. Is that possible?
    - UA is 4.9 on medication. Does that mean the gout is gone for good?
    - Had it in my toe twice and I'm done with it. How do I get rid of it permanently?
    - Doctor said it can't be cured, only controlled. Is she right?
    - I blame my genes. Is there any way to fix it for good?
    - Wife asked if I'll ever be over this. Can gout be cured completely?
    - Willing to do whatever it takes. Can gout be wiped out?
    - is there a permanent cure for gout
    - is gout lifelong
    - get rid of gout forever
    - is uric acid problem curable
    - once you have gout always have it
    - can you heal gout completely
    - has anyone cured gout
    - how to eliminate gout for good
    - big toe gout permanent cure
    - how to cure uric acid permanently
    - is there any end to gout
    - Is there any permanent solution for gout? I am fed up
    - Can uric acid problem be finished from the root?
    - Will my son have this gout for his whole life or does it go away?
    - Is gouty arthritis reversible?
    - How can my grandfather be rid of gout forever?
    - Can a young man recover from gout permanently?
    - How to remove gout permanently?
    - Is gout curable or only controllable?
    - My aunt has suffered gout for 20 years. Can she ever be free of it?
    - Is there complete cure for gouty arthritis in modern medicine?
    - Once gout, always gout?
    - Can uric acid disease be cured 100 percent?
    - Can I be totally healed from gout?
    - Tried many doctors. Can gout be eliminated for good?
    - Is gout a lifetime disease?
    - Which is the permanent medicine for gout, so that it is cured?
    - From last 3 years I am facing gout. Is there no final cure?
    - Is there hope of getting rid of gout for life?
    - If the pills clear everything, am I cured?
    - Is there a permanent fix or just management?
    - Does allopurinol cure it?
    - Will I always have this even with perfect numbers?
    - Does getting under 6 for good mean it's gone forever?
    - Is gout reversible with enough time on medication?
    - What's the difference between being in remission and being cured?
    - Any real cure out there?
    - So is this a life sentence?
    - Can you reverse it?
    - Has anyone got rid of it for good?
    - Can gout be beaten?
    - Is it a lifelong condition?
    - Can you ever be gout free?
    - Does it go away if you fix your lifestyle or is it for keeps?
    - Once you have it, you always have it?
    - YouTube guy says he healed his gout permanently. Possible?
    - Can you grow out of it?
    - Is there a permanent fix?
    - Why is there no cure for this yet?
    - Is this something I manage or something I get over?
    - Is it forever?
    - Can gout go away and never return?
    - Anyone fully healed?
    - Is it curable if caught early?
    - Will I have this till I die?
    - Can it be eliminated entirely?
    - How do I get rid of gout once and for all?
    - can it be cured
    - will I have this forever
    - does it ever go away for good
    - is it permanent
    - am I stuck with it for life
    - how do I get rid of it once and for all
    - can you outgrow it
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
    - gout remission meaning
    - remission criteria
    - G-CAN definition of remission
    - what counts as remission
    - remission vs cure
    - How do experts define remission in gout?
    - What are the three requirements for remission?
    - Is remission just having no attacks or is there more to it?
    - Can gout go into remission like other diseases?
    - Does remission mean all the crystals have gone?
    - What uric acid level is part of the remission definition?
    - How many flare free months does the term remission imply?
    - Just wondering what doctors mean by gout being in remission
    - Is there an official standard for remission?
    - Do tophi have to be gone for it to be called remission?
    - My rheumatologist said the aim is remission. What is that exactly?
    - I thought remission was a cancer word. What does it mean for gout?
    - Saw clinical remission in a research paper. Can you explain it?
    - Dad's letter mentions working towards remission. What does that involve?
    - New to treatment at 50. What is meant by remission?
    - gout remission criteria
    - Rheumatologist used the word remission for gout. Meaning?
    - Is there an official definition of controlled gout?
    - Is remission the same as just no attacks?
    - My rheum says gout is in remission. What does she mean by that?
    - What do people mean by being in remission?
    - Does remission mean the crystals are all gone?
    - can it go into remission
    - what counts as having it in remission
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
    - am I in remission yet
    - do I qualify as in remission
    - is my gout in remission
    - check my remission status
    - Have I reached remission?
    - How can I tell if I personally have got to remission?
    - Does a year with no attacks put me in remission?
    - Would you call my gout in remission if I feel fine?
    - Who decides whether I'm in remission?
    - Can I be in remission while my uric acid is still high?
    - Just wondering if I can say I'm in remission now
    - Do I count as in remission with one small tophus left?
    - Is my gout in remission or only quiet?
    - Can you tell from my records whether I've achieved remission?
    - Do occasional twinges mean I'm not in remission?
    - Fifteen months flare free and UA 5.2. Is that remission for me?
    - I haven't had an attack since 2024 but never get tested. Am I in remission?
    - Husband has been fine for two years on allo. Is he in remission?
    - Level is 7.6 with no pain for ages. Does that count?
    - Nine months clear on febuxostat. Can I tell people I'm in remission?
    - year without flares is that remission
    - Two years no attack and uric acid 5. Can I say I'm in remission?
    - 14 months no attacks and UA 5.2, can I call it remission?
    - A year without pain but my level is still 8. Is that remission?
    - How would I know if I've reached remission?
    - Two calm years and labs in the fours, does that qualify as remission?
    - A year with no attacks, does that count as remission?
    - 14 months no flares and UA 5.1. Have I made it to remission?
    - a year clear, have I beaten it
    - how do I know it's in remission
    - twelve months with no attacks, is that remission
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
    - how long until remission
    - time to gout remission
    - remission rates by year
    - average years to remission
    - When will I reach remission?
    - How soon after starting allopurinol do people get into remission?
    - Is remission possible within the first year?
    - What share of patients are in remission after two years?
    - Why is it taking me so long to get to remission?
    - How many years of treatment before remission is likely?
    - What's the quickest anyone can achieve remission?
    - Just wondering about a realistic timeline for remission
    - In how much time does gout go into remission?
    - Is it normal not to be in remission after 18 months?
    - What are my odds of remission by year five?
    - Started treatment in January. When might I expect remission?
    - A year on febuxostat and still not in remission. Am I behind?
    - I'm 52 with ten years of gout. How long a road is it to remission?
    - My wife just reached her target. How much longer until remission?
    - Had a flare at month eight. How far off is remission now?
    - how many years until gout remission
    - How many years of treatment till gout goes into remission?
    - How many years of treatment until remission?
    - What share of people are in remission after two years of meds?
    - Is remission within the first year realistic?
    - How far away is remission when you've just begun?
    - How many years of treatment before it goes fully quiet?
    - How long did it take you to reach remission?
    - how long until it's in remission
    - how many years to get it into remission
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
    - Evenstep milestones explained
    - three milestones in the app
    - flare free days counter
    - remission tracker meaning
    - What do the milestones on my progress screen stand for?
    - How does the app count my days without a flare?
    - Does completing all three milestones mean I'm officially in remission?
    - Why hasn't my uric acid milestone been ticked?
    - What is the tophi milestone measuring?
    - How does Evenstep decide a reading counts toward my goal milestone?
    - Will logging a flare wipe all my progress in the app?
    - Just wondering how the remission milestones are calculated
    - Are the app's milestones the same as the medical criteria?
    - What do I need to do to finish each milestone?
    - I logged an attack and my day count went to zero. Did I lose the other milestones?
    - The app shows two of three reached. What does that mean?
    - My goal is set at 5 and I got 5.4. Why didn't the milestone count it?
    - Just installed Evenstep. What are these three progress markers?
    - Husband's screen says 200 days flare free. What's that milestone for?
    - Do the streaks in this app mean I'm in remission?
    - Why did my day count reset when my readings are still good?
    - What does the app count towards remission?
    - what do the three milestones mean
    - does a flare reset my progress
