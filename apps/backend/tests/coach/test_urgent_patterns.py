import pytest

from evenstep.coach.text import parse_phrase
from evenstep.coach.urgent_patterns import PartIndex, matches_pattern, parse_pattern

WORD_GROUPS = {"pain": ["pain", "killing me"]}


def matches(pattern_text, sentence, min_start=0):
    pattern = parse_pattern(pattern_text)
    spans_by_part = PartIndex(pattern, WORD_GROUPS).find_spans(parse_phrase(sentence))
    return matches_pattern(pattern, spans_by_part, min_start)


def test_index_finds_a_phrase_and_a_longer_one_that_starts_with_it():
    index = PartIndex(["chest", "chest x ray"], WORD_GROUPS)

    spans_by_part = index.find_spans(parse_phrase("my chest x ray"))

    assert spans_by_part == {"chest": [(1, 2)], "chest x ray": [(1, 4)]}


def test_prefix_of_a_phrase_does_not_match():
    assert not matches("$pain", "killing time")


@pytest.mark.parametrize("sentence", ["my calf is killing me", "pains in my calf"])
def test_parts_match_in_any_order(sentence):
    assert matches("calf + $pain", sentence)


@pytest.mark.parametrize(("word_count", "expected"), [(6, True), (7, False)])
def test_parts_are_at_most_six_words_apart(word_count, expected):
    assert matches("calf + $pain", f"calf {'word ' * word_count} pain") is expected


def test_one_word_does_not_match_two_parts():
    assert not matches("$pain + $pain", "pain")


def test_first_part_before_min_start_does_not_match():
    assert not matches("calf + $pain", "calf pain", min_start=1)


def test_empty_alternative_is_skipped():
    assert not matches("calf |", "my toe")
