- id: what-are-nsaids
  question: What are NSAIDs, and how do they help gout?
  phrasings:
    - what does nsaid stand for
    - anti inflammatories for gout
    - which drugs are nsaids
    - do anti-inflammatory tablets work for an attack
    - list of nsaids used in gout
  keywords:
    - NSAID
    - anti-inflammatory
    - nonsteroidal
    - anti-inflammatories
  answer: >-
    NSAIDs, or nonsteroidal anti-inflammatory drugs, ease pain and reduce inflammation. They
    include ibuprofen, naproxen, indomethacin, diclofenac and celecoxib. US, European and UK
    guidelines all list them as a first choice for a flare, although they don’t clear crystals.
    They aren’t safe for everyone. Ask first if you have kidney, heart or stomach problems, take
    a blood thinner or are pregnant.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: ibuprofen-for-flare
  question: Can I take ibuprofen for a flare?
  phrasings:
    - does advil help gout
    - is ibuprofen good for a gout attack
    - motrin for gout pain
    - nurofen for my toe
    - ibuprofin ok for gout
    - does ibuprofen lower uric acid or only ease the pain
    - is nurofen any good in an attack
    - ibuprofen and gout
    - will motrin bring down gout swelling
  keywords:
    - ibuprofen
    - Advil
    - Motrin
    - Nurofen
  answer: >-
    Ibuprofen (Advil, Motrin) is an NSAID, a first-choice flare treatment, but it isn’t safe for
    everyone. Ask a doctor or pharmacist first if you have kidney, liver or heart disease, high
    blood pressure, asthma or a past ulcer. Ask too if you are pregnant or take a blood thinner,
    water pill, steroid or aspirin. Never take it with another NSAID or after an allergic
    reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: naproxen-for-flare
  question: Can I take naproxen for a flare?
  phrasings:
    - does aleve work for gout
    - naproxen for gout attack
    - gp gave me naprosyn
    - is naproxin good for a flare up
    - aleve for toe pain from gout
    - does aleve work on gout
    - any luck with naproxen for gout swelling
    - doctor gave me naprosyn for my toe
    - is naproxen effective in an attack
  keywords:
    - naproxen
    - Aleve
    - Naprosyn
  answer: >-
    Naproxen (Aleve, Naprosyn) is an NSAID, a first-choice flare treatment, but it isn’t safe
    for everyone. Start it early, as your doctor directs, and don’t add ibuprofen or another
    NSAID. Check first if you have kidney, liver, heart or stomach problems, high blood pressure
    or asthma, are pregnant, or take a blood thinner or other medicines. Never take it after an
    allergic reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: prescription-nsaids
  question: What about indomethacin, diclofenac or celecoxib?
  phrasings:
    - what is indomethacin for
    - indocin for gout
    - doctor prescribed diclofenac for my attack
    - does celebrex help a flare
    - etoricoxib arcoxia gout
    - is indometacin a painkiller
    - is indomethacin good for gout
    - can I take meloxicam for gout
    - would diclofenac work on gout
    - indomethacin for gout
    - is diclofenac good for an attack
    - anybody used arcoxia for gout
    - does meloxicam help a flare
    - was given indocin, what is it
    - celebrex for gout pain
  keywords:
    - indomethacin
    - Indocin
    - diclofenac
    - celecoxib
    - Celebrex
    - etoricoxib
    - Arcoxia
  answer: >-
    Indomethacin, diclofenac, celecoxib and etoricoxib are all NSAIDs, the same family as
    ibuprofen and naproxen. They ease the pain and inflammation of a flare, but they don’t clear
    crystals. Take yours early and as directed, and never with a second NSAID. They can cause
    stomach bleeding and raise heart risks, so make sure your doctor knows about your other
    conditions and medicines.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: best-nsaid
  question: Which NSAID works best for gout?
  phrasings:
    - ibuprofen or naproxen which is better
    - aleve vs advil for gout
    - is indomethacin stronger than naproxen
    - strongest anti inflammatory for an attack
    - best nsaid
    - should I take indomethacin or ibuprofen
    - is naproxen stronger than ibuprofen for gout
    - advil or aleve for an attack
    - best anti inflammatory for gout
    - indomethacin compared with naproxen
    - diclofenac versus ibuprofen in a flare
  keywords:
    - best NSAID
    - ibuprofen or naproxen
    - Aleve versus Advil
    - strongest anti-inflammatory
  answer: >-
    In general, NSAIDs work about equally well, although one may suit you better than another.
    It matters more to start early in a flare and to be sure that an NSAID is safe for you. Ask
    a doctor or pharmacist to help you choose, especially if you have kidney, heart or stomach
    problems. Use only one at a time, because taking two adds to the risk of stomach bleeding.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: over-the-counter-options
  question: What can I buy over the counter for a flare?
  phrasings:
    - otc medicine for gout
    - best painkiller from the drugstore for gout
    - anything without a prescription for an attack
    - what can i get at the chemist for gout pain
    - non prescription gout relief
    - which painkiller is best for gout
    - what pain reliever can I take for gout
    - what can I get from the pharmacy for gout without a prescription
    - best otc medicine for gout
    - non prescription pain relief for an attack
    - anything at the drugstore for gout
  keywords:
    - over the counter
    - OTC
    - without prescription
    - drugstore
    - chemist
    - painkiller
  answer: >-
    Some NSAIDs, such as ibuprofen, are sold without a prescription, and NSAIDs are a
    first-choice flare treatment. That doesn’t make them safe for everyone. Ask the pharmacist
    first if you have kidney, liver, heart or stomach problems, high blood pressure or asthma,
    are pregnant, or take other medicines. Use only one NSAID, follow the directions, and never
    take one after an allergic reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaid-amount
  question: How much ibuprofen or naproxen can I take, and for how long?
  phrasings:
    - ibuprofen dose for gout
    - how many aleve can i take a day
    - max naproxen for an attack
    - how many days should i take indomethacin
    - is it ok to take advil every day
    - nsaid dosage
    - how long do I continue naproxen after the pain eases
    - is 800 mg of ibuprofen ok for gout
    - how much naproxen for an attack
    - how much ibuprofen should I take for gout
    - indomethacin dose for gout
    - should I carry on with the anti-inflammatory
    - is six weeks on an nsaid too long
    - when can I stop taking indomethacin
    - can I take anti-inflammatories long term
    - how much naproxen for a gout attack
    - how many days can I stay on indomethacin
    - when should I stop the anti inflammatory after a flare
  keywords:
    - ibuprofen dose
    - naproxen dose
    - NSAID dose
    - indomethacin dose
    - how many Aleve
    - NSAID every day
  answer: >-
    I can’t give a dose, because the safe amount depends on the medicine and on your health. Follow
    your prescription or the label, and ask your doctor or pharmacist how many days to take it.
    Taking more than directed, or for longer, raises the chance of stomach bleeding. If it isn’t
    enough for the pain, call your doctor instead of adding more or taking a second NSAID.
    Acetaminophen (Tylenol) is not an NSAID, so you can ask a pharmacist whether it would suit you.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaid-side-effects
  question: What are the risks of NSAIDs?
  phrasings:
    - naproxen side effects
    - is ibuprofen safe
    - indomethacin side effects
    - who should not take anti inflammatories
    - dangers of nsaids
    - indomethacin makes me dizzy and gives me headaches
    - is it safe to take naproxen long term for gout
    - is indomethacin safe
    - are anti-inflammatories safe for older people
    - is indomethacin risky at my age
    - side effects of indomethacin
    - is it bad to take naproxen for gout every day
    - are anti inflammatories safe long term for gout
  keywords:
    - NSAID side effects
    - naproxen side effects
    - ibuprofen side effects
    - indomethacin side effects
    - NSAID risks
  answer: >-
    NSAIDs can cause stomach bleeding and allergic reactions. Apart from aspirin, they also
    raise the chance of heart attack, heart failure and stroke, and they may be unsafe with
    kidney disease. Stop and get urgent care if you feel faint or have lasting stomach pain.
    Call your local emergency number for black or bloody stools, vomiting blood, chest pain,
    trouble breathing, stroke signs or a swollen face.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaids-and-stomach
  question: Can NSAIDs harm my stomach?
  phrasings:
    - naproxen upsets my stomach
    - i had an ulcer can i take ibuprofen
    - why was i given omeprazole with naproxen
    - do i need a stomach protector with anti inflammatories
    - heartburn from indomethacin
    - ppi with nsaid
    - can naproxen cause stomach bleeding
  keywords:
    - NSAID stomach
    - ulcer
    - omeprazole
    - proton pump inhibitor
    - stomach protector
    - heartburn
  answer: >-
    NSAIDs can cause stomach bleeding. The chance is higher if you are 60 or older, have had an
    ulcer, or take a blood thinner or steroid, so ask first. Your doctor may add a stomach
    protector, such as omeprazole. Stop and get urgent care for faintness or lasting stomach
    pain. Black or bloody stools, or vomiting blood, means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaids-and-kidneys
  question: Can I take an NSAID if I have kidney disease?
  phrasings:
    - is ibuprofen bad for my kidneys
    - naproxen with ckd
    - low egfr can i use aleve
    - anti inflammatories and kidney function
    - indomethacin with renal problems
  keywords:
    - NSAID kidney
    - ibuprofen kidney
    - naproxen kidney
    - anti-inflammatory CKD
  answer: >-
    Not without asking your doctor first. NSAID labels tell people with kidney disease to check
    before use, and the European guideline advises against NSAIDs when kidney function is
    severely reduced. That includes store-bought ibuprofen and naproxen. Mention it too if you
    take a water pill. NSAIDs are only one of three first-choice flare treatments, so ask which
    is safest for your kidneys.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaids-and-heart
  question: Are NSAIDs safe with heart disease or high blood pressure?
  phrasings:
    - can i take naproxen with high blood pressure
    - ibuprofen after a heart attack
    - i have heart failure is aleve ok
    - do anti inflammatories raise stroke risk
    - advil with my blood pressure pills
  keywords:
    - NSAID heart
    - NSAID blood pressure
    - ibuprofen heart
    - naproxen blood pressure
    - heart failure painkiller
  answer: >-
    Ask your doctor or pharmacist before taking one. Apart from aspirin, NSAIDs raise the chance
    of heart attack, heart failure and stroke. Their labels tell people with heart disease or
    high blood pressure, and those on water pills, to check first. Ibuprofen can also weaken the
    protection that daily aspirin gives your heart. Chest pain, trouble breathing or stroke
    signs means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaids-and-blood-thinners
  question: Can I take an NSAID with a blood thinner?
  phrasings:
    - ibuprofen with warfarin
    - im on eliquis can i take naproxen for gout
    - xarelto and gout painkillers
    - anticoagulant and anti inflammatory
    - on apixaban and having an attack
    - plavix and aleve
    - I'm on warfarin, what can I take for gout pain
  keywords:
    - blood thinner
    - warfarin
    - Eliquis
    - Xarelto
    - anticoagulant
    - apixaban
    - Plavix
  answer: >-
    Ask your doctor or pharmacist before you take anything. NSAIDs such as ibuprofen and
    naproxen can cause stomach bleeding, and a blood thinner makes that more likely. Your doctor
    may choose colchicine or a steroid instead, after checking it against all your medicines.
    Call your local emergency number if you have black or bloody stools or vomit blood.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: two-nsaids-together
  question: Can I take two NSAIDs together?
  phrasings:
    - can i take ibuprofen and naproxen together
    - advil and aleve at the same time
    - alternate indomethacin and ibuprofen
    - add ibuprofen on top of diclofenac
    - mixing two anti inflammatories
  keywords:
    - two NSAIDs
    - ibuprofen and naproxen
    - Advil and Aleve
    - alternate
    - mix anti-inflammatories
  answer: >-
    No. Use only one NSAID at a time, because taking two adds to the risk of stomach bleeding.
    Ibuprofen, naproxen, indomethacin, diclofenac and celecoxib all belong to this family. Check
    cold and flu products too, since some contain an NSAID. If one isn’t controlling your flare,
    ask your doctor about colchicine or a steroid instead of adding another.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaids-and-alcohol
  question: Can I drink alcohol while taking an NSAID?
  phrasings:
    - beer with naproxen
    - can i drink on indomethacin
    - ibuprofen and alcohol
    - is wine ok while taking aleve
    - drinking while on anti inflammatories
  keywords:
    - NSAID alcohol
    - naproxen alcohol
    - ibuprofen alcohol
    - indomethacin alcohol
  answer: >-
    Alcohol can add to the risk. NSAIDs can cause stomach bleeding, and the label warns that the
    chance rises with three or more alcoholic drinks a day. It is also higher if you are 60 or
    older, have had an ulcer, or take a blood thinner or steroid. Ask your pharmacist what is
    safe for you. Black stools or vomiting blood is an emergency.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: nsaids-with-asthma-or-allergy
  question: Can I take an NSAID if I have asthma or a painkiller allergy?
  phrasings:
    - im allergic to aspirin can i take naproxen
    - asthma and ibuprofen for gout
    - had a reaction to advil what about aleve
    - nsaid allergy and gout
    - asthmatic are anti inflammatories ok
  keywords:
    - NSAID asthma
    - painkiller allergy
    - allergic to aspirin
    - allergic to ibuprofen
  answer: >-
    Never take an NSAID if you have had an allergic reaction to a painkiller. If you have
    asthma, talk to a doctor or pharmacist before taking one. You still have options, because
    colchicine and steroids also treat flares. If you ever have trouble breathing or a swollen
    face after a painkiller, call your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: acetaminophen-for-flare
  question: Does acetaminophen (Tylenol, paracetamol) help gout?
  phrasings:
    - can i take tylenol for gout
    - paracetamol for a flare
    - is acetaminophen any good for an attack
    - tylenol or ibuprofen for gout
    - panadol with my gout tablets
    - can I take tylenol with colchicine or allopurinol
    - is paracetamol any use for gout
    - can I take tylenol for an attack
  keywords:
    - acetaminophen
    - Tylenol
    - paracetamol
    - Panadol
  answer: >-
    Acetaminophen isn’t one of the three first-choice flare treatments, which are NSAIDs,
    colchicine and steroids. It is not an NSAID, so a pharmacist may suggest it for pain if
    NSAIDs don’t suit you. Follow the label, and check that it fits with your other medicines.
    Ask your doctor about colchicine or a steroid to treat the flare itself.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: aspirin-for-flare-pain
  question: Can I take aspirin for gout pain?
  phrasings:
    - is aspirin ok as a painkiller in an attack
    - will aspirin help my flare
    - only have aspirin in the house for the pain
    - excedrin for gout pain
    - bayer for a sore gouty toe
    - does aspirin make gout worse
    - why no aspirin in an attack
  keywords:
    - aspirin for pain
    - aspirin for flare
    - aspirin painkiller
    - Excedrin
  answer: >-
    Ask a doctor or pharmacist first, because aspirin can push uric acid up and can cause stomach
    bleeding. They can suggest a flare treatment that suits you. Low-dose aspirin for your heart is
    a separate matter. If it was prescribed for a good reason, the US guideline suggests staying on
    it. The exception is a rash, allergy signs or bleeding, which need medical help right away.
  lessonId: anti-inflammatory-painkillers-nsaids

- id: what-is-colchicine
  question: What is colchicine for?
  phrasings:
    - what does colchicine do
    - how does colchicine work
    - what is colcrys
    - is colchicine a painkiller
    - tell me about colchicine
    - why was i prescribed mitigare
    - does colchicine help gout
    - what is colchicine used for
    - what kind of drug is colchicine, a steroid or an nsaid
    - doctor gave me colchicine, should I take it
    - is colchicine effective for an attack
    - is colchicine an anti-inflammatory
    - is colcrys the same as colchicine
    - is colchicine a steroid
    - can I use colchicine for gout
    - pharmacy gave me colchicine, what's it meant to do
    - how does colchicine stop gout
    - colchicine for gout
    - what to expect when taking colchicine
    - colchicine uses
    - does colchicine reduce swelling
    - should I ask my doctor for colchicine
    - should I take colchicine
    - is colchicine a painkiller or an anti inflammatory
    - doctor gave me colcrys, what does it do
    - does colchicine really help
    - experiences with colchicine
    - why is colchicine prescribed
    - what kind of drug is colchicine
    - what is colcrys used for
    - is colchicine effective for gout pain
    - is colchicine a steroid or an nsaid
    - how does colchicine stop an attack
    - does colchicine only work for gout
    - which brands of colchicine are there
    - is colchicine only for flares or for everyday use too
  keywords:
    - colchicine
    - Colcrys
    - Mitigare
    - colchicine purpose
  answer: >-
    Colchicine calms the inflammation that crystals cause in a joint. Also sold as Colcrys and
    Mitigare, it works partly by acting on white blood cells. It has two uses in gout. A short
    course treats a flare, and regular use helps prevent flares during the first months of uric acid
    treatment. It is not a general painkiller, and it doesn’t replace medicine that lowers uric
    acid. It is generally safe when taken as directed, but the gap between a helpful amount and a
    poisonous one is small, so never take extra.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-timing
  question: When should I start colchicine for a flare?
  phrasings:
    - is it too late to take colchicine on day 3
    - should i take colchicine at the first twinge
    - when to take colchicine in an attack
    - does colchicine still work after 24 hours
    - how early do i need to start colcrys
    - take colchicine at the first tingle of an attack
    - can I take colchicine during a flare
    - does colchicine work once an attack has started
    - do I take colchicine as soon as I feel it coming
    - flare started two days ago, is colchicine still worth taking
    - attack began three days ago, is it too late for colchicine to help
    - can I use colchicine only when needed
    - is it too late for colchicine on day three
    - take colchicine at the first twinge or wait
    - does colchicine work once the attack is established
    - how early must colcrys be taken
    - can I use colchicine only when I feel gout coming
    - best moment to take colchicine
    - when should I take colchicine
    - should I start colchicine as soon as it hurts
    - will colchicine help a week into an attack
    - is it worth taking colcrys for a slight twinge
  keywords:
    - when to take colchicine
    - too late colchicine
    - first sign
    - start colchicine early
  answer: >-
    Start it at the first signs, if that is the plan you agreed on with your doctor. The European
    guideline advises starting within 12 hours of a flare beginning. If you are later than that, ask
    your doctor which treatment is best, and don’t take extra to catch up. Follow your own
    prescription exactly, since directions and pill strengths vary between countries. If you already
    take it daily to prevent flares, ask your doctor what to do before you add any.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-amount
  question: How much colchicine should I take?
  phrasings:
    - colchicine dose for gout attack
    - how many colchicine tablets in a day
    - max dose of colchicine
    - colcrys dosage
    - how do i take colchicine
    - how often can i take colchicine
    - how should I take colchicine 0.6 mg
    - colchicine 500 mcg how many
    - do I take colchicine with or after food
    - colchicine instructions
    - how far apart should colchicine doses be
    - what is the right way to take colchicine
    - how much colchicine for a flare
    - can I take 3 colchicine in one day
    - what is the recommended dose of colchicine
    - is it safe to take 4 colchicine a day
    - how often can I repeat colchicine in a day
    - what is the most colchicine I can take
    - confused about how many colchicine to take
    - do I take two colchicine and then one more
    - doctor prescribed colchicine for gout, how do I take it
    - colchicine dosage for an attack
    - how many colchicine tablets in 24 hours
    - how am I meant to take colchicine
    - what is the most colcrys I can have in a day
    - colchicine once or twice daily
    - directions for colchicine in a flare
    - is three colchicine a day ok
    - correct colchicine regimen
    - how do I take colchicine for a flare
    - how many colchicine can I take
    - what dose of colchicine for gout
    - how often can colchicine be taken
    - label on my colchicine just says as directed
    - maximum colchicine per attack
    - is 0.6 colchicine twice a day right
  keywords:
    - colchicine dose
    - how many colchicine
    - maximum colchicine
    - colchicine directions
  answer: >-
    Take only what your own prescription says. I can’t give a dose, because directions and pill
    strengths vary, and kidney or liver problems and other medicines change what is safe. The
    directions for treating a flare and for preventing flares also differ. If your label is unclear,
    ask a pharmacist before you take it. Never take extra. If you may have taken too much, call your
    local emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better

- id: extra-colchicine
  question: Can I take more colchicine if it still hurts?
  phrasings:
    - can i take an extra colchicine
    - should i take colchicine every hour until it works
    - is a higher dose of colchicine better
    - can i repeat the colchicine course straight away
    - old advice was take it till you get the runs
    - how long between courses of colchicine
    - when can I have another course of colchicine
    - why is it so important not to exceed the colchicine dose
    - how soon can I restart colchicine after a course
  keywords:
    - extra colchicine
    - more colchicine
    - repeat course
    - every hour
    - higher dose colchicine
  answer: >-
    No. Don’t take more than prescribed, and ask before repeating a course. Low doses work about
    as well as high ones with fewer side effects, and extra pills spread over a few days have
    been fatal. It may be a day or two before you feel better, so call your doctor if you need
    more help. If you already took extra, call your local emergency number now, even if you feel
    well.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-time-to-work
  question: How long does colchicine take to work?
  phrasings:
    - when will colchicine kick in
    - how fast does colcrys work
    - took colchicine this morning when will i feel better
    - how quickly does colchicine relieve pain
    - colchicine onset time
    - how long before colchicine helps
    - how soon does colchicine relieve an attack
    - took two colchicine and no relief yet, is it too soon
    - how fast does colchicine act
    - took colchicine this morning, when will the pain ease
    - how many hours for colcrys to kick in
    - when should colchicine start helping
  keywords:
    - colchicine kick in
    - colchicine time to work
    - how fast colchicine
    - colchicine onset
  answer: >-
    It may be a day or two before you feel better. Colchicine is meant to be started early, and
    the European guideline advises within 12 hours of the first signs. Don’t take more while you
    wait, because the gap between a helpful amount and a poisonous one is small. If you are no
    better after two days, call your doctor to ask which treatment is best.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-side-effects
  question: What are the side effects of colchicine?
  phrasings:
    - is colchicine safe
    - colchicine side affects
    - how dangerous is colchicine
    - what should i watch for on colcrys
    - risks of taking colchicine
    - can colchicine cause tiredness, headache or hair loss
    - is colchicine toxic
    - is colchicine bad for you
    - who should not take colchicine
    - is colchicine safe at my age
    - does colchicine weaken the immune system
    - nervous about taking colchicine, is it really poisonous
    - warnings about colchicine
    - could colchicine be causing these symptoms
    - colchicine makes me feel dizzy or tired
    - is colchicine a safe drug
    - how toxic is colchicine
    - problems from taking colcrys
    - does colchicine make you tired or give headaches
    - dangers of colchicine
    - is colchicine bad for you over time
    - worried about taking colchicine
    - what are the risks of colchicine
    - is colchicine dangerous
    - side effects from colcrys
    - how safe is colchicine
    - can colchicine harm you
    - feel strange after colchicine
  keywords:
    - colchicine side effects
    - colchicine safe
    - colchicine risks
    - colchicine dangerous
  answer: >-
    The most common are diarrhea, nausea, vomiting and belly pain. These can also be the first signs
    of poisoning, so for vomiting or diarrhea, stop and get medical advice right away. Stop and be
    seen at once for muscle pain or weakness, or numb or tingling fingers or toes. Colchicine can
    also lower blood counts, so stop and get advice right away for a fever, sore throat, or unusual
    bruising or bleeding. It is generally safe when taken as directed. Extra pills, kidney or liver
    problems and certain medicines make it dangerous.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-stomach-upset
  question: What if colchicine gives me diarrhea or makes me sick?
  phrasings:
    - colchicine is giving me the runs
    - diarrhoea after colchicine
    - throwing up since starting colchicine
    - stomach cramps on colcrys
    - colchicine makes me nauseous
    - should i take imodium with colchicine
    - does colchicine cause diarrhea
    - how do I stop the diarrhea from colchicine
    - colchicine really upsets my stomach
    - colchicine gives me the runs
    - does colchicine always cause diarrhea
    - stomach cramps from colcrys
    - should I stop colchicine if I get diarrhoea
  keywords:
    - colchicine diarrhea
    - colchicine vomiting
    - colchicine nausea
    - the runs
    - stomach cramps
  answer: >-
    For vomiting or diarrhea, stop colchicine and get medical advice right away. If you have
    nausea or belly pain, ask before your next dose. These are its most common side effects, but
    they can also be the first signs of poisoning, so don’t push through them. If you may have
    taken more than prescribed, call your local emergency number now.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-muscle-symptoms
  question: What if I have weak muscles or tingling on colchicine?
  phrasings:
    - legs feel weak since taking colchicine
    - numb fingers on colchicine
    - muscle aches from colcrys
    - pins and needles in my toes after colchicine
    - can colchicine cause nerve damage
  keywords:
    - colchicine muscle pain
    - colchicine weakness
    - tingling
    - numb fingers
    - pins and needles
    - neuropathy
  answer: >-
    Stop colchicine and be seen at once. Muscle pain or weakness, and numb or tingling fingers
    or toes, can mean that it is harming your muscles or nerves. Tell the doctor how much you
    have taken and about all your other medicines, especially a statin or an antibiotic. Mention
    any kidney or liver problems too, because they add to the danger.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-overdose
  question: What if I took too much colchicine?
  phrasings:
    - accidentally took too many colchicine
    - colchicine overdose symptoms
    - i doubled my colchicine by mistake
    - can you overdose on colchicine
    - colchicine poisoning
    - took extra colcrys but feel fine
  keywords:
    - too much colchicine
    - colchicine overdose
    - poisoning
    - toxicity
    - too many colchicine
  answer: >-
    Call your local emergency number now, even if you feel well. Signs of colchicine poisoning
    can take up to 6 hours to appear, and some take a week or more. Stomach upset comes first,
    and organ failure can follow. Extra pills spread over a few days count as an overdose too.
    Take no more, and tell the staff how much you took and when.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-interactions
  question: Which medicines are unsafe with colchicine?
  phrasings:
    - colchicine drug interactions
    - what cant i take with colchicine
    - colchicine and verapamil
    - paxlovid with colchicine
    - is colchicine ok with my other meds
    - antifungal or cyclosporine with colcrys
    - can I take colchicine with my blood pressure tablets
    - is colchicine ok with warfarin or metformin
    - what to avoid when taking colchicine
    - what can't be taken with colchicine
    - is colcrys ok with my heart tablets
    - does colchicine clash with other prescriptions
    - which drugs interact with colchicine
    - is colchicine safe with diltiazem or verapamil
    - medicines to avoid when on colcrys
    - can I take colchicine with my other tablets
    - colchicine with blood pressure medicine
  keywords:
    - colchicine interactions
    - verapamil
    - cyclosporine
    - ketoconazole
    - ritonavir
    - Paxlovid
  answer: >-
    Medicines that make colchicine dangerous include clarithromycin, erythromycin, verapamil,
    diltiazem, cyclosporine, ketoconazole and ritonavir, which is part of Paxlovid. With a statin,
    there is a risk of muscle or nerve harm. Avoid grapefruit and its juice too. This list isn’t
    complete, so have a pharmacist check everything you take, and ask again before adding any
    medicine, even for a few days.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-and-antibiotics
  question: Can I take colchicine with an antibiotic?
  phrasings:
    - colchicine and clarithromycin
    - just got antibiotics is my colchicine safe
    - erythromycin with colcrys
    - dentist prescribed an antibiotic and im on colchicine
    - z pack or amoxicillin with colchicine
  keywords:
    - colchicine antibiotic
    - clarithromycin
    - erythromycin
    - Biaxin
    - azithromycin
  answer: >-
    Check with a doctor or pharmacist before you take them together, even for a short course.
    The antibiotics clarithromycin and erythromycin make colchicine dangerous, and people have
    died after taking it with clarithromycin. Make sure whoever prescribes an antibiotic knows
    that you use colchicine. If you have already taken it with either of those two, get medical
    advice right away.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-and-statins
  question: Can I take colchicine with a statin?
  phrasings:
    - colchicine and atorvastatin
    - im on lipitor is colchicine safe
    - simvastatin with colcrys
    - cholesterol pills and colchicine
    - rosuvastatin colchicine interaction
    - I am on atorvastatin, is colchicine ok
    - colcrys and simvastatin together
    - should I pause my statin while taking colchicine
  keywords:
    - colchicine statin
    - atorvastatin
    - simvastatin
    - rosuvastatin
    - Lipitor
    - Crestor
  answer: >-
    Ask your doctor or pharmacist first. Taking colchicine with a statin carries a risk of muscle or
    nerve harm, and kidney or liver problems add to the danger. If you get muscle pain or weakness,
    or numb or tingling fingers or toes, stop colchicine and be seen at once. A rash or allergy
    signs also need help right away.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-and-grapefruit
  question: Is there any food or drink to avoid with colchicine?
  phrasings:
    - can i eat grapefruit on colchicine
    - grapefruit juice and colcrys
    - foods to avoid while taking colchicine
    - can i drink alcohol with colchicine
    - colchicine and beer
    - a glass of wine while on colchicine
    - do I need a special diet on colchicine
    - foods that interact with colcrys
    - is grapefruit juice ok with colchicine
  keywords:
    - grapefruit
    - colchicine food
    - colchicine alcohol
    - colchicine juice
  answer: >-
    Avoid grapefruit and grapefruit juice while you take colchicine. The gap between a helpful
    amount of this medicine and a poisonous one is small, so that warning matters. If you drink
    alcohol, ask your pharmacist what is safe for you, especially if you have liver or kidney
    problems. Stop colchicine and get medical advice right away for vomiting or diarrhea.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-and-kidneys
  question: Is colchicine safe with kidney or liver disease?
  phrasings:
    - colchicine with ckd
    - is colchicine hard on the kidneys
    - i have liver problems can i take colcrys
    - colchicine on dialysis
    - low kidney function and colchicine
    - can colchicine damage the liver or kidneys
    - can colchicine damage the kidneys
    - is colchicine bad for the liver
  keywords:
    - colchicine kidney
    - colchicine liver
    - colchicine CKD
    - colchicine dialysis
  answer: >-
    It needs extra care, so ask your doctor before taking it. Kidney or liver problems add to
    the danger of colchicine poisoning. The European guideline advises against it when kidney
    function is severely reduced. Your other medicines matter too, so have them checked. If you
    do take it, stop and get help right away for vomiting, diarrhea, weak muscles or numbness.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-missed-dose
  question: What if I miss a dose of colchicine?
  phrasings:
    - forgot my colchicine
    - missed a colcrys tablet should i take two
    - skipped colchicine yesterday
    - late taking my colchicine
    - can i double colchicine to catch up
  keywords:
    - missed colchicine
    - forgot colchicine
    - skipped colchicine
    - catch up
  answer: >-
    Never double up after a missed dose of colchicine. The gap between a helpful amount and a
    poisonous one is small. Follow your own prescription, and ask a pharmacist if you aren’t
    sure when to take the next pill. If you have already taken more than prescribed, call your
    local emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-and-uric-acid
  question: Does colchicine lower uric acid?
  phrasings:
    - will colchicine bring my urate down
    - does colchicine dissolve crystals
    - is colchicine alone enough for gout
    - can colcrys fix gout long term
    - on colchicine but UA is still high
    - will colcrys change my blood test for urate
    - does colchicine get rid of uric acid or only the pain
    - is colchicine alone enough to control gout
  keywords:
    - colchicine lower uric acid
    - colchicine dissolve crystals
    - colchicine alone
    - colchicine urate
  answer: >-
    No, that isn’t its job. Colchicine calms the inflammation that crystals cause, so it can
    treat a flare or help prevent one. It doesn’t replace medicine that lowers uric acid. The
    two are often prescribed together during the first months of uric acid treatment. If
    colchicine is your only gout medicine and you need it often, ask your doctor about lowering
    your uric acid.
  lessonId: colchicine-why-more-is-not-better

- id: steroids-for-flare
  question: Are steroids such as prednisone used for gout?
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
  keywords:
    - steroid
    - prednisone
    - prednisolone
    - corticosteroid
    - Medrol
    - methylprednisolone
  answer: >-
    Steroids such as prednisone and prednisolone reduce inflammation, and they are a first-choice
    flare treatment in US, European and UK guidelines. They can be given as a short course of pills,
    or as a shot into the joint or a muscle. They don’t clear crystals, so if you need them again
    and again, ask about lowering your uric acid. Tell your doctor first if you have diabetes or any
    sign of infection, or if you take an NSAID such as ibuprofen.
  lessonId: steroids-and-other-options

- id: steroid-side-effects
  question: What are the side effects of a short steroid course?
  phrasings:
    - prednisone side effects
    - cant sleep on prednisolone
    - steroids make me so hungry
    - is a week of prednisone safe
    - indigestion from steroid tablets
    - is prednisone bad for you
    - are steroids for gout harmful
  keywords:
    - steroid side effects
    - prednisone side effects
    - prednisone sleep
    - appetite
    - prednisone safe
  answer: >-
    A short course of steroids can cause indigestion, a bigger appetite, trouble sleeping and higher
    blood sugar. Most side effects pass when the course ends. Taking the pills with breakfast is
    easier on your stomach and your sleep. Steroids can also make an infection worse, so get urgent
    care for a fever or chills with a hot joint. Tell your doctor about any effect that troubles
    you.
  lessonId: steroids-and-other-options

- id: steroid-schedule
  question: How much prednisone do I take, and do I need to taper?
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
  keywords:
    - prednisone dose
    - taper
    - steroid course length
    - stop prednisone early
    - steroid with food
  answer: >-
    I can’t give a dose, so follow the schedule you were given. For a flare, steroid pills usually
    come as a short course of several days, best taken with breakfast. Talk to your doctor before
    stopping early, and get help right away for a rash or allergy signs. People who have taken
    steroids for more than a few weeks usually need to come off them gradually.
  lessonId: steroids-and-other-options

- id: steroid-injection
  question: Can I get a steroid shot for a flare?
  phrasings:
    - cortisone shot for gout
    - injection into the joint for an attack
    - is there a jab that stops a flare
    - steroid injection vs pills
    - can they inject my knee for gout
    - how fast does a steroid shot work
    - does a steroid injection into the toe work
    - can they inject my knee during a flare
    - is a jab quicker than tablets for an attack
  keywords:
    - steroid shot
    - cortisone
    - injection
    - inject the joint
  answer: >-
    Yes. A steroid can be given as a shot into the joint or into a muscle, as well as in pills.
    A shot into the joint can work well when only one joint is inflamed. Tell your doctor first
    if you have diabetes, since steroids can raise blood sugar. They can also make an infection
    worse, so a fever or chills with a hot joint needs urgent care first.
  lessonId: steroids-and-other-options

- id: steroids-and-diabetes
  question: Can I take steroids for a flare if I have diabetes?
  phrasings:
    - prednisone and blood sugar
    - im diabetic is prednisolone ok
    - glucose went up on steroids
    - will a cortisone shot raise my sugar
    - type 2 and given prednisone for gout
    - will prednisolone put my sugars up
  keywords:
    - steroid diabetes
    - prednisone blood sugar
    - steroid glucose
    - diabetic prednisone
  answer: >-
    It may be possible, but make sure the prescriber knows about your diabetes. Even a short
    course of steroids can raise blood sugar. Ask how often to check your sugar and what to do
    if it climbs, and call if it is already running high. Your doctor may prefer an NSAID or
    colchicine instead, depending on your kidneys and your other medicines.
  lessonId: steroids-and-other-options

- id: flare-returns-after-steroids
  question: What if the flare comes back after steroids?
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
  keywords:
    - rebound
    - after prednisone
    - leftover steroids
    - repeated steroids
    - pain returned
  answer: >-
    Call your doctor if the pain returns after a course ends, instead of starting on leftover
    pills. Steroids reduce inflammation, but they don’t clear crystals, and problems are more
    likely with long or frequent courses. If you need them again and again, ask about lowering
    your uric acid. A fever or chills with a hot joint needs urgent care, because steroids can
    make an infection worse.
  lessonId: steroids-and-other-options

- id: choosing-flare-medicine
  question: Which flare medicine is best?
  phrasings:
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
  keywords:
    - best flare medicine
    - colchicine or prednisone
    - colchicine versus naproxen
    - steroid or NSAID
    - most effective
  answer: >-
    No single one is best for everyone. NSAIDs, colchicine and steroids are all first-choice
    treatments in US, European and UK guidelines. The choice depends on your other conditions,
    your other medicines and what has worked before. It also depends on when the flare began,
    which joints hurt and what you prefer. Ask your doctor which fits your health, ideally
    before the next flare.
  lessonId: steroids-and-other-options

- id: combining-flare-medicines
  question: Can I combine flare medicines?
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
  keywords:
    - combine
    - colchicine and ibuprofen
    - colchicine and naproxen
    - colchicine and prednisone
    - together
  answer: >-
    Only if your doctor tells you to. The British Society for Rheumatology says that flare
    treatments can be combined when one alone isn’t enough, but some pairs add risk. For
    example, a steroid taken with an NSAID raises the risk of stomach bleeding. The safe choice
    depends on your kidneys, your other conditions and your other medicines, so call before you
    add anything.
  lessonId: steroids-and-other-options

- id: steroid-with-nsaid
  question: Can I take ibuprofen or naproxen with prednisone?
  phrasings:
    - advil while on prednisone
    - naproxen and prednisolone together
    - can i add aleve to my steroid pack
    - anti inflammatory plus steroids safe
    - painkillers with prednisone
  keywords:
    - ibuprofen with prednisone
    - naproxen with prednisone
    - steroid with NSAID
    - painkiller with steroid
  answer: >-
    Not unless your doctor tells you to. A steroid such as prednisone taken with an NSAID, such
    as ibuprofen or naproxen, raises the risk of stomach bleeding. Doctors do sometimes combine
    flare treatments when one alone isn’t enough, but that decision is theirs to make. If the
    steroid isn’t controlling your pain, call and ask what you can safely add.
  lessonId: steroids-and-other-options

- id: flare-medicine-with-kidney-disease
  question: What can I take for a flare if I have kidney disease?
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
  keywords:
    - flare with kidney disease
    - kidney safe pain relief
    - CKD flare treatment
    - kidney friendly
  answer: >-
    Ask your doctor before taking anything, including store-bought painkillers. The European
    guideline advises against both NSAIDs and colchicine in severe kidney disease. That can make
    a steroid the better fit, either as pills or as a shot. Steroids are a first-choice flare
    treatment in their own right. The best option also depends on your other conditions, such as
    diabetes, and on your other medicines.
  lessonId: steroids-and-other-options

- id: interleukin-1-blockers
  question: What if I can’t take NSAIDs, colchicine or steroids?
  phrasings:
    - what is canakinumab
    - ilaris for gout
    - anakinra for flares
    - il-1 blocker
    - none of the usual attack meds suit me
    - biologic for gout flares
  keywords:
    - interleukin-1
    - canakinumab
    - Ilaris
    - anakinra
    - biologic
    - IL-1
  answer: >-
    Ask to see a rheumatologist about interleukin-1 blockers. These medicines block one of the
    signals that drive inflammation. One of them, canakinumab (Ilaris), is a shot that was approved
    in the US for certain gout flares in 2023. The UK’s national guideline saves them for people who
    can’t use, or aren’t helped by, all three usual treatments. The European guideline rules them
    out during an infection.
  lessonId: steroids-and-other-options

- id: flare-medicine-alternatives
  question: What else can I use if one flare medicine doesn’t suit me?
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
  keywords:
    - alternative to colchicine
    - can’t take NSAIDs
    - alternative to prednisone
    - substitute
    - colchicine intolerance
  answer: >-
    You still have good options. There are three first-choice flare treatments: NSAIDs,
    colchicine and steroids. If one doesn’t suit you, your doctor can consider the other two. A
    steroid can also be given as a shot instead of pills. Tell your doctor what happened with
    the last medicine. For people who can’t use any of the three, a specialist may consider an
    interleukin-1 blocker.
  lessonId: steroids-and-other-options

- id: stronger-painkillers
  question: Do I need a stronger painkiller, such as an opioid?
  phrasings:
    - tramadol for gout
    - will codeine help a flare
    - oxycodone for gout attack
    - can i use leftover hydrocodone for my toe
    - opioids for gout pain
  keywords:
    - opioid
    - tramadol
    - codeine
    - oxycodone
    - hydrocodone
    - stronger painkiller
  answer: >-
    Opioids such as codeine or tramadol are not among the first-choice flare treatments.
    Guidelines name NSAIDs, colchicine and steroids, which work on the inflammation behind the
    pain. If one of those isn’t enough, call your doctor instead of starting on leftover pills.
    Your doctor may switch your treatment, combine two of them, or give a steroid shot into the
    joint.
  lessonId: steroids-and-other-options

- id: storing-medicines
  question: How should I store my gout medicine, and can I use old pills?
  phrasings:
    - where should I keep my colchicine
    - can I take expired colchicine
    - my gout pills are out of date
    - how to store allopurinol
    - shelf life of indomethacin
    - do my tablets need to go in the fridge
    - how long can colchicine be stored
    - safe way to store spare colchicine pills
    - how should febuxostat be stored
    - does uloric expire
    - is out of date colchicine still good
    - how do I get rid of old gout tablets
    - how long does allopurinol keep
  keywords:
    - store
    - storage
    - expired
    - out of date
    - shelf life
  answer: >-
    Store all gout medicine well out of the reach of children. This matters most with colchicine,
    because children have died after swallowing it and there is no antidote. Ask a pharmacist before
    you use pills that are past their date, and ask your doctor whether the old directions still fit
    your health and your other medicines.
  lessonId: colchicine-why-more-is-not-better

- id: colchicine-course-length
  question: How long should I take colchicine?
  phrasings:
    - how many days do I take colchicine for an attack
    - when should I stop colchicine
    - do I continue colchicine after the pain has gone
    - how long is it safe to stay on colcrys
    - do I need to finish the course of colchicine
    - how many days in a row can I take colchicine
    - why is colchicine only given for a few days
    - attack is over, should I stop the colchicine now
    - do I stop colchicine when the pain goes
    - how many days should a colchicine course run
    - keep taking colcrys until the swelling is gone
    - how soon can I repeat a course of colchicine
    - is two weeks of colchicine too long
    - when do I come off the colchicine after an attack
    - should colchicine be tapered or just stopped
  keywords:
    - how long colchicine
    - stop colchicine
    - colchicine course
  answer: >-
    It depends on why you take it. For a flare, it is a short course, so stop when your prescription
    says and ask before repeating it. Call your doctor if you are no better after two days. To
    prevent flares, it is taken regularly during the first months of uric acid treatment. Either
    way, stop and get medical advice right away for vomiting, diarrhea, weak muscles or tingling.
  lessonId: colchicine-why-more-is-not-better

- id: antibiotics-for-gout
  question: Do antibiotics treat gout?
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
    - is colchicine an antibiotic
    - is allopurinol an antibiotic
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
  keywords:
    - antibiotics
    - amoxicillin
    - infection
    - treat
  answer: >-
    Antibiotics don’t treat gout. It is caused by crystals and not by germs, so flares are treated
    with an anti-inflammatory painkiller (an NSAID), colchicine or a steroid. A doctor may still
    give you an antibiotic, because an infected joint or infected skin can look like gout. If so,
    ask what it is for before you change anything. Tell the prescriber if you use colchicine, since
    clarithromycin and erythromycin make it dangerous. Get urgent care for a hot, swollen joint with
    a fever or chills.
  lessonId: steroids-and-other-options

- id: unlisted-medicine-as-treatment
  question: Can a medicine for another condition treat gout?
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
  keywords:
    - medicine
    - treat
    - gabapentin
    - humira
    - methotrexate
  answer: >-
    Don’t count on it. The standard flare treatments are anti-inflammatory painkillers (NSAIDs),
    colchicine and steroids, with interleukin-1 blockers for a few people. Uric acid is lowered with
    medicines such as allopurinol and febuxostat. Drugs for nerve pain, allergies or rheumatoid
    arthritis, such as gabapentin, antihistamines or Humira, are not among the standard gout
    treatments. I can’t judge every medicine, and yours may be a brand name for a standard one. Ask
    a pharmacist what it contains and what it is for, and don’t try leftover or borrowed pills.
  lessonId: steroids-and-other-options

- id: colchicine-and-immune-system
  question: Does colchicine weaken my immune system?
  phrasings:
    - is colchicine an immunosuppressant
    - colchicine and white blood cells
    - will I catch more bugs on colchicine
    - low white count on colchicine
    - does colchicine lower immunity
    - can I take colchicine with a cold
    - infection risk with daily colchicine
    - colchicine and bone marrow
    - does colchicine make vaccines less effective
    - I have been on daily colchicine since March and keep getting colds. Is it the pills?
    - am I immunocompromised on colchicine
    - flu shot while taking colchicine
    - colchicine neutropenia
    - do I need blood counts on colchicine
    - is it harmful to suppress white cells with colchicine
    - can my body still fight germs on colcrys
    - does colchicine slow healing
    - colchicine when I have a virus
    - My neutrophils came back low and I take colchicine every day. Could that be the cause?
    - covid booster on colchicine
    - does colchicine affect platelets
    - should I avoid sick people while on colchicine
    - what does colchicine do to immune cells
    - long term colchicine and immunity
    - will colchicine make an infection worse
    - can colchicine cause anemia
    - I work in a school. Does colchicine leave me more open to infections?
  keywords:
    - colchicine
    - immune
    - white
    - cells
    - infection
  answer: >-
    Colchicine calms the white blood cells that react to crystals, which helps explain how it eases
    a flare. It can also lower blood cell counts, even at normal doses, so ask whether you need a
    blood count if you take it regularly. For a fever, sore throat, mouth sores, or unusual bruising
    or bleeding, stop it and get medical advice right away. I have no evidence on how it affects
    colds or vaccines. If you get sick, check any new medicine with a pharmacist, because some
    antibiotics and Paxlovid make colchicine dangerous.
  lessonId: colchicine-why-more-is-not-better
