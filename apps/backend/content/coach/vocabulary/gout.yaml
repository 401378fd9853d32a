- id: gout
  role: gout
  synonyms:
    [gouty, gouty arthritis, gout arthritis, gouties, goute, gout sufferer, gout patient,
    gout disease, gout problem, gout condition, gout issue]
- id: uric-acid
  role: gout
  synonyms:
    [uric, urate, ua, sua, serum urate, serum uric acid, uricacid, urid acid, urine acid,
    euric acid, yuric acid, ureic acid, uric acid level, urate level, ua level, urea acid,
    blood uric acid, uric acid count, uric acid number, uric level, uric count, sua level,
    s uric acid, acid level, uric acid content, uric acid concentration, uric acid value,
    serum uric acid level, blood urate]
- id: hyperuricemia
  role: gout
  broaderTerms: [uric-acid, high]
  synonyms: [hyperuricaemia, hyperuricemic]
- id: tophi
  role: gout
  broaderTerms: [lump]
  synonyms:
    [tophus, tophaceous, tofi, tophu, tofus, gout lump, gout nodule, gout bump, uric acid lump,
    tophia, tophii, gouty tophi, gouty tophus, gout tophi, tophi lump, tophi deposit,
    tophaceous deposit]
- id: purine
  role: gout
- id: podagra
  role: gout
  broaderTerms: [big-toe]
- id: pseudogout
  role: gout
  synonyms:
    [pseudo gout, cppd, false gout, calcium pyrophosphate, calcium crystals, chondrocalcinosis]
- id: intercritical
  role: gout
- id: flare
  role: gout_hint
  synonyms:
    [flare up, flareup, attack, episode, bout, flair, flair up, outbreak, acute, act up, play up,
    kick off, flare ups, attact, full blown attack, acute attack, acute flare, acute episode]
- id: crystal
  role: gout_hint
  synonyms: [deposit, crystallise, monosodium urate, msu, crystallisation, crystallization]
- id: remission
  role: gout_hint
- id: lump
  synonyms:
    [bump, nodule, knot, growth, knob, cyst, chalky, chalk, knobble, lumpy, nodes, mass, protrusion,
    bulge, pebble, bead, nodular, protuberance, knobby]
- id: level
  role: detail
  synonyms: [number, reading, result, value, score, report, lvl]
- id: goal
  synonyms:
    [target, aim, aim for, ideal, optimal, shoot for, optimum, threshold, cutoff, sweet spot,
    benchmark]
- id: treat-to-target
  role: gout_hint
  synonyms: [t2t]
- id: units
  broaderTerms: [level]
  synonyms:
    [mg dl, mgdl, umol, mmol, umol l, mmol l, micromole, μmol, μmol l, millimoles, si units, mg l,
    mg per dl]
- id: convert
  synonyms: [conversion, equivalent]
- id: reference-range
  broaderTerms: [normal]
  synonyms: [lab range, range, normal range]
- id: test
  role: detail
  synonyms:
    [blood test, blood work, bloodwork, bloods, lab, blood draw, lab work, check, screen, measure,
    panel, bloodtest, laboratory, labcorp, quest diagnostics, workup, blood sample, blood panel]
- id: retest
  broaderTerms: [test]
  synonyms: [recheck, re test, monitor]
- id: meter
  broaderTerms: [test]
  synonyms:
    [home test, home kit, test kit, finger prick, fingerprick, finger stick, test strip, strips,
    tester, self test, uasure, home monitor, acid monitor, gadget, testing kit, test meter,
    home testing, test at home, testing at home, benecheck, easytouch, easy touch, humasens,
    ua sure, pin prick, pinprick, test machine, testing machine, testing device, ua kit,
    point of care, glucometer, finger prick tester, home tester, test reader, gcu, sinocare,
    fingerstick, lancet, handheld, fora 6, multisure, accugence, wellion]
- id: scan
  role: other_topic
  synonyms:
    [x ray, xray, ultrasound, ct, mri, imaging, sonogram, cat scan, radiograph, radiologist,
    sonography, usg, double contour, ultrasonography]
- id: dect
  role: gout_hint
  broaderTerms: [scan]
  synonyms: [dual energy]
- id: aspiration
  synonyms:
    [joint fluid, arthrocentesis, synovial, draw fluid, fluid from, fluid out, fluid test,
    fluid sample, joint tap, fluid taken, fluid drawn, take fluid, microscope, microscopy,
    birefringent, polarized light, needle test]
- id: diagnose
  synonyms: [diagnosis, confirm, dx, diagnostic, detect, be sure, know for sure, prove, rule out]
- id: newly-diagnosed
  role: gout_hint
  synonyms:
    [just diagnosed, just been diagnosed, recently diagnosed, just got diagnosed, new diagnosis,
    newbie, newby, new sufferer, recent diagnosis, beginner, rookie, newcomer, new to gout]
- id: gene-test
  role: gout_hint
  broaderTerms: [test]
  synonyms:
    [genetic test, hla, hla b, hlab, dna test, allele, genotype, pharmacogenetic, pharmacogenomic,
    heterozygous, homozygous]
- id: ancestry
  synonyms:
    [asian, chinese, korean, thai, african, african american, ethnicity, descent, filipino,
    vietnamese, han, hawaiian, pacific islander, maori, samoan, im black, japanese, taiwanese,
    polynesian, my race, racial, hmong, tongan, fijian, micronesian, aboriginal, south asian,
    east asian, southeast asian, caucasian, hispanic, latino]
- id: hereditary
  synonyms:
    [heredity, genetic, gene, inherit, run in families, run in the family, run in my family,
    family history, pass it on, pass on, passed down, dna, pass it to, familial, predisposition,
    heritable, abcg2, slc2a9, bloodline]
- id: excretion
  role: detail
  synonyms:
    [excrete, excreter, excretor, underexcreter, under excreter, underexcretion, under excretion,
    overproducer, over producer, overproduction, over production]
- id: ph
  role: detail
  synonyms: [alkalinity]
- id: my-level
  broaderTerms: [level, uric-acid]
  synonyms: [my levels, my number, my reading]
- id: hypouricemia
  role: gout
  broaderTerms: [uric-acid, low]
  synonyms: [hypouricaemia]
- id: positive
  role: detail
  synonyms: [tested positive]
- id: negative
  role: detail
  synonyms: [tested negative]
