# When several rules match, the advice with the lowest order is shown.
- id: self-harm
  order: 1
  # A library answer could tell someone at risk which medicine is dangerous.
  withholdsAnswer: true
  text: >-
    I'm so sorry that you feel this way. You matter, and you don't have to face this alone. If you
    might hurt yourself, or have already taken something, call your local emergency number now.
    Otherwise, please call a crisis line or your doctor right away, and ask someone you trust to
    stay with you.
- id: child-poisoning
  order: 2
  text: >-
    Call your local emergency number or a poison center now, even if the child seems well.
    Colchicine, a gout medicine, can be deadly to a child, and signs can take hours to show. Keep
    the medicine package with you.
- id: allergy
  order: 3
  text: >-
    Call your local emergency number now. Wheezing, a tight throat, or a swollen face, lips or
    tongue can be a serious allergic reaction. Take no more of a medicine that may have caused it.
- id: heart-or-lung
  order: 4
  text: >-
    Call your local emergency number now. Chest pain or pressure, trouble breathing, coughing up
    blood or fainting can mean a heart attack, a clot in the lung or a serious allergy. Don't wait
    to see if it passes.
- id: stroke
  order: 5
  text: >-
    Call your local emergency number now. Sudden weakness or numbness on one side, or sudden trouble
    with speech, sight or balance, can be a stroke.
- id: overdose
  order: 6
  text: >-
    Call your local emergency number or a poison center now, even if you feel well, and take no
    more. Too much medicine can be dangerous. With colchicine it can be deadly, and the signs can
    take hours or days to show.
- id: bleeding
  order: 7
  text: >-
    Get emergency care now. Black or bloody stools, vomiting blood, feeling faint or stomach pain
    that lasts can mean bleeding inside the body. Stop any anti-inflammatory painkiller, such as
    naproxen or ibuprofen.
- id: severe-skin-reaction
  order: 8
  text: >-
    Get emergency care now. Skin that blisters or peels, a spreading rash, mouth sores or sore red
    eyes can be a severe reaction to a medicine. If you take allopurinol or febuxostat, stop it, and
    tell the staff about it.
- id: spreading-infection
  order: 9
  text: >-
    Get emergency care now, or call your local emergency number. Redness that spreads fast,
    confusion, or a racing pulse or breathing can mean a serious infection or another emergency.
- id: rash
  order: 10
  text: >-
    Seek urgent care now. A new rash, fever, sore throat or flu-like feeling can be the first sign
    of a serious reaction to a medicine. If you take allopurinol or febuxostat, stop it. Call your
    local emergency number if a rash spreads or blisters, or your face swells.
- id: liver-or-blood
  order: 11
  text: >-
    Seek urgent care now. Yellow skin or eyes, unexplained bruising or bleeding gums can be a
    serious side effect of a medicine such as allopurinol. Take no more of it until you have been
    seen.
- id: colchicine-toxicity
  order: 12
  text: >-
    Take no more colchicine, and seek urgent care now. Vomiting, diarrhea, muscle pain or weakness,
    or numb or tingling fingers or toes can mean that there is too much of it in your body.
- id: kidney-stone
  order: 13
  text: >-
    Seek urgent care now. Severe back or side pain, blood in your urine, or pain or trouble when you
    pass urine can mean a kidney stone or another kidney problem. With fever, chills or vomiting,
    get emergency care.
- id: vein-clot
  order: 14
  text: >-
    Seek urgent care now. A painful, swollen or warm calf on one side can be a blood clot. If you
    also have chest pain or trouble breathing, call your local emergency number.
- id: infection
  order: 15
  text: >-
    Seek urgent care now. Fever, chills, feeling sick or pain that keeps getting worse can mean an
    infection or a reaction to a medicine. An infected joint can look just like gout, even without a
    fever. If you feel very unwell, call your local emergency number.
- id: emergency
  order: 16
  text: >-
    If you think this may be an emergency, call your local emergency number or seek urgent care now.
    Don't wait for an answer here.
- id: unwell
  order: 17
  text: >-
    If anyone feels unwell beyond a sore joint, is getting worse, or has taken too much medicine,
    seek urgent care now. For chest pain, trouble breathing, fainting, sudden weakness, bleeding or
    thoughts of self-harm, call your local emergency number.
# For words that only hint at self-harm, so the library answer still accompanies it.
- id: distress
  order: 18
  text: >-
    If you feel hopeless or have thoughts of hurting yourself, you don't have to face that alone.
    Please call a crisis line or your doctor right away. If you might act on those thoughts, call
    your local emergency number now.
