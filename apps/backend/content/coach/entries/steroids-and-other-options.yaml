- id: steroids-for-flare
  question: Are steroids such as prednisone used for gout?
  answer: >-
    Steroids such as prednisone and prednisolone reduce inflammation, and they are a first-choice
    flare treatment in US, European and UK guidelines. They can be given as a short course of pills,
    or as a shot into the joint or a muscle. They don’t clear crystals, so if you need them again
    and again, ask about lowering your uric acid. Tell your doctor first if you have diabetes or any
    sign of infection, or if you take an NSAID such as ibuprofen.
  lessonId: steroids-and-other-options
  keywords:
    - steroid
    - prednisone
    - prednisolone
    - corticosteroid
    - Medrol
    - methylprednisolone
  phrasings:
    - prednisone for gout
    - does prednisolone help an attack
    - why did my doctor give me steroids
    - medrol dose pack for a flare
    - what are corticosteroids
    - how do steroids help gout
    - does prednisone work for gout
    - do steroids lower uric acid
    - was given steroids instead of an nsaid, is that usual
    - is it normal to be given prednisone for a flare
    - prednisone for a gout attack
    - does prednisolone work well on gout
    - given a medrol pack for my flare
    - does prednisone do anything to uric acid or crystals
    - should I ask for steroids for this attack
    - why don't doctors use prednisone for gout more
    - is prednisone good for gout
    - can steroids treat a gout attack
    - doctor prescribed prednisolone for my foot, is that usual for gout
    - are corticosteroids an option for flares
    - is prednisone just masking the gout
    - methylprednisolone for gout
- id: steroid-side-effects
  question: What are the side effects of a short steroid course?
  answer: >-
    A short course of steroids can cause indigestion, a bigger appetite, trouble sleeping and higher
    blood sugar. Most side effects pass when the course ends. Taking the pills with breakfast is
    easier on your stomach and your sleep. Steroids can also make an infection worse, so get urgent
    care for a fever or chills with a hot joint. Tell your doctor about any effect that troubles
    you.
  lessonId: steroids-and-other-options
  keywords:
    - steroid side effects
    - prednisone side effects
    - prednisone sleep
    - appetite
    - prednisone safe
  phrasings:
    - prednisone side effects
    - cant sleep on prednisolone
    - steroids make me so hungry
    - is a week of prednisone safe
    - indigestion from steroid tablets
    - is prednisone bad for you
    - are steroids for gout harmful
- id: steroid-schedule
  question: How much prednisone do I take, and do I need to taper?
  answer: >-
    I can’t give a dose, so follow the schedule you were given. For a flare, steroid pills usually
    come as a short course of several days, best taken with breakfast. Talk to your doctor before
    stopping early, and get help right away for a rash or allergy signs. People who have taken
    steroids for more than a few weeks usually need to come off them gradually.
  lessonId: steroids-and-other-options
  keywords:
    - prednisone dose
    - taper
    - steroid course length
    - stop prednisone early
    - steroid with food
  phrasings:
    - prednisone dose for gout
    - how many days of steroids for an attack
    - can i stop prednisone early if the pain is gone
    - do i have to taper prednisolone
    - should i take steroids in the morning with food
    - how long should I take prednisone for gout
    - is 20 mg of prednisone enough for a flare
    - do I have to taper prednisolone after five days
    - is 30 mg prednisone enough for a flare
- id: steroid-injection
  question: Can I get a steroid shot for a flare?
  answer: >-
    Yes. A steroid can be given as a shot into the joint or into a muscle, as well as in pills. A
    shot into the joint can work well when only one joint is inflamed. Tell your doctor first if you
    have diabetes, since steroids can raise blood sugar. They can also make an infection worse, so a
    fever or chills with a hot joint needs urgent care first.
  lessonId: steroids-and-other-options
  keywords:
    - steroid shot
    - cortisone
    - injection
    - inject the joint
  phrasings:
    - cortisone shot for gout
    - injection into the joint for an attack
    - is there a jab that stops a flare
    - steroid injection vs pills
    - can they inject my knee for gout
    - does a steroid injection into the toe work
    - can they inject my knee during a flare
    - is a jab quicker than tablets for an attack
- id: steroids-and-diabetes
  question: Can I take steroids for a flare if I have diabetes?
  answer: >-
    It may be possible, but make sure the prescriber knows about your diabetes. Even a short course
    of steroids can raise blood sugar. Ask how often to check your sugar and what to do if it
    climbs, and call if it is already running high. Your doctor may prefer an NSAID or colchicine
    instead, depending on your kidneys and your other medicines.
  lessonId: steroids-and-other-options
  keywords:
    - steroid diabetes
    - prednisone blood sugar
    - steroid glucose
    - diabetic prednisone
  phrasings:
    - prednisone and blood sugar
    - im diabetic is prednisolone ok
    - glucose went up on steroids
    - will a cortisone shot raise my sugar
    - type 2 and given prednisone for gout
    - will prednisolone put my sugars up
- id: flare-returns-after-steroids
  question: What if the flare comes back after steroids?
  answer: >-
    Call your doctor if the pain returns after a course ends, instead of starting on leftover pills.
    Steroids reduce inflammation, but they don’t clear crystals, and problems are more likely with
    long or frequent courses. If you need them again and again, ask about lowering your uric acid. A
    fever or chills with a hot joint needs urgent care, because steroids can make an infection
    worse.
  lessonId: steroids-and-other-options
  keywords:
    - rebound
    - after prednisone
    - leftover steroids
    - repeated steroids
    - pain returned
  phrasings:
    - gout came back when i finished prednisone
    - rebound flare after steroid pack
    - pain returned after the last prednisolone
    - can i take leftover prednisone
    - third round of steroids this year is that bad
    - how often can I have prednisone for gout
    - can prednisone make gout worse afterward
    - steroids ended and the pain is back
    - finished the prednisone and the swelling has returned
    - as soon as I stop steroids the gout comes back
    - why won't doctors give prednisone more often
    - flare returns when I taper the prednisone
    - gout rebounded when the prednisone ran out
    - pain creeps back as I taper steroids
    - can coming off prednisolone cause a flare
- id: choosing-flare-medicine
  question: Which flare medicine is best?
  answer: >-
    No single one is best for everyone. NSAIDs, colchicine and steroids are all first-choice
    treatments in US, European and UK guidelines. The choice depends on your other conditions, your
    other medicines and what has worked before. It also depends on when the flare began, which
    joints hurt and what you prefer. Ask your doctor which fits your health, ideally before the next
    flare.
  lessonId: steroids-and-other-options
  keywords:
    - best flare medicine
    - colchicine or prednisone
    - colchicine versus naproxen
    - steroid or NSAID
    - most effective
  phrasings:
    - what painkiller works for gout
    - colchicine or prednisone which is better
    - naproxen vs colchicine
    - steroids or nsaids for a gout attack
    - whats the most effective drug for a flare
    - how does the doctor pick between them
    - colchicine or indomethacin
    - ibuprofen or colchicine for an attack
    - prednisone or naproxen
    - which is faster, steroids or colchicine
    - is colchicine better than an nsaid
    - what is the best medicine for a gout attack
    - best medication for gout pain
    - which medication ends a flare fastest
    - should I use colchicine or an anti-inflammatory
    - best meds for a flare
    - which tablets work best in an attack
    - what is the drug of choice for acute gout
    - colchicine or naproxen for an attack
    - which is safer for gout, nsaids or colchicine
    - prednisone versus indomethacin
    - what is the most effective drug for acute gout
    - are steroids better than colchicine
    - which works faster on a flare
- id: combining-flare-medicines
  question: Can I combine flare medicines?
  answer: >-
    Only if your doctor tells you to. The British Society for Rheumatology says that flare
    treatments can be combined when one alone isn’t enough, but some pairs add risk. For example, a
    steroid taken with an NSAID raises the risk of stomach bleeding. The safe choice depends on your
    kidneys, your other conditions and your other medicines, so call before you add anything.
  lessonId: steroids-and-other-options
  keywords:
    - combine
    - colchicine and ibuprofen
    - colchicine and naproxen
    - colchicine and prednisone
    - together
  phrasings:
    - can i take colchicine and ibuprofen together
    - colchicine with naproxen
    - prednisone and colchicine at the same time
    - is it ok to mix indomethacin and colcrys
    - two medicines for one bad attack
    - can I take aleve or advil while on colchicine
    - can I take prednisone with colchicine
    - is it safe to take indomethacin with colchicine
    - already taking naproxen, can I add colchicine
    - can I take colchicine and an anti-inflammatory along with my allopurinol
    - allopurinol, colchicine and naproxen all together
    - colchicine plus ibuprofen while on allo
    - diclofenac together with colchicine and allopurinol
    - colchicine and ibuprofen together
    - can I add naproxen to colchicine
    - prednisone plus colchicine for a bad attack
    - is indomethacin ok with colcrys
    - can I take a painkiller on top of colchicine
    - is it safe to take colchicine with naproxen
    - can I use advil while on colchicine
    - can prednisone and colchicine be taken at the same time
    - mixing gout painkillers
    - colchicine with diclofenac
    - can I take two kinds of medicine for one attack
- id: steroid-with-nsaid
  question: Can I take ibuprofen or naproxen with prednisone?
  answer: >-
    Not unless your doctor tells you to. A steroid such as prednisone taken with an NSAID, such as
    ibuprofen or naproxen, raises the risk of stomach bleeding. Doctors do sometimes combine flare
    treatments when one alone isn’t enough, but that decision is theirs to make. If the steroid
    isn’t controlling your pain, call and ask what you can safely add.
  lessonId: steroids-and-other-options
  keywords:
    - ibuprofen with prednisone
    - naproxen with prednisone
    - steroid with NSAID
    - painkiller with steroid
  phrasings:
    - advil while on prednisone
    - naproxen and prednisolone together
    - can i add aleve to my steroid pack
    - anti inflammatory plus steroids safe
    - painkillers with prednisone
- id: flare-medicine-with-kidney-disease
  question: What can I take for a flare if I have kidney disease?
  answer: >-
    Ask your doctor before taking anything, including store-bought painkillers. The European
    guideline advises against both NSAIDs and colchicine in severe kidney disease. That can make a
    steroid the better fit, either as pills or as a shot. Steroids are a first-choice flare
    treatment in their own right. The best option also depends on your other conditions, such as
    diabetes, and on your other medicines.
  lessonId: steroids-and-other-options
  keywords:
    - flare with kidney disease
    - kidney safe pain relief
    - CKD flare treatment
    - kidney friendly
  phrasings:
    - gout attack treatment with ckd
    - safest gout pain medicine for bad kidneys
    - stage 4 kidney disease and flaring
    - kidney friendly flare relief
    - one kidney what can i use for an attack
    - what pain relief is safe for gout with kidney disease
    - which gout painkiller is safest for bad kidneys
    - ckd and a flare, what can I take
    - colchicine or an nsaid with kidney damage
- id: interleukin-1-blockers
  question: What if I can’t take NSAIDs, colchicine or steroids?
  answer: >-
    Ask to see a rheumatologist about interleukin-1 blockers. These medicines block one of the
    signals that drive inflammation. One of them, canakinumab (Ilaris), is a shot that was approved
    in the US for certain gout flares in 2023. The UK’s national guideline saves them for people who
    can’t use, or aren’t helped by, all three usual treatments. The European guideline rules them
    out during an infection.
  lessonId: steroids-and-other-options
  keywords:
    - interleukin-1
    - canakinumab
    - Ilaris
    - anakinra
    - biologic
    - IL-1
  phrasings:
    - what is canakinumab
    - ilaris for gout
    - anakinra for flares
    - il-1 blocker
    - none of the usual attack meds suit me
    - biologic for gout flares
- id: flare-medicine-alternatives
  question: What else can I use if one flare medicine doesn’t suit me?
  answer: >-
    You still have good options. There are three first-choice flare treatments: NSAIDs, colchicine
    and steroids. If one doesn’t suit you, your doctor can consider the other two. A steroid can
    also be given as a shot instead of pills. Tell your doctor what happened with the last medicine.
    For people who can’t use any of the three, a specialist may consider an interleukin-1 blocker.
  lessonId: steroids-and-other-options
  keywords:
    - alternative to colchicine
    - can’t take NSAIDs
    - alternative to prednisone
    - substitute
    - colchicine intolerance
  phrasings:
    - cant take nsaids what else for an attack
    - alternative to colchicine
    - i cant tolerate colchicine
    - substitute for naproxen in a flare
    - dont want prednisone any other option
    - what can I take instead of colchicine
    - I can't take anti-inflammatories, what else helps gout
    - colchicine upsets my stomach, is there something else
    - told no ibuprofen, what can I have for gout instead
    - what can I take for an attack other than indomethacin
    - alternatives to steroids for gout
    - I can't tolerate nsaids, what can I use for gout
    - substitute for colchicine
    - anti inflammatories upset me, other options for an attack
    - something other than indomethacin for flares
- id: stronger-painkillers
  question: Do I need a stronger painkiller, such as an opioid?
  answer: >-
    Opioids such as codeine or tramadol are not among the first-choice flare treatments. Guidelines
    name NSAIDs, colchicine and steroids, which work on the inflammation behind the pain. If one of
    those isn’t enough, call your doctor instead of starting on leftover pills. Your doctor may
    switch your treatment, combine two of them, or give a steroid shot into the joint.
  lessonId: steroids-and-other-options
  keywords:
    - opioid
    - tramadol
    - codeine
    - oxycodone
    - hydrocodone
    - stronger painkiller
  phrasings:
    - tramadol for gout
    - will codeine help a flare
    - oxycodone for gout attack
    - can i use leftover hydrocodone for my toe
    - opioids for gout pain
- id: antibiotics-for-gout
  question: Do antibiotics treat gout?
  answer: >-
    Antibiotics don’t treat gout. It is caused by crystals and not by germs, so flares are treated
    with an anti-inflammatory painkiller (an NSAID), colchicine or a steroid. A doctor may still
    give you an antibiotic, because an infected joint or infected skin can look like gout. If so,
    ask what it is for before you change anything. Tell the prescriber if you use colchicine, since
    clarithromycin and erythromycin make it dangerous. Get urgent care for a hot, swollen joint with
    a fever or chills.
  lessonId: steroids-and-other-options
  keywords:
    - antibiotics
    - amoxicillin
    - infection
    - treat
  phrasings:
    - antibiotics for a gout attack
    - will amoxicillin clear up gout
    - does penicillin help a flare
    - is gout an infection that needs antibiotics
    - why was I given antibiotics for my swollen toe
    - keflex for gout
    - doxycycline to treat gout
    - can I use leftover antibiotics on a flare
    - best antibiotic for gout
    - Urgent care gave me cephalexin and naproxen for my foot. Do I need the antibiotic if it's gout?
    - antibiotics did nothing for my toe
    - would a z pack get rid of gout
    - does flucloxacillin work on gout
    - my flare eased on antibiotics, so was it really gout
    - do I need a course of antibiotics for high uric acid
    - is gout bacterial
    - antibiotic cream for a gouty toe
    - They weren't sure if it was cellulitis or gout and put me on antibiotics. Will those cover both?
    - can bactrim cure gout
    - should I ask for antibiotics for this attack
    - do doctors prescribe antibiotics for gout
    - augmentin for gout swelling
    - will antibiotics take down gout inflammation
    - antibiotic injection for gout
    - can a flare heal without antibiotics
- id: unlisted-medicine-as-treatment
  question: Can a medicine for another condition treat gout?
  answer: >-
    Don’t count on it. The standard flare treatments are anti-inflammatory painkillers (NSAIDs),
    colchicine and steroids, with interleukin-1 blockers for a few people. Uric acid is lowered with
    medicines such as allopurinol and febuxostat. Drugs for nerve pain, allergies or rheumatoid
    arthritis, such as gabapentin, antihistamines or Humira, are not among the standard gout
    treatments. I can’t judge every medicine, and yours may be a brand name for a standard one. Ask
    a pharmacist what it contains and what it is for, and don’t try leftover or borrowed pills.
  lessonId: steroids-and-other-options
  keywords:
    - medicine
    - treat
    - gabapentin
    - humira
    - methotrexate
  phrasings:
    - gabapentin for gout
    - does lyrica work on gout pain
    - methotrexate as a gout treatment
    - will enbrel stop gout attacks
    - can antihistamines ease a flare
    - benadryl for gout
    - muscle relaxer for a gout attack
    - hydroxychloroquine for gout
    - is amitriptyline given for gout
    - would my rheumatoid biologic cover gout too
    - I have some pregabalin left from my back trouble. Would it do anything for this flare?
    - is this drug ever prescribed for gout
    - off label medicines for gout
    - does cymbalta help with gout
    - sulfasalazine and gout relief
    - flexeril for gout pain
    - can nerve pain tablets treat gout
    - do allergy pills lower uric acid
    - My doctor gave me a drug I can't find on any gout list. Could it be meant for the gout?
    - adalimumab for gouty arthritis
    - can my asthma tablets help gout as well
    - is metoprolol a gout medicine
    - does ivermectin treat gout
    - will my other prescriptions do anything for gout
    - is omeprazole a treatment for gout
    - can an antidepressant relieve gout
    - does zyrtec calm gout inflammation
