- id: exercise
  question: Is exercise good for gout?
  answer: >-
    Yes, between flares. European guidelines advise regular exercise for everyone with gout. For
    arthritis in general, US advice is 150 minutes of moderate activity a week, which you can split
    into pieces of 10 minutes. Brisk walking, cycling and swimming are all options. Build up slowly
    and take water with you. Dehydration and joint injury are possible triggers, which is a reason
    for care with hard workouts. During a flare, rest the joint instead. If you have heart trouble
    or damaged joints, ask your doctor what suits you.
  lessonId: movement-rest-and-mood
  keywords:
    - exercise
    - workout
    - activity
    - swimming
    - cycling
    - yoga
    - sports
  phrasings:
    - best exercise for gout
    - can I work out with gout
    - how much activity should I get
    - is swimming or cycling good for gout
    - does walking help prevent gout
    - yoga or stretching for gout
    - can I still play golf and sports
    - can I exercise if I have gout
    - is it ok to run with gout
    - is walking good for gout
    - can I go to the gym between flares
    - does keeping active help gout
    - what kind of exercise is safe when you have gout
    - which exercises help with gout in the foot
    - can I go back to hard exercise once allopurinol has my level down
    - how do I exercise safely without a flare
    - what sports can I do with gout
    - is running ok for gout sufferers
    - does working out lower uric acid
    - best kind of exercise for gout
    - can I lift weights with gout
    - cycling or swimming with gout
    - keeping fit with gout
    - can I exercise with gout
    - is jogging safe with gout
    - does exercise help gout
    - what exercises are good for high uric acid
    - can I still go to the gym with gout
    - can running bring uric acid down
    - exercise for gout
    - best workouts with gout
    - swimming and gout
    - yoga for uric acid
    - does exercise lower uric acid
    - cycling with gout
    - gym and gout
    - low impact exercise gout
    - physical activity gout
    - What kinds of exercise suit someone with gout?
    - Can I keep up my fitness routine now that I've been diagnosed?
    - Does staying active help prevent attacks?
    - How much exercise should a gout sufferer get each week?
    - Is it okay to work out while taking allopurinol?
    - Which sports are easiest on gouty joints?
    - Can I still lift weights with gout?
    - Is jogging alright between attacks?
    - Will daily morning walk help to control uric acid?
    - Does sitting all day make gout worse?
    - Just wondering what you all do to keep fit
    - Are there stretches that are good for gout?
    - Is cardio or strength training better for urate?
    - Should people with gout avoid exercise altogether?
    - Can moving more help my joints stay flexible with gout?
    - Is golf or tennis fine when I'm not flaring?
    - What's a safe beginner routine for someone with gout?
    - Does sweating it out reduce uric acid?
    - Would an exercise bike or elliptical be a good buy for gout?
    - Is tai chi or pilates helpful?
    - Do I have to give up sport because of gout?
    - Are 10,000 steps a day good or bad for gout?
    - I'm 60, unfit and between attacks. What activity should I take up?
    - About to begin lifelong tablets. Can I carry on training as normal?
    - Husband has stopped moving for fear of gout. Is exercise actually good for him?
    - No flare for eight months. Want to join a gym, anything to avoid?
    - UA is 7.3 and I have a desk job. Would regular workouts help?
    - Dad is 75 with gout in both feet now and then. What gentle exercise can he do?
    - I've always been a keen hiker. Can I continue with gout?
    - Doctor told me to be more active. Which exercises are best for us gouty folk?
    - recommended exercises for uric acid patients
    - Is aqua aerobics good for gout?
    - best workout for gout
    - does walking daily lower uric acid
    - swimming good for gout
    - can i cycle if i have gout
    - does exercise reduce uric acid
    - stretches for gout
    - physical activity with gout
    - what kind of exercise helps uric acid
    - uric acid patient can do gym
    - Can I do gym and running with high uric acid?
    - Is gym safe for a person with uric acid problem?
    - Is yoga and morning walk beneficial for gout?
    - Which exercises are suitable for gout patient?
    - Can I lift weights between attacks?
    - Can I go jogging with a history of gout?
    - Does regular exercise help in gouty arthritis?
    - Can I continue my morning walk and yoga, as gout is quiet now?
    - Is it advisable to do walking daily in uric acid problem?
    - Is weight training allowed for gout patients?
    - Can I lift again now I'm on meds and between attacks?
    - Is cycling a good choice for people like us?
    - Is it safe to work out with gout?
    - What workouts are easiest on gouty joints?
    - Does regular cardio cut down attacks?
    - Is it okay to lift weights when you have gout?
    - Yoga any good for it?
    - Any runners here? Can I keep jogging with this diagnosis?
    - Gout and lifting
    - Does being sedentary make gout worse, should I move more?
    - Is walking 10k steps a day good for it?
    - What sports are okay?
    - Is exercise going to help or hurt in the long run?
    - Best low impact cardio for gout?
    - Is staying active recommended with gout?
    - Can I keep playing pickleball?
    - is exercise good for it
    - can I still run with this
    - does swimming help it
    - what sports can I do with it
    - does yoga help with it
    - is cycling alright with this
    - what exercise is safe for me
    - is a daily walk helpful
    - can I still play golf
- id: exercise-during-flare
  question: Should I exercise during a flare?
  answer: >-
    No, a flare is the time to rest. Put workouts on hold, prop the limb up and keep pressure off
    the joint. Walk only as much as you need to. Once the pain and swelling have settled, start
    again with a short, easy session, and add a little more as the joint allows. Regular exercise
    between flares is advised for everyone with gout.
  lessonId: movement-rest-and-mood
  keywords:
    - exercise during flare
    - gym
    - push through
    - train
    - workout
  phrasings:
    - can I go to the gym with a gout attack
    - should I push through the pain and train
    - workout while flaring
    - is it ok to run during an attack
    - will exercising make this flare worse
    - should I exercise when an attack is starting
    - can I work out with an attack
    - is swimming ok while flaring
    - exercise during gout attack
    - gym with a flare
    - working out while toe is swollen
    - can I swim during a flare
    - Should I train through an attack?
    - Is upper body lifting okay while my foot is flaring?
    - Will cycling in the middle of a flare make it last longer?
    - Can I run on a mild attack if I take painkillers?
    - Does exercising an inflamed joint help break up the crystals?
    - Do I need to skip my workouts until this attack ends?
    - Is yoga alright when gout is active?
    - Just wondering whether light cardio is harmful mid flare
    - Can I do exercise when gout pain is there?
    - Could I sweat out a flare at the gym?
    - Toe flared last night and I have a match tomorrow. Can I play?
    - Day three of an ankle attack and going stir crazy. Any workout I can do?
    - I'm training for a half marathon and gout has struck. Push on or rest?
    - My husband insists on golfing with a red swollen foot. Is that bad?
    - On naproxen for my knee right now. Should I still go to spin class?
    - Is stretching the joint a good idea while it's hot and painful?
    - Will I do damage by playing sport during a flare up?
    - gym during gout attack
    - play golf with a flare
    - treadmill while flaring
    - Is it okay to continue workouts with a gouty ankle right now?
    - Should I do physiotherapy exercises while the knee is flaring?
    - Can I play cricket while the gout pain is there?
    - Can I still do upper body while my foot's flaring?
    - Is light exercise okay mid attack?
    - Can I swim while it's flaring?
    - Got a 10k on Sunday and a mild flare. Run it?
    - Gym with an active attack, stupid?
    - Should I stretch the toe while it's inflamed?
    - Stationary bike with a flaring toe?
    - Do I skip training until the attack is done?
    - Can I do anything at the gym while flaring, like rowing?
    - Is physio or stretching okay during an active flare?
    - Can pushups and core work continue while my ankle's inflamed?
    - Should I cancel my tennis match, toe is mid attack?
    - can I go to the gym mid flare
    - is cycling ok during an attack
    - should I skip training while the toe's swollen
- id: returning-to-exercise
  question: When can I exercise again after a flare?
  answer: >-
    Wait until the pain and swelling have settled. There is no fixed number of days. Then start with
    a short, easy session, such as a 10-minute walk, and add a little more as the joint allows. Wear
    shoes that fit well and take water with you. If the joint stays sore between flares, have your
    doctor check it before you build up further.
  lessonId: movement-rest-and-mood
  keywords:
    - back to exercise
    - resume
    - return to sport
    - after flare
    - training
  phrasings:
    - how long after an attack before I can run
    - getting back to the gym after gout
    - return to sport after a flare
    - when can I resume training
    - easing back into walking after gout
    - how soon after an attack can I run
    - should I stretch the joint while recovering from a flare
    - back to gym after gout attack
    - when can I run again after flare
    - resuming sport after gout
    - rehab after gout attack
    - toe exercises after flare
    - how long to rest after attack before exercise
    - getting active again post flare
    - return to training gout
    - physio after gout
    - How many days after the pain goes can I start working out?
    - Is it okay to resume exercise while there's still a little tenderness?
    - What's the best way to ease back into running after an attack?
    - Should I strengthen and stretch the joint as it recovers or leave it alone?
    - Will going back too soon bring the flare back?
    - Do I have to wait for months of good levels before normal activity?
    - Can I return to CrossFit as soon as I can bear the discomfort?
    - How do I rebuild strength in my foot after weeks of limping?
    - When did you get back on the bike following your last attack?
    - After how many days of gout attack can I restart gym?
    - Just wondering when it's safe to play football again
    - Are there mobility drills for a stiff big toe once the flare is over?
    - How do I know that the joint is ready for sport again?
    - Should the swelling be totally gone before I go hiking?
    - Can I pick up where I left off with weights after a flare?
    - I'm scared to start exercising again after that attack
    - What's a sensible first workout once gout has calmed down?
    - How gradually should I increase my mileage after a bout?
    - When can I go back to my normal activities after gout?
    - Is a short walk okay now that the attack is fading?
    - Attack ended five days ago and I feel 90 percent. Tennis this weekend?
    - Been off my feet for three weeks with my ankle. How do I get my fitness back?
    - I'm 38 and normally train four times a week. Flare has just cleared, when can I restart?
    - Finished the steroids Monday and the knee feels fine. Too early for squats?
    - Two weeks on allo, pain gone, level 5.8. Can I get back to being active?
    - Husband's toe has settled and he's itching to jog. How long should he hold off?
    - Calf has wasted after a long flare. What recovery exercises should I begin with?
    - Tried a run a week after my attack and it ached. Did I return too soon?
    - First flare is behind me. What's the timeline for getting back to basketball?
    - Foot is nearly normal again. Should I do toe strengthening now?
    - exercise comeback after gout
    - how soon to run after gout
    - back to sport after attack
    - Flare Over – When Can I Lift?
    - Attack finished last week. When can I play badminton again?
    - How many days after gout can I resume gym?
    - Can I get back to squats once it calms down?
    - When did you start running again?
    - Can I go back to the gym now the swelling's down?
    - How do I know when it's safe to go back to five-a-side?
    - Pain free for three days. Too soon for tennis?
    - How do I ease back into training without restarting it?
    - How many days after the swelling's gone can I golf?
    - Rehab after a flare, how do I build back up?
    - Feels like the attack is 95% gone. Can I play on Saturday?
    - When's it safe to hit the treadmill after an attack?
    - Scared to work out again after my last flare. How do I restart?
    - Runners, how long do you wait after a flare?
    - What's a sensible first workout after two weeks off with gout?
    - when can I run again
    - attack's over, back to football?
    - how soon after a flare can I lift
- id: hard-exercise
  question: Can hard exercise bring on a flare?
  answer: >-
    I don’t have evidence on hard exercise itself. But two things that can come with it, dehydration
    and joint injury, are both possible triggers. So take water with you, wear shoes that fit well,
    and build up slowly. Regular exercise is still advised for everyone with gout. If flares seem to
    follow your workouts, note that in your log and show your doctor.
  lessonId: movement-rest-and-mood
  keywords:
    - intense exercise
    - running
    - weightlifting
    - marathon
    - hiking
    - sweating
  phrasings:
    - does running trigger gout
    - weightlifting and uric acid
    - gout after a long hike
    - marathon training with gout
    - intense workouts and heavy sweating gout
    - bodybuilding with gout
    - can a lot of walking cause an attack
    - does exercise raise uric acid
    - can exercise cause a flare
    - can too much walking bring on gout
    - could a long walk set off gout in my foot
    - attack after a hard workout
    - gout after playing sport
    - can physical work bring on gout
    - I get gout after long hikes
    - does a heavy gym session raise uric acid
    - flare the day after playing football
    - why does exercise set off my gout
    - can a lot of walking trigger an attack
    - can exercise trigger gout
    - does running cause attacks
    - gout after a strenuous workout
    - can overexertion raise uric acid
    - gout after intense workout
    - can running trigger gout
    - weightlifting causes gout?
    - marathon gout attack
    - HIIT uric acid
    - lactic acid and gout
    - overexertion flare
    - bodybuilding gout
    - strenuous exercise raises urate
    - Why do I get an attack the day after a heavy gym session?
    - Can pushing yourself too hard make crystals form?
    - Does intense training spike uric acid?
    - Has anyone flared following a long hike or bike ride?
    - Does muscle breakdown from lifting lead to gout?
    - Are endurance athletes more prone to attacks?
    - Could pounding the pavement be setting off my toe?
    - Is CrossFit too intense for someone who flares easily?
    - Can heavy gym workout increase uric acid?
    - Just wondering whether my attacks are exercise induced
    - Should I avoid going all out in case it triggers gout?
    - Why do so many bodybuilders seem to get gout?
    - Can a day of hard physical labour bring on a flare?
    - How do I stop tough sessions from causing attacks?
    - Does sprinting or spinning provoke gout?
    - Every football match is followed by a flare, is that a thing?
    - Is overtraining a gout trigger?
    - Would an ultramarathon be asking for an attack?
    - Ran a half marathon Sunday and by Tuesday my toe was purple. Did the race do it?
    - I'm 35 and lift heavy five days a week. Could that be why I keep flaring?
    - Meter read 7.4 after a brutal spin class, normally 5.6. Does hard exercise do that?
    - Husband walked 20 miles for charity and now has gout. Coincidence?
    - Took up squash at 52. Two attacks since, both after long games.
    - Started boot camp last month. My ankle flares after each one, why?
    - On allo and training for an Ironman. Will that volume trigger gout?
    - Spent all Saturday digging the garden. Could overdoing it have caused this attack?
    - vigorous activity and gout flares
    - weightlifting raises uric acid
    - gout after long hike
    - Marathon Training and Gout Attacks?
    - gout and crossfit
    - Every time I play football I get gout after. Can sports cause it?
    - Can heavy gym workouts raise the chance of gout attack?
    - Could marathon training be the cause of my flares?
    - Ran a half marathon Sunday, flare Tuesday. Anyone else?
    - Leg day seems to set off my knee every time
    - Does lactic acid from lifting bring on attacks?
    - Spin class wrecked me and I flared. Too intense?
    - CrossFit and gout, am I making it worse by training so hard?
    - Walked 25,000 steps at Disney and now I'm flaring. Can overuse do that?
    - Every big hike ends in a flare
    - Does HIIT spike uric acid?
    - Gout and marathon training
    - Started the gym and got two flares in a month
    - Long bike rides seem to bring it on
    - Does overtraining cause attacks?
    - Soccer tournament then flare, every time
    - Wait, exercise can trigger it?
    - Woke with it after a day of shovelling snow and working hard. Exertion?
    - Do muscle breakdown and heavy sessions raise the flare risk?
    - can heavy lifting set it off
    - it came on after a marathon
    - do intense workouts make it worse
    - long hike and now I'm flaring
    - is CrossFit too much for me
- id: shoes
  question: What shoes should I wear with gout?
  answer: >-
    During a flare, choose whatever keeps pressure off the sore joint, such as a loose, open shoe.
    Walk only as much as you need to, and prop the foot up when you can. Between flares, wear shoes
    that fit well, above all for exercise, since joint injury is a possible trigger. If your foot
    stays sore between flares, ask your doctor to check it.
  lessonId: movement-rest-and-mood
  keywords:
    - shoes
    - footwear
    - sandals
    - slippers
    - insoles
    - boots
  phrasings:
    - best footwear for gout
    - can't get my shoe on
    - sandals or slippers for a gouty toe
    - do tight shoes make gout worse
    - insoles or boots for gout
    - can tight shoes cause a flare
    - best footwear for a gouty toe
    - can't get a shoe on with gout, what can I wear
    - best shoes for gout
    - gout footwear
    - slippers for swollen foot
    - wide toe box gout
    - insoles for gout
    - What can I put on my foot when no shoe fits during an attack?
    - Are Crocs or sandals good for a gouty toe?
    - Can tight shoes bring on a flare?
    - Which trainers do you recommend for gout sufferers?
    - Would orthotics or a stiff sole help my big toe?
    - Is a post op boot useful in a flare?
    - Should I go up a shoe size because of gout?
    - Which type of chappal or shoes is good for gout patient?
    - Are high heels a bad idea with gout?
    - Just wondering whether barefoot is better than shoes
    - I have to wear steel toe boots. Any that are kinder to gout?
    - Got a wedding on Saturday and a swollen toe. What footwear can I get away with?
    - Want to buy Dad comfortable shoes for his gout. What should I look for?
    - Two attacks in my left foot this year. Do I need special shoes?
    - What socks and shoes put the least pressure on the joint?
    - cushioned walking shoes for gout
    - slippers for swollen gout foot
    - do tight boots cause gout
    - crocs or sandals for gout
    - can't get shoe on gout
    - what kind of socks and shoes gout
    - gout and steel toe boots
    - What kind of footwear is suitable for gout patient?
    - Which slippers or sandals during gout?
    - Can tight shoes worsen gout? What should I wear?
    - Are special shoes or insoles needed for gout?
    - Can I wear formal shoes to work with gout?
    - What footwear can you actually get on when it's ballooned up?
    - Crocs or slides when it's bad?
    - Are wide toe box trainers worth it?
    - Are Birkenstocks good during an attack?
    - Steel toe boots are killing me, what do you wear?
    - Best sneakers for gouty feet?
    - Have to wear dress shoes tomorrow with a swollen toe. Ideas?
    - Are Hokas or insoles any help?
    - Barefoot or sandals around the house in a flare?
    - Shoe recommendations?
    - Do I size up in shoes now?
    - Slippers that don't press on the toe?
    - Can I wear heels again?
    - What do you put on your feet to get to work?
    - Are barefoot shoes good for gout?
    - Do stiff soles or soft soles feel better?
    - What brand of shoe is kindest to a gouty toe?
    - Nothing fits my foot right now. What do you wear outside in winter?
    - best shoes for it
    - what footwear helps with this
    - can't get a shoe on because of it
    - what do I wear on a swollen foot
    - are Crocs good during an attack
    - work boots are torture on my toe
    - which trainers should I buy
    - can I still wear heels
    - slippers or sandals while flaring
- id: work-and-driving
  question: Can I work or drive during a flare?
  answer: >-
    It depends on the joint and the task. A flaring joint needs rest, so if your job keeps you on
    your feet, ask about seated work or time off. Don’t drive if pain would stop you from braking
    hard or steering safely. Your doctor can advise on a note for work. I can’t advise on disability
    rules. If gout keeps costing you workdays, tell your doctor, because it can be controlled.
  lessonId: movement-rest-and-mood
  keywords:
    - time off work
    - job
    - driving
    - sick note
    - employer
    - disability
  phrasings:
    - should I take time off work for gout
    - sick note for a gout attack
    - driving with gout in my right foot
    - my job has me standing all day with gout
    - what do I tell my boss about gout
    - does gout count as a disability
    - can I get sick leave or disability benefits for chronic gout
    - can you claim disability for gout
    - should I take time off for gout
    - how do people hold down a job with gout
    - driving with gout
    - time off work for gout
    - sick note gout
    - is gout a disability
    - FMLA for gout
    - working with a gout attack
    - disability benefits gout
    - Is it safe to drive when my right foot is flaring?
    - How many days do people usually take off for an attack?
    - Should I go in to work or stay home with this flare?
    - Can I claim short term disability while I'm laid up?
    - What adjustments can I ask my employer for?
    - Can I be fired for missing shifts because of gout?
    - Does gout qualify for PIP or a blue badge?
    - Can I go to office during gout attack?
    - How do you cope with a standing job in a flare?
    - Just wondering whether I can manage a clutch with gout in my left foot
    - Will my doctor sign me off for gout?
    - Is there any income support when attacks stop me from earning?
    - Do I have to tell the DVLA about gout?
    - When can I go back to my job after a flare?
    - Can I ride my motorbike with a gouty ankle?
    - I'm a nurse on twelve hour shifts and my toe has just gone. Do I call in sick?
    - Drive a lorry for a living. Can I keep working through an attack?
    - Husband is a roofer and has lost five weeks this year. Can he get disability?
    - My boss thinks gout is no excuse. Can I get a medical certificate?
    - I have a desk job and a swollen knee. Okay to work from home through it?
    - Need to do the school run but pressing the brake hurts. Should I be driving?
    - I'm 59 and the attacks are constant. Could I retire on ill health grounds?
    - Warehouse work means walking all day. Should I request light duties during flares?
    - gout affecting my job
    - driving with gout in right foot
    - sick note for gout
    - can i go to work with gout
    - standing job with gout
    - I am a driver with gout in right foot. Can I go on duty?
    - Can I take leave from work for gout? I stand all day
    - Since the gout I cannot do my construction job. What about work?
    - Can I go to the office with gout attack?
    - Is it safe to ride my bike or drive with gout in the ankle?
    - Do you call in sick when it hits?
    - Right foot is flaring, okay to drive?
    - I'm on my feet twelve hours a shift, how do people cope in an attack?
    - I'm a postman. How do I do my round with this?
    - I'm a roofer and can't afford time off. Can I work through it?
    - Can you get disability for gout?
    - How many days off do you take for an attack?
    - Truck driver here, can't press the clutch. What do I do about my job?
    - Should I ask HR for desk duty while flaring?
    - I'm a chef and stand all day. Should I stay home with a flare?
    - Can I get a doctor's note for this?
    - Is it safe to ride my motorbike with a flaring foot?
    - Worried I'll get fired for all the sick days
    - How do people with physical jobs manage flares?
    - Does gout qualify for FMLA or accommodations?
    - Can I drive a manual with my left foot flaring?
    - Nurses and teachers, how do you get through a shift with a flare?
    - Can my employer make me come in during a flare?
    - How do you commute when you can't use the pedals?
    - can I drive with it
    - should I take time off for this
    - does it count as a disability
    - it keeps making me miss work
    - what do I tell my boss about it
    - safe to drive with my right foot flaring?
    - should I call in sick with an attack
    - I stand all shift and my toe's flaring
    - can I get a sick note for a flare
- id: low-mood
  question: Can gout affect my mood?
  answer: >-
    Yes, and you are far from alone. Gout is linked with depression and a poorer quality of life.
    Tell your doctor, just as you would about a sore joint. You could say, “Gout is affecting my
    mood, and I’d like to talk about it.” There is reason for hope, since gout can be controlled
    with treatment. If you ever think about harming yourself, call your local emergency number or a
    crisis line now.
  lessonId: movement-rest-and-mood
  keywords:
    - mood
    - depressed
    - anxious
    - mental health
    - fed up
    - cope
    - frustrated
  phrasings:
    - gout is getting me down
    - depressed because of gout
    - anxious about the next attack
    - fed up and frustrated with this gout
    - gout and mental health
    - I can't cope with gout anymore
    - gout and depression
    - gout getting me down
    - anxiety about next attack
    - mental health with gout
    - feeling hopeless about gout
    - Is it normal to feel depressed with this condition?
    - I'm so fed up and miserable from the constant attacks
    - Does anyone else get irritable and tearful during a flare?
    - Is there a link between depression and gout in either direction?
    - I live in dread of the next flare and it's ruining my enjoyment of everything
    - How do you cope emotionally with gout?
    - Gout has made me withdraw from friends and I feel lonely
    - Could my low spirits be part of why I have gout?
    - Feeling very tense and sad due to this uric acid problem
    - Just wondering whether counselling helps people with gout
    - I feel old and useless since my diagnosis
    - Can gout cause mood swings?
    - Should I tell my doctor that this is affecting me mentally?
    - Third attack in three months. I just sat and cried this morning.
    - I'm 34 and had to give up football. Been really low ever since.
    - Stuck on the sofa for two weeks now. My head is in a bad place.
    - Pain has eased but I can't shake the gloom. Is that common?
    - I've lost all motivation since the gout started
    - This disease is wearing me down and I can't see it getting better
    - emotional toll of gout
    - can gout make you irritable
    - anxiety about next gout attack
    - gout ruining my mental health
    - Feeling depressed due to repeated gout
    - My wife is irritable and hopeless because of her gout
    - Gout has made me anxious and low. Is that common?
    - Being told I need pills for life has really got me down
    - This disease is making me miserable and I don't want to leave the house
    - Constant dread of the next one is getting to me
    - Can't face another flare, I'm emotionally done
    - I can't stop crying, this has taken everything I enjoy
    - Gout has me so depressed I can't function
    - Anyone else get really irritable and down during attacks?
    - How do you cope mentally?
    - Just need to vent, I'm so fed up with this
    - Health anxiety through the roof since diagnosis
    - Feeling hopeless
    - I've cancelled plans so often that I feel isolated and low
    - Does anyone else get the blues after a flare?
    - I'm angry all the time about this disease
    - Every time I think about the future with this I spiral. Is it common to feel this bad mentally?
    - The mental side is worse than the pain for me
    - Feel like a burden and I'm really down about it
    - Is there a link between gout and depression?
    - This is wrecking my mental health
    - I feel old and broken at 35 and can't shake the sadness
    - this is really getting me down
    - I'm so fed up with it
    - can it affect your mood
    - living with this makes me miserable
    - these attacks are breaking my spirit
- id: tiredness
  question: Why am I so tired with gout?
  answer: >-
    Flares can spoil your sleep, and steroids taken for a flare can disturb it too. Gout is also
    linked with low mood, which can leave you worn out. But don’t assume that gout is the cause.
    Tell your doctor about tiredness that lasts, and bring a list of your medicines. If you have a
    fever or feel ill along with a hot, swollen joint, get urgent care.
  lessonId: movement-rest-and-mood
  keywords:
    - tired
    - fatigue
    - exhausted
    - no energy
  phrasings:
    - does gout cause fatigue
    - exhausted after an attack
    - no energy with gout
    - is tiredness a gout symptom
    - worn out by flares
    - exhausted during an attack
    - gout fatigue
    - exhausted during flare
    - does gout make you tired
    - no energy after attack
    - Is it normal to feel wiped out when gout flares?
    - Why do I want to sleep all day during an attack?
    - Does anyone else feel drained for weeks after a flare?
    - Can the inflammation from gout sap your energy?
    - Is constant lethargy part of having gout?
    - Feeling weakness and tiredness with uric acid problem, why?
    - Just wondering whether my fatigue is gout related
    - How do I get my energy back after a bout?
    - I'm shattered all the time since the attacks began
    - Can high uric acid make you sluggish and sleepy?
    - Toe is on the mend. But I'm absolutely knackered, is that usual?
    - Husband naps constantly whenever his gout plays up. Should I be concerned?
    - I'm 48 and not on any daily tablets. Could gout explain why I'm so worn out?
    - Two flares back to back. Now I can barely get through a workday without dozing.
    - Does gout cause chronic fatigue?
    - run down and weary with gout
    - fatigue during gout attack
    - no energy after flare
    - exhausted with gout
    - Feeling very weak and exhausted along with gout
    - Can gout cause fatigue?
    - Why do I feel drained during gout attacks?
    - I sleep all day when gout comes. Is tiredness part of it?
    - Is it normal to feel wiped out after gout?
    - Could the meds be why I'm so exhausted, or is that the gout?
    - Anyone else wiped out for days during an attack?
    - Does gout drain your energy or is it just me?
    - Is it normal to feel this washed out with gout?
    - Is it normal to need a nap every afternoon during a flare?
    - Exhausted even after the pain has gone
    - Is fatigue part of this?
    - Why do attacks leave me so drained?
    - I sleep 12 hours during a flare and still feel shattered
    - Low energy all the time since gout began
    - Does the inflammation make you sleepy and worn out?
    - does it make you tired
    - is exhaustion part of this
    - why does it wipe me out
    - drained after every attack
- id: explaining-gout
  question: How do I explain gout to family and friends?
  answer: >-
    Try a short reply: “Gout is a kind of arthritis. My body doesn’t clear enough uric acid, and
    genes play a big part.” The idea that people bring gout on themselves is mistaken, though it
    still turns up in jokes and even in clinics. You have nothing to be ashamed of. It also helps to
    tell those close to you what you need in a flare, such as a cold pack or help with a chore.
  lessonId: movement-rest-and-mood
  keywords:
    - explain
    - embarrassed
    - jokes
    - stigma
    - friends
    - tease
  phrasings:
    - people joke about my gout
    - embarrassed to tell anyone I have gout
    - my family doesn't understand gout
    - what to say when friends tease me
    - dealing with gout stigma
    - how do I make my partner understand that it's more than a sore toe
    - how to explain gout to others
    - gout jokes from friends
    - embarrassed to tell people I have gout
    - gout stigma
    - What do I say when people laugh and blame the port?
    - How can I make my family understand how painful this is?
    - My coworkers think it's just a sore toe, how do I put them right?
    - Is there a simple way to describe gout to my kids?
    - How do I tell my mates why I'm not drinking without the ribbing?
    - What's a good comeback to the Henry VIII comments?
    - How to make relatives understand that it is not only due to food?
    - Should I tell people it's gout or just say arthritis?
    - Just wondering how to bring it up with a new partner
    - My wife thinks I'm exaggerating, how do I get it across?
    - I'm 31 and everyone sniggers when I say gout. How do you handle that?
    - Had to cancel a trip with friends again. How do I explain so that they get it?
    - My mother keeps lecturing me on diet. What can I tell her about the real cause?
    - Limping into the office tomorrow. What's a short answer when they ask?
    - How do I let my family know what I need during an attack?
    - Nobody around me takes gout seriously, what words would help?
    - embarrassed to tell people about gout
    - Tired of Rich Man's Disease Jokes
    - My colleagues make fun of my gout. How do I explain it?
    - My mates keep calling me Henry VIII. How do you deal with the jokes?
    - Boss thinks it's just a sore toe. How do I get it across?
    - How do you describe gout to people who think it's funny?
    - My wife thinks I'm exaggerating. How do I make her understand?
    - Embarrassed to tell coworkers why I'm limping. What do you say?
    - How do I handle the stigma?
    - Family keeps policing my plate and blaming me. How do I explain it's not that simple?
    - How do I tell someone I'm dating that I have gout?
    - What's a good comeback to "lay off the port"?
    - Friends laugh when I say gout. How do I get them to take it seriously?
    - How do I explain to my kids why I can't play?
    - Do you tell people it's gout or make something up?
    - What do I say when relatives lecture me about rich food?
    - how do I explain it to my family
    - my friends joke about it
    - I'm embarrassed to tell people I have it
    - nobody understands how bad this is
- id: supporting-someone
  question: How can I support someone who has gout?
  answer: >-
    In a flare, help them rest. Bring a cold pack, prop up the limb, keep the covers off the joint
    and take over a chore. Between flares, you could join them for walks. Leave out the blame, since
    the idea that people bring gout on themselves is mistaken and puts them off getting care. If
    they seem low or keep having flares, encourage a visit to the doctor.
  lessonId: movement-rest-and-mood
  keywords:
    - support
    - husband
    - wife
    - partner
    - caregiver
    - help someone
  phrasings:
    - my husband has gout how can I help
    - caring for a parent with gout
    - what can I do for my wife during her attack
    - partner is suffering with gout
    - caregiver tips for gout
    - my elderly father is having a bad attack
    - my wife has a painful flare in her foot
    - helping husband with gout
    - caring for someone with gout
    - how to support partner during flare
    - gout caregiver tips
    - What can I do for my dad when he's having an attack?
    - My wife is in agony with gout and I feel helpless
    - How do I encourage him to see a doctor without nagging?
    - What's the kindest way to help a friend who has gout?
    - How can I make my boyfriend more comfortable while he's flaring?
    - My husband won't look after his gout, how can I get through to him?
    - How should we take care of my father with gout at home?
    - Just wondering what gout sufferers want from their spouses
    - Is there anything I should avoid saying to someone with gout?
    - How can the family pitch in?
    - My partner gets grumpy and low during attacks, how do I be there for him?
    - Mum is 80 and lives alone. How can I help her through flares?
    - My son was diagnosed at 29 and is taking it badly. What can I do as a parent?
    - Husband has been on the couch for four days. Any practical ways to look after him?
    - New to this as a wife. What's my role in managing his gout?
    - My brother keeps having attacks and ignores them. How do I help without blaming?
    - advice for partners of people with gout
    - how to help husband with gout
    - caring for elderly parent in a flare
    - Wife of Gout Sufferer – How to Help?
    - How can I help my husband when he has his gout?
    - How to take care of my elderly mother during her gout?
    - What can family do for a person suffering from gout?
    - My husband refuses to go back to the doctor about his attacks, how can I help?
    - Husband is in agony and I feel useless. What can I do for him?
    - My grandad is in a lot of pain with gout, how can I help him out?
    - Boyfriend has his first attack, how do I look after him?
    - Dad won't see anyone about his gout. How can I encourage him?
    - Partner of a sufferer here. What do you wish your spouse did?
    - My dad has gout and he's in a flare. What can I do to make him comfortable?
    - My mother is 82 and flaring. How can we help her at home?
    - My husband is so grumpy and down with his gout. How do I support him without nagging?
    - Care package ideas for a friend stuck at home with gout?
    - Spouses, how do you help when they're flaring?
    - How can I be a good partner to someone with gout?
    - my husband has it, how can I help
    - what can I do for my dad when he gets it
    - how do I look after someone with this
    - my wife is mid attack, what helps her
