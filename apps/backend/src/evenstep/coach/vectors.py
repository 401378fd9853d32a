"""Converts terms to features, and features to weighted vectors."""

import math
import sys
from collections import Counter, defaultdict
from collections.abc import Sequence
from itertools import pairwise

from evenstep.coach.models import TermRole
from evenstep.coach.vocabulary import Vocabulary

Features = dict[str, float]
"""Maps a term, or two adjacent terms joined by a space, to its strength."""

ROLE_WEIGHTS: dict[TermRole | None, float] = {
    "gout": 1.4,
    "gout_hint": 1.2,
    "topic": 1.0,
    "other_topic": 0.9,
    "detail": 0.9,
    None: 0.7,
    "common": 0.6,
}
UNKNOWN_WORD_WEIGHT = 0.3
TERM_PAIR_WEIGHT = 0.35
BROADER_TERM_STRENGTH = 0.5
# A term in one phrasing out of ten has half the strength of a term in all of them.
FREQUENCY_EXPONENT = 0.3


def build_features(terms: Sequence[str], vocabulary: Vocabulary) -> Features:
    broader_terms = [broader for term in terms for broader in vocabulary.get_broader_terms(term)]
    pairs = [sys.intern(" ".join(pair)) for pair in pairwise(terms)]
    return dict.fromkeys(broader_terms, BROADER_TERM_STRENGTH) | dict.fromkeys([*terms, *pairs], 1)


def average_features(samples: Sequence[Features]) -> Features:
    totals: Features = defaultdict(float)
    for sample in samples:
        for feature, strength in sample.items():
            totals[feature] += strength / len(samples)
    return {feature: total**FREQUENCY_EXPONENT for feature, total in totals.items()}


def calculate_dot_product(first: Features, second: Features) -> float:
    return sum(first[feature] * second[feature] for feature in first.keys() & second.keys())


class Vectorizer:
    """Weights a feature by its role, and by how few of `entry_features` hold it."""

    def __init__(self, entry_features: Sequence[Features], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._total_entry_count = len(entry_features)
        self._entry_counts = Counter(key for features in entry_features for key in features)

    def build_vector(self, features: Features) -> Features:
        """Return a vector of unit length, so that a dot product of two is their cosine."""
        weighted = {key: value * self._calculate_weight(key) for key, value in features.items()}
        length = math.hypot(*weighted.values())
        return {feature: value / length for feature, value in weighted.items()}

    def _calculate_weight(self, feature: str) -> float:
        entry_count = self._entry_counts[feature]
        rarity = 1 + math.log((1 + self._total_entry_count) / (1 + entry_count))
        if " " in feature:
            return rarity * TERM_PAIR_WEIGHT if entry_count else 0
        role = self._vocabulary.get_role(feature)
        return rarity * (ROLE_WEIGHTS[role] if role or entry_count else UNKNOWN_WORD_WEIGHT)
