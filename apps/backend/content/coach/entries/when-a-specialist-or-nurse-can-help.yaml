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
    - when to see a rheumatologist for gout
    - referral to rheumatology
    - how to get referred
    - At what point should my GP hand me over to a specialist?
    - Is my gout bad enough to justify a rheumatology referral?
    - How do I ask my doctor to refer me?
    - What are the NHS criteria for being sent to a consultant for gout?
    - Is it time to move on from primary care to a rheumatologist?
    - Has anyone found it worth pushing for a referral?
    - My family doctor has run out of ideas, should I request a specialist?
    - Who should be referred to rheumatology?
    - Still flaring after eighteen months of treatment. Should I be seeing a rheumy?
    - I have stage 4 kidney disease as well. Does that qualify me for a specialist?
    - Diagnosis is still uncertain after a year. Is that grounds for referral?
    - Just wondering whether going private to a rheumatologist is warranted yet
    - GP says gout doesn't need a hospital clinic. When does it?
    - Should I consult rheumatologist now or continue with my physician for some more time?
    - My husband has had six attacks despite tablets. Time to escalate?
    - What signs mean that gout needs specialist care?
    - Can I insist on being referred?
    - I'm 45 and couldn't tolerate two drugs. Would they send me to rheumatology?
    - Is it overkill to ask for a rheumatologist after two attacks?
    - What should I say to get a specialist appointment?
    - need rheumatology referral for gout
    - when does gout need a specialist
    - GP Out of Ideas – Specialist Next?
    - When should my GP send me to a rheumatologist?
    - Treatment by GP not working for a year. Should I ask for rheumatology?
    - Is a referral to a specialist needed for my gout?
    - Is a rheumy worth it or is my GP enough?
    - A year of failed treatment, time for a specialist?
    - How do I get referred?
    - At what point does gout need more than a family doctor?
    - GP has run out of ideas, can I ask for rheumatology?
    - Is a specialist necessary just to get allo adjusted?
    - Do I need a rheumatologist if allo is giving me trouble?
    - CKD 4 with gout, should I be under a specialist?
    - Rheumatologist or not?
    - Is it daft to pay privately for a rheumatologist when the tablets aren't working?
    - Is it time I saw a specialist?
    - When is it time to ask for a specialist?
    - Do I need a rheumatologist or is my PCP enough?
    - At what point did you get referred to rheumatology?
    - Is it worth paying privately to see a specialist?
    - do I need a specialist for it
    - is it time for a rheumatologist
    - should I ask for a referral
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
    - what doctor treats gout
    - gout specialist called
    - which doctor for uric acid
    - gout doctor near me
    - orthopedic or physician for gout
    - who to see for gout
    - Can a GP manage gout?
    - Which department should I book for high uric acid?
    - Is my family doctor qualified to start allopurinol, or must it be a specialist?
    - Does anybody know how to find a good gout doctor in Chicago?
    - Should I go to a foot doctor or my primary for this?
    - Is a nephrologist or urologist the right person for uric acid?
    - What type of specialist deals with gouty arthritis?
    - Whom should I consult for gout, ortho or general medicine?
    - Would a dietitian be any use, or just the doctor?
    - Can an internist handle long term gout care?
    - Is it fine to be treated only by my PCP?
    - Just wondering who is best placed to look after gout
    - Can you recommend a gout clinic in London?
    - Do chiropodists treat gout?
    - Who ought to be in charge, my GP, podiatrist or kidney doctor?
    - Is an endocrinologist the one for uric acid problems?
    - Can a walk in clinic or online doctor manage this?
    - New to the area and my toe is grumbling. What sort of doctor do I look for?
    - Father is 68 with uric acid of 9. Which specialist should we show him to?
    - My GP offered to begin treatment herself. Okay to go ahead without a consultant?
    - I've been seeing an orthopaedic surgeon for my attacks. Is he the right kind of doctor?
    - Current specialist is so slow. How do I find someone who really knows gout?
    - Insurance lets me pick any provider. Who's best for gout?
    - what kind of physician prescribes gout medicine
    - Where do I go first about gout?
    - Which health professionals should be on my gout team?
    - Best doctor for gout in Mumbai
    - can a podiatrist treat gout
    - gout specialist is called
    - orthopedic or rheumatologist for uric acid
    - can family doctor handle gout
    - what doctor for uric acid problem
    - foot doctor or gp for gout
    - gout in foot which doctor
    - gout see what doctor
    - seeing a chiropodist for gout
    - Which specialist should I consult for uric acid, ortho or physician?
    - Which type of physician should my mother see for gouty arthritis?
    - Do I see a podiatrist or a kidney doctor for gout?
    - Which department do I book for gout treatment?
    - Do I need a specialist for gout or is family doctor enough?
    - Whom should I show for gout, general physician or bone doctor?
    - Which doctor is best for uric acid problem?
    - Should I consult orthopedic or rheumatologist for gouty arthritis?
    - Is a nephrologist or rheumatologist right for gout?
    - Podiatrist, PCP or rheum?
    - Who manages your prescriptions and labs?
    - What type of specialist deals with uric acid?
    - Ortho or rheum for this?
    - Can a regular GP handle all this?
    - Would a nephrologist or endocrinologist be the one for urate?
    - Can gout meds be started by urgent care or do I need a particular doctor?
    - Who's the right doctor for managing urate?
    - Foot doctor or rheumy, who should I book?
    - Can my family doctor handle this or do I need someone else?
    - Is an orthopedist the right person for this?
    - Who do you see for your gout?
    - Is a podiatrist any good for gout?
    - What type of doctor do I even go to?
    - which doctor treats it
    - can my GP handle this
    - is a podiatrist the right person for it
    - who do I see about this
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
    - what to expect at rheumatologist
    - first rheumatology appointment gout
    - What does a rheumatologist actually do?
    - what happens at gout clinic
    - What can the specialist offer that my GP can't?
    - Will they run tests or scans at my first consultant visit?
    - Has anyone been to rheumatology for gout, and what was it like?
    - Is the rheumatologist likely to change my medication?
    - What sort of examination will the specialist carry out?
    - Just wondering how a rheumy appointment usually goes
    - Referral came through for next month. What will they do with me?
    - I'm nervous about the hospital clinic on Tuesday. What's going to happen?
    - Will the consultant recheck whether it's really gout?
    - Husband has been sent to a rheumatologist after years of attacks. What should we expect?
    - Does a specialist have treatments that family doctors don't?
    - How will a rheumatologist approach difficult gout?
    - Can the rheumatologist do anything if I'm not flaring on the day?
    - Waited seven months for this consult. What will I get out of it?
    - What is the procedure at a rheumatology consultation?
    - Will the specialist stick needles in my joint on the first visit?
    - what happens at rheumatology gout visit
    - First Rheumatologist Visit – What to Expect?
    - What will happen at first rheumatology consultation for gout?
    - What more can a rheumatologist do than my GP for gout?
    - First rheumatology visit Thursday, what happens there?
    - Waited five months for the rheumatologist. What will they actually do?
    - Will the consultant want scans or fluid at the first appointment?
    - What to expect at rheumatology?
    - First specialist appointment, will they redo my diagnosis?
    - First rheum visit Thursday, what happens there?
    - What did your rheumatologist do that your GP didn't?
    - what would a specialist do about it
    - first rheumatology visit, what happens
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
    - nurse led gout clinic
    - can a nurse treat gout
    - gout nurse
    - Is it okay that the practice nurse handles my gout instead of the doctor?
    - Can a nurse adjust my allopurinol?
    - Do patients do as well with nurses as with GPs?
    - What was that Nottingham study about nurse care?
    - My surgery has booked my review with a nurse, am I being short changed?
    - What does a specialist gout nurse do?
    - How do I find a nurse run service for gout?
    - Would regular check ins with a nurse help me reach target?
    - I only ever see the NP. Is she able to manage this properly?
    - Doctor appointments take weeks. Could the nurse do my follow ups?
    - Has anyone had their dose titrated by a nurse?
    - Just wondering whether nurses know enough about gout
    - Dad gets a district nurse weekly. Can she help with his gout plan?
    - Is there evidence that nurse management gets better results?
    - Clinic offered me a nursing programme with education and monthly bloods. Worth joining?
    - Could someone other than a doctor, like a nurse, monitor and explain my treatment?
    - nurse run gout clinic
    - Can the practice nurse look after my gout instead of the doctor?
    - Surgery has passed me to the practice nurse for titration, is that okay?
    - Are nurse run gout clinics any good?
    - Can a nurse practitioner manage my allo adjustments?
    - Can pharmacists or nurses do the dose titration?
    - can a nurse manage this for me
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
    - gout after kidney transplant
    - transplant patient gout treatment
    - gout and liver transplant
    - heart transplant gout
    - What can an organ recipient safely take for an attack?
    - Is gout common once you've had a transplant?
    - Who should manage my gout, the transplant team or the GP?
    - Will gout medicine harm my new kidney?
    - Do I need to ring my transplant coordinator before treating a flare?
    - Has anyone with a donated organ got their gout under control?
    - I got a kidney three years ago and take tacrolimus. Now I have gout, what are my options?
    - Husband had a lung transplant in 2022. His toe has flared, how is that handled?
    - Renal transplant done five years back. Uric acid is 9 with joint pain, what treatment is possible?
    - How is gout treated when you're on anti rejection drugs?
    - Just wondering whether transplant recipients need a rheumatologist for gout
    - Could attacks put my graft at risk?
    - I'm on the transplant list. How will my gout be managed afterwards?
    - Never had gout until my transplant, what should I do?
    - Are over the counter painkillers off limits for gout post transplant?
    - I'm 60 with a new liver. Is urate lowering treatment allowed?
    - tacrolimus transplant patient gout
    - Kidney transplant 4 years ago and now gout. What can be done?
    - I'm on tacrolimus after liver transplant and have gout
    - Heart transplant patient with gout. Which doctor should handle it and what is safe?
    - Kidney transplant patient with new gout, who should manage it?
    - On tacrolimus after a liver transplant and getting attacks
    - Heart transplant recipient, which gout treatment route?
    - Post transplant, can I take the normal gout drugs?
    - Gout since my kidney transplant, who should handle it?
    - how is this handled after a transplant
