- id: flares-after-starting
  question: Why am I getting flares after starting allopurinol?
  answer: >-
    The likely reason is that old crystals can set off a flare as they begin to dissolve. It can
    happen as you start or step up allopurinol, febuxostat or a similar medicine, and it doesn’t
    mean that treatment has failed.


    In one study, most people flared in the first year, often in months 3 to 6, and far fewer in the
    second. Slow dose steps and a second medicine, such as colchicine, lower the risk.


    Treat the flare with your agreed plan and keep taking your uric acid medicine. The exception is
    a rash or allergy signs: stop it and get medical help right away.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - flare after starting
    - allopurinol worse
    - early flares
    - allopurinol trigger attack
    - worse at first
  phrasings:
    - started allopurinol and now my gout is worse
    - can allo trigger an attack
    - flare two weeks into febuxostat
    - does allopurinol make gout worse at first
    - more attacks since beginning urate lowering meds
    - flare after my dose went up
    - can allopurinol cause gout
    - does febuxostat cause flares
    - started allo ten days ago and now have my worst attack
    - joint pain and twinges since I began allopurinol
    - my foot hurts 3 weeks into allo
    - dose increased from 100 to 200 and I flared
    - is a flare normal when starting treatment
    - constant flares since starting uloric
    - why does lowering uric acid trigger attacks
    - does gout get worse before it improves on allopurinol
    - just started 100 mg of allo and now my joints hurt, is that expected
    - allopurinol is making my gout worse
    - can starting allopurinol bring on an attack
    - got gout a week after starting allopurinol, what do I do
    - why do I have more pain since taking febuxostat
    - is it normal to flare in the first month of allo
    - does increasing the dose cause a flare
    - will I get a flare when I start allopurinol
    - does everyone flare when they start allo
    - why do I get an attack when my uric acid drops
    - can allopurinol make gout worse
    - why would medicine that lowers uric acid cause an attack
    - two weeks into febuxostat and my toe has flared, do I give up
    - since going on allo it's been one joint after another, are the tablets causing it
    - gout has been worse since I went on the tablets
    - first week of allopurinol and I have an attack already
    - I read that allo gives you gout at first, is it true
    - is it the allopurinol causing these flares
    - getting gout in new joints since starting treatment
    - pain after starting allopurinol
    - aches in all my joints since going on allo
    - joints swelling up since I began allopurinol
    - how can bringing uric acid down cause more attacks
    - more pain now that my uric acid is falling
    - how soon after starting allo might a flare come
    - long spell of pain after beginning treatment
    - pain moving from joint to joint since I started febuxostat
    - does uloric make gout worse at first
    - flare after switching from allopurinol to febuxostat
    - mild attacks since I started allo
    - could my recent increase in allopurinol have caused this attack
    - an attack two or three months into allopurinol
    - does 100 mg of allopurinol cause flares
    - began allo last week and now I have the worst attack
    - can allopurinol bring on gout
    - gout got worse since going on tablets
    - why does lowering uric acid set off attacks
    - aches in new joints since starting febuxostat
    - flare after my allopurinol was increased
    - does a quick fall in urate cause flares
    - is more pain to be expected at the start of allopurinol
    - do dissolving crystals cause attacks
    - does it get worse before it gets better on allo
    - one month into uloric and flaring constantly
    - will I definitely flare when I begin allopurinol
    - is this pain from old crystals breaking up on allo
    - can a dose change trigger gout
    - allopurinol induced attack
    - is it normal to get gout after starting allopurinol
    - why does allopurinol make gout worse at first
    - I have had more attacks since the medicine than before it
    - can falling uric acid levels trigger an attack
    - two weeks on febuxostat and both feet hurt
    - does raising the dose of allo cause flare ups
    - my urate dropped fast and now I am flaring
    - does uloric trigger attacks in the beginning
    - what is a mobilization flare
    - can dissolving crystals cause a flare
- id: when-early-flares-end
  question: When will flares stop once I’m on treatment?
  answer: >-
    It varies, but the second year tends to be much calmer than the first. In one study of people
    treated to a goal, about 8 in 10 flared in the first year, most often in months 3 to 6. In the
    second year, only about 1 in 4 did.


    Flares remain possible until the crystals clear, even with good blood results. In a small study,
    that took 3 to 33 months, and was quicker in people who hadn’t had gout as long.


    If flares are frequent or aches linger, ask your doctor to check your level. A second medicine,
    such as colchicine, can protect you meanwhile.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - when flares stop
    - first year
    - flare free on treatment
    - settle down
    - startup flares
  phrasings:
    - how long do the startup flares last on allopurinol
    - six months on allo when do attacks stop
    - will the flares ever settle on urate lowering therapy
    - how long until im flare free on medication
    - what to expect in the first year of treatment
    - how long do flares continue after starting allopurinol
    - when does it get better after starting allo
    - how many months of flares should I expect on allo
    - do the attacks eventually stop on allopurinol
    - how long does the initial flare period last
    - how long before the attacks stop for good
    - will I ever be pain free on allopurinol
    - how long does the pain go on while the crystals dissolve
    - how many attacks should I expect while my uric acid comes down
    - do flares get milder and shorter on allopurinol
    - are flares less severe once you're on uric acid medicine
    - how many months of attacks should I expect on allopurinol
    - when does it settle down after starting allo
    - four months into treatment, when do the flares finish
    - do attacks get milder the longer you are on allopurinol
    - how long does the bad patch at the start of allo go on
    - will the flares ever end now that my urate is low
    - when will allo stop my attacks
    - does it take a year for attacks to stop on allopurinol
    - how long until the start up flares pass
    - at what point did your gout stop after going on allo
    - will attacks become less frequent as treatment goes on
    - will it keep hurting the whole time the crystals dissolve
    - do flares get further apart on allopurinol
- id: early-flare-meaning
  question: Does an early flare mean the medicine is working?
  answer: >-
    A flare can’t tell you either way. Early flares probably happen because old crystals are
    beginning to dissolve, so having one doesn’t mean that treatment has failed. But you don’t need
    one for it to be working, and blood tests are the better guide.


    Reaching your goal takes weeks to months. Flares remain possible after that until the crystals
    clear, which took 3 to 33 months in one small study. They are usually much less common by the
    second year.


    Treat the flare with your agreed plan, and tell your doctor if flares are frequent or wearing
    you down.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - sign it is working
    - good sign
    - mobilization flare
    - worse before better
  phrasings:
    - is a flare a sign the crystals are dissolving
    - does an attack mean allo is doing its job
    - no flares since starting is it still working
    - is getting worse before better a good sign
    - two attacks in my first month on febuxostat, does that mean it's working
- id: starting-during-flare
  question: Can I start allopurinol during a flare, or should I wait?
  answer: >-
    Either can be right, so follow your doctor’s plan. UK guidance usually waits at least 2 to 4
    weeks after a flare ends, unless flares are frequent. US guidance leans toward starting during
    it, and in small trials that didn’t make the flare last longer.


    Neither allopurinol nor febuxostat eases the pain, so you still need flare medicine. Whenever
    you start, flares may increase for some months, so ask about a low first dose and a second
    medicine to prevent them.


    If you already take one, keep taking it through a flare, but stop it and get help right away for
    a rash or allergy signs.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - start during flare
    - when to start allopurinol
    - wait to start
    - begin after attack
  phrasings:
    - when should i start allopurinol after an attack
    - just prescribed allo but im still flaring
    - do i wait for the gout to settle before beginning
    - how long after a flare to start febuxostat
    - is it ok to begin urate lowering mid attack
    - how soon after an attack can I start uric acid tablets
    - why can't you start allopurinol in an acute attack
    - when is the right time to begin allopurinol
    - toe is still sore, should I start allo now or wait
    - why shouldn't uric acid lowering medicine be started during a flare
    - can febuxostat be started during an attack
    - do I have to wait until the flare is over to start allopurinol
    - prescribed allopurinol but the attack hasn't fully gone
    - how many weeks after a flare should I begin allo
    - will starting allopurinol now prolong this flare
    - when do I start the allopurinol
    - best time to start allopurinol
    - should I begin allo while I still have some pain
    - I started allopurinol in the middle of an attack, was that a mistake
    - what is the right time to start allo
    - is now a good time to begin allo
    - can I start allopurinol while still taking indomethacin for a flare
    - should I delay starting allopurinol
    - must the attack be over before I begin allopurinol
    - doctor says wait two weeks after the flare to start allo
    - got my first allopurinol prescription but the toe still hurts, begin now
    - when is the right moment to start allopurinol
    - is it bad to begin uloric mid attack
    - my flare never clears so how can I ever start allo
    - how soon after an attack can allopurinol be started
    - will beginning allo now prolong this attack
    - is it ok to start allopurinol in the middle of a gout attack
    - why are you told not to begin allo during a flare
    - should I wait until the swelling has gone to start febuxostat
    - how long do I wait after gout to start allopurinol
    - still a bit sore from the attack, can I commence allo
    - when should I begin taking my allopurinol
- id: preventing-early-flares
  question: How can I prevent flares when starting long-term treatment?
  answer: >-
    Two things lower the risk: building the dose up slowly, and a second medicine for at least 3 to
    6 months, called prophylaxis. This is often colchicine, or else naproxen or a steroid. Which is
    safest depends on your kidneys, stomach, heart and other medicines, so your doctor chooses the
    kind and amount.


    Not everyone flares, but many do, even with protection. Agree on a plan so that you can treat
    one early. Don’t add extra colchicine unless your doctor has told you exactly how.


    Keep taking your uric acid medicine through a flare, but stop it and get help right away for a
    rash or allergy signs.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - prophylaxis
    - prevent early flares
    - cover when starting
    - protection first months
  phrasings:
    - what is flare prophylaxis
    - how to avoid attacks when beginning allopurinol
    - do i need cover while starting allo
    - wasnt given anything to prevent flares with my new tablets
    - naproxen as prophylaxis when starting febuxostat
    - what can prevent flares in the first months of allopurinol besides colchicine
    - how do I start allopurinol without getting an attack
    - how can I reduce the chance of a flare when I begin allo
    - should I have been given something to take alongside allopurinol at first
    - I've heard that starting a preventer sets off attacks, can that be avoided
    - how do I avoid attacks when I go on allopurinol
    - what cover should I have while starting allo
    - can naproxen be used as prophylaxis when beginning febuxostat
    - can I start allopurinol without colchicine
    - tips for getting through the first months of urate lowering
    - does building the dose slowly reduce flares
    - worried that starting allo will set off an attack, how do I prevent it
    - should I take an anti inflammatory for the first months of allopurinol
    - what can I use in place of colchicine while starting allo
    - how to start urate lowering without flaring
    - low dose prednisone as cover when starting uloric
- id: colchicine-with-allopurinol
  question: Why was I given colchicine along with allopurinol?
  answer: >-
    They do different jobs, and are often prescribed together. Allopurinol, like febuxostat, lowers
    uric acid for the long term, but flares can increase as you start or raise it. Colchicine
    prevents some of those flares, and is usually taken for at least 3 to 6 months.


    If you weren’t given any, or your supply is shorter, ask your doctor. Don’t add extra for a
    flare unless your doctor has told you exactly how.


    Stop colchicine and get advice right away for vomiting, diarrhea, muscle pain, weakness or
    tingling. For a rash or allergy signs, stop allopurinol and get help right away.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - colchicine and allopurinol together
    - colchicine with febuxostat
    - both tablets
    - prescribed both
  phrasings:
    - can i take colchicine and allopurinol together
    - allo plus colchicine at the same time
    - doctor prescribed both allopurinol and colcrys
    - colchicine with febuxostat
    - do i really need both tablets
    - do I need colchicine when I start allopurinol
    - can I take colchicine while on allopurinol
    - should I take colchicine when my allopurinol dose goes up
    - should I add colchicine to my allo
    - why both febuxostat and colchicine
    - does colchicine alongside allopurinol lower the risk of a flare
    - can colchicine and allopurinol be taken together
    - do I need both allo and colcrys
    - prescribed uloric plus colchicine, why two
    - should I add colchicine when my allopurinol goes up
    - is it safe to be on colchicine and allo at once
    - allopurinol and colchicine combination
    - should I be taking colchicine as well as allopurinol
    - doctor started allo with no colchicine, do I need it
    - what is the colchicine for if I have allopurinol
    - any problem taking colchicine with febuxostat
    - do allo and colchicine interact
- id: flare-medicine-with-allopurinol
  question: Can I use my flare medicine while I’m on allopurinol?
  answer: >-
    Yes, if that flare medicine is safe for you. Allopurinol won’t ease the pain, and it can be
    taken with ibuprofen, naproxen, colchicine, a steroid or acetaminophen (paracetamol). But each
    has its own risks, depending on your kidneys, stomach, heart and other medicines. If you have no
    agreed plan, ask a doctor or pharmacist before taking one.


    Otherwise, treat the flare early, and keep taking allopurinol or febuxostat as usual. The
    exception is a rash or allergy signs: stop the uric acid medicine and get medical help right
    away.


    Taking flare medicine daily as prevention is usually only for the first several months.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - ibuprofen with allopurinol
    - naproxen with allopurinol
    - prednisone with allopurinol
    - painkiller with febuxostat
  phrasings:
    - can i take ibuprofen with allopurinol
    - naproxen and allo together
    - prednisone while on allopurinol
    - painkillers with febuxostat
    - is indomethacin ok with my daily gout tablet
    - can I take aleve or advil if I'm on allopurinol
    - what painkillers can I take with allopurinol
    - can I take prednisone and allopurinol together
    - how do I treat a flare while I'm on allopurinol
    - what can I take for pain while taking allo
    - is ibuprofen ok with allopurinol
    - can I have naproxen while on allo
    - prednisone and allopurinol at the same time
    - which painkillers go with allopurinol
    - indomethacin alongside uloric
    - can I take tylenol when on zyloprim
    - what do I take if I get an attack while on allopurinol
    - how are flares treated once you are on allo
- id: prophylaxis-duration
  question: How long do I take daily colchicine to prevent flares?
  answer: >-
    Usually for the first several months of uric acid treatment. US guidance advises at least 3 to 6
    months, and longer if flares continue, while UK guidance offers it until you reach your goal.
    The US timing also applies to naproxen.


    Your doctor sets the end date. Flares can rise after you stop, so ask for a review before your
    supply runs out. Colchicine doesn’t lower uric acid, so it can’t replace that treatment.


    While you take colchicine, check any new medicine with a pharmacist. Stop it and get help right
    away for vomiting, diarrhea, muscle pain, weakness or tingling.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - daily colchicine
    - long-term colchicine
    - prophylaxis length
    - come off colchicine
    - colchicine every day
  phrasings:
    - can i take colchicine every day
    - when can i come off the daily colchicine
    - is long term colchicine ok
    - how many months of prophylaxis
    - been on colchicine for a year should i still be
    - how long do I stay on colchicine after starting allopurinol
    - long term effects of daily colchicine
    - is it safe to take colchicine long term
    - should I take colchicine every day to prevent gout
    - when can I stop the colchicine that I take with allopurinol
    - been on allo and colchicine for 6 months, can I drop the colchicine
    - I flare whenever I try to stop daily colchicine
    - do I stay on colchicine until my uric acid is down
    - when can I drop the colchicine and just take allo
    - is six months of daily colchicine usual
    - how many months of colchicine cover with allopurinol
    - when to stop preventive colchicine
    - is it ok to be on colchicine every day long term
- id: flare-on-daily-colchicine
  question: What if I flare while already taking daily colchicine?
  answer: >-
    Don’t add more colchicine unless your doctor has told you exactly how. Daily colchicine prevents
    some flares but not all, so this doesn’t mean that treatment has failed.


    Use your agreed flare plan, or call your doctor today if you have none. They may choose naproxen
    or a steroid, and can say what to do with your daily colchicine meanwhile. Keep taking your uric
    acid medicine, but stop it and get help right away for a rash or allergy signs.


    Call if the flare isn’t easing within 2 days, or if flares keep coming. Get urgent care for a
    fever or pain that keeps getting worse.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - breakthrough flare
    - flare on daily colchicine
    - despite prophylaxis
    - already on colchicine
  phrasings:
    - breakthrough attack on prophylaxis
    - already on colchicine every day and got a flare
    - can i increase my preventive colchicine for an attack
    - daily colcrys didnt stop this flare
    - flaring despite colchicine cover
    - I take colchicine daily and still get attacks
    - constant pain despite daily colchicine
    - on allo and a colchicine every day and now flaring, do I take more
    - attack despite preventive colchicine
    - can I raise my daily colchicine when a flare breaks through
- id: aches-while-crystals-dissolve
  question: Are aches and twinges normal while crystals dissolve?
  answer: >-
    I can’t say, because I have no evidence on small twinges or aches that move between joints. Full
    flares are common early in treatment, probably because crystals are dissolving, and become rarer
    by the second year. Aches can’t show whether crystals are clearing, so judge progress by blood
    tests.


    Tell your doctor if they last, since a medicine, joint damage or another problem could be the
    cause. If one builds into a flare, use your agreed plan.


    On colchicine, muscle pain, weakness or tingling means stop it and be seen at once. For a rash
    or allergy signs, stop your uric acid medicine and get help right away.
  lessonId: the-first-months-expecting-early-flares
  keywords:
    - twinges
    - aches
    - niggles
    - dissolving
    - moving
  phrasings:
    - sore joints after taking allopurinol
    - twinges all over since beginning treatment
    - is this pain from old crystals dissolving
    - does it hurt when crystals dissolve
    - are these twinges the crystals breaking up
    - little twinges since starting allopurinol
    - niggles in different joints on treatment
    - can you feel crystals dissolving
    - dull ache in my feet now that my level is low
    - wandering pains on urate lowering therapy
    - does it hurt when the deposits break up
    - mini flares that never become a full attack
    - joints that never had gout are aching since allopurinol
    - random stabs in my toes on febuxostat
    - Two months into allopurinol I get a sore wrist one day and a sore knee the next. Is that expected?
    - low grade soreness while the crystals clear
    - do loosened crystals move to other joints
    - achy all over since my uric acid came down
    - are these niggles a sign of healing
    - background gout pain during treatment
    - how long do the twinges last on allopurinol
    - My level has been 4.8 since spring, yet my big toe grumbles most mornings. Why?
    - stiff tender joints as urate drops
    - should I treat every twinge like a flare
    - fleeting pains after a dose increase
    - is mild discomfort part of clearing old deposits
    - pain hops around since I started the daily pill
    - grumbling joints on uloric
    - does the dissolving process cause aches
    - No real attacks anymore, just odd twinges here and there. Should I be worried?
    - old gout spots feel sore again on treatment
    - can crystals shift from one joint to another as they melt
