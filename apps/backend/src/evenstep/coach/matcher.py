import math
from collections import Counter
from collections.abc import Sequence

from evenstep.coach.models import CoachEntry
from evenstep.coach.text import Words, split_words
from evenstep.coach.vocabulary import Vocabulary

MIN_SCORE = 0.6


class EntryMatcher:
    """Scores an entry by the weighted share of a question's terms that it holds."""

    def __init__(self, entries: Sequence[CoachEntry], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._terms_by_entry = {
            entry: {
                term
                for text in (entry.question, *entry.phrasings, *entry.keywords)
                for term in vocabulary.extract_terms(split_words(text))
            }
            for entry in entries
        }
        self._entry_counts = Counter(t for terms in self._terms_by_entry.values() for t in terms)

    def find_entry(self, sentences: Sequence[Words]) -> CoachEntry | None:
        weights = {
            term: math.log(1 + len(self._terms_by_entry) / (1 + self._entry_counts[term]))
            for sentence in sentences
            for term in self._vocabulary.extract_terms(sentence)
        }
        scores = {
            entry: sum(weights[term] for term in terms & weights.keys())
            for entry, terms in self._terms_by_entry.items()
        }
        entry = max(scores, key=scores.__getitem__, default=None)
        return entry if entry and scores[entry] > MIN_SCORE * sum(weights.values()) else None
