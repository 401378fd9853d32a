- id: gout-and-heart
  question: Does gout affect my heart?
  answer: >-
    Gout and heart disease often go together, though that doesn’t prove that uric acid harms the
    heart. One large study linked a flare to a higher chance of heart attack or stroke for about
    four months. Heart treatment can affect gout too, since water pills can raise uric acid.


    Have your blood pressure, cholesterol and any heart symptoms checked. With heart disease, ask
    before taking ibuprofen or similar painkillers.


    Call your local emergency number for chest pain, trouble breathing, sudden weakness on one side,
    or trouble speaking.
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
- id: gout-and-kidneys
  question: How are gout and kidney disease connected?
  answer: >-
    Uric acid leaves in urine, so kidney disease raises the risk of gout, and uric acid can form
    kidney stones. You can also have gout with normal kidney results.


    Early kidney disease is often silent, so ask for blood (creatinine, eGFR) and urine tests.
    Controlling blood pressure and blood sugar helps protect your kidneys. Painkillers such as
    ibuprofen can injure them, so ask first if you have any kidney disease. You can still lower your
    uric acid, and US guidance prefers allopurinol even then, starting at a lower dose.


    Severe side or back pain, or bloody urine, needs care right away.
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
- id: gout-and-kidney-stones
  question: Is gout linked to kidney stones?
  answer: >-
    Yes, about one in four people with gout has had a stone. Uric acid stones form more easily in
    scant, acidic urine. Doctors can often dissolve them by raising fluids and making the urine less
    acidic, and allopurinol is sometimes used too.


    Tell your doctor about any past stone and ask what kind it was. It affects your gout treatment,
    and probenecid is not advised after stones.


    Get medical care right away for severe pain in your back or side that won’t ease, or blood in
    your urine. The same goes for fever with chills, vomiting, or urine that burns or looks cloudy.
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
- id: gout-and-blood-pressure
  question: Is gout linked to high blood pressure?
  answer: >-
    Yes, about three in four people with gout have high blood pressure. It is linked to clearing
    less uric acid, though that doesn’t prove that either causes the other.


    Medicines matter too. Water pills such as hydrochlorothiazide can raise uric acid, and US
    guidance favors losartan where it fits, but leave any switch to your prescriber.


    Have your pressure checked regularly, since controlling it also protects your kidneys. If it is
    high, ask before you take an anti-inflammatory painkiller such as ibuprofen or naproxen, since
    these raise heart risks.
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
- id: gout-and-diabetes
  question: Is gout linked to diabetes?
  answer: >-
    Yes, about one in four people with gout also has diabetes. One possible connection is insulin
    resistance, which is linked to clearing less uric acid.


    That doesn’t mean that you will get diabetes, or that a high sugar reading explains a high uric
    acid result. Each needs its own test, and guidelines advise a diabetes check for everyone with
    gout.


    If you have both, agree on a flare medicine ahead of time, because steroids can raise blood
    sugar. Ask about your diabetes medicines too, since the kind called SGLT2 inhibitors also lower
    uric acid. Regular kidney checks matter with both conditions.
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
- id: gout-and-blood-clots
  question: Can a gout flare raise the risk of blood clots?
  answer: >-
    There may be a link. One small study found that clots in the veins were about twice as common in
    the 30 days after a flare, though that doesn’t prove that flares cause them. You can’t safely
    tell a clot from gout at home.


    One painful, warm, swollen calf may be a clot (DVT), so get urgent advice, even if you also have
    a flare. Call your local emergency number for chest pain, trouble breathing, coughing blood or
    fainting.


    Tell your doctor about any past clot. If you take a blood thinner, ask before using ibuprofen,
    naproxen or a similar painkiller.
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
- id: health-checks
  question: Which other health checks do I need with gout?
  answer: >-
    Everyone with gout should be checked for kidney, heart and artery disease, European guidelines
    say. That includes blood pressure, blood sugar, weight, smoking, and blood fats such as
    cholesterol and triglycerides. Kidney checks use a blood test (creatinine, or eGFR) and a urine
    test.


    A uric acid test alone covers none of these, so ask which were done and when to repeat them.
    These problems often come with gout, but that doesn’t prove that gout causes them or mean that
    you will get them. Finding one early lets you treat it, and the results can change which gout
    medicines are safe for you.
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
- id: gout-and-sleep-apnea
  question: Is sleep apnea linked to gout?
  answer: >-
    It may be, but studies disagree, and the link faded in one that allowed for weight and other
    illnesses. I don’t have evidence that sleep apnea explains flares at night, or that treating it
    with a CPAP machine lowers uric acid or prevents flares. CPAP can’t replace your gout treatment,
    but sleep apnea is worth finding and treating for its own sake.


    Ask your doctor about a sleep test if you snore loudly, gasp at night or are always tired. Have
    your blood pressure, blood sugar and weight checked at the same visit.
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
- id: treatment-with-kidney-disease
  question: How is gout treated if I have kidney disease?
  answer: >-
    Gout can still be treated, but your doctor needs to choose with care. To lower uric acid, US
    guidance prefers allopurinol even with kidney disease, starting at a lower dose and stepping up.


    For flares, a steroid may be the better choice, because European guidelines advise against
    colchicine and anti-inflammatory painkillers when kidney disease is severe. Painkillers such as
    ibuprofen and naproxen can injure the kidneys, so ask first at any stage.


    With advanced disease, dialysis or a transplant, a specialist should guide the plan. Agree on a
    flare medicine ahead of time, or call your kidney team today if you are flaring now.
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
- id: urine-ph
  question: Does the pH of my urine matter with gout?
  answer: >-
    Urine pH matters mainly for kidney stones. Uric acid stones form more easily in scant urine with
    a pH below about 5.5, so doctors treat them by raising fluids and making urine less acidic.
    Leave the target, and any medicine such as citrate, to your doctor.


    Urine strips give only a rough reading, and a pH meter is more accurate. No pH test measures the
    uric acid in your blood, so it can’t show whether your gout is controlled.


    Get care right away for severe side or back pain, or urine that is bloody, cloudy or burning.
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
- id: gout-and-circulation
  question: Is gout linked to poor circulation?
  answer: >-
    Gout and artery disease often go together, and guidelines say that everyone with gout should be
    checked for it. That doesn’t prove that one causes the other. I have no evidence that poor blood
    flow or varicose veins cause gout, or that boosting circulation treats it.


    Tell your doctor about cold or numb hands or feet, or legs that ache when you walk, which can
    mean narrowed arteries.


    One painful, warm, swollen calf may be a clot, so get urgent advice. A foot or toe that turns
    blue, purple or black, or is newly cold and pale, needs urgent care now.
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
