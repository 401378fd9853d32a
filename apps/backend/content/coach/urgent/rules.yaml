# In a pattern, "+" joins parts that stand close together in any order, and "|" separates the
# alternatives of one part. docs/coach.md describes the other fields.
- id: self-harm
  adviceId: self-harm
  patterns:
    - suicide | suicidal | self harm | kms | unalive | kill $oneself | harm $oneself | hurt $oneself | hang $oneself | shoot $oneself | top $oneself | cutting $oneself | off $oneself
    - end it all | ending things | end everything | end my life | end his life | end her life | take my life | take my own life | do something stupid | never wake up | not wake up | didnt wake up | dont wake up | sleep forever
    - want | wanna | wish | rather | ready | deserve | hope | let me + die | be dead | was dead | were dead | disappear forever
    - think | thought | want | wanna | going to | gonna | plan | feel like | just | ready + end it
    - better off | easier | happier + dead | without me | if i was gone | if i were gone | if i wasnt | if i werent | if i died
    - dont want to | do not want to | dont wanna | no reason to | no point | the point | any point | not worth | isnt worth | tired of | done with + live anymore | be alive | be here | be around | exist | go on living | carry on | going on | keep going | wake up | in living | life
    - dont want to live | do not want to live | dont wanna live | no reason to live | nothing to live for | worth living | tired of living | will to live | cant go on like | cant go on anymore | cant do this anymore | cant live like this | give up on life | burden to everyone | would miss me | goodbye note | goodbye letter | said my goodbyes | dark thoughts
    - think | thought | want | tempted | going to | gonna | plan | feel like + take all my $pill | take all the $pill | take them all | whole bottle | jump off
    - how many | how much | enough + to die | to kill me | would kill me

- id: child-swallowed-medicine
  adviceId: child-poisoning
  context: $medicine | bottle | packet | pack | pillbox
  patterns:
    - $child + swallow | ate | eaten | chew | took | taken | ingested | drank | sucking | licked | got into | gotten into | been into | been in my | got hold | got ahold | got a hold | mouth | playing with | open | had some | had one | missing

- id: airway-or-face-swelling
  adviceId: allergy
  patterns:
    - $face + $swelling
    - throat | airway + tight | tighten | closing | narrow | blocked | constricted
    - tongue | lip + thick | big | bigger | fat
    - wheeze | wheezy | choking | anaphylactic
    - $unable + swallow

- id: chest-pain
  adviceId: heart-or-lung
  patterns:
    - $chest + $pain | pressure | pressing | tight | tighten | heavy | crush | squeeze | burning | elephant | sitting on | weight on | band | vice | vise | clutching | gripping | funny | weird
    - chestpain | heart pain | heart hurts | cold sweat | clammy
    - jaw | left arm + $pain | heavy
    - arm | neck + sweat | sweaty | radiating
- id: breathlessness
  adviceId: heart-or-lung
  patterns:
    - $unable | short | out of | catch | labored | shallow | problem | $pain + breath
    - breathless | gasping | suffocating | winded | enough air | cant get air | cant get any air | not breathing | stopped breathing
    - cough | spit | hacking + $blood | pink froth
    - lip + blue | gray | grey
- id: collapse
  adviceId: heart-or-lung
  patterns:
    - faint | pass out | black out | blackout | collapse | keeled over | unconscious | unresponsive | not responding to me | wont wake | cant wake | hard to wake | seizure | convulsion | having a fit
- id: suspected-heart-attack
  adviceId: heart-or-lung
  skipGeneralQuestions: true
  patterns:
    - im having | am having | i having | hes having | shes having | is having | be having | feels like | is this | is it | this be | right now + heart attack | cardiac arrest | embolism

- id: stroke-signs
  adviceId: stroke
  patterns:
    - face | facial | mouth | smile | lip + droop | droopy | dropped | sag | lopsided | crooked | uneven | fallen | twisted | wonky | $numbness
    - $one-side + $numbness | $weakness
    - cant lift | cant raise | cant move | wont move | wont lift | $weakness + arm | one side | left side | right side
    - slur | garbled | gibberish | jumbled | double vision | seeing double | gone blind | went blind
    - $unable + speaking | talk properly | talking right | words
    - speech | words | talking + funny | weird | strange | wrong | muddled | nonsense | mixed up | wont come
    - sudden | lost | loss | losing | gone | went + vision | sight | eyesight | my balance | of balance
    - cant see | blind | blurry + eye | sudden
    - sudden + $numbness | $weakness | dizzy | cant talk | walk straight
    - sudden | worst | thunderclap + headache
    - im having | am having | i having | hes having | shes having | is having | be having | feels like | is this | this be | think | right now + stroke

- id: overdose
  adviceId: overdose
  context: $medicine
  patterns:
    - $took | accidentally | by mistake | by accident + $many $medicine | $many of | $many extra | $many gout $pill
    - $took + too many | too much | to many | to much | whole bottle | whole pack | whole packet | whole box | whole strip | entire bottle | half the bottle | half a bottle | all my $medicine | all of my $medicine | weeks worth | days worth | months worth | every hour | every 2 hours | hourly | triple
    - $took + more + than prescribed | than i should | than i was | than im supposed | than the label | than the doctor | than my doctor | than it says | than directed | than recommended
- id: overdose-named
  adviceId: overdose
  skipGeneralQuestions: true
  patterns:
    - overdose | over dose | od | oded
- id: extra-colchicine
  adviceId: overdose
  context: $colchicine
  patterns:
    - $took | accidentally | by mistake | by accident + extra | double
    - accidentally | mistake | accident | mixed up + twice | instead | $took
    - i doubled my | i tripled | lost count

- id: digestive-bleeding
  adviceId: bleeding
  patterns:
    - $stool + black | tar | tarry | dark | maroon | bright red | $blood
    - $vomit + $blood | coffee | black | brown | red stuff
    - coffee grounds | bleeding inside | bleeding internally
- id: stomach-pain-on-nsaid
  adviceId: bleeding
  context: $nsaid
  skipGeneralQuestions: true
  patterns:
    - $belly + $pain | burning | gnawing + $severe | days | all day | all night | week | still
    - dizzy | lightheaded | light headed | woozy

- id: skin-blisters-or-peels
  adviceId: severe-skin-reaction
  patterns:
    - $rash + blister | peel | spread
    - blister | peel | raw + $face | all over | body | genitals | chest
    - skin + coming off | falling off | sloughing | sheets | blister
- id: mucous-membranes-on-medicine
  adviceId: severe-skin-reaction
  context: $urate-medicine | $rash
  patterns:
    - mouth | lip | tongue + ulcer | sore
    - eye + red | gritty | burning | sore | bloodshot | stinging
    - blister | canker
    - skin + peel

- id: spreading-redness
  adviceId: spreading-infection
  patterns:
    - red + spread | streak | line | creeping | climbing | tracking | traveling | moving up | going up | gone up | running up | expanding | getting bigger | growing | up my leg | up my arm | up my shin | halfway up
- id: confusion-or-racing-pulse
  adviceId: spreading-infection
  patterns:
    - delirious | disoriented | disorientated | incoherent | hallucinating | not making sense | isnt making sense | making no sense | know where he | know where she | know what day
    - confused | muddled + he | hes | she | shes | husband | wife | dad | father | mom | mum | mother | sudden | drowsy | sleepy | dizzy | fever | hot | acting | seems
    - heart | heartbeat | pulse + racing | pounding | hammering | rapid | fast | irregular | fluttering
    - palpitations | breathing fast | breathing really fast | breathing very fast | fast breathing | rapid breathing
- id: suspected-sepsis
  adviceId: spreading-infection
  skipGeneralQuestions: true
  patterns:
    - sepsis | blood poisoning

- id: rash
  adviceId: rash
  patterns:
    - $rash
    - itch | itchy | spots + all over | everywhere | whole body | spreading
- id: early-reaction-on-medicine
  adviceId: rash
  context: $urate-medicine
  skipGeneralQuestions: true
  patterns:
    - itch | itchy | spots | flu | fluey | flulike | glands | lymph nodes | sunburn | broke out | broken out
    - throat + $pain
    - skin + red | burning | bumps
    - im having | am having | think im | think i have | is this + allergic | reaction | sjs | stevens johnson

- id: jaundice-or-bleeding
  adviceId: liver-or-blood
  patterns:
    - yellow | yellowish | yellowy + eye | my skin | his skin | her skin | skin is | skin has | skin looks | face | turning | gone | i look | tinge
    - jaundice | yellow skin | nosebleed
    - gums | nose + $blood
    - bruise + unexplained | easily | all over | everywhere | no reason | random | covered | nowhere | without | $urate-medicine | cant explain | dont remember | keep

- id: colchicine-toxicity
  adviceId: colchicine-toxicity
  context: $colchicine
  skipGeneralQuestions: true
  patterns:
    - $vomit | $diarrhea | $numbness | weak | no strength | jelly
    - muscle | thigh + $pain
    - $belly + $pain + $severe

- id: kidney-stone-signs
  adviceId: kidney-stone
  patterns:
    - $urine + $blood | red | pink | brown | cola | cloudy | burning | sting | $pain | $unable | havent | stopped | razor
    - flank | loin | groin | my side | my kidney | kidney area + $pain
    - back | side | kidney + $pain + $severe
    - kidney pain | passing a stone | passing a kidney stone

- id: calf-signs
  adviceId: vein-clot
  patterns:
    - calf | calves | lower leg | back of my leg | back of the leg + $swelling | $pain | warm | hot | red | tight | hard | bigger
    - one leg | whole leg | left leg | right leg | thigh + $swelling | bigger
    - think | is this | is it | this be | it be | might have + clot | dvt

- id: fever
  adviceId: infection
  patterns:
    - fever | feverish | febrile | chills | shiver | shivery | rigors | shaking | burning up | hot and cold all | going hot and cold | feel hot and cold | teeth chattering | cant get warm | night sweats | the sweats | drenched | hot all over
    - temperature | temp | thermometer + high | running | raised | spiked | have a | got a | has a | with a | and a | is up | $fever-reading
    - $fever-reading degrees | $fever-reading c | $fever-reading f | $fever-reading celsius | $fever-reading fahrenheit
    - sweat | sweaty + freezing | cold | sick
    - teeth + chattering
- id: unwell-with-inflamed-joint
  adviceId: infection
  context: $joint | $swelling | flare | attack
  skipGeneralQuestions: true
  patterns:
    - $vomit | $nausea | cant eat anything | cannot eat | unable to eat | and cant eat | and i cant eat | no appetite | off my food | flu like | fluey | like i have the flu | like flu
    - feel | very | really + unwell | ill | poorly | awful all over
- id: persistent-vomiting
  adviceId: infection
  patterns:
    - $vomit | $diarrhea + $severe | cant stop | all night | all day | keep
- id: worsening-pain
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - keeps getting worse | keeps worsening | worse and worse | worse by the hour | worse by the minute | worse every hour | worse every day | worse each day | rapidly worsening | getting much worse | worse fast
- id: infected-joint-or-skin
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - pus | abscess | gangrene
    - infected | septic | cellulitis + think | look | might | may be | maybe | worried | is this | this be | my $joint
    - $joint | oozing | discharge + turning black | gone black | smell | smelly | foul | stinks | green
    - wound | a cut | bite | scratch | puncture | open sore | injection + hot | red | oozing
- id: inflamed-artificial-joint
  adviceId: infection
  context: hot | warm | red | oozing | $swelling | $pain
  patterns:
    - knee | hip | joint | shoulder + replacement | artificial | prosthetic | prosthesis | implant | titanium | metal
    - new knee | new hip | fake knee | fake hip

- id: emergency-named
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - ambulance | call 911 | call 999 | call 112 | this an emergency | this is an emergency | think im dying | like im dying | am i dying
