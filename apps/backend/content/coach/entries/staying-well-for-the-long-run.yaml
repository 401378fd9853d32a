- id: long-term-outlook
  question: Can I live a normal life with gout?
  answer: >-
    Many people do. Treated early, gout is among the easiest kinds of arthritis to control. In one
    study, 81% had a flare in the first year of treatment, but only 26% in the second.


    It usually takes daily medicine, blood tests and a flare plan, since crystals keep building
    without treatment.


    Gout often comes with heart and kidney problems that can affect life span, so checks matter. In
    another study, people who reached their uric acid goal tended to live longer than those who
    didn’t, though that is a link and not proof.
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
    Usually, yes. Good results show that the medicine is working, not that you no longer need it.


    When people stopped after at least five years of treatment, their uric acid generally climbed
    again. In small studies, gout often came back, sometimes within months and sometimes years
    later, so a quiet spell after stopping proves little.


    If you want to cut down or take a break, talk with your doctor first and agree on blood tests to
    watch your level. The exception is a rash or signs of an allergy. Then stop the medicine and get
    medical help at once.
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
    Pack your daily and flare medicines in your carry-on, labeled, with directions and extra for
    delays. Trips can bring possible triggers such as big meals, alcohol and dehydration, so drink
    water unless you have a fluid limit.


    Starting allopurinol can bring early flares and needs blood tests, so ask your doctor how to
    time it. Don’t add preventive colchicine on your own. If you flare, start your flare medicine as
    prescribed, then rest, raise and cool the joint. Evenstep’s care plan works offline.


    Get urgent care wherever you are for a fever, chills, worsening pain or one painful, swollen
    calf.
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
    Crystals can sit quietly in a joint for years, and a trigger may set off a flare while any
    remain. Without treatment, they keep building between flares. On treatment, they take months or
    years to clear, and gout can return if your level climbs again.


    Book a uric acid test and a kidney check, and mention missed doses, a new water pill or an
    illness.


    For now, get urgent care for a fever, chills, feeling sick or worsening pain. Otherwise, follow
    your flare plan, and call your doctor if the flare lingers or returns. One flare doesn’t mean
    that you are back at the start.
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
    Keep your uric acid at the goal that you agreed on with your doctor, so that crystals clear and
    flares become rare. For most people on treatment, that means a daily medicine for life, plus a
    blood test each year. If you get a rash or signs of an allergy, stop the medicine and get
    medical help at once.


    If you take no daily medicine, ask about one, because crystals keep building without treatment.
    It also helps to go easy on alcohol and very big meals, avoid dehydration, and have new
    medicines checked. Before a trip or big event, make sure that your flare medicine is in date.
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
