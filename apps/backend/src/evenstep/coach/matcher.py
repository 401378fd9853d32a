"""Decides whether to serve the best-scoring entry, since a wrong answer costs a free question."""

from collections.abc import Sequence
from typing import NamedTuple

from evenstep.coach.models import CoachEntry
from evenstep.coach.scoring import EntryScorer
from evenstep.coach.text import Words, has_unresolved_pronoun, is_question, split_words, stem_words
from evenstep.coach.vectors import Features
from evenstep.coach.vocabulary import Vocabulary

BACKGROUND_FOREIGN_WEIGHT = 0.3
MIN_OTHER_TOPIC_STRENGTH = 0.5
GOUT_TERM = "gout"


class Requirement(NamedTuple):
    min_score: float
    max_foreign_share: float


# The less clearly a message is about gout, the more of it the entry must account for.
WITH_GOUT_TERM = Requirement(min_score=0.25, max_foreign_share=1)
WITH_ONLY_GOUT_TERM = Requirement(min_score=0.25, max_foreign_share=0.4)
WITH_GOUT_HINT = Requirement(min_score=0.32, max_foreign_share=0.34)
WITH_TOPIC = Requirement(min_score=0.5, max_foreign_share=0.2)
WITHOUT_TOPIC = Requirement(min_score=0.58, max_foreign_share=0.1)
WITH_OTHER_TOPIC = Requirement(min_score=0.6, max_foreign_share=0.1)


class EntryMatcher:
    def __init__(self, entries: Sequence[CoachEntry], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._scorer = EntryScorer(entries, vocabulary)
        self._entries_by_wording = {
            " ".join(split_words(text)): entry
            for entry in entries
            for text in (entry.question, *entry.phrasings)
        }

    def find_entry(self, message: Sequence[Words]) -> CoachEntry | None:
        # The app suggests library questions, each of which must get its own entry.
        wording = " ".join(word for words in message for word in words)
        return self._entries_by_wording.get(wording) or self._find_by_score(message)

    def _find_by_score(self, message: Sequence[Words]) -> CoachEntry | None:
        terms = [term for words in message for term in self._vocabulary.extract_terms(words)]
        if not terms:
            return None
        # People give their history first and ask last.
        question = next(filter(is_question, reversed(message)), message[-1])
        question_terms = self._vocabulary.extract_terms(question)
        implied_terms = [GOUT_TERM] if self._implies_gout(message, terms) else []
        stems = {stem for words in message for stem in stem_words(words)}
        scored_entries = self._scorer.score_entries([*terms, *implied_terms], question_terms, stems)
        if not scored_entries:
            return None

        score, profile = scored_entries[0]
        significant_terms = {term for term in terms if self._vocabulary.get_role(term) != "common"}
        requirement = self._select_requirement(
            significant_terms, profile.strengths, implies_gout=bool(implied_terms)
        )
        if requirement is None or score < requirement.min_score:
            return None
        foreign_weight = sum(
            1 if term in question_terms else BACKGROUND_FOREIGN_WEIGHT
            for term in significant_terms
            if self._is_foreign(term, profile.strengths)
        )
        foreign_share = foreign_weight / len(significant_terms)
        return profile.entry if foreign_share <= requirement.max_foreign_share else None

    def _implies_gout(self, message: Sequence[Words], terms: Sequence[str]) -> bool:
        """Return whether "it" may stand for gout, as in "Can it affect the hip?"."""
        roles = {self._vocabulary.get_role(term) for term in terms}
        return "gout" not in roles and has_unresolved_pronoun(message)

    def _select_requirement(
        self, terms: set[str], strengths: Features, *, implies_gout: bool
    ) -> Requirement | None:
        """Return None when the message is about another subject, or about nothing."""
        roles = {self._vocabulary.get_role(term) for term in terms}
        other_topics = [term for term in terms if self._vocabulary.get_role(term) == "other_topic"]
        if "gout" in roles:
            # In "gout and tattoos", the unfamiliar word is the subject.
            known_terms = set(filter(self._vocabulary.get_role, terms))
            return WITH_ONLY_GOUT_TERM if known_terms == {GOUT_TERM} else WITH_GOUT_TERM
        if any(strengths.get(term, 0) < MIN_OTHER_TOPIC_STRENGTH for term in other_topics):
            return None
        if "gout_hint" in roles:
            return WITH_GOUT_HINT
        if "topic" in roles:
            return WITH_OTHER_TOPIC if other_topics else WITH_TOPIC
        if implies_gout and terms:
            return WITH_OTHER_TOPIC if other_topics else WITHOUT_TOPIC
        # Without any topic, only a follow-up such as "Why so much pain?" can be about gout.
        return WITHOUT_TOPIC if len(terms) > 1 and not other_topics else None

    def _is_foreign(self, term: str, strengths: Features) -> bool:
        """Return whether `term` may name a subject that the entry never mentions."""
        related_terms = [term, *self._vocabulary.get_broader_terms(term)]
        is_mentioned = any(related in strengths for related in related_terms)
        return self._vocabulary.get_role(term) in ("topic", None) and not is_mentioned
