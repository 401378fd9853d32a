- id: risk-factors
  question: What raises the risk of getting gout?
  answer: >-
    The main risk factors are your genes, older age, being male, menopause, kidney disease and high
    blood pressure. In one study, gout was about twice as likely in people whose close relative had
    it.


    Extra weight, alcohol, sugary drinks and large amounts of meat or seafood add to the risk, and
    so do medicines such as water pills. No one factor decides it: a slim person who never drinks
    can get gout, and many people with high uric acid never do.


    Ask your doctor which factors apply to you, and have your medicines reviewed.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - risk factors
    - who gets gout
    - prone
    - at risk
    - why me
  phrasings:
    - gout risk factors
    - who gets gout
    - who is most likely to develop it
    - what makes someone prone to gout
    - why me
    - am I at risk of gout
    - why do some people get gout and others don't
    - what makes somebody prone to gout
    - which people are most likely to develop gout
    - what increases the chance of gout
    - who is likely to suffer from gout
    - does getting older make gout more likely
- id: heredity
  question: Does gout run in families?
  answer: >-
    Yes. In one large study, people whose parent, sibling or child had gout were about twice as
    likely to have it, and that held for both women and men. In another, genes explained far more of
    the differences in uric acid than diet did.


    Still, your children aren’t sure to get it, you can have it with no family history, and it isn’t
    catching. Relatives can mention it to their doctor, keep a healthy weight, and go easy on
    alcohol and sugary drinks. A high level without symptoms usually isn’t treated.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - hereditary
    - genetic
    - inherit
    - family history
    - runs in families
    - genes
  phrasings:
    - is gout hereditary
    - is gout genetic
    - my dad had gout is that why i have it
    - will my kids inherit gout
    - can i pass it on to my son
    - family history of gout
    - is it genes or diet
    - will my sons get it too
    - my father and brother have gout, am I likely to get it
    - is gout passed down from parents
    - it's in my family, is that why I have gout
    - my mother had gout, will I get it
    - my father had gout, will my children
    - will my daughter get gout because I have it
    - my father and uncle had gout, will I
    - can I pass gout to my kids
    - is high uric acid inherited
    - does gout run in the family
    - my mother has gout, am I at risk
    - will my children inherit gout
    - is gout down to genes
- id: is-gout-my-fault
  question: Is gout my fault?
  answer: >-
    No. The idea that gout is a rich person’s disease, or that people bring it on themselves, is a
    myth.


    Much of the risk comes from things you never chose, such as your genes, your age and how well
    your kidneys clear uric acid. In one large study, genes explained far more than diet did.
    Weight, alcohol and food play a part, but slim people who never drink get gout too.


    If you have changed your habits and still flare, you haven’t failed, and your body may need help
    from medicine. Flares can also increase when that medicine begins, through no fault of yours.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - my fault
    - blame
    - self inflicted
    - disease of kings
    - rich man’s disease
    - guilty
  phrasings:
    - did i bring this on myself
    - did i cause my gout by eating badly
    - is gout self inflicted
    - is it really the disease of kings
    - rich mans disease true or myth
    - i feel guilty about having gout
    - did I bring gout on myself
    - is gout really a rich man's disease
- id: is-gout-contagious
  question: Is gout contagious?
  answer: >-
    No. Gout comes from uric acid crystals rather than germs, so nobody can catch it from you, even
    during a flare. It doesn’t spread through touch, sex, or sharing shoes or a bath, and you can’t
    give it to a baby by holding them.


    It can show up in several members of one family, and a big reason for that is shared genes. In
    one study, gout was about twice as likely in people whose close relative had it, but your
    children aren’t sure to get it. Other risk factors include older age, kidney disease, extra
    weight, alcohol and some medicines.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - contagious
    - catch gout
    - infectious
    - person to person
    - germs
  phrasings:
    - can you catch gout from someone
    - can my wife get gout from me
    - is gout infectious
    - does gout spread person to person
    - is gout caused by a virus or germ
- id: gout-at-young-age
  question: Can younger people get gout?
  answer: >-
    Yes. Gout most often begins in middle age or later, but people get it in their 20s and 30s too.
    Young adults with gout often have a family history or extra weight, although slim, active people
    can get it as well.


    Ask for a check of your kidneys, blood pressure and medicines. In children it is rare and
    usually points to an inherited condition, so it needs a closer look.


    When gout begins before age 40, the European guideline advises starting long-term treatment
    early. Ask your doctor whether that fits you. Needing medicine at a young age is not your fault.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - young
    - age
    - early onset
    - older
    - twenties
    - thirties
  phrasings:
    - im only 28 how do i have gout
    - am i too young for gout
    - gout in your 20s or 30s
    - is gout just an old persons disease
    - what age does gout start
    - can children or teenagers get gout
    - I'm 22 and have been diagnosed with gout
    - gout at 25
    - gout at age 30
    - is it unusual to get gout so young
    - can a teenager have gout
    - diagnosed with gout in my twenties, is that unusual
    - what age does gout usually begin
- id: gout-in-men
  question: Is gout more common in men?
  answer: >-
    Yes. Gout is more common in men, and it most often begins in middle age, although younger men
    can get it.


    Hormones are probably one reason for the gap, since estrogen helps the kidneys clear uric acid.
    Women rarely get gout before menopause, but their risk goes up afterward, and it is not only a
    men’s condition.


    For anyone, other things matter too, including genes, kidney disease, high blood pressure, body
    weight, alcohol and medicines such as water pills. In one study, gout was about twice as likely
    in both men and women whose close relative had it.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - men
    - male
    - gender
    - guys
  phrasings:
    - why do men get gout more
    - is gout a male disease
    - do only guys get gout
    - does gender matter for gout risk
    - men vs women gout
    - is gout only a man's disease
- id: conditions-that-raise-risk
  question: Can another health condition lead to gout?
  answer: >-
    Yes. Long-term kidney disease, high blood pressure and metabolic syndrome, which involves
    weight, blood sugar and blood fats, all raise the risk.


    Psoriasis and lead exposure are linked to gout, and some studies link an underactive or
    overactive thyroid. Blood disorders such as leukemia and polycythemia can make the body produce
    extra uric acid, and medicines such as water pills push it up. When another illness is behind
    it, gout is called secondary.


    Having gout doesn’t mean that your kidneys are failing or that you have one of these. Guidelines
    do advise a kidney check, so ask for that and a review of your medicines.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - underlying condition
    - metabolic syndrome
    - lead exposure
    - secondary gout
  phrasings:
    - what medical conditions cause gout
    - which diseases make gout more likely
    - metabolic syndrome and gout
    - could an underlying illness be behind my gout
    - does lead exposure cause gout
    - what does secondary gout mean
    - could an underlying illness be causing my gout
    - which diseases raise uric acid
    - is gout a symptom of something else
    - does psoriasis lead to gout
    - can a blood disorder raise uric acid
    - what medical conditions are behind gout
    - what is secondary gout
- id: unlisted-condition
  question: Is gout connected with my other condition?
  answer: >-
    It depends on the condition. The well-known links are with kidney disease, high blood pressure,
    extra weight and metabolic syndrome. Psoriasis and some blood disorders are linked too, and some
    studies link thyroid disease.


    I have no evidence either way for most others, so ask the doctor who treats yours. Two
    conditions can occur together without one causing the other.


    The connection can also be a medicine, since water pills, aspirin and some others push uric acid
    up, but ask before you change anything. Make sure that each doctor knows about both conditions,
    and ask whether yours changes which gout medicines are safe for you.
  lessonId: why-me-genes-kidneys-and-the-blame-myth
  keywords:
    - condition
    - connected
    - linked
    - related
    - disease
  phrasings:
    - thyroid problems and gout
    - can liver disease cause gout
    - is there a link between gout and fatty liver
    - hemochromatosis and uric acid
    - can high ferritin go with gout
    - does having no gallbladder affect urate
    - acid reflux and gout
    - ibs and gout connection
    - crohn's disease and uric acid
    - is psoriasis tied to gout
    - anemia and gout
    - I was diagnosed with hyperparathyroidism last spring. Could it have anything to do with my gout?
    - fibromyalgia and gout together
    - does gout lead to rheumatoid arthritis later
    - lupus and high uric acid
    - can gut problems raise urate
    - is gout associated with cancer
    - polycythemia and gout
    - celiac disease and gout
    - I have Gilbert's syndrome as well as gout. Is one behind the other?
    - histamine intolerance and gout
    - does liver disease make gout more likely
    - is osteoporosis related to gout
    - lyme disease and uric acid
    - can a virus I had months ago leave me with high urate
    - is high blood calcium connected to gout
    - asthma and gout link
    - if my other illness is treated will the gout go too
    - does low blood pressure have anything to do with gout
    - prostate trouble and gout
