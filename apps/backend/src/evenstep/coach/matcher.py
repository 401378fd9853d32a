"""Decides whether to serve the best-scoring entry, since a wrong answer costs a free question."""

from collections.abc import Iterable, Sequence

from evenstep.coach.features import extract_features, extract_text_features
from evenstep.coach.models import OFF_TOPIC_LABEL, CoachEntry, KeywordWeights
from evenstep.coach.scope import is_in_scope
from evenstep.coach.scoring import KeywordScorer
from evenstep.coach.text import Words, split_words
from evenstep.coach.vocabulary import Vocabulary

# Below this score, most best entries are irrelevant.
MIN_SCORE = -0.7


def estimate_weights(entry: CoachEntry, vocabulary: Vocabulary) -> KeywordWeights:
    """Score a new entry by its cosine similarity, scaled to -1..1, until it is fitted."""
    features = extract_text_features(". ".join(entry.list_examples()), vocabulary)
    weights = {keyword: 2 * strength for keyword, strength in features.items()}
    return KeywordWeights(label=entry.id, bias=-1, weights=weights)


class EntryMatcher:
    def __init__(
        self,
        entries: Sequence[CoachEntry],
        vocabulary: Vocabulary,
        weight_rows: Iterable[KeywordWeights],
    ) -> None:
        self._vocabulary = vocabulary
        self._entries_by_id = {entry.id: entry for entry in entries}
        self._entries_by_wording = {
            " ".join(split_words(question)): entry
            for entry in entries
            for question in entry.list_questions()
        }
        self._scorer = KeywordScorer(weight_rows)
        for entry in entries:
            if entry.id not in self._scorer.labels:
                self._scorer.add_label(estimate_weights(entry, vocabulary))

    def find_entry(self, message: Sequence[Words]) -> CoachEntry | None:
        # The app suggests library questions, each of which must get its own entry.
        wording = " ".join(word for words in message for word in words)
        return self._entries_by_wording.get(wording) or self._find_by_score(message)

    def _find_by_score(self, message: Sequence[Words]) -> CoachEntry | None:
        scores = self._scorer.calculate_scores(extract_features(message, self._vocabulary))
        best_id = max(self._entries_by_id, key=scores.__getitem__, default=None)
        if best_id is None or scores[best_id] < MIN_SCORE:
            return None
        is_answerable = is_in_scope(
            message,
            self._vocabulary,
            entry_score=scores[best_id],
            off_topic_score=scores.get(OFF_TOPIC_LABEL, 0),
            is_entry_keyword=lambda keyword: self._scorer.get_weight(keyword, best_id) > 0,
        )
        return self._entries_by_id[best_id] if is_answerable else None
