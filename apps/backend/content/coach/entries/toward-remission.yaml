- id: what-tophi-are
  question: What are tophi?
  phrasings:
    - what is a tophus
    - what does tophaceous gout mean
    - what do gout lumps look like
    - chalky white bumps under the skin
    - gout nodules
    - are tophi painful
    - are tophi dangerous
    - what do tophi look like
    - what are these yellowish lumps on my finger joints after years of gout
    - what are tophi made of
    - are tophi a sign of severe gout
    - what is a tophus made of
    - gout lumps explained
    - meaning of tophaceous
    - are tophi hard or soft
  keywords:
    - tophi
    - tophus
    - tophaceous
    - lumps
    - nodules
    - chalky
  answer: >-
    Tophi are lumps of packed uric acid crystals, along with the tissue that reacts to them. One
    lump is called a tophus. They feel firm, may look white or yellow under the skin, and usually
    don’t hurt. Common places are the fingers, toes, elbows and ears. They generally take years to
    form. The good news is that they shrink when uric acid is kept low.
  lessonId: tophi-and-how-crystals-clear

- id: where-tophi-form
  question: Why and where do tophi form?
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
  keywords:
    - tophi
    - cause
    - where
    - form
    - develop
    - prevent
  answer: >-
    Tophi form when uric acid stays high for years and crystals build up into lumps. They often
    appear on the fingers, toes, elbows and ears. A tophus is a sign that crystals have been
    collecting for a long time. Keeping uric acid low lets crystals dissolve instead of building up,
    and shrinks lumps that are already there. Ask your doctor whether you need medicine to lower it.
    Have any new lump checked too, since you can’t be sure what it is by looking.
  lessonId: tophi-and-how-crystals-clear

- id: new-lump
  question: Is this lump a tophus?
  phrasings:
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
  keywords:
    - lump
    - bump
    - knot
    - cyst
    - nodule
    - is it a tophus
  answer: >-
    I can’t tell, and you can’t be sure by looking, so show it to your doctor. Tophi are firm, often
    white or yellow, and usually painless. They are common on the fingers, toes, elbows and ears. It
    is worth finding out, because even one is a strong reason for treatment that lowers uric acid.
    Don’t squeeze it. If the skin is hot, painful and swollen, get care promptly.
  lessonId: tophi-and-how-crystals-clear

- id: tophi-treatment
  question: Can tophi go away?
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
  keywords:
    - tophi
    - get rid of
    - shrink
    - dissolve
    - treatment
    - permanent
  answer: >-
    Yes, tophi shrink when uric acid is kept low, though the change is slow. The American College of
    Rheumatology strongly advises medicine to lower uric acid for anyone with even one. In a study
    of 63 people, tophi shrank faster the lower the level was kept. Agree on a goal with your
    doctor, and take a photo every few months to see the change.
  lessonId: tophi-and-how-crystals-clear

- id: tophi-shrink-time
  question: How long do tophi take to shrink?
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
  keywords:
    - tophi
    - how long
    - faster
    - smaller
    - shrinking
    - disappear
  answer: >-
    Think in months and years. I can’t give a date for your lump, but the speed depends on your uric
    acid. In one study, tophi shrank faster the lower the level was kept. For people with tophi,
    NICE, which writes UK guidelines, considers a goal below 5 mg/dL (300 µmol/L). Your own goal is
    one to agree on with your doctor. Try a photo every few months, with a coin for scale.
  lessonId: tophi-and-how-crystals-clear

- id: tophi-surgery
  question: Do tophi need to be removed by surgery?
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
  keywords:
    - surgery
    - removal
    - cut out
    - operation
    - excision
    - tophi
  answer: >-
    Usually not. Medicine that lowers uric acid is the main treatment, and tophi shrink when the
    level is kept low. Very large or painful ones are sometimes removed. Surgery takes away a lump,
    but it doesn’t lower your uric acid, so you would still need a plan for that. If a lump hurts or
    gets in your way, ask your doctor about both options.
  lessonId: tophi-and-how-crystals-clear

- id: leaking-tophus
  question: What should I do if a tophus leaks or hurts?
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
  keywords:
    - leaking
    - burst
    - oozing
    - drain
    - pop
    - squeeze
    - tophus
    - paste
  answer: >-
    Cover any open spot with a clean dressing and call your doctor the same day. Tophi can become
    inflamed or leak a thick paste. Don’t squeeze, cut or drain one yourself. Hot, painful, swollen
    skin may be infected and needs prompt care. Get emergency help if redness spreads fast, or if
    you have a fever or feel confused.
  lessonId: tophi-and-how-crystals-clear

- id: crystal-clearing-time
  question: How long does it take for crystals to dissolve?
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
  keywords:
    - crystals
    - dissolve
    - clear
    - deposits
    - how long
    - buildup
  answer: >-
    It takes months to years, once uric acid is kept low. One small study tested joint fluid from 18
    people whose treatment was working. The crystals left the fluid in all 18, after 3 to 33 months.
    It took longer in those who had had gout longer. Crystals dissolve when your level stays down,
    so work with your doctor to reach your goal and stay there. Flares can go on in the meantime,
    even with good blood results, because a blood test doesn’t count the crystals that are left.
  lessonId: tophi-and-how-crystals-clear

- id: gout-cure
  question: Can gout be cured?
  phrasings:
    - is there a cure for gout
    - will gout ever go away for good
    - is gout permanent
    - do I have this forever
    - how to get rid of gout permanently
    - is gout reversible
    - is gout a lifelong condition
    - does gout ever go away completely
    - once you get gout do you have it for life
    - permanent cure for high uric acid
    - can allopurinol cure gout
    - can gout go away permanently
    - will I always have gout
    - how do I get rid of gout
    - can gout be cured naturally or with medicine
    - is gout something you have for life
    - can you get rid of gout for good
    - does gout ever go away
    - will I have gout for the rest of my life
    - can high uric acid be cured
    - does gout ever go away for good
    - will I have gout all my life
    - can gout be reversed
    - has anybody beaten gout completely
    - is there a permanent fix for uric acid
    - once you have gout do you always have it
    - is gout curable
    - can you ever get rid of gout
  keywords:
    - cure
    - curable
    - permanent
    - forever
    - for good
    - reversible
  answer: >-
    Not quite, but it can be controlled so well that it feels like a cure. Many people who keep
    their uric acid low stop having flares. The reasons for a high level, such as your genes and
    kidneys, are usually still there. Treatment normally goes on for life, unless a rash or allergy
    signs mean stopping it and getting help at once. Experts use the word remission for a year with
    no flares and low uric acid, and no tophi. Getting there often takes more than a year.
  lessonId: what-remission-means

- id: remission-definition
  question: What does remission mean in gout?
  phrasings:
    - what is gout remission
    - criteria for remission
    - can gout go into remission
    - g-can definition
    - is remission the same as cured
    - what counts as controlled gout
  keywords:
    - remission
    - definition
    - criteria
    - g-can
    - controlled
  answer: >-
    Remission means that gout has gone quiet and uric acid is under control. The expert group G-CAN
    names three parts: no flares for 12 months, no tophi under the skin, and uric acid below 6 mg/dL
    (0.36 mmol/L) across those months. Your own treatment goal is agreed with your doctor, and may
    be lower. Remission doesn’t prove that every crystal has gone, so treatment normally continues.
  lessonId: what-remission-means

- id: am-i-in-remission
  question: Am I in remission?
  phrasings:
    - no attacks for a year, is my gout gone
    - how do I know if I've reached remission
    - flare free for 18 months does that count
    - my levels are good and no flares am I cured
    - who decides if I'm in remission
  keywords:
    - am i in remission
    - flare-free
    - no attacks
    - a year
    - gone
  answer: >-
    Only your doctor can judge that, after looking at your records and examining you. Feeling well
    is one of three parts. The others are low uric acid across a full 12 months, and no tophi.
    Crystals stay in the joints between flares, so a quiet year with a high level doesn’t count.
    Take your flare dates and test results to your next visit, and ask which parts you have met.
  lessonId: what-remission-means

- id: time-to-remission
  question: How long does it take to reach remission?
  phrasings:
    - how do I get into remission
    - what are my chances of remission
    - how many people become flare free
    - when will I be free of gout
    - timeline to remission
  keywords:
    - remission
    - how long
    - chances
    - timeline
    - reach
  answer: >-
    It often takes more than a year. A study in Norway followed people who were treated to a uric
    acid goal. After one year, about 8 in 100 were in remission. After two years, about 45 in 100
    were, and after five years about 59. The slow start makes sense, because flares are common early
    in treatment and remission needs a full year without one. If you aren’t there yet, you haven’t
    failed.
  lessonId: what-remission-means

- id: app-milestones
  question: What do the three remission milestones in Evenstep mean?
  phrasings:
    - what is the flare free streak
    - how does the remission journey work
    - why did my streak reset
    - what are the milestone cards
    - what does readings at goal mean in the app
  keywords:
    - milestones
    - streak
    - remission journey
    - evenstep
    - reset
  answer: >-
    They track your days without a flare, your readings compared with your goal, and your tophi.
    These echo the three parts that experts use to define remission. They aren’t the same test,
    because the app counts readings at or below your personal goal. So Evenstep can’t tell you that
    you are in remission. A flare restarts your count of days, but it doesn’t erase the months that
    your level was low.
  lessonId: what-remission-means

- id: long-term-outlook
  question: Can I live a normal life with gout?
  phrasings:
    - what is the prognosis for gout
    - will my gout get better
    - what's the long term outlook
    - just diagnosed and scared about the future
    - does it get easier with treatment
    - living with gout
    - will I ever be free of gout pain
    - what does the future hold with gout
    - how will gout affect my daily life
    - what is the prognosis with gout
    - can I get back to how I was before gout
    - what is living with gout like
  keywords:
    - outlook
    - prognosis
    - normal life
    - future
    - get better
    - living with
  answer: >-
    Many people do. Found early and treated, gout is among the easiest kinds of arthritis to control,
    and the gains grow with time. In a Norwegian study of people treated to a uric acid goal, 81%
    had a flare in the first year. In the second year, only 26% did. By year five, more than half
    were in remission. It takes steady treatment, regular blood tests and a plan for flares.
  lessonId: staying-well-for-the-long-run

- id: medicine-in-remission
  question: Do I still need medicine once I am in remission?
  phrasings:
    - does gout return if you quit treatment after years
    - no flares in five years, do I still need the pills
    - what happens to uric acid after coming off medication
    - can I taper once the crystals are gone
    - drug holiday in remission
  keywords:
    - remission
    - still need medicine
    - relapse
    - taper
    - after years
  answer: >-
    Usually, yes. In a study of 211 people who stopped after at least five years of treatment,
    average uric acid climbed from 4.9 to 8.5 mg/dL. Confirmed gout came back only in those
    averaging 7 or more, but the group’s average was well above that. If you want to cut down or
    stop, talk with your doctor first. The exception is a rash or signs of an allergy. Then stop and
    get medical help at once.
  lessonId: staying-well-for-the-long-run

- id: travel
  question: How do I travel with gout?
  phrasings:
    - going on vacation, how do I avoid an attack
    - flying with gout
    - what gout meds to pack for a trip
    - cruise or holiday tips for gout
    - what if I flare abroad
    - long haul flight and gout
    - can flying trigger an attack
    - going abroad soon and scared of a flare
    - I seem to get an attack whenever I fly
    - gout flares whenever I fly
    - going on holiday, how do I avoid an attack
    - can a long flight trigger gout
    - what to pack for gout on a trip
    - gout attack while abroad
    - tips for travelling with gout
    - can I fly during a gout attack
    - worried about a flare on vacation
    - why do I get gout on trips
  keywords:
    - travel
    - vacation
    - holiday
    - flying
    - trip
    - abroad
    - cruise
  answer: >-
    Pack your daily medicine in your carry-on bag, in its labeled package, with extra for delays.
    Bring your flare medicine and the directions for it too. Trips can bring several possible triggers
    at once, such as big meals, more alcohol and too little water. So drink water through the day,
    unless you have a fluid limit. The Evenstep care plan works without a signal, so you can open
    it anywhere.
  lessonId: staying-well-for-the-long-run

- id: flare-after-quiet-spell
  question: Why did gout come back after years without a flare?
  phrasings:
    - first attack in three years
    - gout returned out of nowhere after being controlled
    - relapse after remission
    - was doing so well and now it's back
    - am I back to square one
    - no gout for five years and now an attack
    - first attack in six years, why now
    - thought my gout had gone but it has returned
  keywords:
    - came back
    - returned
    - relapse
    - after years
    - setback
  answer: >-
    Something may have changed, so book a visit and a uric acid test. Think about whether you have
    missed doses, started a water pill or been ill. Your doctor may also want to check your kidneys.
    For now, check the warning signs in the care plan and follow your flare plan. One flare after a
    long quiet spell is a reason for a review. It doesn’t mean that you are back at the start.
  lessonId: staying-well-for-the-long-run

- id: staying-well
  question: How do I keep gout from coming back?
  phrasings:
    - how do I stop it returning now that I am well
    - stop future flares
    - best way to stay gout free
    - long term gout prevention
    - how do I keep it under control
    - never want another attack
  keywords:
    - prevent
    - prevention
    - stay flare-free
    - keep under control
    - future flares
  answer: >-
    Keep your uric acid at the goal that you agreed on with your doctor. For most people on treatment,
    that means a daily medicine for life, plus a blood test each year. If you get a rash or signs
    of an allergy, stop the medicine and get medical help at once. It also helps to go easy on alcohol
    and very big meals, and to avoid getting dehydrated. Keep your flare medicine in date, just in
    case.
  lessonId: staying-well-for-the-long-run
