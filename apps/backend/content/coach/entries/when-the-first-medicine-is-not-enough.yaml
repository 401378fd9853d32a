- id: allopurinol-alternatives
  question: What can I take if I can't tolerate allopurinol?
  answer: >-
    Febuxostat is the main alternative. It also cuts how much uric acid you make, though your heart
    history matters.


    Probenecid and benzbromarone help the kidneys clear more, but aren’t advised with kidney stones
    or more advanced kidney disease. Pegloticase is an infusion for severe gout when other
    treatments fail. Flares can increase when you start any of them, so ask about protection.


    Tell your doctor exactly what happened with allopurinol, such as nausea or diarrhea. A rash
    matters most, because febuxostat can cause serious skin reactions too. Colchicine and
    painkillers can’t replace allopurinol, as they don’t lower uric acid. If nothing suits you, ask
    for a rheumatologist.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - alternative
    - instead of allopurinol
    - substitute
    - intolerant
    - other options
    - replacement
  phrasings:
    - alternatives to allopurinol
    - allergic to allo what else is there
    - substitute for zyloprim
    - allopurinol doesn't agree with me, other options
    - replacement for allopurinol
    - I have an allopurinol allergy so what can I take
    - can't take allopurinol or uloric
    - is there anything better than allopurinol
    - had side effects on allo, what other medicine is there
    - what can I use in place of allopurinol
    - had to stop allopurinol, what are my options
    - can I switch to a different gout medication
    - allo gave me a rash so I stopped, which other drugs could I take
    - what gout medicines are there other than allopurinol
    - is there a safer drug than allopurinol
    - what else can prevent gout if allopurinol doesn't suit me
    - what do people take if they're allergic to allopurinol
    - allopurinol makes me sick, what can I take instead
    - any other medicine to lower uric acid apart from allo
    - what if I can't take either allopurinol or febuxostat
    - was taken off allopurinol, what are my other choices
    - anything other than allopurinol or febuxostat
    - what is the next treatment after allopurinol
    - allergic to allopurinol and can't have uloric, any other ideas
    - can I take febuxostat if I'm allergic to allopurinol
    - can't tolerate allo, what's next
    - what is prescribed when someone is allergic to allopurinol
    - allo didn't suit me so what else can lower my level
    - is there another tablet that does the same job as allopurinol
    - reacted badly to zyloprim, what's the second choice
    - doctor says no more allopurinol because of my kidneys or liver, what now
    - is allopurinol the only option
    - want to change from allopurinol to something else
    - what are the options for people who can't have allo
    - allopurinol affected my liver, how else can I lower uric acid
    - allergic to allopurinol, how do I get my uric acid down
    - what can replace febuxostat if it gives me side effects
    - other drugs like allopurinol
    - allergic to allopurinol, what now
    - is there another drug that does the same as allo
    - had to come off allopurinol, what are my choices
    - anything besides allopurinol to bring down uric acid
    - allo doesn't suit me, what next
    - what replaces allopurinol if you react to it
    - neither allopurinol nor uloric agrees with me
    - second line drugs after allopurinol
    - is there something better than allopurinol
    - other preventive gout drugs apart from zyloprim
    - allopurinol gave me a rash so what can I take instead
    - substitutes for allopurinol
    - I can't take allo because of side effects, is there another medicine
    - what are the options if allopurinol is not possible
    - alternative to zyloric for uric acid
    - intolerant of allopurinol
- id: uric-acid-still-high
  question: Why is my uric acid still high on medicine?
  answer: >-
    Often the dose just hasn’t been stepped up yet. Treatment starts low on purpose, and reaching a
    goal takes weeks to months. In a trial that raised doses in steps, about 8 in 10 people got
    there, on allopurinol or febuxostat.


    Missed doses, water pills or a change in your kidneys can also keep the level up, while
    colchicine and painkillers don’t lower it.


    If your result has stalled or risen, ask for a repeat test and a review. The next step may be a
    higher dose, a different pill or a second one. Don’t add extra pills yourself. If treatment
    still isn’t working, ask for a rheumatologist.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - still high
    - not working
    - not lowering
    - won't come down
    - stuck
    - above goal
  phrasings:
    - allopurinol isn't lowering my uric acid
    - UA won't come down despite tablets
    - still above target after 6 months of allo
    - allopurinol not working
    - levels stuck even on febuxostat
    - can't reach my urate goal
    - uric acid went up even on allopurinol
    - on 300 mg and my level is still 7
    - my level isn't dropping with medication
    - febuxostat isn't working
    - uric acid stuck at 7 after a year on allopurinol, what next
    - why is my level still high after 3 months on allopurinol
    - what if allopurinol doesn't work
    - maximum dose and still not at target
    - uric acid is not reducing even after taking medicine
    - uric acid is above target, should my dose be increased
    - why can't I get my uric acid below 6
    - my uric acid is still 8 on treatment
    - been on the tablets for months and the number has hardly moved
    - allo only got me down to 6.8
    - is there such a thing as allopurinol resistance
    - a year on the tablets and my number won't go under 7
    - uric acid rising although my allo was increased
    - level went up after starting allopurinol
    - my uric acid is 8 after taking febuxostat, what now
    - what does uncontrolled gout mean
    - sudden rise in uric acid while on allo
    - six months of allopurinol and my level has hardly moved
    - urate went up even though I take allo daily
    - allopurinol is not bringing my numbers down
    - stuck at 7 on 300 mg allopurinol
    - can allopurinol stop working
    - can't get under 6 on febuxostat
    - why would uric acid rise on treatment
    - does allo fail in some people
    - taking my tablets but the blood test is no better
    - not reaching target on allopurinol
    - taking zyloric daily but uric acid is 8.2, why
    - my level won't come down despite allopurinol and dieting
    - what if allopurinol doesn't lower my uric acid enough
    - allo doesn't seem to be working on my numbers
    - uric acid higher now than before I began the medicine
    - febuxostat 40 and urate remains above target, what next
- id: flares-despite-treatment
  question: Why do I still get flares after a long time on allopurinol?
  answer: >-
    There are two likely reasons, on allopurinol or febuxostat, and a blood test helps tell them
    apart. Your uric acid may still be too high, because the dose was never stepped up, doses were
    missed or a water pill is raising it. Or your level is fine, and old crystals need more time,
    which can mean months or years.


    Ask whether you are at your agreed goal. If you are and flares stay frequent, ask about a lower
    goal or another look at the diagnosis.


    Keep taking your medicine, unless you get a rash or signs of an allergy. Then stop it and get
    medical help at once.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - still flaring
    - despite allopurinol
    - breakthrough
    - still getting attacks
  phrasings:
    - on allo two years and still getting attacks
    - gout keeps coming back despite allopurinol
    - breakthrough flares on medication
    - take my tablets every day and still get gout
    - years on febuxostat and the flares continue
    - can you get an attack while on allopurinol
    - taking allo faithfully and had another flare
    - why am I still having gout on febuxostat
    - still in pain after a year of allopurinol
    - is allopurinol failing if I still flare
    - on allopurinol 300 for 5 years and suddenly had an attack, why
    - taking allopurinol but still getting gout
    - why do I get gout even though I take my medicine
    - 9 months on allo and still flaring
    - allopurinol isn't stopping my attacks
    - why do I have gout pain after 8 months of allopurinol
    - I take febuxostat but I'm still having attacks
    - is it normal to still have flares a year into treatment
    - my gout is not controlled on allopurinol
    - what do I do if I keep getting attacks on allopurinol
    - I never miss my allopurinol and I've had three attacks this year
    - years on allopurinol and the gout has come back
    - why isn't my medication preventing attacks
    - another attack even though I take allo every day
    - has my allopurinol stopped working, I'm getting flares again
    - a flare after a year of allopurinol treatment
    - gout attack while on allopurinol
    - toe still aches despite allo
    - why am I still getting attacks
    - two years on allo and attacks keep coming
    - why am I having gout when I take allopurinol every day
    - can you still have an attack while on allopurinol
    - been on uloric for ages and just flared
    - on medication yet I get gout every month
    - allopurinol hasn't stopped my gout
    - breakthrough attacks on allo
    - gout came back although I never miss a tablet
    - is it usual to flare after years of treatment
    - I have taken allopurinol for ten years and suddenly had an attack
    - why do I keep flaring even though I am on medication
    - my husband takes allo religiously and still gets gout
    - does anybody still get flares on febuxostat
    - eighteen months of allopurinol and I still get bouts
- id: what-probenecid-does
  question: What is probenecid?
  answer: >-
    Probenecid is a pill that helps your kidneys pass more uric acid, whereas allopurinol cuts how
    much you make. Drugs of this kind are called uricosurics, and benzbromarone is another. European
    guidelines use them, alone or with allopurinol, when allopurinol isn’t enough.


    Benzbromarone can rarely harm the liver. Probenecid can upset the stomach and cause kidney
    stones, so you need to stay well hydrated. US guidance advises against it with stones, or kidney
    disease at stage 3 or worse. It prevents flares rather than easing them, though you may have
    more at first.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - probenecid
    - uricosuric
    - benzbromarone
    - benemid
  phrasings:
    - how does probenecid work
    - what are uricosurics
    - tell me about benzbromarone
    - is there a pill that makes you pee out uric acid
    - probenecid vs allopurinol
    - benemid for gout
    - is probenecid as good as allopurinol
    - doctor mentioned probenecid, what does it do
    - who is probenecid for
    - how do uricosuric drugs work
    - anybody on probenecid
    - is there a drug that makes you excrete more uric acid
    - benzbromarone for gout
    - probenecid compared with allopurinol
    - would probenecid suit an under excreter
    - who is probenecid meant for
    - is probenecid as good as allo or uloric
    - how is probenecid taken
- id: probenecid-precautions
  question: What should I watch out for with probenecid?
  answer: >-
    The main concerns are your kidneys and your other medicines. US guidance advises against
    probenecid with kidney stones, or kidney disease at stage 3 or worse.


    It can cause stones, so stay well hydrated, and get care right away for severe side pain or
    bloody urine. It can also upset your stomach, and flares may increase at first. It can raise the
    levels of methotrexate, indomethacin and naproxen, and aspirin works against it, so have a
    pharmacist check your list before you combine anything.


    For a rash or signs of an allergy, stop probenecid and get medical help at once.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - probenecid
    - precautions
    - side effects
    - methotrexate
    - interactions
    - stones
  phrasings:
    - probenecid side effects
    - does probenecid cause kidney stones
    - probenecid and aspirin
    - who shouldn't take probenecid
    - probenecid with methotrexate
    - is probenecid safe with ckd
    - do I need to drink more water on probenecid
    - how should probenecid be taken
    - who should not take probenecid
    - what interacts with probenecid
- id: pegloticase-infusion
  question: What is pegloticase (Krystexxa)?
  answer: >-
    Pegloticase is an enzyme that quickly breaks down uric acid, given through a vein every two
    weeks in place of uric acid pills. It is not a first choice. US guidance keeps it for frequent
    flares or lasting tophi after other treatments have failed.


    It doesn’t work for everyone, but helps more people when paired with methotrexate. Flares can
    increase at first.


    It can cause a severe allergic reaction, so it is given in a clinic where staff watch you.
    People with an enzyme problem called G6PD deficiency must not have it. Ask a rheumatologist how
    long you would need it and what your insurance covers.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - pegloticase
    - krystexxa
    - infusion
    - iv
    - g6pd
    - refractory
  phrasings:
    - krystexxa infusions
    - is there an IV treatment for gout
    - who qualifies for pegloticase
    - krystexxa side effects and risks
    - drip for severe refractory gout
    - why a G6PD test before krystexxa
- id: combining-uric-acid-medicines
  question: Can two uric acid medicines be used together?
  answer: >-
    Sometimes, if your doctor prescribes it. When allopurinol is not enough, European guidelines
    allow adding probenecid or benzbromarone. They work in different ways: allopurinol cuts how much
    uric acid you make, and the second drug helps you pass more. That isn’t advised with kidney
    stones or more advanced kidney disease.


    Allopurinol and febuxostat do the same job, so one replaces the other. If you have been given
    both, check with your pharmacist. A dose review usually comes before adding a drug. Never
    combine or adjust them yourself.


    For a rash or allergy signs, stop both medicines and get medical help at once.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - combination
    - add on
    - second drug
    - together
    - allopurinol plus probenecid
  phrasings:
    - allopurinol plus probenecid
    - can a second drug be added to allo
    - combination therapy to lower urate
    - febuxostat and allopurinol at the same time
    - add on treatment when allopurinol alone isn't enough
    - can I take probenecid with allopurinol
    - should probenecid be added
- id: new-treatments
  question: Are there newer treatments for gout?
  answer: >-
    Yes, though allopurinol is still the usual first choice, and a dose review is often all that is
    needed. Febuxostat is the main alternative.


    Pegloticase, an infusion for severe gout, works for more people when paired with methotrexate.
    Dotinurad, which helps the kidneys clear uric acid, is approved in Japan. More drugs of that
    kind are being tested, along with enzymes that break uric acid down.


    I don’t have information on gut bacteria treatments or gene therapy. A rheumatologist can tell
    you what is available where you live, and whether a trial would suit you.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - new treatment
    - latest
    - research
    - clinical trial
  phrasings:
    - any new medication for gout
    - latest gout treatments
    - is there a breakthrough in gout research
    - clinical trials for gout
    - what new gout drugs are coming
    - any new gout drugs in the pipeline
    - latest gout research
    - are there clinical trials for gout
    - recent breakthroughs in treating gout
    - what is coming next for gout medicine
    - news on gout studies
- id: allopurinol-stopped-working
  question: Does allopurinol lose its effect over the years?
  answer: >-
    I have no evidence that the body gets used to allopurinol, but your level can rise for other
    reasons. Missed doses, a new medicine such as a water pill, or a change in your kidneys can all
    play a part.


    A flare alone doesn’t prove that it has failed, so ask for a uric acid test and a kidney check.
    Your doctor may raise the dose, switch you to febuxostat or add a second medicine. Don’t add
    extra pills yourself.


    Keep taking it meanwhile, unless you get a rash or signs of an allergy. Then stop it and get
    medical help at once.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - allopurinol
    - stopped
    - working
    - tolerance
    - resistance
  phrasings:
    - does the body build a tolerance to allopurinol so you need more
    - will I need more allopurinol as I get older
    - can allopurinol stop working after years
    - allopurinol tolerance
    - can you become immune to allopurinol
    - my tablets don't seem to work like they used to
    - does the body get used to allopurinol
    - allopurinol losing its effect
    - level creeping up on the same dose after years
    - will I need more and more allopurinol as I age
    - is allopurinol less effective after a decade
    - allopurinol resistance
    - I was steady at 5.2 for six years on the same pills and now I'm 7.1. What changed?
    - why would a dose that used to work no longer be enough
    - has my allopurinol quit on me
    - can febuxostat stop working after a while
    - do gout pills lose their power with long use
    - same dose but higher readings than last year
    - does allopurinol keep working for life
    - It controlled my gout for ages, but this year the attacks are back. Have I outgrown it?
    - can gout adapt to the medicine
    - should I take a break so allopurinol works again
    - allopurinol no longer controlling my uric acid
    - diminishing effect of urate lowering drugs
    - worked at first and now it doesn't
    - will my current dose still be enough in ten years
    - is it normal to need an increase after years of being stable
    - my body seems to have adjusted to allo
    - Fifteen years on zyloric and my numbers are drifting upward. Is it time to switch?
    - what makes allopurinol fail after working well
- id: medicines-that-lower-uric-acid
  question: Which medicines lower uric acid?
  answer: >-
    Allopurinol is the usual first choice, and febuxostat is the main alternative. Both cut how much
    uric acid you make.


    Probenecid and benzbromarone help your kidneys pass more, and are used when allopurinol isn’t
    enough. Pegloticase breaks uric acid down directly, but it can cause severe allergic reactions
    and is an infusion kept for severe gout. Colchicine, ibuprofen and steroids calm a flare without
    lowering your level.


    Reaching a goal takes weeks to months, and flares can increase at first. Your doctor chooses
    based on your kidneys, heart and other medicines. High uric acid with no symptoms usually isn’t
    treated with medicine.
  lessonId: when-the-first-medicine-is-not-enough
  keywords:
    - medicines
    - lower
    - uric
    - drugs
    - options
  phrasings:
    - medicines that lower uric acid
    - which medicine is best for high uric acid
    - what can I take to lower uric acid
    - best tablet to lower uric acid
    - which drugs reduce uric acid
    - medicine for high uric acid
    - which drugs dissolve gout crystals
    - what medicines lower uric acid
    - does ibuprofen lower uric acid or only ease the pain
    - which medicine reduces uric acid
    - what other drugs lower uric acid
    - alternative to febuxostat
    - tablets to bring down uric acid
    - name of the pill for high urate
    - list of urate lowering drugs
    - what do doctors prescribe to reduce uric acid
    - best medicine for high uric acid
    - which drug gets rid of uric acid
    - uric acid medication names
    - what pill dissolves gout crystals
    - is there a tablet that reduces urate
    - My level is 9.2 and I have had three attacks. What drug would bring it down?
    - types of uric acid medicine
    - which gout drugs actually reduce the level
    - strongest medicine for lowering urate
    - daily preventive gout medication options
    - what is the first line drug for hyperuricemia
    - medicine that stops the body making uric acid
    - drug that helps you pee out uric acid
    - I only ever get painkillers. Which medicine deals with the uric acid itself?
    - prescription options for high urate
    - what can be prescribed to keep my level under control
    - uric acid reducer pills
    - which tablet is for uric acid and not for pain
    - is there an injection that lowers uric acid
    - most common drug for uric acid
    - My husband's urate is high and he keeps flaring. What medication should we ask about?
    - anti uric acid drugs
