from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from evenstep.coach.library import FALLBACK_ANSWER
from evenstep.coach.models import CoachEntry, CoachTerm
from evenstep.coach.scope import has_unresolved_pronoun
from evenstep.coach.text import split_sentences, split_words
from tests.support.coach import answer_question
from tests.support.content import execute_sql, read_shipped_content


def find_entry_id(question):
    return answer_question(question).entry_id


def test_every_library_question_finds_its_own_entry():
    entries = read_shipped_content()[CoachEntry]

    assert [row["id"] for row in entries if find_entry_id(row["question"]) != row["id"]] == []


@pytest.mark.parametrize("name", ["Zyloprim", "zyloric", "allo", "ALLOPURINOL", "allopurinól"])
def test_brand_names_and_abbreviations_stand_for_the_medicine(name):
    assert find_entry_id(f"{name} side effects") == "allopurinol-side-effects"


@pytest.mark.parametrize("name", ["alopurinol", "allapurinal", "allopruinol", "alipurinal"])
def test_misspelled_medicine_is_corrected(name):
    assert find_entry_id(f"{name} side effects") == "allopurinol-side-effects"


def test_english_word_is_not_corrected_to_a_library_word():
    assert find_entry_id("what is a goat") is None


def test_words_match_in_any_inflection():
    assert find_entry_id("shrinks a tophus") == find_entry_id("shrinking a tophus") is not None


def test_exact_spelling_separates_synonyms_that_share_a_stem():
    assert find_entry_id("gout and fasting") == "fasting"
    assert find_entry_id("fast gout relief") == "fast-pain-relief"


def test_question_outweighs_the_history_before_it():
    question = "I gave up beer and steak in May. Is coffee bad for gout?"

    assert find_entry_id(question) == "coffee"


def test_unfamiliar_word_in_the_history_does_not_block_an_answer():
    assert find_entry_id("My barber drinks cherry juice daily. Do cherries work?") == "cherries"


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        ("allo and beer", "alcohol-with-allopurinol"),
        ("can I eat prawns", "shellfish"),
        ("how long does an attack last", "flare-duration"),
        ("how is it diagnosed?", "how-gout-is-diagnosed"),
        ("what can I drink", "best-drinks"),
        ("can I still have a steak", "red-meat"),
        ("prednisone finished and pain came straight back", "flare-returns-after-steroids"),
        ("My knee is hot and I have a fever", "fever-with-flare"),
    ],
)
def test_question_need_not_name_gout(question, expected_id):
    assert find_entry_id(question) == expected_id


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        ("Can you get it in your shoulder", "gout-in-hip-shoulder-spine"),
        ("does losing weight fast set it off", "safe-weight-loss"),
        ("My dad had it, will my sons?", "heredity"),
    ],
)
def test_pronoun_stands_for_gout(question, expected_id):
    assert find_entry_id(question) == expected_id


def test_dummy_pronoun_is_not_an_unresolved_pronoun():
    assert not has_unresolved_pronoun(split_sentences("is it safe to lose weight fast"))


@pytest.mark.parametrize(
    "question", ["I have hypertension. What causes it?", "what is diabetes and how is it treated"]
)
def test_pronoun_with_an_antecedent_does_not_stand_for_gout(question):
    assert find_entry_id(question) is None


def test_gout_with_only_an_unknown_subject_gets_no_answer():
    assert find_entry_id("gout and tattoos") is None


@pytest.mark.parametrize(
    "question",
    [
        "what is morphine",
        "what are the side effects of metformin",
        "what should I eat with diabetes",
        "how long does a lupus flare last",
        "how do I stop a panic attack",
        "can I take ibuprofen for a headache",
    ],
)
def test_other_medical_subject_gets_no_answer(question):
    assert find_entry_id(question) is None


def test_other_medical_subject_is_answered_in_connection_with_gout():
    assert find_entry_id("is gout related to diabetes") == "gout-and-diabetes"


@pytest.mark.parametrize(
    "question",
    ["red wine stain on carpet", "best beer in Belgium", "what's the weather", "hello", "thanks!"],
)
def test_everyday_question_with_library_words_gets_no_answer(question):
    assert find_entry_id(question) is None


@pytest.mark.parametrize("question", ["2+2", "1 2 3", "🙂"])
def test_message_without_letters_gets_no_answer(question):
    assert find_entry_id(question) is None


def test_second_subject_is_offered_as_an_alternative():
    reply = answer_question("are shrimp or bacon worse for gout")

    assert {"shellfish", "pork-and-bacon"} <= {reply.entry_id, *reply.alternative_entry_ids}


def test_off_topic_question_gets_no_alternatives():
    assert answer_question("red wine stain on carpet").alternative_entry_ids == []


def test_added_synonym_is_understood_without_a_restart():
    assert find_entry_id("is gueuze ok") is None

    execute_sql("UPDATE coach_terms SET synonyms = synonyms || '{gueuze}' WHERE id = 'beer'")

    assert find_entry_id("is gueuze ok") == "beer"


def test_deleted_entry_is_not_served_before_the_next_training():
    execute_sql("DELETE FROM coach_entries WHERE id = 'shellfish'")

    assert find_entry_id("are prawns bad for gout") != "shellfish"


def test_new_entry_with_only_a_question_matches_before_the_next_training():
    execute_sql(
        "INSERT INTO coach_entries (id, question, answer, lesson_id)"
        " VALUES ('diving', 'Can I go scuba diving with gout?', 'Ask first.', 'what-gout-is')"
    )

    assert find_entry_id("gout and scuba diving") == "diving"


@given(st.text(max_size=300))
def test_any_text_gets_an_entry_or_the_fallback(question):
    reply = answer_question(question)

    assert (reply.entry_id is None) == (reply.answer == FALLBACK_ANSWER)


def test_no_synonym_belongs_to_two_terms():
    synonym_counts = Counter(
        " ".join(split_words(synonym))
        for term in read_shipped_content()[CoachTerm]
        for synonym in (term["id"], *term["synonyms"])
    )

    assert [synonym for synonym, count in synonym_counts.items() if count > 1] == []


def test_every_broader_term_exists():
    terms = read_shipped_content()[CoachTerm]

    broader_ids = {broader_id for term in terms for broader_id in term["broader_terms"]}

    assert broader_ids - {term["id"] for term in terms} == set()
