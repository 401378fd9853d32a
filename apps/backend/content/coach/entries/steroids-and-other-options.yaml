- id: steroids-for-flare
  question: Are steroids such as prednisone used for gout?
  answer: >-
    Steroids such as prednisone and prednisolone reduce inflammation, and they are a first-choice
    flare treatment in US, European and UK guidelines. They can be given as a short course of pills,
    or as a shot into the joint or a muscle. They don’t clear crystals, so if you need them again
    and again, ask about lowering your uric acid. Tell your doctor first if you have diabetes or any
    sign of infection, or if you take an NSAID such as ibuprofen.
  lessonId: steroids-and-other-options
  keywords:
    - steroid
    - prednisone
    - prednisolone
    - corticosteroid
    - Medrol
    - methylprednisolone
  phrasings:
    - prednisone for gout
    - does prednisolone help an attack
    - why did my doctor give me steroids
    - medrol dose pack for a flare
    - what are corticosteroids
    - how do steroids help gout
    - does prednisone work for gout
    - do steroids lower uric acid
    - was given steroids instead of an nsaid, is that usual
    - is it normal to be given prednisone for a flare
    - prednisone for a gout attack
    - does prednisolone work well on gout
    - given a medrol pack for my flare
    - does prednisone do anything to uric acid or crystals
    - should I ask for steroids for this attack
    - why don't doctors use prednisone for gout more
    - is prednisone good for gout
    - can steroids treat a gout attack
    - doctor prescribed prednisolone for my foot, is that usual for gout
    - are corticosteroids an option for flares
    - is prednisone just masking the gout
    - methylprednisolone for gout
    - prednisolone gout attack
    - Medrol dose pack gout
    - do steroids help gout
    - corticosteroids for flare
    - methylprednisolone for swollen toe
    - Wysolone for gout
    - oral steroids acute gout
    - dexamethasone gout
    - Is prednisone a normal thing to be given for an attack?
    - How do steroid tablets calm a gout flare?
    - Has anyone had good results from a short burst of prednisolone?
    - Why aren't steroids offered more when they work so well?
    - Could I use methylprednisolone if colchicine isn't an option?
    - Are steroids a last resort or a first line treatment for gout?
    - Should I ask my doctor for prednisone next time?
    - Is it okay to take steroid tablets for uric acid pain?
    - Just wondering what prednisone actually does for gout
    - How effective is a steroid pack against a bad attack?
    - Will prednisolone get the swelling out of my foot?
    - Are these the same steroids bodybuilders use?
    - What should I tell the doctor before taking steroids for a flare?
    - Do rheumatologists recommend cortisone tablets for gout?
    - Is deflazacort used in gout?
    - Anyone else find prednisone works like magic?
    - Why would a GP choose steroids for my toe?
    - Can steroids stop an attack that has been dragging on?
    - Urgent care prescribed prednisone for my ankle. Is that right for gout?
    - I'd never heard of prednisolone until today. Is it commonly used for attacks?
    - I'm 56 and naproxen didn't do much. Would a steroid course help?
    - My husband was given a Medrol pack. What does it do for gout?
    - Doctor has written Omnacortil for five days. Is steroid necessary for gout?
    - Took prednisone and was walking by evening. Why wasn't I given it years ago?
    - Gout in both knees this time. Are oral steroids an option?
    - I have prednisolone for my chest. Does it treat gout too?
    - A bit wary of the word steroid. Is it a proper gout treatment?
    - dexamethasone for gout attack
    - is prednisolone good for gouty arthritis
    - corticosteroids in acute gout
    - why prednisone helps gout
    - does prednisone stop gout pain
    - what kind of steroid for gout
    - Why was I given Wysolone for gout?
    - Is prednisolone a good idea for my gouty knee?
    - Is methylprednisolone a treatment for gout?
    - Is dexamethasone used in gout?
    - Why steroids for gout? Is it a normal treatment?
    - Will a Medrol dose pack clear my gout?
    - Is Omnacortil prednisolone right for gout attack?
    - Do steroids help gouty arthritis?
    - Doctor gave deflazacort for gout. Are such steroids usual?
    - Does pred work well for attacks?
    - Urgent care gave me a Medrol dose pack, is that normal for gout?
    - Do steroids fix anything or only calm it?
    - Why prednisolone for a toe?
    - Prednisone was like magic. Is it a proper gout treatment or a shortcut?
    - Should I ask for steroids next time?
    - Is methylprednisolone used for attacks?
    - Dexamethasone for gout?
    - Prednisone for gout, yes or no?
    - Why do some doctors go straight to steroids?
    - Are oral steroids a first line option for flares?
    - Prednisone was like magic. Is it a normal thing to use?
    - Why do people rave about prednisone for attacks?
    - do steroids work for attacks
    - should I ask for prednisone
    - got a Medrol pack for my foot
    - why prednisolone for a sore toe
- id: steroid-side-effects
  question: What are the side effects of a short steroid course?
  answer: >-
    A short course of steroids can cause indigestion, a bigger appetite, trouble sleeping and higher
    blood sugar. Most side effects pass when the course ends. Taking the pills with breakfast is
    easier on your stomach and your sleep. Steroids can also make an infection worse, so get urgent
    care for a fever or chills with a hot joint. Tell your doctor about any effect that troubles
    you.
  lessonId: steroids-and-other-options
  keywords:
    - steroid side effects
    - prednisone side effects
    - prednisone sleep
    - appetite
    - prednisone safe
  phrasings:
    - prednisone side effects
    - cant sleep on prednisolone
    - steroids make me so hungry
    - is a week of prednisone safe
    - indigestion from steroid tablets
    - is prednisone bad for you
    - are steroids for gout harmful
    - steroid weight gain short course
    - prednisone mood swings
    - Medrol pack risks
    - Is five days of prednisone likely to cause any problems?
    - Why am I so hungry and wired on these steroids?
    - Has anyone felt jittery or irritable on prednisone for gout?
    - Do the side effects go once the steroid course is over?
    - Can prednisolone give you indigestion?
    - What should I expect to feel like on a week of steroids?
    - Are there harmful effects of taking Wysolone for a few days?
    - Do steroids make you more prone to infections?
    - Is a flushed face normal on prednisone?
    - Just wondering how bad short bursts of steroids are for you
    - Will one course of prednisone thin my bones or puff up my face?
    - Toe is much better but I've been awake till 4 am. Is that the prednisone?
    - I'm 61 and have never had steroids. What are the downsides?
    - My husband is snappy and eating everything since starting prednisolone. Normal?
    - Day three of the dose pack and I have heartburn and sweats. Side effect?
    - Doctor offered steroids for my knee. I'm worried about adverse effects.
    - side effects of 5 day prednisone
    - hungry and jittery on gout steroids
    - prednisone effects on mood and sleep
    - can't sleep on prednisone
    - Can't sleep and always hungry on the prednisolone for gout
    - Is a 5 day steroid course for gout harmful?
    - Face is flushed and I'm restless from the gout steroid
    - Will the steroid tablets for gout make me gain weight or lose sleep?
    - Is mood swing from the prednisone for gout a side effect?
    - Wired and starving on pred
    - Is a five day burst harmful?
    - Awake all night since starting prednisone
    - Heartburn from the steroid tablets
    - What can a week of prednisolone do to you?
    - Eating everything in sight on the dose pack
    - Jittery and can't sleep, day 3 of steroids. Will it pass?
    - What are the downsides of a few days of pred?
    - Mood swings and insomnia on my gout steroids
    - Is short term prednisone safe?
    - Prednisone fixed my toe but I can't sleep and I'm ravenous
    - prednisone is keeping me awake
    - starving on these steroids, normal?
    - downsides of five days of prednisone
- id: steroid-schedule
  question: How much prednisone do I take, and do I need to taper?
  answer: >-
    I can’t give a dose, so follow the schedule you were given. For a flare, steroid pills usually
    come as a short course of several days, best taken with breakfast. Talk to your doctor before
    stopping early, and get help right away for a rash or allergy signs. People who have taken
    steroids for more than a few weeks usually need to come off them gradually.
  lessonId: steroids-and-other-options
  keywords:
    - prednisone dose
    - taper
    - steroid course length
    - stop prednisone early
    - steroid with food
  phrasings:
    - prednisone dose for gout
    - how many days of steroids for an attack
    - can i stop prednisone early if the pain is gone
    - do i have to taper prednisolone
    - should i take steroids in the morning with food
    - how long should I take prednisone for gout
    - is 20 mg of prednisone enough for a flare
    - do I have to taper prednisolone after five days
    - is 30 mg prednisone enough for a flare
    - prednisolone taper
    - how many days of steroids
    - 40 mg prednisone 5 days
    - stop prednisone early
    - prednisone morning or night
    - weaning off steroids gout
    - Medrol pack directions
    - is 30 mg prednisolone a lot
    - Do I need to taper after just a week of prednisone?
    - How many milligrams of prednisolone is usual for an attack?
    - Can I stop the steroids as soon as the pain goes?
    - What's the longest you should stay on prednisone for a flare?
    - Should I take all the day's steroid tablets at once?
    - Is it safe to come off 20 mg abruptly?
    - How did you step down your prednisone?
    - Is three weeks on steroids too long for gout?
    - For how many days should Wysolone be taken?
    - What does a typical prednisone schedule look like?
    - Is 60 mg an unusually high amount for gout?
    - Just wondering when in the day to take prednisolone
    - How do I know when it's time to reduce the steroid?
    - Is 10 mg of prednisone enough to settle a flare?
    - Do I have to finish the whole steroid pack?
    - How slowly should I come down after a month on prednisone?
    - Am I on a safe amount of prednisone?
    - Why do some people get a taper and others a flat dose?
    - Should steroids be taken with breakfast?
    - I was given 40 mg for five days with no taper. Is that okay?
    - Been on 15 mg prednisone for six weeks now. How do I get off it?
    - Ankle felt fine by day two. Can I skip the remaining prednisolone?
    - The label says six tablets daily. Do I really take that much steroid?
    - Dad is 75 and has been on prednisone since Christmas for gout. Is that too long?
    - I have 5 mg tablets for flares and lost the instructions. How many and for how long?
    - Picked up the steroids at 6 pm. Start tonight or in the morning?
    - Doc said 30, 20, 10 over nine days. Is that a normal step down?
    - I'm down to 10 mg. When can I stop altogether?
    - My last course was three days and this one is twelve. What's the proper length?
    - prednisone dosage for gout
    - gout steroid taper
    - how many days of prednisolone
    - 40 mg prednisone enough for gout
    - prednisone 20 mg how long gout
    - Should I reduce the prednisone slowly or stop on day 5?
    - What dose of prednisolone is used in gout?
    - Given prednisone 40 mg for 5 days. Is tapering needed?
    - Pain is gone on day 2, can I stop the prednisone early?
    - How many mg of steroid for a gout flare and for how long?
    - 40mg for five days then nothing, no taper needed?
    - Pain's gone on day two, can I skip the rest of the pred?
    - Is 20 of prednisone enough?
    - Been on steroids six weeks, how do I come off?
    - What's a typical pred taper for a flare?
    - Do I take all six prednisolone at once in the morning?
    - Can I stop prednisone abruptly after four days?
    - How many days of steroids do you usually get?
    - Do you need to wean off a short prednisone course?
    - Prednisone 50 for three days, does that sound right?
    - How should a steroid course be stepped down?
    - do I need to taper the prednisone
    - toe's better, can I stop the steroids early
    - steroids morning or night
- id: steroid-injection
  question: Can I get a steroid shot for a flare?
  answer: >-
    Yes. A steroid can be given as a shot into the joint or into a muscle, as well as in pills. A
    shot into the joint can work well when only one joint is inflamed. Tell your doctor first if you
    have diabetes, since steroids can raise blood sugar. They can also make an infection worse, so a
    fever or chills with a hot joint needs urgent care first.
  lessonId: steroids-and-other-options
  keywords:
    - steroid shot
    - cortisone
    - injection
    - inject the joint
  phrasings:
    - cortisone shot for gout
    - injection into the joint for an attack
    - is there a jab that stops a flare
    - steroid injection vs pills
    - can they inject my knee for gout
    - does a steroid injection into the toe work
    - can they inject my knee during a flare
    - is a jab quicker than tablets for an attack
    - steroid injection big toe
    - Kenalog shot flare
    - knee injection for gout attack
    - intramuscular steroid gout
    - Depo-Medrone jab
    - Can they inject the joint to stop an attack?
    - Has anyone had a cortisone jab for gout, and did it work?
    - Is a steroid shot better than the tablets?
    - Does an injection into a gouty toe hurt much?
    - Can I ask urgent care for a shot to end this flare?
    - Is there any injection for immediate relief of gout swelling?
    - Does the steroid go in the joint or in the backside?
    - Just wondering whether a cortisone injection is safe during an attack
    - When do doctors offer an intra-articular steroid?
    - Would a shot work if only one joint is affected?
    - My knee is huge and the ortho suggested injecting it. Good idea?
    - I can't keep pills down easily. Could I have the steroid as a jab instead?
    - Podiatrist offered cortisone in the toe. Should I accept?
    - Husband got a shot in the hip for his last attack. What was that and can he have it again?
    - I'm 49 and need to be on my feet by Monday. Would a steroid injection do it?
    - Wrist flare for ten days now. Is a local injection an option?
    - cortisone shot in big toe
    - is there an injection for gout pain
    - kenalog for gout
    - jab in knee for gout
    - gout shot at doctor's office
    - depo medrol injection gout
    - what kind of shot for gout
    - gout in elbow cortisone
    - Is there an injection for immediate gout relief in the knee?
    - Doctor offered cortisone into the toe. Should I agree?
    - Can the clinic give me a jab to end this gout attack?
    - Is Kenalog shot good for gout?
    - Intra articular steroid for gout, does it work?
    - Is a shot in the hip muscle as good as pills for gout?
    - Ortho suggests injecting the ankle for gout. Is it good?
    - Is a cortisone jab in the toe worth it?
    - Can they inject my knee to end this?
    - Kenalog shot vs pills?
    - Urgent care offered a shot in the butt for the flare. Does that work?
    - Is there an injection that ends an attack quickly?
    - Podiatrist wants to put cortisone straight into the joint
    - Can I just go in and get a cortisone shot?
    - Can't swallow any more pills, is there a jab for the attack?
    - Would a joint injection beat tablets?
    - Would a cortisone jab in the knee end this?
    - Is a steroid shot worth asking for?
    - Can they inject the toe directly?
    - Is the shot in the butt better than pills for a flare?
    - can I get a shot for the pain
    - would a cortisone injection end the attack
    - can they inject the toe
- id: steroids-and-diabetes
  question: Can I take steroids for a flare if I have diabetes?
  answer: >-
    It may be possible, but make sure the prescriber knows about your diabetes. Even a short course
    of steroids can raise blood sugar. Ask how often to check your sugar and what to do if it
    climbs, and call if it is already running high. Your doctor may prefer an NSAID or colchicine
    instead, depending on your kidneys and your other medicines.
  lessonId: steroids-and-other-options
  keywords:
    - steroid diabetes
    - prednisone blood sugar
    - steroid glucose
    - diabetic prednisone
  phrasings:
    - prednisone and blood sugar
    - im diabetic is prednisolone ok
    - glucose went up on steroids
    - will a cortisone shot raise my sugar
    - type 2 and given prednisone for gout
    - will prednisolone put my sugars up
    - steroids for gout diabetic
    - prednisolone type 2 diabetes
    - glucose spike on steroids
    - cortisone with diabetes
    - Can a diabetic take prednisone for an attack?
    - How much will a steroid course raise my sugars?
    - Should I check my glucose more often while on prednisolone?
    - I am a sugar patient, is Wysolone safe for gout?
    - Will a few days of steroids mess up my A1c?
    - Does insulin need adjusting during a prednisone burst?
    - Has anyone with type 2 used a Medrol pack for gout?
    - Are steroids a bad idea if I'm prediabetic?
    - How long do sugars stay up after the steroids finish?
    - Just wondering if a steroid shot affects diabetes too
    - I'm on metformin and was given prednisone for my toe. Is that okay?
    - Readings jumped to 240 since starting steroids for the flare. Is that why?
    - Mum has diabetes and gout. Should she be having prednisolone?
    - Type 1 for thirty years. What precautions do I need with steroids?
    - The urgent care doctor didn't ask about my diabetes. Safe to start the prednisone?
    - prednisone raises blood sugar gout
    - diabetic given steroids for flare
    - cortisone shot with diabetes
    - Sugar went to 320 after the prednisone for my gout
    - Mother's sugar is high already. Is the gout steroid still okay for her?
    - I'm on insulin. Is the steroid for gout going to be a problem?
    - Type 2 diabetic. Can I have a cortisone course for gout?
    - My glucose readings shot up on the gout steroid
    - Type 2 and prescribed pred, will my glucose go nuts?
    - Sugar hit 280 on the Medrol
    - I'm on insulin, is a prednisone burst doable?
    - Prediabetic, should I avoid steroids for gout?
    - Diabetic with a flare, doctor wants steroids
    - Will pred spike my blood sugar? I'm on metformin
    - I'm diabetic, is a steroid okay for my flare?
    - will prednisone spike my sugar
- id: flare-returns-after-steroids
  question: What if the flare comes back after steroids?
  answer: >-
    Call your doctor if the pain returns after a course ends, instead of starting on leftover pills.
    Steroids reduce inflammation, but they don’t clear crystals, and problems are more likely with
    long or frequent courses. If you need them again and again, ask about lowering your uric acid. A
    fever or chills with a hot joint needs urgent care, because steroids can make an infection
    worse.
  lessonId: steroids-and-other-options
  keywords:
    - rebound
    - after prednisone
    - leftover steroids
    - repeated steroids
    - pain returned
  phrasings:
    - gout came back when i finished prednisone
    - rebound flare after steroid pack
    - pain returned after the last prednisolone
    - can i take leftover prednisone
    - third round of steroids this year is that bad
    - how often can I have prednisone for gout
    - can prednisone make gout worse afterward
    - steroids ended and the pain is back
    - finished the prednisone and the swelling has returned
    - as soon as I stop steroids the gout comes back
    - why won't doctors give prednisone more often
    - flare returns when I taper the prednisone
    - gout rebounded when the prednisone ran out
    - pain creeps back as I taper steroids
    - can coming off prednisolone cause a flare
    - rebound gout after prednisone
    - pain back after steroid pack
    - flare returns when tapering
    - gout came back after prednisolone
    - second course of steroids
    - prednisone wore off
    - steroid rebound attack
    - Why does my gout come roaring back as soon as the prednisone ends?
    - Is it normal for the swelling to return as I step the steroid down?
    - Should I take my leftover prednisolone now that the pain is back?
    - Has anyone had an attack restart days after a Medrol pack?
    - Did the steroids only mask the flare?
    - Every time I get below 10 mg the toe starts again
    - Pain has again started after stopping Wysolone, what to do?
    - Do I need another round of prednisone if it has relapsed?
    - How do I break the cycle of steroids, relief, then another attack?
    - Does the ache returning on a lower steroid dose mean crystals are still there?
    - Was my prednisone course too short if the gout has returned?
    - Just wondering what to do about a rebound flare
    - Can't seem to get off prednisone without flaring
    - The cortisone shot has worn off and it hurts again
    - Finished five days of prednisone on Sunday. By Tuesday the ankle was swollen again.
    - This is my third steroid pack in two months. It keeps coming back afterwards.
    - Felt brilliant on 40 mg. Now I'm on 10 and limping, why?
    - Husband's knee flared again right after his last prednisolone. What should he do?
    - I'm 58, UA 9.1. Steroids work but only while I'm taking them.
    - Took the final tablet yesterday and I can feel it creeping back. Restart the steroids?
    - The taper ended and now the other foot has gone too. Is that rebound?
    - Doctor gave steroid for one week and it was fine. After the course the pain has returned.
    - finished medrol and pain is back
    - Flare Back Two Days After Steroids
    - Finished steroids on Monday and the swelling is back today
    - Each time the prednisolone ends, gout bounces back
    - Gout relapsed two days after the Medrol ended
    - Day after my last prednisone it roared back
    - Rebound every time the taper gets to 10mg
    - Third steroid pack in two months, it keeps returning
    - Have leftover pred and the swelling's creeping back after the course
    - Felt cured on the pack, two days off it and I'm hobbling again
    - Why does it come right back when the prednisone ends?
    - The shot wore off after a week and the pain returned
    - Rebound flare after Medrol
    - Is it safe to take leftover prednisone when the pain returns after a course?
    - Pred rebound
    - Pain returned as soon as the steroids ran out
    - Finished the pred and it came straight back
    - Rebound attack after my steroid taper
    - Pain's creeping back two days after my last prednisone
    - finished the steroids and the pain is back
    - rebound attack after prednisone
    - toe flared again once the pack ended
- id: choosing-flare-medicine
  question: Which flare medicine is best?
  answer: >-
    No single one is best for everyone. NSAIDs, colchicine and steroids are all first-choice
    treatments in US, European and UK guidelines. The choice depends on your other conditions, your
    other medicines and what has worked before. It also depends on when the flare began, which
    joints hurt and what you prefer. Ask your doctor which fits your health, ideally before the next
    flare.
  lessonId: steroids-and-other-options
  keywords:
    - best flare medicine
    - colchicine or prednisone
    - colchicine versus naproxen
    - steroid or NSAID
    - most effective
  phrasings:
    - what painkiller works for gout
    - colchicine or prednisone which is better
    - naproxen vs colchicine
    - steroids or nsaids for a gout attack
    - whats the most effective drug for a flare
    - how does the doctor pick between them
    - colchicine or indomethacin
    - ibuprofen or colchicine for an attack
    - prednisone or naproxen
    - which is faster, steroids or colchicine
    - is colchicine better than an nsaid
    - what is the best medicine for a gout attack
    - best medication for gout pain
    - which medication ends a flare fastest
    - should I use colchicine or an anti-inflammatory
    - best meds for a flare
    - which tablets work best in an attack
    - what is the drug of choice for acute gout
    - colchicine or naproxen for an attack
    - which is safer for gout, nsaids or colchicine
    - prednisone versus indomethacin
    - what is the most effective drug for acute gout
    - are steroids better than colchicine
    - which works faster on a flare
    - best medicine for a gout attack
    - colchicine vs naproxen
    - prednisone or colchicine
    - NSAID versus steroid for gout
    - most effective flare drug
    - indomethacin or Colcrys
    - top gout pain medication
    - which tablet is best for gout pain
    - first choice drug acute gout
    - Which works better for an attack, steroids or anti-inflammatories?
    - Is colchicine superior to ibuprofen for a flare?
    - What medication do you all find best when gout hits?
    - How does a doctor decide between colchicine, an NSAID and prednisone?
    - Which of the three flare treatments is safest?
    - What are some decent meds for gout pain?
    - Should I ask for prednisolone or colchicine next time?
    - Just wondering which attack medicine has the edge
    - What's your go-to drug for a flare?
    - Is there a clear winner among the acute gout medicines?
    - Which is the best painkiller for uric acid pain?
    - How do Colcrys and Indocin compare?
    - Would naproxen or prednisone suit me better?
    - What is the preferred prescription for stopping an attack?
    - Which has fewer side effects, colchicine or diclofenac?
    - Are steroids stronger than colchicine for gout?
    - Trying to pick the right rescue medicine
    - Does the best flare drug depend on the person?
    - I have both colchicine and naproxen at home. Which should I use for this one?
    - First ever attack and the GP offered a choice. Anti-inflammatory or colchicine?
    - I'm 46 with no other conditions. Which flare medicine would be best?
    - My brother gets prednisone and I get indomethacin. Whose is better?
    - Seeing the doctor tomorrow about standby tablets. Which should I request?
    - Wife's gout is in her wrist. What's the most effective drug for the pain?
    - I've tried all three over the years. Does research favour any of them?
    - Two doctors, two prescriptions, etoricoxib and colchicine. Which to go with?
    - Attacks last me a week or more. Which medication ends them best?
    - best painkiller for gout
    - colchicine vs prednisone
    - indomethacin or colchicine which is better
    - steroids versus nsaids for gout
    - drug of choice acute gout
    - most effective medicine for gout attack
    - ibuprofen vs colchicine
    - Prednisone or Naproxen for This Flare?
    - strongest gout attack medicine
    - what kind of pain reliever for gout
    - What is the most suitable drug for a gout flare, NSAID or steroid?
    - Colchicine, indomethacin or prednisone, which is most effective for an attack?
    - Which is the safest pain medicine for gout?
    - Is steroid better than naproxen for gout?
    - Which is the best painkiller for gout attack?
    - Is colchicine better than ibuprofen?
    - For gout should I ask for prednisone or colchicine?
    - What painkiller is best for uric acid pain?
    - Colch, pred or naproxen, what's your go to?
    - Is indo better than colchicine?
    - Which rescue med should I ask for?
    - Steroids vs NSAIDs for an attack?
    - What works best for you once it's started, pred or colchicine?
    - How do doctors pick between the attack drugs?
    - Naproxen or colchicine, which is safer for me to use in a flare?
    - Most effective prescription for an acute attack?
    - Which flare drug has the best track record?
    - Ibuprofen does nothing for me. Is colchicine or prednisone the better ask?
    - Indo, colch or pred for next time?
    - Is naproxen or colchicine better when it hits?
    - Pred, indo or colchicine, which do you prefer?
    - which medicine is best for attacks
    - steroids or anti-inflammatories, which is better
    - how do I pick a flare treatment
    - what painkiller should I use
- id: combining-flare-medicines
  question: Can I combine flare medicines?
  answer: >-
    Only if your doctor tells you to. The British Society for Rheumatology says that flare
    treatments can be combined when one alone isn’t enough, but some pairs add risk. For example, a
    steroid taken with an NSAID raises the risk of stomach bleeding. The safe choice depends on your
    kidneys, your other conditions and your other medicines, so call before you add anything.
  lessonId: steroids-and-other-options
  keywords:
    - combine
    - colchicine and ibuprofen
    - colchicine and naproxen
    - colchicine and prednisone
    - together
  phrasings:
    - can i take colchicine and ibuprofen together
    - colchicine with naproxen
    - prednisone and colchicine at the same time
    - is it ok to mix indomethacin and colcrys
    - two medicines for one bad attack
    - can I take aleve or advil while on colchicine
    - can I take prednisone with colchicine
    - is it safe to take indomethacin with colchicine
    - already taking naproxen, can I add colchicine
    - can I take colchicine and an anti-inflammatory along with my allopurinol
    - allopurinol, colchicine and naproxen all together
    - colchicine plus ibuprofen while on allo
    - diclofenac together with colchicine and allopurinol
    - colchicine and ibuprofen together
    - can I add naproxen to colchicine
    - prednisone plus colchicine for a bad attack
    - is indomethacin ok with colcrys
    - can I take a painkiller on top of colchicine
    - is it safe to take colchicine with naproxen
    - can I use advil while on colchicine
    - can prednisone and colchicine be taken at the same time
    - mixing gout painkillers
    - colchicine with diclofenac
    - can I take two kinds of medicine for one attack
    - colchicine and naproxen together
    - ibuprofen with colchicine
    - prednisone plus colchicine
    - indomethacin and Colcrys same time
    - combination therapy gout attack
    - colchicine with etoricoxib
    - two flare drugs at once
    - Aleve with colchicine
    - Is it safe to take an anti-inflammatory on top of colchicine?
    - Can I use diclofenac while I'm on a colchicine course?
    - Do doctors ever give steroids and colchicine together for a severe attack?
    - Would mixing two attack medicines work faster than one?
    - Has anyone combined Indocin with colchicine?
    - Can Zycolchin and Zerodol be taken together?
    - Is there an interaction between colchicine and Advil?
    - Should I alternate colchicine and naproxen or take them at once?
    - Can I add a second flare medicine if one isn't enough?
    - Just wondering whether prednisolone and colchicine mix
    - Is it overkill to use an NSAID, colchicine and a steroid?
    - Which gout attack drugs can be paired?
    - Is meloxicam alright with Colcrys?
    - Do I need a gap between colchicine and my painkiller?
    - Can I take Nurofen while waiting for the colchicine to work?
    - Are colchicine and Celebrex compatible?
    - Hospital sent me home with both naproxen and colchicine. Do I take them together?
    - Two days of colchicine and still sore. Can I add ibuprofen?
    - I'm on prednisone for this flare. Could I have my colchicine too?
    - Husband took Voltaren this morning. Is colchicine okay this afternoon?
    - Gout in three joints at once. Would a combination of medicines be reasonable?
    - I'm 53 and usually use indo. Any harm adding Colcrys for a bad one?
    - Doctor prescribed colchicine with etoricoxib for five days. Is this combination safe?
    - My mate takes colchicine and Aleve at the first twinge. Can I do both?
    - Had a steroid shot yesterday. Can I still take colchicine?
    - can you take colcrys with prednisone
    - indomethacin plus colchicine
    - naproxen and colchicine same day
    - Can I take colchicine and ibuprofen at the same time?
    - Already on prednisone for the attack, may I add Colcrys?
    - Can I take Colcrys and Aleve together for this attack?
    - Doctor gave three drugs for the attack, steroid, colchicine and etoricoxib. All together?
    - Can colchicine be added to the diclofenac I'm already taking?
    - Can I take prednisone and colchicine on the same day?
    - Colchicine and ibuprofen on the same day?
    - Can I add colch to the prednisone?
    - Anyone use all three at once for a monster flare?
    - Indo plus Colcrys, safe?
    - Had colchicine this morning, can I have Aleve tonight?
    - Is doubling up on different attack meds a thing?
    - Steroid pack and Colcrys simultaneously?
    - Is it okay to mix naproxen and colchicine?
    - Naproxen plus colchicine plus pred, too much?
    - Advil along with Colcrys?
    - Can I use colchicine and naproxen together for a bad one?
    - can I take two flare medicines at once
    - ok to stack my attack meds?
- id: steroid-with-nsaid
  question: Can I take ibuprofen or naproxen with prednisone?
  answer: >-
    Not unless your doctor tells you to. A steroid such as prednisone taken with an NSAID, such as
    ibuprofen or naproxen, raises the risk of stomach bleeding. Doctors do sometimes combine flare
    treatments when one alone isn’t enough, but that decision is theirs to make. If the steroid
    isn’t controlling your pain, call and ask what you can safely add.
  lessonId: steroids-and-other-options
  keywords:
    - ibuprofen with prednisone
    - naproxen with prednisone
    - steroid with NSAID
    - painkiller with steroid
  phrasings:
    - advil while on prednisone
    - naproxen and prednisolone together
    - can i add aleve to my steroid pack
    - anti inflammatory plus steroids safe
    - painkillers with prednisone
    - prednisone and ibuprofen together
    - naproxen with prednisolone
    - Advil on a Medrol pack
    - steroid plus NSAID
    - indomethacin and prednisone
    - Can I take Aleve while I'm on steroids for gout?
    - Why shouldn't anti-inflammatories be mixed with prednisone?
    - How long after my last prednisolone can I have ibuprofen?
    - Is diclofenac okay alongside a steroid course?
    - Has anyone used naproxen and prednisone for the same attack?
    - Can Wysolone and Brufen be taken together?
    - Should I stop the NSAID once I begin the steroid?
    - Would one Motrin hurt while on methylprednisolone?
    - Is the stomach risk much higher with a steroid and an NSAID?
    - Just wondering if Celebrex is fine with prednisone
    - Day two of prednisone and still hurting. Can I add Advil?
    - I had naproxen this morning and just got prescribed steroids. Start them today?
    - Dad takes prednisolone for polymyalgia. Can he have ibuprofen for his gout?
    - The ER gave me both indomethacin and prednisone. Is that safe?
    - I'm on daily meloxicam. Does it clash with the steroid pack for my toe?
    - aleve with prednisone
    - methylprednisolone and advil same time
    - diclofenac with prednisolone
    - On a Medrol pack and still hurting. Is Motrin okay on top?
    - Is it safe to take diclofenac with prednisolone?
    - Wysolone plus Naprosyn, is the combination harmful?
    - Aleve while on a steroid pack?
    - Pred isn't enough, can I top up with Advil?
    - Indomethacin and prednisolone were both prescribed, is that right?
    - Took 40 of pred at 8am, when can I have ibuprofen?
    - Why no NSAIDs with prednisone?
    - Pred plus diclofenac?
    - Naproxen during a prednisone taper?
    - Can I add ibuprofen on top of the prednisone?
    - Advil with prednisone?
    - on steroids, can I add naproxen
- id: flare-medicine-with-kidney-disease
  question: What can I take for a flare if I have kidney disease?
  answer: >-
    Ask your doctor before taking anything, including store-bought painkillers. The European
    guideline advises against both NSAIDs and colchicine in severe kidney disease. That can make a
    steroid the better fit, either as pills or as a shot. Steroids are a first-choice flare
    treatment in their own right. The best option also depends on your other conditions, such as
    diabetes, and on your other medicines.
  lessonId: steroids-and-other-options
  keywords:
    - flare with kidney disease
    - kidney safe pain relief
    - CKD flare treatment
    - kidney friendly
  phrasings:
    - gout attack treatment with ckd
    - safest gout pain medicine for bad kidneys
    - stage 4 kidney disease and flaring
    - kidney friendly flare relief
    - one kidney what can i use for an attack
    - what pain relief is safe for gout with kidney disease
    - which gout painkiller is safest for bad kidneys
    - ckd and a flare, what can I take
    - colchicine or an nsaid with kidney damage
    - gout pain relief with CKD
    - kidney safe medicine for attack
    - flare treatment stage 4 kidney disease
    - gout attack on dialysis
    - painkiller for gout high creatinine
    - renal friendly flare drug
    - What can I use for an attack when my kidneys are bad?
    - Which gout painkiller is safest with a low eGFR?
    - Is prednisone the best choice for flares in kidney patients?
    - How do people with CKD get through an attack?
    - What's left for gout pain if my kidneys rule out anti-inflammatories?
    - Which pain tablet can a kidney patient take for gout?
    - Are steroids okay for a flare with renal failure?
    - Just wondering what relieves gout without hurting the kidneys
    - What do nephrologists give for an acute attack?
    - Is there any safe flare medicine for someone with one kidney?
    - My GFR is 28 and my foot has blown up. What can I take?
    - Mum has stage 3b CKD and is in a lot of pain with gout. What are her options?
    - Creatinine is 2.4 and toe is swollen. Which medicine is safe for the attack?
    - Husband is on dialysis three times a week. How can his flares be treated?
    - I was told to protect my kidneys. So what do I do for pain when gout strikes?
    - I'm 71 with polycystic kidneys. What should be in my flare plan?
    - gout pain relief safe for kidneys
    - painkiller for gout stage 4 ckd
    - gout attack on dialysis what to take
    - renal patient gout flare medicine
    - Which painkiller for gout is okay when creatinine is 2.3?
    - GFR 28 and gout attack today. What is safe for the pain?
    - Mother's kidneys are weak so no Brufen. What to give for her gout attack?
    - My father is 71, diabetic, with gout and creatinine 2.8. Pain is severe today. What can be given safely?
    - Renal failure patient with acute gout in knee. Is steroid the only option?
    - Dialysis thrice a week and a hot gouty toe. What pain medicine is permitted?
    - Stage 4 CKD and my foot just went, what's safe for the pain?
    - What do renal patients use for attacks?
    - GFR 28 and flaring. Which of the usual drugs can I have?
    - Nephrologist banned ibuprofen so what do I do in an attack?
    - Safest flare drug with reduced kidney function?
    - CKD stage 3, what for the pain when it strikes?
    - I have stage 3 kidneys and my foot is flaring. What's safe?
    - which pain relief is kindest to weak kidneys
    - one kidney, what can I take for attacks
- id: interleukin-1-blockers
  question: What if I can’t take NSAIDs, colchicine or steroids?
  answer: >-
    Ask to see a rheumatologist about interleukin-1 blockers. These medicines block one of the
    signals that drive inflammation. One of them, canakinumab (Ilaris), is a shot that was approved
    in the US for certain gout flares in 2023. The UK’s national guideline saves them for people who
    can’t use, or aren’t helped by, all three usual treatments. The European guideline rules them
    out during an infection.
  lessonId: steroids-and-other-options
  keywords:
    - interleukin-1
    - canakinumab
    - Ilaris
    - anakinra
    - biologic
    - IL-1
  phrasings:
    - what is canakinumab
    - ilaris for gout
    - anakinra for flares
    - il-1 blocker
    - none of the usual attack meds suit me
    - biologic for gout flares
    - anakinra for gout
    - Ilaris gout injection
    - canakinumab
    - IL-1 inhibitor flare
    - Kineret for attacks
    - biologics for gout flares
    - What's left when NSAIDs, colchicine and steroids are all ruled out?
    - Has anyone tried anakinra shots for a stubborn attack?
    - How do interleukin blockers work in gout?
    - Who qualifies for canakinumab?
    - Is there a fourth option if none of the three standard flare drugs suit?
    - Is Ilaris approved for gout and can I get it on the NHS?
    - I can't tolerate any of the usual attack medicines
    - Are there biologic injections for flares that don't respond to anything?
    - Just wondering about rilonacept for gout
    - Kidneys rule out NSAIDs and colchicine, and diabetes rules out steroids. Now what?
    - My rheumatologist mentioned an IL-1 blocker. What is that?
    - Dad has failed naproxen, colchicine and prednisone. Is there a specialist flare drug?
    - They gave me Kineret in hospital. Why that one?
    - I'm 64 and react badly to all three kinds of flare treatment. Anything else out there?
    - ilaris injection gout
    - kineret shots for flare
    - interleukin blocker for gout attacks
    - Painkillers, colchicine and steroids are all ruled out for my father. Anything left?
    - What is anakinra injection for in gout?
    - What is Ilaris? Doctor mentioned it for my flares
    - Anyone had anakinra?
    - What is Ilaris?
    - All three usual attack drugs are ruled out for me
    - Is there a biologic for flares?
    - Kidneys rule out NSAIDs and colchicine, diabetes rules out steroids. Anything left?
    - Canakinumab for gout, who gets it?
    - Rheum mentioned Kineret injections
    - I have an ulcer history, CKD and brittle diabetes. Is there some special injection for attacks?
    - What's an IL-1 inhibitor?
    - Can't take anti-inflammatories, colchicine or steroids. Anything left?
    - can't use any of the three usual flare drugs
    - is anakinra an option for attacks
- id: flare-medicine-alternatives
  question: What else can I use if one flare medicine doesn’t suit me?
  answer: >-
    You still have good options. There are three first-choice flare treatments: NSAIDs, colchicine
    and steroids. If one doesn’t suit you, your doctor can consider the other two. A steroid can
    also be given as a shot instead of pills. Tell your doctor what happened with the last medicine.
    For people who can’t use any of the three, a specialist may consider an interleukin-1 blocker.
  lessonId: steroids-and-other-options
  keywords:
    - alternative to colchicine
    - can’t take NSAIDs
    - alternative to prednisone
    - substitute
    - colchicine intolerance
  phrasings:
    - cant take nsaids what else for an attack
    - alternative to colchicine
    - i cant tolerate colchicine
    - substitute for naproxen in a flare
    - dont want prednisone any other option
    - what can I take instead of colchicine
    - I can't take anti-inflammatories, what else helps gout
    - colchicine upsets my stomach, is there something else
    - told no ibuprofen, what can I have for gout instead
    - what can I take for an attack other than indomethacin
    - alternatives to steroids for gout
    - I can't tolerate nsaids, what can I use for gout
    - substitute for colchicine
    - anti inflammatories upset me, other options for an attack
    - something other than indomethacin for flares
    - substitute for naproxen gout
    - can't take NSAIDs what else
    - other options besides prednisone
    - instead of indomethacin
    - different drug for attacks
    - non NSAID gout pain relief
    - What else can I use for flares if colchicine doesn't agree with me?
    - Are there other painkillers for gout apart from ibuprofen?
    - What do people take for an attack when anti-inflammatories are off the table?
    - Is there something other than steroids for a flare?
    - Can I switch to another attack medicine if this one doesn't suit?
    - Any other tablet for gout pain in place of diclofenac?
    - Just wondering what the options are beyond naproxen
    - What's a good replacement for Colcrys?
    - Has anyone changed flare drugs and found a better fit?
    - I don't get on with indomethacin, what could I ask for?
    - Besides Aleve, what treats a gout attack?
    - What would be plan B for my flares?
    - Is there another choice for people who can't tolerate colchicine?
    - Need a different rescue medicine
    - Naproxen has never done much for me. What other pain relief is there?
    - Prednisone makes me climb the walls. What could I take next time instead?
    - I gave up on colchicine last year. Which other drugs treat an attack?
    - GP has stopped my diclofenac for good. What can replace it for gout?
    - My wife can't stomach ibuprofen. What are the alternatives for her flares?
    - I'm 60 and Indocin gives me headaches. Anything else that works?
    - Colchicine is out of stock everywhere. What else would do for an attack?
    - Still hobbling on Arcoxia and I don't like it. What other medicines could I try?
    - can't take nsaids what for gout
    - alternative to indomethacin
    - something other than prednisone for flares
    - Colchicine Intolerant – Other Flare Drugs?
    - gout relief other than ibuprofen
    - Colchicine does not suit me. What other option for attacks?
    - Can't take anti-inflammatories. What else is there when gout strikes?
    - Indomethacin makes me dizzy. Anything else for the attack?
    - Stomach can't bear naproxen and colchicine gave diarrhea. What other choice?
    - Allergic to NSAIDs, what do I take in a gout attack instead?
    - Colchicine wrecks me, what else works for attacks?
    - NSAIDs are off limits for me, what now when it hits?
    - Hate how prednisone makes me feel, other rescue options?
    - Had a gastric bypass so no ibuprofen. What can treat my attacks?
    - Something other than indomethacin? It makes me loopy
    - Can't tolerate colch at all, is there a replacement for flares?
    - What if I can't have anti-inflammatories for attacks?
    - Naproxen upsets me, what other attack meds are there?
    - NSAIDs wreck my gut. What else is there for attacks?
    - can't take anti-inflammatories, what else is there
    - my flare pills don't agree with me
    - any alternative to prednisone for attacks
- id: stronger-painkillers
  question: Do I need a stronger painkiller, such as an opioid?
  answer: >-
    Opioids such as codeine or tramadol are not among the first-choice flare treatments. Guidelines
    name NSAIDs, colchicine and steroids, which work on the inflammation behind the pain. If one of
    those isn’t enough, call your doctor instead of starting on leftover pills. Your doctor may
    switch your treatment, combine two of them, or give a steroid shot into the joint.
  lessonId: steroids-and-other-options
  keywords:
    - opioid
    - tramadol
    - codeine
    - oxycodone
    - hydrocodone
    - stronger painkiller
  phrasings:
    - tramadol for gout
    - will codeine help a flare
    - oxycodone for gout attack
    - can i use leftover hydrocodone for my toe
    - opioids for gout pain
    - opioids for gout
    - tramadol gout pain
    - codeine for an attack
    - Percocet for gout
    - narcotic pain relief flare
    - co-codamol gout
    - morphine for severe gout
    - Why won't doctors prescribe something stronger for pain this bad?
    - Does hydrocodone even work on gout?
    - Can I get oxycodone for an attack?
    - Has anyone been given tramadol for a flare, and did it help?
    - Why treat the inflammation first instead of just killing the pain with opiates?
    - Is it reasonable to ask for a heavy duty painkiller?
    - Can Ultracet be taken for gout pain?
    - Are narcotics ever appropriate for gout?
    - Just wondering if codeine would take the edge off
    - What's the strongest pain medicine you can have for gout?
    - Will the ER give me proper pain meds?
    - Is Vicodin better than an anti-inflammatory for this?
    - Why am I treated like a drug seeker when I ask for real pain relief?
    - Would gabapentin or an opioid help when nothing else does?
    - I need something more powerful than these tablets
    - I have Norco left from dental work. Can I use it for my toe?
    - Pain is worse than when I broke my leg. Why can't I have morphine?
    - Husband is begging for something stronger. Would the GP give him codeine?
    - I'm 48 and the doctor refused opioids for my attack. Is that normal?
    - Naproxen only dulls it. Should I ask for tramadol?
    - Got Tylenol 3 from urgent care. Are opiates any use for gout?
    - Can't sleep with this knee. Do I need a prescription narcotic?
    - does hydrocodone help gout pain
    - percocet gout attack
    - co-codamol for gout
    - oxycodone for gout
    - will vicodin stop gout pain
    - Would tramadol be better for this terrible gout pain?
    - Can I use leftover Percocet for my gout?
    - Can the doctor give codeine or morphine for gout?
    - Nothing touches this pain. Should I ask for hydrocodone?
    - Is Ultracet good for gout pain?
    - Would tramadol help more than what I've got?
    - Why won't they give me real pain meds like oxy?
    - Is codeine any use for this pain?
    - Got some Percocet left from surgery, use it for the flare?
    - Do doctors ever give narcotics for gout?
    - Is hydrocodone appropriate for a flare?
    - Is oxycodone ever the answer for gout?
    - Why won't they give me real painkillers for this?
    - Would tramadol or codeine help?
    - Has anyone been given oxy for a flare?
    - I need something stronger
    - would tramadol help
    - leftover codeine for the toe?
    - will they give me oxycodone for an attack
    - is co-codamol any use for flares
- id: antibiotics-for-gout
  question: Do antibiotics treat gout?
  answer: >-
    Antibiotics don’t treat gout. It is caused by crystals and not by germs, so flares are treated
    with an anti-inflammatory painkiller (an NSAID), colchicine or a steroid. A doctor may still
    give you an antibiotic, because an infected joint or infected skin can look like gout. If so,
    ask what it is for before you change anything. Tell the prescriber if you use colchicine, since
    clarithromycin and erythromycin make it dangerous. Get urgent care for a hot, swollen joint with
    a fever or chills.
  lessonId: steroids-and-other-options
  keywords:
    - antibiotics
    - amoxicillin
    - infection
    - treat
  phrasings:
    - antibiotics for a gout attack
    - will amoxicillin clear up gout
    - does penicillin help a flare
    - is gout an infection that needs antibiotics
    - why was I given antibiotics for my swollen toe
    - keflex for gout
    - doxycycline to treat gout
    - can I use leftover antibiotics on a flare
    - best antibiotic for gout
    - Urgent care gave me cephalexin and naproxen for my foot. Do I need the antibiotic if it's gout?
    - antibiotics did nothing for my toe
    - would a z pack get rid of gout
    - does flucloxacillin work on gout
    - my flare eased on antibiotics, so was it really gout
    - do I need a course of antibiotics for high uric acid
    - is gout bacterial
    - antibiotic cream for a gouty toe
    - They weren't sure if it was cellulitis or gout and put me on antibiotics. Will those cover both?
    - can bactrim cure gout
    - should I ask for antibiotics for this attack
    - do doctors prescribe antibiotics for gout
    - augmentin for gout swelling
    - will antibiotics take down gout inflammation
    - antibiotic injection for gout
    - can a flare heal without antibiotics
    - Has anyone been given antibiotics for cellulitis when it was gout?
    - will amoxicillin help gout
    - doxycycline for gout
    - does penicillin cure gout
    - why was i given keflex for gout
    - bactrim used for gout
    - cipro to treat gout
    - is gout cured by antibiotics
    - azithromycin help gout
    - Doctor gave antibiotic for my gout. Is it an infection?
    - Can I take amoxicillin to clear up gout?
    - Why did urgent care give cephalexin if it's gout?
    - Do I need antibiotics for a red gouty toe?
    - Can penicillin cure gout?
    - Would a course of amoxicillin clear it?
    - ER gave me antibiotics and steroids both. Why antibiotics?
    - Do I need antibiotics for a flare?
    - Do antibiotics clear up gout?
    - Why was I given antibiotics for gout?
    - do antibiotics clear it
    - would amoxicillin fix this
    - they gave me antibiotics for my flare, why
- id: unlisted-medicine-as-treatment
  question: Can a medicine for another condition treat gout?
  answer: >-
    Don’t count on it. The standard flare treatments are anti-inflammatory painkillers (NSAIDs),
    colchicine and steroids, with interleukin-1 blockers for a few people. Uric acid is lowered with
    medicines such as allopurinol and febuxostat. Drugs for nerve pain, allergies or rheumatoid
    arthritis, such as gabapentin, antihistamines or Humira, are not among the standard gout
    treatments. I can’t judge every medicine, and yours may be a brand name for a standard one. Ask
    a pharmacist what it contains and what it is for, and don’t try leftover or borrowed pills.
  lessonId: steroids-and-other-options
  keywords:
    - medicine
    - treat
    - gabapentin
    - humira
    - methotrexate
  phrasings:
    - gabapentin for gout
    - does lyrica work on gout pain
    - methotrexate as a gout treatment
    - will enbrel stop gout attacks
    - can antihistamines ease a flare
    - benadryl for gout
    - muscle relaxer for a gout attack
    - hydroxychloroquine for gout
    - is amitriptyline given for gout
    - would my rheumatoid biologic cover gout too
    - I have some pregabalin left from my back trouble. Would it do anything for this flare?
    - is this drug ever prescribed for gout
    - off label medicines for gout
    - does cymbalta help with gout
    - sulfasalazine and gout relief
    - flexeril for gout pain
    - can nerve pain tablets treat gout
    - do allergy pills lower uric acid
    - My doctor gave me a drug I can't find on any gout list. Could it be meant for the gout?
    - adalimumab for gouty arthritis
    - can my asthma tablets help gout as well
    - is metoprolol a gout medicine
    - does ivermectin treat gout
    - will my other prescriptions do anything for gout
    - is omeprazole a treatment for gout
    - can an antidepressant relieve gout
    - does zyrtec calm gout inflammation
    - does gabapentin help gout
    - is methotrexate a gout drug
    - muscle relaxer for gout pain
    - can plaquenil treat gout
    - is enbrel used for gout
    - flexeril help gout
    - cymbalta for gout pain
    - is tamsulosin for gout
    - claritin for gout
    - is amitriptyline used for gout
    - sulfasalazine for gout
    - will baclofen ease gout
    - is pantoprazole a gout medicine
    - does benadryl stop gout swelling
    - is pregabalin any use for gout
    - Will gabapentin work on gout pain?
    - Is methotrexate given for gout?
    - Would a muscle relaxant help my gout?
    - Does pregabalin or Benadryl help in gout?
    - My wife's hydroxychloroquine, can I use it for my gout?
    - Is Humira useful in gout?
    - Will cetirizine help gout swelling?
    - Can Lyrica treat gouty pain?
    - Would gabapentin do anything for it?
    - I'm on Humira already, shouldn't that cover gout too?
    - Do antihistamines like Claritin stop flares?
    - Does methotrexate help gout at all?
    - Muscle relaxers for an attack?
    - Would Lyrica help gout pain?
    - Can hydroxychloroquine treat gout?
    - Does gabapentin help gout pain?
    - Would Benadryl or an antihistamine calm a flare?
    - does gabapentin work on it
    - would an antihistamine help this
