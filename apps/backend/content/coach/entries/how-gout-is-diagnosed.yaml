- id: is-this-gout
  question: How do I know if I have gout?
  answer: >-
    Only a doctor can tell for sure. Gout is likelier if a joint, often the big toe, ankle or knee,
    turns very painful, red and swollen overnight, peaks within a day, and has done so before. Not
    every flare has every sign, but a gradual or constant ache may be something else, such as other
    arthritis or an injury.


    Take a photo and see a doctor, even if it has settled. A uric acid test helps, but can’t prove
    or rule out gout alone. Even with known gout, have different or lingering pain checked.


    Get urgent care for worsening pain, fever, chills or feeling sick.
  lessonId: how-gout-is-diagnosed
  keywords:
    - is this gout
    - do I have gout
    - could it be gout
    - how to tell
    - suspect gout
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
    - I suspect I have gout
    - undiagnosed but my toe is red and throbbing
    - are these symptoms gout
    - is what I am feeling a gout attack
    - pain in the ball of my foot that comes and goes, is that gout
    - how can I be certain it is gout
    - my big toe is hot and swollen and I can't put a shoe on, is it gout
    - could this be gout
    - do I have gout or not
    - how can you tell if it is gout
    - sudden pain in my foot overnight, does that mean gout
    - I think I might have gout
    - my knee swelled up for no reason, might that be gout
    - wondering if my toe pain is gout
- id: how-gout-is-diagnosed
  question: How is gout diagnosed?
  answer: >-
    A doctor works it out from your story, an exam and a uric acid blood test. Typical symptoms,
    such as a suddenly red, swollen, very painful toe, plus a raised result are often enough. The
    level can read normal in a flare, so it may need repeating at least 2 weeks afterward.


    The surest test is to draw fluid from the joint and look for crystals. If doubt remains, an
    ultrasound or dual-energy CT scan can show deposits, while X-rays tend to look normal early on.


    Gout can still be diagnosed after the swelling has gone, so bring a photo and the dates of past
    episodes.
  lessonId: how-gout-is-diagnosed
  keywords:
    - diagnose
    - diagnosis
    - test for gout
    - confirm gout
    - get checked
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
- id: normal-result-with-gout
  question: Can I have gout with a normal uric acid result?
  answer: >-
    Yes. A normal result doesn’t rule gout out, and in one study, about 1 in 7 people didn’t test
    high during a flare. The UK guideline advises retesting at least 2 weeks after it ends.


    Ask for your actual number too: with typical symptoms, that guideline counts 6 mg/dL (360
    µmol/L) or more as confirming gout. That figure is for diagnosis, and any treatment goal is
    agreed with your doctor.


    On medicine, you can flare with a good result, because crystals take months or years to clear.
    If untreated results stay low, ask about a joint fluid test or scan, since pseudogout and other
    arthritis can look the same.
  lessonId: how-gout-is-diagnosed
  keywords:
    - normal uric acid
    - normal result
    - rule out
    - still gout
    - in range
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
- id: blood-test-alone
  question: Can a blood test alone diagnose gout?
  answer: >-
    No. A high result isn’t enough by itself, because many people with one never get gout, and your
    pain could have another cause. A normal result doesn’t rule it out either, especially during a
    flare.


    NICE, which writes UK guidelines, says that 6 mg/dL (360 µmol/L) or more confirms gout when
    symptoms are typical, such as a suddenly red, swollen, very painful toe. That figure is for
    diagnosis, and any treatment goal is agreed with your doctor.


    If your result was lower, NICE advises retesting at least 2 weeks after the flare. If it stays
    borderline, or your symptoms don’t fit, a joint fluid test or scan can help.
  lessonId: how-gout-is-diagnosed
  keywords:
    - blood test alone
    - blood test prove
    - level confirms gout
    - show in blood work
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
- id: joint-fluid-test
  question: What is a joint fluid test, and do I need one?
  answer: >-
    In a joint fluid test, or aspiration, a doctor draws a little fluid with a needle to check for
    crystals and infection. The skin can be numbed first.


    Finding uric acid crystals confirms gout, while calcium crystals point to pseudogout. You don’t
    have to wait for a flare, because crystals can often be found between flares too. A clear sample
    doesn’t fully rule gout out, especially after treatment to lower uric acid, and a scan may then
    help.


    Not everyone needs the test. The European guideline advises it whenever gout is suspected, while
    the UK guideline saves it for doubtful cases.
  lessonId: how-gout-is-diagnosed
  keywords:
    - joint fluid
    - aspiration
    - arthrocentesis
    - synovial
    - draw fluid
    - microscope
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
- id: scans-for-gout
  question: Can an X-ray, ultrasound or CT scan show gout?
  answer: >-
    Yes, but a clear scan doesn’t rule gout out. X-rays tend to look normal early on, and show
    damage only after years. Ultrasound and dual-energy CT (DECT) can show the crystal deposits
    themselves, although DECT can miss recent gout.


    An MRI shows inflammation, damage and the lumps called tophi, but other conditions can look the
    same. If a lump or shadow is unclear, ask whether ultrasound or DECT could check it for
    crystals.


    Many people never need a scan, because their symptoms and a blood test give the answer. Finding
    crystals in joint fluid remains the surest test.
  lessonId: how-gout-is-diagnosed
  keywords:
    - x-ray
    - ultrasound
    - dual-energy CT
    - DECT
    - scan
    - imaging
    - MRI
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
- id: pseudogout
  question: What is the difference between gout and pseudogout?
  answer: >-
    They cause similar flares, but the crystals differ: uric acid in gout, and calcium pyrophosphate
    in pseudogout, or CPPD. Gout favors the big toe, while pseudogout most often affects an older
    person’s knee or wrist. It is linked to worn joints, too much iron and low magnesium.


    Symptoms alone may not separate the two, and you can have both. Joint fluid shows which crystal
    you have, and an X-ray may show calcium.


    Both kinds of flare are treated with an anti-inflammatory painkiller, colchicine or a steroid.
    Medicine that lowers uric acid doesn’t dissolve calcium crystals. If your diagnosis changes, ask
    for a review of your treatment.
  lessonId: how-gout-is-diagnosed
  keywords:
    - pseudogout
    - pseudo gout
    - CPPD
    - calcium pyrophosphate
    - calcium crystals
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
    - gout versus pseudogout
    - doctor mentioned pseudogout, how is it different
    - symptoms of pseudogout
    - what causes pseudogout
- id: gout-or-bunion
  question: Is it gout or a bunion?
  answer: >-
    Timing is the best clue. A bunion is a bony bump at the base of the big toe that develops
    gradually, with the toe leaning toward the others. A gout flare arrives within hours, often
    overnight, and makes the same joint very painful, red and swollen.


    You can have both, but I have no evidence that a bunion brings on flares, or that gout causes
    bunions. Gout can also form a firm lump, called a tophus.


    Ask a doctor to look, and bring a photo of any swelling. A blood test, scan or joint fluid test
    can help sort them out.
  lessonId: how-gout-is-diagnosed
  keywords:
    - bunion
    - hallux valgus
    - bony bump
    - toe leaning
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
- id: gout-or-other-arthritis
  question: Is it gout or another kind of arthritis?
  answer: >-
    The pattern is a clue, but it takes a doctor to tell. Gout tends to strike suddenly, often in
    the foot, and peak within a day. Rheumatoid arthritis usually builds over weeks, with long
    morning stiffness.


    Psoriatic arthritis, osteoarthritis and pseudogout can look like gout too. They are separate
    diseases, and you can have any of them alongside gout.


    So if pain lingers or feels different, even with good uric acid results, have it checked. A high
    blood result alone doesn’t settle the question. Finding uric acid crystals in joint fluid
    confirms gout, and an ultrasound or dual-energy CT scan can help when there is doubt.
  lessonId: how-gout-is-diagnosed
  keywords:
    - rheumatoid
    - osteoarthritis
    - psoriatic
    - gout versus arthritis
    - wear and tear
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
    - hallux rigidus or gout
- id: gout-or-injury
  question: Is it gout or an injury?
  answer: >-
    It can be hard to tell, so have it examined. Gout is likelier if the joint turned very painful,
    red and swollen overnight with no knock or twist, especially if that has happened before. Pain
    that began with a fall or twist points more toward an injury. It can also be both, because an
    injury can set off a flare.


    An X-ray can look for a break, but a normal one doesn’t rule out gout. A blood test, ultrasound
    or joint fluid test can help.


    Get urgent care if the pain keeps getting worse, or if you have a fever or chills or feel sick.
  lessonId: how-gout-is-diagnosed
  keywords:
    - sprain or gout
    - broken toe
    - fracture
    - turf toe
    - plantar fasciitis
  phrasings:
    - did i break my toe or is it gout
    - sprained ankle or gout
    - feels like a broken foot but i didnt do anything
    - gout vs turf toe
    - stress fracture or gout
    - how can I tell a sprain from gout
    - don't remember hurting it but it feels sprained, is it gout
    - not sure if it's gout or an injury
    - gout or tendonitis
    - did I sprain it or is it gout
    - gout or a broken toe
    - can't tell if this is an injury or a flare
    - stress fracture mistaken for gout
    - turf toe or gout
- id: gout-look-alikes
  question: What else can look like gout?
  answer: >-
    Look-alikes include joint or skin infection, pseudogout, rheumatoid or psoriatic arthritis,
    osteoarthritis, a bunion and an injury. Pain under the heel may be plantar fasciitis, and
    burning near the smaller toes may be Morton’s neuroma.


    You can also have one of these alongside gout. If treatment isn’t helping or you doubt your
    diagnosis, ask about a joint fluid test or scan.


    Infection can’t wait, so get urgent care for worsening pain, fever, chills or feeling sick. If
    you have diabetes and a hot, swollen foot, stay off it and be seen today. It could be Charcot
    foot, in which the bones can collapse.
  lessonId: how-gout-is-diagnosed
  keywords:
    - mistaken for gout
    - misdiagnosed
    - mimic
    - not gout
    - what else
  phrasings:
    - doctor thinks gout but I have doubts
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
    - sesamoiditis versus gout
    - which foot problems get confused with gout
- id: pseudogout-treatment
  question: How is pseudogout treated?
  answer: >-
    A pseudogout flare is treated much like a gout flare. Options include rest, a cold pack, drawing
    fluid from the joint and a steroid shot. Your doctor may also choose an anti-inflammatory
    painkiller (an NSAID), colchicine or steroid pills.


    Regular colchicine or an NSAID may prevent frequent flares. No medicine dissolves the calcium
    crystals, so allopurinol and febuxostat help only if you have gout too. Ask whether you need
    tests for linked problems, such as overactive parathyroid glands, iron overload or low
    magnesium.


    Get urgent care for a fever, chills, feeling sick or pain that keeps getting worse.
  lessonId: how-gout-is-diagnosed
  keywords:
    - pseudogout
    - cppd
    - treatment
    - calcium
    - pyrophosphate
  phrasings:
    - does allopurinol help pseudogout
    - is pseudogout treated like gout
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
- id: gout-or-plantar-fasciitis
  question: Is it gout or plantar fasciitis?
  answer: >-
    The pattern is a clue, but it takes an exam to be sure. Plantar fasciitis hurts under the heel
    and arch, is worst on your first steps after rest, and often eases as you move. A gout flare
    arrives within hours, often overnight, and makes a joint very painful, red and swollen.


    Burning or tingling in the ball of the foot may instead be a thickened nerve, called Morton’s
    neuroma. High uric acid doesn’t prove that foot pain is gout, and you can have both, so have new
    or lasting pain checked.


    Get urgent care for a fever, chills, feeling sick or pain that keeps getting worse.
  lessonId: how-gout-is-diagnosed
  keywords:
    - plantar
    - fasciitis
    - heel
    - arch
    - sole
  phrasings:
    - plantar fasciitis or gout
    - plantar fasciitis vs gout
    - how do I tell heel pain from gout
    - pain under my foot on the first steps in the morning
    - sore arch, gout or something else
    - heel spur or gout
    - can gout be mistaken for plantar fasciitis
    - can you have plantar fasciitis and gout together
    - sole of my foot aches but nothing is swollen
    - morton's neuroma or gout
    - My podiatrist says fasciitis and my GP says gout. How would I know who is right?
    - ball of foot pain, metatarsalgia or gout
    - is plantar fasciitis caused by uric acid
    - heel hurts when I get out of bed and then loosens up
    - does gout feel like plantar fasciitis
    - I have had gout in my toe for years. Now the underside of my heel hurts after sitting. Is it the same thing?
    - fallen arches or gout
    - will colchicine help if it is really fasciitis
    - underside of my heel hurts to stand on
    - policeman's heel or gout
    - is my foot pain mechanical or gout
    - plantar fascia pain with high uric acid
    - insoles have not helped my heel, might it be gout instead
