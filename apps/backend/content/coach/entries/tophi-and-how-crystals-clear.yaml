- id: what-tophi-are
  question: What are tophi?
  answer: >-
    Tophi are lumps of packed uric acid crystals, along with the tissue that reacts to them. One is
    called a tophus.


    They feel firm, may look white or yellow, and usually don’t hurt, though they can become
    inflamed or leak a thick paste. They take years to form, often on the fingers, toes, elbows or
    ears, and some lie hidden inside joints.


    Untreated, they can damage a joint, so even one is a strong reason for medicine that lowers uric
    acid. Think of a tophus as stored uric acid. When your blood level stays low, its crystals
    slowly dissolve and the lump shrinks.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - tophi
    - tophus
    - tophaceous
    - lumps
    - nodules
    - chalky
  phrasings:
    - what is a tophus
    - what does tophaceous gout mean
    - what do gout lumps look like
    - chalky white bumps under the skin
    - gout nodules
    - are tophi painful
    - are tophi dangerous
    - what do tophi look like
    - what are tophi made of
    - are tophi a sign of severe gout
    - what is a tophus made of
    - gout lumps explained
    - meaning of tophaceous
    - are tophi hard or soft
- id: where-tophi-form
  question: Why and where do tophi form?
  answer: >-
    Tophi form when uric acid stays high for years and crystals build into lumps. They often appear
    on the fingers, toes, elbows and ears, and can also hide in and around joints. Because crystals
    gather silently, a tophus can turn up after few flares or none.


    Keeping uric acid low prevents tophi and slowly shrinks them. If one appears or grows on
    treatment, your level may not be low enough yet, so ask for a blood test. Have any new lump
    checked too, since a cyst or bony bump can look similar.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - tophi
    - cause
    - where
    - form
    - develop
    - prevent
  phrasings:
    - what causes tophi
    - where do tophi appear
    - how long does it take to develop tophi
    - can you get tophi on your ear
    - will I get tophi
    - how do I prevent tophi
    - does everyone with gout get tophi
    - can you have tophi without flares
    - why have I developed tophi
    - why do only some people get lumps
    - do tophi form gradually or suddenly
    - how fast do tophi grow
    - how does a tophus form
    - can a tophus appear overnight
    - can tophi build up in a short time
    - can tophi grow on the ear
    - tophi on fingers and elbows
    - how many years of gout before tophi appear
    - does everybody with gout develop tophi
    - why did I get a tophus
    - how do tophi develop
    - why do gout lumps form
    - can you get tophi on the heel or knee
    - can tophi appear without attacks
- id: new-lump
  question: Is this lump a tophus?
  answer: >-
    I can’t tell, so show it to your doctor. Tophi are firm, often white or yellow, and usually
    painless. They grow slowly, often on the fingers, toes, elbows or ears, and one inside a joint
    can limit movement. A cyst, bony bump or rheumatoid nodule can look similar, and a scan or
    needle sample helps tell them apart.


    Even one tophus is a strong reason for medicine that lowers uric acid, which slowly shrinks it.
    If you already take that, have your level tested.


    Don’t squeeze the lump. If the skin is hot, painful and swollen, get care promptly.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - lump
    - bump
    - knot
    - cyst
    - nodule
    - is it a tophus
  phrasings:
    - what are these yellowish lumps on my finger joints after years of gout
    - hard bump on my finger joint is it gout
    - lump on my elbow with gout
    - white spot on my ear
    - knot on my toe that won't go away
    - how do I tell tophi from a cyst
    - found a nodule on my knuckle
    - white lump on my finger
    - chalky bump on my toe
    - there is a hard white lump on my heel
    - I have a small lump on my left elbow
    - could this be a tophus
    - how can I tell tophi from other lumps
    - is this a tophus
    - hard bump on my finger, could it be gout
    - white nodule on my ear, is it tophi
    - how can I tell if a lump is gouty
- id: tophi-treatment
  question: Can tophi go away?
  answer: >-
    Yes. Tophi shrink over months to years when uric acid is kept low, and faster at lower levels.
    They are unlikely to go without treatment, so guidelines advise medicine such as allopurinol or
    febuxostat for even one.


    Agree on a uric acid goal with your doctor. Infusions or surgery are kept for severe cases.
    Flares can go on while crystals clear.


    If a lump grows or appears on treatment, your level may not be low enough yet, so ask for an
    exam and a blood test. Never squeeze or drain one yourself.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - tophi
    - get rid of
    - shrink
    - dissolve
    - treatment
    - permanent
  phrasings:
    - how do I get rid of tophi
    - treatment for gout lumps
    - will allopurinol shrink tophi
    - are tophi permanent
    - how to dissolve a tophus
    - can tophi be reversed without surgery
    - will the lump on my toe go once uric acid is lowered
    - how to treat tophi on my fingers
    - will tophi go away with medication
    - can tophi go away on their own
    - what is the best treatment for tophi
    - how can I reduce tophi
    - will febuxostat shrink the lump on my elbow
    - can anything be done about big chalky lumps on the knuckles
    - do gout lumps go away or are they there for good
    - can a tophus be softened or melted away
    - natural ways to shrink tophi
    - what can I do about severe tophi
    - tophi on my elbow, what should I do
    - will allopurinol shrink my tophus
    - are gout lumps permanent
    - best treatment for tophi
    - can tophi dissolve without an operation
    - what can be done about gouty nodules
    - anything to reduce a tophus on my finger
    - how are tophi treated
    - do tophi disappear with medication
    - can a tophus be dissolved
    - will my tophi ever go
    - how to shrink tophi
    - is there a cure for tophi
- id: tophi-shrink-time
  question: How long do tophi take to shrink?
  answer: >-
    Think in months and years. I can’t give a date for your lump, but tophi shrink faster the lower
    uric acid is kept.


    For people with tophi, the UK’s NICE guideline considers a goal below 5 mg/dL (300 µmol/L). Your
    own goal is one to agree on with your doctor. Flares can go on in the meantime.


    Slow change is hard to see, so take a photo every few months, with a coin for scale. If the lump
    grows or isn’t shrinking, ask for a blood test and whether a lower goal or another medicine
    would help.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - tophi
    - how long
    - faster
    - smaller
    - shrinking
    - disappear
  phrasings:
    - my tophus isn't getting smaller
    - how many months until the lumps disappear
    - can I make tophi dissolve faster
    - how to tell if tophi are shrinking
    - a year on treatment and still have tophi
    - how long will it take for my tophi to dissolve on allopurinol
    - how many months for a tophus to disappear
    - a year on allo and the tophi are the same size
    - how fast do tophi dissolve
    - how long will I have these tophi
- id: tophi-surgery
  question: Do tophi need to be removed by surgery?
  answer: >-
    Usually not. Medicine that keeps uric acid low is the main treatment, and it shrinks tophi over
    months to years.


    A surgeon may remove one that is very large or painful, limits movement or keeps leaking. One
    small study reported good results for pain and function, but the wound can heal slowly or become
    infected. Recovery varies, so ask the surgeon what to expect for your hand, foot or elbow.


    Surgery doesn’t treat the cause, so crystals can build up again unless your level stays low. Ask
    first whether a lower goal or another medicine could do the job, and never cut or drain one
    yourself.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - surgery
    - removal
    - cut out
    - operation
    - excision
    - tophi
  phrasings:
    - can a tophus be cut out
    - operation for gout lumps
    - surgical removal of tophi
    - is there surgery for gout
    - can they scrape the crystals out
    - will tophi come back after excision
    - can I have the lump on my elbow removed
    - should I get tophi cut out
    - can gout lumps be cut out
    - when do tophi need surgery
    - can tophi be removed
    - would a surgeon remove a tophus
    - is surgical removal of tophi worthwhile
    - can a doctor drain a tophus
    - do tophi grow back after surgery
    - can crystals be scraped from the joint
    - should I have my tophus removed
    - when is surgery needed for gout
    - how are tophi taken out
    - recovery after tophi surgery
    - is there an operation for gout
- id: leaking-tophus
  question: What should I do if a tophus leaks or hurts?
  answer: >-
    Cover any open spot with a clean dressing and call your doctor the same day. Tophi can become
    inflamed or leak a thick, white paste of uric acid crystals, and you can’t rule out infection by
    looking. Don’t squeeze, cut or drain one yourself.


    Hot, painful, swollen skin may be infected and needs prompt care. Get emergency help if redness
    spreads fast, or if you have a fever or feel confused.


    Draining doesn’t treat the cause, so ask about keeping your uric acid low, which slowly shrinks
    the lump. A surgeon can remove one that keeps leaking or stays painful.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - leaking
    - burst
    - oozing
    - drain
    - pop
    - squeeze
    - tophus
    - paste
  phrasings:
    - white paste coming out of my gout lump
    - tophus burst open
    - can I pop or drain a tophus
    - oozing chalky stuff from my toe
    - is my tophus infected
    - should I squeeze the lump
    - can gout be drained with a needle
    - should I pop a gout swelling
    - my tophus has burst
    - white paste coming out of a gout lump
    - can I squeeze or pop a tophus
    - painful inflamed tophus
- id: crystal-clearing-time
  question: How long does it take for crystals to dissolve?
  answer: >-
    It takes months to years, once uric acid is kept low. In one small study, crystals left the
    joint fluid after 3 to 33 months, taking longest in long-standing gout. In another, tophi shrank
    faster at lower levels.


    For severe gout, the European guideline sets a goal below 5 mg/dL (300 µmol/L), though your own
    goal is agreed with your doctor. Reaching it usually takes daily medicine, since crystals keep
    forming without treatment.


    Flares can go on meanwhile, even with good results. A blood test doesn’t count the crystals that
    are left, although a scan can show deposits.
  lessonId: tophi-and-how-crystals-clear
  keywords:
    - crystals
    - dissolve
    - clear
    - deposits
    - how long
    - buildup
  phrasings:
    - do uric acid crystals ever go away
    - how do I get crystals out of my joints
    - when will the urate deposits be gone
    - can crystals be dissolved
    - how many years to clear the buildup
    - how long on allopurinol until the crystals are gone
    - what dissolves uric acid crystals
    - once my level is low, how long until the crystals clear
    - my level is down, so why are the crystals still there
    - how long does it take to clear the built up uric acid
    - how do I know when the crystals are gone
    - can I make crystals dissolve faster
    - how long to clear old urate deposits
    - when will all my crystals be gone
    - do gout crystals ever dissolve
    - how many years to empty the uric acid stores
    - do crystals go faster at a lower level
    - are there still crystals after a year at target
    - how fast do urate deposits clear
    - can uric acid crystals be removed from joints
