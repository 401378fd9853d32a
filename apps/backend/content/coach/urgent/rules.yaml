# In a pattern, "+" joins parts that stand close together in any order, and "|" separates the
# alternatives of one part. docs/coach.md describes the other fields.
- id: self-harm
  adviceId: self-harm
  patterns:
    - >-
      suicide | suicidal | self harm | kms | unalive | kill $oneself | harm $oneself | hang $oneself
      | shoot $oneself | top $oneself | cutting $oneself | off $oneself
    - >-
      end it all | ending things | end everything | end my life | end his life | end her life
      | take my life | take my own life | do something stupid | never wake up | not wake up
      | didnt wake up | dont wake up | sleep forever
    - >-
      want | wanna | wish | rather | ready | deserve | hope | let me
      + die | be dead | was dead | were dead | disappear forever
    - want to disappear | wish i could disappear
    - think | thought | want | wanna | going to | gonna | plan | feel like | just | ready + end it
    - >-
      better off | easier | happier
      + dead | without me | if i was gone | if i were gone | if i wasnt | if i werent | if i died
    - >-
      dont want to | do not want to | dont wanna | no reason to | no point | the point | any point
      | not worth | isnt worth | tired of | done with
      + live anymore | be alive | be here | be around | exist | go on living | carry on | going on
      | keep going | wake up | in living | life
    - >-
      dont want to live | do not want to live | dont wanna live | no reason to live
      | nothing to live for | worth living | tired of living | will to live | cant go on like
      | cant go on anymore | cant do this anymore | cant live like this | give up on life
      | burden to everyone | would miss me | goodbye note | goodbye letter | said my goodbyes
      | dark thoughts
    - >-
      think | thought | want | tempted | going to | gonna | plan | feel like | might just
      + take all my $pill | take all the $pill | take them all | take everything | take the lot
      | swallow them all | swallow all | swallow the lot | whole bottle | jump off | jump from
      | jump in front | into a tree | into a wall | into traffic | off a cliff | crash my car
      | my wrists open | cut my wrists | slit
    - how many | how much | enough + to die | to kill me | would kill me
    - >-
      not being here | not be here | not being around | not be around | wasnt here | wasnt alive
      | wasnt around | never been born | no way out | see a way out | only way out | any way out
      | no future | feel hopeless | so hopeless | its hopeless | feel worthless | im worthless
      | im a burden | i am a burden | just a burden | such a burden | like a burden | i want out
      | want it all to stop | want it all to end | want it to be over | want everything to stop
      | had enough of life | had enough of living | had enough of everything | sick of living
      | sick of life | done with everything | cant face another day | life is pointless
      | life is over | everything is pointless | do $oneself in | finish $oneself | drown $oneself
      | poison $oneself | out of my misery
    - >-
      cant | cannot | can not
      + take this anymore | take it anymore | take this any more | take it any more
      | take any more of this | go on living | go on any longer | carry on like | carry on anymore
      | keep going | keep living
    - >-
      $pill | $colchicine | painkiller
      + lined up | saving up | saved up | stockpiling | hoarding | be done with
    - nobody | no one | anyone + miss me | care if i | notice if i
    - >-
      my gun | a gun | noose | off a bridge | off the bridge | in front of a train | written a note
      | lethal dose | fatal dose
    - >-
      how many | how much | enough
      + lethal | fatal | to end it | to finish me | to kill a | to kill someone | to kill you
    - >-
      think about dying | think about death | thoughts of death | thoughts of dying | think of dying
      | why keep living | why bother living
    - >-
      i cant go on | i cannot go on | just cant go on | my last night | my last day alive
      | wont be here tomorrow | wont be around | saying goodbye | this is goodbye | goodbye everyone
      | affairs in order | given up on life | giving up on life | not to be alive | stop existing
      | stop living | dont care if i die | dont care if i live | dont care whether i live
    - >-
      no reason | no point | the point | any point | not worth | isnt worth | hardly worth
      | why bother | cant keep | cant bear
      + living | alive | life | existing
    - >-
      want it over | want it all over | want this all to end | want it to end for good
      | can keep doing this | cant keep doing this | cant do this any more | hate my life
      | hate being alive | wish i wasnt | end my suffering | end the suffering | better if i died
      | best if i died
    - >-
      see any reason | see a reason | see no reason | have no reason | why bother
      + carry on | go on | keep going | be here | to live
    - >-
      im not safe | i am not safe | dont feel safe | keep myself safe | might do something
      | scared of what i might | afraid of what i might | dont trust myself | do something silly
      | do something drastic
    - cutting my arm | cutting my wrist | cutting my thighs | cutting my legs | burning $oneself
    - >-
      going to | gonna | want to | wanna | might | will | could | urge to | tempted to | thinking of
      | thinking about | thought of | thought about | feel like | on purpose | deliberately | i keep
      | been
      + hurt $oneself

- id: child-swallowed-medicine
  adviceId: child-poisoning
  context: $medicine | bottle | packet | pack | pillbox
  patterns:
    - >-
      $child
      + swallow | ate | eaten | chew | took my | taken my | taken some of my | taken one of my
      | took some of my | took one of my | ingested | drank | sucking | licked | got into
      | gotten into | been into | been in my | got hold | got ahold | got a hold | mouth
      | playing with
    - >-
      $young-child
      + took | taken | had my | had some | had one | open | missing | bottle | found | caught
      | holding | reached | grabbed | spilled | spat | candy | sweets | scattered | at my $pill
      | put a | gave him | gave her

- id: airway-or-face-swelling
  adviceId: allergy
  patterns:
    - $face + $swelling
    - throat | airway + tight | tighten | closing | narrow | blocked | constricted
    - tongue | lip + thick | big | bigger | fat | like sausages | doesnt fit
    - >-
      wheeze | wheezy | choking | anaphylactic | going into anaphylaxis | having anaphylaxis
      | this anaphylaxis | epipen
    - $unable + swallow
    - throat + shutting | shut | lump | funny | strange | weird | thick
- id: tongue-or-lips
  adviceId: allergy
  skipGeneralQuestions: true
  patterns:
    - tongue | lip + $numbness | itchy | funny | strange | weird

- id: chest-pain
  adviceId: heart-or-lung
  patterns:
    - >-
      $chest
      + $pain | pressure | pressing | tight | tighten | heavy | crush | squeeze | burning | elephant
      | sitting on | weight on | band | vice | vise | clutching | gripping | funny | weird
    - chestpain | heart pain | heart hurts | cold sweat | clammy
    - jaw | left arm + $pain | heavy
    - arm | neck + sweat | sweaty | radiating
    - upper body | torso + squeeze | pressure | crush | tight
- id: chest-or-breathing-mentioned
  adviceId: heart-or-lung
  skipGeneralQuestions: true
  patterns:
    - $chest | breath | puffed just | get puffed | out of puff | no air | for air
    - >-
      $pain | pressure
      + down my arm | down his arm | down her arm | down my left | down the left | into my arm
      | into my jaw | into my neck | shoulder blades
- id: breathlessness
  adviceId: heart-or-lung
  patterns:
    - $unable | short | out of | catch | labored | shallow | problem | $pain + breath
    - >-
      breathless | gasping | suffocating | get winded | im winded | feel winded | enough air
      | cant get air | cant get any air | not breathing | stopped breathing
    - cough | spit | hacking + $blood | pink | red
    - lip + blue | gray | grey
- id: collapse
  adviceId: heart-or-lung
  patterns:
    - >-
      faint | pass out | black out | blackout | collapse | keeled over | unconscious | unresponsive
      | not responding to me | him on the floor | her on the floor | wont wake | cant wake
      | hard to wake | hard to rouse | cant rouse | seizure | convulsion | having a fit
- id: suspected-heart-attack
  adviceId: heart-or-lung
  skipGeneralQuestions: true
  patterns:
    - >-
      im having | am having | i having | hes having | shes having | is having | he having
      | she having | be having | feels like | is this | is it | this be | right now
      + heart attack | cardiac arrest | embolism

- id: stroke-signs
  adviceId: stroke
  patterns:
    - >-
      face | facial | mouth | smile | lip
      + droop | droopy | dropped | sag | lopsided | crooked | uneven | fallen | twisted | wonky
      | $numbness
    - $one-side + $numbness | $weakness | feels strange | feels funny | feels odd | feels weird
    - >-
      cant lift | cant raise | cant move | wont move | wont lift | $weakness
      + arm | one side | left side | right side
    - slur | garbled | gibberish | jumbled | double vision | seeing double | gone blind | went blind
    - $unable + speaking | talk properly | talking right | words
    - >-
      speech | words | talking
      + funny | weird | strange | wrong | muddled | nonsense | mixed up | wont come
    - >-
      sudden | lost | loss | losing | gone | went
      + vision | sight | eyesight | my balance | of balance
    - cant see | blind | blurry + eye | sudden
    - sudden + $numbness | $weakness | dizzy | cant talk | walk straight
    - sudden | worst | thunderclap + headache
    - >-
      im having | am having | i having | hes having | shes having | is having | he having
      | she having | be having | feels like | is this | this be | think | right now
      + stroke
    - >-
      my speech | his speech | her speech | speech is | cant speak | cant talk | room is spinning
      | room spinning | cant walk straight | cant stand up straight | head is splitting
      | splitting headache | blurred vision | blurry vision | vision is | vision has | keep falling
      | falling to one | off balance | walking like a drunk | sounds drunk
    - face | mouth | smile + one side | left side | right side | wont move | frozen | slipped
    - hand | arm + useless | wont grip | cant grip | $weakness + sudden | woke | gone | went
    - >-
      sudden
      + cant hold | cant grip | cant lift | cant read | cant write | cant remember | cant understand
      | dropping | confused
    - everything is spinning | head is spinning | seeing two | cant see properly | cant see straight

- id: overdose
  adviceId: overdose
  context: $medicine
  patterns:
    - >-
      $took | accidentally | by mistake | by accident
      + $many $medicine | $many of | $many extra | $many gout $pill
    - >-
      $took
      + too many | too much | to many | to much | whole $container | entire $container
      | full $container | half the $container | half a $container | handful | fistful | them all
      | all of them | all the $medicine | all at once | in one go | in one sitting
      | all my $medicine | all of my $medicine | weeks worth | days worth | months worth
      | weeks supply | months supply | every hour | every 2 hours | hourly | triple
    - >-
      $took
      + more
      + than prescribed | than i should | than i was | than im supposed | than the label
      | than the doctor | than my doctor | than it says | than directed | than recommended
    - >-
      $took
      + over the limit | over the max | over the maximum | above the max | times the | times my
    - a handful of my | a handful of $pill
    - lost count of the $medicine | lost count of my $medicine
    - accidentally | by mistake | by accident + about $many | around $many | maybe $many
- id: overdose-named
  adviceId: overdose
  skipGeneralQuestions: true
  patterns:
    - overdose | over dose | od | oded
    - took the whole $container | swallowed the whole $container
- id: extra-colchicine
  adviceId: overdose
  context: $colchicine
  patterns:
    - >-
      $took | accidentally | by mistake | by accident
      + extra | double | twice by | it twice | $colchicine twice | second dose by
    - accidentally | mistake | accident | mixed up + twice | instead | $took
    - i doubled my | i tripled | lost count
    - >-
      misread | messed up | muddled up | mixed up my | mixed them up | wrong dose | wrong amount
      | miscounted | mistook | thinking it was | thinking they were | thought they were
    - >-
      $took
      + $many mg of $colchicine | $many mg $colchicine | $many today | $many so far | $many since
      | $many in
    - >-
      lost track | dont know how many | not sure how many | cant remember how many
      | no idea how many | like candy | like sweets
    - >-
      ive had $many | i took $many | ive taken $many | i have taken $many
      + but | instead | only | already | said | says

- id: digestive-bleeding
  adviceId: bleeding
  patterns:
    - $stool + black | tar | tarry | dark | maroon | bright red | clot | $blood
    - $vomit + $blood | coffee | black | brown | dark | grainy | gritty | red
    - coffee grounds | bleeding inside | bleeding internally
- id: stomach-pain-on-nsaid
  adviceId: bleeding
  context: $nsaid
  skipGeneralQuestions: true
  patterns:
    - $belly + $pain | burning | gnawing | on fire
    - dizzy | lightheaded | light headed | woozy

- id: skin-blisters-or-peels
  adviceId: severe-skin-reaction
  patterns:
    - $rash | spots + blister | peel | spread
    - blister | peel | raw + $face | all over | body | genitals | chest
    - skin + coming off | coming away | falling off | sloughing | sheets | blister | bubbling | raw
- id: mucous-membranes-on-medicine
  adviceId: severe-skin-reaction
  context: $urate-medicine | $rash
  patterns:
    - mouth | lip | tongue + ulcer | sore | crusty | cracked
    - eye + red | gritty | burning | sore | bloodshot | stinging
    - blister | canker
    - skin + peel

- id: spreading-redness
  adviceId: spreading-infection
  patterns:
    - >-
      red
      + spread | streak | line | creeping | climbing | tracking | traveling | moving up | going up
      | gone up | running up | expanding | getting bigger | growing | up my leg | up my arm
      | up my shin | halfway up | doubled | bigger | further | past the | past my | moving | climbed
      | crept | up to my | up to the | reached | crawling
    - >-
      streaks | halfway up | spreading up | spread up | spreading fast | spreading quickly
      | creeping up my | creeping up his | creeping up her | creeping up the | creeping up from
    - $swelling + up to my knee | up to the knee | up my leg | up my arm | up my shin
- id: confusion-or-racing-pulse
  adviceId: spreading-infection
  patterns:
    - >-
      delirious | disoriented | disorientated | incoherent | hallucinating | not making sense
      | isnt making sense | making any sense | making much sense | making no sense | know where he
      | know where she | know what day
    - >-
      confused | muddled
      + he | hes | she | shes | husband | wife | dad | father | mom | mum | mother | sudden | drowsy
      | sleepy | dizzy | fever | hot | acting | seems
    - >-
      heart | heartbeat | pulse
      + racing | pounding | hammering | rapid | fast | irregular | fluttering | thumping | galloping
      | going crazy | going like | skipping | 110 | 115 | 120 | 125 | 130 | 135 | 140 | 150 | 160
    - >-
      palpitations | breathing fast | breathing really fast | breathing very fast | fast breathing
      | rapid breathing
    - >-
      talking nonsense | talking rubbish | rambling | really out of it | seems out of it
      | not himself | not herself | doesnt recognize | doesnt recognise | doesnt know who
      | cant stay awake | barely awake | cant think straight | not with it
    - >-
      doesnt know | does not know | didnt know | cant remember | no idea
      + what year | what day | his name | her name | my name | who i am | where i am
- id: suspected-sepsis
  adviceId: spreading-infection
  skipGeneralQuestions: true
  patterns:
    - sepsis | blood poisoning

- id: rash-on-medicine
  adviceId: rash
  context: $medicine
  patterns:
    - $rash
- id: rash
  adviceId: rash
  skipGeneralQuestions: true
  patterns:
    - $rash
- id: widespread-itching
  adviceId: rash
  patterns:
    - itch | itchy | spots + all over | everywhere | whole body | spreading
- id: early-reaction-on-medicine
  adviceId: rash
  context: $urate-medicine
  skipGeneralQuestions: true
  patterns:
    - >-
      itch | itchy | spots | dots | pinpricks | speckles | patches | marks | blotch | all over my
      | flu | fluey | flulike | glands | lymph nodes | sunburn | broke out | broken out
    - throat + $pain
    - skin + red | burning | bumps
    - >-
      im having | am having | think im | think i have | is this
      + allergic | reaction | sjs | stevens johnson
    - allergic reaction | reacting + help | now | today | having | started

- id: jaundice-or-bleeding
  adviceId: liver-or-blood
  patterns:
    - >-
      yellow | yellowish | yellowy
      + eye | my skin | his skin | her skin | skin is | skin has | skin looks | face | turning
      | gone | i look | tinge
    - jaundice | yellow skin | nosebleed
    - gums | teeth | nose + $blood
    - >-
      bruise
      + unexplained | easily | all over | everywhere | no reason | random | covered | nowhere
      | without | $urate-medicine | cant explain | dont remember | keep
    - whites of | look yellow | looking yellow | a bit yellow
    - $urine + like tea | tea colored | very dark | dark brown

- id: colchicine-toxicity
  adviceId: colchicine-toxicity
  context: $colchicine
  skipGeneralQuestions: true
  patterns:
    - $vomit | $diarrhea | $numbness | weak | no strength | jelly
    - muscle | thigh + $pain
    - $belly + $pain + $severe
    - $unwell | $nausea | cant climb | cant get up | cant stand up
    - took | taken | been taking | started + clarithromycin | erythromycin | paxlovid
    - loo | dizzy | cant lift | barely lift | barely stand | barely move

- id: kidney-stone-signs
  adviceId: kidney-stone
  patterns:
    - >-
      $urine
      + $blood | red | pink | brown | cola | cloudy | burning | sting | $pain | $unable | havent
      | have not | hasnt | stopped | razor
    - flank | loin | groin | my side | my kidney | kidney area + $pain
    - $pain + back | side | kidney + $severe
    - my back | lower back | in waves + $severe | one side | left side | right side + $pain
    - kidney pain | passing a stone | passing a kidney stone | no urine

- id: calf-signs
  adviceId: vein-clot
  patterns:
    - >-
      calf | calves | lower leg | back of my leg | back of the leg
      + $swelling | $pain | warm | hot | red | tight | hard | bigger | fatter | larger | thicker
    - one leg | whole leg | left leg | right leg | my leg | thigh + $swelling | bigger
    - think | is this | is it | this be | it be | might have + clot | dvt

- id: fever-with-gout
  adviceId: infection
  context: $joint | $swelling | $medicine | gout | flare | attack
  patterns:
    - fever | shaking | trembling
- id: fever
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - fever | shaking | trembling
- id: fever-signs
  adviceId: infection
  patterns:
    - >-
      feverish | febrile | chills | shiver | shivery | rigors | high fever | fever of $fever-reading
      | freezing cold | boiling up | hot then cold | cold then hot | hot and sweaty | burning up
      | hot and cold all | going hot and cold | feel hot and cold | teeth chattering | cant get warm
      | night sweats | the sweats | drenched | hot all over
    - >-
      temperature | temp | thermometer
      + high | running | raised | spiked | have a | got a | has a | with a | and a | is up
      | $fever-reading
    - >-
      $fever-reading degrees | $fever-reading c | $fever-reading f | $fever-reading celsius
      | $fever-reading fahrenheit | reading $fever-reading | reads $fever-reading
    - sweat | sweaty + freezing | cold | sick
    - teeth + chattering
    - hot | boiling | roasting | sweat + freezing | frozen to
    - temp | temperature + rising | climbing | gone up | over | above | wont come down
    - im burning hot | hes burning hot | shes burning hot | forehead is | whole body is hot
- id: unwell-with-inflamed-joint
  adviceId: infection
  context: $joint | $swelling | flare | attack
  skipGeneralQuestions: true
  patterns:
    - >-
      $vomit | $nausea | cant eat anything | cannot eat | unable to eat | and cant eat
      | and i cant eat | no appetite | off my food | flu like | fluey | like i have the flu
      | like flu
    - $unwell
- id: persistent-vomiting
  adviceId: infection
  patterns:
    - $vomit | $diarrhea + $severe | cant stop | all night | all day | keep
    - >-
      cant keep | cannot keep | cant hold | unable to keep | not keeping | havent kept
      | nothing stays
      + down
      + water | food | anything | fluid | drink | thing | $pill
    - >-
      cant eat or drink | not eating or drinking | cant face food | cant face eating
      | havent eaten for | havent eaten in | havent eaten since | too sick to eat
    - >-
      been able to eat | been able to drink | been able to keep | cant eat a thing | cant eat at all
      | not eaten for | not eaten since | nothing stays down | nothing will stay down
- id: worsening-pain
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - >-
      keeps getting worse | keeps worsening | worse and worse | worse by the hour
      | worse by the minute | worse every hour | worse every day | worse each day
      | rapidly worsening | getting much worse | worse fast
    - getting worse | worsening + $severe | despite | hour | fast | hot | much
    - >-
      $pain
      + keeps climbing | keeps building | keeps increasing | keeps growing | escalating
      | only getting worse | just getting worse | still getting worse | is getting worse
      | much worse today
    - >-
      $pain
      + keeps going up | keeps rising | through the roof | bad to worse | bad to unbearable
      | never been this bad | never this bad
    - feels different | different this time | not like my usual | not like my normal | unlike any
- id: infected-joint-or-skin
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - >-
      pus | abscess | gangrene | yellow gunk | green gunk | yellow discharge | yellow fluid
      | yellow stuff
    - >-
      infected | septic | cellulitis
      + think | look | might | may be | maybe | worried | is this | this be | my $joint
    - >-
      $joint | oozing | discharge
      + turning black | turned black | gone black | turned dark | turning dark | gone blue
      | turning blue | purple and cold | cold and purple | cold and blue | cold and pale
      | cold and numb | gone cold | ulcer | wont heal | not healing | foul | stinks | green
    - wound | sore | tophus | tophi | lump | oozing | leaking | discharge + smell | smelly
    - >-
      wound | a cut | bite | scratch | puncture | open sore | injection | jab | stitches
      + hot | boiling | red | oozing | twice the size
    - >-
      leaking | oozing | weeping | hole | burst | open wound | draining
      + hot | yellow | green | angry
    - chemo | chemotherapy | transplant | immunosuppressed | immunocompromised | dialysis + hot
- id: inflamed-artificial-joint
  adviceId: infection
  context: hot | warm | red | oozing | $swelling | $pain
  patterns:
    - >-
      knee | hip | joint | shoulder
      + replacement | artificial | prosthetic | prosthesis | implant | titanium | metal
    - tkr | thr | new knee | new hip | fake knee | fake hip

- id: emergency-named
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - >-
      ambulance | call 911 | call 999 | call 112 | this an emergency | this is an emergency
      | think im dying | like im dying | am i dying
- id: unspecific-signs
  adviceId: unwell
  skipGeneralQuestions: true
  patterns:
    - >-
      $unwell | $vomit | shaky | sweaty | in sweat | with sweat | im sweating | and sweating | dizzy
      | lightheaded | light headed | woozy | giddy | ashen | gone pale | very pale | gone grey
      | gone gray | im freezing | im roasting | im boiling | coming down with | something is wrong
      | somethings wrong | seriously wrong | very wrong | never felt this
    - feel | so | very | really | gone | going + weak
    - >-
      my heart is | my heart feels | heart feels | my heart keeps | my heartbeat | my pulse
      | side of my body | side of his body | side of her body | wont stop bleeding | lot of blood
      | lots of blood | losing blood | passing blood
    - my vision | my eyesight
    - >-
      my face | his face | her face | my tongue | my lips | my throat
      + is | are | has | have gone | went | feel | felt | look | seems | keeps | wont | $unable
