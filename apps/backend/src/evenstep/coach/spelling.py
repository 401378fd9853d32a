from array import array
from bisect import bisect_right
from collections import Counter
from collections.abc import Iterable
from itertools import chain

from spellchecker import SpellChecker

from evenstep.coach.text import Sentence, split_sentences, split_words
from evenstep.text_matching import find_similar_indexes

MIN_WORD_LENGTH = 4

# Hashes need a tenth of the dictionary's memory. They are built at import, so that only gunicorn's
# master process ever holds the dictionary itself.
ENGLISH_WORD_HASHES = array("q", sorted(map(hash, SpellChecker(language="en"))))


def is_english_word(word: str) -> bool:
    word_hash = hash(word)
    return ENGLISH_WORD_HASHES[bisect_right(ENGLISH_WORD_HASHES, word_hash) - 1] == word_hash


def count_tokens(texts: Iterable[str]) -> Counter[str]:
    """Count the whitespace-separated tokens, which is several times faster than `split_words`."""
    return Counter(chain.from_iterable(map(str.split, texts)))


class SpellingCorrector:
    """Corrects misspellings towards the words of the library's `token_counts`.

    English words are never changed, so that "goat" does not become "gout".
    """

    def __init__(self, token_counts: Counter[str]) -> None:
        self._word_counts: Counter[str] = Counter()
        for token, count in token_counts.items():
            for word in split_words(token):
                self._word_counts[word] += count
        # Of equally similar candidates, the most frequent one wins.
        self._candidates = [word for word, _ in self._word_counts.most_common()]

    def correct_word(self, word: str) -> str:
        is_known = word in self._word_counts or is_english_word(word)
        if is_known or word.isdigit() or len(word) < MIN_WORD_LENGTH:
            return word
        matches = find_similar_indexes(word, self._candidates)
        return self._candidates[matches[0]] if matches else word

    def parse_sentences(self, text: str) -> list[Sentence]:
        """Return the sentences of `text`, with their words corrected."""
        return [
            sentence._replace(words=[self.correct_word(word) for word in sentence.words])
            for sentence in split_sentences(text)
        ]
