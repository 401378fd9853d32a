- id: food
  synonyms: [eat, ate, eaten, diet, dietary, nutrition, consume, dish]
- id: meal
  broaderTerms: [food]
  synonyms: [breakfast, lunch, dinner, supper, snack, menu, meal plan, diet plan, diet chart]
- id: drink
  synonyms: [beverage, drank]
- id: water
  broaderTerms: [drink]
  synonyms:
    [hydrate, fluid, h2o, liquid, drink water, liter, litre, gallon, alkaline water, mineral water,
    sparkling water, distilled water, bottled water, soda water, club soda, ionized water,
    tap water]
- id: dehydration
  broaderTerms: [water]
- id: alcohol
  broaderTerms: [drink]
  synonyms:
    [booze, quit drinking, stop drinking, gave up drinking, give up drinking, heavy drinking,
    still drink, drink alcohol, alcoholic drink, drunk, binge, hangover, drinker, a drink,
    few drinks, many drinks, tipple, sober, night out, teetotal, abstain, drinking alcohol,
    social drinking, quitting drinking, stopped drinking, abstinence, alcoholic, alcoholism,
    liqueur]
- id: beer
  broaderTerms: [alcohol]
  synonyms:
    [lager, ale, pint, stout, ipa, guinness, pilsner, heineken, budweiser, bud light, coors, bitter]
- id: wine
  broaderTerms: [alcohol]
  synonyms:
    [red wine, white wine, champagne, prosecco, port, merlot, chardonnay, sherry, sake, pinot,
    cabernet]
- id: spirits
  broaderTerms: [alcohol]
  synonyms:
    [liquor, hard liquor, whiskey, whisky, vodka, gin, rum, tequila, bourbon, brandy, scotch,
    cocktail, cognac, soju, margarita, martini]
- id: hard-cider
  broaderTerms: [alcohol]
  synonyms: [cider, hard seltzer, white claw]
- id: alcohol-free
  synonyms:
    [non alcoholic, nonalcoholic, zero alcohol, na beer, near beer, 0 beer, no alcohol beer,
    low alcohol, zero beer, 0 alcohol]
- id: soda
  broaderTerms: [drink]
  synonyms:
    [soft drink, coke, cola, pepsi, sprite, fizzy, fizzy drink, sugary drink, sweet drink,
    energy drink, sports drink, gatorade, red bull, lemonade, mountain dew, dr pepper, sweet tea,
    soda pop, drink pop, powerade, lucozade, ginger ale, tonic, root beer, electrolyte, cordial,
    squash drink, kool aid, powdered drink, fanta, 7 up, carbonated drink, cold drink]
- id: diet-soda
  broaderTerms: [drink]
  synonyms:
    [diet coke, diet pepsi, coke zero, pepsi max, diet drink, diet pop, diet soft drink, sugar free,
    zero sugar, sweetener, artificial sweetener, aspartame, stevia, sucralose, splenda]
- id: juice
  broaderTerms: [drink]
  synonyms: [smoothie, orange juice, apple juice, fruit juice, oj, coconut water]
- id: coffee
  broaderTerms: [drink]
  synonyms: [caffeine, decaf, espresso, latte, cappuccino, black coffee]
- id: tea
  broaderTerms: [drink]
  synonyms: [green tea, black tea, matcha, chai, iced tea, herbal tea, kombucha, rooibos]
- id: meat
  broaderTerms: [food]
  synonyms:
    [red meat, beef, steak, burger, hamburger, lamb, mutton, veal, goat meat, brisket, mince, jerky,
    bison, meatball, ribeye, corned beef, roast beef, meatloaf, oxtail, spare ribs, buffalo,
    non veg, nonveg, biltong, pastrami]
- id: pork
  broaderTerms: [meat]
  synonyms:
    [bacon, ham, sausage, salami, hot dog, deli meat, lunch meat, cold cuts, pepperoni, chorizo,
    gammon, processed meat, spam, prosciutto, bratwurst]
- id: organ-meat
  broaderTerms: [meat]
  synonyms:
    [offal, eat liver, chicken liver, beef liver, liver and onions, pate, venison, game meat,
    wild game, sweetbreads, tripe, deer, elk, rabbit, liverwurst, black pudding, haggis, foie gras,
    kidney pie, gizzard, pheasant]
- id: poultry
  broaderTerms: [meat]
  synonyms: [chicken, turkey, duck, white meat, goose]
- id: gravy
  broaderTerms: [food]
  synonyms: [broth, bone broth, stock, soup, bouillon, meat extract, pho]
- id: seafood
  broaderTerms: [food]
  synonyms: [sea food]
- id: fish
  broaderTerms: [seafood]
  synonyms:
    [salmon, tuna, cod, haddock, tilapia, trout, sushi, sashimi, halibut, catfish, snapper,
    sea bass, flounder, swordfish, pollock, mahi, plaice, bass, perch, pike, walleye, carp, grouper,
    eel, hake, bream, barramundi, whitefish, caviar, roe, fish and chips, fish fingers]
- id: sardine
  broaderTerms: [fish]
  synonyms: [anchovy, mackerel, herring, kipper, oily fish, pilchard, sprats, whitebait]
- id: shellfish
  broaderTerms: [seafood]
  synonyms:
    [shell fish, shrimp, prawn, crab, lobster, oyster, clam, mussel, scallop, crawfish, crayfish,
    squid, calamari, octopus]
- id: vegetable
  broaderTerms: [food]
  synonyms:
    [veg, veggie, spinach, asparagus, mushroom, cauliflower, broccoli, greens, salad, cabbage,
    carrot, onion, kale, lettuce, cucumber, sprouts, beet, beetroot, zucchini, squash, pumpkin,
    okra, radish, artichoke, leek, kimchi, sauerkraut, pickle, bell pepper, capsicum, turnip,
    parsnip, swede, chard, arugula, watercress, bok choy, courgette, brussels sprouts, collard,
    green beans, seaweed, gourd, fennel, yam, sweet potato, coleslaw, bamboo shoots, lady finger,
    ladies finger, ladyfinger, plant]
- id: bean
  broaderTerms: [food]
  synonyms:
    [lentil, legume, chickpea, pea, dal, dhal, daal, pulses, hummus, kidney bean, black bean, rajma,
    chana, mung, moong, pinto, lima, fava, garbanzo, split pea, falafel, besan]
- id: soy
  broaderTerms: [food]
  synonyms: [tofu, soya, soybean, edamame, tempeh, soy milk, miso]
- id: egg
  broaderTerms: [food]
  synonyms: [omelet, omelette, yolk]
- id: dairy
  broaderTerms: [food]
  synonyms:
    [milk, cheese, yogurt, yoghurt, butter, skim, kefir, curd, paneer, ghee, cheddar, buttermilk,
    cottage cheese, mozzarella, sour cream, cream cheese, lassi, milkshake]
- id: nut
  broaderTerms: [food]
  synonyms:
    [peanut, peanut butter, almond, walnut, cashew, pistachio, pecan, seed, chia, flax, flaxseed,
    sunflower, hazelnut, macadamia, chestnut, sesame, tahini, hemp seed, pumpkin seed, groundnut,
    almond milk, nutella]
- id: grain
  broaderTerms: [food]
  synonyms:
    [bread, rice, oat, oatmeal, pasta, noodle, porridge, cereal, wheat, gluten, potato, quinoa,
    corn, popcorn, barley, toast, bagel, tortilla, spaghetti, starch, granola, ramen, rye, millet,
    buckwheat, couscous, bran, muesli, flour, sourdough, cracker, chapati, roti, naan, grits,
    pancake, waffle, cornflakes, weetabix, oat milk, whole grain, wholemeal, cassava]
- id: tomato
  broaderTerms: [food]
  synonyms:
    [ketchup, nightshade, tomato sauce, tomato juice, eggplant, aubergine, marinara, salsa,
    cherry tomato]
- id: fruit
  broaderTerms: [food]
  synonyms:
    [banana, apple, orange, grape, mango, watermelon, melon, strawberry, blueberry, raspberry,
    berry, pineapple, avocado, peach, pear, plum, kiwi, papaya, raisin, cranberry, citrus, fig,
    prune, apricot, pomegranate, coconut, durian, dates, elderberry, blackberry, gooseberry,
    blackcurrant, currant, guava, lychee, jackfruit, persimmon, nectarine, tangerine, mandarin,
    cantaloupe, honeydew, dragon fruit, passion fruit, acai, goji, amla, plantain, rhubarb, olives,
    sultana, tamarind]
- id: grapefruit
  broaderTerms: [fruit]
- id: sugar
  broaderTerms: [food]
  synonyms:
    [sugary, fructose, corn syrup, high fructose corn syrup, hfcs, sweets, dessert, chocolate,
    candy, cake, cookie, biscuit, honey, ice cream, donut, doughnut, pastry, syrup, agave,
    sweet tooth, jam, jelly, marmalade, molasses, jaggery, maple syrup, cocoa, pudding, pie, muffin,
    brownie]
- id: fast-food
  broaderTerms: [food]
  synonyms:
    [fried, fatty food, fatty meal, greasy, pizza, junk food, takeout, takeaway, chips, crisps,
    mcdonalds, kfc, processed food, taco, kebab, chinese food, fries, french fries, oily food,
    nachos, burrito]
- id: salt
  broaderTerms: [food]
  synonyms:
    [salty, sodium, spicy, spice, curry, chili, chilli, msg, soy sauce, hot sauce, seasonings,
    pepper, worcestershire, paprika, cayenne, cumin, fish sauce, oyster sauce, condiment, wasabi]
- id: yeast
  broaderTerms: [food]
  synonyms: [marmite, vegemite, yeast extract, bovril, brewers yeast, nutritional yeast]
- id: protein
  broaderTerms: [food]
  synonyms:
    [whey, protein powder, protein shake, creatine, collagen, bcaa, pre workout, casein, amino acid,
    protein bar, protein supplement, mass gainer]
- id: eating-out
  role: other_topic
  broaderTerms: [food]
  synonyms:
    [restaurant, party, feast, christmas, xmas, thanksgiving, wedding, barbecue, bbq, buffet,
    cheat meal, cheat day, dining out, cookout, birthday]
- id: vegetarian
  synonyms: [vegan, plant based, meat free, meatless]
- id: keto
  synonyms: [ketogenic, ketosis, low carb, carb, carbohydrate, carnivore, atkins, paleo]
- id: dash
  synonyms: [mediterranean, alkaline diet, anti inflammatory diet]
- id: fasting
  synonyms:
    [intermittent fasting, skip meals, omad, water fast, juice fast, to fast, i fast, a fast,
    day fast, fast before, fast for, hour fast]
- id: ramadan
  broaderTerms: [fasting]
  synonyms: [yom kippur, lent, iftar, religious fast, holy day]
- id: cherry
  broaderTerms: [remedy]
  synonyms: [tart cherry, cherry juice, black cherry, montmorency, tart cherry juice, sour cherry]
- id: vitamin-c
  broaderTerms: [supplement]
  synonyms: [vit c, ascorbic acid]
- id: fish-oil
  broaderTerms: [supplement]
  synonyms: [omega, krill oil, cod liver oil]
- id: baking-soda
  broaderTerms: [remedy]
  synonyms:
    [bicarbonate, bicarb, sodium bicarbonate, bicarbonate of soda, bicarb soda, bi carb,
    baking powder, alkalize, ural, citro soda, alka seltzer, soda bicarb, potassium bicarbonate,
    alkalizer, alkalinize]
- id: vinegar
  broaderTerms: [remedy]
  synonyms: [apple cider vinegar, cider vinegar, acv, apple cider, apple vinegar]
- id: lemon
  broaderTerms: [remedy]
  synonyms: [lemon water, lemon juice, lime, lime juice]
- id: turmeric
  broaderTerms: [supplement]
  synonyms: [curcumin, ginger, garlic, cinnamon]
- id: herb
  broaderTerms: [supplement]
  synonyms:
    [herbal, celery, celery seed, celery juice, nettle, milk thistle, ayurvedic, ayurveda,
    chinese medicine, homeopathy, homeopathic, dandelion, devils claw, chanca piedra, moringa,
    hibiscus, black seed, boswellia, burdock, alfalfa, cats claw, bitter melon, bitter gourd, giloy,
    triphala, guggul, neem, aloe, aloe vera, noni, yucca, juniper, parsley, olive leaf, terminalia,
    ginseng, ashwagandha, goutcare, gout cleanse, goutcleanse, uricinex, uricel, unani, siddha,
    plant extract]
- id: supplement
  broaderTerms: [remedy]
  synonyms:
    [vitamin, vit, multivitamin, quercetin, bromelain, citrate, mineral, resveratrol, luteolin,
    antioxidant, serrapeptase, potassium citrate, nutraceutical]
- id: remedy
  synonyms:
    [home remedy, natural remedy, natural cure, natural treatment, holistic, folk remedy,
    alternative medicine, miracle, home cure, home treatment, alternative therapy,
    alternative treatment, complementary, complementary therapy, alternative remedy, home remedies,
    natural ways, natural way, natural method, natural approach, natural option, natural product,
    natural medicine, naturopath, old remedy, charcoal, activated charcoal, bee venom, bee sting,
    leech, clay, dmso, colloidal silver, urine therapy]
- id: other-supplement
  role: other_topic
  broaderTerms: [supplement]
  synonyms:
    [vitamin d, vitamin d3, vit d, vitamin b, vitamin b12, vit b12, b12, b complex, vitamin e,
    vitamin k, magnesium, probiotic, zinc, glucosamine, chondroitin, potassium, calcium supplement,
    coq10, msm, spirulina, chlorella, selenium, biotin, vitamin a]
- id: other-food
  broaderTerms: [food]
  synonyms:
    [quorn, mycoprotein, seitan, gelatin, gelatine, mayonnaise, mayo, mustard, margarine, olive oil,
    coconut oil, cooking oil, vegetable oil, canola, lard, licorice, liquorice, chewing gum]
