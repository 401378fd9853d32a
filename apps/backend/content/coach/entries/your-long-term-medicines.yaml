- id: what-allopurinol-does
  question: What is allopurinol and how does it work?
  phrasings:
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
    - is generic allopurinol the same as the brand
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
  keywords:
    - allopurinol
    - zyloprim
    - zyloric
    - xanthine oxidase
    - purpose
  answer: >-
    Allopurinol is a daily medicine that lowers uric acid. It blocks xanthine oxidase, the enzyme
    that your body uses to make uric acid. When your level stays low enough, crystals in the joints
    slowly dissolve, which prevents flares over time. The level should start to fall within weeks,
    but crystals take much longer to clear. Allopurinol is sold as Zyloprim and Zyloric too. It is
    not a painkiller, so you still need a separate plan for flares. If you ever get a rash or signs
    of an allergy, stop it and get medical help at once.
  lessonId: allopurinol

- id: allopurinol-side-effects
  question: What are the side effects of allopurinol?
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
    - what does allopurinol do to your body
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
  keywords:
    - allopurinol
    - side effects
    - adverse effects
    - risks
    - safe
  answer: >-
    Most people have none. The most common on the US label are a rash, nausea, diarrhea and changes
    in liver tests. Some people feel sleepy or dizzy, and flares may increase for a while after you
    start. The one to act on is a rash, because rarely it is the start of a severe reaction. For any
    rash or sign of an allergy, stop allopurinol and get medical help at once. Tell your doctor or
    pharmacist about any other change that bothers you. If allopurinol doesn’t suit you, there are
    other medicines that lower uric acid.
  lessonId: allopurinol

- id: allopurinol-dose-steps
  question: How is my allopurinol dose decided?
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
  keywords:
    - allopurinol
    - dose
    - dosage
    - how much
    - mg
    - maximum
  answer: >-
    Your doctor finds your dose in steps, guided by blood tests, so I can’t give you a number. No
    single dose is right for everyone. Yours starts low, and lower still if your kidneys work less
    well. Your uric acid is then tested, often monthly, and the dose is raised until you reach the
    goal that you and your doctor agreed on. Don’t raise it yourself, because going too fast adds to
    the risk of a serious skin reaction. For a rash or signs of an allergy, stop it and get medical
    help at once.
  lessonId: allopurinol

- id: allopurinol-dose-increase
  question: Why does my doctor keep raising my allopurinol?
  phrasings:
    - why was my allopurinol increased
    - doc upped my allo, is my gout worse
    - why start allopurinol low and go slow
    - can I increase allopurinol myself
    - what is titration of allopurinol
    - gp doubled my allopurinol, should I worry
    - how quickly can the allopurinol dose be increased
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
    - would more allopurinol clear the crystals faster
    - why start on a low dose
    - would a higher dose of allo bring my uric acid down faster
    - doctor wants to up my allopurinol again, why
    - is 600 mg of allopurinol a lot
    - how high can the allopurinol dose go
    - is it safe to go beyond 300 on allo
    - does the body build a tolerance to allopurinol so you need more
    - anybody on 800 mg allopurinol
    - my allo has been doubled though I feel fine
    - top dose of zyloric
    - worried about taking a high dose of allopurinol
    - will I need more allopurinol as I get older
    - what is the maximum daily allopurinol
    - now up to 500 mg allo and it seems a lot, is that normal
    - why increase allopurinol when I have no attacks
    - are large doses of allopurinol dangerous
    - rheumatologist keeps stepping up my allo, is that right
    - do some people need 900 mg allopurinol
    - what happens when the allopurinol dose goes up
  keywords:
    - allopurinol
    - increase
    - raise
    - titration
    - higher dose
    - start low
  answer: >-
    Raising the dose in steps is the normal plan. It doesn’t mean that your gout is getting worse.
    Allopurinol starts low on purpose, and your doctor steps it up until blood tests show that you
    have reached your agreed goal. There is no single right dose. Yours depends on those tests,
    which are often monthly, and on how well your kidneys work. Leave the timing to your doctor,
    because raising it too fast adds to the risk of a serious skin reaction. If a rash appears, stop
    it and get medical help at once.
  lessonId: allopurinol

- id: allopurinol-time-to-work
  question: How long does allopurinol take to work?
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
    - how soon does febuxostat start lowering urate
    - does it take a while for allopurinol to build up
    - time needed for allopurinol to reach full effect
    - started allopurinol ten days ago and feel no different
    - how long before allo kicks in
    - when does allopurinol begin to lower uric acid
    - how many weeks does zyloprim need to get into your system
    - how quickly will uloric work
    - how much will my level drop after a month of allopurinol
    - how do I know allopurinol is working
    - would four weeks of 300 mg allo show up in my blood test
    - how long until 200 mg allopurinol lowers my ua
  keywords:
    - allopurinol
    - take to work
    - kick in
    - how quickly
    - start working
    - results
  answer: >-
    Your uric acid should start to fall within a few weeks, but flares take much longer to stop. Old
    crystals need time to dissolve, and flares may even increase at first. The charity Versus
    Arthritis says that they usually stop within a year if the level is low enough. For some people
    it takes longer. Blood tests, often monthly at first, show whether allopurinol is working and
    whether the dose needs to go up. Keep taking it meanwhile, unless you get a rash or signs of an
    allergy. Then stop it and get medical help at once.
  lessonId: allopurinol

- id: allopurinol-time-of-day
  question: What time of day should I take allopurinol?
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
    - can I crush or split allopurinol tablets
    - what is the best way to take allopurinol
    - can I take allopurinol twice a day
    - does it matter when I take allo
    - is it ok to take allopurinol before bed
    - allopurinol with breakfast or dinner
    - can I take my whole allopurinol dose at once
    - can I break an allopurinol tablet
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
    - can allopurinol tablets be crushed or cut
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
  keywords:
    - allopurinol
    - morning
    - bedtime
    - time of day
    - with food
    - empty stomach
    - after meals
  answer: >-
    Choose a time that you can stick to every day. Most people take allopurinol once a day after a
    meal, so after breakfast or after dinner can both work. Follow your own label if it says something
    different. Drink plenty of fluids through the day, unless you have been told to limit them. If
    you forget a dose, never take two to catch up.
  lessonId: allopurinol

- id: allopurinol-and-kidneys
  question: Is allopurinol safe for my kidneys?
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
  keywords:
    - allopurinol
    - kidneys
    - kidney disease
    - ckd
    - renal
    - egfr
  answer: >-
    Allopurinol can be used with kidney disease. In fact, the American College of Rheumatology strongly
    prefers it as the first choice, even when kidney disease is moderate or severe. Your kidneys are
    tested before you start. If they work less well, your doctor begins with a smaller dose and raises
    it in steps, guided by blood tests. Ask what your own kidney results mean for the plan.
  lessonId: allopurinol

- id: allopurinol-drowsiness
  question: Can allopurinol make me sleepy or dizzy?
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
  keywords:
    - allopurinol
    - sleepy
    - drowsy
    - dizzy
    - tired
    - drive
  answer: >-
    Yes, some people feel sleepy or dizzy on allopurinol, although most have no side effects. Wait
    until you know how it affects you before you drive. Tell your doctor or pharmacist if it
    continues or bothers you. Feeling flu-like is different. If you have that, a fever, a rash or
    signs of an allergy, stop allopurinol and get medical help at once.
  lessonId: allopurinol

- id: allopurinol-upset-stomach
  question: Can allopurinol upset my stomach?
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
  keywords:
    - allopurinol
    - upset stomach
    - nausea
    - diarrhea
    - indigestion
    - queasy
  answer: >-
    Yes, nausea and diarrhea are among its more common side effects. Most people take allopurinol
    after a meal, so try that if you don’t already. Tell your doctor or pharmacist if the problem
    lasts or is severe, and mention any flare medicine that you take too. If you also have a rash, a
    fever or signs of an allergy, stop allopurinol and get medical help at once.
  lessonId: allopurinol

- id: allopurinol-other-symptoms
  question: Could allopurinol cause weight gain, hair loss or other changes?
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
    - does allopurinol affect male fertility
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
    - does allopurinol affect sperm or male fertility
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
  keywords:
    - allopurinol
    - weight gain
    - hair loss
    - erectile dysfunction
    - libido
    - headache
  answer: >-
    I can’t tell whether allopurinol is behind a change like that, so ask your doctor or pharmacist.
    Its most common side effects are a rash, nausea, diarrhea and changes in liver tests. Note when
    your symptom began and when any of your medicines changed, and take those dates along. A rash or
    any sign of an allergy can’t wait. Stop allopurinol and get medical help at once.
  lessonId: allopurinol

- id: tests-before-allopurinol
  question: Which tests do I need before starting allopurinol?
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
  keywords:
    - allopurinol
    - before starting
    - baseline
    - blood work
    - blood count
  answer: >-
    The US label asks for a uric acid test, a blood count, and liver and kidney tests. These give
    your doctor a starting point and help set your first dose. After that, uric acid is tested again,
    often monthly, while the dose is stepped up. Also ask whether the gene test for severe skin reactions
    fits your family background, and have your other medicines checked.
  lessonId: allopurinol

- id: allopurinol-long-term-safety
  question: Is it safe to take allopurinol for years?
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
  keywords:
    - allopurinol
    - long-term effects
    - years
    - decades
    - prolonged
  answer: >-
    Allopurinol is meant for long-term use, and treatment usually goes on for life. Most people have
    no side effects, and keeping uric acid low prevents flares and protects your joints. Ask your
    doctor how often you need blood tests, and mention any change that bothers you. One rule holds
    however long you have taken it. If you get a rash or signs of an allergy, stop it and get
    medical help at once.
  lessonId: allopurinol

- id: allopurinol-rash-action
  question: What should I do if I get a rash on allopurinol?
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
  keywords:
    - allopurinol
    - rash
    - itchy
    - hives
    - spots
    - skin
  answer: >-
    Stop taking allopurinol and get medical help at once, even if the rash looks mild. Rarely, a
    rash is the start of a severe reaction that can be fatal, and you can’t tell at home. Call your
    local emergency number if it is painful, spreading or blistering. Do the same for trouble
    breathing, or a swollen face, lips or tongue. Say that you take allopurinol, and don’t start it
    again on your own. Even without a rash, stop it and get help at once for a fever, sore throat,
    mouth sores or red eyes.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: allopurinol-allergy-signs
  question: What are the signs of an allergic reaction to allopurinol?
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
  keywords:
    - allopurinol
    - allergic
    - hypersensitivity
    - stevens-johnson
    - mouth sores
    - flu-like
  answer: >-
    Watch for a new rash, fever, sore throat, a flu-like feeling, mouth sores, or red or gritty eyes.
    They may not all come together. If you notice any of them, stop allopurinol and get medical help
    at once. They can be the start of a rare, severe reaction such as Stevens-Johnson syndrome or
    DRESS. Call your local emergency number for a painful, spreading or blistering rash, trouble breathing,
    a tight throat, or a swollen face, lips or tongue.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: allopurinol-reaction-risk
  question: How likely is a severe reaction to allopurinol?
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
  keywords:
    - allopurinol
    - severe reaction
    - how common
    - chances
    - rare
    - odds
  answer: >-
    It is rare. Severe skin reactions affect about 5 in every 10,000 people who take allopurinol.
    Most start in the first two or three months, or after a dose is raised too fast. A gene variant
    called HLA-B*58:01 raises the risk. Early signs include any new rash, a fever, a sore throat,
    mouth sores and red eyes. These reactions can be fatal, so follow one rule however long you have
    been taking it. At the first rash or sign of an allergy, stop it and get medical help at once.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: allopurinol-gene-test
  question: Do I need the gene test before taking allopurinol?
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
  keywords:
    - gene test
    - hla
    - hla-b5801
    - ancestry
    - asian
    - african american
    - allopurinol
  answer: >-
    It depends on your family background. The HLA-B*58:01 variant raises the risk of a severe
    reaction to allopurinol. The American College of Rheumatology suggests testing first for African
    American people and those of Southeast Asian descent, such as Han Chinese, Korean or Thai. It
    doesn’t suggest routine testing for others. The variant is also more common with Native Hawaiian
    or Pacific Islander roots. Tell your doctor about your background, and ask whether the test fits
    you.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: gene-test-result
  question: What does my HLA-B*58:01 result mean?
  phrasings:
    - tested positive for hla b5801
    - gene test negative so am I safe on allopurinol
    - I carry the allopurinol gene what now
    - can I still react if hla test was negative
    - hla positive can I take allo
  keywords:
    - hla
    - positive
    - negative
    - carrier
    - gene test result
  answer: >-
    A positive result means that you have a higher risk of a severe reaction to allopurinol. Talk
    with your doctor about other options before you take it, or call today if you already do. A negative
    result means that your risk is lower, but not zero. People without the variant can still react.
    Whatever your result, stop allopurinol and get medical help at once for a rash or signs of an
    allergy.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: allopurinol-interactions
  question: Which medicines interact with allopurinol?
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
  keywords:
    - allopurinol
    - interactions
    - warfarin
    - amoxicillin
    - ace inhibitor
    - clash
  answer: >-
    The most serious clashes are with azathioprine and mercaptopurine. Allopurinol sharply increases
    the harm that they can do to blood cells. Other medicines that can interact include warfarin,
    water pills, blood pressure pills called ACE inhibitors, and antibiotics such as amoxicillin.
    This is not a full list. Ask a pharmacist to check all that you take, and check again whenever
    something is added.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: allopurinol-and-liver
  question: Can allopurinol affect my liver or blood?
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
  keywords:
    - allopurinol
    - liver
    - jaundice
    - yellow
    - bruising
    - liver enzymes
  answer: >-
    It can, so a few signs need medical advice right away. They are yellow eyes or skin, bruises
    that you can’t explain, bleeding gums, and a fever with a sore throat or swollen glands. Take no
    more until you have had that advice. If you have liver disease or an abnormal liver test, talk
    it over with your doctor. For a rash or signs of an allergy, stop allopurinol and get medical
    help at once.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: allopurinol-after-rash
  question: Can I go back on allopurinol after a rash?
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
  keywords:
    - allopurinol
    - restart
    - after rash
    - try again
    - rechallenge
  answer: >-
    Not on your own, even if the rash has faded. The US label says to stop allopurinol for good
    after a rash, which can be the first sign of a severe reaction. If no doctor has checked it yet,
    get medical help now. Tell every prescriber about the reaction, even if it was years ago. There
    are other ways to lower uric acid, and your doctor can help you choose one.
  lessonId: allopurinol-safety-rashes-and-the-gene-test

- id: what-febuxostat-does
  question: What is febuxostat?
  phrasings:
    - what is uloric for
    - tell me about adenuric
    - how does febuxostat work
    - doctor prescribed febuxostat what does it do
    - who should take uloric
    - febuxostat for gout
    - should I try febuxostat
    - is uloric any good
    - does febuxostat work well for lowering uric acid
    - febuxostat 40 mg uses
    - how does uloric work
    - been prescribed adenuric, what is it
    - anybody tried febuxostat
    - uloric for gout
    - does febuxostat cut production of uric acid or help excrete it
    - experiences with adenuric
    - information on febuxostat tablets
    - what is feburic used for
    - how effective is febuxostat
    - what other names is febuxostat sold under
    - febuxostat brands
    - is adenuric the same as uloric
  keywords:
    - febuxostat
    - uloric
    - adenuric
    - purpose
  answer: >-
    Febuxostat, sold as Uloric and Adenuric, is a daily pill that lowers uric acid. It blocks the
    same enzyme as allopurinol, so your body makes less uric acid and flares become rarer over time.
    Flares often increase at first, and a blood test can show after two weeks whether your level is
    coming down. Febuxostat doesn’t treat the pain of a flare. In the US, it is kept for people who
    can’t use allopurinol or didn’t get enough benefit from it. Tell your doctor about any heart
    trouble before you start.
  lessonId: febuxostat

- id: febuxostat-or-allopurinol
  question: Which is better, febuxostat or allopurinol?
  phrasings:
    - uloric vs allopurinol
    - difference between allo and febuxostat
    - should I switch from allopurinol to adenuric
    - is febuxostat stronger than allopurinol
    - compare zyloprim and uloric
    - is febuxostat safer than allopurinol
    - does febuxostat have fewer side effects than allopurinol
    - allopurinol or febuxostat
    - why would I get febuxostat instead of allopurinol
    - is uloric more effective than allopurinol
    - changing from febuxostat to allopurinol
    - allo isn't doing enough, would uloric be better
    - how do febuxostat and allopurinol compare
    - febuxostat vs allopurinol for gout
    - uloric versus allo
    - thinking of swapping allopurinol for febuxostat
    - is adenuric stronger than zyloric
    - what advantage has uloric over allopurinol
    - how do febuxostat and allopurinol differ
    - changing from uloric back to allo
    - which has fewer side effects, allopurinol or uloric
    - why would a doctor choose febuxostat rather than allopurinol
    - should I ask for uloric in place of allo
    - is febuxostat more effective than allopurinol
    - which is the safer of allo and adenuric
    - my doctor wants to move me from allopurinol to febuxostat, is it a good idea
    - is uloric worth it compared with allo
    - allopurinol or febuxostat, which should I choose
    - does febuxostat lower urate more than allopurinol
    - are uloric and allopurinol the same kind of drug
    - how do I switch from allo to adenuric
  keywords:
    - febuxostat
    - allopurinol
    - versus
    - better
    - difference
    - switch
  answer: >-
    Neither is best for everyone, but allopurinol usually comes first. Both cut the amount of uric
    acid that you make. In the US, febuxostat is kept for people who can’t use allopurinol or don’t
    get enough benefit from it. In the UK, NICE allows either one first, but picks allopurinol for
    people with major heart or artery disease. One large trial found more heart-related deaths with
    febuxostat, and another did not. Weigh the choice with your doctor. With either one, a rash or
    signs of an allergy mean stopping it and getting medical help at once.
  lessonId: febuxostat

- id: febuxostat-and-heart
  question: Is febuxostat safe for my heart?
  phrasings:
    - uloric black box warning
    - does febuxostat cause heart attacks
    - adenuric with heart disease
    - cardiovascular risk of febuxostat
    - CARES and FAST trials
    - I have a stent can I take uloric
    - is uloric linked to a higher risk of death
    - worried about the heart warning on febuxostat
    - I have a stent, is adenuric safe
    - cardiovascular risk with febuxostat
    - read that uloric raises the risk of death, should I stop
  keywords:
    - febuxostat
    - heart
    - boxed warning
    - black box
    - cardiovascular
    - death
  answer: >-
    The evidence is mixed. In the CARES trial, in people with heart or artery disease, heart-related
    deaths were more common with febuxostat than allopurinol: about 43 versus 32 per 1,000. The US
    label carries a boxed warning about this. A second large trial, FAST, found no extra deaths. The
    American College of Rheumatology suggests switching medicine, where possible, if you have heart
    or artery disease, so go over your history with your doctor. Call your local emergency number
    for chest pain, trouble breathing or signs of a stroke.
  lessonId: febuxostat

- id: febuxostat-side-effects
  question: What are the side effects of febuxostat?
  phrasings:
    - uloric side effects
    - is febuxostat bad for the liver
    - nausea on adenuric
    - rash from febuxostat
    - is febuxostat safe
    - risks of taking uloric long term
    - does febuxostat cause tiredness, headache or joint pain
    - is uloric dangerous
    - problems with febuxostat
    - side effects of febuxostat 40 mg
    - is febuxostat safe to take long term
    - can febuxostat cause weight gain or hair loss
    - just been put on adenuric, what should I look out for
    - back pain or muscle aches on febuxostat
    - could uloric be causing these symptoms
    - dizzy and tired since starting adenuric
    - stomach trouble on febuxostat
    - problems since starting uloric
    - does adenuric harm the liver
    - feeling unwell on febuxostat
    - what are the risks of uloric
    - can febuxostat cause aches or tiredness
    - bad reaction to adenuric
    - what to watch for on uloric
  keywords:
    - febuxostat
    - side effects
    - liver
    - nausea
    - rash
    - risks
  answer: >-
    The most common ones on the US label are nausea, joint pain, a rash and changes in liver tests.
    Flares often increase at first. It also carries warnings about heart-related death, liver injury
    and serious skin reactions. For a rash or signs of an allergy, stop it and get medical help at
    once. Yellow eyes or skin, or dark urine, need advice right away. For chest pain or signs of a
    stroke, call your local emergency number.
  lessonId: febuxostat

- id: taking-febuxostat
  question: How should I take febuxostat?
  phrasings:
    - febuxostat with or without food
    - how much uloric do I take
    - best time of day for adenuric
    - febuxostat dosage
    - is 80mg febuxostat too much
    - uloric morning or night
    - febuxostat 40 mg or 80 mg
    - what dose of febuxostat is best
    - how to take uloric to get the best result
    - uloric 40 or 80
    - usual dose of febuxostat
    - can I halve my adenuric tablet
    - febuxostat morning or night
    - does uloric need to be taken with food
    - is 120 mg febuxostat too much
    - febuxostat every other day
  keywords:
    - febuxostat
    - dose
    - with food
    - time of day
    - how to take
  answer: >-
    Take it each day as your prescription says, with or without food. Your doctor sets the dose, and
    blood tests show whether it is bringing your uric acid down. Flares often increase at first, so
    you may get a second medicine for a while. Never take febuxostat with azathioprine or mercaptopurine.
    If you get a rash or signs of an allergy, stop it and get medical help at once.
  lessonId: febuxostat

- id: allopurinol-alternatives
  question: What can I take if I can't tolerate allopurinol?
  phrasings:
    - alternatives to allopurinol
    - allergic to allo what else is there
    - substitute for zyloprim
    - allopurinol doesn't agree with me, other options
    - what other drugs lower uric acid
    - replacement for allopurinol
    - I have an allopurinol allergy so what can I take
    - can't take allopurinol or uloric
    - is there anything better than allopurinol
    - had side effects on allo, what other medicine is there
    - alternative to febuxostat
    - what can I use in place of allopurinol
    - had to stop allopurinol, what are my options
    - can I switch to a different gout medication
    - allo gave me a rash so I stopped, which other drugs could I take
    - what gout medicines are there other than allopurinol
    - is there a safer drug than allopurinol
    - what else can prevent gout if allopurinol doesn't suit me
    - what do people take if they're allergic to allopurinol
    - allopurinol makes me sick, what can I take instead
    - any other medicine to lower uric acid apart from allo
    - what if I can't take either allopurinol or febuxostat
    - was taken off allopurinol, what are my other choices
    - anything other than allopurinol or febuxostat
    - what is the next treatment after allopurinol
    - allergic to allopurinol and can't have uloric, any other ideas
    - can I take febuxostat if I'm allergic to allopurinol
    - can't tolerate allo, what's next
    - what is prescribed when someone is allergic to allopurinol
    - allo didn't suit me so what else can lower my level
    - is there another tablet that does the same job as allopurinol
    - reacted badly to zyloprim, what's the second choice
    - doctor says no more allopurinol because of my kidneys or liver, what now
    - is allopurinol the only option
    - want to change from allopurinol to something else
    - what are the options for people who can't have allo
    - allopurinol affected my liver, how else can I lower uric acid
    - allergic to allopurinol, how do I get my uric acid down
    - what can replace febuxostat if it gives me side effects
    - other drugs like allopurinol
    - allergic to allopurinol, what now
    - is there another drug that does the same as allo
    - had to come off allopurinol, what are my choices
    - anything besides allopurinol to bring down uric acid
    - allo doesn't suit me, what next
    - what replaces allopurinol if you react to it
    - neither allopurinol nor uloric agrees with me
    - second line drugs after allopurinol
    - is there something better than allopurinol
    - other preventive gout drugs apart from zyloprim
    - allopurinol gave me a rash so what can I take instead
    - substitutes for allopurinol
    - I can't take allo because of side effects, is there another medicine
    - what are the options if allopurinol is not possible
    - alternative to zyloric for uric acid
    - intolerant of allopurinol
  keywords:
    - alternative
    - instead of allopurinol
    - substitute
    - intolerant
    - other options
    - replacement
  answer: >-
    There are several options. Febuxostat also cuts the amount of uric acid that you make, though
    your heart history matters with it. Probenecid and benzbromarone help the kidneys clear more,
    but aren’t advised with kidney stones or more advanced kidney disease. Pegloticase is an
    infusion kept for severe gout when other treatments have failed. Tell your doctor exactly what
    happened with allopurinol, above all if it was a rash, because febuxostat can cause serious skin
    reactions too. Being unable to use a treatment is a fair reason to ask for a rheumatologist.
  lessonId: when-the-first-medicine-is-not-enough

- id: uric-acid-still-high
  question: Why is my uric acid still high on medicine?
  phrasings:
    - allopurinol isn't lowering my uric acid
    - UA won't come down despite tablets
    - still above target after 6 months of allo
    - allopurinol not working
    - levels stuck even on febuxostat
    - can't reach my urate goal
    - uric acid went up even on allopurinol
    - on 300 mg and my level is still 7
    - my level isn't dropping with medication
    - febuxostat isn't working
    - can allopurinol stop working after years
    - uric acid stuck at 7 after a year on allopurinol, what next
    - why is my level still high after 3 months on allopurinol
    - what if allopurinol doesn't work
    - maximum dose and still not at target
    - uric acid is not reducing even after taking medicine
    - uric acid is above target, should my dose be increased
    - why can't I get my uric acid below 6
    - my uric acid is still 8 on treatment
    - been on the tablets for months and the number has hardly moved
    - allo only got me down to 6.8
    - is there such a thing as allopurinol resistance
    - a year on the tablets and my number won't go under 7
    - uric acid rising although my allo was increased
    - level went up after starting allopurinol
    - my uric acid is 8 after taking febuxostat, what now
    - what does uncontrolled gout mean
    - sudden rise in uric acid while on allo
    - six months of allopurinol and my level has hardly moved
    - urate went up even though I take allo daily
    - allopurinol is not bringing my numbers down
    - stuck at 7 on 300 mg allopurinol
    - can allopurinol stop working
    - can't get under 6 on febuxostat
    - why would uric acid rise on treatment
    - does allo fail in some people
    - taking my tablets but the blood test is no better
    - not reaching target on allopurinol
    - taking zyloric daily but uric acid is 8.2, why
    - my level won't come down despite allopurinol and dieting
    - what if allopurinol doesn't lower my uric acid enough
    - allo doesn't seem to be working on my numbers
    - uric acid higher now than before I began the medicine
    - febuxostat 40 and urate remains above target, what next
  keywords:
    - still high
    - not working
    - not lowering
    - won't come down
    - stuck
    - above goal
  answer: >-
    Often the dose just hasn’t been stepped up yet. Treatment starts low on purpose, and reaching a
    goal takes weeks to months. Missed doses can play a part, and so can medicines such as water
    pills. A change in your kidneys can also raise the level. Ask your doctor to go through these
    with you. The next step may be a higher dose, a different pill or a second one. Don’t add extra
    pills yourself. If treatment still isn’t working, it is fair to ask for a rheumatologist.
  lessonId: when-the-first-medicine-is-not-enough

- id: flares-despite-treatment
  question: Why do I still get flares after a long time on allopurinol?
  phrasings:
    - on allo two years and still getting attacks
    - gout keeps coming back despite allopurinol
    - breakthrough flares on medication
    - take my tablets every day and still get gout
    - years on febuxostat and the flares continue
    - can you get an attack while on allopurinol
    - taking allo faithfully and had another flare
    - why am I still having gout on febuxostat
    - still in pain after a year of allopurinol
    - is allopurinol failing if I still flare
    - on allopurinol 300 for 5 years and suddenly had an attack, why
    - taking allopurinol but still getting gout
    - why do I get gout even though I take my medicine
    - 9 months on allo and still flaring
    - allopurinol isn't stopping my attacks
    - why do I have gout pain after 8 months of allopurinol
    - I take febuxostat but I'm still having attacks
    - is it normal to still have flares a year into treatment
    - my gout is not controlled on allopurinol
    - what do I do if I keep getting attacks on allopurinol
    - I never miss my allopurinol and I've had three attacks this year
    - years on allopurinol and the gout has come back
    - why isn't my medication preventing attacks
    - another attack even though I take allo every day
    - has my allopurinol stopped working, I'm getting flares again
    - a flare after a year of allopurinol treatment
    - gout attack while on allopurinol
    - toe still aches despite allo
    - why am I still getting attacks
    - two years on allo and attacks keep coming
    - why am I having gout when I take allopurinol every day
    - can you still have an attack while on allopurinol
    - been on uloric for ages and just flared
    - on medication yet I get gout every month
    - allopurinol hasn't stopped my gout
    - breakthrough attacks on allo
    - gout came back although I never miss a tablet
    - is it usual to flare after years of treatment
    - I have taken allopurinol for ten years and suddenly had an attack
    - why do I keep flaring even though I am on medication
    - my husband takes allo religiously and still gets gout
    - does anybody still get flares on febuxostat
    - eighteen months of allopurinol and I still get bouts
  keywords:
    - still flaring
    - despite allopurinol
    - breakthrough
    - still getting attacks
  answer: >-
    There are two likely reasons, and a blood test helps tell them apart. Your uric acid may still
    be too high, perhaps because the dose was never stepped up. Or your level may be fine, and old
    crystals need more time. They can stay in a joint for months or years. Ask your doctor for a review.
    Keep taking your medicine meanwhile, unless you get a rash or signs of an allergy. Then stop it
    and get medical help at once.
  lessonId: when-the-first-medicine-is-not-enough

- id: what-probenecid-does
  question: What is probenecid?
  phrasings:
    - how does probenecid work
    - what are uricosurics
    - tell me about benzbromarone
    - is there a pill that makes you pee out uric acid
    - probenecid vs allopurinol
    - benemid for gout
    - is probenecid as good as allopurinol
    - doctor mentioned probenecid, what does it do
    - who is probenecid for
    - how do uricosuric drugs work
    - anybody on probenecid
    - is there a drug that makes you excrete more uric acid
    - benzbromarone for gout
    - probenecid compared with allopurinol
    - would probenecid suit an under excreter
    - who is probenecid meant for
    - is probenecid as good as allo or uloric
    - how is probenecid taken
  keywords:
    - probenecid
    - uricosuric
    - benzbromarone
    - benemid
  answer: >-
    Probenecid is a pill that helps your kidneys send more uric acid out in urine. Drugs of this
    kind are called uricosurics, and benzbromarone is another. European guidelines use them, alone
    or with allopurinol, when allopurinol is not enough. They don’t suit everyone. US guidance
    advises against them with kidney stones, or kidney disease at stage 3 or worse. People who take
    them need to stay well hydrated.
  lessonId: when-the-first-medicine-is-not-enough

- id: probenecid-precautions
  question: What should I watch out for with probenecid?
  phrasings:
    - probenecid side effects
    - does probenecid cause kidney stones
    - probenecid and aspirin
    - who shouldn't take probenecid
    - probenecid with methotrexate
    - is probenecid safe with ckd
    - do I need to drink more water on probenecid
    - how should probenecid be taken
    - who should not take probenecid
    - what interacts with probenecid
  keywords:
    - probenecid
    - precautions
    - side effects
    - methotrexate
    - interactions
    - stones
  answer: >-
    The main concerns are your kidneys and your other medicines. The American College of Rheumatology
    advises against probenecid if you have kidney stones, or kidney disease at stage 3 or worse. You
    need to stay well hydrated on it. It raises methotrexate levels, and aspirin works against it.
    Ask a pharmacist to check your list and go over side effects. For a rash or signs of an allergy,
    stop it and get medical help at once.
  lessonId: when-the-first-medicine-is-not-enough

- id: pegloticase-infusion
  question: What is pegloticase (Krystexxa)?
  phrasings:
    - krystexxa infusions
    - is there an IV treatment for gout
    - who qualifies for pegloticase
    - krystexxa side effects and risks
    - drip for severe refractory gout
    - why a G6PD test before krystexxa
  keywords:
    - pegloticase
    - krystexxa
    - infusion
    - iv
    - g6pd
    - refractory
  answer: >-
    Pegloticase is a treatment for severe gout that is given through a vein. The American College
    of Rheumatology keeps it for people who still have frequent flares or lasting tophi after other
    treatments have failed. It is not a first choice. It can cause a severe allergic reaction, so
    it is given in a clinic where staff can watch you. People with an enzyme problem called G6PD deficiency
    must not have it.
  lessonId: when-the-first-medicine-is-not-enough

- id: combining-uric-acid-medicines
  question: Can two uric acid medicines be used together?
  phrasings:
    - allopurinol plus probenecid
    - can a second drug be added to allo
    - combination therapy to lower urate
    - febuxostat and allopurinol at the same time
    - add on treatment when allopurinol alone isn't enough
    - can I take probenecid with allopurinol
    - should probenecid be added
  keywords:
    - combination
    - add on
    - second drug
    - together
    - allopurinol plus probenecid
  answer: >-
    Sometimes, if your doctor prescribes it. When allopurinol is not enough, European guidelines allow
    adding a drug such as probenecid. The two work in different ways: one cuts how much uric acid
    you make, and the other helps you pass more. Febuxostat is an option to switch to, since it does
    the same job as allopurinol. Never combine them yourself. If you have been given both, check with
    your pharmacist.
  lessonId: when-the-first-medicine-is-not-enough

- id: new-treatments
  question: Are there newer treatments for gout?
  phrasings:
    - any new medication for gout
    - latest gout treatments
    - is there a breakthrough in gout research
    - clinical trials for gout
    - what new gout drugs are coming
    - any new gout drugs in the pipeline
    - latest gout research
    - are there clinical trials for gout
    - recent breakthroughs in treating gout
    - what is coming next for gout medicine
    - news on gout studies
  keywords:
    - new treatment
    - latest
    - research
    - clinical trial
  answer: >-
    A rheumatologist is the best person to ask about new drugs or trials. There are already several
    options beyond allopurinol. Febuxostat also cuts the amount of uric acid that you make.
    Probenecid and benzbromarone help the kidneys clear more. Pegloticase is an infusion that is
    kept for severe gout after other treatments have failed.
  lessonId: when-the-first-medicine-is-not-enough

- id: allopurinol-and-heart
  question: Can I take allopurinol if I have heart disease?
  phrasings:
    - is allopurinol bad for your heart
    - does allo protect the heart
    - allopurinol after a heart attack
    - zyloprim with heart failure
    - does allopurinol affect stroke risk
  keywords:
    - allopurinol heart
    - allopurinol cardiovascular
    - allopurinol stroke
  answer: >-
    Often, yes. NICE, which writes UK guidelines, picks allopurinol over febuxostat for people with
    major heart or artery disease. One large trial found fewer heart-related deaths with allopurinol
    than with febuxostat, and a second found no extra deaths with febuxostat. Those trials don’t
    show that allopurinol protects the heart. Tell your doctor about any heart trouble, and weigh
    the choice together.
  lessonId: febuxostat

- id: febuxostat-and-kidneys
  question: Is febuxostat safe for my kidneys?
  phrasings:
    - febuxostat and kidney function
    - can uloric harm the kidneys
    - adenuric with ckd
    - febuxostat with stage 3 kidney disease
    - is febuxostat hard on the kidneys
    - does febuxostat raise creatinine
    - my egfr dropped since starting febuxostat
    - renal side effects of febuxostat
    - does febuxostat protect the kidneys
    - I have one kidney. Can I take uloric?
    - febuxostat on dialysis
    - do I need kidney tests while on adenuric
    - is the febuxostat dose changed for weak kidneys
    - is febuxostat kinder to kidneys than allopurinol
    - My nephrologist wants me on febuxostat and my gfr is 35. Is that safe?
    - years of uloric and renal health
    - can febuxostat lead to kidney failure
    - feburic and kidneys
    - febuxostat renal impairment
    - why was I switched to febuxostat because of my kidneys
    - is uloric ok with low gfr
    - should I worry about my kidneys on febuxostat
    - creatinine up after three months of adenuric
    - Dad has chronic kidney disease and was just given febuxostat. Will it make that worse?
    - is febuxostat nephrotoxic
    - kidney monitoring on uloric
    - can people with poor kidney function use febuxostat
  keywords:
    - febuxostat
    - kidneys
    - renal
    - egfr
    - creatinine
  answer: >-
    Febuxostat can be used with kidney disease. The US label needs no dose change when kidney
    function is mildly or moderately reduced, and limits the dose when it is severely reduced.
    Kidney inflammation has been reported in people taking it, and I can’t say how it would affect
    your kidneys over the years. Ask your doctor how often to test them, and have any worsening
    result reviewed. For a rash or signs of an allergy, stop it and get medical help at once.
  lessonId: febuxostat

- id: febuxostat-dose
  question: How is my febuxostat dose decided?
  phrasings:
    - how much febuxostat should I be on
    - usual dose of uloric
    - adenuric starting dose
    - maximum febuxostat per day
    - febuxostat 40 or 80
    - should my uloric be increased
    - is 80 mg of febuxostat a lot
    - when do doctors go up to 120 of adenuric
    - can I begin febuxostat on a smaller amount
    - what strengths does febuxostat come in
    - I have been on the lowest uloric for two months and I'm at 6.7. Is a higher dose the next step?
    - febuxostat titration
    - can I take febuxostat every other day
    - is my febuxostat dose too high
    - febuxostat dose equal to my old allopurinol
    - why did my doctor double my febuxostat
    - lowest effective dose of febuxostat
    - My level fell to 3.4 on adenuric. Could the dose come down?
    - does body weight decide the febuxostat dose
    - stepping up febuxostat slowly
    - feburic dosage
    - will a stronger febuxostat clear the crystals sooner
    - right amount of uloric for tophi
    - do I stay on the same febuxostat dose forever
    - is a small dose of febuxostat enough
    - I'm changing over from allopurinol. What strength of febuxostat will they start me on?
    - febuxostat dosing for gout
  keywords:
    - febuxostat
    - dose
    - strength
    - increase
  answer: >-
    Your doctor sets it from your blood tests, so I can’t give you a number. You begin on a starting
    dose, and uric acid can be retested after as little as two weeks. If it is still above the goal
    that you agreed on, the dose may be raised. Strengths differ between countries, and the US label
    limits the dose in severe kidney disease. Don’t raise, lower or alternate doses yourself. For a
    rash or signs of an allergy, stop febuxostat and get medical help at once.
  lessonId: febuxostat

- id: febuxostat-time-to-work
  question: How soon will febuxostat start working?
  phrasings:
    - when does uloric kick in
    - how fast does febuxostat lower uric acid
    - weeks until adenuric works
    - how soon will I feel better on febuxostat
    - when will attacks stop on uloric
    - how do I know febuxostat is working
    - does febuxostat work right away
    - first blood test after starting febuxostat
    - febuxostat onset
    - I began adenuric ten days ago and my foot still hurts. Is it too soon to expect anything?
    - three months of febuxostat and no change in pain
    - how long before uloric clears the crystals
    - does febuxostat act faster than allopurinol
    - what should I expect in the first month of febuxostat
    - timeline for febuxostat
    - how long should I give uloric before judging it
    - when will my level drop on feburic
    - My urate halved in a month on febuxostat. How much longer until the flares ease off?
    - time to see results with febuxostat
    - will febuxostat help this week
    - how many days for febuxostat to take effect
    - how long until febuxostat reaches full effect
    - when should I recheck my level on uloric
    - is two weeks long enough for adenuric
    - febuxostat seems slow to help
    - how quickly can febuxostat get me to goal
    - Just picked up my first box of uloric. When should things start improving?
  keywords:
    - febuxostat
    - time
    - work
    - weeks
  answer: >-
    Febuxostat lowers uric acid quickly enough that your level can be retested after two weeks.
    Flares take much longer to stop, because crystals need months or even years to clear. They often
    increase at first, which doesn’t mean that febuxostat is wrong for you, and your doctor may add
    a second medicine to prevent them. Judge it by your blood tests. Keep taking it meanwhile,
    unless you get a rash, signs of an allergy, or yellow eyes or skin. Then stop it and get medical
    help at once.
  lessonId: febuxostat

- id: allopurinol-stopped-working
  question: Does allopurinol lose its effect over the years?
  phrasings:
    - allopurinol tolerance
    - can you become immune to allopurinol
    - my tablets don't seem to work like they used to
    - does the body get used to allopurinol
    - allopurinol losing its effect
    - level creeping up on the same dose after years
    - will I need more and more allopurinol as I age
    - is allopurinol less effective after a decade
    - allopurinol resistance
    - I was steady at 5.2 for six years on the same pills and now I'm 7.1. What changed?
    - why would a dose that used to work no longer be enough
    - has my allopurinol quit on me
    - can febuxostat stop working after a while
    - do gout pills lose their power with long use
    - same dose but higher readings than last year
    - does allopurinol keep working for life
    - It controlled my gout for ages, but this year the attacks are back. Have I outgrown it?
    - can gout adapt to the medicine
    - should I take a break so allopurinol works again
    - allopurinol no longer controlling my uric acid
    - diminishing effect of urate lowering drugs
    - worked at first and now it doesn't
    - will my current dose still be enough in ten years
    - is it normal to need an increase after years of being stable
    - my body seems to have adjusted to allo
    - Fifteen years on zyloric and my numbers are drifting upward. Is it time to switch?
    - what makes allopurinol fail after working well
  keywords:
    - allopurinol
    - stopped
    - working
    - tolerance
    - resistance
  answer: >-
    I have no evidence that the body gets used to allopurinol, but your level can rise for other
    reasons. Missed doses, a new medicine such as a water pill, or a change in your kidneys can all
    play a part. Ask for a uric acid test and a review. Your doctor may raise the dose, switch your
    medicine or add a second one. Don’t add extra pills yourself. Keep taking it meanwhile, unless
    you get a rash or signs of an allergy. Then stop it and get medical help at once.
  lessonId: when-the-first-medicine-is-not-enough

- id: medicines-that-lower-uric-acid
  question: Which medicines lower uric acid?
  phrasings:
    - tablets to bring down uric acid
    - name of the pill for high urate
    - list of urate lowering drugs
    - what do doctors prescribe to reduce uric acid
    - best medicine for high uric acid
    - which drug gets rid of uric acid
    - uric acid medication names
    - what pill dissolves gout crystals
    - is there a tablet that reduces urate
    - My level is 9.2 and I have had three attacks. What drug would bring it down?
    - types of uric acid medicine
    - which gout drugs actually reduce the level
    - strongest medicine for lowering urate
    - daily preventive gout medication options
    - what is the first line drug for hyperuricemia
    - medicine that stops the body making uric acid
    - drug that helps you pee out uric acid
    - I only ever get painkillers. Which medicine deals with the uric acid itself?
    - what are xanthine oxidase inhibitors
    - prescription options for high urate
    - what can be prescribed to keep my level under control
    - uric acid reducer pills
    - which tablet is for uric acid and not for pain
    - is there an injection that lowers uric acid
    - most common drug for uric acid
    - My husband's urate is high and he keeps flaring. What medication should we ask about?
    - anti uric acid drugs
  keywords:
    - medicines
    - lower
    - uric
    - drugs
    - options
  answer: >-
    Allopurinol is the usual first choice, and febuxostat is the main alternative. Both cut the
    amount of uric acid that you make. Probenecid and benzbromarone help your kidneys clear more.
    Pegloticase is an infusion that is kept for severe gout when other treatments have failed. Flare
    medicines, such as colchicine, ibuprofen and steroids, calm pain and swelling but don’t do this
    job. Your doctor chooses based on your kidneys, your heart and your other medicines. High uric
    acid with no symptoms usually isn’t treated with medicine.
  lessonId: when-the-first-medicine-is-not-enough
