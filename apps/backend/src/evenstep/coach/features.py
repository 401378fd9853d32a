"""Converts a message to the keywords that entries have weights for."""

import math
from collections.abc import Sequence
from itertools import combinations, pairwise
from typing import NamedTuple

from evenstep.coach.text import Sentence, Words, split_sentences, stem_words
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
ADJACENT_PAIR_STRENGTH = 0.45
KEY_PAIR_STRENGTH = 0.3
STEM_STRENGTH = 0.4
# The statements around a question are mostly history.
STATEMENT_SCALE = 0.55


class MessageKeywords(NamedTuple):
    terms: set[str]
    features: Features


def build_sentence_features(words: Words, terms: Sequence[str], vocabulary: Vocabulary) -> Features:
    key_terms = sorted(set(filter(vocabulary.is_key_term, terms)))
    broader_terms = [broader for term in terms for broader in vocabulary.get_broader_terms(term)]
    return (
        {f"~{stem}": STEM_STRENGTH for stem in stem_words(words)}
        | dict.fromkeys(map(" ".join, pairwise(terms)), ADJACENT_PAIR_STRENGTH)
        | dict.fromkeys(map(" & ".join, combinations(key_terms, 2)), KEY_PAIR_STRENGTH)
        | dict.fromkeys(terms, OTHER_TERM_STRENGTH)
        | dict.fromkeys([*key_terms, *broader_terms], KEY_TERM_STRENGTH)
    )


def extract_keywords(message: Sequence[Sentence], vocabulary: Vocabulary) -> MessageKeywords:
    """The features have unit length, so that scores do not grow with the length of `message`."""
    all_terms: set[str] = set()
    features: Features = {}
    for words, has_question_mark in message:
        terms = vocabulary.extract_terms(words)
        all_terms.update(terms)
        scale = 1 if has_question_mark else STATEMENT_SCALE
        for keyword, strength in build_sentence_features(words, terms, vocabulary).items():
            features[keyword] = max(features.get(keyword, 0), scale * strength)
    length = math.hypot(*features.values())
    unit_features = {keyword: strength / length for keyword, strength in features.items()}
    return MessageKeywords(all_terms, unit_features)


def extract_text_features(text: str, vocabulary: Vocabulary) -> Features:
    """Return the features of library text, which needs no spelling correction."""
    return extract_keywords(split_sentences(text), vocabulary).features
