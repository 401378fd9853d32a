- id: weight-loss
  question: Will losing weight help my gout?
  answer: >-
    It may, if you are overweight. The American College of Rheumatology suggests weight loss in that
    case, without favoring any one program. In a review of the research, six of eight studies found
    a benefit for flares, though the evidence was of low quality. No set number of pounds is sure to
    stop flares. Go steadily, avoid crash diets, and think of weight loss as a partner to your
    treatment.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - weight loss
    - lose weight
    - overweight
    - obesity
    - bmi
    - pounds
  phrasings:
    - does weight loss lower uric acid
    - is being overweight making my gout worse
    - how many pounds do I need to lose
    - obesity and gout
    - if I slim down will the attacks stop
    - belly fat bmi and gout
    - if I lose 20 pounds will my gout go away
    - does being overweight raise uric acid
    - do I need to lose weight for my gout
    - will losing weight help
    - how much difference would losing weight make to my uric acid
    - doctor told me to lose weight for my gout, will it work
    - is there a link between body weight and how often I flare
    - will gout go if I slim down
    - does being overweight cause gout
    - does dropping weight lower uric acid
    - how much weight must I lose to help gout
    - does weight loss help gout
    - will my uric acid fall if I lose weight
    - is my gout because I am overweight
    - can losing weight cure gout
    - does losing weight help gout
    - weight loss and uric acid
    - how much weight to lose for gout
    - BMI and urate
    - belly fat gout
    - will slimming stop attacks
    - overweight gout
    - lose weight lower UA
    - Would dropping twenty pounds make a real difference to my attacks?
    - Has anyone's gout improved after shedding a lot of weight?
    - Is being heavy the main reason my uric acid is up?
    - How far does urate fall for each kilo lost?
    - If I get to a healthy weight could I be free of flares?
    - Does weight loss add anything when I'm already on allopurinol?
    - My doctor keeps saying lose weight, does it truly matter for gout?
    - Will reducing weight reduce uric acid also?
    - Just wondering whether a stone off would be enough to notice
    - Could slimming down let me manage with less medicine?
    - Is carrying extra pounds making my gout worse?
    - What weight should I aim for to help my gout?
    - Is there evidence that weight reduction cuts flares?
    - I'm only slightly overweight, is it worth bothering for the gout?
    - Does a beer belly affect uric acid?
    - Can getting thinner reverse gout?
    - Which matters more for gout, my weight or what I eat?
    - Do obese people get more attacks?
    - Would five percent of my body weight be enough to help?
    - Did your levels drop when the weight came off?
    - I'm 105 kg at five foot ten. Would getting to 85 sort out my gout?
    - Put on two stone since retiring and the attacks began. Will losing it help?
    - Height 170 cm, weight 88 kg, uric acid 8.1. Is weight reduction needed?
    - Husband is about 300 pounds with monthly flares. How much would slimming help him?
    - On 200 mg allo and doing okay. Any extra benefit from losing my gut?
    - My BMI is 31. I doubt that's the cause, but should I lose some anyway?
    - Lost 15 lb so far. Can I expect fewer attacks?
    - I'm 50 and have tried every diet. Is weight loss really worth it for uric acid?
    - benefits of weight loss for gout sufferers
    - Should I slim down because of gout?
    - lose 20 pounds stop gout
    - Will Dropping Weight End My Gout?
    - I am 98 kg. If I reduce weight will my gout improve?
    - Does obesity matter, will losing 10 kg bring relief from gout?
    - BMI is 33. Is weight loss going to reduce my uric acid attacks?
    - I'm obese with gout. How much weight must I lose to see benefit?
    - Will gout go away if I lose my belly?
    - Could being fat be why I get gout, and will slimming fix it?
    - Would dropping 40 pounds bring my urate down enough to matter?
    - If I get to a normal BMI how much will the gout improve?
    - Are the tablets enough or do I need to slim down as well?
    - Does shedding weight reduce the need to worry about flares?
    - Will dropping 30 lbs make a real difference?
    - Does carrying extra pounds make the attacks worse, would losing them help?
    - Did getting to a normal BMI stop your attacks?
    - Is my belly the reason, and will slimming down fix it?
    - How much weight did you have to shed before it helped?
    - I'm 280 lbs. If I get to 200 will the gout go?
    - Does obesity matter that much, will dieting down help?
    - Does losing fat lower uric acid and flares?
    - Anyone's gout vanish after slimming down?
    - People who lost a lot of weight, did your gout improve?
    - Would shedding the beer gut help?
    - will losing weight help it
    - is it because I'm heavy
    - would dropping 20 pounds stop this
    - will weight loss lower my level
- id: safe-weight-loss
  question: How can I lose weight without setting off a flare?
  answer: >-
    Go steadily. The UK’s health service advises reaching a healthy weight without crash dieting.
    Choose changes that you could still live with next year. Good ones to start with are swapping
    sugary drinks for water, drinking less alcohol, and serving less meat and more vegetables. No
    method can promise that you won’t flare, so talk with your doctor before a big change and have a
    flare plan ready.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - crash diet
    - rapid weight loss
    - dieting
    - too fast
    - low calorie
  phrasings:
    - can rapid weight loss trigger gout
    - crash diet and gout
    - got an attack after I started dieting
    - safest way to slim with gout
    - very low calorie diet uric acid
    - losing weight too fast
    - I lost weight and now have more attacks
    - why does losing weight cause gout
    - can losing weight quickly set off gout
    - does dieting bring on attacks
    - uric acid went up after I lost weight
    - dieting seems to bring on my gout
    - can losing weight quickly raise uric acid
    - lost 20 pounds and got an attack
    - how to slim safely with gout
    - rapid weight loss gout
    - crash diet gout attack
    - lose weight without flare
    - dieting triggered gout
    - safe rate of weight loss with gout
    - calorie deficit uric acid spike
    - very low calorie diet gout
    - gout friendly way to slim
    - shake diet and gout
    - Can dropping weight too fast set off an attack?
    - How many pounds a week can I lose without upsetting my gout?
    - Every time I go on a diet I get a flare, why?
    - What counts as losing weight too quickly?
    - Does burning fat release uric acid?
    - What's the best approach to slimming for someone prone to attacks?
    - Is an 800 calorie plan risky with gout?
    - Has anyone managed to lose weight without bringing on gout?
    - How to reduce weight safely with high uric acid?
    - Is Slimming World or Weight Watchers okay for gout sufferers?
    - Just wondering whether a kilo a week is too fast
    - I'm afraid to diet in case it triggers my toe
    - Should I slow my weight loss to avoid flares?
    - Are meal replacement programmes likely to provoke an attack?
    - How do I cut calories and keep gout quiet?
    - Is gradual weight loss safer for gout than quick results?
    - Why would my gout get worse while I'm losing weight?
    - Any tips for shedding pounds gently with gout?
    - Can sudden weight loss cause a first attack?
    - Lost 25 lb in six weeks and had the worst attack of my life. Did I go too fast?
    - Need to drop three stone before my daughter's wedding. How do I do it without a flare?
    - I'm 44 and starting a strict diet Monday. What precautions for gout?
    - Husband has been eating next to nothing to slim and his ankle has flared. Related?
    - Down 4 kg this month and feeling twinges. Should I ease off?
    - Doctor told me to lose weight, but last time it brought on gout. What's the right pace?
    - On allopurinol and cutting for summer. How big a deficit is safe?
    - My level went up since I began dieting. Am I losing too quickly?
    - weight loss plan that won't trigger gout
    - how to slim down safely with gout
    - losing weight too fast gout
    - How to reduce weight safely without getting gout attack?
    - Went on a crash diet, then gout. How should I lose weight instead?
    - How do I drop weight without wrecking my urate?
    - Losing weight keeps setting me off. How slow do I need to go?
    - Every time I diet I get gout. How do I lose weight safely?
    - Down 15 pounds in a month and flaring. Too fast?
    - How do I cut calories without triggering it?
    - Are crash diets dangerous for gout?
    - How many pounds a week can I safely lose?
    - On a cut for summer, how do I avoid a flare?
    - Just curious whether anybody got their first attack during a big weight loss push
    - 'Catch 22: need to lose weight but dieting triggers it'
    - Is a 1200 calorie diet too aggressive with gout?
    - Does rapid fat loss bring on attacks, and how do I avoid that?
    - how do I slim down without setting it off
    - can crash dieting bring it on
    - how fast can I safely lose weight
- id: keto-diet
  question: Is a keto or low-carb diet okay with gout?
  answer: >-
    Ask your doctor before you start, because keto, low-carb and carnivore diets are not standard
    treatments for gout. NICE, which writes UK guidelines, found too little evidence to back any
    special diet for gout. Do look at what the plan asks you to eat. Large amounts of meat and
    seafood are linked to flares, and crash dieting is not advised.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - keto
    - low-carb
    - carnivore
    - atkins
    - paleo
    - ketosis
  phrasings:
    - does keto cause gout
    - carnivore diet and uric acid
    - atkins with gout
    - ketosis and gout attacks
    - paleo diet ok for gout
    - should I cut carbs for gout
    - can keto cause gout
    - flare after going low carb
    - keto and gout
    - low carb diet uric acid
    - carnivore diet gout
    - ketosis gout attack
    - paleo for gout
    - LCHF and urate
    - Can I do keto if I have gout?
    - Do ketones push uric acid up?
    - Has anyone got rid of their gout by cutting carbs?
    - Will the flares stop once I'm fat adapted?
    - Could a ketogenic diet control my level instead of febuxostat?
    - Is an all meat diet madness for a gout sufferer?
    - YouTube doctors say low carb cures gout, is that right?
    - Is keto diet safe for uric acid patient?
    - Just wondering whether there's a gout friendly version of keto
    - Does going low carb trigger attacks at first?
    - Is high fat, no carb eating bad for gout?
    - Three weeks into keto and my toe has exploded. Is the diet to blame?
    - I'm prediabetic and want to try low carb. Will it worsen my gout?
    - Husband has gone carnivore. He's had gout before, should I be worried?
    - UA went from 6 to 9 on a ketogenic diet. Should I quit it?
    - On 300 mg allo and stable. Is keto okay for me now?
    - Lost lots on Atkins years ago. Can I do it again now that I have gout?
    - Is Banting suitable with gout?
    - Should I stay out of ketosis?
    - does atkins cause gout
    - ketosis and uric acid
    - cutting carbs for gout
    - paleo with gout
    - Keto Flare – Should I Quit?
    - low carb high fat uric acid
    - south beach diet gout
    - Doing keto and uric acid jumped to 9. Should I continue the diet?
    - Is Atkins type diet bad for gout?
    - Is low carb high fat diet safe for uric acid?
    - Is carnivore diet okay with gout?
    - Can I do keto if I'm on allo?
    - Started keto and boom, first attack. Related?
    - Carnivore folks claim it cures gout. Any truth?
    - Zero carb and gout, does it settle once you're adapted?
    - Does ketosis push uric acid up?
    - Atkins with gout, doable?
    - Low carb helped my sugar but what will it do to my toe?
    - Keto flare
    - Paleo or all meat diets with gout?
    - Can I stay low carb?
    - Two weeks into carnivore and my toe exploded
    - Is a ketogenic diet a bad idea for gout sufferers?
    - can I do keto
    - is carnivore a terrible idea
    - low carb ok?
    - will Atkins set me off
- id: fasting
  question: Is fasting safe with gout?
  answer: >-
    It may be, but plan it with your doctor first. A fast may set off gout if it leaves you
    dehydrated, although that warning rests mainly on expert opinion. One small study of Ramadan
    found no clear rise in flares, but it can’t speak for other kinds of fast. Agree on when to take
    your medicines, and drink well when you can, unless you have a fluid limit.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - fasting
    - intermittent fasting
    - skipping meals
    - omad
    - water fast
  phrasings:
    - intermittent fasting and gout
    - does skipping meals raise uric acid
    - can a water fast trigger an attack
    - 16:8 or omad with gout
    - juice fast gout
    - does intermittent fasting raise uric acid
    - can skipping meals trigger gout
    - intermittent fasting gout
    - does fasting raise uric acid
    - 16:8 and gout
    - water fast gout
    - OMAD gout
    - juice fast uric acid
    - skipping meals gout
    - 5:2 diet with gout
    - prolonged fasting urate
    - Can going without food bring on an attack?
    - Is time restricted eating a good plan for gout sufferers?
    - Would a three day fast lower my uric acid or raise it?
    - Should I keep taking allopurinol on fasting days?
    - Has anyone tried intermittent fasting without flaring?
    - Is missing breakfast bad for gout?
    - Will a juice only week help bring my level down?
    - Does autophagy from fasting clear crystals?
    - How long can I safely fast with gout?
    - Is one meal a day risky for attacks?
    - Does staying empty stomach for long increase uric acid?
    - Just wondering whether alternate day fasting suits gout
    - I'd heard that starving yourself makes urate climb, is it so?
    - Is dry fasting dangerous when you have gout?
    - Can fasting cure gout?
    - How do I fast without triggering a flare?
    - Is an eight hour eating window okay with high uric acid?
    - Are short fasts safer than long ones for gout?
    - Did a 48 hour water fast and woke with a throbbing toe. Connected?
    - I'm 47 and do 18:6 for my blood sugar. Now diagnosed with gout, must I stop?
    - Booked a week at a fasting retreat. I take allo, is it safe?
    - Husband eats nothing until dinner. Could that be feeding his attacks?
    - Level was 7.2 before I began IF and 8.4 after. Does fasting do that?
    - No flares for a year. Thinking about a 24 hour fast once a week, thoughts?
    - Often too busy to eat all day at work. Is that a gout risk?
    - Planning a five day cleanse on juices only. What about my gout tablets?
    - fasting good or bad for gout
    - Should gout patients avoid fasting?
    - intermittent fasting uric acid
    - can skipping meals cause gout
    - water fast for gout
    - 16:8 Fasting and Gout?
    - one meal a day gout
    - Is intermittent fasting okay in gout?
    - Does skipping meals or fasting increase gout?
    - Can I do a 3 day water fast with gout?
    - Doing a 72 hour fast, what about my tablets?
    - Is 16:8 okay while on allopurinol?
    - Does 16:8 mess with gout?
    - Thinking about a 72 hour water fast, bad plan?
    - Fasted for two days and got an attack. Was that why?
    - OMAD and gout, experiences?
    - Does skipping meals bring on attacks?
    - Intermittent fasting, good or bad?
    - Does autophagy from long fasts help or does fasting trigger it?
    - Is 5:2 okay for gout?
    - Does going 24 hours without food raise the risk?
    - Time restricted eating, does anyone do it without flares?
    - intermittent fasting safe for me?
    - can I do a three day water fast
    - is one meal a day risky
    - does skipping meals bring it on
- id: religious-fasting
  question: Can I fast for Ramadan or another holy day?
  answer: >-
    It may be possible, but see your doctor first. One small study compared 21 people with gout who
    fasted for Ramadan with 22 who did not. It found no clear rise in uric acid or flares. The main
    concern is getting dehydrated. Drink well in the hours when you can, unless you have a fluid
    limit. Agree ahead of time on when to take your medicines.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - ramadan
    - religious fast
    - yom kippur
    - lent
    - iftar
  phrasings:
    - ramadan with gout
    - gout tablets during ramadan
    - yom kippur fast and gout
    - fasting for lent with gout
    - religious fast uric acid
    - Ramadan and gout
    - fasting Yom Kippur gout
    - allopurinol during Ramadan
    - Navratri fast uric acid
    - Lent fasting with gout
    - Can I keep roza if I have gout?
    - When do I take my tablets, at suhoor or iftar?
    - Will no water from dawn to sunset bring on an attack?
    - Is it safe to observe Ekadashi vrat with high uric acid?
    - How do Muslims with gout get through the holy month?
    - Should I ask for an exemption from religious fasting because of gout?
    - Does uric acid rise during Ramzan?
    - Just wondering how to avoid a flare over Yom Kippur
    - My church is doing a 21 day fast, can I take part with gout?
    - Ramadan starts in two weeks and I had an attack last month. Can I fast?
    - Mother wants to keep Karva Chauth without water. She has gout, is it okay?
    - I'm 55, on febuxostat, and fast for my faith every year. Any precautions?
    - Father flared during last year's Ramadan. How can he prevent it this time?
    - Is Jain Paryushan fasting risky for gout?
    - What should I drink after breaking the fast at iftar to protect against gout?
    - ramadan and gout tablets
    - yom kippur fast with gout
    - Can I keep roza with gout?
    - Can I fast on Navratri or Ekadashi with high uric acid?
    - Can I keep the Lent fast when I have gout?
    - How to take care of gout during Ramadan?
    - Can weekly religious fasting raise uric acid?
    - How do I time allopurinol during Ramadan?
    - Yom Kippur and my daily gout pill
    - How do Muslim members manage Ramadan?
    - Ramadan starts soon, can I fast with gout?
    - Yom Kippur is next week and I'm worried about going without water
    - Dry fasting sunrise to sunset for religious reasons, is it safe?
    - can I fast for Ramadan
    - Yom Kippur fast, will I be alright
    - is fasting for Lent ok
- id: weight-loss-surgery
  question: How does weight-loss surgery affect gout?
  answer: >-
    Uric acid and flares tend to rise for a short time after weight-loss surgery. Over the longer
    run, most studies of weight loss found a benefit for flares, though the evidence is of low
    quality. Tell the surgical team that you have gout and which medicines you take for it. Ask for
    a flare plan before the day, including which pain medicines will be safe afterward.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - bariatric
    - gastric bypass
    - gastric sleeve
    - weight-loss surgery
  phrasings:
    - gout after gastric bypass
    - bariatric surgery and uric acid
    - gastric sleeve with gout
    - will a gastric band help my gout
    - attacks since my bariatric operation
    - gastric bypass and gout
    - bariatric surgery uric acid
    - gastric sleeve gout flare
    - lap band gout
    - Will weight loss surgery cure my gout?
    - Is it common to get attacks right after a sleeve?
    - Does uric acid fall in the long run after a bypass for obesity?
    - What should I tell the bariatric team about my gout?
    - Which flare painkillers are allowed after a Roux-en-Y?
    - Has anyone's gout changed following stomach stapling?
    - Can a gout patient undergo bariatric operation?
    - Just wondering how long flares last after weight loss surgery
    - Would a gastric balloon or band affect my attacks?
    - How can I prevent gout around my bariatric procedure?
    - Sleeve is scheduled for March and I'm on allopurinol. What should I expect for my gout?
    - Three weeks post gastric bypass and my toe is on fire. Is that typical?
    - My wife had bariatric surgery and her urate shot up. Will it settle?
    - BMI is 44 with frequent attacks. Might surgery for my weight help the gout?
    - I'm 51 and considering a stomach reduction. Could it make gout worse?
    - metabolic surgery effect on gout
    - gout after gastric sleeve
    - gastric bypass gout flare
    - Got gout after sleeve gastrectomy. Is it expected?
    - Planning gastric bypass. What happens to gout afterward?
    - Sleeve surgery next month, what will it do to my levels?
    - Levels shot up after my gastric bypass
    - Having a gastric sleeve in May, will I flare?
    - Should I tell my bariatric team about my gout, will the surgery affect it?
    - Gout after a bypass for weight, how long does it last?
    - Does bariatric surgery get rid of gout?
    - Flaring since my sleeve surgery, is that expected?
    - would a gastric sleeve help it
    - does it get worse after bariatric surgery
- id: weight-loss-injections
  question: Do weight-loss shots like Ozempic affect gout?
  answer: >-
    These medicines are not a standard treatment for gout, and I can’t say how one would affect your
    gout. Weight loss itself may mean fewer flares if you are overweight, and steady change is
    advised over crash dieting. If you are offered a weight-loss shot, tell the prescriber that you
    have gout. Ask how it fits with your other medicines, and have a flare plan ready.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - ozempic
    - wegovy
    - mounjaro
    - semaglutide
    - tirzepatide
    - glp-1
  phrasings:
    - ozempic and gout
    - does wegovy raise uric acid
    - mounjaro gout attack
    - semaglutide with gout
    - glp-1 drugs for gout
    - zepbound tirzepatide uric acid
    - Wegovy uric acid
    - Mounjaro gout flare
    - semaglutide gout
    - GLP-1 and urate
    - Can I use Zepbound if I have gout?
    - Do the skinny jabs trigger attacks?
    - Has anyone's uric acid dropped on tirzepatide?
    - Is Ozempic okay alongside allopurinol?
    - Will weight loss injections help my gout?
    - Could Saxenda be causing my flares?
    - Just wondering whether the slimming pens are safe for gout sufferers
    - Should I mention gout to the clinic that prescribes my weight loss shots?
    - Does Rybelsus affect uric acid?
    - Second month on Mounjaro and I've had two attacks. Is it the injection?
    - Doctor offered Wegovy. I'm 49 with gout, anything to know first?
    - My husband is buying fat jabs online. Will they upset his gout?
    - Down 30 lb on semaglutide. What will it do to my urate?
    - Are GLP-1 drugs a treatment for gout?
    - Is the weekly weight loss shot bad for gout?
    - wegovy and gout
    - semaglutide uric acid
    - does ozempic help gout
    - gout and zepbound
    - Can I take Ozempic being a gout patient?
    - Is Mounjaro going to affect my gout?
    - On Mounjaro and allo, will the jab change my gout?
    - Do GLP-1s lower uric acid?
    - Wegovy and gout, good or bad?
    - Semaglutide alongside my gout meds?
    - Does Zepbound help or hurt urate?
    - Anybody on Mounjaro notice a change in their gout?
    - Does Saxenda change uric acid?
    - Is Wegovy going to make my gout better or worse?
    - Semaglutide and flares?
    - Is there a GLP-1 effect on uric acid?
    - Zepbound and gout
    - Three weeks on Ozempic and flaring
    - Tirzepatide, good for gout or a trigger?
    - Anybody flare on weight loss jabs?
    - does Ozempic affect it
    - will Wegovy make this better or worse
- id: gout-when-slim
  question: Can you have gout if you are not overweight?
  answer: >-
    Yes, people of any size can have gout. Weight is only one of many things that affect it, along
    with your genes, your kidneys and some medicines. Advice to lose weight is meant for people who
    are overweight, so it may not apply to you. Ask your doctor which risk factors fit your case,
    and whether treatment to lower uric acid would help.
  lessonId: weight-crash-diets-and-fasting
  keywords:
    - thin
    - slim
    - skinny
    - normal weight
    - not overweight
  phrasings:
    - I'm thin so why do I have gout
    - can skinny people get gout
    - fit and slim but got gout
    - normal weight with high uric acid
    - is gout only for heavy people
    - I'm slim, active and hardly drink, so why have I got gout
    - can a very fit person get gout
    - thin people gout
    - gout but not overweight
    - skinny with high uric acid
    - normal BMI gout
    - Can a slim, fit person really get gout?
    - I thought only fat people got this, so why me?
    - Do lean people with gout need to lose weight too?
    - Anyone else here underweight and suffering attacks?
    - Every leaflet says lose weight but I have none to lose
    - Why is my uric acid high when I am so lean?
    - My doctor doubts gout because I'm not heavy
    - Is gout possible with an athletic build?
    - Just wondering what causes it in those of us at a healthy weight
    - I'm 5 foot 11 and 150 lb. How on earth have I got gout?
    - Marathon runner with 12 percent body fat. Diagnosed last week and baffled.
    - My wife is tiny, barely eight stone. Can someone her size have gout?
    - Weight is only 58 kg. Still uric acid problem is there, how?
    - Do you have to be obese to get gout?
    - Never been overweight in my life. What can I do about gout, then?
    - Is gout different in slender people?
    - in good shape but have gout
    - thin and fit with gout
    - normal bmi but gout
    - athlete not overweight has gout
    - I weigh only 55 kg. How can a thin person have gout?
    - I'm lean and athletic. Why me for gout?
    - Can underweight people get gout?
    - I'm skinny and run marathons, how do I have gout?
    - Can thin people get it?
    - Nobody in my family has it and I'm not fat. Why would I get it?
    - 140 lbs and 5'10, how does a lean guy get this?
    - Any athletes or thin people here with gout?
    - Doc told me to lose weight but my BMI is 21
    - I'm in great shape with 12% body fat. Why gout?
    - Isn't this only for overweight people?
    - Underweight and have gout, how?
    - I'm a personal trainer, lean, and I've got gout. Makes no sense
    - Normal weight, active, still got it. Anyone like me?
    - I'm skinny, how did I get it
    - do thin people get this
    - fit and lean and I still have it
