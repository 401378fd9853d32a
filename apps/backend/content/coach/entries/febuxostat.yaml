- id: what-febuxostat-does
  question: What is febuxostat?
  answer: >-
    Febuxostat, sold as Uloric and Adenuric, is a daily pill that lowers uric acid. It blocks the
    same enzyme as allopurinol, so your body makes less uric acid and flares become rarer over time.
    Flares often increase at first, and a blood test can show after two weeks whether your level is
    coming down. Febuxostat doesn’t treat the pain of a flare. In the US, it is kept for people who
    can’t use allopurinol or didn’t get enough benefit from it. Tell your doctor about any heart
    trouble before you start.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - uloric
    - adenuric
    - purpose
  phrasings:
    - what is uloric for
    - tell me about adenuric
    - how does febuxostat work
    - doctor prescribed febuxostat what does it do
    - who should take uloric
    - febuxostat for gout
    - should I try febuxostat
    - is uloric any good
    - does febuxostat work well for lowering uric acid
    - febuxostat 40 mg uses
    - how does uloric work
    - been prescribed adenuric, what is it
    - anybody tried febuxostat
    - uloric for gout
    - does febuxostat cut production of uric acid or help excrete it
    - experiences with adenuric
    - information on febuxostat tablets
    - what is feburic used for
    - how effective is febuxostat
    - what other names is febuxostat sold under
    - febuxostat brands
    - is adenuric the same as uloric
    - what is Uloric
    - febuxostat uses
    - Adenuric tablets
    - Febutaz 40 what for
    - febuxostat reviews
    - Uloric experiences
    - is febuxostat effective
    - Feburic
    - febuxostat mechanism
    - tell me about febuxostat
    - what is Zurig used for
    - Has anybody here tried Uloric, and how did it go?
    - What does febuxostat do to uric acid?
    - Is febuxostat a painkiller or a preventive?
    - Who is febuxostat meant for?
    - Would Uloric be a good medicine for me?
    - How long has febuxostat been on the market and does it have a good record?
    - Is Adenuric the same drug as Uloric?
    - Does febuxostat stop the body from making urate?
    - Will febuxostat dissolve my crystals?
    - Just wondering what people think of febuxostat
    - Do I need febuxostat to get my level under control?
    - Is Febustat a good tablet for uric acid?
    - What type of drug is febuxostat?
    - Can somebody explain Uloric in simple terms?
    - How well does febuxostat prevent attacks?
    - Does febuxostat help with the pain of a flare?
    - What should I know about Adenuric before I agree to it?
    - Any success stories with febuxostat?
    - Why would someone be prescribed febuxostat?
    - How quickly and how well does Uloric bring levels down?
    - I saw an advert for Uloric, what is it?
    - Is febuxostat a xanthine oxidase inhibitor?
    - What are the benefits of going on febuxostat?
    - Does febuxostat really work?
    - Doctor has written Febuget 40 for three months. What does this medicine do?
    - My rheumatologist mentioned something called febuxostat. Never heard of it, what is it?
    - I'm 59 with a UA of 9.3. Been offered Uloric, is it any good?
    - Found Adenuric in Mum's pill organiser. What's it for?
    - My tablets have a local brand name but the ingredient is febuxostat. Is that an effective one?
    - Husband was given samples of Uloric. How is it supposed to help?
    - Four attacks since January. Considering febuxostat and would like to hear from users.
    - Just collected my first pack of febuxostat. What will it actually do?
    - A colleague says Uloric changed his life. What's the story with it?
    - Been taking febuxostat two months without knowing why. Can you explain its purpose?
    - basic information on febuxostat
    - Is Uloric worth trying?
    - What's febuxostat's job in gout treatment?
    - what is adenuric
    - generic name for uloric
    - feburic tablet used for
    - how uloric works
    - uloric tablets what for
    - is uloric good for gout
    - febuxostat drug class
    - does uloric stop gout pain
    - febutaz 40 uses
    - febuxostat is taken for what
    - What is the use of Febutaz 40?
    - My doctor prescribed Uloric, can you tell me about it?
    - What is febuxostat good for?
    - Is febuxostat for gout or for kidney? What is its purpose?
    - How does Uloric bring down uric acid?
    - Febuxostat 40 mg is used for which problem?
    - Information about febuxostat tablets please
    - What is Zurig 40 (febuxostat) meant for?
    - Uloric, what is it?
    - Is Uloric a pain medicine or a uric acid medicine?
    - What's Uloric?
    - Being moved to Adenuric, know nothing about it
    - How does febu work?
    - Experiences with febuxostat?
    - Is Feburic a painkiller or a preventer?
    - Doctor mentioned a newer tablet beginning with F. What does it do?
    - Is Uloric the same sort of thing as allo?
    - Tell me about febuxostat, I start Monday
    - What class of drug is Adenuric?
    - Is febuxostat a daily thing that lowers urate?
    - What's the deal with febu?
- id: febuxostat-or-allopurinol
  question: Which is better, febuxostat or allopurinol?
  answer: >-
    Neither is best for everyone, but allopurinol usually comes first. Both cut the amount of uric
    acid that you make. In the US, febuxostat is kept for people who can’t use allopurinol or don’t
    get enough benefit from it. In the UK, NICE allows either one first, but picks allopurinol for
    people with major heart or artery disease. One large trial found more heart-related deaths with
    febuxostat, and another did not. Weigh the choice with your doctor. With either one, a rash or
    signs of an allergy mean stopping it and getting medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - allopurinol
    - versus
    - better
    - difference
    - switch
  phrasings:
    - uloric vs allopurinol
    - difference between allo and febuxostat
    - should I switch from allopurinol to adenuric
    - is febuxostat stronger than allopurinol
    - compare zyloprim and uloric
    - is febuxostat safer than allopurinol
    - does febuxostat have fewer side effects than allopurinol
    - allopurinol or febuxostat
    - why would I get febuxostat instead of allopurinol
    - is uloric more effective than allopurinol
    - changing from febuxostat to allopurinol
    - allo isn't doing enough, would uloric be better
    - how do febuxostat and allopurinol compare
    - febuxostat vs allopurinol for gout
    - uloric versus allo
    - thinking of swapping allopurinol for febuxostat
    - is adenuric stronger than zyloric
    - what advantage has uloric over allopurinol
    - how do febuxostat and allopurinol differ
    - changing from uloric back to allo
    - which has fewer side effects, allopurinol or uloric
    - why would a doctor choose febuxostat rather than allopurinol
    - should I ask for uloric in place of allo
    - is febuxostat more effective than allopurinol
    - which is the safer of allo and adenuric
    - my doctor wants to move me from allopurinol to febuxostat, is it a good idea
    - is uloric worth it compared with allo
    - allopurinol or febuxostat, which should I choose
    - does febuxostat lower urate more than allopurinol
    - are uloric and allopurinol the same kind of drug
    - how do I switch from allo to adenuric
    - febuxostat vs allopurinol
    - Uloric or allopurinol
    - Zyloric vs Febutaz
    - switching from allopurinol to febuxostat
    - difference between allo and Uloric
    - Adenuric compared to allopurinol
    - which is safer allopurinol or febuxostat
    - is Uloric stronger than allo
    - first choice allopurinol or febuxostat
    - change from febuxostat to allopurinol
    - allo versus febux
    - best uric acid lowering tablet of the two
    - febuxostat 40 equals how much allopurinol
    - pros and cons Uloric allopurinol
    - is febuxostat better
    - allopurinol febuxostat comparison
    - why allopurinol first
    - Which of the two brings uric acid down faster, allo or febuxostat?
    - Does Uloric have fewer side effects than allopurinol?
    - Why would my doctor move me off allopurinol and onto febuxostat?
    - Has anyone used both and preferred one over the other?
    - Can I swap between the two depending on what's in stock?
    - Is there any reason to favour allopurinol other than the price?
    - Which should a newly diagnosed person try first, Uloric or allo?
    - Over many years, is febuxostat or allopurinol the safer bet?
    - Is the newer drug really an improvement on allopurinol?
    - Why do Indian doctors give febuxostat while the West uses allopurinol?
    - Do febuxostat and allopurinol work in the same way?
    - Should I ask to be changed to Uloric or stay with allopurinol?
    - Which is gentler on the kidneys, allopurinol or febuxostat?
    - Just wondering whether Adenuric is worth it over plain old allo
    - Which one is best for uric acid, Zyloric or Feburic?
    - How do the guidelines rank allopurinol and febuxostat?
    - Is it a step up or a step sideways going from allo to Uloric?
    - Will I get fewer flares with febuxostat than with allopurinol?
    - What made you pick allopurinol rather than febuxostat?
    - Is it straightforward to go back to allopurinol from Uloric?
    - Why does my insurer make me try allopurinol before Uloric?
    - Are they basically interchangeable, allo and febuxostat?
    - Which is more potent milligram for milligram, febuxostat or AP?
    - If cost were no object, would you take Uloric or allopurinol?
    - How do I decide between the two main urate lowering pills?
    - Does febuxostat shrink tophi better than allopurinol does?
    - What advantages does febuxostat have over allopurinol?
    - Is allopurinol outdated now that febuxostat exists?
    - Did anyone notice a difference after changing over from allo to Adenuric?
    - My GP prefers allopurinol and the specialist prefers febuxostat, who's right?
    - Can a person alternate febuxostat and allopurinol?
    - For an older patient, which of allopurinol and febuxostat is preferred?
    - Is there a head to head trial of Uloric against allopurinol?
    - Would I be better off on febuxostat instead of my allopurinol?
    - I'm on 300 mg allo with a level of 6.4. Doc is floating Uloric, is it a better drug?
    - Been given the choice of allopurinol or febuxostat. I'm 43 and healthy, which would you go for?
    - Uloric has worked for five years but my plan dropped it. Will allopurinol do the same job?
    - Hospital changed Dad from allopurinol to febuxostat without saying why. What's the difference?
    - Taking Febutaz since one year. New doctor says shift to Zyloric, which is better?
    - Seeing my GP on Wednesday to begin treatment. Should I request allopurinol or Adenuric?
    - After my last attack the rheumatologist talked about replacing allo with Uloric. Good move?
    - My brother takes febuxostat and I take allopurinol. Is his superior?
    - UA is 10.2 and I want it down quickly. Febuxostat or allopurinol?
    - Moving abroad where only allopurinol is sold. Can I switch from febuxostat?
    - Did lots of reading and I'm more confused. Allo or Uloric for the long haul?
    - Husband has done fine on allopurinol. Any benefit in upgrading to febuxostat?
    - I want arguments to take to my doctor. Why choose allopurinol over febuxostat?
    - Started on febuxostat straight away. Shouldn't allopurinol have been tried first?
    - Uloric versus Zyloprim effectiveness
    - Which has the better track record, AP or febuxostat?
    - allopurinol to Uloric switch worth it
    - Is febuxostat the same as allopurinol?
    - is febuxostat stronger than zyloric
    - switching allopurinol to febuxostat
    - Adenuric or Allopurinol – Which Is Safer?
    - difference between uloric and zyloprim
    - One doctor wrote Zyloric and another wrote febuxostat. Which should I prefer?
    - Is allopurinol or Uloric better for a heart patient?
    - Is Uloric safer than allopurinol?
    - Difference between Zyloric and Feburic?
    - Should I change over from allopurinol to febuxostat?
    - Which lowers uric acid better, allopurinol 300 or febuxostat 40?
    - Why did my doctor choose febuxostat instead of allopurinol?
    - Zyloric vs Febutaz, which has better results?
    - Doctor changed my medicine from Zyloric to Febutaz. Is it better?
    - Is febuxostat newer and stronger than allopurinol?
    - Allo vs febu?
    - Is Uloric stronger than what I'm on, 300 of allopurinol?
    - Why is the older drug always tried first rather than febuxostat?
    - Given a choice of the two urate pills, which would you pick?
    - Worth swapping from Zyloric to Adenuric?
    - Which of the two has the better safety record, allo or Uloric?
    - My doctor in Asia went straight to febuxostat and skipped allo. Odd?
    - What's the actual difference between febuxostat and allopurinol?
    - People who've tried both, which did you prefer?
    - If febuxostat is more potent why isn't everyone on it?
    - Doing okay on allo but curious whether Uloric would be an upgrade
    - Zyloprim or Uloric for a 40 year old with no other issues?
    - Why did my specialist change me from allopurinol to Adenuric?
    - Is febu gentler than allo?
    - Febuxostat versus allopurinol for getting levels down
    - Should I ask to change from allo to febu?
    - Pros and cons, Uloric against allo?
    - Insurance makes me fail allopurinol before Uloric. Is allo actually the inferior one?
    - Switching from allo to Uloric, worth it?
    - Why is febuxostat second choice in America?
    - Adenuric or Zyloric, does it make much difference?
- id: febuxostat-and-heart
  question: Is febuxostat safe for my heart?
  answer: >-
    The evidence is mixed. In the CARES trial, in people with heart or artery disease, heart-related
    deaths were more common with febuxostat than allopurinol: about 43 versus 32 per 1,000. The US
    label carries a boxed warning about this. A second large trial, FAST, found no extra deaths. The
    American College of Rheumatology suggests switching medicine, where possible, if you have heart
    or artery disease, so go over your history with your doctor. Call your local emergency number
    for chest pain, trouble breathing or signs of a stroke.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - heart
    - boxed warning
    - black box
    - cardiovascular
    - death
  phrasings:
    - uloric black box warning
    - does febuxostat cause heart attacks
    - adenuric with heart disease
    - cardiovascular risk of febuxostat
    - CARES and FAST trials
    - I have a stent can I take uloric
    - is uloric linked to a higher risk of death
    - worried about the heart warning on febuxostat
    - I have a stent, is adenuric safe
    - cardiovascular risk with febuxostat
    - read that uloric raises the risk of death, should I stop
    - febuxostat heart risk
    - CARES trial
    - FAST study febuxostat
    - febuxostat cardiovascular death
    - Adenuric and heart disease
    - Does Uloric cause heart attacks?
    - How worried should I be about the FDA warning on febuxostat?
    - Is the increased cardiac mortality with febuxostat real?
    - Can I take febuxostat if I have a stent?
    - Does febuxostat raise the chance of stroke?
    - Has the heart scare over Uloric been disproved?
    - Is febuxostat risky for the heart in someone with no cardiac history?
    - Is Febutaz safe for heart patient?
    - Just wondering whether to have my heart checked before starting Adenuric
    - Why do the two big febuxostat heart studies disagree?
    - Should people with angina or AFib avoid Uloric?
    - What does the boxed warning on my gout pills mean?
    - I had a bypass in 2018. My doctor has prescribed febuxostat, is that wise?
    - Dad has heart failure and takes Adenuric. Should it be changed?
    - Four years on Uloric with great numbers. Just saw the lawsuits about heart deaths and I'm rattled.
    - Heart disease runs in my family. Does that make febuxostat a bad idea?
    - I'm 64 with high blood pressure and cholesterol. Is febuxostat dangerous for my heart?
    - My cardiologist frowned when he saw febuxostat on my list
    - Do you think the cardiovascular concerns about febuxostat are justified?
    - Pharmacist asked about heart problems before handing over the febuxostat. Why?
    - Is Uloric bad for your arteries?
    - adenuric after stent
    - uloric heart attack risk
    - Heart patient with bypass. Is Uloric risky for me?
    - I read Uloric has a black box warning. Should my husband be on it?
    - Does febuxostat cause heart attack?
    - I have angina. Can I take Adenuric?
    - Is there a cardiac risk with Febuget?
    - Family history of heart attacks. Should I avoid febuxostat?
    - That black box warning has me spooked
    - Had a bypass, should I be on Uloric?
    - CARES vs FAST, which do I believe?
    - Does febu cause cardiac deaths?
    - Family history of heart attacks and just prescribed Adenuric
    - Is the cardiovascular scare about febuxostat overblown?
    - Should someone with a prior stroke be on febuxostat?
    - Why did the FDA put a warning on Uloric?
    - Healthy heart, 38. Do I need to worry about the febuxostat mortality study?
    - Is Uloric going to give me a heart attack?
    - Boxed warning on febuxostat, how real is it?
    - Cardiologist wants me off Uloric
    - My dad had a stroke on Uloric. Could it have been the drug?
    - Uloric cardiac risk
    - Febuxostat with angina?
- id: febuxostat-side-effects
  question: What are the side effects of febuxostat?
  answer: >-
    The most common ones on the US label are nausea, joint pain, a rash and changes in liver tests.
    Flares often increase at first. It also carries warnings about heart-related death, liver injury
    and serious skin reactions. For a rash or signs of an allergy, stop it and get medical help at
    once. Yellow eyes or skin, or dark urine, need advice right away. For chest pain or signs of a
    stroke, call your local emergency number.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - side effects
    - liver
    - nausea
    - rash
    - risks
  phrasings:
    - uloric side effects
    - is febuxostat bad for the liver
    - nausea on adenuric
    - rash from febuxostat
    - is febuxostat safe
    - risks of taking uloric long term
    - does febuxostat cause tiredness, headache or joint pain
    - is uloric dangerous
    - problems with febuxostat
    - side effects of febuxostat 40 mg
    - is febuxostat safe to take long term
    - can febuxostat cause weight gain or hair loss
    - just been put on adenuric, what should I look out for
    - back pain or muscle aches on febuxostat
    - could uloric be causing these symptoms
    - dizzy and tired since starting adenuric
    - stomach trouble on febuxostat
    - problems since starting uloric
    - does adenuric harm the liver
    - feeling unwell on febuxostat
    - what are the risks of uloric
    - can febuxostat cause aches or tiredness
    - bad reaction to adenuric
    - what to watch for on uloric
    - febuxostat side effects
    - Uloric adverse effects
    - febuxostat liver enzymes
    - Adenuric nausea
    - febuxostat joint pain
    - Febutaz side effects
    - febuxostat rash
    - Uloric tiredness
    - is febuxostat well tolerated
    - What problems have people had on Uloric?
    - Did febuxostat push up your liver tests?
    - Are febuxostat's side effects similar to the ones from allopurinol?
    - Can Adenuric cause diarrhoea or headaches?
    - Is it normal to ache all over after starting febuxostat?
    - What should I watch for when I go on febuxostat?
    - Does febuxostat damage the liver?
    - Is there any side effect of taking Feburic for long time?
    - Do the unpleasant effects of Uloric fade after a few weeks?
    - Can febuxostat make you dizzy or sleepy?
    - Just wondering whether febuxostat causes weight gain
    - Which febuxostat reactions are serious?
    - Has anyone felt sick to the stomach on febuxostat?
    - Are side effects more common on 80 mg than on 40?
    - Can you be allergic to febuxostat?
    - I feel lousy on febuxostat, is that typical?
    - What are the risks and warnings for Adenuric?
    - ALT doubled three months after I began Uloric. Is the drug responsible?
    - Husband starts febuxostat next week. What side effects might he get?
    - Ten days on Adenuric 80. Queasy and headachy, is that from the tablets?
    - I'm 52 and sensitive to medicines. How rough is febuxostat?
    - Taking Zurig 40 since a month. Having muscle pain and gas, is it side effect?
    - Urate is down to 4 on febuxostat. But my skin is itchy, could that be the drug?
    - The Uloric leaflet is frightening. Which of those effects are common?
    - My urine has gone dark since starting febuxostat
    - downsides of febuxostat
    - Any bad experiences with febuxostat?
    - febuxostat liver damage
    - can adenuric cause joint pain
    - febuxostat adverse effects
    - uloric rash nausea
    - uloric effects on liver
    - Does Feburic have side effects?
    - Feeling nausea since starting febuxostat 80. Is it from the tablet?
    - Will Uloric upset my liver?
    - Can febuxostat affect liver enzymes?
    - What are the harms of taking Uloric?
    - Rash on arms after Febuget 40. Is it a known effect of febuxostat?
    - Joint aches and upset stomach on Adenuric. Are these side effects?
    - Is febuxostat harmful?
    - What should my mother watch for on Uloric, any adverse effects?
    - Febuxostat side effects in elderly?
    - Dark urine and nausea on febuxostat
    - Nauseous since switching to Uloric
    - Any downsides to febu?
    - Liver numbers went up on Adenuric
    - Dark pee on febuxostat 80
    - Rash on Uloric as well, after the same with allo
    - What should I watch for in the first weeks of febuxostat?
    - Does febu itself cause achy joints?
    - How do people feel on febuxostat day to day? Any problems?
    - Is Uloric bad for the liver?
    - Feeling rough since Adenuric, what is it known to cause?
    - Febu side effects?
    - Itchy and queasy on febuxostat
    - Yellow tinge to my skin on Uloric
    - What adverse effects does Uloric have?
- id: taking-febuxostat
  question: How should I take febuxostat?
  answer: >-
    Take it each day as your prescription says, with or without food. Your doctor sets the dose, and
    blood tests show whether it is bringing your uric acid down. Flares often increase at first, so
    you may get a second medicine for a while. Never take febuxostat with azathioprine or
    mercaptopurine. If you get a rash or signs of an allergy, stop it and get medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - dose
    - with food
    - time of day
    - how to take
  phrasings:
    - febuxostat with or without food
    - best time of day for adenuric
    - uloric morning or night
    - febuxostat 40 mg or 80 mg
    - how to take uloric to get the best result
    - febuxostat morning or night
    - does uloric need to be taken with food
    - Uloric with food
    - how to take Febutaz
    - febuxostat once daily?
    - Can I take febuxostat on an empty stomach?
    - How many times a day should I take febuxostat 40?
    - What time of day works best for febuxostat?
    - When would the dose go from 40 up to 80?
    - How do I get the best results from my febuxostat?
    - Should Feburic be taken before food or after food?
    - Do I need to take febuxostat at the same hour daily?
    - Are there any special instructions for taking Uloric?
    - Is twice daily febuxostat ever used?
    - Do I need extra water or a cover medicine when I begin febuxostat?
    - Got my first box of Adenuric today. How am I meant to take it?
    - Uric acid is 8.6. Which strength of febuxostat is suitable and how to take?
    - Level is 6.5 after two months on 40 mg. Is 80 the next step for febuxostat?
    - I work nights. When should I swallow my Uloric?
    - The label just says as directed. What are the directions for febuxostat?
    - I'm 48 and take my other pills at bedtime. Can febuxostat go then too?
    - proper way to use febuxostat
    - Does febuxostat have to be taken every single day?
    - febuxostat before or after food
    - best time to take uloric
    - uloric with milk or meals
    - Can febuxostat be taken on empty stomach?
    - Does the gout tablet Feburic need to be taken with meals?
    - Best time to take febuxostat, and with food or not?
    - Do I take Uloric daily or only sometimes?
    - Can I take Feburic at night after meals?
    - Does Uloric need to go with a meal?
    - Febuxostat at breakfast or bedtime?
    - Any instructions for Adenuric? The box just says once daily
    - Is febu okay on an empty stomach?
    - What's the right way to take Uloric, and does food matter?
    - Do I have febuxostat daily even when I'm fine?
    - Any tips on when and how to swallow the febuxostat?
    - Can Adenuric be taken without breakfast?
    - Been given Uloric samples. How am I supposed to take them?
    - Does febu have to be taken with meals?
- id: allopurinol-and-heart
  question: Can I take allopurinol if I have heart disease?
  answer: >-
    Often, yes. NICE, which writes UK guidelines, picks allopurinol over febuxostat for people with
    major heart or artery disease. One large trial found fewer heart-related deaths with allopurinol
    than with febuxostat, and a second found no extra deaths with febuxostat. Those trials don’t
    show that allopurinol protects the heart. Tell your doctor about any heart trouble, and weigh
    the choice together.
  lessonId: febuxostat
  keywords:
    - allopurinol heart
    - allopurinol cardiovascular
    - allopurinol stroke
  phrasings:
    - is allopurinol bad for your heart
    - does allo protect the heart
    - allopurinol after a heart attack
    - zyloprim with heart failure
    - does allopurinol affect stroke risk
    - allopurinol heart disease
    - is allopurinol safe for the heart
    - allopurinol cardiovascular benefit
    - allopurinol after heart attack
    - Does allopurinol protect against heart attacks and strokes?
    - Can a heart failure patient take allopurinol?
    - Is allo okay with atrial fibrillation?
    - Does allopurinol carry the same heart warning as Uloric?
    - Is Zyloric safe for cardiac patient?
    - I've read that allopurinol helps angina, is that true?
    - Could allopurinol be bad for my arteries?
    - Just wondering whether allo puts any strain on the heart
    - Will allopurinol lower my cardiovascular risk?
    - Had two stents fitted last year. Can I go on allopurinol?
    - Dad had a triple bypass. His GP wants to start allopurinol, any danger?
    - I'm 70 with coronary artery disease. Is allopurinol the right gout drug for me?
    - Wife has a pacemaker and a leaky valve. Is allopurinol alright for her?
    - Should my cardiologist approve before I begin allo?
    - Does allopurinol cause heart problems?
    - Had a mini stroke in 2021. Is it fine to stay on allopurinol?
    - allopurinol with heart failure
    - Is Zyloric okay after angioplasty?
    - Had a heart attack last year. May I continue allopurinol?
    - Is allopurinol safe in heart failure?
    - Had a stent last year, is allopurinol okay?
    - Does allo protect against heart attacks?
    - Any cardiac risk with Zyloprim like the other one has?
    - Dad has angina and was just given allo
    - With coronary disease, is the older urate pill fine for me?
    - Is allopurinol cardioprotective?
    - Heart failure patient, okay to begin allo?
    - Is allo okay after a triple bypass?
    - I've got AF and a bad valve, is allopurinol fine for the heart?
    - Is allo the safer urate drug for heart patients?
    - is my daily tablet alright for my heart
- id: febuxostat-and-kidneys
  question: Is febuxostat safe for my kidneys?
  answer: >-
    Febuxostat can be used with kidney disease. The US label needs no dose change when kidney
    function is mildly or moderately reduced, and limits the dose when it is severely reduced.
    Kidney inflammation has been reported in people taking it, and I can’t say how it would affect
    your kidneys over the years. Ask your doctor how often to test them, and have any worsening
    result reviewed. For a rash or signs of an allergy, stop it and get medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - kidneys
    - renal
    - egfr
    - creatinine
  phrasings:
    - do I need kidney tests while on febuxostat
    - febuxostat and kidney function
    - can uloric harm the kidneys
    - adenuric with ckd
    - febuxostat with stage 3 kidney disease
    - is febuxostat hard on the kidneys
    - does febuxostat raise creatinine
    - my egfr dropped since starting febuxostat
    - renal side effects of febuxostat
    - does febuxostat protect the kidneys
    - I have one kidney. Can I take uloric?
    - febuxostat on dialysis
    - do I need kidney tests while on adenuric
    - is the febuxostat dose changed for weak kidneys
    - is febuxostat kinder to kidneys than allopurinol
    - My nephrologist wants me on febuxostat and my gfr is 35. Is that safe?
    - years of uloric and renal health
    - can febuxostat lead to kidney failure
    - feburic and kidneys
    - febuxostat renal impairment
    - why was I switched to febuxostat because of my kidneys
    - is uloric ok with low gfr
    - should I worry about my kidneys on febuxostat
    - creatinine up after three months of adenuric
    - Dad has chronic kidney disease and was just given febuxostat. Will it make that worse?
    - is febuxostat nephrotoxic
    - kidney monitoring on uloric
    - can people with poor kidney function use febuxostat
    - is febuxostat ok for the kidneys
    - Does Uloric harm the kidneys?
    - febuxostat and creatinine
    - is uloric ok in renal disease
    - febuxostat effects on kidneys
    - Is febuxostat fine for a renal patient?
    - Creatinine went up a bit after starting Uloric. Is it bad for kidneys?
    - Can febuxostat be taken with creatinine 2?
    - Is Uloric safe with kidney stage 3?
    - Is Uloric okay at stage 3 CKD?
    - GFR slipped since going on febu
    - Nephrologist chose febuxostat, is it gentle on renal function?
    - Will years of Adenuric harm my kidneys?
    - Does febuxostat need adjusting for poor renal function?
    - Creatinine is 1.6, is Uloric going to make it worse?
    - Febu and renal safety?
    - Can febuxostat be used with an eGFR of 25?
    - Is febuxostat easier on the kidneys than people say, or should I get them checked often?
    - Uloric with reduced GFR?
- id: febuxostat-dose
  question: How is my febuxostat dose decided?
  answer: >-
    Your doctor sets it from your blood tests, so I can’t give you a number. You begin on a starting
    dose, and uric acid can be retested after as little as two weeks. If it is still above the goal
    that you agreed on, the dose may be raised. Strengths differ between countries, and the US label
    limits the dose in severe kidney disease. Don’t raise, lower or alternate doses yourself. For a
    rash or signs of an allergy, stop febuxostat and get medical help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - dose
    - strength
    - increase
  phrasings:
    - how much uloric do I take
    - febuxostat dosage
    - is 80mg febuxostat too much
    - what dose of febuxostat is best
    - uloric 40 or 80
    - usual dose of febuxostat
    - is 120 mg febuxostat too much
    - febuxostat every other day
    - how much febuxostat should I be on
    - usual dose of uloric
    - adenuric starting dose
    - maximum febuxostat per day
    - febuxostat 40 or 80
    - should my uloric be increased
    - is 80 mg of febuxostat a lot
    - when do doctors go up to 120 of adenuric
    - can I begin febuxostat on a smaller amount
    - what strengths does febuxostat come in
    - I have been on the lowest uloric for two months and I'm at 6.7. Is a higher dose the next step?
    - febuxostat titration
    - can I take febuxostat every other day
    - is my febuxostat dose too high
    - febuxostat dose equal to my old allopurinol
    - why did my doctor double my febuxostat
    - lowest effective dose of febuxostat
    - My level fell to 3.4 on adenuric. Could the dose come down?
    - does body weight decide the febuxostat dose
    - stepping up febuxostat slowly
    - feburic dosage
    - will a stronger febuxostat clear the crystals sooner
    - right amount of uloric for tophi
    - do I stay on the same febuxostat dose forever
    - is a small dose of febuxostat enough
    - I'm changing over from allopurinol. What strength of febuxostat will they start me on?
    - febuxostat dosing for gout
    - alternate day febuxostat
    - febuxostat 40 or 80 mg
    - Adenuric 120 mg
    - febuxostat starting dose
    - maximum dose of Uloric
    - What's the right amount of febuxostat for gout?
    - Can Uloric be taken every other day?
    - Is 80 mg too strong to start with?
    - Just wondering whether 20 mg of febuxostat would be enough
    - How does the doctor choose the febuxostat strength?
    - What dose of Uloric are you all on?
    - Doctor prescribed 120 mg. Is that a normal febuxostat dose?
    - febuxostat 40 vs 80 mg
    - adenuric 120 mg too much
    - usual uloric starting dose
    - Uric acid is 8.9, should febuxostat be 40 or 80 mg?
    - Is 120 mg febuxostat a normal dose?
    - What strength of Uloric is usually given at first?
    - How much febuxostat per day?
    - Should my Uloric go up to 80?
    - Doctor wrote febuxostat 40 twice daily. Is this dose proper?
    - What is the starting dose of Adenuric?
    - 40 or 80 of febuxostat?
    - Is 120mg Adenuric too much?
    - What amount of Uloric equals 300 allo?
    - Could I alternate 40 and 80 febu?
    - Why does the UK start febuxostat higher than the US?
    - When do they raise Uloric?
    - Started on 80 of febu, isn't that high for a beginner?
    - Would 20mg febuxostat be enough for me?
    - What's the top dose of Adenuric?
    - Still 6.5 on Uloric 40, do they go to 80?
    - How is the febu strength chosen?
    - Can I go from 80 to 120 febuxostat myself?
    - Usual starting amount of febuxostat?
- id: febuxostat-time-to-work
  question: How soon will febuxostat start working?
  answer: >-
    Febuxostat lowers uric acid quickly enough that your level can be retested after two weeks.
    Flares take much longer to stop, because crystals need months or even years to clear. They often
    increase at first, which doesn’t mean that febuxostat is wrong for you, and your doctor may add
    a second medicine to prevent them. Judge it by your blood tests. Keep taking it meanwhile,
    unless you get a rash, signs of an allergy, or yellow eyes or skin. Then stop it and get medical
    help at once.
  lessonId: febuxostat
  keywords:
    - febuxostat
    - time
    - work
    - weeks
  phrasings:
    - how long does febuxostat take to work
    - how quickly does uloric bring levels down
    - how long until I am attack free on uloric
    - how long will I keep getting gout on febuxostat
    - how soon does febuxostat start lowering urate
    - how quickly will uloric work
    - when does uloric kick in
    - how fast does febuxostat lower uric acid
    - weeks until adenuric works
    - how soon will I feel better on febuxostat
    - when will attacks stop on uloric
    - how do I know febuxostat is working
    - does febuxostat work right away
    - first blood test after starting febuxostat
    - febuxostat onset
    - I began adenuric ten days ago and my foot still hurts. Is it too soon to expect anything?
    - three months of febuxostat and no change in pain
    - how long before uloric clears the crystals
    - does febuxostat act faster than allopurinol
    - what should I expect in the first month of febuxostat
    - timeline for febuxostat
    - how long should I give uloric before judging it
    - when will my level drop on feburic
    - My urate halved in a month on febuxostat. How much longer until the flares ease off?
    - time to see results with febuxostat
    - will febuxostat help this week
    - how many days for febuxostat to take effect
    - how long until febuxostat reaches full effect
    - when should I recheck my level on uloric
    - is two weeks long enough for adenuric
    - febuxostat seems slow to help
    - how quickly can febuxostat get me to goal
    - Just picked up my first box of uloric. When should things start improving?
    - Can I judge whether febuxostat is effective by whether I flare?
    - how quickly uloric lowers uric acid
    - days for febuxostat to show results
    - One week on Febustat, when should I see results?
    - How fast does febuxostat lower the level?
    - When can I retest to see if Uloric has worked?
    - In how many days uric acid will be normal with febuxostat?
    - How fast does febu drop your level?
    - Two weeks on Uloric, too soon to retest?
    - When will I feel the benefit of Adenuric?
    - How long did febuxostat take to end your attacks?
    - A month of febuxostat, should my labs have changed by now?
    - How long for Uloric to take effect?
    - Does febuxostat act within days?
    - When should I recheck after starting Uloric to see if it's working?
    - Three months on Adenuric and still having attacks, how long does it need?
    - How speedy is Uloric?
