- id: what-is-gout
  question: What is gout?
  answer: >-
    Gout, also called gouty arthritis, is a kind of arthritis caused by uric acid crystals in and
    around a joint. They form when uric acid stays high for a long time, usually because the body
    clears too little.


    Your immune system reacts to them with a flare: a hot, swollen, very painful joint, often the
    big toe, where it is called podagra. A flare lasts from a few days to about two weeks, but the
    crystals stay behind.


    Medicines such as naproxen or colchicine calm a flare, while daily medicine such as allopurinol
    slowly clears the crystals. With treatment, many people stop having flares.
  lessonId: what-gout-is
  keywords:
    - what is gout
    - gout definition
    - explain gout
    - gouty arthritis
    - gout basics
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
- id: gout-as-arthritis
  question: Is gout a type of arthritis?
  answer: >-
    Yes. Gout is the most common form of inflammatory arthritis, and gouty arthritis is just another
    name for it. What sets it apart is its cause: the immune system is reacting to uric acid
    crystals in the joint.


    It is not the same as osteoarthritis, although crystals favor joints that are already worn, so
    you can have both. Gout usually comes and goes in flares.


    Without treatment, the inflammation may never quite settle, and joints can be damaged for good.
    Medicine that lowers uric acid lets the crystals slowly dissolve, which makes gout one of the
    easiest kinds of arthritis to control.
  lessonId: what-gout-is
  keywords:
    - type of arthritis
    - arthritis
    - inflammatory
    - kind of disease
  phrasings:
    - is gout the same as arthritis
    - difference between gout and arthritis
    - does gout count as arthritis
    - what kind of disease is gout
    - is it an inflammatory condition
    - is gout an immune disease
    - is gout an inflammatory arthritis
    - is gouty arthritis different from gout
- id: how-common-is-gout
  question: How common is gout?
  answer: >-
    Gout is very common, and it is becoming more so. It is the most common form of inflammatory
    arthritis.


    In the US, a survey from 2007 and 2008 found it in about 4 of every 100 adults, or more than 8
    million people. In the UK, the figure was about 1 in 40 in 2012, based on family doctors’
    records.


    The risk rises with age. Gout affects more men than women, but roughly a quarter of Americans
    with it are women. You are far from alone, and with treatment many people stop having flares.
  lessonId: what-gout-is
  keywords:
    - common
    - prevalence
    - how many people
    - rare
    - statistics
  phrasings:
    - how many people have gout
    - is gout rare
    - what percentage of adults get gout
    - gout prevalence
    - gout statistics in the US
    - how common is gout in the uk
    - is gout becoming more common
- id: joints-affected
  question: Which joints can gout affect?
  answer: >-
    The base of the big toe is the best-known spot, but gout can also start in the middle of the
    foot, or in a heel, ankle, knee, finger, wrist or elbow. The shoulder, hip and spine are not
    usual starting places.


    Gout usually begins in one joint, and may stay there or later involve others, even several at
    once. Crystals can also collect around tendons and in the cushions near a joint, or form lumps
    on fingers, toes, elbows or ears.


    Lowering uric acid lets the crystals slowly dissolve. Other problems can look like gout, so have
    pain in a new place checked.
  lessonId: what-gout-is
  keywords:
    - which joints
    - where
    - parts of the body
    - only big toe
    - location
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
- id: gout-in-big-toe
  question: What is podagra, or gout in the big toe?
  answer: >-
    Podagra is the medical name for a gout flare at the base of the big toe, the best-known spot for
    gout. The toe may be a target because uric acid dissolves less well in cooler places, and
    crystals favor worn joints. They stay after a flare, so the same toe can flare again, and other
    joints may follow.


    A flare lasts from a few days to about two weeks. It is treated with an anti-inflammatory
    painkiller, colchicine or a steroid, plus rest and a wrapped cold pack.


    See a doctor the first time, because other problems can look the same. Fever or chills needs
    urgent care.
  lessonId: what-gout-is
  keywords:
    - podagra
    - big toe
    - base of toe
    - why toe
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
- id: gout-in-knee-ankle-foot
  question: Can gout affect my knee, ankle or foot?
  answer: >-
    Yes. Gout can affect a knee, ankle, heel or the middle of the foot, even if your big toe has
    never hurt. It feels much the same as in the toe: sudden, severe pain with heat and swelling,
    for a few days to about two weeks. It can also inflame the Achilles tendon or the cushion over
    the kneecap.


    Treatment is the same too: early flare medicine, rest, raising the leg and a wrapped cold pack.


    Injury, infection and other arthritis can look alike, so have a doctor confirm it. A hot,
    swollen joint with a fever or chills needs urgent care.
  lessonId: what-gout-is
  keywords:
    - knee
    - ankle
    - heel
    - midfoot
    - arch
    - top of foot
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
    - does gout affect the knees
    - is gout in the instep possible
    - gout in the ball of the foot
    - could my ankle pain be gout
- id: gout-in-hand-wrist-elbow
  question: Can gout affect my hands, wrists or elbows?
  answer: >-
    Yes. Gout can affect a finger, knuckle, wrist or elbow, and can even start there. The joint
    suddenly turns hot, swollen and very painful, for a few days to about two weeks.


    At the elbow, gout can also swell the cushion over the bone, which is called bursitis. Firm
    lumps on fingers or elbows may be tophi, which are built-up crystals. Treatment is the same as
    for the foot: early flare medicine, rest, raising the arm and a wrapped cold pack.


    Injury, infection and other arthritis can look alike, so have a doctor confirm it. A hot,
    swollen joint with a fever or chills needs urgent care.
  lessonId: what-gout-is
  keywords:
    - hand
    - finger
    - thumb
    - wrist
    - elbow
    - knuckle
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
- id: gout-in-hip-shoulder-spine
  question: Could pain in my hip, shoulder or spine be gout?
  answer: >-
    It is possible, but don’t assume so, even if you have gout. Gout can spread to other joints over
    time, and can even reach the spine. But it usually starts in the foot, ankle, knee, hand, wrist
    or elbow, and not in the hip, shoulder, neck or back.


    An injury, an infection or another kind of arthritis can feel similar, so ask a doctor to
    examine you, and mention any new medicine.


    A hot, swollen joint with a fever or chills needs urgent care. For chest pain, call your local
    emergency number.
  lessonId: what-gout-is
  keywords:
    - gout in hip
    - gout in shoulder
    - spine
    - gout in neck
    - unusual place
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
- id: gout-outside-joints
  question: Can gout affect tendons or other tissue?
  answer: >-
    Yes. Crystals can collect around tendons, such as the Achilles, and in the small cushions near a
    joint. That can cause tendon pain, or a swelling called bursitis at the elbow or kneecap.


    After some years, they may also form firm lumps under the skin, and gout is linked to kidney
    stones. If it is gout, flare medicine and rest calm it, and lowering uric acid slowly clears the
    crystals.


    Injury and infection can cause the same pain, so ask a doctor to check before you treat it as
    gout. A hot swelling with a fever or chills needs urgent care.
  lessonId: what-gout-is
  keywords:
    - tendon
    - achilles
    - bursa
    - bursitis
    - soft tissue
    - tendonitis
  phrasings:
    - gout in achilles tendon
    - can gout cause bursitis
    - does gout affect muscles or only joints
    - tendonitis from gout
    - can crystals get into soft tissue
    - gout in the achilles tendon
    - can gout affect muscles
    - can crystals form in soft tissue
    - tendonitis versus gout
    - tendonitis or gout
- id: gout-treatment-overview
  question: How is gout treated?
  answer: >-
    Treatment has two jobs. The first is to calm a flare early with colchicine, a steroid or an
    anti-inflammatory painkiller such as naproxen, plus rest and a wrapped cold pack. Your kidneys,
    heart and other medicines guide the choice.


    The second is to clear the crystals with daily allopurinol or febuxostat, usually for life,
    since diet helps only a little. That prevents flares and protects joints, and it is strongly
    advised for two or more flares a year, crystal lumps or joint damage.


    If you get a rash on either daily medicine, stop it and get help right away.
  lessonId: what-gout-is
  keywords:
    - gout treatment
    - treatment options
    - manage gout
    - treatable
    - gout medications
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
    - how do doctors deal with gout
    - how is gout managed
    - what is the best treatment for gout
    - gout treatment options
    - what should I do about my gout
- id: newly-diagnosed
  question: I was just diagnosed with gout. Where do I start?
  answer: >-
    Start by agreeing on a flare plan with your doctor, so that you can treat one early. If it hurts
    now, rest and raise the joint and use a wrapped cold pack. A flare usually ends within two
    weeks, but fever or chills needs urgent care.


    Once it settles, ask for a uric acid test and checks of your kidneys, blood pressure and blood
    sugar. Keep a record of your flares, and ask whether you need daily medicine such as
    allopurinol. Cut back on alcohol and sugary drinks, but expect only a small effect from diet.
    With treatment, many people stop having flares.
  lessonId: what-gout-is
  keywords:
    - newly diagnosed
    - just diagnosed
    - new to gout
    - first steps
    - where to start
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
- id: is-gout-serious
  question: Is gout serious?
  answer: >-
    Gout deserves to be taken seriously, but it is very treatable. Without treatment, crystals keep
    forming, flares may last longer, lumps can grow, and joints can be damaged for good.


    It often comes with high blood pressure, heart disease, diabetes, kidney disease or kidney
    stones. Studies also link it to a higher risk of early death, including from heart disease,
    though that doesn’t prove gout is the cause. So ask to be checked for those, and mention any new
    symptom.


    A hot, swollen joint with a fever or chills needs urgent care. When gout is found early and
    treated, many people stop having flares.
  lessonId: what-gout-is
  keywords:
    - serious
    - dangerous
    - worried about gout
    - big deal
    - life threatening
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
- id: flare-medicine-versus-daily-medicine
  question: What is the difference between flare medicine and daily uric acid medicine?
  answer: >-
    They do separate jobs, so one can’t replace the other. Flare medicines, such as colchicine,
    naproxen and steroids, calm the pain and swelling you have today, but they leave the crystals in
    place. Daily medicines, such as allopurinol and febuxostat, don’t ease pain. They lower uric
    acid so that crystals slowly dissolve, which prevents flares and joint damage, and they are
    usually lifelong.


    Many people need both. Flares can increase when daily medicine begins, so a flare medicine is
    often prescribed alongside it for some months.


    With allopurinol or febuxostat, a rash or mouth sores mean stopping it and getting help right
    away.
  lessonId: what-gout-is
  keywords:
    - colchicine versus allopurinol
    - two gout medicines
    - difference
    - preventer
    - instead of allopurinol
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
- id: other-symptoms-with-gout
  question: Could gout be causing my other symptoms?
  answer: >-
    I can’t tell, so ask your doctor. Gout mainly causes hot, swollen, very painful joints, and
    sometimes tendon pain, firm lumps or kidney stones.


    Don’t assume that it explains headaches, dizziness, ringing ears or stomach trouble. The cause
    could be a medicine or another condition, and people with gout often have high blood pressure,
    kidney disease or diabetes. Note when the symptom began and any medicine changes.


    A hot, swollen joint with a fever or chills needs urgent care. If you take allopurinol or
    febuxostat, a rash or mouth sores mean stopping it and getting help right away.
  lessonId: what-gout-is
  keywords:
    - gout
    - other symptoms
    - cause
  phrasings:
    - can gout cause headaches or dizziness
    - is the ringing in my ears from gout
    - does gout affect your eyesight
    - can gout give you stomach trouble
    - does gout cause hair loss
    - could my cough be due to gout
    - can gout cause symptoms away from the joints
