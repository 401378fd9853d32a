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
