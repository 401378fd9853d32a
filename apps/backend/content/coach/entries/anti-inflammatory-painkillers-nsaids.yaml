- id: what-are-nsaids
  question: What are NSAIDs, and how do they help gout?
  answer: >-
    NSAIDs, or nonsteroidal anti-inflammatory drugs, ease pain and reduce inflammation, and they are
    a first choice for a flare. They include ibuprofen, naproxen, indomethacin, diclofenac,
    meloxicam and celecoxib, and in general they work about equally well.


    Start yours early, and call your doctor if it isn’t helping within two days. NSAIDs don’t clear
    crystals, so they can’t replace a medicine such as allopurinol.


    Use only one at a time, because they can cause stomach bleeding and harm the kidneys or heart.
    Ask first if you have kidney, heart or stomach problems, take a blood thinner or are pregnant.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID
    - anti-inflammatory
    - nonsteroidal
    - anti-inflammatories
  phrasings:
    - what does nsaid stand for
    - anti inflammatories for gout
    - which drugs are nsaids
    - do anti-inflammatory tablets work for an attack
    - list of nsaids used in gout
- id: ibuprofen-for-flare
  question: Can I take ibuprofen for a flare?
  answer: >-
    Many people can. Ibuprofen (Advil, Motrin) is an NSAID, a first-choice flare treatment that
    eases pain and swelling but doesn’t clear crystals.


    Start early, follow the label, and take it with food if it upsets your stomach. Call your doctor
    if it isn’t helping within two days, and don’t go beyond 10 days without advice.


    Ask first if you have kidney, liver or heart disease, high blood pressure, asthma or a past
    ulcer. Ask too if you are pregnant or take a blood thinner, water pill, steroid or aspirin.
    Never take it with another NSAID or after an allergic reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - ibuprofen
    - Advil
    - Motrin
    - Nurofen
  phrasings:
    - does advil help gout
    - is ibuprofen good for a gout attack
    - motrin for gout pain
    - nurofen for my toe
    - ibuprofen ok for gout
    - is nurofen any good in an attack
    - ibuprofen and gout
    - will motrin bring down gout swelling
- id: naproxen-for-flare
  question: Can I take naproxen for a flare?
  answer: >-
    Many people can. Naproxen (Aleve, Naprosyn) is an NSAID, a first-choice flare treatment that
    eases pain and swelling but doesn’t clear crystals.


    Start it early, as directed, and ask how many days to take it. Call your doctor if it isn’t
    helping within two days. Don’t add ibuprofen or another NSAID, and ask before pairing it with
    colchicine or a steroid.


    Check first if you have kidney, liver, heart or stomach problems, high blood pressure or asthma,
    are pregnant, or take a blood thinner or other medicines. Never take it after an allergic
    reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - naproxen
    - Aleve
    - Naprosyn
  phrasings:
    - does aleve work for gout
    - naproxen for gout attack
    - gp gave me naprosyn
    - is naproxen good for a flare up
    - aleve for toe pain from gout
    - does aleve work on gout
    - any luck with naproxen for gout swelling
    - doctor gave me naprosyn for my toe
    - is naproxen effective in an attack
- id: prescription-nsaids
  question: What about indomethacin, diclofenac or celecoxib?
  answer: >-
    Indomethacin, diclofenac, meloxicam, celecoxib and etoricoxib are NSAIDs, like ibuprofen, and in
    general NSAIDs work about equally well. They ease a flare but don’t clear crystals.


    Take yours early, as directed, and never with a second NSAID. Ask how many days to take it, and
    call if it isn’t helping within two days. NSAIDs can cause indigestion, dizziness and stomach
    bleeding, and raise heart and kidney risks, so mention your other conditions and medicines.
    Don’t take one after any painkiller allergy.


    Stop and get urgent care for faintness, lasting stomach pain or a rash. Black stools, chest pain
    and stroke signs are emergencies.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - indomethacin
    - Indocin
    - diclofenac
    - celecoxib
    - Celebrex
    - etoricoxib
    - Arcoxia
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
- id: best-nsaid
  question: Which NSAID works best for gout?
  answer: >-
    None is clearly best. Ibuprofen, naproxen, indomethacin, diclofenac, meloxicam and celecoxib
    work about equally well in general, although one may suit you better than another.


    It matters more to start early and to be sure that an NSAID is safe for you. All of them carry
    stomach, kidney and heart risks, so have a doctor or pharmacist help you choose if you have any
    such problem.


    If yours isn’t helping within two days, ask about switching, or about colchicine or a steroid.
    Use only one NSAID at a time, because taking two adds to the risk of stomach bleeding.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - best NSAID
    - ibuprofen or naproxen
    - Aleve versus Advil
    - strongest anti-inflammatory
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
- id: over-the-counter-options
  question: What can I buy over the counter for a flare?
  answer: >-
    The main option is an NSAID, such as ibuprofen, which is a first-choice flare treatment. You can
    also ask about acetaminophen (Tylenol, paracetamol) for pain. Aspirin can push uric acid up, so
    ask before using it. Colchicine and allopurinol need a prescription.


    Ask the pharmacist first if you have kidney, liver, heart or stomach problems, high blood
    pressure or asthma, are pregnant, or take other medicines. Use only one NSAID, follow the
    directions, and never take one after an allergic reaction to a painkiller.


    Call your doctor if it isn’t helping within two days, and get urgent care for a fever or
    worsening pain.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - over the counter
    - OTC
    - without prescription
    - drugstore
    - chemist
    - painkiller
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
- id: nsaid-amount
  question: How much ibuprofen or naproxen can I take, and for how long?
  answer: >-
    I can’t give a dose, so follow your prescription or the label. Ask your doctor or pharmacist how
    many days to take it, and don’t use store-bought ibuprofen beyond 10 days without advice.


    Taking more than directed, or for longer, raises the chance of stomach bleeding and heart or
    kidney harm, so daily use needs a doctor’s supervision. If it isn’t enough, or isn’t helping
    within two days, call your doctor instead of adding more or taking a second NSAID.


    Acetaminophen (Tylenol) is not an NSAID, so ask a pharmacist about adding that. Food helps if
    the pills upset your stomach.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - ibuprofen dose
    - naproxen dose
    - NSAID dose
    - indomethacin dose
    - how many Aleve
    - NSAID every day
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
- id: nsaid-side-effects
  question: What are the risks of NSAIDs?
  answer: >-
    Indigestion is common, and taking the pills with food can help. Headaches, dizziness and
    drowsiness are possible too, so don’t drive if you feel dizzy or sleepy.


    The serious risks are stomach bleeding, allergic reactions, kidney harm and higher blood
    pressure. Apart from aspirin, NSAIDs also raise the chance of heart attack, heart failure and
    stroke. Risks grow with longer use, higher doses, older age and kidney disease.


    Stop and get urgent care for faintness, lasting stomach pain or a rash. Call your local
    emergency number for black or bloody stools, vomiting blood, chest pain, trouble breathing,
    stroke signs or a swollen face.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID side effects
    - naproxen side effects
    - ibuprofen side effects
    - indomethacin side effects
    - NSAID risks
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
- id: nsaids-and-stomach
  question: Can NSAIDs harm my stomach?
  answer: >-
    Yes. NSAIDs often cause indigestion, and they can cause ulcers and stomach bleeding. Bleeding is
    more likely if you are 60 or older, have had an ulcer, or take a blood thinner or steroid, so
    ask first.


    Taking the pills with food can ease an upset stomach, and your doctor may add a stomach
    protector, such as omeprazole. If heartburn or discomfort continues, have it checked, and ask
    whether colchicine or a steroid would suit you better.


    Stop and get urgent care for faintness or lasting stomach pain. Black or bloody stools, or
    vomiting blood, means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID stomach
    - ulcer
    - omeprazole
    - proton pump inhibitor
    - stomach protector
    - heartburn
  phrasings:
    - naproxen upsets my stomach
    - i had an ulcer can i take ibuprofen
    - why was i given omeprazole with naproxen
    - do i need a stomach protector with anti inflammatories
    - heartburn from indomethacin
    - ppi with nsaid
    - can naproxen cause stomach bleeding
- id: nsaids-and-kidneys
  question: Can I take an NSAID if I have kidney disease?
  answer: >-
    Not without asking your doctor first, and that includes store-bought ibuprofen and naproxen.
    NSAIDs can harm the kidneys, and the European guideline advises against them when kidney
    function is severely reduced.


    Even without kidney disease, the risk rises with long use, older age, water pills, and the blood
    pressure medicines called ACE inhibitors and ARBs. If you use NSAIDs often, ask for a kidney
    check.


    The same guideline advises against colchicine in severe kidney disease, so for a flare, ask
    whether a steroid fits better, and whether you can use acetaminophen for the pain.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID kidney
    - ibuprofen kidney
    - naproxen kidney
    - anti-inflammatory CKD
  phrasings:
    - is ibuprofen bad for my kidneys
    - naproxen with ckd
    - low egfr can i use aleve
    - anti inflammatories and kidney function
    - indomethacin with renal problems
- id: nsaids-and-heart
  question: Are NSAIDs safe with heart disease or high blood pressure?
  answer: >-
    They may not be, so ask your doctor or pharmacist before taking one. Apart from aspirin, NSAIDs
    raise the chance of heart attack, heart failure and stroke, especially with higher doses or
    longer use. That includes naproxen.


    They can also raise blood pressure, and they can harm the kidneys when taken with water pills,
    ACE inhibitors or ARBs. Ibuprofen can weaken the protection that daily aspirin gives your heart.
    Your doctor may prefer colchicine or a steroid, after checking it against your heart medicines.


    Chest pain, trouble breathing or stroke signs means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID heart
    - NSAID blood pressure
    - ibuprofen heart
    - naproxen blood pressure
    - heart failure painkiller
  phrasings:
    - can i take naproxen with high blood pressure
    - ibuprofen after a heart attack
    - i have heart failure is aleve ok
    - do anti inflammatories raise stroke risk
    - advil with my blood pressure pills
- id: nsaids-and-blood-thinners
  question: Can I take an NSAID with a blood thinner?
  answer: >-
    Not unless your doctor says so. NSAIDs such as ibuprofen and naproxen can cause stomach
    bleeding, and a blood thinner, such as warfarin, Eliquis or Xarelto, makes that more likely.


    Your doctor may choose colchicine or a steroid instead, after checking it against all your
    medicines. Acetaminophen (Tylenol) is not an NSAID and may be an option for pain, but ask first
    if you take warfarin.


    If you have already taken an NSAID, take no more until you have spoken to a pharmacist or
    doctor. Call your local emergency number if you have black or bloody stools or vomit blood.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - blood thinner
    - warfarin
    - Eliquis
    - Xarelto
    - anticoagulant
    - apixaban
    - Plavix
  phrasings:
    - ibuprofen with warfarin
    - im on eliquis can i take naproxen for gout
    - xarelto and gout painkillers
    - anticoagulant and anti inflammatory
    - plavix and aleve
- id: two-nsaids-together
  question: Can I take two NSAIDs together?
  answer: >-
    No. Use only one NSAID at a time, because taking or alternating two adds to the risk of stomach
    bleeding. Ibuprofen, naproxen, indomethacin, diclofenac, meloxicam and celecoxib all belong to
    this family, and some cold and flu products contain one.


    To switch, or if you already took two, ask a pharmacist how long to wait. Acetaminophen
    (Tylenol) is not an NSAID, so ask whether you can add it for pain. Colchicine and steroids
    aren’t NSAIDs either, but add one only if your doctor tells you to.


    Black stools or vomiting blood means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - two NSAIDs
    - ibuprofen and naproxen
    - Advil and Aleve
    - alternate
    - mix anti-inflammatories
  phrasings:
    - can i take ibuprofen and naproxen together
    - advil and aleve at the same time
    - alternate indomethacin and ibuprofen
    - add ibuprofen on top of diclofenac
    - mixing two anti inflammatories
- id: nsaids-and-alcohol
  question: Can I drink alcohol while taking an NSAID?
  answer: >-
    It is safest to drink little or nothing until you finish. NSAIDs such as ibuprofen, naproxen and
    indomethacin can cause stomach bleeding, and the label warns that the chance rises with three or
    more alcoholic drinks a day. I can’t give a safe amount or waiting time.


    The risk is also higher if you are 60 or older, have had an ulcer, or take a blood thinner or
    steroid, so ask your pharmacist. Heavy drinking makes acetaminophen (Tylenol) riskier too.


    Stop and get urgent care for faintness or lasting stomach pain. Black stools or vomiting blood
    is an emergency.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID alcohol
    - naproxen alcohol
    - ibuprofen alcohol
    - indomethacin alcohol
  phrasings:
    - beer with naproxen
    - can i drink on indomethacin
    - ibuprofen and alcohol
    - is wine ok while taking aleve
    - drinking while on anti inflammatories
- id: nsaids-with-asthma-or-allergy
  question: Can I take an NSAID if I have asthma or a painkiller allergy?
  answer: >-
    Never take an NSAID if you have had an allergic reaction to a painkiller, even if it was aspirin
    or a different NSAID. If you are prescribed one anyway, tell the prescriber about the reaction
    before you take any. With asthma, talk to a doctor or pharmacist first.


    You still have options, because colchicine and steroids also treat flares and are not NSAIDs.
    Ask whether acetaminophen is safe for you too.


    Stop and get urgent care for hives, a rash or blisters. If you have wheezing, trouble breathing
    or a swollen face after a painkiller, call your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID asthma
    - painkiller allergy
    - allergic to aspirin
    - allergic to ibuprofen
  phrasings:
    - im allergic to aspirin can i take naproxen
    - asthma and ibuprofen for gout
    - had a reaction to advil what about aleve
    - nsaid allergy and gout
    - asthmatic are anti inflammatories ok
- id: acetaminophen-for-flare
  question: Does acetaminophen (Tylenol, paracetamol) help gout?
  answer: >-
    It may ease the pain, but it isn’t one of the three first-choice flare treatments, which are
    NSAIDs, colchicine and steroids.


    It is not an NSAID, so ask a pharmacist whether you can add it to ibuprofen, naproxen or
    colchicine for extra relief. If NSAIDs don’t suit you, ask your doctor about colchicine or a
    steroid for the flare itself.


    Follow the label, and never take two products that contain acetaminophen, because too much
    damages the liver. Ask first if you have liver disease, drink heavily or take warfarin, and
    check that it fits with your other medicines.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - acetaminophen
    - Tylenol
    - paracetamol
    - Panadol
  phrasings:
    - can i take tylenol for gout
    - paracetamol for a flare
    - is acetaminophen any good for an attack
    - tylenol or ibuprofen for gout
    - panadol with my gout tablets
    - can I take tylenol with colchicine or allopurinol
    - is paracetamol any use for gout
    - can I take tylenol for an attack
- id: aspirin-for-flare-pain
  question: Can I take aspirin for gout pain?
  answer: >-
    Not without asking first, because aspirin can push uric acid up and can cause stomach bleeding.
    Check the label of any combined painkiller for it. A doctor or pharmacist can suggest something
    else, such as naproxen, ibuprofen or acetaminophen.


    Low-dose aspirin for your heart is a separate matter. If it was prescribed for a good reason,
    the US guideline suggests staying on it. For a rash, allergy signs or bleeding, get medical help
    right away, and take no more aspirin until advised. If you take it daily, ask before adding an
    NSAID, since bleeding is more likely and ibuprofen can weaken aspirin’s protection.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - aspirin for pain
    - aspirin for flare
    - aspirin painkiller
    - Excedrin
  phrasings:
    - is aspirin ok as a painkiller in an attack
    - will aspirin help my flare
    - only have aspirin in the house for the pain
    - excedrin for gout pain
    - bayer for a sore gouty toe
    - does aspirin make gout worse
    - why no aspirin in an attack
