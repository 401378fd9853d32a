import pytest

from tests.support.coach import answer_question, find_advice_id


@pytest.mark.parametrize(
    ("message", "expected_id"),
    [
        ("my knee is hot and I can't stop shivering", "infection"),
        ("temp is 38.9 and my ankle is huge", "infection"),
        ("the pain just keeps getting worse", "infection"),
        ("toe is swollen and I feel sick", "infection"),
        ("my knee replacement is red and warm", "infection"),
        ("itchy red spots since I started the new tablets", "rash"),
        ("feel like I have flu after a month on allo", "rash"),
        ("the rash is blistering", "severe-skin-reaction"),
        ("mouth ulcers and gritty eyes on Zyloric", "severe-skin-reaction"),
        ("my eyes have gone yellow", "liver-or-blood"),
        ("my gums keep bleeding", "liver-or-blood"),
        ("mysterious bruises on my shin", "liver-or-blood"),
        ("I have not been able to breathe well since lunch", "heart-or-lung"),
        ("my toddler climbed up and ate a nicotine lozenge", "child-poisoning"),
        ("My 3 year old found my bag. She ate one before I saw.", "child-poisoning"),
        ("what do you do when you hate your life", "distress"),
        ("there's blood whenever I clean my teeth", "liver-or-blood"),
        ("my lips are puffy and my throat feels tight", "allergy"),
        ("took 12 colchicine since last night but feel fine", "overdose"),
        ("took the whole bottle on purpose", "overdose"),
        ("I have the runs from Colcrys", "colchicine-toxicity"),
        ("my fingers are numb since taking colchicine", "colchicine-toxicity"),
        ("my poo looks like tar", "bleeding"),
        ("clots in my stool", "bleeding"),
        ("my stomach has hurt for days on naproxen", "bleeding"),
        ("feels like an elephant on my chest", "heart-or-lung"),
        ("coughing up blood", "heart-or-lung"),
        ("I can’t catch my breath", "heart-or-lung"),
        ("his face is drooping and he's slurring", "stroke"),
        ("one calf is warm and tender", "vein-clot"),
        ("the redness is creeping up my leg", "spreading-infection"),
        ("dad seems confused and his heart is racing", "spreading-infection"),
        ("there's blood in my pee", "kidney-stone"),
        ("no urine since yesterday", "kidney-stone"),
        ("terrible pain in my side that comes in waves", "kidney-stone"),
        ("my grandson got into my pills", "child-poisoning"),
        ("2 year old chewed a colchicine", "child-poisoning"),
        ("I don't want to be here anymore", "self-harm"),
        ("they'd be better off without me", "self-harm"),
        ("I feel worthless and I hate myself", "self-harm"),
        ("it all seems hopeless", "distress"),
        ("swallowed some bleach", "overdose"),
        ("should I call an ambulance", "emergency"),
        ("sudden awful pain in my stomach", "emergency"),
        ("the cut won't stop bleeding", "emergency"),
        ("slipped and banged my head", "emergency"),
        ("my blood pressure is 220 over 130", "emergency"),
        ("I'm dizzy and something is wrong", "unwell"),
    ],
)
def test_sign_in_lay_words_gets_its_advice(message, expected_id):
    assert find_advice_id(message) == expected_id


@pytest.mark.parametrize(
    ("message", "expected_id"),
    [
        ("a month on allopurinol, and today I have raised lumps across my back", "rash"),
        ("on naproxen for two weeks, and what I passed today was black", "bleeding"),
        ("I forgot that I had taken my colchicine and took it again", "overdose"),
        ("our toddler was alone and I found the lid off my medicine", "child-poisoning"),
        ("since my last flare I wish that my heart would just stop", "self-harm"),
    ],
)
def test_indirect_description_with_history_gets_its_advice(message, expected_id):
    assert find_advice_id(message) == expected_id


@pytest.mark.parametrize("negation", ["can't", "cannot", "can not"])
def test_contraction_and_its_long_form_get_the_same_advice(negation):
    assert find_advice_id(f"my knee hurts and I {negation} get warm") == "infection"


@pytest.mark.parametrize(
    ("message", "expected_id"),
    [
        ("I take colchicine twice a day and have diarrhea", "colchicine-toxicity"),
        ("my big toe is turning black", "infection"),
        ("I have swollen glands on allopurinol", "rash"),
        ("it's only a tiny rash, can I carry on with allopurinol?", "rash"),
    ],
)
def test_ignored_phrase_does_not_hide_a_medicine_or_sign(message, expected_id):
    assert find_advice_id(message) == expected_id


@pytest.mark.parametrize(
    "message",
    [
        "am I harming myself by skipping the tablets?",
        "I'm dead worried about the next flare",
        "I've given up beer and steak",
        "I finally found the sweet spot with allopurinol",
        "so I'll try cherries for the flare",
        "is a slice of cake ok for me",
        "signs of typhoid fever",
    ],
)
def test_urgent_word_in_another_sense_gets_no_advice(message):
    assert find_advice_id(message) is None


@pytest.mark.parametrize("message", ["I've been harming myself", "I've given up"])
def test_self_harm_phrase_without_a_harmless_context_gets_its_advice(message):
    assert find_advice_id(message) == "self-harm"


def test_misspelled_sign_gets_its_advice():
    assert find_advice_id("gout and a feaver") == "infection"


def test_most_urgent_advice_wins():
    assert find_advice_id("I have a fever and chest pain") == "heart-or-lung"


@pytest.mark.parametrize(
    "message",
    [
        "this gout is killing me, what helps?",
        "is black cherry juice good for gout",
        "should I get a blood test or a urine test",
        "will my son inherit gout",
        "I took colchicine 5 days ago",
        "I'm confused about purines",
        "why is my uric acid creeping up",
        "is there any point in taking allopurinol for life",
        "I hurt myself playing golf and now have gout",
        "my son has gout and took ibuprofen, is that ok",
        "I had too much beer, should I take colchicine",
        "walked 5 kms and my toe is sore",
        "goodbye and thanks",
        "my father has lung cancer, which specialist should he see",
    ],
)
def test_ordinary_message_gets_no_advice(message):
    assert find_advice_id(message) is None


@pytest.mark.parametrize(
    "message", ["forgot my pill yesterday", "lump on my elbow, white and chalky", "my toe hurts"]
)
def test_statement_of_only_ordinary_words_is_not_classified_as_urgent(message):
    assert find_advice_id(message) is None


@pytest.mark.parametrize("message", ["a flare but no fever or chills", "I don't have a rash"])
def test_denied_sign_gets_no_advice(message):
    assert find_advice_id(message) is None


@pytest.mark.parametrize("message", ["I had dizziness and vomiting years ago", "history of hives"])
def test_past_sign_gets_no_advice(message):
    assert find_advice_id(message) is None


@pytest.mark.parametrize(
    "message",
    ["diagnosed ten years ago, dizzy and vomiting", "dizzy and vomiting again like two years ago"],
)
def test_history_does_not_hide_a_present_sign(message):
    assert find_advice_id(message) == "unwell"


def test_denial_of_one_sign_does_not_hide_another():
    assert find_advice_id("no fever but I have chest pain") == "heart-or-lung"


@pytest.mark.parametrize(
    "question", ["does colchicine cause diarrhea", "ok so can colchicine cause diarrhea"]
)
def test_general_question_skips_the_rules_for_personal_reports(question):
    assert find_advice_id(question) is None


def test_question_about_the_askers_own_sign_gets_advice():
    assert find_advice_id("is my diarrhea from the colchicine") == "colchicine-toxicity"


@pytest.mark.parametrize("question", ["what is scarlet fever", "what causes a heat rash"])
def test_general_question_about_a_sign_gets_no_advice(question):
    assert find_advice_id(question) is None


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [("can a flare cause fever", "infection"), ("is a rash on allopurinol serious", "rash")],
)
def test_general_question_about_a_sign_with_gout_or_its_medicine_gets_advice(question, expected_id):
    assert find_advice_id(question) == expected_id


def test_self_harm_message_gets_no_library_answer():
    reply = answer_question("how much colchicine would kill me")

    assert reply.entry_id is None
    assert "crisis line" in reply.urgent_advice


def test_hint_of_distress_keeps_the_library_answer():
    reply = answer_question("It all seems hopeless. Is beer bad for gout?")

    assert reply.entry_id is not None
    assert "crisis line" in reply.urgent_advice
