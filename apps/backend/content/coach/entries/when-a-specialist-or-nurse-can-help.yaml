- id: rheumatologist-referral
  question: When should I see a rheumatologist?
  answer: >-
    Ask for a referral if it isn’t clear that you have gout, if treatment hasn’t worked, or if you
    can’t take the usual treatments. NICE, which writes UK guidelines, also suggests one for people
    with kidney disease at stage 3b, 4 or 5, and those who have had an organ transplant. You might
    say, “I am still having flares after a year of treatment. Could I see a rheumatologist?”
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
    Start with your primary care doctor, who can often manage gout fully. A rheumatologist, or
    arthritis specialist, helps when the diagnosis is unclear or treatment isn’t working. A
    pharmacist can check your medicines, a dietitian can help with food, and a podiatrist can help
    with shoes and sore feet. Whoever you see, make sure that one person is in charge of your uric
    acid plan.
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
    A rheumatologist can take a fresh look at both the diagnosis and the treatment. They may draw a
    little fluid from a joint to look for crystals, or order an X-ray or scan. They can also weigh
    medicines that are kept for harder cases. Bring a list of each gout medicine that you have
    tried, how long you took it and why you stopped. Add your uric acid and kidney results.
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
    Yes, and it can work very well. In a UK trial of 517 adults, nurses explained gout and adjusted
    treatment until uric acid reached a goal. After two years, 95 in 100 of their patients were at
    the goal, compared with 30 in 100 who had usual care. They were also less likely to have repeat
    flares in the second year. Ask who at your clinic could explain, test, adjust and follow up with
    you.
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
    Ask for specialist help. NICE, which writes UK guidelines, suggests that people with gout who
    have had an organ transplant be referred to a rheumatologist. Check with your transplant team
    before you take any gout medicine or store-bought painkiller, so that they can look for clashes.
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
