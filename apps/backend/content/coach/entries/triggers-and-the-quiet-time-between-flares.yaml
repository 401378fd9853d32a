- id: flare-triggers
  question: What can trigger a flare?
  answer: >-
    Possible triggers include an illness with a fever, dehydration, an injury to a joint, heavy
    drinking, a very big fatty meal, a stressful event and some medicines. Flares can also increase
    just after you start medicine to lower uric acid. Studies of food and drink point to the day or
    two before a flare, so think back over that time. A trigger may set off a flare, but the cause
    is crystals already in the joint. You won’t always find one, and that is not a failure.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - triggers
    - set off
    - bring on
    - cause flare
    - act up
  phrasings:
    - what sets off gout attacks
    - common gout triggers
    - what brought on this flare
    - why did i get an attack
    - what causes flare ups
    - things that make gout act up
    - what makes gout worse
    - what causes a gout attack
    - why does gout flare up suddenly
    - what are the common triggers
    - what sets off my attacks
    - what usually brings on an attack
    - why do flares happen
    - what are the triggers for gout
    - list of gout triggers
    - what triggers gout
    - what could have caused my latest attack
    - what aggravates gout
    - gout triggers
    - what are my triggers
    - what sets gout off
    - common triggers of gout
    - what brings on an attack
    - why did I get a flare out of nowhere
    - things that aggravate gout
    - what makes gout flare up
    - reasons for a sudden attack
    - what causes gout attacks
    - why does gout flare up
    - what can make gout worse
    - what could have caused this flare
    - things that bring gout on
    - are all attacks down to food or drink
    - can a flare happen with no dietary cause
- id: stress-as-trigger
  question: Can stress trigger a flare?
  answer: >-
    It may. A stressful event is on the list of possible flare triggers, although nobody can prove
    that it set off any one flare. The underlying cause is still crystals in the joint. Note
    stressful times when you log a flare, and see whether a pattern appears. You can’t avoid every
    hard week, which is one reason to ask your doctor about lowering uric acid.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - stress
    - stressful
    - emotional strain
    - anxiety trigger
  phrasings:
    - does stress cause gout attacks
    - flare after a really stressful week
    - can anxiety bring on gout
    - emotional upset and gout
    - is worry making my gout flare
    - can lack of sleep trigger gout
    - can being run down or tired bring on a flare
    - does stress push uric acid up
    - does stress cause gout
    - flare after a stressful week
    - can anxiety or lack of sleep bring on an attack
- id: injury-as-trigger
  question: Can an injury trigger a flare?
  answer: >-
    Yes, an injury to a joint, such as a stubbed toe or a twisted ankle, is a possible trigger. It
    may set off a flare when crystals are already there. That doesn’t mean pain after a knock is
    always gout, so have it checked if you are unsure. Note the injury when you log the flare, and
    mention it at your follow-up visit.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - injury trigger
    - stubbed
    - knock
    - trauma
    - twisted
    - bumped
  phrasings:
    - stubbed my toe and now i have gout
    - can a knock set off an attack
    - flare after twisting my ankle
    - does trauma to a joint bring on gout
    - bumped my foot and it flared
    - can an injury cause gout
    - hurt my foot and a few days later got gout in it
    - does gout go to previously injured joints
    - does gout settle in old injuries
    - stubbed my toe and gout followed
    - can a knock set off gout
    - does gout go for old injuries
    - can trauma dislodge crystals
    - can tight shoes or pressure start an attack
    - gout after breaking a bone
    - dropped something on my foot and two days later it is gout
    - does a sprain lead to a flare
    - can banging a joint trigger an attack
    - gout in a joint I hurt years ago
    - can physical trauma bring on gout
- id: illness-as-trigger
  question: Can being sick trigger a flare?
  answer: >-
    Yes, an illness with a fever is a possible trigger, and so is being short of fluid. Either may
    set off a flare when crystals are already in the joint. Ask your doctor what to do about your
    gout when you are sick. If you have a fever and a hot, swollen joint at the same time, don’t
    assume it is gout. Get urgent care.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - illness trigger
    - after flu
    - covid
    - virus
    - stomach bug
  phrasings:
    - gout attack after the flu
    - can covid set off gout
    - flare every time i get a cold
    - does a virus or infection bring on gout
    - got gout after a stomach bug
    - can an infection cause a flare
    - flare after food poisoning or diarrhea
    - why did I get gout when I was ill in the hospital
    - can a cold raise uric acid
    - gout and the common cold
    - can a fever trigger an attack
    - gout flared after a cold
    - can an infection or fever set off gout
    - attack following a stomach bug
    - does covid bring on gout
    - why do I get gout whenever I am ill
    - can the flu trigger gout
    - got an attack while sick with a virus
    - does being unwell raise uric acid
    - gout after food poisoning
    - flare during a chest infection, related
- id: dehydration-as-trigger
  question: Can dehydration trigger a flare?
  answer: >-
    Yes. Dehydration, which means your body is short of fluid, is one of the possible triggers for a
    flare. It isn’t the root cause, though. That is the crystals already in the joint, which
    lowering uric acid slowly clears. Dehydration can still matter while you take allopurinol, as
    long as crystals remain. When you log a flare, think back over the last two days and note
    whether you were short on fluids, so you can spot a pattern.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - dehydration
    - dehydrated
    - not drinking enough
    - lack of fluids
  phrasings:
    - does being dehydrated cause gout attacks
    - flare after not drinking enough
    - sweating a lot then got gout
    - can lack of fluids set it off
    - dehydration and gout
    - does not drinking enough cause gout
    - attack after sweating all day
    - can being dehydrated raise uric acid
- id: weather-as-trigger
  question: Does the weather affect gout?
  answer: >-
    Hot weather may play a part. In a study of 632 people with gout, flares were about 40% more
    likely after hot weather than after mild weather. That is a link, not proof, but dehydration is
    a possible trigger and is worth guarding against on hot days. If you think the seasons affect
    you, log your flares and show your doctor any pattern.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - weather and gout
    - winter
    - summer
    - seasonal
    - humidity
    - barometric
  phrasings:
    - is gout worse in winter
    - can cold weather trigger an attack
    - more flares in summer heat
    - humidity or barometric pressure and gout
    - is gout seasonal
    - flares on hot days
    - do cold feet bring on attacks
    - more flares in hot weather
- id: surgery-or-vaccine-as-trigger
  question: Can surgery or a vaccine trigger a flare?
  answer: >-
    Both have been linked to flares. After an operation, a flare usually comes within about eight
    days, so tell the surgical team about your gout beforehand. One study linked vaccines to flares
    over the next two days, but its authors stressed that the added risk is small and the benefits
    of vaccines are far greater. If you have flared after either before, agree on a plan with your
    doctor.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - flare after surgery
    - operation
    - vaccine
    - jab
    - flu shot
  phrasings:
    - gout attack after my operation
    - flare after flu shot
    - can the shingles vaccine cause gout
    - having surgery soon worried about a flare
    - gout after covid jab
    - why do people get gout after surgery
    - gout attack after an operation
    - can the covid jab set off gout
    - why does surgery bring on a flare
- id: finding-triggers
  question: How can I find my own triggers?
  answer: >-
    When you log a flare, think back over the last two days. Were you sick, short on fluids or under
    strain? Did a medicine change? Something that appears once may be chance, while something that
    appears again and again is worth raising with your doctor. You won’t always find a trigger, and
    that is not a failure. The real cause is the crystals in the joint.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - find my triggers
    - no reason
    - out of nowhere
    - pattern
    - identify trigger
  phrasings:
    - how do i work out what sets off my gout
    - cant figure out my trigger
    - flare for no reason
    - attack came out of nowhere and i did nothing different
    - are triggers different for everyone
    - how do I figure out my trigger foods
    - I changed nothing and still got an attack, why
    - can you trace an attack to one food
    - how do I work out which food sets off my gout
    - can't pin down what causes my attacks
    - are gout triggers different for everybody
    - should I do an elimination diet for gout
    - no pattern to my flares
- id: preventing-flares
  question: How can I prevent flares?
  answer: >-
    The lasting way is to clear the crystals by lowering uric acid, so ask your doctor about
    long-term treatment. Think of crystals as dry firewood and triggers as sparks. It makes sense to
    avoid sparks such as dehydration, heavy drinking and very big fatty meals. But you can’t avoid
    every illness or stressful week, and lowering uric acid slowly takes away the wood.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - prevent flares
    - prevention
    - avoid attacks
    - fewer attacks
  phrasings:
    - best way to avoid future attacks
    - gout prevention
    - can flares be prevented
    - i never want another flare what should i do
    - ways to have fewer attacks
    - how do I lower my risk of gout
    - what can I do to avoid another attack
    - can gout be prevented
    - what can I do to stop gout coming back
    - how do I stop getting gout
    - how to reduce gout attacks
    - what can I do so that this never happens again
    - ways to avoid another attack
    - gout prevention tips
    - I never want this pain again, how do I keep gout away
    - what can I take to prevent gout
    - how to cut the risk of future flares
    - how can I keep gout from flaring
    - what can I do to avoid gout attacks
    - best way to prevent gout
    - how to stop recurrent attacks
    - what prevents gout
    - steps to reduce flares
    - stop future flares
    - long term gout prevention
    - never want another attack
- id: between-flares
  question: Do I still have gout between flares?
  answer: >-
    Gout is still there between flares. The joint may feel completely normal, but crystals remain in
    it after a flare ends. Doctors call this quiet stretch intercritical gout. A trigger can set off
    a new flare from those same crystals. Without treatment, more crystals build up, and flares may
    come closer together. That makes the quiet time a good moment to see your doctor, test your uric
    acid and discuss long-term treatment, which clears crystals and protects the joints.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - between flares
    - intercritical
    - crystals still there
    - gout gone
    - quiet period
  phrasings:
    - pain is gone so is my gout gone
    - what is intercritical gout
    - are the crystals still there when it doesnt hurt
    - is gout doing harm when i feel fine
    - what happens in between attacks
    - I have no pain now, so has the gout gone
    - what should I be doing between flares
    - is gout still there when I have no pain
    - what happens between attacks
    - can crystals be present without symptoms
- id: untreated-gout
  question: What happens if gout isn’t treated?
  answer: >-
    Without treatment, crystals keep building up. Flares may come closer together and last longer.
    Over years, some people develop lumps called tophi, inflammation that never quite settles, or
    permanent joint damage. This path is not a given. Long-term treatment that lowers uric acid
    clears crystals and protects the joints, so it is worth discussing even if your flares are still
    far apart.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - untreated
    - complications
    - ignore
    - worse over time
    - stages
    - progress
  phrasings:
    - complications of gout
    - long term effects of untreated gout
    - what if i just ignore it
    - does gout get worse over time
    - what are the stages of gout
    - how does gout progress
    - what if I don't take medicine for gout
    - what are the long term effects of gout
    - what can gout lead to
    - is it bad to leave gout untreated
    - is there long term harm if I just put up with the attacks
    - does it matter if I don't treat my gout
    - will years of untreated high uric acid cause lasting damage
    - what happens if I don't take allopurinol
    - what if I just live with gout and take nothing
    - long term complications of gout
    - how does gout progress over the years
    - consequences of ignoring gout
    - will gout get worse without medication
    - is it dangerous to leave gout untreated
    - long term effects of gout
    - what does gout do to the body over time
    - what happens if I never take gout medicine
    - does gout get worse with age
    - what if tophi go untreated
- id: joint-damage
  question: Can gout damage my joints for good?
  answer: >-
    Yes, it can if it goes untreated. Crystals stay in a joint between flares and keep building up.
    Over years, some people develop inflammation that never quite settles, or permanent joint
    damage. Long-term treatment clears crystals and protects the joints, so this is not a given. If
    a joint stays painful or has changed shape, ask your doctor to look at it. It takes an exam to
    judge how much is lasting damage and how much is inflammation that can be treated.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - joint damage
    - permanent
    - erosion
    - deformity
    - disabled
  phrasings:
    - does gout cause permanent joint damage
    - can gout erode bone
    - will gout deform my toes
    - could i end up disabled from gout
    - is gout destroying my joints
    - do tophi damage the bone
    - can joint damage from gout be reversed
    - my x-ray shows erosions, will they heal
    - do repeated attacks damage the joint
    - how do crystals damage a joint over the years
    - can gout cause arthritis later
    - will gout leave me with permanent damage and pain
    - does gout eat away bone
    - is joint damage from gout reversible
    - is harm being done to my joints between attacks
    - can gout leave a toe deformed
    - does every flare damage cartilage
    - x ray shows erosion from gout
    - can gout cripple you
    - can gout cause permanent damage
    - has gout ruined my joint
    - does gout lead to osteoarthritis
    - will bone erosions heal when urate is low
    - how quickly does gout harm joints
    - is silent damage building up from crystals
- id: flares-more-frequent
  question: Why are my flares coming more often?
  answer: >-
    Without treatment to lower uric acid, crystals keep building up, so flares may come closer
    together and last longer. Flares can also increase just after you start uric acid medicine, and
    some other medicines are possible triggers. Either way, book a visit and bring your flare log.
    Your doctor can test your uric acid, review your medicines and discuss long-term treatment.
  lessonId: triggers-and-the-quiet-time-between-flares
  keywords:
    - more frequent
    - keep getting flares
    - back to back
    - recurring
    - more often
  phrasings:
    - why do i keep getting gout attacks
    - back to back flares
    - attacks every month now
    - used to be once a year now its constant
    - recurring gout again and again
    - why am I getting so many attacks
    - another flare right after the last one
    - attacks are getting closer together and worse
    - second attack in two months
    - why did I get a new attack so soon after the last one
    - one attack after another
    - my gout keeps coming back
    - non stop attacks
    - my gout has been getting worse over the years
    - attack started to settle and then came back within days
    - why does the gout pain keep returning
    - flares every other week
    - attacks used to be yearly and now they are monthly
    - one flare after another
    - my gout is getting worse with time
    - back to back gout attacks
    - third bout in two months
    - why do I keep getting gout
    - flares are closer together and last longer
    - gout returns as soon as it clears
    - I used to get one attack a year and now it is five
    - why is my gout happening more often
    - getting gout every few weeks
    - recurring gout, what can I do
    - as soon as one attack ends another starts
    - repeated flares this year
