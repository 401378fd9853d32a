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
