- id: rheumatologist-referral
  question: When should I see a rheumatologist?
  answer: >-
    Ask for a referral if it isn’t clear that you have gout, if treatment hasn’t worked, or if you
    can’t take the usual medicines. UK guidance also suggests one for kidney disease at stage 3b, 4
    or 5, or after an organ transplant. Otherwise, a primary care doctor can often manage gout well.


    A rheumatologist adds joint fluid tests, scans and medicines for harder cases. Your doctor or
    health plan can give you names, and your doctor can adjust treatment while you wait.


    Don’t wait for a referral if a hot, swollen joint comes with fever, chills, nausea or worsening
    pain, which needs care right away.
  lessonId: when-a-specialist-or-nurse-can-help
  keywords:
    - rheumatologist
    - specialist
    - referral
    - rheumatology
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
- id: which-doctor
  question: What kind of doctor treats gout?
  answer: >-
    Start with your primary care doctor, who can often manage gout fully with blood tests, flare
    medicine and daily treatment. A rheumatologist, or arthritis specialist, helps when the
    diagnosis is unclear, treatment isn’t working or you have advanced kidney disease.


    I can’t recommend a local doctor, but your own doctor or health plan can give you names. Ask
    each clinic whether it treats gout to a uric acid goal.


    A podiatrist can help with sore feet and a dietitian with food, while a surgeon is only
    sometimes needed, for large or painful tophi. Make sure that one person is in charge of your
    uric acid plan.
  lessonId: when-a-specialist-or-nurse-can-help
  keywords:
    - which doctor
    - primary care
    - podiatrist
    - family doctor
    - orthopedic
    - dietitian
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
- id: specialist-visit
  question: What will a rheumatologist do for my gout?
  answer: >-
    A rheumatologist takes a fresh look at both the diagnosis and the treatment. Expect questions
    about your flares, a joint exam and a review of your blood tests.


    If the diagnosis is in doubt, they may draw a little fluid from a joint or order an X-ray or
    scan, but not everyone needs that. They may adjust your dose, switch your medicine or weigh
    treatments kept for harder cases.


    Bring your uric acid and kidney results, and a list of each gout medicine that you have tried
    and why you stopped. Ask what your goal is, and who will handle tests and refills afterward.
  lessonId: when-a-specialist-or-nurse-can-help
  keywords:
    - rheumatologist
    - what to expect
    - first visit
    - gout clinic
  phrasings:
    - what to expect at my first rheumatology visit
    - what can a specialist offer that my gp can't
    - what happens at the gout clinic
    - will the rheumatologist run scans
    - what to take to the specialist
- id: nurse-led-care
  question: Can a nurse help manage my gout?
  answer: >-
    Yes, and it can work very well. In a UK trial, nurses explained gout, tested uric acid and
    adjusted medicine until it reached a goal. After two years, 95 in 100 of their patients were at
    the goal, compared with 30 in 100 who had usual care. They were also less likely to have repeat
    flares.


    Ask whether a nurse or pharmacist at your clinic can follow your results, who can change your
    prescription, and whom to call in a flare. You can still ask for a rheumatologist if the
    diagnosis is unclear or treatment isn’t working.
  lessonId: when-a-specialist-or-nurse-can-help
  keywords:
    - nurse
    - nurse-led
    - nurse practitioner
    - support
  phrasings:
    - what is nurse led gout care
    - is seeing the practice nurse as good as the doctor
    - nurse practitioner for gout
    - does regular follow up make a difference
    - gout nurse clinic results
- id: gout-after-transplant
  question: How is gout handled after an organ transplant?
  answer: >-
    It can be treated, but needs specialist help, and UK guidance suggests a rheumatologist. Gout is
    common after a transplant, partly because cyclosporine and water pills raise uric acid.


    Check with your transplant team before taking any gout medicine or store-bought painkiller, and
    leave changes in anti-rejection drugs to them. Azathioprine is dangerous with allopurinol and
    must not be taken with febuxostat. Cyclosporine makes colchicine more toxic, and painkillers
    such as ibuprofen can strain the kidneys, so a steroid may be chosen for flares.


    A hot, swollen joint with fever, chills, nausea or worsening pain needs care right away. Don’t
    wait for a referral.
  lessonId: when-a-specialist-or-nurse-can-help
  keywords:
    - transplant
    - anti-rejection
    - tacrolimus
    - organ
  phrasings:
    - kidney transplant and gout
    - gout since my heart transplant
    - transplant patient with an attack
    - anti rejection drugs and gout
    - tacrolimus and gout
