- id: test-frequency
  question: How often should I have my uric acid tested?
  answer: >-
    It depends on your stage of treatment. While your dose is being adjusted, UK guidance uses
    monthly tests. After starting or changing a dose, ask when to retest. Once you are at the goal
    that you agreed on with your doctor, the guidance suggests a test each year. It also suggests
    one after a flare has settled.


    Results drift by themselves, so the trend matters more than any one test. Ask for an earlier
    test if flares return, and ask how often your kidneys and liver need checking. If you have to
    delay a review, call the clinic rather than changing your dose.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - how often
    - test
    - recheck
    - monitoring
    - monthly
    - yearly
  phrasings:
    - how frequently do I need blood tests for gout
    - when should I recheck my UA
    - monitoring schedule on allopurinol
    - is a yearly urate test enough
    - how regularly to check levels
    - when is my next blood draw due
    - how soon after starting allo should I retest
    - how often do I need blood work on allopurinol
    - should I get my uric acid checked
    - why do I need regular blood tests
    - when should I repeat my uric acid test
    - do I need blood tests while on febuxostat
    - is once a year enough to check uric acid
    - how many months between uric acid checks
    - nobody has checked my level in years, should they
    - should I test my uric acid every week
    - how regularly should uric acid be monitored
    - do I still need blood tests when I feel fine
    - how regularly should urate be checked on allopurinol
    - when is my next uric acid test due
    - do I need yearly bloods for gout
    - how soon to retest after a dose change
    - is monthly uric acid testing enough
    - monitoring schedule for gout
    - should I keep checking my uric acid
    - how often should uric acid be checked
    - how frequently do I need blood tests on allo
    - when should I repeat my urate test
    - how many times a year should gout be monitored
    - how long after starting allopurinol do I get retested
- id: test-timing-after-flare
  question: When is the best time to test uric acid after a flare?
  answer: >-
    For a repeat test, UK guidance says to wait at least two weeks after the flare ends. A result
    taken during a flare can mislead: in one study, about 1 in 7 people in mid-flare had a
    normal-looking level. So a low result then doesn’t rule out gout, and the later one is the
    better guide.


    If that is also low, ask your doctor to take another look at the diagnosis. Mention any missed
    doses or recent change of medicine too. Don’t delay care for a painful joint just to wait for a
    test.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - when to test
    - after flare
    - retest
    - wait
    - two weeks
  phrasings:
    - should I get blood work during an attack or wait
    - how long after a flare to check UA
    - is a urate test accurate mid attack
    - when to retest after gout settles
    - wait two weeks before blood test?
    - why is uric acid lower during an attack
    - does the level go up or down in a flare
    - when is the best time to have a uric acid test
    - can I get my level checked during a flare
    - blood was taken in the middle of an attack, is it reliable
    - will my uric acid be lower if I test after the flare has gone
    - is a urate test reliable during an attack
    - how many weeks after a flare should blood be drawn
    - does uric acid drop while you are flaring
    - should I wait for the gout to settle before the blood test
    - test during the attack or afterwards
    - when should uric acid be tested after an attack
    - can I have my uric acid checked during a flare
    - blood was taken mid attack, is the result valid
    - does a flare change the urate reading
- id: reading-your-result
  question: What does my uric acid result mean?
  answer: >-
    Above about 6.8 mg/dL (400 µmol/L), crystals can form over time. The higher the level, the
    likelier gout is, but even a very high result doesn’t prove it, and many people feel nothing.
    See your doctor about a high result, soon if it is far above that, and ask about a repeat and a
    kidney test.


    On treatment, the American College of Rheumatology, EULAR and NICE aim below 6 mg/dL (360
    µmol/L), and EULAR advises against staying below 3 mg/dL long term. Agree on your own goal with
    your doctor. One result can mislead, above all during a flare, so look at the trend.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - result
    - level
    - normal range
    - high
    - number
    - reading
    - mean
  phrasings:
    - my uric acid is 8.2 is that high
    - UA came back 7.5
    - is 480 umol bad
    - what is a normal uric acid level
    - interpret my serum urate number
    - what level counts as high or dangerous
    - sua 9 what does it mean
    - I am 35 male and my uric acid is 7.9, what should I do
    - uric acid 10, is that dangerous
    - how bad is a urate of 540
    - what is considered a high uric acid level
    - normal uric acid range for men and women
    - my level is 6.5 mg/dl, is that ok
    - should I worry about a uric acid of 8
    - urate 0.50 mmol/l, is that high
    - how high is too high for uric acid
    - is 7 a normal uric acid
    - what should a normal uric acid be
    - my uric acid is 7.2
    - uric acid 450
    - what level of uric acid causes gout
    - what does a high uric acid result mean
    - what does a uric acid of 0.48 mean
    - is my uric acid level of 6.3 too high
    - uric acid result 8.5, please advise
    - my level is 8, is that high
    - uric acid 7.6 mg/dl, what does that mean
    - just got my results and uric acid is 8.9, is that bad
    - nurse said my urate is 420, is that high or normal
    - uric acid levels explained
    - uric acid test results
    - what is the normal range for uric acid
    - is a uric acid of 7.8 a cause for concern
    - uric acid is 9.2 and I have joint pain
    - uric acid level chart
    - what are normal uric acid levels
    - serum uric acid level
    - help me understand my uric acid number
    - my uric acid is 7.4, is that bad
    - is 9 a high urate
    - got a result of 480, what does it mean
    - help me interpret my uric acid test
    - understanding urate numbers
    - what counts as high uric acid
    - ua came back 6.3, thoughts
    - how bad is a level of 11
    - blood urate levels explained
    - is 5.8 uric acid ok
    - is a uric acid of 8.1 dangerous
    - my urate is 0.52, is that high
    - what level of uric acid means gout
    - what do my uric acid numbers mean
    - normal uric acid for men and women
    - just got my bloods and ua is 10.2
    - should I worry about a uric acid of 7
- id: lab-range-or-goal
  question: Is the lab's normal range the same as my goal?
  answer: >-
    No. The normal range printed by a lab is not a treatment goal, so a result marked normal can
    still be too high for someone with gout.


    Crystals can form above about 6.8 mg/dL, and treatment aims to stay safely under that so that
    they dissolve. The American College of Rheumatology, EULAR and NICE set the usual goal below 6
    mg/dL (360 µmol/L). Agree on your own goal with your doctor.


    If you are told that a result is fine, ask for the exact number and compare it with that goal,
    in the same unit. A normal result during a flare doesn’t rule out gout, either.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - reference range
    - lab range
    - within range
    - marked normal
  phrasings:
    - lab says normal but my doctor wants it lower
    - reference range vs target
    - result is within range so why more treatment
    - 6.9 is marked normal on my report
    - why isn't in range good enough
- id: uric-acid-units
  question: How do mg/dL, µmol/L and mmol/L compare?
  answer: >-
    They are three ways to report the same thing. US labs use mg/dL, and many others use µmol/L or
    mmol/L.


    To turn mg/dL into µmol/L, multiply by roughly 60, and divide by 60 to go back. To turn mmol/L
    into µmol/L, multiply by 1,000. So 5 mg/dL is about 300 µmol/L, or 0.30 mmol/L.


    The American College of Rheumatology’s usual goal, below 6 mg/dL, matches 360 µmol/L or 0.36
    mmol/L, though your own goal is one to agree on with your doctor. Always check the unit on your
    report or meter before you log a reading or compare it with your goal.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - units
    - convert
    - mg/dl
    - umol
    - mmol
    - micromoles
  phrasings:
    - convert umol to mg/dl
    - my urate result is in mmol
    - what is 360 in american units
    - uric acid unit conversion
    - why is my number 0.42 when others say 7
    - why do countries report uric acid in different units
    - how do I convert urate from umol to mg
    - what is 0.36 mmol in american numbers for uric acid
    - which scale is my urate result in
- id: result-variation
  question: Why does my uric acid go up and down?
  answer: >-
    Some drift up or down is normal, even on an unchanged dose. In a study of adults without gout,
    results varied by 8.5% on average from test to test.


    Uric acid also tends to be higher in the morning than in the late afternoon. Alcohol,
    dehydration, water pills or a purine-rich meal can raise it, and a result during a flare can
    look misleadingly low.


    For a fair comparison, use the same lab or meter at a similar time of day, and repeat a
    surprising result. The trend matters most. If it keeps climbing, tell your doctor about missed
    doses or new medicines.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - fluctuate
    - vary
    - up and down
    - different results
    - went up
    - trend
  phrasings:
    - my readings fluctuate
    - UA different every test
    - uric acid went up a bit since last month
    - does urate vary day to day
    - two results don't match
    - sudden jump in my level
    - does time of day change the uric acid result
    - what can affect a uric acid test
    - how quickly can uric acid levels change
    - can dehydration or a meal give a false high reading
    - how reliable is a single uric acid test
    - my uric acid went from 5 to 7 with no changes, why
    - why did my uric acid jump from 6 to 8
    - what time of day is urate at its highest
    - is uric acid higher in the morning or at night
    - uric acid was 6 last week and 8 today
    - how much does urate change from day to day
    - does uric acid differ between morning and evening
    - two labs gave different uric acid numbers
    - why are my readings so erratic
    - how much fluctuation in urate is normal
    - sudden spike in my uric acid
    - can uric acid levels change quickly
    - why is my urate different every test
    - does uric acid fluctuate during the day
    - my level jumped a point with no change in anything, why does uric acid do that
    - how much variation in uric acid should I expect
    - can urate shoot up and then fall again
- id: home-meters
  question: Are home uric acid meters accurate?
  answer: >-
    Some may be close, but check yours against a lab test taken on the same day. One finger-prick
    model agreed well with the lab in people with diabetes, but I can’t vouch for every meter or
    recommend a brand.


    Follow the strip instructions, test at a similar time of day, and repeat an odd reading. For
    errors or replacement strips, contact the maker or seller. UK guidance uses monthly tests while
    a dose is being adjusted.


    A meter can’t rule out a flare, since you can have one with a good reading. Never change your
    dose based on a home reading.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - home meter
    - home test
    - finger prick
    - monitor
    - test strips
    - kit
    - device
  phrasings:
    - can I test uric acid at home
    - should I buy a finger prick monitor
    - best home testing kit for gout
    - my meter doesn't match the lab
    - are urate test strips reliable
    - self testing device for UA
    - which uric acid meter is best
    - where can I buy a uric acid tester
    - can I check my own uric acid at home like blood sugar
    - are the uric acid monitors sold online any good
    - can I monitor my level myself
    - how can I check uric acid without going to a lab
    - which uric acid test kit is accurate and what does it cost
    - is a finger prick test good enough to follow my allopurinol
    - can I measure uric acid myself
    - which uric acid test kit should I buy
    - is a finger prick urate monitor worth it
    - my meter disagrees with the lab
    - is there a device like a glucose meter for gout
    - self testing for uric acid
    - are uric acid strips any good
    - where to get a home urate tester
    - is there a home test for uric acid
    - how reliable are home urate meters
    - can I check my uric acid at home
    - best uric acid monitor
    - should I buy a uric acid tester
- id: preparing-for-blood-test
  question: Do I need to fast before a uric acid test?
  answer: >-
    Ask the lab, since rules differ and other tests drawn at the same time may need a fast. Drink
    water as usual unless told otherwise, because dehydration can raise uric acid. So can alcohol or
    a purine-rich meal, so mention either if it came shortly before.


    Levels tend to be higher in the morning, so book a similar time for each test.


    Don’t skip a medicine just for the test unless your doctor says so. For a rash or allergy signs,
    stop any allopurinol or febuxostat and get medical help at once. Mention a current or recent
    flare, because the result is easier to trust two weeks after it ends.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - fast before test
    - prepare for test
    - blood draw
    - eat before
  phrasings:
    - can I eat before my urate blood test
    - how to prepare for a uric acid test
    - is the UA test done fasting
    - coffee before gout blood work
    - is fasting needed for serum uric acid
    - does a uric acid test need an empty stomach
    - how many hours of fasting for uric acid
    - is a uric acid test done fasting
    - should urate be measured in the morning
    - can I eat or drink before my uric acid blood draw
    - do I take allopurinol on the day of the test
- id: other-blood-tests
  question: Why are my kidneys and liver being tested too?
  answer: >-
    These tests help your doctor choose safe treatment. Kidney results, listed as creatinine or
    eGFR, guide your starting dose and flare medicine, and kidney disease can itself raise uric
    acid.


    Allopurinol calls for a blood count and liver and kidney tests first. Febuxostat calls for liver
    tests, including ALT and AST, at the start and if you have symptoms. Both drugs can change liver
    results. I can’t tell whether a medicine, a flare or something else explains yours, so ask your
    doctor what an abnormal result means and when to repeat it.


    Yellow eyes or skin need medical advice right away.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - egfr
    - creatinine
    - liver tests
    - kidney tests
    - blood count
    - labs
  phrasings:
    - what is egfr on my gout blood work
    - creatinine and gout
    - what labs are monitored on gout medication
    - why liver function tests for gout
    - which blood tests besides uric acid
    - what blood tests are needed while on allopurinol
    - do I need liver and kidney tests while taking allopurinol
    - what monitoring is needed on allopurinol or febuxostat
    - what bloods need monitoring on allopurinol
    - which tests besides uric acid should I have
    - why liver function tests with gout medicine
    - what monitoring is needed with allopurinol
    - which blood tests should gout patients have regularly
    - do I need liver checks on allo
    - why does my doctor test creatinine for gout
- id: how-uric-acid-is-tested
  question: How is uric acid tested?
  answer: >-
    It takes a simple blood test, listed as uric acid, serum urate or SUA. It isn’t part of a
    standard US metabolic panel, so routine blood work may not include it. Check your report, or ask
    your doctor to order it.


    It is used to help diagnose gout and follow treatment, and a high result alone doesn’t mean that
    you have gout. A test during a flare can mislead, so it may need repeating two weeks after the
    flare ends.


    Ask the lab whether to fast. Finger-prick meters exist, but check one against a lab test, and
    never change your dose based on a home reading.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - uric acid test
    - how uric acid is measured
    - serum urate test
  phrasings:
    - what does a uric acid test involve
    - what is a uric acid blood test
    - how do I get my level checked
    - which test shows my uric acid
    - how can I find out my uric acid level
    - how do they measure urate
    - where can I get a uric acid test
    - what is the uric acid test used for
    - what does a urate test show
    - uric acid blood test
    - what does a serum urate test involve
    - is uric acid part of routine blood work
    - information on the blood test for uric acid
- id: level-while-crystals-dissolve
  question: Does uric acid go up while crystals dissolve?
  answer: >-
    I have no evidence that dissolving crystals push a result up, so don’t assume that they explain
    a high one. Crystals dissolve over months or years when your level is kept low. They turn back
    into dissolved uric acid, which your blood carries away to leave in urine.


    The test doesn’t count the crystals that remain, so you can still flare with a good result. Some
    drift between tests is normal, so look at the trend. If it keeps climbing, or stays above the
    goal that you agreed on, tell your doctor about any missed doses or new medicines.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - crystals
    - dissolve
    - level
    - rise
    - reading
  phrasings:
    - can melting crystals raise my blood level
    - higher reading from deposits breaking down
    - urate released from joints back into the blood
    - will shrinking tophi make my test come out high
    - do old deposits stop my number from falling
    - is a rising result a sign that the joints are emptying
    - dissolving crystals and blood test results
    - does the stored urate show up on a lab test as it clears
    - Four months on allopurinol and my result crept from 5.6 to 6.4. Is that the deposits melting into my blood?
    - My number has stalled. Could the crystal stores be topping it up?
    - should I expect a bump in my readings as the tophi clear
    - sua higher because of crystal breakdown
    - does clearing crystals skew the blood test
    - will my level only settle once all the deposits are gone
    - can uric acid leaving the joints inflate my result
    - temporary rise in urate while deposits melt
    - I have had gout for twenty years. Will all that buildup hold my readings up as it comes out?
    - does debulking affect lab numbers
    - someone told me the level climbs before it falls because of the crystals, is that right
    - can I blame a high test on crystals coming loose
    - do my readings tell me whether crystals are dissolving
    - does the blood level dip when urate settles into a joint
    - does crystal formation take urate out of the blood and lower the result
    - is my lab value counting the dissolved tophi
    - why would my urate climb if the deposits are going away
    - plateau in uric acid due to old crystals
    - My tophus is smaller but my last test was higher. Are the two connected?
- id: food-and-test-timing
  question: How quickly does food show in a uric acid test?
  answer: >-
    A meal can show within hours. In a small study of men without gout, uric acid was up two hours
    after a purine-rich meal, and by four hours it was falling but still raised.


    Alcohol and dehydration can raise it too, so recent drinking or feasting may affect a result. If
    yours followed an unusual week, ask about repeating it once you are back to your routine.


    In a blood pressure trial, eight weeks of a healthier diet lowered it only a little. Results
    also drift by themselves, so one test can’t tell you whether a food is safe. Ask the lab whether
    to fast.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - meal
    - test
    - hours
    - reading
    - diet
    - quickly
  phrasings:
    - how long does uric acid stay high after a meal
    - if I have a steak, how long before my uric acid rises
    - how fast does a meal raise uric acid
    - how long until diet changes show in my level
    - will last night's dinner affect my blood test
    - hours between eating and a rise in urate
    - does urate jump after eating
    - post meal uric acid spike
    - how long does uric acid stay up after a big dinner
    - when does the level peak after meat
    - I had shrimp at lunch and my blood draw is at four. Will it show?
    - can breakfast change my urate result
    - how soon will a new diet show in my labs
    - when should I retest after changing what I eat
    - how many weeks of healthy eating before my number moves
    - I cut out red meat a month ago. Is it too early to check my level?
    - can I use my meter to see what each food does to me
    - testing before and after a meal to find problem foods
    - time for purines to turn into uric acid
    - does a barbecue the day before throw off the reading
    - how quickly does the level come back down after a feast
    - will eating clean for a week improve my test
    - does what I ate yesterday matter for today's reading
    - how fast does diet lower urate
    - We had a wedding at the weekend and my labs are on Tuesday. Could the food still be in the result?
    - is my reading high because I had just eaten
    - delay between food and blood level
    - how soon after giving up soda will my blood test improve
    - does uric acid react to food right away or over days
- id: urea-versus-uric-acid
  question: Is urea the same as uric acid?
  answer: >-
    No, they are different waste products. Urea, also listed as BUN or blood urea nitrogen, comes
    from protein and helps check your kidneys, as creatinine does. Uric acid, also called urate or
    SUA, comes from purines and forms gout crystals. So a urea result can’t diagnose gout or be
    compared with your goal.


    Kidney disease can raise both. If both are high, or urea or creatinine rises after you start a
    medicine, have your doctor review your kidneys rather than trying home remedies. I have no
    evidence that urea skin creams affect uric acid.
  lessonId: making-sense-of-your-blood-tests
  keywords:
    - urea
    - bun
    - nitrogen
    - difference
  phrasings:
    - urea vs uric acid
    - is bun my gout number
    - what is urea on my blood test
    - does high urea mean gout
    - urea and urate, same or different
    - my report lists urea but no uric acid
    - is blood urea nitrogen related to gout
    - can urea form crystals in joints
    - does allopurinol lower urea
    - My urea came back at 7.2. Is that the figure I compare with my goal?
    - urea normal but uric acid high
    - which one matters for gout, urea or urate
    - does a u and e test include uric acid
    - is uremia the same as hyperuricemia
    - urea foot cream and gout
    - can a moisturizer with urea bring on a flare
    - I use a heel balm for cracked skin and the label says urea. Should I worry about my gout?
    - does the body turn urea into uric acid
    - bun versus sua
    - why are both urea and uric acid on my labs
    - high bun with gout
    - I mixed up urea and uric acid
    - is serum urea a gout test
    - should I log my urea result in the app
    - can I work out uric acid from urea
    - are urea and uric acid both from protein
    - raised urea, will it cause an attack
