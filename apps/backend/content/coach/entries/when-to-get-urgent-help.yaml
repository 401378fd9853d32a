- id: when-to-get-urgent-help
  question: When is gout an emergency?
  answer: >-
    Get urgent care for a painful, swollen joint with a fever, chills, feeling sick or pain that
    keeps getting worse. For a rash on allopurinol or febuxostat, stop it and get help right away.
    Call your local emergency number for chest pain, trouble breathing, stroke signs, a swollen face
    or a blistering rash. Do the same for black stools, vomiting blood, fast-spreading redness or
    too much colchicine.
  lessonId: when-to-get-urgent-help
  keywords:
    - emergency
    - urgent care
    - emergency room
    - red flags
    - warning signs
    - hospital
  phrasings:
    - should i go to the ER for gout
    - when to go to a&e with a flare
    - gout red flags
    - what warning signs need urgent care
    - do i need the hospital for a gout attack
    - can urgent care treat a gout attack
    - what can urgent care or the er do for gout
    - when does gout need hospital
    - is urgent care right for a gout attack
    - gout emergency signs
    - A&E for a gout attack
    - red flags with gout
    - when to call an ambulance
    - danger signs in a flare
    - Is a gout attack ever a medical emergency?
    - Which symptoms mean I need the hospital right away?
    - When should I go to urgent care instead of waiting?
    - How do I know if this is more than a normal flare and can't wait?
    - Do people go to the emergency room for gout?
    - What warning signs should never be ignored?
    - When does a gout patient need to be admitted?
    - Just wondering what would justify calling 111 or 999
    - At what point is it dangerous to stay home?
    - What symptoms call for immediate medical attention?
    - Is severe pain alone a reason to go to casualty?
    - I look after my elderly father who has gout. What signs mean we should rush him in?
    - It's midnight and the attack is really bad. Do I go to the ER or wait until morning?
    - I'm 70 and live alone. When should I call 911 about gout?
    - Just been started on new tablets for my toe. Which things count as an emergency?
    - My wife wants to take me to hospital with this knee. When is that necessary?
    - should i go to er for gout
    - gout red flags hospital
    - is gout a medical emergency
    - when is gout bad enough for hospital
    - Should I take my dad to casualty for gout?
    - Is gout ever a reason to go to the ER?
    - What danger signs should I watch in a gout attack?
    - When does gout need hospital admission?
    - At what point is this a hospital thing?
    - Which gout symptoms should never be ignored?
    - Can a gout attack be life threatening, what are the red flags?
    - Is it silly to go to A&E for gout?
    - Which symptoms mean call an ambulance?
    - When did you decide it was ER time?
    - when is it an emergency
    - should I go to the ER for this
    - does it ever need hospital
    - is an attack ever a reason for A&E
    - what are the red flags in a flare
    - pain keeps climbing, urgent care?
- id: fever-with-flare
  question: What if I have a fever or chills with a flare?
  answer: >-
    Get urgent care now. A painful, swollen joint with a fever, chills or shivering could be
    infected, and so could one that leaves you feeling sick or unable to eat. Infection can be hard
    to tell from gout, even for a doctor, and it can damage a joint within days. If redness is
    spreading fast, or you are confused or your pulse is racing, call your local emergency number.
  lessonId: when-to-get-urgent-help
  keywords:
    - fever
    - chills
    - shivering
    - high temperature
    - feel sick with flare
  phrasings:
    - can gout cause a fever
    - shivering and my knee is hot and swollen
    - high temperature with gout attack
    - flare plus chills and sweats
    - feel flu-ish and sick with my gout
    - burning up and toe is swollen
    - hot joint and a fever
    - my ankle is hot and I've got chills
    - can a flare make you feel sick or nauseous
    - is a temperature normal with an attack
    - can gout make you feel fluey
    - fever with gout
    - chills during gout attack
    - high temperature and swollen joint
    - shivering with a flare
    - flu like feeling with gout
    - sweats during attack
    - Is it normal to run a temperature when gout flares?
    - Has anyone had the shakes and chills with an attack?
    - My toe is swollen and I'm burning up
    - Does a low grade fever go along with gout?
    - I feel hot and cold all over and my knee is inflamed
    - How often do people get feverish during a flare?
    - Fever is coming along with gout pain, is it related?
    - Should I worry about 38.5 with an attack?
    - Can a bad flare make you feel ill and shivery?
    - Just wondering if night sweats and a temperature are part of gout
    - What do I do about a fever on top of a flare?
    - I feel sick and can't eat with this attack
    - Can the inflammation alone give me a temp of 101?
    - My ankle flared yesterday and now I have a fever of 102. Is that the gout?
    - My husband is shivering under blankets with his foot red and swollen. What should we do?
    - I'm 69 and have never had chills with an attack before. Does it matter?
    - I'm on prednisone for my knee and my temperature is up. Should I be concerned?
    - Father has gout swelling and fever since last night. Please advise.
    - Day three of a flare and I feel like I have the flu, sweaty and feverish. Is it normal?
    - Took paracetamol for a temperature that came with this attack. Can I just wait?
    - chills and shivering with gout
    - temperature 101 and swollen toe
    - flu like feeling during gout attack
    - low grade fever gout
    - feeling sick and shaky with gout
    - Having gout pain along with 101 temperature and shivering
    - Can uric acid attack bring fever also? Knee is swollen
    - Does gout cause temperature and body chills?
    - Father has gout attack and chills since last night, not eating
    - Is mild temperature common during gout? Mine is 38.3
    - Feel feverish and shaky with my swollen toe
    - High fever and swollen wrist, known gout
    - Do chills come with gout?
    - Temperature 102 and gout in the knee. Can we wait till tomorrow?
    - Fever came on the second day of gout. Is it serious?
    - Vomiting and shivers along with swollen gouty knee
    - On prednisone for gout and now I have a fever and the knee is hotter
    - Got the shivers along with this attack, is that part of it?
    - Running 101 and my knee is hot
    - Do you feel fluey and sweaty during attacks?
    - Heart's racing, I've a fever and my foot is huge
    - Anybody else's flare come with chills and nausea?
    - Low grade temp with a flare, ignore it?
    - Can an attack make you feel feverish and ill all over?
    - Shaking and freezing under three blankets with a swollen ankle
    - Temperature of 38.6 and a throbbing wrist
    - I'm vomiting and have a temperature along with the toe
    - Does gout itself cause a fever?
    - Chills every night of this flare, should I be concerned?
    - can it give you a fever
    - are chills normal with this
    - swollen toe and a temperature of 102
    - I'm shivering with this attack
    - flaring and feverish, should I worry
    - hot knee and I feel really unwell
- id: gout-or-joint-infection
  question: How can I tell gout from a joint infection?
  answer: >-
    You can’t tell safely at home. An infected joint, called septic arthritis, can be hard to tell
    from gout even for a doctor. Be seen now if you have a fever or chills, feel sick, or have pain
    that keeps getting worse. A normal temperature doesn’t rule it out, since only about half of
    people with an infected joint have a fever. If you suspect infection, get urgent care.
  lessonId: when-to-get-urgent-help
  keywords:
    - septic arthritis
    - joint infection
    - infected
    - feels different
  phrasings:
    - is it gout or septic arthritis
    - could my joint be infected
    - what is septic arthritis
    - no temperature so it cant be infection right
    - infected toe or gout
    - this feels different from my usual attacks
    - gout or septic arthritis
    - infected joint vs gout
    - signs of joint infection
    - is my toe infected or is it gout
    - septic knee or flare
    - How can you tell an infection in the joint from an attack?
    - Could this be septic arthritis rather than my usual gout?
    - Can a gouty joint become infected?
    - Is it possible to have a joint infection without a fever?
    - Do gout and sepsis in a joint look the same?
    - How do doctors rule out infection when it looks like gout?
    - Can you have both gout and a bacterial infection in one joint?
    - Just wondering if I need antibiotics for this swollen joint
    - Has anyone had a septic joint mistaken for gout?
    - What if it's a bone infection and not a flare?
    - This attack feels different from all my others. Could the joint be infected?
    - I'm diabetic and my toe joint is hot and swollen. How do I know it isn't infection?
    - I had a needle in my knee last week and now it's inflamed. Gout or septic?
    - The ER mentioned possible septic arthritis. How is that different from gout?
    - My wife is a nurse and fears my ankle is infected. I think it's gout, how can we tell?
    - septic arthritis vs gout
    - can a gouty joint get infected
    - gout or infection in toe
    - can gout turn septic
    - How to differentiate septic arthritis and gout in a hot knee?
    - Could my swollen joint be infected instead of gout?
    - Doctor suspects pus in the knee but I think it's only my gout
    - How do doctors rule out infection in a gouty joint?
    - Knee is hot and getting worse daily. How do I know it's not septic?
    - Can an infected joint be there without fever? I assumed it's gout
    - Meds haven't helped, how do I know the joint isn't septic?
    - How would I know if it's septic rather than gout?
    - Can you tell at home whether a joint is infected?
    - Worried this is an infection in the joint. What's the difference in how it feels?
    - No fever but this feels different and it's getting worse by the hour. Infected?
    - Doctor mentioned septic arthritis and now I'm panicking
    - Could bacteria in the joint look the same as an attack?
    - Hot knee, feel awful, could it be infected and not gout?
    - how do I know it's not infected
    - flare or infected joint, how do I tell
    - could my toe be infected instead
- id: artificial-joint
  question: What if an artificial joint is hot or swollen?
  answer: >-
    Get urgent care now, and don’t assume it is gout. New heat, redness or swelling at an artificial
    hip or knee can be a sign of joint infection. Only about half of people with an infected joint
    have a fever, so a normal temperature is no reason to wait. Tell the staff about the artificial
    joint and your gout, and bring a list of your medicines.
  lessonId: when-to-get-urgent-help
  keywords:
    - knee replacement
    - hip replacement
    - artificial joint
    - prosthetic
    - implant
  phrasings:
    - my knee replacement is red and swollen is it gout
    - gout in a replaced hip
    - prosthetic joint feels hot
    - flare in my artificial knee
    - swelling around my joint implant
    - gout in replaced knee
    - swollen knee replacement
    - hot artificial hip
    - prosthetic joint pain and redness
    - gout after total knee replacement
    - Can you get gout in an artificial joint?
    - My new knee is warm and swollen, is it just a flare?
    - Is it possible for crystals to attack a joint implant?
    - Has anyone had an attack in a replaced hip?
    - My metal knee has suddenly turned red and painful
    - Should I treat swelling round my prosthesis as gout?
    - Operated knee with implant is hot and paining, is it uric acid?
    - Can I just take colchicine for a flare in my replacement joint?
    - Does a TKR that puffs up need checking if I have no fever?
    - The toe joint I had replaced is inflamed
    - I had a knee replacement three years ago and it blew up overnight. Could it be gout?
    - Mum is 79 with an artificial hip that's now hot and sore. She has gout, so is it that?
    - I'm on allopurinol and my replaced shoulder is swollen and warm. What should I do?
    - My husband's titanium knee feels just like his toe attacks. Can we wait and see?
    - Partial knee replacement last spring, fine until today. Now it's red and tight.
    - hip replacement hot and swollen gout
    - knee implant red and warm
    - My replaced knee is warm and swollen. Can it be my gout?
    - Had hip replacement and now that side is hot and painful. Gout?
    - Can gout occur in a knee that has an implant? It is red and hot
    - My replaced knee is hot and puffy, could it be a flare?
    - Can you get gout in a titanium knee? Mine's swollen and warm
    - My hip replacement side is hot and painful. Gout?
    - my replaced knee is hot and swollen
    - feels like a flare in my artificial hip
- id: gout-or-cellulitis
  question: Could spreading redness be a skin infection?
  answer: >-
    Yes. Hot, painful, swollen skin may be cellulitis, an infection that needs antibiotics, so get
    care now. Call your local emergency number if the redness is spreading fast, or if you also have
    a fever, confusion or a racing pulse. Cellulitis can look like gout, and it isn’t safe to wait
    and see whether flare medicine helps.
  lessonId: when-to-get-urgent-help
  keywords:
    - cellulitis
    - spreading redness
    - skin infection
    - red streaks
  phrasings:
    - gout or cellulitis
    - redness is creeping up my leg
    - red area on my foot keeps getting bigger
    - red streaks from my toe
    - skin is hot and tight way past the joint
    - redness spreading up my foot
    - red streaks on leg
    - skin infection vs gout
    - red area getting bigger
    - How do I tell cellulitis from a gout attack?
    - The redness has moved past the joint and up my shin
    - Can gout be mistaken for a skin infection?
    - Is it normal for the red patch to keep expanding?
    - There's a red line running from my toe toward my ankle
    - Could the hot, tight skin on my foot be infected?
    - Can a flare turn into cellulitis?
    - Redness is spreading on the leg with swelling, is it gout?
    - Do I need antibiotics if the whole top of my foot is red?
    - I drew round the redness this morning and it's gone beyond the pen mark. Is that gout?
    - One doctor said cellulitis and another said gout. How can I know?
    - I had a cut between my toes and now the skin is red and hot up to the ankle. Flare or infection?
    - Dad is 76 and the red from his gouty foot is creeping up his leg. What should we do?
    - I'm taking colchicine but the redness is spreading across the skin. Could it be something else?
    - cellulitis vs gout
    - redness creeping up my leg gout
    - red streaks from gouty foot
    - skin infection mistaken for gout
    - Redness from my gouty foot is climbing up the shin. What is happening?
    - ER said skin infection, my GP says gout. Foot is hot and red. Who is right?
    - Is my red swollen shin from gout or is it erysipelas?
    - Red streaks going up from the swollen foot. Is that normal in gout?
    - Is it cellulitis or gout? Whole foot is red, tight and warm
    - Red patch around gouty ankle is getting bigger every hour
    - Can gout be confused with a skin infection of the foot?
    - Leg skin is red and hot above the gouty ankle and spreading
    - Was given antibiotics for cellulitis, but could this red foot be gout instead?
    - Foot is red up to the ankle and hot like an oven. Infection or gout?
    - The red patch is creeping up my shin
    - ER gave me antibiotics for cellulitis but I think it's gout. How can you tell?
    - Red streaks going up from my foot
    - Redness has spread way past the joint since this morning
    - Skin infection or flare? Whole top of the foot is red
    - Drew a line around the redness and it's gone past it
    - Leg is red and hot halfway to the knee now
    - redness is creeping up my foot
    - red streaks going up from the toe
- id: chest-pain
  question: What if I have chest pain or trouble breathing?
  answer: >-
    Call your local emergency number now. Chest pain or pressure and trouble breathing can mean a
    heart attack or a blood clot in the lung. Other signs include sweating, nausea, fainting,
    coughing up blood, or discomfort in the arms, neck or back. Never write these off as gout. Tell
    the staff when it began and which medicines you take.
  lessonId: when-to-get-urgent-help
  keywords:
    - chest pain
    - trouble breathing
    - short of breath
    - chest pressure
    - coughing blood
  phrasings:
    - tight chest during a gout flare
    - short of breath since my attack
    - pressure in my chest and arm
    - can gout give you chest pain
    - coughing up blood
    - cant catch my breath
    - chest pain with gout
    - short of breath
    - tight chest
    - can't breathe properly
    - pressure in chest and arm
    - Can gout cause pain in the chest?
    - I have a crushing feeling in my chest and I'm sweating
    - Is it normal to be breathless during a flare?
    - My chest hurts and it's going into my jaw and left arm
    - Could uric acid crystals be giving me chest pains?
    - I'm struggling to catch my breath and feel faint
    - Heaviness in chest since morning, is it due to uric acid?
    - Sharp pain when I breathe in and I coughed up some blood
    - Am I having a heart attack?
    - Is chest tightness something I can wait on?
    - I started febuxostat last month and now have chest pain. What should I do?
    - My husband is clutching his chest and looks grey. He's in the middle of a gout attack.
    - I've been on naproxen for my toe and suddenly I'm short of breath. Is that serious?
    - I'm 64 and woke with squeezing in my chest. Could it just be the gout?
    - Been laid up with my foot for a week and now it's hard to breathe.
    - chest tightness during gout flare
    - short of breath on gout tablets
    - gout pain in chest
    - Taking febuxostat and feeling heaviness in chest right now
    - Left side of chest is tight and I'm sweating. Could uric acid cause this?
    - Short of breath suddenly, a week after gout attack
    - Chest pain after taking gout painkiller
    - Pressure in chest going to left arm. I have gout, is it gout pain?
    - Sudden breathlessness and coughing blood after being laid up with gout
    - Tight chest tonight and I take Uloric
    - Tight chest during this attack, can gout do that?
    - Short of breath a few days after my flare
    - Pressure in my chest and sweating, I'm on day 3 of a flare
    - chest feels tight during this attack
- id: stroke-signs
  question: What are the signs of a stroke?
  answer: >-
    Sudden weakness or numbness on one side of the body can be a stroke. So can sudden trouble with
    speech, sight or balance. If you or someone with you has any of these signs, call your local
    emergency number now. Don’t put them down to gout or a medicine. Tell the staff what changed and
    when it began, and bring your medicines or a list.
  lessonId: when-to-get-urgent-help
  keywords:
    - stroke signs
    - slurred speech
    - one side weak
    - face drooping
    - sudden numbness
  phrasings:
    - one side of my body went numb
    - sudden slurred speech
    - my arm is weak and face is drooping
    - suddenly cant see properly or keep my balance
    - stroke symptoms to watch for
    - signs of a stroke
    - face drooping
    - slurred speech
    - sudden weakness on one side
    - stroke symptoms with gout
    - My arm and leg have suddenly gone weak on the left
    - I can't get my words out properly
    - One side of my face is numb and sagging
    - How do I recognise a stroke?
    - I suddenly lost vision in one eye and feel off balance
    - Could this be a mini stroke or TIA?
    - Can gout tablets make half your body go numb?
    - Sudden paralysis of right hand and mouth is deviated
    - What does FAST stand for again?
    - I can't lift one arm and my speech sounds drunk
    - My husband takes Uloric and his mouth has dropped on one side. What do I do?
    - Dad had a flare last week and now he's suddenly confused and slurring.
    - I'm 67 and my right side went dead for ten minutes. Is that from gout?
    - Mum was icing her foot and all at once couldn't speak or grip her cup.
    - I took my colchicine and now I'm seeing double and falling to one side.
    - slurred speech while on febuxostat
    - Dad on gout tablets suddenly has slurred speech and weak arm
    - One side of face drooping, he is on febuxostat
- id: swollen-calf
  question: What if my calf is painful and swollen?
  answer: >-
    Get urgent care now. One painful, warm, swollen calf may be a blood clot, so don’t assume it is
    part of a flare. Call your local emergency number if you also have trouble breathing or chest
    pain, cough up blood or faint. Those signs can mean that a clot has reached a lung. Mention any
    recent flare, and bring a list of your medicines.
  lessonId: when-to-get-urgent-help
  keywords:
    - calf
    - blood clot
    - DVT
    - deep vein thrombosis
    - lower leg swollen
  phrasings:
    - my calf hurts and is bigger than the other one
    - one calf is warm and swollen after a flare
    - could this be a dvt
    - back of my lower leg is tender and puffy
    - calf pain with gout
    - swollen painful calf
    - DVT or gout
    - blood clot in leg
    - one leg swollen below knee
    - Can gout spread into the calf muscle?
    - My calf is warm, tight and tender, is that part of the flare?
    - How do I know if this is a clot rather than gout?
    - Is it normal for the whole lower leg to swell in an attack?
    - One calf is much bigger than the other
    - The back of my leg aches like a cramp and it's puffy
    - Could I have deep vein thrombosis from lying up with gout?
    - Calf muscle is swollen and paining on one side
    - Has anyone had calf swelling after a foot flare?
    - Should I massage a hard, sore calf?
    - I flew home yesterday and my calf is hot and swollen. Is it just gout?
    - My ankle attack is easing but now the calf hurts and has ballooned. What should I do?
    - My husband has been in bed five days with his toe. Today his lower leg is swollen and red at the back.
    - I'm 62 and on naproxen for my knee. Why is my calf throbbing and tight?
    - I thought I'd strained it limping, but the calf is warm and swelling. Could it be a clot?
    - gout in calf muscle
    - calf swollen and warm after flare
    - one calf painful with gout
    - My right calf is swollen and tender a week after gout. Same gout?
    - One leg is swollen up to the knee and calf hurts. Is it from gout?
    - Back of the lower leg is warm, tight and painful. Can gout go to the calf?
    - Calf pain and swelling on the same side as my gout foot
    - Calf is tight and swollen after a week on the couch with a flare
    - After the attack my calf is hard and sore. Should I get it checked?
    - Lower leg is warm and bigger than the other. Just the gout spreading?
    - Pain moved from ankle up into my calf and it's swollen
    - Is calf pain part of an ankle flare or should I think clot?
    - calf is swollen and sore after my attack
    - the flare seems to have gone into my calf
- id: kidney-stone-warning-signs
  question: What if I have severe side or back pain, or blood in my urine?
  answer: >-
    Get urgent care now. Severe pain in your side or back may be a kidney stone. Other signs are
    bloody, cloudy or burning urine, vomiting and fever. These need a doctor, and they are not
    something to treat as a flare at home. Tell the staff that you have gout and when the symptoms
    began, and bring your medicines or a list of them.
  lessonId: when-to-get-urgent-help
  keywords:
    - blood in urine
    - flank pain
    - side pain
    - passing a stone
    - burning urine
  phrasings:
    - blood in my pee
    - terrible pain in my side and back
    - am i passing a kidney stone
    - flank pain and throwing up
    - burning cloudy urine with gout
    - blood in urine
    - severe flank pain
    - kidney stone symptoms
    - sharp pain in side and back
    - burning cloudy pee
    - I have terrible pain in my side coming in waves
    - My urine has turned pink, is that from gout?
    - Could this agony under my ribs at the back be a stone?
    - Pain is shooting from my lower back to my groin and I'm vomiting
    - Is peeing blood something to do with uric acid?
    - How do I know if I'm passing a kidney stone?
    - Severe pain in kidney area with burning urination
    - I can hardly pee and my back is killing me
    - What should I do about red urine and a stabbing side?
    - Is sudden one sided back pain an emergency when you have gout?
    - I take probenecid and woke with awful pain in my flank. What do I do?
    - My husband is doubled over with pain in his side and being sick. He has gout.
    - I'm 49 with a UA of 9 and there was blood in the toilet when I peed. Should I worry?
    - Had a toe flare last week. Now my kidney area hurts badly and my urine is dark and cloudy.
    - I had a stone years ago and this back pain feels the same. Can it wait?
    - blood in urine with gout
    - severe flank pain and gout
    - burning urination with gout
    - Gout patient, since evening severe pain in the flank and urine is reddish
    - Burning urine with blood and pain in the back, I'm a uric acid patient
    - Terrible pain from loin to groin with vomiting, uric acid is 9
    - Pink urine and side pain in a gout patient. What to do?
    - Can't pass urine properly, severe back pain and fever, gout patient
    - Sharp flank pain and pink urine since starting probenecid
    - Stabbing pain in my flank and pink urine
    - Back pain in waves and I'm throwing up. I have gout, could it be a stone?
    - Peeing blood and my side is killing me
- id: serious-allergic-reaction
  question: What are the signs of a serious medicine allergy?
  answer: >-
    A swollen face, lips or tongue, wheezing, a tight throat or trouble breathing can mean a serious
    allergy. A rash that spreads or blisters may be a severe reaction too. For any of these, call
    your local emergency number now and take no more of the medicine. Tell the staff what you took
    and when, and bring your medicines or a list of them.
  lessonId: when-to-get-urgent-help
  keywords:
    - swollen lips
    - tight throat
    - wheezing
    - swollen tongue
    - swollen face
    - anaphylaxis
  phrasings:
    - my lips are swelling after taking my gout pill
    - throat feels tight after a tablet
    - wheezing since i took the medicine
    - tongue and face puffed up
    - what does anaphylaxis look like
    - swollen lips after tablet
    - throat closing up
    - anaphylaxis signs
    - tongue swelling
    - hives and wheezing
    - My face has puffed up since taking my gout medicine
    - How would I know if I'm having a severe allergic reaction?
    - I took a pill and now my throat feels tight
    - A blistering rash is spreading all over my body
    - What does a dangerous drug allergy look like?
    - My eyes and lips are swelling and I'm wheezy
    - Swelling on face and difficulty swallowing after medicine
    - Is a swollen tongue after a painkiller an emergency?
    - I've come out in welts everywhere and my voice is hoarse
    - Can I just take an antihistamine for lip swelling from my tablets?
    - I took naproxen twenty minutes ago and my mouth is swelling. What do I do?
    - My husband had his first dose of a new gout drug and is wheezing with a puffy face.
    - I'm 58 and had an injection for my knee. Now I've hives and my throat is tight.
    - Mum's skin is blistering and her lips are swollen after her new prescription.
    - Started something for my toe today and it's hard to swallow. Is this an allergy?
    - lips swelling after gout pill
    - wheezing after taking indomethacin
    - throat tight after allopurinol
    - Lips swelled up an hour after the new gout tablet
    - Throat is closing and I'm wheezing after indomethacin
    - Skin is blistering and tongue swollen after gout medicine
    - Face and eyes swelling with breathing trouble after colchicine
    - Rash spreading fast with blisters on lips after gout pill
    - Lips are swelling an hour after my new tablet
    - Throat feels tight after my first dose
    - Wheezing after taking my gout tablet
    - lips swelling after my flare tablet
- id: stomach-bleeding-signs
  question: What if I have black stools or vomit blood?
  answer: >-
    Call your local emergency number now. Black or bloody stools and vomiting blood suggest bleeding
    in the stomach or gut. Take no more ibuprofen, naproxen or similar painkillers. Feeling faint,
    or stomach pain that won’t go away, on one of those medicines also means stopping it and getting
    urgent care. Bring your medicines or a list, so the staff know what you took.
  lessonId: when-to-get-urgent-help
  keywords:
    - black stools
    - vomiting blood
    - tarry
    - bloody stool
    - stomach bleed
  phrasings:
    - my poop is black after taking naproxen
    - tarry stool on indomethacin
    - threw up blood
    - blood in my stool since starting painkillers
    - signs of a stomach bleed
    - black stools
    - vomiting blood
    - tarry poo on naproxen
    - blood in stool
    - coffee ground vomit
    - My poop has turned black since I started the painkillers
    - I threw up and there was blood in it
    - What are the signs of a stomach bleed?
    - Is dark, sticky stool normal with indomethacin?
    - There's blood when I open my bowels after taking ibuprofen
    - Black colour motion after gout tablets
    - How would I know if an ulcer is bleeding?
    - I was sick and it looked like coffee grounds
    - Should I keep taking diclofenac if my stools are like tar?
    - I feel faint and my bowel movements are maroon
    - Been on Aleve for ten days for my toe and today my stool is jet black. Is that serious?
    - My husband vomited blood this morning. He's been taking prednisone and ibuprofen.
    - I'm 73, on warfarin, and passed black stool during this flare. What should I do?
    - Dad has stomach pain and bloody diarrhoea after a week of gout painkillers.
    - The ankle is better but I'm dizzy and my poo is black. Can it wait till Monday?
    - tarry stool after naproxen
    - throwing up blood on indocin
    - black poop on ibuprofen
    - Stool has turned black after a week of diclofenac for gout
    - Vomited something like coffee grounds after gout painkillers
    - Passing blood in stool after taking naproxen for gout
    - Tarry motion since two days, using Brufen for gout
    - Throwing up blood, been on indomethacin a week
    - Poop is black after a week of indomethacin
    - Vomited something like coffee grounds on naproxen
    - Tarry stools on pred and naproxen
    - Poop is black after a week of naproxen for my toe
    - black stools after a week of naproxen
    - threw up blood after my painkillers
- id: child-swallowed-medicine
  question: What if a child has swallowed my gout medicine?
  answer: >-
    Call your local emergency number now, even if the child seems well and even if you aren’t sure
    that any was swallowed. This matters most with colchicine, where too much is an emergency
    whether or not there are symptoms. Tell the staff which medicine it was, when it happened and
    how much may be missing. Take the container with you.
  lessonId: when-to-get-urgent-help
  keywords:
    - child swallowed
    - toddler
    - grandchild ate
    - kid took pills
  phrasings:
    - my grandson ate some of my colchicine
    - toddler got into my gout pills
    - kid may have swallowed a tablet
    - baby chewed one of my pills
    - found my daughter with the open pill bottle
    - toddler ate colchicine
    - child swallowed allopurinol
    - kid took my gout pills
    - baby got into my tablets
    - accidental ingestion by child
    - My son may have swallowed one of my gout tablets
    - What do I do if a two year old has eaten colchicine?
    - I found my daughter playing with the open pill bottle
    - Is one allopurinol dangerous for a small child?
    - My grandson chewed a tablet but seems fine
    - Should I make my child vomit after taking my medicine?
    - Some pills are missing and I think the kids had them
    - My baby has put my uric acid tablet in his mouth
    - Can I just watch her overnight if she only had one?
    - My teenager took several of my colchicine
    - I dropped a Colcrys and my toddler got to it first. What now?
    - Our granddaughter, who is 3, opened my weekly pill box. I can't tell what's gone.
    - I left naproxen on the nightstand during my flare and my little boy ate some.
    - My four year old thought my febuxostat was sweets. He's acting normally, should I worry?
    - The babysitter says our child swallowed Grandpa's gout medicine an hour ago.
    - toddler ate colchicine tablet
    - kid swallowed my allopurinol
    - My 2 year old may have eaten grandfather's gout pills
    - Toddler was found with my open colchicine bottle
    - Grandson swallowed one of my allopurinol tablets
    - Toddler got into my colchicine bottle
    - My grandson may have eaten one of my allopurinol
    - Found my three year old with the colchicine blister pack
    - my toddler swallowed one of my tablets
    - the dose was for me but my son ate a pill
- id: gout-medicine-side-effects
  question: Which side effects of gout medicines should I watch for?
  answer: >-
    It depends on the medicine. On allopurinol or febuxostat, stop and get urgent care at the first
    sign of a rash. On colchicine, do the same for vomiting, diarrhea, weak muscles or tingling. On
    ibuprofen, naproxen or a similar painkiller, stop and get urgent care for faintness or stomach
    pain that won’t go away. Black stools or vomiting blood is an emergency. Ask your pharmacist
    what to expect from each medicine that you take.
  lessonId: when-to-get-urgent-help
  keywords:
    - gout medicine side effects
    - medicine risks
    - medicine safe
  phrasings:
    - side effects of gout medication
    - are gout pills safe
    - do uric acid tablets have side effects
    - what are the risks of gout drugs
    - is medication for gout dangerous
    - which gout medicine has the fewest side effects
    - safest medicine for gout
    - what are the side effects of my tablets
    - do medicines that lower uric acid have serious side effects
    - could my gout medication be causing this symptom
    - are gout medications safe
    - what side effects do gout drugs have
    - gout medication side effects
    - are gout drugs safe
    - risks of uric acid tablets
    - adverse effects to watch for
    - gout pills harmful?
    - which gout medicine has fewest side effects
    - bad reactions to gout meds
    - dangers of gout treatment drugs
    - What side effects should I look out for with gout tablets?
    - Are the medicines for gout hard on the body?
    - Do urate lowering drugs come with serious side effects?
    - Are people imagining the side effects they report on gout meds?
    - How common are problems with gout medication?
    - Has anyone had nasty effects from their gout prescriptions?
    - Is there any side effect of taking uric acid medicine?
    - Which reactions mean I should stop a gout drug?
    - Just wondering how toxic these gout treatments are
    - Can you give me an overview of side effects for the main gout drugs?
    - Are the side effects worse than the gout itself?
    - What's normal and what's worrying when on gout medicines?
    - Do all gout pills have side effects?
    - Should I be scared of the warnings in the leaflets?
    - Could my gout meds be making me feel off?
    - Are uric acid reducers heavy duty drugs?
    - I've been given three different gout medicines. What side effects should I expect from them?
    - My mother is 80 and starting treatment for gout. Which reactions should we watch for?
    - I'm sensitive to most drugs. How well tolerated are the gout ones?
    - I read horror stories online about gout medication. Are the side effects really that bad?
    - I'm 47 and have never taken regular pills. What can gout drugs do to you?
    - The pharmacist rushed through the warnings for my gout prescriptions. What were the important ones?
    - My husband blames every ache on his gout tablets. Could it be psychological?
    - UA is 8.6 and the doctor wants to medicate. Do these medicines have major side effects?
    - gout pills side effects
    - gout drug side effects list
    - uric acid tablet side effects kidney liver
    - What side effects do gout medicines have in general?
    - Do uric acid tablets have any harmful reaction?
    - What reactions are possible from colchicine and allopurinol?
    - I am on three gout tablets and feel odd. Which side effects are serious?
    - What are the dangers of gout drugs?
    - Are gout medicines safe or full of side effects?
    - Which of these gout drugs has side effects I really need to take seriously?
    - On allo, colch and naproxen all at once. What warning signs should I know?
    - What are the worst side effects across all the gout meds?
    - Which gout pills are the ones where diarrhea or a rash means stop?
    - What side effects are common to gout treatment generally?
    - what side effects should I watch for on my meds
- id: numbness-with-gout
  question: Can gout cause numbness or tingling?
  answer: >-
    Don’t assume that numbness or tingling is gout, and have a doctor check it. If you take
    colchicine and your fingers or toes are numb or tingling, stop it and get urgent care. Sudden
    weakness or numbness on one side of the body can be a stroke, so call your local emergency
    number for that. Say when it began, and bring a list of your medicines.
  lessonId: when-to-get-urgent-help
  keywords:
    - gout numbness
    - gout tingling
    - gout nerve pain
  phrasings:
    - toe feels numb after gout
    - is tingling in my foot a gout symptom
    - pins and needles with gout
    - does gout affect the nerves
    - gout or neuropathy
    - can high uric acid make my feet tingle
    - pins and needles in my foot with gout
    - does gout affect nerves
    - toe feels numb after an attack
    - gout and neuropathy
    - numb toe with gout
    - tingling feet gout
    - pins and needles
    - burning soles
    - nerve pain from gout
    - loss of feeling in toe
    - Can gout make your toes go numb?
    - Is tingling in the foot a gout symptom?
    - Has anyone had pins and needles after an attack?
    - Could swelling or crystals be pressing on a nerve?
    - Why do my feet burn at night, is it uric acid?
    - Does high uric acid cause numbness in hands and legs?
    - Is it gout or peripheral neuropathy?
    - Just wondering if a dead patch of skin by the joint is normal
    - My fingers feel prickly and asleep, can gout do that?
    - Will the feeling come back in my big toe?
    - Can gout cause a buzzing or electric sensation?
    - Is the burning in both feet from gout or my tablets?
    - Does gout damage nerves?
    - My flare ended but the side of my toe is numb. Is that from the gout?
    - I take allopurinol and have burning, tingling feet. Which is causing it?
    - I'm diabetic with gout and my toes have lost sensation. Could gout be the reason?
    - My wrist flared and now two fingers tingle. Should I be concerned?
    - UA is 7.8 and I get pins and needles in my soles. Are they connected?
    - Mother complains of numbness in her feet along with gout. Is it usual?
    - I'm 62 and it feels like I'm walking on cotton wool. Can gout cause that?
    - neuropathy or gout
    - can gout make toes numb
    - tingling feet uric acid
    - does gout cause nerve damage
    - gout versus neuropathy
    - numb fingers with gout
    - gout foot feels asleep
    - My toes feel numb, is this part of gout?
    - Tingling sensation in both hands and feet with uric acid 7.7
    - My feet tingle at night. I have gout. Is it the same thing?
    - Foot goes to sleep and feels like ants crawling. Is that gout?
    - Can gout cause loss of sensation in the big toe?
    - Does gout damage nerves? I've pins and needles in my legs
    - Fingertips are numb. Can uric acid do that?
    - Electric shock feeling and numb patch on foot. Gout?
    - Half my foot is numb after the gout attack
    - Does gout cause tingling toes?
    - I feel burning and numbness in the feet. Is it due to gout?
    - My toes have gone numb since the last attack
    - Pins and needles in the foot, gout or nerves?
    - Does gout cause nerve damage? My toes tingle
    - Can swelling press on nerves and make the foot go dead?
    - Burning and tingling in both soles, is it gout or neuropathy?
    - Fingers tingling during a wrist flare
    - Lost feeling in my big toe, is that from the gout?
    - Electric shocks and prickling in my feet between attacks
    - Toe's asleep and tingly all the time now
    - can it make your toes tingle
    - is numbness part of it
    - does it cause pins and needles
    - toe feels numb during attacks
- id: blue-or-cold-foot
  question: What if my foot or toe turns blue, black or cold?
  answer: >-
    Get urgent care now, and don’t put it down to gout. A flare usually makes a joint hot and red. A
    foot or toe that turns blue, purple or black, or becomes cold and pale, may be losing its blood
    supply. Without quick treatment, the tissue can die, which is called gangrene. This matters all
    the more if you have diabetes or poor circulation. Call your local emergency number if the
    change is sudden, or comes with severe pain, numbness, a fever or confusion.
  lessonId: when-to-get-urgent-help
  keywords:
    - blue
    - black
    - purple
    - cold
    - gangrene
    - foot
  phrasings:
    - my toe has gone blue
    - foot turning purple
    - can gout make a toe go black
    - dark discolored toe with gout
    - one foot is cold and pale
    - is a purple toe normal in a flare
    - gout or gangrene
    - could this be gangrene
    - dusky toes
    - foot looks bluish when I stand
    - My father's sore toe was red on Monday and today it is nearly black. Is that part of gout?
    - painful foot that feels icy instead of hot
    - does gout cut off the blood to the toes
    - mottled purple skin on my foot
    - toe is white and numb
    - can gout turn into gangrene
    - why is my gouty foot so dark
    - blackened tip of toe
    - I'm diabetic and the toe they called gout is changing color to dark purple
    - how do I tell a blocked artery from gout
    - foot suddenly cold and very painful
    - blue tinge to my toes during an attack
    - should a flare look bruised and purple
    - skin over the joint has gone gray
    - one foot is a darker color and colder than the other
    - is the tissue in my toe dying
    - purplish blue big toe
    - gout toe turning purple
    - black toe from gout
    - foot cold and pale gout
    - Toe Gone Dusky Blue – Gout?
    - Grandpa's gouty toe has become dark purple and cold
    - Diabetic father's toe is turning black. He says it is gout
    - Toe looks bluish and feels icy. Is that a gout sign?
    - Gout foot has gone pale and cold with no feeling
    - Foot's turning purple, is that normal with gout?
    - Big toe has turned dark purple and I'm diabetic
    - Toe looks dusky and feels cold, not hot
    - Tip of my toe has gone black
    - Foot goes bluish when I put it down
    - Toes are white and icy on the gouty foot
    - my toe has turned purple and cold
    - toe going black, is that the flare
