- id: gout-and-heart
  question: Does gout affect my heart?
  answer: >-
    Gout and heart disease often go together, though that doesn’t prove that one causes the other.
    One large study also linked a recent flare to a higher chance of heart attack or stroke, for
    about four months. European guidelines say that everyone with gout should have heart checks,
    including blood pressure and cholesterol. Call your local emergency number for chest pain,
    trouble breathing, sudden weakness on one side, or trouble speaking.
  lessonId: your-heart-and-kidneys
  keywords:
    - heart
    - heart disease
    - cardiovascular
    - stroke
    - heart attack
  phrasings:
    - is gout linked to heart disease
    - can gout cause a heart attack or stroke
    - cardiovascular risk with gout
    - is high uric acid bad for the heart
    - gout and heart failure
    - does a flare raise stroke risk
    - does gout increase the risk of heart disease
    - is a stroke or heart attack more likely after a flare
    - should I be worried about my heart with gout
    - gout and cardiovascular risk
    - does high uric acid cause heart disease
    - are heart attacks more common with gout
    - can urate build up in arteries
    - is gout bad for the heart
    - does gout raise the risk of stroke or heart attack
    - uric acid and heart health
    - gout and heart disease
    - uric acid heart attack risk
    - gout stroke risk
    - gout cardiovascular link
    - is gout bad for your heart
    - gout and atrial fibrillation
    - Does having gout make a heart attack more likely?
    - Can urate crystals build up in the arteries?
    - Is the risk to my heart higher just after a flare?
    - Should I see a cardiologist because I have gout?
    - Is high uric acid connected with blocked arteries?
    - Can uric acid problem affect the heart?
    - Just wondering why gout and heart trouble go together
    - Does gout lead to heart failure?
    - How can I protect my heart as a gout sufferer?
    - Is gout an early warning of cardiovascular disease?
    - Do people with gout die of heart problems more often?
    - Will controlling gout lower my chance of a stroke?
    - Dad had gout and died of a coronary at 62. Am I heading the same way?
    - Saw a news story linking flares to strokes. How worried should I be?
    - I'm 56 with three attacks a year. Is the inflammation harming my heart?
    - Husband has angina and now gout. Are the two related?
    - Had a stent last year. Does gout add to my cardiac risk?
    - Can gout cause an irregular heartbeat?
    - can gout lead to stroke
    - afib and gout
    - uric acid cardiovascular risk
    - heart failure and gout connection
    - gout effects on heart
    - Does having gout raise my chance of heart attack?
    - Can gout crystals get into the heart? Is my heart at risk?
    - Is uric acid bad for the heart?
    - Can gout cause blocked arteries or stroke?
    - Dad has atrial fibrillation and gout. Does gout harm the heart?
    - Should a gout patient get a cardiac checkup?
    - Is there more risk of stroke after gout attacks?
    - Are heart disease and gout linked?
    - Does gout raise my cardiovascular risk?
    - Read that attacks raise your heart attack risk, true?
    - Is it bad for the arteries and ticker too?
    - Should I see a cardiologist because of my gout?
    - Does gout raise stroke risk?
    - Is there any truth to the idea that gout is your body's warning about your heart?
    - Is gout a cardiovascular risk?
    - AFib and gout, is there a heart connection?
    - is it bad for my heart
    - does this put my heart at risk
    - should I get my heart checked because of it
- id: gout-and-kidneys
  question: How are gout and kidney disease connected?
  answer: >-
    Uric acid leaves the body in urine, and kidney disease is a known risk factor for gout. In a US
    survey, 71 of every 100 adults with gout had at least mildly reduced kidney function. Having
    gout doesn’t mean that your kidneys are failing, but European guidelines say that everyone with
    it should have them checked. The result also helps your doctor choose medicines that are safe
    for you. Kidney disease doesn’t rule out lowering uric acid, and US guidance prefers allopurinol
    even then, starting at a lower dose.
  lessonId: your-heart-and-kidneys
  keywords:
    - kidneys
    - kidney disease
    - ckd
    - renal
    - kidney damage
  phrasings:
    - can gout damage my kidneys
    - does gout mean my kidneys are failing
    - ckd and gout
    - is high uric acid bad for kidneys
    - should I get my renal function checked
    - does kidney disease cause gout
    - does gout harm the kidneys
    - high creatinine and high uric acid
    - can high uric acid cause kidney failure
    - can gout cause kidney disease
    - should I be worried about my kidneys with gout
    - are kidney disease and gout linked
    - do uric acid crystals harm the kidneys
    - can gout harm the kidneys
    - does gout mean my kidneys are bad
    - high uric acid and creatinine
    - is poor kidney function causing my gout
    - does gout affect the kidneys
    - link between gout and renal disease
    - should I worry about my kidneys with gout
    - can you have gout with healthy kidneys
    - does having gout mean something is wrong with my kidneys
    - could a kidney problem be behind my gout
    - gout and kidney disease
    - does gout damage kidneys
    - uric acid kidney function
    - gout kidney failure
    - CKD and gout link
    - urate nephropathy
    - high uric acid high creatinine
    - is gout a kidney problem
    - gout renal risk
    - kidney checks for gout
    - can bad kidneys cause gout
    - Does having gout mean my kidneys aren't working properly?
    - Can years of high uric acid harm the kidneys?
    - Which comes first, the gout or the kidney trouble?
    - Am I still at risk of kidney damage if my gout is well controlled?
    - Should my kidney function be tested regularly because I have gout?
    - How closely are gout and renal problems tied together?
    - Could I end up on dialysis from gout?
    - Do crystals deposit in the kidneys as well as in joints?
    - If I underexcrete uric acid, is there something wrong with my kidneys?
    - Will lowering urate help preserve my kidney function?
    - Does uric acid affect kidney?
    - Just wondering how many gout sufferers get kidney disease
    - Is gout an early sign of failing kidneys?
    - How can I protect my kidneys when I have gout?
    - Why do people with CKD get so much gout?
    - What role do the kidneys play in gout?
    - Has anyone seen their GFR decline because of gout?
    - Are my attacks a hint that my kidneys are slowing down?
    - Do I need a kidney ultrasound or other checks since I have gout?
    - Is kidney damage from uric acid reversible?
    - Should I be worried about my kidneys?
    - Are future kidney problems more likely even with my level kept under 6?
    - Does each flare take a toll on the kidneys?
    - Is protein in the urine related to gout?
    - eGFR came back at 58 and I've had gout ten years. Did one cause the other?
    - Creatinine is 1.5 and uric acid 8.9. Are these connected?
    - I'm slim and eat well, so it must be my kidneys. Do they need watching?
    - Mum has stage 3 CKD and has just had her first attack. Is that why?
    - Newly diagnosed at 41. Frightened that it means kidney disease.
    - Husband ignored his gout for years. Could his kidneys have suffered?
    - My uncle had gout and later kidney failure. Is that the usual path?
    - Nephrologist asked whether I get gout. What's the connection?
    - Born with one kidney. Does that make gout more likely?
    - Level has been at target for three years. Are my kidneys safe now?
    - relationship between hyperuricemia and renal function
    - Can gout ruin your kidneys?
    - can gout damage kidneys
    - is gout a sign of kidney failure
    - uric acid and creatinine both high
    - gout effects on renal function
    - do bad kidneys cause gout
    - does high uric acid hurt kidneys
    - does gout lead to dialysis
    - Creatinine 1.6 and uric acid 9.1. Are these two connected?
    - Will gout spoil my kidneys?
    - eGFR fell to 54 and I have gout, is one causing the other?
    - Is gout the cause of my high creatinine?
    - Does high uric acid mean kidney failure is starting?
    - Uric acid 8.4, creatinine 1.4, age 50. Is my kidney getting affected?
    - Why do kidney patients get gout?
    - Protein in urine and I have gout. Should I be checking my kidneys?
    - Since gout began my creatinine climbed from 90 to 130. What is the connection?
    - Can gout result in renal failure?
    - Is my gout a warning that kidneys are not filtering?
    - Relation between uric acid and creatinine?
    - I have polycystic kidneys. Is that why I got gout?
    - Urea 55, creatinine 1.9, uric acid 9.5 and gout. Is gout hurting the kidneys?
    - Should I get my kidneys tested because of gout?
    - Uric acid 6.8 and creatinine 1.3, doctor mentioned kidneys. How does gout involve them?
    - Can gout affect kidney function?
    - Will uric acid affect my kidney in future?
    - Scan shows small kidneys and I've had gout for 20 years. Connected?
    - Does having gout mean my kidneys are going?
    - eGFR 68 and high urate, which caused which?
    - Why do gout patients need kidney checks?
    - Should I be worried about my kidneys now?
    - My eGFR is 68, is the gout doing that?
    - Does chronic kidney disease bring on gout?
    - Creatinine is creeping up. Is urate harming my kidneys?
    - Which comes first, CKD or gout?
    - Should I be asking for kidney tests now I've been diagnosed?
    - Can years of gout lead to dialysis?
    - Is gout really a kidney problem?
    - Is gout hard on the kidneys long term?
    - does it harm the kidneys
    - does having this mean my kidneys are bad
    - what do kidneys have to do with it
- id: gout-and-kidney-stones
  question: Is gout linked to kidney stones?
  answer: >-
    Yes. In a US survey, 24 of every 100 adults with gout had had kidney stones. Get medical care
    right away for severe pain in your back or side that won’t ease, or blood in your urine. The
    same goes for fever with chills, vomiting, or urine that burns or looks cloudy. Tell your doctor
    about any past stones when you discuss your gout treatment. Uric acid stones can often be
    dissolved by raising fluids and making the urine less acidic, under a doctor’s care.
  lessonId: your-heart-and-kidneys
  keywords:
    - kidney stones
    - stones
    - uric acid stones
    - calculi
  phrasings:
    - can gout cause kidney stones
    - I've had stones and now gout
    - how would I know if I have a kidney stone
    - renal calculi with high uric acid
    - uric acid kidney stones
    - does high uric acid cause kidney stones
    - am I likely to get stones with gout
    - gout and kidney stones
    - uric acid stones
    - does high uric acid cause stones
    - renal calculi gout
    - urate stones prevention
    - are stones common with gout
    - Am I more likely to get kidney stones because I have gout?
    - Are kidney stones made of the same crystals as gout?
    - How many gout sufferers end up passing a stone?
    - Has anyone here had both gout and stones?
    - Does a history of stones change how my gout is treated?
    - Can uric acid form stone in kidney?
    - Just wondering whether lowering urate prevents stones too
    - Do stones mean that gout is coming next?
    - Can gout cause calcium oxalate stones as well?
    - Should I be scanned for stones since my level is high?
    - How do I avoid kidney stones with gout?
    - Is gravel in the urine linked to gout?
    - Passed a stone five years ago and now I have gout. Same cause?
    - Ultrasound found a 4 mm stone by chance. My uric acid is 8.2, related?
    - Husband has had two lithotripsies and three gout attacks. Is there a connection?
    - I'm 45 and newly diagnosed. Do I need to worry about stones?
    - Lab said my stone was uric acid. Should I tell the doctor who treats my gout?
    - Dad had both conditions. Do gout and stones go hand in hand?
    - What are my chances of a kidney stone with hyperuricemia?
    - bladder or kidney stones from gout
    - uric acid stones and gout
    - does gout give you kidney stones
    - renal calculi hyperuricemia
    - kidney stones and gout same cause
    - Ultrasound shows 5 mm renal calculus and I have gout. Same cause?
    - Can uric acid stones be dissolved without operation?
    - Does uric acid cause stones?
    - Passed two stones and now have gout. Are they related?
    - Does high uric acid form stones in kidney?
    - What type of stone do gout patients usually get?
    - I've had lithotripsy twice. Is that connected with my gouty toe?
    - Do gout and renal stones have the same root?
    - How to prevent uric acid stones when you have gout?
    - Is a person with gout likely to get urinary stones?
    - Stone analysis showed uric acid. Does it go with gout?
    - Uric acid and kidney stone relation?
    - Is gout related to my kidney stone of last year?
    - Passed a uric acid stone, is that tied to my gout?
    - Can uric acid stones be dissolved?
    - Can I be on allopurinol and still get kidney stones from gout?
    - Passed a stone last year and now this. Same problem?
    - Does gout put you at risk for stones?
    - Are we more prone to stones?
    - Are uric acid stones the same crystals as in my toe?
    - How many of you have had kidney stones as well?
    - I had a kidney stone at 25 and gout at 35. Is it all the same uric acid thing?
    - can it give you stones
- id: gout-and-blood-pressure
  question: Is gout linked to high blood pressure?
  answer: >-
    Yes, they often go together. In a US survey, 74 of every 100 adults with gout had high blood
    pressure. That doesn’t prove that one causes the other. European guidelines say that everyone
    with gout should have their blood pressure checked. If yours is high, ask before you take an
    anti-inflammatory painkiller such as ibuprofen. It is also worth having your blood pressure
    medicines reviewed.
  lessonId: your-heart-and-kidneys
  keywords:
    - high blood pressure
    - hypertension
    - bp
    - linked
  phrasings:
    - hypertension and gout
    - does uric acid raise blood pressure
    - I have high bp and gout
    - does high blood pressure cause gout
    - are gout and hypertension related
    - gout and hypertension
    - uric acid blood pressure link
    - does gout raise BP
    - high blood pressure causes gout?
    - hypertension hyperuricemia
    - Can high uric acid push up your blood pressure?
    - Why do so many gout sufferers have hypertension too?
    - Does my blood pressure have any effect on attacks?
    - Is it normal for BP to go up during a flare?
    - Will lowering urate bring my pressure down as well?
    - Is there any relation between BP and uric acid?
    - Should I be checking my blood pressure because I have gout?
    - Just wondering whether gout and high BP share a cause
    - If I control my hypertension, will the gout improve?
    - Does having both gout and high blood pressure make things riskier?
    - How common is raised blood pressure in people with gout?
    - Which came first, my hypertension or my gout?
    - Diagnosed with gout in May and high blood pressure in July. Coincidence?
    - My cuff read 155 over 95 during this attack. Can gout do that?
    - I'm 43 with a UA of 8.5 and borderline BP. Are they connected?
    - Husband has had hypertension for years, untreated. Did it lead to his gout?
    - Nurse took my blood pressure at the gout review. What's that got to do with it?
    - Do gout and blood pressure go together?
    - Has anyone's BP dropped once their uric acid was controlled?
    - Can gout give you hypertension?
    - does gout raise blood pressure
    - hypertension and uric acid link
    - can high bp cause gout
    - BP is 150/95 and uric acid 8. Do they go together?
    - Does gout make blood pressure go up?
    - Is hypertension a reason for gout or is it the other way?
    - My pressure is high ever since the uric acid problem
    - Can high uric acid be the reason for high BP at 35?
    - I have both pressure and gout at 40. Is it common to have both?
    - My BP shoots up and I have gout. Do they influence each other?
    - Is my high BP linked with the high urate?
    - My BP is high too, are they tied together?
    - Is there a connection with hypertension?
    - Did anyone's hypertension show up at the same time as the gout?
    - Does high uric acid push up blood pressure?
    - Why do gout and hypertension always seem to come as a pair?
    - does it affect blood pressure
- id: gout-and-diabetes
  question: Is gout linked to diabetes?
  answer: >-
    Yes, they often go together. In a US survey, 26 of every 100 adults with gout had diabetes. That
    doesn’t prove that one causes the other, but European guidelines say that everyone with gout
    should be checked for it. If you have diabetes, remind whoever treats your flares, because
    steroids can raise blood sugar. Agree on a flare medicine ahead of time.
  lessonId: your-heart-and-kidneys
  keywords:
    - diabetes
    - diabetic
    - blood sugar
    - prediabetes
    - insulin resistance
  phrasings:
    - I'm diabetic and have gout
    - does gout affect blood sugar
    - type 2 diabetes and uric acid
    - prediabetes insulin resistance and gout
    - does having gout mean I'll get diabetes
    - I have diabetes as well as gout, are they connected
    - does gout lead to diabetes
    - blood sugar and uric acid
    - gout and diabetes
    - uric acid and blood sugar
    - prediabetes gout link
    - type 2 and gout
    - Am I more likely to become diabetic now that I have gout?
    - Can diabetes cause gout attacks?
    - Is high uric acid tied to insulin resistance?
    - Should I have my A1c checked because of gout?
    - Is there any connection between sugar disease and uric acid?
    - Does a flare push blood glucose up?
    - How do people manage having both gout and diabetes?
    - Just wondering whether gout is a warning sign for type 2
    - Do diabetics get gout more often?
    - Will better sugar control help my gout?
    - What share of gout patients also have diabetes?
    - Are gout and diabetes caused by the same thing?
    - I'm 36, eat well and already have gout. I'm scared that diabetes will follow.
    - Fasting glucose was 112 and uric acid 8. Are they related?
    - Mum has been diabetic for twenty years and now has gout. Did one bring on the other?
    - Just told I'm prediabetic on top of the gout. Is that a common pairing?
    - I have type 1. Does that change anything about gout?
    - Diabetes runs in my family. Does my gout raise the odds further?
    - Husband has both conditions. Anything special we should know?
    - Is gout a form of diabetes?
    - Can high urate make you diabetic?
    - is gout a sign of diabetes
    - do diabetics get gout more
    - prediabetes and gout
    - insulin resistance gout link
    - Are sugar patients more prone to gout?
    - Gout and high sugar levels, why both together?
    - HbA1c became 7 after I got gout. Can gout lead to diabetes?
    - Fasting sugar is 140 and I have gout. Is one due to the other?
    - Is gout a sign of prediabetes?
    - Why did my glucose go up after I got gout? Is there a link?
    - Does diabetes make gout worse?
    - Is there a relationship between uric acid gout and blood sugar?
    - Gout patient, doctor found sugar also. Are these two diseases related?
    - A1c is creeping up along with my UA, related?
    - Prediabetic and now gout. Related?
    - Is insulin resistance connected to this?
    - A1c went up the same year I got gout. Does one cause the other?
    - Am I more likely to become diabetic now?
    - Does having type 2 make gout more likely?
    - is it tied to blood sugar
- id: gout-and-blood-clots
  question: Can a gout flare raise the risk of blood clots?
  answer: >-
    There may be a link. One small study found that clots in the veins were about twice as common in
    the 30 days after a flare. That doesn’t prove that flares cause them. One painful, warm, swollen
    calf may be a clot, so get urgent advice and don’t assume that it is gout. Call your local
    emergency number for chest pain, trouble breathing, coughing blood or fainting.
  lessonId: your-heart-and-kidneys
  keywords:
    - blood clot
    - dvt
    - thrombosis
    - calf
    - circulation
  phrasings:
    - gout and dvt
    - are blood clots more common with gout
    - thrombosis after a gout attack
    - does gout increase the chance of an embolism
    - is it gout or a blood clot
    - gout and DVT risk
    - does gout cause blood clots
    - gout thrombosis link
    - pulmonary embolism and gout
    - Are clots more likely after a gout attack?
    - Does lying around during a flare put me at risk of DVT?
    - Can high uric acid thicken the blood and make it clot?
    - Has anyone developed a clot following a flare?
    - Is there research connecting gout with venous thromboembolism?
    - How long does the clot risk stay raised after an attack?
    - Should I do anything to prevent clots while laid up with gout?
    - Just wondering whether gout inflammation affects the veins
    - Can uric acid cause clotting in legs?
    - Do gout sufferers get more embolisms?
    - Had a DVT in 2019 and now I have gout. Am I at greater risk of another?
    - Long flight next week, just after a flare. Is the chance of a clot higher?
    - Read that attacks double the risk of thrombosis. Is that true?
    - Dad has been in bed ten days with his gout. Should we worry about clots forming?
    - I carry factor V Leiden. Does gout add to my clotting risk?
    - My clot last year came a month after an attack. Were they linked?
    - can gout cause a blood clot
    - pulmonary embolism risk after flare
    - Are gout patients at risk of DVT?
    - Can gout lead to a clot in the leg?
    - Does being laid up with a flare put me at risk of DVT?
    - Are clots more common after an attack?
    - Does inflammation from gout thicken the blood or cause thrombosis?
    - can it cause clots
- id: health-checks
  question: Which other health checks do I need with gout?
  answer: >-
    European guidelines say that everyone with gout should be checked for kidney, heart and artery
    disease. The check should also cover blood pressure, cholesterol, diabetes, weight and smoking.
    These problems often come with gout, though that doesn’t prove that one causes another. Ask your
    doctor which of your checks are up to date. The results can also change which gout medicines are
    safe for you.
  lessonId: your-heart-and-kidneys
  keywords:
    - health checks
    - screening
    - cholesterol
    - related conditions
    - comorbidities
    - smoking
  phrasings:
    - what conditions go along with gout
    - gout and high cholesterol
    - what else should I be screened for
    - comorbidities of gout
    - which illnesses are linked with gout
    - smoking and gout
    - metabolic syndrome with gout
    - does gout raise my risk of other diseases
    - can high uric acid lead to other health problems
    - should I get cholesterol and blood sugar checked
    - does gout affect other organs
    - which other conditions are affected by gout
    - health screening with gout
    - gout comorbidities
    - what else to get checked with gout
    - conditions that go with gout
    - annual health check gout patient
    - gout cholesterol sugar kidney tests
    - metabolic screening gout
    - full body checkup for gout
    - Which other illnesses should I be screened for now I have gout?
    - Should my heart, kidneys and blood sugar all be looked at?
    - What tends to come along with gout that I should watch for?
    - Is it sensible to have a cardiac and metabolic workup because of gout?
    - Do I need my cholesterol tested as a gout sufferer?
    - What should a yearly gout MOT include?
    - Might I have other conditions alongside gout without knowing?
    - Which general checkups are advised for uric acid patients?
    - Just wondering if gout means I should have a complete physical
    - Does gout put me in line for extra routine screening?
    - What related health problems should my doctor be looking for?
    - Are there checks beyond the joints that people with gout need?
    - Should I be assessed for metabolic syndrome?
    - My GP only treats the toe, shouldn't he check my overall health?
    - What preventive tests go with a gout diagnosis?
    - Is a lipid panel, glucose and BP check recommended for gout?
    - Which diseases commonly coexist with gout?
    - Is gout a wake up call to get everything else examined?
    - How do I make sure that nothing else is going wrong with my health?
    - Diagnosed at 45 and haven't had a physical in years. What should I get screened for?
    - Husband's gout is under control. Are there other things he ought to have checked?
    - I read that gout travels with heart, kidney and sugar problems. Which checks cover those?
    - Booking a private health assessment. What should it include given my gout?
    - I'm 62, a smoker, with gout for a decade. What screening am I due?
    - On allopurinol and feeling well. Do I still need wider health checks?
    - Company offers a yearly health package. Which items matter for someone with gout?
    - Had gout since my thirties. What associated conditions should be ruled out?
    - other health issues to test for with gout
    - what else to screen for with gout
    - annual checks for gout patients
    - conditions to check alongside gout
    - Apart from uric acid what else should be screened in a gout patient?
    - Which routine tests should a gout patient do every year besides uric acid?
    - Should gout patients be checked for cholesterol and sugar too?
    - Should I get my heart and sugar checked now that I have gout?
    - What other screening should come with a gout diagnosis?
    - Should I get an ECG and cholesterol done because of gout?
    - What else should I get screened for now?
    - Should I get my heart and blood sugar looked at because of the gout?
    - Should my cholesterol and sugar be checked as well?
    - What comorbidities should I be tested for?
    - what else should be checked now I have it
    - any screening I need because of this
- id: gout-and-sleep-apnea
  question: Is sleep apnea linked to gout?
  answer: >-
    It may be, but studies disagree. One found more new gout in people with sleep apnea. In another,
    the link faded once weight and other illnesses were counted. I don’t have evidence on whether
    treating sleep apnea changes gout. If you think that you may have it, tell your doctor, and ask
    about it as part of your wider checkup.
  lessonId: your-heart-and-kidneys
  keywords:
    - sleep apnea
    - snoring
    - cpap
    - osa
  phrasings:
    - can sleep apnoea cause gout
    - snoring and uric acid
    - will cpap help my gout
    - osa and gout attacks
    - should I get a sleep study because of gout
    - sleep apnea and gout
    - CPAP uric acid
    - snoring and gout
    - OSA gout link
    - sleep apnoea urate
    - low oxygen at night gout
    - sleep study for gout
    - Can sleep apnea be the cause of my attacks?
    - Has anyone's gout cleared up after starting CPAP?
    - Why would stopping breathing in your sleep raise uric acid?
    - Should gout sufferers be tested for sleep apnoea?
    - Is the apnea link real or just because both go with being overweight?
    - Does treating obstructive sleep apnea lower urate?
    - Could my night time attacks be due to apnea?
    - Is heavy snoring related to high uric acid?
    - Just wondering whether to ask for a sleep test because of my gout
    - Do oxygen dips overnight make crystals form?
    - How common is sleep apnea among people with gout?
    - Is it the poor sleep or the apnea itself that affects gout?
    - Will a mouth guard for apnoea help with flares?
    - Someone online claims that sleep apnea is the root of all gout, true?
    - Does skipping my CPAP trigger attacks?
    - Is there good evidence connecting sleep disordered breathing and gout?
    - Could a breathing machine replace my gout tablets?
    - My wife says I snore and gasp all night. I also have gout, any connection?
    - Just diagnosed with severe OSA, AHI of 42. Might that explain my uric acid?
    - Six months on CPAP and no flares. Coincidence?
    - Husband has gout and stops breathing in his sleep. Are they related?
    - I'm 50, not overweight, with unexplained gout. Should apnea be investigated?
    - On allo but still flaring, and I snore badly. Worth a sleep study?
    - My watch shows oxygen drops overnight. Could that affect my gout?
    - Doctor asked about snoring at my gout visit. Why?
    - does apnea make gout worse
    - cpap and gout
    - snoring linked to gout
    - does sleep apnea raise uric acid
    - I snore heavily and use CPAP. Anything to do with my gout?
    - Can my sleep apnea be raising uric acid and gout?
    - Will CPAP lower my urate?
    - Does a CPAP make any difference to attacks?
    - I snore like a chainsaw, could that be behind my attacks?
    - Should I get a sleep study? Heard apnea causes gout
    - Did treating your apnea reduce flares?
    - Could low oxygen at night from apnea be a trigger?
    - is snoring connected to it
- id: treatment-with-kidney-disease
  question: How is gout treated if I have kidney disease?
  answer: >-
    Gout can still be treated, but your doctor needs to choose with care. To lower uric acid, US
    guidance prefers allopurinol even with kidney disease, starting at a lower dose. For flares,
    European guidelines advise against colchicine and anti-inflammatory painkillers when kidney
    function is severely reduced. With any kidney disease, ask before you take a painkiller such as
    ibuprofen. Agree on a flare medicine ahead of time.
  lessonId: your-heart-and-kidneys
  keywords:
    - kidney disease
    - ckd
    - treatment
    - dialysis
    - kidney safe
  phrasings:
    - gout medicine safe for kidneys
    - what can I take for gout with ckd
    - stage 4 kidney disease and gout treatment
    - gout on dialysis
    - only one kidney which gout drugs are ok
    - gout treatment with CKD
    - managing gout in kidney disease
    - kidney safe gout medication
    - renal patient gout options
    - What's the safest overall plan for gout when your kidneys are weak?
    - Can gout still be treated with a low eGFR?
    - Which gout medicines are kindest to damaged kidneys?
    - How does chronic kidney disease change gout care?
    - What is the treatment of uric acid for a kidney patient?
    - How do others with CKD keep their gout under control?
    - Just wondering how to treat gout without hurting my kidneys further
    - Every gout drug seems bad for the kidneys, so what do I do?
    - Do doses of gout medicines have to be changed for renal impairment?
    - Is there a kidney friendly approach to both prevention and attacks?
    - How do nephrologists handle gout?
    - I have stage 3b CKD and keep getting attacks. What are my long term options?
    - Dad's eGFR is 24 and his gout is awful. How can it be managed?
    - Creatinine is 2.3 and uric acid is 10. What line of treatment is safe?
    - I'm 67 with one working kidney. How should my gout be treated?
    - Wife is on haemodialysis and has developed gout. What can be done?
    - Have gout plus another arthritis and reduced kidney function. What's the gentlest way forward for my kidneys?
    - GP says his hands are tied because of my kidneys. Is there really no gout treatment?
    - gout therapy in renal failure
    - gout management in ckd
    - gout medicine for one kidney
    - treating gout with poor kidney function
    - Dad is CKD stage 4 with gout. How can he be treated?
    - How is gout medicine chosen if kidneys are damaged?
    - Nephrology patient, creatinine 3.1, uric acid 10 with gout. What treatment is possible?
    - Stage 3 kidney disease and frequent gout. Which medicines can I have long term?
    - How is gout managed in a dialysis patient?
    - What gout treatment is possible with poor kidney function?
    - I have CKD 3b. Can my uric acid and gout still be treated?
    - How do you manage gout long term with CKD?
    - Low kidney function seems to rule out every gout drug
    - Mum has renal failure and gout, how do they treat both?
    - Can urate be lowered safely at stage 3b?
    - Dialysis and gout, what's the approach?
    - What changes about gout treatment when your kidneys are poor?
- id: urine-ph
  question: Does the pH of my urine matter with gout?
  answer: >-
    Urine pH matters mainly for kidney stones. Uric acid stones form more easily when urine is
    acidic and there is too little of it, so doctors treat them by making the urine less acidic and
    raising fluids. That is a job for your doctor, who can test your urine and choose a safe
    medicine. A pH strip doesn’t measure the uric acid in your blood, so it can’t show whether your
    gout is controlled. Get care right away for severe side or back pain, or urine that is bloody,
    cloudy or burning.
  lessonId: your-heart-and-kidneys
  keywords:
    - urine
    - ph
    - acidic
    - strips
    - citrate
  phrasings:
    - does urine ph matter for gout
    - acidic urine and gout
    - what should my urine ph be
    - should I buy ph strips
    - litmus paper to track gout
    - my pee tests acidic every morning
    - does low urine ph mean high uric acid
    - how can I raise my urine ph safely
    - potassium citrate for uric acid
    - is urine more acidic in people with gout
    - My urinalysis says ph 5. Should I be concerned with my history of gout?
    - can a dipstick tell me if an attack is coming
    - urine alkalinization
    - do I need to alkalize my urine
    - why did the urologist prescribe citrate
    - does acid urine cause uric acid stones
    - how is urine acidity measured
    - are home urine ph tests useful
    - ideal urine acidity to avoid stones
    - I passed a uric acid stone last year. Should I be watching my urine ph?
    - does food change the acidity of urine
    - ural sachets for gout
    - can making my urine less acidic dissolve a stone
    - is urine ph a guide to my urate level
    - ph meter or strips for urine
    - does urine acidity change in a flare
    - should I take citrate along with my gout pills
    - what does a low ph on my urine test mean
    - Do alkalising sachets like Ural or Citro-Soda do anything for gout?
    - Would an effervescent urine alkaliser help my urate?
    - I'm 57 and my urine pH is low. Should I take sodium bicarbonate for gout?
    - urine pH and gout
    - Are pH strips on my urine a useful way of monitoring gout?
    - Just wondering whether dipsticks can pick up uric acid
    - Is acidic urine a good indicator of my urate level?
    - Bought litmus paper and my pee reads 5.5. Is tracking that any use?
    - ph strips for gout
    - what should urine ph be for gout
    - Urine routine shows uric acid crystals and pH 5. Does acidic urine matter?
    - I take Alkasol to make urine alkaline. Does urine pH matter in gout?
    - My urine is very acidic on the strip. Does it show my gout is bad?
    - My pee strips read 5.5, does that say anything about my gout?
    - Should I be trying to make my urine less acidic?
    - Urologist mentioned potassium citrate to alkalinize, is that for gout or stones?
    - Can litmus paper tell me how my treatment is going?
    - Urinalysis shows pH 5, does that matter for gout?
    - Does acidic urine mean my blood urate is high?
    - Should I be using pH strips on my pee?
    - Does alkaline pee mean my gout is under control?
    - My urine is acidic at 5.0, does that matter?
    - does urine acidity matter for it
    - are pH strips any use for tracking
- id: gout-and-circulation
  question: Is gout linked to poor circulation?
  answer: >-
    Gout and artery disease often go together, and European guidelines say that everyone with gout
    should be checked for it. That doesn’t prove that one causes the other. I have no evidence that
    cold hands or feet cause gout, or that boosting circulation treats it. Tell your doctor if they
    are often cold or numb, and don’t assume that gout is the reason. A foot or toe that turns blue,
    purple or black, or is newly cold and pale, needs urgent care now.
  lessonId: your-heart-and-kidneys
  keywords:
    - circulation
    - blood
    - flow
    - arteries
    - raynaud
  phrasings:
    - do cold feet bring on gout
    - does gout affect circulation
    - bad circulation and gout
    - does gout affect blood flow
    - can sluggish blood flow cause attacks
    - peripheral artery disease and gout
    - raynaud's and gout
    - my feet always feel chilly, is that why I get gout
    - will improving circulation help my gout
    - does uric acid clog the arteries in the legs
    - varicose veins and gout
    - circulation booster machine for gout
    - I have had chilly fingers and toes since childhood. Does that make crystals more likely?
    - do crystals block small blood vessels
    - is gout a circulation problem
    - pad with gout
    - does high urate reduce blood supply to the feet
    - can sitting all day slow my circulation and set off gout
    - vascular disease link with uric acid
    - chilblains and gout
    - My doctor says the pulses in my feet are weak. Could that be tied to my gout?
    - venous insufficiency and gout
    - should I have my leg circulation checked because of gout
    - does better blood flow wash crystals away
    - are people with gout prone to circulation trouble
    - cool extremities and uric acid
    - narrowed leg arteries with gout
    - does allopurinol improve circulation
    - is reduced blood flow the reason gout hits the feet
    - cold feet trigger gout
    - My feet are always cold. Does that help crystals to form?
    - Are cold hands and feet a gout thing?
    - does bad blood flow cause gout
    - cold feet cause gout
    - Can bad blood flow in legs cause gout?
    - My feet are always cold. Is poor circulation linked with my gout?
    - Father has blocked leg arteries and gout. Related?
    - My feet are always freezing, does poor blood flow cause it?
    - Cold hands and feet all the time, is that gout or bad circulation?
    - I have Raynaud's. Do cold fingers make gout likelier?
    - Would better circulation to my feet stop crystals settling?
    - is it a circulation thing
    - would better blood flow help it
