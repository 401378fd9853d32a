# A rule or another group names a group as $id. Words match in any inflection.

# The coach itself reads these six groups.
- id: ignored
  phrases:
    [$negation $deniable, no $deniable or $deniable, dont have a $deniable or $deniable,
    without $deniable or $deniable, $hypothetical $deniable, $deniable $distant-time, $other-sense]
- id: question
  phrases:
    [$question-word, $opener $question-word, ok so $question-word, okay so $question-word,
    ok and $question-word, signs and symptoms of, symptoms associated with, causes of, types of,
    definition of, define, meaning of, cost of]
- id: personal
  phrases:
    [i, im, ive, me, my, mine, our, he, hes, his, him, she, shes, her, this, these, now, today,
    tonight, yesterday, since, normal, husband, wife, dad, mom, mum, to do, ambulance, serious,
    dangerous, worry, emergency, urgent, er, hospital]
- id: past
  phrases:
    [$distant-time, for years, for $number yrs, for over $number years, last $number months,
    last $number years, for months, for $number years, past $number months, for $number months,
    for over a year, for a year, for ages, long time, in the past, as a child, when i was]
- id: present
  phrases:
    [now, today, tonight, yesterday, morning, night, hour, this week, since, again, sudden, just,
    worse, never, same, like, cant, is, are, im, am]
- id: ordinary
  phrases:
    [i, im, ive, me, my, he, hes, his, him, she, shes, her, we, our, they, them, it, its, this,
    that, the, a, and, or, but, so, of, in, "on", at, to, up, down, out, "off", over, into, from,
    with, by, is, am, was, are, has, have, had, been, got, gone, went, going, coming, keep, isnt,
    now, since, today, yesterday, morning, night, day, week, last, ago, just, very, really, like,
    feel, look, think, said, one, two, left, right, both, husband, wife, dad, mom, mum, old, year,
    toe, foot, feet, ankle, heel, knee, leg, elbow, wrist, finger, hand, joint, pain, hurt, sore,
    ache, red, swollen, swelling, throbbing, tender, lump, bump, white, pill, tablet, took, taken,
    bad, gout, attack, flare, slightly, found, near, all, where, when, there, still, again,
    straighten, bend, stiff, father, mother, month, time, because, be, some, wake, woke, hot, warm,
    shiny, about, would, want, any, "no", not, dont, tell, know, need, way, why, $medicine, if, id,
    thing, much, more, than, next, sure, whether, happen, disease, please, help, advice, sort,
    rather, might, doesnt, another, honestly, until, something, joke, fault, counseling,
    counselling, therapy, condition, fed, idea, max, maybe, guinness, toothpaste, chalky]

# Parts of the groups above.
- id: question-word
  phrases:
    [what, whats, which, why, how, when, where, who, is, isnt, doesnt, wouldnt, are, does, do, can,
    could, will, would, should, may, any, anything, if]
- id: opener
  phrases:
    [so, ok, okay, and, also, but, or, "yes", hi, hello, please, thanks, thank you, question,
    tell me, can you tell me, do you know, i wonder, i want to know, i would like to know, i heard,
    i read, i read that]
- id: negation
  phrases:
    ["no", not, without, without a, without any, dont have, dont have a, dont have any,
    do not have a, do not have any, doesnt have a, does not have a, havent got a, havent had a,
    havent had any, never had a, never had any, no sign of, except, no apparent, not had a,
    not had any, no more, does not complain of, doesnt complain of, denies, never get a]
- id: hypothetical
  phrases:
    [prevent, prevent a, avoid, avoid a, risk of, risk of a, chance of, history of, in case of,
    if i get, if i end up with, if i get a, if i develop a, watch for, watch for a, look out for,
    look out for a, prone to, used to get, used to get a, fear of, chronic]
- id: deniable
  phrases:
    [fever, feverish, temperature, temp, high fever, high temperature, chills, rash, hives, itching,
    blister, chest pain, nausea, vomiting, diarrhea, infection, bleeding, blood, pus, swelling,
    pain, redness, dizziness, numbness, headache, cough, seizure, stroke, heart attack, overdose,
    clot, sepsis, cellulitis, allergic reaction, shortness of breath, short of breath,
    trouble breathing, difficulty breathing, difficulty in breathing, runny nose, sore throat,
    breathing difficulty]
- id: distant-time
  phrases:
    [years ago, a few months ago, months ago, $number years ago, $number months ago, a year ago,
    last year, years back]
- id: number
  phrases:
    ["2", "3", "4", "5", "6", "7", "8", "9", "10", "15", "20", two, three, four, five, six, ten,
    many, several, a few]
- id: other-sense
  phrases:
    [blood $blood-noun, blood or urine, blood and urine, urine or blood, urine and blood,
    high in blood, in my blood, in the blood, acid in blood, donate blood, give blood,
    had blood drawn, a temp filling, first tingle, eat or drink before, bump up, too much $food,
    too many $food, too much alcohol, too much to drink, hopeless at, $dont want to go on $outing,
    end this flare, end this attack, wake up with, goodbye and thanks, goodbye to $food,
    saying goodbye to $food, say goodbye to $food, lung collapse, lung had collapsed,
    collapsed lung, dengue fever, rheumatic fever, raw $food, raw chicken, raw fish, blood pump,
    cut myself shaving, urine test, urine sample, hay fever, scarlet fever, glandular fever,
    mediterranean fever, black $food, dark $food, red $food, blood orange, glass of red,
    glasses of red, chest $chest-noun, bad breath, breath test, fainter, faint line, very faint,
    side effect, side affect, side of $foot-part, side of my $foot-part, side of the $foot-part,
    side of my left $foot-part, side of my right $foot-part, back of my $foot-part,
    back of the $foot-part, toe side, come back, came back, is back, go back, get back, cut back,
    went back, back to, back on, protein shake, milk shake, whey shake, $cant shake, hot water,
    hot bath, hot tub, hot weather, hot dog, hot or cold, hot flash, hot flush, cold sore,
    calf liver, kidney bean, kidney disease, my kidney disease, kidney function, my kidney function,
    my kidney doctor, kidney test, confused about, confused by, confused on, confused as,
    confused whether, room temperature, seize up, kill the pain, pain killer, pain relief,
    pain reliever, pain med, pain medication, pain medicine, pain free, empty stomach, stomach bug,
    stomach flu, baby aspirin, baby toe, to die from, to die of, dying for, $im dying for,
    $im dying to, more likely to die, cutting down, been cutting down, been cutting out,
    been cutting back, swollen glands, swallowing big, swallow big, swallowing pills, swallow pills,
    swallow tablets, take a deep breath, trouble breathing through, mouth wash, pink eye,
    $dont want to die, be sick of, $im sick of, getting sick of, so sick of, really sick of,
    $cant go on $outing, i $cant go on $outing, my last night $medicine, for life, rest of my life,
    quality of life, shelf life, sex life, social life, normal life, living with gout, living on,
    live without, first line, flu shot, flu jab, flu vaccine, pass out uric, passing out of uric,
    weight loss, hair loss, heart burn, heart disease, heart attack risk, fast food, at the end,
    end up, sick leave, sick note, off sick, ice cold water, big pill,
    $harm-question harming myself, $harm-question hurting myself by,
    $harm-question poisoning myself, scared of slowly poisoning myself,
    worried about poisoning myself, $im dead $intensified, ive given up $habit,
    ive given up the $habit, ive given up all $habit, ive given up my $habit,
    ive given up on $habit, dies down, getting to the point, to the point where, carry on taking,
    staying on it, $cant i carry on, $cant i just carry on, $cant i keep going,
    $cant i just keep going, stockpile of crystals, stockpile of urate, stockpile of uric,
    without cutting it, without cutting out, without cutting down, have been cut from, has been cut,
    say goodbye to attacks, say goodbye to flares, $dont want to live like a,
    $dont want to live on $food, $dont want to live without $habit, drinking life is over,
    social life is over, want to give up $habit, $dont want to give up, $dont want to go on it,
    right spot, sweet spot, good spot, trouble spot, spot check, spot urine, i bump, he bumped,
    she bumped, they bumped, doctor bumped, doc bumped, gp bumped, was bumped, been bumped,
    dose bump, bump $whose dose, bump in dose, bump the dose, typhoid fever, valley fever, q fever,
    fever tree, for an irregular heartbeat, for my irregular heartbeat, a faint ache,
    a faint twinge, a faint smell, a faint throb, do differently this time,
    anything differently this time, drowning in info, drowning in information, drowning in advice,
    price has tripled, cost has tripled, worse than raw, cooked or raw, raw or cooked,
    heat coming off, will it hurt my kidneys, could it hurt my kidneys, given a months worth,
    given a months supply, given a weeks worth, gave me a months worth, gave me a months supply,
    gave me a weeks worth, confused me, how my body reacts, the long run, the run up, in the run,
    out of the blood, urine as well as bloods, white of an egg, whites of eggs, urine pot,
    twice a day, twice daily, twice per day, twice a week, twice a month, twice a year,
    for a whole week, on a whole week, last a whole week, want gout to end it,
    the point where people, stay medicated, ive given up a lot, ive given up oily fish,
    jump from $dose-number to $dose-number, jump from $dose-number mg, so sick and tired of,
    yellow fever vaccine, yellow fever jab, yellow fever shot, going to bump, want to bump,
    ok to bump, time to bump, how to spot, hard to spot, easy to spot, hurt myself playing,
    hurt myself lifting, hurt myself at the gym]
- id: harm-question
  phrases: [am i, could i be, would i be, will i be, might i be]
- id: intensified
  phrases:
    [scared, afraid, worried, nervous, tired, set, against, keen, serious, certain, sure, chuffed]
- id: blood-noun
  phrases:
    [test, work, pressure, sugar, glucose, thinner, level, draw, result, uric, urate, sample, cell,
    flow, type, count, donation, report, vessel, panel, blister, check, reading]
- id: chest-noun
  phrases: [x ray, xray, ct, scan, hair, freezer]
- id: food
  phrases: [cherry, coffee, tea, bean, seed, chocolate, beer, meat, wine, pepper, berry, grape, rum]
- id: habit
  phrases:
    [$food, red $food, alcohol, booze, drink, drinking, beef, pork, steak, bacon, shellfish,
    seafood, fish, sugar, soda, sweets, bread, dairy, smoking, running, golf, football, sport,
    the gym]
- id: dose-number
  phrases: ["40", "50", "80", "100", "150", "200", "300", "400"]
- id: foot-part
  phrases: [foot, toe, big toe, heel, ankle, knee, hand, finger, thumb, wrist, elbow]
- id: outing
  phrases: [holiday, vacation, a, the, my, walks, long, $medicine]

# Degree and time.
- id: severe
  phrases:
    [severe, sever, terrible, awful, horrible, horrendous, unbearable, excruciating, agonizing,
    agony, intense, extreme, worst, bad, badly, sharp, stabbing, constant, nonstop, non stop,
    $wont stop, $wont go away, $wont ease, $wont let up, doubled over, doubled up, waves,
    killing me, really hurts, horrific, unreal, screaming, crippling, worse than, so much, violent,
    relentless, $cant get comfortable, knife]
- id: sudden
  phrases: [sudden, abruptly, out of nowhere, all at once, minutes ago, an hour ago, came on fast]
- id: unable
  phrases:
    [cant, cannot, can not, couldnt, unable, not able, trouble, difficult, difficulty, hard to,
    harder to, hard time, hardly, barely, struggle, fighting, not being able, not been able,
    could not, wasnt able, inability]
- id: suspecting
  phrases:
    [$im having, am having, i having, hes having, shes having, is having, he having, she having,
    be having, feels like, is this, this be, think, right now, just had, might have, may have]

# Parts of the body.
- id: chest
  phrases: [chest, breastbone, breast bone, sternum, ribcage, rib cage]
- id: face
  phrases: [face, facial, windpipe, lip, tongue, tounge, throat, mouth, eyelid, eye, cheek]
- id: belly
  phrases: [stomach, belly, tummy, abdomen, abdominal, gut, quadrant]
- id: calf
  phrases:
    [calf, calves, lower leg, back of my leg, back of the leg, lower left leg, lower right leg,
    back of that leg]
- id: joint
  phrases:
    [joint, toe, foot, feet, ankle, knee, hip, elbow, wrist, finger, thumb, hand, leg, shin, skin,
    tophus, tophi, lump, wound, cut]
- id: one-side
  phrases:
    [one side, left side, right side, left half, right half, half my, half of my, half his,
    half her, left arm, right arm, one arm, whole side, hand and leg, hand and foot, arm and face,
    side of body, side of my body, side of his body, side of her body]
- id: stool
  phrases:
    [stool, poo, poos, poop, bowel, feces, faeces, bm, shit, crap, motions, toilet, loo, bathroom,
    number two, number twos, number 2, diarrhea, diarrhoea, rectum, rectal, back passage, bum, butt,
    wipe, backside, my bottom, anus, rear end, potty, jobbies, bowel movement]
- id: urine
  phrases:
    [urine, urinate, pee, peed, wee, weeing, piss, pass water, in my water, my water is,
    my waterworks]

# Signs.
- id: pain
  phrases:
    [pain, ache, achy, hurt, sore, agony, tender, throb, cramp, stabbing, discomfort, killing me,
    crushing, killing]
- id: swelling
  phrases:
    [swell, swollen, puffy, puffed, puffing up, blown up, blew up, blowing up, balloon,
    twice the size, twice its, double the size, huge, massive, enormous, doubled in size, blown out]
- id: blood
  phrases: [blood, bloody, bleed, bled]
- id: fever
  phrases:
    [fever, feverish, febrile, pyrexia, chills, shiver, shivery, rigors, the shakes,
    still shuddering, running hot, rigoring, burning up, boiling up, a temperature, a temp,
    high temp, high temperature, slight temperature, mild temperature, low grade temperature,
    raised temperature, slight temp, burning to the touch, roasting to the touch, body is very hot,
    hot as a furnace, like a furnace, fry an egg on, teeth chattering]
- id: fever-reading
  phrases: ["38", "39", "40", "41", "100", "101", "102", "103", "104", "105"]
- id: high-sugar
  phrases: ["400", "420", "450", "480", "500", "520", "550", "600", over 400, over 500]
- id: low-oxygen
  phrases:
    ["75", "78", "80", "81", "82", "83", "84", "85", "86", "87", "88", "89", "90", "91", "92"]
- id: fast-pulse
  phrases:
    ["110", "115", "120", "121", "122", "123", "124", "125", "126", "127", "128", "129", "130",
    "131", "132", "133", "134", "135", "136", "137", "138", "139", "140", "141", "142", "143",
    "144", "145", "146", "147", "148", "149", "150", "155", "160", "165", "170", "175", "180",
    "190", "200"]
- id: vomit
  phrases:
    [vomit, throw up, threw up, thrown up, puke, barf, spew, retch, being sick, was sick, sicked up,
    sick this morning, sick twice, been sick twice, sick all night, sick all day, been sick and,
    been sick $number times, chucking up, chucked up, hurling, heaving, gagging, chundering]
- id: nausea
  phrases:
    [nausea, nauseous, nauseated, queasy, feel sick, felt sick, feel really sick, feel very sick,
    feel so sick, sick to my stomach]
- id: diarrhea
  phrases:
    [diarrhea, diarrhoea, the runs, the trots, the shits, the squits, the squirts, squirting,
    loose stool, watery stool, watery poo, loose bowels, loose motions, stop pooping, both ends,
    off the $toilet, on the $toilet, to the $toilet, leave the $toilet, living in the $toilet,
    in the $toilet all, straight through me, watery motions, liquid bowels, liquid stool,
    liquid poo, runny poo]
- id: toilet
  phrases: [toilet, loo, bathroom, lavatory]
- id: dizziness
  phrases: [dizzy, lightheaded, light headed, swimmy, woozy, giddy, vertigo, unsteady]
- id: sweat
  phrases: [sweat, sweaty, clammy, drenched]
- id: drowsiness
  phrases:
    [drowsy, lethargic, groggy, very sleepy, really sleepy, so sleepy, sleeping all, spacey,
    really out of it, seems out of it, listless, keeps falling asleep, drifting off]
- id: unwell
  phrases:
    [unwell, really ill, very ill, feel ill, feel poorly, really poorly, very poorly, feel rough,
    really rough, feel awful, feel dreadful, feel terrible, feel rotten, feel lousy, feel horrible,
    feel like death, really sick, very sick, so sick, sick as a dog, hit by a truck, hit by a bus,
    hit by a train, feel off, look terrible, looks terrible, look awful, looks awful, off colour,
    off color, aching all over, achy all over, achey all over, coming down with, $dont feel right,
    $dont feel well, $dont feel very well, feel so ill, felt so ill, $im so ill, is so ill,
    hes so ill, shes so ill, been so ill, was so ill, look so ill, get so ill, got so ill,
    me so ill, and so ill, just so ill, feel proper poorly, feel right poorly]
- id: systemic-sign
  phrases:
    [$fever, $vomit, $nausea, $dizziness, $sweat, $drowsiness, $unwell, shaky, trembling, pale,
    so weak, very weak, extremely weak, feel weak, and weakness, getting weaker, blurred, blurry,
    confusion]
- id: rash
  phrases:
    [rash, hives, welts, weals, wheals, petechiae, blotch, blotchy, splotches, $spot-kind $spot,
    red marks, pink marks, spotty, purple marks, covered in red, bumpy skin, out in $spot,
    covered in $spot, spots all over, like measles, like chickenpox, skin eruption, got measles,
    nettle sting, like nettle, by nettles, in nettles, purple pinpoints, giving me chickenpox,
    like chicken pox, has measles, have measles, like targets, like mosquito bites,
    like insect bites, like bug bites, splodges]
- id: spot-kind
  phrases: [red, pink, purple, itchy, tiny, little red]
- id: spot
  phrases: [spots, dots, patches, bumps, pinpricks, speckles]
- id: numbness
  phrases:
    [numb, tingle, tingly, pins and needles, pins needles, $cant feel, no feeling, lost feeling,
    lost the feeling, fizzy, buzzing, prickling, cotton wool, losing feeling, losing sensation,
    ants crawling, like ants]
- id: weakness
  phrases:
    [weak, limp arm, gone limp, went limp, floppy, flops, paralyzed, paralysed, weaker, gone dead,
    went dead, feels dead, no strength, no power, lost all power, lost the use, clumsy, like lead,
    noodles, like rubber, buckling, $wont hold me, jelly, $wont work, not working properly,
    stopped working, useless, gone heavy, heaviness, $wont grip, $cant grip, gave way, dragging,
    dead weight, $isnt working, $wont move, $cant move, $cant use, feeble, made of lead, go dead,
    like concrete, like spaghetti]
- id: injury
  phrases:
    [fell, fallen, a fall, tripped, slipped, crash, accident, knocked down, hit by a car, ran over,
    fender bender]
- id: head-injury
  phrases:
    [hit $whose head, banged $whose head, bumped $whose head, cracked $whose head,
    smacked $whose head, knocked $whose head, hit my forehead, hit head, head hit, banged head,
    cracked head, head injury, head trauma, blow to the head, concussion, knocked $oneself out,
    was knocked out]
- id: whose
  phrases: [my, his, her, the]

# Medicines and amounts.
- id: colchicine
  phrases: [$term:colchicine]
- id: urate-medicine
  phrases:
    [$term:allopurinol, $term:febuxostat, $term:probenecid, $term:pegloticase, new $pill,
    gout $pill, acid $pill, $pill for uric, purine $pill, gout preventer, the preventer]
- id: nsaid
  phrases:
    [$term:nsaid, $term:ibuprofen, $term:naproxen, $term:indomethacin, $term:aspirin, painkiller]
- id: pill
  phrases: [pill, tablet, tab, capsule, medicine, medication, med, drug, dose, prescription]
- id: medicine
  phrases:
    [$pill, $colchicine, $urate-medicine, $nsaid, prednisone, prednisolone, steroid, tylenol,
    paracetamol, acetaminophen, cocodamol, codeine, tramadol, oxycodone, percocet, morphine,
    insulin, warfarin, antibiotic, benadryl, xanax, valium, ambien]
- id: poison
  phrases:
    [bleach, disinfectant, detergent, antifreeze, weed killer, weedkiller, rat kill, rat killer,
    poison, pesticide, cleaner, cleaning fluid, chemical, battery, magnet, petrol, gasoline, kerosene,
    fumes, carbon monoxide]
- id: took
  phrases:
    [took, taken, swallowed, been popping, kept popping, popped, downed a, downed the, downed $many,
    necked a, necked the, necked half, gave, given, been taking, kept taking, keep taking, ive had,
    have had, got through, gone through, went through, finished, used up, emptied, eaten, chugged,
    i had, been having, had about, had around, had maybe, had at least, been doing, gulped, glugged,
    knocked back, did get through, necked, gobbled, scoffed, wolfed, ate the entire, ate the whole,
    downed what]
- id: many
  phrases:
    ["5", "6", "7", "8", "9", "10", "11", "12", "13", "14", "15", "16", "17", "18", "20", "24",
    "25", "28", "30", "35", "40", "45", "50", "60", "65", "70", "80", "90", five, six, seven, eight,
    nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, eighteen, twenty, thirty,
    forty, fifty, dozen, too many, too much, to many, to much, a handful, bunch, load, pile]
- id: multiple
  phrases: [$number times, $many times, couple of times]
- id: container
  phrases:
    [bottle, pack, packet, box, strip, sleeve, blister pack, lot, supply, week, tub, card, sheet,
    jar, tube]
- id: by-mistake
  phrases: [accidentally, by mistake, by accident, mistakenly, in error]

# People.
- id: child
  phrases: [$young-child, son, daughter, stepson, stepdaughter, $teen-age year old]
- id: young-child
  phrases:
    [child, children, kid, toddler, baby, infant, grandson, granddaughter, grandchild, grandkid,
    grandbaby, niece, nephew, little one, boy, girl, teen, teenager, month old, $child-age year old,
    $child-age yr old, $child-age yo, $child-age y o, twins, 18 months, grandchildren, preschooler,
    youngster, little lad, week old, newborn, grandaughter, little brother, little sister,
    little guy, bairn, our wean, the wean, wee one, kiddo, kiddie, little lass, tot]
- id: child-age
  phrases:
    ["1", "2", "3", "4", "5", "6", "7", "8", "9", "10", "11", "12", one, two, three, four, five,
    six, seven, eight, nine, ten]
- id: teen-age
  phrases: ["13", "14", "15", "16", "17", thirteen, fourteen, fifteen, sixteen, seventeen]
- id: relative
  phrases:
    [he, hes, she, shes, husband, wife, partner, dad, father, mom, mum, mother, grandad, grandpa,
    grandfather, grandma, grandmother, nan, brother, sister, uncle, aunt]
- id: oneself
  phrases: [myself, my self, my own self, himself, herself, yourself, oneself, them self]

# Thoughts of self-harm.
- id: intent
  phrases:
    [think, thought, want, wanna, wish, tempted, going to, gonna, about to, plan, feel like, might,
    urge, ready, decided, considered, close to, closest, contemplating, tried, time to, why not,
    fantasize, fantasise]
- id: death
  phrases: [die, dead, death]

# Contractions and their long forms.
- id: cant
  phrases: [cant, cannot, can not, unable to]
- id: wont
  phrases: [wont, will not]
- id: dont
  phrases: [dont, do not]
- id: doesnt
  phrases: [doesnt, does not]
- id: havent
  phrases: [havent, have not]
- id: hasnt
  phrases: [hasnt, has not]
- id: isnt
  phrases: [isnt, is not]
- id: im
  phrases: [im, i am]
