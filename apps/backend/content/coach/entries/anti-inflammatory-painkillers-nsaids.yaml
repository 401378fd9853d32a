- id: what-are-nsaids
  question: What are NSAIDs, and how do they help gout?
  answer: >-
    NSAIDs, or nonsteroidal anti-inflammatory drugs, ease pain and reduce inflammation. They include
    ibuprofen, naproxen, indomethacin, diclofenac and celecoxib. US, European and UK guidelines all
    list them as a first choice for a flare, although they don’t clear crystals. They aren’t safe
    for everyone. Ask first if you have kidney, heart or stomach problems, take a blood thinner or
    are pregnant.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID
    - anti-inflammatory
    - nonsteroidal
    - anti-inflammatories
  phrasings:
    - what does nsaid stand for
    - anti inflammatories for gout
    - which drugs are nsaids
    - do anti-inflammatory tablets work for an attack
    - list of nsaids used in gout
    - NSAID meaning
    - list of anti-inflammatory drugs for gout
    - how do NSAIDs work
    - non steroidal anti-inflammatories explained
    - Which medicines count as NSAIDs?
    - What exactly do anti-inflammatories do for a gout attack?
    - Do NSAIDs get rid of crystals or only the swelling?
    - Everyone keeps saying NSAIDs and I don't know what they are
    - Are anti-inflammatory tablets different from ordinary painkillers?
    - Why are NSAIDs recommended for gout?
    - Is an NSAID a kind of steroid?
    - Do anti-inflammatories actually treat the flare or just mask it?
    - Are NSAIDs a normal first choice for attacks?
    - My discharge note says take an NSAID. What is that?
    - First attack at 41 and the nurse suggested anti-inflammatories. How do they help?
    - Dad's leaflet mentions nonsteroidal drugs. Which ones are those?
    - UA is 8 and my toe is sore. What role do NSAIDs play in gout?
    - New here and lost in the jargon. What's an NSAID?
    - anti inflammatory drugs for gout
    - which drugs count as nsaids
    - why nsaids for gout
    - What does NSAID mean? Doctor said take one for gout
    - How do anti-inflammatory tablets help gout?
    - What does NSAID mean?
    - Do anti-inflammatories treat the gout or just the pain?
    - what's an NSAID
    - how do anti-inflammatories help an attack
- id: ibuprofen-for-flare
  question: Can I take ibuprofen for a flare?
  answer: >-
    Ibuprofen (Advil, Motrin) is an NSAID, a first-choice flare treatment, but it isn’t safe for
    everyone. Ask a doctor or pharmacist first if you have kidney, liver or heart disease, high
    blood pressure, asthma or a past ulcer. Ask too if you are pregnant or take a blood thinner,
    water pill, steroid or aspirin. Never take it with another NSAID or after an allergic reaction
    to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - ibuprofen
    - Advil
    - Motrin
    - Nurofen
  phrasings:
    - does advil help gout
    - is ibuprofen good for a gout attack
    - motrin for gout pain
    - nurofen for my toe
    - ibuprofen ok for gout
    - is nurofen any good in an attack
    - ibuprofen and gout
    - will motrin bring down gout swelling
    - ibuprofen for gout
    - Advil gout attack
    - does Nurofen help gout
    - Motrin for swollen toe
    - Brufen for uric acid pain
    - Is ibuprofen okay for gout?
    - Will ibuprofen bring down the swelling in an attack?
    - Has anyone got through a flare on Advil alone?
    - Is plain ibuprofen strong enough to deal with gout?
    - Can ibuprofen make gout worse?
    - Just wondering if it's safe to use Nurofen when my toe flares
    - Who shouldn't take ibuprofen for an attack?
    - Would Motrin at the first twinge stop it developing?
    - Do doctors recommend ibuprofen for gout pain?
    - Can I take Brufen tablet for gout swelling?
    - Is Advil any good or am I wasting my time?
    - Woke with a hot ankle and only have ibuprofen in the house. Will it do?
    - I'm 38 and healthy. Okay to treat this attack with Advil?
    - My husband swears by ibuprofen for his gout. Is it a proper treatment?
    - Can't see the GP until Thursday. Can I use Nurofen meanwhile?
    - Second flare this year, in the knee. Is ibuprofen a reasonable choice?
    - I take Motrin for headaches. Does it work on gout too?
    - motrin for gout attack
    - is nurofen good for gout
    - will ibuprofen reduce gout swelling
    - is ibuprofen bad for gout
    - advil liquid gels gout
    - Can I take Brufen 400 for gout pain?
    - Can I take Brufen with high uric acid pain?
    - Is Motrin okay for gout?
    - Does Advil work on gout?
    - Can I take Combiflam or ibuprofen for uric acid swelling?
    - Is Nurofen suitable for gout?
    - Can I take an Advil now? I've a gout flare and no other health problems
    - Can my mother take ibuprofen for her gouty hand?
    - Is Advil Liqui-Gel okay for a gout toe?
    - Does Motrin cut it for a flare?
    - Is plain Nurofen enough for gout?
    - Can I get by on Advil until I see someone?
    - Does ibuprofen count as proper treatment for an attack?
    - Does Advil touch it for you?
    - Is Nurofen alright for gout?
    - Is ibuprofen a good idea for a swollen gout toe?
    - is advil alright
    - can I take ibuprofen
    - Motrin for the toe?
    - will Nurofen help an attack
    - only have ibuprofen, will that do
    - is Brufen fine for my foot
- id: naproxen-for-flare
  question: Can I take naproxen for a flare?
  answer: >-
    Naproxen (Aleve, Naprosyn) is an NSAID, a first-choice flare treatment, but it isn’t safe for
    everyone. Start it early, as your doctor directs, and don’t add ibuprofen or another NSAID.
    Check first if you have kidney, liver, heart or stomach problems, high blood pressure or asthma,
    are pregnant, or take a blood thinner or other medicines. Never take it after an allergic
    reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - naproxen
    - Aleve
    - Naprosyn
  phrasings:
    - does aleve work for gout
    - naproxen for gout attack
    - gp gave me naprosyn
    - is naproxen good for a flare up
    - aleve for toe pain from gout
    - does aleve work on gout
    - any luck with naproxen for gout swelling
    - doctor gave me naprosyn for my toe
    - is naproxen effective in an attack
    - naproxen for gout
    - Aleve gout attack
    - does Naprosyn work on gout
    - naproxen sodium for toe flare
    - Is Aleve good for gout?
    - naproxen experiences
    - prescribed naproxen for attack
    - Anaprox gout
    - Has naproxen worked for anybody's gout swelling?
    - Is naproxen a proper treatment for an attack or just pain relief?
    - Will Aleve knock out a flare if I catch it early?
    - Just wondering how people get on with naproxen
    - Is it safe for me to use naproxen when gout strikes?
    - Why do GPs always hand out naproxen for gout?
    - Can Naprosyn tablet be taken for uric acid joint pain?
    - Does naproxen reduce the inflammation as well as the ache?
    - What should I know before taking naproxen for a flare?
    - Is store-bought Aleve effective for gout in the foot?
    - Anyone had success treating attacks with naproxen only?
    - Could naproxen make my gout worse?
    - Should naproxen clear up both the redness and the pain?
    - Is naproxen suitable for a gouty knee?
    - Thinking of trying Aleve for this attack
    - Doctor gave me naproxen this time instead of my usual. Will it do the job?
    - I have naproxen left from a back injury. Is it any use for gout?
    - I'm 45 and my big toe went overnight. Can I take Aleve?
    - Wife was prescribed Naprosyn for her first attack. Is that a good one?
    - UA 7.8, ankle swollen since Sunday. Would naproxen help?
    - Walk-in centre sent me home with naproxen. Does it really work for this?
    - Never tried it before. Is naproxen decent for gout pain and swelling?
    - Going camping and want something in my bag. Is Aleve okay for a flare?
    - does aleve stop gout pain
    - is naproxen sodium used for gout
    - naproxen for gouty toe
    - is aleve ok to take for gout
    - anaprox for gouty arthritis
    - will naprosyn settle a flare
    - Is Aleve any good for a gouty toe?
    - Can Naprosyn be used for uric acid pain?
    - Is naproxen a good choice for gouty arthritis?
    - Doctor prescribed naproxen for my gout. Is that the usual?
    - Will naproxen 500 settle a gout flare?
    - Can Aleve be my go-to for gout?
    - Is Naprosyn any good when it hits?
    - GP said just use naproxen when it starts. Is that standard?
    - Is OTC Aleve able to stop an attack?
    - Is prescription naproxen a first choice for gout?
    - Is Aleve enough for an attack?
    - Does Aleve work for your attacks?
    - Does naproxen shorten the attack or only mask it?
    - Aleve ok?
    - does naproxen work for attacks
    - was given Naprosyn for my foot
    - should I start naproxen at the first twinge
- id: prescription-nsaids
  question: What about indomethacin, diclofenac or celecoxib?
  answer: >-
    Indomethacin, diclofenac, celecoxib and etoricoxib are all NSAIDs, the same family as ibuprofen
    and naproxen. They ease the pain and inflammation of a flare, but they don’t clear crystals.
    Take yours early and as directed, and never with a second NSAID. They can cause stomach bleeding
    and raise heart risks, so make sure your doctor knows about your other conditions and medicines.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - indomethacin
    - Indocin
    - diclofenac
    - celecoxib
    - Celebrex
    - etoricoxib
    - Arcoxia
  phrasings:
    - what is indomethacin for
    - indocin for gout
    - doctor prescribed diclofenac for my attack
    - does celebrex help a flare
    - etoricoxib arcoxia gout
    - is indometacin a painkiller
    - is indomethacin good for gout
    - can I take meloxicam for gout
    - would diclofenac work on gout
    - indomethacin for gout
    - is diclofenac good for an attack
    - anybody used arcoxia for gout
    - does meloxicam help a flare
    - was given indocin, what is it
    - celebrex for gout pain
    - Indocin attack
    - diclofenac gout pain
    - Celebrex for gout flare
    - meloxicam for gout
    - Voltaren tablets for an attack
    - aceclofenac for uric acid pain
    - What kind of drug is indomethacin and what does it do for gout?
    - Has anyone had good results with Arcoxia during an attack?
    - Should I take my Indocin as soon as I sense a flare starting?
    - Is diclofenac a good option for a gouty ankle?
    - Does celecoxib work for gout like the older anti-inflammatories?
    - I'm nervous about taking the indomethacin I was prescribed
    - Is indomethacin in the same family as ibuprofen?
    - Can Voveran be taken for gout attack?
    - Just wondering what people think of indo for flares
    - Does indomethacin get rid of the crystals or only the inflammation?
    - What should I know before using etoricoxib?
    - Is Mobic any use when gout hits?
    - Would a Toradol prescription help with a flare?
    - Why was I given indomethacin rather than something off the shelf?
    - Are the prescription anti-inflammatories okay to use for attacks?
    - Can an early dose of diclofenac nip an attack in the bud?
    - Is Zerodol useful in gout?
    - Anyone else rely on indometacin when their toe goes?
    - ER gave me indomethacin 50 mg capsules. What are they and are they alright to take?
    - I have Celebrex for my back. Will it help this gout attack?
    - Doctor has prescribed Nucoxia 90 for toe swelling. Is it the right medicine?
    - Pain is back and I've heard scary things about Indocin. Should I use it?
    - My husband gets diclofenac for every flare. Is that a standard choice?
    - I'm 43 and was handed Arcoxia on holiday. Is it used for gout?
    - Used indomethacin years ago and it worked fast. Do doctors still give it?
    - Knee flared on Friday and the GP called in meloxicam. Does that treat gout?
    - First attack, UA 8.2. Tell me about the indomethacin they put me on.
    - Podiatrist suggested celecoxib. Any experience with it for flares?
    - what is indocin
    - does celebrex help gout
    - arcoxia gout attack
    - diclofenac tablets for gout
    - toradol for gout pain
    - how does indomethacin work
    - is mobic good for gout
    - sulindac or etodolac used in gout
    - is indomethacin a narcotic
    - aceclofenac uric acid pain
    - ketorolac tablets gout
    - is indocin a steroid
    - voltaren pills gout
    - nabumetone used for gout
    - does meloxicam stop gout pain
    - etoricoxib tablet for gout swelling
    - Doctor gave etoricoxib 90 for uric acid pain. What kind of medicine is it?
    - What is Indocid given for in gout?
    - Is indomethacin used for gout?
    - Can aceclofenac be taken for gouty arthritis?
    - Does Celebrex help a gout flare?
    - Is Voltaren tablet right for gout?
    - Got Indocin from the ER for my toe. What does it do?
    - Is meloxicam effective for gout?
    - Is Arcoxia good for gouty arthritis?
    - Is Toradol used for gout?
    - Can I take Zerodol or Voveran for uric acid pain?
    - Why indomethacin for gout?
    - Is piroxicam or ketorolac an anti-inflammatory for gout?
    - Is Arcoxia good for this?
    - What's indo like?
    - Given Celebrex for my attack, will it do the job?
    - Is meloxicam or diclofenac used for gout?
    - Etoricoxib 120, anyone used it for attacks?
    - What sort of drug is Indocin?
    - Voltaren tablets for gout?
    - Is Toradol or indomethacin in the same family as ibuprofen?
    - Is etodolac or celecoxib any good in a flare?
    - Got prescribed indomethacin. Any good?
    - Is diclofenac or Celebrex used for flares?
    - is indomethacin any good
    - doctor gave me diclofenac for the toe
    - Celebrex for a flare?
    - what about etoricoxib
    - would meloxicam help an attack
    - Toradol for an attack?
- id: best-nsaid
  question: Which NSAID works best for gout?
  answer: >-
    In general, NSAIDs work about equally well, although one may suit you better than another. It
    matters more to start early in a flare and to be sure that an NSAID is safe for you. Ask a
    doctor or pharmacist to help you choose, especially if you have kidney, heart or stomach
    problems. Use only one at a time, because taking two adds to the risk of stomach bleeding.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - best NSAID
    - ibuprofen or naproxen
    - Aleve versus Advil
    - strongest anti-inflammatory
  phrasings:
    - ibuprofen or naproxen which is better
    - aleve vs advil for gout
    - is indomethacin stronger than naproxen
    - strongest anti inflammatory for an attack
    - best nsaid
    - should I take indomethacin or ibuprofen
    - is naproxen stronger than ibuprofen for gout
    - advil or aleve for an attack
    - best anti inflammatory for gout
    - indomethacin compared with naproxen
    - diclofenac versus ibuprofen in a flare
    - ibuprofen vs naproxen
    - Aleve or Advil for gout
    - strongest NSAID for an attack
    - indomethacin versus naproxen
    - diclofenac or etoricoxib which is better
    - Which of the anti-inflammatories works fastest on a flare?
    - Is indomethacin really superior to ibuprofen for gout?
    - Does it matter which NSAID I pick?
    - Are all NSAIDs equally good for attacks?
    - Which do you find more effective, naproxen or diclofenac?
    - Is there one NSAID that's the gold standard for gout?
    - Would I get more relief from Aleve than from Motrin?
    - Just wondering whether prescription anti-inflammatories beat the shop ones
    - How does Celebrex compare with Indocin for a flare?
    - What's the top NSAID for toe pain?
    - Is Arcoxia more powerful than Brufen?
    - I've got both ibuprofen and naproxen at home. Which one should I choose?
    - My brother swears indomethacin is the only NSAID that works. Is he right?
    - I'm 50 with an ankle flare. Which NSAID should I ask for?
    - Doctor switched me from diclofenac to naproxen. Is one better than the other?
    - Standing in the drugstore now. Advil or Aleve?
    - indomethacin vs naproxen
    - strongest anti inflammatory for gout
    - diclofenac better than ibuprofen gout
    - celebrex or meloxicam for gout
    - Advil or Aleve, what works better on gout?
    - Is indomethacin stronger than diclofenac for gouty pain?
    - Which anti-inflammatory is most powerful for gout?
    - Which NSAID is preferred in gout?
    - Aleve or Advil?
    - Is indomethacin really superior to naproxen?
    - Which anti-inflammatory is strongest for this?
    - Is Celebrex as good as ibuprofen for a flare?
    - Does it matter which NSAID?
    - Ibuprofen versus naproxen versus indo?
    - Which anti-inflammatory is strongest for gout?
    - Motrin or Aleve, which works better on a flare?
    - Advil or Aleve
    - which anti-inflammatory is strongest
    - is naproxen better than ibuprofen
- id: over-the-counter-options
  question: What can I buy over the counter for a flare?
  answer: >-
    Some NSAIDs, such as ibuprofen, are sold without a prescription, and NSAIDs are a first-choice
    flare treatment. That doesn’t make them safe for everyone. Ask the pharmacist first if you have
    kidney, liver, heart or stomach problems, high blood pressure or asthma, are pregnant, or take
    other medicines. Use only one NSAID, follow the directions, and never take one after an allergic
    reaction to a painkiller.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - over the counter
    - OTC
    - without prescription
    - drugstore
    - chemist
    - painkiller
  phrasings:
    - otc medicine for gout
    - best painkiller from the drugstore for gout
    - anything without a prescription for an attack
    - what can i get at the chemist for gout pain
    - non prescription gout relief
    - which painkiller is best for gout
    - what pain reliever can I take for gout
    - what can I get from the pharmacy for gout without a prescription
    - best otc medicine for gout
    - non prescription pain relief for an attack
    - anything at the drugstore for gout
    - OTC gout medicine
    - gout relief without prescription
    - what to buy at the chemist for gout
    - drugstore pills for an attack
    - non prescription gout painkiller
    - Walgreens gout treatment
    - What can I pick up off the shelf to calm a flare?
    - Is there anything a pharmacist can sell me for gout?
    - Which over the counter tablets actually help an attack?
    - Can gout be treated without seeing a doctor for a script?
    - What should I ask for at Boots for a gouty toe?
    - Any medicine available at the medical shop without prescription for gout pain?
    - Are there store-bought options that work on the swelling?
    - Just wondering what I can get at the supermarket for this
    - Do any nonprescription drugs work for gout?
    - What's the best thing to buy OTC when it hits?
    - No insurance and my foot is killing me. What can I get at CVS?
    - It's Sunday and the surgery is shut. What can I buy for an attack?
    - My wife is heading to the pharmacy. What should she get for my gout?
    - I'm away for work without my tablets. Anything over the counter that'll help?
    - Mild flare in the toe, I'm 40. Is there an OTC remedy worth buying?
    - Appointment isn't for a week. What's sold without a prescription to tide me over?
    - what can i get at walgreens for gout
    - drugstore pills for gout
    - what does the chemist sell for gout
    - gout medicine without prescription
    - best store bought painkiller for gout
    - cvs gout relief
    - anything at pharmacy for gout attack
    - finger gout over the counter
    - shelf painkillers for gouty toe
    - What can I get from the chemist without prescription for gout?
    - Which tablet can I buy myself for gouty pain?
    - Any non prescription tablet for gout at the drugstore?
    - What can I pick up at the pharmacy for gout without seeing anyone?
    - Which store bought pain pill works for gout?
    - Anything on the shelf at Boots for gout?
    - Anything from the drugstore that works while I wait for a script?
    - Best non prescription thing for an attack?
    - What can a pharmacist sell me for a flare?
    - What can I grab at Walgreens without a script?
    - Can I buy anything off the shelf that helps?
    - Best drugstore painkiller for this?
    - What OTC stuff works?
    - What can the chemist sell me for an attack?
    - what can I get at the pharmacy
    - anything over the counter for the toe
    - best drugstore painkiller for a flare
    - what works without a prescription
- id: nsaid-amount
  question: How much ibuprofen or naproxen can I take, and for how long?
  answer: >-
    I can’t give a dose, because the safe amount depends on the medicine and on your health. Follow
    your prescription or the label, and ask your doctor or pharmacist how many days to take it.
    Taking more than directed, or for longer, raises the chance of stomach bleeding. If it isn’t
    enough for the pain, call your doctor instead of adding more or taking a second NSAID.
    Acetaminophen (Tylenol) is not an NSAID, so you can ask a pharmacist whether it would suit you.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - ibuprofen dose
    - naproxen dose
    - NSAID dose
    - indomethacin dose
    - how many Aleve
    - NSAID every day
  phrasings:
    - ibuprofen dose for gout
    - how many aleve can i take a day
    - max naproxen for an attack
    - how many days should i take indomethacin
    - is it ok to take advil every day
    - nsaid dosage
    - how long do I continue naproxen after the pain eases
    - is 800 mg of ibuprofen ok for gout
    - how much naproxen for an attack
    - how much ibuprofen should I take for gout
    - indomethacin dose for gout
    - should I carry on with the anti-inflammatory
    - is six weeks on an nsaid too long
    - when can I stop taking indomethacin
    - can I take anti-inflammatories long term
    - how much naproxen for a gout attack
    - how many days can I stay on indomethacin
    - when should I stop the anti inflammatory after a flare
    - naproxen dosage attack
    - max Advil per day
    - how many Aleve can I take
    - indomethacin dosing schedule
    - how many days of naproxen
    - 800 mg ibuprofen how often
    - diclofenac dose for flare
    - hours between naproxen tablets
    - NSAID daily for months
    - when to stop indomethacin
    - etoricoxib 120 for how many days
    - How much ibuprofen does it take to settle a gout attack?
    - Should I keep taking the naproxen for a couple of days after the pain goes?
    - Is a bigger first dose of indomethacin the right way to begin?
    - How long can I safely stay on anti-inflammatories?
    - What do I do when the ibuprofen wears off before the next one is due?
    - Can I go above the amount on the Aleve bottle for gout?
    - Is 500 mg morning and night the usual naproxen amount?
    - How many times a day can diclofenac be taken?
    - Is it okay to be on painkillers every day for half a year?
    - Do I taper the Indocin or just stop once it's better?
    - Just wondering what strength of Motrin people use for flares
    - What's the upper limit for naproxen in 24 hours?
    - Is three weeks too long to be taking ibuprofen?
    - How do I spread NSAID doses so I'm covered through the night?
    - For how many days should I continue the painkiller tablet?
    - Could I take an additional naproxen if two aren't enough?
    - How frequently can I repeat Advil during an attack?
    - What dose of Celebrex is used for a flare?
    - Do I finish the whole course of naproxen if the toe feels fine?
    - Is 2400 mg of ibuprofen a day too much?
    - How many indomethacin capsules do you take, and for how long?
    - How many over the counter Aleve equal the prescription strength?
    - When should I cut back the anti-inflammatory as the attack fades?
    - What amount of Nurofen is safe for a week?
    - I weigh 240 pounds and 400 mg does nothing. How much ibuprofen can I have?
    - Day ten on naproxen for my ankle. How much longer can I keep going?
    - A website says to load up on indomethacin then take it thrice daily. Is that dosing correct?
    - Husband is taking four Advil every four hours. Is that over the limit?
    - Pain's nearly gone after three days. Do I stop the diclofenac now?
    - The label just says as directed. How many naproxen should I take?
    - I've had ibuprofen most days since March. Is that too long?
    - Started allo and I'm living on Aleve. How many weeks is acceptable?
    - Took 500 mg naproxen at six this morning. When can I have the next?
    - I'm 52 with a knee flare. What's the right dose and duration of Brufen?
    - Got 25 mg Indocin capsules. How many at once?
    - Felt a twinge an hour ago. How much naproxen do I start with?
    - how many aleve for gout
    - indomethacin 50 mg how often
    - how many days naproxen for gout
    - max advil per day gout
    - diclofenac dosage acute gout
    - ibuprofen 800 for gout how often
    - naproxen 500 twice daily gout
    - how many indocin capsules daily
    - How many Advil can I have in 24 hours for gout?
    - Naproxen 500 twice daily, for how many days is it safe?
    - Is 800 mg ibuprofen three times a day too much for gout?
    - How long can I keep taking indomethacin?
    - What is the max dose of Aleve in a gout attack?
    - How many days of diclofenac for a gout attack?
    - Is two Aleve every 4 hours too many?
    - How many days can I keep up the naproxen?
    - Is 800 of ibuprofen three times daily too much?
    - Max indomethacin in 24 hours?
    - How many Aleve equal the prescription amount?
    - Been on indo for three weeks, too long?
    - Do I keep taking naproxen for a couple of days once it stops hurting?
    - Safe daily max for Advil in a flare?
    - How long is too long on Aleve?
    - How many ibuprofen can I take in a day for this?
    - How many days in a row can I stay on naproxen?
    - how many Advil can I take
    - how many days can I stay on naproxen
    - is 800 of ibuprofen too much
    - how often can I repeat the Aleve
    - how many ibuprofen in a day for an attack
- id: nsaid-side-effects
  question: What are the risks of NSAIDs?
  answer: >-
    NSAIDs can cause stomach bleeding and allergic reactions. Apart from aspirin, they also raise
    the chance of heart attack, heart failure and stroke, and they may be unsafe with kidney
    disease. Stop and get urgent care if you feel faint or have lasting stomach pain. Call your
    local emergency number for black or bloody stools, vomiting blood, chest pain, trouble
    breathing, stroke signs or a swollen face.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID side effects
    - naproxen side effects
    - ibuprofen side effects
    - indomethacin side effects
    - NSAID risks
  phrasings:
    - naproxen side effects
    - is ibuprofen safe
    - indomethacin side effects
    - who should not take anti inflammatories
    - dangers of nsaids
    - indomethacin makes me dizzy and gives me headaches
    - is it safe to take naproxen long term for gout
    - is indomethacin safe
    - are anti-inflammatories safe for older people
    - is indomethacin risky at my age
    - side effects of indomethacin
    - is it bad to take naproxen for gout every day
    - are anti inflammatories safe long term for gout
    - NSAID side effects
    - naproxen risks
    - dangers of ibuprofen
    - indomethacin side effects dizziness
    - are anti-inflammatories bad for you
    - diclofenac adverse effects
    - What harm can NSAIDs do if I use them for every attack?
    - What should I watch out for while on naproxen?
    - Has anyone felt spaced out or headachy on indomethacin?
    - How risky are anti-inflammatory painkillers really?
    - Are there any side effects of etoricoxib tablets?
    - What are the warning signs that an NSAID isn't agreeing with me?
    - Why do people say to be careful with Advil?
    - Just wondering about the downsides of Aleve
    - Can repeated courses of anti-inflammatories damage your body?
    - What problems can Celebrex cause?
    - Do NSAIDs have long-term consequences?
    - I've been given naproxen and the leaflet is terrifying. Which side effects matter?
    - Five attacks a year, all treated with ibuprofen. What risks am I running?
    - My wife feels odd on Indocin. What are its usual side effects?
    - I'm 47 and rarely take pills. What can go wrong with diclofenac?
    - Doctor said NSAIDs aren't harmless. What did he mean?
    - Toe is improving on meloxicam. Any adverse reactions I should know about?
    - dangers of naproxen
    - is long term ibuprofen harmful
    - arcoxia side effects
    - is celecoxib risky to take
    - What are the dangers of taking Indocin often?
    - Husband takes painkillers for gout almost every week. Is this harmful?
    - Side effects of etoricoxib for gout?
    - Is regular diclofenac use dangerous?
    - Dad takes Voveran like sweets for gout. What can it do to him?
    - Is living on anti-inflammatories going to hurt me?
    - Dangers of frequent indomethacin?
    - What's the harm in popping ibuprofen every attack?
    - Are NSAIDs riskier than people think?
    - What are the odds naproxen does real harm?
    - Is an NSAID every flare bad for me in the long run?
    - Are all these NSAIDs for my flares going to hurt me?
    - are anti-inflammatories risky
    - is taking ibuprofen every attack harmful
- id: nsaids-and-stomach
  question: Can NSAIDs harm my stomach?
  answer: >-
    NSAIDs can cause stomach bleeding. The chance is higher if you are 60 or older, have had an
    ulcer, or take a blood thinner or steroid, so ask first. Your doctor may add a stomach
    protector, such as omeprazole. Stop and get urgent care for faintness or lasting stomach pain.
    Black or bloody stools, or vomiting blood, means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID stomach
    - ulcer
    - omeprazole
    - proton pump inhibitor
    - stomach protector
    - heartburn
  phrasings:
    - naproxen upsets my stomach
    - i had an ulcer can i take ibuprofen
    - why was i given omeprazole with naproxen
    - do i need a stomach protector with anti inflammatories
    - heartburn from indomethacin
    - ppi with nsaid
    - can naproxen cause stomach bleeding
    - naproxen stomach ulcer
    - ibuprofen heartburn
    - omeprazole with naproxen why
    - NSAIDs in the elderly
    - indomethacin upset stomach
    - stomach protector with anti-inflammatories
    - acidity from gout painkillers
    - Is naproxen safe over 70?
    - Can I use ibuprofen for gout if I've had an ulcer before?
    - How do I protect my gut while taking anti-inflammatories?
    - Should older people avoid indomethacin?
    - Do I need a PPI with diclofenac?
    - Does taking naproxen with food stop it harming the stomach?
    - Has anyone had bad indigestion from Aleve during an attack?
    - Are NSAIDs riskier once you're a senior?
    - Will these tablets burn a hole in my stomach lining?
    - Is it okay to take Advil on an empty stomach?
    - Why is pantoprazole given along with the painkiller?
    - Can I take an NSAID with acid reflux or gastritis?
    - How likely is a GI bleed from a week of naproxen?
    - Which anti-inflammatory is gentlest on the tummy?
    - At what age does Indocin become unsafe?
    - My mother is 78 and was prescribed indomethacin. Is that alright at her age?
    - GP gave me lansoprazole with the naproxen. Do I have to take it?
    - Had a duodenal ulcer in 2015. Can I risk ibuprofen for this flare?
    - I'm 67 with gout in the knee. Are anti-inflammatories okay for someone my age?
    - Diclofenac sorts the toe but gives me heartburn. Is it damaging my stomach?
    - I have a sensitive stomach and a hiatus hernia. Will naproxen make it worse?
    - Getting gastric trouble after three days of painkillers. Is the NSAID the cause?
    - Husband takes Aleve for each attack. Should he worry about ulcers?
    - indomethacin stomach pain
    - why omeprazole with naproxen
    - ibuprofen for gout with ulcer
    - ibuprofen effects on stomach
    - indigestion from diclofenac for gout
    - Stomach is burning from the gout painkiller
    - I had a peptic ulcer before. Is diclofenac safe for my gout?
    - Why has doctor given omeprazole along with naproxen?
    - I have gastritis. Will the gout painkiller make it worse?
    - Heartburn and stomach ache on indomethacin
    - Can gout painkillers cause an ulcer?
    - Do I need a stomach protector with my gout anti-inflammatory?
    - Do I need omeprazole with the naproxen?
    - Had an ulcer, is indo a no?
    - Indomethacin is burning a hole in my gut
    - Why was I given lansoprazole with my flare tablets?
    - How do I protect my stomach on anti-inflammatories?
    - Stomach pain from naproxen, keep going?
    - I've been eating Advil like candy. Is my stomach at risk?
    - naproxen is upsetting my stomach
    - do I need a stomach protector with these painkillers
    - will ibuprofen hurt my gut
- id: nsaids-and-kidneys
  question: Can I take an NSAID if I have kidney disease?
  answer: >-
    Not without asking your doctor first. NSAID labels tell people with kidney disease to check
    before use, and the European guideline advises against NSAIDs when kidney function is severely
    reduced. That includes store-bought ibuprofen and naproxen. Mention it too if you take a water
    pill. NSAIDs are only one of three first-choice flare treatments, so ask which is safest for
    your kidneys.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID kidney
    - ibuprofen kidney
    - naproxen kidney
    - anti-inflammatory CKD
  phrasings:
    - is ibuprofen bad for my kidneys
    - naproxen with ckd
    - low egfr can i use aleve
    - anti inflammatories and kidney function
    - indomethacin with renal problems
    - ibuprofen with CKD
    - naproxen kidney damage
    - NSAIDs low eGFR
    - indomethacin and creatinine
    - are anti-inflammatories bad for kidneys
    - Can I take Advil for gout with stage 3 kidney disease?
    - Why was I told to avoid NSAIDs because of my kidneys?
    - Is a short course of naproxen okay with reduced renal function?
    - Does diclofenac harm the kidneys?
    - Is Aleve off limits if you only have one kidney?
    - Can painkillers like etoricoxib increase creatinine?
    - At what GFR do you have to stop using anti-inflammatories?
    - Has anyone's kidney function dropped from ibuprofen during attacks?
    - Just wondering if Celebrex is any kinder to the kidneys
    - Are NSAIDs safe for a renal patient?
    - My eGFR is 48 and my toe has flared. Can I have naproxen?
    - Creatinine came back 1.6. Should I stay away from indomethacin?
    - Dad has weak kidneys and takes furosemide. Is ibuprofen okay for him?
    - I've used Motrin for gout for years. Could it have hurt my kidneys?
    - Nephrologist said no NSAIDs. Does that include the shop-bought ones?
    - indomethacin effects on kidneys
    - is aleve hard on kidneys
    - naproxen effects on kidneys
    - I have one kidney. Can I use ibuprofen for gout?
    - Does Aleve damage kidneys? I have CKD and gout
    - Creatinine 1.7. Is etoricoxib allowed?
    - Can ibuprofen lower kidney function further? Mine is 45 percent and I have gout
    - eGFR 55, is the odd ibuprofen allowed?
    - Doctor says my kidneys are a bit weak, can I still use Aleve?
    - Are NSAIDs out with one kidney?
    - Can I have ibuprofen with CKD 2?
    - is Advil hard on the kidneys
    - kidney numbers are low, naproxen still ok?
- id: nsaids-and-heart
  question: Are NSAIDs safe with heart disease or high blood pressure?
  answer: >-
    Ask your doctor or pharmacist before taking one. Apart from aspirin, NSAIDs raise the chance of
    heart attack, heart failure and stroke. Their labels tell people with heart disease or high
    blood pressure, and those on water pills, to check first. Ibuprofen can also weaken the
    protection that daily aspirin gives your heart. Chest pain, trouble breathing or stroke signs
    means calling your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID heart
    - NSAID blood pressure
    - ibuprofen heart
    - naproxen blood pressure
    - heart failure painkiller
  phrasings:
    - can i take naproxen with high blood pressure
    - ibuprofen after a heart attack
    - i have heart failure is aleve ok
    - do anti inflammatories raise stroke risk
    - advil with my blood pressure pills
    - ibuprofen and high blood pressure
    - naproxen heart risk
    - NSAIDs after a heart attack
    - diclofenac with heart failure
    - does Aleve raise BP
    - Can I take anti-inflammatories for gout if I have a stent?
    - Is indomethacin safe for a heart patient?
    - Will a few days of Advil push my blood pressure up?
    - Is naproxen really the heart friendly NSAID?
    - Do NSAIDs increase the chance of a stroke?
    - Can ibuprofen cancel out my daily baby aspirin?
    - Is Celebrex risky with cardiovascular disease?
    - I am a BP patient, can I take etoricoxib for gout?
    - Why does my cardiologist not want me on anti-inflammatories?
    - Are NSAIDs okay alongside lisinopril for hypertension?
    - Had a bypass four years ago. Is naproxen alright for this attack?
    - I'm 62 and on amlodipine and ramipril. Can I use ibuprofen?
    - Husband has congestive heart failure. Should he avoid Aleve for his gout?
    - My readings went up while on diclofenac. Does it affect blood pressure?
    - Heart disease runs in my family. Should I worry about taking NSAIDs for flares?
    - naproxen and high blood pressure
    - ibuprofen safe after heart attack
    - indomethacin with heart failure
    - diclofenac effects on heart
    - I am hypertensive, is Arcoxia safe for the gout pain?
    - Dad has heart failure, can he take Aleve for his toe?
    - Will naproxen raise my blood pressure?
    - I have two stents. Is diclofenac okay for gout?
    - Can a cardiac patient take indomethacin?
    - Is naproxen safe for a stroke and BP patient with gout?
    - Naproxen with hypertension?
    - Diclofenac after a heart attack?
    - My BP is high, are anti-inflammatories a bad idea?
    - Heart failure and indomethacin?
    - Celebrex with a stent?
    - I have a heart stent, can I use naproxen for attacks?
    - is Aleve safe for my heart
    - does ibuprofen push blood pressure up
- id: nsaids-and-blood-thinners
  question: Can I take an NSAID with a blood thinner?
  answer: >-
    Ask your doctor or pharmacist before you take anything. NSAIDs such as ibuprofen and naproxen
    can cause stomach bleeding, and a blood thinner makes that more likely. Your doctor may choose
    colchicine or a steroid instead, after checking it against all your medicines. Call your local
    emergency number if you have black or bloody stools or vomit blood.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - blood thinner
    - warfarin
    - Eliquis
    - Xarelto
    - anticoagulant
    - apixaban
    - Plavix
  phrasings:
    - ibuprofen with warfarin
    - im on eliquis can i take naproxen for gout
    - xarelto and gout painkillers
    - anticoagulant and anti inflammatory
    - plavix and aleve
    - naproxen and Eliquis
    - NSAID on Xarelto
    - indomethacin with anticoagulant
    - Aleve and Plavix
    - Can I take an anti-inflammatory for gout while on apixaban?
    - Is one or two Advil okay if you're on a blood thinner?
    - Why can't I have naproxen with my rivaroxaban?
    - How big is the bleeding risk mixing diclofenac and Coumadin?
    - Is Celebrex allowed with anticoagulants?
    - Has anyone used ibuprofen for an attack while taking clopidogrel?
    - Can etoricoxib be taken with blood thinning tablets?
    - Will Nurofen affect my INR?
    - Are all NSAIDs ruled out on Pradaxa?
    - Just wondering if a short course of Indocin is safe on thinners
    - I take Eliquis for AFib and my toe is flaring. Can I have Aleve?
    - Dad is on warfarin and the locum prescribed naproxen. Is that safe?
    - Had a DVT last year and still on Xarelto. Is ibuprofen out of the question?
    - I always used indomethacin for attacks. Now I'm anticoagulated, can I still?
    - Wife is 73 and takes edoxaban. Would Advil for her gout be dangerous?
    - Got a mechanical valve, so lifelong thinners. Any NSAID I can use?
    - advil with eliquis
    - indomethacin and warfarin
    - naproxen on xarelto
    - aleve with coumadin
    - Taking Xarelto. Is indomethacin allowed?
    - On clopidogrel and warfarin. Can I take Advil for the toe?
    - Pradaxa and ibuprofen for gout, can they go together?
    - I'm on warfarin for a valve. Is naproxen okay for three days?
    - Can I have Aleve while on Xarelto?
    - Is a couple days of indomethacin risky with apixaban?
    - Coumadin and Advil for my toe?
    - Can you take naproxen on clopidogrel?
    - Is ibuprofen really forbidden on Pradaxa?
    - on warfarin, can I take Advil for the toe
    - naproxen with Eliquis ok?
- id: two-nsaids-together
  question: Can I take two NSAIDs together?
  answer: >-
    No. Use only one NSAID at a time, because taking two adds to the risk of stomach bleeding.
    Ibuprofen, naproxen, indomethacin, diclofenac and celecoxib all belong to this family. Check
    cold and flu products too, since some contain an NSAID. If one isn’t controlling your flare, ask
    your doctor about colchicine or a steroid instead of adding another.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - two NSAIDs
    - ibuprofen and naproxen
    - Advil and Aleve
    - alternate
    - mix anti-inflammatories
  phrasings:
    - can i take ibuprofen and naproxen together
    - advil and aleve at the same time
    - alternate indomethacin and ibuprofen
    - add ibuprofen on top of diclofenac
    - mixing two anti inflammatories
    - ibuprofen and naproxen together
    - Advil with Aleve
    - indomethacin plus ibuprofen
    - alternate two anti-inflammatories
    - diclofenac and naproxen same day
    - Can I top up my naproxen with some Nurofen?
    - Is it safe to mix two different NSAIDs for a bad attack?
    - Would taking Motrin between Indocin doses be okay?
    - Can Aleve be added if I'm already on meloxicam?
    - Do two anti-inflammatories work better than one?
    - Has anyone stacked Celebrex and ibuprofen?
    - Can Brufen and Voveran be taken at the same time?
    - How long after Advil can I switch to naproxen?
    - Is it bad to rotate Aleve and Advil through the day?
    - Does a cold remedy with ibuprofen in it clash with my naproxen?
    - Took naproxen at breakfast and I'm still sore. Can I have ibuprofen now?
    - I'm on daily meloxicam for my hip. May I add indomethacin for gout?
    - Husband is using diclofenac and Nurofen at once. Is that alright?
    - Ankle is no better on Arcoxia. Could I take a second NSAID with it?
    - Got both Advil and Aleve in the cupboard. Any harm in having one of each?
    - aleve and ibuprofen same day
    - can i take advil with indomethacin
    - meloxicam plus naproxen
    - voltaren and ibuprofen together
    - I took Voveran in the morning, can I take Naprosyn now?
    - I use meloxicam daily for back. Can indomethacin be added for gout?
    - Can I alternate Advil and Aleve for gout?
    - Is it safe to use Celebrex and ibuprofen the same day?
    - Can I mix indomethacin with Motrin?
    - Can I alternate Advil and indomethacin?
    - On meloxicam for my back, can I add naproxen for the gout?
    - Ibuprofen between Aleve doses?
    - Can indomethacin and Celebrex be taken the same day?
    - Can I stack Aleve and Advil when it's this bad?
    - can I take Advil and Aleve together
    - ibuprofen on top of indomethacin?
    - alternate naproxen and ibuprofen?
- id: nsaids-and-alcohol
  question: Can I drink alcohol while taking an NSAID?
  answer: >-
    Alcohol can add to the risk. NSAIDs can cause stomach bleeding, and the label warns that the
    chance rises with three or more alcoholic drinks a day. It is also higher if you are 60 or
    older, have had an ulcer, or take a blood thinner or steroid. Ask your pharmacist what is safe
    for you. Black stools or vomiting blood is an emergency.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID alcohol
    - naproxen alcohol
    - ibuprofen alcohol
    - indomethacin alcohol
  phrasings:
    - beer with naproxen
    - can i drink on indomethacin
    - ibuprofen and alcohol
    - is wine ok while taking aleve
    - drinking while on anti inflammatories
    - naproxen and alcohol
    - beer with ibuprofen
    - drinking on indomethacin
    - wine while taking Aleve
    - diclofenac alcohol interaction
    - Can I have a couple of pints while I'm on naproxen?
    - Is it dangerous to mix booze and anti-inflammatories?
    - How long after taking Advil can I have a drink?
    - Will one glass of wine matter on Indocin?
    - Has anyone drunk alcohol during a course of NSAIDs?
    - Can I take whisky while on etoricoxib?
    - Does drinking raise the bleeding risk with ibuprofen?
    - Do I have to stay dry until the naproxen is finished?
    - Is it okay to take an NSAID after a night out?
    - Just wondering about alcohol with Celebrex
    - Wedding on Saturday and I'm on naproxen for my toe. Can I drink?
    - I had four beers and now my foot is twinging. Safe to take ibuprofen?
    - My husband drinks every evening. Is indomethacin risky for him?
    - Attack is nearly over but I'm still on diclofenac. Is a pint okay?
    - I'm 54 and like a nightcap. Does that mix with Aleve?
    - beer while on indomethacin
    - naproxen and drinking
    - wine with ibuprofen for gout
    - Can I have wine tonight while on naproxen for gout?
    - Had 4 beers, is it safe to take indomethacin now?
    - Can I drink while on Arcoxia?
    - Couple of drinks while on naproxen?
    - Wedding tomorrow and I'm on indomethacin, can I drink?
    - Whiskey and Advil on the same evening?
    - Taking indo for this flare, can I have a couple of drinks tonight?
    - can I have a beer on naproxen
    - wine with ibuprofen alright?
- id: nsaids-with-asthma-or-allergy
  question: Can I take an NSAID if I have asthma or a painkiller allergy?
  answer: >-
    Never take an NSAID if you have had an allergic reaction to a painkiller. If you have asthma,
    talk to a doctor or pharmacist before taking one. You still have options, because colchicine and
    steroids also treat flares. If you ever have trouble breathing or a swollen face after a
    painkiller, call your local emergency number.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - NSAID asthma
    - painkiller allergy
    - allergic to aspirin
    - allergic to ibuprofen
  phrasings:
    - im allergic to aspirin can i take naproxen
    - asthma and ibuprofen for gout
    - had a reaction to advil what about aleve
    - nsaid allergy and gout
    - asthmatic are anti inflammatories ok
    - ibuprofen with asthma
    - allergic to NSAIDs gout
    - aspirin allergy naproxen
    - asthmatic anti-inflammatory safe
    - NSAID sensitivity
    - Can asthmatics take naproxen for a gout attack?
    - If I'm allergic to aspirin, is indomethacin also out?
    - Could Advil set off my asthma?
    - Is another NSAID safe if I once reacted to ibuprofen?
    - Why did the pharmacist ask about asthma before selling me Nurofen?
    - Can I use diclofenac if I have a painkiller allergy?
    - Has anyone with asthma used Aleve without trouble?
    - Is Celebrex okay for people who react to other anti-inflammatories?
    - What do I do about flares when I'm allergic to ibuprofen?
    - Do nasal polyps and asthma rule out NSAIDs?
    - I got hives from Motrin years ago. Can I try naproxen for gout?
    - I use an inhaler for mild asthma. Are anti-inflammatories alright?
    - My wife's notes say NSAID allergy. Is indomethacin one of those?
    - Had an allergic reaction to Combiflam as a student. Is etoricoxib safe for me?
    - Asthma since childhood, gout since 50. Can I take ibuprofen?
    - asthmatic can i take naproxen
    - allergic to aspirin is ibuprofen ok
    - I wheeze with aspirin. Can I take Brufen for gout?
    - Allergic to ibuprofen, face swelled once. Can I try naproxen for gout?
    - Asthmatic with gout. Are anti-inflammatories safe?
    - Asthmatic, is Aleve risky for flares?
    - Ibuprofen gives me hives, would naproxen be different?
    - Aspirin allergy, which flare painkillers are out?
    - Allergic to ibuprofen, what do I do for attacks?
    - allergic to aspirin, is Aleve safe for a flare
- id: acetaminophen-for-flare
  question: Does acetaminophen (Tylenol, paracetamol) help gout?
  answer: >-
    Acetaminophen isn’t one of the three first-choice flare treatments, which are NSAIDs, colchicine
    and steroids. It is not an NSAID, so a pharmacist may suggest it for pain if NSAIDs don’t suit
    you. Follow the label, and check that it fits with your other medicines. Ask your doctor about
    colchicine or a steroid to treat the flare itself.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - acetaminophen
    - Tylenol
    - paracetamol
    - Panadol
  phrasings:
    - can i take tylenol for gout
    - paracetamol for a flare
    - is acetaminophen any good for an attack
    - tylenol or ibuprofen for gout
    - panadol with my gout tablets
    - can I take tylenol with colchicine or allopurinol
    - is paracetamol any use for gout
    - can I take tylenol for an attack
    - Tylenol for gout
    - paracetamol gout attack
    - does acetaminophen reduce swelling
    - Panadol for toe pain
    - Dolo 650 for gout
    - is Tylenol an NSAID
    - Crocin uric acid pain
    - Is paracetamol any use against a gout flare?
    - Can I take Tylenol in between my naproxen doses?
    - Why does acetaminophen hardly touch the pain?
    - Is it safe to add paracetamol to indomethacin?
    - Has anyone managed an attack with just Tylenol Arthritis?
    - Will paracetamol do anything for the inflammation?
    - Can extra strength Tylenol be used with colchicine?
    - Does acetaminophen make gout worse?
    - Is paracetamol a decent option when you can't have anti-inflammatories?
    - Just wondering if Panadol is worth taking for this
    - Can I alternate acetaminophen and ibuprofen during a flare?
    - Is Tylenol okay for gout pain?
    - Do doctors recommend paracetamol for attacks?
    - All I have at home is paracetamol. Will it help my ankle?
    - I was told no other NSAIDs with my Indocin. Does Tylenol count?
    - Mum is 84 and only takes paracetamol. Is that enough for gout?
    - On prednisone and still aching at night. Can I have acetaminophen too?
    - Toe started at 3 am. Would two Tylenol take the edge off?
    - The pharmacist suggested paracetamol for my flare. Does it work?
    - does tylenol work on gout
    - paracetamol for uric acid pain
    - tylenol arthritis for gout
    - acetaminophen safe with gout
    - tylenol or ibuprofen gout
    - is panadol enough for gout
    - Will Dolo 650 help in gout pain?
    - Is paracetamol safe for gout patient?
    - Only have Tylenol at home, will it do anything for gout?
    - Is paracetamol enough for gouty pain?
    - Can Panadol be used in gout?
    - Can Crocin be taken for uric acid pain?
    - Does acetaminophen make gout worse or better?
    - Is Tylenol Arthritis useful in gout?
    - Can I take paracetamol as I can't have NSAIDs for my gout?
    - Is Tylenol useless for this?
    - Does paracetamol do anything in an attack?
    - Can I use Panadol since I can't have ibuprofen?
    - Would Tylenol do as my flare med?
    - Only have Tylenol, is it useless?
    - Does paracetamol do anything for a flare?
    - Does Tylenol Arthritis help at all?
    - does Tylenol do anything
    - paracetamol for the toe?
    - is acetaminophen enough for an attack
    - only got Panadol, worth taking?
    - can I take Tylenol when I'm flaring
- id: aspirin-for-flare-pain
  question: Can I take aspirin for gout pain?
  answer: >-
    Ask a doctor or pharmacist first, because aspirin can push uric acid up and can cause stomach
    bleeding. They can suggest a flare treatment that suits you. Low-dose aspirin for your heart is
    a separate matter. If it was prescribed for a good reason, the US guideline suggests staying on
    it. The exception is a rash, allergy signs or bleeding, which need medical help right away.
  lessonId: anti-inflammatory-painkillers-nsaids
  keywords:
    - aspirin for pain
    - aspirin for flare
    - aspirin painkiller
    - Excedrin
  phrasings:
    - is aspirin ok as a painkiller in an attack
    - will aspirin help my flare
    - only have aspirin in the house for the pain
    - excedrin for gout pain
    - bayer for a sore gouty toe
    - does aspirin make gout worse
    - why no aspirin in an attack
    - aspirin for gout pain
    - Disprin during attack
    - Excedrin with gout
    - is aspirin bad in a flare
    - Bayer for swollen toe
    - Can I take a couple of aspirin to ease an attack?
    - Why do people say never to use aspirin for gout?
    - Will aspirin make my flare worse?
    - Is aspirin as good as other anti-inflammatories for gout pain?
    - Does high dose aspirin relieve a gouty joint?
    - Has anyone used BC Powder for an attack?
    - Should I avoid aspirin as a painkiller because of uric acid?
    - Is Anadin okay when my gout is playing up?
    - Just wondering whether aspirin helps or hurts during a flare
    - Can aspirin tablet be taken for gout swelling?
    - Would Alka-Seltzer do anything for gout pain?
    - Only aspirin in the cabinet and my foot is throbbing. Should I take it?
    - I took aspirin for the pain and it seemed to get worse. Is that possible?
    - Grandad always treated his gout with aspirin. Is that a bad idea?
    - I'm 44 and usually reach for aspirin for aches. Fine for gout as well?
    - My husband wants to take two aspirin for his knee attack. Okay or not?
    - is aspirin good for gout
    - excedrin during gout attack
    - why no aspirin for gout pain
    - bc powder for gout
    - Is Disprin good for gout pain?
    - Should I take a couple of aspirin for this gout?
    - Can I use aspirin 325 for the toe pain?
    - Heard aspirin makes attacks worse, can I use it for the pain?
    - Only have Bayer in the house, okay for the toe?
    - Is Excedrin okay for gout pain given the aspirin in it?
    - Is aspirin okay for the pain? It's all I have
    - Will Excedrin or aspirin make it worse?
    - can I take aspirin for the pain
    - heard aspirin makes attacks worse
    - Excedrin ok in a flare?
