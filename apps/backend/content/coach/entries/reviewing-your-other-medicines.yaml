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
    - drugs that increase uric acid
    - medications that cause gout
    - drug induced gout
    - niacin and uric acid
    - which tablets raise urate
    - medicines to avoid with gout
    - cyclosporine hyperuricemia
    - Could one of my prescriptions be pushing my level up?
    - Can omeprazole raise urate?
    - Does levodopa for Parkinson's bring on gout?
    - Has anyone developed gout as a side effect of another medication?
    - Is there a list of pills that are bad for uric acid?
    - Which common over the counter drugs or vitamins put your level up?
    - Just wondering whether my thyroid tablets affect my urate result
    - Should I stop a medicine that lists gout in the leaflet?
    - Does chemotherapy cause high uric acid?
    - Might vitamin B3 be behind my attacks?
    - I take seven different pills. Could any of them be causing the gout?
    - Mother is on pyrazinamide since two months. Her uric acid is now 9, is it due to the tablets?
    - Level jumped after the hospital changed my meds. Which drugs are the usual culprits?
    - I'm 60 and use an antihistamine daily. Any link with raised uric acid?
    - What kinds of medication stop the kidneys from clearing urate?
    - Do any of my non gout medicines work against me on uric acid?
    - prescription side effect high uric acid
    - drugs that raise uric acid
    - what prescriptions trigger gout
    - medications to avoid with gout
    - drug induced hyperuricemia
    - levodopa and uric acid
    - which meds make gout worse
    - can medication bring on gout
    - Which tablets have the side effect of increasing uric acid?
    - Which medicines should a gout patient stay away from?
    - Can niacin increase uric acid?
    - Are any of my daily drugs pushing up the urate? Which ones do that?
    - Does levodopa increase uric acid?
    - Which common drugs elevate urate?
    - What prescriptions push urate up?
    - Could something in my pill box be behind my high level?
    - Does niacin raise UA?
    - Is there a list of drugs gout sufferers should be wary of?
    - Can Parkinson's meds elevate urate?
    - Which common meds are secretly bad for urate?
    - Can a chemo or TB drug raise uric acid?
    - Which drugs should I suspect for my high reading?
    - Which prescriptions make gout worse?
    - Can niacin cause flares?
    - which medicines make it worse
    - can prescription drugs cause this
    - could niacin be pushing my number up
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
    - hydrochlorothiazide gout
    - furosemide uric acid
    - water tablets causing gout
    - HCTZ attacks
    - indapamide and urate
    - Does Lasix bring on gout?
    - Could bendroflumethiazide be the reason for my attacks?
    - Should I come off my diuretic now that I have gout?
    - Why do thiazides put uric acid up?
    - Has anyone's gout gone away after stopping their water pill?
    - Is chlorthalidone bad for gout sufferers?
    - Is there a diuretic that doesn't raise urate?
    - What if I can't give up my fluid tablets because of my heart?
    - Does spironolactone affect gout like the others?
    - Just wondering whether the pills that make me pee are behind this
    - Can gout be treated while staying on a loop diuretic?
    - Is torsemide increasing my uric acid?
    - Dad takes bumetanide for heart failure. He's had three attacks since, connected?
    - Was put on a water tablet for swollen ankles in June. Now my toe is on fire, coincidence?
    - I'm 71 and my furosemide was doubled. Could that have set off the gout?
    - Been on HCTZ 25 mg for years. My UA is 9, is the pill to blame?
    - Can I skip my water pill during an attack?
    - Cardiologist wants me on a diuretic but I have gout, is that a problem?
    - Do fluid pills make flares more frequent?
    - My wife's gout started after her diuretic. Should she ask to change it?
    - thiazide induced hyperuricemia
    - does lasix cause gout
    - hctz and uric acid
    - diuretics gout connection
    - bendroflumethiazide gave me gout
    - torsemide or bumex gout flare
    - will a fluid pill help gout swelling
    - spironolactone and gout
    - furosemide uric acid increase
    - thiazide induced gout
    - does maxzide cause gout
    - why water tablets cause gout
    - can indapamide raise urate
    - Started Lasix for leg swelling and got gout. Is the Lasix to blame?
    - Does chlorthalidone push uric acid up?
    - Does frusemide give gout?
    - Mom is on torsemide for heart and uric acid became 10. Is it from that?
    - Do fluid tablets bring on gout?
    - Is it true HCTZ causes gout?
    - Since indapamide was added I've had gout twice
    - My father needs furosemide for heart failure but it gives him gout. What can be done?
    - Can a diuretic be the cause of my high uric acid?
    - Is spironolactone or bumetanide bad for gout?
    - Can gout come from BP water pill?
    - Doctor stopped my thiazide because of gout. What is the connection?
    - I started Dyazide in June and got gout in July. Any link?
    - Should I stop my diuretic because uric acid is 9?
    - Lady of 70, on water tablets for years, now gout in fingers. Are the tablets the cause?
    - Do water tablets raise urate?
    - Is metolazone known to cause gout?
    - Attacks began after I was put on HCTZ
    - Need Lasix for my heart but it's driving my urate up
    - Is chlorthalidone to blame?
    - Should I ask to come off the diuretic?
    - Just found out my BP combo contains a thiazide. Could that be the whole reason?
    - Furosemide and flares, what do you do if you can't stop it?
    - Does bendroflumethiazide raise urate?
    - Is my water tablet working against the allopurinol?
    - Spironolactone or torsemide, do all diuretics cause this?
    - Does a thiazide mean I'll always have gout?
    - HCTZ induced gout
    - Can diuretics be swapped out because of gout?
    - Never had gout until they put me on a diuretic
    - Is HCTZ giving me gout?
    - Is Lasix behind my dad's attacks?
    - could my water pill be causing it
    - does furosemide bring this on
    - it began when I started a diuretic
    - does HCTZ raise my level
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
    - best BP medicine for gout
    - losartan and uric acid
    - amlodipine gout
    - lisinopril and gout
    - beta blockers uric acid
    - gout safe blood pressure tablets
    - telmisartan or losartan for urate
    - ramipril gout
    - Which antihypertensive won't push up my uric acid?
    - Is it true that losartan lowers urate a bit?
    - Should I ask to swap my blood pressure pill because of gout?
    - Can metoprolol or atenolol make attacks worse?
    - Are calcium channel blockers a good choice for someone with gout?
    - What do you all take for hypertension that doesn't stir up the gout?
    - Do ACE inhibitors or ARBs suit gout patients better?
    - If Cozaar isn't enough, what can be added that's kind to gout?
    - Could my BP medication be causing these flares?
    - Which BP tablet is suitable for uric acid patient?
    - Does candesartan have the same benefit as losartan?
    - Just wondering whether valsartan is okay with gout
    - How do I know whether my combination pressure pill has something bad for gout in it?
    - Has anyone improved after changing their hypertension meds?
    - Are there blood pressure drugs that gout sufferers should steer clear of?
    - Readings are around 150 over 95 and the GP wants to medicate. Which drug is best given my gout?
    - I'm on bisoprolol and perindopril. Are those the right ones for a person with gout?
    - Husband takes Telma 40 for BP. Should it be changed as his uric acid is high?
    - Two attacks since starting a new pressure tablet. Is there a friendlier one?
    - I'm 58 with a UA of 7.8. Would switching to losartan help both problems?
    - Doctor moved me from lisinopril to losartan after my flare. Why that one?
    - Is nifedipine fine to use when you have gout?
    - preferred antihypertensive in hyperuricemia
    - Is there one pill that treats blood pressure and helps uric acid?
    - Will starting BP meds affect my gout?
    - can lisinopril cause gout
    - metoprolol uric acid
    - bp tablets that don't cause gout
    - beta blockers gout risk
    - valsartan or ramipril with gout
    - can blood pressure pills cause gout
    - atenolol and gout
    - cozaar good for gout
    - telmisartan uric acid
    - carvedilol gout flare
    - gout and nifedipine
    - I take telmisartan with hydrochlorothiazide and have gout. Should my BP tablet be changed?
    - Does my BP medicine need changing because of gout?
    - Is amlodipine okay for a person with gout?
    - I heard losartan is better for uric acid patients. Should I switch?
    - Do beta blockers like atenolol cause gout? Which BP drug is safer?
    - Suitable antihypertensive for patient with high uric acid?
    - Which pressure medicine doesn't increase uric acid?
    - Is olmesartan or nifedipine fine with high uric acid?
    - My BP tablet has a diuretic in it. Is there a better one for gout patient?
    - Is losartan really better for us?
    - Need something for BP that won't raise urate
    - Is amlodipine gout friendly?
    - Would swapping lisinopril for losartan help my level?
    - What are you all taking for hypertension?
    - Are beta blockers a problem with gout?
    - Is there a BP med that lowers urate too?
    - I take allo for the gout and losartan for pressure. Is losartan a good pick?
    - Which antihypertensive suits gout?
    - Did my blood pressure tablets bring this on, and is there a better one?
    - is losartan better for it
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
    - baby aspirin and gout
    - 81 mg aspirin uric acid
    - daily aspirin causing attacks?
    - Ecosprin 75 and uric acid
    - Should I give up my heart aspirin now I have gout?
    - Does a small daily aspirin make flares more likely?
    - Is it okay to stay on 75 mg aspirin with high urate?
    - I read that low dose aspirin makes you retain uric acid, do I quit it?
    - My cardiologist insists on aspirin but the gout sites say avoid it
    - Do I pause my preventive aspirin during an attack?
    - Had a stent in 2020 and take aspirin every morning. Is it feeding my gout?
    - Dad has been on mini aspirin since his stroke. Should he stop because of the gout?
    - Has anyone had fewer attacks after dropping baby aspirin?
    - How much does cardio aspirin raise the level?
    - Just wondering whether the aspirin I take for prevention is worth it with gout
    - I'm 67 and take one low strength aspirin a day. Need I worry about flares?
    - Is there a gout friendly substitute for my daily aspirin?
    - Doctor wants to start me on low dose ASA. Will it worsen my gout?
    - Which matters more, aspirin for my heart or keeping uric acid down?
    - Can gout patients continue blood thinning dose of aspirin?
    - Could the little aspirin I've taken for years be why I got gout?
    - does 81 mg aspirin raise uric acid
    - daily heart aspirin causing flares
    - low dose aspirin stop for gout
    - Taking Ecosprin 75 after stent. Should I stop it as I have gout?
    - Does baby aspirin make gout worse?
    - Cardiologist wants me on daily aspirin but I have gout. Continue?
    - Is Ecosprin the reason for my gout?
    - Cardiologist has me on 81mg aspirin, is it hurting my gout?
    - Drop the baby aspirin?
    - Does a daily 75mg aspirin undo my allo?
    - I take aspirin for my stent and read it raises uric acid
    - Is low dose aspirin a trigger I should cut?
    - Aspirin 81 and allo, keep the aspirin?
    - Does baby aspirin bring on flares?
    - does baby aspirin make it worse
    - should I drop my daily aspirin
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
    - Jardiance uric acid
    - SGLT2 inhibitors gout
    - does insulin raise uric acid
    - Farxiga for gout flares
    - Which diabetes drug is best if you also have gout?
    - Is it true that empagliflozin lowers urate?
    - Could my sugar tablets be causing attacks?
    - Has anyone had fewer flares since going on dapagliflozin?
    - Does gliclazide or glipizide have any effect on uric acid?
    - Should gout influence what I'm given for type 2?
    - Is there a diabetic medication that helps gout as well?
    - Started Invokana in spring and my UA dropped a point. Is that the drug?
    - I take Glycomet twice daily. Will it increase my uric acid?
    - Wife has just been put on insulin. Will her gout get worse?
    - Just wondering whether Januvia is okay for a gout sufferer
    - A1c is 7.9 and the doctor wants to add something. Which would suit my gout?
    - Can metformin bring on a flare?
    - Should I ask about switching to Forxiga because of my attacks?
    - Do blood sugar lowering pills change urate levels?
    - does metformin cause gout
    - insulin shots and gout
    - farxiga helps gout
    - januvia or glipizide gout
    - Does metformin increase uric acid?
    - Will Jardiance be good or bad for my gout?
    - Does dapagliflozin lower uric acid?
    - Can insulin cause gout?
    - Is glimepiride or Januvia affecting my gout?
    - Will Farxiga help with uric acid?
    - Is Glycomet safe for a gout patient?
    - UA fell after starting Jardiance, coincidence?
    - Does metformin do anything to urate?
    - SGLT2s for gout?
    - Would Farxiga kill two birds, sugar and urate?
    - Can insulin affect my attacks?
    - Empagliflozin and uric acid?
    - Started Jardiance and allo the same month. Does the Jardiance contribute to the drop?
    - Do diabetes pills lower urate?
    - Does metformin or Jardiance affect flares?
    - does Jardiance help with this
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
    - statins and gout
    - atorvastatin uric acid
    - can Lipitor cause gout
    - fenofibrate gout
    - ezetimibe and gout
    - rosuvastatin flare
    - cholesterol tablets with gout
    - Has anybody had attacks kick off after beginning a statin?
    - Is it safe to take simvastatin if you suffer from gout?
    - Which cholesterol drug is best for someone with high uric acid?
    - Do statins raise or lower urate?
    - Could Crestor be setting off my flares?
    - Should I avoid niacin for my cholesterol because of gout?
    - Does bempedoic acid make gout worse?
    - Just wondering whether my lipid medication has anything to do with these attacks
    - Will going on a statin stir up my gout?
    - Can triglyceride tablets affect uric acid?
    - Should I stop my statin to see if the gout improves?
    - Are cholesterol injections like Repatha alright with gout?
    - GP wants me on 20 mg atorvastatin. I've had gout for years, any concerns?
    - Two flares in the six weeks since starting pravastatin. Coincidence?
    - I'm 63 with high LDL and gout. What can I take for the cholesterol?
    - Father is taking Rosuvas at night. Is it okay for uric acid patient?
    - My statin dose was doubled and then my toe went. Are they linked?
    - Is there a gout friendly way to medicate high cholesterol?
    - Do fibrates help with urate as well as lipids?
    - I've heard statins trigger gout, any truth in it?
    - Husband blames his cholesterol pills for his attacks
    - lipid lowering drugs and hyperuricemia
    - can atorvastatin cause gout
    - niacin gout flare
    - fenofibrate or zetia with gout
    - rosuvastatin uric acid
    - cholesterol pills and gout
    - gout and gemfibrozil
    - Can my statin be the cause of gout?
    - Is fenofibrate or Crestor okay if I have gout?
    - Can cholesterol tablets raise uric acid?
    - Does Lipitor worsen gout?
    - Does atorvastatin bring on attacks?
    - Need to treat my LDL, anything to avoid with gout?
    - Is ezetimibe or a statin okay when you have gout?
    - Do lipid drugs change uric acid?
    - Starting a statin, will it stir up gout?
    - Niacin for cholesterol with a gout history?
    - Can statins set off gout?
    - do statins affect it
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
    - allopurinol and azathioprine
    - Imuran with gout medicine
    - febuxostat mercaptopurine interaction
    - 6-MP and allopurinol
    - Can I have Uloric while on azathioprine?
    - Why is allopurinol dangerous with Imuran?
    - I take azathioprine for Crohn's, which gout tablets are safe?
    - Is it true that thiopurines and allo can wreck your bone marrow?
    - The pharmacist refused to dispense my allopurinol because of my azathioprine
    - What can lower uric acid if I can't stop mercaptopurine?
    - On Azoran for autoimmune hepatitis. Doctor has now given febuxostat, is it okay?
    - My wife has lupus and takes azathioprine. Her GP just prescribed allopurinol, should we query it?
    - Just realised I've been taking both azathioprine and allopurinol for two weeks
    - Does the azathioprine dose need cutting if gout treatment is added?
    - Ulcerative colitis is controlled on Purinethol. Can I start a urate lowering drug?
    - Is febuxostat any safer than allopurinol alongside azathioprine?
    - Do my immune suppressing tablets clash with gout medicine?
    - Gastro wants to begin azathioprine but I'm already on Zyloric
    - Has anyone managed gout while taking aza?
    - I'm 54 with myasthenia, on Imuran. What must I avoid for gout?
    - imuran and allopurinol
    - 6-mp with febuxostat
    - azathioprine uloric danger
    - On Imuran for Crohn's and now prescribed allopurinol. Is that okay?
    - Can febuxostat be given to a patient on azathioprine?
    - My daughter takes 6-MP and was told allopurinol. Is it dangerous?
    - I take azathioprine for lupus. Which gout drug is unsafe?
    - On Imuran for Crohn's and just got prescribed allo
    - Pharmacist flagged my 6-MP against the gout tablet
    - Would febuxostat be safer with azathioprine?
    - I take a thiopurine, can my urate still be treated?
    - Have colitis, on mercaptopurine, and the GP just wrote me up for allopurinol
    - Why is aza plus allo such a big deal?
    - Azathioprine for lupus, and gout on top. Which drugs are dangerous?
    - Uloric and Imuran?
    - I take mercaptopurine, is Uloric allowed?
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
    - gout and warfarin
    - gout medicine with Eliquis
    - anticoagulants gout
    - What can I take for an attack when I'm on a blood thinner?
    - Will gout treatment mess with my INR?
    - How is gout managed in someone on apixaban?
    - Which gout drugs are safe alongside Coumadin?
    - Does being on rivaroxaban limit my options for flares?
    - Do I need to tell the anticoagulant clinic about my gout tablets?
    - Can blood thinners make gout worse?
    - I have AFib and take Pradaxa. What should I know now that I've got gout?
    - Dad is on warfarin for a heart valve. His toe has flared, what is he allowed?
    - Taking clopidogrel after a stent. How should I handle gout?
    - Has anyone here juggled gout and anticoagulation?
    - Just wondering what a safe flare plan looks like on edoxaban
    - Mother takes Acitrom daily. Any precautions for her gout treatment?
    - I'm 73 and was just put on thinners. Does my gout routine need to change?
    - Is gout harder to treat if your blood is thinned?
    - On lifelong warfarin and newly diagnosed, anything to watch out for?
    - gout medicine safe with warfarin
    - on eliquis what to take for gout
    - plavix and gout treatment
    - gout and apixaban
    - On Eliquis and having a gout attack. What must I be careful about?
    - I am on Coumadin, what can I use when gout flares?
    - Dad takes apixaban. Which gout medicines need care?
    - I take Acitrom blood thinner. Anything special for gout treatment?
    - Will allo mess with my INR?
    - On Eliquis and newly diagnosed, what do I need to know?
    - Warfarin plus gout meds?
    - Anticoagulated, how should I plan for attacks?
    - Which gout drugs are a problem when you take warfarin?
    - AFib, on rivaroxaban, and now gout too. What's allowed?
    - Does my anticoagulation clinic need to know I've started allo?
    - Blood thinner and gout, what's the safe plan?
    - On warfarin, about to begin allopurinol
    - On Eliquis and having an attack, what can I use?
    - on a blood thinner, what's safe for attacks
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
    - check my medicines for interactions
    - medication review gout
    - are all my pills safe together
    - drug interaction checker
    - Who can go through my whole list of tablets for clashes?
    - I take nine different things and worry that they don't mix
    - How do I make sure a new prescription won't conflict with the rest?
    - Can a pharmacist look over everything I'm on?
    - Should vitamins and herbal products go on my medication list?
    - Three different doctors prescribe for me and none of them talk to each other
    - What's the best way to keep an up to date list of my drugs?
    - Mum is 82 with a carrier bag full of medicines. How do we get them checked?
    - How often should all my meds be reviewed?
    - Do I need to mention flare tablets that I hardly ever use?
    - Just wondering whether my combination of medicines is okay
    - I'm on tablets for BP, sugar, thyroid and now gout. Can all be taken together?
    - Use two pharmacies. Will anyone spot a bad combination?
    - Am I on too many medications?
    - Just left hospital with several new pills. How do I confirm they're compatible with my old ones?
    - How can I avoid dangerous drug mixes?
    - check gout meds against my other pills
    - gout drugs safe with my prescriptions
    - I take 9 different tablets. How to know if they clash with my gout medicines?
    - Who can check all mother's prescriptions against her gout tablets?
    - I'm on pills for BP, sugar, thyroid and gout. Are they all safe together?
    - I'm on nine different things, who checks they all get along?
    - Three doctors prescribe for me and none talk. How do I make sure nothing clashes?
    - Should I have a pharmacist go over my whole list now gout drugs are added?
    - How do I get all my pills checked for interactions?
    - are all my meds safe together
    - who can check my pill list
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
    - stop allopurinol before surgery?
    - gout tablets before operation
    - colchicine and anesthesia
    - gout meds pre op
    - Do I take my allopurinol on the morning of the operation?
    - Should febuxostat be paused for a general anaesthetic?
    - Which of my gout medicines does the surgeon need to know about?
    - How many days ahead of a procedure do I stop naproxen?
    - I'll be nil by mouth, so what about my daily gout pill?
    - Can I carry on with my tablets while in hospital for an op?
    - When can I resume my gout medication after surgery?
    - Knee replacement is in three weeks. What do I do about my allo and colchicine?
    - Having a colonoscopy Friday. Should I hold my gout drugs?
    - Father's hernia operation is next week. Should he continue Zyloric?
    - Does the anaesthetist need to hear about my flare tablets?
    - Just wondering whether dental surgery means stopping gout medicine
    - Pre-op nurse didn't mention my Uloric. Keep taking it?
    - I'm 69 and booked for a bypass. Will they take me off my gout treatment?
    - Can I use my usual flare pills in the week before an operation?
    - Is it risky to be on allopurinol during surgery?
    - hold allopurinol before operation
    - colchicine before surgery
    - gout tablets on day of surgery
    - Having cataract surgery next week. Should I stop allopurinol?
    - Knee replacement is on Friday. Do I take my febuxostat that morning?
    - Colonoscopy and then surgery next month. What about my gout medicines?
    - Knee op next month, do I hold my allo?
    - Should I stop colchicine before anesthesia?
    - Hernia repair coming up, what about my gout tablets?
    - Pre-op form asks which meds to stop, is febuxostat one?
    - Do I take my allopurinol the morning of an operation?
    - Having a tooth out under sedation, anything to do about my gout meds?
    - Should gout tablets be paused for a hip replacement?
    - Having an operation next month, do I keep taking my gout tablets?
    - do I stop my tablets before surgery
    - operation next week, what about my daily pill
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
    - antibiotics set off gout?
    - Has anyone had a new prescription bring on an attack?
    - I started amoxicillin on Tuesday and my toe went that night. Can a drug do that?
    - Is there any connection between amitriptyline and uric acid?
    - Do antidepressants make gout worse?
    - Are TB drugs known to elevate uric acid?
    - Can testosterone injections increase UA?
    - Never had an attack until I began a new prescription in May. Can medicines do that?
    - I'm on sertraline and gabapentin. Would either affect my upcoming UA test?
    - Can Viagra trigger gout?
    - does omeprazole cause gout
    - viagra gout attack
    - antidepressants and gout flares
    - levothyroxine cause gout
    - testosterone shots trigger gout
    - can tums bring on gout
    - nyquil gout flare
    - does gabapentin cause gout
    - can adderall cause gout
    - sertraline uric acid
    - birth control pills gout
    - finasteride trigger gout
    - laxatives cause gout attack
    - levaquin gout flare
    - cialis and gout
    - gout and famotidine
    - can esomeprazole set off gout
    - Could pantoprazole have brought on my gout attack?
    - On TB medicines and now joint pain with high uric acid. Can the drugs be the reason?
    - Got gout just after a course of ciprofloxacin. Coincidence?
    - Can testosterone injections cause gout?
    - Started a new antidepressant and had a flare. Related?
    - Can chemotherapy tablets have started my gout?
    - Can isotretinoin or birth control pills trigger gout?
    - Does omeprazole increase gout?
    - Flared three days into doxycycline, connected?
    - Can a PPI set off gout?
    - Started TRT and got my first attack
    - New antidepressant and then an attack a week later. Coincidence?
    - Has omeprazole given anybody gout?
    - Finasteride causing flares?
    - Could Accutane have brought this on?
    - Got an attack right after a course of metronidazole
    - Could my new prescription have set this off?
    - Flare started right after a course of antibiotics, did they cause it?
    - Could my allergy pills have brought on this flare?
    - Could my new omeprazole have set this off?
    - Started testosterone and got gout. Could it be the cause?
    - Could Accutane or my antidepressant have triggered it?
    - could my new prescription have set it off
    - can omeprazole trigger it
