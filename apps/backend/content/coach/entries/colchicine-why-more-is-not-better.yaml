- id: what-is-colchicine
  question: What is colchicine for?
  answer: >-
    Colchicine (Colcrys, Mitigare) calms the white blood cells that react to crystals and inflame a
    joint. A short course treats a flare, best started within 12 hours, and relief may take a day or
    two. Taken daily, it helps prevent flares during the first months of uric acid treatment.


    It is not a general painkiller, and it doesn’t lower uric acid. It also treats pseudogout and
    familial Mediterranean fever, so relief doesn’t prove gout.


    It is generally safe as prescribed, but a little too much can be poisonous, so never take extra.
    Call your doctor if you are no better after two days.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine
    - Colcrys
    - Mitigare
    - colchicine purpose
  phrasings:
    - can colchicine be used to prevent attacks
    - what does colchicine do
    - how does colchicine work
    - what is colcrys
    - is colchicine a painkiller
    - tell me about colchicine
    - why was i prescribed mitigare
    - does colchicine help gout
    - what is colchicine used for
    - what kind of drug is colchicine, a steroid or an nsaid
    - doctor gave me colchicine, should I take it
    - is colchicine effective for an attack
    - is colchicine an anti-inflammatory
    - is colcrys the same as colchicine
    - is colchicine a steroid
    - can I use colchicine for gout
    - pharmacy gave me colchicine, what's it meant to do
    - how does colchicine stop gout
    - colchicine for gout
    - what to expect when taking colchicine
    - colchicine uses
    - does colchicine reduce swelling
    - should I ask my doctor for colchicine
    - should I take colchicine
    - is colchicine a painkiller or an anti inflammatory
    - doctor gave me colcrys, what does it do
    - does colchicine really help
    - experiences with colchicine
    - why is colchicine prescribed
    - what kind of drug is colchicine
    - what is colcrys used for
    - is colchicine effective for gout pain
    - is colchicine a steroid or an nsaid
    - how does colchicine stop an attack
    - does colchicine only work for gout
    - which brands of colchicine are there
    - is colchicine only for flares or for everyday use too
    - is colchicine an antibiotic
- id: colchicine-timing
  question: When should I start colchicine for a flare?
  answer: >-
    Start at the first signs, such as a familiar twinge, if that is the plan you agreed on with your
    doctor. The European guideline advises starting within 12 hours, and relief may then take a day
    or two.


    If you are later, or only a leftover ache remains, ask whether an NSAID or steroid would be
    better, and don’t take extra to catch up. Use only your own prescription, exactly as written.


    Colchicine can also be prescribed daily, to prevent flares during the first months of uric acid
    treatment. If you already take it that way, ask your doctor what to do before you add any.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - when to take colchicine
    - too late colchicine
    - first sign
    - start colchicine early
  phrasings:
    - is it too late to take colchicine on day 3
    - should i take colchicine at the first twinge
    - when to take colchicine in an attack
    - does colchicine still work after 24 hours
    - how early do i need to start colcrys
    - take colchicine at the first tingle of an attack
    - can I take colchicine during a flare
    - does colchicine work once an attack has started
    - do I take colchicine as soon as I feel it coming
    - flare started two days ago, is colchicine still worth taking
    - attack began three days ago, is it too late for colchicine to help
    - can I use colchicine only when needed
    - is it too late for colchicine on day three
    - take colchicine at the first twinge or wait
    - does colchicine work once the attack is established
    - how early must colcrys be taken
    - can I use colchicine only when I feel gout coming
    - best moment to take colchicine
    - when should I take colchicine
    - should I start colchicine as soon as it hurts
    - will colchicine help a week into an attack
    - is it worth taking colcrys for a slight twinge
- id: colchicine-amount
  question: How much colchicine should I take?
  answer: >-
    Take only what your own prescription says, with or without food. I can’t give a dose, because
    directions vary, and age, kidney or liver problems and other medicines change what is safe.


    A flare course may last just one day. Relief can take longer, so don’t take extra while you
    wait. Daily use to prevent flares has different directions, and only your doctor should change
    them. Ask a pharmacist if your label is unclear.


    Stop and get advice right away for vomiting or diarrhea. If you may have taken too much, call
    your local emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine dose
    - how many colchicine
    - maximum colchicine
    - colchicine directions
  phrasings:
    - colchicine dose for gout attack
    - how many colchicine tablets in a day
    - max dose of colchicine
    - colcrys dosage
    - how do i take colchicine
    - how often can i take colchicine
    - how should I take colchicine 0.6 mg
    - colchicine 500 mcg how many
    - do I take colchicine with or after food
    - colchicine instructions
    - how far apart should colchicine doses be
    - what is the right way to take colchicine
    - how much colchicine for a flare
    - can I take 3 colchicine in one day
    - what is the recommended dose of colchicine
    - is it safe to take 4 colchicine a day
    - how often can I repeat colchicine in a day
    - what is the most colchicine I can take
    - confused about how many colchicine to take
    - do I take two colchicine and then one more
    - doctor prescribed colchicine for gout, how do I take it
    - colchicine dosage for an attack
    - how many colchicine tablets in 24 hours
    - how am I meant to take colchicine
    - what is the most colcrys I can have in a day
    - colchicine once or twice daily
    - directions for colchicine in a flare
    - is three colchicine a day ok
    - correct colchicine regimen
    - how do I take colchicine for a flare
    - how many colchicine can I take
    - what dose of colchicine for gout
    - how often can colchicine be taken
    - label on my colchicine just says as directed
    - maximum colchicine per attack
    - is 0.6 colchicine twice a day right
- id: extra-colchicine
  question: Can I take more colchicine if it still hurts?
  answer: >-
    No. Don’t take more than prescribed, even if you have had no diarrhea. Low doses work about as
    well as high ones with fewer side effects, and extra pills spread over a few days have been
    fatal.


    Colchicine stays in your body for days, so courses need a break between them, and you should ask
    before repeating one. Relief may take a day or two. If you are no better by then, or the course
    has ended and it still hurts, call your doctor about an NSAID or steroid.


    If you already took extra, call your local emergency number now, even if you feel well.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - extra colchicine
    - more colchicine
    - repeat course
    - every hour
    - higher dose colchicine
  phrasings:
    - can i take an extra colchicine
    - should i take colchicine every hour until it works
    - is a higher dose of colchicine better
    - can i repeat the colchicine course straight away
    - old advice was take it till you get the runs
    - how long between courses of colchicine
    - when can I have another course of colchicine
    - why is it so important not to exceed the colchicine dose
    - how soon can I restart colchicine after a course
- id: colchicine-time-to-work
  question: How long does colchicine take to work?
  answer: >-
    Colchicine starts acting within about two hours, but it may be a day or two before the pain and
    swelling ease. Timing matters, and the European guideline advises starting within 12 hours of
    the first signs.


    Don’t take more while you wait, because the gap between a helpful amount and a poisonous one is
    small. If you started late or are no better after two days, call your doctor, who may suggest an
    NSAID or steroid instead.


    A flare course is short and doesn’t lower uric acid, so pain can come back. If it keeps
    returning, ask about long-term treatment.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine kick in
    - colchicine time to work
    - how fast colchicine
    - colchicine onset
  phrasings:
    - when will colchicine kick in
    - how fast does colcrys work
    - took colchicine this morning when will i feel better
    - how quickly does colchicine relieve pain
    - colchicine onset time
    - how long before colchicine helps
    - how soon does colchicine relieve an attack
    - took two colchicine and no relief yet, is it too soon
    - how fast does colchicine act
    - took colchicine this morning, when will the pain ease
    - how many hours for colcrys to kick in
    - when should colchicine start helping
- id: colchicine-side-effects
  question: What are the side effects of colchicine?
  answer: >-
    The most common are diarrhea, nausea, vomiting and belly pain. These can also be the first signs
    of poisoning, so for vomiting or diarrhea, stop and get medical advice right away.


    Stop and be seen at once for muscle pain or weakness, or numb or tingling fingers or toes.
    Colchicine can lower blood counts, so stop and get urgent advice for a fever, sore throat, or
    unusual bruising or bleeding, and for any rash.


    Ask a pharmacist about hair loss or any other new symptom. It is generally safe as directed, but
    extra pills, older age, kidney or liver problems and certain medicines add danger.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine side effects
    - colchicine safe
    - colchicine risks
    - colchicine dangerous
  phrasings:
    - is colchicine safe
    - colchicine side affects
    - how dangerous is colchicine
    - what should i watch for on colcrys
    - risks of taking colchicine
    - can colchicine cause tiredness, headache or hair loss
    - is colchicine toxic
    - is colchicine bad for you
    - who should not take colchicine
    - is colchicine safe at my age
    - nervous about taking colchicine, is it really poisonous
    - warnings about colchicine
    - could colchicine be causing these symptoms
    - colchicine makes me feel dizzy or tired
    - is colchicine a safe drug
    - how toxic is colchicine
    - problems from taking colcrys
    - does colchicine make you tired or give headaches
    - dangers of colchicine
    - is colchicine bad for you over time
    - worried about taking colchicine
    - what are the risks of colchicine
    - is colchicine dangerous
    - side effects from colcrys
    - how safe is colchicine
    - can colchicine harm you
    - feel strange after colchicine
- id: colchicine-stomach-upset
  question: What if colchicine gives me diarrhea or makes me sick?
  answer: >-
    For vomiting or diarrhea, stop colchicine and get medical advice right away. If you have nausea
    or belly pain, ask before your next dose.


    These are its most common side effects, but they can also be the first signs of poisoning, so
    don’t push through them or just cover them with a diarrhea remedy. They generally fade after
    stopping, but don’t wait for that before you call. You don’t need to reach diarrhea for it to
    work, and your doctor may lower the dose or switch to an NSAID or steroid.


    If you may have taken more than prescribed, call your local emergency number now.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine diarrhea
    - colchicine vomiting
    - colchicine nausea
    - the runs
    - stomach cramps
  phrasings:
    - colchicine is giving me the runs
    - diarrhoea after colchicine
    - throwing up since starting colchicine
    - stomach cramps on colcrys
    - colchicine makes me nauseous
    - should i take imodium with colchicine
    - does colchicine cause diarrhea
    - how do I stop the diarrhea from colchicine
    - colchicine really upsets my stomach
    - colchicine gives me the runs
    - does colchicine always cause diarrhea
    - stomach cramps from colcrys
    - should I stop colchicine if I get diarrhoea
- id: colchicine-muscle-symptoms
  question: What if I have weak muscles or tingling on colchicine?
  answer: >-
    Stop colchicine and be seen at once. Muscle pain or weakness, and numb or tingling fingers or
    toes, can mean that it is harming your muscles or nerves. Only a doctor can tell whether the
    medicine or something else is the cause.


    Say how much you have taken and for how long, and list all your other medicines, especially a
    statin or an antibiotic. Older age and kidney or liver problems add to the danger.


    These symptoms generally fade after stopping, although that can take from a week to several
    months. Don’t restart it on your own, and ask what to use for flares instead.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine muscle pain
    - colchicine weakness
    - tingling
    - numb fingers
    - pins and needles
    - neuropathy
  phrasings:
    - legs feel weak since taking colchicine
    - numb fingers on colchicine
    - muscle aches from colcrys
    - pins and needles in my toes after colchicine
    - can colchicine cause nerve damage
- id: colchicine-overdose
  question: What if I took too much colchicine?
  answer: >-
    Call your local emergency number now, even if you feel well. Take no more, and tell the staff
    how much you took and when, along with any other medicines.


    Signs of colchicine poisoning can take up to 6 hours to appear, and some take a week or more.
    Nausea, vomiting, belly pain and diarrhea come first, and organ failure can follow. Anything
    beyond your prescription counts, including extra pills spread over a few days.


    If you took only what was prescribed but have vomiting, diarrhea or weak muscles, stop and get
    medical advice right away, since kidney problems and other medicines add to the danger.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - too much colchicine
    - colchicine overdose
    - poisoning
    - toxicity
    - too many colchicine
  phrasings:
    - accidentally took too many colchicine
    - colchicine overdose symptoms
    - i doubled my colchicine by mistake
    - can you overdose on colchicine
    - colchicine poisoning
    - took extra colcrys but feel fine
- id: colchicine-interactions
  question: Which medicines are unsafe with colchicine?
  answer: >-
    Clarithromycin, erythromycin, cyclosporine, ketoconazole and ritonavir (in Paxlovid) make
    colchicine dangerous. So do verapamil and diltiazem, so have your heart or blood pressure pills
    checked. If you have already combined it with one of these, get medical advice right away, and
    take no more colchicine until advised.


    With a statin, there is a risk of muscle or nerve harm. Avoid grapefruit and its juice too.
    Allopurinol, however, is often prescribed with it.


    This list isn’t complete, so have a pharmacist check everything you take, even for a few days.
    Mention medicines that you recently finished, and ask how long to wait, since colchicine stays
    in your body for days.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine interactions
    - verapamil
    - cyclosporine
    - ketoconazole
    - ritonavir
    - Paxlovid
  phrasings:
    - colchicine drug interactions
    - what cant i take with colchicine
    - colchicine and verapamil
    - paxlovid with colchicine
    - is colchicine ok with my other meds
    - antifungal or cyclosporine with colcrys
    - can I take colchicine with my blood pressure tablets
    - is colchicine ok with warfarin or metformin
    - what to avoid when taking colchicine
    - what can't be taken with colchicine
    - is colcrys ok with my heart tablets
    - does colchicine clash with other prescriptions
    - which drugs interact with colchicine
    - is colchicine safe with diltiazem or verapamil
    - medicines to avoid when on colcrys
    - can I take colchicine with my other tablets
    - colchicine with blood pressure medicine
- id: colchicine-and-antibiotics
  question: Can I take colchicine with an antibiotic?
  answer: >-
    It depends on the antibiotic, so check with a doctor or pharmacist first, even for a short
    course. Clarithromycin and erythromycin make colchicine dangerous, and people have died after
    taking it with clarithromycin. If you have already taken it with either one, get medical advice
    right away, and take no more colchicine until advised.


    I can’t confirm that another, such as amoxicillin or azithromycin, is safe for you. Tell the
    prescriber that you use colchicine, even if you just stopped, because it stays in your body for
    days. Ask whether to pause it, when to restart, and whether an NSAID or steroid could cover a
    flare.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine antibiotic
    - clarithromycin
    - erythromycin
    - Biaxin
    - azithromycin
  phrasings:
    - colchicine and clarithromycin
    - just got antibiotics is my colchicine safe
    - erythromycin with colcrys
    - dentist prescribed an antibiotic and im on colchicine
    - z pack or amoxicillin with colchicine
- id: colchicine-and-statins
  question: Can I take colchicine with a statin?
  answer: >-
    It may be possible, but ask your doctor or pharmacist first. Taking colchicine with a statin,
    such as atorvastatin or simvastatin, carries a risk of muscle or nerve harm.


    Older age and kidney or liver problems add to the danger. Only your prescriber can decide
    whether to pause or change either one, so say whether your colchicine is a short course or
    daily.


    If you get muscle pain or weakness, or numb or tingling fingers or toes, stop colchicine and be
    seen at once. These problems generally fade after stopping, within a week to several months. A
    rash or allergy signs also mean stopping colchicine and getting help right away.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine statin
    - atorvastatin
    - simvastatin
    - rosuvastatin
    - Lipitor
    - Crestor
  phrasings:
    - colchicine and atorvastatin
    - im on lipitor is colchicine safe
    - simvastatin with colcrys
    - cholesterol pills and colchicine
    - rosuvastatin colchicine interaction
    - I am on atorvastatin, is colchicine ok
    - colcrys and simvastatin together
    - should I pause my statin while taking colchicine
- id: colchicine-and-grapefruit
  question: Is there any food or drink to avoid with colchicine?
  answer: >-
    Avoid grapefruit and grapefruit juice while you take colchicine. They can raise its level in
    your blood, and the gap between a helpful amount and a poisonous one is small. If you have
    already had some, ask a pharmacist before your next dose.


    You can take colchicine with or without food. Alcohol can make gout worse, so if you drink, ask
    your pharmacist what is safe for you, especially if you have liver or kidney problems.


    Stop colchicine and get medical advice right away for vomiting or diarrhea.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - grapefruit
    - colchicine food
    - colchicine alcohol
    - colchicine juice
  phrasings:
    - can i eat grapefruit on colchicine
    - grapefruit juice and colcrys
    - foods to avoid while taking colchicine
    - can i drink alcohol with colchicine
    - colchicine and beer
    - a glass of wine while on colchicine
    - do I need a special diet on colchicine
    - foods that interact with colcrys
    - is grapefruit juice ok with colchicine
- id: colchicine-and-kidneys
  question: Is colchicine safe with kidney or liver disease?
  answer: >-
    It needs extra care, so ask your doctor first. Kidney or liver problems add to the danger of
    poisoning, and may call for a lower dose and blood tests. The European guideline advises against
    it in severe kidney disease, so ask whether a steroid fits better. Have your other medicines
    checked too.


    With healthy kidneys and liver, colchicine is generally safe as directed, although high doses
    over a long time carry a small risk of harming them. If you take it daily, ask which blood tests
    you need.


    Stop and get help right away for vomiting, diarrhea, weak muscles or numbness.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine kidney
    - colchicine liver
    - colchicine CKD
    - colchicine dialysis
  phrasings:
    - colchicine with ckd
    - is colchicine hard on the kidneys
    - i have liver problems can i take colcrys
    - colchicine on dialysis
    - low kidney function and colchicine
    - can colchicine damage the liver or kidneys
    - can colchicine damage the kidneys
    - is colchicine bad for the liver
- id: colchicine-missed-dose
  question: What if I miss a dose of colchicine?
  answer: >-
    Take it when you remember, unless your next dose is nearly due. In that case, skip the missed
    one and take the next at the usual time. Never double up, because the gap between a helpful
    amount and a poisonous one is small.


    If you can’t remember whether you took it, don’t take another just in case. If you have missed
    several days, or a flare has started, ask a pharmacist or doctor what to do instead of trying to
    catch up.


    If you have already taken more than prescribed, call your local emergency number now, even if
    you feel well.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - missed colchicine
    - forgot colchicine
    - skipped colchicine
    - catch up
  phrasings:
    - forgot my colchicine
    - missed a colcrys tablet should i take two
    - skipped colchicine yesterday
    - late taking my colchicine
    - can i double colchicine to catch up
- id: colchicine-and-uric-acid
  question: Does colchicine lower uric acid?
  answer: >-
    No. Colchicine calms the white blood cells that react to crystals, so it can treat a flare or
    help prevent one. It doesn’t lower uric acid, so the crystals remain and pain can return when
    you stop.


    Lowering uric acid takes a medicine such as allopurinol, which is often prescribed with
    colchicine for the first months.


    If you use allopurinol, keep taking it through a flare and alongside colchicine, but stop
    allopurinol and get help right away for a rash or allergy signs. If colchicine is your only gout
    medicine and you need it often, ask your doctor about lowering your uric acid.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine lower uric acid
    - colchicine dissolve crystals
    - colchicine alone
    - colchicine urate
  phrasings:
    - will colchicine bring my urate down
    - does colchicine dissolve crystals
    - is colchicine alone enough for gout
    - can colcrys fix gout long term
    - on colchicine but UA is still high
    - will colcrys change my blood test for urate
    - does colchicine get rid of uric acid or only the pain
    - is colchicine alone enough to control gout
- id: storing-medicines
  question: How should I store my gout medicine, and can I use old pills?
  answer: >-
    Keep gout pills somewhere cool, dry and dark, such as a drawer rather than a bathroom, unless
    the label says otherwise. Store them well out of the reach of children. This matters most with
    colchicine, because children have died after swallowing it and there is no antidote.


    Check the date on the pack and replace expired pills, and never take extra to make up for their
    age. If old pills are all you have, ask a pharmacist before you use them, and ask how to dispose
    of the rest. Check with your doctor that the old directions still fit your health and your other
    medicines.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - store
    - storage
    - expired
    - out of date
    - shelf life
  phrasings:
    - where should I keep my colchicine
    - can I take expired colchicine
    - my gout pills are out of date
    - how to store allopurinol
    - shelf life of indomethacin
    - do my tablets need to go in the fridge
    - how long can colchicine be stored
    - safe way to store spare colchicine pills
    - how should febuxostat be stored
    - does uloric expire
    - is out of date colchicine still good
    - how do I get rid of old gout tablets
    - how long does allopurinol keep
- id: colchicine-course-length
  question: How long should I take colchicine?
  answer: >-
    For a flare, it may be just one day or a few days, so stop when your prescription says, and ask
    if the pain goes sooner. Call your doctor if you are no better after two days. Colchicine stays
    in your body for days, so don’t take it more often than prescribed, and ask before repeating a
    course.


    To prevent flares, it is taken daily during the first months of uric acid treatment, and your
    doctor sets the end date. Check before you add any new medicine.


    Stop and get medical advice right away for vomiting, diarrhea, weak muscles, tingling, fever or
    a rash.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - how long colchicine
    - stop colchicine
    - colchicine course
  phrasings:
    - how many days do I take colchicine for an attack
    - when should I stop colchicine
    - do I continue colchicine after the pain has gone
    - how long is it safe to stay on colcrys
    - do I need to finish the course of colchicine
    - how many days in a row can I take colchicine
    - why is colchicine only given for a few days
    - attack is over, should I stop the colchicine now
    - do I stop colchicine when the pain goes
    - how many days should a colchicine course run
    - keep taking colcrys until the swelling is gone
    - how soon can I repeat a course of colchicine
    - is two weeks of colchicine too long
    - when do I come off the colchicine after an attack
    - should colchicine be tapered or just stopped
- id: colchicine-and-immune-system
  question: Does colchicine weaken my immune system?
  answer: >-
    It can. Colchicine calms the white blood cells that react to crystals. It can also lower blood
    cell counts, even at normal doses. Ask whether you need a blood count if you take it regularly.


    For a fever, sore throat, mouth sores, or unusual bruising or bleeding, stop it and get medical
    advice right away, even if it seems like a cold or flu.


    I have no evidence on whether it changes your risk of colds or COVID, or how vaccines work.
    Check any new medicine with a pharmacist, because some antibiotics and Paxlovid make colchicine
    dangerous.
  lessonId: colchicine-why-more-is-not-better
  keywords:
    - colchicine
    - immune
    - white
    - cells
    - infection
  phrasings:
    - does colchicine weaken the immune system
    - is colchicine an immunosuppressant
    - colchicine and white blood cells
    - will I catch more bugs on colchicine
    - low white count on colchicine
    - does colchicine lower immunity
    - can I take colchicine with a cold
    - infection risk with daily colchicine
    - colchicine and bone marrow
    - does colchicine make vaccines less effective
    - I have been on daily colchicine since March and keep getting colds. Is it the pills?
    - am I immunocompromised on colchicine
    - flu shot while taking colchicine
    - colchicine neutropenia
    - do I need blood counts on colchicine
    - is it harmful to suppress white cells with colchicine
    - can my body still fight germs on colcrys
    - does colchicine slow healing
    - colchicine when I have a virus
    - My neutrophils came back low and I take colchicine every day. Could that be the cause?
    - covid booster on colchicine
    - does colchicine affect platelets
    - should I avoid sick people while on colchicine
    - what does colchicine do to immune cells
    - long term colchicine and immunity
    - will colchicine make an infection worse
    - can colchicine cause anemia
    - I work in a school. Does colchicine leave me more open to infections?
