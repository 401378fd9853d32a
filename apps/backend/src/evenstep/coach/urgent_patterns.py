"""The pattern language of urgent rules, such as "$chest + $pain | tight"."""

import logging
from collections.abc import Mapping, Sequence

from evenstep.coach.text import Phrase, PhraseMatch, parse_phrase

logger = logging.getLogger(__name__)

WordGroups = Mapping[str, Sequence[str]]
Alternatives = frozenset[Phrase]
Pattern = tuple[Alternatives, ...]

MAX_WORDS_BETWEEN_PARTS = 6


def expand_phrase(text: str, word_groups: WordGroups) -> set[Phrase]:
    """Return the phrases that `text` stands for, with each $group replaced by its members."""
    phrases: set[Phrase] = {()}
    for token in text.split():
        is_group = token.startswith("$")
        suffixes = expand_group(token[1:], word_groups) if is_group else {parse_phrase(token)}
        phrases = {phrase + suffix for phrase in phrases for suffix in suffixes}
    return phrases


def expand_group(group_id: str, word_groups: WordGroups) -> set[Phrase]:
    if group_id not in word_groups:
        # An editor's typo disables one alternative, not the whole coach.
        logger.error("Urgent word group $%s is undefined or includes itself", group_id)
        return set()
    other_groups = {key: members for key, members in word_groups.items() if key != group_id}
    return {
        phrase for member in word_groups[group_id] for phrase in expand_phrase(member, other_groups)
    }


def parse_alternatives(text: str, word_groups: WordGroups) -> Alternatives:
    return frozenset(
        phrase for option in text.split("|") for phrase in expand_phrase(option, word_groups)
    )


def parse_pattern(text: str, word_groups: WordGroups) -> Pattern:
    return tuple(parse_alternatives(part, word_groups) for part in text.split("+"))


def are_nearby(first: PhraseMatch, second: PhraseMatch) -> bool:
    words_between = max(first.start, second.start) - min(first.end, second.end)
    return 0 <= words_between <= MAX_WORDS_BETWEEN_PARTS


def matches_pattern(pattern: Pattern, sentence: Sequence[PhraseMatch]) -> bool:
    """Return whether `sentence` holds the first part of `pattern` with all others nearby."""
    first_part, *other_parts = pattern
    return any(
        all(
            any(other.phrase in part and are_nearby(match, other) for other in sentence)
            for part in other_parts
        )
        for match in sentence
        if match.phrase in first_part
    )
