- id: risk-factors
  question: What raises the risk of getting gout?
  answer: >-
    The main risk factors include your genes, older age, being male, menopause, kidney disease and
    high blood pressure. Extra body weight and alcohol add to the risk, and so do some medicines,
    such as water pills. Much of this comes from things you never chose. No one factor decides it: a
    slim person who never drinks can get gout, and many people with high uric acid never get it. The
    UK’s national guideline says each person should be told which risk factors apply to them, so ask
    your doctor about yours.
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
    A tendency toward gout can run in a family. In a study of 16,760 US adults without gout, common
    gene differences explained about 24% of the variation in uric acid levels. Overall eating
    patterns explained less than 1%. That doesn’t mean your children are sure to get gout, since
    many people with high uric acid never have a flare.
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
    No. The idea that people bring gout on themselves is a myth. Much of the risk comes from things
    you never chose, such as your genes, your age and how well your body clears uric acid. Weight
    and alcohol play a part, but they are only part of the picture. If you have changed your habits
    and still have flares, you haven’t failed. Your body may need help from medicine.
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
    No. Gout comes from uric acid crystals rather than germs, so nobody can catch it from you. It
    can show up in several members of one family, but a big reason for that is shared genes, which
    affect uric acid levels. Other risk factors include older age, kidney disease, high blood
    pressure, extra weight, alcohol and some medicines.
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
    Younger adults can get gout too, although the risk rises with age. Genes play a big part in uric
    acid levels, and kidney disease and some medicines can raise the risk. When gout begins before
    age 40, the European guideline advises starting long-term treatment early. Ask your doctor which
    risk factors apply to you and whether that advice fits.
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
    The risk of gout is higher in men, and it rises with age. But gout is not only a men’s
    condition. Women rarely get it before menopause, and their risk goes up afterward. For anyone,
    other things matter too, including genes, kidney disease, high blood pressure, body weight,
    alcohol and medicines such as water pills.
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
    Yes, some conditions raise the risk. They include long-term kidney disease, high blood pressure
    and metabolic syndrome, a group of problems that involve weight, blood pressure, blood sugar and
    blood fats. Psoriasis is linked to gout too. Exposure to lead is another risk factor, and some
    medicines push uric acid up. Having gout doesn’t mean that your kidneys are failing, but
    guidelines do advise checking them.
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
    I can’t say for every condition, so ask the doctor who treats yours. The well-known links are
    with kidney disease, high blood pressure, extra weight and metabolic syndrome. Psoriasis is
    linked to gout too. The connection can also be a medicine, since some, such as water pills, push
    uric acid up. Two conditions can occur together without one causing the other. Make sure that
    each of your doctors knows about both, and ask whether yours changes which gout medicines are
    safe for you.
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
