- id: weight-loss
  question: Will losing weight help my gout?
  phrasings:
    - does weight loss lower uric acid
    - is being overweight making my gout worse
    - how many pounds do I need to lose
    - obesity and gout
    - if I slim down will the attacks stop
    - belly fat bmi and gout
    - if I lose 20 pounds will my gout go away
    - does being overweight raise uric acid
    - do I need to lose weight for my gout
    - will losing weight help
    - how much difference would losing weight make to my uric acid
    - doctor told me to lose weight for my gout, will it work
    - is there a link between body weight and how often I flare
    - will gout go if I slim down
    - does being overweight cause gout
    - does dropping weight lower uric acid
    - how much weight must I lose to help gout
    - does weight loss help gout
    - will my uric acid fall if I lose weight
    - is my gout because I am overweight
    - can losing weight cure gout
  keywords:
    - weight loss
    - lose weight
    - overweight
    - obesity
    - bmi
    - pounds
  answer: >-
    It may, if you are overweight. The American College of Rheumatology suggests weight loss in that
    case, without favoring any one program. In a review of the research, six of eight studies found
    a benefit for flares, though the evidence was of low quality. No set number of pounds is sure
    to stop flares. Go steadily, avoid crash diets, and think of weight loss as a partner to your
    treatment.
  lessonId: weight-crash-diets-and-fasting

- id: safe-weight-loss
  question: How can I lose weight without setting off a flare?
  phrasings:
    - can rapid weight loss trigger gout
    - crash diet and gout
    - got an attack after I started dieting
    - safest way to slim with gout
    - very low calorie diet uric acid
    - losing weight too fast
    - I lost weight and now have more attacks
    - why does losing weight cause gout
    - can losing weight quickly set off gout
    - does dieting bring on attacks
    - uric acid went up after I lost weight
    - dieting seems to bring on my gout
    - can losing weight quickly raise uric acid
    - lost 20 pounds and got an attack
    - how to slim safely with gout
  keywords:
    - crash diet
    - rapid weight loss
    - dieting
    - too fast
    - low calorie
  answer: >-
    Go steadily. The UK’s health service advises reaching a healthy weight without crash dieting.
    Choose changes that you could still live with next year. Good ones to start with are swapping
    sugary drinks for water, drinking less alcohol, and serving less meat and more vegetables. No
    method can promise that you won’t flare, so talk with your doctor before a big change and have a
    flare plan ready.
  lessonId: weight-crash-diets-and-fasting

- id: keto-diet
  question: Is a keto or low-carb diet okay with gout?
  phrasings:
    - does keto cause gout
    - carnivore diet and uric acid
    - atkins with gout
    - ketosis and gout attacks
    - paleo diet ok for gout
    - should I cut carbs for gout
    - can keto cause gout
    - flare after going low carb
  keywords:
    - keto
    - low-carb
    - carnivore
    - atkins
    - paleo
    - ketosis
  answer: >-
    Ask your doctor before you start, because keto, low-carb and carnivore diets are not standard
    treatments for gout. NICE, which writes UK guidelines, found too little evidence to back any
    special diet for gout. Do look at what the plan asks you to eat. Large amounts of meat and
    seafood are linked to flares, and crash dieting is not advised.
  lessonId: weight-crash-diets-and-fasting

- id: fasting
  question: Is fasting safe with gout?
  phrasings:
    - intermittent fasting and gout
    - does skipping meals raise uric acid
    - can a water fast trigger an attack
    - 16:8 or omad with gout
    - juice fast gout
    - does intermittent fasting raise uric acid
    - can skipping meals trigger gout
  keywords:
    - fasting
    - intermittent fasting
    - skipping meals
    - omad
    - water fast
  answer: >-
    It may be, but plan it with your doctor first. A fast may set off gout if it leaves you
    dehydrated, although that warning rests mainly on expert opinion. One small study of Ramadan
    found no clear rise in flares, but it can’t speak for other kinds of fast. Agree on when to take
    your medicines, and drink well when you can, unless you have a fluid limit.
  lessonId: weight-crash-diets-and-fasting

- id: religious-fasting
  question: Can I fast for Ramadan or another holy day?
  phrasings:
    - ramadan with gout
    - gout tablets during ramadan
    - yom kippur fast and gout
    - fasting for lent with gout
    - religious fast uric acid
  keywords:
    - ramadan
    - religious fast
    - yom kippur
    - lent
    - iftar
  answer: >-
    It may be possible, but see your doctor first. One small study compared 21 people with gout who
    fasted for Ramadan with 22 who did not. It found no clear rise in uric acid or flares. The main
    concern is getting dehydrated. Drink well in the hours when you can, unless you have a fluid limit.
    Agree ahead of time on when to take your medicines.
  lessonId: weight-crash-diets-and-fasting

- id: weight-loss-surgery
  question: How does weight-loss surgery affect gout?
  phrasings:
    - gout after gastric bypass
    - bariatric surgery and uric acid
    - gastric sleeve with gout
    - will a gastric band help my gout
    - attacks since my bariatric operation
  keywords:
    - bariatric
    - gastric bypass
    - gastric sleeve
    - weight-loss surgery
  answer: >-
    Uric acid and flares tend to rise for a short time after weight-loss surgery. Over the longer
    run, most studies of weight loss found a benefit for flares, though the evidence is of low quality.
    Tell the surgical team that you have gout and which medicines you take for it. Ask for a flare
    plan before the day, including which pain medicines will be safe afterward.
  lessonId: weight-crash-diets-and-fasting

- id: weight-loss-injections
  question: Do weight-loss shots like Ozempic affect gout?
  phrasings:
    - ozempic and gout
    - does wegovy raise uric acid
    - mounjaro gout attack
    - semaglutide with gout
    - glp-1 drugs for gout
    - zepbound tirzepatide uric acid
  keywords:
    - ozempic
    - wegovy
    - mounjaro
    - semaglutide
    - tirzepatide
    - glp-1
  answer: >-
    These medicines are not a standard treatment for gout, and I can’t say how one would affect your
    gout. Weight loss itself may mean fewer flares if you are overweight, and steady change is
    advised over crash dieting. If you are offered a weight-loss shot, tell the prescriber that you
    have gout. Ask how it fits with your other medicines, and have a flare plan ready.
  lessonId: weight-crash-diets-and-fasting

- id: gout-when-slim
  question: Can you have gout if you are not overweight?
  phrasings:
    - I'm thin so why do I have gout
    - can skinny people get gout
    - fit and slim but got gout
    - normal weight with high uric acid
    - is gout only for heavy people
    - I'm slim, active and hardly drink, so why have I got gout
    - can a very fit person get gout
  keywords:
    - thin
    - slim
    - skinny
    - normal weight
    - not overweight
  answer: >-
    Yes, people of any size can have gout. Weight is only one of many things that affect it, along
    with your genes, your kidneys and some medicines. Advice to lose weight is meant for people who
    are overweight, so it may not apply to you. Ask your doctor which risk factors fit your case,
    and whether treatment to lower uric acid would help.
  lessonId: weight-crash-diets-and-fasting

- id: exercise
  question: Is exercise good for gout?
  phrasings:
    - best exercise for gout
    - can I work out with gout
    - how much activity should I get
    - is swimming or cycling good for gout
    - does walking help prevent gout
    - yoga or stretching for gout
    - can I still play golf and sports
    - can I exercise if I have gout
    - is it ok to run with gout
    - is walking good for gout
    - can I go to the gym between flares
    - does keeping active help gout
    - what kind of exercise is safe when you have gout
    - which exercises help with gout in the foot
    - can I go back to hard exercise once allopurinol has my level down
    - how do I exercise safely without a flare
    - what sports can I do with gout
    - is running ok for gout sufferers
    - does working out lower uric acid
    - best kind of exercise for gout
    - can I lift weights with gout
    - cycling or swimming with gout
    - keeping fit with gout
    - can I exercise with gout
    - is jogging safe with gout
    - does exercise help gout
    - what exercises are good for high uric acid
    - can I still go to the gym with gout
    - can running bring uric acid down
  keywords:
    - exercise
    - workout
    - activity
    - swimming
    - cycling
    - yoga
    - sports
  answer: >-
    Yes, between flares. European guidelines advise regular exercise for everyone with gout. For
    arthritis in general, US advice is 150 minutes of moderate activity a week, which you can split
    into pieces of 10 minutes. Brisk walking, cycling and swimming are all options. Build up slowly
    and take water with you. Dehydration and joint injury are possible triggers, which is a reason
    for care with hard workouts. During a flare, rest the joint instead. If you have heart trouble
    or damaged joints, ask your doctor what suits you.
  lessonId: movement-rest-and-mood

- id: exercise-during-flare
  question: Should I exercise during a flare?
  phrasings:
    - can I go to the gym with a gout attack
    - should I push through the pain and train
    - workout while flaring
    - is it ok to run during an attack
    - will exercising make this flare worse
    - should I exercise when an attack is starting
    - can I work out with an attack
    - is swimming ok while flaring
  keywords:
    - exercise during flare
    - gym
    - push through
    - train
    - workout
  answer: >-
    No, a flare is the time to rest. Put workouts on hold, prop the limb up and keep pressure off
    the joint. Walk only as much as you need to. Once the pain and swelling have settled, start again
    with a short, easy session, and add a little more as the joint allows. Regular exercise between
    flares is advised for everyone with gout.
  lessonId: movement-rest-and-mood

- id: returning-to-exercise
  question: When can I exercise again after a flare?
  phrasings:
    - how long after an attack before I can run
    - getting back to the gym after gout
    - return to sport after a flare
    - when can I resume training
    - easing back into walking after gout
    - how soon after an attack can I run
    - should I stretch the joint while recovering from a flare
  keywords:
    - back to exercise
    - resume
    - return to sport
    - after flare
    - training
  answer: >-
    Wait until the pain and swelling have settled. There is no fixed number of days. Then start with
    a short, easy session, such as a 10-minute walk, and add a little more as the joint allows. Wear
    shoes that fit well and take water with you. If the joint stays sore between flares, have your
    doctor check it before you build up further.
  lessonId: movement-rest-and-mood

- id: hard-exercise
  question: Can hard exercise bring on a flare?
  phrasings:
    - does running trigger gout
    - weightlifting and uric acid
    - gout after a long hike
    - marathon training with gout
    - intense workouts and heavy sweating gout
    - bodybuilding with gout
    - can a lot of walking cause an attack
    - does exercise raise uric acid
    - can exercise cause a flare
    - can too much walking bring on gout
    - could a long walk set off gout in my foot
    - attack after a hard workout
    - gout after playing sport
    - can physical work bring on gout
    - I get gout after long hikes
    - does a heavy gym session raise uric acid
    - flare the day after playing football
    - why does exercise set off my gout
    - can a lot of walking trigger an attack
    - can exercise trigger gout
    - does running cause attacks
    - gout after a strenuous workout
    - can overexertion raise uric acid
  keywords:
    - intense exercise
    - running
    - weightlifting
    - marathon
    - hiking
    - sweating
  answer: >-
    I don’t have evidence on hard exercise itself. But two things that can come with it, dehydration
    and joint injury, are both possible triggers. So take water with you, wear shoes that fit well,
    and build up slowly. Regular exercise is still advised for everyone with gout. If flares seem to
    follow your workouts, note that in your log and show your doctor.
  lessonId: movement-rest-and-mood

- id: shoes
  question: What shoes should I wear with gout?
  phrasings:
    - best footwear for gout
    - can't get my shoe on
    - sandals or slippers for a gouty toe
    - do tight shoes make gout worse
    - insoles or boots for gout
    - can tight shoes cause a flare
    - best footwear for a gouty toe
    - can't get a shoe on with gout, what can I wear
  keywords:
    - shoes
    - footwear
    - sandals
    - slippers
    - insoles
    - boots
  answer: >-
    During a flare, choose whatever keeps pressure off the sore joint, such as a loose, open shoe.
    Walk only as much as you need to, and prop the foot up when you can. Between flares, wear shoes
    that fit well, above all for exercise, since joint injury is a possible trigger. If your foot
    stays sore between flares, ask your doctor to check it.
  lessonId: movement-rest-and-mood

- id: work-and-driving
  question: Can I work or drive during a flare?
  phrasings:
    - should I take time off work for gout
    - sick note for a gout attack
    - driving with gout in my right foot
    - my job has me standing all day with gout
    - what do I tell my boss about gout
    - does gout count as a disability
    - can I get sick leave or disability benefits for chronic gout
    - can you claim disability for gout
    - should I take time off for gout
    - how do people hold down a job with gout
  keywords:
    - time off work
    - job
    - driving
    - sick note
    - employer
    - disability
  answer: >-
    It depends on the joint and the task. A flaring joint needs rest, so if your job keeps you on
    your feet, ask about seated work or time off. Don’t drive if pain would stop you from braking
    hard or steering safely. Your doctor can advise on a note for work. I can’t advise on disability
    rules. If gout keeps costing you workdays, tell your doctor, because it can be controlled.
  lessonId: movement-rest-and-mood

- id: low-mood
  question: Can gout affect my mood?
  phrasings:
    - gout is getting me down
    - depressed because of gout
    - anxious about the next attack
    - fed up and frustrated with this gout
    - gout and mental health
    - I can't cope with gout anymore
  keywords:
    - mood
    - depressed
    - anxious
    - mental health
    - fed up
    - cope
    - frustrated
  answer: >-
    Yes, and you are far from alone. Gout is linked with depression and a poorer quality of life.
    Tell your doctor, just as you would about a sore joint. You could say, “Gout is affecting my
    mood, and I’d like to talk about it.” There is reason for hope, since gout can be controlled
    with treatment. If you ever think about harming yourself, call your local emergency number or a
    crisis line now.
  lessonId: movement-rest-and-mood

- id: tiredness
  question: Why am I so tired with gout?
  phrasings:
    - does gout cause fatigue
    - exhausted after an attack
    - no energy with gout
    - is tiredness a gout symptom
    - worn out by flares
    - exhausted during an attack
  keywords:
    - tired
    - fatigue
    - exhausted
    - no energy
  answer: >-
    Flares can spoil your sleep, and steroids taken for a flare can disturb it too. Gout is also
    linked with low mood, which can leave you worn out. But don’t assume that gout is the cause.
    Tell your doctor about tiredness that lasts, and bring a list of your medicines. If you have a
    fever or feel ill along with a hot, swollen joint, get urgent care.
  lessonId: movement-rest-and-mood

- id: explaining-gout
  question: How do I explain gout to family and friends?
  phrasings:
    - people joke about my gout
    - embarrassed to tell anyone I have gout
    - my family doesn't understand gout
    - what to say when friends tease me
    - dealing with gout stigma
    - how do I make my partner understand that it's more than a sore toe
  keywords:
    - explain
    - embarrassed
    - jokes
    - stigma
    - friends
    - tease
  answer: >-
    Try a short reply: “Gout is a kind of arthritis. My body doesn’t clear enough uric acid, and
    genes play a big part.” The idea that people bring gout on themselves is mistaken, though it
    still turns up in jokes and even in clinics. You have nothing to be ashamed of. It also helps to
    tell those close to you what you need in a flare, such as a cold pack or help with a chore.
  lessonId: movement-rest-and-mood

- id: supporting-someone
  question: How can I support someone who has gout?
  phrasings:
    - my husband has gout how can I help
    - caring for a parent with gout
    - what can I do for my wife during her attack
    - partner is suffering with gout
    - caregiver tips for gout
    - my elderly father is having a bad attack
    - my wife has a painful flare in her foot
  keywords:
    - support
    - husband
    - wife
    - partner
    - caregiver
    - help someone
  answer: >-
    In a flare, help them rest. Bring a cold pack, prop up the limb, keep the covers off the joint
    and take over a chore. Between flares, you could join them for walks. Leave out the blame, since
    the idea that people bring gout on themselves is mistaken and puts them off getting care. If they
    seem low or keep having flares, encourage a visit to the doctor.
  lessonId: movement-rest-and-mood

- id: gout-and-heart
  question: Does gout affect my heart?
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
  keywords:
    - heart
    - heart disease
    - cardiovascular
    - stroke
    - heart attack
  answer: >-
    Gout and heart disease often go together, though that doesn’t prove that one causes the other.
    One large study also linked a recent flare to a higher chance of heart attack or stroke, for
    about four months. European guidelines say that everyone with gout should have heart checks,
    including blood pressure and cholesterol. Call your local emergency number for chest pain,
    trouble breathing, sudden weakness on one side, or trouble speaking.
  lessonId: your-heart-and-kidneys

- id: gout-and-kidneys
  question: How are gout and kidney disease connected?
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
  keywords:
    - kidneys
    - kidney disease
    - ckd
    - renal
    - kidney damage
  answer: >-
    Uric acid leaves the body in urine, and kidney disease is a known risk factor for gout. In a US
    survey, 71 of every 100 adults with gout had at least mildly reduced kidney function. Having
    gout doesn’t mean that your kidneys are failing, but European guidelines say that everyone with
    it should have them checked. The result also helps your doctor choose medicines that are safe
    for you. Kidney disease doesn’t rule out lowering uric acid, and US guidance prefers allopurinol
    even then, starting at a lower dose.
  lessonId: your-heart-and-kidneys

- id: gout-and-kidney-stones
  question: Is gout linked to kidney stones?
  phrasings:
    - can gout cause kidney stones
    - I've had stones and now gout
    - how would I know if I have a kidney stone
    - renal calculi with high uric acid
    - uric acid kidney stones
    - does high uric acid cause kidney stones
    - am I likely to get stones with gout
  keywords:
    - kidney stones
    - stones
    - uric acid stones
    - calculi
  answer: >-
    Yes. In a US survey, 24 of every 100 adults with gout had had kidney stones. Get medical care
    right away for severe pain in your back or side that won’t ease, or blood in your urine. The
    same goes for fever with chills, vomiting, or urine that burns or looks cloudy. Tell your doctor
    about any past stones when you discuss your gout treatment. Uric acid stones can often be
    dissolved by raising fluids and making the urine less acidic, under a doctor’s care.
  lessonId: your-heart-and-kidneys

- id: gout-and-blood-pressure
  question: Is gout linked to high blood pressure?
  phrasings:
    - hypertension and gout
    - does uric acid raise blood pressure
    - I have high bp and gout
    - does high blood pressure cause gout
    - are gout and hypertension related
  keywords:
    - high blood pressure
    - hypertension
    - bp
    - linked
  answer: >-
    Yes, they often go together. In a US survey, 74 of every 100 adults with gout had high blood
    pressure. That doesn’t prove that one causes the other. European guidelines say that everyone
    with gout should have their blood pressure checked. If yours is high, ask before you take an
    anti-inflammatory painkiller such as ibuprofen. It is also worth having your blood pressure
    medicines reviewed.
  lessonId: your-heart-and-kidneys

- id: gout-and-diabetes
  question: Is gout linked to diabetes?
  phrasings:
    - I'm diabetic and have gout
    - does gout affect blood sugar
    - type 2 diabetes and uric acid
    - prediabetes insulin resistance and gout
    - does having gout mean I'll get diabetes
    - I have diabetes as well as gout, are they connected
    - does gout lead to diabetes
    - blood sugar and uric acid
  keywords:
    - diabetes
    - diabetic
    - blood sugar
    - prediabetes
    - insulin resistance
  answer: >-
    Yes, they often go together. In a US survey, 26 of every 100 adults with gout had diabetes. That
    doesn’t prove that one causes the other, but European guidelines say that everyone with gout
    should be checked for it. If you have diabetes, remind whoever treats your flares, because
    steroids can raise blood sugar. Agree on a flare medicine ahead of time.
  lessonId: your-heart-and-kidneys

- id: gout-and-blood-clots
  question: Can a gout flare raise the risk of blood clots?
  phrasings:
    - gout and dvt
    - are blood clots more common with gout
    - thrombosis after a gout attack
    - does gout affect circulation
    - does gout increase the chance of an embolism
    - is it gout or a blood clot
  keywords:
    - blood clot
    - dvt
    - thrombosis
    - calf
    - circulation
  answer: >-
    There may be a link. One small study found that clots in the veins were about twice as common in
    the 30 days after a flare. That doesn’t prove that flares cause them. One painful, warm, swollen
    calf may be a clot, so get urgent advice and don’t assume that it is gout. Call your local
    emergency number for chest pain, trouble breathing, coughing blood or fainting.
  lessonId: your-heart-and-kidneys

- id: health-checks
  question: Which other health checks do I need with gout?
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
  keywords:
    - health checks
    - screening
    - cholesterol
    - related conditions
    - comorbidities
    - smoking
  answer: >-
    European guidelines say that everyone with gout should be checked for kidney, heart and artery
    disease. The check should also cover blood pressure, cholesterol, diabetes, weight and smoking.
    These problems often come with gout, though that doesn’t prove that one causes another. Ask your
    doctor which of your checks are up to date. The results can also change which gout medicines are
    safe for you.
  lessonId: your-heart-and-kidneys

- id: gout-and-sleep-apnea
  question: Is sleep apnea linked to gout?
  phrasings:
    - can sleep apnoea cause gout
    - snoring and uric acid
    - will cpap help my gout
    - osa and gout attacks
    - should I get a sleep study because of gout
  keywords:
    - sleep apnea
    - snoring
    - cpap
    - osa
  answer: >-
    It may be, but studies disagree. One found more new gout in people with sleep apnea. In another,
    the link faded once weight and other illnesses were counted. I don’t have evidence on whether
    treating sleep apnea changes gout. If you think that you may have it, tell your doctor, and ask
    about it as part of your wider checkup.
  lessonId: your-heart-and-kidneys

- id: treatment-with-kidney-disease
  question: How is gout treated if I have kidney disease?
  phrasings:
    - gout medicine safe for kidneys
    - what can I take for gout with ckd
    - stage 4 kidney disease and gout treatment
    - gout on dialysis
    - only one kidney which gout drugs are ok
    - is febuxostat ok for the kidneys
  keywords:
    - kidney disease
    - ckd
    - treatment
    - dialysis
    - kidney safe
  answer: >-
    Gout can still be treated, but your doctor needs to choose with care. To lower uric acid, US guidance
    prefers allopurinol even with kidney disease, starting at a lower dose. For flares, European guidelines
    advise against colchicine and anti-inflammatory painkillers when kidney function is severely reduced.
    With any kidney disease, ask before you take a painkiller such as ibuprofen. Agree on a flare
    medicine ahead of time.
  lessonId: your-heart-and-kidneys

- id: gout-in-women
  question: Can women get gout?
  phrasings:
    - is gout only a man's disease
    - gout in females
    - is gout different for women
    - how common is gout in ladies
    - I'm a woman, could I really have gout
    - is gout different in women
    - why would a young woman get gout
  keywords:
    - women
    - woman
    - female
    - ladies
  answer: >-
    Yes. In one US estimate, more than one in four people with gout was a woman. It is rare before
    menopause and more common afterward. In one study, women with gout were older than men, had more
    other health problems, and more often took water pills. They had food triggers less often. So
    a review of your medicines, blood pressure and kidneys may be of more use than diet advice.
  lessonId: women-menopause-and-pregnancy

- id: menopause
  question: Does menopause affect gout?
  phrasings:
    - gout after menopause
    - do hormones affect uric acid
    - will hrt help gout
    - estrogen and gout
    - perimenopause and gout attacks
    - gout before menopause
  keywords:
    - menopause
    - hormones
    - hrt
    - estrogen
    - postmenopausal
  answer: >-
    Yes. Gout is rare before menopause, and the risk goes up afterward. It can still happen earlier,
    so see a doctor at any age about a joint that suddenly turns hot, swollen and very painful.
    Hormone therapy is not a standard treatment for gout. If you use it or are thinking about it,
    raise it when your medicines are reviewed.
  lessonId: women-menopause-and-pregnancy

- id: pregnancy
  question: Are gout medicines safe in pregnancy?
  phrasings:
    - pregnant and taking allopurinol
    - gout attack while pregnant
    - trying to conceive on gout tablets
    - colchicine during pregnancy
    - planning a baby with gout
    - febuxostat when expecting
    - is allopurinol safe if we want to have a baby
    - what can I take for gout in pregnancy
    - should I hold off starting allopurinol until I conceive
  keywords:
    - pregnancy
    - pregnant
    - conceive
    - trying for a baby
    - expecting
  answer: >-
    Ask your doctor before you take any, and call right away if you are pregnant and already on one.
    Allopurinol is usually avoided, because there isn’t enough evidence that it is safe. Febuxostat
    hasn’t been studied enough to judge, and colchicine crosses the placenta. Ibuprofen can harm the
    baby from 20 weeks on, so use it only if a doctor tells you to. For a flare, you can rest and
    raise the joint and use a wrapped cold pack.
  lessonId: women-menopause-and-pregnancy

- id: breastfeeding
  question: Can I take gout medicine while breastfeeding?
  phrasings:
    - allopurinol and breastfeeding
    - does colchicine get into breast milk
    - nursing my baby and having a gout attack
    - gout treatment during lactation
    - is it safe to breastfeed on gout tablets
  keywords:
    - breastfeeding
    - breast milk
    - nursing
    - lactation
  answer: >-
    Check with your doctor or pharmacist first. Both allopurinol and colchicine pass into breast milk,
    and any other gout medicine needs its own check too. If you can, ask before the birth so that
    you have an answer ready. While you wait for advice in a flare, rest and raise the joint. A cold
    pack wrapped in a towel can go on for up to 20 minutes at a time.
  lessonId: women-menopause-and-pregnancy

- id: urine-ph
  question: Does the pH of my urine matter with gout?
  phrasings:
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
  keywords:
    - urine
    - ph
    - acidic
    - strips
    - citrate
  answer: >-
    Urine pH matters mainly for kidney stones. Uric acid stones form more easily when urine is
    acidic and there is too little of it, so doctors treat them by making the urine less acidic and
    raising fluids. That is a job for your doctor, who can test your urine and choose a safe
    medicine. A pH strip doesn’t measure the uric acid in your blood, so it can’t show whether your
    gout is controlled. Get care right away for severe side or back pain, or urine that is bloody,
    cloudy or burning.
  lessonId: your-heart-and-kidneys

- id: gout-and-circulation
  question: Is gout linked to poor circulation?
  phrasings:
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
  keywords:
    - circulation
    - blood
    - flow
    - arteries
    - raynaud
  answer: >-
    Gout and artery disease often go together, and European guidelines say that everyone with gout
    should be checked for it. That doesn’t prove that one causes the other. I have no evidence that
    cold hands or feet cause gout, or that boosting circulation treats it. Tell your doctor if they
    are often cold or numb, and don’t assume that gout is the reason. A foot or toe that turns blue,
    purple or black, or is newly cold and pale, needs urgent care now.
  lessonId: your-heart-and-kidneys

- id: male-fertility
  question: Do gout medicines affect a man’s fertility?
  phrasings:
    - allopurinol and sperm count
    - can I father a child on allopurinol
    - male fertility on gout medicine
    - does febuxostat affect sperm
    - colchicine and male infertility
    - should a man stop allopurinol before trying for a baby
    - semen quality on urate lowering drugs
    - can my gout pills harm a baby I father
    - does uloric lower sperm motility
    - My partner and I start IVF in the spring and I take allopurinol. Does that matter?
    - gout tablets and becoming a dad
    - will allopurinol make me sterile
    - my husband takes allopurinol and we want to conceive
    - low sperm count, could it be my gout medication
    - is it safe to get my wife pregnant while on colchicine
    - paternal exposure to allopurinol
    - do gout drugs damage sperm dna
    - We have been trying for a year with no luck. Could his febuxostat be the reason?
    - best gout medicine for a man planning a family
    - can I donate sperm on allopurinol
    - does allopurinol get into semen
    - fertility side effects of gout treatment in men
    - I'm a 31 year old man facing lifelong pills. Can I still have kids?
    - abnormal semen analysis on gout meds
    - do men need a break from colchicine before conception
    - my girlfriend got pregnant while I was on allopurinol
    - benzbromarone and sperm
  keywords:
    - fertility
    - sperm
    - father
    - conceive
    - men
  answer: >-
    The evidence is limited. A study of 49 men with gout found no clear change in sperm in those who
    took allopurinol for three months. With febuxostat, sperm moved less well, although the total
    number of moving sperm didn’t clearly change. The study was small and short, and it measured
    sperm, not pregnancies. It didn’t test colchicine, which has been reported to lower sperm counts
    in a way that can reverse. If you are planning a baby or having trouble conceiving, go over your
    medicines with your doctor before you change anything.
  lessonId: women-menopause-and-pregnancy
