- id: gout-in-women
  question: Can women get gout?
  answer: >-
    Yes. More than one in four Americans with gout is a woman. It is rare before menopause, probably
    because estrogen helps the kidneys clear uric acid. Younger women can still get it, so ask your
    doctor to confirm the diagnosis and look for a cause.


    The sign to watch for is a joint that suddenly turns hot, swollen and very painful. In one
    study, women with gout took water pills more often than men and had fewer food triggers. So a
    review of your medicines, blood pressure and kidneys may help more than diet advice.


    If you might become pregnant, ask before taking any gout medicine.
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
    Yes. Uric acid and the risk of gout rise after menopause, whether natural or surgical, probably
    because estrogen helps the kidneys clear it. Early menopause is linked to a higher risk.


    Gout can still happen before then, so see a doctor at any age about a joint that suddenly turns
    hot, swollen and very painful.


    In one large study, women on hormone therapy (HRT) were a little less likely to get gout, but it
    is not a standard gout treatment. I have no evidence on periods or birth control as flare
    triggers. Mention any hormones that you use when your medicines are reviewed.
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
    Ask your doctor before you take any, ideally before trying for a baby, and call right away,
    before your next dose, if you are pregnant and already on one.


    Allopurinol is usually avoided, because there isn’t enough evidence that it is safe. Febuxostat
    hasn’t been studied enough to judge, and colchicine crosses the placenta. Ibuprofen can harm the
    baby from 20 weeks on, so use it or similar painkillers only if a doctor tells you to.


    For a flare, rest, raise the joint and use a wrapped cold pack. For fathers, one small study
    found no clear change in sperm with allopurinol.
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
    Check with your doctor or pharmacist first, ideally before the birth, so that you have an answer
    ready. Both allopurinol and colchicine pass into breast milk. Ibuprofen, febuxostat, steroids
    and any other gout medicine need their own check too.


    If you do take one, get advice promptly if your baby has a rash, vomiting or diarrhea, or feeds
    poorly. While you wait for advice in a flare, rest and raise the joint, and use a wrapped cold
    pack for up to 20 minutes at a time.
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
    The evidence is limited. A small study found no clear change in sperm in men who took
    allopurinol for three months. With febuxostat, sperm moved less well, although the total number
    of moving sperm didn’t clearly change.


    Long-term colchicine has been reported to lower sperm counts, which usually recover after it is
    stopped. The study measured sperm, not pregnancies, so it can’t say whether a father’s medicine
    affects a baby.


    If you are planning a baby, starting IVF or having trouble conceiving, or your partner is
    already pregnant, go over your medicines with your doctor before you change anything.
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
