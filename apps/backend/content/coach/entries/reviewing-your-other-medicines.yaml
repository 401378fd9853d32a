- id: medicines-that-raise-uric-acid
  question: Which medicines can raise uric acid?
  answer: >-
    Water pills, aspirin, niacin, cyclosporine and levodopa can all raise uric acid. There may be
    others, so ask about any new medicine that came before a flare. Don’t stop a prescribed medicine
    just because it is on this list, since it may be protecting your heart or kidneys. A rash or
    signs of an allergy are different, and need medical help at once. Take a full list of what you
    use, with vitamins and herbs included, to your doctor or pharmacist. Sometimes a switch is
    possible. If a medicine has to stay, your gout can still be treated.
  lessonId: reviewing-your-other-medicines
  keywords:
    - medicines that raise
    - drug-induced
    - niacin
    - cyclosporine
    - levodopa
    - medication cause
  phrasings:
    - can my medication cause gout
    - drugs that trigger gout
    - what pills should I avoid with gout
    - does niacin raise uric acid
    - is one of my prescriptions making gout worse
    - cyclosporine or levodopa and gout
    - which medications increase uric acid
    - can omeprazole raise uric acid
    - which tablets push uric acid up
    - which medicines can trigger an attack
    - could my other medications be raising my uric acid
    - niacin and gout
    - could one of my prescriptions be causing gout
    - can antibiotics set off gout
    - medication induced gout
    - which tablets should gout patients avoid
- id: water-pills
  question: Do water pills cause gout?
  answer: >-
    They can raise uric acid, so they may play a part. Common ones include hydrochlorothiazide
    (HCTZ) and furosemide (Lasix). US and European guidelines suggest a switch when that is
    practical. But talk with the prescriber before you change anything, since the pill may be
    protecting your heart or kidneys. A rash or signs of an allergy are different, and need medical
    help at once. If the pill has to stay, your gout can still be treated with medicine that lowers
    uric acid.
  lessonId: reviewing-your-other-medicines
  keywords:
    - water pills
    - diuretic
    - hydrochlorothiazide
    - hctz
    - furosemide
    - lasix
    - thiazide
  phrasings:
    - diuretics and gout
    - does hctz raise uric acid
    - furosemide gout attacks
    - should I stop my water tablets
    - lasix and uric acid
    - thiazide, indapamide or chlorthalidone with gout
    - bendroflumethiazide gout
    - should I change my diuretic because of gout
    - never had gout until I was put on a water pill, could that be why
    - since starting a diuretic I keep getting gout
    - if I come off the diuretic, will my gout go away
    - is there a diuretic that doesn't cause gout
    - gout started after I was put on a diuretic
    - hydrochlorothiazide and gout
    - will gout go if I come off furosemide
    - is there a diuretic that doesn't raise uric acid
    - do thiazides increase urate
    - can diuretics cause gout
    - I take a water tablet for blood pressure and keep getting gout
    - should I stop my thiazide because of gout
    - does lasix raise uric acid
    - indapamide and gout
- id: blood-pressure-medicines
  question: Which blood pressure medicine is best with gout?
  answer: >-
    The American College of Rheumatology favors losartan where it fits, and suggests replacing the
    water pill hydrochlorothiazide when that is practical. Water pills can raise uric acid, and one
    may be hidden in a combined blood pressure pill. I don’t have advice on every other kind. The
    best choice depends on your heart and kidneys too, so make any switch with your prescriber.
  lessonId: reviewing-your-other-medicines
  keywords:
    - blood pressure medicine
    - losartan
    - lisinopril
    - amlodipine
    - beta blocker
    - bp tablets
  phrasings:
    - is losartan good for gout
    - do bp tablets cause gout
    - lisinopril or amlodipine and uric acid
    - beta blockers and gout
    - should I change my hypertension meds because of gout
    - can blood pressure medication cause gout
    - gout began after my blood pressure pills were changed
    - can my bp tablets give me gout
    - does losartan lower uric acid
    - amlodipine and gout
    - do beta blockers raise urate
    - gout friendly hypertension drugs
    - which blood pressure drugs are safe with gout
    - does lisinopril cause gout
    - should my hypertension medicine be changed because of gout
    - can blood pressure medication raise uric acid
- id: low-dose-aspirin
  question: Should I stop my low-dose aspirin because of gout?
  answer: >-
    Not because of gout alone. Aspirin can raise uric acid, and one study linked low doses to more
    flares, though not in people taking allopurinol. Still, the American College of Rheumatology
    suggests staying on it if you take it for a sound reason. Ask your doctor if you aren’t sure why
    you take it. A rash, signs of an allergy or signs of bleeding are exceptions that need medical
    help at once.
  lessonId: reviewing-your-other-medicines
  keywords:
    - low-dose aspirin
    - baby aspirin
    - daily aspirin
    - aspirin
  phrasings:
    - does baby aspirin raise uric acid
    - daily aspirin for my heart and gout
    - is 81mg aspirin causing attacks
    - cardiologist has me on aspirin, is that ok with gout
    - aspirin with allopurinol
    - I take a baby aspirin for my heart, does it affect gout
    - does daily aspirin raise uric acid
- id: diabetes-medicines
  question: Do diabetes medicines affect gout?
  answer: >-
    One group may help. SGLT2 inhibitors, such as Jardiance and Farxiga, lower uric acid. In a study
    of people with gout and type 2 diabetes, those who started one had about a third fewer flares
    than those who started another kind of drug. That is a link, not proof. I don’t have evidence on
    metformin or insulin. Ask your doctor whether gout should play a part in choosing your diabetes
    medicine.
  lessonId: reviewing-your-other-medicines
  keywords:
    - sglt2
    - jardiance
    - farxiga
    - metformin
    - empagliflozin
    - diabetes medicine
  phrasings:
    - jardiance and uric acid
    - does farxiga help gout
    - sglt2 inhibitors for gout
    - metformin and gout
    - empagliflozin or dapagliflozin flares
- id: cholesterol-medicines
  question: Are cholesterol medicines okay with gout?
  answer: >-
    It depends on the medicine, and two need a check. Niacin can raise uric acid. And statins taken
    together with colchicine can harm muscles or nerves. If you take both and get muscle pain,
    weakness, numbness or tingling, stop colchicine and get seen at once. I don’t have advice on
    other cholesterol drugs. Show your full list to a doctor or pharmacist, and make any change with
    the prescriber.
  lessonId: reviewing-your-other-medicines
  keywords:
    - statins
    - cholesterol medicine
    - lipitor
    - atorvastatin
    - fenofibrate
  phrasings:
    - do statins cause gout
    - lipitor and uric acid
    - I take rosuvastatin and have gout
    - cholesterol tablets with gout meds
    - fenofibrate for gout
- id: azathioprine-interaction
  question: Can I take gout medicine with azathioprine or mercaptopurine?
  answer: >-
    This can be dangerous, so speak to your prescriber first. Febuxostat must not be taken with
    azathioprine or mercaptopurine. With allopurinol, these two drugs can badly harm your blood
    cells. If you already take one of these pairs, contact your doctor or pharmacist today to check
    that every prescriber knows. Cyclosporine, another drug that calms the immune system, is risky
    with colchicine.
  lessonId: reviewing-your-other-medicines
  keywords:
    - azathioprine
    - imuran
    - mercaptopurine
    - 6-mp
    - immunosuppressant
  phrasings:
    - allopurinol and imuran
    - febuxostat with azathioprine
    - 6-mp and allo interaction
    - immunosuppressants with gout tablets
    - on azathioprine and now have gout
- id: blood-thinners-and-gout
  question: What should I know about gout if I take a blood thinner?
  answer: >-
    Ask your doctor or pharmacist before you take anything for gout, even from a store shelf.
    Ibuprofen and naproxen raise the risk of stomach bleeding when taken with a blood thinner.
    Warfarin can also interact with allopurinol, so tell whoever manages it about any change. The
    best step is to agree on a safe flare medicine ahead of time, and add it to your medicine list.
  lessonId: reviewing-your-other-medicines
  keywords:
    - blood thinner
    - warfarin
    - eliquis
    - xarelto
    - anticoagulant
    - apixaban
  phrasings:
    - on apixaban and having an attack
    - I'm on warfarin, what can I take for gout pain
    - on warfarin and have gout
    - eliquis with gout medicine
    - xarelto and gout treatment
    - anticoagulants and gout drugs
    - apixaban, what can I use for gout
- id: medicine-review
  question: How do I check that all my medicines are safe together?
  answer: >-
    Keep one list of all that you take, and ask a pharmacist or doctor to go through it. Include
    vitamins, herbs and your flare medicine, even if you rarely use it. Show the list each time you
    get a new prescription, and before any surgery or hospital stay. This matters most with
    colchicine, which has serious clashes even with a short course of some antibiotics.
  lessonId: reviewing-your-other-medicines
  keywords:
    - medicine review
    - pharmacist
    - medicine list
    - interactions
    - new prescription
  phrasings:
    - can a pharmacist review my meds for gout
    - I take lots of pills, will gout drugs clash
    - gout medication interactions
    - what to do when I get a new prescription
    - will gout medicine interfere with my other medications or supplements
- id: medicines-around-surgery
  question: What do I do about my gout medicine before surgery?
  answer: >-
    Ask your surgical team well ahead of the day, and don’t stop a prescribed medicine on your own.
    A rash or signs of an allergy are the exception, and need medical help at once. Show the team
    one list of all that you take, with vitamins and herbs included. Add your flare medicine, even
    if you rarely use it, because colchicine and painkillers can clash with other drugs.
  lessonId: reviewing-your-other-medicines
  keywords:
    - medicine before surgery
    - allopurinol operation
    - hospital stay
  phrasings:
    - should I mention gout tablets before surgery
    - should I stop allopurinol before an operation
    - do I continue allo when I have surgery
    - can I take colchicine before surgery
    - gout tablets and anesthesia
    - febuxostat before my procedure
- id: unlisted-medicine-as-trigger
  question: Could another medicine have triggered my flare?
  answer: >-
    Some medicines can trigger a flare, but timing alone can’t prove that yours did. Water pills,
    aspirin, niacin, cyclosporine and levodopa can raise uric acid. I don’t have evidence on every
    other medicine, including antibiotics and heartburn pills, so ask a pharmacist to look yours up.
    The illness being treated could also be the trigger, above all with a fever or dehydration. Note
    the dates, and don’t stop a prescribed medicine on your own. A rash or signs of an allergy are
    different, and need medical help at once. If you use colchicine, check before adding any
    medicine.
  lessonId: reviewing-your-other-medicines
  keywords:
    - medicine
    - trigger
    - flare
    - antibiotic
    - prescription
  phrasings:
    - can omeprazole, antibiotics or antidepressants cause gout
    - can antibiotics cause gout
    - does omeprazole raise uric acid
    - flare right after starting a new prescription
    - did amoxicillin bring on my attack
    - levofloxacin and gout flares
    - can omeprazole cause gout
    - do antidepressants raise uric acid
    - testosterone shots and gout attacks
    - can viagra trigger a flare
    - does cold medicine set off gout
    - I took a week of antibiotics for my sinuses and then my ankle blew up. Was it the pills?
    - is gout a side effect of my new tablets
    - can thyroid pills provoke gout
    - laxatives and gout attacks
    - do heartburn tablets affect gout
    - can antihistamines bring on a flare
    - ciprofloxacin and uric acid
    - my gout began when I changed medication
    - can a sleeping pill cause an attack
    - Two flares since my doctor added sertraline. Coincidence?
    - could an over the counter remedy have started this
    - does my inhaler make gout worse
    - can chemo drugs cause gout
    - birth control and gout flares
    - how do I find out if a drug I take provokes gout
    - can cough syrup trigger gout
    - tamsulosin causing gout
    - do gas or indigestion remedies push up urate
    - will a course of doxycycline give me a flare
