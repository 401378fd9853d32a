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
