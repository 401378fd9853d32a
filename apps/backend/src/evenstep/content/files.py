"""Reads and validates the files that seed the database."""

import json
from pathlib import Path
from typing import Any, NamedTuple

import frontmatter
import yaml
from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from evenstep.coach.models import (
    CoachEntry,
    CoachExampleSet,
    CoachTerm,
    UrgentAdvice,
    UrgentExampleSet,
    UrgentRule,
    UrgentWordGroup,
)
from evenstep.content import file_schemas as schemas
from evenstep.content.models import CarePlanItem, Chapter, Lesson, MotivationMessage
from evenstep.database import Base
from evenstep.drugs.models import DrugName
from evenstep.errors import collect_field_errors, format_field_errors

CONTENT_DIRECTORY = Path(__file__).parents[3] / "content"

Row = dict[str, Any]
RowsByModel = dict[type[Base], list[Row]]


class ContentFileError(Exception):
    pass


class ContentSource(NamedTuple):
    glob: str
    schema: type[schemas.FileRecord]
    model: type[Base]
    key_field: str = "id"


# A source comes after the sources that its foreign keys reference. In a directory, every file
# that is not hidden is read, so that another extension, such as .yml, is never skipped silently.
SOURCES = [
    ContentSource("chapters.json", schemas.ChapterRecord, Chapter),
    ContentSource("lessons/[!.]*", schemas.LessonRecord, Lesson),
    ContentSource("care-plan.json", schemas.CarePlanItemRecord, CarePlanItem),
    ContentSource("messages.json", schemas.MotivationMessageRecord, MotivationMessage),
    ContentSource("coach/entries/[!.]*", schemas.CoachEntryRecord, CoachEntry),
    ContentSource("coach/vocabulary/[!.]*", schemas.CoachTermRecord, CoachTerm),
    ContentSource("coach/examples/[!.]*", schemas.CoachExampleSetRecord, CoachExampleSet),
    ContentSource("coach/urgent/advice.yaml", schemas.UrgentAdviceRecord, UrgentAdvice),
    ContentSource("coach/urgent/word-groups.yaml", schemas.UrgentWordGroupRecord, UrgentWordGroup),
    ContentSource("coach/urgent/rules.yaml", schemas.UrgentRuleRecord, UrgentRule),
    ContentSource("coach/urgent/examples.yaml", schemas.UrgentExampleSetRecord, UrgentExampleSet),
    ContentSource("drug-names.json", schemas.DrugNameRecord, DrugName, key_field="name"),
]


def parse_file(path: Path) -> list[Row]:
    try:
        text = path.read_text(encoding="utf-8-sig")
        if path.suffix.lower() == ".md":
            metadata, body = frontmatter.parse(text)
            return [{**metadata, "body": body}]
        records = json.loads(text) if path.suffix == ".json" else yaml.load(text, yaml.CSafeLoader)
    except (ValueError, yaml.YAMLError) as error:
        raise ContentFileError(f"{path}: {error}") from error
    if not isinstance(records, list) or {type(record) for record in records} != {dict}:
        raise ContentFileError(f"{path}: expected a list of records")
    return records


def validate_record(record: Row, source: ContentSource, keys_by_table: dict[str, set[str]]) -> Row:
    """Return the row for `record`, or raise a ValueError that names the invalid field."""
    try:
        row = source.schema.model_validate(record).model_dump(by_alias=False)
    except ValidationError as error:
        raise ValueError(format_field_errors(collect_field_errors(error))) from error
    if row[source.key_field].lower() in keys_by_table[source.model.__tablename__]:
        raise ValueError(f"{source.key_field}: {row[source.key_field]!r} is used twice")
    for foreign_key in source.model.__table__.foreign_keys:
        field, table_name = foreign_key.parent.name, foreign_key.column.table.name
        if row[field] is not None and row[field] not in keys_by_table[table_name]:
            raise ValueError(f"{to_camel(field)}: {row[field]!r} is not an id in {table_name}")
    return row


def read_content(directory: Path = CONTENT_DIRECTORY) -> RowsByModel:
    rows_by_model: RowsByModel = {}
    keys_by_table: dict[str, set[str]] = {}
    for source in SOURCES:
        paths = sorted(directory.glob(source.glob))
        if not paths:
            raise ContentFileError(f"{directory / source.glob}: no such file")
        rows = rows_by_model[source.model] = []
        keys = keys_by_table[source.model.__tablename__] = set()
        for path in paths:
            for record_number, record in enumerate(parse_file(path), start=1):
                try:
                    row = validate_record(record, source, keys_by_table)
                except ValueError as error:
                    label = record.get(source.key_field, record_number)
                    raise ContentFileError(f"{path}, record {label!r}: {error}") from error
                rows.append(row)
                keys.add(row[source.key_field].lower())
    return rows_by_model
