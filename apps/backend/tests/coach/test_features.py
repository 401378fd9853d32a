import math

import pytest

from evenstep.coach.features import extract_text_features
from evenstep.coach.models import CoachTerm
from evenstep.coach.vocabulary import Vocabulary

VOCABULARY = Vocabulary(
    [
        CoachTerm(id="beer", role="topic", synonyms=["lager"], broader_terms=["alcohol"]),
        CoachTerm(id="allopurinol", role="gout", synonyms=[], broader_terms=[]),
    ]
)


def test_synonym_gives_its_term_its_broader_term_and_its_own_stem():
    assert set(extract_text_features("lagers", VOCABULARY)) == {"beer", "alcohol", "~lager"}


@pytest.mark.parametrize("text", ["beer while taking allopurinol", "allopurinol and then beer"])
def test_key_terms_of_a_sentence_pair_up_in_any_order(text):
    assert "allopurinol & beer" in extract_text_features(text, VOCABULARY)


def test_key_terms_of_different_sentences_do_not_pair_up():
    assert "allopurinol & beer" not in extract_text_features("allopurinol. beer", VOCABULARY)


def test_features_have_unit_length():
    features = extract_text_features("one lager or two with allopurinol", VOCABULARY)

    assert math.hypot(*features.values()) == pytest.approx(1)


def test_question_outweighs_a_statement():
    features = extract_text_features("I take allopurinol. Beer?", VOCABULARY)

    assert features["beer"] > features["allopurinol"]


def test_statements_weigh_the_same_without_a_question():
    features = extract_text_features("I take allopurinol. Beer", VOCABULARY)

    assert features["beer"] == features["allopurinol"]


def test_statement_does_not_weaken_a_term_of_the_question():
    features = extract_text_features("Beer with allopurinol? I like beer.", VOCABULARY)

    assert features["beer"] == features["allopurinol"]
