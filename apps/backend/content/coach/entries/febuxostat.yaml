- id: what-febuxostat-does
  question: What is febuxostat?
  answer: >-
    Febuxostat (Uloric, Adenuric or Feburic) is a long-term daily pill that lowers uric acid. Like
    allopurinol, it cuts how much you make.


    In a trial that raised doses in steps, about 8 in 10 people reached their goal. It doesn’t treat
    pain, and flares often increase before becoming rarer. In the US, it is kept for people who
    can’t use allopurinol or didn’t get enough benefit.


    Side effects include nausea and liver test changes. It carries a heart warning, so tell your
    doctor about any heart trouble. For a rash or allergy signs, stop it and get medical help at
    once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - uloric
    - adenuric
    - purpose
  phrasings:
    - what is uloric for
    - tell me about adenuric
    - how does febuxostat work
    - doctor prescribed febuxostat what does it do
    - who should take uloric
    - febuxostat for gout
    - should I try febuxostat
    - is uloric any good
    - does febuxostat work well for lowering uric acid
    - febuxostat 40 mg uses
    - how does uloric work
    - been prescribed adenuric, what is it
    - anybody tried febuxostat
    - uloric for gout
    - does febuxostat cut production of uric acid or help excrete it
    - experiences with adenuric
    - information on febuxostat tablets
    - what is feburic used for
    - how effective is febuxostat
    - what other names is febuxostat sold under
    - febuxostat brands
    - is adenuric the same as uloric
- id: febuxostat-or-allopurinol
  question: Which is better, febuxostat or allopurinol?
  answer: >-
    Neither is best for everyone, but allopurinol usually comes first, above all with heart or
    artery disease. In a trial that raised doses in steps, about 8 in 10 people reached their uric
    acid goal on either drug. One large trial found more heart-related deaths with febuxostat, and
    another did not.


    They do the same job, so febuxostat is a replacement if allopurinol fails or doesn’t suit you.
    Their doses don’t match, so let your doctor plan any switch, and ask about flare protection.


    With either, a rash or signs of an allergy mean stopping it and getting medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - allopurinol
    - versus
    - better
    - difference
    - switch
  phrasings:
    - uloric vs allopurinol
    - difference between allo and febuxostat
    - should I switch from allopurinol to adenuric
    - is febuxostat stronger than allopurinol
    - compare zyloprim and uloric
    - is febuxostat safer than allopurinol
    - does febuxostat have fewer side effects than allopurinol
    - allopurinol or febuxostat
    - why would I get febuxostat instead of allopurinol
    - is uloric more effective than allopurinol
    - changing from febuxostat to allopurinol
    - allo isn't doing enough, would uloric be better
    - how do febuxostat and allopurinol compare
    - febuxostat vs allopurinol for gout
    - uloric versus allo
    - thinking of swapping allopurinol for febuxostat
    - is adenuric stronger than zyloric
    - what advantage has uloric over allopurinol
    - how do febuxostat and allopurinol differ
    - changing from uloric back to allo
    - which has fewer side effects, allopurinol or uloric
    - why would a doctor choose febuxostat rather than allopurinol
    - should I ask for uloric in place of allo
    - is febuxostat more effective than allopurinol
    - which is the safer of allo and adenuric
    - my doctor wants to move me from allopurinol to febuxostat, is it a good idea
    - is uloric worth it compared with allo
    - allopurinol or febuxostat, which should I choose
    - does febuxostat lower urate more than allopurinol
    - are uloric and allopurinol the same kind of drug
    - how do I switch from allo to adenuric
- id: febuxostat-and-heart
  question: Is febuxostat safe for my heart?
  answer: >-
    The evidence is mixed. In the CARES trial, heart-related deaths were more common with febuxostat
    than allopurinol: about 43 versus 32 per 1,000. Everyone in that trial already had heart or
    artery disease. The US label carries a boxed warning about these deaths. A second large trial,
    FAST, found no extra deaths.


    US guidance suggests switching, where possible, if you have heart or artery disease, while the
    UK advises caution. Ask your doctor for a review before you change anything.


    A fast or irregular heartbeat needs help right away. Call your local emergency number for chest
    pain, trouble breathing or signs of a stroke.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - heart
    - boxed warning
    - black box
    - cardiovascular
    - death
  phrasings:
    - uloric black box warning
    - does febuxostat cause heart attacks
    - adenuric with heart disease
    - cardiovascular risk of febuxostat
    - CARES and FAST trials
    - I have a stent can I take uloric
    - is uloric linked to a higher risk of death
    - worried about the heart warning on febuxostat
    - I have a stent, is adenuric safe
    - cardiovascular risk with febuxostat
    - read that uloric raises the risk of death, should I stop
- id: febuxostat-side-effects
  question: What are the side effects of febuxostat?
  answer: >-
    The most common are nausea, joint pain, a rash and liver test changes, and flares often increase
    at first. Headache, diarrhea, tiredness and muscle pain are also reported. Tell your doctor
    about any new symptom.


    Febuxostat also carries warnings about heart-related death, liver injury and serious skin
    reactions.


    For a rash or signs of an allergy, stop febuxostat and get medical help at once. Yellow eyes or
    skin, dark urine, dizziness or an irregular heartbeat need help right away. For chest pain or
    signs of a stroke, call your local emergency number.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - side effects
    - liver
    - nausea
    - rash
    - risks
  phrasings:
    - uloric side effects
    - is febuxostat bad for the liver
    - nausea on adenuric
    - rash from febuxostat
    - is febuxostat safe
    - risks of taking uloric long term
    - does febuxostat cause tiredness, headache or joint pain
    - is uloric dangerous
    - problems with febuxostat
    - side effects of febuxostat 40 mg
    - is febuxostat safe to take long term
    - can febuxostat cause weight gain or hair loss
    - just been put on adenuric, what should I look out for
    - back pain or muscle aches on febuxostat
    - could uloric be causing these symptoms
    - dizzy and tired since starting adenuric
    - stomach trouble on febuxostat
    - problems since starting uloric
    - does adenuric harm the liver
    - feeling unwell on febuxostat
    - what are the risks of uloric
    - can febuxostat cause aches or tiredness
    - bad reaction to adenuric
    - what to watch for on uloric
- id: taking-febuxostat
  question: How should I take febuxostat?
  answer: >-
    Take it once a day as prescribed, with or without food or antacids. Pick a time of day that you
    will remember, and never double up after a missed dose.


    It is a long-term medicine, and blood tests show whether it is working. Flares often increase at
    first, so you may get colchicine or an anti-inflammatory painkiller alongside it for several
    months. Keep taking it through a flare, unless you get a rash or signs of an allergy. Then stop
    it and get medical help at once.


    Never take febuxostat with azathioprine or mercaptopurine, and ask a pharmacist before you split
    tablets or add a medicine.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - dose
    - with food
    - time of day
    - how to take
  phrasings:
    - febuxostat with or without food
    - best time of day for adenuric
    - uloric morning or night
    - febuxostat 40 mg or 80 mg
    - how to take uloric to get the best result
    - febuxostat morning or night
    - does uloric need to be taken with food
- id: allopurinol-and-heart
  question: Can I take allopurinol if I have heart disease?
  answer: >-
    Often, yes. UK guidance picks allopurinol over febuxostat for people with major heart or artery
    disease. One large trial found fewer heart-related deaths with allopurinol than with febuxostat,
    and another found no extra deaths with febuxostat.


    Allopurinol isn’t proven to protect the heart, though. In a trial of people with heart disease
    but no gout, it made no difference to heart attacks, strokes or deaths. It can interact with
    warfarin, water pills and ACE inhibitors, so go over your heart history and medicines with your
    doctor.


    For chest pain, trouble breathing or signs of a stroke, call your local emergency number.
  lessonId: febuxostat
  keywords:
    - allopurinol heart
    - allopurinol cardiovascular
    - allopurinol stroke
  phrasings:
    - is allopurinol bad for your heart
    - does allo protect the heart
    - allopurinol after a heart attack
    - zyloprim with heart failure
    - does allopurinol affect stroke risk
- id: febuxostat-and-kidneys
  question: Is febuxostat safe for my kidneys?
  answer: >-
    Febuxostat can be used with kidney disease. It cuts how much uric acid you make, rather than
    pushing more through your kidneys.


    The US label needs no dose change when kidney function is mildly or moderately reduced, and
    limits the dose when it is severely reduced. In a trial, it got people with stage 3 disease to
    their goal about as often as allopurinol did.


    Kidney inflammation has been reported in people taking it, so ask how often to be tested, and
    have any worsening creatinine or eGFR result reviewed. For a rash or signs of an allergy, stop
    febuxostat and get medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - kidneys
    - renal
    - egfr
    - creatinine
  phrasings:
    - do I need kidney tests while on febuxostat
    - febuxostat and kidney function
    - can uloric harm the kidneys
    - adenuric with ckd
    - febuxostat with stage 3 kidney disease
    - is febuxostat hard on the kidneys
    - does febuxostat raise creatinine
    - my egfr dropped since starting febuxostat
    - renal side effects of febuxostat
    - does febuxostat protect the kidneys
    - I have one kidney. Can I take uloric?
    - febuxostat on dialysis
    - do I need kidney tests while on adenuric
    - is the febuxostat dose changed for weak kidneys
    - is febuxostat kinder to kidneys than allopurinol
    - My nephrologist wants me on febuxostat and my gfr is 35. Is that safe?
    - years of uloric and renal health
    - can febuxostat lead to kidney failure
    - feburic and kidneys
    - febuxostat renal impairment
    - why was I switched to febuxostat because of my kidneys
    - is uloric ok with low gfr
    - should I worry about my kidneys on febuxostat
    - creatinine up after three months of adenuric
    - Dad has chronic kidney disease and was just given febuxostat. Will it make that worse?
    - is febuxostat nephrotoxic
    - kidney monitoring on uloric
    - can people with poor kidney function use febuxostat
    - is febuxostat ok for the kidneys
- id: febuxostat-dose
  question: How is my febuxostat dose decided?
  answer: >-
    Your doctor sets it from your blood tests, so I can’t give a number. Uric acid can be retested
    after two weeks, and the dose may go up if you are above your agreed goal.


    Strengths differ between countries, and the US label limits the dose in severe kidney disease.
    Febuxostat and allopurinol doses don’t match, so a switch is guided by fresh tests. If your
    level is very low, stays high, or side effects follow an increase, ask for a review. Don’t
    raise, lower or alternate doses yourself.


    For a rash or signs of an allergy, stop febuxostat and get medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - dose
    - strength
    - increase
  phrasings:
    - how much uloric do I take
    - febuxostat dosage
    - is 80mg febuxostat too much
    - what dose of febuxostat is best
    - uloric 40 or 80
    - usual dose of febuxostat
    - is 120 mg febuxostat too much
    - febuxostat every other day
    - how much febuxostat should I be on
    - usual dose of uloric
    - adenuric starting dose
    - maximum febuxostat per day
    - febuxostat 40 or 80
    - should my uloric be increased
    - is 80 mg of febuxostat a lot
    - when do doctors go up to 120 of adenuric
    - can I begin febuxostat on a smaller amount
    - what strengths does febuxostat come in
    - I have been on the lowest uloric for two months and I'm at 6.7. Is a higher dose the next step?
    - febuxostat titration
    - can I take febuxostat every other day
    - is my febuxostat dose too high
    - febuxostat dose equal to my old allopurinol
    - why did my doctor double my febuxostat
    - lowest effective dose of febuxostat
    - My level fell to 3.4 on adenuric. Could the dose come down?
    - does body weight decide the febuxostat dose
    - stepping up febuxostat slowly
    - feburic dosage
    - will a stronger febuxostat clear the crystals sooner
    - right amount of uloric for tophi
    - do I stay on the same febuxostat dose forever
    - is a small dose of febuxostat enough
    - I'm changing over from allopurinol. What strength of febuxostat will they start me on?
    - febuxostat dosing for gout
- id: febuxostat-time-to-work
  question: How soon will febuxostat start working?
  answer: >-
    Febuxostat lowers uric acid quickly enough that your level can be retested after two weeks. If
    it is still above your agreed goal, your doctor may raise the dose.


    It doesn’t ease pain, and flares take much longer to stop, because crystals need months or even
    years to clear. They often increase at first, which doesn’t mean that it has failed, and your
    doctor may add colchicine or an anti-inflammatory painkiller. Treatment continues once your
    level is good.


    Keep taking it, unless you get a rash, signs of an allergy, or yellow eyes or skin. Then stop it
    and get medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - time
    - work
    - weeks
  phrasings:
    - how long does febuxostat take to work
    - how quickly does uloric bring levels down
    - how long until I am attack free on uloric
    - how long will I keep getting gout on febuxostat
    - how soon does febuxostat start lowering urate
    - how quickly will uloric work
    - when does uloric kick in
    - how fast does febuxostat lower uric acid
    - weeks until adenuric works
    - how soon will I feel better on febuxostat
    - when will attacks stop on uloric
    - how do I know febuxostat is working
    - does febuxostat work right away
    - first blood test after starting febuxostat
    - febuxostat onset
    - I began adenuric ten days ago and my foot still hurts. Is it too soon to expect anything?
    - three months of febuxostat and no change in pain
    - how long before uloric clears the crystals
    - does febuxostat act faster than allopurinol
    - what should I expect in the first month of febuxostat
    - timeline for febuxostat
    - how long should I give uloric before judging it
    - when will my level drop on feburic
    - My urate halved in a month on febuxostat. How much longer until the flares ease off?
    - time to see results with febuxostat
    - will febuxostat help this week
    - how many days for febuxostat to take effect
    - how long until febuxostat reaches full effect
    - when should I recheck my level on uloric
    - is two weeks long enough for adenuric
    - febuxostat seems slow to help
    - how quickly can febuxostat get me to goal
    - Just picked up my first box of uloric. When should things start improving?
