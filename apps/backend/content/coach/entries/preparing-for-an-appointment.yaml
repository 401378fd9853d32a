- id: appointment-preparation
  question: How should I prepare for a gout appointment?
  answer: >-
    Bring the dates of your flares, the joints involved and what you took. Add past uric acid
    results, a list of your medicines and supplements, and photos of any swelling or lumps. Go even
    if the flare has passed.


    Mention kidney stones, heart trouble, ulcers and drug allergies, and be open about alcohol and
    missed doses. Expect a medicine review and perhaps a blood test.


    Pick your top three questions, such as whether you need daily medicine, and ask the biggest
    first. Aim to leave with a flare plan and a test date. The Evenstep appointment summary can
    gather your records for you.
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
    Four questions cover the most ground. What should I take when a flare starts, and what should I
    avoid? Do I need daily medicine to lower uric acid? What goal should we agree on? When is my
    next blood test?


    Ask for heart and kidney checks too, and whether your other medicines play a part. If daily
    medicine is offered, allopurinol usually comes first, so ask about side effects and whether
    febuxostat or probenecid would suit you better. If you still flare on treatment, ask whether
    your dose needs a review or it is time for a rheumatologist.


    Start with what matters most, and write the answers down.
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
    Yes, it is worth going even if the joint looks normal, because crystals stay there between
    flares. UK guidance suggests a visit once a flare has settled, with a uric acid test and a
    review of your medicines. The test is easier to trust at least two weeks after the flare ends.


    Ask about heart and kidney checks, flare medicine to keep at home, and whether you need daily
    treatment. Bring a photo of the swelling if you have one.


    Don’t wait for that visit if a hot, swollen joint comes with fever, chills, nausea or worsening
    pain, which needs care right away.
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
    Start with plain facts, such as how many flares you have had and what they cost you, and bring
    photos and results. Then ask directly for a uric acid test, daily medicine or a dose review.


    US guidance strongly advises daily medicine for two or more flares a year, tophi or joint
    damage, yet it often gets missed. Doctors don’t all follow the same guidance, so ask for the
    reasons behind your plan, since there may be a good one.


    If you doubt the diagnosis, get conflicting advice or keep having flares, it is fair to ask for
    a second opinion or a rheumatologist.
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
    the joints, how bad it was and what you took.


    Rather than logging every meal, jot down anything unusual in the two days before. Keep each
    result with its date and unit, and note dose changes, missed doses and side effects. A photo of
    a swollen joint or a lump helps, since it may look normal by your visit.


    These records let your doctor see whether treatment is working. The Evenstep appointment summary
    can gather your flares, readings and medicines for you.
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
    Tell your doctor or pharmacist, because they can only plan around what you share. Ask about a
    generic, which has the same active ingredient and may cost less, or about a cheaper medicine
    that does the same job.


    I don’t have prices or insurance details, so compare pharmacies and ask about discount or
    assistance programs. If your insurer refuses a drug, ask your doctor about an appeal.


    If cost has made you miss doses, say so, so that your results are read in the right light. If
    you order online, use only a licensed pharmacy that asks for a prescription.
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
    In the US, allopurinol, febuxostat and colchicine need a prescription, and a pharmacist can tell
    you the rules elsewhere. Allopurinol calls for blood tests and can rarely cause a severe skin
    reaction, while a little too much colchicine can be poisonous.


    Ibuprofen and naproxen need no US prescription, but ask first if you are pregnant, take a blood
    thinner, or have kidney, heart or stomach trouble.


    If you order online, use a licensed pharmacy that asks for a prescription. Pills from other
    sites may hold the wrong ingredient or amount. If you have run out or can’t get an appointment,
    ask a pharmacist today about your options.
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
