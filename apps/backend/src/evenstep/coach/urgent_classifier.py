"""Naive Bayes, for the urgent messages whose wording no rule foresees."""

import math
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence, Set

from evenstep.coach.text import Phrase

Frequencies = Mapping[Phrase, float]
"""Each feature's share of all the features in a set of messages."""

# Added to both classes, in occurrences among the urgent examples, so a small set is smoothed more.
COUNT_SMOOTHING = 0.5
# Keeps one alarming word from deciding a very short message.
LENGTH_SMOOTHING = 3
MIN_SIGN_LOG_ODDS = 0.5
# Drops most of the library's bigrams, which would only take memory.
MIN_ABSOLUTE_LOG_ODDS = 0.5


def calculate_frequencies(sources: Sequence[Counter[Phrase]]) -> Frequencies:
    """Give each of `sources` the same weight, however many messages it was counted from."""
    frequencies: defaultdict[Phrase, float] = defaultdict(float)
    for counts in sources:
        divisor = counts.total() * len(sources)
        for feature, count in counts.items():
            frequencies[feature] += count / divisor
    return frequencies


class UrgentClassifier:
    """Scores a message by its unigrams and bigrams of stems.

    Words such as "my" and "toe" can be frequent in urgent examples without being a sign. A message
    therefore scores 0 unless it has an urgent unigram outside `ordinary_words`.
    """

    def __init__(
        self, urgent_counts: Counter[Phrase], ordinary: Frequencies, ordinary_words: Set[Phrase]
    ) -> None:
        urgent = calculate_frequencies([urgent_counts])
        smoothing = COUNT_SMOOTHING / (urgent_counts.total() or 1)
        self._log_odds: dict[Phrase, float] = {}
        self._sign_words: set[Phrase] = set()
        for feature in {*urgent, *ordinary}:
            log_odds = math.log(
                (urgent.get(feature, 0) + smoothing) / (ordinary.get(feature, 0) + smoothing)
            )
            if abs(log_odds) >= MIN_ABSOLUTE_LOG_ODDS:
                self._log_odds[feature] = log_odds
            if log_odds >= MIN_SIGN_LOG_ODDS and len(feature) == 1:
                self._sign_words.add(feature)
        self._sign_words -= ordinary_words

    def score_features(self, features: Set[Phrase]) -> float:
        """Return the smoothed mean log-odds that a message with `features` is urgent."""
        if self._sign_words.isdisjoint(features):
            return 0
        log_odds = sum(self._log_odds.get(feature, 0) for feature in features)
        return log_odds / (len(features) + LENGTH_SMOOTHING)
