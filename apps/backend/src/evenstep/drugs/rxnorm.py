"""Reads RXNCONSO.RRF, the concept names file of an RxNorm release."""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

FIELD_COUNT = 18
RXCUI_INDEX = 0
SOURCE_INDEX = 11
TERM_TYPE_INDEX = 12
NAME_INDEX = 14
SUPPRESS_INDEX = 16

INGREDIENT_AND_BRAND_TERM_TYPES = {"IN", "BN"}


class RxNormFormatError(Exception):
    pass


class RxNormName(NamedTuple):
    name: str
    rxcui: str


def parse_line(line: str) -> RxNormName | None:
    """Return the name on `line` if it is one of RxNorm's current ingredients or brands."""
    fields = line.split("|")[:-1]
    if len(fields) != FIELD_COUNT:
        raise ValueError(f"expected {FIELD_COUNT} fields that end in '|', found {len(fields)}")
    rxcui, name = fields[RXCUI_INDEX], fields[NAME_INDEX].strip()
    if not rxcui.isdecimal():
        raise ValueError(f"RXCUI must be a number, got {rxcui!r}")
    if (
        fields[SOURCE_INDEX] != "RXNORM"
        or fields[TERM_TYPE_INDEX] not in INGREDIENT_AND_BRAND_TERM_TYPES
        or fields[SUPPRESS_INDEX] != "N"
    ):
        return None
    if not name or "\0" in name:
        raise ValueError(f"STR must be a name, got {name!r}")
    return RxNormName(name, rxcui)


def parse_names(lines: Iterable[bytes]) -> Iterator[RxNormName]:
    for line_number, encoded_line in enumerate(lines, start=1):
        try:
            line = encoded_line.decode("utf-8-sig").strip()
            if line and (name := parse_line(line)):
                yield name
        except ValueError as error:
            raise RxNormFormatError(f"line {line_number}: {error}") from error
