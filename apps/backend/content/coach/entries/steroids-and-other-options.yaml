- id: steroids-for-flare
  question: Are steroids such as prednisone used for gout?
  answer: >-
    Yes. Steroids such as prednisone are a first-choice flare treatment, not a last resort. They
    reduce inflammation, and in one trial prednisolone eased pain as well as naproxen. They come as
    several days of pills, which should start helping within two days, or as a shot.


    A short course can affect sleep, mood, appetite and blood sugar, and long or frequent use can
    thin your bones. Steroids don’t clear crystals, so if you keep needing them, ask about lowering
    your uric acid.


    Tell your doctor first if you have diabetes or any sign of infection, or if you take an NSAID
    such as ibuprofen.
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
    A short course can cause indigestion, a bigger appetite, poor sleep, mood changes and higher
    blood sugar. Most of these pass when it ends, and taking the pills with breakfast is easier on
    your stomach and sleep.


    Long or frequent courses carry more risk, including weight gain, thin bones and cataracts, so
    ask about lowering your uric acid if you keep needing them. Tell your doctor about any effect
    that troubles you, and ask before stopping early.


    Get help right away for a rash, depression or thoughts of self-harm. Steroids can make an
    infection worse, so get urgent care for fever or chills with a hot joint.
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
    I can’t give a dose, so follow your own schedule. A flare course usually lasts several days and
    is best taken with breakfast.


    Call your doctor if it isn’t helping within two days, and never double a missed dose. Talk to
    your doctor before stopping early, and get help right away for a rash or allergy signs.


    Tapering, or reducing gradually, is usually needed after more than a few weeks, and your
    prescriber decides for shorter courses. Taking steroids daily for a long time can bring weight
    gain, thin bones and cataracts, so ask about lowering your uric acid, but don’t stop suddenly.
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
    Yes. A steroid can be injected into a muscle, or into the joint, which can work well when only
    one is inflamed. A joint shot often includes a numbing medicine.


    Ask how long to rest afterward, and how often shots are safe. They don’t clear crystals, so they
    can’t replace lowering your uric acid. Mention diabetes first, since steroids can raise blood
    sugar.


    They can also make an infection worse, so a hot joint with fever or chills needs urgent care
    first. Rarely, a shot causes an infection, so get urgent care if the joint then gets hotter,
    more swollen or more painful.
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
    of steroids can raise blood sugar, and so can a shot. The rise usually passes once treatment
    ends.


    Ask how often to check your sugar and what to do if it climbs, and don’t change your diabetes
    medicine without that advice. Call right away if it is already running high, or if you notice
    thirst, frequent urination or blurry vision.


    Your doctor may prefer an NSAID or colchicine instead, depending on your kidneys and your other
    medicines. A hot joint with fever or chills needs urgent care first.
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
    Call your doctor instead of starting on leftover pills. Steroids calm inflammation without
    clearing crystals, and an untreated flare can last one to two weeks.


    Your doctor may change the schedule, or switch to colchicine or an NSAID. Don’t add an NSAID
    yourself while on a steroid, since the pair raises the risk of stomach bleeding. Long or
    frequent courses can bring weight gain, thin bones and cataracts, so if you keep needing them,
    ask about lowering your uric acid.


    A hot joint with fever, chills or worsening pain needs urgent care, because steroids can make an
    infection worse.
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
    No single one is best, and in trials naproxen eased pain about as well as colchicine or a
    steroid. So your health and past experience decide.


    NSAIDs, such as naproxen and indomethacin, can be risky with ulcers, blood thinners, kidney or
    heart disease, or high blood pressure. Colchicine calms white blood cells and is best started
    within 12 hours, but it causes more diarrhea and clashes with some medicines. Steroids can suit
    people with kidney disease, but they raise blood sugar.


    None clears crystals, so if flares keep coming, ask about lowering uric acid. Choose with your
    doctor, ideally before the next flare.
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
    Only if your doctor tells you to. When one isn’t enough, doctors can pair colchicine with a
    steroid or with an NSAID, such as naproxen or indomethacin. Whether that is safe depends on your
    kidneys, other conditions and other medicines, so call before you add anything.


    A steroid with an NSAID raises the risk of stomach bleeding, and you should never take two
    NSAIDs. Ask whether you can add acetaminophen (Tylenol).


    Allopurinol does a different job, so keep taking it alongside your flare medicine, but stop
    allopurinol and get help right away for a rash or allergy signs. Call if nothing has helped
    within two days.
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
    ibuprofen, naproxen or diclofenac, raises the risk of stomach bleeding. That applies while you
    taper too, so ask when you can switch.


    Doctors do sometimes combine flare treatments, and if you are prescribed both, ask about a
    stomach protector. For extra relief, use a wrapped cold pack and ask about acetaminophen
    (Tylenol).


    Call your doctor if the steroid isn’t helping within two days. If you already took both without
    advice, call before taking more NSAID. Black stools or vomiting blood means calling your local
    emergency number.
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
    guideline advises against both colchicine and NSAIDs, such as ibuprofen and naproxen, in severe
    kidney disease. That can make a steroid, as pills or a shot, the better fit.


    With milder disease, your kidney results and other medicines guide the choice. Mention diabetes,
    since steroids raise blood sugar. Meanwhile, a wrapped cold pack can help, and you can ask about
    acetaminophen (Tylenol). Ask about lowering your uric acid too, so that you need flare medicine
    less often.


    A hot joint with fever or worsening pain needs urgent care.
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
    Ask to see a rheumatologist about interleukin-1 blockers, which are injections that block a
    signal that drives inflammation. Canakinumab (Ilaris) was approved in the US for certain gout
    flares in 2023, and anakinra eased pain about as well as the usual treatments in one small
    trial.


    The UK guideline saves them for people who can’t use, or aren’t helped by, all three usual
    treatments. The European guideline rules them out during an infection.


    They treat the flare, so you still need a plan to lower uric acid. Until you are seen, use a
    wrapped cold pack, and ask whether you can take acetaminophen.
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
    Your doctor can consider another of the three first choices: NSAIDs, colchicine and steroids.
    Trials suggest that they ease pain about equally.


    If ulcers, blood thinners or heart disease rule out NSAIDs, colchicine or a steroid may fit,
    once checked against your health and other medicines. If colchicine gives you diarrhea, stop it
    and get advice right away. With severe kidney disease, a steroid can be the better fit, as pills
    or a shot.


    If none suits, a specialist may consider an interleukin-1 blocker. Ask about acetaminophen for
    pain, and about lowering uric acid so that you need flare medicine less often.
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
    Usually not. Opioids, such as codeine, tramadol or oxycodone, are not a first choice for a
    flare. NSAIDs, colchicine and steroids are, because they work on the inflammation behind the
    pain.


    If yours isn’t helping within two days, or the pain is more than you can bear, call your doctor
    instead of starting on leftover pills. Your doctor may switch treatment, combine two, or give a
    steroid shot. A wrapped cold pack can add relief. If you were prescribed an opioid, ask a
    pharmacist before adding acetaminophen or anything else.


    Get urgent care for a hot joint with fever, chills or worsening pain.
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
    No. Gout comes from crystals and not from germs, so flares are treated with an anti-inflammatory
    painkiller (an NSAID), colchicine or a steroid. A doctor may still give you an antibiotic,
    because an infection can look like gout. If so, ask what it is for before you change anything.


    Getting better on one doesn’t settle which you had, since a flare ends by itself in one to two
    weeks. Don’t try leftover antibiotics. Tell the prescriber if you use colchicine, since
    clarithromycin and erythromycin make it dangerous.


    Get urgent care for a hot, swollen joint with fever, chills or worsening pain.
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
    Don’t count on it. Drugs for nerve pain, allergies or rheumatoid arthritis, such as gabapentin,
    antihistamines or Humira, are not standard gout treatments. Flares are treated with
    anti-inflammatory painkillers (NSAIDs), colchicine or steroids, and uric acid is lowered with
    medicines such as allopurinol and febuxostat.


    I can’t judge every medicine, and yours may be a brand name for a standard one. Ask a pharmacist
    what it contains, whether it affects uric acid, and whether it is safe with your gout medicines.
    If flares have changed since you started it, tell the prescriber. Don’t try leftover or borrowed
    pills.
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
