"""Decides whether to serve the best-scoring entry, since a wrong answer costs a free question."""

import heapq
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from evenstep.coach.features import extract_keywords, extract_text_features
from evenstep.coach.models import OFF_TOPIC_LABEL, CoachEntry, KeywordWeights
from evenstep.coach.scope import is_in_scope
from evenstep.coach.scoring import KeywordScorer
from evenstep.coach.text import Sentence, split_words
from evenstep.coach.vocabulary import Vocabulary

# Below this score, most best entries are irrelevant.
MIN_SCORE = -0.7
MIN_ALTERNATIVE_SCORE = -0.8
MAX_ALTERNATIVE_COUNT = 3
# A higher scale would let an unfitted entry take questions that only share its common words.
ESTIMATE_SCALE = 1.2


class Match(NamedTuple):
    entry_id: str | None = None
    alternative_ids: Sequence[str] = ()
    """The next closest entries, the best first."""


def estimate_weights(entry: CoachEntry, vocabulary: Vocabulary) -> KeywordWeights:
    """Score a new entry by its cosine similarity until it is fitted."""
    features = extract_text_features(". ".join(entry.list_examples()), vocabulary)
    weights = {keyword: ESTIMATE_SCALE * strength for keyword, strength in features.items()}
    return KeywordWeights(label=entry.id, bias=-1, weights=weights)


class EntryMatcher:
    def __init__(
        self,
        entries: Sequence[CoachEntry],
        vocabulary: Vocabulary,
        weight_rows: Iterable[KeywordWeights],
    ) -> None:
        self._vocabulary = vocabulary
        self._entry_ids = [entry.id for entry in entries]
        self._entry_ids_by_wording = {
            " ".join(split_words(question)): entry.id
            for entry in entries
            for question in entry.list_questions()
        }
        self._scorer = KeywordScorer(weight_rows)
        for entry in entries:
            if entry.id not in self._scorer.labels:
                self._scorer.add_label(estimate_weights(entry, vocabulary))

    def match_message(self, message: Sequence[Sentence]) -> Match:
        wording = " ".join(word for sentence in message for word in sentence.words)
        if not self._entry_ids or not any(map(str.isalpha, wording)):
            return Match()
        # The app suggests library questions, each of which must get its own entry.
        if entry_id := self._entry_ids_by_wording.get(wording):
            return Match(entry_id)
        return self._match_by_score(message)

    def _match_by_score(self, message: Sequence[Sentence]) -> Match:
        terms, features = extract_keywords(message, self._vocabulary)
        scores = self._scorer.calculate_scores(features)
        ranked_ids = heapq.nlargest(1 + MAX_ALTERNATIVE_COUNT, self._entry_ids, scores.__getitem__)
        best_id = ranked_ids[0]
        if not is_in_scope(
            message,
            terms,
            self._vocabulary,
            entry_score=scores[best_id],
            off_topic_score=scores.get(OFF_TOPIC_LABEL, 0),
            is_entry_keyword=lambda keyword: self._scorer.has_positive_weight(keyword, best_id),
        ):
            return Match()
        close_ids = [id_ for id_ in ranked_ids if scores[id_] >= MIN_ALTERNATIVE_SCORE]
        if scores[best_id] < MIN_SCORE:
            return Match(None, close_ids[:MAX_ALTERNATIVE_COUNT])
        return Match(best_id, close_ids[1:])
