from spellchecker import SpellChecker

from evenstep.coach.spelling import is_english_word


def test_every_dictionary_word_is_english():
    assert [word for word in SpellChecker(language="en") if not is_english_word(word)] == []


def test_misspelling_is_not_english():
    assert not is_english_word("feaver")
