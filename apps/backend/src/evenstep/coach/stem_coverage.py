import math
from collections import Counter
from collections.abc import Iterable, Set
from statistics import fmean

from evenstep.coach.text import parse_phrase


class StemCoverage:
    """Compares a message with `entry_texts` by stem, before synonyms merge into terms.

    Stems keep distinctions that terms lose, such as "drop" against "reduce".
    """

    def __init__(self, entry_texts: Iterable[str]) -> None:
        self._entry_stems = [frozenset(parse_phrase(text)) for text in entry_texts]
        entry_counts = Counter(stem for stems in self._entry_stems for stem in stems)
        self._rarities = {
            stem: math.log((1 + len(self._entry_stems)) / entry_count)
            for stem, entry_count in entry_counts.items()
        }

    def calculate_share(self, stems: Set[str], entry_index: int) -> float:
        """Return the rarity-weighted share of the known `stems` that the entry contains."""
        known_stems = stems & self._rarities.keys()
        if not known_stems:
            return 0
        return fmean(
            [stem in self._entry_stems[entry_index] for stem in known_stems],
            [self._rarities[stem] for stem in known_stems],
        )
