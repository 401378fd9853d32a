"""The pattern language of urgent rules, such as "$chest + $pain | tight"."""

import logging
from collections.abc import Iterable, Mapping, Sequence

from evenstep.coach.phrase_index import PhraseIndex
from evenstep.coach.text import Phrase, parse_phrase

logger = logging.getLogger(__name__)

WordGroups = Mapping[str, Sequence[str]]
Part = str
"""Alternative phrases, as an editor wrote them: "$pain | tight"."""
Pattern = tuple[Part, ...]
Span = tuple[int, int]
"""The start index and the exclusive end index of consecutive words."""
SpansByPart = dict[Part, list[Span]]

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
    phrases = (expand_phrase(member, other_groups) for member in word_groups[group_id])
    # A member without words, such as "-", would make the group optional.
    return set[Phrase]().union(*phrases) - {()}


def parse_pattern(text: str) -> Pattern:
    return tuple(part.strip() for part in text.split("+"))


class PartIndex:
    """Finds every occurrence of `parts` in a sentence."""

    def __init__(self, parts: Iterable[Part], word_groups: WordGroups) -> None:
        self._index = PhraseIndex[Part]()
        for part in dict.fromkeys(parts):
            phrases = (expand_phrase(option, word_groups) for option in part.split("|"))
            self._index.add_phrases(set().union(*phrases), part)

    def find_spans(self, stems: Phrase) -> SpansByPart:
        spans_by_part: SpansByPart = {}
        for start, end, part in self._index.find_matches(stems):
            spans_by_part.setdefault(part, []).append((start, end))
        return spans_by_part


def are_nearby(first: Span, second: Span) -> bool:
    words_between = max(first[0], second[0]) - min(first[1], second[1])
    return 0 <= words_between <= MAX_WORDS_BETWEEN_PARTS


def matches_pattern(pattern: Pattern, spans_by_part: SpansByPart, min_start: int = 0) -> bool:
    """Return whether the first part occurs at or after `min_start`, with all others nearby."""
    first_part, *other_parts = pattern
    return all(part in spans_by_part for part in pattern) and any(
        all(any(are_nearby(span, other) for other in spans_by_part[part]) for part in other_parts)
        for span in spans_by_part[first_part]
        if span[0] >= min_start
    )
