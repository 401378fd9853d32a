- id: what-to-eat
  question: What should I eat with gout?
  answer: >-
    Aim for healthy, balanced meals, since no special gout diet has been proven to work. Good
    staples are vegetables, beans, oats, rice, bread, eggs, nuts, low-fat dairy and whole fruit,
    with water to drink. Keep meat and seafood modest, and cut back on organ meats, alcohol and
    sugary drinks.


    Eat the same way during a flare, but skip alcohol. If another condition or a food intolerance
    rules out these staples, ask a dietitian for a plan that fits both.


    Food has only a small effect on uric acid, so you don’t need to eat perfectly. It works
    alongside medicine such as allopurinol and often can’t replace it.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - what to eat
    - diet
    - good foods
    - gout friendly
    - best foods
    - nutrition
  phrasings:
    - best diet for gout
    - what foods are good for gout
    - gout friendly foods
    - what can I safely eat
    - is there a special gout diet
    - diet advice please
    - what can I eat
    - how does diet affect gout
    - diet for high uric acid
    - what changes to my diet would help gout
    - what foods are safe with gout
    - is there a diet that prevents attacks
    - so confused about what I can and can't eat
    - what does a sensible gout diet look like
    - is gout related to diet
    - what is in a healthy diet for gout
    - I know what I can't eat, so what can I eat
    - I don't know what I can eat any more with gout
    - diet advice for high uric acid
    - which foods help gout
    - eating plan for gout
    - food and gout
    - how should I change my diet for gout
    - what can I eat with gout
    - what diet should I follow for uric acid
    - recommended diet for gout sufferers
    - nutrition advice for gout
- id: foods-to-limit
  question: Which foods should I avoid with gout?
  answer: >-
    The main things to limit are alcohol (especially beer and spirits), sugary drinks, high-fructose
    corn syrup, heavy meals, and large amounts of meat or seafood. Organ meats, sardines, mussels
    and yeast extract are rich in purines, which become uric acid, so go lightest on those.


    Smaller servings are usually the aim, rather than a ban. That leaves plenty to enjoy:
    vegetables, beans, grains, eggs, nuts, low-fat dairy and whole fruit.


    Start with one or two changes that you can keep up. Diet lowers uric acid only a little, so if
    you still flare, you haven’t failed, and you may need medicine.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - foods to avoid
    - worst foods
    - bad foods
    - cut out
    - not to eat
    - trigger foods
  phrasings:
    - what not to eat with gout
    - worst foods for gout
    - list of bad foods
    - what foods cause gout attacks
    - foods that raise uric acid
    - what should I cut out of my diet
    - which foods are off limits
    - which foods trigger gout
    - what food and drink should I avoid with high uric acid
    - what are the main foods to stay away from
    - which foods make gout worse
    - what is bad for gout
    - what can't you eat with gout
    - uric acid foods
    - what should I avoid
    - what must I give up with gout
    - which foods raise uric acid
    - foods that set off attacks
    - what not to eat with high urate
    - list of bad foods for gout
    - what food causes gout
    - what foods should be avoided with gout
    - what can't I eat with gout
    - foods that are bad for uric acid
    - dietary restrictions for gout
    - what should I cut out to stop gout
    - what should I avoid with gout
- id: diet-instead-of-medicine
  question: Can I control gout with diet alone?
  answer: >-
    For many people, diet alone is not enough. In a blood pressure trial, eight weeks of healthy
    eating lowered high uric acid by about 0.7 mg/dL. A level of 9 mg/dL would fall only to about
    8.3 mg/dL, and crystals can form above about 6.8 mg/dL. Losing extra weight may do more, but
    crystals dissolve only when the level stays low.


    It is still worth limiting alcohol, sugary drinks and meat. Ask your doctor how far you are from
    your agreed goal, and whether you need medicine now. Needing it is no failure. If you already
    take it, leave any change to your doctor.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - diet alone
    - without medicine
    - instead of pills
    - lifestyle
    - drug free
  phrasings:
    - can I manage gout without medication
    - diet instead of allopurinol
    - I'd rather change my eating than take pills
    - is lifestyle enough to fix gout
    - do I need drugs if I eat right
    - beat gout without tablets
    - I don't want allopurinol, can diet and exercise do it
    - can gout be controlled by diet only
    - can I avoid taking allopurinol by changing my lifestyle
    - diet or medication for gout
    - can I beat gout naturally instead of going on tablets
    - could I try diet first before allopurinol
    - is it realistic to manage gout with lifestyle changes only
    - can diet get my uric acid from 9 to 6
    - can I get my uric acid below 6 without prescription drugs
    - can gout be fixed without allopurinol
    - can gout be treated without medicine
    - can I beat gout without drugs
    - I would rather change my lifestyle than take allopurinol
    - is diet enough to get from 9 to 6
    - has anybody managed gout by food alone
    - should I try eating better before going on allo
    - how much can diet really lower uric acid
    - gout control with no medication
    - can gout be managed with diet only
    - I don't want tablets, can eating right control my gout
    - can I avoid allopurinol by losing weight and dieting
    - diet versus medication for gout
    - will lifestyle changes be enough for my gout
    - how much can diet lower my UA
    - how much will eating right drop my level
- id: lower-uric-acid-naturally
  question: How can I lower my uric acid naturally?
  answer: >-
    Lose extra weight steadily, cut back on alcohol and sugary drinks, and keep meat and seafood
    modest. Build meals around vegetables, beans, grains and low-fat dairy, and drink water.


    No single food makes much difference. In a blood pressure trial, healthy eating lowered high
    uric acid by about 0.7 mg/dL. Weight loss did more in people with obesity, though much of that
    faded.


    These steps may not be enough to dissolve crystals, so retest. If you are still above the goal
    agreed with your doctor, ask about medicine. If you already take it, leave any change to your
    doctor.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - naturally
    - lower uric acid
    - natural ways
    - lifestyle changes
  phrasings:
    - which foods lower uric acid
    - natural ways to reduce uric acid
    - bring uric acid down the natural way
    - lifestyle changes for high urate
    - lowering UA through food and habits
    - what lifestyle changes help gout
    - how to reduce uric acid without medicine
    - what reduction in uric acid is realistic from diet
    - has anyone lowered their uric acid with diet and exercise
    - natural ways to bring down urate
    - are there foods that reduce uric acid
    - lifestyle changes to lower uric acid
    - drug free ways of cutting uric acid
    - what can I eat to excrete more uric acid
    - how to lower uric acid without medicine
    - which foods bring uric acid down
    - reduce urate naturally at home
    - natural uric acid control
- id: flare-despite-healthy-diet
  question: Why do I get gout when I eat so carefully?
  answer: >-
    Food is only a small part of the picture, and you have not failed. Your own tissues make uric
    acid too, and most people with gout clear too little of it. In one large study, genes explained
    far more of the differences between people than diet did.


    Even a strict diet may leave your level high enough for crystals to form. Old crystals also take
    months to years to clear, so flares can continue after you change your habits, and illness,
    injury or dehydration may play a part.


    Rather than cutting out more foods, ask your doctor for a uric acid test and a talk about
    long-term medicine.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - strict diet
    - eat healthy
    - still gout
    - diet not working
    - careful
  phrasings:
    - strict diet and still getting attacks
    - cut out meat and beer but still have gout
    - I eat healthy so why is my uric acid high
    - changed my diet and nothing improved
    - don't drink and eat clean yet gout continues
    - I don't drink or eat meat and still get gout
    - strict diet and yet another attack
- id: how-soon-food-acts
  question: How soon after eating or drinking can a flare start?
  answer: >-
    Studies point to the next day or two. Flares were more likely within a day of drinking alcohol,
    and after two days high in purines. Uric acid itself can rise within two hours of a rich meal.


    When you log a flare, look back about two days, and note illness, injury, stress or dehydration
    too. These links can’t prove that one meal caused your flare. Flares remain possible until old
    crystals clear, even with a good uric acid level.


    A lasting change of diet works more slowly: one trial found a small fall after eight weeks.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - how soon
    - after eating
    - hours
    - delay
    - last night
    - next day
  phrasings:
    - how long after eating does gout hit
    - can last night's dinner cause an attack today
    - how quickly does food trigger gout
    - delay between a meal and a flare
    - how many hours after drinking does gout start
    - could something I ate last week do this
    - how long after seafood or beer would an attack start
    - big meal on Saturday and gout on Monday, can it take that long
    - how long do purines stay in your system
    - can one meal cause a flare
    - if I eat the wrong thing, how long until a flare
    - how fast do purines raise uric acid
    - can a meal give you gout the same day or night
    - is it what I ate yesterday or days ago that causes a flare
    - how long after eating shellfish or meat does gout start
    - how quickly would I feel the effects of a high purine meal
    - could last night's beers have caused this pain
    - how soon does beer show up in my uric acid level
    - do purines act within hours of a meal
    - how long until the purines from a meal leave the body
    - can last night's dinner give me gout this morning
    - delay between a trigger food and an attack
    - how many hours after beer does gout hit
    - how long do purines stay in the system
    - how long after eating does gout flare
    - how quickly can food trigger an attack
    - had shellfish two days ago, could that be why I have gout today
    - can gout come on within hours of a meal
    - how long does it take for diet to lower uric acid
- id: dash-diet
  question: Does the DASH or Mediterranean diet help gout?
  answer: >-
    Either is a reasonable way to eat, though neither replaces medicine.


    The DASH diet is rich in fruit, vegetables and low-fat dairy. In a blood pressure trial, it
    lowered uric acid by 0.25 mg/dL on average, and by about 0.7 mg/dL in people with high levels.
    Mediterranean, low-fat and low-carb weight-loss diets also lowered it in people with obesity,
    though much of that faded. Neither was a gout trial.


    No special diet has been proven to stop flares, and that includes alkaline and anti-inflammatory
    plans. Choose one that you can keep up, and go easy on alcohol and large servings of seafood.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - dash
    - mediterranean
    - eating plan
    - alkaline diet
    - anti-inflammatory diet
  phrasings:
    - is the dash diet good for uric acid
    - mediterranean diet and gout
    - does a heart healthy eating plan help gout
    - anti inflammatory diet for gout
    - alkaline diet for uric acid
- id: meal-ideas
  question: What are some meal ideas for gout?
  answer: >-
    For breakfast, try oatmeal with milk, or eggs on toast. Lunch could be lentil soup, a bean salad
    or an egg sandwich. For dinner, try a vegetable stir-fry with rice, pasta with vegetables, or a
    bean chili. A modest serving of chicken or fish can fit too.


    Good snacks include low-fat yogurt, whole fruit, nuts and raw vegetables, with water as your
    usual drink. The same staples make a simple shopping list, and they are fine during a flare. The
    pattern matters more than the recipe, so you don’t need to count purines or cook separate meals
    for the family.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - meal ideas
    - meal plan
    - breakfast
    - lunch
    - dinner
    - menu
    - snacks
  phrasings:
    - what should a gout patient have for meals
    - what should I have for breakfast with gout
    - gout meal plan
    - gout friendly dinner recipes
    - lunch ideas for high uric acid
    - sample menu for gout
    - snacks that are ok with gout
    - breakfast ideas for gout
    - gout friendly recipes
    - what snacks are ok with gout
- id: daily-water
  question: How much water should I drink with gout?
  answer: >-
    The Arthritis Foundation suggests at least eight glasses of fluid a day, ideally water, plain or
    sparkling. Take extra care in hot weather, illness or a flare. Ask your doctor what suits you,
    and follow any fluid limit instead.


    Drinking enough matters because dehydration is a possible trigger, and passing more urine helps
    prevent kidney stones. I have no good figure for how much extra water lowers uric acid, so don’t
    count on it to flush out crystals. Most people with gout clear too little uric acid, and their
    level can stay high even when they drink plenty. Water doesn’t replace treatment.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - water
    - hydration
    - fluids
    - glasses
    - liters
    - hydrated
  phrasings:
    - does drinking water help gout
    - can water flush uric acid
    - how many glasses a day for gout
    - how many litres of fluid should I have
    - does staying hydrated prevent attacks
    - will drinking more water lower uric acid
    - how much water do I need to prevent gout
    - does drinking more water prevent flares
    - is it true that lots of water keeps gout away
    - does drinking more water help gout
    - how many litres a day for uric acid
    - can staying hydrated prevent attacks
    - will water lower my urate
    - water intake with gout
    - how much water should a gout patient drink
    - is water good for gout
    - does water flush out uric acid
    - how much fluid do I need to keep gout away
- id: eating-out
  question: How do I handle parties and eating out with gout?
  answer: >-
    Go easy on the mix of a very large meal, lots of meat or seafood, and several drinks, since each
    is a possible trigger. Choose the one treat that you would enjoy most, and keep the serving
    modest. Pasta, rice, egg, bean and vegetable dishes are easy things to order, with sparkling
    water in place of beer or soda.


    Don’t take extra medicine to cover a feast unless your doctor has planned that. If you overdo
    it, go back to your usual meals. Flares are more likely for a day or two, but having one doesn’t
    prove that the meal caused it.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - restaurant
    - eating out
    - party
    - feast
    - christmas
    - barbecue
    - cheat meal
  phrasings:
    - what to order at a restaurant with gout
    - thanksgiving or christmas dinner and gout
    - going to a wedding, how do I avoid an attack
    - can I have a cheat meal
    - barbecue this weekend and I have gout
    - buffet tips for gout
- id: fatty-and-fast-food
  question: Are fried foods and fast food bad for gout?
  answer: >-
    You don’t need to ban them, but a very large, fatty meal is a possible trigger, and European
    guidelines advise avoiding heavy meals. With fast food, look mostly at the serving size, the
    meat, and the soda or beer that comes with it. A couple of slices of vegetable pizza with water
    is a better choice than a double burger, fries and a cola.


    Cooking oils are not on the usual lists of foods to limit. Losing extra weight can lower uric
    acid, which is another reason to keep these meals occasional. If you flare afterward, that
    doesn’t prove that the meal caused it.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - fried
    - fast food
    - fatty
    - pizza
    - junk food
    - takeout
    - greasy
  phrasings:
    - can I eat pizza with gout
    - does greasy food trigger gout
    - french fries and uric acid
    - is junk food a problem for gout
    - takeaway and gout
    - processed fatty foods gout
- id: counting-purines
  question: Do I need to follow a low-purine diet?
  answer: >-
    You don’t need to count purines, and I have no proven daily limit to give you. US guidance
    suggests limiting them, while UK guidance found too little evidence for any special diet.


    Large amounts do matter: uric acid rises within hours, and flares are more likely after two days
    high in purines, especially from animals. So keep meat and seafood modest, and eat vegetables,
    beans, grains, eggs and low-fat dairy freely.


    Your body makes purines too, so even a strict diet often can’t replace medicine. Oxalates are a
    separate issue, which matters for certain kidney stones rather than for gout.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - low-purine diet
    - count purines
    - purine limit
    - purine chart
  phrasings:
    - should I count purines
    - how many purines a day are allowed
    - does a low purine diet work
    - daily purine limit
    - do I need a purine chart
    - does a low purine diet really work
    - how many purines a day am I allowed
    - is it worth counting purines
- id: salt-and-spices
  question: Do salt or spicy foods affect gout?
  answer: >-
    Spices are not on the usual lists of things to limit for gout, and I know of no good evidence
    that chili or hot sauce sets off flares.


    Salt did not raise uric acid in one trial, although older US guidance suggests limiting it. If
    you have been told to cut salt for your blood pressure, heart or kidneys, follow that advice.


    I have no results for MSG or soy sauce, but seasonings made from yeast extract are rich in
    purines. With a curry or another spicy dish, look first at the size of the meal, the meat in it,
    and any beer alongside.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - salt
    - spicy
    - sodium
    - curry
    - chili
    - msg
    - seasoning
  phrasings:
    - is spicy food bad for gout
    - does salt raise uric acid
    - can I eat curry with gout
    - chili peppers and gout
    - msg or soy sauce and gout
    - hot sauce gout trigger
- id: eating-during-flare
  question: What should I eat during a flare?
  answer: >-
    Eat ordinary, balanced meals, and drink plenty of water unless you have a fluid limit. Oatmeal,
    eggs, low-fat yogurt, rice, fruit, vegetables and lentil soup are all fine.


    Skip alcohol, sugary drinks, very large meals and big servings of meat or seafood. You don’t
    have to go meat-free, so a little chicken is okay. This is not the time to fast or crash diet.
    Avoid grapefruit and its juice if you take colchicine.


    I know of no food that has been shown to end a flare, so follow the flare plan that you agreed
    on with your doctor.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - eat during flare
    - food during attack
    - mid flare
    - diet
  phrasings:
    - what to eat while having a gout attack
    - foods to avoid mid flare
    - best food when gout is acting up
    - will any food calm an attack
    - diet during an acute episode
    - what can I eat in the middle of an attack
    - best foods while having an attack
    - what not to eat when gout is flaring
- id: diet-on-treatment
  question: Do I still need to watch my diet on allopurinol?
  answer: >-
    You don’t need a strict diet on allopurinol or febuxostat, because the medicine does most of the
    work of lowering uric acid. It doesn’t depend on perfect eating, and modest servings of meat or
    seafood can fit.


    Until old crystals clear, which takes months to years, a feast or heavy drinking may still
    trigger a flare, even with a good level. So go easy on alcohol, sugary drinks and very large
    meals, most of all early on. Avoid grapefruit if you also take colchicine.


    Diet alone often can’t do the medicine’s job, so let blood tests guide you and leave any dose
    change to your doctor.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - diet on allopurinol
    - eat normally
    - foods to avoid with allopurinol
  phrasings:
    - can I eat whatever I want once I'm on allo
    - foods to avoid on allopurinol
    - can I go back to a normal diet on febuxostat
    - are there diet restrictions with uloric
    - does diet still matter if I take medication
    - can I eat meat and seafood again on allopurinol
    - what can I eat now that I take allopurinol
    - can I eat normally now that my uric acid is low
    - which foods should I avoid while taking allopurinol
    - do I need a special diet with allopurinol
    - will the tablets let me eat meat again
    - can I have shellfish now that I'm on allopurinol
    - can I eat what I like on allopurinol
    - are steak and shellfish ok again once on allo
    - does diet matter when uric acid is controlled by tablets
    - foods to avoid while on febuxostat
- id: unlisted-foods
  question: What about a food that isn't on the usual lists?
  answer: >-
    I don’t have results for every food, but one item is unlikely to decide your gout. As a rule,
    foods made from vegetables, beans, grains, eggs, nuts or dairy are fine, and so are cooking
    oils.


    Go easier on anything that is mostly meat, seafood, alcohol or sugar. Yeast extracts such as
    Marmite are rich in purines, so use them lightly. Oxalates matter for certain kidney stones
    rather than for gout.


    In one large study, no single food explained even 1% of the differences in uric acid between
    people. If one food keeps coming before your flares, note it in your log and tell your doctor.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - yeast
    - olive oil
    - mayonnaise
    - margarine
  phrasings:
    - is yeast extract bad for gout
    - can I have marmite or vegemite
    - is olive oil ok with gout
    - which cooking oil for gout
    - mayonnaise or mustard and gout
    - margarine and uric acid
    - is quorn or gelatin ok with gout
    - is yeast or quorn high in purines
- id: eating-with-diabetes
  question: How do I combine gout advice with a diabetes diet?
  answer: >-
    Start from your diabetes eating plan, since there is no special gout diet to add to it.
    Vegetables, beans, eggs, nuts and low-fat dairy suit gout, as do grains and whole fruit in the
    amounts that your plan allows. Cut back on sugary drinks and alcohol, and make water your usual
    drink.


    If you eat fewer carbohydrates, try not to replace them with large servings of meat or seafood.
    Losing extra weight steadily can lower uric acid too.


    If you have kidney disease, that eating plan and any fluid limit come first. A dietitian can fit
    it all together, and your care team should hear about any big change.
  lessonId: what-diet-can-and-cannot-do
  keywords:
    - gout
    - diabetes
    - both
    - combine
    - carbs
  phrasings:
    - what can I eat with gout and diabetes or kidney disease
    - diet for diabetes and gout
    - meal plan for a diabetic with gout
    - foods that are safe for both blood sugar and uric acid
    - low carb for diabetes but low purine for gout, what is left
    - type 2 and gout breakfast ideas
    - the two diets contradict each other
    - can a diabetic with gout eat beans
    - snacks for gout and diabetes
    - what protein can I have with diabetes and gout
    - My diabetes nurse says fewer carbs and the gout sheet says less meat. What do I put on my plate?
    - prediabetes and gout food advice
    - is fruit okay with both gout and diabetes
    - drinks for diabetics with gout
    - how do I keep my a1c and urate down with food
    - diabetic friendly gout recipes
    - foods to avoid with gout and high blood sugar
    - I cook for my dad, who has type 2 and gout. What can I make him?
    - is oatmeal good for diabetes and gout
    - combining a diabetic diet with a gout diet
    - insulin resistance and gout eating plan
    - grocery list for gout plus diabetes
    - which diet comes first, diabetes or gout
    - rice and bread when you have sugar and uric acid problems
    - dinner ideas for someone diabetic with high uric acid
    - Just found out I'm diabetic on top of the gout. How does my eating need to change?
    - low sugar low purine meals
    - should a dietitian plan for both my gout and diabetes
