import math
from collections import Counter
from collections.abc import Iterable, Sequence, Set

from evenstep.coach.models import UrgentAdvice
from evenstep.coach.text import Words, parse_phrase, stem_words

FREQUENCY_SMOOTHING = 1e-4
# Keeps one alarming word from deciding a very short message.
LENGTH_SMOOTHING = 3
MIN_SCORE = 0.34
MIN_SIGN_LOG_ODDS = 1


def count_stems(messages: Iterable[str]) -> Counter[str]:
    return Counter(stem for message in messages for stem in set(parse_phrase(message)))


class UrgentClassifier:
    """Naive Bayes over word stems, for the urgent messages whose wording no rule foresees.

    Urgent examples are statements and the library holds questions, so words such as "my" and
    "toe" score as urgent. A message therefore needs an urgent stem outside `ordinary_stems`.
    """

    def __init__(
        self,
        advice: UrgentAdvice,
        urgent_messages: Iterable[str],
        ordinary_messages: Iterable[str],
        ordinary_stems: Set[str],
    ) -> None:
        self.advice = advice
        self._ordinary_stems = ordinary_stems
        urgent, ordinary = count_stems(urgent_messages), count_stems(ordinary_messages)
        urgent_total, ordinary_total = urgent.total() or 1, ordinary.total() or 1
        self._log_odds = {
            stem: math.log(urgent[stem] / urgent_total + FREQUENCY_SMOOTHING)
            - math.log(ordinary[stem] / ordinary_total + FREQUENCY_SMOOTHING)
            for stem in urgent | ordinary
        }

    def is_urgent(self, message: Sequence[Words]) -> bool:
        stems = {stem for words in message for stem in stem_words(words)}
        has_sign = any(
            self._log_odds.get(stem, 0) >= MIN_SIGN_LOG_ODDS
            for stem in stems - self._ordinary_stems
        )
        log_odds = sum(self._log_odds.get(stem, 0) for stem in stems)
        return has_sign and log_odds / (len(stems) + LENGTH_SMOOTHING) >= MIN_SCORE
