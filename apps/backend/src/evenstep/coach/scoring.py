"""Weighted keyword scoring of a message against the library's entries."""

import heapq
from collections import defaultdict
from collections.abc import Sequence, Set
from dataclasses import dataclass
from statistics import fmean
from typing import NamedTuple

from evenstep.coach.models import CoachEntry
from evenstep.coach.stem_coverage import StemCoverage
from evenstep.coach.text import split_words
from evenstep.coach.vectors import (
    Features,
    Vectorizer,
    average_features,
    build_features,
    calculate_dot_product,
)
from evenstep.coach.vocabulary import Vocabulary

CANDIDATE_COUNT = 10
BACKGROUND_STRENGTH = 0.6
ANSWER_TERM_STRENGTH = 0.25
MIN_KEY_TERM_STRENGTH = 0.8
MISMATCH_FACTOR = 0.96
SUBJECT_ROLES = ("gout", "topic", "other_topic")


@dataclass(frozen=True)
class EntryProfile:
    entry: CoachEntry
    strengths: Features
    key_terms: set[str]
    phrasing_vectors: list[Features]


class ScoredEntry(NamedTuple):
    score: float
    profile: EntryProfile


def list_entry_texts(entry: CoachEntry) -> list[str]:
    return [entry.question, *entry.phrasings, " ".join(entry.keywords)]


class EntryScorer:
    def __init__(self, entries: Sequence[CoachEntry], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        phrasing_features = [self._extract_phrasing_features(entry) for entry in entries]
        averages = [average_features(samples) for samples in phrasing_features]
        self._vectorizer = Vectorizer(averages, vocabulary)
        self._profiles = list(map(self._build_profile, entries, phrasing_features, averages))
        self._stem_coverage = StemCoverage(" ".join(list_entry_texts(entry)) for entry in entries)
        self._inverted_index: dict[str, list[tuple[int, float]]] = defaultdict(list)
        for index, average in enumerate(averages):
            for feature, value in self._vectorizer.build_vector(average).items():
                self._inverted_index[feature].append((index, value))

    def score_entries(
        self, terms: Sequence[str], question_terms: Sequence[str], stems: Set[str]
    ) -> list[ScoredEntry]:
        """Rank the entries closest to a message's `terms`, of which `question_terms` count most."""
        features = build_features(terms, self._vocabulary)
        background = {key: strength * BACKGROUND_STRENGTH for key, strength in features.items()}
        question_features = build_features(question_terms, self._vocabulary)
        vector = self._vectorizer.build_vector(background | question_features)
        term_weights = [vector[term] for term in terms]
        subject_terms = {term for term in terms if self._vocabulary.get_role(term) in SUBJECT_ROLES}

        scored_entries = []
        for index, entry_similarity in self._find_candidates(vector):
            profile = self._profiles[index]
            measures = [
                entry_similarity,
                max(calculate_dot_product(vector, other) for other in profile.phrasing_vectors),
                fmean([profile.strengths.get(term, 0) for term in terms], term_weights),
                fmean([profile.strengths.get(term, 0) for term in (*terms, *question_terms)]),
                self._stem_coverage.calculate_share(stems, index),
            ]
            mismatches = (profile.key_terms - vector.keys()) | (
                subject_terms - profile.strengths.keys()
            )
            score = fmean(measures) * MISMATCH_FACTOR ** len(mismatches)
            scored_entries.append(ScoredEntry(score, profile))
        return sorted(scored_entries, key=lambda scored: scored.score, reverse=True)

    def _extract_phrasing_features(self, entry: CoachEntry) -> list[Features]:
        return [
            build_features(self._vocabulary.extract_terms(split_words(text)), self._vocabulary)
            for text in list_entry_texts(entry)
        ]

    def _build_profile(
        self, entry: CoachEntry, phrasings: Sequence[Features], average: Features
    ) -> EntryProfile:
        answer_terms = self._vocabulary.extract_terms(split_words(entry.answer))
        return EntryProfile(
            entry=entry,
            strengths=dict.fromkeys(answer_terms, ANSWER_TERM_STRENGTH) | average,
            key_terms={
                term
                for term, strength in average.items()
                if strength >= MIN_KEY_TERM_STRENGTH
                and self._vocabulary.get_role(term) not in ("common", None)
            },
            phrasing_vectors=[self._vectorizer.build_vector(features) for features in phrasings],
        )

    def _find_candidates(self, vector: Features) -> list[tuple[int, float]]:
        similarities: dict[int, float] = defaultdict(float)
        for feature, value in vector.items():
            for index, entry_value in self._inverted_index.get(feature, ()):
                similarities[index] += value * entry_value
        return heapq.nlargest(CANDIDATE_COUNT, similarities.items(), key=lambda item: item[1])
