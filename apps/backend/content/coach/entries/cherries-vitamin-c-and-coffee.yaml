- id: cherries
  question: Do cherries help gout?
  answer: >-
    They might, but it is unproven. In a study of 633 people with gout, eating cherries over two
    days was linked to a 35% lower risk of a flare. But a later trial of tart cherry concentrate
    found that it did not lower uric acid. So there is no proven amount to take. Enjoy cherries as
    food if you like them, and check juices for added sugar. They can’t replace medicine that lowers
    uric acid.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - cherries
    - cherry juice
    - tart cherry
    - cherry extract
    - montmorency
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
- id: vitamin-c
  question: Does vitamin C lower uric acid?
  answer: >-
    Not enough to matter, based on one small trial. In 40 people with gout, eight weeks of vitamin C
    lowered uric acid by about 0.2 mg/dL. People who started or raised allopurinol saw a fall of
    1.9, about eight times as much. So vitamin C can’t replace medicine that lowers uric acid. If
    you want to take it for another reason, check with your pharmacist first.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - vitamin c
    - ascorbic acid
    - vit c
  phrasings:
    - should I take vitamin c for gout
    - vit c and uric acid
    - ascorbic acid for gout
    - how much vitamin c helps
    - are vitamin c tablets worth it
    - how much vitamin c for gout
    - can vitamin c prevent attacks
- id: coffee
  question: Is coffee good or bad for gout?
  answer: >-
    Gout is no reason to quit coffee. In a study of 45,869 men, those who drank four or five cups a
    day were 40% less likely to get gout. Total caffeine showed no link either way. That study only
    watched what people drank, and didn’t test coffee as a treatment. So there is no reason to start
    it, or to drink more, for your gout.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - coffee
    - caffeine
    - decaf
    - espresso
  phrasings:
    - can I drink coffee with gout
    - does caffeine raise uric acid
    - should I give up coffee
    - decaf and gout
    - does espresso trigger attacks
    - does coffee lower uric acid
    - can caffeine trigger gout
    - is decaf as good for gout
- id: tea
  question: Is tea okay with gout?
  answer: >-
    Yes, ordinary tea seems to be neutral. In a study of 45,869 men, tea showed no link to getting
    gout, either up or down. So you can enjoy it, but don’t expect it to work as a treatment. Herbal
    blends sold for gout are not a standard treatment either, so show the label to a pharmacist
    before you try one.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - tea
    - green tea
    - black tea
    - herbal tea
    - matcha
  phrasings:
    - does green tea help gout
    - black tea and uric acid
    - can I drink tea
    - herbal tea for gout
    - matcha or chai with gout
    - is green tea good for uric acid
    - can I drink tea with gout
- id: fish-oil
  question: Is fish oil good or bad for gout?
  answer: >-
    It has not been shown to help or to raise uric acid. A small trial tested fish oil in 40 people
    with gout for six months, and found no clear change in their levels. People with more omega-3 in
    their blood had fewer flares, but larger trials are needed. A few had stomach upset. I have no
    results for krill or cod liver oil. Ask a pharmacist to check any product against your
    medicines.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - fish oil
    - omega-3
    - krill oil
    - cod liver oil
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
- id: baking-soda
  question: Does baking soda help gout?
  answer: >-
    Please don’t drink baking soda for gout. Too much can upset the balance of salts and acid in
    your blood. Doctors have reported on a man who used it for gout and ended up in the hospital,
    confused and with injury to his kidneys and liver. If you have been taking it, tell your doctor,
    and get urgent care if you feel unwell. Ask for a flare plan that is safe for you.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - baking soda
    - bicarbonate
    - bicarb
    - sodium bicarbonate
    - alkalize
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
    - does baking soda in water cure gout
    - sodium bicarbonate to lower uric acid
    - is the baking soda remedy dangerous
- id: cider-vinegar
  question: Does apple cider vinegar help gout?
  answer: >-
    Don’t count on it. Cider vinegar is not among the standard treatments for gout, and natural
    doesn’t always mean safe. Success stories can mislead, because a flare tends to end by itself
    within about two weeks, and whatever was tried last can get the credit. Check with a pharmacist
    first, and don’t use it in place of your treatment.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - apple cider vinegar
    - acv
    - vinegar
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
- id: lemon-water
  question: Does lemon water help gout?
  answer: >-
    Don’t count on it, because lemon water is not among the standard treatments for gout. If you
    like the taste, think of it as a way to enjoy water and not as a treatment. It can’t replace
    medicine that lowers uric acid. Your blood test results over time are the best guide to whether
    your plan is working.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - lemon
    - lemon water
    - lemon juice
    - lime
  phrasings:
    - lemon juice for uric acid
    - lime water and gout
    - warm lemon drink every morning
    - do lemons dissolve crystals
    - is lemon good for gout
    - any luck with lemon water
    - does lemon juice reduce uric acid
    - lime water for gout
- id: turmeric-and-ginger
  question: Do turmeric or ginger help gout?
  answer: >-
    Don’t count on them, because turmeric and ginger are not among the standard treatments for gout.
    Success stories can mislead, since a flare tends to end by itself and the last thing tried gets
    the credit. Even a natural product can interact with a medicine, so show the label to a
    pharmacist before you try one, and don’t use it in place of your treatment.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - turmeric
    - curcumin
    - ginger
    - garlic
    - cinnamon
  phrasings:
    - curcumin for gout
    - is turmeric good for uric acid
    - ginger for gout pain
    - should I take turmeric capsules
    - garlic or cinnamon for gout
- id: celery-seed-and-herbs
  question: Do celery seed or herbal products help gout?
  answer: >-
    Don’t count on them. Celery seed, herbal blends and products sold as a uric acid cleanse are not
    among the standard treatments for gout. The same goes for other herbs, such as oregano oil,
    nettle or milk thistle. Reviews can mislead, because a flare tends to end by itself and the last
    thing tried gets the credit. Before you buy one, ask a pharmacist whether it is safe with your
    medicines and kidneys. Don’t use it in place of your treatment.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - celery seed
    - celery
    - herbal
    - nettle
    - milk thistle
    - ayurvedic
    - cleanse
    - homeopathy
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
- id: supplements
  question: Which supplements help gout?
  answer: >-
    Don’t count on a supplement to do the work of medicine that lowers uric acid. In small trials,
    tart cherry concentrate, vitamin C and fish oil had little or no effect on uric acid. I don’t
    have evidence on other supplements, such as vitamin D, magnesium or probiotics, either as a help
    or as a trigger. If you take one, or want to, show the label to a pharmacist. Ask whether it is
    safe with your medicines and your kidneys.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - supplements
    - vitamins
    - magnesium
    - quercetin
    - probiotics
    - multivitamin
    - zinc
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
- id: home-remedies
  question: Do natural or home remedies work for gout?
  answer: >-
    The popular ones are unproven. Cherries are linked to fewer flares, but didn’t lower uric acid
    in a trial. Vitamin C had very little effect, and baking soda can do real harm. None has been
    shown to replace medicine that lowers uric acid. Remedies often seem to work because a flare
    tends to end by itself within about two weeks. Check any product with a pharmacist, and ask your
    doctor about treatment that lowers uric acid.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - home remedy
    - natural remedy
    - natural cure
    - holistic
    - miracle
    - folk remedy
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
- id: soaks-and-acupuncture
  question: Do soaks, creams or acupuncture help gout?
  answer: >-
    Don’t count on them, because soaks, creams and acupuncture are not among the standard treatments
    for gout. Neither are Epsom salts, cupping, TENS machines or bee venom, and natural doesn’t
    always mean safe. A flare tends to end by itself within about two weeks, which can make any
    remedy look good. Check with your doctor or pharmacist before you try one, and don’t let it
    delay the flare treatment that you agreed on.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - epsom salt
    - soak
    - acupuncture
    - cbd
    - essential oils
    - patches
    - cannabis
  phrasings:
    - epsom salt bath for gout
    - does acupuncture work for gout
    - cbd oil or cannabis for gout
    - essential oils on a gouty toe
    - foot soak to draw out uric acid
    - copper bracelet or detox patches for gout
- id: alkaline-diet
  question: Do alkaline water or an alkaline diet help gout?
  answer: >-
    Don’t count on them. Alkaline water and alkaline diets are not among the standard treatments for
    gout, and I know of no trial showing that they clear crystals. Ordinary water and plenty of
    vegetables are good choices, and you don’t need to sort foods into acid and alkaline. Please
    don’t drink baking soda to change your pH, because too much can do real harm. Show any
    alkalizing product to a pharmacist first, and don’t use it in place of medicine that lowers uric
    acid.
  lessonId: cherries-vitamin-c-and-coffee
  keywords:
    - alkaline
    - alkalize
    - ph
    - acidic
    - ionized
  phrasings:
    - is alkaline or sparkling water good for gout
    - alkaline water and gout
    - does an alkaline diet help gout
    - does body ph matter for gout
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
