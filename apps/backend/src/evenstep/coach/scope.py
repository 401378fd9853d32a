"""Decides whether a message is about gout, and about something that its best entry covers."""

import re
from collections.abc import Callable, Sequence, Set
from itertools import dropwhile, takewhile
from statistics import fmean

from evenstep.coach.models import TermRole
from evenstep.coach.text import Sentence
from evenstep.coach.vocabulary import Vocabulary

QUESTION_WORD = re.compile(
    "whats?|which|why|how|when|where|who|is|are|does|do|can|could|will|would|should"
)
# Excludes the dummy subject of "is it safe to", "is it true that" and "is it a sprain".
REFERENTIAL_IT = re.compile(r"\bit\b(?! ((\w+ ){1,2}(to|that|if|for)|an?|the)\b)")

# The weights follow a logistic regression on messages without a gout term.
OFF_TOPIC_WEIGHT = -1.45
FOREIGN_SHARE_WEIGHT = -1.6
PRONOUN_WEIGHT = 0.8
ROLE_WEIGHTS: dict[TermRole | None, float] = {"gout_hint": 1.9, "topic": 0.7, "other_topic": -0.5}
MIN_EVIDENCE = 1.45
MIN_SCORE_WITH_UNFAMILIAR_SUBJECT = -0.5


def has_unresolved_pronoun(message: Sequence[Sentence]) -> bool:
    """Return whether the first clause of `message` holds "it", where it can have no antecedent."""
    remaining_words = dropwhile(QUESTION_WORD.fullmatch, message[0].words)
    clause = takewhile(lambda word: not QUESTION_WORD.fullmatch(word), remaining_words)
    return bool(REFERENTIAL_IT.search(" ".join(clause)))


def calculate_foreign_share(
    terms: Set[str], vocabulary: Vocabulary, is_entry_keyword: Callable[[str], bool]
) -> float:
    """Return the share of the significant `terms` that the entry does not account for."""
    are_foreign = [
        not any(map(is_entry_keyword, [term, *vocabulary.get_broader_terms(term)]))
        for term in terms
        if vocabulary.get_role(term) != "common"
    ]
    return fmean(are_foreign) if are_foreign else 0


def is_in_scope(
    message: Sequence[Sentence],
    terms: Set[str],
    vocabulary: Vocabulary,
    *,
    entry_score: float,
    off_topic_score: float,
    is_entry_keyword: Callable[[str], bool],
) -> bool:
    roles = set(map(vocabulary.get_role, terms))
    foreign_share = calculate_foreign_share(terms, vocabulary, is_entry_keyword)
    if "gout" in roles:
        # In "gout and tattoos", the unfamiliar word is the subject.
        has_only_gout_term = set(filter(vocabulary.is_key_term, terms)) == {"gout"}
        has_unfamiliar_subject = has_only_gout_term and foreign_share >= 0.5
        return not has_unfamiliar_subject or entry_score >= MIN_SCORE_WITH_UNFAMILIAR_SUBJECT
    evidence = (
        entry_score
        + OFF_TOPIC_WEIGHT * off_topic_score
        + FOREIGN_SHARE_WEIGHT * foreign_share
        + PRONOUN_WEIGHT * has_unresolved_pronoun(message)
        + sum(ROLE_WEIGHTS.get(role, 0) for role in roles)
    )
    return evidence >= MIN_EVIDENCE
