"""Weighted keyword scoring of a question against every library entry."""

import heapq
import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from evenstep.coach.models import CoachEntry, TermRole
from evenstep.coach.text import split_words
from evenstep.coach.vocabulary import Vocabulary

Features = dict[str, float]
"""Maps a term, or a pair of adjacent terms, to its strength."""

ROLE_WEIGHTS: dict[TermRole | None, float] = {
    "gout": 1.4,
    "gout_hint": 1.2,
    "topic": 1.0,
    "other_topic": 1.0,
    "detail": 0.8,
    "common": 0.65,
    None: 0.7,
}
UNKNOWN_WORD_WEIGHT = 0.35
TERM_PAIR_WEIGHT = 0.35
BROADER_TERM_STRENGTH = 0.45
BACKGROUND_STRENGTH = 0.55
# A term that one phrasing in ten holds counts half as much as a term that all of them hold.
FREQUENCY_EXPONENT = 0.3
ANSWER_TERM_STRENGTH = 0.25
CANDIDATE_COUNT = 6


@dataclass(frozen=True)
class EntryProfile:
    entry: CoachEntry
    strengths: Features
    phrasing_vectors: list[Features]


class ScoredEntry(NamedTuple):
    score: float
    profile: EntryProfile


def calculate_dot_product(first: Features, second: Features) -> float:
    return sum(first[feature] * second[feature] for feature in first.keys() & second.keys())


def average_features(samples: Sequence[Features]) -> Features:
    totals: Features = defaultdict(float)
    for sample in samples:
        for feature, strength in sample.items():
            totals[feature] += strength / len(samples)
    return {feature: total**FREQUENCY_EXPONENT for feature, total in totals.items()}


class EntryScorer:
    def __init__(self, entries: Sequence[CoachEntry], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        phrasings_by_entry = {
            entry: [
                self._build_features(vocabulary.extract_terms(split_words(text)))
                for text in (entry.question, *entry.phrasings, " ".join(entry.keywords))
            ]
            for entry in entries
        }
        averages = {entry: average_features(phrasings_by_entry[entry]) for entry in entries}
        self._entry_count = len(entries)
        self._entry_counts = Counter(
            feature for average in averages.values() for feature in average
        )

        self._profiles: list[EntryProfile] = []
        self._inverted_index: dict[str, list[tuple[int, float]]] = defaultdict(list)
        for index, entry in enumerate(entries):
            answer_terms = vocabulary.extract_terms(split_words(entry.answer))
            strengths = dict.fromkeys(answer_terms, ANSWER_TERM_STRENGTH) | averages[entry]
            vectors = [self._build_vector(phrasing) for phrasing in phrasings_by_entry[entry]]
            self._profiles.append(EntryProfile(entry, strengths, vectors))
            for feature, value in self._build_vector(averages[entry]).items():
                self._inverted_index[feature].append((index, value))

    def score_entries(
        self, terms: Sequence[str], question_terms: Sequence[str]
    ) -> list[ScoredEntry]:
        """Rank the entries closest to a message's `terms`, of which `question_terms` count most."""
        background = {
            key: value * BACKGROUND_STRENGTH for key, value in self._build_features(terms).items()
        }
        vector = self._build_vector(background | self._build_features(question_terms))
        term_weights = {term: vector[term] for term in terms}

        scored_entries = []
        for index, entry_similarity in self._find_candidates(vector):
            profile = self._profiles[index]
            phrasing_similarity = max(
                calculate_dot_product(vector, phrasing) for phrasing in profile.phrasing_vectors
            )
            covered_weight = calculate_dot_product(term_weights, profile.strengths)
            coverage = covered_weight / sum(term_weights.values())
            score = (entry_similarity + phrasing_similarity + coverage) / 3
            scored_entries.append(ScoredEntry(score, profile))
        return sorted(scored_entries, key=lambda scored: scored.score, reverse=True)

    def _find_candidates(self, vector: Features) -> list[tuple[int, float]]:
        similarities: dict[int, float] = defaultdict(float)
        for feature, value in vector.items():
            for index, entry_value in self._inverted_index.get(feature, ()):
                similarities[index] += value * entry_value
        return heapq.nlargest(CANDIDATE_COUNT, similarities.items(), key=lambda item: item[1])

    def _build_features(self, terms: Sequence[str]) -> Features:
        broader_terms = [
            broader for term in terms for broader in self._vocabulary.get_broader_terms(term)
        ]
        pairs = [" ".join(pair) for pair in pairwise(terms)]
        own_features = dict.fromkeys([*terms, *pairs], 1.0)
        return dict.fromkeys(broader_terms, BROADER_TERM_STRENGTH) | own_features

    def _build_vector(self, features: Features) -> Features:
        """Weight `features` and scale them to unit length, so that a dot product is a cosine."""
        weighted = {key: value * self._calculate_weight(key) for key, value in features.items()}
        length = math.hypot(*weighted.values())
        return {feature: value / length for feature, value in weighted.items()}

    def _calculate_weight(self, feature: str) -> float:
        entry_count = self._entry_counts[feature]
        rarity = 1 + math.log((1 + self._entry_count) / (1 + entry_count))
        if " " in feature:
            return rarity * TERM_PAIR_WEIGHT if entry_count else 0
        role = self._vocabulary.get_role(feature)
        return rarity * (ROLE_WEIGHTS[role] if role or entry_count else UNKNOWN_WORD_WEIGHT)
