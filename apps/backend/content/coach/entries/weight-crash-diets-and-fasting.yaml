- id: weight-loss
  question: Will losing weight help my gout?
  answer: >-
    It may, if you are overweight. The American College of Rheumatology suggests weight loss in that
    case, without favoring any one program. In a review of the research, six of eight studies found
    a benefit for flares, though the evidence was of low quality. No set number of pounds is sure to
    stop flares. Go steadily, avoid crash diets, and think of weight loss as a partner to your
    treatment.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - weight loss
    - lose weight
    - overweight
    - obesity
    - bmi
    - pounds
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
- id: safe-weight-loss
  question: How can I lose weight without setting off a flare?
  answer: >-
    Go steadily. The UK’s health service advises reaching a healthy weight without crash dieting.
    Choose changes that you could still live with next year. Good ones to start with are swapping
    sugary drinks for water, drinking less alcohol, and serving less meat and more vegetables. No
    method can promise that you won’t flare, so talk with your doctor before a big change and have a
    flare plan ready.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - crash diet
    - rapid weight loss
    - dieting
    - too fast
    - low calorie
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
- id: keto-diet
  question: Is a keto or low-carb diet okay with gout?
  answer: >-
    Ask your doctor before you start, because keto, low-carb and carnivore diets are not standard
    treatments for gout. NICE, which writes UK guidelines, found too little evidence to back any
    special diet for gout. Do look at what the plan asks you to eat. Large amounts of meat and
    seafood are linked to flares, and crash dieting is not advised.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - keto
    - low-carb
    - carnivore
    - atkins
    - paleo
    - ketosis
  phrasings:
    - does keto cause gout
    - carnivore diet and uric acid
    - atkins with gout
    - ketosis and gout attacks
    - paleo diet ok for gout
    - should I cut carbs for gout
    - can keto cause gout
    - flare after going low carb
- id: fasting
  question: Is fasting safe with gout?
  answer: >-
    It may be, but plan it with your doctor first. A fast may set off gout if it leaves you
    dehydrated, although that warning rests mainly on expert opinion. One small study of Ramadan
    found no clear rise in flares, but it can’t speak for other kinds of fast. Agree on when to take
    your medicines, and drink well when you can, unless you have a fluid limit.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - fasting
    - intermittent fasting
    - skipping meals
    - omad
    - water fast
  phrasings:
    - intermittent fasting and gout
    - does skipping meals raise uric acid
    - can a water fast trigger an attack
    - 16:8 or omad with gout
    - juice fast gout
    - does intermittent fasting raise uric acid
    - can skipping meals trigger gout
- id: religious-fasting
  question: Can I fast for Ramadan or another holy day?
  answer: >-
    It may be possible, but see your doctor first. One small study compared 21 people with gout who
    fasted for Ramadan with 22 who did not. It found no clear rise in uric acid or flares. The main
    concern is getting dehydrated. Drink well in the hours when you can, unless you have a fluid
    limit. Agree ahead of time on when to take your medicines.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - ramadan
    - religious fast
    - yom kippur
    - lent
    - iftar
  phrasings:
    - ramadan with gout
    - gout tablets during ramadan
    - yom kippur fast and gout
    - fasting for lent with gout
    - religious fast uric acid
- id: weight-loss-surgery
  question: How does weight-loss surgery affect gout?
  answer: >-
    Uric acid and flares tend to rise for a short time after weight-loss surgery. Over the longer
    run, most studies of weight loss found a benefit for flares, though the evidence is of low
    quality. Tell the surgical team that you have gout and which medicines you take for it. Ask for
    a flare plan before the day, including which pain medicines will be safe afterward.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - bariatric
    - gastric bypass
    - gastric sleeve
    - weight-loss surgery
  phrasings:
    - gout after gastric bypass
    - bariatric surgery and uric acid
    - gastric sleeve with gout
    - will a gastric band help my gout
    - attacks since my bariatric operation
- id: weight-loss-injections
  question: Do weight-loss shots like Ozempic affect gout?
  answer: >-
    These medicines are not a standard treatment for gout, and I can’t say how one would affect your
    gout. Weight loss itself may mean fewer flares if you are overweight, and steady change is
    advised over crash dieting. If you are offered a weight-loss shot, tell the prescriber that you
    have gout. Ask how it fits with your other medicines, and have a flare plan ready.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - ozempic
    - wegovy
    - mounjaro
    - semaglutide
    - tirzepatide
    - glp-1
  phrasings:
    - ozempic and gout
    - does wegovy raise uric acid
    - mounjaro gout attack
    - semaglutide with gout
    - glp-1 drugs for gout
    - zepbound tirzepatide uric acid
- id: gout-when-slim
  question: Can you have gout if you are not overweight?
  answer: >-
    Yes, people of any size can have gout. Weight is only one of many things that affect it, along
    with your genes, your kidneys and some medicines. Advice to lose weight is meant for people who
    are overweight, so it may not apply to you. Ask your doctor which risk factors fit your case,
    and whether treatment to lower uric acid would help.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - thin
    - slim
    - skinny
    - normal weight
    - not overweight
  phrasings:
    - I'm thin so why do I have gout
    - can skinny people get gout
    - fit and slim but got gout
    - normal weight with high uric acid
    - is gout only for heavy people
    - I'm slim, active and hardly drink, so why have I got gout
    - can a very fit person get gout
