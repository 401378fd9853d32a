- id: appointment-preparation
  question: How should I prepare for a gout appointment?
  phrasings:
    - what should I bring to my doctor visit
    - seeing my gp next week about gout
    - getting ready for a checkup
    - what records does my doctor need
    - what should I tell the doctor about my gout
  keywords:
    - appointment
    - prepare
    - bring
    - visit
    - records
  answer: >-
    Bring the dates of your flares, the joints involved and what you took. Add your past uric acid
    results, a list of all your medicines and supplements, and any photos of swelling or lumps. Mention
    kidney stones, heart trouble, ulcers and drug allergies. Then pick your top three questions and
    ask the biggest one first. If you keep records in Evenstep, the appointment summary can gather
    them for you.
  lessonId: preparing-for-an-appointment

- id: questions-for-doctor
  question: What should I ask my doctor about gout?
  phrasings:
    - good questions for my gp
    - what to ask the rheumatologist
    - list of things to discuss at my consultation
    - how do I bring up long term treatment
    - what answers should I leave the visit with
    - what should I ask at my gout review
    - questions to take to the rheumatologist
  keywords:
    - questions to ask
    - ask my doctor
    - discuss
    - consultation
  answer: >-
    Four questions cover the most ground. What should I take at the first sign of a flare, and what
    should I avoid? Do I need a daily medicine to lower uric acid? What uric acid goal should we agree
    on? When is my next blood test? Ask the one that matters most to you first. Write the answers
    down, then say the plan back in your own words.
  lessonId: preparing-for-an-appointment

- id: follow-up-after-flare
  question: Do I need to see a doctor once the flare is over?
  phrasings:
    - attack has gone should I still go to the gp
    - follow up after a gout flare
    - feel fine now, cancel my appointment?
    - is a checkup needed after gout settles
    - what happens at a gout review
  keywords:
    - follow-up
    - after flare
    - review
    - checkup
    - feel fine now
  answer: >-
    Yes, it is worth going even if the joint looks normal. NICE, which writes UK guidelines,
    suggests a visit after a flare has settled. It should include a uric acid test, a review of your
    medicines, and a talk about your habits and other health problems. A calm day is the best time
    to plan how to prevent the next flare. Bring a photo of the swelling if you have one.
  lessonId: preparing-for-an-appointment

- id: doctor-not-listening
  question: What if my doctor doesn't take my gout seriously?
  phrasings:
    - my gp just tells me to change my diet
    - my doctor isn't listening about my gout
    - should I get a second opinion
    - doc only gives me painkillers
    - my doctors disagree about treatment
    - I feel brushed off about my gout
    - my gp won't raise my allopurinol
    - doctor brushes off my gout
    - how do I convince my doctor to treat gout properly
    - my doctor seems to know little about gout
    - should I get a second opinion on my gout care
  keywords:
    - second opinion
    - not listening
    - dismissed
    - disagree
    - brushed off
  answer: >-
    Start with plain facts, such as how many flares you have had and what they cost you. Then ask,
    “Would daily medicine to lower uric acid help me?” Long-term treatment often gets missed, and
    doctors don’t all follow the same guidance. Ask for the reasons behind your plan, since there
    may be a good one. If flares go on, it is fair to ask for a second opinion.
  lessonId: preparing-for-an-appointment

- id: what-to-track
  question: What should I keep track of for my gout?
  phrasings:
    - should I keep a gout diary
    - what to log after an attack
    - is it worth recording flares
    - should I photograph the swelling
    - what notes help my doctor
  keywords:
    - track
    - diary
    - log
    - record
    - journal
    - photos
  answer: >-
    Track your flares, your uric acid results and your medicines. For each flare, note the dates,
    the joints, how bad it was and what you took. A photo of a swollen joint or a lump helps, since
    it may look normal by the time of your visit. These records let your doctor see the pattern. The
    Evenstep appointment summary can gather your flares, readings and medicines for you.
  lessonId: preparing-for-an-appointment

- id: treatment-cost
  question: What if I can't afford my gout treatment?
  phrasings:
    - gout medicine is too expensive
    - insurance won't cover uloric
    - cheaper option than colcrys
    - how much does gout treatment cost
    - can't pay for my gout prescription
    - is there a cheaper generic for uloric
    - how much does febuxostat or allopurinol cost
    - colchicine is so expensive
    - cheaper option than uloric
    - no insurance, how do I treat gout
  keywords:
    - cost
    - afford
    - expensive
    - insurance
    - cheaper
    - price
  answer: >-
    Tell your doctor or pharmacist, just as you would about a side effect. They can only plan around
    what you share. I don’t have prices or insurance details, but you can ask whether a lower-cost
    choice would suit you. Bring your full medicine list. If cost has made you miss doses, say that
    too, so that your test results are read in the right light. If you order online, use only a
    licensed pharmacy that asks for a prescription.
  lessonId: preparing-for-an-appointment

- id: test-frequency
  question: How often should I have my uric acid tested?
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
  keywords:
    - how often
    - test
    - recheck
    - monitoring
    - monthly
    - yearly
  answer: >-
    It depends on your stage of treatment. While your dose is being adjusted, NICE, which writes UK
    guidelines, uses monthly tests. Once you are at the goal that you agreed on with your doctor, it
    suggests a test each year. It also suggests one at a follow-up visit after a flare. Your doctor
    may want them more often, so ask when your next one is due.
  lessonId: making-sense-of-your-blood-tests

- id: test-timing-after-flare
  question: When is the best time to test uric acid after a flare?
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
  keywords:
    - when to test
    - after flare
    - retest
    - wait
    - two weeks
  answer: >-
    A test is easier to trust once the flare has settled. During a flare, the result can mislead. In
    one study, 14% of people in mid-flare had a level of 6 mg/dL or less. If your result is low but
    gout still seems likely, NICE, which writes UK guidelines, advises a repeat at least two weeks
    after the flare ends. Don’t delay care for a painful joint just to wait for a test.
  lessonId: making-sense-of-your-blood-tests

- id: reading-your-result
  question: What does my uric acid result mean?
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
  keywords:
    - result
    - level
    - normal range
    - high
    - number
    - reading
    - mean
  answer: >-
    Blood can keep about 6.8 mg/dL (400 µmol/L) of uric acid dissolved. Above that, crystals can
    form over time, though a high result alone doesn’t mean that you have gout. For people on
    treatment, the American College of Rheumatology, EULAR and NICE set the usual goal below 6 mg/dL
    (360 µmol/L). Your own goal is something to agree on with your doctor, who can tell you what
    your result means for you. One result can mislead, above all during a flare, so look at the
    trend. EULAR also advises against staying below 3 mg/dL on treatment for the long term.
  lessonId: making-sense-of-your-blood-tests

- id: lab-range-or-goal
  question: Is the lab's normal range the same as my goal?
  phrasings:
    - lab says normal but my doctor wants it lower
    - reference range vs target
    - result is within range so why more treatment
    - 6.9 is marked normal on my report
    - why isn't in range good enough
  keywords:
    - reference range
    - lab range
    - within range
    - marked normal
  answer: >-
    No. The normal range printed by a lab is not a treatment goal. Crystals can form above about 6.8
    mg/dL, and treatment aims to stay safely under that. The American College of Rheumatology, EULAR
    and NICE set the usual goal below 6 mg/dL (360 µmol/L). Your own goal is something to agree on
    with your doctor. Compare each result with that goal, in the same unit.
  lessonId: making-sense-of-your-blood-tests

- id: uric-acid-units
  question: How do mg/dL, µmol/L and mmol/L compare?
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
  keywords:
    - units
    - convert
    - mg/dl
    - umol
    - mmol
    - micromoles
  answer: >-
    They are three ways to report the same thing. US labs use mg/dL, and many others use µmol/L or
    mmol/L. Guidelines treat 6 mg/dL, 360 µmol/L and 0.36 mmol/L as the same level. So 1 mg/dL is
    roughly 60 µmol/L, or 0.06 mmol/L. Always check the unit on your report before you log a reading
    or compare it with your goal.
  lessonId: making-sense-of-your-blood-tests

- id: result-variation
  question: Why does my uric acid go up and down?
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
  keywords:
    - fluctuate
    - vary
    - up and down
    - different results
    - went up
    - trend
  answer: >-
    Some drift is normal, even when nothing has changed. In a study of 85 young adults without gout,
    uric acid varied by 8.5% on average from test to test. At a level of 6 mg/dL, that is about half
    a point. A purine-rich meal can raise it for some hours, and a test taken during a flare can
    also mislead. Look at the trend across several results. If it keeps climbing, tell your doctor
    about any missed doses or new medicines.
  lessonId: making-sense-of-your-blood-tests

- id: home-meters
  question: Are home uric acid meters accurate?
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
  keywords:
    - home meter
    - home test
    - finger prick
    - monitor
    - test strips
    - kit
    - device
  answer: >-
    Some may be close, but check yours against a lab. One study tested a single finger-prick model
    in a clinic, in about 200 people with diabetes, and overall it agreed well with the lab. That
    doesn’t show that every meter works as well at home, and I can’t recommend a brand. If you use
    one, compare it with a lab test taken on the same day. Never change your dose based on a home
    reading.
  lessonId: making-sense-of-your-blood-tests

- id: preparing-for-blood-test
  question: Do I need to fast before a uric acid test?
  phrasings:
    - can I eat before my urate blood test
    - how to prepare for a uric acid test
    - is the UA test done fasting
    - coffee before gout blood work
    - what does a uric acid test involve
    - is fasting needed for serum uric acid
    - does a uric acid test need an empty stomach
    - how many hours of fasting for uric acid
    - is a uric acid test done fasting
    - should urate be measured in the morning
    - can I eat or drink before my uric acid blood draw
    - do I take allopurinol on the day of the test
  keywords:
    - fast before test
    - prepare for test
    - blood draw
    - eat before
  answer: >-
    Ask the lab or your doctor’s office, since other tests may be drawn at the same time and their
    rules can differ. A purine-rich meal can raise uric acid for some hours, so mention it if you
    ate shortly before. On the form, this blood test may be called uric acid, serum urate or SUA.
    Tell your doctor if you are having a flare or have just had one, because a result taken during a
    flare can mislead.
  lessonId: making-sense-of-your-blood-tests

- id: other-blood-tests
  question: Why are my kidneys and liver being tested too?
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
    - do I need kidney tests while on febuxostat
    - what monitoring is needed with allopurinol
    - which blood tests should gout patients have regularly
    - do I need liver checks on allo
    - why does my doctor test creatinine for gout
  keywords:
    - egfr
    - creatinine
    - liver tests
    - kidney tests
    - blood count
    - labs
  answer: >-
    These tests help your doctor choose safe treatment. Before allopurinol, the US label asks for a
    blood count and tests of your liver and kidneys. Kidney results may be listed as creatinine or
    eGFR. They guide your starting dose and the choice of a flare medicine. I can’t judge your own
    results, so ask your doctor what they show and how often they should be repeated.
  lessonId: making-sense-of-your-blood-tests

- id: medicines-that-raise-uric-acid
  question: Which medicines can raise uric acid?
  phrasings:
    - can my medication cause gout
    - drugs that trigger gout
    - what pills should I avoid with gout
    - does niacin raise uric acid
    - is one of my prescriptions making gout worse
    - cyclosporine or levodopa and gout
    - can omeprazole, antibiotics or antidepressants cause gout
    - which medications increase uric acid
    - can omeprazole raise uric acid
    - which tablets push uric acid up
    - can antibiotics cause gout
    - which medicines can trigger an attack
    - could my other medications be raising my uric acid
    - niacin and gout
    - could one of my prescriptions be causing gout
    - can antibiotics set off gout
    - medication induced gout
    - does omeprazole raise uric acid
    - which tablets should gout patients avoid
  keywords:
    - medicines that raise
    - drug-induced
    - niacin
    - cyclosporine
    - levodopa
    - medication cause
  answer: >-
    Water pills, aspirin, niacin, cyclosporine and levodopa can all raise uric acid. There may be
    others, so ask about any new medicine that came before a flare. Don’t stop a prescribed medicine
    just because it is on this list, since it may be protecting your heart or kidneys. A rash or
    signs of an allergy are different, and need medical help at once. Take a full list of what you
    use, with vitamins and herbs included, to your doctor or pharmacist. Sometimes a switch is
    possible. If a medicine has to stay, your gout can still be treated.
  lessonId: reviewing-your-other-medicines

- id: water-pills
  question: Do water pills cause gout?
  phrasings:
    - diuretics and gout
    - does hctz raise uric acid
    - furosemide gout attacks
    - should I stop my water tablets
    - lasix and uric acid
    - thiazide, indapamide or chlorthalidone with gout
    - bendroflumethiazide gout
    - should I change my diuretic because of gout
    - never had gout until I was put on a water pill, could that be why
    - since starting a diuretic I keep getting gout
    - if I come off the diuretic, will my gout go away
    - is there a diuretic that doesn't cause gout
    - gout started after I was put on a diuretic
    - hydrochlorothiazide and gout
    - will gout go if I come off furosemide
    - is there a diuretic that doesn't raise uric acid
    - do thiazides increase urate
    - can diuretics cause gout
    - I take a water tablet for blood pressure and keep getting gout
    - should I stop my thiazide because of gout
    - does lasix raise uric acid
    - indapamide and gout
  keywords:
    - water pills
    - diuretic
    - hydrochlorothiazide
    - hctz
    - furosemide
    - lasix
    - thiazide
  answer: >-
    They can raise uric acid, so they may play a part. Common ones include hydrochlorothiazide
    (HCTZ) and furosemide (Lasix). US and European guidelines suggest a switch when that is
    practical. But talk with the prescriber before you change anything, since the pill may be
    protecting your heart or kidneys. A rash or signs of an allergy are different, and need medical
    help at once. If the pill has to stay, your gout can still be treated with medicine that lowers
    uric acid.
  lessonId: reviewing-your-other-medicines

- id: blood-pressure-medicines
  question: Which blood pressure medicine is best with gout?
  phrasings:
    - is losartan good for gout
    - do bp tablets cause gout
    - lisinopril or amlodipine and uric acid
    - beta blockers and gout
    - should I change my hypertension meds because of gout
    - can blood pressure medication cause gout
    - gout began after my blood pressure pills were changed
    - can my bp tablets give me gout
    - does losartan lower uric acid
    - amlodipine and gout
    - do beta blockers raise urate
    - gout friendly hypertension drugs
    - which blood pressure drugs are safe with gout
    - does lisinopril cause gout
    - should my hypertension medicine be changed because of gout
    - can blood pressure medication raise uric acid
  keywords:
    - blood pressure medicine
    - losartan
    - lisinopril
    - amlodipine
    - beta blocker
    - bp tablets
  answer: >-
    The American College of Rheumatology favors losartan where it fits, and suggests replacing the
    water pill hydrochlorothiazide when that is practical. Water pills can raise uric acid, and one
    may be hidden in a combined blood pressure pill. I don’t have advice on every other kind. The
    best choice depends on your heart and kidneys too, so make any switch with your prescriber.
  lessonId: reviewing-your-other-medicines

- id: low-dose-aspirin
  question: Should I stop my low-dose aspirin because of gout?
  phrasings:
    - does baby aspirin raise uric acid
    - daily aspirin for my heart and gout
    - is 81mg aspirin causing attacks
    - cardiologist has me on aspirin, is that ok with gout
    - aspirin with allopurinol
    - I take a baby aspirin for my heart, does it affect gout
    - does daily aspirin raise uric acid
  keywords:
    - low-dose aspirin
    - baby aspirin
    - daily aspirin
    - aspirin
  answer: >-
    Not because of gout alone. Aspirin can raise uric acid, and one study linked low doses to more
    flares, though not in people taking allopurinol. Still, the American College of Rheumatology
    suggests staying on it if you take it for a sound reason. Ask your doctor if you aren’t sure why
    you take it. A rash, signs of an allergy or signs of bleeding are exceptions that need medical
    help at once.
  lessonId: reviewing-your-other-medicines

- id: diabetes-medicines
  question: Do diabetes medicines affect gout?
  phrasings:
    - jardiance and uric acid
    - does farxiga help gout
    - sglt2 inhibitors for gout
    - metformin and gout
    - empagliflozin or dapagliflozin flares
  keywords:
    - sglt2
    - jardiance
    - farxiga
    - metformin
    - empagliflozin
    - diabetes medicine
  answer: >-
    One group may help. SGLT2 inhibitors, such as Jardiance and Farxiga, lower uric acid. In a study
    of people with gout and type 2 diabetes, those who started one had about a third fewer flares
    than those who started another kind of drug. That is a link, not proof. I don’t have evidence on
    metformin or insulin. Ask your doctor whether gout should play a part in choosing your diabetes
    medicine.
  lessonId: reviewing-your-other-medicines

- id: cholesterol-medicines
  question: Are cholesterol medicines okay with gout?
  phrasings:
    - do statins cause gout
    - lipitor and uric acid
    - I take rosuvastatin and have gout
    - cholesterol tablets with gout meds
    - fenofibrate for gout
  keywords:
    - statins
    - cholesterol medicine
    - lipitor
    - atorvastatin
    - fenofibrate
  answer: >-
    It depends on the medicine, and two need a check. Niacin can raise uric acid. And statins taken
    together with colchicine can harm muscles or nerves. If you take both and get muscle pain,
    weakness, numbness or tingling, stop colchicine and get seen at once. I don’t have advice on
    other cholesterol drugs. Show your full list to a doctor or pharmacist, and make any change with
    the prescriber.
  lessonId: reviewing-your-other-medicines

- id: azathioprine-interaction
  question: Can I take gout medicine with azathioprine or mercaptopurine?
  phrasings:
    - allopurinol and imuran
    - febuxostat with azathioprine
    - 6-mp and allo interaction
    - immunosuppressants with gout tablets
    - on azathioprine and now have gout
  keywords:
    - azathioprine
    - imuran
    - mercaptopurine
    - 6-mp
    - immunosuppressant
  answer: >-
    This can be dangerous, so speak to your prescriber first. Febuxostat must not be taken with azathioprine
    or mercaptopurine. With allopurinol, these two drugs can badly harm your blood cells. If you already
    take one of these pairs, contact your doctor or pharmacist today to check that every prescriber
    knows. Cyclosporine, another drug that calms the immune system, is risky with colchicine.
  lessonId: reviewing-your-other-medicines

- id: blood-thinners-and-gout
  question: What should I know about gout if I take a blood thinner?
  phrasings:
    - on warfarin and have gout
    - eliquis with gout medicine
    - xarelto and gout treatment
    - anticoagulants and gout drugs
    - apixaban, what can I use for gout
  keywords:
    - blood thinner
    - warfarin
    - eliquis
    - xarelto
    - anticoagulant
    - apixaban
  answer: >-
    Ask your doctor or pharmacist before you take anything for gout, even from a store shelf. Ibuprofen
    and naproxen raise the risk of stomach bleeding when taken with a blood thinner. Warfarin can
    also interact with allopurinol, so tell whoever manages it about any change. The best step is
    to agree on a safe flare medicine ahead of time, and add it to your medicine list.
  lessonId: reviewing-your-other-medicines

- id: medicine-review
  question: How do I check that all my medicines are safe together?
  phrasings:
    - can a pharmacist review my meds for gout
    - I take lots of pills, will gout drugs clash
    - gout medication interactions
    - should I mention gout tablets before surgery
    - what to do when I get a new prescription
    - will gout medicine interfere with my other medications or supplements
  keywords:
    - medicine review
    - pharmacist
    - medicine list
    - interactions
    - new prescription
  answer: >-
    Keep one list of all that you take, and ask a pharmacist or doctor to go through it. Include vitamins,
    herbs and your flare medicine, even if you rarely use it. Show the list each time you get a new
    prescription, and before any surgery or hospital stay. This matters most with colchicine, which
    has serious clashes even with a short course of some antibiotics.
  lessonId: reviewing-your-other-medicines

- id: rheumatologist-referral
  question: When should I see a rheumatologist?
  phrasings:
    - do I need a gout specialist
    - how do I get a referral for gout
    - is it time for rheumatology
    - should my gp refer me
    - my gout is out of control, do I need an expert
    - should I see a rheumatologist or stay with my gp
    - do I need to see a specialist
    - is it worth asking for a referral to rheumatology
    - do I need a specialist for my gout
    - is it worth asking for a rheumatology referral
    - at what stage should gout go to a consultant
    - should I see a rheumatologist
    - when is a gout specialist needed
    - my gp can't control my gout, should I be referred
    - would a rheumatologist be better for my gout
  keywords:
    - rheumatologist
    - specialist
    - referral
    - rheumatology
  answer: >-
    Ask for a referral if it isn’t clear that you have gout, if treatment hasn’t worked, or if you
    can’t take the usual treatments. NICE, which writes UK guidelines, also suggests one for people
    with kidney disease at stage 3b, 4 or 5, and those who have had an organ transplant. You might
    say, “I am still having flares after a year of treatment. Could I see a rheumatologist?”
  lessonId: when-a-specialist-or-nurse-can-help

- id: which-doctor
  question: What kind of doctor treats gout?
  phrasings:
    - who do I see for gout
    - can my family doctor manage gout
    - podiatrist or rheumatologist
    - should I go to an orthopedic or foot doctor
    - would a dietitian help with gout
    - which specialist or department for high uric acid
    - gout doctor
    - which type of specialist looks after gout
    - which doctor is best for gout
    - who should I see about gout
    - can my gp handle gout
    - podiatrist or rheumatologist for gout
    - which specialty deals with uric acid
    - how do I find a good gout doctor
    - what type of doctor should I go to for gout
    - which specialist for high uric acid
    - who treats gout
    - should I see an orthopedic doctor for gout
  keywords:
    - which doctor
    - primary care
    - podiatrist
    - family doctor
    - orthopedic
    - dietitian
  answer: >-
    Start with your primary care doctor, who can often manage gout fully. A rheumatologist, or
    arthritis specialist, helps when the diagnosis is unclear or treatment isn’t working. A
    pharmacist can check your medicines, a dietitian can help with food, and a podiatrist can help
    with shoes and sore feet. Whoever you see, make sure that one person is in charge of your uric
    acid plan.
  lessonId: when-a-specialist-or-nurse-can-help

- id: specialist-visit
  question: What will a rheumatologist do for my gout?
  phrasings:
    - what to expect at my first rheumatology visit
    - what can a specialist offer that my gp can't
    - what happens at the gout clinic
    - will the rheumatologist run scans
    - what to take to the specialist
  keywords:
    - rheumatologist
    - what to expect
    - first visit
    - gout clinic
  answer: >-
    A rheumatologist can take a fresh look at both the diagnosis and the treatment. They may draw
    a little fluid from a joint to look for crystals, or order an X-ray or scan. They can also weigh
    medicines that are kept for harder cases. Bring a list of each gout medicine that you have tried,
    how long you took it and why you stopped. Add your uric acid and kidney results.
  lessonId: when-a-specialist-or-nurse-can-help

- id: nurse-led-care
  question: Can a nurse help manage my gout?
  phrasings:
    - what is nurse led gout care
    - is seeing the practice nurse as good as the doctor
    - nurse practitioner for gout
    - does regular follow up make a difference
    - gout nurse clinic results
  keywords:
    - nurse
    - nurse-led
    - nurse practitioner
    - support
  answer: >-
    Yes, and it can work very well. In a UK trial of 517 adults, nurses explained gout and adjusted
    treatment until uric acid reached a goal. After two years, 95 in 100 of their patients were at
    the goal, compared with 30 in 100 who had usual care. They were also less likely to have repeat
    flares in the second year. Ask who at your clinic could explain, test, adjust and follow up with
    you.
  lessonId: when-a-specialist-or-nurse-can-help

- id: gout-after-transplant
  question: How is gout handled after an organ transplant?
  phrasings:
    - kidney transplant and gout
    - gout since my heart transplant
    - transplant patient with an attack
    - anti rejection drugs and gout
    - tacrolimus and gout
  keywords:
    - transplant
    - anti-rejection
    - tacrolimus
    - organ
  answer: >-
    Ask for specialist help. NICE, which writes UK guidelines, suggests that people with gout who
    have had an organ transplant be referred to a rheumatologist. Check with your transplant team
    before you take any gout medicine or store-bought painkiller, so that they can look for clashes.
    A hot, swollen joint with fever, chills, nausea or worsening pain needs care right away. Don’t
    wait for a referral.
  lessonId: when-a-specialist-or-nurse-can-help

- id: medicines-around-surgery
  question: What do I do about my gout medicine before surgery?
  phrasings:
    - should I stop allopurinol before an operation
    - do I continue allo when I have surgery
    - can I take colchicine before surgery
    - gout tablets and anesthesia
    - febuxostat before my procedure
  keywords:
    - medicine before surgery
    - allopurinol operation
    - hospital stay
  answer: >-
    Ask your surgical team well ahead of the day, and don’t stop a prescribed medicine on your own.
    A rash or signs of an allergy are the exception, and need medical help at once. Show the team
    one list of all that you take, with vitamins and herbs included. Add your flare medicine, even
    if you rarely use it, because colchicine and painkillers can clash with other drugs.
  lessonId: reviewing-your-other-medicines

- id: how-uric-acid-is-tested
  question: How is uric acid tested?
  phrasings:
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
  keywords:
    - uric acid test
    - how uric acid is measured
    - serum urate test
  answer: >-
    It takes a blood test, which your doctor can order. On a lab report it may be called uric acid,
    serum urate or SUA, which all mean the same thing. US labs give the result in mg/dL, and many
    others use µmol/L or mmol/L. A test taken during a flare can mislead, and the level drifts a
    little from test to test, so look at the trend across several results. Finger-prick meters exist
    for home use, but check one against a lab test, and never change your dose based on a home
    reading.
  lessonId: making-sense-of-your-blood-tests

- id: level-while-crystals-dissolve
  question: Does uric acid go up while crystals dissolve?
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
  keywords:
    - crystals
    - dissolve
    - level
    - rise
    - reading
  answer: >-
    I have no evidence that dissolving crystals push a result up, so don’t assume that they explain
    a high one. Crystals dissolve when the level is kept low, and the test measures only what is
    dissolved in your blood that day. Some drift from test to test is normal, and a result taken
    during a flare can mislead. Look at the trend. If it keeps climbing, or stays above the goal
    that you agreed on, tell your doctor about any missed doses or new medicines.
  lessonId: making-sense-of-your-blood-tests

- id: food-and-test-timing
  question: How quickly does food show in a uric acid test?
  phrasings:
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
  keywords:
    - meal
    - test
    - hours
    - reading
    - diet
    - quickly
  answer: >-
    A meal can show within hours. In a study of 18 men without gout, uric acid was up two hours
    after a purine-rich meal. By four hours it was falling, but was still above the fasting level.
    For a lasting change of diet, one trial found a small fall after eight weeks. Results also drift
    by themselves, so a test after one meal can’t tell you whether a food is safe for you. Ask the
    lab whether to fast, and ask your doctor when to retest after a diet change.
  lessonId: making-sense-of-your-blood-tests

- id: urea-versus-uric-acid
  question: Is urea the same as uric acid?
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
  keywords:
    - urea
    - bun
    - nitrogen
    - difference
  answer: >-
    Urea and uric acid are different waste products with similar names. Urea comes from the
    breakdown of protein, and is measured to help check your kidneys. It may be listed as BUN, or
    blood urea nitrogen. Uric acid comes from purines, and is the one that forms gout crystals. Look
    for uric acid, urate or SUA on your report, because a urea result can’t be compared with your
    gout goal. I have no evidence that urea skin creams affect uric acid. Ask your doctor what an
    abnormal urea result means for you.
  lessonId: making-sense-of-your-blood-tests

- id: prescription-and-buying-online
  question: Do I need a prescription for allopurinol or colchicine?
  phrasings:
    - can I get allopurinol without seeing a doctor
    - is colchicine sold over the counter
    - buy allopurinol online
    - ordering colchicine from abroad
    - is febuxostat prescription only
    - do I need a script for gout pills
    - can the pharmacist sell me colchicine
    - where do I get allopurinol
    - are internet pharmacies safe for gout medicine
    - website selling uloric with no prescription
    - I have no doctor at the moment. Is there a way to get allopurinol myself?
    - why can't I just buy allopurinol off the shelf
    - otc allopurinol
    - importing gout tablets from india
    - cheap colchicine from a canadian site
    - how do I get a prescription for gout medicine
    - can an online doctor prescribe allopurinol
    - My refills ran out and the clinic can't see me for a month. Can I order some on the web?
    - is there a non prescription version of allopurinol
    - could pills bought online be fake
    - can I pick up colchicine at a drugstore without an rx
    - does the chemist need a prescription for zyloric
    - mail order gout medication
    - can I buy gout tablets in mexico and bring them home
    - why does colchicine have to be prescribed
    - is it legal to order febuxostat online
    - how do I know an online pharmacy is genuine
  keywords:
    - prescription
    - buy
    - online
    - pharmacy
    - counter
  answer: >-
    In the US and UK, allopurinol, febuxostat and colchicine need a prescription, and a pharmacist
    can tell you the rules elsewhere. There are good reasons: allopurinol calls for blood tests and
    can rarely cause a severe skin reaction, while a little too much colchicine can be poisonous. If
    you order online, use a licensed pharmacy that asks for a prescription. Pills from other sites
    may hold the wrong ingredient or the wrong amount. If cost or getting an appointment is the
    problem, tell your doctor or pharmacist.
  lessonId: preparing-for-an-appointment

- id: unlisted-medicine-as-trigger
  question: Could another medicine have triggered my flare?
  phrasings:
    - flare right after starting a new prescription
    - did amoxicillin bring on my attack
    - levofloxacin and gout flares
    - can omeprazole cause gout
    - do antidepressants raise uric acid
    - testosterone shots and gout attacks
    - can viagra trigger a flare
    - does cold medicine set off gout
    - I took a week of antibiotics for my sinuses and then my ankle blew up. Was it the pills?
    - is gout a side effect of my new tablets
    - can thyroid pills provoke gout
    - laxatives and gout attacks
    - do heartburn tablets affect gout
    - can antihistamines bring on a flare
    - ciprofloxacin and uric acid
    - my gout began when I changed medication
    - can a sleeping pill cause an attack
    - Two flares since my doctor added sertraline. Coincidence?
    - could an over the counter remedy have started this
    - does my inhaler make gout worse
    - can chemo drugs cause gout
    - birth control and gout flares
    - how do I find out if a drug I take provokes gout
    - can cough syrup trigger gout
    - tamsulosin causing gout
    - do gas or indigestion remedies push up urate
    - will a course of doxycycline give me a flare
  keywords:
    - medicine
    - trigger
    - flare
    - antibiotic
    - prescription
  answer: >-
    Some medicines can trigger a flare, but timing alone can’t prove that yours did. Water pills,
    aspirin, niacin, cyclosporine and levodopa can raise uric acid. I don’t have evidence on every
    other medicine, including antibiotics and heartburn pills, so ask a pharmacist to look yours up.
    The illness being treated could also be the trigger, above all with a fever or dehydration. Note
    the dates, and don’t stop a prescribed medicine on your own. A rash or signs of an allergy are
    different, and need medical help at once. If you use colchicine, check before adding any
    medicine.
  lessonId: reviewing-your-other-medicines
