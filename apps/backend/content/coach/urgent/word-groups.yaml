# A rule or another group names a group as $id. Words match in any inflection.

# The coach itself reads these three groups.
- id: ignored
  phrases:
    [$negation $deniable, $negation $deniable or $deniable, blood test, blood work, blood pressure,
    blood sugar, blood thinner, blood level, blood draw, blood result, blood uric, blood urate,
    blood sample, blood or urine, blood and urine, urine test, hay fever, black cherry,
    black coffee, black tea, black bean, black seed, dark chocolate, dark beer, dark meat,
    drink red wine, red meat, chest x ray, chest xray, bad breath, blood clot, blood cell,
    blood flow, blood type, blood count, blood donation, donate blood, give blood, fainter,
    side effect, side affect, big toe side, side of my foot, side of foot, side of the foot,
    side of my big, side of my toe, side of my ankle, side of my knee, back of my heel,
    back of the heel, back of my foot, back of my ankle, come back, came back, is back, go back,
    get back, cut back, went back, going back, back to back, protein shake, milk shake, whey shake,
    hot water, hot bath, hot tub, hot weather, hot dog, hot or cold, calf liver, kidney bean,
    confused about, confused by, confused on, room temperature, seize up, kill the pain,
    pain killer, pain relief, pain reliever, empty stomach, baby aspirin, to die from, to die of,
    be sick of, im sick of, getting sick of, i cant go on holiday, i cant go on vacation,
    i cant go on a, i cant go on the, i cant go on my, i cant go on walks, i cant go on long,
    i cant go on $medicine, my last night $medicine, confused as, confused whether,
    $colchicine twice a day, $colchicine twice daily, it twice a day, it twice daily,
    glass of red wine, glasses of red wine, for life, for the rest of my life, quality of life,
    shelf life, living with gout, living on, kidney disease, my kidney disease, kidney function,
    my kidney function, my kidney doctor, side of my left foot, side of my right foot, first line,
    flu shot, flu jab, flu vaccine, pass out uric, passing out of uric, high in blood, in my blood,
    in the blood, acid in blood, chest ct, chest scan, breath test, kidney test, cant shake]
- id: personal
  phrases:
    [i, im, ive, me, my, we, our, he, hes, his, him, she, shes, her, this, these, now, today,
    tonight, yesterday, since, normal, husband, wife, dad, mom, mum, to do]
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
    straighten, bend, stiff, father, mother, month, time, because, be, some, wake, woke]

- id: negation
  phrases:
    ["no", not, without, without a, without any, dont have, dont have a, dont have any,
    do not have a, do not have any, doesnt have a, havent got a, havent had a, never had a,
    no sign of]
- id: deniable
  phrases:
    [fever, feverish, temperature, chills, rash, itching, chest pain, nausea, vomiting, diarrhea,
    infection]

- id: pain
  phrases:
    [pain, ache, achy, hurt, sore, agony, tender, throb, cramp, stabbing, discomfort, killing me,
    crushing, killing]
- id: swelling
  phrases:
    [swell, swollen, puffy, puffed, puffing up, blown up, blew up, blowing up, balloon,
    twice the size, huge, massive, enormous, doubled in size, blown out]
- id: severe
  phrases:
    [severe, terrible, awful, horrible, horrendous, unbearable, excruciating, agonizing, agony,
    intense, extreme, worst, bad, badly, sharp, stabbing, constant, nonstop, wont stop,
    wont go away, wont ease, wont let up, doubled over, waves, killing me, really hurts, horrific,
    unreal, screaming, crippling, worse than, so much, violent, relentless, wont stay,
    cant get comfortable]
- id: unable
  phrases:
    [cant, cannot, can not, couldnt, unable, trouble, difficult, difficulty, hard to, harder to,
    hardly, barely, struggle, fighting]
- id: chest
  phrases: [chest, breastbone, sternum, ribs, ribcage, breast bone]
- id: face
  phrases: [face, facial, lip, tongue, throat, mouth, eyelid, eye, cheek]
- id: belly
  phrases: [stomach, belly, tummy, abdomen, abdominal, gut]
- id: stool
  phrases:
    [stool, poo, poos, poop, bowel, feces, faeces, bm, shit, crap, motions, toilet, number two,
    number twos, number 2, diarrhea, diarrhoea, rectum, rectal, back passage, bum, butt, wipe,
    backside, my bottom, anus, rear end]
- id: urine
  phrases:
    [urine, urinate, pee, peed, wee, piss, pass water, in my water, my water is, my waterworks]
- id: vomit
  phrases:
    [vomit, throw up, threw up, thrown up, puke, barf, spew, retch, being sick, been sick, was sick,
    sicked up, bringing up, brought up, keep anything down, keep food down, keep water down,
    keep fluids down, keep nothing down, sick this morning, sick twice, sick all night,
    sick all day, chucking up, chucked up, hurling, heaving, keep things down,
    keeping anything down]
- id: nausea
  phrases:
    [nausea, nauseous, nauseated, queasy, feel sick, felt sick, feel really sick, feel very sick,
    feel so sick, sick to my stomach]
- id: diarrhea
  phrases:
    [diarrhea, diarrhoea, the runs, the trots, the shits, loose stool, watery stool, watery poo,
    off the toilet, on the toilet, to the toilet, to the bathroom, stop pooping, on the loo,
    to the loo, off the loo, loose bowels, loose motions, leave the bathroom, leave the toilet,
    in the bathroom all, living in the bathroom, the squits, the squirts]
- id: blood
  phrases: [blood, bloody, bleed, bled]
- id: rash
  phrases:
    [rash, hives, welts, weals, blotch, blotchy, splotches, red spots, red dots, red patches,
    red bumps, purple spots, purple patches, itchy spots, itchy bumps, out in spots, spots all over,
    pink spots, red marks, little spots, tiny spots, purple dots, purple marks, itchy patches,
    itchy lumps, covered in spots, covered in bumps, like measles, skin eruption, got measles]
- id: numbness
  phrases:
    [numb, tingle, tingly, pins and needles, cant feel, no feeling, lost feeling, lost the feeling]
- id: weakness
  phrases:
    [weak, gone limp, went limp, floppy, paralyzed, paralysed, paralysis, gone dead, went dead,
    feels dead, no strength, jelly, wont work, not working properly, stopped working, useless,
    gone heavy, wont grip, cant grip, gave way, dragging, dead weight, isnt working, wont move,
    cant move, cant use]
- id: one-side
  phrases:
    [one side, left side, right side, half my, half of my, half his, half her, left arm, right arm,
    one arm, arm and leg, whole side, leg and arm, hand and leg, arm and face]
- id: joint
  phrases:
    [joint, toe, foot, feet, ankle, knee, hip, elbow, wrist, finger, thumb, hand, leg, shin, skin,
    tophus, tophi, lump, wound, cut]
- id: fever-reading
  phrases: ["38", "39", "40", "41", "100", "101", "102", "103", "104", "105"]
- id: colchicine
  phrases: [colchicine, colchine, colcrys, mitigare, gloperba, colgout, colch, colchi]
- id: urate-medicine
  phrases:
    [allopurinol, allo, allop, alo, aloprim, progout, zyloprim, zyloric, febuxostat, febux, uloric,
    adenuric, probenecid, krystexxa, pegloticase, new $pill, gout $pill, acid $pill, preventer]
- id: nsaid
  phrases:
    [nsaid, ibuprofen, advil, motrin, nurofen, brufen, naproxen, aleve, naprosyn, indomethacin,
    indometacin, indocin, diclofenac, voltaren, voltarol, meloxicam, celebrex, celecoxib,
    etoricoxib, arcoxia, aspirin, anti inflammatory, antiinflammatory, painkiller]
- id: pill
  phrases: [pill, tablet, tab, capsule, medicine, medication, med, drug, dose, prescription]
- id: medicine
  phrases:
    [$pill, $colchicine, $urate-medicine, $nsaid, prednisone, prednisolone, steroid, tylenol,
    paracetamol, acetaminophen]
- id: took
  phrases:
    [took, taken, swallowed, popped, downed, necked, gave, given, been taking, kept taking,
    keep taking, ive had, have had, got through, gone through, went through, finished, used up,
    eaten, chugged, i had, been having, had about, had around, had maybe, had at least]
- id: many
  phrases:
    ["5", "6", "7", "8", "9", "10", "11", "12", "13", "14", "15", "16", "18", "20", "24", "25",
    "28", "30", five, six, seven, eight, nine, ten, eleven, twelve, fifteen, twenty, thirty, dozen,
    too many, too much, to many, to much, handful, bunch, load, lots]
- id: child
  phrases: [$young-child, son, daughter]
- id: young-child
  phrases:
    [child, children, kid, toddler, baby, infant, grandson, granddaughter, grandchild, grandkid,
    grandbaby, niece, nephew, little one, boy, girl, teen, teenager, month old, $child-age year old,
    $child-age yr old, $child-age yo, $child-age y o, grandchildren, preschooler, youngster, lad,
    grandaughter, little brother, little sister, little guy]
- id: child-age
  phrases:
    ["1", "2", "3", "4", "5", "6", "7", "8", "9", "10", "11", "12", one, two, three, four, five,
    six, seven, eight, nine, ten]
- id: oneself
  phrases: [myself, my self, himself, herself]
- id: container
  phrases: [bottle, pack, packet, box, strip, sleeve, blister pack, lot, supply, week, tub]
- id: unwell
  phrases:
    [unwell, really ill, very ill, so ill, feel ill, feel poorly, really poorly, very poorly,
    feel rough, really rough, feel awful, feel dreadful, feel terrible, feel rotten, feel lousy,
    feel horrible, feel like death, really sick, very sick, so sick, sick as a dog, hit by a truck,
    hit by a bus, aching all over, ache all over, achy all over, achey all over]
