- id: joint
  role: detail
- id: toe
  role: detail
  broaderTerms: [foot]
  synonyms:
    [little toe, pinky toe, baby toe, small toe, second toe, middle toe, third toe, fourth toe,
    fifth toe, tiptoe]
- id: big-toe
  role: gout_hint
  broaderTerms: [toe]
  synonyms:
    [great toe, bigtoe, large toe, hallux, mtp, big toe joint, metatarsophalangeal, first toe]
- id: foot
  role: detail
  broaderTerms: [joint]
  synonyms: [feet]
- id: ankle
  role: detail
  broaderTerms: [foot]
  synonyms:
    [heel, midfoot, arch, instep, ball of my foot, ball of the foot, top of my foot,
    top of the foot, top of foot, sole, metatarsal, forefoot, side of my foot, side of foot,
    bottom of my foot, bottom of foot, ball of foot, whole foot, hindfoot, tarsal, navicular, talus,
    calcaneus, malleolus, subtalar, cuboid, anklebone]
- id: knee
  role: detail
  broaderTerms: [joint]
  synonyms: [kneecap, patella, gonagra]
- id: hand
  role: detail
  broaderTerms: [joint]
  synonyms:
    [finger, thumb, wrist, elbow, knuckle, fingertip, palm, pinky, index finger, forearm,
    extremities, forefinger, ring finger, middle finger, little finger, fist, metacarpal, arm]
- id: hip
  role: other_topic
  broaderTerms: [joint]
  synonyms:
    [shoulder, spine, spinal, neck, jaw, my back, your back, the back, lower back, back pain, rib,
    tmj, collarbone, sacroiliac, tailbone, vertebrae, backache, upper back, bad back, back ache,
    pelvis, groin, buttock, shoulder blade, lumbar, cervical spine, sternum, clavicle, coccyx,
    sacrum, si joint, facet joint, thoracic]
- id: tendon
  role: other_topic
  synonyms:
    [achilles, bursa, bursitis, tendinitis, soft tissue, ligament, tendinopathy, tenosynovitis,
    olecranon, prepatellar, peroneal, hamstring, enthesitis, patellar tendon]
- id: pain
  role: detail
  synonyms:
    [hurt, ache, achy, sore, agony, agonizing, throb, tender, killing me, excruciating, unbearable,
    discomfort, grumbling, on fire, burning pain, stabbing, hurting, sensitive, aches and pains,
    pulsing, pulsating, searing, agonising, twingy, pangs, gnawing, pounding, shooting pain,
    sharp pain, dull ache, ouch, torture, uncomfortable, arthralgia, hurts like hell, broken glass,
    shards of glass, walking on glass, achey]
- id: swelling
  role: detail
  synonyms:
    [swollen, puffy, inflamed, inflammation, puffed, ballooned, puffed up, swelled up, effusion,
    engorged, distended, like a balloon, synovitis, water on the knee]
- id: redness
  role: detail
  synonyms:
    [purple, discolored, reddish, reddened, scarlet, discoloured, purplish, erythema, bright red,
    crimson]
- id: stiff
  role: detail
  synonyms:
    [cant bend, cant straighten, cannot bend, cant move, cant fully bend, range of motion, mobility,
    wont bend, hard to bend, stiffen, seized up, locked up, rigid, creaky, inflexible, immobile]
- id: fever
  role: other_topic
  synonyms:
    [feverish, chills, shiver, temperature, burning up, shivery, temp, febrile, pyrexia, fluey,
    flu like]
- id: rash
  role: other_topic
  broaderTerms: [skin]
  synonyms:
    [hives, welts, breaking out, broke out, blotches, red spots, itchy spots, skin spots,
    purple spots, blotchy, eruption, pimply, urticaria, wheals, petechiae, red patches, red bumps,
    red dots]
- id: itch
  role: other_topic
  broaderTerms: [skin]
  synonyms: [itchy, scratch, scratchy, pruritus]
- id: peel
  broaderTerms: [skin]
  synonyms: [flaky, flake, scaly, moulting, molting, sloughing, desquamation]
- id: skin
  role: other_topic
- id: allergy
  role: other_topic
  synonyms:
    [allergic, reaction, allergic reaction, hypersensitivity, react, sjs, stevens johnson,
    dress syndrome, ahs, anaphylaxis, anaphylactic, angioedema, allergist]
- id: stomach
  role: other_topic
  synonyms:
    [tummy, belly, gut, gastric, gi, digestive, abdominal, intestine, bowel, abdomen, gastro,
    gastrointestinal]
- id: nausea
  role: other_topic
  broaderTerms: [stomach, side-effect]
  synonyms:
    [nauseous, nauseated, queasy, vomit, throw up, threw up, feel sick, puke, make me sick,
    retching, barf, thrown up, sick to my stomach, churning]
- id: diarrhea
  role: other_topic
  broaderTerms: [stomach, side-effect]
  synonyms:
    [loose bowels, diarrhoea, the runs, loose stool, the shits, on the toilet,
    running to the toilet, running to the bathroom, on the loo, the trots, squits, watery stool,
    runny stool, runny tummy, loose motion, imodium, loperamide]
- id: indigestion
  role: other_topic
  broaderTerms: [stomach]
  synonyms:
    [heartburn, reflux, acid reflux, bloating, gas, gerd, upset stomach, stomach upset, gastritis,
    dyspepsia, flatulence, gassy, burping, belching, hiatus hernia, hiatal hernia]
- id: ulcer
  role: other_topic
  broaderTerms: [stomach]
  synonyms: [peptic, duodenal, pylori, h pylori, peptic ulcer, stomach ulcer]
- id: stool
  role: other_topic
  synonyms: [poo, poop, bowel movement, feces, bloody stool]
- id: urine
  role: other_topic
  synonyms: [pee, wee, urinary, bloody urine, peed, urinalysis, dipstick]
- id: numb
  role: other_topic
  synonyms:
    [tingle, tingly, pins and needles, neuropathy, nerve, prickly, prickling, buzzing, paresthesia,
    paraesthesia, loss of feeling, loss of sensation, buzzy]
- id: tired
  role: other_topic
  broaderTerms: [side-effect]
  synonyms:
    [fatigue, exhausted, no energy, worn out, tiredness, lethargic, wiped out, sleepy, drowsy,
    groggy, run down, sluggish, feel drained, lethargy, knackered, weary, dozy, dozing, zombie,
    dopey, sedative, yawning, malaise, listless, low energy, lack of energy, sleepier]
- id: dizzy
  role: other_topic
  broaderTerms: [side-effect]
  synonyms:
    [lightheaded, light headed, brain fog, foggy, vertigo, giddy, woozy, unsteady, faint,
    off balance, spaced out]
- id: sleep
  role: other_topic
  synonyms: [bed, asleep, insomnia, slept, awake, lie down, lying down, sleepless, sleeper, nap]
- id: bedding
  role: gout_hint
  synonyms:
    [bed sheet, bedsheet, sheet, blanket, duvet, the covers, bed cradle, quilt, bedclothes,
    bed covers, doona]
- id: damage
  role: detail
  broaderTerms: [dangerous]
  synonyms:
    [erode, erosion, deform, destroy, cripple, wreck, ruin, disabled, amputation, eat away,
    eats into, misshapen, crooked, destructive, irreversible, disfigured, gnarled, bone loss]
- id: leak
  synonyms:
    [burst, ooze, drain, pop, squeeze, rupture, weeping, coming out, split open, broke open,
    broken open, discharge, lance, draining, seep, open sore, ulcerated, pus, gunk, oozy,
    toothpaste]
- id: kidney
  role: other_topic
  synonyms:
    [renal, ckd, kidney disease, chronic kidney disease, kidney function, kidney problem,
    kidney failure, egfr, gfr, creatinine, dialysis, nephrologist, nephropathy, nephrotoxic,
    nephritis, hemodialysis, haemodialysis, kft, rft, polycystic kidney, pkd, aki, esrd,
    proteinuria, nephrotic]
- id: kidney-stone
  role: other_topic
  broaderTerms: [kidney]
  synonyms:
    [had stones, calculi, renal stone, stones, calculus, lithotripsy, oxalate, nephrolithiasis,
    urolithiasis, renal colic, flank, urologist]
- id: liver
  role: other_topic
  synonyms:
    [fatty liver, liver enzymes, hepatic, cirrhosis, lft, alt, ast, nafld, masld, sgpt, sgot, ggt,
    transaminases, bilirubin, jaundice, hepatotoxic, gilberts, liver function, liver disease,
    alkaline phosphatase]
- id: weight
  role: detail
  synonyms:
    [overweight, obese, bmi, fat, belly fat, pounds, lbs, kg, kilos, body weight, heavy set,
    body mass, body mass index, lb, kgs, waistline, chubby, beer belly, beer gut, spare tire]
- id: stone
  broaderTerms: [weight]
- id: weight-loss
  role: other_topic
  broaderTerms: [weight]
  synonyms:
    [lose weight, lost weight, slim down, weightloss, drop weight, lose some weight, dieting,
    shed weight, lose a stone, lose 2 stone, lose two stone, lose belly fat, lose fat, burn fat,
    slimming, loosing weight, loose weight, lose my weight, reduce weight, reduce my weight,
    weight reduction, lost a lot of weight, lost some weight, lose pounds, shed pounds,
    weight watchers, slimming world, calorie deficit, noom, crash diet]
- id: weight-gain
  broaderTerms: [weight, side-effect]
  synonyms: [gain weight, put on weight, put weight on]
- id: thin
  role: other_topic
  synonyms:
    [skinny, slim, not overweight, normal weight, underweight, not fat, healthy weight, not obese,
    too fit, very fit, fit and healthy, athletic, in good shape, im lean, am lean, slender,
    slim build, scrawny]
- id: injury
  role: other_topic
  synonyms:
    [injure, stub, trauma, twist, sprain, bumped my, dropped something, rolled my, kicked, hit my,
    jammed, banged my, banging your, knocked my, a knock, knocking it, bashed, whacked,
    tripped over, stepped on, trod on, overuse]
- id: fracture
  role: other_topic
  broaderTerms: [injury]
  synonyms:
    [broken, broke my, break my, turf toe, sesamoid, sesamoiditis, bone spur, neuroma,
    stress fracture, hairline, lisfranc, metatarsalgia, mortons neuroma, hallux rigidus, hammertoe,
    hammer toe]
- id: bunion
  role: other_topic
  synonyms: [hallux valgus, bunionette, tailors bunion]
- id: arthritis
  role: other_topic
  synonyms: [arthritic, arthropathy, polyarthritis]
- id: infection
  role: other_topic
  synonyms: [septic, septic arthritis, sepsis, bacteria, bacterial, abscess, osteomyelitis, staph]
- id: artificial-joint
  role: other_topic
  synonyms:
    [knee replacement, hip replacement, joint replacement, prosthetic, implant, replaced hip,
    replaced knee, artificial knee, artificial hip, prosthesis, tkr, titanium, new knee, new hip,
    metal knee, metal hip, arthroplasty, shoulder replacement]
- id: woman
  role: detail
  synonyms: [women, female, lady, girl]
- id: man
  role: detail
  synonyms: [men, male, guys, gender, bloke, gents, gentleman]
- id: young
  role: detail
  broaderTerms: [age]
  synonyms:
    [younger, twenties, thirties, teenager, teen, 20 s, 30 s, early onset, im only, too young,
    youth, early age, young age, im 18, im 19, im 21, im 22, im 23, im 24, im 25, im 26, im 27,
    im 28, im 29, i am only, under 30, under 40, youngster, youngest, juvenile, adolescent,
    young adult, college student]
- id: age
  role: detail
  synonyms:
    [older, elderly, old person, old people, old man, old age, senior, older people, over 65,
    over 70, in my seventies, in my eighties, geriatric, retiree]
- id: child
  role: other_topic
  synonyms: [children, kid, toddler, baby]
- id: relative
  role: detail
  synonyms:
    [dad, father, mom, mum, mother, parent, brother, sister, grandfather, grandpa, grandad, grandma,
    uncle, family, son, daughter, grandson, granddaughter, grandchild, grandchildren, grandkid,
    granny, grandmother, granddad, aunt, cousin, sibling, nephew, niece, gran, nana, stepdad,
    stepmom, stepfather, stepmother, grandparent, daddy, mommy, mummy, papa, auntie, father in law,
    mother in law, brother in law]
- id: partner
  role: detail
  synonyms:
    [husband, wife, spouse, boyfriend, girlfriend, hubby, fiance, fiancee, other half, missus,
    significant other]
- id: heart
  role: other_topic
  synonyms:
    [cardiac, cardiovascular, heart disease, heart attack, heart failure, heart problem,
    heart condition, stent, coronary, afib, atrial fibrillation, angina, chf, cardiologist, artery,
    angioplasty, cardiomyopathy, arrhythmia, heart bypass, triple bypass, heart valve,
    myocardial infarction, cvd, ticker, heart surgery, heart trouble]
- id: stroke
  role: other_topic
- id: blood-pressure
  role: other_topic
  synonyms: [high blood pressure, bp, high bp, hypertension, hbp, hypertensive]
- id: diabetes
  role: other_topic
  synonyms:
    [blood sugar, glucose, type 2, prediabetes, insulin resistance, a1c, t2d, hba1c, my sugars]
- id: cholesterol
  role: other_topic
  synonyms: [triglycerides, lipids, ldl]
- id: blood-clot
  role: other_topic
  synonyms:
    [clot, dvt, thrombosis, deep vein thrombosis, embolism, pulmonary embolism, thromboembolism,
    factor v leiden, phlebitis, venous]
- id: rheumatoid
  role: other_topic
  broaderTerms: [arthritis]
  synonyms:
    [rheumatoid arthritis, ra, osteoarthritis, oa, osteo, psoriatic, psoriatic arthritis,
    wear and tear, rheumatism, seronegative, palindromic, degenerative, heberdens, bouchards,
    reactive arthritis]
- id: sleep-apnea
  role: other_topic
  synonyms:
    [apnea, apnoea, sleep apnoea, snore, cpap, osa, bipap, ahi, obstructive sleep apnea,
    sleep study]
- id: menopause
  role: other_topic
  synonyms:
    [perimenopause, postmenopausal, hrt, estrogen, oestrogen, hormone, premenopausal, hysterectomy,
    estradiol, oestradiol, premarin, hormone replacement]
- id: pregnancy
  role: other_topic
  synonyms:
    [pregnant, conceive, trying for a baby, fertility, ivf, planning a baby, ttc, family planning,
    have a baby, having a baby, start a family, trying for a child, trimester, unborn,
    birth defects, childbirth, postpartum, fetus, foetus, infertile, morning sickness]
- id: breastfeeding
  role: other_topic
  synonyms:
    [breastfeed, breast feeding, breast milk, lactation, nursing my baby, breastfed, newborn]
- id: transplant
  role: other_topic
  synonyms: [anti rejection, graft, organ recipient]
- id: illness
  role: other_topic
  synonyms:
    [flu, covid, virus, viral, a cold, stomach bug, being sick, being ill, getting sick, pneumonia,
    influenza, coronavirus, food poisoning, common cold, head cold, chest infection,
    viral infection, am ill, been ill, get ill, was ill, unwell, norovirus, gastroenteritis,
    tummy bug, rsv, under the weather]
- id: mood
  role: other_topic
  synonyms:
    [depressed, anxious, anxiety, mental health, fed up, frustrated, cope, getting me down,
    feel down, feel low, miserable, hopeless, sad, overwhelmed, lonely, discouraged, mentally,
    emotionally, demoralised, demoralized, gloom, grumpy, helpless, misery, despair, psychological,
    counselling, despondent, disheartened]
- id: hair-loss
  role: other_topic
  broaderTerms: [side-effect]
  synonyms: [hair, bald, alopecia]
- id: libido
  role: other_topic
  broaderTerms: [side-effect]
  synonyms:
    [erectile dysfunction, erectile, sex drive, impotence, ed, erection, sex, sexual, testosterone]
- id: headache
  role: other_topic
  broaderTerms: [side-effect]
  synonyms: [migraine]
- id: cough
  role: other_topic
- id: shingles
  role: other_topic
- id: cramp
  role: other_topic
  broaderTerms: [side-effect]
  synonyms: [muscle pain, muscle ache, myalgia, spasm]
- id: sweat
  role: other_topic
  broaderTerms: [side-effect]
  synonyms: [night sweats, sweaty]
- id: other-symptom
  role: other_topic
  broaderTerms: [side-effect]
  synonyms:
    [dry mouth, metallic taste, blurry vision, blurred vision, memory loss, palpitations,
    ringing ears, thirst, thirsty, nightmares, vivid dreams, water retention, fluid retention,
    edema, twitch, muscle twitch, tremor, dry eyes, dry skin, bad breath, body odor, body odour,
    smell, eyesight, vision, loss of appetite, loss of taste, hot flashes, hot flushes,
    frequent urination, irritability, mood swings, tinnitus, halitosis, blurry, double vision,
    floaters, watery eyes, bloodshot, runny nose, stuffy nose, blocked nose, sneezing, hoarse,
    hiccups, drooling, bitter taste, strange taste, bad taste, loss of smell, ringing in my ears,
    ears ringing, memory problems, poor concentration, jittery, jitters, shaky, restlessness,
    agitation, hallucinations, racing heart, heart racing, irregular heartbeat, flushed face,
    facial flushing, brittle nails, canker sore, bleeding gums, increased appetite, poor appetite,
    ravenous, cravings, swollen glands, lymph nodes, sensitivity to light, sun sensitivity,
    photosensitivity, dark circles, oily skin, weird dreams, bad dreams, moon face, gynecomastia,
    cold hands, clammy, pallor, nocturia]
- id: smoking
  role: other_topic
  synonyms:
    [cigarette, nicotine, vape, tobacco, cigar, smoker, hookah, shisha, snus, zyn, chewing tobacco,
    juul, bidi, gutka, betel nut, smoke, smokes]
- id: asthma
  role: other_topic
  synonyms: [asthmatic]
- id: unrelated-condition
  role: other_topic
  synonyms:
    [asthma attack, anxiety attack, migraine attack, ra flare, arthritis flare, rheumatoid flare,
    rheumatoid arthritis flare, polymyalgia, psa, tsh, ferritin, pericarditis, mediterranean fever,
    callus, verruca, nosebleed, lupus, psoriasis, eczema, acne, rosacea, dermatitis, crohns,
    colitis, ibs, ibd, celiac, coeliac, diverticulitis, fibromyalgia, sciatica, osteoporosis,
    scoliosis, spondylitis, carpal tunnel, tennis elbow, frozen shoulder, rotator cuff, acl,
    meniscus, shin splints, cancer, tumor, chemo, chemotherapy, leukemia, lymphoma, melanoma,
    breast, thyroid, hypothyroidism, goiter, anemia, dementia, alzheimers, parkinsons, epilepsy,
    sclerosis, adhd, autism, bipolar, schizophrenia, ptsd, copd, bronchitis, sinus, strep,
    tonsillitis, hay fever, herpes, cold sore, measles, chickenpox, chicken pox, malaria, lyme, hiv,
    std, hepatitis, uti, bladder, prostate, gallstones, gallbladder, pancreatitis, appendicitis,
    hernia, hemorrhoids, cataract, glaucoma, conjunctivitis, pink eye, toothache, tooth, teeth,
    wart, mole, dandruff, athletes foot, fungus, fungal, ingrown, toenail, sunburn, concussion,
    varicose, endometriosis, pcos, menstrual, period pain, period cramps, yeast infection,
    ear infection, earache, colonoscopy, mammogram, pulse, ovulation, ovary, uterus, cervix, vagina,
    vaginal, penis, testicle, scrotum, nipple, armpit, rectal, anal, lung, phlegm, mucus, tonsil,
    sinusitis, congestion, thrush, sti, hpv, chlamydia, syphilis, scabies, lice, ringworm, pimple,
    stretch marks, eyebrow, scalp, stye, dental, gum disease, seizure, aneurysm, tuberculosis,
    typhoid, dengue, sjogrens, sarcoidosis, hematuria, stenosis, herniated, miscarriage, abortion,
    pacemaker, hearing loss, parathyroid, thalassemia, hemochromatosis, haemochromatosis, my period,
    ganglion, ms flare, rhinitis, heavy periods, irregular periods, have piles, hashimotos,
    graves disease, hyperthyroidism, underactive thyroid, overactive thyroid, addisons, cushings,
    acromegaly, ankylosing, ankylosing spondylitis, spondylosis, scleroderma, vasculitis, myositis,
    behcets, ehlers danlos, hypermobility, marfan, osteopenia, pagets, rickets, dupuytrens,
    trigger finger, de quervains, bakers cyst, slipped disc, bulging disc, whiplash, flat feet,
    myasthenia, multiple sclerosis, muscular dystrophy, motor neurone, huntingtons, cerebral palsy,
    bells palsy, neuralgia, narcolepsy, restless legs, menieres, meningitis, encephalitis,
    chronic fatigue syndrome, long covid, ocd, anorexia, bulimia, dyslexia, tourettes, psychosis,
    emphysema, bronchiectasis, cystic fibrosis, pulmonary fibrosis, pleurisy, laryngitis,
    pharyngitis, whooping cough, croup, nasal polyps, deviated septum, diverticulosis,
    gastroparesis, barretts, esophagitis, sibo, leaky gut, candida, fistula, anal fissure,
    haemorrhoids, cystitis, bph, incontinence, hydrocele, varicocele, epididymitis, fibroids,
    mastitis, vaginosis, gonorrhea, gonorrhoea, mumps, rubella, polio, rabies, tetanus, cholera,
    ebola, zika, chikungunya, mpox, mononucleosis, glandular fever, epstein barr, leprosy, tapeworm,
    parasites, giardia, salmonella, e coli, c diff, impetigo, folliculitis, hidradenitis, vitiligo,
    keratosis, lichen planus, melasma, keloid, lipoma, skin tag, cellulite, lymphedema, lipedema,
    myeloma, sarcoma, carcinoma, polycythemia, hemophilia, haemophilia, sickle cell, g6pd, anaemia,
    anemic, anaemic, leukaemia, tumour, amyloidosis, porphyria, wilsons disease, down syndrome,
    macular degeneration, retinopathy, uveitis, iritis, blepharitis, astigmatism, myopia,
    gingivitis, periodontitis, root canal, wisdom tooth, tooth decay, bruxism, dentist, frostbite,
    heatstroke, motion sickness, hypoglycemia, hyperhidrosis, paronychia, fingernail, hangnail,
    costochondritis, preeclampsia, vasectomy]
- id: unrelated-subject
  role: other_topic
  synonyms:
    [solar flare, lens flare, flare gun, labrador, spaniel, dog, cat, puppy, kitten, pet, horse,
    parrot, hamster, vet, goldfish, near me, goes with, panic attack, heart rate, healing crystals,
    crystal healing, how do you make, a corn]
- id: hot-joint
  role: gout_hint
  broaderTerms: [joint, swelling]
  synonyms:
    [joint is hot, hot knee, knee is hot, hot toe, toe is hot, hot ankle, ankle is hot, foot is hot,
    elbow is hot, wrist is hot, hot and swollen, swollen and hot, hot swollen, red hot swollen]
- id: blood-count
  role: other_topic
  synonyms:
    [white blood cell, white cell, wbc, platelet, hemoglobin, haemoglobin, cbc,
    white blood cell count, neutrophils, neutropenia, leukopenia, bone marrow, thrombocytopenia,
    eosinophils, lymphocytes, fbc]
- id: organ
  role: detail
  synonyms: [internal organs]
- id: bruise
  role: other_topic
- id: eye
  role: other_topic
- id: leg
  role: detail
  synonyms: [shin, thigh, lower leg, limb, quadriceps, tibia, fibula, femur]
- id: plantar-fasciitis
  role: other_topic
  broaderTerms: [ankle]
  synonyms: [fasciitis, heel spur, plantar fascia, pf]
- id: constipation
  role: other_topic
  broaderTerms: [stomach, side-effect]
- id: male-fertility
  role: other_topic
  broaderTerms: [man, pregnancy]
  synonyms: [sperm, sperm count, semen, father a child, low sperm]
- id: chest
  role: other_topic
  synonyms: [chest pain, chest tightness, tight chest, chest pressure]
- id: breathing
  role: other_topic
  synonyms: [breathless, short of breath, wheeze, wheezy, trouble breathing, out of breath]
- id: calf
  role: other_topic
  broaderTerms: [leg]
  synonyms: [calves]
- id: face
  role: other_topic
  synonyms: [lips, tongue, throat, cheek, eyelid, mouth]
- id: ear
  role: other_topic
  synonyms: [earlobe, helix]
- id: muscle
  role: other_topic
  synonyms: [muscular, myopathy, rhabdo, rhabdomyolysis, ck, cpk, creatine kinase]
- id: weakness
  role: other_topic
  synonyms: [weaker, weaken, frail]
- id: bone
  role: detail
  synonyms: [bony, cartilage]
- id: bleeding
  role: other_topic
  synonyms: [bled, hemorrhage, haemorrhage, tarry]
- id: blister
  role: other_topic
  broaderTerms: [rash]
  synonyms: [necrolysis]
- id: cellulitis
  role: other_topic
  broaderTerms: [infection, skin]
  synonyms: [erysipelas, skin infection, red streak, mrsa]
- id: stroke-sign
  role: other_topic
  broaderTerms: [stroke]
  synonyms: [slurred, slurred speech, drooping, paralysis, paralyzed, paralysed, tia, mini stroke]
- id: circulation
  role: other_topic
  synonyms:
    [poor circulation, blood flow, peripheral artery disease, peripheral vascular disease, raynauds,
    chilblains, vascular, blood vessel, atherosclerosis]
- id: blue-skin
  role: other_topic
  synonyms: [bluish, dusky, gangrene, turning blue, turned black]
- id: metabolic-syndrome
  role: other_topic
  broaderTerms: [diabetes, weight]
  synonyms: [comorbidity]
- id: bariatric-surgery
  role: other_topic
  broaderTerms: [surgery, weight-loss]
  synonyms:
    [bariatric, gastric bypass, gastric sleeve, sleeve gastrectomy, gastrectomy, lap band,
    gastric band, roux en y, vsg, gastric balloon]
- id: urea
  role: other_topic
  synonyms: [blood urea, blood urea nitrogen, urea nitrogen]
- id: inflammation-marker
  role: other_topic
  broaderTerms: [test]
  synonyms:
    [crp, esr, sed rate, c reactive protein, inflammatory markers, rheumatoid factor, anti ccp]
