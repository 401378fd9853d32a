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
    - who is most at risk of gout
    - what makes you prone to gout
    - gout and getting older
    - predisposing factors gout
    - chances of developing gout
    - does obesity cause gout
    - typical gout patient
    - Why do certain people get gout while others never do?
    - What sort of person is likely to develop gout?
    - Does uric acid tend to creep up with age?
    - Do years of drinking make you more likely to end up with gout?
    - Which things increase the likelihood of gout?
    - Am I at high risk of getting gout?
    - Is it mostly weight, alcohol or age that puts you at risk?
    - Who is more prone to uric acid problem?
    - Just wondering what made me susceptible
    - Are some ethnic groups more likely to have gout?
    - Does being overweight raise your odds of gout?
    - Which risk factors can I change and which can't I?
    - Apart from genes, what contributes most to getting gout?
    - Does smoking or a desk job add to gout risk?
    - Is gout just part of ageing?
    - What puts someone in line for gout?
    - How come my friends live the same way and don't get it?
    - Does lifestyle decide who develops gout?
    - I'm 58, a bit heavy and like a drink. How likely am I to get gout?
    - My mate drinks twice what I do and is fine. Why me and not him?
    - Husband has it and I'd like to avoid it. What raises the risk?
    - Never had an issue until I turned 65. Does age make it more likely?
    - The doctor said I tick several boxes for gout. What are they?
    - I drank heavily through my thirties. Is that the biggest risk factor?
    - Three of us at the golf club have it. What do gout sufferers have in common?
    - BMI 32 and on blood pressure pills. Does that make me a candidate?
    - Doing a health talk at work. Which groups are most vulnerable to gout?
    - who is most prone to gout
    - does being obese cause gout
    - is gout an old age disease
    - what predisposes you to gout
    - people most likely to have gout
    - does gout increase with age
    - belly fat and gout risk
    - Who is more likely to get gout?
    - Does smoking, age or weight put me at risk for gout?
    - What are predisposing factors of gout?
    - What increases a person's chances of gout?
    - Is being overweight and over 60 a risk for gout?
    - Who gets gout the most?
    - My brother drinks like a fish and never gets it. Why me?
    - What makes some people more susceptible?
    - Why do some people with high levels get attacks and others never?
    - Who is most likely to get it?
    - My friends live on burgers and beer and are fine. What makes me different?
    - Does age have a lot to do with getting it?
    - What puts you at risk?
    - Why me and not my twin who lives the same way?
    - Which things make a person prone to gout?
    - How come plenty of heavy drinkers never get this?
    - who tends to get it
    - what makes someone prone to this
    - what puts you at risk of it
    - does getting older make it likelier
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
    - gout genetic
    - gout family history
    - inherited high uric acid
    - will my kids get gout
    - gout gene
    - father has gout will I
    - genes vs diet gout
    - does gout skip a generation
    - passed down from mother
    - familial gout
    - Can gout be passed from parent to child?
    - How much of my gout is down to DNA?
    - If it's in my genes, is there anything I can do to avoid it?
    - Does having a brother with gout raise my chances?
    - Is uric acid problem hereditary?
    - Can bad genes outweigh a healthy diet?
    - Should my children be tested because I have gout?
    - Can you get gout when nobody in the family has it?
    - Just wondering whether I inherited this
    - Is it true that gout is mostly genetic?
    - Does it come from the father's side or the mother's?
    - Am I destined to get gout if both parents had it?
    - Is there a genetic test for gout tendency?
    - Do daughters inherit gout as well as sons?
    - Has anyone else got generations of gout in their family?
    - Can a tendency to under-excrete urate be inherited?
    - What are the odds I'll hand this on to my son?
    - Does a family history mean I'll get it earlier?
    - Is gout in the blood line?
    - How strong is the hereditary link?
    - Can lifestyle only delay gout if you're genetically predisposed?
    - Did I get this from my grandfather?
    - Why do so many of my relatives have gout?
    - Are genetics more important than what I eat?
    - My dad and two uncles all have it. Is gout inherited?
    - I'm 28 and my father has bad gout. Will I get it too?
    - Rheumatologist said mine is probably genetic. Can that be right?
    - We're expecting a baby and my husband has gout. Could it be passed on?
    - Mum had high uric acid and now so do I. Does it run in families?
    - I eat clean and run marathons but gout is all through my family. Do genes win?
    - Only learned after my diagnosis that Grandad had it. Is there a connection?
    - Both my sons are in their thirties. Should I warn them they may inherit my gout?
    - My twin just had his first attack. Am I next?
    - Adopted, so I don't know my history. How big a part do genes play?
    - Father and elder brother are taking uric acid tablets. Are my chances high?
    - can you inherit gout
    - dad has gout will i get it
    - gout passed down to kids
    - family history of high uric acid
    - gout gene from mother
    - will my son get gout too
    - toe gout is it hereditary
    - is gout in the genes
    - My father and uncle both have gout. Will I get it?
    - Does gout run in the blood line?
    - Is high uric acid genetic? My mother also has it
    - Does gout pass from parents to children?
    - Three brothers all have uric acid problem. Is it in our family genes?
    - Will my kids inherit my gout?
    - Is gout hereditary from mother's side?
    - Grandfather had gout. Does it skip generations and come to me?
    - Gout at 29 and father also had it at 30. Is it inherited?
    - Is uric acid problem coming from parents?
    - My sister has gout. Am I at risk too?
    - Whole family is on allopurinol. Was I always going to be?
    - My dad and both uncles have it. Was I doomed from the start?
    - Will my son end up with it too?
    - Is it mostly genes or mostly lifestyle?
    - If both parents have gout, will I?
    - What are the odds my daughters get this from me?
    - Grandad had it. Does it skip a generation?
    - Can it come from your mother's side?
    - Is it genetic? All three of us brothers have it
    - Should I warn my kids?
    - Family history question
    - Doc blames my weight but my skinny brother has it too. Is it in our DNA?
    - Is there a gout gene?
    - Mom has it. What are my chances?
    - Did I inherit this?
    - Four generations of men in my family have had it. Is that typical?
    - Will I pass this on to my baby?
    - My teenager eats like I did. With my gout, is he likely to get it?
    - So it's not the food, it's my genes?
    - Does it run in the blood? My whole family has it
    - How much of gout is inherited?
    - my dad had it, will my kids
    - is it genetic
    - does it run in families
    - will I pass it on to my son
    - both my brothers have it too
    - grandpa had it, is that why I do
    - is this hereditary
    - is it in my DNA
    - mum has it and now so do I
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
    - Am I to blame for getting gout?
    - gout rich man's disease myth
    - I feel so guilty, like I ate and drank my way into this
    - Is it true that only gluttons and boozers end up with gout?
    - Could I have avoided all this if I'd lived better in my twenties?
    - My GP made me feel I caused it through bad habits, is he right?
    - Just wondering whether gout is down to my own choices or plain bad luck
    - I keep beating myself up every time another attack comes
    - Is gout really a lifestyle disease that people do to themselves?
    - what did I do wrong to deserve this
    - Does needing tablets mean I failed at looking after myself?
    - Is this payback for all those years of partying?
    - My wife says I have only myself to blame for the gout. Fair?
    - Diagnosed last week at 52. I'm ashamed because I assume it's my own doing.
    - Gave up beer and lost a stone, still had an attack. Have I let myself down somehow?
    - Is it just a lack of willpower on my part?
    - Sir, is this uric acid problem due to my own mistake?
    - Second bout in the ankle this year. Can't stop thinking I'm responsible for it.
    - is the disease of kings caused by overindulgence or is that unfair
    - gout only from bad lifestyle
    - is gout from being greedy
    - Family says I got gout due to my own bad habits. Is it so?
    - Did I bring this gout on myself by eating? I feel guilty
    - Is it true that gout is only a rich man's disease from overeating?
    - My wife blames my lifestyle for the gout. Is it all my doing?
    - Feel like taking allo is admitting I did this to myself
    - Does needing medication mean I've failed at looking after myself?
    - Did I do this to myself?
    - I'm so ashamed, feels like I ate my way here
    - Was it my bad habits, am I to blame?
    - Is it really a rich man's disease from overindulging?
    - Keep beating myself up over my twenties. Did I earn this?
    - People keep saying I brought it on myself. Are they right?
    - I feel so guilty every time I flare
    - Is it true it's self-inflicted?
    - Needing medication makes me feel like a failure
    - My doctor basically said I ate and drank myself into this. Fair?
    - Could I have prevented this if I'd lived better?
    - "Rant: sick of being told it's because I'm greedy. Is it even true?"
    - Do I deserve this for how I used to eat?
    - Is gout really a lifestyle disease I should feel bad about?
    - is it my fault
    - I feel guilty for having it
    - is it really a rich man's disease
    - am I to blame for this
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
    - can you catch gout
    - gout spread person to person
    - Can I give this to my wife?
    - Is it safe to share a bed with someone having a gout attack?
    - Could I have picked up gout from a guy at work?
    - Does gout pass through kissing or sex?
    - My husband has it in his toe. Will I catch it from touching his foot?
    - Should I keep away from the grandkids so they don't catch it off me?
    - Is gout a communicable disease like athlete's foot?
    - Can it be transmitted by sharing towels, socks or shoes?
    - Is gout caused by a virus or germ that others can get?
    - Father-in-law is staying with us and has gout. Do we need separate utensils?
    - My roommate and I both got it this year, did one of us infect the other?
    - can uric acid problem spread to others by contact
    - Do I need to isolate during a flare?
    - I am a carer and wash a client with gout daily. Any risk of it spreading to me?
    - Can you get gout from a swimming pool or gym shower?
    - is gout sexually transmitted
    - Just wondering whether my gout is catching
    - is gout a virus or bacteria
    - can gout spread to my wife
    - sharing shoes spread gout
    - Can I catch gout from my husband?
    - Does gout spread by touch or sex?
    - Is it safe to share bed and towels with a gout patient?
    - Can gout be transmitted to my partner?
    - Kindly tell whether gout is communicable
    - Can my girlfriend catch it?
    - Can it be passed on by sharing a bed or towels?
    - My sister thinks she can catch it from using my slippers
    - Dumb question but is gout catching?
    - is it catching
    - can my wife get it from me
    - is this contagious
    - can it spread to other people
    - could I have caught it from someone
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
    - Should a first attack at a young age be treated long term?
    - gout in your 20s
    - can teenagers get gout
    - early onset gout causes
    - Can children have gout or high uric acid?
    - Isn't 28 awfully early to be having attacks?
    - Anyone else here diagnosed before they turned thirty?
    - I thought this was an old man's disease, how have I got it at 24?
    - Does getting it so young point to a hidden kidney problem?
    - Doctor reckons a first attack at my age, 26, must be genetic. Is that so?
    - How unusual is it for a college student to have gout?
    - My son is only 19 and has been told it's gout, can that be right?
    - What age does gout normally start?
    - Is the outlook worse when it begins under 40?
    - Should treatment start sooner if you develop gout as a young adult?
    - why are younger people getting gout these days
    - I am 23 years male having uric acid problem, is it common in this age?
    - Had my first attack at 21 after football. Is there something underlying when it shows up that early?
    - Everyone in the rheumatology waiting room is twice my age. Do people in their thirties really get this?
    - youngest age you can get gout
    - Only 31 and already on my third flare, is that abnormal for someone my age?
    - My GP dismissed it since I'm supposedly not old enough for gout
    - Does gout only affect the elderly?
    - Is there usually a reason like genes behind gout in youngsters?
    - juvenile gout
    - Big toe blew up last month, UA 8.9. I'm just 27, why so early in life?
    - Can a 16 year old boy really suffer from gout?
    - Just wondering how many get their first bout in their early thirties
    - Is it rare to be young and have gout?
    - Started naproxen on Monday. Still shocked, I didn't know you could get this at 22.
    - Do young patients need extra investigation for why they have it?
    - gout under 30 what does it mean
    - 27 too young for gout
    - early onset gout
    - gout at 30
    - can young adults have high uric acid
    - I am only 23 and doctor says gout. Is it possible at this age?
    - Why would my fit 27 year old son get gout so early?
    - Can children or teenagers have gout?
    - Can a teenager of 18 have gouty arthritis?
    - Isn't gout an old man's disease? I'm 26
    - My nephew is 21 with gout and high BP. What could be behind it so young?
    - Gout at 19, is this rare?
    - At what age does gout usually start? I'm 30
    - Is it unusual to have gouty arthritis in your twenties?
    - College student, 20, diagnosed with gout. Is something wrong with me?
    - Can a 22 year old get uric acid arthritis?
    - Is gout at 32 a sign that I need early treatment?
    - Is 26 too young to be put on urate lowering?
    - Is it unusual to need allopurinol at 31?
    - I'm 26 and just got told I have this. Isn't it an old man's disease?
    - Anyone else diagnosed in their early twenties?
    - Is gout at 30 a red flag?
    - Just turned 30, fit, and the doctor says gout. Is that unusual at my age?
    - My 19 year old son has been told it's gout. Can that be right?
    - 23 and already on my third attack. Why so early?
    - How old were you at your first? I feel too young for this
    - Does early onset change how it should be treated?
    - I had my first attack at 28 and I'm wondering what it means to get it this early
    - Gout at 24??
    - College student with gout, is something wrong with me?
    - Has anyone else been told they're too young for it and been brushed off? I'm 22
    - Anybody under 30 here?
    - Is 33 young for a first attack?
    - 'Poll: what age were you diagnosed, anyone in their 20s?'
    - Gout at 27, does that mean it'll be more aggressive?
    - Too young for gout? I'm 21
    - aren't I too young for this
    - I'm 27, how do I have it
    - thought only old people got it
    - can teenagers get it
    - is it unusual in your thirties
    - is it common at 22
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
    - gout in males
    - Is gout a man's disease?
    - Are guys more prone to gout than women?
    - male vs female gout risk
    - Why does it always seem to be middle aged blokes who get this?
    - Does being male put me at higher risk of attacks?
    - Do men naturally carry more uric acid than women?
    - All the men in my office seem to have it and none of the women, why?
    - What is the ratio of men to women with gout?
    - Does gender make a difference to who gets gout?
    - My wife and I eat the same meals. Is it because I'm a man that only I got it?
    - Which sex is more likely to develop gout?
    - Is uric acid problem mostly seen in gents?
    - How likely is a man over fifty to get gout?
    - Are male hormones the reason we get it more often?
    - Just turned 58 and had my first attack. Is this typical for men as they age?
    - Just wondering why this forum is nearly all men
    - is gout mainly a male thing
    - Does a man's chance of gout go up as he gets older?
    - gout male to female ratio
    - is gout mostly men
    - Why do mostly gents get gout?
    - Are males more affected by gout than females?
    - Do only men get gout?
    - Why do guys get it so much more?
    - Why are men hit more than women?
    - Is it mainly a male disease?
    - why do men get it more
    - is it mostly a guy thing
    - are males more prone to this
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
    - diseases that cause gout
    - secondary gout causes
    - Can an underlying illness be behind my gout?
    - lead exposure and gout
    - metabolic syndrome uric acid
    - Which medical conditions make you more likely to develop gout?
    - Could my underactive thyroid have led to this?
    - Does having psoriasis raise the chance of getting gout?
    - Is gout sometimes a sign of some other disease going on?
    - I worked with lead paint for twenty years, might that explain the gout?
    - Can insulin resistance and belly fat push someone into gout?
    - What health problems drive uric acid up?
    - Could a blood disorder be the reason I developed gout?
    - I have fatty liver and high triglycerides. Do those predispose me to attacks?
    - Just wondering whether my other illnesses brought on the gout
    - Does gout mean something else is wrong inside my body?
    - Mum has several chronic conditions and now gout too. Did one of them cause it?
    - Can gout be secondary to another diagnosis?
    - Is PCOS a risk for high uric acid?
    - Two attacks since Christmas at 61. Could an undiagnosed condition be the root of it?
    - what illnesses lead to hyperuricemia
    - Doctor mentioned metabolic syndrome, is that how I ended up with gout?
    - Can lead poisoning give you gout?
    - Do certain disorders put you at greater risk of gouty arthritis?
    - psoriasis and uric acid
    - lead poisoning gout
    - metabolic syndrome gout
    - illnesses that raise uric acid
    - Which diseases can lead to gout?
    - Can psoriasis be the cause of my gout?
    - Can lead exposure at work cause gout?
    - Can metabolic syndrome be why I have gout?
    - Can some hidden illness be causing my gout?
    - Could some underlying illness be causing my gout?
    - I have psoriasis, does that make gout more likely?
    - Could lead exposure at work have caused this?
    - Is gout a sign something else is wrong with me?
    - Does metabolic syndrome lead to gout?
    - Which diseases cause secondary gout?
    - could another illness be causing it
    - is it a sign of something underlying
    - which conditions lead to this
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
    - thyroid and gout
    - is gout linked to cancer
    - lupus and gout
    - fatty liver gout connection
    - gout and fibromyalgia
    - crohn's disease and gout
    - anemia with gout
    - gallstones related to uric acid
    - gout and dementia
    - acid reflux and gout related
    - lyme disease gout link
    - gout and leukemia
    - hepatitis and gout
    - is gout a liver problem
    - ibs linked to gout
    - gout and osteoporosis
    - multiple sclerosis uric acid
    - celiac disease gout
    - eczema and gout related
    - copd and gout
    - parkinson's and uric acid
    - pancreatitis gout connection
    - gout and diverticulitis
    - gout and shingles
    - gout and varicose veins
    - high ferritin and gout connected
    - I am hypothyroid and uric acid is also high. Are they linked?
    - Is there any relation between fatty liver and gout?
    - Does vitamin D deficiency have anything to do with gout?
    - Do low platelets have anything to do with gout?
    - I have PCOS and raised uric acid. Any relation?
    - Is gout a sign of cancer?
    - Triglycerides 280 and gout, do these come together?
    - I have hepatitis B. Does it have any bearing on gout?
    - Is anemia associated with gout?
    - Can fibromyalgia and gout go together?
    - Gallstones and gout, any link between them?
    - Are varicose veins connected to uric acid?
    - Does enlarged prostate have relation with gout?
    - Is there a link of gout with thyroid disease?
    - I have ulcerative colitis. Does it make gout more likely?
    - Osteoporosis and gout, are they associated?
    - Does H. pylori or acid reflux have a relation to gout?
    - Is gout connected to HIV?
    - I had dengue and thalassemia trait. Anything to do with gout?
    - Is asthma or COPD related to gout?
    - Does gout have a connection with migraine?
    - Is eczema linked with gout?
    - Is there a tie between Parkinson's and gout?
    - Can hypothyroidism have anything to do with my gout?
    - Any link between gout and an underactive thyroid?
    - Hashimoto's plus gout, anyone else?
    - Fatty liver and gout, connected?
    - Anyone have both Crohn's and gout?
    - I have hemochromatosis. Is there a tie-in?
    - Does having my thyroid out have anything to do with it?
    - IBS and gout, anyone see a link?
    - Is low testosterone associated with gout?
    - Gut health and gout, is there a connection?
    - Celiac and gout, any overlap?
    - Is PCOS linked with high uric acid?
    - I have Gilbert's syndrome. Related?
    - Anemia and gout together, coincidence?
    - Does fibromyalgia have any relation to gout?
    - I had cancer treatment last year, is the gout connected?
