"""Weighted keyword scoring of a message against every entry."""

from array import array
from collections.abc import Iterable

from evenstep.coach.features import Features
from evenstep.coach.models import KeywordWeights

# Weights are held as 16-bit integers, in hundredths.
WEIGHT_SCALE = 100


class KeywordScorer:
    def __init__(self, rows: Iterable[KeywordWeights]) -> None:
        self.labels: list[str] = []
        self._biases: list[float] = []
        # Label indexes and weights alternate in one array per keyword, which saves memory.
        self._postings: dict[str, array[int]] = {}
        for row in rows:
            self.add_label(row)

    def add_label(self, row: KeywordWeights) -> None:
        for keyword, weight in row.weights.items():
            postings = self._postings.setdefault(keyword, array("h"))
            postings.extend((len(self.labels), round(weight * WEIGHT_SCALE)))
        self.labels.append(row.label)
        self._biases.append(row.bias)

    def has_positive_weight(self, keyword: str, label: str) -> bool:
        return dict(self._list_weights(keyword)).get(self.labels.index(label), 0) > 0

    def calculate_scores(self, features: Features) -> dict[str, float]:
        """Return each label's score, which runs from about -1 for no match to 1 for a clear one."""
        scores = self._biases.copy()
        for keyword, strength in features.items():
            scaled_strength = strength / WEIGHT_SCALE
            for index, weight in self._list_weights(keyword):
                scores[index] += scaled_strength * weight
        return dict(zip(self.labels, scores, strict=True))

    def _list_weights(self, keyword: str) -> Iterable[tuple[int, int]]:
        postings = self._postings.get(keyword, ())
        return zip(postings[::2], postings[1::2], strict=True)
