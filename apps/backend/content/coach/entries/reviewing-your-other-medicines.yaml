- id: medicines-that-raise-uric-acid
  question: Which medicines can raise uric acid?
  answer: >-
    Water pills, aspirin, niacin, cyclosporine, levodopa and some tuberculosis and cancer drugs can
    all raise uric acid. Beta blockers and ACE inhibitors have been linked to somewhat more gout,
    and losartan to less. The list isn’t complete, so have a pharmacist check everything that you
    use, including vitamins and herbs.


    Don’t stop a prescribed medicine just because it is listed, since it may be protecting your
    heart or kidneys. For a rash or allergy signs, stop any allopurinol or febuxostat, and get help
    at once, before taking other medicines.


    Sometimes a switch is possible, followed by a retest. If a medicine has to stay, your gout can
    still be treated.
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
    They can play a part, because they make the kidneys hold on to uric acid. Examples are
    hydrochlorothiazide (HCTZ), chlorthalidone, indapamide and furosemide (Lasix). Guidelines
    suggest a switch when practical, such as to losartan for blood pressure.


    Talk with the prescriber first, since the pill may be protecting your heart or kidneys. For a
    rash or allergy signs, stop any allopurinol or febuxostat, get help at once, and ask before your
    next water pill.


    Crystals can remain after a switch, so flares may continue. Ask for a retest. If the pill has to
    stay, medicine that lowers uric acid can still treat your gout.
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
    US guidance favors losartan where it fits, and suggests replacing the water pill
    hydrochlorothiazide when practical.


    One large study linked losartan and calcium channel blockers, such as amlodipine, to less gout.
    Beta blockers, ACE inhibitors such as lisinopril, and other drugs in losartan’s class were
    linked to somewhat more. A link doesn’t prove a cause. Water pills can raise uric acid, and one
    may be hidden in a combined pill, so check the label.


    The best choice depends on your heart and kidneys too, so make any switch with your prescriber,
    and have it checked against your gout medicines. Verapamil and diltiazem are risky with
    colchicine.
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
    flares, though not in people taking allopurinol. US guidance suggests staying on it if you take
    it for a sound reason, such as protecting your heart, and your gout can still be treated. Ask
    your doctor if you aren’t sure why you take it.


    Check before using ibuprofen for a flare, because it can blunt aspirin’s protection and add to
    the bleeding risk.


    For a rash, allergy signs or bleeding, get medical help at once, and take no more aspirin until
    advised. A rash also means stopping any allopurinol or febuxostat.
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
    One group may help. SGLT2 inhibitors, such as Jardiance and Farxiga, lower uric acid, and one
    study linked them to about a third fewer flares than another kind of diabetes drug. That is a
    link, not proof, and they don’t replace gout treatment.


    Metformin made no clear difference in a study of people starting gout medicine. I can’t say how
    insulin or shots such as Ozempic would affect your gout.


    It works the other way too: steroids for a flare can raise blood sugar, so mention your diabetes
    first. Ask a pharmacist to check both sets of medicines together, and make any change with your
    prescriber.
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
    Often, yes, but niacin and statins need a check. Niacin can raise uric acid. Some statins, such
    as atorvastatin, lowered uric acid slightly in trials that were not about gout, but they don’t
    replace gout treatment.


    A statin taken with colchicine can harm muscles or nerves. If you take both and get muscle pain,
    weakness, numbness or tingling, stop colchicine and get seen at once. Report new aches on a
    statin alone too, rather than assuming that they are gout.


    For other drugs, such as fenofibrate or ezetimibe, ask a pharmacist to check your full list, and
    make any change with the prescriber.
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
    azathioprine (Imuran) or mercaptopurine. With allopurinol, they can badly harm your blood cells,
    so that pair needs a plan agreed by both prescribers.


    If you already take either pair, call your doctor or pharmacist now, before your next dose. For
    a fever, sore throat, rash or unexplained bruising, stop allopurinol or febuxostat and get
    medical help at once.


    Your gout can still be treated, so ask which flare and daily medicines are safe for you. Other
    drugs that calm the immune system need a check too, and cyclosporine is risky with colchicine.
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
    Ibuprofen and naproxen raise the risk of stomach bleeding with blood thinners such as warfarin,
    Eliquis or Xarelto. Your doctor may choose another flare medicine, so agree on a plan ahead of
    time.


    Warfarin can interact with allopurinol, so tell whoever manages it about any change. Aspirin can
    raise uric acid. If you suspect that it or another blood thinner is behind your flares, talk
    with the prescriber before changing anything.


    For black stools or vomiting blood, call your local emergency number.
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
    Keep one list of all that you take, including vitamins, herbs and flare medicine, and ask a
    pharmacist to go through it. I can’t clear a combination for you, but some pairs matter most.


    Colchicine has serious clashes with clarithromycin and some heart, antifungal and antiviral
    drugs, and needs care with statins. Azathioprine and mercaptopurine are dangerous with
    allopurinol or febuxostat. Ibuprofen and naproxen add to bleeding risk with blood thinners or
    steroids. Allopurinol can interact with warfarin.


    Show your list with each new prescription, even a short course of antibiotics, and before any
    surgery or hospital stay.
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
    Ask your surgical team well ahead which medicines to take, which to pause and when to restart.
    Don’t stop a prescribed medicine on your own. The exception is a rash or signs of an allergy:
    stop any allopurinol, febuxostat, colchicine or anti-inflammatory painkiller, and get medical
    help at once.


    Flares can follow an operation, usually within about eight days, so ask for a flare plan, and
    tell the team if you flare beforehand. Show them everything that you take, including herbs and
    flare medicine. Ibuprofen and naproxen add to bleeding risk with blood thinners, and colchicine
    clashes with some antibiotics.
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
    Some medicines can, but timing alone can’t prove it. Water pills, aspirin, niacin, cyclosporine
    and levodopa can raise uric acid. I don’t have evidence on every other one, including
    antibiotics, heartburn pills and sleep aids, so note the dates and ask a pharmacist. The illness
    being treated could also be a trigger, above all with fever or dehydration.


    Don’t stop a prescribed medicine on your own. But for a rash or allergy signs, stop any
    allopurinol or febuxostat and get help at once.


    Antacids with aluminum hydroxide need a three-hour gap from allopurinol. If you use colchicine,
    check before adding any medicine, because some antibiotics are dangerous with it.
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
