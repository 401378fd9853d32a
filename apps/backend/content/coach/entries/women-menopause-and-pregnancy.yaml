- id: gout-in-women
  question: Can women get gout?
  answer: >-
    Yes. In one US estimate, more than one in four people with gout was a woman. It is rare before
    menopause and more common afterward. In one study, women with gout were older than men, had more
    other health problems, and more often took water pills. They had food triggers less often. So a
    review of your medicines, blood pressure and kidneys may be of more use than diet advice.
  lessonId: women-menopause-and-pregnancy
  keywords:
    - women
    - woman
    - female
    - ladies
  phrasings:
    - gout in females
    - is gout different for women
    - how common is gout in ladies
    - I'm a woman, could I really have gout
    - is gout different in women
    - why would a young woman get gout
    - gout in women
    - can females get gout
    - female gout symptoms
    - is gout rare in ladies
    - women and uric acid
    - gout research in women
    - woman with gout
    - Are there any other ladies here with gout?
    - My doctor said that women don't get gout, is that true?
    - Why is all the gout information aimed at men?
    - What causes gout in a woman who barely drinks?
    - Have any studies looked at female gout patients?
    - Do women need different treatment for gout?
    - How common is gout among females?
    - Can ladies also have uric acid problem?
    - Just wondering whether women's triggers differ from men's
    - Is gout often missed in women?
    - As a woman I don't fit the stereotype at all, any advice?
    - Does it show up in different joints in women?
    - Can a vegetarian woman get gout?
    - What should an older lady with gout know?
    - I feel like the only female with this condition
    - Why would my wife get gout when it's supposed to be a male thing?
    - Are more women being diagnosed with gout now?
    - I'm a 68 year old woman, never drank, and have just been diagnosed. How unusual am I?
    - My mother has a red swollen toe. I didn't think women could get gout, can they?
    - Female, 45, plant based for years. How did I end up with gout?
    - Took three years to be diagnosed because I'm a woman. Is that common?
    - My sister has been told she has gout. What are the usual reasons in women?
    - Grandmother of four here, second attack this year. Any tips specific to us women?
    - I'm female and the diet advice doesn't seem to apply to me. What else matters?
    - Do girls get gout too?
    - risk factors for gout in females
    - do ladies get gout
    - what causes gout in women
    - high uric acid in women
    - woman age 45 gout possible
    - is gout different for females
    - I am a 34 year old female, can ladies also get gout?
    - Can a woman in her forties get gout?
    - Is gout seen in females? My wife has a red toe
    - Is gout different in a woman? Mine began at 62
    - Can a girl of 25 have gouty arthritis?
    - Doctor said women don't get gout. Is that right?
    - How does gout differ in ladies?
    - Any other ladies here with this?
    - 31F with a swollen toe, doctor says women don't get gout
    - Is it unusual to have gout as a woman in her 40s?
    - Does it show up differently in females?
    - Female, 45, and everyone's shocked. How rare is it in women?
    - Can my wife have gout? I thought it was a bloke thing
    - Women with gout, were your triggers different?
    - Premenopausal woman with gout symptoms, is it possible?
    - Why is all the advice aimed at men? I'm a 58 year old woman with gout
    - 'Asking for my mom: can a woman in her seventies suddenly develop gout?'
    - Any girls on here? Feels like it's all guys with gout
    - do women get it
    - I'm a woman, is it odd that I have this
    - is it different for females
    - can my daughter get it or only boys
- id: menopause
  question: Does menopause affect gout?
  answer: >-
    Yes. Gout is rare before menopause, and the risk goes up afterward. It can still happen earlier,
    so see a doctor at any age about a joint that suddenly turns hot, swollen and very painful.
    Hormone therapy is not a standard treatment for gout. If you use it or are thinking about it,
    raise it when your medicines are reviewed.
  lessonId: women-menopause-and-pregnancy
  keywords:
    - menopause
    - hormones
    - hrt
    - estrogen
    - postmenopausal
  phrasings:
    - gout after menopause
    - do hormones affect uric acid
    - will hrt help gout
    - estrogen and gout
    - perimenopause and gout attacks
    - gout before menopause
    - menopause and gout
    - HRT and gout
    - estrogen uric acid
    - perimenopause gout
    - Does uric acid go up after the change?
    - Could falling oestrogen be why I've suddenly got gout?
    - Will hormone replacement help or worsen my attacks?
    - Can you get gout before menopause?
    - Has anyone else had their first attack when their periods stopped?
    - Does a hysterectomy raise the risk of gout?
    - Is uric acid increase common after menopause?
    - Just wondering whether my hormones are behind these flares
    - Do female hormones protect against gout?
    - I'm 53 and my periods ended last year. Now gout, is it connected?
    - Came off HRT in spring and have had two attacks since. Related?
    - Had my ovaries removed at 42. Does early menopause make gout more likely?
    - My wife is going through the menopause and her urate has climbed. Why?
    - I use estradiol patches. Are they okay with gout?
    - Why does gout in women start around fifty?
    - Can perimenopausal hormone swings trigger a flare?
    - estrogen and uric acid
    - gout after the change of life
    - postmenopausal uric acid rise
    - gout and hysterectomy hormones
    - can perimenopause bring on gout
    - Periods stopped last year and now gout. Is it hormonal?
    - Ovaries removed two years ago and now gout. Does low estrogen cause it?
    - Will HRT help my gout?
    - Is it common to get gout after menopause? I am 54
    - Will HRT bring my uric acid back down?
    - Mine began right when my periods stopped
    - Perimenopause and sudden toe pain, hormones?
    - Would HRT help my gout?
    - Does falling estrogen raise urate?
    - Had a hysterectomy with ovaries out and then gout. Is it the change of life?
    - Is gout more likely after the menopause?
    - Hot flashes and now gout, is it all hormonal?
    - it started after menopause, connected?
    - does HRT affect it
    - did the change of life bring this on
- id: pregnancy
  question: Are gout medicines safe in pregnancy?
  answer: >-
    Ask your doctor before you take any, and call right away if you are pregnant and already on one.
    Allopurinol is usually avoided, because there isn’t enough evidence that it is safe. Febuxostat
    hasn’t been studied enough to judge, and colchicine crosses the placenta. Ibuprofen can harm the
    baby from 20 weeks on, so use it only if a doctor tells you to. For a flare, you can rest and
    raise the joint and use a wrapped cold pack.
  lessonId: women-menopause-and-pregnancy
  keywords:
    - pregnancy
    - pregnant
    - conceive
    - trying for a baby
    - expecting
  phrasings:
    - pregnant and taking allopurinol
    - gout attack while pregnant
    - trying to conceive on gout tablets
    - colchicine during pregnancy
    - planning a baby with gout
    - febuxostat when expecting
    - is allopurinol safe if we want to have a baby
    - what can I take for gout in pregnancy
    - should I hold off starting allopurinol until I conceive
    - gout during pregnancy
    - allopurinol while pregnant
    - colchicine pregnancy safety
    - trying to conceive on gout medicine
    - febuxostat and pregnancy
    - What can I take for an attack when I'm expecting?
    - Should I stop allopurinol before trying for a baby?
    - Can gout tablets cause birth defects?
    - Is prednisone or ibuprofen okay for a flare in the third trimester?
    - Has anyone managed gout through a pregnancy?
    - Is uric acid tablet safe for pregnant lady?
    - How long before conceiving should I come off my gout meds?
    - Just wondering whether gout treatment could harm an unborn baby
    - Can I stay on my gout pills during IVF?
    - Just got a positive test and I've been taking allopurinol daily. What do I do?
    - I'm 24 weeks along and my toe has flared. Which medicines are safe?
    - My wife is pregnant and has gout. What is she allowed for the pain?
    - Took colchicine before I knew I was pregnant. Should I be worried?
    - I'm 33, on Uloric, and we'd like to start a family. Any advice?
    - Does naproxen for gout risk a miscarriage?
    - First trimester and having an attack, help
    - planning pregnancy with gout
    - gout while pregnant what to take
    - allopurinol in pregnancy
    - colchicine first trimester
    - Expecting a Baby and Flaring
    - I am 3 months pregnant and having gout. Which medicine is safe?
    - Just found out I'm expecting and I take febuxostat
    - Is allopurinol safe while trying to conceive? I am female
    - Can colchicine harm my unborn baby?
    - Can a pregnant woman take anything for gout?
    - I'm 7 months pregnant and my toe has gout. Can I take ibuprofen?
    - I'm planning pregnancy and have gout. What about my tablets?
    - Just found out I'm expecting and I take allopurinol
    - Planning to get pregnant, what happens with my Uloric?
    - Is colchicine okay in the second trimester?
    - Can a woman stay on allo while trying to conceive?
    - Pregnant with gout, what can I take?
    - Pregnant and flaring, what can I safely take?
    - Expecting in June and have gout. Which meds are okay?
    - how do I treat it while pregnant
    - pregnant and my toe is flaring
    - can I stay on my tablets while trying to conceive
- id: breastfeeding
  question: Can I take gout medicine while breastfeeding?
  answer: >-
    Check with your doctor or pharmacist first. Both allopurinol and colchicine pass into breast
    milk, and any other gout medicine needs its own check too. If you can, ask before the birth so
    that you have an answer ready. While you wait for advice in a flare, rest and raise the joint. A
    cold pack wrapped in a towel can go on for up to 20 minutes at a time.
  lessonId: women-menopause-and-pregnancy
  keywords:
    - breastfeeding
    - breast milk
    - nursing
    - lactation
  phrasings:
    - allopurinol and breastfeeding
    - does colchicine get into breast milk
    - nursing my baby and having a gout attack
    - gout treatment during lactation
    - is it safe to breastfeed on gout tablets
    - allopurinol breastfeeding
    - colchicine and breast milk
    - gout while nursing
    - lactation and gout medicine
    - What can I take for an attack while I'm breastfeeding?
    - Does allopurinol pass to the baby through my milk?
    - Do I need to pump and dump after colchicine?
    - Is febuxostat safe for a nursing mother?
    - Can a feeding mother take uric acid tablets?
    - Must I wean before restarting my gout treatment?
    - Will gout drugs affect my milk supply?
    - Has anyone nursed a baby while on allo?
    - Just wondering whether prednisone for a flare is okay when breastfeeding
    - Is naproxen for gout alright if I'm expressing milk?
    - Baby is six weeks old and exclusively breastfed. My toe has flared, what's safe?
    - Stopped allopurinol for the pregnancy. Can I go back on it while still nursing?
    - My wife is breastfeeding our newborn and has gout. Which medicines can she use?
    - Due next month and planning to breastfeed. What should I ask about my gout tablets?
    - Still feeding my toddler at night. Would colchicine harm him?
    - How long after a gout pill should I wait to nurse?
    - nursing mother gout medicine
    - does allopurinol get into breast milk
    - gout pills while breastfeeding
    - Feeding my 4 month baby. Can I take colchicine?
    - Nursing mother with gout, is allopurinol passed in milk?
    - Is it okay to breastfeed on gout tablets?
    - Nursing a newborn, is colchicine allowed?
    - Does allo get into milk? Baby is 3 months
    - Pumping and need something for gout
    - Nursing my baby and in the middle of an attack. Options?
    - what can I take for it while nursing
    - daily pill ok while breastfeeding?
- id: male-fertility
  question: Do gout medicines affect a man’s fertility?
  answer: >-
    The evidence is limited. A study of 49 men with gout found no clear change in sperm in those who
    took allopurinol for three months. With febuxostat, sperm moved less well, although the total
    number of moving sperm didn’t clearly change. The study was small and short, and it measured
    sperm, not pregnancies. It didn’t test colchicine, which has been reported to lower sperm counts
    in a way that can reverse. If you are planning a baby or having trouble conceiving, go over your
    medicines with your doctor before you change anything.
  lessonId: women-menopause-and-pregnancy
  keywords:
    - fertility
    - sperm
    - father
    - conceive
    - men
  phrasings:
    - does allopurinol affect male fertility
    - does allopurinol affect sperm or male fertility
    - allopurinol and sperm count
    - can I father a child on allopurinol
    - male fertility on gout medicine
    - does febuxostat affect sperm
    - colchicine and male infertility
    - should a man stop allopurinol before trying for a baby
    - semen quality on urate lowering drugs
    - can my gout pills harm a baby I father
    - does uloric lower sperm motility
    - My partner and I start IVF in the spring and I take allopurinol. Does that matter?
    - gout tablets and becoming a dad
    - will allopurinol make me sterile
    - my husband takes allopurinol and we want to conceive
    - low sperm count, could it be my gout medication
    - is it safe to get my wife pregnant while on colchicine
    - paternal exposure to allopurinol
    - do gout drugs damage sperm dna
    - We have been trying for a year with no luck. Could his febuxostat be the reason?
    - best gout medicine for a man planning a family
    - can I donate sperm on allopurinol
    - does allopurinol get into semen
    - fertility side effects of gout treatment in men
    - I'm a 31 year old man facing lifelong pills. Can I still have kids?
    - abnormal semen analysis on gout meds
    - do men need a break from colchicine before conception
    - my girlfriend got pregnant while I was on allopurinol
    - benzbromarone and sperm
    - Does allopurinol affect fertility in men?
    - colchicine sperm count
    - fathering a baby on allopurinol
    - febuxostat and male fertility
    - Does Zyloric affect sperm? We are trying for a baby
    - Does colchicine reduce sperm count?
    - Can my husband father a child while on febuxostat?
    - Trying for a baby, should I as the dad come off allo?
    - Does colchicine lower sperm count?
    - Does febuxostat affect swimmers? We're doing IVF
    - Semen analysis was poor, could my gout meds be why?
    - Can men take allo while trying to conceive?
    - We want kids next year, does my allopurinol affect sperm?
    - Do gout drugs make men infertile?
    - Trying for a baby, do my gout meds affect sperm?
    - do the pills for it affect sperm
    - trying to be a dad, do my pills matter
