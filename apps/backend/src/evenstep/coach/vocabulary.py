from collections.abc import Sequence

from evenstep.coach.models import CoachTerm, TermRole
from evenstep.coach.text import Phrase, find_phrases, parse_phrase


class Vocabulary:
    """Maps synonyms to one term. A word outside the vocabulary is its own term: its stem."""

    def __init__(self, terms: Sequence[CoachTerm]) -> None:
        self._terms_by_id = {term.id: term for term in terms}
        self._terms_by_phrase = {
            parse_phrase(synonym): term for term in terms for synonym in (term.id, *term.synonyms)
        }

    def extract_terms(self, stems: Phrase) -> list[str]:
        """Replace the longest synonym at each position by its term, and drop ignored terms."""
        terms: list[str] = []
        position = 0
        for match in find_phrases(stems, self._terms_by_phrase):
            if match.start >= position:
                terms += [*stems[position : match.start], self._terms_by_phrase[match.phrase].id]
                position = match.end
        terms += stems[position:]
        return [term for term in terms if self.get_role(term) != "ignored" and not term.isdigit()]

    def get_role(self, term: str) -> TermRole | None:
        return self._terms_by_id[term].role if term in self._terms_by_id else None

    def get_broader_terms(self, term: str) -> list[str]:
        return self._terms_by_id[term].broader_terms if term in self._terms_by_id else []
