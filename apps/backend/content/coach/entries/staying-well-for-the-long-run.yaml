- id: long-term-outlook
  question: Can I live a normal life with gout?
  answer: >-
    Many people do. Found early and treated, gout is among the easiest kinds of arthritis to
    control, and the gains grow with time. In a Norwegian study of people treated to a uric acid
    goal, 81% had a flare in the first year. In the second year, only 26% did. By year five, more
    than half were in remission. It takes steady treatment, regular blood tests and a plan for
    flares.
  lessonId: staying-well-for-the-long-run
  keywords:
    - outlook
    - prognosis
    - normal life
    - future
    - get better
    - living with
  phrasings:
    - what is the prognosis for gout
    - will my gout get better
    - what's the long term outlook
    - just diagnosed and scared about the future
    - does it get easier with treatment
    - living with gout
    - will I ever be free of gout pain
    - what does the future hold with gout
    - how will gout affect my daily life
    - what is the prognosis with gout
    - can I get back to how I was before gout
    - what is living with gout like
    - gout prognosis
    - normal life with gout
    - future with gout
    - will I ever be pain free
    - quality of life gout
    - does gout ruin your life
    - long term outlook
    - Does it get easier?
    - gout in 20 years time
    - Can you still work, travel and raise a family with gout?
    - Will I always be in some degree of pain from now on?
    - Do most people with gout end up living normally?
    - Does gout take over your life or does it fade into the background?
    - Will I ever go a whole day without thinking about it?
    - Am I going to end up disabled by this?
    - What does the future hold for someone with well treated gout?
    - Can a gout patient lead a normal life?
    - Is there hope of feeling like my old self again?
    - Just wondering how you long-timers are getting on years later
    - Will I be able to enjoy things the way I used to?
    - Is daily discomfort something I simply have to accept?
    - What's life like once gout is under control?
    - Does everybody get worse with age or can you do well?
    - Can I stay active into old age with gout?
    - Is my life as I knew it over?
    - How do people fare ten years after diagnosis?
    - Will gout hold me back forever?
    - Need some reassurance that things can be okay with gout
    - What can I expect in the long run?
    - Can you have a career and a social life with this condition?
    - Do people really get back to how they were before?
    - I'm 33 with two small kids. Will I be able to keep up with them with gout?
    - Diagnosed last month and feel like everything's changed. Can I live normally?
    - My husband thinks he'll be hobbling for the rest of his days. What's the real outlook?
    - Three attacks this year and I'm scared about the future. Does life get back to normal?
    - I love hiking and golf. Will I still be doing them in ten years with gout?
    - Just started allo at 58. What are my prospects?
    - My grandad ended up in a wheelchair with it. Is that where I'm headed?
    - Gout is all I think about lately. Does that pass?
    - Son has been diagnosed at 26. Can he expect an ordinary life?
    - I've forgotten what a pain-free foot feels like. Will I get there again?
    - living with gout long term
    - will i ever be normal with gout
    - quality of life with gout
    - outlook for gout patients
    - prognosis after gout diagnosis
    - Can a gout patient lead normal life and work?
    - What is the prognosis for gout diagnosed at 35?
    - What does the future look like with gout? Can I still be active?
    - Will gout stop me from living normally? I'm just 33
    - Can I expect a normal life with gouty arthritis?
    - Once treated properly can you do everything you did before?
    - What's the prognosis if I take my pills and keep under 6?
    - Will I get my old life back on treatment?
    - Can people on allo run marathons and live normally?
    - Is the outlook good for people who stick with allo?
    - Will I ever get my old life back?
    - Any success stories? Need to hear it gets better
    - Can I still be active and play with my kids in ten years?
    - Can I still do everything I used to once it's treated?
    - Is there light at the end of the tunnel?
    - What does life look like 5 years after diagnosis?
    - Feel like my life is over at 34. Is it?
    - Do people with well managed gout live normally?
    - What's the prognosis if I do everything right?
    - Will I be in pain for the rest of my days?
    - Anyone here totally flare free for years and living their life?
    - Will I be able to hike and travel like before once it's controlled?
    - For the people who got it under control, how different is your day to day now?
    - Can I expect a decent quality of life?
    - Tell me something positive, just diagnosed and picturing decades of pain
    - Can you have a career, family and fun with gout?
    - Does life go back to normal after you get treated?
    - What's the long range forecast for someone diagnosed at 40?
    - can I live normally with it
    - will this ruin my life
    - what does the future look like with it
    - does it get better with time
    - is there any hope with this
- id: medicine-in-remission
  question: Do I still need medicine once I am in remission?
  answer: >-
    Usually, yes. In a study of 211 people who stopped after at least five years of treatment,
    average uric acid climbed from 4.9 to 8.5 mg/dL. Confirmed gout came back only in those
    averaging 7 or more, but the group’s average was well above that. If you want to cut down or
    stop, talk with your doctor first. The exception is a rash or signs of an allergy. Then stop and
    get medical help at once.
  lessonId: staying-well-for-the-long-run
  keywords:
    - remission
    - still need medicine
    - relapse
    - taper
    - after years
  phrasings:
    - no flares in five years, do I still need the pills
    - can I taper once the crystals are gone
    - drug holiday in remission
    - allopurinol in remission
    - stop meds after remission
    - maintenance after crystals cleared
    - drug free remission gout
    - still need tablets once crystal free
    - What comes after remission?
    - Do I keep taking febuxostat once I'm officially in remission?
    - What's the plan after all the crystals have been cleared?
    - Can remission last without medication?
    - Why continue treatment if my gout is in remission?
    - Is a drug holiday possible after years in remission?
    - Has anyone stayed in remission off allopurinol?
    - What strategy do people follow when the deposits are finally gone?
    - Does reaching remission mean the pills can go?
    - Just wondering if remission changes my need for daily medicine
    - Is urate lowering still necessary when there's nothing left to dissolve?
    - Should medicine be continued even in remission?
    - How is treatment handled in the maintenance stage after clearance?
    - Will I lose remission if I come off the tablets?
    - Rheumatologist says I'm in remission. Do I still need my allo?
    - Five years with no flares, no tophi and good levels. Is medication still required?
    - My scan shows no crystals left. What do I do about the tablets from here?
    - I've hit all three remission milestones. Can the Uloric stop?
    - Dad has been in remission for a decade. Why is he still on allopurinol?
    - I'm 60 and believe I'm fully cleared. What's the next step with medication?
    - still need pills in remission
    - No attack for 3 years on medicine. Is the tablet still required?
    - Rheum says I'm in remission, so why the refill?
    - Do people in remission stay on ULT?
    - Met all the remission criteria, can the tablets go?
    - Does remission mean no more tablets?
    - If I'm in remission do I still need the pill?
    - in remission, keep taking the pills?
- id: travel
  question: How do I travel with gout?
  answer: >-
    Pack your daily medicine in your carry-on bag, in its labeled package, with extra for delays.
    Bring your flare medicine and the directions for it too. Trips can bring several possible
    triggers at once, such as big meals, more alcohol and too little water. So drink water through
    the day, unless you have a fluid limit. The Evenstep care plan works without a signal, so you
    can open it anywhere.
  lessonId: staying-well-for-the-long-run
  keywords:
    - travel
    - vacation
    - holiday
    - flying
    - trip
    - abroad
    - cruise
  phrasings:
    - going on vacation, how do I avoid an attack
    - flying with gout
    - what gout meds to pack for a trip
    - cruise or holiday tips for gout
    - what if I flare abroad
    - long haul flight and gout
    - can flying trigger an attack
    - going abroad soon and scared of a flare
    - I seem to get an attack whenever I fly
    - gout flares whenever I fly
    - going on holiday, how do I avoid an attack
    - can a long flight trigger gout
    - what to pack for gout on a trip
    - gout attack while abroad
    - tips for travelling with gout
    - can I fly during a gout attack
    - worried about a flare on vacation
    - why do I get gout on trips
    - gout on vacation
    - travel tips gout
    - long haul flight attack
    - packing gout medicine for a trip
    - cruise with gout
    - allopurinol in hand luggage
    - Can air travel set off gout?
    - How do I avoid an attack while I'm on holiday?
    - What should I take with me when going abroad with gout?
    - Why do I always seem to flare when I travel?
    - Is it okay to get on a plane with gout?
    - Has anyone had an attack after a long flight?
    - Can I carry colchicine through airport security and customs?
    - How do I manage my tablets across time zones?
    - What precautions should a gout patient take on a long journey?
    - Just wondering how to prepare for a road trip with gout
    - What if gout strikes while I'm overseas?
    - Does sitting on a plane for hours trigger flares?
    - Any advice for business travellers with gout?
    - Should I bring flare medicine on vacation just in case?
    - Worried about my gout spoiling our trip
    - Off to Thailand for three weeks. How do I keep gout from ruining it?
    - I fly for work every week. Could that be causing my attacks?
    - We have an all-inclusive booked in May. Any gout tips for the trip?
    - Going on pilgrimage with my father who has gout. What should we pack?
    - Last two holidays ended with a swollen toe. How do I travel smarter?
    - I'm 67 and flying to Australia. Anything I should do about my gout?
    - Trekking somewhere remote next month. How do I plan for gout?
    - Taking an overnight train and then a flight. Where should my pills go?
    - gout on a cruise tips
    - packing gout pills for vacation
    - gout and road trips
    - Flying to Dubai next week. Any precautions for gout?
    - Going on pilgrimage for 20 days. How to carry and manage gout medicines?
    - My gout always comes after long flights and holidays. How to plan trips?
    - Flying with allo and colchicine, any tips?
    - Going abroad for a month, how do I handle my gout meds?
    - Hand luggage or checked bag for the tablets?
    - Three weeks in Thailand, should I pack extra colchicine and allo?
    - Taking my gout meds through airport security?
    - Flying to Japan next month, how do I avoid ruining the trip?
    - Going on a cruise, what should I pack?
    - Ski trip next week. How do I manage gout away from home?
    - Does anybody get attacks after long haul flights, and how do you prepare?
    - Two weeks backpacking, how do I plan for gout?
    - Why do I always flare on vacation and how do I stop it?
    - Holiday flare prevention while abroad
    - Camping far from any pharmacy, what should I take along?
    - Tips for business trips?
    - Honeymoon in Mexico and terrified of an attack there
    - Road trip coming up, any gout precautions?
    - Do I put my gout pills in hand luggage?
    - Got off a 14 hour flight with a fat ankle. How do you frequent flyers manage gout?
    - Going overseas for a month. What gout supplies do I need?
    - can I fly with it
    - scared it will hit on holiday
    - can I go on a cruise with this
    - what should I pack for a trip
    - tablets in hand luggage or suitcase
    - long flight next week, any tips
- id: flare-after-quiet-spell
  question: Why did gout come back after years without a flare?
  answer: >-
    Something may have changed, so book a visit and a uric acid test. Think about whether you have
    missed doses, started a water pill or been ill. Your doctor may also want to check your kidneys.
    For now, check the warning signs in the care plan and follow your flare plan. One flare after a
    long quiet spell is a reason for a review. It doesn’t mean that you are back at the start.
  lessonId: staying-well-for-the-long-run
  keywords:
    - came back
    - returned
    - relapse
    - after years
    - setback
  phrasings:
    - first attack in three years
    - gout returned out of nowhere after being controlled
    - relapse after remission
    - was doing so well and now it's back
    - am I back to square one
    - no gout for five years and now an attack
    - first attack in six years, why now
    - thought my gout had gone but it has returned
    - gout back after years
    - first attack in five years
    - sudden flare after long remission
    - relapse after being gout free
    - attack out of the blue after years on allo
    - Back to square one?
    - Why would gout return after such a long time with nothing?
    - Does one attack undo years of keeping my uric acid down?
    - Has anyone flared after a decade without any trouble?
    - What could have changed to bring it back after so long?
    - Have I lost all my progress because of this one flare?
    - Gout has come again after many years, what is the reason?
    - Is it normal to get a surprise attack after being clear for ages?
    - Do I have to start over now that remission has been broken?
    - I thought I'd seen the last of gout and here it is again
    - Should I get rechecked after my first flare in years?
    - Just wondering why it's reappeared when I've done nothing different
    - Does a flare after a long quiet stretch mean the crystals have rebuilt?
    - Can gout wake up after lying dormant for years?
    - Seven years without a twinge on 300 mg. Why an attack now?
    - Last had gout in 2016. Woke up today with the toe again, what happened?
    - Dad was fine for twelve years and suddenly flared. What should we look into?
    - I'm 69 and had forgotten I had gout. Why has it come back?
    - Three good years and now my ankle's gone. Has all that treatment been wasted?
    - My flare free streak was over 1000 days. Gutted, does this reset everything?
    - Been well controlled since my forties. What would cause a flare after all this time?
    - gout returned after ten years
    - first attack in five years why now
    - can gout come back after 5 years
    - After 9 years free, gout has suddenly returned. Why now?
    - Last attack was in 2012 and today again. Why after such a long gap?
    - Gout has come back after 6 peaceful years. What changed?
    - Eight quiet years on allo and suddenly an attack
    - Controlled for a decade, then out of nowhere last night. What changed?
    - First one in six years, same dose all along
    - Thought I was done with this, three years silent and then bang
    - Had my first attack in ages after missing a few refills, why now?
    - Five years clear and it's suddenly back. Why now?
    - Six years of peace and now two bad days. Why is it back?
    - Decade with nothing and then wham. What changed?
    - Thought I was done with this, seven years without and it's returned
    - First one since 2016. Why would it wake up again?
    - Had a three year streak and it just ended. Am I back to square one?
    - Nothing for four years on the same dose and now this. Why?
    - It's back after a long break and I'm gutted. What should I check?
    - Eight quiet years ended last night. What could have changed?
    - it's back after five years, why
    - thought it was gone and now it's returned
    - why would it reappear after so long
    - first attack in a decade, what changed
- id: staying-well
  question: How do I keep gout from coming back?
  answer: >-
    Keep your uric acid at the goal that you agreed on with your doctor. For most people on
    treatment, that means a daily medicine for life, plus a blood test each year. If you get a rash
    or signs of an allergy, stop the medicine and get medical help at once. It also helps to go easy
    on alcohol and very big meals, and to avoid getting dehydrated. Keep your flare medicine in
    date, just in case.
  lessonId: staying-well-for-the-long-run
  keywords:
    - prevent
    - prevention
    - stay flare-free
    - keep under control
    - future flares
  phrasings:
    - how do I stop it returning now that I am well
    - best way to stay gout free
    - how do I keep it under control
    - keep gout from coming back
    - maintain remission
    - staying gout free
    - avoid relapse long term
    - gout maintenance routine
    - Now that it's under control, how do I keep it that way?
    - What do I need to keep doing so the gout never returns?
    - How do long-term gout free people stay that way?
    - What habits help hold on to remission?
    - What ongoing care do I need once things are stable?
    - How to make sure uric acid problem does not recur?
    - Just wondering how to avoid slipping back after a good year
    - What's the secret to remaining attack free for good?
    - How do I protect the progress I've made?
    - Is there a yearly routine for keeping gout away?
    - Two years without a flare and at goal. How do I stay here?
    - I've been discharged back to my GP. What should I do to stay well?
    - Husband is finally doing great. How do we stop it creeping back?
    - I'm 57 and never want to go through that again. What keeps it gone?
    - Levels are steady and the tophus has gone. What's the upkeep from now on?
    - stop gout from returning
    - keeping gout under control for good
    - prevent gout recurrence
    - Uric acid is now controlled. How to maintain so gout never returns?
    - What to do to stay free from gout now that it is under control?
    - My gout is controlled. What follow up keeps it that way?
    - Finally stable. What's the maintenance routine to stay this way?
    - Things are finally calm. How do I keep it like this for good?
    - What do I need to keep doing now that I've hit target?
    - How do long timers stay attack free?
    - Finally pain free. How do I keep it this way?
    - 18 months clear on meds. What should I keep doing so it stays away?
    - how do I stop it coming back
    - it's under control, how do I keep it so
    - how do I keep it away for good
    - level's good, how do I stay that way
