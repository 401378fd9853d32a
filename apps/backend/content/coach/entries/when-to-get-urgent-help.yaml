- id: when-to-get-urgent-help
  question: When is gout an emergency?
  answer: >-
    Get urgent care for a painful, swollen joint with a fever, chills, feeling sick or worsening
    pain. For a rash on allopurinol or febuxostat, stop it and get help right away.


    Call your local emergency number for chest pain, trouble breathing, stroke signs, a swollen face
    or a blistering rash. Do the same for black stools, vomiting blood, fast-spreading redness or
    too much colchicine.


    A swollen calf, severe side pain, or a blue or cold foot also needs care now. For vomiting or
    diarrhea on colchicine, stop it and get help now. A joint can be infected without a fever, so
    get checked if you are unsure.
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
- id: fever-with-flare
  question: What if I have a fever or chills with a flare?
  answer: >-
    Get urgent care now. A painful, swollen joint with a fever, chills or shivering could be
    infected. The same goes if you feel sick or can’t eat.


    Call your local emergency number for fast-spreading redness, confusion or a racing pulse. On
    allopurinol or febuxostat, a fever or flu-like feeling can be a severe reaction, so stop that
    medicine and tell the staff.


    Gout itself can cause a fever, but you can’t tell the difference at home, even if the fever is
    mild. Doctors may need to test your blood and joint fluid. Infection can damage a joint within
    days.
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
- id: gout-or-joint-infection
  question: How can I tell gout from a joint infection?
  answer: >-
    You can’t tell safely at home, so get urgent care if you suspect infection. Be seen now for a
    fever, chills, feeling sick or worsening pain.


    Say so if this feels different from your usual flares. Mention any recent wound, injection or
    surgery, or an artificial joint.


    A normal temperature doesn’t rule it out, since only about half of people with an infected joint
    have a fever. Both problems make a joint painful and swollen, so doctors may need blood and
    joint fluid tests. An infected joint, called septic arthritis, can be damaged within days and
    needs antibiotics in a hospital.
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
- id: artificial-joint
  question: What if an artificial joint is hot or swollen?
  answer: >-
    Get urgent care now, and don’t assume it is gout. New heat, redness or swelling at an artificial
    hip or knee can mean infection. Don’t wait for a fever, or to see whether flare medicine helps.


    Tell the staff about the artificial joint, your gout and any recent wound or surgery. Bring a
    list of your medicines.


    Only about half of people with an infected joint have a fever, so doctors may need blood and
    joint fluid tests to tell it from gout. Infection can do damage within days, and it needs
    antibiotics in a hospital.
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
- id: gout-or-cellulitis
  question: Could spreading redness be a skin infection?
  answer: >-
    Yes, so get care now. Hot, painful, swollen skin may be cellulitis, an infection that needs
    antibiotics. Call your local emergency number if the redness spreads fast. Do the same for a
    fever, confusion, or a racing pulse or breathing.


    Don’t wait to see whether flare medicine helps. Tell the staff when it began, how far it has
    spread and about any wound. Bring your medicines or a list.


    Cellulitis and gout can look alike, so you can’t safely tell them apart at home. If you were
    already treated for one and are getting worse, be seen again now.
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
- id: chest-pain
  question: What if I have chest pain or trouble breathing?
  answer: >-
    Call your local emergency number now. Don’t drive yourself.


    Chest pain or pressure and trouble breathing can mean a heart attack or a blood clot in the
    lung. Other signs are sweating, nausea, fainting, coughing up blood, or discomfort in the arms,
    neck or back. Wheezing or a tight throat after a medicine can be a serious allergy, so take no
    more.


    Tell the staff when it began, which medicines you take and about any recent flare. Never write
    these signs off as gout. Research links recent flares with heart attacks and clots, although it
    doesn’t prove a cause.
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
- id: stroke-signs
  question: What are the signs of a stroke?
  answer: >-
    Call your local emergency number now for any of these signs. Look for a drooping face, or sudden
    weakness or numbness on one side. Sudden trouble with speech, sight or balance counts too.


    Call even if it passes. Don’t drive yourself. Don’t put it down to gout or a medicine.


    Tell the staff what changed and when it began, and bring your medicines or a list. Mention any
    recent flare, because research links flares with strokes, although it doesn’t prove a cause.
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
- id: swollen-calf
  question: What if my calf is painful and swollen?
  answer: >-
    Get urgent care now. One painful, warm, swollen calf may be a blood clot, called deep vein
    thrombosis (DVT). Call your local emergency number if you have trouble breathing or chest pain,
    cough up blood or faint. A clot may have reached a lung.


    Don’t assume that it is swelling from a flare. Mention any recent flare, and bring a list of
    your medicines. Research links recent flares with clots, although it doesn’t prove a cause. Hot,
    swollen skin on the leg could also be cellulitis, an infection that needs care just as quickly.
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
- id: kidney-stone-warning-signs
  question: What if I have severe side or back pain, or blood in my urine?
  answer: >-
    Get urgent care now. Severe pain in your side or back may be a kidney stone. Other signs are
    bloody, cloudy or burning urine, vomiting and fever. Have blood in your urine checked even if
    nothing hurts.


    Don’t treat this as a flare at home, or assume that you are just passing gout crystals. Tell the
    staff that you have gout and when the symptoms began. Bring your medicines or a list, including
    any painkillers. Only a doctor can tell whether it is a stone or another problem.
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
- id: serious-allergic-reaction
  question: What are the signs of a serious medicine allergy?
  answer: >-
    Call your local emergency number now for a swollen face, lips or tongue. Do the same for
    wheezing, a tight throat, trouble breathing, or a rash that spreads or blisters. Take no more of
    the medicine. Don’t drive yourself.


    On allopurinol or febuxostat, stop and get urgent care for any rash, even a mild one. Do the
    same for a fever, flu-like feeling, sore throat, mouth sores or red eyes. These can be early
    clues to a severe reaction.


    Tell the staff what you took and when, and bring your medicines or a list.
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
- id: stomach-bleeding-signs
  question: What if I have black stools or vomit blood?
  answer: >-
    Call your local emergency number now. Don’t drive yourself.


    Black or bloody stools and vomiting blood suggest bleeding in the stomach or gut. Vomit that
    looks like coffee grounds counts too. Take no more ibuprofen, naproxen, indomethacin or similar
    painkillers.


    Do you feel faint on one of them, or have stomach pain that won’t go away? Stop it and get
    urgent care, even if you see no blood. Bring all your medicines or a list, including
    store-bought ones, so the staff know what you took.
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
- id: child-swallowed-medicine
  question: What if a child has swallowed my gout medicine?
  answer: >-
    Call your local emergency number now. Call even if the child seems well, or you aren’t sure that
    any was swallowed. Don’t make the child vomit. Don’t wait for symptoms.


    Tell the staff which medicine it was, when it happened and how much may be missing. Take the
    container with you.


    This applies to any gout medicine, but it matters most with colchicine. Any amount of that is an
    emergency in a child, and signs of poisoning can take hours to appear.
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
- id: gout-medicine-side-effects
  question: Which side effects of gout medicines should I watch for?
  answer: >-
    It depends on the medicine. On allopurinol or febuxostat, stop and get urgent care for a rash,
    fever, sore throat, mouth sores, or yellow skin or eyes. On colchicine, do the same for
    vomiting, diarrhea, muscle pain, weakness or tingling. On ibuprofen, naproxen or a similar
    painkiller, do so for faintness or lasting stomach pain.


    Call your local emergency number for chest pain, stroke signs, black stools, vomiting blood, a
    swollen face, trouble breathing or a blistering rash.


    I can’t name one safest medicine, or tell whether yours is behind another symptom. Ask your
    pharmacist, and bring the dates and a list of all that you take.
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
- id: numbness-with-gout
  question: Can gout cause numbness or tingling?
  answer: >-
    Don’t assume that it is gout. Sudden numbness or weakness on one side can be a stroke, so call
    your local emergency number. Do the same for a numb foot that is blue, black, or cold and pale.


    On colchicine, stop it and get urgent care for numb or tingling fingers or toes.


    Otherwise, book a visit, even if it began with a flare. Say when it started, and bring a list of
    your medicines. Numbness or pins and needles can be nerve damage (neuropathy), which often comes
    from diabetes. It takes a doctor to find the cause.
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
- id: blue-or-cold-foot
  question: What if my foot or toe turns blue, black or cold?
  answer: >-
    Get urgent care now, and don’t put it down to gout. Call your local emergency number if the
    change is sudden. Do the same for severe pain, numbness, a fever or confusion.


    A foot or toe that turns blue, purple or black, or cold and pale, may be losing its blood
    supply. Without quick treatment, the tissue can die, which is called gangrene. This matters all
    the more with diabetes or poor circulation.


    A flare usually makes a joint hot and red. Have a darker color checked even if it came with a
    flare, or changes when you raise the foot.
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
