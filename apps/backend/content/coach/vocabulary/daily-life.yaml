- id: doctor
  role: detail
  synonyms:
    [doc, dr, gp, physician, pcp, provider, primary care, family doctor, clinician, urgent care,
    walk in, clinic, out of hours, md, g p, general practitioner]
- id: nurse
  role: detail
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
    need urgent care]
- id: surgery
  role: other_topic
  synonyms: [remove, operation, surgical, surgeon, excision, op, cut off]
- id: ice
  synonyms:
    [cold pack, ice pack, icepack, cold compress, frozen peas, ice water, ice bath, cold water]
- id: heat
  synonyms:
    [heating pad, hot water bottle, hot bath, warm water, hot water, warm compress, hot tub, sauna,
    heat pack, hot or cold]
- id: soak
  synonyms: [epsom, epsom salt, bath, foot bath]
- id: massage
  synonyms: [rub, massage gun]
- id: acupuncture
  broaderTerms: [remedy]
  synonyms:
    [essential oil, copper bracelet, detox patches, magnet, reflexology, castor oil, chiropractor,
    cupping, tens unit, tens machine, red light, laser, acupressure, laser therapy, infrared, reiki,
    foot detox, tens device]
- id: elevate-foot
  synonyms:
    [elevation, prop, leg up, foot up, feet up, elevate my, elevate the, elevate it,
    raise the joint, raise my foot, raise my leg, foot elevated, leg elevated, it elevated,
    it raised, foot raised]
- id: walk
  synonyms:
    [bear weight, weight bearing, stay off, crutches, cane, limp, hobble, walking stick,
    put weight on it, put weight on my, put any weight on, on my feet, standing all day]
- id: rest
  role: detail
- id: shoe
  role: other_topic
  synonyms:
    [footwear, sandal, slipper, boot, sneaker, trainers, insole, orthotic, crocs, flip flops]
- id: sock
  role: other_topic
  synonyms: [compression, bandage, wrap, brace, splint, tape]
- id: exercise
  synonyms:
    [i work out with, working out, to work out, still work out, workout, gym, sport, activity, swim,
    cycling, bike, yoga, stretch, golf, tennis, training, cardio, pickleball, football, soccer,
    basketball, physio, physical therapy, fitness, pilates, hockey, rugby, squash court, skiing,
    treadmill, elliptical, aerobics, dancing, athlete, physical activity, physically active,
    badminton, cricket]
- id: running
  role: other_topic
  broaderTerms: [exercise]
  synonyms:
    [jog, marathon, hike, weightlifting, lift weights, weight lifting, weight training,
    bodybuilding, crossfit, hiit, runner, lifting, strenuous]
- id: job
  role: other_topic
  synonyms:
    [time off, off work, sick day, sick note, sick leave, employer, boss, go to work, back to work,
    at work, from work, miss work, workplace, fmla, still work, social security, ssdi, workers comp,
    at my job]
- id: disability
  role: other_topic
  broaderTerms: [job, damage]
  synonyms: [disabilities, disability benefits]
- id: drive
  role: other_topic
  synonyms: [driver]
- id: travel
  role: other_topic
  synonyms:
    [vacation, holiday, trip, fly, flight, plane, airplane, abroad, cruise, overseas, airport,
    getaway]
- id: weather
  role: other_topic
  synonyms:
    [winter, summer, seasonal, humidity, barometric, climate, cold weather, hot weather, heatwave,
    heat wave, altitude, hot days, hot day, cold days, cold feet, temperature change, monsoon,
    season, rainy]
- id: stress
  role: other_topic
- id: night
  role: detail
  synonyms:
    [nighttime, overnight, bedtime, 3 am, 2 am, 4 am, evening, before bed, middle of the night,
    midnight, pm]
- id: morning
  role: detail
- id: cost
  role: other_topic
  synonyms:
    [afford, expensive, price, cheap, cheaper, insurance, copay, money, pricey, pay for my,
    pay for the, pay for, do you pay]
- id: track
  synonyms: [log, diary, journal, record, write down, keep track]
- id: fault
  synonyms:
    [blame, guilty, self inflicted, disease of kings, rich mans disease, on myself, to myself,
    kings disease]
- id: stigma
  role: other_topic
  synonyms: [joke, make fun, laugh, tease, embarrassed, ashamed, shame, judge, mock, lecture]
- id: contagious
  role: other_topic
  synonyms: [infectious, catch it, catching from, transmitted, transmissible, person to person]
- id: lifestyle
  role: detail
  synonyms: [habits, life style]
- id: flush
  synonyms: [detox, cleanse, wash out, purge, flush out]
- id: cannabis
  role: other_topic
  broaderTerms: [acupuncture, remedy]
  synonyms: [cbd, marijuana, weed, thc, hemp oil]
- id: blood-donation
  role: other_topic
  synonyms: [donate blood, donating blood, give blood, giving blood, blood donor]
