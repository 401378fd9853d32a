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
    - what to bring to gout appointment
    - preparing for GP visit about gout
    - How do I get ready for seeing the doctor?
    - gout appointment checklist
    - What information will the doctor want from me at the consultation?
    - I only get ten minutes, how can I make the most of the visit?
    - Should I take photos of my swollen foot along to the appointment?
    - Which reports should I carry when I go to the doctor?
    - Is there anything to prepare before my gout review next week?
    - What history should I write down ahead of the visit?
    - Seeing a new physician on Monday. What paperwork should I gather?
    - I always go blank in the surgery, how do I organise myself beforehand?
    - Taking Dad to the clinic on Friday. What do we need to have with us?
    - Do I bring my pill bottles and old blood results?
    - Any tips for a first appointment about gout?
    - What should I be sure to tell the doctor when I go in?
    - Have a video consult tomorrow, what should I have to hand?
    - Three attacks since March and finally booked in. How should I prep?
    - How can I summarise my gout for my upcoming checkup?
    - Just wondering what notes to take with me to the GP
    - prepare for gout consultation
    - What reports should I carry for gout consultation?
    - First visit to the gout clinic on Monday. How to prepare?
    - What should I bring to my gout review?
    - How do I get the most out of Friday's appointment?
    - Should I take photos and old labs along to the doctor?
    - What info will the doctor want from me about my attacks?
    - What paperwork should I take to the gout clinic?
    - What records should I take to the doctor?
    - What should I bring to my first appointment about this?
    - How do I get ready for my consult so I don't forget anything?
    - seeing the doctor about it Monday, what do I bring
    - how do I get ready for my appointment
    - what do I take to my review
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
    - questions to ask about gout
    - what to ask my GP
    - good questions for a rheumatologist
    - list of gout questions for doctor
    - What do I need to ask at my appointment?
    - Which things should we raise with the specialist tomorrow?
    - What do you wish you had asked your doctor at the start?
    - Can you suggest a few key questions for my consultation?
    - What are the most important points to discuss with my physician?
    - I don't know enough about gout to know what to ask
    - What answers should I leave the surgery with?
    - What doubts should I clear with the doctor regarding uric acid?
    - Anything in particular I ought to ask the consultant?
    - My husband sees the gout clinic next week. What should we be asking them?
    - Just diagnosed and going back Thursday. Help me think of questions.
    - If I only have time for three questions, which ones?
    - What should I quiz my doctor on about treatment?
    - Two flares this year, UA 8.2. What would you ask the GP in my position?
    - Just wondering what topics to bring up with the doc
    - talking points for gout visit
    - What should I find out from my doctor about my plan?
    - Finally got a rheumatology slot. Any must-ask questions?
    - What's worth asking at a gout review?
    - Give me some smart things to ask my provider
    - Mum is 74 and shy with doctors. What can I ask on her behalf?
    - Am I forgetting to ask the doctor something important?
    - gout questions to ask gp
    - What questions to put to the doctor about my dad's gout?
    - What should I ask at my gout follow up?
    - Ten minutes with the doctor tomorrow, what do I need to ask?
    - What questions do you wish you'd asked at diagnosis?
    - Seeing the GP about going on meds, what should I be asking?
    - Years on allo, never had a review. What should I be asking for?
    - Top things to ask before agreeing to a treatment plan?
    - Seeing my GP tomorrow, what should I be asking?
    - What should I make sure to cover in a ten minute appointment?
    - What would you ask a rheumatologist if you had one shot?
    - what should I ask my doctor about it
    - good questions to raise about this at the clinic
    - what should I ask at my checkup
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
    - follow up after gout attack
    - see doctor after flare has gone?
    - Pain has cleared, should I still keep my appointment?
    - Is there any point going to the GP now the toe looks normal?
    - Do I need a checkup once an attack settles?
    - What happens at a review after a flare?
    - I feel like a fraud seeing the doctor when the swelling's gone
    - The attack ended before my appointment came round, should I cancel?
    - Urgent care told me to follow up with my primary. Is it needed if I'm better?
    - How soon after recovering should I book a visit?
    - Attack is over, what's the next step with the doctor?
    - Naproxen sorted it in five days. Do I have to go back?
    - Pain has subsided fully, is review with doctor necessary?
    - My husband says he's fine now and won't return to the clinic. Should he?
    - Just wondering whether to bother the surgery now that I'm walking again
    - Can the doctor do anything useful when the flare is already finished?
    - post flare check up
    - First bout cleared up last week. Is a follow-up visit worthwhile?
    - Should I report an attack to my GP after it has passed?
    - Nobody asked me to come back after my flare, should I arrange it myself?
    - attack over still see doctor
    - checkup after gout attack
    - Pain went away before my appointment. Should I still go?
    - Attack has cleared fully. Is a review visit necessary?
    - Pain's gone, is the follow up still worth attending?
    - Urgent care sorted the attack. Do I need to see my own doctor too?
    - What should happen at the check up after an attack?
    - Attack's finished, is there any point booking a review?
    - It's cleared up now, should I cancel my appointment?
    - Attack's over. Any reason to follow up?
    - Flare's finished, what should the check-up cover?
    - is it worth seeing someone now it's passed
    - flare's gone, still keep the appointment?
    - do I need a checkup after an attack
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
    - doctor dismisses my gout
    - GP won't listen
    - second opinion for gout
    - My doctor just shrugs it off
    - How do I get my physician to take these attacks seriously?
    - I feel fobbed off every time I go in about my foot
    - Doc says it's only gout and to live with it, what can I do?
    - Should I change doctors if mine doesn't seem to care?
    - How can I stand up for myself with a dismissive GP?
    - Has anyone else been brushed off and just lectured about diet?
    - My provider ignores everything I say about the pain
    - Five attacks this year and the surgery acts like it's nothing. How do I get through to them?
    - I'm frustrated that my doctor seems clueless and uninterested in gout
    - Is it rude to ask for another doctor's view?
    - Doctor is not giving proper attention to my problem, what to do?
    - My wife's GP laughed when she mentioned gout. How do we get heard?
    - What do I say when the doctor rushes me out the door?
    - I've missed three weeks of work. My doctor still thinks I'm exaggerating.
    - How to push back when I disagree with my GP
    - He refuses to discuss my concerns or even look at my flare diary
    - Nobody at the practice believes how bad it gets
    - Tired of arguing with my doctor about gout, any advice?
    - Doctor Shrugged Off My Gout
    - My doctor just brushes off my gout. What can I do?
    - Doctor says just live with it, but I get gout monthly. Should I take second opinion?
    - My doctor brushes me off and says just eat better
    - GP flat out refuses to recheck my level or change anything
    - How do I get them to understand how much this is wrecking my life?
    - Should I fire my PCP? He laughed off my fifth attack
    - Feeling dismissed, is a second opinion reasonable?
    - He told me it's only gout and to lay off the port. I can barely work. What do I say to him?
    - How do you advocate for yourself with a doctor who won't hear it?
    - Asked three times for proper treatment and keep getting fobbed off
    - Doctor won't prescribe allo and won't say why, just rolls his eyes
    - Nobody at my practice takes this seriously
    - My doctor thinks I'm exaggerating
    - Each attack I get told to come back when it's settled, and then nobody does anything. How do I push for a plan?
    - I leave every appointment feeling ignored
    - My GP just says eat better and sends me home
    - I keep hearing about a second opinion. My doctor brushes off every flare
    - Doc rolled his eyes and said lay off the beer. How do I get real help?
    - My doctor won't refer me or prescribe anything. What would you do?
    - I feel dismissed at every appointment
    - My physician shrugs and says it's only gout. Time for a new one?
    - GP won't take this seriously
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
    - gout diary
    - what to log for gout
    - tracking uric acid over time
    - gout spreadsheet columns
    - keeping a flare record
    - symptom journal for gout
    - What details are worth writing down after each attack?
    - How should I keep a history of my UA results?
    - I've started a spreadsheet of readings, what else belongs in it?
    - Is it useful to photograph the joint every time it swells?
    - What data do you all record about your gout?
    - Which things should I monitor from month to month?
    - Does keeping a log really help the doctor?
    - Should I note pain scores and the tablets I took?
    - Just wondering what's the best way to chart my progress
    - What records should I maintain for uric acid problem?
    - Do I need to jot down mild twinges too?
    - I like numbers and graphs. What metrics matter for gout?
    - Started allo last week. What should I be recording from here on?
    - My husband never remembers his attack dates. What should I write down for him?
    - GP asked me to keep a diary for three months. What goes in it?
    - I use Excel for my blood results. Anything more I should be logging?
    - How do I document flares properly?
    - What is worth tracking apart from uric acid?
    - best way to keep track of attacks and medicines
    - Is a notebook enough, and what do I put in it?
    - Should I save all my old lab values in one place?
    - Had four bouts and they blur together. How do I keep tabs on them?
    - what information to note during a flare
    - gout diary what to record
    - gout flare log template
    - Should I maintain a diary of my gout? What to note?
    - What do you put in your gout spreadsheet?
    - Is it worth logging labs and doses? What else?
    - What records help your doctor the most?
    - Should I be writing down each attack for the rheumatologist?
    - What do you write down about each attack?
    - Is it worth keeping a log, and of what?
    - Should I take photos of the swelling for my records?
    - What data is useful to record between visits?
    - how should I keep track of it
    - what's worth writing down about this
    - what should I note down about each attack
    - what should I be logging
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
    - colchicine price
    - how much does Uloric cost
    - cheap gout medication
    - can't afford my prescription
    - gout treatment without insurance
    - febuxostat cost per month
    - allopurinol price
    - Krystexxa cost
    - Why has colchicine become so expensive?
    - Is there a cheaper generic for my gout pills?
    - My insurer refuses to cover febuxostat, what now?
    - Are there coupons or assistance programs for gout drugs?
    - The pharmacy wanted three hundred dollars and I had to walk away
    - What does a year of treatment usually come to?
    - I'm skipping tablets to make them last because money is tight
    - Does Medicare pay for gout medicine?
    - Will the price of Colcrys ever drop again?
    - Are gout prescriptions free on the NHS?
    - Tablets are too costly for me, any low cost option?
    - How do uninsured people manage to pay for this?
    - My copay just tripled, is there anything more affordable?
    - Just wondering what you all pay for your meds
    - Lost my job and my health plan in March. How do I keep up treatment on no budget?
    - Dad is on a small pension. His gout tablets are eating into it, what can we do?
    - Uloric works well for me. Trouble is it's $330 a month out of pocket.
    - Was prescribed indomethacin and colchicine. The bill was shocking, can I get them for less?
    - Should I tell my doctor that I can't pay for what he prescribed?
    - I can't afford the visits and lab fees
    - Where can I buy gout medicine at a discount?
    - Is long term treatment expensive?
    - prior authorization denied for gout drug
    - What's the least expensive way to treat gout?
    - I have a high deductible. Any way to save money on these prescriptions?
    - Is it cheaper to order from Canada?
    - financial help for gout sufferers
    - why is colcrys so expensive
    - febuxostat price without insurance
    - cheap gout medicine
    - does medicare cover uloric
    - allopurinol cost per month
    - can't afford my colchicine
    - Colcrys costs too much and I have no insurance. What can I do?
    - Uloric is too expensive for us. Any help?
    - Is there a cheaper option than my present gout medicine?
    - Can't afford febuxostat every month
    - Uloric copay is killing me
    - Why is colchicine so pricey in the States?
    - No insurance, how do I manage this cheaply?
    - What does allo run per month?
    - Prior auth denied for febuxostat and I can't pay cash
    - Been rationing pills because money's tight
    - Lost my job and can't cover the labs or the pills
    - Any cheaper way to get febuxostat?
    - My plan stopped covering my gout drug
    - How do people afford Uloric?
    - Cheapest route to treatment?
    - The price of my refills has tripled
    - Can't afford the visits or the meds. Any options?
    - I can't afford to treat it
    - is it expensive to treat
    - my pills cost too much
    - lost my insurance, how do I afford the meds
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
    - is colchicine over the counter
    - order uloric from canada
    - get gout tablets without seeing doctor
    - is allopurinol prescription only
    - Can I buy allopurinol without seeing a doctor?
    - Is colchicine available over the counter?
    - Can I order febuxostat online without prescription?
    - Will the pharmacist sell me colchicine without a script?
    - Where can I get allopurinol? Is a prescription compulsory?
    - Can I buy allo without seeing a doctor?
    - Are overseas pharmacy sites okay for febuxostat?
    - Will the chemist sell me colchicine off the shelf?
    - Is allopurinol Rx only?
    - Anyone order their gout meds over the internet?
    - Can I get allopurinol from a website without a script?
    - Do you need a doctor's note to get Colcrys?
    - Bought allopurinol online from abroad, is that sketchy?
    - Can't get an appointment for weeks, can I get allo some other way?
    - Is febuxostat sold without a prescription anywhere?
    - Can you get colchicine without seeing a doctor?
    - can I buy my tablets online
    - do the daily pills need a prescription
