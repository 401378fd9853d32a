- id: allopurinol
  role: gout
  broaderTerms: [urate-lowering, medicine]
  synonyms:
    [allo, zyloprim, zyloric, aloprim, lopurin, progout, allop, alo, allo purinol, allosig,
    caplenal, puricos, ap, allipurinol, allopurinal, alopurinol, allupurinol, alpurinol,
    apo allopurinol, zyrik, ciploric, purinol, alloril, milurit, allohexal]
- id: febuxostat
  role: gout
  broaderTerms: [urate-lowering, medicine]
  synonyms:
    [uloric, adenuric, febux, feburic, febuget, febutaz, febu, febutop, febustat, febucip, zurig,
    urifix, furic, feboxa]
- id: colchicine
  role: gout
  broaderTerms: [flare-medicine]
  synonyms:
    [colcrys, mitigare, gloperba, colgout, colch, colchi, colchine, colchicum, lengout, goutnil,
    zycolchin, colchicin, lodoco, colchimax, colchicina]
- id: probenecid
  role: gout
  broaderTerms: [urate-lowering]
  synonyms:
    [benemid, uricosuric, benzbromarone, lesinurad, zurampic, sulfinpyrazone, dotinurad, probalan,
    benuryl, anturane, duzallo, narcaricin, desuric]
- id: pegloticase
  role: gout
  broaderTerms: [urate-lowering]
  synonyms: [krystexxa, uricase, rasburicase]
- id: urate-lowering
  role: gout
  broaderTerms: [medicine]
  synonyms:
    [ult, urate lowering therapy, urate lowering drug, urate lowering medicine,
    urate lowering medication, urate lowering meds, urate lowering treatment, uric acid medicine,
    uric acid medication, uric acid meds, uric acid pill, uric acid tablet, uric acid drug,
    uric acid lowering, ua meds, ua lowering]
- id: preventer
  role: gout_hint
  broaderTerms: [urate-lowering, medicine]
  synonyms:
    [daily pill, daily tablet, daily medicine, daily medication, daily meds, daily drug,
    long term treatment, long term medicine, long term medication, long term meds,
    preventive medicine, preventive medication, preventive meds, maintenance medication,
    maintenance meds, a preventative, the preventative]
- id: xanthine-oxidase
  role: gout
  broaderTerms: [allopurinol]
  synonyms: [xoi]
- id: medicine
  role: detail
  synonyms: [medication, med, drug, pill, tablet, tab, capsule, prescription, rx, script]
- id: flare-medicine
  role: gout_hint
  broaderTerms: [medicine]
  synonyms:
    [flare medication, flare meds, flare pill, flare tablet, attack meds, attack medicine,
    rescue medicine]
- id: nsaid
  broaderTerms: [flare-medicine]
  synonyms:
    [anti inflammatory, antiinflammatory, nonsteroidal, non steroidal, anti inflam, anti inflams,
    anti inflamatory, antiinflammatories, antinflammatory]
- id: ibuprofen
  broaderTerms: [nsaid]
  synonyms: [advil, motrin, nurofen, brufen, ibu]
- id: naproxen
  broaderTerms: [nsaid]
  synonyms:
    [aleve, naprosyn, anaprox, naproxen sodium, naprox, vimovo, naprelan, synflex, naprogesic]
- id: indomethacin
  broaderTerms: [nsaid]
  synonyms:
    [indometacin, indocin, indocid, indo, diclofenac, voltaren, voltarol, celecoxib, celebrex,
    etoricoxib, arcoxia, meloxicam, mobic, ketorolac, toradol, sulindac, etodolac, nabumetone,
    piroxicam, ketoprofen, aceclofenac, cataflam, orudis, lodine, relafen, feldene, arthrotec,
    voveran, mefenamic acid, ponstan, nimesulide, lornoxicam, flurbiprofen, oxaprozin, cox 2]
- id: steroid
  broaderTerms: [flare-medicine]
  synonyms:
    [prednisone, prednisolone, pred, corticosteroid, cortisone, medrol, methylprednisolone, kenalog,
    dose pack, dosepak, glucocorticoid, deltasone, depo medrol, solu medrol, methylpred, predisone,
    oral steroid, steroid pack]
- id: acetaminophen
  broaderTerms: [painkiller]
  synonyms: [tylenol, paracetamol, panadol]
- id: aspirin
  synonyms: [bayer, excedrin, asa, disprin]
- id: low-dose-aspirin
  broaderTerms: [aspirin]
  synonyms: [baby aspirin, daily aspirin, 81 mg aspirin, 75 mg aspirin, aspirin 81, cardio aspirin]
- id: opioid
  role: other_topic
  broaderTerms: [painkiller]
  synonyms:
    [tramadol, codeine, oxycodone, hydrocodone, morphine, vicodin, percocet, norco, co codamol,
    cocodamol, narcotic, opiate, oxy, lortab, dilaudid, fentanyl, oxycontin, ultram]
- id: painkiller
  broaderTerms: [flare-medicine]
  synonyms:
    [pain killer, pain reliever, pain medicine, pain medication, pain meds, pain pill, analgesic]
- id: interleukin
  synonyms: [il 1, canakinumab, ilaris, anakinra, kineret, biologic, rilonacept]
- id: over-the-counter
  synonyms:
    [otc, without a prescription, without prescription, non prescription, drugstore, drug store,
    chemist, walgreens, cvs, off the shelf, from the pharmacy, at the pharmacy, store bought]
- id: prophylaxis
  broaderTerms: [prevent]
  synonyms: [prophylactic]
- id: injection
  synonyms: [shot, jab]
- id: infusion
  synonyms: [iv, drip, intravenous]
- id: gel
  role: other_topic
  synonyms:
    [ointment, topical, lotion, balm, biofreeze, icy hot, lidocaine, a cream, any cream, rub on,
    deep heat, salve, emulgel, capsaicin, arnica, tiger balm, poultice]
- id: water-pill
  role: other_topic
  synonyms:
    [water tablet, diuretic, hctz, hydrochlorothiazide, furosemide, frusemide, lasix, thiazide,
    indapamide, chlorthalidone, bendroflumethiazide, bumetanide, torsemide, spironolactone,
    fluid pill, fluid tablet, hct, dyazide, maxzide, triamterene, amiloride, metolazone, bumex,
    aldactone, co amilofruse, bendrofluazide]
- id: blood-pressure-medicine
  role: other_topic
  broaderTerms: [blood-pressure, medicine]
  synonyms:
    [blood pressure medication, blood pressure meds, blood pressure pill, blood pressure tablet,
    blood pressure drug, bp meds, bp medicine, bp medication, bp pill, bp tablet, hypertension meds,
    losartan, cozaar, lisinopril, ramipril, enalapril, perindopril, amlodipine, norvasc,
    beta blocker, metoprolol, atenolol, bisoprolol, valsartan, candesartan, telmisartan, irbesartan,
    ace inhibitor, antihypertensive, diltiazem, verapamil, nifedipine, calcium channel blocker,
    benicar, olmesartan, diovan, micardis, avapro, atacand, altace, zestril, benazepril, captopril,
    quinapril, carvedilol, propranolol, nebivolol, toprol, felodipine, lercanidipine, doxazosin,
    clonidine, hydralazine, hyzaar, arb, bp tabs, bp drug, hypertension medication,
    hypertension medicine, betablocker]
- id: statin
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [atorvastatin, simvastatin, rosuvastatin, pravastatin, lipitor, crestor, zocor,
    cholesterol pill, cholesterol tablet, cholesterol medicine, cholesterol medication,
    cholesterol meds, cholesterol drug, fenofibrate, ezetimibe, lovastatin, pravachol, zetia,
    tricor, fibrate, gemfibrozil]
- id: blood-thinner
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [warfarin, coumadin, eliquis, apixaban, xarelto, rivaroxaban, plavix, clopidogrel,
    anticoagulant, pradaxa, dabigatran, edoxaban, thinner, thin your blood, thin the blood,
    thin my blood, blood thinning]
- id: antibiotic
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [clarithromycin, erythromycin, azithromycin, amoxicillin, biaxin, z pack, zpack, penicillin,
    ampicillin, augmentin, doxycycline, cipro, ciprofloxacin, cephalexin, bactrim, levaquin,
    levofloxacin, flucloxacillin, keflex, metronidazole, flagyl, trimethoprim, nitrofurantoin,
    clindamycin, zithromax, zpak]
- id: diabetes-medicine
  role: other_topic
  broaderTerms: [diabetes, medicine]
  synonyms:
    [diabetes medication, diabetes meds, diabetes drug, diabetes tablet, metformin, jardiance,
    farxiga, forxiga, empagliflozin, dapagliflozin, invokana, sglt, insulin, gliclazide, glipizide,
    januvia]
- id: ozempic
  role: other_topic
  synonyms:
    [wegovy, mounjaro, semaglutide, tirzepatide, zepbound, glp, weight loss shot,
    weight loss injection, weight loss jab, weight loss drug, trulicity, saxenda]
- id: azathioprine
  role: other_topic
  broaderTerms: [medicine]
  synonyms: [imuran, mercaptopurine, 6 mp, immunosuppressant]
- id: omeprazole
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [ppi, proton pump inhibitor, pantoprazole, lansoprazole, esomeprazole, nexium, prilosec,
    stomach protector, antacid, tums, gaviscon, zantac, ranitidine, famotidine, pepcid, protonix,
    prevacid, rabeprazole, pepto, pepto bismol]
- id: other-medicine
  role: other_topic
  broaderTerms: [medicine, interaction]
  synonyms:
    [other medication, other meds, other pills, other tablets, viagra, cialis, sildenafil,
    levothyroxine, synthroid, thyroxine, antidepressant, sertraline, zoloft, prozac, lexapro,
    citalopram, amitriptyline, gabapentin, lyrica, xanax, valium, ambien, melatonin, antihistamine,
    benadryl, zyrtec, claritin, tamsulosin, flomax, adderall, birth control, contraceptive, inhaler,
    nyquil, sudafed, sleeping pill, other prescriptions, singulair, montelukast, cetirizine,
    loratadine, allegra, flonase, finasteride, duloxetine, cymbalta, wellbutrin, bupropion,
    trazodone, pregabalin, lithium, hydroxychloroquine, plaquenil, humira, muscle relaxer,
    muscle relaxant, cough syrup, cold medicine, decongestant, laxative, contraception, spiriva,
    symbicort, albuterol]
- id: vaccine
  role: other_topic
  synonyms: [flu shot, flu jab, covid shot, covid jab, booster, shingrix, immunization]
- id: cooking
  role: other_topic
  synonyms: [recipe, how to make, how to cook]
- id: calories
  role: other_topic
- id: folic-acid
  role: other_topic
  broaderTerms: [supplement]
  synonyms: [iron, folate]
- id: immune
  role: other_topic
  synonyms: [immune system, immunity, autoimmune, auto immune]
- id: other-steroid
  role: other_topic
  broaderTerms: [steroid]
  synonyms: [dexamethasone, triamcinolone, betamethasone, hydrocortisone, decadron]
- id: niacin
  role: other_topic
  broaderTerms: [medicine]
  synonyms: [nicotinic acid, niaspan, vitamin b3]
- id: expired
  role: detail
  synonyms:
    [out of date, expiry, expiry date, expiration, expiration date, shelf life, past their date,
    use by date]
- id: brand
  role: detail
  synonyms: [generic, manufacturer, brand name]
- id: desensitization
  role: detail
  broaderTerms: [restart, allergy]
  synonyms: [desensitize, desensitise, desensitisation, desensitizing]
- id: split-tablet
  role: detail
  synonyms: [in half, halve, half a tablet, half a pill, pill cutter, pill splitter]
- id: storage
  role: detail
  synonyms: [store, fridge, refrigerate, disposal, dispose]
- id: high-dose
  role: detail
  broaderTerms: [dose, mg]
  synonyms: [large dose, big dose, high dosage, 600 mg, 700 mg, 800 mg, 900 mg]
