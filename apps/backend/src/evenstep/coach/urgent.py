from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain
from typing import NamedTuple

from evenstep.coach.models import (
    CoachTerm,
    UrgentAdvice,
    UrgentExampleSet,
    UrgentRule,
    UrgentWordGroup,
)
from evenstep.coach.text import Phrase, Words
from evenstep.coach.urgent_classifier import UrgentClassifier, calculate_frequencies
from evenstep.coach.urgent_patterns import (
    Part,
    Pattern,
    expand_group,
    matches_pattern,
    parse_pattern,
)
from evenstep.coach.urgent_sentences import AnalyzedSentence, SentenceAnalyzer

ORDINARY_SET_ID = "ordinary-messages"
MIN_CLASSIFIER_SCORE = 0.2


class RulePattern(NamedTuple):
    """One pattern, with the columns of its rule."""

    parts: Pattern
    context: Part | None
    skip_general_questions: bool
    advice_id: str

    def matches(self, sentence: AnalyzedSentence, message: Sequence[AnalyzedSentence]) -> bool:
        min_start = sentence.report_start if self.skip_general_questions else 0
        return matches_pattern(self.parts, sentence.spans_by_part, min_start) and (
            not self.context or any(self.context in other.spans_by_part for other in message)
        )


class UrgentDetector:
    """Finds descriptions of signs that need urgent care."""

    def __init__(
        self,
        *,
        rules: Sequence[UrgentRule],
        advice_rows: Sequence[UrgentAdvice],
        group_rows: Sequence[UrgentWordGroup],
        terms: Sequence[CoachTerm],
        example_sets: Sequence[UrgentExampleSet],
        ordinary_sources: Iterable[Iterable[str]],
    ) -> None:
        self._advice_by_id = {advice.id: advice for advice in advice_rows}
        word_groups = {group.id: group.phrases for group in group_rows}
        word_groups |= {f"term:{term.id}": [term.id, *term.synonyms] for term in terms}
        patterns = [
            RulePattern(
                parse_pattern(text), rule.context, rule.skip_general_questions, rule.advice_id
            )
            for rule in rules
            for text in rule.patterns
        ]
        self._patterns_by_first_part: dict[Part, list[RulePattern]] = {}
        for pattern in patterns:
            self._patterns_by_first_part.setdefault(pattern.parts[0], []).append(pattern)
        parts = [part for pattern in patterns for part in (*pattern.parts, pattern.context) if part]
        self._analyzer = SentenceAnalyzer(parts, word_groups)
        ordinary_words = expand_group("ordinary", word_groups)
        self._classifiers = self._train_classifiers(example_sets, ordinary_sources, ordinary_words)

    def find_advice(self, message: Sequence[Words]) -> UrgentAdvice | None:
        """Return the most urgent advice that applies to the sentences of `message`, if any."""
        sentences = self._analyzer.analyze_message(message)
        matching_advice = [
            self._advice_by_id[pattern.advice_id]
            for pattern in self._find_matching_patterns(sentences)
        ]
        if matching_advice:
            return min(matching_advice, key=lambda advice: advice.order)
        return self._classify_message(sentences)

    def _train_classifiers(
        self,
        example_sets: Sequence[UrgentExampleSet],
        ordinary_sources: Iterable[Iterable[str]],
        ordinary_words: set[Phrase],
    ) -> list[tuple[UrgentClassifier, str]]:
        """Return a classifier and an advice id for each set of urgent examples."""
        counts = {row.id: self._count_features(row.messages) for row in example_sets}
        ordinary = calculate_frequencies(
            [*map(self._count_features, ordinary_sources), counts.get(ORDINARY_SET_ID, Counter())]
        )
        return [
            (UrgentClassifier(counts[row.id], ordinary, ordinary_words), row.advice_id)
            for row in example_sets
            if row.id != ORDINARY_SET_ID
        ]

    def _count_features(self, messages: Iterable[str]) -> Counter[Phrase]:
        return Counter(chain.from_iterable(map(self._analyzer.extract_features, messages)))

    def _find_matching_patterns(self, message: Sequence[AnalyzedSentence]) -> Iterator[RulePattern]:
        for sentence in message:
            for part in sentence.spans_by_part:
                for pattern in self._patterns_by_first_part.get(part, ()):
                    if pattern.matches(sentence, message):
                        yield pattern

    def _classify_message(self, message: Sequence[AnalyzedSentence]) -> UrgentAdvice | None:
        features = set[Phrase]().union(*(sentence.report_features for sentence in message))
        score, advice_id = max(
            ((classifier.score_features(features), id_) for classifier, id_ in self._classifiers),
            default=(0, ""),
        )
        return self._advice_by_id[advice_id] if score >= MIN_CLASSIFIER_SCORE else None
