- id: allopurinol-rash-action
  question: What should I do if I get a rash on allopurinol?
  answer: >-
    Stop taking allopurinol and get medical help at once, even if the rash looks mild. Rarely, a
    rash is the start of a severe reaction that can be fatal, and you can’t tell at home. Call your
    local emergency number if it is painful, spreading or blistering. Do the same for trouble
    breathing, or a swollen face, lips or tongue. Say that you take allopurinol, and don’t start it
    again on your own. Even without a rash, stop it and get help at once for a fever, sore throat,
    mouth sores or red eyes.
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
    - rash on allopurinol
    - allopurinol itchy skin
    - hives after allopurinol
    - red spots allopurinol
    - what does allopurinol rash look like
    - mild rash allo keep taking?
    - Zyloric skin rash
    - allopurinol rash pictures
    - allopurinol itching what to do
    - heat rash or allopurinol
    - bumps on arms since allo
    - small rash stop allopurinol?
    - skin breaking out on AP
    - blotchy skin allopurinol
    - I've come out in a rash since starting allopurinol, what should I do?
    - Can I carry on with the tablets if it's only a little patch?
    - How can I tell a drug rash from ordinary eczema or sweat rash?
    - Where on the body does an allopurinol rash usually show up?
    - Is a faint pink rash on my chest worth calling the doctor about?
    - Has anyone had a slight rash on allo that went away while they continued?
    - Can I just take an antihistamine and stay on allopurinol?
    - My back is itchy with tiny red dots, is it the allopurinol?
    - Should I skip tonight's dose because of these spots?
    - Is there anything distinctive about the rash that allopurinol gives?
    - Getting rashes and itching after Zyloric tablet, please advise
    - Could this rash be a coincidence and nothing to do with my allo?
    - Do I need A&E for a rash on allopurinol or can it wait until Monday?
    - Will hydrocortisone cream do for an allopurinol rash?
    - Just wondering whether a few itchy bumps matter when you're on allopurinol
    - Would halving the dose make the rash go away?
    - My shins are red and itchy and I take allopurinol
    - Is every rash on allopurinol an emergency?
    - I noticed welts on my stomach this morning, two weeks into allo
    - The rash doesn't itch, so is it safe to keep going with allopurinol?
    - How long should I watch a rash before stopping the allopurinol?
    - Could prednisone be hiding an allopurinol rash?
    - Itching all over but nothing to see yet, do I stop allopurinol?
    - Is it normal to get a bit of a rash when you first take allo?
    - Who do I ring about a skin reaction to allopurinol?
    - Might it be the new washing powder rather than my allopurinol causing these spots?
    - Pimply rash on my neck since the dose went up, should I worry?
    - Does an allopurinol rash come and go?
    - Day nine of 100 mg. There's a red patch on my forearm, what now?
    - Husband has a measles like rash across his trunk. He began allopurinol last month.
    - It's been very hot and I sweat a lot. I'm on allo and have prickly red skin, which is it?
    - Been on allopurinol three years. A rash appeared this week, could it still be the drug?
    - Went from 200 to 300 and now my thighs are covered in spots. Stop or continue?
    - The allo is finally working and I don't want to quit. Can I ignore a tiny rash?
    - Mum is 76 and scratching constantly since her new gout tablets, with red marks. What do we do?
    - Steroids cleared the rash while I stayed on allopurinol. Am I safe or will it return when they end?
    - I have psoriasis anyway. This new patch looks different and I just started allopurinol.
    - Was gardening at the weekend. Now have an itchy rash, but I'm also new to allo, should I be concerned?
    - Took my fourth pill last night. Woke with hives.
    - GP is closed until Tuesday. I've a light rash on allopurinol, do I take the next one?
    - UA has dropped nicely to 5.4. Only issue is a rash on my hands from the AP.
    - skin eruption after starting allopurinol
    - itchy spots after starting allopurinol
    - mild rash zyloric keep taking
    - allopurinol skin itching
    - Red Blotches on Day Ten of Allopurinol
    - Itchy red spots all over after two weeks of allopurinol
    - Pimples and red rash on neck after allopurinol
    - Husband has a skin eruption on his back, he is taking Zyloprim. Stop it?
    - Red itchy bumps on chest, started Zyloric 3 weeks back
    - Is a mild rash from allopurinol okay to ignore?
    - Small red rashes on hands after uric acid tablet allopurinol
    - Whole body itching with Zyloprim
    - Skin is peeling and there are red patches, on allopurinol 5 weeks
    - Mom's uric acid tablet is making her skin itch and break out. It's allopurinol
    - Hives appeared today, I've been on allopurinol for 9 days
    - Red bumps on my chest, day 12 of allo
    - Itchy all over since the dose went up. Ride it out?
    - Can I just take Benadryl for the hives and keep going with allopurinol?
    - Small patch on my forearm, might be eczema, might be the new pills
    - Woke up blotchy three weeks after starting Zyloric
    - Is a faint rash enough reason to quit allo?
    - Spots on both shins and my doctor's closed until Monday, on 200mg
    - Skin is breaking out in welts, only new thing is the gout tablet
    - Sunburn looking skin on my back since starting, do I take tonight's?
    - I've got these tiny itchy dots across my stomach. Started allo 18 days ago. Probably nothing?
    - Could be the new detergent but my arms are red and I'm on week two of allopurinol
    - Skin peeling on my hands and lips since the new gout pill
    - Allo rash, ER or wait?
    - Should I halve the dose until the itching and redness stop?
    - Blisters appearing on my trunk, taking Zyloprim
    - Itching without any visible rash on allo
    - Acne after starting allopurinol?
    - Neck and face have come up in a red itchy mess, on allo ten days
    - Hives after increasing to 300, wait for Monday?
    - Mild rash, really don't want to give up allopurinol as it's working
    - Pink raised patches on my thighs, month two of allopurinol
    - Itchy on allo
    - Red itchy ankles and wrists since the allo, continue?
    - Toe's better but now I've got a rash since starting allo
    - got a rash since starting my daily pill
    - itchy red spots on the new preventer
- id: allopurinol-allergy-signs
  question: What are the signs of an allergic reaction to allopurinol?
  answer: >-
    Watch for a new rash, fever, sore throat, a flu-like feeling, mouth sores, or red or gritty
    eyes. They may not all come together. If you notice any of them, stop allopurinol and get
    medical help at once. They can be the start of a rare, severe reaction such as Stevens-Johnson
    syndrome or DRESS. Call your local emergency number for a painful, spreading or blistering rash,
    trouble breathing, a tight throat, or a swollen face, lips or tongue.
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
    - allopurinol allergy symptoms
    - allopurinol hypersensitivity syndrome signs
    - Stevens-Johnson early symptoms
    - DRESS syndrome allopurinol
    - mouth ulcers allopurinol
    - sore throat on allopurinol
    - flu like feeling allopurinol
    - red eyes since allo
    - am I allergic to allopurinol
    - fever after starting allopurinol
    - How would I recognise an allergic reaction to allopurinol?
    - What are the first warning signs of SJS?
    - Has anyone had canker sores from taking allo?
    - Can you be allergic to allopurinol without getting a rash?
    - My throat is raw and I'm new to allopurinol, could it be a reaction?
    - Which symptoms mean that I must stop allopurinol straight away?
    - My eyes feel gritty and sore since I began the tablets
    - Is this just a cold or am I reacting to the allopurinol?
    - What does allopurinol hypersensitivity feel like at the start?
    - Are sores on the tongue and gums linked to allopurinol?
    - Having fever and mouth ulcer after Zyloric, is it allergy?
    - Just wondering what an allo allergy looks like apart from the skin
    - Do all the signs of a reaction come together?
    - Might this be a bad reaction to my allopurinol, and do I ring the doctor?
    - How do I know if my body is rejecting allopurinol?
    - Achy, shivery and off colour on allopurinol, should I be concerned?
    - What should my family watch for in case I'm allergic to allo?
    - Could a scratchy throat be from snoring or is it the AP?
    - What are the red flags for a serious allopurinol reaction?
    - Is a raised temperature a sign of allopurinol allergy?
    - Little ulcers keep appearing inside my cheek since allopurinol
    - Three weeks into 100 mg. I feel like I'm coming down with flu, could it be the drug?
    - Husband started allopurinol this month. He now has bloodshot eyes and a sore mouth.
    - Beginning allo tomorrow. Which allergy symptoms do I need to know?
    - I'm 58 and never get mouth sores. Two have popped up since my dose was raised.
    - Kids have a bug and now my throat hurts. But I'm new on allopurinol, how do I tell?
    - Pharmacist warned me about DRESS. What are its symptoms?
    - Day twelve, temperature of 38 and feeling lousy. Allopurinol reaction?
    - No rash at all. Just painful swallowing since the allopurinol, is that an allergic sign?
    - signs of allopurinol intolerance or allergy
    - How does toxic epidermal necrolysis begin?
    - how to tell if allergic to allopurinol
    - mouth ulcers and sore throat allopurinol
    - dress syndrome allopurinol signs
    - How would I recognise that I'm allergic to allopurinol?
    - Mouth ulcers, red eyes and fever in third week of Zyloric
    - Sore throat and flu feeling on new allopurinol. Could it be a reaction?
    - What is allopurinol hypersensitivity syndrome like?
    - Fever and sores in mouth after starting Zyloprim. Allergy?
    - How would I recognise SJS early?
    - Sore throat and gritty eyes two weeks into allo, coincidence?
    - What does allopurinol hypersensitivity look like?
    - Canker sores since starting the tablets
    - Feel like I have the flu after a month on allo
    - How would I know if I'm allergic to it?
    - What are the red flags for DRESS?
    - Running a temperature on new allopurinol, joints are fine
    - Other than skin, what symptoms mean I should stop allo immediately?
    - Ulcers in my mouth and bloodshot eyes, week 4 on 200mg
    - How does the dangerous allopurinol reaction start?
    - Chills and a raw throat since beginning Zyloric
    - What should make me think allergy rather than an ordinary side effect with allo?
    - Fever and aching like flu, new on allopurinol
    - Eyes red and mouth sore on allo, no rash. Anything?
    - Early symptoms of an allo allergy?
    - how would I know I'm allergic to the daily tablet
- id: allopurinol-reaction-risk
  question: How likely is a severe reaction to allopurinol?
  answer: >-
    It is rare. Severe skin reactions affect about 5 in every 10,000 people who take allopurinol.
    Most start in the first two or three months, or after a dose is raised too fast. A gene variant
    called HLA-B*58:01 raises the risk. Early signs include any new rash, a fever, a sore throat,
    mouth sores and red eyes. These reactions can be fatal, so follow one rule however long you have
    been taking it. At the first rash or sign of an allergy, stop it and get medical help at once.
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
    - how rare is allopurinol hypersensitivity
    - odds of SJS with allopurinol
    - allopurinol allergy rate
    - when do allopurinol reactions occur
    - allopurinol danger period
    - risk factors for allopurinol reaction
    - can allopurinol kill you
    - chance of DRESS on allo
    - How soon after starting would an allergy show itself?
    - After how many weeks am I past the risk of a severe reaction?
    - How many people actually get the life threatening skin reaction?
    - Can you suddenly become allergic after years on allopurinol?
    - Who is most likely to react badly to allopurinol?
    - I'm terrified of Stevens-Johnson, what are the real numbers?
    - Would a reaction happen with the first pill or take a while?
    - Does starting on a high dose make hypersensitivity more likely?
    - How quickly do the serious effects tend to appear?
    - Does the risk window restart with each dose increase?
    - What percentage of patients are allergic to Zyloric?
    - Just wondering how worried to be about that rare fatal reaction
    - Is a severe allergy to allopurinol common?
    - How long until I can be confident that I tolerate allopurinol?
    - Am I more at risk from allopurinol because I'm allergic to penicillin?
    - Has anyone died from an allopurinol reaction, and how often does it happen?
    - Is the first month the riskiest?
    - What's the probability that I'll have a dangerous reaction?
    - Ten weeks on allo with no problems. Am I out of the woods for allergy?
    - The leaflet mentions a deadly skin condition. How likely is that really?
    - I'm 66 and about to start. What are my chances of the hypersensitivity syndrome?
    - Took the first tablet three hours ago and I'm anxious. When would a reaction begin if it's going to?
    - My brother reacted badly to allopurinol. Does that raise my odds?
    - Wife read about SJS and doesn't want me on it. How rare is it?
    - Going away in two weeks, just started allo. Is that the time reactions usually strike?
    - incidence of severe skin reactions allopurinol
    - How long does it take to find out you're allergic to allo?
    - odds of stevens johnson with allopurinol
    - How common is Stevens Johnson with allopurinol? I am afraid to start
    - What are the odds of a dangerous skin reaction with Zyloprim?
    - How often does allopurinol cause a fatal reaction?
    - What are the real odds of Stevens-Johnson?
    - Six months with no skin trouble, am I past the danger window?
    - Too scared of the deadly rash to swallow the first one
    - How rare is AHS?
    - Can the bad reaction show up after years?
    - Does going up quickly make the skin thing more likely?
    - How many people actually get the skin-falling-off reaction?
    - When's the riskiest time for hypersensitivity on allo?
    - Googled SJS and now I can't sleep. Am I overestimating the chance?
    - Is the severe allo reaction one in a hundred or one in a million?
    - Who is most at risk of TEN from allopurinol?
    - After how many weeks can I stop checking my skin every morning?
    - My brother had a horrible reaction to allopurinol. How likely are those in general?
    - How common is the life threatening reaction to Zyloric?
    - how rare is that severe skin reaction
- id: allopurinol-gene-test
  question: Do I need the gene test before taking allopurinol?
  answer: >-
    It depends on your family background. The HLA-B*58:01 variant raises the risk of a severe
    reaction to allopurinol. The American College of Rheumatology suggests testing first for African
    American people and those of Southeast Asian descent, such as Han Chinese, Korean or Thai. It
    doesn’t suggest routine testing for others. The variant is also more common with Native Hawaiian
    or Pacific Islander roots. Tell your doctor about your background, and ask whether the test fits
    you.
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
    - HLA-B*5801 test
    - genetic test before allopurinol
    - allopurinol Asian ancestry
    - who needs HLA-B58 screening
    - DNA test for allopurinol allergy
    - I'm Chinese, should I be screened before taking allopurinol?
    - Is the gene test recommended for Black patients?
    - Do white Europeans need HLA testing for allo?
    - Is there a test that predicts whether I'll react to allopurinol?
    - My doctor never mentioned a genetic screen, should I ask for one?
    - Does ethnicity matter when starting allopurinol?
    - Should Indians get the HLA test prior to Zyloric?
    - How do I go about getting tested for the allopurinol gene?
    - Just wondering whether being half Korean means I need the gene check
    - Why has my rheumatologist ordered HLA-B*58:01?
    - Is genetic screening worth paying for before allo?
    - My family is from Thailand. GP wrote a script for allopurinol, is a gene test needed first?
    - Husband is Filipino and about to start. We read about a risky gene, should he be checked?
    - I'm Samoan, 39. Does the allopurinol gene warning apply to Pacific Islanders?
    - Been on allo two years with no trouble. Any point in the genetic test now?
    - Adopted and don't know my background. Should I have the HLA screen?
    - Which ethnic groups carry the variant linked to allopurinol reactions?
    - I'm African American, is allopurinol okay without the genetic test?
    - hla b5801 screening
    - allopurinol risk for asians
    - genetic test before gout drug
    - Korean Ancestry and Allopurinol Test?
    - I am Chinese. Should I get HLA test before allopurinol?
    - Is there a genetic test to see if allopurinol is safe for me?
    - I'm Korean. Is it true I need a special test before taking Zyloprim?
    - I'm Korean, is there something I should be screened for before allo?
    - Doctor never mentioned HLA testing, should I ask?
    - Half Chinese, does the genetic warning apply to me?
    - Do white Europeans need the 5801 screen?
    - Heard Black patients should get a DNA check first
    - Filipino and about to start allopurinol, any extra precautions?
    - Is the allele test worth the money?
    - My parents are from Thailand. Does ancestry matter with allopurinol?
    - What's the blood test Asians are supposed to get before allo?
    - Should everyone be genotyped first?
    - Samoan here, do I need that HLA thing?
    - Vietnamese background, already handed allo with no genetic check
    - Which ethnicities need screening for allopurinol?
    - African American, GP didn't know about the gene test
    - HLA test before allo?
    - Is genetic screening needed for allo if you're Taiwanese?
    - do I need the gene test first
    - I'm Korean, any test before starting the pills
- id: gene-test-result
  question: What does my HLA-B*58:01 result mean?
  answer: >-
    A positive result means that you have a higher risk of a severe reaction to allopurinol. Talk
    with your doctor about other options before you take it, or call today if you already do. A
    negative result means that your risk is lower, but not zero. People without the variant can
    still react. Whatever your result, stop allopurinol and get medical help at once for a rash or
    signs of an allergy.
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
    - HLA-B*5801 positive
    - HLA-B58 negative meaning
    - gene test came back positive allopurinol
    - HLA-B*58:01 not detected
    - I carry the allopurinol risk gene, what now?
    - Does a negative result guarantee that I won't react?
    - Can I ever take allopurinol if I tested positive for the variant?
    - My report says allele present, what does that mean?
    - Is being heterozygous for HLA-B*58:01 still a risk?
    - The genetic screen was clear, so am I safe to begin?
    - Will I definitely get a reaction since I have the gene?
    - Can somebody interpret my HLA result?
    - Already six months into allopurinol and just learned I'm positive. Do I stop?
    - A consumer DNA report flagged me for allopurinol sensitivity. How serious is that?
    - Husband's gene test was negative. Does he still need to watch his skin?
    - I'm 47, Vietnamese, and the HLA test says detected. What are the implications?
    - Just wondering how reassuring a negative HLA-B5801 really is
    - Doctor says I'm a carrier and can't have allo. Why?
    - Got my pharmacogenetic results today, it says increased risk with allopurinol
    - What does a positive 5801 mean for my gout treatment?
    - hla b5801 positive meaning
    - negative gene test allopurinol safe
    - HLA B5801 came positive. What does it mean for me?
    - My HLA-B*58:01 is negative. Is allopurinol fully safe then?
    - Came back positive for 5801, now what?
    - Gene screen was negative so I can't react, right?
    - I carry the HLA marker but have already been on allo a month
    - Report says HLA-B*58:01 not detected
    - Tested positive for the allele. Is allopurinol completely out?
    - Negative on the HLA, how safe does that make me?
    - What does being a 58:01 carrier mean for my treatment?
    - My HLA came back positive and the doctor hasn't called
    - Gene test clear, can I stop worrying about the rash?
    - gene test came back positive
- id: allopurinol-interactions
  question: Which medicines interact with allopurinol?
  answer: >-
    The most serious clashes are with azathioprine and mercaptopurine. Allopurinol sharply increases
    the harm that they can do to blood cells. Other medicines that can interact include warfarin,
    water pills, blood pressure pills called ACE inhibitors, and antibiotics such as amoxicillin.
    This is not a full list. Ask a pharmacist to check all that you take, and check again whenever
    something is added.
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
    - allopurinol drug interactions
    - allopurinol with lisinopril
    - what not to take with allopurinol
    - allopurinol and warfarin
    - Zyloric with other tablets
    - allopurinol and antacids
    - Can I take antibiotics while I'm on allopurinol?
    - Does allo clash with blood pressure pills like ramipril?
    - Is it alright to have allopurinol and a statin together?
    - Which drugs are dangerous in combination with allopurinol?
    - Are cold and flu remedies okay with allopurinol?
    - Does allopurinol interfere with levothyroxine?
    - Can I use Viagra on allopurinol?
    - Any problem mixing allopurinol with antidepressants?
    - Do vitamins or iron tablets interact with allo?
    - Is omeprazole compatible with allopurinol?
    - Just wondering whether antihistamines are fine alongside AP
    - Will allopurinol stop my other medicines from working?
    - Is there an interaction between allopurinol and hydrochlorothiazide?
    - Can Zyloric be taken along with BP and sugar tablets?
    - Does theophylline react with allopurinol?
    - Should I leave a gap between allopurinol and my other pills?
    - Is allopurinol safe with the contraceptive pill?
    - Dentist has given me Augmentin. I take 300 mg allopurinol, is that a bad mix?
    - I'm on amlodipine, atorvastatin and sertraline. Can allopurinol be added?
    - The pharmacy computer flagged my allopurinol with enalapril. Should I worry?
    - Dad is starting allo and takes several heart drugs. Which ones could conflict?
    - Been on allopurinol for years. Just prescribed doxycycline, okay together?
    - I'm 53 and take methotrexate weekly. Does allopurinol interact with it?
    - contraindicated medicines with allopurinol
    - Can I have melatonin or a sleeping pill with allo?
    - Does penicillin go badly with allopurinol?
    - drugs not to take with allopurinol
    - allopurinol and lisinopril
    - amoxicillin with allopurinol
    - allopurinol coumadin interaction
    - viagra and allopurinol together
    - allopurinol contraindicated drugs
    - metformin with allopurinol ok
    - Is it safe to take warfarin and allopurinol both?
    - Can I have amoxicillin while on Zyloric?
    - Is Zyloric okay with antibiotics?
    - Does lisinopril interact with allopurinol?
    - I take allopurinol and doctor now added a water tablet. Are they safe together?
    - Can I take Zyloric with my BP and thyroid tablets?
    - Is it alright to take Viagra with allopurinol?
    - What medicines cannot be combined with Zyloric?
    - Does allopurinol change INR?
    - Ramipril and allopurinol together, any issue?
    - Is Zyloric safe along with metformin and atorvastatin?
    - Is it safe to take allopurinol with Lasix?
    - Can I take cold and cough medicines with allopurinol?
    - Does enalapril mix with Zyloric?
    - Dentist gave me amoxicillin, fine with allo?
    - Lisinopril and allopurinol together?
    - What can't be mixed with allo?
    - I take ramipril and a statin, will Zyloric clash?
    - Is sertraline okay alongside allopurinol?
    - Any problem taking Viagra on allo?
    - Cold medicine with my daily urate pill?
    - Do I need to tell the pharmacist about allo when I get antibiotics?
    - Does allopurinol play nicely with blood pressure tablets?
    - Taking levothyroxine and omeprazole, adding allo. Conflicts?
    - Contraindicated drugs with Zyloprim?
    - Does allo interact with anything common?
    - HCTZ and allopurinol together, the leaflet mentions it
    - Can I take penicillin type antibiotics on allopurinol?
    - Do I need to avoid anything at the pharmacy counter while taking allopurinol?
    - Will my other prescriptions be affected by allopurinol?
    - does my daily tablet clash with anything
- id: allopurinol-and-liver
  question: Can allopurinol affect my liver or blood?
  answer: >-
    It can, so a few signs need medical advice right away. They are yellow eyes or skin, bruises
    that you can’t explain, bleeding gums, and a fever with a sore throat or swollen glands. Take no
    more until you have had that advice. If you have liver disease or an abnormal liver test, talk
    it over with your doctor. For a rash or signs of an allergy, stop allopurinol and get medical
    help at once.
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
    - allopurinol liver damage
    - allopurinol raised ALT
    - allopurinol fatty liver
    - allopurinol low white cells
    - allopurinol anemia
    - allopurinol platelets
    - elevated liver enzymes on allo
    - bruising on allopurinol
    - allopurinol jaundice
    - Zyloric SGPT high
    - allopurinol blood count
    - is allopurinol hard on the liver
    - Could allopurinol be why my liver tests have gone up?
    - Do liver enzymes return to normal after stopping allopurinol?
    - Can I take allo when my liver numbers are already abnormal?
    - Has anyone's haemoglobin fallen while on allopurinol?
    - Does allopurinol suppress the bone marrow?
    - Is any liver harm from allopurinol permanent?
    - My WBC is below range, might the allopurinol be responsible?
    - Is allopurinol safe with cirrhosis or hepatitis B?
    - How can I tell whether allo is causing my low red cell count?
    - Should I be concerned about a raised GGT since starting AP?
    - My gums bleed and I bruise easily since going on allopurinol
    - What are the signs that allopurinol is affecting the liver?
    - Just wondering whether allopurinol can lower neutrophils
    - Does Zyloric spoil the liver?
    - How high can AST go before allopurinol has to be stopped?
    - The whites of my eyes look yellowish and I take allopurinol
    - Can allopurinol cause blood disorders?
    - Has anybody else had abnormal LFTs from allo?
    - Will allopurinol make my fatty liver worse?
    - Is a slight rise in bilirubin linked to allopurinol?
    - Does allopurinol weaken immunity by lowering white blood cells?
    - Is allopurinol hepatotoxic?
    - Are low blood counts a known problem with this drug, allopurinol?
    - Would a smaller dose of allo be kinder to my liver?
    - ALT was 35 before allopurinol and it's 88 now. What should I do?
    - I've been on 300 mg for two years. Latest bloods show mild anaemia, connected?
    - Ultrasound showed NAFLD. Doctor still wants me on allopurinol, is that safe?
    - Husband's platelets dropped to 120. His only medicine is allopurinol.
    - I used to drink heavily and my liver isn't great. Can I have allopurinol?
    - Was turned away from donating blood for low haemoglobin. Could allo do that?
    - Taking allopurinol and colchicine since June. Liver panel is up, will it recover?
    - Mum is 78 and has purple marks on her arms she can't explain. She takes allopurinol.
    - Urate is finally at target. But my transaminases are creeping up on allopurinol.
    - GP wants to repeat my liver tests after starting allo. Does it often upset them?
    - I have Gilbert's syndrome, is allopurinol a problem for my liver?
    - allopurinol and leukopenia
    - allopurinol elevated liver enzymes
    - zyloric with fatty liver
    - bruising easily on allopurinol
    - allopurinol effects on liver
    - SGPT rose to 95 after starting allopurinol. Is it the drug?
    - Eyes look yellow and I am on allopurinol
    - I have fatty liver. Is allopurinol okay?
    - Unexplained bruises since starting allopurinol
    - Is Zyloric bad for liver?
    - Liver enzymes are doubled on allopurinol. Continue?
    - ALT doubled after three months on 300
    - I have fatty liver, can I still go on allo?
    - Enzymes are up, will they take me off allopurinol?
    - Bruising easily since starting Zyloric
    - Is allo hepatotoxic?
    - Platelets dropped on my last panel, could allopurinol do it?
    - Whites of my eyes look yellowish, on allo six weeks
    - Can the daily tablet make you anemic?
    - AST and GGT both flagged at my first check on allo. Should I be concerned?
    - Will a daily allopurinol damage my liver over time?
    - Gums bleeding and odd bruises, only med is allo
    - Neutrophils are low since Zyloprim
    - Allo and elevated bilirubin
    - Liver panel is slightly off since I began the urate tablets
    - NAFLD and allopurinol, bad combination?
    - Should I worry about my liver on 400mg of allo?
    - Allo and liver enzymes
    - Transaminases up on allo
    - is the preventer hard on my liver
- id: allopurinol-after-rash
  question: Can I go back on allopurinol after a rash?
  answer: >-
    Not on your own, even if the rash has faded. The US label says to stop allopurinol for good
    after a rash, which can be the first sign of a severe reaction. If no doctor has checked it yet,
    get medical help now. Tell every prescriber about the reaction, even if it was years ago. There
    are other ways to lower uric acid, and your doctor can help you choose one.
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
    - desensitisation to allopurinol
    - retry allopurinol after rash
    - restart allo after allergy
    - allopurinol desensitization protocol
    - second attempt allopurinol after hives
    - try allopurinol again after reaction
    - rash gone can I resume allopurinol
    - Now that my skin has cleared, may I start the tablets again?
    - Has anyone successfully gone back on allo after being allergic?
    - Could I reintroduce it at a tiny dose and build up tolerance?
    - Does one rash mean no allopurinol ever again?
    - Can an allergist desensitise me to allopurinol?
    - Is it dangerous to test whether the rash returns by taking another pill?
    - If allo did cause the rash, is there any way I can still use it?
    - Can you outgrow an allopurinol allergy?
    - Would a different manufacturer's allopurinol be safe after my rash?
    - How long after a skin reaction before trying allopurinol again?
    - Just wondering whether a mild rash years ago still rules it out
    - Rashes subsided after stopping Zyloric, can I take it again?
    - Would the reaction be worse the second time round?
    - Can I go back on it with an antihistamine as cover?
    - Does slow oral desensitizing actually work for AP?
    - I'm not convinced that the rash was from allopurinol, can I give it another go?
    - Had hives on allopurinol in 2015. New doctor wants to prescribe it again, is that safe?
    - Stopped two weeks ago because of itchy spots. They've faded and I have tablets left, restart?
    - Febuxostat is too expensive for me. Could I retry allo even though it gave me a rash?
    - My husband came out in a rash on 300 mg. Might he get away with 50?
    - Allopurinol worked brilliantly until the rash. Is there any route back to it?
    - Rheumatologist suggests a graded rechallenge. Anyone been through that?
    - My record says allopurinol allergy from a rash decades ago. Do I need to keep avoiding it?
    - I'm 60 and the attacks are back since I quit over a rash. Tempted to resume.
    - Should I tell the new GP about my old rash before going on allo again?
    - Is it ever okay to re-expose yourself to allopurinol?
    - going back on allopurinol after skin reaction
    - retry allopurinol after skin reaction
    - allopurinol rechallenge after rash
    - Had hives with allopurinol in 2015. Can I try it again?
    - Rash has faded since stopping Zyloric. Can I restart at lower dose?
    - Rash cleared up, can I retry at a lower dose?
    - Had hives from it in 2015 and my new doctor wants to prescribe it again
    - Anyone rechallenged allo after a skin reaction?
    - Not sure the itch and spots were from the pills, tempted to test it again
    - Stopped because of spots, they've faded, and my gout is back. May I resume the allo?
    - Is one mild rash a lifetime ban from allopurinol?
    - Could I reintroduce it very slowly after breaking out last time?
    - Doctor suggests trying allo again even though I came out in a rash in spring
    - Can you go back to allo once a drug rash has healed?
    - Can allopurinol be retried years after a skin reaction?
    - rash has cleared, can I restart the preventer
