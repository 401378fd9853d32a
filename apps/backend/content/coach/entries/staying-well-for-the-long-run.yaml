- id: long-term-outlook
  question: Can I live a normal life with gout?
  answer: >-
    Many people do. Found early and treated, gout is among the easiest kinds of arthritis to
    control, and the gains grow with time. In a Norwegian study of people treated to a uric acid
    goal, 81% had a flare in the first year. In the second year, only 26% did. By year five, more
    than half were in remission. It takes steady treatment, regular blood tests and a plan for
    flares.
  lessonId: staying-well-for-the-long-run
  keywords:
    - outlook
    - prognosis
    - normal life
    - future
    - get better
    - living with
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
- id: medicine-in-remission
  question: Do I still need medicine once I am in remission?
  answer: >-
    Usually, yes. In a study of 211 people who stopped after at least five years of treatment,
    average uric acid climbed from 4.9 to 8.5 mg/dL. Confirmed gout came back only in those
    averaging 7 or more, but the group’s average was well above that. If you want to cut down or
    stop, talk with your doctor first. The exception is a rash or signs of an allergy. Then stop and
    get medical help at once.
  lessonId: staying-well-for-the-long-run
  keywords:
    - remission
    - still need medicine
    - relapse
    - taper
    - after years
  phrasings:
    - no flares in five years, do I still need the pills
    - can I taper once the crystals are gone
    - drug holiday in remission
- id: travel
  question: How do I travel with gout?
  answer: >-
    Pack your daily medicine in your carry-on bag, in its labeled package, with extra for delays.
    Bring your flare medicine and the directions for it too. Trips can bring several possible
    triggers at once, such as big meals, more alcohol and too little water. So drink water through
    the day, unless you have a fluid limit. The Evenstep care plan works without a signal, so you
    can open it anywhere.
  lessonId: staying-well-for-the-long-run
  keywords:
    - travel
    - vacation
    - holiday
    - flying
    - trip
    - abroad
    - cruise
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
- id: flare-after-quiet-spell
  question: Why did gout come back after years without a flare?
  answer: >-
    Something may have changed, so book a visit and a uric acid test. Think about whether you have
    missed doses, started a water pill or been ill. Your doctor may also want to check your kidneys.
    For now, check the warning signs in the care plan and follow your flare plan. One flare after a
    long quiet spell is a reason for a review. It doesn’t mean that you are back at the start.
  lessonId: staying-well-for-the-long-run
  keywords:
    - came back
    - returned
    - relapse
    - after years
    - setback
  phrasings:
    - first attack in three years
    - gout returned out of nowhere after being controlled
    - relapse after remission
    - was doing so well and now it's back
    - am I back to square one
    - no gout for five years and now an attack
    - first attack in six years, why now
    - thought my gout had gone but it has returned
- id: staying-well
  question: How do I keep gout from coming back?
  answer: >-
    Keep your uric acid at the goal that you agreed on with your doctor. For most people on
    treatment, that means a daily medicine for life, plus a blood test each year. If you get a rash
    or signs of an allergy, stop the medicine and get medical help at once. It also helps to go easy
    on alcohol and very big meals, and to avoid getting dehydrated. Keep your flare medicine in
    date, just in case.
  lessonId: staying-well-for-the-long-run
  keywords:
    - prevent
    - prevention
    - stay flare-free
    - keep under control
    - future flares
  phrasings:
    - how do I stop it returning now that I am well
    - best way to stay gout free
    - how do I keep it under control
