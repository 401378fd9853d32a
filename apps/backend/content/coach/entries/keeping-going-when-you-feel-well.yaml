- id: treatment-duration
  question: Do I have to take allopurinol for life?
  answer: >-
    Usually, yes, and the same goes for febuxostat. These medicines work only while you take them,
    because they don’t change the reason your level was high. Crystals take months or years to
    dissolve, and even after that, gout often returns when people stop.


    Allopurinol is meant for long-term use, and most people have no side effects. If it doesn’t suit
    you, there are other medicines. Diet moves the level only a little, so if you hope to stop or
    take less, talk with your doctor first and agree on when to retest.


    For a rash or any sign of allergy, stop the medicine and get medical help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - for life
    - forever
    - lifelong
    - how long take allopurinol
    - rest of my life
  phrasings:
    - how long do i need to stay on allopurinol
    - is gout medication forever
    - will i be on these pills the rest of my life
    - is allo lifelong
    - is febuxostat permanent or just a course
    - how long should allopurinol be taken
    - for how long do I continue febuxostat
    - how long do I have to take uric acid medicine
    - once you start allopurinol can you ever stop
    - is allopurinol a short course or long term
    - will I always need medication for gout
    - how many months should I take zyloric 100 mg
    - why is treatment lifelong
    - do I need medicine for the rest of my life to control gout
    - how long should I take febuxostat 80 mg
    - how long do people stay on allopurinol
    - do I need to take uric acid tablets lifelong
    - is gout treatment permanent
    - how long will I need this medicine
    - on allopurinol for 2 years, how much longer must I continue
    - is there a time limit on taking allopurinol
    - do you have to take allopurinol forever once you start
    - am I stuck on allopurinol for good
    - is it true that you can never come off allo
    - doctor says it's tablets for life, is that right
    - how many years do you take gout medicine
    - how long can you take allopurinol
    - my level came down on zyloric, how long should I continue
    - is allopurinol a forever drug
    - once you start allo can you ever come off
    - how many years do you stay on allopurinol
    - is gout medication lifelong
    - is allopurinol a short course or permanent
    - for how long should febuxostat be continued
    - will I always need uric acid tablets
    - am I stuck with allo until I die
    - can allopurinol be temporary
    - how long do I need to be on gout treatment
    - how long should I take allopurinol
    - do I need to take uric acid medicine for life
    - will I ever be able to stop allo
    - is febuxostat for life
    - why must gout tablets be taken forever
    - how many months is a course of zyloric
    - does gout need lifelong treatment
    - is there no going back once you start allopurinol
    - does starting allo commit me for life
- id: stopping-when-well
  question: Can I stop my medicine now that I feel well?
  answer: >-
    Talk with your doctor first, because feeling well is usually a sign that the medicine is doing
    its job. It works only while you take it, and crystals can outlast the pain by months or years.


    In small studies, gout came back in up to 8 in 10 people who stopped, often more than a year
    later. So guidelines say treatment normally continues, even with good results or a better diet.


    If you and your doctor do try a break, agree on when to retest, since you won’t feel your level
    rise. The exception is a rash or allergy signs: stop the medicine and get medical help right
    away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - stop allopurinol
    - quit
    - come off
    - wean off
    - feel well
    - still need
  phrasings:
    - no attacks for two years can i quit allopurinol
    - my uric acid is normal now can i stop the tablets
    - want to come off allo
    - can i wean off febuxostat
    - do i still need it if i have no flares
    - when can I stop taking allopurinol
    - level is down to 5 on febuxostat, continue or stop
    - is it ok to stop allopurinol
    - can I get off allo if I lose weight and change my diet
    - I feel fine so why keep taking daily tablets
    - how do I stop allopurinol safely
    - should I discontinue my gout medication
    - can medication be stopped once uric acid is under control
    - can I stop allopurinol
    - haven't had a flare in 5 years, do I still need allo
    - can I come off my gout tablets
    - should I keep taking allopurinol if my levels are normal
    - has anyone been able to quit allopurinol
    - can I stop febuxostat now that my level is good
    - do I need to taper off allopurinol
    - no gout for 7 years on allopurinol, could I do without it now
    - levels have been good for a year, can I try stopping allo
    - I'd like to get off allopurinol, is that realistic
    - is it worth continuing allo when I never get gout now
    - can I take a break from allopurinol
    - do I stop the tablets once I hit my target
    - stopping allopurinol
    - is it ever right to withdraw allopurinol
    - thinking about quitting allo
    - can I stop uric acid medicine once the level is normal
    - uric acid is now 4 after three months of febuxostat, do I continue
    - why take medicine when I have no pain
    - my level has come down to normal on zyloric, should I carry on
    - can I use allopurinol to get my level down and then stop and rely on diet
    - if my uric acid is lowered, can I ever come off the drug
    - no attacks for three years, can I quit allo
    - uric acid is normal now so do I still need the tablets
    - I want to get off allopurinol
    - lost weight and eat well, could I drop the allopurinol
    - has anybody come off allo successfully
    - can febuxostat be discontinued once crystals are gone
    - how do I wean myself off zyloric
    - level came down to 4, carry on with the medicine or not
    - I have had no gout for five years, is it safe to come off allopurinol
    - can I stop febuxostat now that my uric acid is 4.8
    - should I continue allo if I have no symptoms
    - thinking about quitting allo and using diet
    - my tests are normal, may I discontinue zyloric
    - after a few years on allo with the crystals dissolved, could I come off it
    - my urate is fine now, should I keep taking feburic
- id: after-stopping-treatment
  question: What happens if I stop taking uric acid medicine?
  answer: >-
    Your uric acid is likely to climb again, and gout often returns. You wouldn’t feel the rise, so
    a few good months can be misleading.


    In small studies, gout came back in up to 8 in 10 people, sometimes within months but often over
    a year later. That can happen even after crystals have cleared, because the reason for your high
    level is still there.


    Talk with your doctor before stopping or restarting, and ask about other medicines if yours
    doesn’t suit you. The exception is a rash or allergy signs: stop the medicine and get medical
    help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - what happens if I stop
    - after stopping
    - cold turkey
    - discontinue
    - go back up
  phrasings:
    - will gout come back if i stop allopurinol
    - what happens when you quit allo cold turkey
    - does urate go back up after stopping
    - i stopped my tablets months ago and feel fine
    - effects of discontinuing febuxostat
    - is it dangerous to stop allopurinol suddenly
    - are there withdrawal symptoms from allopurinol
    - stopped allo and the gout is back
    - how soon does uric acid rise after quitting febuxostat
    - can stopping allopurinol cause a flare
    - what are the side effects of stopping allopurinol
    - my husband quit his allopurinol because he feels cured, will the gout return
    - is it bad that I gave up my gout tablets
    - came off allopurinol and had a flare a few months later
    - how long after stopping allo does gout return
    - what's the risk of quitting my uric acid medicine
    - attack after a few weeks without allopurinol
    - been off allo for a month and now I have a flare
    - uric acid shot up when I stopped febuxostat
    - why did gout hit so soon after I stopped the tablets
    - can allo be stopped suddenly
    - quit allo a few months ago and gout is back
    - how fast does urate climb after stopping allopurinol
    - are there withdrawal effects from allopurinol
    - will attacks return if I give up uloric
    - danger of suddenly stopping allo
    - went off my gout tablets and now I am flaring
    - what to expect after coming off allopurinol
    - what happens when you quit allopurinol
    - stopped my febuxostat and uric acid shot up
    - how long after stopping allo does gout come back
    - can stopping allopurinol trigger an attack
    - side effects of coming off allopurinol
    - does allo need to be tapered
    - does gout return if you quit treatment after years
    - what happens to uric acid after coming off medication
- id: reducing-dose-at-goal
  question: Can I take less once I reach my goal?
  answer: >-
    Don’t cut back or skip days on your own. A good result shows that your current dose is working,
    and a smaller one may let your level rise unnoticed.


    Crystals take months or years to clear. If you were given a lower goal for severe gout, your
    doctor may review it after that, but treatment normally continues.


    If you have lost weight, changed your diet or stopped drinking, ask for a test first. Agree on
    any smaller dose together, and on when to retest. The exception is a rash or any sign of
    allergy, which means stopping the medicine and getting medical help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - reduce dose
    - cut in half
    - every other day
    - maintenance dose
    - take less
  phrasings:
    - can i cut my allopurinol in half now
    - lower my dose since my levels are good
    - take allo every other day
    - reduce febuxostat after hitting target
    - is there a smaller maintenance dose
    - can I drop my allopurinol from 300 to 200 mg
    - can I reduce my allopurinol
    - is it ok to decrease the febuxostat dose
    - can I take a smaller dose of allo now that my uric acid is low
    - my uric acid is 3.5 on 300 mg, should I lower the dose
    - will I be able to reduce my dose later
    - stable for years on allopurinol, could I manage on less
    - doctor wants to lower my allo, is that ok
    - is a smaller dose enough once the crystals have gone
    - how to reduce the allopurinol dose
    - when can the allo dosage come down
    - can allopurinol be reduced after I lose weight
    - stepping down from 300 mg of allopurinol
    - lowering my dose of allopurinol
    - my level is good now, should I stay on the same dose
    - can I take febuxostat on alternate days
    - can I cut febuxostat down from 80 mg to 40 mg
    - can I cut allopurinol from 300 to 100 now my level is good
    - is a smaller maintenance dose possible later
    - urate is 4, could I halve my allo
    - when can the allopurinol dose be reduced
    - would alternate days of allo do now I am stable
    - doctor wants to decrease my febuxostat
    - thinking of dropping my allopurinol to 200
    - my level is well under target, do I need this much allo
    - can I take less allopurinol after a few good years
    - will lowering my allo dose bring attacks back
    - is it ok to reduce uloric to 40 now
    - how long must I stay on 300 allopurinol before stepping down
    - when can I go to a lower dose of allo
- id: missed-daily-dose
  question: What if I miss a dose of allopurinol?
  answer: >-
    Take it when you remember, or skip it if your next dose is nearly due. Never take two doses to
    make up for one. If you did take extra, call a pharmacist, doctor or poison center right away.


    If you have run out or missed several days, ask your doctor how to restart, because uric acid
    climbs during a gap. Can’t recall whether you took it, or missed febuxostat instead? Check with
    a pharmacist. A pill box or phone alarm helps prevent slips, and your doctor should know if they
    happen often.


    If you have a rash or allergy signs, take no more and get medical help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - missed dose
    - forgot allopurinol
    - skipped
    - take two
    - forgot febuxostat
  phrasings:
    - forgot my allopurinol this morning
    - missed a dose should i take two
    - skipped allo for a day
    - forgot to take febuxostat last night
    - cant remember if i took my gout pill
    - missed my allopurinol for 3 days
    - went away without my zyloric
    - what happens if I skip a gout pill
    - will missing one dose cause a flare
    - ran out of allopurinol for a few days
    - I haven't taken my allo for a few days
    - what if I forget a dose
    - just noticed I didn't take this morning's allo, is it too late
    - late taking my allopurinol
    - left my allopurinol at home for the week
    - does it matter if I miss the odd allo
    - missed two days of febuxostat, do I double up
    - forgot my tablet
    - missed my pill last night
    - didn't take my medicine this morning
    - skipped my meds for two days
    - forgot my allo last night
    - skipped allopurinol for a few days, does it matter
    - should I double up after forgetting allopurinol
    - left my uloric at home for the weekend
    - can one missed allopurinol cause an attack
    - not sure if I took my allo this morning
    - late taking my febuxostat
    - missed two days of febuxostat
    - been without my allo for four days, is that a problem
    - does skipping a dose of allopurinol matter
    - remembered my allopurinol at night, take it or wait
- id: extra-daily-dose
  question: What if I took extra allopurinol by mistake?
  answer: >-
    Call a pharmacist, doctor or poison center for advice right away, even if it was one extra dose
    and you feel fine. The same goes for febuxostat.


    They can judge the risk from which medicine it was, how much you took and when, so have the
    package with you. Ask whether to take or skip your next dose.


    For a rash or any sign of allergy, stop the medicine and get medical help at once. If the extra
    pills were colchicine, call your local emergency number, even if you feel well. A weekly pill
    box can help prevent mix-ups.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - allopurinol twice
    - double dose by mistake
    - too much allopurinol
    - allopurinol overdose
  phrasings:
    - accidentally took my allopurinol twice
    - double dose of allo today
    - took two febuxostat by accident
    - too much allopurinol
    - allopurinol overdose
    - took two 300 mg allopurinol tablets by accident
    - what happens with an overdose of febuxostat
    - took my uloric twice today
    - accidentally doubled my allo
- id: restarting-treatment
  question: How do I restart after a break from my medicine?
  answer: >-
    Call your doctor before you restart allopurinol or febuxostat. Treatment normally begins low and
    builds up, so after weeks or months away, your old dose may not be the place to start.


    These medicines work only while you take them, so your level has probably climbed again. Flares
    can increase just after restarting, so ask about a second medicine to prevent them. Restarting
    won’t relieve a flare that you have now.


    If you stopped because of a rash or allergy signs, never restart on your own. If it was another
    side effect or the cost, say so, since a different medicine may suit you better.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - restart
    - start again
    - resume
    - back on allopurinol
    - after a break
  phrasings:
    - been off allopurinol for months can i just start again
    - ran out of allo for three weeks
    - restart at my old dose
    - going back on febuxostat after stopping
    - resume gout tablets after a gap
    - off allopurinol for 6 months, do I start at a low dose again
    - stopped my allo and want to start taking it again
    - I stopped allo last year and gout is back, can I go straight back on it
    - will restarting allopurinol cause a flare
    - second try at allopurinol after giving up
    - how do I get back on allo
    - I quit my tablets and the gout returned, should I restart
    - just started allo again
    - trying allo again, do I start from 100 mg or go back to my old dose
    - going back on allopurinol after a year off
    - do I resume allo at my old dose
    - stopped my gout tablets and want to begin again
    - is it safe to pick up allopurinol again after a gap
    - second try at allopurinol
- id: allopurinol-as-needed
  question: Can I take allopurinol only when I have a flare?
  answer: >-
    No, allopurinol needs to be taken every day, and so does febuxostat. It won’t relieve a flare,
    and flares can increase just after you start it, so a few pills around a twinge or a big weekend
    may backfire.


    A short course lowers uric acid only while you take it, and crystals need months or years to
    dissolve.


    If you have been taking it now and then, tell your doctor, and agree on a steady plan and a
    separate flare medicine. For a rash or allergy signs, stop allopurinol or febuxostat and get
    help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - as needed
    - only when it hurts
    - on and off
    - must be daily
    - occasionally
  phrasings:
    - can i use allo as needed
    - i only take allopurinol when my toe hurts
    - does it have to be every day
    - on and off allopurinol ok
    - take allopurinol just before a big weekend
    - take allopurinol when I feel an attack coming instead of daily
    - do I have to take allopurinol every day
    - can allopurinol be taken short term or only now and then
    - can I take allopurinol for a few months and then stop
    - can I use allo just when gout plays up
    - is it ok to take allopurinol on and off
- id: remembering-daily-medicine
  question: How can I remember my daily pill?
  answer: >-
    Tie it to something you already do every day, such as making breakfast. A weekly pill box, kept
    away from children, shows at a glance whether you have taken it, and a phone alarm helps too.
    Order refills before you run low, and pack spares for trips.


    If you miss allopurinol, take it when you remember unless the next dose is nearly due, and never
    take two. Tell your doctor if it happens often, or a high result could lead to an increase you
    don’t need.


    For a rash or allergy signs, stop the pill and get help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - remember
    - keep forgetting
    - reminder
    - pill box
    - habit
    - stick with
  phrasings:
    - i keep forgetting my gout medication
    - hard to stick with daily tablets
    - pill reminder ideas
    - how to make allo a habit
    - I always forget to take my allopurinol, any tricks
    - tips for taking allopurinol regularly
- id: does-treatment-work
  question: How well does long-term treatment work?
  answer: >-
    It works well, and many people stop having flares. It means taking a daily medicine, such as
    allopurinol or febuxostat, with the dose adjusted until uric acid reaches your agreed goal.


    In a UK trial, 95% of people given that care by nurses were at goal after two years, compared
    with 30% in usual care. In the second year, only 8% had two or more flares, compared with 24%.


    Flares are still common in the first year, because crystals need months or years to dissolve.
    The benefit depends on staying on treatment. The exception is a rash or allergy signs: stop the
    medicine and get medical help right away.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - success rate
    - actually work
    - evidence
    - effective treatment
    - under control
  phrasings:
    - does urate lowering therapy actually work
    - success rate of gout medication
    - will daily tablets really stop my attacks
    - evidence that treating to target helps
    - is there hope of getting this under control
    - does allopurinol give you a pain free life
    - allopurinol success stories
    - will medicine stop the attacks completely
    - will allopurinol end my attacks for good
    - success stories with allo
    - does lowering uric acid really stop gout
    - what is the success rate of urate lowering
    - will life get better on allopurinol
- id: splitting-tablets
  question: Can I split my gout tablets?
  answer: >-
    Ask your pharmacist first, because it depends on the product. A tablet that is approved for
    splitting has a score line, and its leaflet says so. With other tablets, the pieces may not hold
    equal amounts.


    If you are told to split them, do one at a time, and use both halves before you split the next.
    Ask whether another strength would save you the trouble, and check before crushing one too.
    Don’t split tablets, or alternate amounts from day to day, to change your dose on your own.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - split
    - cut
    - half
    - tablet
    - scored
    - crush
  phrasings:
    - can I halve my allopurinol
    - cutting allopurinol in two
    - can febuxostat be halved
    - pill cutter for gout meds
    - half a tablet of uloric
    - my tablets have no score line, can I still cut them
    - does a halved pill still work
    - are both halves the same strength
    - can I quarter my allopurinol
    - splitting colchicine tablets
    - can I crush allopurinol
    - the pills are too big to swallow, may I snap them
    - My doctor wants me on one and a half tablets. What is the right way to divide them?
    - can I cut a month's supply in advance
    - splitting bigger pills to save money
    - my tablet crumbles when I cut it
    - is the line on the pill meant for breaking it
    - I have a box of the stronger ones left over. Can I just chop them up?
    - uneven halves when I split my pill
    - can coated febuxostat tablets be divided
    - how should I store the other half
    - is pill splitting safe with gout medicine
    - can I open or chew my gout pills
    - my dose falls between two tablet sizes
    - can I alternate a whole tablet and a half every other day
    - is the drug spread evenly through the tablet
    - The pharmacy only had the larger strength. Is halving them okay?
    - alternating a higher and a lower dose on different days
    - can I crush or split allopurinol tablets
    - can I break an allopurinol tablet
    - can allopurinol tablets be crushed or cut
    - can I halve my adenuric tablet
- id: changing-brand
  question: Does it matter if my gout medicine changes brand?
  answer: >-
    A change of brand shouldn’t affect how the medicine works. Allopurinol, febuxostat and
    colchicine are all generic names, and generic versions are available. An approved generic has
    the same active ingredient and strength as the brand, although the fillers can differ.


    If your pills look different, check the name and strength on the label. Tell the pharmacist if
    you are allergic to a filler, since another version may suit you. A flare after a switch doesn’t
    prove that the new pills failed, so ask for a uric acid test.


    For a rash or signs of an allergy, stop the medicine and get medical help at once.
  lessonId: keeping-going-when-you-feel-well
  keywords:
    - brand
    - generic
    - manufacturer
    - fillers
    - switch
  phrasings:
    - is generic allopurinol as good as zyloric
    - generic febuxostat versus uloric
    - pharmacy gave me a different make this month
    - my pills are a new color and shape
    - does the manufacturer matter
    - are all brands of allopurinol the same
    - can a new generic bring on a flare
    - My refill came from another company and a week later my toe flared. Could the new pills be weaker?
    - brand name or generic for gout
    - is colcrys better than plain colchicine
    - switching from adenuric to a generic
    - do I need a blood test after a brand switch
    - which maker of allopurinol is best
    - lactose in gout tablets
    - I react to the dye in my pills, is there another version
    - inactive ingredients in allopurinol
    - can fillers in the tablets cause side effects
    - should I insist on the same brand each time
    - My insurer is moving me to generic febuxostat. Will it work as well?
    - different looking tablets in my refill
    - are cheaper versions less effective
    - I moved countries and the brand here is different, does that matter
    - gout medicine without certain additives
    - do generics have the same amount of drug
    - new supplier for my tablets
    - allergic to an excipient in my gout pills
    - is generic allopurinol the same as the brand
