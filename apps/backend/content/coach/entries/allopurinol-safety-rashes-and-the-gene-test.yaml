- id: allopurinol-rash-action
  question: What should I do if I get a rash on allopurinol?
  answer: >-
    Stop taking allopurinol and get medical help at once, even for a mild rash, hives or itching,
    and however long you have taken it. Rarely, a rash starts a severe reaction that can be fatal,
    and you can’t tell at home.


    Call your local emergency number if it is painful, spreading or blistering. Do the same for
    trouble breathing, or a swollen face, lips or tongue.


    Say that you take allopurinol, and don’t restart it yourself, even if the rash fades. Other
    medicines can lower uric acid. Even without a rash, stop and get help at once for a fever, sore
    throat, mouth sores or red eyes.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - allopurinol
    - rash
    - itchy
    - hives
    - spots
    - skin
  phrasings:
    - rash after starting allopurinol
    - itchy red spots since taking allo
    - hives on zyloprim
    - is a mild rash from allopurinol serious
    - skin breaking out on allopurinol should I stop
    - allopurinol itching
    - can allopurinol cause a rash
    - what does an allopurinol rash look like
    - got an itchy rash two weeks after starting allo
    - itchy skin since starting allopurinol
    - red spots came up after two weeks on allo
    - is this rash from my allopurinol
    - should I quit allo over a mild rash
    - broke out in hives on zyloprim
    - allopurinol and skin rash
    - can allopurinol give you a rash after a year
    - allo making me itch, carry on or stop
    - skin problems with allopurinol
    - I have been on allopurinol three weeks and have itchy bumps on my arms
    - does allopurinol cause itching
    - slight rash after my allo dose went up
    - will an allopurinol rash go away by itself
    - can I take an antihistamine and stay on allo with a rash
    - skin reaction to zyloric, what do I do
- id: allopurinol-allergy-signs
  question: What are the signs of an allergic reaction to allopurinol?
  answer: >-
    Watch for a new rash, hives, itching, fever, sore throat, a flu-like feeling, mouth sores, or
    red or gritty eyes. For any one of them, stop allopurinol and get medical help at once.


    They can be the start of a rare, severe reaction such as Stevens-Johnson syndrome or DRESS,
    mostly in the first three months. The rash may be flat or raised, and you can’t judge it at
    home.


    Call your local emergency number for a painful, spreading or blistering rash, trouble breathing,
    a tight throat, or a swollen face, lips or tongue. A gene test beforehand shows higher risk in
    some people, but can’t predict every reaction.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - allopurinol
    - allergic
    - hypersensitivity
    - stevens-johnson
    - mouth sores
    - flu-like
  phrasings:
    - how would I know if I'm allergic to allopurinol
    - allopurinol hypersensitivity syndrome symptoms
    - what is stevens johnson syndrome
    - mouth ulcers and sore eyes on allo
    - flu like feeling after starting allopurinol
    - what is DRESS from allopurinol
    - can you be allergic to allopurinol
    - what does the allopurinol rash look like
    - how would I recognise allopurinol hypersensitivity
    - symptoms of being allergic to allo
    - what is allopurinol hypersensitivity syndrome
    - where on the body does an allopurinol reaction begin
    - could I be allergic to my allopurinol
    - early warning of stevens johnson on allopurinol
    - is there a typical look to an allo rash
    - how would I tell an allopurinol rash from any other
- id: allopurinol-reaction-risk
  question: How likely is a severe reaction to allopurinol?
  answer: >-
    It is rare. Severe skin reactions affect about 5 in every 10,000 people who take allopurinol,
    and milder rashes up to about 3 in 100.


    Most severe ones start in the first two or three months, or after a dose is raised too fast, so
    starting low helps. The risk is higher with kidney disease or the HLA-B*58:01 gene variant,
    which is more common with some Asian and African ancestry.


    Early signs include a rash, fever, sore throat, mouth sores and red eyes. These reactions can be
    fatal. However long you have taken it, stop at the first rash or sign of an allergy and get
    medical help at once.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - allopurinol
    - severe reaction
    - how common
    - chances
    - rare
    - odds
  phrasings:
    - how common is allopurinol allergy
    - odds of sjs with allo
    - how rare is the serious allopurinol reaction
    - when is the danger period for allopurinol hypersensitivity
    - can you become allergic to allopurinol after years
    - chances of a bad reaction to zyloric
    - no rash after months on allo, am I in the clear
    - how soon would an allopurinol reaction show up
    - who is at risk of allopurinol hypersensitivity
    - how worried should I be about a serious allopurinol reaction
    - how can I avoid allopurinol hypersensitivity
    - am I at risk of an allopurinol rash
    - how common is a rash with allo
    - how common is allergy to allopurinol
    - what percentage of people react badly to allo
    - who is most at risk of allopurinol hypersensitivity
    - after how many months is the danger of an allopurinol reaction over
    - scared of getting sjs from allopurinol
    - can an allopurinol allergy appear after years
    - how do I lower the chance of a reaction to allo
    - how rare is the serious allopurinol rash
- id: allopurinol-gene-test
  question: Do I need the gene test before taking allopurinol?
  answer: >-
    It depends on your family background. This blood test looks for HLA-B*58:01, a variant that
    raises the risk of a severe reaction to allopurinol. US guidance suggests it for African
    American people and those of Southeast Asian descent, such as Han Chinese, Korean or Thai, but
    not routinely for others. The variant is also more common with Native Hawaiian or Pacific
    Islander roots.


    If you carry it, discuss other medicines first, or call your doctor today if you have already
    started. A negative result means lower risk, but not zero.


    Either way, stop allopurinol and get medical help at once for a rash or allergy signs.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - gene test
    - hla
    - hla-b5801
    - ancestry
    - asian
    - african american
    - allopurinol
  phrasings:
    - what is HLA-B*5801
    - genetic testing for allopurinol
    - I'm Chinese, is allopurinol safe for me
    - should black patients be tested before allo
    - hla b58 test who needs it
    - asian ancestry and allopurinol risk
    - korean or thai and starting allopurinol
    - is there an allergy test for allopurinol
    - can I be tested for allopurinol allergy beforehand
    - is there a way to find out in advance if I will react to allo
    - I am of Chinese descent, is allopurinol risky for me
    - who should be screened for hla b5801
- id: gene-test-result
  question: What does my HLA-B*58:01 result mean?
  answer: >-
    A positive result means that you have a higher risk of a severe reaction to allopurinol. Talk
    with your doctor about other options before you take it, or call today if you already do. Other
    medicines, such as febuxostat, also lower uric acid, although febuxostat can cause skin
    reactions too.


    A negative result means that your risk is lower, but not zero. People without the variant can
    still react, mostly in the first three months, so you should still start low and watch your
    skin.


    Whatever your result, stop allopurinol and get medical help at once for a rash or signs of an
    allergy.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - hla
    - positive
    - negative
    - carrier
    - gene test result
  phrasings:
    - tested positive for hla b5801
    - gene test negative so am I safe on allopurinol
    - I carry the allopurinol gene what now
    - can I still react if hla test was negative
    - hla positive can I take allo
- id: allopurinol-interactions
  question: Which medicines interact with allopurinol?
  answer: >-
    The most serious clashes are with azathioprine and mercaptopurine, because allopurinol sharply
    increases the harm that they can do to blood cells. If you take either, check with both
    prescribers today, before taking any more allopurinol.


    Others that need a check include warfarin, aspirin, water pills, blood pressure pills called ACE
    inhibitors, and antibiotics such as amoxicillin. Leave three hours between allopurinol and an
    antacid that contains aluminum.


    Allopurinol can be taken with acetaminophen (paracetamol), ibuprofen, naproxen or colchicine,
    but those aren’t safe for everyone. Little is known about supplements. This is not a full list,
    so ask a pharmacist to check all that you take, and anything new.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - allopurinol
    - interactions
    - warfarin
    - amoxicillin
    - ace inhibitor
    - clash
  phrasings:
    - what can't I take with allopurinol
    - allo drug interactions
    - allopurinol and amoxicillin
    - is warfarin ok with allopurinol
    - lisinopril together with allopurinol
    - does zyloprim clash with my other tablets
    - is it ok to take allopurinol with my blood pressure pills
    - allopurinol with metformin or a statin
    - can I take antibiotics while on allo
    - any supplements I can't take with allopurinol
    - can I take an antihistamine or antidepressant with allopurinol
    - allopurinol with a water pill
    - omeprazole together with allopurinol
    - can I take aspirin with allopurinol
    - does allopurinol interact with losartan
    - is allopurinol ok alongside my heart medicines
    - any medicines to avoid on allo
    - can I take vitamins with allopurinol
    - allopurinol and blood pressure medicine
    - allo with cold medicine
    - does allopurinol affect birth control or other medicines
    - is allopurinol a blood thinner or does it affect one
    - what should I avoid while on allopurinol
    - can I take a probiotic or magnesium with allo
    - what drugs should not be mixed with allo
    - is amoxicillin ok while on allopurinol
    - can allopurinol be taken with my blood pressure tablets
    - does allo clash with statins
    - vitamins and supplements alongside allopurinol
    - allopurinol with metformin
    - anything I must avoid while on allopurinol
    - is lisinopril safe with zyloprim
    - is it safe to take other medicines with allopurinol
    - I take warfarin and have been given allo, is that ok
    - antibiotics with allopurinol
    - does allopurinol interfere with thyroid tablets
    - can I take allo together with my water pill
    - what does allopurinol react with
    - can I have antacids with allopurinol
- id: allopurinol-and-liver
  question: Can allopurinol affect my liver or blood?
  answer: >-
    It can change liver tests and, rarely, injure the liver or lower blood counts.


    Your liver and blood count are checked before you start. If a result is abnormal, call your
    doctor, who can look for the cause and decide whether to change medicine. With liver disease,
    ask first and expect repeat tests.


    Get medical advice right away for yellow eyes or skin, dark urine, bruises that you can’t
    explain, bleeding gums, or swollen glands. Take no more until you have had that advice. For a
    rash, fever, sore throat or other sign of an allergy, stop allopurinol and get medical help at
    once.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - allopurinol
    - liver
    - jaundice
    - yellow
    - bruising
    - liver enzymes
  phrasings:
    - is allopurinol bad for the liver
    - yellow eyes on allopurinol
    - bruising easily since starting allo
    - liver enzymes up on allopurinol
    - bleeding gums with zyloric
    - allopurinol with fatty liver
    - can allopurinol cause liver damage
    - abnormal liver test results on allo
    - is long term allopurinol harming my liver
    - can allopurinol lower my blood count
    - low platelets on allo
    - liver side effects of allopurinol
    - liver enzymes up since allopurinol
    - is allo hard on the liver
    - raised alt on allopurinol
    - can I have allopurinol with a fatty liver
    - does allopurinol lower white cells or platelets
    - can zyloric cause liver damage
- id: allopurinol-after-rash
  question: Can I go back on allopurinol after a rash?
  answer: >-
    Not on your own, even at a lower dose or years later. The US label says to stop allopurinol for
    good after a rash, which can be the first sign of a severe reaction. If no doctor has checked it
    yet, get medical help now, and tell every prescriber about it.


    Other medicines lower uric acid, including febuxostat, although it can cause skin reactions too.
    If no other pill can be used, a specialist may consider desensitization, which builds up from
    tiny amounts under supervision. That is never something to try at home, and it is not for people
    who had a severe reaction.
  lessonId: allopurinol-safety-rashes-and-the-gene-test
  keywords:
    - allopurinol
    - restart
    - after rash
    - try again
    - rechallenge
  phrasings:
    - rash cleared up can I restart allopurinol
    - try allo again after a reaction
    - retry allopurinol at a lower dose after hives
    - allopurinol rechallenge
    - reacted to zyloprim years ago can I take it now
    - is allopurinol desensitization possible
    - can I be desensitized to allopurinol
    - can I try allo again at a low dose after reacting
    - does allopurinol desensitisation work
    - is it safe to rechallenge after an allopurinol rash
