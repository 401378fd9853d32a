- id: cherries
  question: Do cherries help gout?
  answer: >-
    They might, but it is unproven. One study linked eating cherries to a 35% lower risk of a flare,
    but in a later trial, tart cherry concentrate did not lower uric acid. So there is no proven
    kind or amount, whether fruit, juice or capsules, and they can’t replace medicine that lowers
    uric acid.


    Enjoy the fruit, go easy on sweet juice, and have a pharmacist check extracts against your
    medicines. Don’t rely on cherries to end a flare.


    Start your agreed medicine early, and call your doctor if you are no better in two days. Get
    urgent care for a fever or worsening pain.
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
    Not enough to matter, based on one small trial in people with gout. Allopurinol lowered uric
    acid about eight times as much, so vitamin C can’t replace it, and no amount is proven to
    prevent or ease flares.


    More is not better, either, since high-dose vitamin C pills are linked to kidney stones in men.
    That finding is about pills, so it is no reason to give up fruit and vegetables. If you want a
    supplement for another reason, check with your pharmacist first, above all if you take
    allopurinol or have had stones or kidney trouble.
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
    Gout is no reason to quit coffee.


    In a large study, men who drank four or five cups a day were 40% less likely to get gout. A
    survey also linked coffee, including decaf, to slightly lower uric acid. Caffeine itself showed
    no link either way, and the reason for the coffee finding is unproven. These studies didn’t test
    coffee as a treatment or a flare trigger, so there is no need to start, or to drink more.


    Go easy on sugary coffee drinks, since sweet drinks are linked to gout. For blends with herbs or
    mushrooms, which these findings don’t cover, show a pharmacist the label.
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
    Yes, ordinary tea seems to be neutral. In large studies, neither tea nor caffeine showed a link
    to uric acid levels or to getting gout. So you can enjoy it, but don’t expect it to work as a
    treatment.


    I have no separate results for green tea, matcha or chai. Sweet tea is different, because sugary
    drinks are linked to gout.


    Herbal teas, such as nettle, ginger or blends sold for gout, are not standard treatments, so ask
    a pharmacist whether they suit your medicines. In a flare, drink water too, unless you have a
    fluid limit.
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
    Fish oil has not been shown to help gout or to make it worse.


    In a small trial in people with gout, six months of it did not clearly raise or lower uric acid,
    and a few people had stomach upset. Those with more omega-3 in their blood had fewer flares, but
    larger trials are needed, so there is no proven amount to take.


    It can’t replace your flare medicine or medicine that lowers uric acid. The trial doesn’t tell
    us about krill oil, cod liver oil or eating fish. If you take it for another reason, ask a
    pharmacist to check it against your medicines.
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
    Please don’t drink baking soda for gout. It is not a standard treatment for flares or high uric
    acid, and I can’t give you a safe amount.


    Too much can upset the salts and acid in your blood. One man who used it ended up in the
    hospital, confused and with kidney and liver injury. “Alkalizing” your body is not a proven way
    to treat gout.


    If you have been taking it, tell your doctor, and get urgent care if you feel unwell. For a
    flare, use your agreed medicine, rest and a wrapped cold pack.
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
    Don’t count on it. Cider vinegar is not a standard gout treatment, and I know of no trial
    showing that it lowers uric acid, dissolves crystals or ends a flare. The same goes for vinegar
    pills, gummies, malic acid and mixes with honey, so there is no proven amount.


    Success stories can mislead, because a flare tends to end by itself within about two weeks.
    Drinking vinegar can also wear down your teeth.


    Check with a pharmacist before you take it regularly. Don’t use it in place of your flare
    medicine or medicine that lowers uric acid.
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
    Don’t count on it, because it is unproven. In one small pilot study, uric acid fell after six
    weeks of lemon water. But everyone drank it, along with plenty of water and any usual gout
    medicine, so the lemon may not deserve the credit.


    There is no proven amount, and I know of no trial showing that lemon or lime ends a flare or
    dissolves crystals. You don’t need to avoid them for being acidic, either.


    Enjoy lemon water unsweetened, since sugary drinks are linked to gout, and skip grapefruit if
    you take colchicine. It can’t replace medicine that lowers uric acid.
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
    Don’t count on them. Turmeric (curcumin) and ginger are not standard treatments for gout pain or
    high uric acid, and there is no proven amount. The same goes for garlic, cinnamon and drinks
    that mix them.


    Success stories can mislead, since a flare tends to end by itself within about two weeks.


    Gout is no reason to stop cooking with these spices, but take care with supplements. Turmeric
    pills have occasionally caused serious liver injury, and natural products can interact with
    medicines, so show the label to a pharmacist first. Don’t use them in place of your flare
    medicine or medicine that lowers uric acid.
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
    Don’t count on them. Celery seed, celery juice and “uric acid cleanse” products are not standard
    gout treatments, and there is no proven amount to take. The same goes for nettle, milk thistle,
    homeopathy and traditional herbal cures.


    None has been shown to replace medicine such as allopurinol, which lowers uric acid so that
    crystals clear. Reviews can mislead, because a flare tends to end by itself, and uric acid can
    read low during one.


    Herbs can also do harm, as turmeric pills occasionally have to the liver. Before you try one,
    ask a pharmacist whether it is safe with your medicines and kidneys.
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
    No supplement has been shown to replace medicine that lowers uric acid. In small trials, tart
    cherry, vitamin C and fish oil had little or no effect on it.


    Vitamin D, magnesium and “uric acid support” blends are not standard treatments. Gut bacteria
    may affect uric acid, but probiotics are still being studied. Cannabis and CBD are not standard
    either, and CBD can affect the liver.


    Some supplements may work against you. Niacin (vitamin B3) can raise uric acid, and high iron
    stores are linked to gout, though that doesn’t show that iron pills cause it. Have a pharmacist
    check yours against your medicines and kidneys.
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
    The popular ones are unproven, and none has been shown to replace medicine that lowers uric
    acid. Cherries are linked to fewer flares, but didn’t lower uric acid in a trial. Vinegar,
    herbs, broths and juice blends are not standard treatments, and baking soda can do real harm.


    Remedies often seem to work because a flare tends to end by itself within about two weeks.


    What does help at home is resting and raising the joint, a wrapped cold pack, and your agreed
    flare medicine, started early. Drink water too, unless you have a fluid limit. Check any product
    with a pharmacist, and ask your doctor about long-term treatment.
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
    Don’t count on them. Epsom salt soaks, creams, oils, patches and acupuncture are not standard
    gout treatments, and neither are cupping or TENS machines.


    I have no evidence that a soak draws out uric acid or sets off flares. Cannabis and CBD are not
    standard either, and CBD can affect the liver and interact with medicines. A flare tends to end
    by itself within about two weeks, which can make any remedy look good.


    For pain, a wrapped cold pack and raising the joint are better choices. Check with a pharmacist
    before you try a remedy, and don’t let it delay your agreed flare treatment.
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
    Don’t count on them. Alkaline water and diets are not standard gout treatments, and I know of no
    trial showing that they clear crystals.


    Your body controls its blood pH tightly, so gout doesn’t mean that you are “too acidic.” You
    don’t need to avoid sour foods, test your pH or buy a water ionizer. Ordinary water and plenty
    of vegetables are good choices.


    Please don’t drink baking soda to change your pH, because too much can do real harm. Show any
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
