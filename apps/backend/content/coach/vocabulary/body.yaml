- id: joint
  role: detail
- id: toe
  role: detail
  broaderTerms: [foot]
  synonyms: [little toe, pinky toe, baby toe, small toe, second toe, middle toe]
- id: big-toe
  role: gout_hint
  broaderTerms: [toe]
  synonyms: [great toe, bigtoe, large toe, hallux, mtp, big toe joint]
- id: foot
  role: detail
  broaderTerms: [joint]
  synonyms: [feet]
- id: ankle
  role: detail
  broaderTerms: [foot]
  synonyms:
    [heel, midfoot, arch, instep, ball of my foot, ball of the foot, top of my foot,
    top of the foot, top of foot, sole, plantar fascia, metatarsal, forefoot, side of my foot,
    side of foot, bottom of my foot, bottom of foot, ball of foot, whole foot]
- id: knee
  role: detail
  broaderTerms: [joint]
  synonyms: [kneecap, patella, gonagra]
- id: hand
  role: detail
  broaderTerms: [joint]
  synonyms: [finger, thumb, wrist, elbow, knuckle, fingertip, palm, pinky, index finger, forearm]
- id: hip
  role: other_topic
  broaderTerms: [joint]
  synonyms:
    [shoulder, spine, spinal, neck, jaw, my back, your back, the back, lower back, back pain, rib,
    tmj, collarbone, sacroiliac, tailbone, vertebrae, backache, upper back, bad back, back ache]
- id: tendon
  role: other_topic
  synonyms: [achilles, bursa, bursitis, tendinitis, soft tissue, ligament]
- id: pain
  role: detail
  synonyms:
    [hurt, ache, achy, sore, agony, agonizing, throb, tender, killing me, excruciating, unbearable,
    discomfort, grumbling, on fire, burning pain, stabbing, hurting, sensitive, aches and pains]
- id: swelling
  role: detail
  synonyms: [swollen, puffy, inflamed, inflammation, puffed]
- id: redness
  role: detail
  synonyms: [purple, discolored]
- id: stiff
  role: detail
  synonyms:
    [cant bend, cant straighten, cannot bend, cant move, cant fully bend, range of motion, mobility,
    wont bend, hard to bend]
- id: fever
  role: other_topic
  synonyms: [feverish, chills, shiver, temperature, burning up]
- id: rash
  role: other_topic
  broaderTerms: [skin]
  synonyms: [hives, spots, welts, breaking out, broke out, blotches]
- id: itch
  role: other_topic
  broaderTerms: [skin]
  synonyms: [itchy]
- id: peel
  broaderTerms: [skin]
  synonyms: [flaky, flake]
- id: skin
  role: other_topic
- id: allergy
  role: other_topic
  synonyms:
    [allergic, reaction, allergic reaction, hypersensitivity, react, sjs, stevens johnson,
    dress syndrome, ahs]
- id: stomach
  role: other_topic
  synonyms: [tummy, belly, gut, gastric, gi, digestive, abdominal]
- id: nausea
  role: other_topic
  broaderTerms: [stomach, side-effect]
  synonyms: [nauseous, nauseated, queasy, vomit, throw up, threw up, feel sick, puke, make me sick]
- id: diarrhea
  role: other_topic
  broaderTerms: [stomach, side-effect]
  synonyms: [loose bowels, diarrhoea, the runs, loose stool, the shits, toilet, bathroom]
- id: indigestion
  role: other_topic
  broaderTerms: [stomach]
  synonyms:
    [heartburn, reflux, acid reflux, bloating, gas, gerd, upset stomach, stomach upset,
    constipation, gastritis]
- id: ulcer
  role: other_topic
  broaderTerms: [stomach]
- id: stool
  role: other_topic
  synonyms: [poo, poop, bowel movement, feces]
- id: urine
  role: other_topic
  synonyms: [pee, wee, urinary]
- id: numb
  role: other_topic
  synonyms: [tingle, tingly, pins and needles, neuropathy, nerve, prickly, prickling, buzzing]
- id: tired
  role: other_topic
  broaderTerms: [side-effect]
  synonyms:
    [fatigue, exhausted, no energy, worn out, tiredness, lethargic, wiped out, sleepy, drowsy,
    groggy, run down, sluggish]
- id: dizzy
  role: other_topic
  broaderTerms: [side-effect]
  synonyms: [lightheaded, light headed, brain fog, foggy, vertigo]
- id: sleep
  role: other_topic
  synonyms: [bed, asleep, insomnia, slept, awake, lie down, lying down]
- id: bedding
  role: gout_hint
  synonyms: [bed sheet, bedsheet, sheet, blanket, duvet, the covers]
- id: damage
  role: detail
  broaderTerms: [dangerous]
  synonyms:
    [erode, erosion, deform, destroy, cripple, wreck, ruin, disabled, amputation, eat away,
    eats into]
- id: leak
  synonyms:
    [burst, ooze, drain, pop, squeeze, rupture, weeping, coming out, split open, broke open,
    broken open, discharge, lance, draining, seep, open sore, ulcerated]
- id: kidney
  role: other_topic
  synonyms:
    [renal, ckd, kidney disease, chronic kidney disease, kidney function, kidney problem,
    kidney failure, egfr, gfr, creatinine, dialysis, nephrologist]
- id: kidney-stone
  role: other_topic
  broaderTerms: [kidney]
  synonyms: [had stones, calculi, renal stone, stones]
- id: liver
  role: other_topic
  synonyms: [fatty liver, liver enzymes, hepatic, cirrhosis, lft, alt, ast]
- id: weight
  role: detail
  synonyms: [overweight, obese, bmi, fat, belly fat, pounds, lbs, kg, kilos, body weight, heavy set]
- id: stone
  broaderTerms: [weight]
- id: weight-loss
  role: other_topic
  broaderTerms: [weight]
  synonyms:
    [lose weight, lost weight, slim down, weightloss, drop weight, lose some weight, dieting,
    shed weight, lose a stone, lose 2 stone, lose two stone, lose belly fat, lose fat, burn fat,
    slimming, loosing weight, loose weight, lose my weight, reduce weight, reduce my weight,
    weight reduction, lost a lot of weight, lost some weight, lose pounds, shed pounds]
- id: weight-gain
  broaderTerms: [weight, side-effect]
  synonyms: [gain weight, put on weight, put weight on]
- id: thin
  role: other_topic
  synonyms:
    [skinny, slim, not overweight, normal weight, underweight, lean, not fat, healthy weight,
    not obese, too fit, very fit, fit and healthy, athletic, in good shape]
- id: injury
  role: other_topic
  synonyms:
    [injure, stub, knock, trauma, twist, sprain, bumped my, dropped something, rolled my, kicked,
    hit my, jammed, banged my, banging your]
- id: fracture
  role: other_topic
  broaderTerms: [injury]
  synonyms:
    [broken, broke my, break my, turf toe, plantar fasciitis, sesamoid, sesamoiditis, heel spur,
    bone spur, neuroma, stress fracture]
- id: bunion
  role: other_topic
  synonyms: [hallux valgus]
- id: arthritis
  role: other_topic
  synonyms: [arthritic]
- id: infection
  role: other_topic
  synonyms: [septic, septic arthritis, sepsis]
- id: artificial-joint
  role: other_topic
  synonyms:
    [knee replacement, hip replacement, joint replacement, prosthetic, implant, replaced hip,
    replaced knee, artificial knee, artificial hip]
- id: woman
  role: detail
  synonyms: [women, female, lady, girl]
- id: man
  role: detail
  synonyms: [men, male, guys, gender, bloke]
- id: young
  role: detail
  broaderTerms: [age]
  synonyms:
    [younger, twenties, thirties, teenager, teen, 20 s, 30 s, early onset, im only, too young,
    youth, early age, young age, im 18, im 19, im 21, im 22, im 23, im 24, im 25, im 26, im 27,
    im 28, im 29, i am only, under 30, under 40]
- id: age
  role: detail
  synonyms:
    [older, elderly, old person, old people, old man, old age, senior, older people, over 65,
    over 70]
- id: child
  role: other_topic
  synonyms: [children, kid, toddler, baby]
- id: relative
  role: detail
  synonyms:
    [dad, father, mom, mum, mother, parent, brother, sister, grandfather, grandpa, grandad, grandma,
    uncle, family, son, daughter, grandson, granddaughter, grandchild, grandchildren, grandkid,
    granny, grandmother, granddad, aunt, cousin, sibling]
- id: partner
  role: detail
  synonyms: [husband, wife, spouse, boyfriend, girlfriend, hubby]
- id: heart
  role: other_topic
  synonyms:
    [cardiac, cardiovascular, heart disease, heart attack, heart failure, heart problem,
    heart condition, stent, coronary, afib, atrial fibrillation, angina, chf, cardiologist, artery]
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
  synonyms: [clot, dvt, thrombosis, deep vein thrombosis]
- id: rheumatoid
  role: other_topic
  broaderTerms: [arthritis]
  synonyms:
    [rheumatoid arthritis, ra, osteoarthritis, oa, osteo, psoriatic, psoriatic arthritis,
    wear and tear, rheumatism]
- id: sleep-apnea
  role: other_topic
  synonyms: [apnea, apnoea, sleep apnoea, snore, cpap, osa]
- id: menopause
  role: other_topic
  synonyms: [perimenopause, postmenopausal, hrt, estrogen, oestrogen, hormone]
- id: pregnancy
  role: other_topic
  synonyms:
    [pregnant, conceive, trying for a baby, fertility, ivf, planning a baby, ttc, family planning,
    have a baby, having a baby, start a family, trying for a child]
- id: breastfeeding
  role: other_topic
  synonyms: [breastfeed, breast feeding, breast milk, lactation, nursing my baby]
- id: transplant
  role: other_topic
  synonyms: [anti rejection, tacrolimus]
- id: illness
  role: other_topic
  synonyms:
    [flu, covid, virus, viral, a cold, stomach bug, being sick, being ill, getting sick, pneumonia,
    influenza, coronavirus, food poisoning, common cold, head cold, chest infection,
    viral infection, am ill, been ill, get ill, was ill]
- id: mood
  role: other_topic
  synonyms:
    [depressed, anxious, anxiety, mental health, fed up, frustrated, cope, getting me down,
    feel down, feel low, miserable, hopeless, sad, overwhelmed, lonely, discouraged, mentally,
    emotionally]
- id: hair-loss
  role: other_topic
  broaderTerms: [side-effect]
  synonyms: [hair, bald, alopecia]
- id: libido
  role: other_topic
  broaderTerms: [side-effect]
  synonyms:
    [erectile dysfunction, erectile, sex drive, impotence, ed, erection, sex, sexual, testosterone,
    sperm, sperm count, semen]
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
    frequent urination, irritability, mood swings, tinnitus, halitosis]
- id: smoking
  role: other_topic
  synonyms: [cigarette, nicotine, vape, tobacco, cigar]
- id: asthma
  role: other_topic
  synonyms: [asthmatic]
- id: unrelated-condition
  role: other_topic
  synonyms:
    [asthma attack, anxiety attack, migraine attack, ra flare, arthritis flare, rheumatoid flare,
    rheumatoid arthritis flare, polymyalgia, piles, psa, tsh, ferritin, pericarditis,
    mediterranean fever, callus, verruca, nosebleed, lupus, psoriasis, eczema, acne, rosacea,
    dermatitis, crohns, colitis, ibs, ibd, celiac, coeliac, diverticulitis, fibromyalgia, sciatica,
    osteoporosis, scoliosis, spondylitis, carpal tunnel, tennis elbow, frozen shoulder,
    rotator cuff, acl, meniscus, shin splints, cancer, tumor, chemo, chemotherapy, leukemia,
    lymphoma, melanoma, breast, thyroid, hypothyroidism, goiter, anemia, dementia, alzheimers,
    parkinsons, epilepsy, sclerosis, adhd, autism, bipolar, schizophrenia, ptsd, panic, copd,
    bronchitis, sinus, strep, tonsillitis, hay fever, herpes, cold sore, measles, chickenpox,
    chicken pox, malaria, lyme, hiv, std, hepatitis, uti, bladder, prostate, gallstones,
    gallbladder, pancreatitis, appendicitis, hernia, hemorrhoids, cataract, glaucoma,
    conjunctivitis, pink eye, toothache, tooth, teeth, wart, mole, dandruff, athletes foot, fungus,
    fungal, ingrown, toenail, sunburn, concussion, varicose, endometriosis, pcos, menstrual,
    period pain, period cramps, lactose, yeast infection, ear infection, earache, colonoscopy,
    mammogram, pulse, ovulation, ovary, uterus, cervix, vagina, vaginal, penis, testicle, scrotum,
    nipple, armpit, rectal, anal, lung, phlegm, mucus, tonsil, sinusitis, congestion, thrush, sti,
    hpv, chlamydia, syphilis, scabies, lice, ringworm, pimple, stretch marks, eyebrow, scalp, stye,
    dental, gum disease, seizure, aneurysm, tuberculosis, typhoid, dengue, sjogrens, sarcoidosis,
    hematuria, stenosis, herniated, miscarriage, abortion, pacemaker, hearing loss, parathyroid,
    thalassemia, hemochromatosis, haemochromatosis, my period, periods, ganglion, ms flare,
    rhinitis]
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
    white blood cell count]
- id: organ
  role: detail
  synonyms: [internal organs]
- id: bruise
  role: other_topic
- id: eye
  role: other_topic
- id: leg
  role: detail
  synonyms: [shin, thigh]
