- id: flare-triggers
  question: What can trigger a flare?
  answer: >-
    Possible triggers include heavy drinking, a big fatty meal, lots of meat or seafood,
    dehydration, a feverish illness, joint injury, surgery, stress, hot weather and medicines such
    as water pills. Flares can also increase just after you start lowering uric acid.


    Food and drink seem to act within a day or two. I have no good evidence on other suspects, such
    as showers, poor sleep or giving blood, so log them and see whether they repeat. Triggers differ
    between people, and many can’t name one.


    The cause is crystals already in the joint, so lowering uric acid is the lasting way to prevent
    flares.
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
    It may. A stressful event is a possible trigger, although nobody can prove that it set off any
    one flare. The underlying cause is crystals in the joint, so a flare in a hard week is not your
    fault.


    I have no good evidence on whether worry or poor sleep raises uric acid, or whether relaxing
    prevents flares. When you log a flare, note stress in the last two days, along with any change
    in drinking, meals, water or medicines. You can’t avoid every hard week, so ask your doctor
    about lowering uric acid, which slowly clears the crystals.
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
    Yes, an injury to a joint, such as a stubbed toe or a twisted ankle, may set off a flare when
    crystals are already there. It doesn’t give you gout by itself.


    I have no good evidence on whether tight shoes, long walks or ordinary movement shake crystals
    loose, so log them and look for a pattern. A sprain or another injury can also resemble a flare,
    so have the joint examined if you are unsure, can’t put weight on it or aren’t improving. For a
    familiar flare, use your agreed plan.


    A hot, swollen joint with a fever needs urgent care.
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
    Yes, an illness with a fever, such as flu or COVID, is a possible trigger. So is losing fluid
    through vomiting or diarrhea.


    If you have a fever and a hot, swollen joint at the same time, get urgent care, because the
    joint could be infected. On allopurinol, febuxostat or colchicine, a fever or sore throat means
    stopping that medicine and getting help at once.


    While you are ill, drink enough water unless you have a fluid limit, and ask your doctor how to
    handle your gout medicines. If you use colchicine, check any new medicine with a pharmacist,
    because some antibiotics and Paxlovid make it dangerous.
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
    Yes, being short of fluid is a possible trigger. Drink enough water when you are hot, exercising
    or ill, unless your doctor has told you to limit fluids. I have no set daily amount to give you.


    Alcohol and water pills are possible triggers too, but leave any change of pill to your
    prescriber.


    Water alone won’t prevent every flare, because the cause is crystals already in the joint.
    Lowering uric acid clears them over months to years, and until then dehydration can matter even
    on allopurinol. When you log a flare, note whether you were short on fluids in the last two
    days.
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
    It may. In one study, flares were about 40% more likely after hot weather than after mild
    weather, and likeliest when it was also dry. That is a link, not proof, but drink enough water
    on hot days unless you have a fluid limit.


    Cold is less clear. Crystals form more easily at low temperatures in the lab, and some people
    name cold as a trigger, yet that study found no rise after cold days. I have no evidence that
    warm socks or a new climate prevent flares, so go by comfort.


    Log any seasonal pattern. Lowering uric acid clears crystals in any weather.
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
    Both have been linked to flares.


    After an operation, a flare usually comes within about eight days. Tell the surgical team about
    your gout and medicines beforehand, and ask which flare medicine will be safe afterward. Get
    urgent care for a hot, swollen joint with a fever, because it could be infected.


    One study linked vaccines to flares over the next two days, but the added risk was small and the
    benefits are far greater, so gout is no reason to skip one. I can’t rank flu, COVID or shingles
    shots by risk. If you have flared after one, agree on a plan before the next.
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
    When you log a flare, think back over the last two days. Note alcohol, big meals, meat or
    seafood, dehydration, illness, injury, stress and medicine changes.


    Something that appears once may be chance, while something that keeps appearing is worth raising
    with your doctor. There is no need to give up a food after every flare.


    Triggers differ between people, and in one survey about 6 in 10 could name none, so a flare out
    of nowhere is common and is not a failure. The cause is crystals in the joint. If flares
    continue however careful you are, ask about lowering your uric acid.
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
    The lasting way is to lower uric acid with a daily medicine such as allopurinol, which clears
    the crystals over months to years. US guidance strongly advises it if you have two or more
    flares a year, and it is worth discussing after even one. Flares can increase at first.


    Meanwhile, go easy on alcohol, very big fatty meals, meat and seafood. Drink enough water unless
    you have a fluid limit, and have medicines such as water pills reviewed. These steps avoid some
    triggers, but you can’t avoid them all, and the crystals remain.


    Start by booking a uric acid test.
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
    Yes. The joint may feel completely normal, but crystals remain in it, often with low-level
    inflammation. Doctors call this quiet stretch intercritical gout.


    Flare medicine doesn’t remove the crystals, so a new flare can start from the same ones, even
    after a long gap. Without treatment, more build up, flares may come closer together, and over
    years the joint can be damaged.


    Lowering uric acid clears them over months to years. That makes the quiet time a good moment to
    see your doctor, test your uric acid, review your medicines and discuss long-term treatment.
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
    Without treatment, crystals keep building up, and flares may come closer together and last
    longer.


    Gout is often described in four stages: high uric acid without symptoms, flares, the quiet gaps
    between them, and advanced (chronic) gout. Over years, that last stage can bring lumps called
    tophi, constant inflammation and permanent joint damage. Not everyone gets there, and I can’t
    predict your pace.


    Treating only the flares calms the pain but leaves the crystals. Daily medicine that lowers uric
    acid clears them and protects the joints, so it is worth discussing whether your flares are
    still far apart or you have had gout for years.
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
    Yes, it can, usually over years without treatment. Crystals and low-level inflammation can
    remain between flares, even when flare medicine has calmed the pain, and may wear away bone
    (erosions). A big toe with gout may also be stiff or have osteoarthritis.


    Lowering uric acid clears crystals and can slow erosions, although it may not repair those
    already there. Pain and stiffness from inflammation can improve with treatment, while damage may
    be lasting.


    If a joint stays painful, won’t bend or has changed shape, see your doctor. It takes an exam,
    and sometimes a scan, to tell how much can recover.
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
    together and last longer, even with a careful diet. Flare medicine calms each one but leaves the
    crystals, so another can follow quickly.


    Flares can also increase just after you start allopurinol or a similar medicine, and crystals
    take months to years to clear. A new medicine, such as a water pill, may play a part too.


    Book a visit and bring your flare log. Your doctor can test your uric acid and review your
    medicines. US guidance strongly advises long-term treatment for two or more flares a year.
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
