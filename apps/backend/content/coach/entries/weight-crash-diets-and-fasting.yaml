- id: weight-loss
  question: Will losing weight help my gout?
  answer: >-
    It may, if you are overweight. Most studies found fewer flares after weight loss, though the
    evidence is of low quality.


    In a trial about obesity rather than gout, high uric acid fell by about 2 mg/dL, though much of
    that later faded. No set number of pounds is sure to stop flares, and it isn’t a cure, since
    genes and kidneys matter too.


    Aim for about 1 to 2 pounds a week, because crash dieting can raise uric acid. Start with fewer
    sugary drinks, less alcohol and more vegetables. You may still need medicine, so leave any
    change to your doctor.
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
    Go steadily, at about 1 to 2 pounds (half a kilo to a kilo) a week. That is general health
    advice, since I know of no exact cutoff for gout. Rapid loss, crash diets and long fasts can
    raise uric acid and may trigger a flare.


    Eat regular meals, swap sugary drinks for water, drink less alcohol, and serve less meat and
    more vegetables.


    If you do flare, follow your flare plan and avoid cutting calories hard until it settles. It
    doesn’t mean that you should give up, since weight loss tends to help over time. If flares keep
    coming, ask your doctor about medicine.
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
    gout treatments.


    Keto makes ketones, which can slow the removal of uric acid, though trials found no clear change
    overall. Rapid weight loss and large amounts of meat or seafood may trigger flares. In a trial
    about obesity, a low-carb diet lowered uric acid about as well as low-fat and Mediterranean
    diets.


    With diabetes drugs called SGLT2 inhibitors, keto can cause a dangerous buildup of acid. If your
    doctor agrees to a plan, go gradually, keep meat modest and have a flare plan ready.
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
    It depends on the fast, so plan it with your doctor, above all if you take diabetes medicine.


    Going without food for days makes ketones, which slow the removal of uric acid. In one study of
    total fasting, the level doubled within a week. Shorter fasts may be gentler: a small Ramadan
    study found no clear rise in uric acid or flares. I have no direct results for 16:8, one meal a
    day or juice fasts.


    Agree on when to take your medicines, and drink well unless you have a fluid limit. Avoid ending
    with a huge meal, and don’t fast during a flare.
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
    It may be possible, but see your doctor first. A small study of people with gout who fasted for
    Ramadan found no clear rise in uric acid or flares. It can’t speak for everyone, or for longer
    fasts, and going days without food can raise uric acid sharply.


    The main concern in a short fast is dehydration, so drink well when you can, unless you have a
    fluid limit. Break the fast with a modest meal, going easy on meat and sweet drinks. Agree ahead
    of time on when to take your medicines, and on what to do if a flare starts while you are
    fasting.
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
    Flares tend to rise for a short time after surgery, then become less common. In one study, about
    one in six people with gout flared in the first month. Over the next year, they had fewer flares
    than before and much lower uric acid.


    That isn’t a sure cure, so leave any change in your gout medicine to your doctor. Tell the
    surgical team about your gout and medicines, and ask for a flare plan before the day. Check with
    them before taking ibuprofen, naproxen or another anti-inflammatory painkiller, because these
    can cause stomach bleeding.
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
    I can’t say how they would affect your gout, and they aren’t a standard treatment for it. Over
    time, losing extra weight may mean lower uric acid and fewer flares. Rapid weight loss or
    dehydration may trigger a flare, though.


    So eat regular meals, drink well unless you have a fluid limit, and call the prescriber about
    severe vomiting or diarrhea. Tell them that you have gout, ask how the shot fits with your other
    medicines, and have a flare plan ready. Leave any change of gout medicine to your doctor.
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
    Yes, people of any size can have gout, even if they are fit and eat well. Most people with gout
    clear too little uric acid, and weight is only one influence on that. Genes, kidney disease,
    high blood pressure and medicines such as water pills can all play a part.


    Advice to lose weight is meant for people who are overweight, and crash dieting or long fasts
    can raise uric acid instead. You haven’t done anything wrong. Ask your doctor to check your uric
    acid and kidneys, review your medicines, and discuss whether long-term treatment would help.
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
