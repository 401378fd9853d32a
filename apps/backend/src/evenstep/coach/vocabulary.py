from collections.abc import Sequence

from evenstep.coach.models import CoachTerm, TermRole
from evenstep.coach.phrase_index import PhraseIndex
from evenstep.coach.text import Words, split_words, stem_words


class Vocabulary:
    """Maps synonyms to one term. A word outside the vocabulary is its own term: its stem."""

    def __init__(self, terms: Sequence[CoachTerm]) -> None:
        self._roles = {term.id: term.role for term in terms}
        self._broader_terms = {term.id: term.broader_terms for term in terms}
        self._terms_by_words = {
            tuple(split_words(synonym)): term.id
            for term in terms
            for synonym in (term.id, *term.synonyms)
        }
        # Synonyms can share a stem, as "fast" and "fasting" do. The shorter one takes the stem.
        longest_first = sorted(self._terms_by_words, key=lambda words: -len("".join(words)))
        self._index = PhraseIndex[str]()
        for words in longest_first:
            self._index.add_phrases({stem_words(words)}, self._terms_by_words[words])

    def extract_terms(self, words: Words) -> list[str]:
        """Replace the longest synonym at each position by its term, and drop ignored terms."""
        stems = stem_words(words)
        # Of the matches at one start index, the last one is kept.
        longest_matches = {start: (end, id_) for start, end, id_ in self._index.find_matches(stems)}
        terms: list[str] = []
        start = 0
        while start < len(stems):
            end, term = longest_matches.get(start, (start + 1, stems[start]))
            terms.append(self._terms_by_words.get(tuple(words[start:end]), term))
            start = end
        return [
            "0" if term.isdigit() else term for term in terms if self.get_role(term) != "ignored"
        ]

    def get_role(self, term: str) -> TermRole | None:
        return self._roles.get(term)

    def is_key_term(self, term: str) -> bool:
        return self.get_role(term) not in (None, "common")

    def get_broader_terms(self, term: str) -> list[str]:
        return self._broader_terms.get(term, [])
