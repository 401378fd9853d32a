"""Weighted keyword scoring of a message against every entry."""

from array import array
from collections.abc import Iterable
from typing import NamedTuple

from evenstep.coach.features import Features
from evenstep.coach.models import KeywordWeights


class Postings(NamedTuple):
    """The labels that weight one keyword. Arrays need a tenth of the memory of lists."""

    label_indexes: "array[int]"
    weights: "array[float]"


class KeywordScorer:
    def __init__(self, rows: Iterable[KeywordWeights]) -> None:
        self.labels: list[str] = []
        self._biases: list[float] = []
        self._postings: dict[str, Postings] = {}
        for row in rows:
            self.add_label(row)

    def add_label(self, row: KeywordWeights) -> None:
        for keyword, weight in row.weights.items():
            if keyword not in self._postings:
                self._postings[keyword] = Postings(array("H"), array("f"))
            self._postings[keyword].label_indexes.append(len(self.labels))
            self._postings[keyword].weights.append(weight)
        self.labels.append(row.label)
        self._biases.append(row.bias)

    def get_weight(self, keyword: str, label: str) -> float:
        label_index = self.labels.index(label)
        return next(
            (weight for index, weight in self._list_weights(keyword) if index == label_index), 0
        )

    def calculate_scores(self, features: Features) -> dict[str, float]:
        """Return each label's score, which runs from about -1 for no match to 1 for a clear one."""
        scores = self._biases.copy()
        for keyword, strength in features.items():
            for index, weight in self._list_weights(keyword):
                scores[index] += strength * weight
        return dict(zip(self.labels, scores, strict=True))

    def _list_weights(self, keyword: str) -> Iterable[tuple[int, float]]:
        postings = self._postings.get(keyword)
        return zip(postings.label_indexes, postings.weights, strict=True) if postings else ()
