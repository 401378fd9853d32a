from array import array
from bisect import bisect_right
from collections import Counter
from collections.abc import Iterable

from spellchecker import SpellChecker

from evenstep.coach.text import Words, split_sentences, split_words
from evenstep.text_matching import find_similar_indexes

MIN_WORD_LENGTH = 4

# Hashes need a tenth of the dictionary's memory. They are built at import, so that only gunicorn's
# master process ever holds the dictionary itself.
ENGLISH_WORD_HASHES = array("q", sorted(map(hash, SpellChecker(language="en"))))


def is_english_word(word: str) -> bool:
    word_hash = hash(word)
    return ENGLISH_WORD_HASHES[bisect_right(ENGLISH_WORD_HASHES, word_hash) - 1] == word_hash


class SpellingCorrector:
    """Corrects misspellings towards the words of `library_texts`.

    English words are never changed, so that "goat" does not become "gout".
    """

    def __init__(self, library_texts: Iterable[str]) -> None:
        self._word_counts = Counter(word for text in library_texts for word in split_words(text))
        # Of equally similar candidates, the most frequent one wins.
        self._candidates = [word for word, _ in self._word_counts.most_common()]

    def correct_word(self, word: str) -> str:
        is_known = word in self._word_counts or is_english_word(word)
        if is_known or word.isdigit() or len(word) < MIN_WORD_LENGTH:
            return word
        matches = find_similar_indexes(word, self._candidates)
        return self._candidates[matches[0]] if matches else word

    def parse_sentences(self, text: str) -> list[Words]:
        """Return the corrected words of each sentence of `text`."""
        return [[self.correct_word(word) for word in words] for words in split_sentences(text)]
