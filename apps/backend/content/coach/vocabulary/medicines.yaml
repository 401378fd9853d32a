- id: allopurinol
  role: gout
  broaderTerms: [urate-lowering, medicine]
  synonyms:
    [allo, zyloprim, zyloric, aloprim, lopurin, progout, allop, alo, allo purinol, allosig,
    caplenal, puricos, ap, allipurinol, allopurinal, alopurinol, allupurinol, alpurinol,
    apo allopurinol, zyrik, ciploric, purinol, alloril, milurit, allohexal, allopur, allobeta,
    allopurinolo, zurim, uricto, urosin, foligan, remid, allorin, allozym, alositol, llanol,
    purinase, allomaron, oxypurinol, oxipurinol, aluline, hamarin]
- id: febuxostat
  role: gout
  broaderTerms: [urate-lowering, medicine]
  synonyms:
    [uloric, adenuric, febux, feburic, febuget, febutaz, febu, febutop, febustat, febucip, zurig,
    urifix, furic, feboxa, febuday, febugood, febuxor, febutroy, febuplus, fabulas, feburet,
    urinorm, atenurix, goutex, topiroxostat, topiloric, uriadec]
- id: colchicine
  role: gout
  broaderTerms: [flare-medicine]
  synonyms:
    [colcrys, mitigare, gloperba, colgout, colch, colchi, colchine, colchicum, lengout, goutnil,
    zycolchin, colchicin, lodoco, colchimax, colchicina, kolkisin, colchisol, colcibra,
    colchicindon, kolchicin, recolfar, goutichine, myinfla, autumn crocus]
- id: probenecid
  role: gout
  broaderTerms: [urate-lowering]
  synonyms:
    [benemid, uricosuric, benzbromarone, lesinurad, zurampic, sulfinpyrazone, dotinurad, probalan,
    benuryl, anturane, duzallo, narcaricin, desuric, urece, santuril, probecid, bencid,
    sulphinpyrazone, colbenemid, col probenecid]
- id: pegloticase
  role: gout
  broaderTerms: [urate-lowering]
  synonyms: [krystexxa, uricase, rasburicase, elitek, fasturtec, pegadricase]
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
  synonyms: [xoi, xanthine oxidase inhibitor, xo inhibitor]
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
  synonyms:
    [advil, motrin, nurofen, brufen, ibu, combiflam, ibugesic, nuprin, midol, caldolor, duexis,
    ibumetin, ipren, burana, dolormin, espidifen, dalsy, medicol, alaxan, nuromol, maxigesic,
    cuprofen, dexibuprofen]
- id: naproxen
  broaderTerms: [nsaid]
  synonyms:
    [aleve, naprosyn, anaprox, naproxen sodium, naprox, vimovo, naprelan, synflex, naprogesic,
    flanax, apranax, naxen, proxen, inza, feminax, xenobid, skelan]
- id: indomethacin
  broaderTerms: [nsaid]
  synonyms:
    [indometacin, indocin, indocid, indo, diclofenac, voltaren, voltarol, celecoxib, celebrex,
    etoricoxib, arcoxia, meloxicam, mobic, ketorolac, toradol, sulindac, etodolac, nabumetone,
    piroxicam, ketoprofen, aceclofenac, cataflam, orudis, lodine, relafen, feldene, arthrotec,
    voveran, mefenamic acid, ponstan, nimesulide, lornoxicam, flurbiprofen, oxaprozin, cox 2,
    zerodol, hifenac, nucoxia, etoshine, etody, tauxib, dynapar, diclomax, dicloflex, diclo,
    voltfast, cambia, zipsor, zorvolex, difene, olfen, dolonex, brexin, movalis, mobicox, vivlodex,
    tivorbex, indocap, indoflam, clinoril, daypro, ansaid, froben, oruvail, profenid, dexketoprofen,
    keral, enantyum, ketanov, ketorol, sprix, meftal, ponstel, dolfenal, nise, aulin, tenoxicam,
    xefo, loxoprofen, loxonin, acemetacin, emflex, diflunisal, dolobid, fenoprofen, nalfon,
    tolmetin, meclofenamate, salsalate, phenylbutazone, parecoxib, dynastat, celebra, coxib,
    eccoxolac, relifex]
- id: steroid
  broaderTerms: [flare-medicine]
  synonyms:
    [prednisone, prednisolone, pred, corticosteroid, cortisone, medrol, methylprednisolone, kenalog,
    dose pack, dosepak, glucocorticoid, deltasone, depo medrol, solu medrol, methylpred, predisone,
    oral steroid, steroid pack, wysolone, omnacortil, deflazacort, defcort, depo medrone, medrone,
    solumedrol, rayos, sterapred, orapred, millipred, prelone, panafcort, panafcortelone,
    deltacortril, solupred, cortancyl, meticorten, predsol, urbason, acth, acthar, corticotropin]
- id: acetaminophen
  broaderTerms: [painkiller]
  synonyms:
    [tylenol, paracetamol, panadol, dolo, crocin, calpol, biogesic, doliprane, dafalgan, efferalgan,
    tempra, panamax, panado, alvedon, apap, mapap, tachipirina, ben u ron, pcm]
- id: aspirin
  synonyms:
    [bayer, excedrin, asa, disprin, anadin, anacin, bufferin, ecotrin, aspro, bc powder,
    goodys powder, acetylsalicylic acid, salicylate, aspirina]
- id: low-dose-aspirin
  broaderTerms: [aspirin]
  synonyms:
    [baby aspirin, daily aspirin, 81 mg aspirin, 75 mg aspirin, aspirin 81, cardio aspirin,
    ecosprin, cartia, astrix, cardiprin, aspilets, loprin, kardegic]
- id: opioid
  role: other_topic
  broaderTerms: [painkiller]
  synonyms:
    [tramadol, codeine, oxycodone, hydrocodone, morphine, vicodin, percocet, norco, co codamol,
    cocodamol, narcotic, opiate, oxy, lortab, dilaudid, fentanyl, oxycontin, ultram, ultracet,
    tapentadol, nucynta, palexia, hydromorphone, oxymorphone, buprenorphine, butrans, suboxone,
    methadone, dihydrocodeine, co dydramol, zapain, solpadol, solpadeine, panadeine, endone, targin,
    oramorph, demerol, pethidine, meperidine, tramal, tramacet, tylenol 3, roxicodone]
- id: painkiller
  broaderTerms: [flare-medicine]
  synonyms:
    [pain killer, pain reliever, pain medicine, pain medication, pain meds, pain pill, analgesic,
    metamizole, dipyrone, novalgin, nolotil, saridon, nefopam]
- id: interleukin
  synonyms:
    [il 1, canakinumab, ilaris, anakinra, kineret, biologic, rilonacept, arcalyst, il 1 blocker,
    il 1 inhibitor]
- id: over-the-counter
  synonyms:
    [otc, without a prescription, without prescription, non prescription, drugstore, drug store,
    chemist, walgreens, cvs, off the shelf, from the pharmacy, at the pharmacy, store bought,
    health food store, grocery store]
- id: prophylaxis
  broaderTerms: [prevent]
  synonyms: [prophylactic]
- id: injection
  synonyms: [shot, jab, intramuscular, intra articular, intraarticular]
- id: infusion
  synonyms: [iv, drip, intravenous]
- id: gel
  role: other_topic
  synonyms:
    [ointment, topical, lotion, balm, biofreeze, icy hot, lidocaine, a cream, any cream, rub on,
    deep heat, salve, emulgel, capsaicin, arnica, tiger balm, poultice, bengay, ben gay, aspercreme,
    salonpas, volini, moov, iodex, vicks, vaporub, deep freeze, blue emu, menthol, camphor,
    liniment, pennsaid, ibuleve, ibugel, fenbid, movelat, omnigel, zostrix, lidoderm, pain patch,
    pain cream, pain spray, numbing cream, efficascent, counterpain, perskindol]
- id: water-pill
  role: other_topic
  synonyms:
    [water tablet, diuretic, hctz, hydrochlorothiazide, furosemide, frusemide, lasix, thiazide,
    indapamide, chlorthalidone, bendroflumethiazide, bumetanide, torsemide, spironolactone,
    fluid pill, fluid tablet, hct, dyazide, maxzide, triamterene, amiloride, metolazone, bumex,
    aldactone, co amilofruse, bendrofluazide, chlortalidone, torasemide, demadex, dytor, eplerenone,
    inspra, natrilix, lozol, microzide, hydrodiuril, moduretic, zaroxolyn, burinex, frusol, frumil,
    acetazolamide, diamox, chlorothiazide, diuril, ethacrynic acid, thalitone, hygroton, xipamide,
    loop diuretic, finerenone, kerendia]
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
    hypertension medicine, betablocker, prinivil, zestoretic, vasotec, lotensin, lotrel, accupril,
    fosinopril, trandolapril, moexipril, coversyl, tritace, cardace, azilsartan, edarbi, eprosartan,
    exforge, azor, avalide, telma, losar, olmetec, amlong, amlodac, stamlo, istin, cilnidipine,
    cilacar, nicardipine, nisoldipine, isradipine, adalat, procardia, plendil, zanidip, cardizem,
    cartia xt, tiazac, calan, isoptin, lopressor, betaloc, tenormin, concor, cardicor, coreg,
    bystolic, inderal, nadolol, labetalol, pindolol, acebutolol, cardura, prazosin, terazosin,
    catapres, methyldopa, moxonidine, minoxidil, aliskiren, tekturna, sartan, alpha blocker]
- id: statin
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [atorvastatin, simvastatin, rosuvastatin, pravastatin, lipitor, crestor, zocor,
    cholesterol pill, cholesterol tablet, cholesterol medicine, cholesterol medication,
    cholesterol meds, cholesterol drug, fenofibrate, ezetimibe, lovastatin, pravachol, zetia,
    tricor, fibrate, gemfibrozil, pitavastatin, livalo, fluvastatin, lescol, mevacor, atorva,
    rosuvas, storvas, vytorin, ezetrol, lopid, bezafibrate, lipanthyl, trilipix, bempedoic acid,
    nexletol, nilemdo, nexlizet, repatha, evolocumab, praluent, alirocumab, inclisiran, leqvio,
    cholestyramine, colesevelam, welchol, questran, colestipol]
- id: blood-thinner
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [warfarin, coumadin, eliquis, apixaban, xarelto, rivaroxaban, plavix, clopidogrel,
    anticoagulant, pradaxa, dabigatran, edoxaban, thinner, thin your blood, thin the blood,
    thin my blood, blood thinning, acitrom, acenocoumarol, sintrom, phenprocoumon, marevan,
    jantoven, lixiana, savaysa, heparin, enoxaparin, lovenox, clexane, dalteparin, fragmin,
    fondaparinux, ticagrelor, brilinta, brilique, prasugrel, effient, dipyridamole, cilostazol,
    antiplatelet, doac, noac, clopilet]
- id: antibiotic
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [clarithromycin, erythromycin, azithromycin, amoxicillin, biaxin, z pack, zpack, penicillin,
    ampicillin, augmentin, doxycycline, cipro, ciprofloxacin, cephalexin, bactrim, levaquin,
    levofloxacin, flucloxacillin, keflex, metronidazole, flagyl, trimethoprim, nitrofurantoin,
    clindamycin, zithromax, zpak, macrolide, z pak, klacid, klaricid, roxithromycin, amoxil,
    co amoxiclav, amoxiclav, cefalexin, cefuroxime, cefdinir, cefixime, cefadroxil, cefpodoxime,
    ceftriaxone, rocephin, omnicef, cefaclor, cephalosporin, minocycline, tetracycline, lymecycline,
    moxifloxacin, ofloxacin, norfloxacin, fluoroquinolone, sulfamethoxazole, septra, co trimoxazole,
    macrobid, fosfomycin, vancomycin, linezolid, gentamicin, dicloxacillin, tinidazole, rifaximin,
    mupirocin, azithral]
- id: diabetes-medicine
  role: other_topic
  broaderTerms: [diabetes, medicine]
  synonyms:
    [diabetes medication, diabetes meds, diabetes drug, diabetes tablet, metformin, jardiance,
    farxiga, forxiga, empagliflozin, dapagliflozin, invokana, sglt, insulin, gliclazide, glipizide,
    januvia, glucophage, glycomet, glimepiride, amaryl, glyburide, glibenclamide, diamicron,
    glucotrol, sitagliptin, janumet, linagliptin, tradjenta, trajenta, saxagliptin, onglyza,
    alogliptin, vildagliptin, galvus, teneligliptin, pioglitazone, actos, repaglinide, acarbose,
    canagliflozin, ertugliflozin, steglatro, synjardy, xigduo, lantus, glargine, levemir, detemir,
    tresiba, degludec, toujeo, basaglar, humalog, lispro, novolog, novorapid, humulin, novolin,
    sulfonylurea]
- id: ozempic
  role: other_topic
  synonyms:
    [wegovy, mounjaro, semaglutide, tirzepatide, zepbound, glp, weight loss shot,
    weight loss injection, weight loss jab, weight loss drug, trulicity, saxenda, rybelsus,
    liraglutide, victoza, dulaglutide, exenatide, byetta, bydureon, retatrutide, orforglipron,
    orlistat, xenical, phentermine, adipex, qsymia, contrave, skinny jab, fat jab, diet pill]
- id: azathioprine
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [imuran, mercaptopurine, 6 mp, immunosuppressant, azoran, azasan, imurel, purinethol, purixan,
    thiopurine, aza, thioguanine]
- id: omeprazole
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [ppi, proton pump inhibitor, pantoprazole, lansoprazole, esomeprazole, nexium, prilosec,
    stomach protector, antacid, tums, gaviscon, zantac, ranitidine, famotidine, pepcid, protonix,
    prevacid, rabeprazole, pepto, pepto bismol, losec, omez, pantocid, pantop, somac, zoton, pariet,
    aciphex, dexilant, dexlansoprazole, cimetidine, tagamet, nizatidine, sucralfate, carafate,
    misoprostol, maalox, mylanta, rolaids, rennie, gelusil, digene, h2 blocker, vonoprazan]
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
    symbicort, albuterol, methotrexate, sulfasalazine, leflunomide, arava, enbrel, etanercept,
    adalimumab, infliximab, remicade, rituximab, tocilizumab, actemra, cosentyx, secukinumab,
    stelara, ustekinumab, skyrizi, tremfya, taltz, otezla, apremilast, xeljanz, tofacitinib, rinvoq,
    upadacitinib, dupixent, orencia, entyvio, mesalamine, mesalazine, escitalopram, fluoxetine,
    paroxetine, paxil, celexa, fluvoxamine, venlafaxine, effexor, desvenlafaxine, pristiq,
    mirtazapine, remeron, nortriptyline, imipramine, doxepin, vortioxetine, trintellix, vilazodone,
    buspirone, buspar, ssri, snri, alprazolam, lorazepam, ativan, clonazepam, klonopin, diazepam,
    temazepam, benzodiazepine, benzo, zolpidem, zopiclone, eszopiclone, lunesta, suvorexant,
    hydroxyzine, atarax, quetiapine, seroquel, aripiprazole, abilify, olanzapine, zyprexa,
    risperidone, risperdal, lurasidone, latuda, ziprasidone, clozapine, haloperidol, vraylar,
    antipsychotic, lamotrigine, lamictal, levetiracetam, keppra, topiramate, topamax, valproate,
    depakote, divalproex, carbamazepine, tegretol, oxcarbazepine, phenytoin, dilantin, lacosamide,
    zonisamide, primidone, phenobarbital, neurontin, methylphenidate, ritalin, concerta, vyvanse,
    lisdexamfetamine, amphetamine, dextroamphetamine, atomoxetine, strattera, guanfacine, modafinil,
    donepezil, aricept, memantine, rivastigmine, levodopa, carbidopa, sinemet, ropinirole,
    pramipexole, amantadine, benztropine, sumatriptan, imitrex, rizatriptan, maxalt, triptan,
    nurtec, ubrelvy, aimovig, butalbital, cyclobenzaprine, flexeril, baclofen, tizanidine, zanaflex,
    methocarbamol, robaxin, carisoprodol, metaxalone, orphenadrine, eltroxin, thyronorm, euthyrox,
    levoxyl, liothyronine, cytomel, armour thyroid, methimazole, carbimazole, tadalafil, vardenafil,
    levitra, dutasteride, avodart, propecia, proscar, rogaine, alfuzosin, silodosin, oxybutynin,
    solifenacin, vesicare, tolterodine, mirabegron, myrbetriq, phenazopyridine, trt, androgel,
    clomid, clomiphene, anastrozole, letrozole, tamoxifen, exemestane, lupron, leuprolide,
    bicalutamide, progesterone, medroxyprogesterone, depo provera, norethindrone, levonorgestrel,
    drospirenone, mirena, nexplanon, alendronate, fosamax, alendronic acid, risedronate,
    ibandronate, zoledronic acid, prolia, denosumab, raloxifene, teriparatide, calcitriol,
    cinacalcet, sevelamer, salbutamol, ventolin, proair, levalbuterol, fluticasone, budesonide,
    advair, seretide, breo, trelegy, fostair, flovent, pulmicort, qvar, mometasone, nasonex,
    azelastine, ipratropium, tiotropium, theophylline, aminophylline, fexofenadine, levocetirizine,
    xyzal, desloratadine, diphenhydramine, chlorpheniramine, piriton, promethazine, phenergan,
    meclizine, dramamine, betahistine, pseudoephedrine, phenylephrine, guaifenesin, mucinex,
    dextromethorphan, robitussin, dayquil, theraflu, lemsip, benzonatate, tessalon, ondansetron,
    zofran, metoclopramide, reglan, domperidone, prochlorperazine, dicyclomine, buscopan,
    mebeverine, linzess, linaclotide, lactulose, miralax, movicol, senna, senokot, bisacodyl,
    dulcolax, docusate, colace, ursodiol, creon, acyclovir, aciclovir, valacyclovir, valtrex,
    famciclovir, tamiflu, oseltamivir, truvada, descovy, biktarvy, tenofovir, entecavir,
    terbinafine, lamisil, nystatin, clotrimazole, ivermectin, albendazole, mebendazole, malarone,
    chloroquine, quinine, accutane, isotretinoin, roaccutane, tretinoin, acitretin, clobetasol,
    latanoprost, timolol, brimonidine, dorzolamide, restasis, eye drops, nasal spray, naltrexone,
    naloxone, disulfiram, antabuse, acamprosate, varenicline, chantix, champix, epipen, epinephrine,
    midodrine, fludrocortisone, desmopressin, cabergoline, hydroxyurea, imatinib, cyclophosphamide,
    capecitabine, cisplatin, keytruda, botox, anabolic steroids, sarms, ketamine, tranexamic acid,
    pentoxifylline]
- id: vaccine
  role: other_topic
  synonyms:
    [flu shot, flu jab, covid shot, covid jab, booster, shingrix, immunization, immunisation, mrna,
    moderna, pfizer vaccine, astrazeneca, novavax, pneumovax, prevnar, tdap, tetanus shot,
    shingles shot, shingles vaccine, zostavax, inoculation]
- id: cooking
  role: other_topic
  synonyms: [recipe, how to make, how to cook]
- id: calories
  role: other_topic
- id: folic-acid
  role: other_topic
  broaderTerms: [supplement]
  synonyms: [iron, folate, ferrous sulfate, ferrous fumarate, methylfolate]
- id: immune
  role: other_topic
  synonyms: [immune system, immunity, autoimmune, auto immune]
- id: other-steroid
  role: other_topic
  broaderTerms: [steroid]
  synonyms:
    [dexamethasone, triamcinolone, betamethasone, hydrocortisone, decadron, dexona, celestone,
    diprospan, betnesol, kenacort, aristospan, cortef, solu cortef]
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
- id: antifungal
  role: other_topic
  broaderTerms: [medicine, interaction]
  synonyms:
    [ketoconazole, itraconazole, fluconazole, voriconazole, posaconazole, diflucan, sporanox,
    nizoral, paxlovid, ritonavir, nirmatrelvir, cobicistat, antiviral, antiretroviral, cyp3a4]
- id: transplant-medicine
  role: other_topic
  broaderTerms: [transplant, medicine]
  synonyms:
    [tacrolimus, cyclosporine, ciclosporin, prograf, neoral, sandimmune, mycophenolate, cellcept,
    myfortic, sirolimus, everolimus, advagraf, envarsus]
- id: heart-medicine
  role: other_topic
  broaderTerms: [heart, other-medicine, medicine]
  synonyms:
    [digoxin, lanoxin, amiodarone, cordarone, dronedarone, multaq, sotalol, flecainide, propafenone,
    ranolazine, ranexa, isosorbide, imdur, nitroglycerin, gtn, ivabradine, entresto, sacubitril,
    nicorandil, heart medication, heart meds, heart pill, heart tablet]
- id: tuberculosis-medicine
  role: other_topic
  broaderTerms: [medicine]
  synonyms:
    [pyrazinamide, ethambutol, isoniazid, rifampin, rifampicin, tb medicine, tb drug, tb treatment,
    tb meds]
- id: new-medicine
  role: gout_hint
  broaderTerms: [medicine]
  synonyms:
    [tigulixostat, sel 212, pozdeutinurad, verinurad, ruzinurad, epaminurad, dapansutrile,
    firsekibart, clinical trial, pipeline]
- id: refill
  role: detail
  synonyms: [renew, repeat prescription, reorder]
- id: taper
  role: detail
  synonyms: [step down]
