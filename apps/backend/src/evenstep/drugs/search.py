import re
from collections.abc import Sequence

from sqlalchemy import select

from evenstep.content.versions import VersionedCache
from evenstep.database import db
from evenstep.drugs.models import DrugName
from evenstep.drugs.schemas import Drug
from evenstep.text_matching import find_similar_indexes, fold_text

MAX_RESULT_COUNT = 20
DOSAGE = re.compile(
    r"""
    (?<!\b[a-z]) (?<!\d) \d[\d.,]* \s? (?:(?:mg|mcg|g|ml|iu)\b)?  # A strength, unlike 12 in "b12"
    | \b(?:tablet|tab|capsule|pill)s?\b
    """,
    re.VERBOSE,
)


def remove_dosage(query: str) -> str:
    """Return the first part of `query` that is not a strength or a dose form, else `query`."""
    parts = (part.strip(" .,(-") for part in DOSAGE.split(query))
    return next(filter(None, parts), query)


class DrugIndex:
    """Searches `drugs`, whose order breaks ties between equally good matches."""

    def __init__(self, drugs: Sequence[Drug]) -> None:
        self._drugs_by_name = {fold_text(drug.name): drug for drug in drugs}
        self._names = list(self._drugs_by_name)

    def find_drugs(self, text: str) -> list[Drug]:
        query = " ".join(fold_text(text).split())
        if not query:
            return []
        names = self._find_containing(query)
        if not names:
            query = remove_dosage(query)
            names = self._find_containing(query) or self._find_similar(query)
        return [self._drugs_by_name[name] for name in names[:MAX_RESULT_COUNT]]

    def _find_containing(self, query: str) -> list[str]:
        """Rank the exact name first, then prefixes, starts of words and other substrings."""
        substrings = [name for name in self._names if query in name]
        word_start = f" {query}"
        word_starts = [name for name in substrings if word_start in name]
        prefixes = [name for name in substrings if name.startswith(query)]
        exact = [query] if query in self._drugs_by_name else []
        return list(dict.fromkeys(exact + prefixes + word_starts + substrings))

    def _find_similar(self, query: str) -> list[str]:
        """Return the names that resemble `query` as a whole, or as far as it has been typed."""
        whole_matches = [self._names[index] for index in find_similar_indexes(query, self._names)]
        names = [name for name in self._names if name.startswith(query[0])]
        # The longer prefix allows for an omitted letter.
        prefix_matches = [
            names[index]
            for length in (len(query), len(query) + 1)
            for index in find_similar_indexes(query, [name[:length] for name in names])
        ]
        return list(dict.fromkeys(whole_matches + sorted(prefix_matches, key=names.index)))


def load_drug_index() -> DrugIndex:
    rows = db.session.execute(
        select(DrugName.name, DrugName.rxcui).order_by(
            DrugName.is_common.desc(), DrugName.lowercase_name
        )
    )
    return DrugIndex([Drug(name=name, rxcui=rxcui) for name, rxcui in rows])


drug_index_cache = VersionedCache("drugs", load_drug_index)
