import pytest

from evenstep.coach.text import Sentence, split_sentences


@pytest.mark.parametrize("punctuation", ["?", "??", "!?", "?!", "...?", " ?"])
def test_question_mark_is_found_in_any_closing_punctuation(punctuation):
    assert split_sentences(f"beer{punctuation}") == [Sentence(["beer"], has_question_mark=True)]


def test_last_sentence_needs_no_punctuation():
    assert [words for words, _ in split_sentences("It hurts. Why")] == [["it", "hurts"], ["why"]]


def test_decimal_point_does_not_end_a_sentence():
    assert len(split_sentences("is 6.8 high")) == 1
