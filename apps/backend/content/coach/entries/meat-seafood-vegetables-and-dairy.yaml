- id: high-purine-foods
  question: Which foods are high in purines?
  answer: >-
    Foods rich in purines include organ meats such as liver and kidney, along with sardines, herring
    and mussels. Anchovies, scallops, bacon and turkey are fairly high. Some plants have them too,
    such as spinach, asparagus, mushrooms and beans. The source matters. Purines from animals have a
    much stronger link to gout than those from plants. So keep meat and seafood to smaller servings,
    and keep eating your vegetables.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - high purine
    - purine rich
    - most purines
    - animal purines
    - plant purines
  phrasings:
    - list of purine rich foods
    - what has the most purines
    - highest purine foods
    - where are purines found in food
    - are plant purines the same as animal purines
    - which foods are high in uric acid
    - purine content of foods
    - where can I find a purine table
- id: red-meat
  question: Can I eat red meat with gout?
  answer: >-
    Yes, but smaller servings, less often, are wise. In a large study, men who ate the most meat
    were about 40% more likely to get gout. In people who have gout, the odds of a flare more than
    doubled after two days high in animal purines. European guidelines advise against large amounts,
    but don’t ask you to give it up. Try swapping some beef or lamb for beans, eggs or low-fat
    dairy.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - red meat
    - meat
    - beef
    - steak
    - burger
    - lamb
    - mutton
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
- id: pork-and-bacon
  question: Are pork, bacon and ham bad for gout?
  answer: >-
    Treat them like other red meat, and keep servings small. Pork is tied to gout, and bacon is
    fairly high in purines. Count ham, sausage and deli meats toward your meat for the day too.
    European guidelines advise against large amounts of meat, but they don’t ask you to give it up.
    Eggs or beans make an easy swap at breakfast.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - pork
    - bacon
    - ham
    - sausage
    - deli meat
    - hot dog
    - salami
  phrasings:
    - can I eat pork with gout
    - is bacon high in purines
    - sausages and gout
    - ham or deli meat ok
    - hot dogs salami uric acid
    - pork chops gout
    - can I have bacon or sausages with gout
- id: organ-meat-and-game
  question: Should I avoid organ meats and game?
  answer: >-
    They are a good place to start cutting back. Organ meats such as liver, kidney and sweetbreads
    are rich in purines, and so are dishes made from them. Game birds are fairly high in purines,
    and venison counts as red meat. In people with gout, the odds of a flare more than doubled after
    two days high in purines from animals. If you enjoy these foods, keep them to a small, rare
    treat. I have no results for liver or other organ supplements, so show the label to a
    pharmacist.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - organ meat
    - offal
    - eat liver
    - pate
    - venison
    - game meat
    - sweetbreads
  phrasings:
    - can I eat liver with gout
    - is offal bad for uric acid
    - pate and gout
    - venison or other wild game
    - steak and kidney pie gout
    - sweetbreads purines
- id: chicken-and-turkey
  question: Can I eat chicken or turkey with gout?
  answer: >-
    Yes, in modest servings, but poultry is not a free pass. In a large study in Singapore, people
    who ate the most poultry had a 27% higher risk of gout. That shows a link, not proof of cause.
    Turkey is also fairly high in purines. Serving size counts with every kind of meat, so get some
    of your protein from beans, eggs or low-fat dairy.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - chicken
    - turkey
    - poultry
    - white meat
    - duck
  phrasings:
    - is chicken ok for gout
    - does turkey cause gout attacks
    - poultry and uric acid
    - is white meat safer
    - chicken wings gout
    - duck with gout
    - is chicken bad for uric acid
    - does turkey trigger gout
- id: gravy-and-broth
  question: Are gravy and meat broth bad for gout?
  answer: >-
    It is sensible to count gravy, stock and bone broth with the rest of your meat, since that is
    what they are made from. I don’t have separate figures for them, but purines from animals have a
    much stronger link to gout than those from plants. Boiling meat moves some of its purines into
    the water. Keep servings modest, or swap in a soup made with vegetables or beans.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - gravy
    - broth
    - bone broth
    - stock
    - soup
    - bouillon
  phrasings:
    - is gravy high in purines
    - bone broth and gout
    - can I have meat soup
    - beef stock uric acid
    - bouillon or meat extract with gout
- id: fish
  question: Can I eat fish with gout?
  answer: >-
    Yes, in modest servings. Sardines and herring are very high in purines, while anchovies, salmon,
    trout and haddock are fairly high. I don’t have figures for every fish. In one large study, men
    who ate the most seafood had about a 50% higher risk of gout. European guidelines advise against
    large amounts, but don’t ask you to give it up. If you eat fish for your heart, ask your doctor
    how to balance the two.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - fish
    - seafood
    - salmon
    - tuna
    - cod
    - sushi
    - trout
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
- id: sardines-and-anchovies
  question: Are sardines and anchovies bad for gout?
  answer: >-
    They are among the foods most worth limiting. Sardines and herring are very high in purines, and
    anchovies are fairly high. In people with gout, the odds of a flare more than doubled after two
    days high in purines from animals. That is a link, and it doesn’t mean that one serving will
    cause a flare. Smaller servings, less often, are a fair aim.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - sardines
    - anchovies
    - mackerel
    - herring
    - kippers
    - oily fish
  phrasings:
    - can I eat sardines
    - anchovies and uric acid
    - is mackerel high in purines
    - herring or kippers with gout
    - tinned oily fish gout
- id: shellfish
  question: Can I eat shrimp and other shellfish?
  answer: >-
    Keep shellfish to smaller servings, less often. Shrimp, crab and lobster all count as seafood,
    which is linked to gout. Mussels are very high in purines, and scallops are fairly high. In one
    large study, men who ate the most seafood had about a 50% higher risk of gout. European
    guidelines advise against large amounts, but they don’t ask you to give it up.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - shellfish
    - shrimp
    - prawns
    - crab
    - lobster
    - oysters
    - mussels
    - scallops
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
- id: vegetables
  question: Do I need to avoid vegetables like spinach or asparagus?
  answer: >-
    No, there is no need to cut out vegetables. Spinach, asparagus and mushrooms do contain purines,
    which is why old diet sheets warned against them. But in a study of 47,150 men, those who ate
    more purine-rich vegetables were no more likely to get gout. In people who have gout, plant
    purines had a much weaker link to flares than animal ones. The same goes for beans and peas.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - vegetables
    - spinach
    - asparagus
    - mushrooms
    - cauliflower
    - broccoli
    - greens
    - salad
  phrasings:
    - do purines in vegetables matter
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
- id: beans-and-lentils
  question: Are beans and lentils okay with gout?
  answer: >-
    Yes. Beans, peas and lentils contain purines, but studies have not tied them to a higher risk of
    getting gout. In a large study in Singapore, they went with a slightly lower risk. In people who
    have gout, plant purines had a much weaker link to flares than animal ones. That makes beans a
    good swap for some of the meat in a meal.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - beans
    - lentils
    - legumes
    - chickpeas
    - peas
    - dal
    - pulses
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
- id: soy-and-tofu
  question: Can I eat tofu and other soy foods?
  answer: >-
    Yes, there is no need to avoid them. In a large study in Singapore, people who ate the most soy
    foods had a slightly lower risk of getting gout. That is a link, so it doesn’t show that soy is
    a treatment. Purines from plants have a much weaker tie to flares than those from meat and
    seafood. Tofu is a reasonable swap for meat.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - soy
    - tofu
    - soya
    - edamame
    - tempeh
    - soy milk
  phrasings:
    - is soy bad for gout
    - tofu and uric acid
    - soya milk with gout
    - edamame purines
    - tempeh ok for gout
    - is soy milk ok for gout
    - does tofu raise uric acid
- id: eggs
  question: Are eggs okay with gout?
  answer: >-
    Yes, you don’t need to avoid eggs because of gout. In a large study in Singapore, protein from
    eggs showed no link to getting gout, while poultry and seafood did. That makes eggs a handy swap
    for bacon or other meat. If you have been given advice about eggs for another health problem,
    follow that, or ask your doctor how to fit the two together.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - eggs
    - egg yolk
    - omelet
  phrasings:
    - can I eat eggs
    - do eggs raise uric acid
    - are eggs high in purines
    - omelette with gout
    - egg yolk gout
    - how many eggs can I eat with gout
- id: dairy
  question: Are milk, cheese and yogurt good for gout?
  answer: >-
    Low-fat dairy is a good choice. In a study of 47,150 men, those who had the most dairy were 44%
    less likely to get gout. European guidelines encourage the low-fat kinds, such as skim milk and
    low-fat yogurt. I don’t have separate results for cheese, butter or cream. The study shows a
    link, so think of dairy as part of a balanced diet and not as a treatment. If you can’t have
    dairy, then eggs, soy, beans and nuts are other good choices.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - dairy
    - milk
    - cheese
    - yogurt
    - skim
    - low-fat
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
- id: nuts-and-seeds
  question: Can I eat nuts and seeds with gout?
  answer: >-
    Yes, you don’t need to avoid them. In a large study in Singapore, protein from nuts and seeds
    showed no link to getting gout. In general, purines from plants have a much weaker tie to flares
    than those from meat and seafood. A handful of nuts can be part of a balanced diet.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - nuts
    - peanuts
    - peanut butter
    - almonds
    - walnuts
    - cashews
    - seeds
  phrasings:
    - are peanuts bad for gout
    - peanut butter and uric acid
    - almonds walnuts cashews ok
    - do nuts have purines
    - sunflower or chia seeds with gout
    - is peanut butter ok for gout
    - do almonds or cashews have purines
- id: grains-and-starches
  question: Are bread, rice and oats okay with gout?
  answer: >-
    Yes, they can be part of balanced meals. In a large study in Singapore, protein from grains
    showed no link to getting gout. I don’t have results for every starchy food, but purines from
    plants have a much weaker tie to flares than those from meat and seafood. Look first at the size
    of the meat serving that goes with them.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - bread
    - rice
    - oats
    - oatmeal
    - pasta
    - grains
    - cereal
    - potatoes
  phrasings:
    - is oatmeal bad for gout
    - can I eat bread
    - rice and uric acid
    - pasta or noodles with gout
    - porridge and cereal ok
    - does wheat or gluten affect gout
    - potatoes and gout
    - can I eat rice and pasta with high uric acid
- id: tomatoes
  question: Do tomatoes trigger gout?
  answer: >-
    That hasn’t been shown. Some people name tomatoes as a trigger, and one study linked them to a
    tiny rise in uric acid. But it could not show that they set off flares. There is no general need
    to cut out vegetables for gout. If you notice a pattern in your own flares, note it in your log
    and talk it over with your doctor.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - tomatoes
    - tomato sauce
    - ketchup
    - nightshades
  phrasings:
    - are tomatoes bad for gout
    - tomato sauce and uric acid
    - can I have ketchup
    - nightshades and gout
    - tomato juice set off an attack
    - are tomatoes bad for uric acid
    - is tomato sauce ok with gout
- id: protein-supplements
  question: Are protein shakes and high-protein diets okay with gout?
  answer: >-
    The source of protein seems to matter more than the amount. Meat and seafood are linked to a
    higher risk of gout, while dairy, eggs, soy and beans are not. One large study found no link
    with total protein. Another did, mainly through poultry and seafood. Those studies were about
    food, so they can’t tell us about protein powders, creatine or collagen. Show the label to your
    doctor or pharmacist first, above all if you have kidney disease.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - protein
    - whey
    - protein powder
    - shakes
    - creatine
    - collagen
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
- id: vegetarian-diet
  question: Would going vegetarian help my gout?
  answer: >-
    Eating less meat and seafood may help, but you don’t have to give them up. Purines from animals
    have a much stronger link to flares than those from plants. Beans, soy and dairy are linked to a
    lower risk of getting gout. These are links, not proof, and no way of eating can promise an end
    to flares. Ask your doctor whether you also need medicine to lower uric acid.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - vegetarian
    - vegan
    - plant-based
    - meat-free
  phrasings:
    - should I go vegan for gout
    - plant based diet and uric acid
    - can vegetarians get gout
    - will quitting meat stop attacks
    - meat free diet for gout
    - can vegans get gout
    - does a plant based diet lower uric acid
- id: low-purine-foods
  question: Which foods are a better choice than purine-rich ones?
  answer: >-
    Low-fat dairy, eggs, grains, nuts, beans and vegetables are all good choices. Some plants do
    contain purines, but the source matters. Purines from meat and seafood have a much stronger link
    to gout than those from plants. So you don’t need a chart of every food. Keep meat and seafood
    to smaller servings, and fill the rest of your plate with these.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - low purine foods
    - purine free
    - least purines
  phrasings:
    - which foods are low in purines
    - low purine food list
    - what has the least purines
    - are any foods purine free
    - low purine snacks
- id: cooking-and-purines
  question: Does cooking change the purines in food?
  answer: >-
    Cooking can lower purines somewhat. Boiling moves some purines out of meat and into the water,
    so they are still in the meal if you have the broth or make gravy from it. Grilling or
    pan-frying seems to make only a small difference. Few foods have been tested, the results vary,
    and I know of no study showing that a cooking method prevents flares. Serving size is the
    simpler thing to change. Keep meat and seafood modest however you cook them, and don’t avoid
    vegetables.
  lessonId: meat-seafood-vegetables-and-dairy
  keywords:
    - cooking
    - boiling
    - grilling
    - purines
    - raw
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
