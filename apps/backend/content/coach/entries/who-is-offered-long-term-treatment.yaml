- id: what-is-urate-lowering-therapy
  question: What is urate-lowering therapy?
  answer: >-
    Urate-lowering therapy, or ULT, is long-term treatment that lowers uric acid. It usually means
    allopurinol or febuxostat, which cut the amount that you make. You take it every day, not just
    during flares, and usually for life.


    The dose starts low and rises in steps, guided by blood tests, to a goal agreed with your
    doctor. Crystals then dissolve over months or years, which prevents flares, shrinks the lumps
    called tophi and protects your joints. Flares can increase at first, so a second medicine is
    usually offered. ULT is strongly advised for two or more flares a year.


    For any rash, stop ULT and get help right away.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - urate-lowering therapy
    - ULT
    - long-term treatment
    - daily pill
    - preventive medicine
  phrasings:
    - what does ULT mean
    - what is long term gout treatment
    - is there a daily pill to prevent gout
    - what are gout preventer tablets
    - what medication prevents gout attacks
    - my uric acid is 8, what medicine is used for that
    - what are the long term gout medications
    - how do uric acid lowering drugs work
- id: who-needs-long-term-treatment
  question: Do I need daily medicine for gout?
  answer: >-
    It is strongly advised if you have two or more flares a year, a tophus (a lump of crystals) or
    joint damage from gout. The UK guideline also offers it to people with gout who take a water
    pill or have kidney disease at stage 3 or beyond.


    With rarer flares your wishes count for more, and after just one, guidelines differ. A high
    level with no symptoms usually isn’t treated.


    Treatment is usually lifelong, and diet alone lowers uric acid only a little. Some doctors start
    it during a flare, while others wait a few weeks, so decide together.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - need daily medicine
    - should I go on allopurinol
    - who needs
    - qualify
    - two flares a year
  phrasings:
    - should i go on allopurinol
    - who needs urate lowering treatment
    - how many attacks before they put you on medication
    - two flares this year is it time for a preventer
    - do i qualify for long term gout meds
    - when is allo recommended
    - should I take allopurinol or not
    - when should I start uric acid lowering medicine
    - third attack this year, is it time for allo
    - do I need medication for gout
    - at what uric acid level do you need medicine
    - how many flares a year before you need a preventative
    - do I really need allopurinol
    - should I start allopurinol
    - at what point should I consider allopurinol
    - 3 attacks in 2 years, should I be on preventive medication
    - when do you need long term medicine for gout
    - I keep getting attacks, should I ask for allopurinol
    - is medication necessary for gout
    - when is allopurinol prescribed
    - should I start a medicine to lower my uric acid
    - would allopurinol be right for me
    - who should take allopurinol
    - do I need long term treatment
    - how do I know if I need preventive medicine
    - is it time to go on something permanent for gout
    - how bad does gout have to be before you take daily medicine
    - doctor suggests allopurinol but I'm unsure that I need it
    - two attacks in six months, should I start medication
    - who should get allopurinol
    - is allopurinol necessary
    - is my level high enough to need allopurinol
    - is allo the right choice for me
    - should I go on daily allopurinol or try something else first
    - do I have to start medicine with a uric acid of 8
    - I was handed a prescription for allopurinol, do I need it
    - should I be on something to lower my uric acid
    - had my second attack and the doctor wants me on allopurinol
    - at what stage is allopurinol indicated
    - is it time I went on allopurinol
    - at what point do doctors prescribe allo
    - three attacks this year, should I be on a preventive
    - can't decide whether to begin allopurinol
    - is my gout bad enough for daily tablets
    - would I be a candidate for urate lowering drugs
    - level is 8.5 with a few attacks, do I need medication
    - should I give in and go on allo
    - does everybody with gout need medication
    - when is allopurinol recommended
    - how many attacks before you go on long term medicine
    - should I ask my gp for allopurinol
    - is allo the right move for me
    - who should take uric acid medicine
    - doctor is offering allo and I am on the fence
    - when should urate lowering therapy be considered
    - I get two or three attacks a year, is it time for preventive tablets
    - do I have to take medicine for gout
    - what are the criteria for going on allopurinol
    - is allopurinol necessary in my case
    - at what uric acid level should medication begin
- id: treatment-after-first-flare
  question: Should I start long-term treatment after just one flare?
  answer: >-
    Guidelines differ, so decide with your doctor. The American College of Rheumatology usually
    advises waiting, unless you have kidney stones, kidney disease at stage 3 or beyond, or uric
    acid above 9 mg/dL. The European guideline favors an early start if you are under 40 or have
    heart disease or high blood pressure.


    If you do start, you and your doctor agree on a uric acid goal. Treatment is usually lifelong
    and can bring early flares, which a second medicine helps prevent. Waiting has a cost too,
    because crystals keep forming. After a second flare, the advice leans toward treating.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - one flare
    - single attack
    - after first flare
    - wait for second attack
  phrasings:
    - only had one attack do i need allopurinol
    - doctor wants me on meds after my first flare
    - is a single gout attack enough for daily tablets
    - can i wait for a second attack before starting
    - first flare and offered allo
    - one flare so far and the doctor wants me on zyloprim, is it too soon
    - had my first attack, do I have to go on allopurinol
    - should I ask for allopurinol before a second attack
    - is it too early for lifelong tablets after one bout
    - just one attack ever and my level is high, start medicine or wait
    - I haven't had a second attack, do I need allo
    - only ever had one attack, is allopurinol overkill
    - first bout of gout and the doctor wants me on pills for life
    - wait for a second attack before starting allo
    - is a single flare enough to need daily medicine
    - too early for allopurinol after my first episode
    - one gout attack so far, medicate or wait and see
    - had my first attack last month, do I need allopurinol already
    - is it normal to be prescribed allo after one episode
    - one flare and a level of 8, should I take medicine
    - do I need lifelong treatment after a first gout attack
- id: treatment-for-rare-flares
  question: Can I just treat flares when they happen?
  answer: >-
    You can choose that with your doctor, but flare medicines don’t clear crystals. They keep
    forming while you feel well, so flares can get longer and closer together, and joints can be
    harmed for good.


    If you have had more than one flare, even years apart, the American College of Rheumatology
    leans toward daily treatment, although your wishes count for a lot. With two or more flares a
    year, tophi or joint damage, it strongly advises it.


    If you wait, ask which flare medicine is safest for your health, and agree on what would change
    your mind, such as another flare or a lump.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - rare flares
    - once a year
    - just treat flares
    - occasional attacks
    - infrequent
  phrasings:
    - i only get gout once a year is daily medicine worth it
    - attacks are rare do i need a preventer
    - rather just take painkillers when it flares
    - one flare every few years should i bother with allopurinol
    - can i skip the daily pill and treat attacks only
    - I get one attack a year, is a daily tablet overkill
    - is it ok to just use naproxen or colchicine when it flares
    - my gout is mild and infrequent, would allopurinol benefit me
    - I get gout once a year, can I skip the daily tablets
    - is it ok to manage with just colchicine when it hits
    - attacks are years apart so why take a preventive
    - can I rely on painkillers and not go on allopurinol
    - happy to treat each attack as it comes, any harm
- id: high-uric-acid-without-symptoms
  question: Should high uric acid be treated if I have no symptoms?
  answer: >-
    Usually not with medicine. If you have never had a flare or a tophus, doctors call it
    asymptomatic hyperuricemia rather than gout, and the US guideline suggests not using medicine to
    lower it. Many people with a high level never get gout.


    It is still worth going over the result with your doctor, since kidney disease, extra weight,
    alcohol and water pills can all play a part. Ask whether to repeat the test, and report any
    joint that becomes suddenly painful and swollen.


    If you have had even one flare, the advice is different, even if you feel well now, and
    long-term treatment is worth discussing.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - no symptoms
    - asymptomatic
    - never had gout
    - high uric acid no pain
    - routine blood work
  phrasings:
    - uric acid is high but ive never had gout
    - asymptomatic hyperuricemia treatment
    - high UA on routine blood work no pain do i need meds
    - elevated urate no attacks should i worry
    - allopurinol without ever having a flare
    - my uric acid is 8 with no symptoms
    - does hyperuricemia need treatment
    - blood test shows high uric acid but I have no pain, do I need medicine
    - can you have high uric acid and no gout
    - should I take allopurinol for high uric acid without gout
    - routine test found high urate but I feel fine
    - never had an attack but my level is 9, what should I do
    - routine bloods showed raised urate but I have never had gout
    - uric acid 8 and no pain, do I need tablets
    - is asymptomatic hyperuricemia treated
    - high reading but no attacks, should I worry
    - will I get gout if my uric acid is high
    - should I take allopurinol with no history of flares
    - health check found uric acid of 7.9 but I feel perfectly well
    - can uric acid be high without gout
    - no symptoms but elevated urate, what should I do
    - is medicine needed for raised uric acid alone
- id: long-term-treatment-tradeoffs
  question: What are the pros and cons of long-term treatment?
  answer: >-
    The benefit is that crystals dissolve over months or years, which prevents flares, shrinks tophi
    and protects your joints. In return, you take a daily pill, usually for life, and need regular
    blood tests at first. Flares can increase early on, so a second medicine is usually offered.


    Most people have no side effects from allopurinol. Rarely, it causes a severe skin reaction, so
    any rash means stopping it and getting help right away.


    Going without has risks too, since flares can become more frequent and joints can be harmed for
    good, and diet alone lowers uric acid only a little. Weigh both sides with your doctor.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - pros and cons
    - worth it
    - benefits
    - nervous about starting
    - reluctant
  phrasings:
    - is going on allopurinol worth it
    - nervous about starting a daily gout pill
    - benefits of lowering uric acid
    - i dont want to be on medication
    - reasons for and against urate lowering drugs
    - can't decide whether to start allopurinol
    - do the benefits of allopurinol outweigh the risks
    - I hate the idea of a daily gout pill
    - benefits against risks of urate lowering
    - arguments for and against allopurinol
    - reluctant to take gout medication forever
- id: treatment-not-offered
  question: Why hasn’t my doctor offered long-term treatment?
  answer: >-
    There may be a good reason. Guidelines differ after a single flare, and some doctors wait a few
    weeks after one ends.


    But this treatment is also underused, so it is fine to ask, even after one flare: “Would you
    advise long-term treatment for me, and why?” It is strongly advised for two or more flares a
    year, tophi or joint damage, and that advice names no minimum blood level. Painkillers alone
    don’t clear crystals.


    The drawbacks are a lifelong daily pill, blood tests, early flares and, rarely, a severe rash
    that needs urgent care. If the answer is no, ask what would change it.
  lessonId: who-is-offered-long-term-treatment
  keywords:
    - not offered
    - ask for allopurinol
    - doctors disagree
    - only painkillers
  phrasings:
    - my gp only gives me painkillers for gout
    - years of gout and never been offered a daily tablet
    - how do i ask to be put on a preventer
    - nobody has mentioned lowering my uric acid
    - two doctors disagree on whether i need daily meds
    - I was only prescribed anti-inflammatories and nothing to lower uric acid
    - doctor refuses to prescribe allopurinol
    - my gp won't put me on allo
    - my doctor only ever gives me painkillers for gout
    - gp won't prescribe allopurinol
    - why was I not given anything to lower uric acid
    - doc only gives me painkillers
