- id: how-long
  role: detail
  synonyms:
    [how many days, how many weeks, how many months, how many years, how many hours, duration,
    how much longer, timeline, timeframe, time frame, length, how much time, longest,
    how long does it take, how long will it take, how long did it take, how long should it take,
    how long would it take, how long it takes, how long it will take, length of time, timescale,
    timetable, timewise]
- id: how-soon
  role: detail
  broaderTerms: [how-long]
  synonyms: [how fast, how quickly]
- id: how-often
  role: detail
  synonyms: [how frequently, how regularly, frequency, how many times]
- id: how-much
  role: detail
  synonyms: [too much, too many, how many, amount, quantity, like candy, like sweets, like smarties]
- id: dose
  role: detail
  broaderTerms: [how-much]
  synonyms: [dosage, strength]
- id: maximum
  role: detail
  broaderTerms: [dose]
  synonyms: [max, highest, upper limit, most i can, top dose]
- id: least
  role: detail
  broaderTerms: [low]
  synonyms: [fewer, fewest, less]
- id: definition
  role: detail
  synonyms:
    [what is, whats, what are, what exactly, define, meaning, tell me about, stand for, info,
    information, wat is, what s, overview, basics, facts about]
- id: purpose
  role: detail
  synonyms: [used for, point of, mechanism, what is it for, what does]
- id: why
  role: detail
  synonyms: [reason, how come, "y", why do i have]
- id: cause
  role: detail
  synonyms:
    [lead to, bring on, brought on, bring it on, set off, set it off, trigger, provoke, contribute,
    induce, responsible, due to, because of, culprit, come from, set me off, giving me,
    how do you get, how does one get, how did i get, how do people get, sets them off,
    brings them on, to blame, behind it, behind my, kick it off, spark, sets you off, set mine off,
    result in, precipitate, the cause, bring about, give you, give me, gave me, kick start,
    etiology, aetiology, root cause]
- id: linked
  role: detail
  broaderTerms: [cause]
  synonyms:
    [related, connection, relationship, associated, correlation, relation, go together, to do with,
    connect, tie in, any link, precursor, hand in hand]
- id: side-effect
  role: detail
  broaderTerms: [dangerous]
  synonyms:
    [side affect, sideeffect, adverse, adverse effect, adverse reaction, downside, bad effect,
    drawback, sides, ill effects, negative effects, nasty, after effects, unwanted effects,
    side efects, precaution, caution, contraindication, warnings]
- id: dangerous
  role: detail
  broaderTerms: [ok]
  synonyms:
    [harmful, risky, unsafe, toxic, hard on, serious, poisonous, danger, harmless, hazard,
    detrimental]
- id: fatal
  role: detail
  broaderTerms: [dangerous]
  synonyms:
    [kill, die, death, deadly, life threatening, life expectancy, lifespan, shorten my life,
    shorten your life, mortality, live as long, live longer, shorten life, shorter life, longevity,
    lethal]
- id: risk
  role: detail
  synonyms:
    [chance, odds, likely, likelihood, prone, probability, susceptible, vulnerable, predispose,
    risk factor]
- id: symptom
  role: detail
  synonyms: [sign, feel like, look like, indicator, features]
- id: treat
  role: detail
  synonyms:
    [control, treatment, therapy, manage, deal with, handle, treatable, under control, cope with]
- id: relief
  role: detail
  broaderTerms: [treat]
  synonyms:
    [relieve, ease, soothe, calm, alleviate, knock out, knocks it out, take the edge off,
    dull the pain, numb the pain, kill the pain, quell, assuage, ease the pain, respite, mitigate]
- id: cure
  broaderTerms: [treat]
  synonyms:
    [solution, curable, reverse, heal, fix, get rid, get rid of, rid of, eliminate, incurable,
    eradicate, banish]
- id: permanent
  role: detail
  broaderTerms: [long-term]
  synonyms:
    [forever, for ever, for good, for life, lifelong, life long, lifetime, rest of my life,
    rest of your life, indefinitely, whole life, rest of life, always have, always need,
    all my life, entire life, rest of his life, rest of her life, rest of their life,
    rest of their lives, rest of my days, once and for all, until i die]
- id: long-term
  role: detail
  synonyms: [longterm, long run, for years, decades, many years, long time, for ages]
- id: prevent
  role: detail
  synonyms:
    [prevention, preventive, ward off, keep away, at bay, stave off, head off, head it off,
    nip it in the bud, fend off]
- id: avoid
  role: detail
  synonyms:
    [stay away, steer clear, cut out, give up, off limits, not eat, not to eat, cant eat,
    shouldnt eat, cant i eat, shouldnt i eat, limit, forbidden, restrict, give it up, give them up,
    cut it out, cut them out, cant you eat, shouldnt you eat, cant we eat, banned, prohibited,
    blacklist, refrain, forbids]
- id: stop
  role: detail
  synonyms:
    [quit, discontinue, come off, get off, go off, wean, wean off, pause, came off, went off, cease,
    taper off, packed in, leave off, hold off, do without, give up on, ditch, drop the, took me off,
    taken off, take me off, break from, withdrawal, withdraw, suspend, phase out, stop taking,
    stop using, give it a rest, go cold turkey, went cold turkey, gone cold turkey]
- id: continue
  role: detail
  synonyms:
    [keep taking, carry on, stay on, still take, keep on, remain on, stick with, persevere,
    never miss, continue taking, continue to take, keep on taking, carry on taking, stay the course,
    keep going with, stick it out]
- id: start
  role: detail
  synonyms:
    [begin, began, begun, initiate, go on, put me on, put on, commence, get on, went on,
    be initiated, start taking, start on, started me on, start using, begin taking, going onto]
- id: restart
  role: detail
  broaderTerms: [start]
  synonyms:
    [resume, start again, back on, go back on, re start, rechallenge, retry, start back, recommence,
    reintroduce, started again, starting again, start it again, start taking it again, back onto]
- id: miss
  role: detail
  synonyms: [forgot, forget, forgotten, skip, didnt take, havent taken, not taken]
- id: run-out
  role: detail
  synonyms: [ran out, no meds, no medicine, nothing to take, out of stock, shortage, backorder]
- id: remember
  role: detail
  synonyms:
    [reminder, pill box, dosette, pill organizer, pill organiser, pillbox, set an alarm,
    blister pack]
- id: lower
  role: detail
  synonyms:
    [reduce, decrease, bring down, down, drop, reduction, cut back, cut down, fall, get down,
    bring it down, get it down, came down, come down, went down, gone down, lessen, minimize,
    minimise, fallen, brings down]
- id: increase
  role: detail
  broaderTerms: [high]
  synonyms:
    [push up, put up, higher dose, bigger dose, raise, go up, went up, gone up, rise, spike, upped,
    up my, boost, jump, titrate, climb, bump up, up the dose, up the dosage, upping, going up,
    shot up, shoot up, step up, ramp up the dose, ramp up my dose, ramp up dose, elevates, drive up,
    push it up, creep up, crept up]
- id: extra
  role: detail
  synonyms: [double, twice, take more, additional, take two, take 2, double up, another pill]
- id: overdose
  role: detail
  synonyms:
    [took too much, took too many, taken too much, taken too many, take too much, take too many,
    toxicity, poisoning]
- id: accident
  role: detail
  synonyms: [accidentally, by mistake]
- id: high
  role: detail
  synonyms:
    [elevated, higher, above, too high, excess, excessive, sky high, borderline, on the high side,
    elevation of]
- id: low
  role: detail
  synonyms: [too low, lowest, below]
- id: normal
  role: detail
  synonyms: [in range, within range]
- id: fluctuate
  role: detail
  synonyms:
    [vary, variation, up and down, bounce, swing, inconsistent, all over the place, come and go,
    day to day, erratic, fluctuation, seesaw, zigzag, yo yo, wobble, variable, rollercoaster,
    roller coaster]
- id: dissolve
  role: detail
  broaderTerms: [go-away]
  synonyms:
    [shrink, melt, break down, break up, smaller, liquefy, dissipate, dissolution, disperse,
    reabsorb, resorb, shrinkage, shrunk, shrank]
- id: go-away
  role: detail
  synonyms:
    [clear up, subside, settle, resolve, disappear, wear off, clear, pass, end, gone, be over,
    is over, went away, finish, recover, recovery, go down, wear away, die down, ease off, ease up,
    abate, fade, vanish, get over, actually over, finally over, settle down, calm down]
- id: last
  role: detail
  synonyms: [persist, drag on]
- id: linger
  role: detail
  broaderTerms: [last]
  synonyms: [residual, leftover pain, hang around, stick around]
- id: recur
  role: detail
  synonyms:
    [come back, return, came back, recurrence, relapse, keep getting, happen again, reoccur,
    rebound, is back, its back, back to back, recurrent, keep coming, keep coming back, keep having,
    repeated, repeatedly, one after another, one after the other, over and over, again and again,
    straight back, right back, came straight back, come straight back, came right back,
    come right back, reappear, comeback, reignite, resurface, reoccurrence]
- id: frequent
  role: detail
  broaderTerms: [recur]
  synonyms:
    [often, every month, every few weeks, so many, every week, every other week, fortnightly,
    weekly, every couple of weeks]
- id: constant
  role: detail
  broaderTerms: [last]
  synonyms:
    [all the time, chronic, nonstop, continuous, ongoing, non stop, on going, continual,
    continually, continuously]
- id: worse
  role: detail
  synonyms: [worsen, aggravate, exacerbate, deteriorate, escalate, downhill]
- id: improve
  role: detail
  broaderTerms: [go-away]
  synonyms: [get better, got better]
- id: take-effect
  role: detail
  broaderTerms: [work]
  synonyms:
    [kick in, start working, take to work, start to work, to work, notice a difference,
    see a difference, see results, expect results]
- id: work
  role: detail
  synonyms: [effective, efficacy, its job]
- id: not-working
  role: detail
  synonyms:
    [isnt working, doesnt work, not helping, isnt helping, doesnt help, didnt work, didnt help,
    no better, no improvement, not improving, nothing helps, nothing works, nothing is helping,
    nothing is working, not touching, does nothing, doing nothing, no effect, no relief,
    hasnt worked, hasnt helped, stopped working, not getting better, arent working, arent helping,
    not doing anything, isnt doing anything, no difference, no change, fail, ineffective,
    not effective, did nothing for, not work, does not work, did not work, does not help,
    did not help, has not helped, has not worked, wont work, wont help, no longer works,
    no longer working, to no avail, no luck, little effect, not responding, doesnt seem to work,
    does not seem to work, doesnt seem to help, doesnt seem to be working,
    doesnt seem to be helping, dont work, dont help, useless, didnt touch, isnt touching,
    nothing touches, done nothing, did nothing, tried everything]
- id: alternative
  role: detail
  synonyms:
    [option, instead, instead of, substitute, other option, replacement, what else, something else,
    anything else, other than, in place of, another option, apart from, choices, other choices,
    plan b, fallback, replace, other medication besides, other than that, besides]
- id: intolerant
  role: detail
  broaderTerms: [alternative]
  synonyms:
    [cant take, cannot take, cant tolerate, cannot tolerate, tolerate, doesnt agree, doesnt suit,
    cant use, unable to take, cant handle, couldnt tolerate, could not tolerate, can not take,
    can not tolerate, not able to take, couldnt take, didnt agree, intolerance, unable to tolerate]
- id: versus
  role: detail
  synonyms:
    [vs, difference, compare, comparison, different from, better than, which is better, same as,
    same thing, tell apart, distinguish, stronger than, safer than, worse than, differentiate,
    tell the difference, as opposed to, v]
- id: switch
  role: detail
  broaderTerms: [versus]
  synonyms: [swap, change to, change from, move to]
- id: together
  role: detail
  synonyms:
    [same time, combine, mix, alongside, along with, on top of, both, plus, as well as,
    in conjunction with, in combination with, in addition to, simultaneously, concurrently,
    at the same time]
- id: interaction
  role: detail
  broaderTerms: [together]
  synonyms: [clash, interfere, contraindicated, conflict]
- id: during
  role: detail
  synonyms: [while, whilst, mid, in the middle of, middle of, in a, in an]
- id: after
  role: detail
  synonyms: [following, afterward, since, post]
- id: before
  role: detail
  synonyms: [prior, ahead of]
- id: between
  role: detail
- id: without
  role: detail
  synonyms: [only with, w o]
- id: alone
  role: detail
  synonyms: [only, solely, just by]
- id: despite
  role: detail
  synonyms: [even though, although, even with, even on, even after, yet]
- id: still
  role: detail
  broaderTerms: [despite]
- id: quick
  role: detail
  synonyms:
    [fast, fastest, quickest, faster, rapid, instant, immediate, asap, speed up, right away, sooner,
    quicker, speedy, speediest, soonest, in a hurry, swiftly]
- id: sudden
  role: detail
  synonyms:
    [out of nowhere, out of the blue, no reason, random, come out of nowhere, came out of nowhere,
    abruptly, cold turkey]
- id: natural
  role: detail
  broaderTerms: [remedy]
- id: on-its-own
  role: detail
  synonyms:
    [by itself, on their own, wait it out, ride it out, ride out, tough it out, itself,
    burn itself out, run its course]
- id: untreated
  role: detail
  synonyms:
    [ignore, not treated, isnt treated, dont treat, left alone, never treat, without treatment,
    no treatment, put up with, leave it, grin and bear]
- id: complication
  role: detail
  synonyms: [consequence]
- id: early
  role: detail
  synonyms:
    [first sign, twinge, coming on, brewing, warning, onset, niggle, on its way, imminent,
    impending, warning signs, prodrome, premonition, oncoming, telltale]
- id: first
  role: detail
  synonyms: [1 st, initial, newly, new to]
- id: mild
  role: detail
  synonyms: [minor, slight, mini, small, low grade, micro, nagging]
- id: severe
  role: detail
  synonyms:
    [intense, extreme, terrible, awful, horrible, brutal, horrendous, horrific, raging,
    debilitating, unbelievable pain]
- id: daily
  role: detail
  synonyms: [every day, everyday, each day, a day, per day]
- id: as-needed
  role: detail
  synonyms: [when needed, only when, prn, on and off, now and then]
- id: rare
  role: detail
  synonyms:
    [occasional, infrequent, once a year, seldom, once in a while, every few years, sporadic,
    intermittent, blue moon]
- id: multiple
  role: detail
  synonyms:
    [several, more than one, polyarticular, two joints, at once, different joints, other joints,
    another joint, both feet, both knees, both ankles, other foot, both big toes, both toes,
    bilateral, multijoint, oligoarticular, symmetrical]
- id: spread
  role: detail
  synonyms:
    [move, migrate, travel to, jump to, shift, move around, moving around, wander,
    alternate between, bounce around, jump around, from foot to foot, from joint to joint,
    from one joint to another, jumped from, jumps from, travel around, travels from, joint to joint]
- id: mistaken
  role: detail
  synonyms:
    [misdiagnosed, misdiagnosis, mimic, confused with, mistaken for, similar to, wrong diagnosis,
    lookalike, look alike, masquerade, resemble, mislabelled, mistook]
- id: not-gout
  role: gout
  broaderTerms: [mistaken]
  synonyms: [isnt gout]
- id: no-symptoms
  role: detail
  synonyms:
    [asymptomatic, no pain, never had a flare, never had an attack, without symptoms, never had any,
    painless, symptomless]
- id: never-had-gout
  role: gout
  broaderTerms: [no-symptoms]
  synonyms: [no gout, dont have gout, without gout, not have gout, without having gout]
- id: flare-free
  role: gout_hint
  synonyms:
    [no flares, no attacks, attack free, gout free, without a flare, without an attack,
    havent had a flare, havent had an attack, symptom free, not had a flare, not had an attack,
    havent had gout, no gout attacks, no flare ups, pain free]
- id: feel-well
  role: detail
  broaderTerms: [flare-free]
  synonyms: [feel fine, feel good, feel great, feel ok, feel better]
- id: worried
  role: detail
  synonyms:
    [scared, afraid, nervous, concerned, fear, terrified, frightened, hesitant, reluctant, dread,
    scared to death, frightened to death, worried sick, panic, panicking, freaking out, paranoid,
    scary, uneasy, wary, apprehensive]
- id: prepare
  role: detail
  synonyms: [ready, prep, on hand, standby, stock up, stash, in reserve, just in case]
- id: outlook
  role: detail
  synonyms: [prognosis, future, normal life, live with, daily life, quality of life, everyday life]
- id: when
  role: detail
  synonyms:
    [what time, best time, time of day, timing, at what point, how early, right time, at what time]
- id: where
  role: detail
  synonyms: [location, place, parts of the body, body parts, anywhere, elsewhere, site]
- id: how-to-tell
  role: detail
  synonyms:
    [how do i know, how can i tell, how do you know, how would i know, how to know, how do i tell,
    how can you tell, how will i know, how can i know, how do you tell, how would you know,
    how does one know, how to identify, how do i find out, how to recognize, how to recognise]
- id: is-it-gout
  role: gout
  broaderTerms: [gout]
  synonyms:
    [possible gout, gout or not, is this gout, do i have gout, it be gout, this be gout,
    if its gout, if it is gout, might have gout, think i have gout, sound like gout, that be gout,
    is that gout, have i got gout, think its gout, know if i have gout, know if you have gout,
    tell if i have gout, tell if you have gout, sure if i have gout, wondering if i have gout,
    suggest that i have gout, maybe gout, gout maybe, is it really gout, do i really have gout,
    sound like i have gout, seem like gout, seems to be gout, think this is gout, think it is gout,
    think that i have gout, consistent with gout, possibly gout, probably gout, likely gout,
    suspected gout, suspect gout, suspect i have gout, whether i have gout,
    whether or not i have gout, whether it is gout, whether its gout, whether this is gout,
    if this is gout, is this really gout, could i have gout, may have gout, could be gout,
    might be gout, may be gout, feel like gout, looks like gout, is this a gout, am i having gout,
    am i suffering from gout, does he have gout, does she have gout, point to gout, gout like,
    be gout related, this gout related, it gout related, this still be gout, this be a gout,
    it be a gout, this really be gout, do i even have gout, do i actually have gout,
    do you have gout]
- id: accurate
  role: detail
  synonyms:
    [accuracy, reliable, reliability, inaccurate, unreliable, trustworthy, precise, calibrate,
    recalibrate]
- id: persistent
  role: detail
  broaderTerms: [last]
  synonyms:
    [wont go, wont go away, will not go, will not go away, not going away, doesnt go away,
    does not go away, hasnt gone away, hasnt gone, not gone away, never goes away, wont stop,
    wont end, wont settle, wont clear, wont clear up, wont subside, not subsiding, wont shift,
    wont budge, stubborn, persisting, unrelenting, relentless, endless, protracted, never ending,
    so long, prolonged, long lasting, wont leave, so much time]
- id: addictive
  role: detail
  broaderTerms: [side-effect]
  synonyms: [habit forming, dependence]
- id: refractory
  role: detail
  broaderTerms: [not-working, severe]
  synonyms:
    [uncontrolled, treatment resistant, hard to treat, difficult to treat, out of control,
    out of hand]
- id: build-up
  role: detail
  synonyms: [buildup, built up, accumulate, accumulation, collect]
- id: directions
  role: detail
  synonyms:
    [instructions, regimen, regime, protocol, how to take, way to take, how to use, how do i take,
    how should i take, how do you take]
- id: as-prescribed
  role: detail
  broaderTerms: [continue]
  synonyms:
    [as directed, compliant, adherence, like clockwork, without fail, take it religiously,
    take it faithfully]
- id: tradeoff
  role: detail
  synonyms:
    [pros and cons, advantages, disadvantages, upsides, outweigh, merits, demerits, trade off,
    worth it, worthwhile]
- id: prevalence
  role: detail
  synonyms: [how common, statistics, widespread, percent of people, percentage of people]
- id: wait
  role: detail
  synonyms: [delay, postpone]
- id: gradual
  role: detail
  synonyms: [slowly, bit by bit, little by little, incrementally]
- id: peak
  role: detail
  synonyms: [at its worst, worst point]
- id: swallow
  role: detail
  synonyms: [ingest]
