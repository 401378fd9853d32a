- id: what-is-colchicine
  question: What is colchicine for?
  answer: >-
    Colchicine calms the inflammation that crystals cause in a joint. Also sold as Colcrys and
    Mitigare, it works partly by acting on white blood cells. It has two uses in gout. A short
    course treats a flare, and regular use helps prevent flares during the first months of uric acid
    treatment. It is not a general painkiller, and it doesn’t replace medicine that lowers uric
    acid. It is generally safe when taken as directed, but the gap between a helpful amount and a
    poisonous one is small, so never take extra.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine
    - Colcrys
    - Mitigare
    - colchicine purpose
  phrasings:
    - can colchicine be used to prevent attacks
    - what does colchicine do
    - how does colchicine work
    - what is colcrys
    - is colchicine a painkiller
    - tell me about colchicine
    - why was i prescribed mitigare
    - does colchicine help gout
    - what is colchicine used for
    - what kind of drug is colchicine, a steroid or an nsaid
    - doctor gave me colchicine, should I take it
    - is colchicine effective for an attack
    - is colchicine an anti-inflammatory
    - is colcrys the same as colchicine
    - is colchicine a steroid
    - can I use colchicine for gout
    - pharmacy gave me colchicine, what's it meant to do
    - how does colchicine stop gout
    - colchicine for gout
    - what to expect when taking colchicine
    - colchicine uses
    - does colchicine reduce swelling
    - should I ask my doctor for colchicine
    - should I take colchicine
    - is colchicine a painkiller or an anti inflammatory
    - doctor gave me colcrys, what does it do
    - does colchicine really help
    - experiences with colchicine
    - why is colchicine prescribed
    - what kind of drug is colchicine
    - what is colcrys used for
    - is colchicine effective for gout pain
    - is colchicine a steroid or an nsaid
    - how does colchicine stop an attack
    - does colchicine only work for gout
    - which brands of colchicine are there
    - is colchicine only for flares or for everyday use too
    - is colchicine an antibiotic
    - Mitigare what is it for
    - colchicine mechanism of action
    - Zycolchin tablet use
    - Goutnil purpose
    - Is colchicine any good?
    - colchicine reviews
    - is colchicine an NSAID or steroid
    - autumn crocus gout drug
    - colchicine treatment or prevention
    - Colgout information
    - What exactly is colchicine supposed to do for my gout?
    - Is colchicine only for pain or does it tackle the inflammation?
    - Can colchicine be used to keep attacks away as well as treat them?
    - Does colchicine work by calming the white cells that go after the crystals?
    - Has anyone had first-hand experience with Colcrys, and did it work?
    - I've heard of colchicine but know nothing about it
    - Would colchicine help other kinds of pain or is it specific to gout?
    - Why do doctors prescribe colchicine?
    - What sort of medicine is colchicine?
    - Just wondering what the little colchicine pills are actually for
    - How effective is colchicine against a flare?
    - Does it suppress the immune response in the joint, and is that a good thing?
    - For what purpose is colchicine tablet given?
    - Could someone explain colchicine in plain English?
    - Where does colchicine fit into gout treatment?
    - Is Colcrys the same thing as colchicine?
    - Will colchicine fend off an attack that's brewing?
    - Is colchicine worth asking my doctor about?
    - Does colchicine bring the swelling down?
    - What's the benefit of colchicine for someone with gout?
    - Is it true colchicine is an ancient remedy made from a plant?
    - How is colchicine different from a regular pain pill?
    - Can I use colchicine as a preventive?
    - What's the story with colchicine, people seem to love or hate it
    - Does colchicine block neutrophils?
    - Is colchicine a good drug for acute gout?
    - Give me the basics on colchicine
    - What does Gloperba treat?
    - Would colchicine do anything for a headache or backache?
    - Why does colchicine help gout if it isn't an analgesic?
    - Is colchicine meant for attacks or for everyday use?
    - I'd like to understand what colchicine does inside the joint
    - Does colchicine stop the flare process or just hide it?
    - What are the two ways colchicine is used?
    - Anyone able to fill me in on this colchicine stuff?
    - Is colchicine still a recommended gout medicine?
    - Should I give colchicine a try?
    - Urgent care handed me colchicine with no explanation. What is it?
    - I've always used naproxen and a friend mentioned colchicine. What does it do?
    - My husband came home with Colcrys. What's it for?
    - I'm 57 and new to gout. Can you explain how colchicine helps?
    - Doctor has given Zycolchin 0.5 for toe pain. What is the use of this tablet?
    - My uncle says colchicine is a miracle. How well does it work?
    - Got a prescription but haven't read up on it. What should I know about colchicine?
    - UA 8.5 and an ankle that keeps grumbling. Would colchicine be useful?
    - I understand what Indocin is for. What's colchicine's job?
    - Pharmacist said it isn't a painkiller as such. So what is colchicine?
    - Mum's been started on something called colchicine. Is that a gout drug?
    - I'm a biology teacher and curious. How does colchicine act on the inflammation?
    - Third attack and the GP wants to try colchicine. Is it effective?
    - Found colchicine on my discharge list. Why would I need it?
    - I'm wary of new drugs. What is colchicine and is it generally okay?
    - Knee is sore, maybe gout, maybe not. Does colchicine only work on gout inflammation?
    - Everyone in my support group talks about Colcrys. What's so special about it?
    - Had gout ten years and never been offered it. What's colchicine all about?
    - what is mitigare
    - is colchicine an nsaid
    - is colcrys a steroid
    - what class of drug is colchicine
    - does colchicine stop gout pain
    - colchicine brand names
    - is colchicine a narcotic painkiller
    - gout drug made from crocus
    - what does colcrys treat
    - generic for colcrys is what
    - goutnil colchicine tablet uses
    - uses of colchicine tablets
    - Is Colcrys a painkiller or a steroid?
    - Tell me about the drug colchicine, I just got it from the pharmacy
    - colchicine 0.6 mg what is it for
    - How does colchicine help in gout?
    - Is Mitigare the same medicine as Colcrys?
    - Anything important to know prior to using colchicine the first time?
    - What does Goutnil tablet do? It has colchicine
    - What is Colcrys prescribed for?
    - What sort of drug is colchicine and why would a gout patient get it?
    - Uses of colchicine?
    - Is colchicine only for gout attacks or for prevention too?
    - How does colch stop an attack?
    - What's Colcrys?
    - Handed Mitigare with no explanation
    - Is colchicine used both for prevention and attacks?
    - Is that crocus drug any good?
    - What is the point of colchicine if it isn't a pain reliever?
    - Does colch work on the white cells or on the crystals?
    - Never heard of colchicine until today. What am I taking?
    - Wait, some people take colch daily? I thought it was for attacks
    - Does colchicine actually help?
    - What is colchicine actually doing?
    - Is Colgout the same as colchicine and what's it for?
    - What does colchicine actually do in an attack?
- id: colchicine-timing
  question: When should I start colchicine for a flare?
  answer: >-
    Start it at the first signs, if that is the plan you agreed on with your doctor. The European
    guideline advises starting within 12 hours of a flare beginning. If you are later than that, ask
    your doctor which treatment is best, and don’t take extra to catch up. Follow your own
    prescription exactly, since directions and pill strengths vary between countries. If you already
    take it daily to prevent flares, ask your doctor what to do before you add any.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - when to take colchicine
    - too late colchicine
    - first sign
    - start colchicine early
  phrasings:
    - is it too late to take colchicine on day 3
    - should i take colchicine at the first twinge
    - when to take colchicine in an attack
    - does colchicine still work after 24 hours
    - how early do i need to start colcrys
    - take colchicine at the first tingle of an attack
    - can I take colchicine during a flare
    - does colchicine work once an attack has started
    - do I take colchicine as soon as I feel it coming
    - flare started two days ago, is colchicine still worth taking
    - attack began three days ago, is it too late for colchicine to help
    - can I use colchicine only when needed
    - is it too late for colchicine on day three
    - take colchicine at the first twinge or wait
    - does colchicine work once the attack is established
    - how early must colcrys be taken
    - can I use colchicine only when I feel gout coming
    - best moment to take colchicine
    - when should I take colchicine
    - should I start colchicine as soon as it hurts
    - will colchicine help a week into an attack
    - is it worth taking colcrys for a slight twinge
    - when to start colchicine
    - colchicine at first twinge
    - too late for colchicine
    - colchicine within 12 hours
    - colchicine on day 3 of attack
    - best moment to take Colcrys
    - Colchicine now or wait?
    - early colchicine to abort flare
    - colchicine window
    - take colchicine at onset
    - how soon to begin colchicine
    - Should I take colchicine the moment I feel a tingle or wait to be sure?
    - Is there any point starting colchicine several days into an attack?
    - At what stage of a flare do you reach for the colchicine?
    - Do little niggles warrant taking colchicine?
    - How early does colchicine need to be taken to be effective?
    - Have I missed the boat if the attack began two days ago?
    - Does colchicine only work if you catch it right at the start?
    - Just wondering which symptoms should prompt me to begin the colchicine
    - Should I get up in the night to take colchicine if my toe starts?
    - When exactly is colchicine to be taken, before or after swelling comes?
    - Do you all pop a colchicine when a joint feels tender?
    - Is it better to hold off until it's a full attack before using Colcrys?
    - Can't decide if this ache is enough to start my colchicine
    - Does a delay of 24 hours make colchicine useless?
    - Why is colchicine supposed to be started so quickly?
    - When's the right time to use my standby colchicine?
    - Is stiffness and warmth the cue to take colchicine?
    - Will colchicine still help once the flare has peaked?
    - How many hours do I have to get the first colchicine in?
    - Should I take it at the warning signs or only once it hurts?
    - At which point should my husband begin his colchicine?
    - Is it worth beginning colchicine a week in?
    - Does starting colchicine sooner shorten the attack?
    - Got that familiar feeling in my toe this evening. Time for colchicine?
    - Attack began Friday and I only got the tablets Tuesday. Too late to start colchicine?
    - GP gave me colchicine to keep at home. When do I actually use it?
    - I'm on allo and get odd twinges in the heel. Should those trigger a colchicine?
    - Woke with slight tenderness, no redness yet. Do I take the Colcrys or see how it goes?
    - Last time I waited and regretted it. How soon should colchicine go in?
    - I'm at work and the pills are at home. Will starting colchicine tonight be soon enough?
    - Pain started yesterday morning. Can I begin Zycolchin now?
    - I'm 60 and get a prickle before each attack. Is that when to take colchicine?
    - Ankle has been bad for five days. Would colchicine do anything this late?
    - The label says at the first sign of a flare. What counts as the time to start?
    - Wrist feels a bit off after a heavy weekend. Take colchicine yet or not?
    - too late to take colchicine day 3
    - colchicine at first sign of gout
    - how early to begin colcrys
    - best time to start colchicine attack
    - Attack started three days back. Too late for colchicine?
    - At what stage of the pain should I take the Colcrys?
    - Should colchicine be taken at first sign or after swelling comes?
    - Does colchicine only work if taken early?
    - Will colchicine still help on day four?
    - Day four of the attack, is colch pointless now?
    - Do you take it at the first tingle or wait to be sure?
    - How early do you have to catch it for colchicine to work?
    - Slight twinge tonight, reach for the Colcrys?
    - Is there a window for colchicine?
    - Couldn't get to the pharmacy until 48 hours in. Have I missed the boat with colchicine?
    - At what stage do you pull the trigger on colch?
    - Woke at 3am with that feeling. Colchicine now or see how it is at breakfast?
    - Does Colcrys work on an attack that's a week old?
    - How soon into an attack does colch need to go in?
    - Is 24 hours after onset too late for Colcrys?
    - Is sooner better with colchicine?
    - Day three of the attack, too late for colchicine?
    - Should I take colchicine at the first tingle?
- id: colchicine-amount
  question: How much colchicine should I take?
  answer: >-
    Take only what your own prescription says. I can’t give a dose, because directions and pill
    strengths vary, and kidney or liver problems and other medicines change what is safe. The
    directions for treating a flare and for preventing flares also differ. If your label is unclear,
    ask a pharmacist before you take it. Never take extra. If you may have taken too much, call your
    local emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine dose
    - how many colchicine
    - maximum colchicine
    - colchicine directions
  phrasings:
    - colchicine dose for gout attack
    - how many colchicine tablets in a day
    - max dose of colchicine
    - colcrys dosage
    - how do i take colchicine
    - how often can i take colchicine
    - how should I take colchicine 0.6 mg
    - colchicine 500 mcg how many
    - do I take colchicine with or after food
    - colchicine instructions
    - how far apart should colchicine doses be
    - what is the right way to take colchicine
    - how much colchicine for a flare
    - can I take 3 colchicine in one day
    - what is the recommended dose of colchicine
    - is it safe to take 4 colchicine a day
    - how often can I repeat colchicine in a day
    - what is the most colchicine I can take
    - confused about how many colchicine to take
    - do I take two colchicine and then one more
    - doctor prescribed colchicine for gout, how do I take it
    - colchicine dosage for an attack
    - how many colchicine tablets in 24 hours
    - how am I meant to take colchicine
    - what is the most colcrys I can have in a day
    - colchicine once or twice daily
    - directions for colchicine in a flare
    - is three colchicine a day ok
    - correct colchicine regimen
    - how do I take colchicine for a flare
    - how many colchicine can I take
    - what dose of colchicine for gout
    - how often can colchicine be taken
    - label on my colchicine just says as directed
    - maximum colchicine per attack
    - is 0.6 colchicine twice a day right
    - colchicine dose
    - colchicine dosage for gout attack
    - how many Colcrys tablets
    - 0.5 or 0.6 mg colchicine
    - max colchicine per day
    - hours between colchicine doses
    - colchicine loading dose
    - preventive colchicine dosage
    - 500 mcg colchicine how often
    - colchicine two then one an hour later
    - colchicine directions
    - What's the correct number of colchicine pills for a flare?
    - How far apart should I space my two daily colchicine?
    - Is one colchicine every other day enough as a preventive?
    - What dose of colchicine do most of you use?
    - How many times a day should Zycolchin be taken?
    - Is three tablets a day a normal colchicine prescription?
    - What is the safe limit of colchicine in 24 hours?
    - Do people still take colchicine every two hours like in the old days?
    - Just wondering what the standard Colcrys regimen is
    - Would half a colchicine tablet do anything?
    - How much colchicine for prophylaxis compared with an attack?
    - Does the colchicine dose depend on body weight?
    - What's the lowest amount of colchicine that works?
    - Why are the UK and US colchicine instructions so different?
    - Should I start with two colchicine or just the one?
    - Can you tell me how to take colchicine, how many and how often?
    - Is 1.2 mg at once the right amount?
    - What is considered low dose colchicine?
    - How many milligrams of Mitigare per day?
    - Can both colchicine tablets be taken together rather than morning and night?
    - Would a couple of colchicine a week give me some protection?
    - What's the total number of colchicine tablets allowed per course?
    - Not sure I understand the dosing on my colchicine box
    - Kindly advise the dosage of colchicine for acute gout
    - What interval should I leave between colchicine pills?
    - The label only says use as directed. How much colchicine do I take?
    - I'm 70 and weigh 60 kg. What colchicine dose suits me?
    - One doctor said twice a day and another four times. Which colchicine dose is right?
    - Bought colchicine in Spain and they're 1 mg. How many should I have?
    - Toe has just started and I have a strip of 0.5s. What's the dose?
    - Husband lost the instruction sheet. How many Colcrys is he meant to take?
    - Starting allo soon with colchicine as cover. What daily amount is typical?
    - I was prescribed 0.6 mg three times daily. Does that seem high?
    - Took my first colchicine at noon. When is the second due?
    - Haven't had an attack for years and forgot the routine. How many colchicine on day one?
    - My friend takes one a day and I'm on two. What's the usual dose?
    - Knee flare, UA 9. Please suggest colchicine dose and frequency.
    - colchicine dosage for flare
    - colcrys 0.6 mg directions
    - how many colchicine in a day
    - maximum dose colchicine
    - colchicine 500 mcg how often
    - how to take colchicine
    - colchicine two tablets then one
    - How many colchicine 0.5 tablets in one day?
    - The label on my Colcrys is confusing, what is the right dosage for an attack?
    - How often can I take a colchicine pill?
    - What is the colchicine dose for acute gout?
    - Is colchicine three times daily correct for me?
    - Safe daily limit of Colcrys?
    - How do I take colchicine, how many pills and how often?
    - Colchicine 500 micrograms, how many should I have?
    - ER gave me Colcrys with no instructions. How much do I take?
    - Colchicine dosage for adults?
    - Is 1.2 mg of colchicine at once the right amount?
    - Two then one an hour later, is that the right colchicine routine?
    - Label just says as directed. How many colch?
    - 0.5 three times a day sounds like a lot
    - What's the daily limit on Colcrys?
    - Once or twice a day for preventive colchicine?
    - What's the loading dose?
    - My UK box says 500 micrograms two to four times a day but Americans say three pills total. Which?
    - How many colchicine do you take when it hits?
    - Is 1.8mg in a day the normal colch protocol?
    - Lost the instructions for my Colcrys
    - Colchicine dosage for a big guy?
    - How many 0.6s can I have in a day?
    - What's the right way to dose colch for an attack?
    - One colchicine or two to begin?
- id: extra-colchicine
  question: Can I take more colchicine if it still hurts?
  answer: >-
    No. Don’t take more than prescribed, and ask before repeating a course. Low doses work about as
    well as high ones with fewer side effects, and extra pills spread over a few days have been
    fatal. It may be a day or two before you feel better, so call your doctor if you need more help.
    If you already took extra, call your local emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - extra colchicine
    - more colchicine
    - repeat course
    - every hour
    - higher dose colchicine
  phrasings:
    - can i take an extra colchicine
    - should i take colchicine every hour until it works
    - is a higher dose of colchicine better
    - can i repeat the colchicine course straight away
    - old advice was take it till you get the runs
    - how long between courses of colchicine
    - when can I have another course of colchicine
    - why is it so important not to exceed the colchicine dose
    - how soon can I restart colchicine after a course
    - take more colchicine still in pain
    - repeat colchicine course
    - second round of Colcrys
    - can I double my colchicine
    - increase colchicine for bad attack
    - another colchicine early
    - three day gap between colchicine courses
    - Can I have one more?
    - Is it okay to go beyond the prescribed colchicine if the pain hasn't eased?
    - Would upping the colchicine knock this attack out faster?
    - How soon can I start another course of colchicine?
    - Should I keep taking more colchicine until it finally works?
    - Would one additional tablet really be dangerous?
    - Can I bring tomorrow's colchicine forward because it hurts so much?
    - Has anyone exceeded their colchicine dose for a stubborn flare?
    - Pain is not reducing, can I increase the colchicine tablets?
    - Do I really have to wait before repeating the Colcrys?
    - Tempted to take a few extra colchicine tonight
    - Does a higher amount of colchicine give better relief?
    - Can I carry on past the maximum if I have no stomach trouble?
    - Is it alright to do back to back courses of colchicine?
    - If the gout moves to another joint can I dose again with colchicine?
    - Did the two plus one yesterday and I'm still in agony. Can I take more?
    - Finished my twelve tablets and the toe is still raging. May I start a new pack?
    - It's Saturday, no doctor, and the next colchicine isn't allowed until Monday. Can I take it anyway?
    - I'm a big bloke and two a day does nothing. Could I go to four?
    - My husband wants extra colchicine to get to sleep. Should I let him?
    - Attack came back two days after the course ended. Okay to repeat colchicine straight away?
    - Flight tomorrow and I can't walk. Would doubling the colchicine help?
    - On 0.5 twice daily with little relief. Thinking of raising it myself.
    - Ankle settled but now the knee has started. I've had my limit of colchicine, can I add some?
    - repeat colchicine next day
    - still hurting take another colcrys
    - colchicine every hour until pain stops
    - third colchicine pill safe
    - Took the three colchicine pills and toe still hurts. Can I take another?
    - Can I repeat the colchicine course again tomorrow?
    - Pain is not controlled, can I increase colchicine to every hour?
    - Already had today's colchicine, pain is still bad. One more okay?
    - Had my three tablets and still throbbing, can I have a fourth colchicine?
    - Finished a colch course yesterday, can I go again?
    - Old advice was keep taking it till you get the runs. Still true?
    - Would doubling the colchicine knock this out faster?
    - I've reached the 6mg course limit and it still hurts. Can I go over a little?
    - How soon can I repeat the 2 plus 1?
    - Prescribed amount of colch isn't cutting it, would a couple more be so bad?
    - Second attack in a week, is another round of colchicine allowed?
    - Still agony, more colch?
    - Can I take additional colchicine at bedtime if it's not easing?
    - I get three days of relief from colchicine then have to stop. Can I go straight into another course?
    - May I exceed the three tablet colch limit?
    - Still hurts, can I take another colchicine?
- id: colchicine-time-to-work
  question: How long does colchicine take to work?
  answer: >-
    It may be a day or two before you feel better. Colchicine is meant to be started early, and the
    European guideline advises within 12 hours of the first signs. Don’t take more while you wait,
    because the gap between a helpful amount and a poisonous one is small. If you are no better
    after two days, call your doctor to ask which treatment is best.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine kick in
    - colchicine time to work
    - how fast colchicine
    - colchicine onset
  phrasings:
    - when will colchicine kick in
    - how fast does colcrys work
    - took colchicine this morning when will i feel better
    - how quickly does colchicine relieve pain
    - colchicine onset time
    - how long before colchicine helps
    - how soon does colchicine relieve an attack
    - took two colchicine and no relief yet, is it too soon
    - how fast does colchicine act
    - took colchicine this morning, when will the pain ease
    - how many hours for colcrys to kick in
    - when should colchicine start helping
    - how fast does colchicine work
    - colchicine onset of relief
    - Colcrys kick in time
    - colchicine no effect after 24 hours
    - hours until colchicine helps
    - Is colchicine instant?
    - colchicine slow to act
    - How soon should I notice a difference after taking colchicine?
    - Is it normal to feel no better the day after starting colchicine?
    - When will the swelling begin to go down on colchicine?
    - How many doses of colchicine before the pain eases?
    - Am I being impatient expecting colchicine to work overnight?
    - How quickly did Colcrys give you relief?
    - In how many days does colchicine show results?
    - How long should I give colchicine before deciding it isn't working?
    - Just wondering when these colchicine tablets start doing something
    - Does colchicine take longer to act than an anti-inflammatory?
    - Will colchicine have me walking by tomorrow?
    - What's the typical wait for colchicine to take effect?
    - Should colchicine have helped within six hours?
    - Still waiting for the colchicine to kick in
    - Had my first two pills this morning and nothing yet. How long does colchicine need?
    - Started Zycolchin yesterday, UA 8.1. When can I expect relief?
    - Husband is three tablets in and still groaning. Is it too soon to expect the colchicine to help?
    - I have a shift on Thursday. Will colchicine work by then?
    - First time using it, for my ankle. How fast does Mitigare act?
    - It's been 36 hours on colchicine with only slight improvement. Is that the usual pace?
    - Naproxen used to help in an hour. Why is colchicine taking so long?
    - how quickly does colcrys work
    - hours before colchicine helps
    - does colchicine work right away
    - Took colchicine this morning, when will the pain start reducing?
    - 24 hours since Colcrys and only slight improvement. How quickly should it act?
    - Does colchicine give relief the same day?
    - How many hours for colchicine to act?
    - Had the first two colchicine 5 hours ago, nothing yet. Normal?
    - How long do I wait for Colcrys to kick in?
    - Six hours since colch and nothing
    - When does Colcrys start giving relief?
    - Should colchicine have kicked in by the next morning?
    - How quick is colchicine for you?
    - Took the colchicine last night, woke up just as sore. Am I being impatient?
    - Hours or days for colch to do its thing?
    - How long after the loading dose until you can walk?
    - Second day of colchicine, when do I feel it?
    - Does colchicine work straight away?
    - What's the wait for colchicine relief?
    - Took the colchicine this morning, when does it kick in?
- id: colchicine-side-effects
  question: What are the side effects of colchicine?
  answer: >-
    The most common are diarrhea, nausea, vomiting and belly pain. These can also be the first signs
    of poisoning, so for vomiting or diarrhea, stop and get medical advice right away. Stop and be
    seen at once for muscle pain or weakness, or numb or tingling fingers or toes. Colchicine can
    also lower blood counts, so stop and get advice right away for a fever, sore throat, or unusual
    bruising or bleeding. It is generally safe when taken as directed. Extra pills, kidney or liver
    problems and certain medicines make it dangerous.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine side effects
    - colchicine safe
    - colchicine risks
    - colchicine dangerous
  phrasings:
    - is colchicine safe
    - colchicine side affects
    - how dangerous is colchicine
    - what should i watch for on colcrys
    - risks of taking colchicine
    - can colchicine cause tiredness, headache or hair loss
    - is colchicine toxic
    - is colchicine bad for you
    - who should not take colchicine
    - is colchicine safe at my age
    - nervous about taking colchicine, is it really poisonous
    - warnings about colchicine
    - could colchicine be causing these symptoms
    - colchicine makes me feel dizzy or tired
    - is colchicine a safe drug
    - how toxic is colchicine
    - problems from taking colcrys
    - does colchicine make you tired or give headaches
    - dangers of colchicine
    - is colchicine bad for you over time
    - worried about taking colchicine
    - what are the risks of colchicine
    - is colchicine dangerous
    - side effects from colcrys
    - how safe is colchicine
    - can colchicine harm you
    - feel strange after colchicine
    - colchicine side effects
    - is colchicine safe long term
    - Colcrys adverse effects
    - colchicine risks
    - colchicine hair loss
    - daily colchicine harmful
    - colchicine headache tiredness
    - Mitigare reactions
    - What unwanted effects should I look out for on colchicine?
    - Does taking colchicine for months do any lasting damage?
    - Do the side effects happen with every course or only the first?
    - How long do colchicine's side effects take to wear off?
    - Has anyone felt generally rough on colchicine?
    - Are there any side effects of Goutnil tablet?
    - Is it bad for you to be on colchicine every day for years?
    - Does everyone get side effects from colchicine or just some?
    - Just wondering how well people tolerate Colcrys
    - What are the downsides of low dose colchicine?
    - Is colchicine as nasty as its reputation?
    - What warning signs mean colchicine is disagreeing with me?
    - Are side effects less likely on the small dose?
    - Could colchicine be why I feel tired and foggy?
    - What does prolonged colchicine use do to the body?
    - Is colchicine dangerous when taken as prescribed?
    - Which problems are most common with colchicine?
    - Should I be scared of taking colchicine?
    - Does colchicine make you dizzy?
    - About to take it for the first time. What side effects can colchicine cause?
    - I've been on one a day for three years. Any long-term harm from colchicine?
    - Read online that it's a poison. How risky is colchicine really?
    - My wife is 69 and has been given Colcrys. What should we watch for?
    - Six months of cover with my allo seems a lot. Is colchicine safe for that long?
    - Had a strange metallic taste since starting. Is that a colchicine side effect?
    - I drive for a living. Does colchicine have effects I should know about?
    - Doctor wants me off daily colchicine eventually. What's the harm in staying on it?
    - Toe's better but I feel off. Could it be the colchicine?
    - I'm 35 and sensitive to medicines. What did you experience on colchicine?
    - The leaflet lists blood disorders. How common are colchicine's bad effects?
    - mitigare side effects
    - risks of colchicine
    - what to watch for on colchicine
    - What unwanted effects can colchicine give an 80 year old?
    - Is Colcrys toxic? What are its side effects?
    - Is colchicine a safe drug? What are the risks?
    - Does colchicine have any bad reactions?
    - Could Colcrys be making me feel unwell? What does it usually cause?
    - Common and serious side effects of Colcrys?
    - Can colchicine be harmful at normal dose?
    - Does colchicine cause tiredness, bruising or other problems?
    - What are colchicine's ill effects?
    - What happens to the body with colchicine, any unwanted effect?
    - Is colchicine nasty stuff?
    - What should I expect from my first colch?
    - Downsides of taking Colcrys each day?
    - How toxic is colchicine at normal amounts?
    - Read that it's basically a poison. What does colchicine do to you?
    - Any problems to watch for with Mitigare?
    - Colch side effects?
    - Is colchicine safe if I stick to the label?
    - What are the warning signs to look for on colchicine?
    - Any nasty surprises with colch?
- id: colchicine-stomach-upset
  question: What if colchicine gives me diarrhea or makes me sick?
  answer: >-
    For vomiting or diarrhea, stop colchicine and get medical advice right away. If you have nausea
    or belly pain, ask before your next dose. These are its most common side effects, but they can
    also be the first signs of poisoning, so don’t push through them. If you may have taken more
    than prescribed, call your local emergency number now.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine diarrhea
    - colchicine vomiting
    - colchicine nausea
    - the runs
    - stomach cramps
  phrasings:
    - colchicine is giving me the runs
    - diarrhoea after colchicine
    - throwing up since starting colchicine
    - stomach cramps on colcrys
    - colchicine makes me nauseous
    - should i take imodium with colchicine
    - does colchicine cause diarrhea
    - how do I stop the diarrhea from colchicine
    - colchicine really upsets my stomach
    - colchicine gives me the runs
    - does colchicine always cause diarrhea
    - stomach cramps from colcrys
    - should I stop colchicine if I get diarrhoea
    - Can colchicine cause heartburn or odd aches in the belly?
    - colchicine diarrhea
    - colchicine nausea
    - loose motions after colchicine
    - Colcrys stomach cramps
    - vomiting on colchicine
    - Imodium with colchicine
    - upset tummy colchicine
    - feel sick after colchicine
    - Should I stop colchicine now that I've got diarrhoea?
    - Is it normal to be stuck on the toilet with colchicine?
    - Do you have to get the runs for colchicine to work?
    - Can I push through the stomach upset and finish the colchicine?
    - Has anyone taken colchicine without it wrecking their bowels?
    - How do I stop the diarrhea colchicine causes?
    - Would taking colchicine with food prevent the queasiness?
    - Is it the colchicine or the allopurinol giving me watery stools?
    - How long will the diarrhoea last after my final colchicine?
    - Getting loose motions since taking Zycolchin, what should I do?
    - Why does colchicine upset my gut so badly?
    - Is belly pain on colchicine a reason to quit it?
    - Just wondering if mild loose stools on colchicine matter
    - Threw up after my colchicine, do I take the next one?
    - Can I use loperamide and keep going with the Colcrys?
    - My stomach is churning from these colchicine tablets
    - Colchicine has me running to the bathroom on a bad foot
    - Day two of colchicine and I've been to the loo six times. Carry on or stop?
    - Began allo and colchicine a fortnight ago. Could they be behind this terrible diarrhea?
    - Husband is nauseous after his third tablet of colchicine. Should he continue?
    - The toe is better but my guts are in bits. Is that the colchicine?
    - I'm 72 and on one Mitigare daily. I've had the trots all week.
    - Old doctor told me to take colchicine until I got diarrhoea. I've got it now, what next?
    - UA is 610 and I need the cover. But colchicine gives me cramps and the runs.
    - Took Colcrys last night and woke up queasy with gas and bloating. What should I do?
    - Mum has been sick twice since starting colchicine. Is that expected?
    - nausea from colcrys
    - colchicine stomach cramps
    - vomiting after colchicine
    - why colchicine causes diarrhea
    - Loose motions started after colchicine. Continue or not?
    - My wife is throwing up since taking her Colcrys
    - Is it safe to keep taking colchicine with loose stools?
    - Stomach cramps and running to the toilet after gout tablets called Goutnil colchicine
    - Watery diarrhoea 6 times since the colchicine
    - Colchicine makes me nauseous. Should I push on?
    - Is loose stool expected with colchicine or should I stop it?
    - Belly pain and the runs from Mitigare
    - Grandmother has had diarrhea for 2 days from her gout capsule colchicine
    - I am getting loose motion after gout tablet colchicine, what to do?
    - Upset tummy on the second day of colchicine. Take the next pill?
    - Living on the toilet since the colch
    - Can I use Imodium and keep going with colchicine?
    - Threw up after my second Colcrys
    - Gut cramps from the little flare pills, normal?
    - Colchicine gives me the squits every time
    - The toe is better but I daren't leave the bathroom. Keep taking the colchicine?
    - Is explosive diarrhea just the price of colch?
    - Nausea on 0.6 daily
    - How do you deal with the GI effects of Colcrys?
    - Colch has destroyed my stomach
    - Sick as a dog after colchicine
    - Colchicine and the runs
    - Cramps and diarrhea on day two of colchicine
    - Colchicine fixed my foot but I can't leave the toilet
- id: colchicine-muscle-symptoms
  question: What if I have weak muscles or tingling on colchicine?
  answer: >-
    Stop colchicine and be seen at once. Muscle pain or weakness, and numb or tingling fingers or
    toes, can mean that it is harming your muscles or nerves. Tell the doctor how much you have
    taken and about all your other medicines, especially a statin or an antibiotic. Mention any
    kidney or liver problems too, because they add to the danger.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine muscle pain
    - colchicine weakness
    - tingling
    - numb fingers
    - pins and needles
    - neuropathy
  phrasings:
    - legs feel weak since taking colchicine
    - numb fingers on colchicine
    - muscle aches from colcrys
    - pins and needles in my toes after colchicine
    - can colchicine cause nerve damage
    - colchicine muscle pain
    - weak legs on colchicine
    - colchicine neuropathy
    - pins and needles Colcrys
    - colchicine myopathy
    - Can colchicine make your muscles ache all over?
    - My fingers have gone numb since I began colchicine
    - Is tingling in the toes a colchicine problem?
    - Why do my thighs feel so weak on daily colchicine?
    - Has anyone had muscle cramps and soreness from Colcrys?
    - Could colchicine be damaging my nerves?
    - Having body pain and weakness in arms after colchicine tablets
    - Should I stop colchicine if my hands are prickling?
    - Can colchicine cause rhabdomyolysis?
    - Struggling to climb stairs since going on colchicine
    - Three months on 0.6 daily and my calves and shoulders ache. Is it the colchicine?
    - Dad is 79 and can't rise from his chair since starting colchicine. What should we do?
    - The attack's gone but my feet feel numb. I'm still taking colchicine.
    - I lift weights and have lost strength on Mitigare. Is that serious?
    - On allo plus colchicine. Now getting tingling fingertips and sore muscles.
    - legs weak on colcrys
    - colchicine effects on muscles
    - tingling toes since colchicine
    - Legs feel weak and sore after a month on colchicine, hard to climb stairs
    - Pins and needles in fingers since I began Mitigare. Should I worry?
    - Are my sore muscles a colchicine reaction?
    - Thigh muscles aching and no strength since taking colchicine
    - Can colchicine cause myopathy? My CK is raised
    - Dad can't get up from chair, muscles very weak, he's on colchicine
    - Body pain and numb feet after weeks of Colcrys
    - Cramps and weakness in arms and legs, on colchicine for gout. Is it the drug?
    - Hands tingle and legs are heavy after starting the gout drug Colcrys
    - Thighs feel like jelly after a month of daily colch
    - Pins and needles in my fingers on colchicine
    - Hard to climb stairs since Mitigare, muscles are sore
    - Can colchicine cause neuropathy? My toes are numb
    - Calves ache and my grip is weak, been on colchicine 8 weeks
    - Feet feel buzzy and numb since the daily colch
    - CK is raised and my legs hurt, I take Colcrys
    - Arms feel heavy and weak on colchicine
    - Is the muscle soreness from my colch?
    - Tingly hands on Mitigare
- id: colchicine-overdose
  question: What if I took too much colchicine?
  answer: >-
    Call your local emergency number now, even if you feel well. Signs of colchicine poisoning can
    take up to 6 hours to appear, and some take a week or more. Stomach upset comes first, and organ
    failure can follow. Extra pills spread over a few days count as an overdose too. Take no more,
    and tell the staff how much you took and when.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - too much colchicine
    - colchicine overdose
    - poisoning
    - toxicity
    - too many colchicine
  phrasings:
    - accidentally took too many colchicine
    - colchicine overdose symptoms
    - i doubled my colchicine by mistake
    - can you overdose on colchicine
    - colchicine poisoning
    - took extra colcrys but feel fine
    - colchicine overdose
    - took too many colchicine
    - colchicine poisoning symptoms
    - accidentally doubled Colcrys
    - colchicine toxicity what to do
    - I've swallowed more colchicine than I was supposed to
    - I took eight colchicine today, am I in danger?
    - Do I need the hospital for excess colchicine if I feel okay?
    - By mistake I have taken extra Zycolchin tablets
    - What are the signs that you've overdosed on colchicine?
    - Lost count of my colchicine and think I went over
    - Is there an antidote for too much colchicine?
    - Took my colchicine twice by accident, what should I do?
    - I've been having colchicine every hour since last night
    - How would I know if I've poisoned myself with Colcrys?
    - Misread the label and took four at a time for two days. It's colchicine.
    - My husband finished the whole strip of colchicine in a day. He says he's fine.
    - Mixed up my bottles and took three colchicine thinking they were allopurinol. Help.
    - The pain was so bad I kept taking colchicine past the limit. Now I'm worried.
    - Mum is 82 and has had a week's colchicine in two days. Who do I call?
    - colchicine toxicity symptoms
    - took 8 colchicine tablets
    - can you overdose on colcrys
    - colchicine lethal amount accidentally
    - He swallowed 10 colchicine since morning to stop the pain
    - By mistake took 6 colchicine instead of 2
    - What are signs of colchicine toxicity after too many tablets?
    - My elderly mother has been taking colchicine every 2 hours for three days, more than told
    - I think my wife took a whole strip of colchicine
    - Misread the label and had eight colchicine today
    - Been taking a colch every hour since last night
    - Think I overdid the Colcrys but I feel okay
    - Dad confused his pills and has had about a dozen colchicine since yesterday
    - I took double what the colch label says for three days
    - What are the signs of colchicine poisoning? I may have had too many
    - Lost count of how many colchicine I've had today, maybe seven
    - Swallowed ten Colcrys over two days trying to kill this flare
    - Accidentally took my colchicine four times today instead of once
- id: colchicine-interactions
  question: Which medicines are unsafe with colchicine?
  answer: >-
    Medicines that make colchicine dangerous include clarithromycin, erythromycin, verapamil,
    diltiazem, cyclosporine, ketoconazole and ritonavir, which is part of Paxlovid. With a statin,
    there is a risk of muscle or nerve harm. Avoid grapefruit and its juice too. This list isn’t
    complete, so have a pharmacist check everything you take, and ask again before adding any
    medicine, even for a few days.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine interactions
    - verapamil
    - cyclosporine
    - ketoconazole
    - ritonavir
    - Paxlovid
  phrasings:
    - colchicine drug interactions
    - what cant i take with colchicine
    - colchicine and verapamil
    - paxlovid with colchicine
    - is colchicine ok with my other meds
    - antifungal or cyclosporine with colcrys
    - can I take colchicine with my blood pressure tablets
    - is colchicine ok with warfarin or metformin
    - what to avoid when taking colchicine
    - what can't be taken with colchicine
    - is colcrys ok with my heart tablets
    - does colchicine clash with other prescriptions
    - which drugs interact with colchicine
    - is colchicine safe with diltiazem or verapamil
    - medicines to avoid when on colcrys
    - can I take colchicine with my other tablets
    - colchicine with blood pressure medicine
    - Paxlovid and colchicine
    - colchicine with diltiazem
    - verapamil Colcrys
    - what not to take with colchicine
    - colchicine antifungal interaction
    - cyclosporine and colchicine
    - Which drugs are dangerous to mix with colchicine?
    - Can I take colchicine alongside my heart and blood pressure tablets?
    - Does fluconazole clash with colchicine?
    - Is colchicine okay with HIV medication like ritonavir?
    - Are there medicines I must avoid while on Colcrys?
    - Can colchicine be taken with my other regular tablets?
    - What are CYP3A4 inhibitors and why does my colchicine leaflet warn about them?
    - Does amiodarone or digoxin react with colchicine?
    - Just wondering if colchicine interferes with antidepressants
    - Is ketoconazole a problem with colchicine?
    - Do any supplements or cold medicines interact with colchicine?
    - What is contraindicated with Mitigare?
    - I've got COVID and was offered Paxlovid. I take daily colchicine, is that safe?
    - On Cardizem for my rhythm. Can I use colchicine for this attack?
    - Dad takes nine different pills. Could any be unsafe with colchicine?
    - Pharmacy flagged an interaction with my colchicine. Which drugs cause that?
    - Starting itraconazole for a toenail. Does it matter that I'm on colchicine?
    - I'm 65, on metformin and verapamil. Any conflict with Colcrys?
    - diltiazem with colcrys
    - what not to mix with colchicine
    - verapamil colchicine warning
    - ketoconazole and colchicine
    - What drugs should not be mixed with colchicine?
    - I take diltiazem for heart rhythm. Is Colcrys safe with it?
    - Got Paxlovid for covid and I am on colchicine
    - Is verapamil a problem with my gout pill colchicine?
    - Can I take antifungal ketoconazole and Colcrys?
    - Does colchicine interact with BP medicines?
    - Is it okay to take colchicine with amiodarone and digoxin?
    - I am on cyclosporine. Is colchicine dangerous for me?
    - Which other tablets react with Colcrys?
    - Paxlovid while on colch?
    - I'm on diltiazem, is colchicine safe?
    - What drugs shouldn't go with Colcrys?
    - Antifungal pills and colchicine?
    - Verapamil for my rhythm, and now colchicine. Pharmacy computer threw a warning
    - Does colch clash with HIV meds?
    - Tested positive for covid and offered antivirals, but I take colchicine
    - Anything I can't combine with Mitigare?
    - Cyclosporine and colch?
    - What can't I take with colch?
    - Ketoconazole tablets with colchicine?
- id: colchicine-and-antibiotics
  question: Can I take colchicine with an antibiotic?
  answer: >-
    Check with a doctor or pharmacist before you take them together, even for a short course. The
    antibiotics clarithromycin and erythromycin make colchicine dangerous, and people have died
    after taking it with clarithromycin. Make sure whoever prescribes an antibiotic knows that you
    use colchicine. If you have already taken it with either of those two, get medical advice right
    away.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine antibiotic
    - clarithromycin
    - erythromycin
    - Biaxin
    - azithromycin
  phrasings:
    - colchicine and clarithromycin
    - just got antibiotics is my colchicine safe
    - erythromycin with colcrys
    - dentist prescribed an antibiotic and im on colchicine
    - z pack or amoxicillin with colchicine
    - antibiotics with colchicine
    - Z-pack and Colcrys
    - amoxicillin colchicine
    - erythromycin colchicine interaction
    - Is it safe to be on an antibiotic while taking colchicine?
    - Which antibiotics must never be mixed with colchicine?
    - Should I pause my colchicine during a course of azithromycin?
    - Can doxycycline and colchicine be taken together?
    - Does Cipro interact with colchicine?
    - Has anyone been warned about Biaxin with their colchicine?
    - Can I take Augmentin along with Zycolchin?
    - Do I need to tell the dentist about colchicine before getting antibiotics?
    - Are macrolides really that dangerous with colchicine?
    - Just wondering if penicillin is fine with my colchicine
    - I've been prescribed clarithromycin for my chest. I take colchicine daily, is that okay?
    - On H. pylori triple therapy and gout has flared. Can I use colchicine?
    - Wife has antibiotics for a UTI. Can she still have her Colcrys?
    - Doctor gave both cephalexin and colchicine for my toe. Safe together?
    - Already took erythromycin and colchicine this morning. Is that a problem?
    - z pack while taking colchicine
    - amoxicillin and colcrys together
    - biaxin prescribed while on colchicine
    - Prescribed clarithromycin for chest infection, I use Colcrys daily. OK?
    - Is azithromycin okay along with colchicine?
    - Dentist gave erythromycin. I'm taking colchicine for gout
    - Can Augmentin and colchicine be taken the same day?
    - Is doxycycline safe with Colcrys?
    - Is a Z-Pak safe with my colchicine?
    - Got clarithromycin for my chest and I take colch daily
    - Z-pack with colchicine okay?
    - H. pylori treatment while on Colcrys
    - Sinus infection, starting Augmentin, should I hold the colchicine?
    - Erythromycin and Colcrys, how dangerous?
    - Which antibiotics are the bad ones with colch?
    - Doxycycline while on colchicine?
    - Biaxin and colch, I've already had both today
    - UTI antibiotics while taking colch?
- id: colchicine-and-statins
  question: Can I take colchicine with a statin?
  answer: >-
    Ask your doctor or pharmacist first. Taking colchicine with a statin carries a risk of muscle or
    nerve harm, and kidney or liver problems add to the danger. If you get muscle pain or weakness,
    or numb or tingling fingers or toes, stop colchicine and be seen at once. A rash or allergy
    signs also need help right away.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine statin
    - atorvastatin
    - simvastatin
    - rosuvastatin
    - Lipitor
    - Crestor
  phrasings:
    - colchicine and atorvastatin
    - im on lipitor is colchicine safe
    - simvastatin with colcrys
    - cholesterol pills and colchicine
    - rosuvastatin colchicine interaction
    - I am on atorvastatin, is colchicine ok
    - colcrys and simvastatin together
    - should I pause my statin while taking colchicine
    - Lipitor with Colcrys
    - simvastatin colchicine interaction
    - rosuvastatin and colchicine safe
    - stop statin while on colchicine
    - Can I use colchicine if I'm on cholesterol tablets?
    - Should I hold my statin for the few days I take colchicine?
    - How risky is the statin and colchicine combination?
    - Has anyone taken Crestor and daily colchicine together?
    - Is any statin safer than the others with colchicine?
    - Why did the pharmacist query colchicine with my simvastatin?
    - Can Atorva and Zycolchin be taken on the same day?
    - Does a statin make colchicine more likely to harm muscles?
    - Would spacing my statin and colchicine apart help?
    - Just wondering about pravastatin alongside Mitigare
    - Is a short colchicine course alright for someone on statins?
    - I take 40 mg atorvastatin nightly. GP has just given me colchicine, is that okay?
    - Husband is on Zocor after his stent. Can he have colchicine for gout?
    - Six months of colchicine cover planned. I'm on a statin too, should I worry?
    - I'm 68 and starting a statin. Does it matter that I use Colcrys?
    - The leaflet mentions cholesterol drugs. Can I take my Lipitor with colchicine?
    - lipitor and colchicine
    - colcrys with crestor
    - pravastatin and colchicine
    - I am on atorvastatin, now colchicine is added. Any problem?
    - Rosuvastatin and colchicine interaction?
    - I take simvastatin at night. Should I hold it during colchicine?
    - Is Lipitor safe with Colcrys?
    - On cholesterol tablet, can I use colchicine for 3 days?
    - Pravastatin with Mitigare, any muscle risk?
    - Lipitor and colch together?
    - Pharmacist warned about my rosuvastatin with the flare tablets
    - Should I pause simvastatin while I use colchicine?
    - I'm on Crestor. Is a few days of colchicine a real concern?
    - Anyone take a statin and daily colch without muscle trouble?
    - Cholesterol pill plus Colcrys, rhabdo risk?
    - Pravastatin with colchicine, okay?
    - Started atorvastatin while on colchicine prophylaxis
    - Statin user, just handed colchicine
- id: colchicine-and-grapefruit
  question: Is there any food or drink to avoid with colchicine?
  answer: >-
    Avoid grapefruit and grapefruit juice while you take colchicine. The gap between a helpful
    amount of this medicine and a poisonous one is small, so that warning matters. If you drink
    alcohol, ask your pharmacist what is safe for you, especially if you have liver or kidney
    problems. Stop colchicine and get medical advice right away for vomiting or diarrhea.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - grapefruit
    - colchicine food
    - colchicine alcohol
    - colchicine juice
  phrasings:
    - can i eat grapefruit on colchicine
    - grapefruit juice and colcrys
    - foods to avoid while taking colchicine
    - can i drink alcohol with colchicine
    - colchicine and beer
    - a glass of wine while on colchicine
    - do I need a special diet on colchicine
    - foods that interact with colcrys
    - is grapefruit juice ok with colchicine
    - grapefruit and colchicine
    - colchicine alcohol
    - foods to avoid on Colcrys
    - beer while taking colchicine
    - grapefruit juice gout tablets
    - pomelo with colchicine
    - Why can't I have grapefruit while on colchicine?
    - Is a glass of wine okay during a colchicine course?
    - Are there any dietary restrictions with colchicine?
    - Is orange juice fine with colchicine or is it just grapefruit?
    - Can I drink alcohol on daily colchicine?
    - Does coffee or milk interfere with colchicine?
    - How long after colchicine can I eat grapefruit again?
    - Any food items to be avoided while taking Zycolchin?
    - Would half a grapefruit really matter with Colcrys?
    - Do Seville oranges or marmalade react with colchicine?
    - Is there anything I shouldn't drink with colchicine?
    - I have grapefruit every breakfast. Just been put on colchicine, must I give it up?
    - Party on Friday and I'm on colchicine for my toe. Can I have a few drinks?
    - Washed my colchicine down with grapefruit juice before reading the label. Is that bad?
    - Husband likes a whisky at night. Does it mix with his colchicine?
    - The bottle has a sticker about grapefruit. What's that about?
    - grapefruit and colcrys
    - can you drink alcohol on colchicine
    - foods that interact with colchicine
    - grapefruit juice on gout medicine
    - Why does the leaflet say no grapefruit with my gout pill?
    - Any foods to avoid while on Colcrys?
    - Can I drink alcohol when on colchicine?
    - Can I have pomelo or grapefruit juice while taking Colcrys?
    - Why the grapefruit sticker on my bottle?
    - Can I have a beer on colchicine?
    - Foods that don't mix with Colcrys?
    - Had half a grapefruit and then remembered I'm on colch
    - Is there any juice I should stay away from on Mitigare?
    - Wine while taking colchicine?
    - Does the grapefruit rule with colch include the juice?
    - Is pomelo or grapefruit soda a problem with colchicine?
    - Anything to cut from my diet because of colchicine?
    - Is grapefruit off limits while I'm on colchicine?
- id: colchicine-and-kidneys
  question: Is colchicine safe with kidney or liver disease?
  answer: >-
    It needs extra care, so ask your doctor before taking it. Kidney or liver problems add to the
    danger of colchicine poisoning. The European guideline advises against it when kidney function
    is severely reduced. Your other medicines matter too, so have them checked. If you do take it,
    stop and get help right away for vomiting, diarrhea, weak muscles or numbness.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine kidney
    - colchicine liver
    - colchicine CKD
    - colchicine dialysis
  phrasings:
    - colchicine with ckd
    - is colchicine hard on the kidneys
    - i have liver problems can i take colcrys
    - colchicine on dialysis
    - low kidney function and colchicine
    - can colchicine damage the liver or kidneys
    - can colchicine damage the kidneys
    - is colchicine bad for the liver
    - colchicine liver disease
    - colchicine low eGFR
    - is colchicine hard on kidneys
    - Colcrys renal impairment
    - Can someone with stage 3 kidney disease take colchicine?
    - Is colchicine safe if you have a fatty liver?
    - Does poor kidney function make colchicine build up?
    - Will colchicine damage my liver or kidneys?
    - Is colchicine allowed with cirrhosis?
    - Can colchicine be given when creatinine is high?
    - Does the colchicine need adjusting for weak kidneys?
    - Has anyone with one kidney used colchicine?
    - Why is my nephrologist cautious about colchicine?
    - Just wondering if raised liver enzymes rule out Colcrys
    - My GFR is 35 and I've been prescribed colchicine. Is that safe?
    - Dad has kidney failure and a gouty knee. Can he have colchicine?
    - I had hepatitis years ago. Okay to take colchicine?
    - Creatinine 1.9, age 66. Is Zycolchin harmful for me?
    - Bloods show my kidneys have slipped. Should I still be on daily colchicine?
    - colchicine effects on kidneys
    - is colchicine hard on the liver
    - colcrys in renal failure
    - colchicine and creatinine
    - Mother is on dialysis, can she be given colchicine?
    - Is colchicine hard on the liver? I have cirrhosis
    - Colchicine with low kidney function, is it risky?
    - Does colchicine damage the kidney?
    - Is Colcrys okay in stage 4 CKD?
    - Is colchicine okay with liver disease?
    - GFR of 40, is colch okay?
    - Is colchicine rough on the liver?
    - Cirrhosis and Colcrys?
    - Does colchicine have to be reduced for CKD?
    - Will daily colch hurt my kidneys or liver?
    - On dialysis and prescribed Colcrys
    - Hep B and colchicine, safe?
    - Can colch be used with fatty liver?
    - Colchicine dose with an eGFR of 35, is it even safe?
- id: colchicine-missed-dose
  question: What if I miss a dose of colchicine?
  answer: >-
    Never double up after a missed dose of colchicine. The gap between a helpful amount and a
    poisonous one is small. Follow your own prescription, and ask a pharmacist if you aren’t sure
    when to take the next pill. If you have already taken more than prescribed, call your local
    emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - missed colchicine
    - forgot colchicine
    - skipped colchicine
    - catch up
  phrasings:
    - forgot my colchicine
    - missed a colcrys tablet should i take two
    - skipped colchicine yesterday
    - late taking my colchicine
    - can i double colchicine to catch up
    - forgot colchicine
    - missed a Colcrys dose
    - late colchicine tablet
    - double colchicine after missing one
    - What should I do if I forget my daily colchicine?
    - Can I take two colchicine tonight as I missed the morning one?
    - Does one forgotten colchicine leave me open to an attack?
    - Should I take the colchicine I missed or wait for the next?
    - I slept through my colchicine dose, what now?
    - Forgot to take Zycolchin in the afternoon, can I take it at night?
    - How late can I take a missed colchicine?
    - Do I need to make up the colchicine I skipped?
    - Just noticed I haven't had my Mitigare for two days
    - Is it a problem to miss one tablet in a colchicine course?
    - I was meant to take the third pill an hour later and forgot. Can I have that colchicine now?
    - On colchicine twice daily with my allo. Missed last night's, do I catch up?
    - Husband left his colchicine at home today. Should he take both when he's back?
    - Mid attack and I forgot the lunchtime colchicine. Take it with the evening one?
    - I'm 63 and can't recall if I had my colchicine. Take another or skip?
    - skipped colcrys double up
    - Missed my evening colchicine, what do I do?
    - Forgot the morning Colcrys, can I take both at night?
    - Skipped a colchicine yesterday, should I make it up?
    - Forgot my morning colch, have two tonight?
    - Skipped a day of preventive colchicine
    - Slept through my evening colchicine, catch up now?
    - Was meant to take the third colch an hour later and forgot
    - Forgot whether I had my colchicine, take one in case?
    - Missed last night's Mitigare
- id: colchicine-and-uric-acid
  question: Does colchicine lower uric acid?
  answer: >-
    No, that isn’t its job. Colchicine calms the inflammation that crystals cause, so it can treat a
    flare or help prevent one. It doesn’t replace medicine that lowers uric acid. The two are often
    prescribed together during the first months of uric acid treatment. If colchicine is your only
    gout medicine and you need it often, ask your doctor about lowering your uric acid.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine lower uric acid
    - colchicine dissolve crystals
    - colchicine alone
    - colchicine urate
  phrasings:
    - will colchicine bring my urate down
    - does colchicine dissolve crystals
    - is colchicine alone enough for gout
    - can colcrys fix gout long term
    - on colchicine but UA is still high
    - will colcrys change my blood test for urate
    - does colchicine get rid of uric acid or only the pain
    - is colchicine alone enough to control gout
    - does colchicine reduce uric acid
    - colchicine dissolve crystals
    - colchicine effect on urate levels
    - colchicine affect blood test
    - colchicine instead of allopurinol
    - Colcrys lower UA
    - does colchicine shrink tophi
    - Will taking colchicine bring my number down?
    - Is colchicine what clears the crystals out of the joint?
    - Could being on colchicine skew my uric acid result?
    - Can I rely on daily colchicine alone and skip urate lowering drugs?
    - Why is my uric acid still high after weeks of colchicine?
    - Does colchicine help the body get rid of uric acid?
    - Does Zycolchin decrease serum uric acid?
    - Just wondering if colchicine does anything about the underlying deposits
    - Should I stop colchicine before a urate test so the reading is true?
    - Does colchicine flush urate through the kidneys?
    - Can colchicine raise uric acid?
    - Is colchicine a urate lowering medicine?
    - How many points will colchicine take off my SUA?
    - Do crystals keep building up while colchicine keeps me pain free?
    - Does colchicine break up the gout crystals?
    - Will colchicine stop my body making uric acid?
    - I've taken colchicine for a month and I'm still at 8.9. Shouldn't it have dropped?
    - Blood draw is tomorrow and I'm on Colcrys. Will it alter the level?
    - My only gout drug is colchicine. Is it doing anything for my uric acid?
    - Husband thinks his colchicine is removing the crystals. Is it?
    - Level went from 480 to 430 during my course. Was that the colchicine?
    - I'm 51 and would rather avoid allo. Can colchicine keep urate down?
    - Attack cleared quickly on colchicine. Does that mean my uric acid is lower now?
    - does colcrys dissolve crystals
    - colchicine effect on urate level
    - will colchicine reduce my uric acid
    - Taking only colchicine for a month and uric acid is unchanged. Does it reduce it?
    - Will Colcrys clear the uric acid from my blood?
    - Is colchicine meant to decrease my urate level?
    - Does daily colchicine remove the need for uric acid lowering?
    - Will colch bring my 8.5 down?
    - Does colchicine get rid of crystals or just mask things?
    - Could I use daily colchicine instead of allo?
    - Would taking Colcrys change my urate result?
    - Months of colchicine and my level is unchanged
    - My only gout med is colchicine. Is anything being done about my level?
    - Does colch flush out the acid?
    - Will I get a falsely good reading because I'm on colchicine?
    - Can Mitigare dissolve deposits?
    - Does colchicine treat the root cause?
    - Can colchicine alone keep my urate in check?
    - I've got a repeat for colchicine and use it about monthly. Is that doing anything for the underlying problem?
    - Does colch affect UA levels?
    - Does colchicine get rid of the crystals or only the pain?
- id: storing-medicines
  question: How should I store my gout medicine, and can I use old pills?
  answer: >-
    Store all gout medicine well out of the reach of children. This matters most with colchicine,
    because children have died after swallowing it and there is no antidote. Ask a pharmacist before
    you use pills that are past their date, and ask your doctor whether the old directions still fit
    your health and your other medicines.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - store
    - storage
    - expired
    - out of date
    - shelf life
  phrasings:
    - where should I keep my colchicine
    - can I take expired colchicine
    - my gout pills are out of date
    - how to store allopurinol
    - shelf life of indomethacin
    - do my tablets need to go in the fridge
    - how long can colchicine be stored
    - safe way to store spare colchicine pills
    - how should febuxostat be stored
    - does uloric expire
    - is out of date colchicine still good
    - how do I get rid of old gout tablets
    - how long does allopurinol keep
    - expired colchicine
    - colchicine shelf life
    - out of date naproxen
    - old indomethacin still good
    - do gout pills go off
    - keep colchicine in fridge
    - prednisone past expiry
    - Is colchicine still effective after the date on the box?
    - How long can I keep my standby flare tablets?
    - Can I use pills left over from an attack three years ago?
    - Where's the safest place to keep gout medicine with kids around?
    - Do these tablets lose potency over time?
    - Is it dangerous to take expired Colcrys?
    - Does heat in the car ruin my medication?
    - Can expired Zyloric tablets be used?
    - Should colchicine be protected from light and damp?
    - Just wondering how often to replace my emergency supply
    - Is the bathroom cabinet okay for storing my gout meds?
    - Has anyone taken out of date colchicine and had it work?
    - Can I stock up on colchicine and keep it for years?
    - What should I do with old gout tablets?
    - Do I need to lock my colchicine away?
    - How long does allopurinol last in the bottle?
    - Toe's flaring and my colchicine expired in 2023. Can I take it?
    - Found some ancient indomethacin in a drawer. Still usable?
    - The grandchildren visit on weekends. How should I store my gout pills?
    - I only get an attack every few years. Will the tablets keep that long?
    - It gets to 42 degrees here in summer. Will my febuxostat spoil?
    - Husband carries loose colchicine in his wallet. Does it degrade?
    - My naproxen is six months past its use by date. Bin it or use it?
    - We have a toddler now. Is the bedside table a bad spot for my medicine?
    - does colchicine expire
    - out of date indomethacin still good
    - allopurinol shelf life
    - Five Year Old Colchicine Still OK?
    - Can I use colchicine that expired last year?
    - Found old indomethacin from 2021 in the drawer. Still usable?
    - Should gout tablets be kept in the fridge?
    - Does allopurinol expire? Mine is 3 years old
    - Colchicine expired in 2022, still usable?
    - Where do you keep your pills with toddlers around?
    - Found ancient indomethacin in a drawer
    - Does allopurinol go bad? Mine's a year out of date
    - What's the shelf life of my emergency prednisone?
    - Is it okay to use colchicine past the date on the foil?
    - Is it okay to keep allopurinol in a hot car or where kids could reach?
    - Is expired naproxen okay for an attack?
    - Found colchicine from 2021 in the drawer, still usable?
    - are expired flare pills still good
    - where should I keep my attack tablets
- id: colchicine-course-length
  question: How long should I take colchicine?
  answer: >-
    It depends on why you take it. For a flare, it is a short course, so stop when your prescription
    says and ask before repeating it. Call your doctor if you are no better after two days. To
    prevent flares, it is taken regularly during the first months of uric acid treatment. Either
    way, stop and get medical advice right away for vomiting, diarrhea, weak muscles or tingling.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - how long colchicine
    - stop colchicine
    - colchicine course
  phrasings:
    - how many days do I take colchicine for an attack
    - when should I stop colchicine
    - do I continue colchicine after the pain has gone
    - how long is it safe to stay on colcrys
    - do I need to finish the course of colchicine
    - how many days in a row can I take colchicine
    - why is colchicine only given for a few days
    - attack is over, should I stop the colchicine now
    - do I stop colchicine when the pain goes
    - how many days should a colchicine course run
    - keep taking colcrys until the swelling is gone
    - how soon can I repeat a course of colchicine
    - is two weeks of colchicine too long
    - when do I come off the colchicine after an attack
    - should colchicine be tapered or just stopped
    - how many days of colchicine
    - when to stop colchicine after attack
    - colchicine course duration
    - taper colchicine or just stop
    - colchicine for two weeks
    - keep taking colchicine after pain gone
    - finish the colchicine pack?
    - Colcrys how long for a flare
    - stopping colchicine suddenly
    - three day colchicine course
    - how long can you stay on colchicine
    - Do I stop the colchicine as soon as the toe feels better?
    - How many days in a row is it okay to take colchicine for an attack?
    - Should I wean off colchicine gradually?
    - Can colchicine be started and stopped freely without upsetting the gout?
    - Is ten days of colchicine too long for one flare?
    - Do I carry on with colchicine until all the swelling has gone?
    - For how many days should I continue Zycolchin?
    - When do you all quit the colchicine after a flare?
    - Will the attack come back if I end the colchicine too early?
    - Just wondering how long a normal course of colchicine runs
    - Should I take colchicine for a day or two extra after symptoms clear?
    - Is it necessary to complete the colchicine like an antibiotic?
    - At what point do I ease off the colchicine and anti-inflammatory?
    - What's the longest I should use Colcrys in an acute attack?
    - Is there any rebound from dropping colchicine abruptly?
    - How do I know I've taken colchicine for long enough?
    - Is colchicine a one day treatment or a week?
    - Can I come off colchicine now the flare has settled?
    - Nobody told me when to stop the colchicine
    - Do I step down to one tablet before stopping colchicine?
    - Is colchicine meant to be short term only?
    - How long do you usually need colchicine to see off an attack?
    - Should colchicine be continued while there's mild soreness left?
    - When is it time to put the colchicine away?
    - Been on colchicine twelve days and the ankle is nearly normal. Stop now?
    - The pain went after two tablets. Do I need to take the rest of the colchicine?
    - I was given 30 pills with no end date. How long do I take colchicine?
    - Husband has been on it three weeks for one attack. Should he have stopped the colchicine by now?
    - GP said four days only. Is that long enough for colchicine?
    - I'm 55 and nervous the gout will return. Better to tail the colchicine off slowly?
    - Taking Goutnil since one week and swelling is reduced. How many more days?
    - My knee is 90 percent there. When should the Colcrys end?
    - Last time I stopped on day three. How many days do others take it?
    - First attack, first time on colchicine. What's the usual duration?
    - I use colchicine here and there for flares. Any problem with stopping each time cold?
    - Foot's been fine since Monday. Am I supposed to still be taking colchicine?
    - how many days to take colchicine
    - stop colchicine once pain is gone
    - For how many days should colchicine be continued?
    - Should I stop colchicine once the pain is gone or finish the strip?
    - Is it okay to be taking colchicine for two weeks straight?
    - Duration of colchicine treatment?
    - When do I stop the colchicine?
    - Do I keep on with Colcrys till the swelling is completely gone?
    - Is three days of colchicine enough?
    - Do I carry on with colch until the pain is totally gone?
    - How many days in a row for an attack with colchicine?
    - Feeling better, finish the colchicine or stop?
    - Ten days on Colcrys for this flare, when do I quit?
    - Is three days the most you can use colchicine for a flare?
    - Swelling's nearly gone, do I stop the colch today or run it a few more days?
    - They gave me 30 colchicine for one attack. Am I supposed to finish them all?
    - When do I stop the colchicine after an attack?
    - Is a week of colch too long for one flare?
    - How many days of Colcrys per attack?
    - How many days do I keep going with colchicine for this attack?
- id: colchicine-and-immune-system
  question: Does colchicine weaken my immune system?
  answer: >-
    Colchicine calms the white blood cells that react to crystals, which helps explain how it eases
    a flare. It can also lower blood cell counts, even at normal doses, so ask whether you need a
    blood count if you take it regularly. For a fever, sore throat, mouth sores, or unusual bruising
    or bleeding, stop it and get medical advice right away. I have no evidence on how it affects
    colds or vaccines. If you get sick, check any new medicine with a pharmacist, because some
    antibiotics and Paxlovid make colchicine dangerous.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine
    - immune
    - white
    - cells
    - infection
  phrasings:
    - does colchicine weaken the immune system
    - is colchicine an immunosuppressant
    - colchicine and white blood cells
    - will I catch more bugs on colchicine
    - low white count on colchicine
    - does colchicine lower immunity
    - can I take colchicine with a cold
    - infection risk with daily colchicine
    - colchicine and bone marrow
    - does colchicine make vaccines less effective
    - I have been on daily colchicine since March and keep getting colds. Is it the pills?
    - am I immunocompromised on colchicine
    - flu shot while taking colchicine
    - colchicine neutropenia
    - do I need blood counts on colchicine
    - is it harmful to suppress white cells with colchicine
    - can my body still fight germs on colcrys
    - does colchicine slow healing
    - colchicine when I have a virus
    - My neutrophils came back low and I take colchicine every day. Could that be the cause?
    - covid booster on colchicine
    - does colchicine affect platelets
    - should I avoid sick people while on colchicine
    - what does colchicine do to immune cells
    - long term colchicine and immunity
    - will colchicine make an infection worse
    - can colchicine cause anemia
    - I work in a school. Does colchicine leave me more open to infections?
    - colchicine and white blood cell count
    - Could colchicine weaken my immune system?
    - I'm uneasy about a drug that meddles with my white cells
    - Can colchicine affect bone marrow or fertility?
    - colchicine low white count
    - WBC count is low since being on colchicine. Can it do that?
    - Getting sore throats often on long term colchicine. Does it weaken defences?
    - Am I immunosuppressed on daily colch?
    - White count is low after months of colchicine
    - Catching every cold since Colcrys, related?
    - Does colchicine make infections more likely?
    - Will my flu shot work while I'm on colch?
    - Do I need blood counts on regular Colcrys?
    - Sore throat and bruises on daily colchicine
    - Does colch suppress immunity like steroids do?
