- id: high-purine-foods
  question: Which foods are high in purines?
  answer: >-
    The richest include organ meats, game, sardines, anchovies, herring, mackerel, mussels, gravy,
    and meat or yeast extracts. Scallops, bacon and turkey are fairly high, while beef, pork and
    chicken are moderate, although charts disagree.


    Your body turns purines into uric acid, and the odds of a flare more than doubled after two days
    high in animal purines.


    Spinach, asparagus, mushrooms and beans contain purines too, but their link to gout is much
    weaker, so keep eating them. Dairy, eggs, fruit and pasta are low. Smaller servings of meat and
    seafood help, but even a careful eater may need medicine.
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
    Yes, in smaller servings, less often. Beef, lamb and pork have moderate amounts of purines on
    most charts, while organ meats and game are higher.


    In one large study, men who ate the most meat were about 40% more likely to get gout, and flares
    are more likely after two days high in animal purines. No safe amount is proven, but some diet
    sheets suggest at most 4 to 6 ounces a day of meat and seafood combined.


    Try swapping some meat for beans, eggs or low-fat dairy. Even giving it up may not lower uric
    acid enough without medicine.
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
    You can have them, but treat them like other red meat and keep servings small. Pork has a
    moderate amount of purines, much like beef or chicken, while bacon and turkey are fairly high.


    Count ham, sausage, hot dogs and deli meats toward your total, and go lightest on any made with
    liver. As a rough guide, some diet sheets suggest at most 4 to 6 ounces of meat and seafood a
    day.


    Flares are more likely after two days high in animal purines, but that can’t show that one meal
    caused yours. Eggs or beans make an easy breakfast swap.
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
    They are the best place to start cutting back. Liver, kidney, heart and sweetbreads are rich in
    purines, and so are dishes made from them, such as pâté. Game, such as venison, rabbit and
    pheasant, is high too, as are gravy and meat or yeast extracts.


    The odds of a flare more than doubled after two days high in animal purines. No safe amount is
    proven, so keep these to a small, rare treat, and choose a modest serving of chicken, eggs or
    beans instead. I have no results for liver or other organ supplements, so show the label to a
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
    Yes, in modest servings. Chicken and duck have moderate amounts of purines, much like beef,
    while turkey and goose are fairly high and chicken liver is higher still. So white meat is no
    free pass: in one large study, people who ate the most poultry had a 27% higher risk of gout.


    As a rough guide, some diet sheets suggest at most 4 to 6 ounces of meat and seafood a day.
    Boiling moves some purines into the broth.


    If flares continue although you eat little meat, ask about medicine, because most people with
    gout clear too little uric acid.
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
    They are worth limiting. Boiling meat moves some of its purines into the water, and gravy and
    meat extracts such as Bovril are rich in them. So are yeast extracts such as Marmite.


    I have no separate figures for bone broth, chicken soup or stock cubes, so count them with the
    rest of your meat. The amount matters: a spoonful of gravy adds less than a daily mug of broth.


    Soups made with vegetables, beans or low-fat milk are a good swap, since purines from plants
    have a much weaker link to flares. If you boil meat to cut purines, pour the water away.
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
    Yes, in modest servings. Sardines, anchovies, herring and mackerel are among the richest in
    purines, so go lightest on those. Salmon, trout and haddock are fairly high, and lists rate tuna
    and cod from moderate to high.


    I don’t have figures for every fish, so watch the amount, whether it is fresh, canned or in
    sushi. Flares are more likely after two days high in animal purines.


    European guidelines advise against large amounts, but don’t ask you to give up fish. If you eat
    it for your heart, ask your doctor how to balance the two.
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
    They are among the foods most worth limiting. Sardines, anchovies, herring (including kippers)
    and mackerel are among the richest in purines. Count the canned kinds too.


    The odds of a flare more than doubled after two days high in animal purines, but that doesn’t
    mean that one serving will cause one. The amount matters, so a little anchovy in a sauce adds
    less than a whole can of sardines. Salmon and trout are fairly high too.


    If you eat oily fish for your heart, ask your doctor how often to have it.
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
    Yes, but keep to smaller servings, less often. Mussels are among the richest in purines, and
    scallops are fairly high. Lists rate shrimp (prawns), crab, lobster and oysters from moderate to
    high, and I have no figures for clams or squid.


    In one large study, men who ate the most seafood had about a 50% higher risk of gout. Flares are
    more likely after two days high in animal purines, so a seafood feast is riskier than a few
    shrimp. That link can’t show that one meal caused your flare.


    Guidelines don’t ban shellfish, and even giving it up may not be enough without medicine.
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
    No, there is no need to cut out or ration vegetables. Spinach, asparagus, cauliflower,
    mushrooms, peas and beans contain moderate amounts of purines, which is why old diet sheets
    warned against them.


    But in a large study, men who ate more purine-rich vegetables were no more likely to get gout.
    In people who have gout, plant purines had a much weaker link to flares than animal ones.


    Most others, such as carrots, cabbage, onions and lettuce, are low in purines anyway. Eat them
    raw or cooked. Vegetables aren’t a treatment, though, so if your uric acid stays high, ask your
    doctor about medicine.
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
    Yes. Beans, peas, chickpeas and lentils contain moderate amounts of purines, which is why older
    lists warn against them.


    But studies have not tied them to getting gout, and in a large Singapore study they went with a
    slightly lower risk. In people who have gout, plant purines had a much weaker link to flares
    than animal ones.


    Ordinary servings of dal, hummus or baked beans are fine, and they are a good source of protein
    in place of meat. If you seem to flare after them again and again, note it in your log and ask
    your doctor about your uric acid level.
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
    Yes, ordinary servings of tofu, soy milk, edamame or tempeh are fine, and they make a good swap
    for meat. Soybeans contain some purines, which is why you may see mixed advice.


    In a small trial in healthy men, a very large serving of soy raised uric acid by about 10% over
    three hours. Yet in a large Singapore study, people who ate the most soy had a slightly lower
    risk of gout. Plant purines also have a much weaker link to flares than animal ones.


    These findings can’t tell us about daily soy powders or supplements, so check those with a
    pharmacist.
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
    Yes, eggs are low in purines, so you don’t need to avoid them or leave out the yolk because of
    gout. In a large Singapore study, protein from eggs showed no link to getting gout, and in a US
    study eggs went with slightly lower uric acid. That makes them a good swap for bacon or other
    meat.


    I know of no daily limit for gout, so if you have been given one for another health problem,
    follow that. These findings are about food, so check egg white powders with a pharmacist,
    especially if you have kidney disease.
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
    Yes, especially the low-fat kinds, which European guidelines encourage. Milk, yogurt, cheese and
    butter are all low in purines, so full-fat dairy isn’t a purine problem either.


    In a large study, men who had the most dairy were 44% less likely to get gout, and in another,
    cheese went with slightly lower uric acid. A very large serving of skim milk lowered the level
    for a few hours in healthy men.


    Still, dairy is not a treatment, and I have no proven daily amount. If you can’t have it, eggs,
    soy, beans and nuts are other good sources of protein.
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
    Yes, you don’t need to avoid them. Nuts are generally low in purines, and in a large Singapore
    study, protein from nuts and seeds showed no link to getting gout. In a US study, peanuts went
    with slightly lower uric acid, so peanut butter is a reasonable choice too.


    I don’t have separate results for almonds, cashews, walnuts, chia or flax, but plant purines
    have a much weaker link to flares than those from meat and seafood. A handful makes a good
    snack, though nuts aren’t a treatment. If you have been told to limit them for another
    condition, follow that advice.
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
    Yes, bread, rice, oats, pasta and cereal can all be part of balanced meals. White bread and
    pasta are low in purines.


    Oats and other whole grains have a moderate amount, which is why some lists flag them, but
    protein from grains showed no link to gout in a large study. In another, cereal and brown bread
    went with slightly lower uric acid, and potatoes with slightly higher, though no single food
    matters much.


    I know of no good evidence that going gluten-free helps gout. With dishes like noodles,
    dumplings or sandwiches, look first at how much meat or seafood is in them.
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
    tiny rise in uric acid, but it could not show that they set off flares.


    Tomatoes are low in purines, so most people don’t need to cut them out. I have no separate
    results for sauce, juice or ketchup, or for other nightshades such as peppers and eggplant. With
    a pasta sauce or pizza, the meat may matter more.


    If tomatoes come before your flares again and again, note it in your log, try a break from them,
    and ask your doctor about your uric acid level.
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
    The source of protein seems to matter more than the amount. Meat and seafood are linked to gout,
    while dairy, eggs, soy, beans and nuts are not, so those are good ways to get enough.


    Those findings are about food, so they can’t tell us about powders, even milk-based ones such as
    whey and casein, or about creatine, collagen or workout blends. Show the label to your doctor or
    pharmacist first, above all if you have kidney disease. You don’t need a low-protein diet for
    gout itself, but follow any limit that your doctor has set.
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
    It may help, but you don’t have to give up meat, and it isn’t a cure. Animal purines have a much
    stronger link to flares than plant ones, and vegetarians in Taiwan had less gout. Yet vegans in
    a UK study had slightly higher uric acid than meat eaters, so stricter isn’t always better.


    Beans, soy, nuts, eggs and low-fat dairy are good sources of protein.


    Vegetarians and vegans can still get gout, because most people with it clear too little uric
    acid, and genes matter more than any one food. That is not your fault. If your level stays high,
    ask your doctor about medicine.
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
    Milk, yogurt, cheese, eggs, nuts, fruit, white bread, pasta and most vegetables are low in
    purines, and they make good everyday meals and snacks. Beans, whole grains, spinach and
    mushrooms have more, but are fine too, because plant purines have a much weaker link to gout.


    Among meats, chicken, beef and pork are all moderate, and lower than organ meats or sardines.
    Charts disagree, so the size of the serving is a better guide than small differences between
    meats.


    Even a very low-purine diet may not replace medicine, because your body makes purines too and
    may clear too little uric acid.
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
    Cooking can lower purines somewhat. Boiling moves some out of the food and into the water, so it
    only helps if you pour that water away. In a soup, stew, slow cooker or gravy, they stay in the
    meal. Grilling or frying seems to make little difference.


    Few foods have been tested, and I have no results for soaking, freezing, smoking or air frying.
    I also know of no study showing that a cooking method lowers uric acid or prevents flares.


    Serving size is the simpler thing to change, so keep meat and seafood modest however you cook
    them. Vegetables and beans need no special treatment.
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
