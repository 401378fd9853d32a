- id: exercise
  question: Is exercise good for gout?
  answer: >-
    Yes, between flares. European guidelines advise regular exercise for everyone with gout. For
    arthritis in general, US advice is 150 minutes of moderate activity a week, which you can split
    into pieces of 10 minutes. Brisk walking, cycling and swimming are all options. Build up slowly
    and take water with you. Dehydration and joint injury are possible triggers, which is a reason
    for care with hard workouts. During a flare, rest the joint instead. If you have heart trouble
    or damaged joints, ask your doctor what suits you.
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
    No, a flare is the time to rest. Put workouts on hold, prop the limb up and keep pressure off
    the joint. Walk only as much as you need to. Once the pain and swelling have settled, start
    again with a short, easy session, and add a little more as the joint allows. Regular exercise
    between flares is advised for everyone with gout.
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
    Wait until the pain and swelling have settled. There is no fixed number of days. Then start with
    a short, easy session, such as a 10-minute walk, and add a little more as the joint allows. Wear
    shoes that fit well and take water with you. If the joint stays sore between flares, have your
    doctor check it before you build up further.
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
    I don’t have evidence on hard exercise itself. But two things that can come with it, dehydration
    and joint injury, are both possible triggers. So take water with you, wear shoes that fit well,
    and build up slowly. Regular exercise is still advised for everyone with gout. If flares seem to
    follow your workouts, note that in your log and show your doctor.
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
    During a flare, choose whatever keeps pressure off the sore joint, such as a loose, open shoe.
    Walk only as much as you need to, and prop the foot up when you can. Between flares, wear shoes
    that fit well, above all for exercise, since joint injury is a possible trigger. If your foot
    stays sore between flares, ask your doctor to check it.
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
    It depends on the joint and the task. A flaring joint needs rest, so if your job keeps you on
    your feet, ask about seated work or time off. Don’t drive if pain would stop you from braking
    hard or steering safely. Your doctor can advise on a note for work. I can’t advise on disability
    rules. If gout keeps costing you workdays, tell your doctor, because it can be controlled.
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
    Yes, and you are far from alone. Gout is linked with depression and a poorer quality of life.
    Tell your doctor, just as you would about a sore joint. You could say, “Gout is affecting my
    mood, and I’d like to talk about it.” There is reason for hope, since gout can be controlled
    with treatment. If you ever think about harming yourself, call your local emergency number or a
    crisis line now.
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
    Flares can spoil your sleep, and steroids taken for a flare can disturb it too. Gout is also
    linked with low mood, which can leave you worn out. But don’t assume that gout is the cause.
    Tell your doctor about tiredness that lasts, and bring a list of your medicines. If you have a
    fever or feel ill along with a hot, swollen joint, get urgent care.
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
    genes play a big part.” The idea that people bring gout on themselves is mistaken, though it
    still turns up in jokes and even in clinics. You have nothing to be ashamed of. It also helps to
    tell those close to you what you need in a flare, such as a cold pack or help with a chore.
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
    In a flare, help them rest. Bring a cold pack, prop up the limb, keep the covers off the joint
    and take over a chore. Between flares, you could join them for walks. Leave out the blame, since
    the idea that people bring gout on themselves is mistaken and puts them off getting care. If
    they seem low or keep having flares, encourage a visit to the doctor.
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
