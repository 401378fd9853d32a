from collections.abc import Sequence
from dataclasses import dataclass

from evenstep.coach.models import UrgentAdvice, UrgentRule, UrgentWordGroup
from evenstep.coach.text import Phrase, PhraseMatch, Words, find_phrases, is_question, stem_words
from evenstep.coach.urgent_patterns import (
    Alternatives,
    Pattern,
    expand_group,
    matches_pattern,
    parse_alternatives,
    parse_pattern,
)


@dataclass(frozen=True)
class CompiledRule:
    advice: UrgentAdvice
    patterns: list[Pattern]
    context: Alternatives | None
    skip_general_questions: bool

    def matches(self, sentences: Sequence[Sequence[PhraseMatch]]) -> bool:
        has_context = self.context is None or any(
            match.phrase in self.context for sentence in sentences for match in sentence
        )
        return has_context and any(
            matches_pattern(pattern, sentence)
            for sentence in sentences
            for pattern in self.patterns
        )


class UrgentDetector:
    """Finds descriptions of signs that need urgent care."""

    def __init__(
        self,
        rules: Sequence[UrgentRule],
        advice_rows: Sequence[UrgentAdvice],
        group_rows: Sequence[UrgentWordGroup],
    ) -> None:
        word_groups = {group.id: group.phrases for group in group_rows}
        self._rules = [
            CompiledRule(
                advice=advice,
                patterns=[parse_pattern(pattern, word_groups) for pattern in rule.patterns],
                context=parse_alternatives(rule.context, word_groups) if rule.context else None,
                skip_general_questions=rule.skip_general_questions,
            )
            for advice in sorted(advice_rows, key=lambda advice: advice.order)
            for rule in rules
            if rule.advice_id == advice.id
        ]
        self._rule_phrases: set[Phrase] = set()
        for rule in self._rules:
            for pattern in rule.patterns:
                self._rule_phrases.update(rule.context or (), *pattern)
        self._ignored_phrases = expand_group("ignored", word_groups)
        self._personal_phrases = expand_group("personal", word_groups)

    def find_advice(self, message: Sequence[Words]) -> UrgentAdvice | None:
        """Return the most urgent advice that applies to the sentences of `message`, if any."""
        matches = [self._find_rule_phrases(stem_words(words)) for words in message]
        is_general = all(self._is_general_question(words) for words in message)
        for rule in self._rules:
            if not (is_general and rule.skip_general_questions) and rule.matches(matches):
                return rule.advice
        return None

    def _find_rule_phrases(self, sentence: Phrase) -> list[PhraseMatch]:
        ignored_matches = list(find_phrases(sentence, self._ignored_phrases))
        return [
            match
            for match in find_phrases(sentence, self._rule_phrases)
            if not any(
                ignored.start <= match.start and match.end <= ignored.end
                for ignored in ignored_matches
            )
        ]

    def _is_general_question(self, words: Words) -> bool:
        is_personal = any(find_phrases(stem_words(words), self._personal_phrases))
        return is_question(words) and not is_personal
