- id: what-is-gout
  question: What is gout?
  phrasings:
    - explain gout to me in simple terms
    - what exactly is gout
    - gout meaning
    - tell me about gout
    - whats this gout thing my doctor says i have
    - gout
    - what gout is
    - what happens when you have gout
    - what does gout do to the body
    - what does the word gout mean
    - basic facts about gout
    - explain gout simply
    - gout overview
    - I want information on gout
    - what sort of disease is gout
    - what happens in the body with gout
    - meaning of gouty arthritis
    - help me understand gout
  keywords:
    - what is gout
    - gout definition
    - explain gout
    - gouty arthritis
    - gout basics
  answer: >-
    Gout is a kind of arthritis caused by uric acid crystals in and around a joint. When uric
    acid in the blood stays high for a long time, crystals can form. They can inflame the joint
    and make it hot, swollen and very painful, which is called a flare. Gout is a long-term
    condition, but it is also one of the easiest kinds of arthritis to control. With treatment,
    many people stop having flares.
  lessonId: what-gout-is

- id: gout-as-arthritis
  question: Is gout a type of arthritis?
  phrasings:
    - is gout the same as arthritis
    - difference between gout and arthritis
    - does gout count as arthritis
    - what kind of disease is gout
    - is it an inflammatory condition
    - is gout an immune disease
    - is gout an inflammatory arthritis
    - is gouty arthritis different from gout
  keywords:
    - type of arthritis
    - arthritis
    - inflammatory
    - kind of disease
  answer: >-
    Gout is a type of arthritis, and the most common form of inflammatory arthritis. What sets
    it apart from other kinds is its cause: needle-shaped crystals of uric acid that collect in
    and around a joint. That matters for treatment. Medicine that lowers uric acid lets those
    crystals slowly dissolve, which makes gout one of the easiest kinds of arthritis to control.
  lessonId: what-gout-is

- id: how-common-is-gout
  question: How common is gout?
  phrasings:
    - how many people have gout
    - is gout rare
    - what percentage of adults get gout
    - gout prevalence
    - gout statistics in the US
    - how common is gout in the uk
    - is gout becoming more common
  keywords:
    - common
    - prevalence
    - how many people
    - rare
    - statistics
  answer: >-
    Gout is very common. It is the most common form of inflammatory arthritis. A US survey from
    2007 and 2008 found it in about 4 of every 100 adults, which was more than 8 million people.
    It affects more men than women, but roughly a quarter of those people were women. You are
    far from alone.
  lessonId: what-gout-is

- id: joints-affected
  question: Which joints can gout affect?
  phrasings:
    - is gout only in the big toe
    - where on the body can you get gout
    - what parts of the body does it hit
    - where does gout usually show up
    - can gout be in any joint
    - most common place for gout
    - can gout affect joints other than the big toe
    - which joint is most commonly affected
    - can you get gout anywhere other than the feet
    - does gout only affect the feet
    - can gout be all over the body
    - does it always affect the big toe or can it be elsewhere
    - what is the most common site for an attack
    - can gout affect the whole body
    - where else can you get gout
    - what areas does gout attack
    - where can you get gout
    - is gout only in the feet
    - can gout strike any joint
    - most common sites for gout
    - does gout have to be in the big toe
    - what parts of the body does gout attack
    - unusual places for gout
    - which joints does gout affect
    - can gout occur anywhere other than the toe
    - where does gout usually start
    - does gout only affect one place
    - where in the body does gout occur
    - can you have gout without it ever being in the toe
    - can uric acid hurt every joint or only the toe
  keywords:
    - which joints
    - where
    - parts of the body
    - only big toe
    - location
  answer: >-
    The base of the big toe is the best-known spot, but gout is not limited to it. It can also
    start in the middle of the foot, or in an ankle, knee, hand, wrist or elbow. Beyond joints,
    it can affect the small cushions near a joint, the sleeves around tendons and the kidneys.
    Other problems can look like gout, so have pain in a new place checked.
  lessonId: what-gout-is

- id: gout-in-big-toe
  question: What is podagra, or gout in the big toe?
  phrasings:
    - why does gout go for the big toe
    - podagra meaning
    - doctor wrote podagra in my notes
    - why is it always my big toe
    - gout at the base of my toe
    - gout in the toe
    - why does gout start in the big toe
    - what does podagra mean
    - why is the toe usually first with gout
  keywords:
    - podagra
    - big toe
    - base of toe
    - why toe
  answer: >-
    Podagra is the medical name for a gout flare at the base of the big toe, the best-known spot for
    gout. Uric acid crystals collect there and inflame the joint, so it turns hot, swollen and very
    painful. It is treated like any other flare, with an anti-inflammatory painkiller, colchicine or
    a steroid. See a doctor the first time, because other problems can look the same.
  lessonId: what-gout-is

- id: gout-in-knee-ankle-foot
  question: Can gout affect my knee, ankle or foot?
  phrasings:
    - can you get gout in your knee
    - gout in ankle
    - could the pain on top of my foot be gout
    - gout in the heel or arch
    - midfoot gout
    - does gout happen in the smaller toes
    - could my knee pain be gout
    - can high uric acid cause heel pain
    - what does gout in the ankle feel like
    - can gout be in the little toe
    - gout in the sole of the foot
    - gout in the knee
    - gout in my foot
    - my right knee hurts with gout
    - my left ankle is sore and swollen with gout
    - can gout cause burning in the feet
    - what helps gout in the knee
    - anybody had gout in the heel
    - ankle gout
    - can gout be on the top or side of the foot
    - gout in the smaller toes
    - swollen knee from gout
    - gout in my arch
    - can you get gout in your ankle
    - does gout affect the knees
    - is gout in the instep possible
    - gout in the ball of the foot
  keywords:
    - knee
    - ankle
    - heel
    - midfoot
    - arch
    - top of foot
  answer: >-
    Yes. Gout can start in the middle of the foot, an ankle or a knee, as well as the big toe.
    It can also affect the cushions and tendon sleeves near those joints. Other problems can
    cause pain in the same places, so see a doctor to confirm it. A hot, swollen joint with a
    fever or chills needs urgent care.
  lessonId: what-gout-is

- id: gout-in-hand-wrist-elbow
  question: Can gout affect my hands, wrists or elbows?
  phrasings:
    - gout in fingers
    - can u get gout in your thumb
    - is wrist gout a thing
    - my elbow is sore could gout go there
    - gout in the knuckles of my hand
    - my finger joint is swollen and painful, could it be gout
    - can gout cause wrist pain
    - my right wrist is sore with gout
    - doctor says my left elbow is gout
    - gout in a finger
    - can you get gout in the thumb
    - elbow gout
    - wrist pain from gout
    - swollen knuckle, could gout do that
    - does gout affect the hands
    - can gout be in the wrist
    - gout in my finger joints
    - is it possible to have gout in an elbow
  keywords:
    - hand
    - finger
    - thumb
    - wrist
    - elbow
    - knuckle
  answer: >-
    Yes. Although the big toe is the best-known spot, gout can also start in a hand, wrist or
    elbow. After some years, crystals may gather into firm lumps under the skin, called tophi.
    Other problems can look like gout, so ask a doctor to confirm the cause. A hot, swollen
    joint with a fever or chills needs urgent care.
  lessonId: what-gout-is

- id: gout-in-hip-shoulder-spine
  question: Could pain in my hip, shoulder or spine be gout?
  phrasings:
    - can you get gout in your shoulder
    - gout in the hip
    - spinal gout
    - can gout affect the neck or back
    - gout in unusual places like the jaw
    - can uric acid cause back pain
    - do I have gout in my shoulder
    - is my back pain from gout
    - can gout get into the ribs
    - can gout cause back pain
    - is neck or hip pain caused by gout
    - can gout give you a bad back
    - gout in the neck
    - shoulder gout
    - does gout get into the hips
    - is my lower back ache related to gout
    - gout in the jaw or ribs
  keywords:
    - gout in hip
    - gout in shoulder
    - spine
    - gout in neck
    - unusual place
  answer: >-
    Those are not among the usual starting places, so don’t assume that pain there is gout.
    Guidelines point to the big toe, the middle of the foot, and the ankle, knee, hand, wrist or
    elbow. Having gout doesn’t stop you from having another problem too, so ask a doctor to
    examine you. A hot, swollen joint with a fever or chills needs urgent care.
  lessonId: what-gout-is

- id: gout-outside-joints
  question: Can gout affect tendons or other tissue?
  phrasings:
    - gout in achilles tendon
    - can gout cause bursitis
    - does gout affect muscles or only joints
    - tendonitis from gout
    - can crystals get into soft tissue
    - gout in the achilles tendon
    - can gout affect muscles
    - can crystals form in soft tissue
  keywords:
    - tendon
    - achilles
    - bursa
    - bursitis
    - soft tissue
    - tendonitis
  answer: >-
    Gout is not limited to joints. It can affect the sleeves around tendons and the small
    cushions near a joint, which are called bursae. It can affect the kidneys too, and after
    some years crystals may form firm lumps under the skin. Pain around a tendon can have other
    causes, so ask a doctor to check before you treat it as gout.
  lessonId: what-gout-is

- id: gout-treatment-overview
  question: How is gout treated?
  phrasings:
    - what are the treatment options for gout
    - best treatment for gout
    - what medications are used for gout
    - how do you manage gout
    - what can be done about gout
    - is gout treatable
    - what is the treatment for chronic gout
    - what is the best medicine for gout
    - what helps gout
    - what can I take for gout
    - what's the usual treatment for gout
    - how do I get my gout under control
    - gout medication
    - what medicine for gout
    - what is good for gout
    - what other medicines treat gout
    - what is the aim of treating gout
    - how is gout treated in older people
    - is it too late to treat gout after many years
    - what drugs do doctors prescribe for gout
    - long term management of gout
    - best way to manage gout
    - which medications are there for gout
    - what is a good gout treatment plan
    - what works for gout
    - what medicine should I be on for gout
    - need help with my gout
    - how do doctors deal with gout
    - how is gout managed
    - what is the best treatment for gout
    - gout treatment options
    - what should I do about my gout
  keywords:
    - gout treatment
    - treatment options
    - manage gout
    - treatable
    - gout medications
  answer: >-
    Treatment has two jobs. The first is to calm a flare, using an anti-inflammatory painkiller,
    colchicine or a steroid. The second is to clear the crystals behind it. A daily medicine,
    such as allopurinol, lowers uric acid so that crystals slowly dissolve. Over time, that
    prevents flares, shrinks lumps and protects your joints. Many people need both kinds, and
    your doctor can help you decide.
  lessonId: what-gout-is

- id: newly-diagnosed
  question: I was just diagnosed with gout. Where do I start?
  phrasings:
    - just found out i have gout now what
    - newly diagnosed any advice
    - new to gout what should i know
    - first steps after a gout diagnosis
    - doc told me yesterday its gout, what next
    - general gout advice
    - I need help with my gout
    - I have gout, what should I do
    - just been told I have gout
    - first time with gout, where do I begin
    - diagnosed with gout last week
    - help with my gout
    - first gout attack, what do I need to know
    - just found out I have gout, any advice
    - new to gout and overwhelmed
    - told today that it's gout, what next
    - beginner with gout looking for pointers
    - first time gout sufferer with lots of questions
  keywords:
    - newly diagnosed
    - just diagnosed
    - new to gout
    - first steps
    - where to start
  answer: >-
    Start with three things. Agree with your doctor on a plan for your next flare. Ask for your
    latest uric acid result. And begin keeping a record of your flares, which will help you both
    decide about long-term treatment. There is good reason for hope: gout is one of the easiest
    kinds of arthritis to control, and many people who are treated stop having flares.
  lessonId: what-gout-is

- id: is-gout-serious
  question: Is gout serious?
  phrasings:
    - is gout dangerous
    - should i be worried about having gout
    - can gout kill you
    - is gout a big deal
    - how bad is gout for my health
    - is gout life threatening
    - does gout affect life expectancy
    - what are the dangers of gout
    - do people with gout live as long as others
    - can you die from gout
    - when should I be worried about gout
    - does gout reduce life expectancy
    - how worried should I be about gout
    - is gout a dangerous disease
  keywords:
    - serious
    - dangerous
    - worried about gout
    - big deal
    - life threatening
  answer: >-
    Gout deserves to be taken seriously, but it is very treatable. Without treatment, new
    crystals keep forming, flares may last longer, and joints can be damaged for good. People
    with gout also often have high blood pressure, kidney disease or diabetes, so it is worth
    being checked for those. When gout is found early and treated, many people stop having
    flares.
  lessonId: what-gout-is

- id: flare-medicine-versus-daily-medicine
  question: What is the difference between flare medicine and daily uric acid medicine?
  phrasings:
    - colchicine vs allopurinol
    - whats the difference between allopurinol and colchicine
    - why do i have two different gout pills
    - can i take colchicine instead of allo
    - which tablet is for attacks and which is the preventer
    - what are the two kinds of gout medicine
    - steroids or allopurinol
    - allopurinol or colchicine, which do I need
    - allopurinol vs naproxen or indomethacin
    - is colchicine better than allopurinol
    - allopurinol or colchicine, which is better
    - how is colchicine different from allopurinol
    - is colcrys the same as allo
    - which gout drugs are for attacks and which are for prevention
  keywords:
    - colchicine versus allopurinol
    - two gout medicines
    - difference
    - preventer
    - instead of allopurinol
  answer: >-
    They do separate jobs. Flare medicines, such as colchicine, anti-inflammatory painkillers
    and steroids, treat the pain and swelling you have today. Daily medicines, such as
    allopurinol, lower uric acid so that crystals slowly dissolve. Think of a leaking pipe:
    flare medicine mops the floor, and lowering uric acid fixes the leak. Many people need both,
    and one can’t do the work of the other.
  lessonId: what-gout-is

- id: what-is-uric-acid
  question: What is uric acid?
  phrasings:
    - where does uric acid come from
    - how is uric acid made in the body
    - explain uric acid
    - does everyone have uric acid
    - what produces urate
    - what does uric acid do in the body
    - does uric acid have a useful purpose
    - how is uric acid made
  keywords:
    - what is uric acid
    - uric acid comes from
    - waste product
    - produce uric acid
  answer: >-
    Uric acid is what is left when your body breaks down purines, natural substances found in
    your own tissues and in food. Everyone has some. It dissolves in your blood, travels to your
    kidneys and leaves in your urine. It becomes a problem only when there is too much of it for
    too long, because it can then form crystals in your joints.
  lessonId: uric-acid-and-crystals

- id: urate-versus-uric-acid
  question: Are urate and uric acid the same thing?
  phrasings:
    - what is serum urate
    - what does SUA stand for
    - urate vs uric acid
    - my lab report says urate what is that
    - what does UA mean on blood work
  keywords:
    - serum urate
    - urate versus uric acid
    - SUA stand for
    - abbreviation
  answer: >-
    Yes. On a lab report, urate, serum urate and uric acid all refer to the same blood test. You may
    also see it shortened to UA or SUA. Urea is a different waste product, with its own test. The
    uric acid test shows how much uric acid is dissolved in your blood on that day. It doesn’t count
    any crystals in your joints, so a good result and a sore joint can happen in the same week.
  lessonId: uric-acid-and-crystals

- id: what-are-purines
  question: What are purines?
  phrasings:
    - purine meaning
    - what is a purine
    - how are purines related to uric acid
    - does my body make purines
    - everyone talks about purines, explain
    - what exactly is a purine
    - how do purines turn into uric acid
    - why do purines matter in gout
  keywords:
    - what are purines
    - purine meaning
    - purine breakdown
    - body makes purines
  answer: >-
    Purines are natural substances found in your body’s own tissues, and also in food. When your
    body breaks them down, uric acid is what’s left. Food is only part of the story, though.
    More than 9 in 10 people with gout have high uric acid because their body clears too little
    of it. So you can eat with great care and still have a high level.
  lessonId: uric-acid-and-crystals

- id: cause-of-gout
  question: What causes gout?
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
  keywords:
    - cause of gout
    - root cause
    - get gout
    - gout develop
  answer: >-
    Gout is caused by uric acid crystals. When uric acid in the blood stays high for a long time,
    needle-shaped crystals can collect in and near your joints. A flare happens when they inflame
    the joint. In more than 9 in 10 people with gout, the level is high because the body clears too
    little uric acid, like a sink with a slow drain. Genes, kidney disease, alcohol, extra weight
    and some medicines can all add to the risk.
  lessonId: uric-acid-and-crystals

- id: why-uric-acid-is-high
  question: Why is my uric acid high?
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
  keywords:
    - why high uric acid
    - build up
    - underexcreter
    - overproducer
    - elevated
    - raises uric acid
  answer: >-
    In gout, the usual reason is that the body clears too little of it. That is true for more than 9
    in 10 people with gout. Uric acid comes from your own tissues as well as from food, and it
    leaves in your urine. If it drains away too slowly, the level rises even when you eat with great
    care. Genes, kidney disease, alcohol, extra weight and medicines such as water pills can all
    play a part. Ask your doctor how well your kidneys are working.
  lessonId: uric-acid-and-crystals

- id: how-crystals-form
  question: How do gout crystals form?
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
  keywords:
    - crystals form
    - crystallize
    - saturation point
    - needle shaped
    - monosodium urate
  answer: >-
    Crystals can form when there is more uric acid than your blood can keep dissolved, much like
    extra sugar settling in iced tea. That limit, called the saturation point, is roughly 6.8 mg/dL
    (about 400 µmol/L). When the level stays high for a long time, needle-shaped crystals can
    collect in and near joints. They may sit there without hurting, and they gradually dissolve
    again when the level is kept low. The saturation point is not a treatment goal. You agree on
    that with your doctor.
  lessonId: uric-acid-and-crystals

- id: what-is-hyperuricemia
  question: What is hyperuricemia, and is it the same as gout?
  phrasings:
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
  keywords:
    - hyperuricemia
    - hyperuricaemia
    - high uric acid means gout
    - same as gout
  answer: >-
    Hyperuricemia is the medical word for high uric acid in the blood, and it is not the same as
    gout. A level that stays high is the biggest risk factor for gout, yet many people who have
    it never get gout. Doctors use the word gout only once crystals have caused a problem, such
    as a flare, lasting joint inflammation or a lump under the skin.
  lessonId: uric-acid-and-crystals

- id: how-to-lower-uric-acid
  question: How can I lower my uric acid?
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
    - which medicine reduces uric acid
    - how to reduce uric acid
    - how do I control my uric acid level
    - what lowers uric acid
    - uric acid is 8.6, how can I bring it down
    - how to get rid of excess uric acid
    - how to keep urate low
  keywords:
    - lower uric acid
    - reduce uric acid
    - bring down
    - decrease
    - control uric acid
  answer: >-
    For people with gout, daily medicine such as allopurinol is the main way to lower uric acid.
    Changes to food tend to move the level only a little, because most people with gout clear
    too little uric acid, whatever they eat. When treatment keeps the level low, crystals
    gradually dissolve and flares become less likely. Ask your doctor whether it is right for
    you, and agree on a goal together.
  lessonId: uric-acid-and-crystals

- id: flush-uric-acid
  question: Can I flush uric acid out quickly?
  phrasings:
    - how to flush out uric acid fast
    - uric acid detox or cleanse
    - get rid of uric acid overnight
    - quickest way to wash crystals out
    - how does uric acid leave the body
    - can i sweat out urate
    - how do I get rid of uric acid in my body
    - how to remove uric acid from the body
  keywords:
    - flush
    - detox
    - cleanse
    - wash out
    - leave the body
    - sweat out
  answer: >-
    No, crystals can’t be flushed out in a few days. Uric acid travels in your blood to your kidneys
    and leaves in your urine, but most people with gout clear too little of it. Crystals dissolve
    gradually, over months to years, once the level is kept low. Daily medicine, such as
    allopurinol, is the main tool for that, so talk it over with your doctor.
  lessonId: uric-acid-and-crystals

- id: why-gout-hurts
  question: Why does gout hurt so much?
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
  keywords:
    - why painful
    - hurt so much
    - inside the joint
    - inflammation
    - agonizing
  answer: >-
    The pain comes from inflammation. Needle-shaped crystals of uric acid collect in and near a
    joint, where they may sit without hurting. A flare begins when they inflame the joint,
    making it hot, swollen and tender. The long-term answer is to keep uric acid low so that the
    crystals gradually dissolve. As they clear, flares become less likely.
  lessonId: uric-acid-and-crystals

- id: risk-factors
  question: What raises the risk of getting gout?
  phrasings:
    - gout risk factors
    - who gets gout
    - why did i get gout
    - who is most likely to develop it
    - what makes someone prone to gout
    - why me
    - am I at risk of gout
    - why do some people get gout and others don't
    - why have I got gout all of a sudden
    - what makes somebody prone to gout
    - which people are most likely to develop gout
    - what increases the chance of gout
    - who is likely to suffer from gout
  keywords:
    - risk factors
    - who gets gout
    - prone
    - at risk
    - why me
  answer: >-
    The main risk factors include your genes, older age, being male, menopause, kidney disease and
    high blood pressure. Extra body weight and alcohol add to the risk, and so do some medicines,
    such as water pills. Much of this comes from things you never chose. No one factor decides it: a
    slim person who never drinks can get gout, and many people with high uric acid never get it. The
    UK’s national guideline says each person should be told which risk factors apply to them, so ask
    your doctor about yours.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: heredity
  question: Does gout run in families?
  phrasings:
    - is gout hereditary
    - is gout genetic
    - my dad had gout is that why i have it
    - will my kids inherit gout
    - can i pass it on to my son
    - family history of gout
    - is it genes or diet
    - will my sons get it too
    - my father and brother have gout, am I likely to get it
    - is gout passed down from parents
    - it's in my family, is that why I have gout
    - my mother had gout, will I get it
    - my father had gout, will my children
    - will my daughter get gout because I have it
    - my father and uncle had gout, will I
    - can I pass gout to my kids
    - is high uric acid inherited
    - does gout run in the family
    - my mother has gout, am I at risk
    - will my children inherit gout
    - is gout down to genes
  keywords:
    - hereditary
    - genetic
    - inherit
    - family history
    - runs in families
    - genes
  answer: >-
    A tendency toward gout can run in a family. In a study of 16,760 US adults without gout,
    common gene differences explained about 24% of the variation in uric acid levels. Overall
    eating patterns explained less than 1%. That doesn’t mean your children are sure to get
    gout, since many people with high uric acid never have a flare.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: is-gout-my-fault
  question: Is gout my fault?
  phrasings:
    - did i bring this on myself
    - did i cause my gout by eating badly
    - is gout self inflicted
    - is it really the disease of kings
    - rich mans disease true or myth
    - i feel guilty about having gout
    - did I bring gout on myself
    - is gout really a rich man's disease
  keywords:
    - my fault
    - blame
    - self inflicted
    - disease of kings
    - rich man’s disease
    - guilty
  answer: >-
    No. The idea that people bring gout on themselves is a myth. Much of the risk comes from
    things you never chose, such as your genes, your age and how well your body clears uric
    acid. Weight and alcohol play a part, but they are only part of the picture. If you have
    changed your habits and still have flares, you haven’t failed. Your body may need help from
    medicine.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: is-gout-contagious
  question: Is gout contagious?
  phrasings:
    - can you catch gout from someone
    - can my wife get gout from me
    - is gout infectious
    - does gout spread person to person
    - is gout caused by a virus or germ
  keywords:
    - contagious
    - catch gout
    - infectious
    - person to person
    - germs
  answer: >-
    No. Gout comes from uric acid crystals rather than germs, so nobody can catch it from you.
    It can show up in several members of one family, but a big reason for that is shared genes,
    which affect uric acid levels. Other risk factors include older age, kidney disease, high
    blood pressure, extra weight, alcohol and some medicines.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: gout-at-young-age
  question: Can younger people get gout?
  phrasings:
    - im only 28 how do i have gout
    - am i too young for gout
    - gout in your 20s or 30s
    - is gout just an old persons disease
    - what age does gout start
    - does getting older make gout more likely
    - can children or teenagers get gout
    - I'm 22 and have been diagnosed with gout
    - gout at 25
    - gout at age 30
    - is it unusual to get gout so young
    - can a teenager have gout
    - diagnosed with gout in my twenties, is that unusual
    - what age does gout usually begin
  keywords:
    - young
    - age
    - early onset
    - older
    - twenties
    - thirties
  answer: >-
    Younger adults can get gout too, although the risk rises with age. Genes play a big part in
    uric acid levels, and kidney disease and some medicines can raise the risk. When gout begins
    before age 40, the European guideline advises starting long-term treatment early. Ask your
    doctor which risk factors apply to you and whether that advice fits.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: gout-in-men
  question: Is gout more common in men?
  phrasings:
    - why do men get gout more
    - is gout a male disease
    - do only guys get gout
    - does gender matter for gout risk
    - men vs women gout
  keywords:
    - men
    - male
    - gender
    - guys
  answer: >-
    The risk of gout is higher in men, and it rises with age. But gout is not only a men’s
    condition. Women rarely get it before menopause, and their risk goes up afterward. For
    anyone, other things matter too, including genes, kidney disease, high blood pressure, body
    weight, alcohol and medicines such as water pills.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: conditions-that-raise-risk
  question: Can another health condition lead to gout?
  phrasings:
    - what medical conditions cause gout
    - which diseases make gout more likely
    - metabolic syndrome and gout
    - could an underlying illness be behind my gout
    - does lead exposure cause gout
    - what does secondary gout mean
    - could an underlying illness be causing my gout
    - thyroid problems and gout
    - which diseases raise uric acid
    - is gout a symptom of something else
    - can liver disease cause gout
    - does psoriasis lead to gout
    - can a blood disorder raise uric acid
    - what medical conditions are behind gout
  keywords:
    - underlying condition
    - metabolic syndrome
    - lead exposure
    - secondary gout
  answer: >-
    Yes, some conditions raise the risk. They include long-term kidney disease, high blood pressure
    and metabolic syndrome, a group of problems that involve weight, blood pressure, blood sugar and
    blood fats. Psoriasis is linked to gout too. Exposure to lead is another risk factor, and some
    medicines push uric acid up. Having gout doesn’t mean that your kidneys are failing, but
    guidelines do advise checking them.
  lessonId: why-me-genes-kidneys-and-the-blame-myth

- id: is-this-gout
  question: How do I know if I have gout?
  phrasings:
    - is this gout
    - do i have gout
    - woke up with a red swollen big toe could it be gout
    - my toe is killing me is it gout
    - how can i tell if its gout
    - think i might have gout
    - do my symptoms sound like gout
    - sudden pain and swelling in my foot for 3 days, hard to walk, gout?
    - not sure whether this is gout or not
    - my ankle is red, hot and painful, is it gout
    - possible gout
    - big toe joint pain, what could it be
    - my knee swelled up overnight, could this be gout
    - swollen painful ankle with no injury, do I have gout
    - how do I know if I have gout in my foot
    - sharp pain in my big toe when I walk
    - my toe is swollen and red, what is it
    - sudden severe pain in my foot, swollen and shiny, maybe gout
    - my big toe is very painful and swollen
    - never had gout but my toe joint is suddenly agony
    - foot is swollen and I can't put weight on it, could it be gout
    - how can I tell whether this pain is gout
    - these symptoms, could it be gout
    - painful feet, is it gout
    - episodes of toe pain for years and never seen a doctor, does it sound like gout
    - is it gout
    - pain in my big toe comes and goes, is it gout
    - my left foot is swollen and sore, is it gout
    - my right big toe has gone red and hurts
    - my husband has a sore swollen toe, could it be gout
    - woke up this morning and my left big toe hurts
    - is this a gout attack
    - could my joint pain be due to gout
    - sore swollen big toe since yesterday, might it be gout
    - not sure whether what I have is gout
    - woke with a painful foot and no injury, gout maybe
    - could my ankle pain be gout
    - I suspect I have gout
    - undiagnosed but my toe is red and throbbing
    - are these symptoms gout
    - is what I am feeling a gout attack
    - doctor thinks gout but I have doubts
    - pain in the ball of my foot that comes and goes, is that gout
    - how can I be certain it is gout
    - my big toe is hot and swollen and I can't put a shoe on, is it gout
    - could this be gout
    - do I have gout or not
    - how can you tell if it is gout
    - sudden pain in my foot overnight, does that mean gout
    - I think I might have gout
    - is this a flare
    - my knee swelled up for no reason, might that be gout
    - wondering if my toe pain is gout
  keywords:
    - is this gout
    - do I have gout
    - could it be gout
    - how to tell
    - suspect gout
  answer: >-
    Only a doctor can tell for sure. Gout is suspected when a joint, often the big toe, quickly
    turns very painful, red and swollen, often overnight. Pain that peaks in less than a day and
    similar past episodes are other clues. See a doctor the first time this happens, because other
    problems look the same. A blood test helps, and joint fluid or a scan can be used when there is
    doubt. Even with known gout, have pain that feels different or lingers checked. Get urgent care
    if the pain keeps getting worse, or you have a fever or chills or feel sick.
  lessonId: how-gout-is-diagnosed

- id: how-gout-is-diagnosed
  question: How is gout diagnosed?
  phrasings:
    - what tests confirm gout
    - how do doctors test for gout
    - is there a test for gout
    - how will the gp diagnose it
    - how do i get checked for gout
    - how can I find out for sure that it's gout
    - which blood test is for gout
    - can a doctor diagnose gout just by looking
    - what will the doctor do to confirm gout
    - what test confirms gout
    - how does a doctor check for gout
    - getting a definite gout diagnosis
    - can gout be diagnosed just by looking
    - which investigations are done for suspected gout
    - can they test for gout after the attack has gone
    - best way to prove it is gout
    - criteria for diagnosing gout
    - how do you test for gout
    - how will the doctor know it is gout
    - what is the most accurate way to diagnose gout
    - diagnosis of gout
    - which tests should I ask for to confirm gout
  keywords:
    - diagnose
    - diagnosis
    - test for gout
    - confirm gout
    - get checked
  answer: >-
    A doctor works it out from your story, an exam and a uric acid blood test. Typical symptoms
    together with a raised result are often enough. The surest test is to draw a little fluid
    from the joint and look for crystals under a microscope. If the answer is still unclear,
    your doctor may order an X-ray, an ultrasound or a dual-energy CT scan.
  lessonId: how-gout-is-diagnosed

- id: normal-result-with-gout
  question: Can I have gout with a normal uric acid result?
  phrasings:
    - my uric acid came back normal but i have all the symptoms
    - blood test was fine can it still be gout
    - gout with low uric acid
    - doc says not gout because UA is in range
    - does a normal urate rule out gout
    - uric acid is only 5 but my toe hurts, could it be gout
    - can you have a flare with low uric acid
    - gout symptoms but normal levels
    - do you need high uric acid to have gout
    - blood test was negative for gout but my toe is swollen and painful
    - why do I have gout when my uric acid isn't high
    - can uric acid be normal in an attack
    - diagnosed with gout but my uric acid is only 5.5
    - all the signs of gout but my blood test is fine
    - doctor ruled out gout because my level was normal
    - does a low uric acid result mean it isn't gout
    - how can I have gout when my levels are normal
    - my uric acid has never been high but I get attacks
    - can gout occur without high uric acid
    - what if my uric acid comes back normal
    - blood test came back fine but it feels like gout
    - urate was only 5.5 so doctor says not gout
    - does a normal level rule gout out
    - all the symptoms but bloods in range
    - is uric acid always high in gout
    - can the level read normal in the middle of an attack
    - how can it be gout if my ua is not raised
    - can you get gout with normal uric acid
    - my uric acid is normal but my toe is swollen and painful
    - tests say no gout but I have the symptoms
    - is gout possible with a level of 5
    - blood work negative for gout, could it still be
    - why was my urate normal during the attack
  keywords:
    - normal uric acid
    - normal result
    - rule out
    - still gout
    - in range
  answer: >-
    A normal result doesn’t rule gout out, especially if the blood was taken during a flare. In one
    study of 339 people having a flare, about 1 in 7 had a level of 6 mg/dL or less. If gout still
    seems likely, the UK guideline advises testing again at least 2 weeks after the flare ends. A
    joint fluid test or a scan can also help. If you take medicine to lower uric acid, you can also
    flare with a good result, because crystals take months or years to clear.
  lessonId: how-gout-is-diagnosed

- id: blood-test-alone
  question: Can a blood test alone diagnose gout?
  phrasings:
    - is a high uric acid test enough to say its gout
    - does gout show up in blood work
    - what uric acid level confirms gout
    - diagnosed just from bloods is that reliable
    - does a blood test prove gout
    - how accurate is a blood test for diagnosing gout
    - does high uric acid prove it is gout
    - is a blood test enough to confirm gout
    - can gout be detected in blood
  keywords:
    - blood test alone
    - blood test prove
    - level confirms gout
    - show in blood work
  answer: >-
    No. A high result isn’t enough by itself, because many people have high uric acid and never
    get gout. A normal result doesn’t rule it out either. Doctors read the test alongside your
    symptoms. NICE, which writes UK guidelines, says that typical symptoms plus a result of 6
    mg/dL (360 µmol/L) or more confirm gout. When there is doubt, testing joint fluid can settle
    it.
  lessonId: how-gout-is-diagnosed

- id: joint-fluid-test
  question: What is a joint fluid test, and do I need one?
  phrasings:
    - what is joint aspiration
    - doctor wants to stick a needle in my knee to test for crystals
    - arthrocentesis for gout
    - do they have to draw fluid to be sure
    - synovial fluid analysis
    - most accurate gout test
    - how do they test a joint for crystals
    - does joint aspiration hurt
    - can fluid be drawn between attacks
    - is a needle test needed to confirm gout
  keywords:
    - joint fluid
    - aspiration
    - arthrocentesis
    - synovial
    - draw fluid
    - microscope
  answer: >-
    In a joint fluid test, or aspiration, a doctor draws a little fluid from the joint with a
    needle and looks at it under a microscope. Finding uric acid crystals confirms gout, so it
    is the surest test. The European guideline advises it whenever gout is suspected, while the
    UK guideline saves it for cases that are in doubt. Either route is normal care.
  lessonId: how-gout-is-diagnosed

- id: scans-for-gout
  question: Can an X-ray, ultrasound or CT scan show gout?
  phrasings:
    - does gout show on xray
    - what is a DECT scan
    - ultrasound for gout crystals
    - do i need imaging for gout
    - dual energy ct
    - would an mri show gout
    - will gout show on an mri
    - can ultrasound see urate crystals
    - x ray was clear, can it still be gout
  keywords:
    - x-ray
    - ultrasound
    - dual-energy CT
    - DECT
    - scan
    - imaging
    - MRI
  answer: >-
    Scans can help when the diagnosis is still unclear. The UK guideline names three: an X-ray,
    an ultrasound and a special scan called dual-energy CT. Many people never need one, because
    their symptoms and a blood test give the answer. Finding crystals in joint fluid remains the
    surest test. Ask your doctor whether a scan would change your care.
  lessonId: how-gout-is-diagnosed

- id: pseudogout
  question: What is the difference between gout and pseudogout?
  phrasings:
    - what is pseudogout
    - gout vs cppd
    - could it be pseudo gout
    - calcium crystals in my joint is that gout
    - how do they tell false gout from real gout
    - could mine be pseudogout
    - how do doctors tell cppd from gout
    - calcium crystals or urate crystals
    - can you have both gout and pseudogout
    - what is pseudo gout
    - does allopurinol help pseudogout
    - gout versus pseudogout
    - doctor mentioned pseudogout, how is it different
    - is pseudogout treated like gout
    - symptoms of pseudogout
    - what causes pseudogout
  keywords:
    - pseudogout
    - pseudo gout
    - CPPD
    - calcium pyrophosphate
    - calcium crystals
  answer: >-
    They cause similar flares, but the crystals are different. Gout crystals are made of uric acid.
    In pseudogout, which doctors also call CPPD, they are made of calcium pyrophosphate. Pseudogout
    is more common in older people. Symptoms alone may not separate the two, but looking at joint
    fluid under a microscope can show which crystal you have. Flares of both are treated in similar
    ways, but medicine that lowers uric acid doesn’t target calcium crystals.
  lessonId: how-gout-is-diagnosed

- id: gout-or-bunion
  question: Is it gout or a bunion?
  phrasings:
    - bunion vs gout
    - bump on the side of my big toe gout or bunion
    - how do i tell a bunion from gout
    - can gout be mistaken for a bunion
    - hallux valgus or gout
    - bump beside my big toe, bunion or gout
    - can gout cause bunions
    - podiatrist says bunion but I suspect gout
    - how does bunion pain differ from gout
    - is a bunion the same as gout
    - could my bunion really be gout
    - gout and bunions
  keywords:
    - bunion
    - hallux valgus
    - bony bump
    - toe leaning
  answer: >-
    Timing is a useful clue. A bunion is a bony bump at the base of the big toe, with the toe
    leaning toward the others, and it develops gradually. A gout flare arrives within hours,
    often overnight, and makes the joint very painful, red and swollen. Both affect the same
    joint, so ask a doctor to look. A photo of any swelling can help.
  lessonId: how-gout-is-diagnosed

- id: gout-or-other-arthritis
  question: Is it gout or another kind of arthritis?
  phrasings:
    - gout vs rheumatoid arthritis
    - is it osteoarthritis or gout
    - difference between RA and gout
    - could psoriatic arthritis be mistaken for gout
    - wear and tear or gout how to know
    - can you have gout and osteoarthritis together
    - how do I know if it's gout or arthritis
    - can gout turn into rheumatoid arthritis
    - doctors can't decide if it's gout or arthritis
    - gout versus rheumatoid arthritis
    - is this osteoarthritis or gout
    - can you have gout and arthritis together
    - how is gout different from psoriatic arthritis
  keywords:
    - rheumatoid
    - osteoarthritis
    - psoriatic
    - gout versus arthritis
    - wear and tear
  answer: >-
    It takes a doctor to tell them apart. Clues that point toward gout include pain in one joint
    of the foot or ankle, pain that peaks in less than a day, and similar episodes in the past.
    But other kinds of arthritis, such as rheumatoid and psoriatic arthritis, can look similar.
    Finding uric acid crystals in joint fluid confirms gout, and a scan can help when there is
    doubt.
  lessonId: how-gout-is-diagnosed

- id: gout-or-injury
  question: Is it gout or an injury?
  phrasings:
    - did i break my toe or is it gout
    - sprained ankle or gout
    - feels like a broken foot but i didnt do anything
    - gout vs turf toe
    - stress fracture or gout
    - plantar fasciitis or gout
    - how can I tell a sprain from gout
    - don't remember hurting it but it feels sprained, is it gout
    - not sure if it's gout or an injury
    - gout or tendonitis
    - did I sprain it or is it gout
    - gout or a broken toe
    - can't tell if this is an injury or a flare
    - tendonitis versus gout
    - stress fracture mistaken for gout
  keywords:
    - sprain or gout
    - broken toe
    - fracture
    - turf toe
    - plantar fasciitis
  answer: >-
    It can be hard to tell, so have it examined. Gout is suspected when a joint quickly turns
    very painful, red and swollen, often overnight, and especially if it has happened before.
    Tell your doctor about any recent knock or twist. An injury can hurt by itself, and it can
    also set off a flare. A blood test, joint fluid test or X-ray may help sort it out.
  lessonId: how-gout-is-diagnosed

- id: gout-look-alikes
  question: What else can look like gout?
  phrasings:
    - what can be mistaken for gout
    - could i have been misdiagnosed
    - if its not gout what is it
    - conditions that mimic gout
    - what else could this joint swelling be
    - gout or something else
    - could another disease cause these symptoms
    - what other conditions feel like gout
    - is it gout or could it be something else
    - I'm not convinced that it's really gout
    - doctor says it's gout but I have doubts
    - could it be something other than gout
    - what else causes big toe pain
    - what conditions mimic gout
    - if it is not gout what could it be
    - could I have been misdiagnosed with gout
    - other illnesses with symptoms like gout
    - what else causes a hot swollen toe
    - differential diagnosis of gout
    - what gets confused with gout
    - are there other diseases that feel like gout
    - what else might explain my gout symptoms
    - conditions similar to gout
    - what if the gout diagnosis is wrong
  keywords:
    - mistaken for gout
    - misdiagnosed
    - mimic
    - not gout
    - what else
  answer: >-
    Several problems can look like gout. They include joint infection, pseudogout, other kinds of
    inflammatory arthritis, a skin infection called cellulitis, a bunion and an injury. Pain under
    the heel or arch may be plantar fasciitis. Infection is the one that can’t wait. Get urgent care
    if the pain keeps getting worse, or if you have a fever or chills or feel sick. If you doubt
    your diagnosis, ask whether a joint fluid test or scan would help.
  lessonId: how-gout-is-diagnosed

- id: urine-tests
  question: Do I need a urine test for uric acid?
  phrasings:
    - why a 24 hour urine collection
    - can gout be detected in urine
    - uric acid in my urine sample
    - does urine ph matter for gout
    - urinalysis for gout
    - what is a 24 hour urine collection for gout
    - is there a test of how much uric acid I excrete
    - how do I find out if I am an under excreter
    - uric acid in urine
  keywords:
    - urine test
    - 24 hour urine
    - urine ph
    - urine collection
  answer: >-
    Usually not. Uric acid is normally checked with a blood test, which shows how much is dissolved
    in your blood that day. Your kidneys do pass uric acid out in your urine, and most people with
    gout clear too little of it. If your doctor has ordered a urine test, ask what it is for and how
    the result would change your treatment.
  lessonId: uric-acid-and-crystals

- id: high-uric-acid-symptoms
  question: Does high uric acid cause symptoms?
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
  keywords:
    - high uric acid symptoms
    - signs of high uric acid
    - uric acid aches
  answer: >-
    Often it causes none. Many people with high uric acid never get gout, and it takes a blood test
    to know your level. Symptoms come when crystals inflame a joint, making it painful, hot and
    swollen. Crystals can also form a lump under the skin. If you have aches along with a high
    result, see your doctor instead of assuming that uric acid is the cause.
  lessonId: uric-acid-and-crystals

- id: high-uric-acid-risks
  question: Is high uric acid harmful?
  phrasings:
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
  keywords:
    - high uric acid dangerous
    - uric acid harmful
    - high uric acid effects
  answer: >-
    It can be, if it stays high for a long time. Uric acid is a normal part of everyone’s blood,
    but too much can form needle-shaped crystals in and near your joints. Those crystals can cause
    flares, lasting joint inflammation or lumps under the skin. A level that stays high is the
    biggest risk factor for gout, although many people who have it never get gout. Ask your doctor
    what your own result means.
  lessonId: uric-acid-and-crystals

- id: other-symptoms-with-gout
  question: Could gout be causing my other symptoms?
  phrasings:
    - can gout cause headaches or dizziness
    - is the ringing in my ears from gout
    - does gout affect your eyesight
    - can gout give you stomach trouble
    - does gout cause hair loss
    - could my cough be due to gout
    - can gout cause symptoms away from the joints
  keywords:
    - gout
    - other symptoms
    - cause
  answer: >-
    I can’t tell whether gout is behind a symptom like that, so ask your doctor. Gout mainly shows
    up as a hot, swollen and very painful joint. It can also affect the kidneys and the tissue
    around tendons and joints, and form firm lumps under the skin. People with gout often have high
    blood pressure, kidney disease or diabetes too, which is a good reason to get checked. A hot,
    swollen joint with a fever or chills needs urgent care. If you take allopurinol or febuxostat, a
    rash or mouth sores mean stopping it and getting help right away.
  lessonId: what-gout-is

- id: pseudogout-treatment
  question: How is pseudogout treated?
  phrasings:
    - pseudogout treatment
    - what do doctors give for cppd
    - medicine for calcium crystal arthritis
    - does allopurinol work for pseudogout
    - colchicine for pseudogout
    - how do I ease a pseudogout attack
    - is there a cure for cppd
    - can calcium pyrophosphate crystals be dissolved
    - preventing pseudogout flares
    - The fluid from my knee showed calcium crystals. What happens next?
    - steroid shot for pseudogout
    - naproxen for cppd pain
    - pseudo gout relief
    - managing chondrocalcinosis
    - My mother is 80 and has pseudogout in her wrist. What are her options?
    - is pseudogout treated the same way as gout
    - will a gout diet do anything for pseudogout
    - long term treatment for cppd
    - my pseudogout keeps coming back
    - ice or heat for pseudogout
    - does draining the knee help pseudogout
    - best painkiller for false gout
    - is there a daily pill for pseudogout
    - I have both gout and cppd. Does one treatment cover both?
    - how do you get rid of pseudogout
    - prednisone for pseudogout
    - living with cppd
  keywords:
    - pseudogout
    - cppd
    - treatment
    - calcium
    - pyrophosphate
  answer: >-
    A pseudogout flare is treated much like a gout flare. European advice includes rest, a cold
    pack, drawing fluid from the joint and a steroid shot. An anti-inflammatory painkiller (an
    NSAID), colchicine or steroid pills are other options, and your doctor picks what is safe for
    you. Regular colchicine or an NSAID may be prescribed if flares are frequent. The crystals are
    made of calcium pyrophosphate, so medicine that lowers uric acid doesn’t target them. Get urgent
    care for a fever, chills, feeling sick or pain that keeps getting worse.
  lessonId: how-gout-is-diagnosed

- id: gout-or-plantar-fasciitis
  question: Is it gout or plantar fasciitis?
  phrasings:
    - plantar fasciitis vs gout
    - how do I tell heel pain from gout
    - pain under my foot on the first steps in the morning
    - sore arch, gout or something else
    - heel spur or gout
    - can gout be mistaken for plantar fasciitis
    - can you have plantar fasciitis and gout together
    - sole of my foot aches but nothing is swollen
    - tendonitis or gout
    - morton's neuroma or gout
    - My podiatrist says fasciitis and my GP says gout. How would I know who is right?
    - ball of foot pain, metatarsalgia or gout
    - sesamoiditis versus gout
    - is plantar fasciitis caused by uric acid
    - heel hurts when I get out of bed and then loosens up
    - does gout feel like plantar fasciitis
    - I have had gout in my toe for years. Now the underside of my heel hurts after sitting. Is it the same thing?
    - fallen arches or gout
    - turf toe or gout
    - will colchicine help if it is really fasciitis
    - which foot problems get confused with gout
    - underside of my heel hurts to stand on
    - policeman's heel or gout
    - is my foot pain mechanical or gout
    - plantar fascia pain with high uric acid
    - insoles have not helped my heel, might it be gout instead
    - hallux rigidus or gout
  keywords:
    - plantar
    - fasciitis
    - heel
    - arch
    - sole
  answer: >-
    The pattern is a clue, but it takes an exam to be sure. Plantar fasciitis hurts under the foot,
    around the heel and arch. It is worst on your first steps after sleep or rest, and often eases
    as you move. A gout flare arrives within hours, often overnight, and makes a joint very painful,
    red and swollen. Having gout doesn’t rule out another foot problem, so have new or lasting pain
    checked. Get urgent care for a fever, chills, feeling sick or pain that keeps getting worse.
  lessonId: how-gout-is-diagnosed

- id: unlisted-condition
  question: Is gout connected with my other condition?
  phrasings:
    - is there a link between gout and fatty liver
    - hemochromatosis and uric acid
    - can high ferritin go with gout
    - does having no gallbladder affect urate
    - acid reflux and gout
    - ibs and gout connection
    - crohn's disease and uric acid
    - is psoriasis tied to gout
    - anemia and gout
    - I was diagnosed with hyperparathyroidism last spring. Could it have anything to do with my gout?
    - fibromyalgia and gout together
    - does gout lead to rheumatoid arthritis later
    - lupus and high uric acid
    - can gut problems raise urate
    - is gout associated with cancer
    - polycythemia and gout
    - celiac disease and gout
    - I have Gilbert's syndrome as well as gout. Is one behind the other?
    - histamine intolerance and gout
    - does liver disease make gout more likely
    - is osteoporosis related to gout
    - lyme disease and uric acid
    - can a virus I had months ago leave me with high urate
    - is high blood calcium connected to gout
    - asthma and gout link
    - what is secondary gout
    - if my other illness is treated will the gout go too
    - does low blood pressure have anything to do with gout
    - prostate trouble and gout
  keywords:
    - condition
    - connected
    - linked
    - related
    - disease
  answer: >-
    I can’t say for every condition, so ask the doctor who treats yours. The well-known links are
    with kidney disease, high blood pressure, extra weight and metabolic syndrome. Psoriasis is
    linked to gout too. The connection can also be a medicine, since some, such as water pills, push
    uric acid up. Two conditions can occur together without one causing the other. Make sure that
    each of your doctors knows about both, and ask whether yours changes which gout medicines are
    safe for you.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
