- id: appointment-preparation
  question: How should I prepare for a gout appointment?
  answer: >-
    Bring the dates of your flares, the joints involved and what you took. Add your past uric acid
    results, a list of all your medicines and supplements, and any photos of swelling or lumps.
    Mention kidney stones, heart trouble, ulcers and drug allergies. Then pick your top three
    questions and ask the biggest one first. If you keep records in Evenstep, the appointment
    summary can gather them for you.
  lessonId: preparing-for-an-appointment
  keywords:
    - appointment
    - prepare
    - bring
    - visit
    - records
  phrasings:
    - what should I bring to my doctor visit
    - seeing my gp next week about gout
    - getting ready for a checkup
    - what records does my doctor need
    - what should I tell the doctor about my gout
- id: questions-for-doctor
  question: What should I ask my doctor about gout?
  answer: >-
    Four questions cover the most ground. What should I take at the first sign of a flare, and what
    should I avoid? Do I need a daily medicine to lower uric acid? What uric acid goal should we
    agree on? When is my next blood test? Ask the one that matters most to you first. Write the
    answers down, then say the plan back in your own words.
  lessonId: preparing-for-an-appointment
  keywords:
    - questions to ask
    - ask my doctor
    - discuss
    - consultation
  phrasings:
    - good questions for my gp
    - what to ask the rheumatologist
    - list of things to discuss at my consultation
    - how do I bring up long term treatment
    - what answers should I leave the visit with
    - what should I ask at my gout review
    - questions to take to the rheumatologist
- id: follow-up-after-flare
  question: Do I need to see a doctor once the flare is over?
  answer: >-
    Yes, it is worth going even if the joint looks normal. NICE, which writes UK guidelines,
    suggests a visit after a flare has settled. It should include a uric acid test, a review of your
    medicines, and a talk about your habits and other health problems. A calm day is the best time
    to plan how to prevent the next flare. Bring a photo of the swelling if you have one.
  lessonId: preparing-for-an-appointment
  keywords:
    - follow-up
    - after flare
    - review
    - checkup
    - feel fine now
  phrasings:
    - attack has gone should I still go to the gp
    - follow up after a gout flare
    - feel fine now, cancel my appointment?
    - is a checkup needed after gout settles
    - what happens at a gout review
- id: doctor-not-listening
  question: What if my doctor doesn't take my gout seriously?
  answer: >-
    Start with plain facts, such as how many flares you have had and what they cost you. Then ask,
    “Would daily medicine to lower uric acid help me?” Long-term treatment often gets missed, and
    doctors don’t all follow the same guidance. Ask for the reasons behind your plan, since there
    may be a good one. If flares go on, it is fair to ask for a second opinion.
  lessonId: preparing-for-an-appointment
  keywords:
    - second opinion
    - not listening
    - dismissed
    - disagree
    - brushed off
  phrasings:
    - my gp just tells me to change my diet
    - my doctor isn't listening about my gout
    - should I get a second opinion
    - my doctors disagree about treatment
    - I feel brushed off about my gout
    - my gp won't raise my allopurinol
    - doctor brushes off my gout
    - how do I convince my doctor to treat gout properly
    - my doctor seems to know little about gout
    - should I get a second opinion on my gout care
- id: what-to-track
  question: What should I keep track of for my gout?
  answer: >-
    Track your flares, your uric acid results and your medicines. For each flare, note the dates,
    the joints, how bad it was and what you took. A photo of a swollen joint or a lump helps, since
    it may look normal by the time of your visit. These records let your doctor see the pattern. The
    Evenstep appointment summary can gather your flares, readings and medicines for you.
  lessonId: preparing-for-an-appointment
  keywords:
    - track
    - diary
    - log
    - record
    - journal
    - photos
  phrasings:
    - should I keep a gout diary
    - what to log after an attack
    - is it worth recording flares
    - should I photograph the swelling
    - what notes help my doctor
- id: treatment-cost
  question: What if I can't afford my gout treatment?
  answer: >-
    Tell your doctor or pharmacist, just as you would about a side effect. They can only plan around
    what you share. I don’t have prices or insurance details, but you can ask whether a lower-cost
    choice would suit you. Bring your full medicine list. If cost has made you miss doses, say that
    too, so that your test results are read in the right light. If you order online, use only a
    licensed pharmacy that asks for a prescription.
  lessonId: preparing-for-an-appointment
  keywords:
    - cost
    - afford
    - expensive
    - insurance
    - cheaper
    - price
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
- id: prescription-and-buying-online
  question: Do I need a prescription for allopurinol or colchicine?
  answer: >-
    In the US and UK, allopurinol, febuxostat and colchicine need a prescription, and a pharmacist
    can tell you the rules elsewhere. There are good reasons: allopurinol calls for blood tests and
    can rarely cause a severe skin reaction, while a little too much colchicine can be poisonous. If
    you order online, use a licensed pharmacy that asks for a prescription. Pills from other sites
    may hold the wrong ingredient or the wrong amount. If cost or getting an appointment is the
    problem, tell your doctor or pharmacist.
  lessonId: preparing-for-an-appointment
  keywords:
    - prescription
    - buy
    - online
    - pharmacy
    - counter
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
