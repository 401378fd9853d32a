- id: what-allopurinol-does
  question: What is allopurinol and how does it work?
  answer: >-
    Allopurinol (Zyloprim, Zyloric) is a daily medicine that lowers uric acid. Like febuxostat, it
    blocks xanthine oxidase, the enzyme that turns purines into uric acid. The leftover purines are
    reused or passed in urine.


    Your level falls within days to weeks, and once it stays low, old crystals slowly dissolve.
    Flares may increase at first, then usually stop within a year or so. It is also used for some
    kidney stones and during cancer treatment. It is not a painkiller, so you still need a separate
    plan for flares.


    If you ever get a rash or signs of an allergy, stop it and get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - zyloprim
    - zyloric
    - xanthine oxidase
    - purpose
  phrasings:
    - is zyloprim different from allopurinol
    - is allopurinol an antibiotic
    - what does allopurinol do
    - what is zyloprim for
    - doctor put me on allo, what is it
    - tell me about allopurinol
    - how does zyloric lower uric acid
    - why was I prescribed allopurinol
    - what is a xanthine oxidase inhibitor
    - what is allopurinol 100 mg used for
    - what type of drug is allopurinol
    - is allo a steroid, antibiotic or water pill
    - does allopurinol prevent gout
    - does allopurinol get rid of crystals
    - is allopurinol good for gout
    - does allopurinol lower uric acid
    - is allo a steroid
    - is allo a diuretic
    - does allopurinol stop you making uric acid or flush it out
    - allopurinol and gout
    - allopurinol for gout
    - does allopurinol work
    - why take allopurinol
    - where do the purines go when you take allopurinol
    - how does allo get uric acid out of the body
    - will allopurinol help my gout
    - allopurinol basics
    - is allopurinol the standard treatment for gout
    - what are the benefits of allopurinol
    - does allopurinol dissolve the crystals
    - allopurinol uses
    - what conditions does allopurinol treat
    - is allo an anti-inflammatory drug
    - what class of medicine is allopurinol
    - what does allo do about old crystals
    - what is the job of allopurinol in the body
    - just been handed a script for allopurinol and know nothing about it
    - allopurinol information please
    - how exactly does allopurinol help with gout
    - does allo block production or increase excretion
    - what is allopurinol prescribed for
    - new to allopurinol, what should I know
    - questions about allopurinol
    - thoughts on allopurinol
    - why is allopurinol the first choice drug
    - what happens inside you when you take zyloprim
    - need some advice on allopurinol
    - what are allopurinol tablets meant to do
    - my gp has put me on allopurinol but never said what it is for
    - how does allopurinol stop gout
    - what is zyloric 100 for
    - what effect does allopurinol have on urate
    - does allo treat the cause of gout or just the symptoms
    - can somebody explain allopurinol to me
    - what is the action of allopurinol
    - does allopurinol remove uric acid already in the joints
    - what does allopurinol do to your body
    - what are xanthine oxidase inhibitors
- id: allopurinol-side-effects
  question: What are the side effects of allopurinol?
  answer: >-
    Most people have none. The most common are a rash, nausea, diarrhea and changes in liver tests.


    Some people feel sleepy or dizzy, and flares may increase at first. Headaches and changed taste
    are possible too. Taking it after food helps with nausea.


    Rarely, a rash starts a severe reaction, so for any rash or sign of an allergy, stop allopurinol
    and get medical help at once. Yellow skin or eyes, unusual bruising or reduced urine need advice
    right away too. Tell your doctor about anything else that lasts or bothers you, since other
    medicines also lower uric acid.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - side effects
    - adverse effects
    - risks
    - safe
  phrasings:
    - does allopurinol have side effects
    - downsides of taking allo
    - is allopurinol safe
    - what are the risks of zyloprim
    - nervous about starting allopurinol, any bad effects
    - adverse reactions to allopurinol
    - is allopurinol dangerous
    - what problems can allopurinol cause
    - what are people's experiences with allopurinol
    - is allopurinol bad for you
    - what should I know before taking allopurinol
    - precautions and warnings for allopurinol
    - do allopurinol side effects wear off
    - I feel unwell on allopurinol
    - are side effects worse on a higher dose of allo
    - what to expect on allopurinol
    - who should not take allopurinol
    - side effects of allopurinol 300 mg
    - been on allo for 3 months and don't feel right, could it be the tablets
    - can allopurinol harm me
    - worried about taking allopurinol
    - is allopurinol well tolerated
    - is allopurinol safe for older people
    - how common are side effects with allo
    - can allopurinol make you ill
    - does allopurinol weaken the immune system
    - how long do the side effects of allopurinol last
    - what are the serious side effects of allopurinol
    - about to start allopurinol, what should I watch for
    - the allopurinol leaflet is scary, how likely are those effects
    - do most people do fine on allo
    - any reason not to take allopurinol
    - is allopurinol a strong or risky drug
    - can side effects from allopurinol appear after years
    - allopurinol reviews
    - is allopurinol good or bad
    - side effects on a low dose of allopurinol
    - any danger from 100 mg or 300 mg of allo
    - could these symptoms be side effects of allopurinol
    - early side effects in the first weeks of allo
    - side effects since my allopurinol was increased
    - feeling odd since starting allopurinol, is that normal
    - what bad things can allopurinol do
    - is allopurinol toxic
    - who has had trouble with allopurinol
    - how do I reduce the side effects of allopurinol
    - which organs can allopurinol affect
    - is allo habit forming
    - who can't take allopurinol
    - who is allopurinol not suitable for
    - has allopurinol given anybody problems
    - feeling rough since going on allo, is it the tablets
    - what unwanted effects can zyloric have
    - are side effects more likely on a bigger dose of allopurinol
    - bad experiences with allopurinol
    - nervous about starting allo because of the horror stories
    - what should I look out for on allopurinol
    - how safe a drug is allopurinol
    - allopurinol warnings and precautions
    - what harm can allopurinol do
    - about to start allopurinol, what side effects are likely
    - what are the bad things about allopurinol
    - is allopurinol harmful
    - do many people get side effects from allo
    - how soon would allopurinol side effects show up
    - adverse reactions to allopurinol tablets
    - I have felt off ever since my allo was increased, can it do that
    - is it safe to take allopurinol
- id: allopurinol-dose-steps
  question: How is my allopurinol dose decided?
  answer: >-
    Your doctor finds your dose by blood tests, so I can’t give a number or predict how far each
    step will lower your level. Some people need several times as much as others, and gradual
    increases were well tolerated in a trial.


    You start low, and lower still with kidney disease, to reduce early flares and skin reactions.
    The dose then rises, often monthly, until you reach your agreed goal. Don’t change it yourself,
    because going too fast adds to the risk of a serious skin reaction.


    For a rash or signs of an allergy, stop allopurinol and get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - dose
    - dosage
    - how much
    - mg
    - maximum
  phrasings:
    - how much allopurinol should I take
    - what is the normal dose of allo
    - is 300mg allopurinol a lot
    - starting dosage for allopurinol
    - maximum allopurinol per day
    - is 100 mg of allopurinol enough
    - how many zyloric tablets do I need
    - should I be on 100 or 300 mg of allo
    - is 600 mg allopurinol too high
    - is my allopurinol dose too low
    - what's the right dose of allopurinol for a uric acid of 9
    - lowest effective dose of allopurinol
    - what dose of allopurinol should I start on
    - is 300 mg too high to start allopurinol
    - can I take 200 mg of allopurinol
    - recommended allopurinol dose for gout
    - how many allopurinol can I take a day
    - what is the maximum dose of allopurinol
    - how much allopurinol is too much
    - is 300 mg the upper limit for allopurinol or can you take more
    - how do they work out how much allopurinol I need
    - why is my friend on more allopurinol than me
    - what strength of allopurinol do most people take
    - is 100 mg of allo doing anything
    - am I on the right amount of allopurinol
    - what is the usual starting dose of allopurinol
    - is 300 mg of allo too much to begin with
    - is 100 mg allopurinol going to be enough for me
    - what strength of allopurinol do most people end up on
    - how quickly can allopurinol be titrated
    - right amount of allopurinol for a level of 9
    - should I go from 200 to 300 allopurinol
    - does body weight decide the allopurinol dosage
    - why begin allo low and build up slowly
    - how many allopurinol tablets a day
    - how do I know my allo dose is right
    - am I on too little allopurinol
    - how many weeks between allopurinol steps
    - doc started me straight on 300 allo, is that usual
    - allopurinol dosing guidelines
    - what maintenance dose of allopurinol is typical
    - how much allopurinol should I be taking
    - I am on 100 mg allopurinol and my level is 7, does it need increasing
    - what is a normal daily amount of allo
    - which is better to begin on, 100 or 300 allopurinol
    - how do doctors adjust allopurinol
    - recommended dosage of zyloric for gout
    - how quickly can the allopurinol dose be increased
    - would more allopurinol clear the crystals faster
    - is 600 mg of allopurinol a lot
    - how high can the allopurinol dose go
    - anybody on 800 mg allopurinol
    - what is the maximum daily allopurinol
    - do some people need 900 mg allopurinol
- id: allopurinol-dose-increase
  question: Why does my doctor keep raising my allopurinol?
  answer: >-
    Raising the dose in steps is the normal plan, and it doesn’t mean that your gout is getting
    worse. Starting low makes early flares and serious skin reactions less likely.


    Your doctor then steps it up, often monthly, until blood tests reach your agreed goal, even if
    you feel fine. Some people need several times as much as others. In one trial, gradual increases
    didn’t add serious side effects or kidney harm. You may still flare after a step, so ask about
    protection.


    Leave the timing to your doctor, because going too fast risks a serious skin reaction. If a rash
    appears, stop allopurinol and get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - increase
    - raise
    - titration
    - higher dose
    - start low
  phrasings:
    - why was my allopurinol increased
    - doc upped my allo, is my gout worse
    - why start allopurinol low and go slow
    - can I increase allopurinol myself
    - what is titration of allopurinol
    - gp doubled my allopurinol, should I worry
    - going from 100 to 200 mg of allo
    - do I need a higher dose of allopurinol
    - should I increase my allopurinol from 100 to 300 mg
    - when should the dose of allo be raised
    - doctor wants to double my allo, why
    - how often do they step up allopurinol
    - is it normal to need more allopurinol over time
    - why is allopurinol raised a little each month instead of starting on the full dose
    - should I ask to go up to 400 mg of allopurinol
    - is it safe to jump from 100 to 300 mg of allo
    - why start on a low dose
    - would a higher dose of allo bring my uric acid down faster
    - doctor wants to up my allopurinol again, why
    - is it safe to go beyond 300 on allo
    - my allo has been doubled though I feel fine
    - top dose of zyloric
    - worried about taking a high dose of allopurinol
    - now up to 500 mg allo and it seems a lot, is that normal
    - why increase allopurinol when I have no attacks
    - are large doses of allopurinol dangerous
    - rheumatologist keeps stepping up my allo, is that right
    - what happens when the allopurinol dose goes up
- id: allopurinol-time-to-work
  question: How long does allopurinol take to work?
  answer: >-
    Uric acid falls within days to a few weeks. How far it falls varies, so blood tests, often
    monthly at first, show whether your doctor needs to raise the dose to reach your agreed goal.


    Flares take much longer to stop, because old crystals dissolve slowly. They may even increase at
    first, then usually stop within a year if your level is low enough, although some people wait
    longer.


    Keep taking it meanwhile, unless you get a rash or signs of an allergy. Then stop it and get
    medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - take to work
    - kick in
    - how quickly
    - start working
    - results
  phrasings:
    - when will allopurinol kick in
    - how quickly does allo lower uric acid
    - been on allopurinol 3 weeks and no difference
    - how soon will I see results from zyloprim
    - how fast does allopurinol start working
    - how many months until allopurinol stops the attacks
    - how long before allo takes effect
    - when will I feel better on allopurinol
    - how much will allopurinol lower my level
    - how do I know that allopurinol is working
    - how long does allo take to get into your system
    - how long does it take allopurinol to lower uric acid
    - does allopurinol work right away
    - how many weeks before allo helps
    - how long does allopurinol take to prevent attacks
    - 2 weeks on allopurinol and still in pain, how long does it take
    - a month on allo and nothing has changed yet
    - when should I notice a difference on allopurinol
    - how long until allopurinol makes the gout go away
    - how long should I give allopurinol before judging it
    - how long do I stick with allo before it pays off
    - how much should my uric acid drop after a month of allopurinol
    - when does allopurinol reach its full effect
    - when will the tablets make me feel better
    - how long will 200 mg of allo take to get my level down
    - is my allopurinol working yet
    - when will I notice a difference from allopurinol
    - how fast does uric acid fall once on allo
    - three weeks on allopurinol, should it be doing something yet
    - how can I tell that allopurinol is doing its job
    - how many days for zyloric to have an effect
    - does allopurinol act straight away
    - when should I expect results from allo
    - how long till allopurinol brings my numbers down
    - is my allo working yet
    - does it take a while for allopurinol to build up
    - time needed for allopurinol to reach full effect
    - started allopurinol ten days ago and feel no different
    - how long before allo kicks in
    - when does allopurinol begin to lower uric acid
    - how many weeks does zyloprim need to get into your system
    - how much will my level drop after a month of allopurinol
    - how do I know allopurinol is working
    - would four weeks of 300 mg allo show up in my blood test
    - how long until 200 mg allopurinol lowers my ua
- id: allopurinol-time-of-day
  question: What time of day should I take allopurinol?
  answer: >-
    After breakfast or after dinner can both work. Choose a time that you can stick to, and take it
    after food, which helps with nausea. Once a day is enough for most people, although your doctor
    may split a high dose, so follow your own label.


    Take it with water. Drink plenty of fluids through the day, unless you have been told to limit
    them.


    If it makes you sleepy or dizzy, don’t drive, and see your doctor soon. If you forget a dose,
    never take two to catch up.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - morning
    - bedtime
    - time of day
    - with food
    - empty stomach
    - after meals
  phrasings:
    - allopurinol morning or night
    - best time to take allo
    - can I take allopurinol at bedtime
    - should allopurinol be taken with food
    - allopurinol on an empty stomach
    - zyloric before or after meals
    - how do I take allopurinol
    - when do I take my allopurinol
    - once a day or split the allo dose
    - do I need to drink lots of water with allopurinol
    - does allopurinol have to be taken at the same time each day
    - should I take allo in the morning or the evening
    - can I take allopurinol with milk or coffee
    - what is the best way to take allopurinol
    - can I take allopurinol twice a day
    - does it matter when I take allo
    - is it ok to take allopurinol before bed
    - allopurinol with breakfast or dinner
    - can I take my whole allopurinol dose at once
    - can I change the time that I take allo
    - how much water should I drink on allopurinol
    - can allopurinol tablets be broken in half
    - tips on how to take allopurinol
    - allopurinol morning or evening
    - should allo be taken after a meal
    - can I swallow allopurinol on an empty stomach
    - split allopurinol into two doses or take it all at once
    - what is the right way to take allopurinol
    - does it matter if I take allo at a different hour each day
    - is bedtime ok for zyloprim
    - directions for taking allopurinol
    - once or twice a day for allo
    - before or after food for zyloric
    - is it better to take allopurinol at night
    - when in the day is best for allo
    - should I drink lots of water with allopurinol
    - can I take all three allopurinol tablets in one go
    - which hour of the day does allopurinol work best
    - is allo more effective spread over several smaller doses
    - divided doses of allopurinol
- id: allopurinol-and-kidneys
  question: Is allopurinol safe for my kidneys?
  answer: >-
    Usually, yes. US guidance prefers allopurinol even with moderate or severe kidney disease, and
    in one trial, gradually raising the dose didn’t worsen kidney function.


    Your kidneys are tested first. If they work less well, you start lower, because serious skin
    reactions are more likely, but the dose can still be stepped up.


    Rarely, allopurinol harms the kidneys, so get advice right away for swollen legs, or bloody or
    reduced urine. If your creatinine or eGFR results change, have your doctor look for the cause.
    Drink plenty unless you have a fluid limit. For a rash or allergy signs, stop allopurinol and
    get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - kidneys
    - kidney disease
    - ckd
    - renal
    - egfr
  phrasings:
    - does allopurinol damage kidneys
    - can I take allo with ckd
    - allopurinol with stage 3 kidney disease
    - is allopurinol hard on the kidneys
    - low egfr and allopurinol
    - zyloprim in renal impairment
    - can long term allopurinol affect my kidneys
    - does allopurinol help or protect kidney function
    - creatinine is up since starting allo
    - can allopurinol cause kidney failure or stones
    - my kidney function has dropped, could it be the allopurinol
    - is it true that allo is bad for kidneys
    - kidney side effects of allopurinol
    - does allo put a strain on the kidneys
    - will years of allopurinol wear out my kidneys
    - creatinine went up since starting allo
    - can allopurinol lead to kidney failure
    - does allopurinol protect kidney function
    - is allo ok with a low egfr
    - allopurinol with stage 3 ckd
    - is renal damage a risk of zyloric
    - I have one kidney, is allopurinol ok
    - is allopurinol bad for the kidneys
    - my kidney function has dropped, should allopurinol be stopped
    - can allo cause kidney stones
    - does allopurinol raise creatinine
    - doctor won't increase allo because of my kidneys
    - effect of allopurinol on renal function
    - can kidney patients take allopurinol
- id: allopurinol-drowsiness
  question: Can allopurinol make me sleepy or dizzy?
  answer: >-
    Yes, some people feel sleepy or dizzy on allopurinol, although most have no side effects. Don’t
    drive until you know how it affects you, or while you feel that way. If it happens, see your
    doctor soon, since another medicine may suit you better.


    Unusual tiredness needs advice right away, especially with yellow skin, bruising or reduced
    urine, since allopurinol can rarely affect the liver, blood or kidneys. Feeling flu-like is
    urgent too. If you have that, a fever, a rash or signs of an allergy, stop allopurinol and get
    medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - sleepy
    - drowsy
    - dizzy
    - tired
    - drive
  phrasings:
    - allopurinol making me tired
    - feel drowsy since starting allo
    - can I drive on allopurinol
    - dizziness from allopurinol
    - does zyloprim cause fatigue
    - lightheaded and groggy on allopurinol
    - brain fog and feeling sluggish on allo
    - is tiredness a side effect of allopurinol
    - tired all the time since starting allo
    - does allopurinol cause fatigue
    - zyloric makes me drowsy
- id: allopurinol-upset-stomach
  question: Can allopurinol upset my stomach?
  answer: >-
    Yes, nausea and diarrhea are among its more common side effects. For nausea, it helps to take
    allopurinol after food, eat small, plain meals and sip water often. Tell your doctor or
    pharmacist if the problem lasts or is severe, since another medicine may suit you better.


    If you take colchicine too, stop that and get advice right away for vomiting or diarrhea. Yellow
    skin or eyes, or reduced urine, are also urgent. If you also have a rash, a fever or signs of an
    allergy, stop allopurinol and get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - upset stomach
    - nausea
    - diarrhea
    - indigestion
    - queasy
  phrasings:
    - allopurinol makes me nauseous
    - queasy after taking allo
    - does allopurinol cause diarrhea
    - tummy trouble since starting zyloric
    - indigestion with allopurinol
    - allopurinol bloating and gas
    - loose stools on allopurinol
    - stomach pain from allo
    - is diarrhea or constipation a side effect of allopurinol
    - allo gives me loose stools
    - nausea after taking allopurinol
    - can allopurinol cause heartburn or bloating
    - gastric trouble with zyloric
- id: allopurinol-other-symptoms
  question: Could allopurinol cause weight gain, hair loss or other changes?
  answer: >-
    I can’t tell whether allopurinol is behind a change like that, so ask your doctor or pharmacist.
    Its side effects include nausea, diarrhea, sleepiness, headaches and changed taste, but that is
    not a full list. Note when your symptom began and when any medicine changed. If allopurinol is
    the cause, there are other medicines.


    Get advice right away for unplanned weight loss, unusual thirst or tiredness, or blurred vision.
    Do the same for yellow skin or eyes, unusual bruising, swollen legs, or bloody or reduced urine.
    A rash or any sign of an allergy can’t wait. Stop allopurinol and get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - weight gain
    - hair loss
    - erectile dysfunction
    - libido
    - headache
  phrasings:
    - does allopurinol make you gain weight
    - hair falling out since allo
    - allopurinol and erectile dysfunction
    - does allopurinol affect sex drive
    - headaches since I began allopurinol
    - could this new symptom be from allopurinol
    - does allopurinol cause muscle aches or leg cramps
    - can allo affect mood or cause anxiety
    - strange taste or dry mouth from allopurinol
    - blurry vision or eye problems on allopurinol
    - urinating more often on allopurinol
    - can allopurinol affect blood pressure or blood sugar
    - can't sleep since starting allopurinol
    - does allopurinol cause memory loss or ringing ears
    - can allopurinol cause weight loss
    - cough or sweating from allo
    - can allopurinol cause swollen ankles or legs
    - does allo raise blood sugar
    - does allopurinol cause impotence
    - is hair loss a side effect of allopurinol
    - is weight gain a side effect of allo
    - can allopurinol cause depression
    - numbness or tingling since starting allopurinol
    - is back pain or stiffness a side effect of allopurinol
    - does allopurinol make you sensitive to the sun
    - could allopurinol be causing my leg pain
    - loss of appetite since allopurinol
    - muscle twitching on allopurinol
    - dry skin or dry eyes since going on allo
    - could the allopurinol be to blame for this
    - can allopurinol raise blood pressure
    - allopurinol and heart palpitations
    - getting colds more often on allopurinol
    - sore muscles and weakness while on allo
    - allopurinol and insomnia
    - my urine smells or looks different on allopurinol
    - allopurinol and headaches
    - allopurinol and fertility
    - could allo be behind my headaches
    - anybody get muscle aches from allopurinol
    - odd taste in my mouth since allopurinol
    - does allopurinol lower sex drive or testosterone
    - can allo cause anxiety or low mood
    - trouble sleeping since I began allopurinol
    - ringing in ears on allopurinol
    - peeing more since starting allo
    - can allopurinol affect eyesight
    - my hair is thinning since I went on allopurinol
    - have put on weight with allo, is that the drug
    - can allopurinol cause erection problems
    - brain fog on allopurinol
    - does allo give you cramps
    - can allopurinol raise blood pressure or sugar
    - dry mouth and thirst from allopurinol
- id: tests-before-allopurinol
  question: Which tests do I need before starting allopurinol?
  answer: >-
    The US label asks for a uric acid test, a blood count, and liver and kidney tests. These give
    your doctor a starting point, and weaker kidneys mean a smaller first dose.


    If you are of Southeast Asian or African descent, ask about the gene test for severe skin
    reactions too. Before you start, mention any pregnancy, past reaction or other medicines,
    especially azathioprine or mercaptopurine.


    After that, uric acid is often tested monthly to guide each dose step, then yearly once you are
    at your goal. Ask how often your liver and kidney tests should be repeated.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - before starting
    - baseline
    - blood work
    - blood count
  phrasings:
    - blood work before allopurinol
    - baseline labs for starting allo
    - do they check kidneys and liver before zyloprim
    - what should be checked prior to allopurinol
    - screening needed before I begin allopurinol
    - anything I should check before going on allo
    - what needs doing before allopurinol is started
    - do I need bloods before beginning allopurinol
    - precautions before taking allopurinol
- id: allopurinol-long-term-safety
  question: Is it safe to take allopurinol for years?
  answer: >-
    For most people, yes. Allopurinol is meant for long-term use, usually for life, and most people
    have no side effects. Keeping uric acid low prevents flares and protects your joints, and the
    benefit lasts only while you take it.


    Harm to the liver, kidneys or blood cells is rare. Have uric acid tested yearly, and ask how
    often to check those too.


    Get advice right away for yellow skin or eyes, unusual bruising or reduced urine, and mention
    other changes that bother you. One rule holds however long you have taken it: for a rash or
    signs of an allergy, stop it and get medical help at once.
  lessonId: allopurinol
  keywords:
    - allopurinol
    - long-term effects
    - years
    - decades
    - prolonged
  phrasings:
    - long term effects of allopurinol
    - is allo harmful over decades
    - been on allopurinol 20 years is that ok
    - any danger in prolonged zyloprim use
    - is daily allopurinol bad for you in the long run
    - long term side effects of allopurinol
    - is it safe to take gout medicine for life
    - does taking allopurinol for many years damage the body
    - what happens if you take allopurinol for a long time
    - can I take allopurinol every day safely
    - are there risks to staying on allo forever
    - is 15 years of allopurinol doing me harm
    - is lifelong allopurinol safe
    - what does allo do to you over the long haul
    - side effects of taking allopurinol for life
    - any harm in being on allo for decades
    - what does allopurinol do to you in the long run
    - I'm 30 and worried about fifty years of allopurinol
    - long term effects of zyloric
    - is prolonged use of allopurinol bad for the body
    - risks of staying on allopurinol indefinitely
    - has anybody taken allo for 20 years without trouble
    - is daily allopurinol harmful over time
    - are there long term side effects from allopurinol
    - will lifelong allo damage my organs
    - been on allopurinol fifteen years, should I be concerned
    - what is known about taking gout tablets for decades
    - does allopurinol shorten your life
    - is it ok to take allopurinol every day
