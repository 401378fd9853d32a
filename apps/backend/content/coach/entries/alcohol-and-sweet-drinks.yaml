- id: alcohol
  question: Can I drink alcohol with gout?
  answer: >-
    Less is better, and no safe amount has been set. Alcohol makes your body produce more uric acid
    and can slow its removal. Beer, wine and spirits are all linked to flares within a day, with
    more risk after more drinks.


    It is sensible to skip alcohol during a flare or while flares are frequent. Ask your doctor what
    fits your health and medicines, and set a limit before you go out. Genes matter too, so quitting
    may not end gout without medicine.


    If you drink heavily, talk to a doctor before you stop, because stopping suddenly can be
    dangerous.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - alcohol
    - drinking
    - booze
    - how many drinks
    - quit drinking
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
- id: beer
  question: Is beer bad for gout?
  answer: >-
    Yes, beer has the clearest link to gout of any alcohol, and it contains purines as well as
    alcohol. In a study of men, each daily beer went with a 49% higher risk of getting gout. Flares
    are also more likely within a day of drinking.


    No amount or style, including light beer, has been shown to be safe, and even alcohol-free beer
    may raise uric acid. Don’t count on allopurinol to cancel out the risk. If you do drink, keep it
    small and occasional, and skip it during a flare.


    If you drink heavily, talk to a doctor before you stop, because stopping suddenly can be
    dangerous.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - beer
    - lager
    - ale
    - pint
    - stout
    - ipa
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
- id: wine
  question: Is wine okay with gout?
  answer: >-
    Wine is not a risk-free choice once you have gout.


    One long study found no link between moderate wine drinking and getting gout, although a later
    one linked white wine and champagne to it. In people who already had gout, wine was linked to
    flares within a day, just as beer and spirits were. Neither red nor white has been shown to be
    safe, and the risk grows with the amount. Don’t count on allopurinol to cancel that out.


    If you drink wine, keep to a small glass now and then, and skip it while you are flaring.
    Sparkling water is an easy swap.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - wine
    - red wine
    - white wine
    - champagne
    - prosecco
    - port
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
- id: spirits
  question: Are spirits like whiskey or vodka bad for gout?
  answer: >-
    Yes, spirits are linked to gout too, because alcohol itself raises uric acid even without
    purines. In men, each daily shot went with a 15% higher risk of getting gout, compared with 49%
    for beer. In people who already have gout, both were linked to flares within a day. I have no
    evidence that vodka, gin or tequila is safer than whiskey or rum.


    If you drink, keep it small, and choose soda water or a diet mixer over a sugary one.


    Take special care with painkillers such as ibuprofen or naproxen, since three or more drinks a
    day raise the risk of stomach bleeding.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - spirits
    - liquor
    - whiskey
    - vodka
    - gin
    - rum
    - tequila
    - cocktails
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
- id: safest-alcohol
  question: Which kind of alcohol is safest for gout?
  answer: >-
    No kind has been shown to be safe, because alcohol itself raises uric acid.


    For getting gout in the first place, beer has the strongest link, then spirits, while results
    for wine are mixed. Hard cider was counted with beer in one large study, and I have no results
    for hard seltzer. In people who already have gout, wine, beer and spirits were all linked to
    flares, so drinking less is a better plan than switching.


    If you drink, keep it small, skip sugary mixers, and have water too. At a bar, sparkling water
    or diet soda is a safer order. Even alcohol-free beer may raise uric acid.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - safest alcohol
    - best alcohol
    - least harmful
    - hard cider
    - hard seltzer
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
- id: alcohol-free-beer
  question: Is alcohol-free beer okay with gout?
  answer: >-
    It may be a better choice than regular beer, but it isn’t risk-free. Beer contains purines as
    well as alcohol, and taking out the alcohol deals with only one of the two.


    The Arthritis Foundation reports that alcohol-free beer raised uric acid in one study, though
    less than regular beer did. I know of no study showing whether it sets off flares, and I have no
    safe amount or best brand.


    If you try it, note any flares in your log. With alcohol-free wine, cider or cocktails, check
    the label for sugar. Sparkling water avoids both problems.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - alcohol-free beer
    - non-alcoholic
    - zero alcohol
    - na beer
  phrasings:
    - non alcoholic beer and gout
    - does zero alcohol lager raise uric acid
    - NA beer ok
    - is 0% beer safe
    - near beer purines
- id: alcohol-with-allopurinol
  question: Can I drink alcohol while taking allopurinol?
  answer: >-
    Ask your doctor what amount, if any, is okay for you, whether you take allopurinol or
    febuxostat. Alcohol raises uric acid, which works against your medicine. Don’t count on
    allopurinol to cancel out the flare risk from drinking, and know that it makes some people
    sleepy.


    A drink is no reason to skip your daily medicine, but a rash or signs of an allergy are. In that
    case, stop it and get medical help at once.


    If you also use ibuprofen or naproxen, three or more drinks a day raise the risk of stomach
    bleeding.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - allopurinol
    - alcohol
    - beer
    - drink on medicine
    - mix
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
- id: sugary-drinks
  question: Are soda and other sugary drinks bad for gout?
  answer: >-
    Yes, they are worth cutting back, because your body makes uric acid as it breaks down their
    fructose. In a large study, one sugary soft drink a day went with a 45% higher risk of getting
    gout, and two or more with 85%.


    Drinks made with cane sugar contain fructose too, as do those with corn syrup. So check sports
    drinks, energy drinks, lemonade and sweet tea, and go easy on juice. Diet soft drinks showed no
    link, which points to the sugar rather than the fizz.


    Water, sparkling water, diet soda, and unsweetened tea or coffee are all good swaps.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - soda
    - soft drinks
    - cola
    - sugary drinks
    - energy drinks
    - sports drinks
    - fizzy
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
- id: diet-soda
  question: Is diet soda okay with gout?
  answer: >-
    For gout, it looks like a better choice than regular soda. In a study of 46,393 men, sugary soft
    drinks were linked to getting gout, while diet soft drinks showed no link.


    The concern with regular soda is fructose, a sugar that raises uric acid. I know of no good
    evidence that the fizz, caffeine or acid in diet cola causes gout. That study can’t tell us
    about each sweetener, such as aspartame, sucralose or stevia, and it sets no daily limit.


    Swapping to a zero-sugar version is a reasonable step, with plain or sparkling water as your
    main drink.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - diet soda
    - diet coke
    - sugar-free
    - zero sugar
    - sweetener
    - aspartame
  phrasings:
    - diet coke and gout
    - coke zero uric acid
    - are sugar free drinks safe
    - artificial sweeteners and gout
    - aspartame or stevia with gout
- id: sugar-and-sweets
  question: Do sugar and sweets make gout worse?
  answer: >-
    They can, mainly through a sugar called fructose, because your body makes uric acid while
    breaking it down. US guidance singles out high-fructose corn syrup, but table (cane) sugar and
    honey contain fructose too, so switching between them is unlikely to help much.


    The clearest link to gout is with sugary drinks. I don’t have separate results for chocolate,
    cake or ice cream, and one dessert before a flare doesn’t show that it was the cause.


    You don’t need to ban every treat. Cut back on soda and juice first, keep sweets to small
    servings, and keep eating whole fruit.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - sugar
    - fructose
    - corn syrup
    - sweets
    - dessert
    - chocolate
    - honey
    - ice cream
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
- id: fruit
  question: Can I eat fruit with gout?
  answer: >-
    Yes, ordinary servings of whole fruit are fine.


    Fruit contains fructose, a sugar that makes your body produce uric acid even without purines. In
    a small experiment, eating five apples at once briefly raised the level. One study linked juice
    and high-fructose fruit to gout, but a diet rich in fruit, vegetables and low-fat dairy lowered
    uric acid a little. I can’t rank bananas, berries, citrus or pineapple, and no fruit replaces
    treatment.


    Eat a variety, spread it through the day, and cut back on juice. Avoid grapefruit if you take
    colchicine.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - fruit
    - banana
    - apple
    - orange
    - berries
    - grapes
    - watermelon
    - pineapple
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
- id: fruit-juice
  question: Is fruit juice okay with gout?
  answer: >-
    It is best to keep juice to a small glass now and then. Even pure orange or apple juice contains
    fructose, a sugar that makes your body produce uric acid. In a large study, juice was linked to
    getting gout, as were sugary soft drinks.


    I have no separate results for smoothies or for cranberry, pineapple or homemade juices, so
    treat sweet ones the same way and don’t count on any as a remedy. Whole fruit is a better
    choice, with water or sparkling water when you are thirsty. Avoid grapefruit juice completely if
    you take colchicine.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - juice
    - orange juice
    - apple juice
    - smoothie
    - cranberry juice
  phrasings:
    - orange juice and gout
    - does apple juice raise uric acid
    - are smoothies ok
    - cranberry juice for gout
    - is natural juice better than soda
- id: best-drinks
  question: What is best to drink with gout?
  answer: >-
    Water, plain or sparkling, is the simplest choice, and club soda or seltzer counts. For variety,
    try low-fat milk or unsweetened coffee, which are linked to a lower risk of gout, or tea and
    diet soda, which showed no link.


    At a bar or in the evening, sparkling water with lime is an easy swap. No drink is a treatment,
    though.


    The ones to cut back on are alcohol, sugary drinks and fruit juice, and even alcohol-free beer
    may raise uric acid. If you do have alcohol, decide on a limit first and have a glass of water
    between drinks.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - what to drink
    - best drinks
    - beverages
    - drinks to avoid
  phrasings:
    - what can I drink with gout
    - gout friendly beverages
    - which drinks should I avoid
    - what to drink instead of beer
    - good drinks for high uric acid
    - what drinks are ok
    - what should I be drinking
    - what am I allowed to drink
- id: flare-after-lifestyle-change
  question: Why did I flare after quitting alcohol or changing my diet?
  answer: >-
    A flare doesn’t mean that the change was a mistake, so there is no need to go back. Crystals
    stay in the joints between flares, and a better diet lowers uric acid only a little, so flares
    can still come. I have no evidence that quitting alcohol or meat sets them off, or that a flare
    means crystals are clearing.


    Avoid crash dieting and dehydration, and check that juice or soda hasn’t replaced the alcohol.
    Follow your flare plan, and ask about a uric acid test and long-term medicine.


    If you drink heavily, talk to a doctor before you stop, because stopping suddenly can be
    dangerous.
  lessonId: alcohol-and-sweet-drinks
  keywords:
    - quit
    - stopped
    - drinking
    - diet
    - change
    - flare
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
