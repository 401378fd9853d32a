"""Tolerance of case, accents and misspellings, shared by the coach and the drug search."""

import re
import unicodedata
from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

# Allows one edit from 4 letters, two from 7 and three from 10.
MIN_SIMILARITY = 0.69

COMBINING_MARK = re.compile(r"[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Return `text` in lowercase, without accents."""
    return COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text)).lower()


def find_similar_indexes(text: str, choices: Sequence[str]) -> list[int]:
    """Return the indexes of up to five `choices` that `text` may misspell, the best first."""
    matches = process.extract(
        text, choices, scorer=OSA.normalized_similarity, score_cutoff=MIN_SIMILARITY, limit=5
    )
    return [index for _, _, index in matches]
