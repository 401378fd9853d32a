- id: doctor
  role: detail
  synonyms:
    [doc, dr, gp, physician, pcp, provider, primary care, family doctor, clinician, urgent care,
    walk in, clinic, out of hours, md, g p, general practitioner, internist, locum, telehealth,
    telemedicine, endocrinologist, physician assistant]
- id: nurse
  role: detail
  synonyms: [np, nurse practitioner, practice nurse]
- id: pharmacist
  role: detail
- id: rheumatologist
  role: gout_hint
  broaderTerms: [doctor]
  synonyms: [rheumy, rheum, specialist, consultant, expert, referral, refer me, referred]
- id: podiatrist
  broaderTerms: [doctor]
  synonyms:
    [foot doctor, orthopedic, orthopaedic, orthopedist, ortho, dietitian, dietician, nutritionist,
    chiropodist, podiatry]
- id: appointment
  role: detail
  synonyms: [appt, visit, consultation, checkup, check up]
- id: follow-up
  broaderTerms: [appointment]
  synonyms: [followup, aftercare]
- id: emergency
  synonyms:
    [er, a e, a and e, emergency room, urgent, hospital, red flags, ambulance, go to urgent care,
    need urgent care, casualty, emergency department, accident and emergency, paramedic, call 911,
    call 999]
- id: surgery
  role: other_topic
  synonyms:
    [remove, operation, surgical, surgeon, excision, op, cut off, debulking, debridement, scalpel,
    anesthesia, anaesthesia, anaesthetic, anesthetic, anaesthetist, anesthesiologist,
    under the knife, arthroscopy, joint fusion, pre op, post op]
- id: ice
  synonyms:
    [cold pack, ice pack, icepack, cold compress, frozen peas, ice water, ice bath, cold water,
    ice bucket, gel pack, cryotherapy, cooling pack, cold therapy]
- id: heat
  synonyms:
    [heating pad, hot water bottle, hot bath, warm water, hot water, warm compress, hot tub, sauna,
    heat pack, hot or cold, jacuzzi, fomentation, hot shower, heated blanket, electric blanket,
    wheat bag, hot pack, steam room, heat therapy, hot compress, warm bath, warm towel]
- id: soak
  synonyms:
    [epsom, epsom salt, bath, foot bath, basin, footbath, foot spa, foot soak, dead sea salt,
    magnesium flakes]
- id: massage
  synonyms: [rub, massage gun, knead, foam roller, theragun, masseuse, deep tissue]
- id: acupuncture
  broaderTerms: [remedy]
  synonyms:
    [essential oil, copper bracelet, detox patches, magnet, reflexology, castor oil, chiropractor,
    cupping, tens unit, tens machine, red light, laser, acupressure, laser therapy, infrared, reiki,
    foot detox, tens device, hijama, moxibustion, osteopath, chiropractic, dry needling, shiatsu,
    gua sha, aromatherapy, lavender oil, peppermint oil, eucalyptus oil, tea tree oil, wintergreen,
    emu oil, magnetic bracelet, pemf, shockwave, grounding mat, ionic foot bath, hypnosis,
    hypnotherapy, bloodletting, panchakarma, foot pads, acupuncturist]
- id: elevate-foot
  synonyms:
    [leg up, foot up, feet up, elevate my, elevate the, elevate it, raise the joint, raise my foot,
    raise my leg, foot elevated, leg elevated, it elevated, it raised, foot raised, prop up,
    prop it up, prop my, above heart level, above my heart, above the heart, footstool, recliner]
- id: walk
  synonyms:
    [bear weight, weight bearing, stay off, crutches, cane, limp, hobble, walking stick,
    put weight on it, put weight on my, put any weight on, on my feet, standing all day, wheelchair,
    stroll, knee scooter, walker, zimmer, walking boot, kneel, stairs]
- id: rest
  role: detail
- id: shoe
  role: other_topic
  synonyms:
    [footwear, sandal, slipper, boot, sneaker, trainers, insole, orthotic, crocs, flip flops,
    chappal, barefoot, birkenstocks, hokas, skechers, steel toe, high heels, loafers, moccasins,
    new balance, toe box, wellies, cleats, asics, nike, wide fit]
- id: sock
  role: other_topic
  synonyms: [compression, bandage, wrap, brace, splint, tape, stockings]
- id: exercise
  synonyms:
    [i work out with, working out, to work out, still work out, workout, gym, sport, activity, swim,
    bike, yoga, stretch, golf, tennis, training, cardio, pickleball, football, soccer, basketball,
    physio, physical therapy, fitness, pilates, hockey, rugby, squash court, skiing, treadmill,
    elliptical, aerobics, dancing, athlete, physical activity, physically active, badminton,
    cricket, go cycling, went cycling, road cycling, cycling and walking, cycling or swimming,
    swimming or cycling, swimming and cycling, cyclist, bicycle, stay active, keep active,
    being active, more active, baseball, softball, volleyball, netball, handball, lacrosse, padel,
    racquetball, table tennis, ping pong, snowboarding, skating, skateboarding, surfing, kayaking,
    canoeing, paddleboarding, rowing machine, snorkeling, water aerobics, aqua aerobics, tai chi,
    qigong, zumba, barre, ballet, karate, judo, taekwondo, jiu jitsu, bjj, kickboxing, muay thai,
    martial arts, wrestling, gymnastics, calisthenics, peloton, spin class, stationary bike,
    exercise bike, mountain biking, horse riding, archery, frisbee, kabaddi, physiotherapy,
    physiotherapist, swimmer, golfer, pushups, sit ups, resistance bands, trampoline, activities]
- id: running
  role: other_topic
  broaderTerms: [exercise]
  synonyms:
    [jog, marathon, hike, weightlifting, lift weights, weight lifting, weight training,
    bodybuilding, crossfit, hiit, runner, lifting, strenuous, sprint, ultramarathon, half marathon,
    triathlon, ironman, parkrun, 5 k, 10 k, trekking, hiker, rock climbing, bouldering,
    powerlifting, deadlift, squats, bench press, dumbbell, barbell, kettlebell, burpees, lifter,
    overtraining, overexertion, exertion, vigorous, bootcamp, boot camp, hyrox, strength training,
    resistance training]
- id: job
  role: other_topic
  synonyms:
    [time off, off work, sick day, sick note, sick leave, employer, boss, go to work, back to work,
    at work, from work, miss work, workplace, fmla, still work, social security, ssdi, workers comp,
    at my job, workday, desk job, shift work, night shift, warehouse, career, occupation,
    my manager, commute]
- id: disability
  role: other_topic
  broaderTerms: [job, damage]
  synonyms: [disabilities, disability benefits]
- id: drive
  role: other_topic
  synonyms: [driver, dvla, lorry, truck, forklift, motorbike, motorcycle, brake, pedal, trucker]
- id: travel
  role: other_topic
  synonyms:
    [vacation, holiday, trip, fly, flight, plane, airplane, abroad, cruise, overseas, airport,
    getaway, trip to turkey, holiday in turkey, vacation in turkey, going to turkey,
    travel to turkey, flying to turkey, luggage, hotel, honeymoon, backpacking, camping,
    sightseeing, pilgrimage, time zone, jet lag, flew, airline, tsa, suitcase, passport, hajj,
    umrah, road trip]
- id: weather
  role: other_topic
  synonyms:
    [winter, summer, seasonal, humidity, barometric, climate, cold weather, hot weather, heatwave,
    heat wave, altitude, hot days, hot day, cold days, cold feet, temperature change, monsoon,
    season, rainy, high elevation, higher elevation, autumn, storm, damp, frosty, snow, forecast,
    barometer, rain, cold snap, air conditioning, chilly, thunderstorm]
- id: stress
  role: other_topic
  synonyms:
    [burnout, frazzled, overworked, grief, divorce, bereavement, tension, cortisol, deadline]
- id: night
  role: detail
  synonyms:
    [nighttime, overnight, bedtime, 3 am, 2 am, 4 am, evening, before bed, middle of the night,
    midnight, pm, nocturnal, small hours, early hours, wee hours, dawn]
- id: morning
  role: detail
- id: cost
  role: other_topic
  synonyms:
    [afford, expensive, price, cheap, cheaper, insurance, copay, money, pricey, pay for my,
    pay for the, pay for, do you pay, cost a fortune, coupon, discount, deductible, uninsured,
    medicare, medicaid, goodrx, cheapest, cheaply, financial, fees, dollars, out of pocket,
    prior authorization, budget, unaffordable]
- id: track
  synonyms:
    [log, diary, journal, record, write down, keep track, spreadsheet, notebook, jot, tracker,
    logbook]
- id: fault
  synonyms:
    [blame, guilty, self inflicted, disease of kings, rich mans disease, on myself, to myself,
    kings disease, glutton, gluttony, willpower, deserve, my own doing]
- id: stigma
  role: other_topic
  synonyms:
    [joke, make fun, laugh, tease, embarrassed, ashamed, shame, judge, mock, lecture, stereotype,
    sniggers, humiliated, henry viii]
- id: contagious
  role: other_topic
  synonyms:
    [infectious, catch it, catching from, transmitted, transmissible, person to person, germ]
- id: lifestyle
  role: detail
  synonyms: [habits, life style]
- id: flush
  synonyms: [detox, cleanse, wash out, purge, flush out]
- id: cannabis
  role: other_topic
  broaderTerms: [acupuncture, remedy]
  synonyms:
    [cbd, marijuana, weed, thc, hemp oil, cannabidiol, ganja, hashish, delta 8, medical marijuana,
    cbd oil]
- id: blood-donation
  role: other_topic
  synonyms: [donate blood, donating blood, give blood, giving blood, blood donor]
- id: elevation
  role: detail
  synonyms: [elevate, elevating]
- id: evidence
  role: detail
  synonyms: [research, study, proof, proven, science, scientific, scientists]
- id: guideline
  role: detail
  synonyms: [acr, eular, acp, bsr, nice guideline, college of rheumatology]
- id: buy
  role: detail
  synonyms: [bought, purchase, shopping]
- id: dismissed
  role: detail
  synonyms:
    [fobbed off, brushed off, brushes it off, shrugs, not listening, wont listen, doesnt listen,
    uninterested, unheard]
