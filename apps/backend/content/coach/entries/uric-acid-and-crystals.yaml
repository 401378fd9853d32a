- id: what-is-uric-acid
  question: What is uric acid?
  answer: >-
    Uric acid, or urate, is what is left when your body breaks down purines, natural substances in
    your own tissues and in food. Everyone has some. It travels in your blood to your kidneys and
    leaves in your urine, and a blood test shows your level.


    It usually runs high because the body clears too little, which can come from genes, kidney
    disease or some medicines. You can’t usually feel a high level, and most people who have one
    never get gout. But if it stays high for a long time, it can form crystals in your joints or
    lead to kidney stones.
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
- id: urate-versus-uric-acid
  question: Are urate and uric acid the same thing?
  answer: >-
    Yes. On a lab report, urate, serum urate and uric acid all refer to the same blood test,
    sometimes shortened to UA or SUA. The result may be in mg/dL or µmol/L, so check the unit before
    comparing numbers.


    Urate crystals and uric acid crystals also mean the same thing when people talk about gout. Urea
    is a different waste product, with its own test.


    The uric acid test shows only what is dissolved in your blood that day. It doesn’t count the
    crystals stored in your joints, so a good result and a sore joint can happen in the same week.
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
- id: what-are-purines
  question: What are purines?
  answer: >-
    Purines are natural substances found in your body’s own tissues, and also in food. When your
    body breaks them down, uric acid is what’s left.


    Organ meat, red meat and seafood are rich sources that are linked to gout, so keep those
    servings modest. Purine-rich vegetables don’t show that link.


    You can’t avoid purines altogether, since your body has its own, and diet moves uric acid only a
    little. More than 9 in 10 people with gout have a high level because they clear too little of
    it. So you can eat with great care and still need medicine.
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
- id: cause-of-gout
  question: What causes gout?
  answer: >-
    Gout is caused by uric acid crystals, which grow in joints when the level in your blood stays
    high for a long time. A flare happens when white blood cells attack them.


    More than 9 in 10 people with gout clear too little uric acid, and fewer make too much. Genes,
    kidney disease, extra weight, alcohol, sugary drinks and medicines such as water pills all add
    to the risk, so diet is only one part.


    Doctors call gout secondary when another illness is behind it, and primary or idiopathic when
    none is found. Either way, keeping uric acid low lets the crystals dissolve.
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
- id: why-uric-acid-is-high
  question: Why is my uric acid high?
  answer: >-
    The usual reason is that the body clears too little of it, which is true for more than 9 in 10
    people with gout. Fewer make too much.


    Uric acid comes from your own tissues as well as food, so it can be high even when you eat
    carefully. Genes, kidney disease, extra weight, alcohol, sugary drinks and water pills can all
    play a part.


    If your level has jumped, ask for a repeat test and a review of your kidneys and medicines.
    Losing extra weight may help, but diet moves the level only a little. With gout, daily medicine
    can bring it down over weeks to months.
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
- id: how-crystals-form
  question: How do gout crystals form?
  answer: >-
    Crystals can form when there is more uric acid than your blood can keep dissolved. That limit is
    roughly 6.8 mg/dL (400 µmol/L), and lower in cooler places. They collect when the level stays
    high for a long time, although many people with a high level never get gout.


    Crystals can sit in a joint without hurting. A flare begins when white blood cells attack them.


    They dissolve over months to years when the level is kept low. That is why your goal, agreed
    with your doctor, sits below the limit.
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
- id: what-is-hyperuricemia
  question: What is hyperuricemia, and is it the same as gout?
  answer: >-
    Hyperuricemia means high uric acid in the blood, and it is not the same as gout. It usually
    causes no symptoms, and most people who have it never get gout.


    The risk grows with the level: in one study of men, about 3 in 100 with a mildly raised level
    got gout within five years, against 22 in 100 with the highest levels.


    Doctors call it gout only once crystals cause a flare, lasting joint inflammation or a lump.
    Until then, the US guideline suggests not lowering it with medicine. Ask about your kidneys,
    blood pressure and medicines, and cut back on alcohol and sugary drinks.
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
- id: how-to-lower-uric-acid
  question: How can I lower my uric acid?
  answer: >-
    If you have gout, daily medicine such as allopurinol or febuxostat is the main way. Your doctor
    raises the dose in steps over weeks to months, until blood tests reach a goal that you agree on
    together.


    It may also help to lose extra weight, cut back on alcohol, sugary drinks, meat and seafood, and
    have medicines such as water pills reviewed. Diet alone moves the level only a little. Drink
    enough water, unless you have a fluid limit. I have no evidence on cleanses or giving blood.


    If you have never had gout symptoms, the US guideline suggests not using medicine, so start with
    those habits.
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
- id: flush-uric-acid
  question: Can I flush uric acid out quickly?
  answer: >-
    No. Your kidneys pass uric acid out in urine, but most people with gout clear too little, and
    crystals can’t be flushed out in a few days.


    Drink enough water to avoid dehydration, unless you have a fluid limit. I have no evidence that
    extra water, sweating or a detox product clears crystals. Daily medicine such as allopurinol
    lowers the level over weeks to months, and crystals then dissolve over months to years. For pain
    right now, flare medicine is what helps.


    Severe side pain or bloody urine may mean a kidney stone, so get care right away.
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
- id: why-gout-hurts
  question: Why does gout hurt so much?
  answer: >-
    The pain comes from your immune system’s reaction to uric acid crystals, which can otherwise sit
    in a joint without hurting. A flare begins when white blood cells attack them, releasing
    chemicals that make the joint hot, swollen and very tender.


    How bad it feels varies, but the pain can be severe, and you aren’t overreacting. It usually
    peaks within a day and eases within two weeks, or sooner with flare medicine. Lowering uric acid
    clears the crystals over time, although flares can increase at first.


    Pain that keeps getting worse, fever or chills needs urgent care.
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
- id: urine-tests
  question: Do I need a urine test for uric acid?
  answer: >-
    Usually not, since uric acid is normally checked with a blood test. A 24-hour urine test is
    mainly used for kidney stones, or to learn why your level is high.


    You collect all your urine for a full day, and the lab measures the uric acid in it. A high
    amount suggests that you make too much or eat many purines. A low amount suggests that your
    kidneys clear too little. Food and medicines affect the result, and lab ranges vary, so have
    your doctor read it beside your blood test.


    Bloody urine or severe side pain needs care right away.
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
- id: high-uric-acid-symptoms
  question: Does high uric acid cause symptoms?
  answer: >-
    Usually it causes none, so it takes a blood test to know your level. Symptoms come from
    crystals: a joint that suddenly turns hot, swollen and very painful, a firm lump under the skin,
    or a kidney stone.


    If you have general aches, tiredness, tingling or hives, see your doctor instead of assuming
    that uric acid is the cause. Most people with a high level never get gout.


    Get urgent care for a hot joint with a fever or chills, or for severe side pain or bloody urine.
    For a rash on allopurinol or febuxostat, stop it and get help right away.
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
- id: high-uric-acid-risks
  question: Is high uric acid harmful?
  answer: >-
    It can be, if it stays high for a long time. Crystals can cause gout flares, lasting joint
    inflammation, lumps under the skin and kidney stones.


    The risk grows with the level. In one study of men, about 3 in 100 with a mildly raised level
    got gout within five years, against 22 in 100 with the highest levels. High uric acid also often
    comes with high blood pressure, kidney disease and heart disease, although that doesn’t prove it
    causes them. Ask to be checked for those.


    If you have never had symptoms, the US guideline suggests not using medicine. If you have gout,
    lowering the level dissolves the crystals.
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
