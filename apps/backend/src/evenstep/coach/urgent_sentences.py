"""Locates the phrases of a message, and the words that can report a present sign."""

from collections.abc import Iterable, Sequence
from itertools import pairwise
from typing import NamedTuple

from evenstep.coach.text import Phrase, Words, parse_phrase, stem_words
from evenstep.coach.urgent_patterns import Part, PartIndex, SpansByPart, WordGroups

CUE_PARTS = ("$ignored", "$question", "$personal", "$past", "$present")


class AnalyzedSentence(NamedTuple):
    spans_by_part: SpansByPart
    """The matches that lie outside $ignored phrases."""
    report_start: int
    """The index of the first word that is neither history nor part of a general question."""
    report_features: set[Phrase]
    """The classifier's features, from `report_start` on."""


def drop_ignored_spans(spans_by_part: SpansByPart) -> SpansByPart:
    """Drop each span that lies entirely inside an $ignored span."""
    ignored_spans = spans_by_part.get("$ignored")
    if not ignored_spans:
        return spans_by_part
    kept_spans: SpansByPart = {}
    for part, spans in spans_by_part.items():
        for start, end in spans:
            if not any(low <= start and end <= high for low, high in ignored_spans):
                kept_spans.setdefault(part, []).append((start, end))
    return kept_spans


def collect_features(stems: Phrase, spans_by_part: SpansByPart, start: int) -> set[Phrase]:
    """Return the unigrams and bigrams from index `start` on, without $ignored phrases."""
    ignored_indexes = {
        index for span in spans_by_part.get("$ignored", ()) for index in range(*span)
    }
    kept = [stems[index] for index in range(start, len(stems)) if index not in ignored_indexes]
    return {*zip(kept), *pairwise(kept)}


def is_general_question(spans_by_part: SpansByPart) -> bool:
    starts_as_question = any(start == 0 for start, _ in spans_by_part.get("$question", ()))
    return starts_as_question and "$personal" not in spans_by_part


def find_history_end(spans_by_part: SpansByPart) -> int:
    """Return the end index of the last $past phrase, or 0 if there is a $present phrase too."""
    if "$present" in spans_by_part:
        return 0
    return max((end for _, end in spans_by_part.get("$past", ())), default=0)


class SentenceAnalyzer:
    def __init__(self, parts: Iterable[Part], word_groups: WordGroups) -> None:
        self._index = PartIndex([*parts, *CUE_PARTS], word_groups)

    def analyze_message(self, message: Sequence[Words]) -> list[AnalyzedSentence]:
        located = [(stems, self._index.find_spans(stems)) for stems in map(stem_words, message)]
        is_general = all(is_general_question(spans_by_part) for _, spans_by_part in located)
        sentences = []
        for stems, spans_by_part in located:
            report_start = len(stems) if is_general else find_history_end(spans_by_part)
            features = collect_features(stems, spans_by_part, report_start)
            sentences.append(
                AnalyzedSentence(drop_ignored_spans(spans_by_part), report_start, features)
            )
        return sentences

    def extract_features(self, text: str) -> set[Phrase]:
        """Return the features of a training message, whether or not it is a report."""
        stems = parse_phrase(text)
        return collect_features(stems, self._index.find_spans(stems), start=0)
