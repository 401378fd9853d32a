import re
from collections.abc import Sequence

from sqlalchemy import select

from evenstep.content.versions import VersionedCache
from evenstep.database import db
from evenstep.drugs.models import DrugName
from evenstep.drugs.schemas import Drug
from evenstep.text_matching import find_similar_indexes, fold_text

MAX_RESULT_COUNT = 20
STRENGTH_SUFFIX = re.compile(r"(?<=[a-z]) ?[\d.]+.*")


class DrugIndex:
    """Searches `drugs`, whose order breaks ties between equally good matches."""

    def __init__(self, drugs: Sequence[Drug]) -> None:
        self._drugs_by_name = {fold_text(drug.name): drug for drug in drugs}
        self._names = list(self._drugs_by_name)

    def find_drugs(self, text: str) -> list[Drug]:
        query = " ".join(fold_text(text).split())
        if not query:
            return []
        query_without_strength = STRENGTH_SUFFIX.sub("", query)
        names = (
            self._find_containing(query)
            or self._find_containing(query_without_strength)
            or self._find_similar(query_without_strength)
        )
        return [self._drugs_by_name[name] for name in names[:MAX_RESULT_COUNT]]

    def _find_containing(self, query: str) -> list[str]:
        return sorted(
            [name for name in self._names if query in name],
            key=lambda name: (name == query, name.startswith(query), f" {query}" in name),
            reverse=True,
        )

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
