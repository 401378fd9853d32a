"""Decides whether to serve the best-scoring entry, since a wrong answer costs a free question."""

from collections.abc import Sequence
from typing import NamedTuple

from evenstep.coach.models import CoachEntry
from evenstep.coach.scoring import EntryProfile, EntryScorer
from evenstep.coach.text import Words, is_question, split_words
from evenstep.coach.vocabulary import Vocabulary

MIN_SUBJECT_STRENGTH = 0.6


class Requirement(NamedTuple):
    min_score: float
    max_foreign_share: float


# The less clearly a message is about gout, the more of it the entry must account for.
WITH_GOUT_TERM = Requirement(min_score=0.32, max_foreign_share=1)
WITH_GOUT_HINT = Requirement(min_score=0.4, max_foreign_share=0.3)
WITH_TOPIC = Requirement(min_score=0.52, max_foreign_share=0.2)
CLOSE_MATCH = Requirement(min_score=0.64, max_foreign_share=0)


class EntryMatcher:
    def __init__(self, entries: Sequence[CoachEntry], vocabulary: Vocabulary) -> None:
        self._vocabulary = vocabulary
        self._scorer = EntryScorer(entries, vocabulary)
        self._entries_by_wording = {
            tuple(split_words(text)): entry
            for entry in entries
            for text in (entry.question, *entry.phrasings)
        }

    def find_entry(self, message: Sequence[Words]) -> CoachEntry | None:
        # The app suggests library questions, each of which must get its own entry.
        message_words = tuple(word for words in message for word in words)
        return self._entries_by_wording.get(message_words) or self._find_by_score(message)

    def _find_by_score(self, message: Sequence[Words]) -> CoachEntry | None:
        terms = [term for words in message for term in self._vocabulary.extract_terms(words)]
        if not terms:
            return None
        # People give their history first and ask last.
        question = next(filter(is_question, reversed(message)), message[-1])
        scored_entries = self._scorer.score_entries(terms, self._vocabulary.extract_terms(question))
        if not scored_entries:
            return None
        score, profile = scored_entries[0]
        significant_terms = {term for term in terms if self._vocabulary.get_role(term) != "common"}
        requirement = self._select_requirement(significant_terms, profile)
        if requirement is None or score < requirement.min_score:
            return None
        foreign_share = self._calculate_foreign_share(significant_terms, profile)
        return profile.entry if foreign_share <= requirement.max_foreign_share else None

    def _select_requirement(self, terms: set[str], profile: EntryProfile) -> Requirement | None:
        """Return None when the message is about another subject, or about nothing."""
        roles = {term: self._vocabulary.get_role(term) for term in terms}
        other_topics = [term for term in terms if roles[term] == "other_topic"]
        if "gout" in roles.values():
            return WITH_GOUT_TERM
        if any(profile.strengths.get(term, 0) < MIN_SUBJECT_STRENGTH for term in other_topics):
            return None
        if "gout_hint" in roles.values():
            return WITH_GOUT_HINT
        if "topic" in roles.values():
            return CLOSE_MATCH if other_topics else WITH_TOPIC
        # Without any topic, only a follow-up such as "Why is it so painful?" can be about gout.
        return CLOSE_MATCH if len(terms) > 1 and not other_topics else None

    def _calculate_foreign_share(self, terms: set[str], profile: EntryProfile) -> float:
        """Return the share of `terms` that name something that the entry never mentions."""
        foreign_terms = [
            term
            for term in terms
            if self._vocabulary.get_role(term) in ("topic", None)
            and term not in profile.strengths
            and profile.strengths.keys().isdisjoint(self._vocabulary.get_broader_terms(term))
        ]
        return len(foreign_terms) / len(terms)
