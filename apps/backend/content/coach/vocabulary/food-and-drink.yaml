- id: food
  synonyms:
    [eat, ate, eaten, diet, dietary, nutrition, consume, dish, foodstuffs, eatables, grub,
    superfoods, cuisine]
- id: meal
  broaderTerms: [food]
  synonyms:
    [breakfast, lunch, dinner, supper, snack, menu, meal plan, diet plan, diet chart, brunch,
    tiffin, lunchbox, packed lunch, meal prep, cookbook, grocery list, shopping list]
- id: drink
  synonyms: [beverage, drank]
- id: water
  broaderTerms: [drink]
  synonyms:
    [hydrate, fluid, h2o, liquid, drink water, liter, litre, gallon, mineral water, sparkling water,
    distilled water, bottled water, soda water, club soda, tap water, pint of water, glass of water,
    bottle of water, perrier, san pellegrino, pellegrino, lacroix, la croix, topo chico, evian,
    sodastream, seltzer, carbonated water, fizzy water, spring water, filtered water,
    flavored water, flavoured water, rehydrate]
- id: dehydration
  broaderTerms: [water]
  synonyms: [parched, dried out]
- id: alcohol
  broaderTerms: [drink]
  synonyms:
    [booze, quit drinking, stop drinking, gave up drinking, give up drinking, heavy drinking,
    still drink, drink alcohol, alcoholic drink, drunk, binge, hangover, drinker, a drink,
    few drinks, many drinks, tipple, sober, night out, teetotal, abstain, drinking alcohol,
    social drinking, quitting drinking, stopped drinking, abstinence, alcoholic, alcoholism,
    liqueur, nightcap, bender, boozer, boozy, teetotaller, toddy, daru, sharab, hungover, tipsy,
    happy hour, pub, pub crawl, on the wagon, dry january, sobriety, grog, ethanol, aperitif]
- id: beer
  broaderTerms: [alcohol]
  synonyms:
    [lager, ale, pint, stout, ipa, guinness, pilsner, heineken, budweiser, bud light, coors,
    pint of bitter, best bitter, corona beer, corona extra, coronas, modelo, michelob,
    michelob ultra, miller lite, busch, pabst, pbr, yuengling, sam adams, sierra nevada,
    stella artois, stella, peroni, carlsberg, tennents, kronenbourg, amstel, grolsch, becks,
    hoegaarden, leffe, duvel, erdinger, paulaner, asahi, sapporo, kirin, tsingtao, singha,
    tiger beer, san miguel, red horse, tuborg, dos equis, tecate, pacifico, red stripe, molson,
    labatt, tooheys, xxxx, steinlager, brewdog, estrella, moretti, madri, craft beer, light beer,
    wheat beer, draft beer, draught, hefeweizen, weissbier, saison, pils, pale ale, malt liquor,
    homebrew, brewski, brewery, shandy, radler, six pack, keg, cerveza, steins]
- id: wine
  broaderTerms: [alcohol]
  synonyms:
    [red wine, white wine, champagne, prosecco, port, merlot, chardonnay, sherry, sake, pinot,
    cabernet, sauvignon, sauvignon blanc, pinot noir, pinot grigio, riesling, shiraz, syrah, malbec,
    zinfandel, rioja, chianti, bordeaux, beaujolais, chablis, moscato, tempranillo, sangiovese,
    grenache, barolo, claret, cava, lambrusco, sangria, mulled wine, spritzer, mimosa, vermouth,
    madeira, marsala, vino, rose wine, sparkling wine, rice wine, makgeolli, vineyard, winery]
- id: spirits
  broaderTerms: [alcohol]
  synonyms:
    [liquor, hard liquor, whiskey, whisky, vodka, gin, rum, tequila, bourbon, brandy, scotch,
    cocktail, cognac, soju, margarita, martini, mezcal, schnapps, ouzo, raki, arak, arrack, grappa,
    absinthe, aquavit, baijiu, shochu, cachaca, pisco, armagnac, calvados, moonshine, sambuca,
    amaretto, baileys, kahlua, cointreau, campari, aperol, jagermeister, limoncello, pimms,
    jack daniels, jim beam, jameson, johnnie walker, glenfiddich, chivas, crown royal, hennessy,
    smirnoff, absolut vodka, titos, grey goose, bacardi, captain morgan, malibu, tanqueray,
    single malt, rye whiskey, mojito, daiquiri, negroni, pina colada, bloody mary, highball,
    moscow mule, gin and tonic, rum and coke, jack and coke, old monk, lambanog, feni, slivovitz,
    rakia]
- id: hard-cider
  broaderTerms: [alcohol]
  synonyms:
    [cider, hard seltzer, white claw, strongbow, magners, bulmers, kopparberg, rekorderlig,
    angry orchard, somersby, thatchers, scrumpy, perry, mead, alcopop, twisted tea, hard lemonade,
    wine cooler, hard kombucha]
- id: alcohol-free
  synonyms:
    [non alcoholic, nonalcoholic, zero alcohol, na beer, near beer, 0 beer, no alcohol beer,
    low alcohol, zero beer, 0 alcohol, odouls, heineken 0, guinness 0, heineken zero, guinness zero,
    budweiser zero, becks blue, athletic brewing, clausthaler, alkoholfrei, dealcoholised,
    dealcoholized, mocktail, seedlip, zero proof]
- id: soda
  broaderTerms: [drink]
  synonyms:
    [soft drink, coke, cola, pepsi, sprite, fizzy, fizzy drink, sugary drink, sweet drink,
    energy drink, sports drink, gatorade, red bull, lemonade, mountain dew, dr pepper, sweet tea,
    soda pop, drink pop, powerade, lucozade, ginger ale, tonic, root beer, electrolyte, cordial,
    squash drink, kool aid, powdered drink, fanta, 7 up, carbonated drink, cold drink, coca cola,
    thums up, limca, mirinda, irn bru, sunkist, schweppes, canada dry, ginger beer, cream soda,
    monster energy, rockstar, vitamin water, vitaminwater, snapple, capri sun, sunny d,
    hawaiian punch, fruit punch, ribena, vimto, slushie, slurpee, boba, bubble tea, milk tea,
    frappuccino, pocari, liquid iv, pedialyte, bodyarmor, jarritos, horchata, sarsaparilla,
    rooh afza, sweetened drink]
- id: diet-soda
  broaderTerms: [drink]
  synonyms:
    [diet coke, diet pepsi, coke zero, pepsi max, diet drink, diet pop, diet soft drink, sugar free,
    zero sugar, sweetener, artificial sweetener, aspartame, stevia, sucralose, splenda, erythritol,
    xylitol, sorbitol, maltitol, saccharin, acesulfame, allulose, monk fruit, truvia, canderel,
    sweet n low, nutrasweet, sugar alcohol, sugar substitute, slimline, crystal light, zevia,
    sprite zero, pepsi zero, diet dr pepper, diet mountain dew, gatorade zero, zero calorie]
- id: juice
  broaderTerms: [drink]
  synonyms:
    [smoothie, orange juice, apple juice, fruit juice, oj, coconut water, cranberry juice,
    grape juice, pineapple juice, pomegranate juice, mango juice, prune juice, carrot juice,
    beet juice, sugarcane juice, vegetable juice, juicer, tropicana, minute maid]
- id: coffee
  broaderTerms: [drink]
  synonyms:
    [caffeine, decaf, espresso, latte, cappuccino, black coffee, americano, macchiato, mocha,
    flat white, cortado, cold brew, nescafe, nespresso, starbucks, keurig, decaffeinated, arabica,
    robusta, kopi, cup of joe]
- id: tea
  broaderTerms: [drink]
  synonyms:
    [green tea, black tea, matcha, chai, iced tea, herbal tea, kombucha, rooibos, oolong, earl grey,
    darjeeling, assam, ceylon tea, pu erh, puerh, sencha, genmaicha, jasmine tea, white tea,
    chamomile, camomile, peppermint tea, mint tea, yerba mate, cuppa, lipton, tetley, pg tips,
    twinings, tisane, teabag, barley tea]
- id: meat
  broaderTerms: [food]
  synonyms:
    [red meat, beef, steak, burger, hamburger, lamb, mutton, veal, goat meat, brisket, mince, jerky,
    bison, meatball, ribeye, corned beef, roast beef, meatloaf, oxtail, spare ribs, buffalo,
    non veg, nonveg, biltong, pastrami, lean meat, lean beef, buffalo meat, sirloin, tenderloin,
    t bone, filet mignon, porterhouse, rump steak, flank steak, prime rib, short ribs, ground beef,
    minced beef, lamb chop, lamb shank, leg of lamb, pot roast, beef stew, stew, goulash,
    stroganoff, bolognese, cheeseburger, cheesesteak, carne asada, barbacoa, birria, bulgogi, galbi,
    rendang, nihari, haleem, keema, kofta, rogan josh, bulalo, kaldereta, sukiyaki, wagyu,
    schnitzel, shepherds pie, cottage pie, meat pie, chili con carne, picanha, churrasco, suya,
    carpaccio, steak tartare, chevon, horse meat, camel meat, kangaroo, droewors, boerewors,
    salt beef, osso buco, moussaka, lasagna, lasagne, hot pot, hotpot, korean bbq, sloppy joe,
    bresaola]
- id: pork
  broaderTerms: [meat]
  synonyms:
    [bacon, ham, sausage, salami, hot dog, deli meat, lunch meat, cold cuts, pepperoni, chorizo,
    gammon, processed meat, spam, prosciutto, bratwurst, pork chop, pork belly, pork loin,
    pulled pork, pork rinds, pork ribs, pork shoulder, baby back ribs, rashers, bologna, baloney,
    mortadella, pancetta, guanciale, jamon, kielbasa, andouille, frankfurter, wiener, brats,
    bangers, hotdog, corn dog, charcuterie, luncheon meat, cured meat, smoked meat, carnitas,
    chicharron, lechon, sisig, longganisa, tocino, char siu, tonkatsu, samgyeopsal, porchetta,
    capicola, lardons, chipolata, saveloy, scrapple, ham hock, trotters, pigs feet, deli, slim jim,
    knackwurst]
- id: organ-meat
  broaderTerms: [meat]
  synonyms:
    [offal, eat liver, chicken liver, beef liver, liver and onions, pate, venison, game meat,
    wild game, sweetbreads, tripe, deer, elk, rabbit, liverwurst, black pudding, haggis, foie gras,
    kidney pie, gizzard, pheasant, lambs liver, calves liver, pork liver, lamb kidney, beef kidney,
    steak and kidney, beef heart, chicken hearts, beef tongue, ox tongue, giblets, chitterlings,
    chitlins, menudo, dinuguan, isaw, kaleji, paya, blood sausage, morcilla, braunschweiger,
    head cheese, liver sausage, desiccated liver, innards, moose, boar, wild boar, partridge,
    grouse, quail, pigeon, squab, hare, caribou, reindeer, antelope, guinea fowl, bushmeat, terrine,
    lengua]
- id: poultry
  broaderTerms: [meat]
  synonyms:
    [chicken, turkey, duck, white meat, goose, cold turkey sandwich, cold turkey slices,
    chicken breast, turkey breast, duck breast, chicken thigh, chicken leg, turkey leg,
    chicken skin, chicken fingers, drumstick, chicken wings, buffalo wings, rotisserie, broiler,
    tandoori, tikka, chicken curry, butter chicken, cornish hen, capon, hen, fowl, ostrich,
    yakitori, coq au vin, ground turkey, turkey bacon, chicken salad, satay, adobo]
- id: gravy
  broaderTerms: [food]
  synonyms:
    [broth, bone broth, soup, bouillon, meat extract, pho, chicken stock, beef stock, meat stock,
    stock cube, fish stock, vegetable stock, oxo, bisto, consomme, chowder, bisque, au jus, dashi,
    knorr, chicken soup, beef broth, chicken broth, demi glace, minestrone, borscht, sinigang,
    laksa, tom yum, gumbo]
- id: seafood
  broaderTerms: [food]
  synonyms:
    [sea food, paella, bouillabaisse, cioppino, jambalaya, seafood boil, surf and turf,
    fruits de mer]
- id: fish
  broaderTerms: [seafood]
  synonyms:
    [salmon, tuna, cod, haddock, tilapia, trout, sushi, sashimi, halibut, catfish, snapper,
    sea bass, flounder, swordfish, pollock, mahi, plaice, bass, perch, pike, walleye, carp, grouper,
    eel, hake, bream, barramundi, whitefish, caviar, roe, fish and chips, fish fingers, dover sole,
    lemon sole, rohu, pomfret, hilsa, katla, surmai, kingfish, bangus, milkfish, basa, swai,
    pangasius, monkfish, turbot, coley, lingcod, rockfish, bluefish, bluegill, mullet, marlin,
    wahoo, yellowtail, hamachi, amberjack, albacore, ahi tuna, skipjack, bonito, arctic char,
    steelhead, sockeye, lox, gravlax, smoked salmon, branzino, dorado, john dory, orange roughy,
    hoki, flathead, sturgeon, shark, skate wing, sablefish, redfish, pompano, zander, snoek,
    tarakihi, unagi, bacalao, saltfish, stockfish, fishcake, fish cake, fish sticks, fish curry,
    fish pie, surimi, ceviche, poke bowl, nigiri, gefilte, taramasalata, tobiko, seabass]
- id: sardine
  broaderTerms: [fish]
  synonyms:
    [anchovy, mackerel, herring, kipper, oily fish, pilchard, sprats, whitebait, rollmops,
    sardinella, brisling, capelin, shad, saury, bangda, dilis, tuyo, galunggong, ikan bilis,
    boquerones, puttanesca, matjes, dried fish, anchovy paste]
- id: shellfish
  broaderTerms: [seafood]
  synonyms:
    [shell fish, shrimp, prawn, crab, lobster, oyster, clam, mussel, scallop, crawfish, crayfish,
    squid, calamari, octopus, scampi, langoustine, abalone, cockles, whelks, winkles, periwinkle,
    conch, cuttlefish, sea urchin, geoduck, quahog, razor clam, crawdad, yabby, crabmeat, crab cake,
    king crab, crab legs, moules, mollusc, mollusk, crustacean, escargot, snails, paua, kina, pipi,
    sea cucumber, gambas, shrimp paste, bagoong]
- id: vegetable
  broaderTerms: [food]
  synonyms:
    [veg, veggie, spinach, asparagus, mushroom, cauliflower, broccoli, greens, salad, cabbage,
    carrot, onion, kale, lettuce, cucumber, sprouts, beet, beetroot, zucchini, squash, pumpkin,
    okra, radish, artichoke, leek, kimchi, sauerkraut, pickle, bell pepper, capsicum, turnip,
    parsnip, swede, chard, arugula, watercress, bok choy, courgette, brussels sprouts, collard,
    green beans, seaweed, gourd, fennel, yam, sweet potato, coleslaw, bamboo shoots, lady finger,
    ladies finger, ladyfinger, palak, saag, gobi, bhindi, lauki, tinda, turai, parwal, arbi, mooli,
    shallot, scallion, spring onion, chives, rutabaga, kohlrabi, celeriac, daikon, jicama, chayote,
    endive, escarole, radicchio, chicory, romaine, rocket salad, mustard greens, turnip greens,
    silverbeet, sorrel, purslane, amaranth leaves, kangkong, water spinach, malunggay, pak choi,
    pechay, choy sum, gai lan, napa, broccolini, rapini, romanesco, cruciferous, leafy,
    leafy greens, butternut, acorn squash, shiitake, portobello, porcini, chanterelle, enoki,
    cremini, morel, oyster mushroom, truffle, nori, kelp, wakame, kombu, samphire, lotus root,
    water chestnut, hearts of palm, gherkin, capers, sweetcorn, string beans, runner beans,
    french beans, snow peas, snap peas, mangetout, bean sprouts, microgreens, fiddlehead, nopales,
    callaloo, ratatouille, sabzi, stir fry, kumara, salsify, caesar salad, plant foods]
- id: bean
  broaderTerms: [food]
  synonyms:
    [lentil, legume, chickpea, pea, dal, dhal, daal, pulses, hummus, kidney bean, black bean, rajma,
    chana, mung, moong, pinto, lima, fava, garbanzo, split pea, falafel, besan, toor, tur dal,
    arhar, urad, masoor, chole, lobia, matar, sambar, rasam, horse gram, black gram, green gram,
    bengal gram, gram flour, sattu, cannellini, borlotti, haricot, navy bean, butter bean,
    broad bean, baked beans, refried, adzuki, black eyed peas, cowpea, pigeon pea, mushy peas,
    lupin, monggo, frijoles, feijoada, cassoulet, houmous, ful medames, dhokla, papad, poppadom]
- id: soy
  broaderTerms: [food]
  synonyms:
    [tofu, soya, soybean, edamame, tempeh, soy milk, miso, natto, tvp, soyabean, soya chunks,
    soy protein, soya milk, bean curd, beancurd, yuba, okara, taho, doenjang, soymilk,
    textured vegetable protein, nutrela]
- id: egg
  broaderTerms: [food]
  synonyms:
    [omelet, omelette, yolk, scrambled eggs, quiche, frittata, egg white, shakshuka, eggs benedict,
    deviled eggs, quail egg, duck egg, balut, anda, souffle, meringue]
- id: dairy
  broaderTerms: [food]
  synonyms:
    [milk, cheese, yogurt, yoghurt, butter, skim, kefir, curd, paneer, ghee, cheddar, buttermilk,
    cottage cheese, mozzarella, sour cream, cream cheese, lassi, milkshake, lactose, low fat milk,
    full fat milk, low fat dairy, full fat dairy, pint of milk, feta, brie, camembert, gouda, edam,
    parmesan, ricotta, mascarpone, halloumi, gruyere, emmental, provolone, stilton, gorgonzola,
    roquefort, manchego, pecorino, burrata, queso, blue cheese, goat cheese, goat milk,
    buffalo milk, skyr, labneh, quark, dahi, raita, chaas, doodh, ayran, tzatziki, creme fraiche,
    whipped cream, heavy cream, half and half, creamer, yakult, activia, chobani, greek yogurt,
    fondue, lactaid]
- id: nut
  broaderTerms: [food]
  synonyms:
    [peanut, peanut butter, almond, walnut, cashew, pistachio, pecan, seed, chia, flax, flaxseed,
    sunflower, hazelnut, macadamia, chestnut, sesame, tahini, hemp seed, pumpkin seed, groundnut,
    almond milk, nutella, badam, kaju, akhrot, brazil nut, pine nut, filbert, pepitas, linseed,
    poppy seed, trail mix, almond butter, nut butter, makhana, fox nut, pili nut, tiger nut,
    psyllium, sunflower seed, melon seed, basil seed, sabja]
- id: grain
  broaderTerms: [food]
  synonyms:
    [bread, rice, oat, oatmeal, pasta, noodle, porridge, cereal, wheat, gluten, potato, quinoa,
    corn, popcorn, barley, toast, bagel, tortilla, spaghetti, starch, granola, ramen, rye, millet,
    buckwheat, couscous, bran, muesli, flour, sourdough, cracker, chapati, roti, naan, grits,
    pancake, waffle, cornflakes, weetabix, oat milk, whole grain, wholemeal, cassava, basmati,
    risotto, pilaf, pulao, biryani, khichdi, poha, upma, dosa, uttapam, appam, paratha, puri,
    thepla, bajra, jowar, ragi, atta, maida, suji, semolina, sabudana, sago, tapioca, sorghum, teff,
    amaranth, farro, bulgur, freekeh, polenta, cornmeal, cornbread, maize, hominy, arepa, tamale,
    pita, flatbread, focaccia, ciabatta, baguette, brioche, pumpernickel, crumpet, english muffin,
    pretzel, matzo, lavash, injera, fufu, ugali, garri, jollof, congee, udon, soba, vermicelli,
    macaroni, penne, linguine, fettuccine, ravioli, tortellini, gnocchi, orzo, pierogi, dumpling,
    pancit, taro, hash browns, mashed potato, baked potato, spuds, cheerios, shredded wheat,
    weet bix, rice cake, oatcake, ryvita, wheat germ, tabbouleh, crepe, sandwich, starchy,
    wholegrain, wholewheat, multigrain, rice milk]
- id: tomato
  broaderTerms: [food]
  synonyms:
    [ketchup, nightshade, tomato sauce, tomato juice, eggplant, aubergine, marinara, salsa,
    cherry tomato, brinjal, baingan, passata, tomatillo, tomato paste, tomato soup, gazpacho,
    catsup, pomodoro, arrabbiata, bruschetta, pico de gallo, v8, clamato, pasta sauce,
    spaghetti sauce, tamatar]
- id: fruit
  broaderTerms: [food]
  synonyms:
    [banana, apple, orange, grape, mango, watermelon, melon, strawberry, blueberry, raspberry,
    berry, pineapple, avocado, peach, pear, plum, kiwi, papaya, raisin, cranberry, citrus, fig,
    prune, apricot, pomegranate, coconut, durian, dates, elderberry, blackberry, gooseberry,
    blackcurrant, currant, guava, lychee, jackfruit, persimmon, nectarine, tangerine, mandarin,
    cantaloupe, honeydew, dragon fruit, passion fruit, acai, goji, amla, plantain, rhubarb, olives,
    sultana, tamarind, clementine, satsuma, kumquat, mosambi, sweet lime, chikoo, sapota, sapodilla,
    custard apple, sitaphal, cherimoya, soursop, guyabano, jamun, jujube, longan, rambutan,
    mangosteen, lanzones, starfruit, star fruit, carambola, pitaya, loquat, quince, feijoa,
    tamarillo, pawpaw, breadfruit, salak, muskmelon, rockmelon, mulberry, boysenberry, loganberry,
    huckleberry, bilberry, lingonberry, cloudberry, chokeberry, aronia, redcurrant, damson,
    greengage, physalis, prickly pear, medjool, kiwifruit, passionfruit, dragonfruit, applesauce,
    guacamole, dried fruit, fruit salad, stone fruit, acerola, ackee, yuzu]
- id: grapefruit
  broaderTerms: [fruit]
  synonyms: [pomelo, seville orange, grapefruit juice, tangelo]
- id: sugar
  broaderTerms: [food]
  synonyms:
    [sugary, fructose, corn syrup, high fructose corn syrup, hfcs, sweets, dessert, chocolate,
    candy, cake, cookie, biscuit, honey, ice cream, donut, doughnut, pastry, syrup, agave,
    sweet tooth, jam, jelly, marmalade, molasses, jaggery, maple syrup, cocoa, pudding, pie, muffin,
    brownie, cane sugar, sugar cane, mithai, ladoo, laddu, jalebi, gulab jamun, barfi, halwa, halva,
    rasgulla, kheer, baklava, tiramisu, cheesecake, cupcake, custard, gelato, sorbet, sherbet,
    popsicle, lollipop, lollies, toffee, caramel, fudge, nougat, marzipan, marshmallow, gummy bears,
    jelly beans, skittles, haribo, snickers, kitkat, kit kat, twix, oreo, twinkie, pop tart,
    croissant, scone, eclair, macaron, macaroon, churro, flan, strudel, cobbler, pavlova, mochi,
    shortbread, gingerbread, flapjack, treacle, sucrose, dextrose, glucose syrup, golden syrup,
    brown sugar, coconut sugar, manuka, jello, confectionery, condensed milk, cinnamon roll,
    candy bar, cacao, hot chocolate, sugarcane]
- id: fast-food
  broaderTerms: [food]
  synonyms:
    [fried, fatty food, fatty meal, greasy, pizza, junk food, takeout, takeaway, chips, crisps,
    mcdonalds, kfc, processed food, taco, kebab, chinese food, fries, french fries, oily food,
    nachos, burrito, thai food, indian food, mexican food, high fat, saturated fat, trans fat,
    fatty, burger king, wendys, taco bell, dominos, pizza hut, papa johns, popeyes, chick fil a,
    five guys, jollibee, nandos, greggs, panda express, big mac, whopper, nuggets, drive thru,
    drive through, chippy, samosa, pakora, bhaji, vada, pav bhaji, chaat, pani puri, namkeen,
    bhujia, tempura, spring roll, egg roll, lumpia, chow mein, lo mein, pad thai, dim sum, shawarma,
    doner, gyro, quesadilla, enchilada, fajita, chimichanga, empanada, poutine, onion rings,
    doritos, pringles, cheetos, instant noodles, maggi, ready meal, tv dinner, ultra processed,
    deep fried, street food, calzone, sausage roll, pasty, fry up, grease, mac and cheese]
- id: salt
  broaderTerms: [food]
  synonyms:
    [salty, sodium, spicy, spice, curry, chili, chilli, msg, soy sauce, hot sauce, seasonings,
    pepper, worcestershire, paprika, cayenne, cumin, fish sauce, oyster sauce, condiment, wasabi,
    masala, garam masala, sriracha, tabasco, jalapeno, habanero, scotch bonnet, chipotle, gochujang,
    sambal, harissa, vindaloo, coriander, cilantro, oregano, basil, thyme, rosemary, dill, tarragon,
    nutmeg, cardamom, cloves, saffron, star anise, allspice, sumac, zaatar, asafoetida, jeera,
    peppercorn, black pepper, horseradish, teriyaki, hoisin, tamari, marinade, chutney, achar,
    bbq sauce, barbecue sauce, sea salt, himalayan salt, ajinomoto, monosodium glutamate, piri piri,
    peri peri, cajun]
- id: yeast
  broaderTerms: [food]
  synonyms:
    [marmite, vegemite, yeast extract, bovril, brewers yeast, nutritional yeast, nooch, promite,
    bakers yeast, autolyzed yeast, torula]
- id: protein
  broaderTerms: [food]
  synonyms:
    [whey, protein powder, protein shake, creatine, collagen, bcaa, pre workout, casein, amino acid,
    protein bar, protein supplement, mass gainer, huel, soylent, slimfast, herbalife,
    premier protein, muscle milk, meal replacement, pea protein, whey isolate, glutamine, leucine,
    arginine, beta alanine, citrulline, collagen peptides, creatine monohydrate, preworkout, eaa,
    hmb]
- id: eating-out
  role: other_topic
  broaderTerms: [food]
  synonyms:
    [restaurant, party, feast, christmas, xmas, thanksgiving, wedding, barbecue, bbq, buffet,
    cheat meal, cheat day, dining out, cookout, birthday, steakhouse, diwali, anniversary, easter,
    festive, potluck, tailgate, carvery, banquet, eid, hanukkah, passover, super bowl, superbowl,
    halloween, stag do, bachelor party, all you can eat, braai, luau, lunar new year,
    chinese new year, new years eve, oktoberfest]
- id: vegetarian
  synonyms:
    [vegan, plant based, meat free, meatless, flexitarian, veganuary, lacto vegetarian, pescatarian,
    pescetarian]
- id: keto
  synonyms:
    [ketogenic, ketosis, low carb, carb, carbohydrate, carnivore, atkins, paleo, lchf, ketones,
    banting, dukan, south beach diet, zero carb, no carb]
- id: dash
  synonyms: [mediterranean, anti inflammatory diet]
- id: fasting
  synonyms:
    [intermittent fasting, skip meals, omad, water fast, juice fast, to fast, i fast, a fast,
    day fast, fast before, fast for, hour fast, autophagy, skipping breakfast,
    time restricted eating, alternate day fasting, dry fast, starvation, starve]
- id: ramadan
  broaderTerms: [fasting]
  synonyms:
    [yom kippur, lent, iftar, religious fast, holy day, navratri, roza, ekadashi, suhoor, sehri,
    vrat, ramzan, karva chauth, paryushan, muslim, tisha bav, daniel fast, upvas, shravan]
- id: cherry
  broaderTerms: [remedy]
  synonyms:
    [tart cherry, cherry juice, black cherry, montmorency, tart cherry juice, sour cherry,
    cherryactive, cheribundi, cherry extract, cherry concentrate, cherry capsules, cherry pills,
    bing cherry, morello, maraschino, anthocyanin]
- id: vitamin-c
  broaderTerms: [supplement]
  synonyms: [vit c, ascorbic acid, emergen c, limcee, celin, redoxon, ester c, ascorbate, cecon]
- id: fish-oil
  broaderTerms: [supplement]
  synonyms:
    [omega, krill oil, cod liver oil, epa, dha, algae oil, algal oil, salmon oil, lovaza, vascepa,
    omacor, icosapent, green lipped mussel, flaxseed oil]
- id: baking-soda
  broaderTerms: [remedy]
  synonyms:
    [bicarbonate, bicarb, sodium bicarbonate, bicarbonate of soda, bicarb soda, bi carb,
    baking powder, alkalize, ural, citro soda, alka seltzer, soda bicarb, potassium bicarbonate,
    alkalizer, alkalinize, eno, alkasol, citralka, arm and hammer, sodamint, bread soda, alkalise,
    alkalinise, cream of tartar]
- id: vinegar
  broaderTerms: [remedy]
  synonyms:
    [apple cider vinegar, cider vinegar, acv, apple cider, apple vinegar, braggs, balsamic,
    malic acid, acetic acid, switchel, sirka]
- id: lemon
  broaderTerms: [remedy]
  synonyms:
    [lemon water, lemon juice, lime, lime juice, nimbu, nimbu pani, calamansi, citric acid,
    lime water, limeade]
- id: turmeric
  broaderTerms: [supplement]
  synonyms:
    [curcumin, ginger, haldi, curcuma, golden milk, adrak, galangal, ginger tea, turmeric tea,
    ginger root, theracurmin, meriva]
- id: herb
  broaderTerms: [supplement]
  synonyms:
    [herbal, celery, celery seed, celery juice, nettle, milk thistle, ayurvedic, ayurveda,
    chinese medicine, homeopathy, homeopathic, dandelion, devils claw, chanca piedra, moringa,
    hibiscus, black seed, boswellia, burdock, alfalfa, cats claw, bitter melon, bitter gourd, giloy,
    triphala, guggul, neem, aloe, aloe vera, noni, yucca, juniper, parsley, olive leaf, terminalia,
    ginseng, ashwagandha, goutcare, gout cleanse, goutcleanse, uricinex, uricel, unani, siddha,
    plant extract, garlic, cinnamon, horse chestnut, bitter leaf, bitter kola, punarnava, gokshura,
    guduchi, haritaki, bibhitaki, bellerica, chebula, tulsi, holy basil, shilajit, chandraprabha,
    kaishore, shallaki, manjistha, varuna, ajwain, methi, fenugreek, karela, ampalaya, kalonji,
    nigella, black seed oil, black cumin, patanjali, churna, kadha, sambong, pansit pansitan,
    lagundi, banaba, guava leaves, bay leaf, bay leaves, papaya leaf, curry leaves, soursop leaves,
    lemongrass, pandan, misai kucing, java tea, willow bark, white willow, horsetail, meadowsweet,
    feverfew, goldenrod, gravel root, birch leaf, corn silk, uva ursi, hydrangea, sarsaparilla root,
    smilax, chrysanthemum, astragalus, reishi, cordyceps, chaga, lions mane, ginkgo, echinacea,
    goldenseal, berberine, st johns wort, saw palmetto, valerian, kava, kratom, rhodiola, maca,
    hawthorn, rosehip, rose hip, yarrow, comfrey, mullein, red clover, black cohosh,
    evening primrose, borage, frankincense, myrrh, wheatgrass, barley grass, barley water,
    jobs tears, si miao, tcm, kampo, jamu, urtica urens, ledum, rhus tox, bryonia, herbalist,
    botanical, nettle tea, dandelion tea, hibiscus tea, stinging nettle, grape seed extract,
    pine bark, oregano oil, sea moss, goutezol, uricare, uriflow, goutclear, uricinol, urinozinc,
    goutrol, goutprin]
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
    leech, clay, dmso, colloidal silver, urine therapy, pickle juice, pickle brine, onion juice,
    potato juice, cabbage leaf, cabbage leaves, gharelu, gharelu upay, nuskha, desi ilaj, totka,
    concoction, naturopathy, folk cure, grandmas remedy, bentonite, montmorillonite,
    diatomaceous earth, zeolite, borax, hydrogen peroxide, hydrogen water, wd 40,
    gin soaked raisins, oil pulling, blackstrap molasses, apitherapy, ozone therapy, coffee enema,
    methylene blue, turpentine, soap in bed]
- id: other-supplement
  role: other_topic
  broaderTerms: [supplement]
  synonyms:
    [vitamin d, vitamin d3, vit d, vitamin b, vitamin b12, vit b12, b12, b complex, vitamin e,
    vitamin k, magnesium, probiotic, zinc, glucosamine, chondroitin, potassium, calcium supplement,
    coq10, msm, spirulina, chlorella, selenium, biotin, vitamin a, nattokinase, lysine, taurine,
    carnitine, glycine, glutathione, nac, acetylcysteine, alpha lipoic acid, astaxanthin, lutein,
    lycopene, beta carotene, hyaluronic acid, sam e, dhea, 5 htp, inositol, choline, nmn, chromium,
    boron, manganese, molybdenum, iodine, thiamine, riboflavin, pantothenic acid, pyridoxine,
    vitamin b6, vitamin b1, vitamin b5, vitamin k2, cholecalciferol, methylcobalamin,
    calcium tablets, prebiotic, lactobacillus, acidophilus, digestive enzymes, papain, colostrum,
    royal jelly, propolis, bee pollen, chlorophyll, garcinia, fat burner, red yeast rice, metamucil,
    fiber supplement, centrum, berocca, osteo bi flex, athletic greens, greens powder, rutin,
    fisetin, pycnogenol, chitosan, inosine, ribose, ubiquinol]
- id: other-food
  broaderTerms: [food]
  synonyms:
    [quorn, mycoprotein, seitan, gelatin, gelatine, mayonnaise, mayo, mustard, margarine, olive oil,
    coconut oil, cooking oil, vegetable oil, canola, lard, licorice, liquorice, chewing gum,
    palm oil, pesto, ranch dressing, salad dressing, vinaigrette, aioli, tartar sauce, hollandaise,
    sunflower oil, sesame oil, mustard oil, avocado oil, peanut oil, rapeseed oil, seed oil,
    soybean oil, corn oil, grapeseed oil, rice bran oil, tallow, crisco, agar, pectin, carob,
    konjac, shirataki, coconut milk, beyond meat, impossible burger, veggie burger, frog legs,
    alligator, vanilla, xanthan, carrageenan, maltodextrin, food coloring, nitrites, sulfites,
    sulphites, aspic, birds nest]
- id: portion
  role: detail
  broaderTerms: [how-much]
  synonyms:
    [serving size, portion size, ounces, oz, grams, in moderation, servings of, a serving,
    per serving, mouthful]
- id: preserved
  role: detail
  synonyms: [tinned, dried, pickled, fermented, smoked, canned]
- id: alkaline
  broaderTerms: [ph]
  synonyms:
    [alkaline water, ionized water, alkaline diet, alkaline food, kangen, kangen water, essentia,
    acidic food, acid forming, high ph water]
- id: cooking-method
  role: other_topic
  synonyms:
    [boil, grill, baked, roast, steamed, poached, blanch, simmer, air fryer, air fried, slow cooker,
    pressure cooker, saute, broil, braise, barbecued, microwave]
