"""Converts a message to the keywords that entries have weights for."""

import math
from collections.abc import Sequence
from itertools import combinations, pairwise

from evenstep.coach.text import Words, split_sentences, stem_words
from evenstep.coach.vocabulary import Vocabulary

Features = dict[str, float]
"""Maps a keyword to its strength.

| Keyword        | Meaning                                                |
| -------------- | ------------------------------------------------------ |
| `lower`        | A term                                                 |
| `lower dose`   | Adjacent terms                                         |
| `dose & lower` | Key terms anywhere in one sentence                     |
| `~drop`        | A stem as typed, which keeps what synonyms merge away  |
"""

KEY_TERM_STRENGTH = 1.0
OTHER_TERM_STRENGTH = 0.55
TERM_PAIR_STRENGTH = 0.45
STEM_STRENGTH = 0.4


def extract_sentence_features(words: Words, vocabulary: Vocabulary) -> Features:
    terms = vocabulary.extract_terms(words)
    key_terms = sorted(set(filter(vocabulary.is_key_term, terms)))
    broader_terms = [broader for term in terms for broader in vocabulary.get_broader_terms(term)]
    pairs = [*map(" ".join, pairwise(terms)), *map(" & ".join, combinations(key_terms, 2))]
    return (
        {f"~{stem}": STEM_STRENGTH for stem in stem_words(words)}
        | dict.fromkeys(pairs, TERM_PAIR_STRENGTH)
        | dict.fromkeys(terms, OTHER_TERM_STRENGTH)
        | dict.fromkeys([*key_terms, *broader_terms], KEY_TERM_STRENGTH)
    )


def extract_features(message: Sequence[Words], vocabulary: Vocabulary) -> Features:
    """Return a vector of unit length, so that scores do not grow with the length of `message`."""
    features: Features = {}
    for words in message:
        features |= extract_sentence_features(words, vocabulary)
    length = math.hypot(*features.values())
    return {keyword: strength / length for keyword, strength in features.items()}


def extract_text_features(text: str, vocabulary: Vocabulary) -> Features:
    """Like `extract_features`, for library text, which needs no spelling correction."""
    return extract_features(split_sentences(text), vocabulary)
