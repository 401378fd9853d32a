"""Reads stored records as `SyncChange` JSON.

PostgreSQL builds the JSON, which is several times faster than a pydantic model per row.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from evenstep.database import db
from evenstep.sync.models import SyncedRecord, Tombstone
from evenstep.sync.record_types import RECORD_TYPES, RecordType
from evenstep.sync.schemas import PULL_PAGE_SIZE, Change, SyncChange

# The format of JavaScript's toISOString. Connections use the UTC time zone.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

change_adapter: TypeAdapter[SyncChange] = TypeAdapter(SyncChange)


def build_json_object(**fields: Any) -> sa.ScalarSelect[Any]:
    columns = [
        (
            sa.func.to_char(value, TIMESTAMP_FORMAT)
            if isinstance(value.type, sa.DateTime)
            else value
        ).label(to_camel(name))
        for name, value in fields.items()
    ]
    row = sa.select(*columns).correlate_except(None).subquery()
    return sa.select(sa.func.row_to_json(row.table_valued())).scalar_subquery()


def select_changes(model: type[SyncedRecord], **fields: Any) -> sa.Select[int, str]:
    change = build_json_object(id=model.id, updated_at=model.updated_at, **fields)
    return sa.select(model.version, sa.cast(change, sa.Text).label("json")).where(
        model.user_id == sa.bindparam("user_id")
    )


def select_records(record_type: RecordType) -> sa.Select[int, str]:
    model = record_type.model
    data = {name: getattr(model, name) for name in record_type.data_column_names}
    return select_changes(
        model,
        record_type=sa.literal(record_type.name),
        deleted=sa.false(),
        data=build_json_object(**data),
    )


SELECT_TOMBSTONES = select_changes(
    Tombstone, record_type=Tombstone.record_type, deleted=sa.true(), data=sa.null()
)
SELECT_RECORDS = {name: select_records(record_type) for name, record_type in RECORD_TYPES.items()}


def select_page() -> sa.Select[str, int, int]:
    changes = sa.union_all(SELECT_TOMBSTONES, *SELECT_RECORDS.values()).subquery()
    page = (
        sa.select(changes)
        .where(changes.c.version > sa.bindparam("since_version"))
        .order_by(changes.c.version)
        .limit(PULL_PAGE_SIZE)
        .subquery()
    )
    return sa.select(
        sa.func.string_agg(page.c.json, ","), sa.func.count(), sa.func.max(page.c.version)
    )


SELECT_PAGE = select_page()


def read_page(user_id: UUID, since_version: int) -> tuple[str, int, int]:
    """Return the next changes as a JSON array, their count and their highest version."""
    parameters = {"user_id": user_id, "since_version": since_version}
    items, count, last_version = db.session.connection().execute(SELECT_PAGE, parameters).one()
    return f"[{items or ''}]", count, last_version or since_version


def read_stored_changes(
    user_id: UUID, changes: Sequence[Change]
) -> dict[tuple[str, str], SyncChange]:
    """Return the stored state of each record in `changes`, by key."""
    if not changes:
        return {}
    uuids = [change.id for change in changes if isinstance(change.id, UUID)]
    queries = [SELECT_TOMBSTONES.where(Tombstone.id.in_(uuids))]
    for name, record_type in RECORD_TYPES.items():
        if ids := [change.id for change in changes if change.record_type == name]:
            queries.append(SELECT_RECORDS[name].where(record_type.model.id.in_(ids)))
    rows = db.session.connection().execute(sa.union_all(*queries), {"user_id": user_id})
    stored_changes = [change_adapter.validate_json(row.json) for row in rows]
    return {change.key: change for change in stored_changes}
