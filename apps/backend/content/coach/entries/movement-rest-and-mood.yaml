- id: exercise
  question: Is exercise good for gout?
  answer: >-
    Yes, between flares. Aim to build up to 150 minutes of moderate activity a week, such as brisk
    walking, cycling or swimming. Running, weights and sports can fit too if you build up slowly.


    All-out effort may raise uric acid for a while, and dehydration and joint injury are possible
    triggers, so take water and wear cushioned shoes. Exercise works alongside medicine that lowers
    uric acid, but can’t replace it.


    During a flare, rest the joint, then restart gently once the pain and swelling have settled. If
    you have heart trouble or damaged joints, ask your doctor what suits you.
  lessonId: movement-rest-and-mood
  keywords:
    - exercise
    - workout
    - activity
    - swimming
    - cycling
    - yoga
    - sports
  phrasings:
    - best exercise for gout
    - can I work out with gout
    - how much activity should I get
    - is swimming or cycling good for gout
    - does walking help prevent gout
    - yoga or stretching for gout
    - can I still play golf and sports
    - can I exercise if I have gout
    - is it ok to run with gout
    - is walking good for gout
    - can I go to the gym between flares
    - does keeping active help gout
    - what kind of exercise is safe when you have gout
    - which exercises help with gout in the foot
    - can I go back to hard exercise once allopurinol has my level down
    - how do I exercise safely without a flare
    - what sports can I do with gout
    - is running ok for gout sufferers
    - does working out lower uric acid
    - best kind of exercise for gout
    - can I lift weights with gout
    - cycling or swimming with gout
    - keeping fit with gout
    - can I exercise with gout
    - is jogging safe with gout
    - does exercise help gout
    - what exercises are good for high uric acid
    - can I still go to the gym with gout
    - can running bring uric acid down
- id: exercise-during-flare
  question: Should I exercise during a flare?
  answer: >-
    No, a flare is the time to rest, so don’t try to walk or train through it. Prop the limb up, use
    a wrapped cold pack and start your agreed flare medicine early. If you want to keep moving other
    parts of your body, ask your doctor what would spare the sore joint.


    Flares last from a few days to about two weeks. Once the pain and swelling have settled, restart
    with a short, easy session. Build up slowly, since dehydration and joint injury are possible
    triggers.


    Call your doctor if medicine hasn’t helped within two days, and get urgent care for a fever or
    worsening pain.
  lessonId: movement-rest-and-mood
  keywords:
    - exercise during flare
    - gym
    - push through
    - train
    - workout
  phrasings:
    - can I go to the gym with a gout attack
    - should I push through the pain and train
    - workout while flaring
    - is it ok to run during an attack
    - will exercising make this flare worse
    - should I exercise when an attack is starting
    - can I work out with an attack
    - is swimming ok while flaring
- id: returning-to-exercise
  question: When can I exercise again after a flare?
  answer: >-
    Wait until the pain and swelling have settled. There is no fixed number of days, but most flares
    pass within about two weeks.


    Start with a short, easy session, such as 10 minutes of walking, cycling or swimming. Add a
    little more as the joint allows, working up slowly to running, weights or sports, and ease off
    if pain returns. Wear cushioned shoes that fit well, and take water. I know of no stretches or
    toe-strengthening exercises that are proven for gout.


    If the joint stays sore, stiff or weak, have your doctor check it and ask which exercises would
    suit it.
  lessonId: movement-rest-and-mood
  keywords:
    - back to exercise
    - resume
    - return to sport
    - after flare
    - training
  phrasings:
    - how long after an attack before I can run
    - getting back to the gym after gout
    - return to sport after a flare
    - when can I resume training
    - easing back into walking after gout
    - how soon after an attack can I run
    - should I stretch the joint while recovering from a flare
- id: hard-exercise
  question: Can hard exercise bring on a flare?
  answer: >-
    It may play a part. Dehydration and joint injury are possible triggers, and both can come with a
    long walk, a run or heavy lifting.


    In 13 young men, all-out cycling also raised uric acid into the next day, while moderate cycling
    did not. That study was not about gout, so don’t assume that training explains a high result.


    Regular exercise is still advised, and brisk walking, cycling or swimming are good options. Take
    water, build up slowly and rest during flares. If flares follow workouts, log them and ask your
    doctor about your uric acid.
  lessonId: movement-rest-and-mood
  keywords:
    - intense exercise
    - running
    - weightlifting
    - marathon
    - hiking
    - sweating
  phrasings:
    - does running trigger gout
    - weightlifting and uric acid
    - gout after a long hike
    - marathon training with gout
    - intense workouts and heavy sweating gout
    - bodybuilding with gout
    - can a lot of walking cause an attack
    - does exercise raise uric acid
    - can exercise cause a flare
    - can too much walking bring on gout
    - could a long walk set off gout in my foot
    - attack after a hard workout
    - gout after playing sport
    - can physical work bring on gout
    - I get gout after long hikes
    - does a heavy gym session raise uric acid
    - flare the day after playing football
    - why does exercise set off my gout
    - can a lot of walking trigger an attack
    - can exercise trigger gout
    - does running cause attacks
    - gout after a strenuous workout
    - can overexertion raise uric acid
- id: shoes
  question: What shoes should I wear with gout?
  answer: >-
    During a flare, choose whatever keeps pressure off the sore joint, such as a loose, open shoe or
    sandal. If nothing fits, don’t force it. Walk only as much as you need to, and prop the foot up.


    Between flares, choose shoes that fit well, with room for your toes, good cushioning and firm
    support. In one trial, these improved comfort, but not foot pain. I have no evidence that tight
    shoes set off flares, but joint injury is a possible trigger. A foot doctor can help with
    insoles or work boots.


    Have a foot that stays sore or stiff between flares checked.
  lessonId: movement-rest-and-mood
  keywords:
    - shoes
    - footwear
    - sandals
    - slippers
    - insoles
    - boots
  phrasings:
    - best footwear for gout
    - can't get my shoe on
    - sandals or slippers for a gouty toe
    - do tight shoes make gout worse
    - insoles or boots for gout
    - can tight shoes cause a flare
    - best footwear for a gouty toe
    - can't get a shoe on with gout, what can I wear
- id: work-and-driving
  question: Can I work or drive during a flare?
  answer: >-
    It depends on the joint and the task. A flare needs rest and lasts from a few days to about two
    weeks, so ask about seated work or time off. Your doctor can advise on a note.


    Don’t drive if pain would stop you from braking hard or steering safely, or if a medicine makes
    you sleepy or dizzy.


    Rules on disability benefits, the military and jobs with medical checks vary, so ask that
    organization how it treats gout and your medicines. If gout keeps costing you workdays, ask
    about treatment to lower uric acid, which makes flares much less common over time.
  lessonId: movement-rest-and-mood
  keywords:
    - time off work
    - job
    - driving
    - sick note
    - employer
    - disability
  phrasings:
    - should I take time off work for gout
    - sick note for a gout attack
    - driving with gout in my right foot
    - my job has me standing all day with gout
    - what do I tell my boss about gout
    - does gout count as a disability
    - can I get sick leave or disability benefits for chronic gout
    - can you claim disability for gout
    - should I take time off for gout
    - how do people hold down a job with gout
- id: low-mood
  question: Can gout affect my mood?
  answer: >-
    Yes, and you are far from alone. Gout is linked with depression, and it is understandable to
    feel fed up or to dread the next flare. Tell your doctor, and say so if the change began with a
    new medicine, or if you are sleeping badly.


    There is good reason for hope. Flares are common in the first year of uric acid treatment, but
    in one study only about one in four people had one in the second.


    If you ever think about harming yourself, call your local emergency number or a crisis line now.
  lessonId: movement-rest-and-mood
  keywords:
    - mood
    - depressed
    - anxious
    - mental health
    - fed up
    - cope
    - frustrated
  phrasings:
    - gout is getting me down
    - depressed because of gout
    - anxious about the next attack
    - fed up and frustrated with this gout
    - gout and mental health
    - I can't cope with gout anymore
- id: tiredness
  question: Why am I so tired with gout?
  answer: >-
    Pain, lost sleep and medicines can all play a part. A flare can spoil your sleep for days,
    steroids can disturb it too, and allopurinol makes some people sleepy. Gout is also linked with
    low mood, which can leave you worn out.


    Rest during a flare, return to activity gently, and don’t drive while drowsy. Don’t assume that
    gout or high uric acid is the cause, though. If tiredness outlasts the flare or began with a new
    medicine, see your doctor and bring your medicine list.


    If you have a fever or chills, or feel ill along with a hot, swollen joint, get urgent care.
  lessonId: movement-rest-and-mood
  keywords:
    - tired
    - fatigue
    - exhausted
    - no energy
  phrasings:
    - does gout cause fatigue
    - exhausted after an attack
    - no energy with gout
    - is tiredness a gout symptom
    - worn out by flares
    - exhausted during an attack
- id: explaining-gout
  question: How do I explain gout to family and friends?
  answer: >-
    Try a short reply: “Gout is a kind of arthritis. My body doesn’t clear enough uric acid, and
    genes play a big part.” To explain a flare, you could add, “It can last up to two weeks, and
    even the bedcovers hurt.”


    The idea that people bring gout on themselves is mistaken, though it still turns up in jokes and
    even in clinics. You have nothing to be ashamed of, so don’t let it keep you from care.


    Tell those close to you what would help, such as a cold pack or taking over a chore. At work,
    ask about seated tasks or time off.
  lessonId: movement-rest-and-mood
  keywords:
    - explain
    - embarrassed
    - jokes
    - stigma
    - friends
    - tease
  phrasings:
    - people joke about my gout
    - embarrassed to tell anyone I have gout
    - my family doesn't understand gout
    - what to say when friends tease me
    - dealing with gout stigma
    - how do I make my partner understand that it's more than a sore toe
- id: supporting-someone
  question: How can I support someone who has gout?
  answer: >-
    In a flare, help them start their agreed medicine early, exactly as prescribed. Prop up the
    limb, keep the covers off it, and bring a wrapped cold pack for up to 20 minutes. Take over
    chores and driving, since a flare can last about two weeks.


    Call their doctor if they have no medicine or it hasn’t helped within two days. Get urgent care
    for a fever, chills, feeling sick or pain that keeps getting worse.


    Between flares, leave out the blame, which puts people off getting care. If they seem low or
    keep having flares, offer to go along and ask about treatment that lowers uric acid.
  lessonId: movement-rest-and-mood
  keywords:
    - support
    - husband
    - wife
    - partner
    - caregiver
    - help someone
  phrasings:
    - my husband has gout how can I help
    - caring for a parent with gout
    - what can I do for my wife during her attack
    - partner is suffering with gout
    - caregiver tips for gout
    - my elderly father is having a bad attack
    - my wife has a painful flare in her foot
