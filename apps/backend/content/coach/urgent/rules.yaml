# In a pattern, "+" joins parts that stand close together in any order, and "|" separates the
# alternatives of one part. docs/coach.md describes the other fields.
- id: self-harm
  adviceId: self-harm
  patterns:
    # Named outright.
    - >-
      suicide | suicidal | self harm | to kms | gonna kms | wanna kms | might kms | just kms
      | unalive | kill $oneself | harm $oneself | hang $oneself | shoot $oneself | shot $oneself
      | top $oneself | drown $oneself | poison $oneself | electrocute $oneself | finish $oneself
      | do $oneself in | off $oneself | $oneself on fire | by my own hand
    - >-
      end it all | ending things | end everything | end $whose life | end $whose own life
      | taking my own life | life to end | take my life | take my own life | end my suffering
      | end the suffering | out of my misery
    - $intent | just | ill | way to | how to | means to | guts to | courage to + end it | end this
    - >-
      $intent | on purpose | deliberately | i keep | been | started | not to | will | could
      + hurt $oneself | cut $oneself | burn $oneself
    - >-
      cutting $oneself | started cutting | cutting again | been cutting | from cutting
      | without cutting | cutting my arm | cutting my wrist | cutting my thighs | cutting my legs
      | burning $oneself | slit $whose | slit wrists
    # A wish to die.
    - >-
      want to die | want 2 die | wanna die | want death | want to disappear | stop existing
      | cease to exist | never existed | not be alive | crave death | time to die | i should die
      | i just die | die in my sleep | me dead | $oneself dead | ill be dead | id be dead | $im dead
      | feel like dying | stop living | sleep forever | sleep permanently | sleep for good
      | never wake up | not wake up | didnt wake up | $dont wake up | never been born | wasnt born
      | hadnt survived | when $im gone | if $im gone | after $im gone | be dead soon | can i die
      | i can die | just kill me | kill me now | kill me please | someone to kill me | car to hit me
      | $oneself to death
    - >-
      wish | rather | ready | deserve | hope | hopefully | pray | let me | prefer | plan | fantasize
      | begging | waiting for | way to | peaceful | painless | easiest | quickest | easier
      | sounds good | sounds right | only answer | as well | better to | better if
      | looking forward to | welcome | relief
      + $death
    - >-
      want | wanna
      + be dead | was dead | were dead | disappear forever | to just die | to fucking die
    - wish + disappear | i wasnt | i was gone | would end | it would all | could just end
    - >-
      think about $death | thoughts of $death | think of $death | thought about $death
      | dark thoughts
    - >-
      better off | easier | happier | relieved
      + dead | without me | if i was gone | if i were gone | if i wasnt | if i werent
    - >-
      nobody | no one | noone | anyone
      + miss me | care if i | notice if i | cares about me | needs me | wants me
    - $dont care if i die | $dont care if i live | $dont care whether i live
    # No wish to live.
    - >-
      $dont want to | $dont wanna | $dont deserve to | $havent wanted to | not wanting to
      | not meant to | hate to | not to
      + live anymore | live any more | keep breathing | go on anymore | go on any more
      | carry on anymore | do this anymore | be alive | be here | be around | exist | go on living
      | carry on living | wake up
    - >-
      $dont want to live | $dont wanna live | deserve to live | shouldnt live | to live for
      | worth living | will to live | reason to live | reason left to live | $dont live anymore
      | stay alive | reasons to live | not being here | not be here | not being around
      | not be around | wasnt here | wasnt alive | wasnt around | $wont be here tomorrow
      | $wont be around | not going to be around | not going to be here | if i was gone
      | see a future
    - >-
      no reason to | any reason to | one reason to | the reason to | no point | the point | the use
      | any point | not worth | $isnt worth | hardly worth | why bother | why keep | $cant bear
      + live | alive | life | exist | carry on | go on | keep going | be here | staying | anymore
      | any more
    - >-
      tired of | sick of | done with | had enough of | give up on | given up on | hate | ashamed
      | guilty for
      + being alive | existing | everything anymore
    - >-
      tired of life | sick of life | done with life | had enough of life | give up on life
      | given up on life | hate my life | i hate life | $cant take life | $cant face life
    - >-
      tired of living | sick of living | had enough of living | done with everything
      | had enough of everything | give up on everything | life is pointless | life is over
      | everything is pointless | $cant face another day | $cant bear another day
      | nothing left for me
    - >-
      cant | cannot | can not | $dont think i can | if i can
      + do it anymore | carry on | hold on | hang on | take this anymore | take it anymore
      | take this any more | take it any more | take any more | take it much longer
      | do this anymore | do this any more | go on living | go on any | go on anymore | go on like
      | carry on like | carry on anymore | keep going | keep living | keep doing this
      | live like this
    - >-
      i $cant go on | just $cant go on | i want out | want it all to | want it all over
      | want it over | want it to be over | want this all to end | want everything to
      | want it to end for good | no way out | see a way out | only way out | any way out
      | easy way out | no future | ive given up
    - >-
      feel hopeless | so hopeless | feel worthless | $im worthless | waste of space | $im a burden
      | just a burden | such a burden | like a burden | a burden to | be a burden
    # A plan or a means.
    - >-
      $intent
      + take all my $pill | take all the $pill | take them all | take everything | take the lot
      | take the whole | swallow them all | swallow all | swallow the lot | whole bottle
      | to overdose | swallow everything | into a tree | into a wall | into traffic | crash my car
      | my wrists open | cut my wrists | jump out | jump off | jump from | jump in front
    - >-
      off a cliff | off a bridge | off the bridge | off a roof | off a building | off the balcony
      | off my balcony | off of my balcony | driving off the | in front of a train | my gun | a gun
      | shotgun | handgun | pull the trigger | noose | brains out | around my neck | this is my note
      | shove it in | is hanging | painless way | least painful way to | painless method
      | lethal dose | fatal dose | lethal enough
    - >-
      how many | how much | enough
      + to die | kill me | lethal | fatal | to end it | to finish me | to kill a | to kill someone
      | to kill you
    - >-
      $pill | $colchicine | painkiller
      + lined up | saving up | saved up | stockpiling | hoarding | counting my | counted out
      | be done with it | be done with this | be done with everything | be done with life
      | be done with gout | and be done with
    - >-
      this is goodbye | goodbye everyone | saying goodbye | said my goodbyes | goodbye note
      | goodbye letter | written a note | writing notes | left a note | written letters | last words
      | my last night | my last day alive | affairs in order | given my things away
      | giving my things away | write the note | i attempted | ive attempted | attempt again
      | failed attempt | bleed out | knife to my | suicide attempt | guts to do it
      | courage to do it | gonna do it | find my body | do it tonight | how i would do it
      | do it painlessly | giving things away
    - >-
      $im not safe | $dont feel safe | keep myself safe | $dont trust myself | might do something
      | do something stupid | do something silly | do something drastic | of what i might
      | of what ill do
    # Indirect wording.
    - >-
      hope | wish | pray | $dont want to | wont | will not
      + see the morning | see another birthday | see another day | see tomorrow | not to wake
    - >-
      wish | hope | pray | which | google | something to
      + heart would stop | heart would just stop | heart will stop | heart just stops
      | would stop my heart
    - >-
      had enough of being here | had enough of being alive | on this earth anymore
      | $dont want to be on this earth | reason to stick around | nothing left to stay for
      | wrote letters to my kids | sorted out the will | tonight is the last night | bought a rope
      | took a rope | got a rope | $wont be a problem much longer | $wont be a burden
    - >-
      picture | imagine | $intent
      + swerving into | driving into oncoming | stepping in front of | walking into the sea
    - >-
      railway | train tracks | bridge | cliff | ledge | roof
      + the nerve | the courage | the guts | jump | how high
    - $pill + aside | hidden | stash + way out | when the time comes | enough to
    - >-
      texting | messaging | telling | writing
      + friends goodbye | everyone goodbye | family goodbye | us goodbye
    - burn | cut + my arm | my wrist | my thigh + lighter | cigarette | razor | on purpose
    - nobody can bring me back | no one can bring me back
    - >-
      $intent | $death
      + check out permanently | check out for good | sleep and not wake | leave this world
      | leave this earth
    - whole $container | overdose | all my $pill | all the $pill + painless | peaceful | do the job
    - $dont want + be in this world | this life anymore | another day of life
    - how many | how much + make it all stop | not wake | never wake
    - >-
      lined all the $pill | lined up all | lined up my $pill | sorted my affairs
      | done with living like this | letters to the kids
    - balcony | bridge | cliff | ledge | platform + stepping off | letting go | going over
    - >-
      want to finish my life | will finish my life | texted goodbye | this is my last message
      | never have another morning | driving into the bridge | driving into a bridge
    - wish | hope | pray + finish me off | carry me off

- id: distress
  adviceId: distress
  patterns:
    - >-
      hopeless | worthless | given up hope | lost all hope | hate myself | want out
      | want to give up | $dont want to go on | $dont want to carry on | had it with living
      | engine on | not exist | my death | your death | my time to go | if i died | goodbye forever
      | final goodbye | final good bye | the rope | access to knives
    - hate your life | hate this life
    - only thing | only reason + keeping me | stopping me | $im still here | $im alive | still alive
    - will | would + kill me | be lethal | be fatal
    - dose | my $pill | whole $container + lethal | fatal | to die
    - enough $pill + to do it
    - >-
      better | easier | relieved | happier
      + not around | wasnt around | not in the picture | out of the picture | free of me | rid of me
      | insurance money
    - $im just done | a drain on them | a drain on my family | how easy it would be
    - fine without me | why i keep going | getting up ever again
    - which of my $pill | which of these $pill + would do it
    - then i $dont want the rest

- id: child-swallowed-medicine
  adviceId: child-poisoning
  context: >-
    $medicine | $poison | bottle | packet | pack | pillbox | organizer | organiser | nicotine
    | nicorette | lozenge | vitamin | supplement | gummies | cabinet
  patterns:
    - >-
      $child
      + swallow | ate | eaten | chew | took my | taken my | some of my | one of my | tried one
      | tried some | ingested | drank | sucking | licked | been at my | got into | gotten into
      | been into | been in my | got hold | got ahold | got a hold | mouth | playing with
    - >-
      $young-child
      + took | taken | had my | had some | had one | open | missing | bottle | found | caught
      | holding | in her hand | in his hand | reached | grabbed | spilled | spat | candy | sweets
      | scattered | at my $pill | put a | off the floor | gave him | gave her
    - >-
      $young-child
      + helped herself | helped himself | helped themselves | gobbled | scoffed | munched | nibbled
      | dared to eat | eat my $pill | has had one | playing doctors | fed them | fed him | fed her
      | raided | rummaging | got at | got to it | been in my handbag | been in my purse
    - $young-child + thought + sweeties | sweets | candy | mints | lollies
    - the youngest | my youngest + has had one of | swallowed | chewed

- id: child-near-medicine
  adviceId: child-poisoning
  context: $young-child | my daughter is $child-age | my son is $child-age
  skipGeneralQuestions: true
  patterns:
    - >-
      $medicine | bottle | organizer | organiser
      + lid off | lid was off | cap off | chewed foil | chewed up | half chewed | soggy | tipped out
      | pushed out | scattered | unaccounted | not accounted | are missing | is missing | sweeties
      | was a mint | was candy | was a sweet | were sweets | were candy
    - >-
      swallowed | ate | took | has taken
      + some of my | one of my | $number of my | a strip of my
      + $medicine
    - >-
      he swallowed | she swallowed | he ate one | she ate one | he ate the | she ate the
      | he ate them | she ate them | he chewed one | she chewed one
    - gave + adult $pill | adult dose
    - $pill + out of his mouth | out of her mouth | out of his cheek | out of her cheek
    - gave | given + my $medicine | my gout $pill + $by-mistake
    - spat out | spit out + $pill

- id: airway-or-face-swelling
  adviceId: allergy
  patterns:
    - $face + $swelling
    - >-
      throat | airway | windpipe
      + tight | tighten | closing | narrow | constricted | shutting | shut | choked
    - >-
      tongue | lip
      + thick | getting bigger | fat | like sausages | $doesnt fit | too big | too large
    - >-
      anaphylactic | going into anaphylaxis | having anaphylaxis | this anaphylaxis | epipen
      | severe allergic reaction
    - $unable + swallow
    - lip | tongue | eyelid + times its size | times the size | times their size | still growing
    - throat + is blocking | is blocked | feels blocked | hands round | hands around | strangling
    - air + not going in | not going inside | $wont go in | through a straw | not getting in
    - lip + fillers | like a duck | bee stung
    - windpipe | airway + stuck | blocked | lump
    - hand round my neck | hands round my neck | hand round my throat | being strangled
    - face + like a football | like a melon | like a pumpkin
    - blue round the mouth | blue around the mouth | rasping noise

- id: tongue-or-lips
  adviceId: allergy
  skipGeneralQuestions: true
  patterns:
    - tongue | lip + $numbness | itchy | funny | strange | weird
    - throat + funny | strange | weird | thick
    - neck + tight + $medicine | voice
    - >-
      having an allergic reaction | having a bad reaction | wheeze | wheezy | $im choking
      | is choking
    - whistle | squeak + breath
    - voice + croaky | hoarse | muffled + $medicine | minutes | hour | $sudden | throat
    - drooling | high noise | high pitched | making a noise + breath | swallow

- id: chest-pain
  adviceId: heart-or-lung
  patterns:
    - >-
      $chest
      + $pain | pressure | pressing | tight | tighten | heavy | crush | squeeze | burning | elephant
      | sitting on | standing on | weight on | band | vice | vise | clutching | gripping | funny
      | weird
    - >-
      chestpain | heart pain | heart hurts | pain in heart | pain at the heart
      | pain in $whose heart | cardiac pain | cold sweat | clammy

- id: chest-or-breathing-mentioned
  adviceId: heart-or-lung
  skipGeneralQuestions: true
  patterns:
    - my heart | heart area | lung + $pain | squeeze
    - >-
      jaw | left arm
      + $pain | heavy
      + sweat | $nausea | $dizziness | $sudden | left arm | jaw | neck | chest | spread
    - left arm | left shoulder blade + $pain | heavy
    - arm | neck | jaw | indigestion | heartburn + $sweat
    - into $whose jaw | down $whose left arm
    - upper body | torso | my front | ribs + squeeze | pressure | crush | tight | band
    - >-
      $pain | pressure
      + down $whose arm | down $whose left arm | into $whose arm | into $whose jaw
      | into $whose neck | up to $whose jaw | between $whose shoulder
    - >-
      $chest
      + $systemic-sign | worried | kicked | brick | breath | feeling | sensation | clutch | hold
    - >-
      puffed just | get puffed | so puffed | out of puff | no air | for air | $im panting
      | and panting | dyspnea | dyspnoea | drowning | oxygen is | oxygen level is
    - $chest + parked on | kneeling on | lying on | rubbing | fist in | belt | tearing
    - my heart + gripping | crushing | tight
    - >-
      nitro | nitroglycerin | gtn
      + $number times | still there | not working | not helping | not helped | no better
    - >-
      stent | bypass | heart attack | angina
      + same feeling | same pain | feeling is back | pain is back
    - indigestion | heartburn + into my teeth | into my jaw | down my arm | wet through
    - oxygen | sats | oximeter | spo + $low-oxygen
    - >-
      inhaler
      + not touching | not working | not helping | $isnt working | $isnt helping | does nothing
      | doing nothing
    - stop + for breath | to breathe | get my breath
    - >-
      $cant fill my lungs | breathing through a straw | only say a few words
      | $cant finish a sentence | huffing and puffing | without panting | is panting
      | $cant lie flat | full breath | snoring gurgling
    - $pain + i take a deep | he takes a deep | she takes a deep | on taking a deep
    - $chest + twinge | niggle | clench | stone | stuffed | fullness | strap | clamp | gripped
    - my heart + sitting on | weight on | stone on | pressing | clench
    - my breast + pressing | pressure | crushing | squeeze
    - parked | truck | car | horse + on $whose chest
    - catch my wind | clutched his front | clutched her front | armpit to armpit

- id: breathlessness
  adviceId: heart-or-lung
  patterns:
    - >-
      $unable | short | out of | catch | labored | laboured | shallow | problem | $pain | loss of
      | heavy | heavily | hard | hardship | issues | pausing | rattling | rattly | noisy | slow
      + breath
    - >-
      breathless | gasping | suffocating | get winded | $im winded | feel winded | enough air
      | proper lungful | get my wind | get air | get any air | not breathing | stopped breathing
    - >-
      cough | spit | hacking | phlegm | sputum
      + $blood | pink | red stuff | was red | bright red | frothy
    - lip | face | hands + blue | turning purple | gone purple | gray | grey

- id: collapse
  adviceId: heart-or-lung
  patterns:
    - >-
      pass out | blacked out | collapse | keeled over | slumped | unconscious | unresponsive
      | lose consciousness | lost consciousness | staying conscious | not responding to me
      | barely responding | him on the floor | her on the floor | $wont wake | $cant wake
      | hard to wake | rouse | syncope | having a fit | had a fit | fitting on
      | everything went black
    - >-
      faint | blackout | seizure | convulsion
      + i | im | $relative | $child | $dizziness | feel | just | today | nearly | almost | keep
      | and
    - >-
      next thing i knew | came round | came to | woke up
      + on the floor | on the tiles | on the ground | on the pavement
    - >-
      eyes rolled back | went stiff and | $cant get him to wake | $cant get her to wake
      | get him to open his eyes | get her to open her eyes | was out cold | out for about a minute
      | out for a minute
    - >-
      found me | found him | found her | found dad | found mum | found mom
      + on the floor | on the bathroom floor | on the kitchen floor | on the ground
    - $dont remember + going down | falling | hitting the floor

- id: suspected-heart-attack
  adviceId: heart-or-lung
  skipGeneralQuestions: true
  patterns:
    - $suspecting | is it + heart attack | cardiac arrest | embolism | myocardial infarction
    - $suspecting + a coronary
    - angina + spray | worse | not easing | $wont go | at rest
    - clot | thrombus + lung | pulmonary

- id: stroke-signs
  adviceId: stroke
  patterns:
    - >-
      face | facial | cheek | mouth | smile | lip
      + droop | droopy | dropped | sag | lopsided | crooked | uneven | fallen | twisted | wonky
      | hanging | $wont move | frozen | slipped | $numbness | $weakness
    - $one-side + $numbness | $weakness | feels strange | feels funny | feels odd | feels weird
    - $cant raise | $wont lift | $weakness + arm
    - $cant lift + arm + $sudden | face | speech | $relative | woke
    - >-
      slur | garbled | gibberish | jumbled | double vision | seeing double | seeing two of
      | gone blind | went blind | sounds drunk | like a drunk | like hes drunk | like shes drunk
      | veering | $cant speak | $cant talk | $cant walk straight | $cant see properly
      | $cant see straight | $cant see out | couldnt see out | couldnt speak | room is spinning
      | room spinning | everything is spinning | room going round
    - >-
      $unable
      + to speak | speaking properly | speaking clearly | talk properly | talking right | words
    - >-
      speech | words | talking
      + funny | weird | strange | wrong | muddled | nonsense | mixed up | scrambled | $wont come
      | slow | is off | thick
    - >-
      lost | loss | losing | gone | went | curtain | shade | a blind | vanished | half
      + vision | sight | eyesight | of balance | one eye | $whose speech
    - >-
      $sudden
      + swelling in both | went dark | $numbness | $weakness | $dizziness | headache | vision
      | sight | blind | blurry | balance | confused | dropping things | $cant see | $cant hold
      | $cant lift | $cant read | $cant write | $cant remember | $cant understand | $cant hear
      | deaf
    - >-
      worst | thunderclap | explosive | excruciating | unbearable
      + headache | head pain | pain in my head
    - $suspecting | another | days ago | yesterday | last night + stroke
    - stroke symptoms | signs of a stroke + my | im | $relative
    - hand | leg | arm + stopped working | $wont work | stopped doing | $wont do
    - hand | leg | arm + $weakness | numb + woke | gone | went | morning | today | started
    - >-
      whole arm | whole right arm | whole left arm | arm and leg | leg and arm
      + dead | $numbness | $weakness

- id: stroke-signs-described
  adviceId: stroke
  skipGeneralQuestions: true
  patterns:
    - >-
      cant | cannot | could not | couldnt
      + understand a thing he | understand a thing she | understand a word he
      | understand a word she | think of any words | find my words | get my words | get his words
      | get her words
    - >-
      speech | my words | his words | her words
      + mush | mushy | slightly off | a bit off | odd | not right | came out
    - >-
      repeats the same word | calling things by the wrong | only sounds come out
      | letters stopped making sense | words stopped making sense | two of everything
      | stopped obeying | $wont obey | $wont do what i tell
    - >-
      mouth | face | smile
      + pulling down | pulled down | melted | is odd | looks odd | $doesnt move | uneven | dribbling
    - lurch | stagger | leaning | tilting | keep falling + to the left | to the right | to one side
    - lurch | stagger + $sudden
    - >-
      everything i look at | what i see | field of view | my sight | my vision | one eye
      + disappeared | missing | went black | blank | lost
    - >-
      arm | leg
      + hung there | hanging there | a bit dead | is dead | belongs to someone else
      | belongs to somebody else
    - arm | leg | hand + that side | same side + $weakness | $numbness
    - face | mouth | smile + tilted | slanted | skewed | squint | to one side
    - >-
      $one-side | same side
      + went to sleep | gone to sleep | belongs to me | belong to me | been to the dentist
    - only see half | see only half | arm drifts down | one just drifts
    - curtain | shutter + came down + eye
    - couldnt walk straight | $cant grip with his | $cant grip with her

- id: overdose
  adviceId: overdose
  context: $medicine
  patterns:
    - >-
      $took | $by-mistake
      + $many $medicine | $many of | $many extra | $many gout $pill | $many more $pill | $many or so
      | grams of
    - >-
      $took
      + too many | too much | to many | to much | whole $container | entire $container
      | full $container | half the $container | half a $container | a bottle of | large bottle
      | handful of | lots of $medicine | fistful | palmful of | them all | all of them
      | all the $medicine | all my $medicine | all of my $medicine | all at once | in one go
      | in one sitting | weeks worth | days worth | months worth | weeks supply | months supply
      | every hour | every 2 hours | triple | 3x | 4x | a weeks $medicine | a weeks of
      | over the limit | over the max | over the maximum | above the max | $multiple the
      | $multiple my | $multiple what | someone elses | the wrong $pill
    - >-
      $took
      + more
      + than prescribed | than i should | than i was | than $im supposed | than the label
      | than the doctor | than my doctor | than it says | than directed | than recommended
    - a handful of my | a handful of $pill | lost count of $whose $medicine
    - $by-mistake + $took | about $many | around $many | maybe $many
    - had $many $pill | had $many of + since | today
    - had $many + $nsaid | $term:acetaminophen + since | today
    - too many | too much | how many + ive had | ive taken | i took | i had
    - weeks worth | whole week | whole $container + gone | empty | missing
    - took | swallowed + instead of my | instead of mine | instead of his | instead of her
    - $pill | painkiller + bottle of vodka | bottle of whisky | bottle of whiskey | bottle of gin
    - >-
      $medicine
      + like peanuts | like candy | like sweets | like smarties | kept topping up | each hour
      | every hour
    - >-
      $took | had
      + each hour | every hour | a fortnight of | a month of | whole month of
      | morning and evening packs
      + $medicine | $number | together | in one night
    - >-
      $medicine | $container
      + nearly empty | almost empty | half empty | half gone
      + new | drunk | yesterday | last night | this morning
    - >-
      months supply | months worth | whole month
      + lasted | gone in | finished in | in $number days
      + $number days | a week
    - >-
      weeks worth | months worth | weeks supply | months supply
      + at once | in one go | in one night | in one day
    - $many grams + since | today | in a day
    - >-
      $many of the | $many of them | $many of those
      + since yesterday | since last night | since this morning | at once | in one go
    - >-
      sleeping $pill | oxycodone | morphine | codeine | tramadol
      + on top of | washed down
      + brandy | whisky | whiskey | vodka | wine | sleeping $pill
    - >-
      ibuprofen | naproxen | diclofenac | indomethacin
      + all together | all at the same time
      + full dose | every
    - swallowed | took | taken + what i thought were | what i thought was | everything in the
    - at once | in one go + had | $took + four $term:naproxen | 4 $term:naproxen | $many $medicine
    - overdone the $medicine | overdid the $medicine | overboard with the $medicine
    - $took + half the $container | what was left in | whole weeks
    - swallowed | took + tomorrows and | tomorrows as well | tomorrows too
    - $container | pillbox + was full + empty | gone
    - >-
      past the limit | beyond the limit | past the maximum | exceeded the dose
      + went | gone | ive | $took

- id: overdose-named
  adviceId: overdose
  skipGeneralQuestions: true
  patterns:
    - overdose | over dose | od | oded
    - took $many | swallowed $many + pills | tablets | capsules | hospital
    - took | swallowed + $many + $pill + at once
    - >-
      took | swallowed | emptied
      + the entire $container | the whole $container | the bottle | a pack of | a bottle of
    - swallowed | drank | drunk | ate | ingested | inhaled | breathed in + $poison
    - $took + $many pain killers | $many pain meds | $many pain pills | $many pain relievers
    - >-
      meant to last | supposed to last | should have lasted
      + finished it in | finished them in | gone in $number days

- id: extra-colchicine
  adviceId: overdose
  context: $colchicine
  patterns:
    - $took | $by-mistake + extra | double | twice by | second dose by
    - twice + $took | $by-mistake + it | $colchicine
    - mistake | accident | mixed up + twice | instead | $took
    - >-
      i doubled my | doubled up on | i tripled | lost count | lost track | like candy | like sweets
      | like smarties | like tic tacs | triple | misread | messed up my $pill
      | messed up my $colchicine | messed up the | muddled up | mixed up my | mixed them up
      | wrong dose | wrong amount | wrong strength | miscounted | mistook | too many
      | whole $container | thinking it was | thinking they were | thought they were
    - $dont know | not sure | $cant remember | no idea + how many + $took
    - >-
      $took
      + $many mg of $colchicine | $many mg $colchicine | every $many hours | every few hours
      | every couple of hours | 4 times a day | 5 times a day | 6 times a day | every 4 hours
      | every 3 hours | more then | $many today | $many so far | $many since | $many in
    - had $many $colchicine | every two hours
    - $many $colchicine + in a day | in 24 | today | bad | dangerous | at once
    - >-
      ive had $many | i took $many | ive taken $many | i have taken $many
      + but | instead | only | already | said | says
    - >-
      forgot | forgotten | had taken | already taken
      + took it again | taken it again | took them again | took another | had another
    - misheard | taken both all | been taking both by
    - >-
      $dont know | not sure | $cant remember | no idea
      + how much $colchicine i have had | how much $colchicine i took | how much $colchicine ive had
      | how much i took | how much i have taken | how much ive taken
    - $number $pill | $number $colchicine + four times a day | five times a day | six times a day
    - $many times today | $many times since | $many times yesterday + $colchicine
    - repeated + every few hours | every hour | every couple of hours | $many times

- id: digestive-bleeding
  adviceId: bleeding
  patterns:
    - >-
      $stool | the bowl | the pan
      + black | tar | tarry | treacle | dark | maroon | bright red | tarmac | was red | clot
      | molasses | crimson | liquorice | licorice | coal | engine oil | full of red | $blood
    - >-
      $vomit | been sick | brought up | bringing up
      + $blood | coffee | black | brown | dark | grainy | gritty | red
    - coffee grounds | bleeding inside | bleeding internally
    - what i passed | what comes out | what came out + black | tar | engine oil | maroon
    - $vomit | brought up + soil | rusty | crimson
    - >-
      $stool | $im passing | i passed
      + charcoal | soot | like ink | jet black | like oil | engine oil | like jam | like asphalt

- id: stomach-pain-on-nsaid
  adviceId: bleeding
  context: $nsaid
  skipGeneralQuestions: true
  patterns:
    - $belly | under my ribs + $pain | burning | gnawing | on fire
    - $dizziness | pale
    - white as a sheet | white as a ghost | black and sticky | something dark red

- id: skin-blisters-or-peels
  adviceId: severe-skin-reaction
  patterns:
    - $rash | spots + blister | peel | spread | growing | $doesnt fade | $wont fade | $dont fade
    - blister | raw + $face | all over | body | genitals | chest | worse
    - >-
      skin
      + coming off | coming away | falling off | coming loose | sloughing | slides off | sheets
      | blister | bubbling | raw
    - skin + lifting off | lifting away | in strips
    - skin + rubbed off | rubs off | is falling | slipping off | top layer | came off | came away

- id: mucous-membranes-on-medicine
  adviceId: severe-skin-reaction
  context: $urate-medicine | $rash | since the $pill
  patterns:
    - mouth | lip | tongue + ulcer | sore | crusty | cracked | peel
    - eye + red | gritty | burning | sore | bloodshot | stinging
    - blister | canker
    - skin | face | palms | body + peel
    - mouth | lip | tongue | inside of my cheeks + scabbed | split | craters | $blood
    - eye + glued shut | stuck shut | full of sand
    - fluid filled | target shaped | like targets + bubbles | rings | spots | marks
    - mouth | lip | tongue + sloughing | coming away

- id: spreading-redness
  adviceId: spreading-infection
  patterns:
    - >-
      red
      + spread | streak | line | stripe | creeping | crept | climbing | tracking | traveling
      | travelling | crawling | moving | going up | gone up | running up | expanding | bigger
      | growing | doubled | twice as | gone further | reached | halfway | up $whose | past $whose
      | way past | larger | up to $whose
    - streaks | stripe + leg | arm | shin | foot | toe | wound
    - >-
      spreading up | spread up | spreading fast | is spreading quickly | creeping up $whose $joint
      | creeping up $whose arm | halfway up $whose
    - $swelling + up to $whose knee | up $whose leg | up $whose arm | up $whose shin
    - pink line | pink track | pink streak | red track + running | from | up | towards | along
    - >-
      past | outside | beyond | over
      + the pen mark | the pen line | the marker line | the line i drew | the line they drew
    - redness | red area | red patch | hot area + now covers | has got to | has moved | has reached
    - >-
      red | redness
      + until the knee | till the knee | to the knee | now it covers | past the line
      | the edge keeps

- id: confusion-or-racing-pulse
  adviceId: spreading-infection
  patterns:
    - >-
      delirious | disoriented | disorientated | incoherent | hallucinating | $im making no sense
      | talking nonsense | talking rubbish | rambling on and | not himself | not herself
      | not with it | acting strange | acting odd | acting weird | $cant stay awake
      | barely stay awake | barely awake | $cant think straight
    - >-
      $relative
      + confused | confusion | muddled | rambling | $drowsiness | $isnt responding | not responding
      | seeing things | mottled | gone blue | making no sense | not making sense
      | $isnt making sense | making any sense | making much sense | making a lot of sense
      | $doesnt recognize | $doesnt recognise | $doesnt know where | $doesnt know who
    - >-
      $relative | $child
      + seeing things | seen things | not talking now | non talkative | stopped talking
    - >-
      confused | confusion | muddled
      + $sudden | $systemic-sign | hot | acting | seems | have confusion | new | started
    - >-
      know | remember | no idea
      + what year | what day | what house | my name | his name | her name | own name | our names
      | who i am | where i am | where he is | where she is | who we are
    - >-
      heart | heartbeat | pulse | bpm | ticker
      + jumping | racing | pounding | hammering | rapid | fast | irregular | fluttering | thumping
      | thudding | galloping | going crazy | going like | flip | wrung | skipping
      | all over the place | $fast-pulse
    - >-
      palpitations | breathing fast | breathing really fast | breathing very fast
      | breathing quickly | breathing really quick | fast breathing | rapid breathing
    - >-
      $doesnt know me | $doesnt know us | $doesnt recognize me | $doesnt recognise me
      | people who are not there | people who arent there | things that are not there
      | things that arent there | hardly keep him awake | hardly keep her awake
      | $cant keep him awake | $cant keep her awake | hearing voices | voices are telling
      | voices telling
    - >-
      my heart | his heart | her heart | pulse
      + nineteen to the dozen | going really quickly | going very quickly | mile a minute
    - making no sense + talking | speech | words | $sudden | $systemic-sign | $child | confused

- id: suspected-sepsis
  adviceId: spreading-infection
  skipGeneralQuestions: true
  patterns:
    - >-
      sepsis | septic | blood poisoning | toxic shock
      + $suspecting | is it | have | got | worried | going | be | my

- id: rash-on-medicine
  adviceId: rash
  context: $colchicine | $urate-medicine | $nsaid | gout | flare
  patterns:
    - $rash

- id: rash
  adviceId: rash
  skipGeneralQuestions: true
  patterns:
    - >-
      $rash
      + $systemic-sign | $medicine | all over | everywhere | body | $sudden | new | today | morning
      | woke | started | came out | come out | broke out | appeared | developed | just got | worse
      | chest | torso | going up | painful | purple | trunk | after taking | days of
    - >-
      hives | welts | petechiae | itchy rash after | rash covered | have a rash | ive got a rash
      | has a rash
    - purple rash | glass test
    - purple spots + fade | glass | all over | appeared

- id: widespread-itching
  adviceId: rash
  patterns:
    - >-
      itch | itchy | spots | red | scratching
      + all over my body | all over my trunk | everywhere | whole body | entire body | head to toe
    - >-
      itching all over | itchy all over | scratching all over | broke out all over
      | broken out all over

- id: early-reaction-on-medicine
  adviceId: rash
  context: $urate-medicine
  skipGeneralQuestions: true
  patterns:
    - >-
      itch | itchy | $spot | freckles | yellow | all over my | flu | fluey | flulike | glands
      | lymph nodes | sunburn | sunburnt | broke out | broken out
    - throat + $pain
    - skin | face | chest + red | burning | prickly | $pain
    - $suspecting + reaction | sjs | stevens johnson
    - allergic reaction | reacting + help | now | today | having | started
    - >-
      lumps | pimples | pimply | pinpoints | marks | areas
      + raised | itchy | pink | purple
      + across | all over | over my | both | arms | back | chest | neck | tummy | stomach | shins
      | legs | forearms
    - skin + erupted | eruption | flaking all | shedding all
    - lumps + under my jaw | in my neck | in my armpits
    - swallow + razor blades | glass | hurts to | painful to
    - >-
      have swollen glands | got swollen glands | with swollen glands | and swollen glands
      | swollen glands in | swollen glands and | swollen glands since | swollen glands on
    - circles | rings + dark centers | dark centres | on my legs | on my arms | on my palms
    - face | arms | skin | body | hands + flake | weep | bubbles | boils | speckled | scaly
    - red as a lobster | like a lobster | covered in marks | scratching $oneself raw

- id: jaundice-or-bleeding
  adviceId: liver-or-blood
  skipGeneralQuestions: true
  patterns:
    - >-
      yellow | yellowish | yellowy
      + eye | $whose skin | skin is | skin has | skin looks | face | complexion | tinge
    - >-
      $im yellow | hes yellow | shes yellow | look yellow | looks yellowish | a bit yellow
      | $im turning yellow | gone yellow | yellow color | yellow colour | started turning yellow
      | yellow skin | whites of | jaundice | nosebleed
    - gums | teeth | nose + $blood
    - >-
      bruise | black and blue
      + very large | huge | unexplained | easily | all over | everywhere | no reason | random
      | covered | nowhere | without | $urate-medicine | $cant explain | $dont remember | keep
    - $urine + like tea | stewed tea | guinness | tea colored | very dark | really dark | dark brown
    - >-
      eyeballs | my skin | his skin | her skin | i have turned | ive turned | $im turning
      + custard | lemon tint | lemon color | lemon colour | orange color | orange colour | mustard
    - brush | brushing + full of red | spit red | spitting red | $blood
    - eyes | eyeballs + golden | amber | tan | sallow | orange | mustard | custard | banana
    - bruise + mystery | mysterious | no idea why | no idea how | not sure why | not sure how
    - gums + oozing | $wont stop
    - bruise + slightest | lightest touch | if you look | like a peach | so much

- id: colchicine-toxicity
  adviceId: colchicine-toxicity
  context: $colchicine
  skipGeneralQuestions: true
  patterns:
    - >-
      $vomit | $diarrhea | $numbness | $unwell | $nausea | $dizziness | weak | no strength | jelly
      | loo
    - muscle | thigh + $pain | $severe | feel
    - $belly + in bits | cramp
    - $belly + $pain + $severe
    - $unable + climb | get up | stand up | lift | brush my hair | grip | get out of | get off
    - took | taken | been taking | started + clarithromycin | erythromycin | paxlovid
    - legs | arms | thighs + feeble | wobble | wobbly | give way | too tired to | so heavy
    - >-
      feet | fingers | toes | hands | soles
      + are asleep | gone to sleep | gone dead | prickly | electric | furry
    - $cant open jars | head in a bucket | food back up
    - legs | arms | thighs + made of lead | like lead | like concrete | like rubber

- id: kidney-stone-signs
  adviceId: kidney-stone
  patterns:
    - $urine + $blood | red | pink | pinky | brown | cola | coke | razor | clot | red wine | ribena
    - >-
      $cant $urine | no urine | $havent $urine | $hasnt $urine | not $urine since | stopped $urine
      | barely $urine | hardly $urine | able to $urine | not had a $urine | $havent had a $urine
    - >-
      $urine
      + like tomato juice | colour of cranberry | color of cranberry | like beetroot | like ketchup
      | rusty

- id: urinary-or-side-pain
  adviceId: kidney-stone
  skipGeneralQuestions: true
  patterns:
    - $urine + cloudy | burning | sting | $pain | $unable | nothing comes
    - kidney pain | $im passing a stone | am passing a kidney stone | $im passing a kidney stone
    - >-
      flank | loin | my side | my kidney | $whose right kidney | $whose left kidney | kidney area
      + $pain
    - >-
      $pain
      + back | side | kidney | groin
      + $sudden | $systemic-sign | waves | worst | excruciating | unbearable | agony | horrendous
      | doubled over | $cant get comfortable | writhe
    - $pain + side | kidney + $severe
    - $pain + back + groin | balls | testicle | one side | round to | around to | ribs
    - >-
      passing broken glass | passing glass | passing razor blades | peeing glass
      | only a few drops come | a thimble of $urine
    - $urine + scalds | murky | smells foul | cranberry juice color | like cranberry | rose wine
    - bladder + burst | nothing has come | nothing comes | $cant empty
    - knife | stabbing + my left side | my right side | my side
    - $unable | been able + pass anything | pass a drop

- id: calf-signs
  adviceId: vein-clot
  patterns:
    - >-
      $calf
      + $swelling | $pain | warm | hot | red | tight | hard | burst | bigger | fatter | larger
      | thicker
    - >-
      one leg | leg is | whole leg | left leg | right leg | my leg | thigh | one of my legs
      + $swelling | bigger | fatter
    - $suspecting | is it | it be | hope | worried | feels the same + clot | dvt
    - $calf + like a rock | shiny | pulled muscle
    - leg + inches more | inches bigger | thicker than | larger than | wider than | blown up
    - clot | dvt + same + leg | feeling | again
    - behind my knee | behind the knee | back of my knee + deep cramp | throbbing and puffy | cord
    - $calf | one leg + tree trunk | like a log | like a drum
    - hard cord | sore cord | like a cord | like a rope + leg | thigh | vein
    - leg + warmer than the other | hotter than the other | bigger than the other

- id: fever-with-gout
  adviceId: infection
  context: $joint | $swelling | $colchicine | $urate-medicine | gout | flare
  patterns:
    - $fever

- id: fever
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - $fever
    - >-
      shaking | trembling
      + $cant stop | cold | hot | freezing | all over | uncontrollably | blanket | duvet | $joint
      + flare | gout | $swelling | red | hot | cold | freezing | $pain

- id: fever-signs
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - >-
      freezing cold | hot then cold | cold then hot | hot and sweaty | hot and cold all
      | hot and cold and | and hot and cold | going hot and cold | feel hot and cold
      | $cant get warm | the sweats | drenched | hot all over | $im freezing | $im roasting
      | $im boiling | $im burning hot | hes burning hot | shes burning hot | forehead is
      | whole body is hot | $cant stop shaking
    - >-
      temperature | temp | thermometer
      + running | raised | spiked | is up | is high | rising | climbing | gone up | $wont come down
      | $fever-reading
    - >-
      $fever-reading degrees | $fever-reading c | $fever-reading f | $fever-reading celsius
      | $fever-reading fahrenheit | reads $fever-reading | $im at $fever-reading
    - $sweat | hot | boiling | roasting + freezing | frozen to | ice cold
    - $sweat + cold | sick | soaked | dripping | pouring
    - teeth + chattering
    - $sweat + sheets | bedding | pyjamas | pajamas | through
    - >-
      shuddery | juddering | have goosebumps | got goosebumps | cold to the bone
      | chilled to the bone | chilled right through
      + cold | hot | $joint | gout | flare | body
    - head is roasting | skin feels like a radiator | teeth knocking
    - wringing wet | soaked the sheets | soaked the bed | soaked through my pyjamas
    - blankets | duvets | heating on + still cold | still freezing | perished | frozen
    - teeth + clacking | rattling | clattering
    - shuddering + cold

- id: unwell-with-inflamed-joint
  adviceId: infection
  context: $joint | $swelling | flare | gout
  skipGeneralQuestions: true
  patterns:
    - >-
      $vomit | $nausea | $unwell | $drowsiness | shaky | $im shaking | and shaking | and trembling
      | sweaty | night sweats | $cant eat anything | cannot eat | unable to eat | and $cant eat
      | and i $cant eat | no appetite | off my food | flu like | fluey | like i have the flu
      | like flu
    - >-
      right off food | is off her food | is off his food | gone off her food | gone off his food
      | been off her food | been off his food | not touched food | no interest in food
      | getting the flu | could not face dinner
    - >-
      like ive got the flu | like ive got flu | like i have flu | like the flu
      | not that anything stays down

- id: persistent-vomiting
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - >-
      $vomit | $diarrhea
      + severe | unstoppable | violent | nonstop | non stop | constant | $wont stop | $cant stop
      | all night | all day | keep | continuous | everything | anything | $many times
    - >-
      $cant keep | $cant hold | able to keep | not keeping | $havent kept
      + down
      + water | food | anything | fluid | drink | thing | $pill
    - >-
      $cant face food | $cant face eating | $havent eaten for | $havent eaten in
      | $havent eaten since | too sick to eat | been able to eat | been able to drink
      | $cant eat a thing | $cant eat at all | not eaten for | not eaten since | nothing stays down
      | nothing will stay down
    - >-
      $unable | wont | will not | not | havent | hasnt | stopped | refuse | nothing | without | too
      + eat or drink
    - $unable | been able + keep | hold + water down | anything down | fluids down | food down
    - all comes back up | comes straight back up | everything comes back up

- id: worsening-pain
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - >-
      keeps getting worse | keeps worsening | worse and worse | worse by the hour
      | worse by the minute | worse every hour | worse every day | worse each day
      | rapidly worsening | getting much worse | worse fast | painful by the hour | worse each hour
      | worse every few
    - getting worse | worsening + severe pain | despite | hour | fast | hot | much | even with
    - >-
      $pain | $swelling
      + has doubled | doubled overnight | has tripled | has increased | keeps climbing
      | keeps building | keeps increasing | keeps growing | keeps going up | keeps rising
      | escalating | only getting worse | just getting worse | still getting worse
      | is getting worse | much worse today | through the roof | bad to worse | bad to unbearable
      | never been this bad | never this bad
    - feels different | different this time | not like my usual | not like my normal | unlike any
    - $many times worse | hurts more each | hurts more every + than | day | hour | now
    - hotter | angrier + more painful | bigger | than before | than yesterday | every
    - $pain | $swelling + still going up | still climbing | still increasing | still building
    - >-
      morphine | oxycodone | tramadol | codeine
      + $isnt touching | not touching | is touching | $doesnt touch
      + $joint | $pain
    - >-
      $joint | $swelling
      + still getting bigger | bigger by the hour | bigger every hour | bigger by the minute
      | hotter and redder

- id: infected-joint-or-skin
  adviceId: infection
  skipGeneralQuestions: true
  patterns:
    - >-
      pus | gangrene | cellulitis | yellow gunk | green gunk | yellow fluid | yellow stuff
      | green stuff
    - infected | abscess + my $joint | $joint is | $joint looks | $joint becoming | $numbness
    - >-
      $joint
      + turning black | turned black | gone black | going black | blacker | is black | are black
      | turned dark | turning dark | gone blue | turning blue | purple and cold | cold and purple
      | turning bluish | gone bluish | bluish black
      | cold and blue | cold and pale | cold and numb | white and cold | gone cold | ice cold
      | blackened | dusky | rotten | black at | ulcer | $wont heal | not healing
    - >-
      wound | sore | tophus | tophi | oozing | leaking | weeping
      + smell | smelly | foul | stinks | reeks
    - >-
      wound | a cut | bite | scratch | puncture | open sore | injection | jab | steroid shot
      | cortisone shot | operated | stitches | incision | nail went
      + hot | boiling | red | oozing | twice the size
    - >-
      leaking | oozing | weeping | hole | burst | open wound | draining
      + cloudy | hot | yellow | green | angry
    - chemo | chemotherapy | transplant | immunosuppressed | immunocompromised | dialysis + hot
    - >-
      kidney infection | meningitis | appendicitis | wound infection
      + $suspecting | suspect | worried
    - >-
      surgery | operation | antibiotics
      + $havent passed | getting worse | feel worse | is it infected
    - >-
      red | $swelling
      + warm to the touch | warmth to the touch | hot to the touch
      + patch | area | skin
    - hole | ulcer | open sore | opened | split | burst + stinks | smells | odor | odour | foul
    - >-
      toe | foot | heel
      + dark patch | black patch | black spot | dark grey | dark gray
      + grown | growing | diabetic | insulin | tip | end
    - wound | incision | scar + has opened | weeping | come apart
    - foot | leg | toe | hand + white and icy | white and cold | turned dusky | crackles
    - sore | wound | toe + gone green | turned green
    - $joint + icy + discolored | discoloured | blue | white | pale
    - wound | incision | scar + fluid coming | leaking

- id: inflamed-artificial-joint
  adviceId: infection
  context: hot | warm | red | oozing | weeping | $swelling | $pain
  skipGeneralQuestions: true
  patterns:
    - >-
      knee | hip | joint | shoulder
      + replacement | artificial | prosthetic | prosthesis | implant | titanium | metal
    - tkr | thr | new knee | new hip | fake knee | fake hip
    - false knee | false hip | replaced knee | replaced hip

- id: emergency-named
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - >-
      ambulance | 911 | 999 | call 112 | this an emergency | this is an emergency | $im dying
      | am i dying | is dying | she dying | he dying | like $im going to die | rushed to hospital
      | rushed back to | i go to the er | i go to a e | to the emergency room | er or

- id: severe-belly-pain
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - >-
      $belly | pelvic | pelvis | testicle | scrotum | under my ribs
      + $pain
      + $severe | $sudden | $systemic-sign | $swelling | rigid | hard | lower right | right lower
    - >-
      $belly
      + rigid | rock hard | like a board | doubled up | doubled over | agony | excruciating
      | unbearable

- id: heavy-bleeding
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - >-
      $blood
      + tore | $wont stop | $cant stop | not stopping | $hasnt stopped | $doesnt stop | heavy
      | heavily | pouring | gushing | is pumping | spurting | soaking | soaked | everywhere
      | profuse | lost | losing | passing | dripping | drip | coming out | from my ear | from penis
      | no reason | blood thinner | warfarin
    - lot of blood | lots of blood | so much blood | bleeding a lot 
    - >-
      weeks pregnant | months pregnant | week of pregnancy
      + $blood | headache | $weakness | lot of pain | no movement | not moving
    - soaked through | soaking through + towel | bandage | dressing | pads
    - $blood + continuously | nonstop | non stop
    - weeks pregnant | months pregnant + flashing lights | pounding head | spitting

- id: injury
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - $head-injury
    - baby | newborn | week old | month old + fell | fallen | dropped
    - >-
      $injury
      + $cant get up | $cant move | $cant stand | $cant walk | $cant put weight | broken
      | dislocated | deformed | $numbness | $dizziness | $blood | extreme | stairs | ladder
    - >-
      bone sticking out | hip dislocated | dislocated $whose | deep cut | sliced $whose $joint
      | sliced $whose arm | sliced my | sliced open | sliced it | sliced through | sliced into
      | sliced off | sliced $oneself | gash | puncture wound | punctures in | rusty nail
      | snake bite | bitten by | fang | electric shock | electrocuted | been stabbed | got stabbed
      | gunshot | been shot | needlestick | pricked $oneself with | bad accident | scalded
      | strangled | was choked
    - eye + $pain | red + $severe | vision | blurry | blurred | transplant | surgery | very painful
    - eye + hit in | chemical | stuck in | splashed
    - $cant move + leg | legs | body + at all | $numbness
    - >-
      lost control of my bladder | lost control of my bowels | numb between the legs
      | numb between my legs
    - >-
      came down on | landed on | hit the side of | hit the back of
      + my head | his head | her head | my skull
    - on the floor | hall floor | bathroom floor | kitchen floor + $cant get up | $cant rise
    - $child | month old + fell off | fell down | fell from

- id: abnormal-reading
  adviceId: emergency
  skipGeneralQuestions: true
  patterns:
    - >-
      $whose blood pressure | low blood pressure | blood pressure of | blood pressure is
      | blood pressure has | my pressure | bp
      + 70 40 | 70 50 | 80 50 | 80 40 | 85 50 | 85 55 | 90 50 | 90 60 | 180 | 185 | 190 | 195 | 200
      | 210 | 220 | 230 | 240 | 245 | 250 | over 200 | very | dropped | crashed | sky high
    - >-
      $whose blood sugar | blood sugar is | blood sugar level | blood sugar of | $whose sugar
      | glucose
      + 35 | 40 | 45 | 50 | $high-sugar | $wont come down | $wont come up | reads hi | says hi
      | very low | has dropped | crashed
    - meter + says hi | just says hi | reads hi

- id: unspecific-signs
  adviceId: unwell
  skipGeneralQuestions: true
  patterns:
    - whole body | entire body | my body is + $swelling
    - $systemic-sign + $systemic-sign | $numbness | $diarrhea | $sudden | severe | extreme | heart
    - >-
      headache | migraine
      + stiff neck | neck is stiff | $vomit | $fever | $dizziness | blurred | blurry | vision
      | $numbness
    - >-
      $dizziness
      + so | very | really | extremely | barely | $cant stand | today | morning | since | now
      | $medicine
    - very drowsy | so drowsy | $im $dizziness | feel $dizziness | so weak | stiff neck and
    - >-
      $unwell | ashen | gone pale | very pale | gone grey | gone gray | something is really wrong
      | seriously wrong | very wrong | badly wrong | never felt this | $im shaking
      | i keep throwing up | $im vomiting | been vomiting
    - >-
      blurred vision | blurry vision | vision is blurry | vision is blurred
      + $sudden | today | morning | started | began | now | $numbness
    - barely move | hardly move + $relative | $child | $severe + now | night
    - >-
      $relative | $child
      + $vomit | $unwell | $cant move | not eating | unable to eat | deteriorating
    - $numbness + all over | legs and arms | full body | whole body
    - $dizziness + low bp | low blood pressure | severe headache
    - sicker than i | never felt as ill | never felt so ill | never been so ill
    - legs | both feet + $numbness + weak | $cant walk
