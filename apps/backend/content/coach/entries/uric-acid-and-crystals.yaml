- id: what-is-uric-acid
  question: What is uric acid?
  answer: >-
    Uric acid is what is left when your body breaks down purines, natural substances found in your
    own tissues and in food. Everyone has some. It dissolves in your blood, travels to your kidneys
    and leaves in your urine. It becomes a problem only when there is too much of it for too long,
    because it can then form crystals in your joints.
  lessonId: uric-acid-and-crystals
  keywords:
    - what is uric acid
    - uric acid comes from
    - waste product
    - produce uric acid
  phrasings:
    - where does uric acid come from
    - how is uric acid made in the body
    - explain uric acid
    - does everyone have uric acid
    - what produces urate
    - what does uric acid do in the body
    - does uric acid have a useful purpose
    - how is uric acid made
    - uric acid definition
    - what does uric acid do
    - purpose of uric acid in the body
    - is uric acid a waste product
    - uric acid explained
    - What exactly is this uric acid stuff?
    - Does uric acid serve any useful function?
    - Why does the body make uric acid at all?
    - How is uric acid produced and how does it leave?
    - Is uric acid something we eat or something we make?
    - Is it normal to have some uric acid in the blood?
    - Just wondering whether uric acid has any benefits
    - What is meant by uric acid?
    - Which organ deals with uric acid?
    - Is uric acid good for anything, like being an antioxidant?
    - Can you explain uric acid like I'm five?
    - Does uric acid have something to do with urine?
    - My doctor keeps talking about uric acid. What is it?
    - It appeared on my health check panel. What is uric acid, anyway?
    - I'm 39 and failed chemistry. What is this acid and why is it in me?
    - Husband has gout and I'm trying to learn. Where does uric acid originate?
    - We're working so hard to lower it. Does the body need it for anything?
    - First attack last week. Can you tell me what uric acid actually is?
    - how does body get rid of uric acid
    - which organ removes uric acid
    - what is uric acid in blood
    - uric acid is waste product of
    - how is uric acid formed
    - What exactly is uric acid and what does it do in the body?
    - What is this uric acid thing on my report? Does everyone have it?
    - What is the role of uric acid in humans?
    - Is uric acid the same as stomach acid? What is it really?
    - What even is this stuff they keep measuring, and why do we have it?
    - Why do our bodies make this stuff at all?
    - Is uric acid something everybody has?
    - What job does uric acid do in the body?
- id: urate-versus-uric-acid
  question: Are urate and uric acid the same thing?
  answer: >-
    Yes. On a lab report, urate, serum urate and uric acid all refer to the same blood test. You may
    also see it shortened to UA or SUA. Urea is a different waste product, with its own test. The
    uric acid test shows how much uric acid is dissolved in your blood on that day. It doesn’t count
    any crystals in your joints, so a good result and a sore joint can happen in the same week.
  lessonId: uric-acid-and-crystals
  keywords:
    - serum urate
    - urate versus uric acid
    - SUA stand for
    - abbreviation
  phrasings:
    - what is serum urate
    - what does SUA stand for
    - urate vs uric acid
    - my lab report says urate what is that
    - what does UA mean on blood work
    - serum urate meaning
    - UA abbreviation on lab report
    - is urate uric acid
    - S. uric acid same as urate
    - plasma urate
    - Is there any difference between urate and uric acid?
    - Why do some people say urate and others uric acid?
    - Are SUA and UA the same measurement?
    - Is serum uric acid a different test from plain uric acid?
    - What do the letters sUA mean on forums?
    - Is blood urate what Americans call uric acid?
    - Just wondering if serum urate is the gout number
    - Does UA on my printout refer to uric acid?
    - Are urate levels and uric acid levels one and the same?
    - Is monosodium urate just another name for uric acid?
    - Why does the NHS call it urate?
    - Is a urate test the same one as a uric acid test?
    - Confused by all the names, urate, SUA, UA
    - Does serum in front of uric acid change the meaning?
    - I asked for uric acid and the result says urate. Did they run the wrong test?
    - My old lab wrote UA and the new one writes serum urate. Can I compare them?
    - The app wants uric acid but my report lists urate. Is that the one to enter?
    - Got tested abroad and the sheet only says UA. Is that the same thing?
    - Consultant says urate, GP says uric acid. Are they talking about different things?
    - Dad's form has SUA 7.2 on it. What's SUA?
    - I can't find uric acid anywhere on my bloods, only urate. Same?
    - serum urate means
    - ua on lab report means
    - My slip says SUA. Is it same as uric acid?
    - Serum urate and serum uric acid, two different tests?
    - Results say serum urate, I asked for uric acid. Wrong test?
    - Is there any difference between UA and urate?
    - Is serum uric acid something different from plain uric acid?
    - Is urate the same test as UA on my portal?
    - Is sodium urate on my report the same as uric acid?
    - Report says serum urate, is that the right test?
    - Uric acid, urate, SUA, are these all one thing?
- id: what-are-purines
  question: What are purines?
  answer: >-
    Purines are natural substances found in your body’s own tissues, and also in food. When your
    body breaks them down, uric acid is what’s left. Food is only part of the story, though. More
    than 9 in 10 people with gout have high uric acid because their body clears too little of it. So
    you can eat with great care and still have a high level.
  lessonId: uric-acid-and-crystals
  keywords:
    - what are purines
    - purine meaning
    - purine breakdown
    - body makes purines
  phrasings:
    - purine meaning
    - what is a purine
    - how are purines related to uric acid
    - does my body make purines
    - everyone talks about purines, explain
    - what exactly is a purine
    - how do purines turn into uric acid
    - why do purines matter in gout
    - purines meaning
    - purines explained
    - purines and uric acid connection
    - does the body make purines
    - are purines protein
    - What exactly are these purines everyone mentions?
    - Are purines only in food or in our own cells too?
    - What do purines have to do with gout?
    - Do we need purines for anything?
    - Is purine the same as uric acid?
    - Just wondering what the word purine refers to
    - Are purines bad in themselves?
    - What is meant by purine content?
    - Where do purines come from?
    - My diet sheet goes on about purines without saying what they are. Can you?
    - Diagnosed last week and keep hearing this word. What are purines?
    - I'm cooking for my husband who has gout. What is a purine, in plain terms?
    - The nurse said most purines are made internally. What are they?
    - I'm 60 and never heard of them until gout. Are purines a chemical or an additive?
    - how purines turn into uric acid
    - meaning of purine in food
    - are purines a protein
    - purines in simple terms
    - Doctor said avoid purine. What is purine?
    - What are purines and why do they matter for me?
    - Is purine the same as protein? What is it?
    - What even is a purine?
    - Are purines a type of protein?
    - Do purines only come from food?
    - How do purines turn into gout?
- id: cause-of-gout
  question: What causes gout?
  answer: >-
    Gout is caused by uric acid crystals. When uric acid in the blood stays high for a long time,
    needle-shaped crystals can collect in and near your joints. A flare happens when they inflame
    the joint. In more than 9 in 10 people with gout, the level is high because the body clears too
    little uric acid, like a sink with a slow drain. Genes, kidney disease, alcohol, extra weight
    and some medicines can all add to the risk.
  lessonId: uric-acid-and-crystals
  keywords:
    - cause of gout
    - root cause
    - get gout
    - gout develop
  phrasings:
    - how do you get gout
    - why do people get gout
    - what is the root cause of gout
    - where does gout come from
    - reason for gout
    - how does gout develop
    - what is the main cause of gout
    - is gout caused by diet
    - does uric acid cause gout
    - how does someone end up with gout
    - what is the reason for gout
    - what is gout caused by
    - why does gout happen
    - how does gout start
    - how did I end up with gout
    - root cause of gout
    - main reason for gout
    - is uric acid what causes gout
    - how are uric acid and gout connected
    - why me, why gout
    - what is the cause of gout
    - why have I got gout
    - what leads to gout
    - what has uric acid got to do with gout
    - why did i get gout
    - why have I got gout all of a sudden
    - gout causes
    - what brings gout about
    - underlying cause gouty arthritis
    - is gout caused by uric acid
    - gout etiology
    - What is the real reason people develop gout?
    - Is uric acid truly to blame or is it something else?
    - Is gout caused by food or by the body itself?
    - What goes wrong in the body to produce gout?
    - What is the main cause of gout problem?
    - Is it proven that urate crystals are behind gout?
    - Just wondering what's at the bottom of all this
    - What makes gout develop in the first place?
    - Is gout down to the kidneys or the liver?
    - Can you explain why gout occurs?
    - What's the actual culprit in gout?
    - Is rich living really what causes it?
    - Why do I keep having this disease at all?
    - How did I come to have gout?
    - What is gout due to?
    - Is there one single cause of gout?
    - I want to understand the cause rather than the triggers
    - I'm 45 and it came from nowhere. What causes gout?
    - My husband has just had his first attack. Why does this happen?
    - A video claimed uric acid isn't the real cause. Is it?
    - Doctor said gout but not why. What's behind it?
    - Had it three times in the same foot. What's the underlying reason?
    - Everyone has a theory about my gout. What does science say causes it?
    - Mother is suffering from gout since last year. What is the reason for it?
    - Never had joint trouble before this. How did I get gout?
    - I've read so many conflicting things. What really causes gout?
    - My son asked why I have gout and I couldn't answer. What's the cause?
    - what causes gout in feet
    - why do people develop gout
    - what gives you gout in the toe
    - root cause of gouty arthritis
    - gout is caused by buildup of what
    - causes of gout in knee
    - what acid causes gout
    - reason for gout in hands
    - how does gout happen
    - gout causes in men
    - what is gout from
    - ankle gout cause
    - link between uric acid and gout
    - why did i suddenly develop gout
    - what chemical is responsible for gout
    - don't drink alcohol why do i have gout
    - gout get from what
    - underlying mechanism behind gout
    - why would gout appear
    - what's behind gout in toes
    - Why does a person get gout?
    - What is the reason behind gout in the foot?
    - My brother suddenly developed gout. Where does it come from?
    - How is uric acid related to gout?
    - Where does gouty arthritis originate from?
    - How did I get gout?
    - What is the root cause of gouty arthritis?
    - Is gout due to excess acid in the body or something else?
    - My wife wants to know why gout happens in the toe of some people
    - What brings about gout in a person?
    - Is gout caused by food or by something inside the body?
    - Cause of gout in the ankle?
    - I don't drink or smoke and I exercise daily. Still I have gout. What causes it then?
    - Why has gout come to me at 50?
    - Nobody in my family has it, so why did I get gouty arthritis?
    - What is the etiology of gout?
    - Which substance builds up and produces gout?
    - Why gout occurs?
    - What gives you gout?
    - Doctor told uric acid is the reason for my toe pain. How does it cause that?
    - What actually causes the build-up in the first place?
    - Why did this happen to me?
    - What's the root cause? Nobody explains it
    - What made me develop this all of a sudden at 50?
    - Is gout a metabolic problem or a diet problem?
    - What's the underlying reason for gout?
    - Is gout caused by what you eat or by your kidneys?
    - How did I get this?
    - Why would a healthy person get gout out of the blue?
    - What's the mechanism behind it?
    - Is it all down to uric acid or is there some other cause?
    - So it's not an infection, it's crystals? What are they doing there?
    - Why does anyone get gout, in simple terms?
    - What's really to blame for gout?
    - what causes it
    - why did I get this
    - where does it come from
    - what's the root cause of this
    - how does a person end up with it
    - why does it happen at all
    - why me, what's behind it
- id: why-uric-acid-is-high
  question: Why is my uric acid high?
  answer: >-
    In gout, the usual reason is that the body clears too little of it. That is true for more than 9
    in 10 people with gout. Uric acid comes from your own tissues as well as from food, and it
    leaves in your urine. If it drains away too slowly, the level rises even when you eat with great
    care. Genes, kidney disease, alcohol, extra weight and medicines such as water pills can all
    play a part. Ask your doctor how well your kidneys are working.
  lessonId: uric-acid-and-crystals
  keywords:
    - why high uric acid
    - build up
    - underexcreter
    - overproducer
    - elevated
    - raises uric acid
  phrasings:
    - what causes high uric acid
    - what makes urate build up
    - why is my UA elevated when i eat healthy
    - am i an underexcreter or overproducer
    - what raises uric acid levels
    - why cant my body get rid of uric acid
    - do I produce too much uric acid or not clear it
    - reasons for increased uric acid
    - what is the underlying reason for high uric acid
    - what makes uric acid build up
    - reasons for raised urate
    - do I overproduce or under excrete uric acid
    - what causes hyperuricemia
    - why can't my body clear uric acid
    - what pushes uric acid levels up
    - why does uric acid increase in the body
    - how did my urate get so high
    - reason for elevated uric acid in blood
    - how can I find out what is behind my high urate
    - what is the underlying reason for my raised uric acid
    - causes of high uric acid
    - reason for raised urate
    - underexcreter or overproducer
    - why uric acid increases
    - elevated UA cause
    - body not clearing uric acid
    - what makes urate go high
    - kidneys not excreting uric acid
    - Why is my level so high?
    - Do I make too much uric acid or get rid of too little?
    - What is the reason for uric acid increasing in the body?
    - How can I find out whether it's my kidneys or my diet pushing it up?
    - Why can't my body keep its urate down like other people's?
    - Is high uric acid usually an excretion problem?
    - What would cause a raised uric acid in an otherwise healthy person?
    - Just wondering where all this excess uric acid is coming from
    - Does a high level mean my kidneys are slow at removing it?
    - Why does uric acid build up in the blood?
    - Are most gout sufferers under-excreters?
    - What's driving my SUA up?
    - Is my body overproducing urate?
    - How come my uric acid has always run high?
    - What leads to hyperuricemia?
    - Is a high reading down to what I eat or how I process it?
    - Why do some people retain uric acid?
    - Can't work out why my urate is elevated
    - What are the possible explanations for high uric acid?
    - Is something wrong with my metabolism if UA is up?
    - How do I tell which type I am, producer or poor excreter?
    - Checkup showed 8.9 and I'm not on any tablets. Why would it be high?
    - I'm 32, don't drink, and my urate is 510. What's causing that?
    - Pure vegetarian but uric acid is 8.2. What could be the reason?
    - My creatinine is normal. So why is my uric acid raised?
    - Husband and I eat the same meals. Why is only his level high?
    - It's been above 7 on every test for a decade. Why does my body do this?
    - Doctor said I'm probably an under-excreter. What does that mean?
    - I know what sets off my attacks. But why is the level high to begin with?
    - Wife's report shows increased uric acid. Why does it increase?
    - Level went up over the years from 5 to 9. What's behind that?
    - what makes uric acid go high
    - elevated uric acid causes
    - why body produces too much uric acid
    - underexcretion of uric acid
    - why does urate build up
    - uric acid increase reason
    - high uric acid in blood due to what
    - kidneys not clearing uric acid why
    - I am pure vegetarian and non drinker, then why uric acid is 8.6?
    - What are the reasons for elevated urate in blood?
    - Uric acid went from 5 to 8 in a year. What makes it increase?
    - Why is my body making so much uric acid?
    - Why did uric acid shoot up to 10 in six months?
    - Why is my uric acid increasing even though I am young and active?
    - What causes hyperuricemia in females?
    - Kidney tests are normal so why is the uric acid elevated?
    - Main cause of uric acid 9.5 in a 40 year male?
    - Reason for sudden rise in uric acid?
    - I eat simple home food only. How come uric acid is 7.9?
    - Why doesn't my body remove uric acid properly?
    - What leads to uric acid build up?
    - Why would a teetotaller have raised urate?
    - What is responsible for high uric acid in my mother?
    - My creatinine is normal, my liver is normal, but uric acid stays 8. Why is only that high?
    - Non smoker, normal weight, 32, uric acid 8.3. What could be the underlying reason?
    - Is high uric acid due to overproduction or less excretion?
    - Every year my uric acid creeps up. What is driving it?
    - Not diabetic, no BP, no alcohol. Uric acid 8.9. Why?
    - How does one get high uric acid?
    - Possible causes for urate of 520 in my husband?
    - Is uric acid rise because of age or some defect in the body?
    - Fit, vegetarian, no alcohol, and my urate is 9. Why?
    - Am I making too much or not getting rid of enough?
    - What's pushing my level up if it isn't food?
    - Why do my kidneys hold on to urate?
    - Why is my level high when my diet's spotless?
    - Don't drink, don't eat red meat, so why is my level 9?
    - Why is my urate always elevated?
    - Where does all the uric acid come from if I'm barely eating purines?
    - Is it the kidneys not getting rid of it or the body making too much?
    - What's pushing my number up?
    - Why doesn't my body clear urate like other people's?
    - Vegetarian since birth, never touched alcohol, UA 9. Explain?
    - Overproducer or underexcreter, which is more common?
    - What could make my UA climb from 6 to 9 over a few years?
    - What makes someone's uric acid run high?
    - Is my body just bad at getting rid of it?
    - Where's my high urate coming from?
    - Level is 8.6 and I live like a monk. Why?
    - what pushes my number up
    - do I make too much or clear too little
- id: how-crystals-form
  question: How do gout crystals form?
  answer: >-
    Crystals can form when there is more uric acid than your blood can keep dissolved, much like
    extra sugar settling in iced tea. That limit, called the saturation point, is roughly 6.8 mg/dL
    (about 400 µmol/L). When the level stays high for a long time, needle-shaped crystals can
    collect in and near joints. They may sit there without hurting, and they gradually dissolve
    again when the level is kept low. The saturation point is not a treatment goal. You agree on
    that with your doctor.
  lessonId: uric-acid-and-crystals
  keywords:
    - crystals form
    - crystallize
    - saturation point
    - needle shaped
    - monosodium urate
  phrasings:
    - what are urate crystals
    - at what level does uric acid crystallize
    - what is the saturation point
    - why does uric acid turn into crystals
    - what are the needles in my joint made of
    - how do crystals get into the joint
    - why does uric acid crystallise in joints
    - at what level does urate turn into crystals
    - does temperature affect crystal formation
    - how long do crystals take to build up
    - do crystals build up slowly over years or all at once
    - At what serum level do the crystals begin to go back into solution?
    - Below what concentration can new crystals no longer build up?
    - how urate crystals form
    - uric acid saturation point
    - crystallisation threshold
    - at what level do crystals form
    - 6.8 solubility limit
    - why uric acid crystallizes
    - temperature and crystal formation
    - how long for crystals to build up
    - supersaturation urate
    - do crystals form overnight
    - crystal deposition process
    - how uric acid gets into joints
    - urate precipitation
    - What makes dissolved uric acid turn into solid needles?
    - How many years of high levels does it take before crystals appear?
    - Do crystals start forming the moment you go over the limit?
    - Would a brief spike above 7 be enough to make new crystals?
    - What decides whether urate crystallises or stays in solution?
    - Does a colder joint make crystals form more easily?
    - Can new crystals still form if I stay below 6?
    - Do some people grow crystals faster than others?
    - Just wondering how the crystals get there in the first place
    - Are the crystals made in the blood or inside the joint?
    - How does uric acid get deposited in the joints?
    - Is crystal build-up gradual or sudden?
    - What concentration can blood hold before urate drops out?
    - How long were crystals accumulating before my first attack?
    - Can crystals be forming and dissolving at the same time?
    - What's the chemistry behind gout crystals?
    - Is 400 umol the point where crystallisation begins?
    - Could one heavy weekend lay down fresh crystals?
    - Why does uric acid come out of solution in joints?
    - What does saturation mean when talking about urate?
    - Do crystals grow bigger the longer the level stays up?
    - How quickly do crystals form once you're over the threshold?
    - Is it like sugar settling out of tea?
    - What conditions favour urate crystal growth?
    - Does everyone above 6.8 form crystals?
    - Can you explain how needle shaped crystals develop?
    - How high and for how long before deposits begin?
    - My level touched 7.1 for a week. Will that have formed crystals?
    - First attack at 48. How long had the crystals been building?
    - I hover between 6.5 and 7. Am I making new crystals at that?
    - The doctor said my blood was saturated. How does that lead to crystals?
    - UA has been 8 since my twenties. When would deposits have started?
    - I'm an engineer and want the mechanism. How does urate crystallise in the body?
    - Readings jump after dinner and fall by morning. Do crystals form during short peaks?
    - Husband's level is 450. Is that past the point where crystals form?
    - I understand the acid is in the blood. How does it end up as crystals in a toe?
    - Read that solubility is lower in the extremities. Is that how they form?
    - what are gout crystals made of
    - monosodium urate deposits in joints
    - why crystals build up in joints
    - needle shaped crystals gout
    - what kind of crystals in gout
    - How does uric acid turn into crystals in the joint?
    - At what level do crystals start depositing?
    - What are gout crystals and why do they appear?
    - At what concentration does it start to crystallize?
    - What's special about 6.8?
    - Can new crystals still form at 6.3?
    - At what level does it start to crystallise?
    - Can crystals sit there for years without hurting?
    - How does the stuff get from my blood into crystals in my toe?
    - Does cold make urate come out of solution, how do they form?
    - How does dissolved uric acid turn solid?
    - What's the saturation point people mention?
    - How long do levels need to be high before crystals show up, and how does it happen?
    - Why do crystals form in some people's joints?
    - how do the crystals form in this
    - is it really caused by tiny needles
- id: what-is-hyperuricemia
  question: What is hyperuricemia, and is it the same as gout?
  answer: >-
    Hyperuricemia is the medical word for high uric acid in the blood, and it is not the same as
    gout. A level that stays high is the biggest risk factor for gout, yet many people who have it
    never get gout. Doctors use the word gout only once crystals have caused a problem, such as a
    flare, lasting joint inflammation or a lump under the skin.
  lessonId: uric-acid-and-crystals
  keywords:
    - hyperuricemia
    - hyperuricaemia
    - high uric acid means gout
    - same as gout
  phrasings:
    - does everybody with high uric acid get gout
    - hyperuricemia meaning
    - hyperuricaemia vs gout
    - does high uric acid mean i have gout
    - will i definitely get gout if my urate is high
    - does everyone with elevated UA get gout
    - is high uric acid the same as gout
    - high uric acid
    - difference between uric acid and gout
    - why do only some people with high uric acid get gout
    - does a higher urate make gout more likely
    - is high uric acid the same thing as gout
    - define hyperuricemia
    - asymptomatic hyperuricemia definition
    - difference between gout and raised urate
    - What does hyperuricemic mean?
    - Does having high uric acid automatically mean I have gout?
    - At what point does hyperuricemia become gout?
    - Is it called gout when there are crystals but no attack yet?
    - Can you have hyperuricemia and never get gout?
    - Are uric acid problem and gout the same or different?
    - Is hyperuricaemia a disease in itself?
    - Just wondering if hyperuricemia is simply the fancy name for gout
    - Does silent crystal build-up count as gout?
    - Do you need to have had a flare to be classed as having gout?
    - Is hyperuricemia a kind of pre-gout?
    - Will everyone with elevated urate go on to develop gout?
    - How are hyperuricemia and gout related?
    - What's the medical term for too much uric acid?
    - My chart says hyperuricemia. Is that gout?
    - Level is 7.8 but I've never had joint pain. Do I have gout or just high uric acid?
    - Report impression is hyperuricaemia. What does this word mean?
    - One doctor wrote gout and another hyperuricemia. What's the difference?
    - I'm 41 and an insurance form asks about gout. Does raised urate alone count?
    - Wife was told she's hyperuricemic. Is that the same as what I have?
    - A scan found a few crystals but I've had no attacks. Is that technically gout?
    - does high uric acid always mean gout
    - medical term for high uric acid
    - gout vs hyperuricemia
    - is hyperuricemia a disease
    - chart says hyperuricemia what is that
    - Is hyperuricemia just another name for gout?
    - Report impression says hyperuricaemia. What is that?
    - High uric acid and gout, are they the same disease?
    - What does mild hyperuricemia mean?
    - Will hyperuricemia always turn into gout?
    - Diagnosis line says hyperuricemia without gout. Explain?
    - Is uric acid disease and gout the same thing?
    - How are hyperuricemia and gout different?
    - Is high uric acid always called gout?
    - My chart says hyperuricemia, not gout. Different?
    - Is high uric acid automatically gout?
    - High number but never had an attack, do I technically have gout?
    - Is asymptomatic hyperuricemia the first stage of gout?
    - Hyperuricemia on my chart. Same as gout?
    - Does high UA always equal gout?
- id: how-to-lower-uric-acid
  question: How can I lower my uric acid?
  answer: >-
    For people with gout, daily medicine such as allopurinol is the main way to lower uric acid.
    Changes to food tend to move the level only a little, because most people with gout clear too
    little uric acid, whatever they eat. When treatment keeps the level low, crystals gradually
    dissolve and flares become less likely. Ask your doctor whether it is right for you, and agree
    on a goal together.
  lessonId: uric-acid-and-crystals
  keywords:
    - lower uric acid
    - reduce uric acid
    - bring down
    - decrease
    - control uric acid
  phrasings:
    - best way to bring down uric acid
    - how do i reduce my urate level
    - what lowers UA
    - how to get my numbers down
    - need to decrease uric acid what works
    - how to control uric acid
    - treatment for high uric acid
    - my uric acid is high, what should I do
    - solution for my uric acid problem
    - how to keep uric acid normal
    - how do I get my uric acid below 6
    - what is the best way to reduce high uric acid
    - what's the most effective way to get uric acid down
    - reducing uric acid
    - my level is 10, how do I get it down to normal
    - suggestions for lowering high uric acid
    - how do I manage my uric acid
    - ways to reduce uric acid
    - what brings urate down
    - my ua is high, what should I do about it
    - best method of controlling uric acid
    - how do I get my level under 6
    - tips for decreasing uric acid
    - how to reduce uric acid
    - how do I control my uric acid level
    - what lowers uric acid
    - uric acid is 8.6, how can I bring it down
    - how to get rid of excess uric acid
    - how to keep urate low
    - lower urate levels
    - bring UA down
    - best way to decrease uric acid
    - uric acid control
    - ways to get SUA under 6
    - reduce high uric acid in blood
    - uric acid reduction methods
    - get urate down
    - how to control uric acid level
    - What's the most effective way of getting my number down?
    - What actually works to bring uric acid into range?
    - How do I get from 8 to below 6?
    - Is there a proven method for lowering urate?
    - What have you all done to reduce your levels?
    - Please suggest how to bring down uric acid
    - What can I do about my high uric acid?
    - Just wondering what makes the biggest difference to UA
    - Are there other ways of lowering it that I haven't thought of?
    - How can I get my urate down and keep it down?
    - What's the main tool for reducing uric acid in gout?
    - What should I do to make my uric acid normal?
    - How does one go about lowering serum urate?
    - Need to drop my uric acid by three points, how?
    - What is the surest route to a lower level?
    - How do people manage to get into the fours?
    - Which approach reduces uric acid the most?
    - Any tips on getting the level lower?
    - What steps will decrease my uric acid?
    - Is there a reliable recipe for bringing UA under control?
    - Looking for help lowering my uric acid
    - What will get my reading beneath 300?
    - My result was 9.2 and I've had two attacks. How do I lower it?
    - I'm 43 with urate of 520. What's the best way to get it down?
    - Husband's uric acid keeps coming back high. How can we reduce it?
    - Uric acid is 8.5 with toe pain. What to do to decrease it?
    - I've cut out beer and it barely moved. What else brings it down?
    - Doctor told me to lower my uric acid but not how. What do I do?
    - Stuck around 7.5 for years. How can I get it lower?
    - Knee has settled and I want to tackle the level. How?
    - Dad is 71 and his UA is 10. What's the way to reduce it?
    - Determined to get my numbers down this year. What works?
    - bring urate level down
    - what lowers uric acid in blood
    - uric acid control tips
    - how to decrease uric acid in body
    - getting rid of excess uric acid
    - high uric acid what to do
    - fix elevated uric acid
    - best way to get uric acid normal
    - how is hyperuricemia brought down
    - My uric acid is 8.8, please tell how to bring it down
    - Age 41, uric acid 9.2. What should I do to control?
    - Kindly advise how my husband can reduce his uric acid from 10
    - I am suffering from uric acid problem since 2 years, how to make it normal?
    - What is the solution for increased uric acid in blood?
    - Having uric acid 8.5 and foot pain. How can I get the level under control?
    - How to make uric acid come down from 8.3?
    - Tell me some way out for my raised uric acid
    - I stopped sweets and meat but uric acid is 8.2. What else lowers it?
    - Uric acid is 7.8 please tell me what to do
    - How to cure high uric acid? Wife's level is 7.4
    - Ways to decrease urate from 540?
    - I want to get my uric acid back in range, it is 8.7. Guide me
    - What is the treatment for hyperuricemia?
    - Brother is 33, overweight, uric acid 9.9. How should he tackle it?
    - I'm having high uric acid. How to overcome it?
    - My uric acid level is 7.9 how can I reduce it sir
    - What is the most effective way of getting urate down for a gout patient?
    - Mom's uric acid is always around 8. How do we manage it?
    - Remedy for uric acid 8.5?
    - Uric acid too high, need help lowering
    - What steps should be taken for uric acid of 9.7?
    - How do I get rid of excess uric acid?
    - Please advise for controlling uric acid, I am 60 and it is 8.2
    - I am a software engineer, sitting job, uric acid 8.1. How can I bring it to normal?
    - Three reports in a row above 8. How do I finally get it down?
    - My dad has gout and a level of 10. What really works to cut that number?
    - Uric acid control karne ka tarika, please tell in English how to reduce it
    - Thyroid patient on Eltroxin with uric acid 8. How to lower the uric acid?
    - Suggest how to decrease serum uric acid
    - My uric acid is increased. What to do now?
    - How can my wife get her 8.0 into the normal range?
    - Treatment for high uric acid levels in a gout patient?
    - Stuck at 7.5 to 8 for years with gout, on nothing. How can it be brought down?
    - What has to be done to normalise uric acid?
    - What really moves the number?
    - I'm at 8.6. How do I get that down?
    - Most reliable way to reduce urate?
    - How do I bring 500 down to 300?
    - Colchicine sorted the attack. Now how do I deal with the actual uric acid?
    - If my high level is genetic, is medication the only thing that will really shift it?
    - What's the best way to get UA into range?
    - What's the most effective way to bring UA down?
    - How do I reduce the urate in my blood?
    - I'm at 10.2. How do I get that down?
    - What actually works for reducing uric acid?
    - What's the proven route to a lower level?
    - how do I get my level down
    - best way to lower my number
    - need to get from 9 to 6, how
- id: flush-uric-acid
  question: Can I flush uric acid out quickly?
  answer: >-
    No, crystals can’t be flushed out in a few days. Uric acid travels in your blood to your kidneys
    and leaves in your urine, but most people with gout clear too little of it. Crystals dissolve
    gradually, over months to years, once the level is kept low. Daily medicine, such as
    allopurinol, is the main tool for that, so talk it over with your doctor.
  lessonId: uric-acid-and-crystals
  keywords:
    - flush
    - detox
    - cleanse
    - wash out
    - leave the body
    - sweat out
  phrasings:
    - how to flush out uric acid fast
    - uric acid detox or cleanse
    - get rid of uric acid overnight
    - quickest way to wash crystals out
    - how does uric acid leave the body
    - can i sweat out urate
    - how do I get rid of uric acid in my body
    - how to remove uric acid from the body
    - flush out uric acid fast
    - uric acid detox
    - wash crystals out of joints
    - lower uric acid in 24 hours
    - quick urate cleanse
    - purge uric acid from body
    - Can I sweat or pee the crystals out in a few days?
    - What's the fastest way to clear uric acid from my system?
    - Is there a trick to flush gout crystals?
    - Will gallons of water rinse the uric acid away?
    - How to remove uric acid from body immediately?
    - Can a three day detox empty my joints of urate?
    - Just wondering if I can speed up flushing the dissolved crystals
    - Is there something I can drink to wash it all out?
    - Does a sauna draw uric acid out?
    - How can I make my kidneys dump uric acid quickly?
    - Any way to drain the excess urate in a week?
    - Can uric acid be cleaned out of the blood in one go?
    - Is there a shortcut for getting crystals out?
    - Had a heavy weekend. How do I flush the uric acid before it causes trouble?
    - Medical is on Friday and I'm at 8.4. Can I clear it out by then?
    - Saw a video promising to flush gout overnight. Is that possible?
    - My toe is full of crystals apparently. What's the quickest way to wash them out?
    - I'm 38 and want this stuff out of me now. Can it be flushed?
    - Husband is drinking five litres a day to flush his urate. Will that work?
    - flush out gout crystals
    - drop uric acid in 3 days
    - can you sweat out uric acid
    - what breaks up crystals fast
    - wash uric acid from body overnight
    - remove uric acid crystals from joints quickly
    - does peeing a lot clear gout
    - one week uric acid purge
    - emergency way to drop uric acid
    - Need to reduce uric acid in 3 days for a visa medical. Any quick way?
    - How can I wash out the crystals from my joints?
    - Can I detox uric acid in a week?
    - Any fast method to flush uric acid through urine?
    - Can I clean out uric acid by drinking 6 litres for two days?
    - How quickly can I get my uric acid cleared before a health test?
    - Labs in a week, how can I purge urate fast?
    - Is there a detox that clears the crystals in a week?
    - Can I speed things up by chugging water to wash it all out?
    - Quickest way to get urate out of my system?
    - Can the crystals be rinsed out over a weekend?
    - Is there any way to speed up getting this stuff out of my system?
    - Can I rinse the crystals out in a few days?
    - Can I sweat the uric acid out?
    - Is there a detox that clears the joints in a week or so?
    - Can I just pee it all out if I drink enough?
    - Quick way to purge urate after a binge?
    - What breaks up the crystals fast?
    - Are there drinks that wash the crystals out?
    - Need my uric acid down by next week. Possible?
    - Is there a way to flush my kidneys and get rid of it all at once?
    - Would a juice cleanse rinse out the uric acid?
    - How do I get the acid out of my foot quickly?
    - Best way to flush my system after a bad weekend?
    - can I flush it out
    - is there a detox for this
    - can you sweat it out
    - drop my level in a week, possible?
- id: why-gout-hurts
  question: Why does gout hurt so much?
  answer: >-
    The pain comes from inflammation. Needle-shaped crystals of uric acid collect in and near a
    joint, where they may sit without hurting. A flare begins when they inflame the joint, making it
    hot, swollen and tender. The long-term answer is to keep uric acid low so that the crystals
    gradually dissolve. As they clear, flares become less likely.
  lessonId: uric-acid-and-crystals
  keywords:
    - why painful
    - hurt so much
    - inside the joint
    - inflammation
    - agonizing
  phrasings:
    - why is gout so painful
    - what makes the pain so intense
    - what is happening inside my joint during an attack
    - why does the joint get hot and swollen
    - how can a toe be this agonizing
    - what actually produces the pain in gout
    - is it the crystals or the immune system that hurts
    - why is gout so excruciating
    - how do crystals cause inflammation
    - what causes the pain in gout
    - crystals stabbing or inflammation
    - gout pain mechanism
    - why does even a sheet hurt
    - immune reaction to urate crystals
    - white blood cells and gout pain
    - crystals without pain
    - why does the joint throb and burn
    - Is it the needles that hurt?
    - Is the agony from sharp crystals or from my body's response to them?
    - How can something so tiny cause this much pain?
    - What is actually producing the pain during an attack?
    - Why do crystals sit there quietly for months and then suddenly hurt?
    - Does the pain come when crystals form or when they shed?
    - Is it my immune system attacking the crystals that I'm feeling?
    - Can crystals be in a joint and cause no pain at all?
    - Why is the lightest touch unbearable with gout?
    - Just wondering why gout hurts more than a broken bone
    - How does uric acid cause pain in the joints?
    - What makes the joint go hot and swollen?
    - Why does it feel like ground glass in there?
    - Are the crystals physically scratching the joint?
    - Why do people rank gout among the worst pains?
    - What's the biology behind the inflammation?
    - Why do crystals give a dull ache sometimes and searing pain at others?
    - Do white cells engulfing crystals set off the pain?
    - If the crystals are always there, why doesn't it hurt all the time?
    - Where does the throbbing come from?
    - What sets the nerves off in a gouty joint?
    - Why does the body react so violently to urate?
    - Can someone explain why this is so excruciating?
    - I've given birth twice and this is worse. Why does gout hurt so badly?
    - My husband screams if the duvet brushes his toe. What makes it that sensitive?
    - Scan shows crystals in both feet but only one hurts. How come?
    - I'm 46 and thought I had a high pain threshold. What is it about gout?
    - The toe barely looks swollen. Why is the pain so intense?
    - Doctor said it's not the crystals poking me. So what causes the pain?
    - First attack and I'm stunned. What's happening in there to hurt this much?
    - I must have old deposits everywhere. Why aren't they all painful?
    - Lying awake with my ankle pulsing. What exactly am I feeling?
    - do crystals stab the joint
    - why does gout swell and burn
    - what makes gout hurt so bad
    - Why is gout so extremely painful?
    - Why does such a small joint give this much pain in gout?
    - What makes the joint hurt in gout, the crystals poking?
    - Why is gout pain so sharp?
    - Why does something so tiny hurt this badly?
    - Why does a tiny joint cause that much agony?
    - Why is the pain so out of proportion to how it looks?
    - Is it the shards stabbing me or my immune system that hurts?
    - What makes it so painful?
    - Why is it only some of the time that the crystals hurt?
    - Are the crystals really shaped like needles, is that the pain?
    - Why is gout called one of the worst pains there is?
    - why does it hurt so much
    - how can this be so painful
    - why does it feel like broken glass
    - what makes it so agonizing
    - why is an attack so excruciating
    - how can one toe hurt this much
- id: urine-tests
  question: Do I need a urine test for uric acid?
  answer: >-
    Usually not. Uric acid is normally checked with a blood test, which shows how much is dissolved
    in your blood that day. Your kidneys do pass uric acid out in your urine, and most people with
    gout clear too little of it. If your doctor has ordered a urine test, ask what it is for and how
    the result would change your treatment.
  lessonId: uric-acid-and-crystals
  keywords:
    - urine test
    - 24 hour urine
    - urine ph
    - urine collection
  phrasings:
    - why a 24 hour urine collection
    - can gout be detected in urine
    - uric acid in my urine sample
    - urinalysis for gout
    - what is a 24 hour urine collection for gout
    - is there a test of how much uric acid I excrete
    - how do I find out if I am an under excreter
    - uric acid in urine
    - 24 hour urine uric acid
    - uric acid excretion test
    - urine test for gout
    - underexcreter or overproducer test
    - fractional excretion of urate
    - pee test for uric acid
    - spot urine uric acid creatinine ratio
    - urinalysis gout
    - How do I find out whether I make too much or excrete too little?
    - Is a 24 hour collection worth doing before choosing a medicine?
    - What would measuring the urate in my urine actually tell me?
    - Can gout be detected from a urine sample?
    - Has anyone had to pee in a jug for a whole day?
    - Which test shows how much uric acid my kidneys are passing out?
    - Why has the specialist asked for a urine collection?
    - Is urine or blood better for checking uric acid?
    - My GP has never tested my urine, should he have?
    - What does low uric acid in the urine mean?
    - Does it matter to know if I'm an under excretor?
    - Urine routine report shows uric acid crystals, is further urine testing required?
    - Do I need to provide a water sample for gout?
    - Can the excretion test be done while taking allopurinol?
    - How is a urate clearance test carried out?
    - Should everyone with gout have their urinary uric acid measured?
    - What is a normal amount of uric acid to pass in a day's urine?
    - Been on AP since spring. Would a urine study still reveal if I overproduce?
    - I'm 33 with three attacks a year. Rheumy ordered a 24 hr urine, what is it for?
    - Blood level is 8.4. Should I get the urine checked as well?
    - Husband came home with a big orange collection bottle. What are they measuring?
    - My collection came back at 900 mg a day. Will that change my treatment?
    - Can I skip the needle and just give urine?
    - Do doctors still classify people by how much they excrete?
    - urine strips for uric acid any good
    - Is a one off urine sample as good as the full day one?
    - How can I measure the UA leaving my body when I urinate?
    - can a pee test show gout
    - uric acid in urine test meaning
    - Why have I been asked to collect 24 hour urine for uric acid?
    - Can uric acid be checked from urine instead of blood?
    - Uric acid in urine is high. Is that test needed for gout?
    - Is a 24 hour collection worth doing?
    - How do I find out if I'm an overproducer or underexcreter?
    - Rheum gave me a jug to pee in for a day, what for?
    - Can urine show my uric acid instead of blood?
    - Would measuring how much urate I pass help choose the drug?
    - Are the pee sticks for uric acid meaningful?
    - Is fractional excretion testing something I should request?
    - Nobody has tested my urine. Should they have?
    - What does a 24h urine urate add?
    - Is urine uric acid testing routine?
    - Do I need to do the pee collection?
    - How do I find out if I'm an under-excreter, 24 hour pee test?
    - Is the 24 hour collection worth doing?
    - Does a urine test tell you anything useful about gout?
    - do I need a 24 hour urine collection
    - can a pee test show my level
- id: high-uric-acid-symptoms
  question: Does high uric acid cause symptoms?
  answer: >-
    Often it causes none. Many people with high uric acid never get gout, and it takes a blood test
    to know your level. Symptoms come when crystals inflame a joint, making it painful, hot and
    swollen. Crystals can also form a lump under the skin. If you have aches along with a high
    result, see your doctor instead of assuming that uric acid is the cause.
  lessonId: uric-acid-and-crystals
  keywords:
    - high uric acid symptoms
    - signs of high uric acid
    - uric acid aches
  phrasings:
    - signs that my uric acid is high
    - how do I know if my urate is up
    - can you feel high uric acid
    - does high uric acid cause joint pain and body aches
    - hyperuricemia symptoms
    - can elevated UA cause leg or muscle pain
    - early signs of high uric acid
    - what are the symptoms of uric acid
    - could high uric acid be the reason for my pain
    - what are the signs of high uric acid
    - can you feel when urate is raised
    - does high uric acid cause body aches
    - signs of high uric acid
    - uric acid increase symptoms in body
    - high urate body aches
    - What does raised uric acid feel like?
    - how to know uric acid is high without a test
    - Could my stiff fingers each morning be from uric acid?
    - Does an elevated level make you achy all over even without an attack?
    - Can uric acid be high with no symptoms whatsoever?
    - I swear I can sense when my UA is creeping up, is that possible?
    - Are there warning signs that your level is too high?
    - Is my heel pain due to slightly increased uric acid?
    - Would a reading of 7.8 explain general joint stiffness?
    - Just wondering whether high uric acid gives you niggles and twinges
    - What complaints occur when uric acid goes up?
    - Is hyperuricemia silent?
    - Never had gout but my level is 8. Could that be why my legs ache?
    - Checkup showed high uric acid, yet I feel perfectly fine. Shouldn't I notice something?
    - I'm 41 with mild pains in many joints. Are they symptoms of excess uric acid?
    - Wife's report says 7.2 and she has body pain. Is the uric acid responsible?
    - How does your body tell you that urate is building up?
    - Do burning soles indicate high uric acid?
    - symptoms of too much uric acid in women and men
    - Does a high level by itself hurt?
    - Are creaky, sore joints a sign my uric acid is elevated?
    - Off allo for a month. Would I feel any different if the level had risen?
    - What are the early indications of uric acid in the blood being high?
    - signs of too much uric acid
    - can high uric acid cause body aches
    - can you feel when uric acid is high
    - how does high uric acid feel
    - uric acid symptoms in female
    - does high urate make all joints ache
    - does hyperuricemia have any signs
    - I have whole body pain and uric acid 7.0. Is it because of that?
    - What are the symptoms when uric acid increases?
    - Legs ache at night, uric acid 6.7, B12 low. Is uric acid causing the aches?
    - Pain in many small joints with no swelling, urate slightly raised. Related?
    - Does more uric acid give foot soreness by evening?
    - Does raised uric acid cause muscle cramps and body ache?
    - How do I know my uric acid has gone up without testing?
    - Burning in soles and uric acid 7.2. Is the uric acid responsible?
    - Knees make cracking sound and ache, no swelling, uric acid 7.1. Due to this?
    - Can uric acid of 6.8 make all my joints pain?
    - Does high uric acid make you itchy or tired?
    - Feeling heaviness and pain in legs, uric acid is 7.4. Are these symptoms of it?
    - Can you feel it when uric acid is high?
    - Vague aches in arms, back and thighs and my uric acid is borderline. Is that why?
    - What signs show that uric acid is more in the body?
    - Does uric acid of 7.5 explain my stiffness in the morning and calf aches?
    - Uric acid 6.9 and I have pain in heels, knees and back with no swelling. Is all this from uric acid?
    - Does elevated urate cause weakness and leg pain even without gout?
    - Uric acid 7.5, knee pain on stairs only, no swelling, age 55. Is uric acid causing it?
    - Symptoms of hyperuricemia?
    - I have pain all over and uric acid is a little up. Is this the cause?
    - Is joint clicking a symptom of raised uric acid?
    - Can you sense when your level is up?
    - Are there signs that my urate has crept up, short of a test?
    - Can you physically sense when your level is up?
    - Are there warning signs that your urate is creeping up?
    - General aches all over and UA of 8. Is that the cause?
    - Is there any way to tell your UA is high without a test?
    - Can I feel it when my urate spikes? I get achy
    - Does high uric acid alone make your joints sore?
    - can you feel when your level is high
- id: high-uric-acid-risks
  question: Is high uric acid harmful?
  answer: >-
    It can be, if it stays high for a long time. Uric acid is a normal part of everyone’s blood, but
    too much can form needle-shaped crystals in and near your joints. Those crystals can cause
    flares, lasting joint inflammation or lumps under the skin. A level that stays high is the
    biggest risk factor for gout, although many people who have it never get gout. Ask your doctor
    what your own result means.
  lessonId: uric-acid-and-crystals
  keywords:
    - high uric acid dangerous
    - uric acid harmful
    - high uric acid effects
  phrasings:
    - what happens if uric acid stays high
    - what are the dangers of high uric acid
    - is too much uric acid bad for you
    - what harm does uric acid do
    - what are the effects of high uric acid on the body
    - risks of hyperuricemia
    - what happens when uric acid is high
    - what can high urate do to the body
    - does raised uric acid damage organs
    - dangers of hyperuricemia apart from gout
    - what happens when uric acid stays high for years
    - dangers of high uric acid
    - is hyperuricemia dangerous
    - complications of raised urate
    - What does excess uric acid do to the body?
    - long term effects of high uric acid
    - Is it bad to walk around with an elevated level for years?
    - Should I be worried about high uric acid doing silent damage?
    - What can happen if my uric acid stays up?
    - Can too much uric acid harm you even without attacks?
    - Why does it matter if urate is high?
    - Is increased uric acid a serious problem or nothing to fear?
    - Will I definitely get gout if my level remains raised?
    - Is uric acid toxic?
    - Mine has been around 8 for a decade. What harm might that be doing?
    - Husband's work medical flagged high urate. What are the risks for him?
    - Just wondering what the consequences of ignoring a high level are
    - Can high uric acid kill you?
    - What problems does hyperuricemia lead to later in life?
    - I'm 35 and feel fine. Is persistently high UA hurting me?
    - side effects of high uric acid in blood
    - How risky is it to leave uric acid elevated?
    - Does a raised level damage anything over time?
    - what happens if uric acid stays elevated
    - side effects of increased uric acid
    - is raised urate something to worry about
    - what does excess uric acid do
    - complications of hyperuricemia
    - is high uric acid serious
    - What will happen if uric acid stays high for long time?
    - Is raised uric acid dangerous for the body?
    - Is hyperuricemia harmful if untreated?
    - What problems can excess uric acid create in future?
    - What are the effects of having urate around 9 for years?
    - Is hyperuricemia something serious?
    - What harm does uric acid do to us?
    - If I leave my 8.5 as it is, what are the risks?
    - Why is it bad to have high uric acid?
    - What does high uric acid lead to?
    - Is a constantly high urate damaging even if I feel okay?
    - Apart from attacks, is sitting at 9 doing damage?
    - Does a high level hurt you even without flares?
    - Is a chronically raised level dangerous?
    - Besides attacks, what harm does a high level do?
    - Level's been 9 for years with no symptoms. Is it quietly doing harm?
    - Is walking around at 9 hurting me even with no attacks?
    - Is elevated urate bad for you apart from gout?
    - is a high reading harmful by itself
    - what's the danger of staying at 9
