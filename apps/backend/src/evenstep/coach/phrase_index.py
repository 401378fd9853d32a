from collections.abc import Iterator
from typing import Generic, TypeVar

from evenstep.coach.text import Phrase

ValueT = TypeVar("ValueT")


class PhraseIndex(Generic[ValueT]):
    """Finds every occurrence of many phrases in one pass over a sentence."""

    def __init__(self) -> None:
        # Every prefix of a phrase is a key too, so that a look-up ends at the first missing key.
        self._values_by_phrase: dict[Phrase, tuple[ValueT, ...]] = {(): ()}

    def add_phrases(self, phrases: set[Phrase], value: ValueT) -> None:
        shared_tuple = (value,)
        for phrase in phrases:
            for length in range(1, len(phrase) + 1):
                self._values_by_phrase.setdefault(phrase[:length], ())
            self._values_by_phrase[phrase] += shared_tuple

    def find_matches(self, stems: Phrase) -> Iterator[tuple[int, int, ValueT]]:
        """Yield `(start, end, value)` by start index, then by end index, then in added order."""
        for start in range(len(stems)):
            for end in range(start + 1, len(stems) + 1):
                values = self._values_by_phrase.get(stems[start:end])
                if values is None:
                    break
                for value in values:
                    yield start, end, value
