- id: what-to-eat
  question: What should I eat with gout?
  phrasings:
    - best diet for gout
    - what foods are good for gout
    - gout friendly foods
    - what can I safely eat
    - is there a special gout diet
    - diet advice please
    - which foods lower uric acid
    - what can I eat
    - how does diet affect gout
    - diet for high uric acid
    - what can I eat with gout and diabetes or kidney disease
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
    - what should a gout patient have for meals
    - which foods help gout
    - eating plan for gout
    - food and gout
    - how should I change my diet for gout
    - what can I eat with gout
    - what diet should I follow for uric acid
    - recommended diet for gout sufferers
    - nutrition advice for gout
  keywords:
    - what to eat
    - diet
    - good foods
    - gout friendly
    - best foods
    - nutrition
  answer: >-
    Aim for healthy, balanced meals. No special gout diet has been proven to work. Build most meals
    around vegetables, beans, grains and low-fat dairy, with some whole fruit. Keep servings of meat
    and seafood modest, and cut back on alcohol and sugary drinks. A day might look like oatmeal
    with milk, lentil soup for lunch, and a vegetable stir-fry for dinner. Make water your usual
    drink. You don’t need to eat perfectly. Food has only a small effect on uric acid, so it works
    alongside medicine and often can’t replace it.
  lessonId: what-diet-can-and-cannot-do

- id: foods-to-limit
  question: Which foods should I avoid with gout?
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
  keywords:
    - foods to avoid
    - worst foods
    - bad foods
    - cut out
    - not to eat
    - trigger foods
  answer: >-
    The main things to limit are alcohol, sugary drinks, heavy meals, and large amounts of meat or
    seafood. That list comes from European guidelines. US guidance is similar, and names alcohol,
    purines and high-fructose corn syrup. You don’t need a long list of banned foods, and you don’t
    need to cut out vegetables or beans. Start with the one or two changes that you can keep up.
    Diet lowers uric acid only a little, so if you flare despite these changes, you haven’t failed,
    and you may need medicine.
  lessonId: what-diet-can-and-cannot-do

- id: diet-instead-of-medicine
  question: Can I control gout with diet alone?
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
  keywords:
    - diet alone
    - without medicine
    - instead of pills
    - lifestyle
    - drug free
  answer: >-
    For many people, diet alone is not enough. In one trial, eight weeks of a healthy diet lowered
    uric acid by 0.25 mg/dL on average, and by about 0.7 in those who started at 8 or above. A fall
    of that size would leave a level of 9 above 8, and crystals can form above about 6.8. Cutting
    out alcohol or big meals may remove a trigger and still leave your level too high. Eating well
    is still worth it. Ask your doctor how far you are from your goal. Needing medicine is no
    failure.
  lessonId: what-diet-can-and-cannot-do

- id: lower-uric-acid-naturally
  question: How can I lower my uric acid naturally?
  phrasings:
    - natural ways to reduce uric acid
    - how much can diet lower my UA
    - bring uric acid down the natural way
    - lifestyle changes for high urate
    - lowering UA through food and habits
    - what lifestyle changes help gout
    - how to reduce uric acid without medicine
    - how much will eating right drop my level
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
  keywords:
    - naturally
    - lower uric acid
    - natural ways
    - lifestyle changes
  answer: >-
    Healthy eating can lower it a little. Build meals around vegetables, beans, grains and low-fat
    dairy. Cut back on alcohol, sugary drinks, and large servings of meat or seafood. Expect a small
    change: in one trial, a healthy diet lowered uric acid by 0.25 mg/dL on average over eight weeks.
    If your level is well above the goal that you agreed on with your doctor, ask about medicine too.
  lessonId: what-diet-can-and-cannot-do

- id: flare-despite-healthy-diet
  question: Why do I get gout when I eat so carefully?
  phrasings:
    - strict diet and still getting attacks
    - cut out meat and beer but still have gout
    - I eat healthy so why is my uric acid high
    - changed my diet and nothing improved
    - don't drink and eat clean yet gout continues
    - I don't drink or eat meat and still get gout
    - strict diet and yet another attack
  keywords:
    - strict diet
    - eat healthy
    - still gout
    - diet not working
    - careful
  answer: >-
    Food is only a small part of the picture. In a study of 16,760 adults without gout, overall diet
    explained less than 1% of the differences in uric acid between people. Common gene variants
    explained about 24%. Even a good diet lowers the level only a little, which may leave it high
    enough for crystals to form. You have not failed. Ask your doctor for a uric acid test and a
    talk about treatment.
  lessonId: what-diet-can-and-cannot-do

- id: how-soon-food-acts
  question: How soon after eating or drinking can a flare start?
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
    - how long does uric acid stay high after a meal
    - how fast do purines raise uric acid
    - can a meal give you gout the same day or night
    - is it what I ate yesterday or days ago that causes a flare
    - how long after eating shellfish or meat does gout start
    - if I have a steak, how long before my uric acid rises
    - how quickly would I feel the effects of a high purine meal
    - could last night's beers have caused this pain
    - how soon does beer show up in my uric acid level
    - do purines act within hours of a meal
    - how long until the purines from a meal leave the body
    - can last night's dinner give me gout this morning
    - delay between a trigger food and an attack
    - how fast does a meal raise uric acid
    - how many hours after beer does gout hit
    - how long until diet changes show in my level
    - how long do purines stay in the system
    - how long after eating does gout flare
    - how quickly can food trigger an attack
    - had shellfish two days ago, could that be why I have gout today
    - can gout come on within hours of a meal
    - how long does it take for diet to lower uric acid
  keywords:
    - how soon
    - after eating
    - hours
    - delay
    - last night
    - next day
  answer: >-
    Studies point to the next day or two. In people with gout, flares were more likely within a day
    of drinking alcohol. They were also more likely after two days of eating a lot of purines. These
    are links, and they can’t prove that one meal caused your flare. When you log a flare, note what
    you ate and drank in the two days before, and look for patterns over time. If you are changing
    your diet for good, expect a modest result: one trial found a small fall in uric acid after
    eight weeks.
  lessonId: what-diet-can-and-cannot-do

- id: dash-diet
  question: Does the DASH or Mediterranean diet help gout?
  phrasings:
    - is the dash diet good for uric acid
    - mediterranean diet and gout
    - does a heart healthy eating plan help gout
    - anti inflammatory diet for gout
    - alkaline diet for uric acid
  keywords:
    - dash
    - mediterranean
    - eating plan
    - alkaline diet
    - anti-inflammatory diet
  answer: >-
    The DASH diet, which is rich in fruit, vegetables and low-fat dairy, can lower uric acid a
    little. In a blood pressure trial of 327 adults, it lowered the level by 0.25 mg/dL on average,
    and by about 0.7 in those who started at 8 or above. I don’t have trial results for the
    Mediterranean diet or other named plans. NICE, which writes UK guidelines, found too little
    evidence for any special gout diet, and advises healthy, balanced eating.
  lessonId: what-diet-can-and-cannot-do

- id: meal-ideas
  question: What are some meal ideas for gout?
  phrasings:
    - what should I have for breakfast with gout
    - gout meal plan
    - gout friendly dinner recipes
    - lunch ideas for high uric acid
    - sample menu for gout
    - snacks that are ok with gout
    - breakfast ideas for gout
    - gout friendly recipes
    - what snacks are ok with gout
  keywords:
    - meal ideas
    - meal plan
    - breakfast
    - lunch
    - dinner
    - menu
    - snacks
  answer: >-
    A simple day might be oatmeal with milk for breakfast, lentil soup for lunch, and a vegetable
    stir-fry for dinner. Low-fat yogurt or a piece of fruit makes an easy snack. The pattern matters
    more than the recipe. Build meals around vegetables, beans, grains and low-fat dairy, and keep
    meat and seafood to modest servings. Have water as your usual drink.
  lessonId: what-diet-can-and-cannot-do

- id: daily-water
  question: How much water should I drink with gout?
  phrasings:
    - does drinking water help gout
    - can water flush uric acid
    - how many glasses a day for gout
    - how many litres of fluid should I have
    - does staying hydrated prevent attacks
    - is alkaline or sparkling water good for gout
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
  keywords:
    - water
    - hydration
    - fluids
    - glasses
    - liters
    - hydrated
  answer: >-
    Drink enough to avoid getting dehydrated, which is a possible trigger for flares. I don’t have a
    set daily amount, so ask your doctor what is right for you. Make water your usual drink, and
    take extra care in hot weather or when you are ill. Plain and sparkling water both count. If a
    doctor has told you to limit fluids, follow that advice. Water is a good habit, but it doesn’t
    take the place of treatment that lowers uric acid.
  lessonId: what-diet-can-and-cannot-do

- id: eating-out
  question: How do I handle parties and eating out with gout?
  phrasings:
    - what to order at a restaurant with gout
    - thanksgiving or christmas dinner and gout
    - going to a wedding, how do I avoid an attack
    - can I have a cheat meal
    - barbecue this weekend and I have gout
    - buffet tips for gout
  keywords:
    - restaurant
    - eating out
    - party
    - feast
    - christmas
    - barbecue
    - cheat meal
  answer: >-
    Go easy on the mix of a very large meal, lots of meat or seafood, and several drinks. Each of
    those is a possible trigger. You could choose the one treat that you would enjoy most, keep the
    serving modest, and fill the rest of your plate with vegetables. Have water with the meal. You
    don’t need to eat perfectly, and a flare afterward doesn’t prove that the meal caused it.
  lessonId: what-diet-can-and-cannot-do

- id: fatty-and-fast-food
  question: Are fried foods and fast food bad for gout?
  phrasings:
    - can I eat pizza with gout
    - does greasy food trigger gout
    - french fries and uric acid
    - is junk food a problem for gout
    - takeaway and gout
    - processed fatty foods gout
  keywords:
    - fried
    - fast food
    - fatty
    - pizza
    - junk food
    - takeout
    - greasy
  answer: >-
    A very large, fatty meal is a possible trigger, and European guidelines advise avoiding heavy
    meals. Fast food also tends to come with a lot of meat and a sugary drink, which are both worth
    limiting. You don’t need to ban any one dish. Try a smaller serving, add some vegetables, and
    have water with it. Balanced eating most of the time is what counts.
  lessonId: what-diet-can-and-cannot-do

- id: counting-purines
  question: Do I need to follow a low-purine diet?
  phrasings:
    - should I count purines
    - how many purines a day are allowed
    - does a low purine diet work
    - daily purine limit
    - do I need a purine chart
    - does a low purine diet really work
    - how many purines a day am I allowed
    - is it worth counting purines
  keywords:
    - low-purine diet
    - count purines
    - purine limit
    - purine chart
  answer: >-
    You don’t need to count purines. The American College of Rheumatology suggests limiting them,
    while NICE, in the UK, found too little evidence for any special diet. I have no daily purine
    limit to give you. One study linked flares to two days of eating a lot of purines, so it makes
    sense to keep servings of meat and seafood modest. Beyond that, aim for balanced meals. Diet
    lowers uric acid only a little, so it often can’t replace medicine.
  lessonId: what-diet-can-and-cannot-do

- id: salt-and-spices
  question: Do salt or spicy foods affect gout?
  phrasings:
    - is spicy food bad for gout
    - does salt raise uric acid
    - can I eat curry with gout
    - chili peppers and gout
    - msg or soy sauce and gout
    - hot sauce gout trigger
  keywords:
    - salt
    - spicy
    - sodium
    - curry
    - chili
    - msg
    - seasoning
  answer: >-
    Salt, spices and seasonings are not among the usual things to limit for gout. Standard advice
    focuses on alcohol, sugary drinks, heavy meals, and large amounts of meat or seafood. So with a
    dish like curry, look at the size of the meal and how much meat is in it. If you have been told
    to cut salt for another condition, follow that advice.
  lessonId: what-diet-can-and-cannot-do

- id: eating-during-flare
  question: What should I eat during a flare?
  phrasings:
    - what to eat while having a gout attack
    - foods to avoid mid flare
    - best food when gout is acting up
    - will any food calm an attack
    - diet during an acute episode
    - what can I eat in the middle of an attack
    - best foods while having an attack
    - what not to eat when gout is flaring
  keywords:
    - eat during flare
    - food during attack
    - mid flare
    - diet
  answer: >-
    Eat ordinary, balanced meals, and drink water unless you have a fluid limit. I know of no food
    that has been shown to end a flare. It makes sense to skip alcohol, very large meals, and big
    servings of meat or seafood, since these are linked to flares. Something simple, like oatmeal
    or lentil soup, is fine. For the pain, follow the flare plan that you agreed on with your doctor.
  lessonId: what-diet-can-and-cannot-do

- id: high-purine-foods
  question: Which foods are high in purines?
  phrasings:
    - list of purine rich foods
    - what has the most purines
    - highest purine foods
    - where are purines found in food
    - are plant purines the same as animal purines
    - do purines in vegetables matter
    - which foods are high in uric acid
    - purine content of foods
    - where can I find a purine table
  keywords:
    - high purine
    - purine rich
    - most purines
    - animal purines
    - plant purines
  answer: >-
    Foods rich in purines include organ meats such as liver and kidney, along with sardines, herring
    and mussels. Anchovies, scallops, bacon and turkey are fairly high. Some plants have them too,
    such as spinach, asparagus, mushrooms and beans. The source matters. Purines from animals have a
    much stronger link to gout than those from plants. So keep meat and seafood to smaller servings,
    and keep eating your vegetables.
  lessonId: meat-seafood-vegetables-and-dairy

- id: red-meat
  question: Can I eat red meat with gout?
  phrasings:
    - is steak bad for gout
    - beef and uric acid
    - can I have a burger
    - lamb or mutton with gout
    - do I have to give up meat
    - how much meat is ok
    - which meat is best for gout
    - which meats are lowest in purines
    - how often can I have red meat
    - is beef bad for uric acid
    - do I have to give up steak with gout
    - how much meat can I have with gout
    - lamb and gout
  keywords:
    - red meat
    - meat
    - beef
    - steak
    - burger
    - lamb
    - mutton
  answer: >-
    Yes, but smaller servings, less often, are wise. In a large study, men who ate the most meat
    were about 40% more likely to get gout. In people who have gout, the odds of a flare more than
    doubled after two days high in animal purines. European guidelines advise against large amounts,
    but don’t ask you to give it up. Try swapping some beef or lamb for beans, eggs or low-fat
    dairy.
  lessonId: meat-seafood-vegetables-and-dairy

- id: pork-and-bacon
  question: Are pork, bacon and ham bad for gout?
  phrasings:
    - can I eat pork with gout
    - is bacon high in purines
    - sausages and gout
    - ham or deli meat ok
    - hot dogs salami uric acid
    - pork chops gout
    - can I have bacon or sausages with gout
  keywords:
    - pork
    - bacon
    - ham
    - sausage
    - deli meat
    - hot dog
    - salami
  answer: >-
    Treat them like other red meat, and keep servings small. Pork is tied to gout, and bacon is
    fairly high in purines. Count ham, sausage and deli meats toward your meat for the day too.
    European guidelines advise against large amounts of meat, but they don’t ask you to give it up.
    Eggs or beans make an easy swap at breakfast.
  lessonId: meat-seafood-vegetables-and-dairy

- id: organ-meat-and-game
  question: Should I avoid organ meats and game?
  phrasings:
    - can I eat liver with gout
    - is offal bad for uric acid
    - pate and gout
    - venison or other wild game
    - steak and kidney pie gout
    - sweetbreads purines
  keywords:
    - organ meat
    - offal
    - eat liver
    - pate
    - venison
    - game meat
    - sweetbreads
  answer: >-
    They are a good place to start cutting back. Organ meats such as liver, kidney and sweetbreads
    are rich in purines, and so are dishes made from them. Game birds are fairly high in purines,
    and venison counts as red meat. In people with gout, the odds of a flare more than doubled after
    two days high in purines from animals. If you enjoy these foods, keep them to a small, rare
    treat. I have no results for liver or other organ supplements, so show the label to a
    pharmacist.
  lessonId: meat-seafood-vegetables-and-dairy

- id: chicken-and-turkey
  question: Can I eat chicken or turkey with gout?
  phrasings:
    - is chicken ok for gout
    - does turkey cause gout attacks
    - poultry and uric acid
    - is white meat safer
    - chicken wings gout
    - duck with gout
    - is chicken bad for uric acid
    - does turkey trigger gout
  keywords:
    - chicken
    - turkey
    - poultry
    - white meat
    - duck
  answer: >-
    Yes, in modest servings, but poultry is not a free pass. In a large study in Singapore, people
    who ate the most poultry had a 27% higher risk of gout. That shows a link, not proof of cause.
    Turkey is also fairly high in purines. Serving size counts with every kind of meat, so get some
    of your protein from beans, eggs or low-fat dairy.
  lessonId: meat-seafood-vegetables-and-dairy

- id: gravy-and-broth
  question: Are gravy and meat broth bad for gout?
  phrasings:
    - is gravy high in purines
    - bone broth and gout
    - can I have meat soup
    - beef stock uric acid
    - bouillon or meat extract with gout
  keywords:
    - gravy
    - broth
    - bone broth
    - stock
    - soup
    - bouillon
  answer: >-
    It is sensible to count gravy, stock and bone broth with the rest of your meat, since that is
    what they are made from. I don’t have separate figures for them, but purines from animals have a
    much stronger link to gout than those from plants. Boiling meat moves some of its purines into
    the water. Keep servings modest, or swap in a soup made with vegetables or beans.
  lessonId: meat-seafood-vegetables-and-dairy

- id: fish
  question: Can I eat fish with gout?
  phrasings:
    - is salmon ok for gout
    - tuna and uric acid
    - which fish is safest
    - can I have sushi
    - cod haddock or tilapia with gout
    - is seafood bad for gout
    - trout purines
    - which seafood is low in purines
    - can I eat fish for my heart if I have gout
    - is any fish safe to eat with gout
    - which fish are low in purines
    - is sushi safe with gout
    - what seafood can I have with gout
  keywords:
    - fish
    - seafood
    - salmon
    - tuna
    - cod
    - sushi
    - trout
  answer: >-
    Yes, in modest servings. Sardines and herring are very high in purines, while anchovies, salmon,
    trout and haddock are fairly high. I don’t have figures for every fish. In one large study, men
    who ate the most seafood had about a 50% higher risk of gout. European guidelines advise against
    large amounts, but don’t ask you to give it up. If you eat fish for your heart, ask your doctor
    how to balance the two.
  lessonId: meat-seafood-vegetables-and-dairy

- id: sardines-and-anchovies
  question: Are sardines and anchovies bad for gout?
  phrasings:
    - can I eat sardines
    - anchovies and uric acid
    - is mackerel high in purines
    - herring or kippers with gout
    - tinned oily fish gout
  keywords:
    - sardines
    - anchovies
    - mackerel
    - herring
    - kippers
    - oily fish
  answer: >-
    They are among the foods most worth limiting. Sardines and herring are very high in purines, and
    anchovies are fairly high. In people with gout, the odds of a flare more than doubled after two
    days high in purines from animals. That is a link, and it doesn’t mean that one serving will
    cause a flare. Smaller servings, less often, are a fair aim.
  lessonId: meat-seafood-vegetables-and-dairy

- id: shellfish
  question: Can I eat shrimp and other shellfish?
  phrasings:
    - are prawns bad for gout
    - crab and uric acid
    - lobster with gout
    - oysters clams mussels ok
    - do scallops trigger attacks
    - shrimp gout
    - can I have crab or lobster with gout
    - do mussels and oysters raise uric acid
    - shellfish and gout
  keywords:
    - shellfish
    - shrimp
    - prawns
    - crab
    - lobster
    - oysters
    - mussels
    - scallops
  answer: >-
    Keep shellfish to smaller servings, less often. Shrimp, crab and lobster all count as seafood,
    which is linked to gout. Mussels are very high in purines, and scallops are fairly high. In one
    large study, men who ate the most seafood had about a 50% higher risk of gout. European
    guidelines advise against large amounts, but they don’t ask you to give it up.
  lessonId: meat-seafood-vegetables-and-dairy

- id: vegetables
  question: Do I need to avoid vegetables like spinach or asparagus?
  phrasings:
    - is spinach bad for gout
    - mushrooms and uric acid
    - can I eat asparagus
    - cauliflower or broccoli with gout
    - which veggies are safe
    - are salad greens ok
    - cabbage carrots onions gout
    - which vegetables are high in purines
    - I was told to avoid asparagus and spinach, is that right
    - do plant purines count for gout
    - are mushrooms and cauliflower a problem for gout
    - are vegetable purines different from meat purines
    - which veg are safe with high uric acid
    - is spinach really bad for gout
    - do high purine vegetables trigger gout
    - why would purines from plants be harmless
    - can I eat asparagus with gout
    - which vegetables should I avoid for uric acid
    - are mushrooms ok for gout
  keywords:
    - vegetables
    - spinach
    - asparagus
    - mushrooms
    - cauliflower
    - broccoli
    - greens
    - salad
  answer: >-
    No, there is no need to cut out vegetables. Spinach, asparagus and mushrooms do contain purines,
    which is why old diet sheets warned against them. But in a study of 47,150 men, those who ate
    more purine-rich vegetables were no more likely to get gout. In people who have gout, plant
    purines had a much weaker link to flares than animal ones. The same goes for beans and peas.
  lessonId: meat-seafood-vegetables-and-dairy

- id: beans-and-lentils
  question: Are beans and lentils okay with gout?
  phrasings:
    - can I eat lentils
    - do legumes raise uric acid
    - chickpeas or hummus and gout
    - is dal bad for gout
    - peas and gout
    - baked beans kidney beans ok
    - pulses purines
    - do pulses raise uric acid
    - are chickpeas and peas safe for gout
  keywords:
    - beans
    - lentils
    - legumes
    - chickpeas
    - peas
    - dal
    - pulses
  answer: >-
    Yes. Beans, peas and lentils contain purines, but studies have not tied them to a higher risk
    of getting gout. In a large study in Singapore, they went with a slightly lower risk. In people
    who have gout, plant purines had a much weaker link to flares than animal ones. That makes beans
    a good swap for some of the meat in a meal.
  lessonId: meat-seafood-vegetables-and-dairy

- id: soy-and-tofu
  question: Can I eat tofu and other soy foods?
  phrasings:
    - is soy bad for gout
    - tofu and uric acid
    - soya milk with gout
    - edamame purines
    - tempeh ok for gout
    - is soy milk ok for gout
    - does tofu raise uric acid
  keywords:
    - soy
    - tofu
    - soya
    - edamame
    - tempeh
    - soy milk
  answer: >-
    Yes, there is no need to avoid them. In a large study in Singapore, people who ate the most soy
    foods had a slightly lower risk of getting gout. That is a link, so it doesn’t show that soy is
    a treatment. Purines from plants have a much weaker tie to flares than those from meat and
    seafood. Tofu is a reasonable swap for meat.
  lessonId: meat-seafood-vegetables-and-dairy

- id: eggs
  question: Are eggs okay with gout?
  phrasings:
    - can I eat eggs
    - do eggs raise uric acid
    - are eggs high in purines
    - omelette with gout
    - egg yolk gout
    - how many eggs can I eat with gout
  keywords:
    - eggs
    - egg yolk
    - omelet
  answer: >-
    Yes, you don’t need to avoid eggs because of gout. In a large study in Singapore, protein from
    eggs showed no link to getting gout, while poultry and seafood did. That makes eggs a handy swap
    for bacon or other meat. If you have been given advice about eggs for another health problem,
    follow that, or ask your doctor how to fit the two together.
  lessonId: meat-seafood-vegetables-and-dairy

- id: dairy
  question: Are milk, cheese and yogurt good for gout?
  phrasings:
    - is dairy ok with gout
    - does milk lower uric acid
    - can I eat cheese
    - yoghurt and gout
    - skim or whole milk for gout
    - butter and cream with gout
    - do dairy products prevent gout
    - does skim milk lower uric acid
    - is cheese ok with gout
    - yoghurt for gout
    - full fat or low fat dairy for gout
  keywords:
    - dairy
    - milk
    - cheese
    - yogurt
    - skim
    - low-fat
  answer: >-
    Low-fat dairy is a good choice. In a study of 47,150 men, those who had the most dairy were 44%
    less likely to get gout. European guidelines encourage the low-fat kinds, such as skim milk and
    low-fat yogurt. I don’t have separate results for cheese, butter or cream. The study shows a
    link, so think of dairy as part of a balanced diet and not as a treatment. If you can’t have
    dairy, then eggs, soy, beans and nuts are other good choices.
  lessonId: meat-seafood-vegetables-and-dairy

- id: nuts-and-seeds
  question: Can I eat nuts and seeds with gout?
  phrasings:
    - are peanuts bad for gout
    - peanut butter and uric acid
    - almonds walnuts cashews ok
    - do nuts have purines
    - sunflower or chia seeds with gout
    - is peanut butter ok for gout
    - do almonds or cashews have purines
  keywords:
    - nuts
    - peanuts
    - peanut butter
    - almonds
    - walnuts
    - cashews
    - seeds
  answer: >-
    Yes, you don’t need to avoid them. In a large study in Singapore, protein from nuts and seeds
    showed no link to getting gout. In general, purines from plants have a much weaker tie to flares
    than those from meat and seafood. A handful of nuts can be part of a balanced diet.
  lessonId: meat-seafood-vegetables-and-dairy

- id: grains-and-starches
  question: Are bread, rice and oats okay with gout?
  phrasings:
    - is oatmeal bad for gout
    - can I eat bread
    - rice and uric acid
    - pasta or noodles with gout
    - porridge and cereal ok
    - does wheat or gluten affect gout
    - potatoes and gout
    - can I eat rice and pasta with high uric acid
  keywords:
    - bread
    - rice
    - oats
    - oatmeal
    - pasta
    - grains
    - cereal
    - potatoes
  answer: >-
    Yes, they can be part of balanced meals. In a large study in Singapore, protein from grains
    showed no link to getting gout. I don’t have results for every starchy food, but purines from
    plants have a much weaker tie to flares than those from meat and seafood. Look first at the size
    of the meat serving that goes with them.
  lessonId: meat-seafood-vegetables-and-dairy

- id: tomatoes
  question: Do tomatoes trigger gout?
  phrasings:
    - are tomatoes bad for gout
    - tomato sauce and uric acid
    - can I have ketchup
    - nightshades and gout
    - tomato juice set off an attack
    - are tomatoes bad for uric acid
    - is tomato sauce ok with gout
  keywords:
    - tomatoes
    - tomato sauce
    - ketchup
    - nightshades
  answer: >-
    That hasn’t been shown. Some people name tomatoes as a trigger, and one study linked them to a
    tiny rise in uric acid. But it could not show that they set off flares. There is no general need
    to cut out vegetables for gout. If you notice a pattern in your own flares, note it in your log
    and talk it over with your doctor.
  lessonId: meat-seafood-vegetables-and-dairy

- id: protein-supplements
  question: Are protein shakes and high-protein diets okay with gout?
  phrasings:
    - does whey protein raise uric acid
    - protein powder and gout
    - is creatine safe with gout
    - best protein sources for gout
    - is too much protein bad for gout
    - collagen or bcaa supplements uric acid
    - can a high protein diet cause gout
    - does whey raise uric acid
    - creatine and gout
    - which protein powder is safe with gout
    - bodybuilding supplements with gout
    - how do I get enough protein with gout
    - can too much protein cause gout
    - can protein shakes cause gout
    - is whey protein safe with high uric acid
    - is pea protein ok for gout
    - high protein diet and gout
  keywords:
    - protein
    - whey
    - protein powder
    - shakes
    - creatine
    - collagen
  answer: >-
    The source of protein seems to matter more than the amount. Meat and seafood are linked to a
    higher risk of gout, while dairy, eggs, soy and beans are not. One large study found no link
    with total protein. Another did, mainly through poultry and seafood. Those studies were about
    food, so they can’t tell us about protein powders, creatine or collagen. Show the label to your
    doctor or pharmacist first, above all if you have kidney disease.
  lessonId: meat-seafood-vegetables-and-dairy

- id: vegetarian-diet
  question: Would going vegetarian help my gout?
  phrasings:
    - should I go vegan for gout
    - plant based diet and uric acid
    - can vegetarians get gout
    - will quitting meat stop attacks
    - meat free diet for gout
    - can vegans get gout
    - does a plant based diet lower uric acid
  keywords:
    - vegetarian
    - vegan
    - plant-based
    - meat-free
  answer: >-
    Eating less meat and seafood may help, but you don’t have to give them up. Purines from animals
    have a much stronger link to flares than those from plants. Beans, soy and dairy are linked to a
    lower risk of getting gout. These are links, not proof, and no way of eating can promise an end
    to flares. Ask your doctor whether you also need medicine to lower uric acid.
  lessonId: meat-seafood-vegetables-and-dairy

- id: alcohol
  question: Can I drink alcohol with gout?
  phrasings:
    - is booze bad for gout
    - do I have to quit drinking
    - how many drinks are safe
    - does alcohol trigger attacks
    - can I have an occasional drink
    - alcohol and uric acid
    - gout after a night of heavy drinking
    - how much alcohol can I have with gout
    - does alcohol cause gout
    - will stopping alcohol stop my gout
    - can I drink alcohol during a flare
    - can I drink in moderation with gout
    - can I drink again once my gout is under control
    - is any amount of alcohol ok with gout
    - is my drinking the reason for my gout
    - do I have to go teetotal
    - drinking with gout
    - can I still drink
    - does drinking make gout worse
    - do I have to give up drinking with gout
    - how does alcohol affect uric acid
    - is an occasional drink ok with gout
    - how many drinks are safe for gout
    - will quitting booze stop my gout
    - alcohol and gout
    - why does drinking trigger attacks
    - gout after a heavy night out
    - can I drink with gout
    - how much alcohol is ok with gout
    - must I be teetotal now I have gout
    - is all alcohol bad for uric acid
    - can I have a drink during an attack
  keywords:
    - alcohol
    - drinking
    - booze
    - how many drinks
    - quit drinking
  answer: >-
    Less is better, and no safe amount has been set. In a study of 724 people with gout, the more
    they drank in a day, the more likely a flare was. With more than two and up to four drinks, the
    risk was about 51% higher. Wine, beer and spirits were all linked to flares. US guidance
    suggests limiting alcohol, and European guidance advises avoiding it. Try alcohol-free days, and
    set a limit before you go out. Ask your doctor what fits your health and medicines. If you drink
    heavily, talk to a doctor before you stop, because stopping suddenly can be dangerous.
  lessonId: alcohol-and-sweet-drinks

- id: beer
  question: Is beer bad for gout?
  phrasings:
    - can I have a beer
    - does lager cause gout attacks
    - a few pints and uric acid
    - is light beer any better
    - ale stout or ipa with gout
    - why is beer the worst
    - can I ever drink beer again
    - which beer has the least purines
    - can I drink beer with gout
    - why does beer cause gout
    - is a couple of pints a week enough to cause gout
    - can I ever have a pint again with gout
    - why is beer so bad for uric acid
    - is there a low purine beer
    - had a few beers and now my toe is flaring
    - is light lager better for gout than ale
    - how much beer can I get away with, with gout
    - does beer cause gout
    - which beer is best for gout
    - beer and uric acid
    - will one beer trigger an attack
    - what is it in beer that raises uric acid
  keywords:
    - beer
    - lager
    - ale
    - pint
    - stout
    - ipa
  answer: >-
    Beer has one of the clearest links to gout. In a long study of men, each daily beer went with
    a 49% higher risk of getting it, more than for spirits or wine. In people who already have gout,
    beer is linked to flares, and the risk grows with the amount. European guidelines advise avoiding
    it. Drinking less is a better plan than switching to another kind of alcohol.
  lessonId: alcohol-and-sweet-drinks

- id: wine
  question: Is wine okay with gout?
  phrasings:
    - can I drink red wine
    - white wine and uric acid
    - is a glass of wine with dinner ok
    - champagne or prosecco gout
    - does wine trigger attacks
    - port and gout
    - does red wine trigger gout
    - is white wine better than red for gout
    - can I have a glass of wine with high uric acid
    - champagne and gout
  keywords:
    - wine
    - red wine
    - white wine
    - champagne
    - prosecco
    - port
  answer: >-
    Wine is not a risk-free choice once you have gout. One long study found no link between moderate
    wine drinking and getting gout. However, in a study of people who already had gout, wine was
    linked to flares, just as beer and spirits were. The more people drank in a day, the higher the
    risk. If you drink it, keep the amount small.
  lessonId: alcohol-and-sweet-drinks

- id: spirits
  question: Are spirits like whiskey or vodka bad for gout?
  phrasings:
    - can I drink vodka with gout
    - whisky and uric acid
    - is gin ok
    - tequila or rum gout
    - hard liquor and attacks
    - cocktails bourbon brandy with gout
    - can I drink whisky with gout
    - does vodka raise uric acid
    - is gin ok for gout
    - hard liquor and gout
  keywords:
    - spirits
    - liquor
    - whiskey
    - vodka
    - gin
    - rum
    - tequila
    - cocktails
  answer: >-
    Spirits are linked to gout too. In a long study of men, each daily shot went with a 15% higher
    risk of getting it. In people who already have gout, spirits were linked to flares, as were beer
    and wine. European guidelines name beer and spirits as the drinks to avoid most. Watch the mixer
    as well, since sugary drinks have their own link to gout.
  lessonId: alcohol-and-sweet-drinks

- id: safest-alcohol
  question: Which kind of alcohol is safest for gout?
  phrasings:
    - best alcoholic drink for gout
    - is wine better than beer
    - least harmful booze
    - what alcohol won't trigger an attack
    - is hard cider or seltzer safer than beer
    - low purine alcohol
    - which alcohol can I drink
    - beer or wine or spirits, which is worse
    - if I'm going to drink, what's the least bad for gout
    - would switching from beer to cider help
    - does the type of alcohol matter for gout
    - wine or beer with gout
    - least harmful alcoholic drink for gout
    - is vodka better than beer for uric acid
    - if I am going to drink, what is best for gout
    - which booze is worst for gout
    - what alcohol can I drink with gout
    - is wine safer than beer for gout
    - best alcoholic drink for high uric acid
    - beer versus spirits for gout
  keywords:
    - safest alcohol
    - best alcohol
    - least harmful
    - hard cider
    - hard seltzer
  answer: >-
    No kind has been shown to be safe. Beer has the strongest link to getting gout in the first
    place. But in people who already have it, wine, beer and spirits were all linked to flares. I
    don’t have separate results for hard cider or seltzer. The risk grew with the number of drinks
    in a day, so drinking less is a better plan than switching drinks. These findings don’t cover
    alcohol-free beer.
  lessonId: alcohol-and-sweet-drinks

- id: alcohol-free-beer
  question: Is alcohol-free beer okay with gout?
  phrasings:
    - non alcoholic beer and gout
    - does zero alcohol lager raise uric acid
    - NA beer ok
    - is 0% beer safe
    - near beer purines
  keywords:
    - alcohol-free beer
    - non-alcoholic
    - zero alcohol
    - na beer
  answer: >-
    I can’t say for sure, because the findings on beer and gout are about regular beer. More alcohol
    in a day is linked to a higher chance of a flare, so cutting alcohol is a useful step. Check the
    label for added sugar. Sparkling water is another easy swap. If you try it, note any flares in
    your log and share them with your doctor.
  lessonId: alcohol-and-sweet-drinks

- id: alcohol-with-allopurinol
  question: Can I drink alcohol while taking allopurinol?
  phrasings:
    - allo and beer
    - is wine ok on allopurinol
    - does alcohol interact with zyloprim
    - can I drink again now I'm on gout tablets
    - should I skip allopurinol if I'm drinking
    - drinking on febuxostat
    - allopurinol and wine
    - allopurinol and alcohol
    - will a few beers stop allopurinol from working
    - is it safe to drink on allo
    - once allo has lowered my uric acid, can I have a few beers
    - can I have beer on 300 mg of allopurinol a day
    - can I have a few beers now I am on allo
    - does drinking stop allopurinol working
    - wine while taking febuxostat
    - is it dangerous to mix booze and allopurinol
    - once my urate is controlled on medication can I drink again
    - can I go back to social drinking on gout tablets
  keywords:
    - allopurinol
    - alcohol
    - beer
    - drink on medicine
    - mix
  answer: >-
    Ask your doctor what amount, if any, is okay for you. Don’t count on allopurinol to cancel out
    the risk from drinking, and know that it makes some people sleepy. A drink is no reason to skip
    your daily medicine, but a rash or signs of an allergy are. In that case, stop it and get
    medical help at once. If you also use ibuprofen or naproxen, three or more drinks a day raise
    the risk of stomach bleeding.
  lessonId: alcohol-and-sweet-drinks

- id: sugary-drinks
  question: Are soda and other sugary drinks bad for gout?
  phrasings:
    - can I drink coke with gout
    - soft drinks and uric acid
    - fizzy pop gout
    - is gatorade ok
    - energy drinks and gout
    - sweet tea or lemonade with gout
    - do cordials and sweet drinks trigger gout
    - does coke cause gout
    - are energy drinks bad for gout
    - can I drink soda with gout
  keywords:
    - soda
    - soft drinks
    - cola
    - sugary drinks
    - energy drinks
    - sports drinks
    - fizzy
  answer: >-
    Yes, they are worth cutting back. In a study of 46,393 men, one sugary soft drink a day went with
    a 45% higher risk of getting gout. With two or more a day, the risk was 85% higher. European guidelines
    advise avoiding sugary drinks. Check the labels of sports drinks, energy drinks and sweet tea
    too. Water, sparkling water or a diet version is an easy swap.
  lessonId: alcohol-and-sweet-drinks

- id: diet-soda
  question: Is diet soda okay with gout?
  phrasings:
    - diet coke and gout
    - coke zero uric acid
    - are sugar free drinks safe
    - artificial sweeteners and gout
    - aspartame or stevia with gout
  keywords:
    - diet soda
    - diet coke
    - sugar-free
    - zero sugar
    - sweetener
    - aspartame
  answer: >-
    For gout, it looks like a better choice than regular soda. In a study of 46,393 men, sugary soft
    drinks were linked to getting gout, while diet soft drinks showed no link. That study looked at
    drinks, so it can’t tell us about each sweetener, such as stevia, or about sugar-free foods.
    Swapping regular soda for a diet version is a reasonable step. Plain or sparkling water works
    too.
  lessonId: alcohol-and-sweet-drinks

- id: sugar-and-sweets
  question: Do sugar and sweets make gout worse?
  phrasings:
    - is fructose bad for gout
    - high fructose corn syrup uric acid
    - can I eat chocolate
    - candy cake and cookies with gout
    - is honey ok
    - ice cream and gout
    - do I need to give up dessert
    - does sugar cause gout
    - fructose and gout
    - is chocolate bad for gout
    - does honey raise uric acid
    - can cake or ice cream trigger a flare
    - is corn syrup a cause of gout
  keywords:
    - sugar
    - fructose
    - corn syrup
    - sweets
    - dessert
    - chocolate
    - honey
    - ice cream
  answer: >-
    The clearest link is with sugary drinks, which often contain a sugar called fructose. US
    guidance suggests limiting high-fructose corn syrup, so look for it on the labels of candy and
    desserts too. I don’t have separate results for chocolate, honey or ice cream. You don’t need to
    ban every treat. Cut back on sweet drinks first, and keep other sweets to small servings.
  lessonId: alcohol-and-sweet-drinks

- id: fruit
  question: Can I eat fruit with gout?
  phrasings:
    - which fruits are good for gout
    - are bananas ok
    - apples and oranges uric acid
    - does the fructose in fruit matter
    - grapes mango or watermelon with gout
    - strawberries and blueberries gout
    - pineapple or avocado ok
    - is the sugar in fruit bad for gout
    - does fructose in fruit raise uric acid
    - are apples and bananas good for gout
    - best fruits for gout
    - pineapple for gout
    - any fruit I should avoid with gout
    - which fruits are good for uric acid
    - is fruit sugar bad for gout
    - can I eat oranges and grapes with gout
    - are berries ok for gout
  keywords:
    - fruit
    - banana
    - apple
    - orange
    - berries
    - grapes
    - watermelon
    - pineapple
  answer: >-
    Yes, whole fruit can be part of balanced meals. The evidence is a little mixed. One large study
    linked fruit juice and high-fructose fruit to getting gout. But in a trial, a diet rich in
    fruit, vegetables and low-fat dairy lowered uric acid a little. I don’t have results for each
    kind. A fair middle path is to cut back on juice and keep eating whole fruit.
  lessonId: alcohol-and-sweet-drinks

- id: fruit-juice
  question: Is fruit juice okay with gout?
  phrasings:
    - orange juice and gout
    - does apple juice raise uric acid
    - are smoothies ok
    - cranberry juice for gout
    - is natural juice better than soda
  keywords:
    - juice
    - orange juice
    - apple juice
    - smoothie
    - cranberry juice
  answer: >-
    It is best to cut back on juice. In a study of 46,393 men, fruit juice was linked to a higher
    risk of getting gout, as were sugary soft drinks. Both can contain a lot of a sugar called fructose.
    That is a link, not proof of cause. Try whole fruit as part of a meal instead, and have water
    or sparkling water when you are thirsty.
  lessonId: alcohol-and-sweet-drinks

- id: best-drinks
  question: What is best to drink with gout?
  phrasings:
    - what can I drink with gout
    - gout friendly beverages
    - which drinks should I avoid
    - what to drink instead of beer
    - good drinks for high uric acid
    - what drinks are ok
    - what should I be drinking
    - what am I allowed to drink
  keywords:
    - what to drink
    - best drinks
    - beverages
    - drinks to avoid
  answer: >-
    Water, plain or sparkling, is the simplest choice. Unsweetened club soda and seltzer count,
    though no kind of water is a treatment. The drinks to cut back on are alcohol, sugary drinks and
    fruit juice, since all three are linked to gout. Diet soft drinks showed no link in a large
    study, so they can be a useful swap. If you do have alcohol, decide on a limit first and have a
    glass of water between drinks.
  lessonId: alcohol-and-sweet-drinks

- id: cherries
  question: Do cherries help gout?
  phrasings:
    - does tart cherry juice work
    - how many cherries should I eat
    - cherry extract capsules for uric acid
    - black cherry concentrate for attacks
    - are cherries a cure
    - montmorency cherry supplement
    - how much cherry juice should I drink
    - can I take cherry juice with allopurinol
    - does cherry juice lower uric acid
    - everyone tells me to take cherry juice, is there any proof
    - does cherry juice help the pain or prevent attacks
    - are cherry pills or jam as good as the juice
    - which kind of cherry is best
    - is a glass of cherry juice a day enough
    - does cherry juice really work for gout
    - tart or sweet cherries for gout
    - are cherry capsules as good as the fruit
    - how many cherries a day for gout
    - black cherry extract and uric acid
    - can cherries stop an attack
    - is the cherry thing a myth
    - cherry concentrate for preventing flares
    - could cherry juice make gout worse
    - evidence for cherries in gout
    - are cherries good for gout
    - does tart cherry lower uric acid
    - which kind of cherry juice is recommended
    - do cherry pills work
    - can I take cherry extract with allopurinol
    - are dried or canned cherries as effective
  keywords:
    - cherries
    - cherry juice
    - tart cherry
    - cherry extract
    - montmorency
  answer: >-
    They might, but it is unproven. In a study of 633 people with gout, eating cherries over two
    days was linked to a 35% lower risk of a flare. But a later trial of tart cherry concentrate
    found that it did not lower uric acid. So there is no proven amount to take. Enjoy cherries as
    food if you like them, and check juices for added sugar. They can’t replace medicine that lowers
    uric acid.
  lessonId: cherries-vitamin-c-and-coffee

- id: vitamin-c
  question: Does vitamin C lower uric acid?
  phrasings:
    - should I take vitamin c for gout
    - vit c and uric acid
    - ascorbic acid for gout
    - how much vitamin c helps
    - are vitamin c tablets worth it
    - how much vitamin c for gout
    - can vitamin c prevent attacks
  keywords:
    - vitamin c
    - ascorbic acid
    - vit c
  answer: >-
    Not enough to matter, based on one small trial. In 40 people with gout, eight weeks of vitamin C
    lowered uric acid by about 0.2 mg/dL. People who started or raised allopurinol saw a fall of
    1.9, about eight times as much. So vitamin C can’t replace medicine that lowers uric acid. If
    you want to take it for another reason, check with your pharmacist first.
  lessonId: cherries-vitamin-c-and-coffee

- id: coffee
  question: Is coffee good or bad for gout?
  phrasings:
    - can I drink coffee with gout
    - does caffeine raise uric acid
    - should I give up coffee
    - decaf and gout
    - does espresso trigger attacks
    - does coffee lower uric acid
    - can caffeine trigger gout
    - is decaf as good for gout
  keywords:
    - coffee
    - caffeine
    - decaf
    - espresso
  answer: >-
    Gout is no reason to quit coffee. In a study of 45,869 men, those who drank four or five cups a
    day were 40% less likely to get gout. Total caffeine showed no link either way. That study only
    watched what people drank, and didn’t test coffee as a treatment. So there is no reason to start
    it, or to drink more, for your gout.
  lessonId: cherries-vitamin-c-and-coffee

- id: tea
  question: Is tea okay with gout?
  phrasings:
    - does green tea help gout
    - black tea and uric acid
    - can I drink tea
    - herbal tea for gout
    - matcha or chai with gout
    - is green tea good for uric acid
    - can I drink tea with gout
  keywords:
    - tea
    - green tea
    - black tea
    - herbal tea
    - matcha
  answer: >-
    Yes, ordinary tea seems to be neutral. In a study of 45,869 men, tea showed no link to getting
    gout, either up or down. So you can enjoy it, but don’t expect it to work as a treatment. Herbal
    blends sold for gout are not a standard treatment either, so show the label to a pharmacist
    before you try one.
  lessonId: cherries-vitamin-c-and-coffee

- id: fish-oil
  question: Is fish oil good or bad for gout?
  phrasings:
    - omega 3 and gout
    - do fish oil capsules raise uric acid
    - can I take cod liver oil
    - krill oil with gout
    - does omega-3 prevent attacks
    - do omega 3 capsules contain purines
    - cod liver oil with gout
    - can krill oil set off an attack
    - should I take fish oil for gout inflammation
    - is omega 3 safe with gout
    - does fish oil raise uric acid
    - can I take fish oil capsules if I have gout
  keywords:
    - fish oil
    - omega-3
    - krill oil
    - cod liver oil
  answer: >-
    It has not been shown to help or to raise uric acid. A small trial tested fish oil in 40 people
    with gout for six months, and found no clear change in their levels. People with more omega-3
    in their blood had fewer flares, but larger trials are needed. A few had stomach upset. I have
    no results for krill or cod liver oil. Ask a pharmacist to check any product against your medicines.
  lessonId: cherries-vitamin-c-and-coffee

- id: baking-soda
  question: Does baking soda help gout?
  phrasings:
    - bicarbonate of soda for gout
    - how much baking soda in water
    - is sodium bicarbonate safe for uric acid
    - bicarb to stop an attack
    - drinking baking soda to alkalize
    - is it safe to take baking soda every day
    - does baking soda lower uric acid
    - bicarbonate of soda for an attack
    - is drinking baking soda safe for gout
    - how much bicarb for gout
    - does alkalizing the body lower uric acid
    - alkaline water and gout
    - does an alkaline diet help gout
    - does baking soda in water cure gout
    - sodium bicarbonate to lower uric acid
    - is the baking soda remedy dangerous
    - does body ph matter for gout
  keywords:
    - baking soda
    - bicarbonate
    - bicarb
    - sodium bicarbonate
    - alkalize
  answer: >-
    Please don’t drink baking soda for gout. Too much can upset the balance of salts and acid in
    your blood. Doctors have reported on a man who used it for gout and ended up in the hospital,
    confused and with injury to his kidneys and liver. If you have been taking it, tell your doctor,
    and get urgent care if you feel unwell. Ask for a flare plan that is safe for you.
  lessonId: cherries-vitamin-c-and-coffee

- id: cider-vinegar
  question: Does apple cider vinegar help gout?
  phrasings:
    - acv for gout
    - will vinegar lower uric acid
    - cider vinegar and honey remedy
    - apple cider vinegar gummies
    - does vinegar dissolve crystals
    - does vinegar dissolve uric acid
    - anybody had success with cider vinegar for attacks
    - vinegar and honey gout remedy
    - can acv make gout worse
    - is apple cider vinegar good for uric acid
    - does acv really work on attacks
    - vinegar tablets for gout
    - is drinking vinegar a gout cure
  keywords:
    - apple cider vinegar
    - acv
    - vinegar
  answer: >-
    Don’t count on it. Cider vinegar is not among the standard treatments for gout, and natural
    doesn’t always mean safe. Success stories can mislead, because a flare tends to end by itself
    within about two weeks, and whatever was tried last can get the credit. Check with a pharmacist
    first, and don’t use it in place of your treatment.
  lessonId: cherries-vitamin-c-and-coffee

- id: lemon-water
  question: Does lemon water help gout?
  phrasings:
    - lemon juice for uric acid
    - lime water and gout
    - warm lemon drink every morning
    - do lemons dissolve crystals
    - is lemon good for gout
    - any luck with lemon water
    - does lemon juice reduce uric acid
    - lime water for gout
  keywords:
    - lemon
    - lemon water
    - lemon juice
    - lime
  answer: >-
    Don’t count on it, because lemon water is not among the standard treatments for gout. If you
    like the taste, think of it as a way to enjoy water and not as a treatment. It can’t replace
    medicine that lowers uric acid. Your blood test results over time are the best guide to whether
    your plan is working.
  lessonId: cherries-vitamin-c-and-coffee

- id: turmeric-and-ginger
  question: Do turmeric or ginger help gout?
  phrasings:
    - curcumin for gout
    - is turmeric good for uric acid
    - ginger for gout pain
    - should I take turmeric capsules
    - garlic or cinnamon for gout
  keywords:
    - turmeric
    - curcumin
    - ginger
    - garlic
    - cinnamon
  answer: >-
    Don’t count on them, because turmeric and ginger are not among the standard treatments for gout.
    Success stories can mislead, since a flare tends to end by itself and the last thing tried gets
    the credit. Even a natural product can interact with a medicine, so show the label to a
    pharmacist before you try one, and don’t use it in place of your treatment.
  lessonId: cherries-vitamin-c-and-coffee

- id: celery-seed-and-herbs
  question: Do celery seed or herbal products help gout?
  phrasings:
    - celery seed extract for uric acid
    - celery juice gout
    - herbs for gout
    - nettle or milk thistle
    - ayurvedic or chinese medicine for gout
    - uric acid cleanse pills
    - homeopathy for gout
    - does celery seed extract work for gout
    - which herbs lower uric acid
  keywords:
    - celery seed
    - celery
    - herbal
    - nettle
    - milk thistle
    - ayurvedic
    - cleanse
    - homeopathy
  answer: >-
    Don’t count on them. Celery seed, herbal blends and products sold as a uric acid cleanse are not
    among the standard treatments for gout. The same goes for other herbs, such as oregano oil,
    nettle or milk thistle. Reviews can mislead, because a flare tends to end by itself and the last
    thing tried gets the credit. Before you buy one, ask a pharmacist whether it is safe with your
    medicines and kidneys. Don’t use it in place of your treatment.
  lessonId: cherries-vitamin-c-and-coffee

- id: supplements
  question: Which supplements help gout?
  phrasings:
    - best vitamins for gout
    - any supplement to lower uric acid
    - magnesium and gout
    - vitamin d or b12 with gout
    - quercetin or bromelain
    - probiotics for uric acid
    - is a multivitamin ok with gout
    - can vitamins or supplements cause gout
    - do uric acid support supplements work
    - is iron bad for gout
    - do uric acid support pills work
    - is magnesium or quercetin useful for gout
    - could a supplement be aggravating my gout
    - are multivitamins ok with gout
    - glucosamine and gout
    - supplements to avoid with high uric acid
    - what supplements lower uric acid
    - is there a vitamin for gout
    - are gout supplements worth buying
    - can vitamins cause gout
  keywords:
    - supplements
    - vitamins
    - magnesium
    - quercetin
    - probiotics
    - multivitamin
    - zinc
  answer: >-
    Don’t count on a supplement to do the work of medicine that lowers uric acid. In small trials,
    tart cherry concentrate, vitamin C and fish oil had little or no effect on uric acid. I don’t
    have evidence on other supplements, such as vitamin D, magnesium or probiotics, either as a help
    or as a trigger. If you take one, or want to, show the label to a pharmacist. Ask whether it is
    safe with your medicines and your kidneys.
  lessonId: cherries-vitamin-c-and-coffee

- id: home-remedies
  question: Do natural or home remedies work for gout?
  phrasings:
    - natural cure for gout
    - any home remedy that works
    - holistic treatment for gout
    - folk remedies for uric acid
    - saw a miracle gout cure online
    - alternative medicine for gout
    - are there alternative or complementary therapies for gout
    - how to treat gout naturally
    - natural alternative to allopurinol
    - what home remedies help an attack
    - are there natural treatments for gout
    - can alternative treatments clear crystals the way allopurinol does
    - does this remedy prevent gout
    - should I go with natural or medical treatment for gout
    - natural cures for gout
    - any old fashioned remedies for gout
    - does homeopathy or ayurveda help gout
    - are the gout cures sold online a scam
    - kitchen remedies for uric acid
    - holistic gout treatment
    - what home remedies help gout
    - is there a natural treatment for gout pain
    - do folk remedies for gout work
  keywords:
    - home remedy
    - natural remedy
    - natural cure
    - holistic
    - miracle
    - folk remedy
  answer: >-
    The popular ones are unproven. Cherries are linked to fewer flares, but didn’t lower uric acid
    in a trial. Vitamin C had very little effect, and baking soda can do real harm. None has been
    shown to replace medicine that lowers uric acid. Remedies often seem to work because a flare
    tends to end by itself within about two weeks. Check any product with a pharmacist, and ask your
    doctor about treatment that lowers uric acid.
  lessonId: cherries-vitamin-c-and-coffee

- id: soaks-and-acupuncture
  question: Do soaks, creams or acupuncture help gout?
  phrasings:
    - epsom salt bath for gout
    - does acupuncture work for gout
    - cbd oil or cannabis for gout
    - essential oils on a gouty toe
    - foot soak to draw out uric acid
    - copper bracelet or detox patches for gout
  keywords:
    - epsom salt
    - soak
    - acupuncture
    - cbd
    - essential oils
    - patches
    - cannabis
  answer: >-
    Don’t count on them, because soaks, creams and acupuncture are not among the standard treatments
    for gout. Neither are Epsom salts, cupping, TENS machines or bee venom, and natural doesn’t
    always mean safe. A flare tends to end by itself within about two weeks, which can make any
    remedy look good. Check with your doctor or pharmacist before you try one, and don’t let it
    delay the flare treatment that you agreed on.
  lessonId: cherries-vitamin-c-and-coffee

- id: diet-on-treatment
  question: Do I still need to watch my diet on allopurinol?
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
  keywords:
    - diet on allopurinol
    - eat normally
    - foods to avoid with allopurinol
  answer: >-
    You don’t need a strict diet, but balanced eating is still advised. Food has only a small effect
    on uric acid, so your medicine does most of that work. Food and drink may still play a part in
    when a flare comes, so go easy on alcohol, sugary drinks, heavy meals, and large servings of
    meat or seafood. You don’t need to count purines or eat perfectly. Your blood tests show whether
    the plan as a whole is working, so leave any dose change to your doctor.
  lessonId: what-diet-can-and-cannot-do

- id: low-purine-foods
  question: Which foods are a better choice than purine-rich ones?
  phrasings:
    - which foods are low in purines
    - low purine food list
    - what has the least purines
    - are any foods purine free
    - low purine snacks
  keywords:
    - low purine foods
    - purine free
    - least purines
  answer: >-
    Low-fat dairy, eggs, grains, nuts, beans and vegetables are all good choices. Some plants do
    contain purines, but the source matters. Purines from meat and seafood have a much stronger link
    to gout than those from plants. So you don’t need a chart of every food. Keep meat and seafood
    to smaller servings, and fill the rest of your plate with these.
  lessonId: meat-seafood-vegetables-and-dairy

- id: unlisted-foods
  question: What about a food that isn't on the usual lists?
  phrasings:
    - is yeast extract bad for gout
    - can I have marmite or vegemite
    - is olive oil ok with gout
    - which cooking oil for gout
    - mayonnaise or mustard and gout
    - margarine and uric acid
    - is quorn or gelatin ok with gout
    - is yeast or quorn high in purines
  keywords:
    - yeast
    - olive oil
    - mayonnaise
    - margarine
  answer: >-
    I don’t have results for every food, but one item is unlikely to decide your gout. In a study of
    16,760 adults without gout, no single food explained even 1% of the differences in uric acid
    between people. Guidelines focus on alcohol, sugary drinks, heavy meals, and large amounts of
    meat or seafood. If one food seems to come before your flares, note it in your log and tell your
    doctor.
  lessonId: what-diet-can-and-cannot-do

- id: alkaline-diet
  question: Do alkaline water or an alkaline diet help gout?
  phrasings:
    - alkaline water for gout
    - does high ph water lower urate
    - is a water ionizer worth buying for gout
    - kangen water and uric acid
    - alkalizing foods list
    - should I avoid acid forming foods
    - can I neutralize uric acid with alkaline drinks
    - is my body too acidic
    - acid alkaline balance and gout
    - do ph drops help
    - My neighbor swears by bottled alkaline water. Is it any better than tap for my flares?
    - can going alkaline take the place of allopurinol
    - does changing my body ph melt the crystals
    - alkaline diet evidence
    - are acidic foods bad for gout
    - alkalising powder for uric acid
    - how do I make my body less acidic
    - does blood ph matter in gout
    - I keep reading that gout can't exist in an alkaline body. Is there anything to it?
    - is bicarbonate rich mineral water good for gout
    - which water ph is best for gout
    - green alkaline smoothies to stop attacks
    - will an alkaline eating plan bring my level down
    - pral diet and gout
    - should I test my saliva ph
    - can antacids neutralize uric acid
    - is uric acid caused by too much acid in the diet
  keywords:
    - alkaline
    - alkalize
    - ph
    - acidic
    - ionized
  answer: >-
    Don’t count on them. Alkaline water and alkaline diets are not among the standard treatments for
    gout, and I know of no trial showing that they clear crystals. Ordinary water and plenty of
    vegetables are good choices, and you don’t need to sort foods into acid and alkaline. Please
    don’t drink baking soda to change your pH, because too much can do real harm. Show any
    alkalizing product to a pharmacist first, and don’t use it in place of medicine that lowers uric
    acid.
  lessonId: cherries-vitamin-c-and-coffee

- id: cooking-and-purines
  question: Does cooking change the purines in food?
  phrasings:
    - does boiling remove purines
    - best way to cook meat with gout
    - does heat destroy purines
    - grilled or boiled chicken for gout
    - should I throw away the cooking water
    - raw versus cooked purine content
    - is well done steak lower in purines
    - does frying add purines
    - poaching fish to cut purines
    - can I soak or rinse purines out of meat
    - I make a lot of stew in the slow cooker. Do the purines end up in the liquid?
    - do potatoes cooked with a roast pick up purines
    - blanching meat before stir frying for gout
    - is steaming better than roasting for uric acid
    - does barbecuing change the purine level
    - pressure cooking and purines
    - how can I prepare food to reduce purines
    - air fryer and gout
    - My wife parboils the pork and drains it for me. Does that really make it safer?
    - does smoking or curing affect purines
    - do purines leach into soup
    - are purines water soluble
    - does soaking beans overnight lower purines
    - does freezing reduce purines
    - does fish lose purines when it is cooked
    - cooking methods for a low purine diet
    - does charring meat get rid of the purines
  keywords:
    - cooking
    - boiling
    - grilling
    - purines
    - raw
  answer: >-
    Cooking can lower purines somewhat. Boiling moves some purines out of meat and into the water,
    so they are still in the meal if you have the broth or make gravy from it. Grilling or
    pan-frying seems to make only a small difference. Few foods have been tested, the results vary,
    and I know of no study showing that a cooking method prevents flares. Serving size is the
    simpler thing to change. Keep meat and seafood modest however you cook them, and don’t avoid
    vegetables.
  lessonId: meat-seafood-vegetables-and-dairy

- id: flare-after-lifestyle-change
  question: Why did I flare after quitting alcohol or changing my diet?
  phrasings:
    - gout attack after giving up beer
    - flare during dry january
    - went sober and my gout got worse
    - does quitting booze bring on a flare
    - alcohol withdrawal and gout
    - more attacks since I cleaned up my diet
    - flare two weeks into healthy eating
    - can cutting out meat suddenly set off gout
    - is it normal to get worse before better after a diet change
    - I haven't had a drink in six weeks and just had my worst attack ever. How is that fair?
    - gave up soda and got a flare
    - does going teetotal shake crystals loose
    - can a low purine diet trigger attacks at first
    - detox flare
    - first gout attack came after I quit drinking
    - should I cut down alcohol slowly to avoid a flare
    - I switched to salads and fish last month and now my toe is on fire. Did the new diet do this?
    - sudden lifestyle change and gout flare
    - is a flare after dieting a sign crystals are leaving
    - why do I still flare now that I'm off alcohol
    - went vegetarian and had an attack
    - did giving up wine backfire
    - rebound gout after stopping alcohol
    - can eating better stir up old deposits
    - I overhauled everything, no beer and no red meat, and the flares picked up. Should I go back?
    - newly sober with gout pain
    - can lowering urate through food provoke a flare
  keywords:
    - quit
    - stopped
    - drinking
    - diet
    - change
    - flare
  answer: >-
    A flare doesn’t mean that the change was a mistake. Crystals stay in the joints between flares,
    and a better diet lowers uric acid only a little, so flares can still come. I have no evidence
    that quitting alcohol sets them off, or that a flare means crystals are clearing. Crash dieting
    is not advised, and dehydration is a possible trigger. Treat the flare with your agreed plan,
    and ask for a uric acid test. If you drink heavily, talk to a doctor before you stop, because
    stopping suddenly can be dangerous.
  lessonId: alcohol-and-sweet-drinks

- id: eating-with-diabetes
  question: How do I combine gout advice with a diabetes diet?
  phrasings:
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
  keywords:
    - gout
    - diabetes
    - both
    - combine
    - carbs
  answer: >-
    Start from your diabetes eating plan, since there is no special gout diet to add to it. For
    gout, build meals around vegetables, beans, grains and low-fat dairy, in the amounts that your
    plan allows. Cut back on sugary drinks and alcohol, and make water your usual drink. If you eat
    fewer carbohydrates, try not to replace them with large servings of meat or seafood. Ask for a
    dietitian who can fit the two together, and talk with your diabetes team before any big change.
  lessonId: what-diet-can-and-cannot-do
