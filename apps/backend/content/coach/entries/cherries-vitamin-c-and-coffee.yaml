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
    - cherries for gout
    - tart cherry juice
    - cherry extract capsules
    - how many cherries a day
    - black cherry vs tart cherry
    - Montmorency concentrate
    - cherry pills with allopurinol
    - frozen or dried cherries
    - sour cherry dose
    - cherry gummies gout
    - CherryActive any good
    - Is there real evidence that cherries work or is it an old wives' tale?
    - How much cherry juice should I drink each day?
    - Has anyone had fewer attacks since taking tart cherry?
    - Are the capsules as effective as fresh cherries?
    - Can cherry juice stop an attack that has started?
    - Do sweet cherries work or must they be sour?
    - Would cherry jam or cherry pie have the same effect?
    - Is the sugar in cherry juice going to cancel the benefit?
    - Can I take a cherry supplement alongside my gout tablets?
    - How long does cherry concentrate take to make a difference?
    - Just wondering whether tinned cherries count
    - Will eating cherries neutralise the uric acid?
    - What is in cherries that's supposed to help?
    - Could cherry extract replace my medication?
    - Can cherry juice make gout worse?
    - Which brand of tart cherry do people recommend?
    - Is it worth the money to keep buying cherry juice?
    - Should I have cherries every day or only when it flares?
    - Does black cherry concentrate really prevent flares?
    - Everyone keeps telling me to eat cherries, do they do anything?
    - How big an effect do cherries have on gout?
    - Is cherry powder as good as the juice?
    - Do cherries dissolve the crystals?
    - Can you overdo cherry juice?
    - Are cherries useful for reducing uric acid?
    - When is the best time of day to drink tart cherry?
    - I've drunk cherry juice for six months and my level is still 8.2. Should I carry on?
    - My neighbour swears by twenty cherries a day. Is there any truth to it?
    - I take allopurinol 200. Is it okay to add black cherry tablets?
    - My blood test came back normal. Is there any point continuing the cherry juice?
    - I'm diabetic and 61. Are cherry capsules a better idea than the juice?
    - My wife bought tart cherry extract for my toe. Will it help?
    - Felt a twinge and ate a bag of cherries, and it went. Did they work?
    - Fresh cherries are expensive here in India. Will dried ones do for gout?
    - I ran out of cherry pills and got an attack. Were they protecting me?
    - The pharmacist suggested Montmorency cherry. What do studies say?
    - Had gout in my knee twice. Would a daily shot of cherry concentrate keep it off?
    - I have sour cherry preserve on toast each morning. Does that do any good?
    - black cherry juice gout dosage
    - do cherry pills really work
    - tart or sweet cherries for uric acid
    - canned cherries help gout
    - montmorency extract for gout
    - how fast does cherry juice work
    - dried cherries gout remedy
    - cherry gummies lower uric acid
    - why are cherries good for gout
    - frozen cherries as good as fresh gout
    - cherry concentrate instead of allopurinol
    - Cherries Did Nothing For Me?
    - best cherry supplement for gout
    - bing cherries uric acid
    - sour cherry tea gout
    - what kind of cherry for gout
    - My aunt swears by black cherry extract for her gout. Does it work?
    - Is cherry juice safe and useful for my gouty father?
    - Does tart cherry juice prevent attacks?
    - How many cherries per day for gout?
    - Are cherry capsules worth trying for gout?
    - Do cherries actually lower uric acid?
    - Is Montmorency cherry concentrate a real treatment?
    - Do fresh cherries work better than juice for gout?
    - Tart cherry capsules instead of allo?
    - Does cherry extract show up as a lower level on labs?
    - Can I take cherry pills with my allopurinol, and do they add anything?
    - Will cherry concentrate lower my reading?
    - 'Tart cherry: legit or snake oil?'
    - Which has more effect, cherry juice or the capsules?
    - How many cherries a day do I need?
    - Is the cherry advice just an old wives' tale?
    - Juice, pills or fresh cherries, and how much?
    - Is it true that black cherry extract stops attacks?
    - Montmorency concentrate, how much do you take?
    - Do sweet cherries work or only sour?
    - Are cherry gummies a waste of money?
    - My wife bought me a massive jar of cherry pills. Will they do anything?
    - Cherry juice results?
    - Is there science behind the cherry thing?
    - Cherry juice has loads of sugar, so does it help or hurt?
    - Frozen cherries every night, pointless?
    - Will cherry juice stop an attack that's already going?
    - 'Unpopular opinion: cherry juice does nothing. Am I wrong?'
    - do cherries work
    - tart cherry juice worth buying?
    - cherry capsules any good
    - everyone keeps telling me to eat cherries
    - black cherry or Montmorency
    - are frozen cherries just as good
    - is cherry extract a scam
    - do dried cherries count
    - cherry concentrate before bed, worth it?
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
    - vitamin C for gout
    - does vit C lower uric acid
    - ascorbic acid and urate
    - 500 mg vitamin C daily
    - high dose vitamin C gout
    - Emergen-C okay?
    - vitamin C dose for uric acid
    - Is it worth taking vitamin C tablets for gout?
    - How much would vitamin C bring my level down?
    - Has anyone seen their UA fall with a gram of vitamin C a day?
    - Can too much vitamin C trigger an attack?
    - Does vitamin C help the kidneys pass more urate?
    - Could I use vitamin C in place of allopurinol?
    - Is ascorbic acid bad for gout since it's an acid?
    - Just wondering if regular vit C prevents flares
    - What does the research say on vitamin C and uric acid?
    - Is buffered or liposomal vitamin C better for gout?
    - Can I take Limcee for high uric acid?
    - Is it true that vitamin C reduces urate?
    - Should I add a vitamin C supplement to my treatment?
    - How long does vitamin C take to affect levels?
    - Are effervescent vitamin C tablets any use?
    - Do megadoses of C work?
    - My level is 7.1, just over. Would vitamin C be enough to fix it?
    - I take 1000 mg of vitamin C for colds. Does it help my gout too?
    - I'm on allo 300. Is adding vitamin C useful?
    - My sister told me to take vit C after my toe flared. Is she right?
    - Been on vitamin C for three months with no change in my test. Does it actually work?
    - I'm 59 and read that men who take vitamin C get less gout. Should I start?
    - The GP mentioned vitamin C in passing. How effective is it?
    - how much vitamin c for uric acid
    - emergen-c help gout
    - 1000 mg vitamin c daily gout
    - Will Limcee vitamin C tablets reduce uric acid?
    - Is 1000 mg vitamin C good for gout?
    - Can amla or vitamin C cure high uric acid?
    - Would 1000mg of ascorbic acid add anything to my treatment?
    - Is high dose vitamin C a real alternative to allopurinol?
    - Does vitamin C make allopurinol work better?
    - 1000mg of ascorbic acid daily, any point?
    - Are vitamin C tablets worth adding?
    - Is Emergen-C any use for uric acid?
    - Does high dose vit C help you excrete more?
    - How much vitamin C would make a difference?
    - should I take vitamin C
    - does ascorbic acid help
    - vitamin C tablets worth a try?
    - would high dose vitamin C bring my number down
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
    - coffee and gout
    - caffeine uric acid
    - is decaf okay
    - black coffee for gout
    - espresso trigger?
    - cups of coffee per day
    - Do I have to give up my morning coffee?
    - Does coffee lower or raise uric acid?
    - Is it true that coffee drinkers get less gout?
    - Has anyone had attacks from too much caffeine?
    - Should I start drinking coffee to help my gout?
    - Does coffee dehydrate you enough to cause a flare?
    - Is instant as good as filter coffee?
    - Can a uric acid patient drink coffee with milk?
    - Just wondering if lattes and cappuccinos are fine
    - Is caffeine a purine I should worry about?
    - Is coffee too acidic for gout?
    - Does decaffeinated have the same benefit?
    - Is cold brew alright?
    - I drink six cups of coffee a day. Is that hurting or helping my gout?
    - Quit coffee last month and then had an attack. Any connection?
    - My level is 7.4. Can I continue filter coffee twice daily?
    - My wife says the espresso has to go. Does it?
    - I'm 52 and on febuxostat. Is coffee still okay?
    - One article says coffee protects and another says avoid it. Which is right?
    - First flare was last week in the toe. Should I switch to decaf?
    - does caffeine make gout worse
    - black coffee uric acid
    - should i give up espresso for gout
    - can coffee trigger a flare
    - cappuccino with high uric acid
    - Four Coffees a Day and Urate?
    - instant coffee gout
    - does coffee stop gout pain
    - gout can drink coffee or not
    - Is black coffee okay for gouty arthritis?
    - Does coffee increase uric acid?
    - Should I stop coffee due to gout?
    - Is decaf any different for gout?
    - Does coffee lower urate enough to count as treatment?
    - Four cups of joe a day, helping or hurting?
    - Does decaf have the same benefit?
    - Do you still drink coffee?
    - Do I need to give up my morning espresso?
    - Does caffeine trigger attacks?
    - Is it true coffee protects you?
    - Should I start drinking coffee for this?
    - Cold brew during a gout phase, okay or dehydrating?
    - Black coffee vs none at all, what's better for UA?
    - I quit coffee because of gout. Did I need to?
    - Lattes okay?
    - Can coffee cause a flare?
    - coffee ok?
    - do I have to give up espresso
    - is caffeine a trigger
    - decaf or regular
    - four cups of coffee a day, too many?
    - heard coffee actually helps
    - can I keep my morning latte
    - cold brew alright?
    - instant coffee alright?
    - should I start drinking coffee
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
    - tea and gout
    - green tea uric acid
    - is black tea okay
    - chai with high uric acid
    - Can I keep drinking my usual cups of tea?
    - Does green tea help bring urate down?
    - Is there any purine in tea?
    - Which tea is best for gout?
    - Has anyone found that tea triggers attacks?
    - Are chamomile, peppermint or rooibos alright?
    - Is matcha good or bad for gout?
    - Does milk tea increase uric acid?
    - Just wondering about unsweetened iced tea
    - Do the tannins in tea matter?
    - Is oolong or hibiscus tea any use?
    - I get through eight mugs of builder's tea a day. Is that a problem?
    - My level is 7.6 and I take chai four times daily. Should I reduce?
    - Swapped coffee for green tea after my attack. Will it do anything?
    - Mum is 80 and loves her Earl Grey. Does it affect her gout?
    - My ankle has been fine lately. Is a pot of tea every afternoon okay?
    - green tea lower uric acid
    - what tea is good for gout
    - is iced tea bad for gout
    - chamomile tea gout
    - matcha and uric acid
    - black tea purines
    - hibiscus tea for gout
    - oolong or rooibos gout
    - peppermint tea gout
    - uric acid patient can drink tea
    - Can I drink milk tea twice daily with uric acid?
    - Is green tea helpful for uric acid?
    - Do I have to give up chai for gout?
    - Can uric acid patient take tea and biscuits in the morning?
    - Is lemon tea or black tea bad for uric acid?
    - Green tea any good?
    - Is Earl Grey fine?
    - Hibiscus or chamomile tea any use?
    - Is matcha okay?
    - I'm British, do I have to cut down on my cuppa?
    - Unsweetened iced tea fine?
    - Is there a tea that gets rid of gout?
    - Oolong or black tea, any effect?
    - Does peppermint tea do anything?
    - Is chai okay?
    - is tea fine
    - does green tea help
    - matcha ok?
    - can I drink black tea all day
    - what about chamomile tea
    - oolong, good or bad
    - unsweetened iced tea ok?
    - is rooibos fine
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
    - fish oil and gout
    - omega 3 uric acid
    - cod liver oil okay?
    - purines in fish oil capsules
    - EPA DHA for gout
    - Do fish oil supplements cause attacks since they come from sardines?
    - Can omega 3 reduce gout inflammation?
    - Is it safe to take cod liver oil with high uric acid?
    - Has anyone flared after starting krill oil?
    - Should I stop my fish oil now that I have gout?
    - Would algae omega 3 be safer than fish oil?
    - Does salmon oil raise urate?
    - Just wondering if omega 3 capsules prevent flares
    - Is there any evidence for fish oil in gout?
    - How much fish oil would help?
    - Can I take Seven Seas capsules?
    - My cardiologist put me on omega 3 for triglycerides. Will it upset my gout?
    - I've taken cod liver oil for years and just had my first attack. Could it be the cause?
    - I stopped eating fish. Are fish oil pills a safe way to get omega 3?
    - I'm 63 and on allopurinol. Is adding fish oil worthwhile?
    - The bottle says it's made from anchovies. Is the oil high in purines?
    - My wife gives me krill oil for my knees. Good or bad for gout?
    - omega 3 capsules gout
    - does krill oil have purines
    - cod liver oil and uric acid
    - does fish oil cause gout
    - Are omega 3 capsules safe in gout?
    - Can I take cod liver oil with uric acid?
    - Will fish oil tablets worsen my gout?
    - Will omega 3 capsules affect my level?
    - Omega 3 comes from fish so is it off limits?
    - Is salmon oil safe to supplement?
    - Krill oil, good or bad for us?
    - Cod liver oil for my joints, will it backfire?
    - Do omega capsules contain purines or raise UA?
    - Should I stop my fish oil softgels?
    - should I stop my fish oil
    - omega 3 capsules safe?
    - is krill oil a trigger
    - cod liver oil ok?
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
    - baking soda for gout
    - bicarbonate of soda uric acid
    - sodium bicarbonate dose
    - bicarb in water
    - is baking soda safe
    - alkalize with baking soda
    - Alka-Seltzer or Eno for gout
    - How much baking soda do I mix in a glass of water?
    - Does drinking bicarb really stop an attack?
    - Has anyone tried half a teaspoon of baking soda at bedtime?
    - Can sodium bicarbonate dissolve the crystals?
    - Is it dangerous to take baking soda every day?
    - Will making my body more alkaline with bicarb lower urate?
    - Just wondering if the baking soda remedy is legit
    - What are the side effects of drinking bicarbonate?
    - Can I take cooking soda for uric acid?
    - Is baking powder the same as baking soda for gout?
    - How many times a day can I take bicarb during a flare?
    - Does Arm and Hammer in water work?
    - Can I use baking soda with high blood pressure?
    - Are soda bicarb tablets any good?
    - I saw a video saying baking soda cures gout overnight. Should I try it?
    - I've been drinking bicarb for a week for my toe. Is it safe to continue?
    - My dad takes spoonfuls of baking soda when his foot flares. Is that harmful?
    - Urate won't budge from 0.48. Would Citro-Soda bring it down?
    - No pills in the house, only baking soda. Will it ease the attack?
    - A guy at work swears by bicarb and water. Anything in it?
    - baking soda and water gout recipe
    - sodium bicarbonate for uric acid
    - is baking soda safe for gout
    - My father drinks soda bicarbonate in water for gout. Is it safe?
    - Is it true baking soda stops an attack?
    - Can I take a spoon of sodium bicarbonate for uric acid?
    - Bicarb to alkalize rather than taking pills?
    - Bicarb in water, does it work?
    - Does anyone take baking soda capsules for gout?
    - Half a teaspoon of sodium bicarbonate at bedtime, safe?
    - I drank Arm & Hammer in water and the flare eased. Keep going?
    - Is the baking soda trick dangerous?
    - Read on Facebook that bicarbonate cures gout overnight
    - does baking soda work
    - my uncle swears by bicarb in water
    - how much baking soda should I drink
    - sodium bicarbonate safe to try?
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
    - apple cider vinegar for gout
    - ACV uric acid
    - vinegar remedy
    - Bragg's with the mother
    - ACV gummies
    - cider vinegar dose
    - vinegar and honey for gout
    - Does apple cider vinegar really bring uric acid down?
    - How many tablespoons of ACV should I take?
    - Has anybody had success with cider vinegar?
    - Can vinegar stop an attack once it starts?
    - Is drinking ACV daily safe?
    - Could vinegar make gout worse as it's acidic?
    - Does cider vinegar break up the crystals?
    - Just wondering whether ACV capsules work as well as the liquid
    - Can I take apple vinegar on an empty stomach for uric acid?
    - Is there any science behind the vinegar thing?
    - Is ACV okay alongside allopurinol?
    - How long before cider vinegar starts helping?
    - Does vinegar alkalise the body and prevent flares?
    - Is raw unfiltered vinegar better for gout?
    - My aunt swears by apple cider vinegar. Is it worth a try for my toe?
    - I took ACV for three days and the pain went. Was it the vinegar?
    - Level is 8.3. Will a shot of cider vinegar each morning lower it?
    - I'm 49 and saw ACV all over YouTube. Myth or fact?
    - My husband drinks vinegar in water instead of seeing the doctor. Does it do anything?
    - Been on cider vinegar two months and just flared. Am I wasting my time?
    - Ankle is sore again. Should I try the apple vinegar drink?
    - vinegar and honey gout cure
    - does braggs vinegar dissolve crystals
    - apple cider gummies uric acid
    - Cider Vinegar – Any Evidence?
    - white vinegar drink for gout
    - does vinegar stop a flare
    - Does apple cider vinegar in morning cut uric acid?
    - Is vinegar with honey a real gout remedy?
    - Are ACV gummies helpful for uric acid?
    - How much cider vinegar should my husband take for gout?
    - Can ACV replace my tablets?
    - ACV worked for my neighbor, should I bother?
    - Does vinegar do anything at all for attacks?
    - Two tablespoons of Bragg's each morning, has it helped anybody?
    - Vinegar with the mother, does it dissolve crystals?
    - Are ACV gummies any good?
    - My coworker insists a shot of vinegar each day cured him. Is he full of it?
    - Cider vinegar shots made my throat burn. Are they even doing anything?
    - apple cider vinegar, any good?
    - does ACV do anything
    - should I take a shot of vinegar daily
    - cider vinegar gummies worth it?
    - vinegar with the mother, does that work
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
    - lemon water for gout
    - lemon juice uric acid
    - lime water
    - hot lemon in the morning
    - nimbu pani for uric acid
    - Does squeezing lemon into water lower urate?
    - How many lemons a day would I need?
    - Has anyone had fewer attacks from drinking lemon juice?
    - Can lemon juice dissolve gout crystals?
    - Is bottled lemon juice as good as fresh?
    - Does warm water with lemon on an empty stomach help?
    - Just wondering whether lime works the same as lemon
    - Will lemon water help during an attack?
    - Is the citric acid in lemons good for gout?
    - Is there any proof for the lemon cure?
    - I've been having lemon water every morning since my flare. Is it doing anything?
    - My level is 7.7. Can lemon juice twice daily reduce it?
    - My wife read that lemons neutralise uric acid. True?
    - I'm 60 and don't like plain water. Does adding lemon give any extra gout benefit?
    - A friend says he got off his tablets with lemon juice. Is that possible?
    - lemon juice dissolve uric acid
    - warm lemon drink every morning gout
    - are lemons good for gout
    - does lemon stop gout pain
    - Someone told me warm lemon water daily cures uric acid. Correct?
    - Does lime juice dissolve uric acid?
    - Does nimbu pani help in gout?
    - Will lemon juice every morning show up in my labs?
    - I squeeze a lemon into my bottle every morning. Doing anything?
    - Do lemons lower uric acid?
    - Lime juice in warm water first thing, myth?
    - Does citric acid from lemons help dissolve it?
    - Lemon and honey in hot water, any real effect on uric acid?
    - does lemon water help
    - hot lemon every morning, useful?
    - will lime in my water do anything
    - read that lemons dissolve the crystals
    - lemon juice twice a day, any point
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
    - turmeric for gout
    - curcumin uric acid
    - ginger and gout
    - haldi milk for uric acid
    - ginger tea remedy
    - Do turmeric capsules reduce gout inflammation?
    - Has anyone tried ginger root for the pain?
    - How much curcumin should I take?
    - Is turmeric with black pepper as good as ibuprofen?
    - Can I take turmeric alongside allopurinol?
    - Does ginger lower uric acid?
    - Is golden milk any use for attacks?
    - Just wondering if ginger shots prevent flares
    - Could turmeric supplements make gout worse?
    - Would a ginger paste help the swelling?
    - My mother gives me haldi and ginger water daily. Will it help my gout?
    - I take turmeric for my knees. Does it do anything for uric acid?
    - I'm 66 and can't have anti inflammatories. Is curcumin a good substitute?
    - The health shop sold me turmeric and ginger tablets for my toe. Do they work?
    - Level is 7.8. Is raw turmeric effective for lowering it?
    - curcumin for gout pain
    - ginger root uric acid
    - golden milk gout
    - how much turmeric to take for gout
    - ginger tea for gout pain
    - haldi for uric acid
    - does turmeric lower uric acid
    - Will haldi milk reduce gout inflammation?
    - Does ginger or garlic help gout?
    - Are curcumin capsules effective for gout?
    - Is ginger tea a treatment for uric acid?
    - Curcumin in place of colchicine?
    - Curcumin capsules worth the money?
    - Ginger and turmeric tea, real benefit?
    - Golden milk or ginger shots for the inflammation?
    - Turmeric with black pepper, does it prevent attacks?
    - Is ginger root any help?
    - Are turmeric pills as good as anti-inflammatories?
    - turmeric worth trying?
    - does ginger help
    - should I buy curcumin
    - golden milk any use
    - are ginger shots good for me
    - turmeric capsules instead of pills?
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
    - celery seed extract for gout
    - herbs for uric acid
    - uric acid cleanse
    - nettle for gout
    - ayurvedic medicine for uric acid
    - milk thistle gout
    - devil's claw
    - chanca piedra
    - giloy and punarnava
    - herbal gout pills
    - dandelion root uric acid
    - uric acid support formula
    - celery juice for gout
    - Do those over the counter gout cleanse capsules actually work?
    - Has anybody used celery seed and seen their level drop?
    - Is there a herb that works like allopurinol?
    - Are the gout cure products advertised online a scam?
    - Anyone heard of Uricel or Uricinex?
    - Does elderberry do anything for gout?
    - Could saw palmetto affect uric acid?
    - What exactly is a uric acid flush supplement supposed to do?
    - Is Goutezol or Gout Out worth buying?
    - How much celery seed should I take daily?
    - Just wondering if herbal blends are safe with my tablets
    - Has anyone tried burdock, yucca or boswellia?
    - Can triphala or guggul cure uric acid?
    - Are Himalaya or Patanjali products effective for gout?
    - What do you think of a formula with celery, cherry and chanca piedra in it?
    - Is Terminalia bellerica any good?
    - Do herbal detox kits get rid of urate?
    - Can moringa or guava leaves reduce uric acid?
    - Is stinging nettle extract a proven treatment?
    - Would a herbalist be able to help my gout?
    - Are the five star reviews for these gout supplements believable?
    - Which botanical remedies are best for gout?
    - Does eating celery or taking the seeds prevent attacks?
    - Is Uricare or Urinozinc type stuff legit for gout?
    - Anybody had results with banaba or olive leaf extract?
    - Is ajwain or coriander seed water helpful for uric acid?
    - I saw an ad for a herbal product that promises to end gout in days. Has anyone tried it?
    - My level is 8.4 and I prefer ayurveda. Which herbs will work?
    - My wife ordered a uric acid cleanse from Amazon. Should I take it?
    - I'm on allopurinol 100. Can I add celery seed capsules?
    - The health food store recommended a gout complex with eight herbs. Is it any use?
    - I'm 70 and take saw palmetto for my prostate. Might it lower urate too?
    - Been on celery extract three months without an attack. Is it the reason?
    - Found a website selling a natural gout cure for 60 dollars. Is it genuine?
    - A friend brought herbal pills back from abroad for my toe. Are they safe?
    - My knee flares twice a year. Would nettle or devil's claw keep it away?
    - Someone on Facebook recommends Uriflow or GoutClear. Do these brands work?
    - I take elderberry syrup in winter. Any benefit for my gout?
    - celery seed extract gout
    - stinging nettle for uric acid
    - devil's claw gout
    - does milk thistle help gout
    - what herbs are good for gout
    - chanca piedra for gout
    - moringa leaves gout
    - chinese herbal gout pills
    - uric acid cleanse capsules reviews
    - giloy for uric acid
    - yucca or boswellia for gout
    - alfalfa tablets gout
    - ashwagandha and uric acid
    - aloe vera for gout
    - parsley remedy uric acid
    - cat's claw gout
    - black seed oil uric acid
    - olive leaf extract gout
    - fenugreek water for uric acid
    - juniper berry capsules gout
    - Celery Seed Instead of Allopurinol?
    - triphala guggul gout
    - willow bark for gout
    - horsetail herb uric acid
    - Anyone Tried Uricel Herbal Capsules?
    - does celery juice cure gout
    - gout and wheatgrass
    - gout and saw palmetto
    - does ginseng help uric acid
    - Is ayurvedic medicine like giloy effective for uric acid?
    - Is chandraprabha vati helpful for gout?
    - Is Uricinol or similar herbal capsule any good?
    - Does ajwain or methi water lower uric acid?
    - Does punarnava or guggul work for uric acid?
    - Is celery seed extract proven for gout?
    - Taking herbal uric acid syrup along with my BP tablets. Is it useful and safe?
    - Are Patanjali or Himalaya herbal tablets good for uric acid?
    - Ayurvedic doctor gave some churna for gout. Will it work?
    - Is nettle tea or milk thistle a gout cure?
    - Are those uric acid support capsules as good as the prescription?
    - Chanca piedra instead of febuxostat?
    - Is celery seed extract a substitute for a prescription?
    - Has anyone tried those Amazon uric acid support pills?
    - Does celery extract lower UA?
    - Chanca piedra, anyone?
    - Celery seed extract has thousands of five star reviews. Real?
    - Milk thistle or nettle for uric acid?
    - Ayurvedic herbs for uric acid, safe?
    - Chinese herbalist gave me a packet of stuff for gout. Thoughts?
    - Keep getting ads for a uric acid cleanse. Scam?
    - Dandelion root, devil's claw, any of those?
    - Is celery juice the miracle people claim?
    - Can I cure it with herbs from the health store?
    - Is moringa or boswellia any good?
    - Are those gout relief herbal blends legit?
    - does celery seed work
    - nettle extract any good?
    - what about milk thistle
    - any herbs that help
    - is devil's claw worth a go
    - friend recommended chanca piedra
    - oregano oil, yes or no
    - would Chinese herbs do anything
    - moringa any good?
    - does dandelion root do anything
    - are Ayurvedic powders worth trying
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
    - supplements for gout
    - best vitamins for uric acid
    - vitamin D gout
    - quercetin uric acid
    - probiotics for gout
    - folic acid
    - glucosamine with gout
    - supplements to avoid
    - zinc or B12 and gout
    - Is there any supplement that really lowers uric acid?
    - Which vitamins should someone with gout be taking?
    - Has anyone tried bromelain or MSM?
    - Can a multivitamin make gout worse?
    - Does malic acid do anything about crystals?
    - Is flaxseed oil helpful for urate?
    - What can I take alongside my prescription to help naturally?
    - Are any common dietary supplements known to aggravate gout?
    - Just wondering if potassium or magnesium tablets are worthwhile
    - Is it okay to take iron or calcium pills?
    - Does CBD oil help?
    - Are spirulina and chlorella safe with high uric acid?
    - What supplement stack do people use for gout?
    - Could a vitamin deficiency be behind my attacks?
    - Is CoQ10 or resveratrol any good?
    - Do joint supplements like chondroitin help gout?
    - Should I bother with any pills from the health shop?
    - Can gut bacteria supplements reduce uric acid?
    - Are there minerals that prevent flares?
    - I take vitamin D, zinc, magnesium and a B complex. Could any of them be affecting my gout?
    - I'm on febuxostat. Is there a natural supplement to add that lowers UA further?
    - My level is 7.3. Which nutritional supplements would you suggest?
    - I'm 58 and spend a fortune on capsules. Do any actually work for gout?
    - A podcast said quercetin blocks uric acid. Should I buy some?
    - My wife wants me on probiotics after my last attack. Any evidence?
    - Started glucosamine for my knees and my toe flared. Is it safe to keep taking?
    - Someone recommended linseed oil capsules. Has anyone found them useful?
    - Dad takes a senior multivitamin. Is that fine with gout?
    - Had two attacks this year. Are there vitamins that would help prevent a third?
    - magnesium for gout
    - what vitamins help gout
    - can b12 cause gout
    - quercetin lowers uric acid
    - zinc and gout
    - vitamin d gout flare
    - bromelain gout relief
    - msm or chondroitin with gout
    - folic acid for gout
    - are multivitamins safe with gout
    - do iron pills trigger gout
    - spirulina and uric acid
    - calcium tablets make gout worse
    - supplements to avoid with gout
    - potassium supplement gout
    - biotin cause gout
    - nattokinase for gout
    - melatonin and uric acid
    - activated charcoal capsules gout
    - glucosamine safe with gout
    - vitamin e or a and gout
    - best supplement for uric acid
    - digestive enzymes for gout
    - vitamin deficiency gout
    - what kind of vitamins lower uric acid
    - supplements aside from cherry for gout
    - gout and lysine
    - gout and selenium
    - will coq10 do anything for gout
    - Is it fine to take calcium and vitamin D tablets with high uric acid?
    - What supplements reduce uric acid?
    - Can I use supplements in place of allopurinol?
    - Is glucosamine useful for gout?
    - What vitamins are good for gout?
    - Is magnesium or B12 harmful for gout?
    - Does folic acid or zinc help gout?
    - Can I take a multivitamin if I have gout?
    - Are probiotics of use in gout?
    - Quercetin as a natural allopurinol?
    - What supplements do you take along with your allo?
    - Does magnesium or vitamin D change urate?
    - Do probiotics help excrete urate?
    - Are there natural xanthine oxidase blockers in capsule form that work?
    - Is there any supplement with real evidence for lowering urate?
    - What's in your supplement stack?
    - Is there one supplement worth buying?
    - Quercetin, has it moved anyone's labs?
    - Started magnesium and vitamin D then flared. Could they be why?
    - Do probiotics do anything for gout?
    - Bromelain worth trying?
    - Which vitamins should someone with gout take?
    - Is zinc or B12 a problem?
    - Glucosamine with gout, okay?
    - Folic acid to lower urate, any evidence?
    - Are there any over the counter supplements that really lower the number?
    - Potassium or magnesium supplements for gout?
    - Could my multivitamin be a trigger?
    - should I take magnesium
    - any supplements worth taking
    - do probiotics help
    - vitamin D ok?
    - is quercetin any use
    - can I keep taking my multivitamin
    - zinc, good or bad
    - would glucosamine do anything
    - bromelain, yes or no
    - is folic acid helpful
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
    - home remedies for gout
    - natural gout cures
    - homeopathy for uric acid
    - folk remedies that work
    - alternative medicine gout
    - old wives' cures
    - kitchen remedies for gout pain
    - gharelu upay for uric acid
    - black bean broth cure
    - naturopathy for gout
    - Do any of the natural treatments people talk about really work?
    - What home cures have you had success with?
    - Can homeopathic medicine cure gout permanently?
    - Has anyone tried black bean broth, the BBB remedy?
    - Would a mix of cherry juice, vinegar, lemon and bicarb do the job?
    - Is there a homemade drink that gets rid of gout?
    - Should I ditch the prescription and use natural remedies instead?
    - Why do so many people swear by home treatments?
    - Just wondering which traditional remedies are worth trying
    - Are natural remedies safer than the drugs?
    - Please suggest some household remedy for gout
    - Is there a holistic cure the doctors don't tell you about?
    - Does Colchicum or Urtica urens from a homeopath work?
    - Are the miracle gout cures on YouTube real?
    - What did people use for gout before tablets, and did it work?
    - Any DIY concoction or tonic that helps?
    - Do gin soaked raisins or pickle juice do anything?
    - Is there evidence for any alternative therapy?
    - Has anyone blended several gout remedies into one smoothie?
    - What natural things can I try from my cupboard?
    - I've tried cherries, vinegar and celery with no luck. Is there any home remedy that works?
    - My grandmother has a recipe she says cures gout. Can these old remedies be trusted?
    - I'm 41 and dislike pharmaceuticals. What natural cures are there?
    - My uric acid is 8.5. Is homeopathy treatment effective for it?
    - My husband only wants home remedies for his toe. Which are proven?
    - I drank bean broth and the attack ended two days later. Does that mean it works?
    - A naturopath says she can heal my gout. Should I believe her?
    - Thinking of stopping allo and living on lemon, cherry juice and vinegar. Would the remedies hold it?
    - Everyone at work has a different cure for my foot. Are any of them real?
    - I bought an ebook of natural gout remedies. Is it nonsense?
    - home cures for gout
    - old wives remedies gout
    - homeopathic medicine for gout
    - natural relief for gout in foot
    - kitchen remedy for gouty toe
    - does pickle juice cure gout
    - colloidal silver gout remedy
    - grandma's cure for gout
    - cream of tartar gout cure
    - gin soaked raisins gout
    - cabbage leaf wrap for gout
    - treat gout naturally
    - herbal and folk cures for gout
    - gout relief without drugs
    - household items that help gout
    - desi remedy for gout
    - natural cure besides cherry juice
    - do gout home treatments really work
    - amish gout remedy
    - homemade gout tonic
    - gout in heel home remedy
    - cheap natural fix for gout
    - Any home remedy for uric acid pain?
    - Is homeopathy or any natural cure useful for gout?
    - Natural cure for gout pain in toe?
    - Grandmother's remedies for gout, do any really work?
    - Natural treatment for gouty arthritis?
    - Kitchen remedy for gout?
    - Any desi nuskha or household cure for gout?
    - What can be done at home naturally for gouty arthritis?
    - Are there any homemade cures for uric acid?
    - Any old fashioned remedy that helps gout?
    - Holistic remedies vs allopurinol, do any compare?
    - Is there any natural remedy that rivals allo?
    - Grandma's cures, do any of them actually work?
    - What remedies have you tried that don't come from a pharmacy?
    - Someone told me to drink pickle juice. Is there anything to these folk fixes?
    - Looking for holistic ways to handle attacks
    - My aunt swears by cabbage leaves on the joint. Do these old tricks work?
    - What natural stuff has worked for you?
    - Any kitchen cupboard remedies for gout?
    - Is homeopathy any use?
    - Are there any proven natural treatments?
    - DIY cures, which ones aren't nonsense?
    - any home remedies
    - is there a natural fix
    - do the old folk cures work
    - anything in my kitchen that helps
    - are TikTok remedies legit
    - do copper bracelets work
    - would homeopathy help
    - grandma says wrap cabbage leaves on it
    - can I treat it naturally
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
    - Epsom salts for gout
    - acupuncture and gout
    - Chinese medicine gout
    - reflexology for gout
    - castor oil pack
    - detox foot pads
    - copper bracelet or magnets
    - cupping therapy
    - Does an Epsom salt bath shorten an attack?
    - Has anybody had acupuncture for gout and did it work?
    - Can soaking in magnesium salts draw out the uric acid?
    - Is traditional Chinese treatment with needles worth trying?
    - Do acupressure points relieve gout?
    - Would a charcoal poultice or cabbage leaf wrap help?
    - Just wondering if a vinegar foot soak does anything
    - How many acupuncture sessions would I need?
    - Is dry needling or moxibustion any use?
    - Do ionic foot baths pull crystals out?
    - Can a TENS machine or red light therapy treat gout?
    - How much Epsom salt should go in the basin?
    - Could acupuncture lower uric acid?
    - Are essential oil soaks effective?
    - Does leech therapy or hijama work for gout?
    - Would a chiropractor or osteopath be able to help?
    - Are mineral spa baths good for gout?
    - My neighbour says Epsom salts cleared his attack in a day. Should I try it?
    - I'm 54 and my insurance covers acupuncture. Is it useful for gout?
    - My wife wants me to see a TCM practitioner about my toe. Has anyone had results?
    - Been soaking my ankle in salt water nightly. Is it doing any good?
    - I've had four flares this year. Might regular acupuncture prevent them?
    - Someone gave me herbal patches to stick on my foot. Do they work?
    - Dad wears a copper band for his gout. Is there anything to it?
    - The physio offered needles for my gouty knee. Worth paying for?
    - does acupuncture work on gout
    - cupping therapy uric acid
    - copper bracelet for gout
    - tens unit gout pain
    - bee sting therapy gout
    - castor oil pack on gout
    - essential oils for gout
    - detox foot pads draw out uric acid
    - red light therapy gout
    - magnets for gout
    - Epsom Soak – Worth Trying?
    - acupressure points for gout
    - cold laser for gout
    - Does soaking feet in Epsom salt draw out uric acid?
    - Is acupuncture or hijama helpful for gout?
    - Does castor oil pack or copper bracelet work on gout?
    - Do foot detox pads work for gout?
    - Is TENS or magnet therapy any use for gout?
    - Does cupping remove uric acid from blood?
    - Would Epsom salts take the edge off?
    - Has acupuncture helped anyone?
    - Are vinegar foot soaks or mud packs any good?
    - Anyone used a TENS unit?
    - Castor oil wrap on the toe, worth a go?
    - Cupping for gout, anyone tried?
    - Do magnesium salt baths pull out uric acid?
    - Bee sting therapy, crazy or not?
    - Does foot reflexology or a detox foot bath help?
    - Does red light therapy or dry needling do anything?
    - do Epsom salts work
    - acupuncture worth a try?
    - would a TENS machine help
    - is cupping any good
    - someone suggested bee venom
    - castor oil packs, useful?
    - is reflexology any use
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
    - Does following an alkaline eating plan do anything for urate?
    - Someone is selling me high pH water. Is it better than ordinary water for gout?
    - Is lemon too acidic or does it turn alkaline in the body?
    - Does too much acid in the body cause gout?
    - Does pH affect whether crystals form?
    - do acidic foods cause gout
    - balance body ph to stop gout
    - kangen water uric acid
    - Alkalizing to Dissolve Crystals?
    - high ph water uric acid
    - Are pickles and sour foods bad because they are acidic? I have gout
    - Does alkaline water neutralise uric acid?
    - Do acidic foods like citrus and vinegar worsen gout?
    - Is Kangen water good for gout?
    - Should a gout patient avoid sour things?
    - Will alkaline water help the allo along?
    - Is pH 9.5 water a scam?
    - Is ionized water any better for gout?
    - Is gout caused by the body being too acidic, and can I eat to change that?
    - Thinking of buying a Kangen machine for my gout. Worth it?
    - Should I avoid acidic foods?
    - Is Essentia better than tap for gout?
    - Can you alkalize your way out of this?
    - Do high pH foods melt crystals?
    - is alkaline water worth the money
    - does high pH water help
    - would an alkaline diet fix me
