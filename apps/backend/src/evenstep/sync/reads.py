"""Reads stored records as `SyncChange` JSON."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter

from evenstep.account.errors import AccountDeletedError
from evenstep.account.models import User
from evenstep.database import db
from evenstep.sync.models import SyncedRecord, Tombstone
from evenstep.sync.record_types import RECORD_TYPES, RecordType
from evenstep.sync.schemas import Change, RecordKey, SyncChange
from evenstep.sync.sql_json import concatenate_fragments, encode_json

change_adapter: TypeAdapter[SyncChange] = TypeAdapter(SyncChange)


def select_changes(model: type[SyncedRecord], **fields: Any) -> sa.Select[int, str]:
    fragments = encode_json({"id": model.id, "updated_at": model.updated_at, **fields})
    change_json = concatenate_fragments(fragments).label("json")
    return sa.select(model.version, change_json).where(model.user_id == sa.bindparam("user_id"))


def select_records(record_type: RecordType) -> sa.Select[int, str]:
    model = record_type.model
    data = {name: getattr(model, name) for name in record_type.data_column_names}
    return select_changes(model, record_type=record_type.name, deleted=False, data=data)


SELECT_TOMBSTONES = select_changes(
    Tombstone, record_type=Tombstone.record_type, deleted=True, data=None
)
SELECT_RECORDS = {name: select_records(record_type) for name, record_type in RECORD_TYPES.items()}


@cache
def select_version_range() -> sa.Select[str, int]:
    changes = sa.union_all(SELECT_TOMBSTONES, *SELECT_RECORDS.values()).subquery()
    items = sa.select(
        sa.func.string_agg(changes.c.json, ",").aggregate_order_by(changes.c.version)
    ).where(changes.c.version.between(sa.bindparam("first"), sa.bindparam("last")))
    return sa.select(items.scalar_subquery(), User.sync_version).where(
        User.id == sa.bindparam("user_id")
    )


def read_version_range(user_id: UUID, first: int, last: int) -> tuple[str, int]:
    """Return the JSON array of versions `first` to `last`, and the user's latest version.

    One statement reads both, so they come from the same snapshot.
    """
    parameters = {"user_id": user_id, "first": first, "last": last}
    row = db.session.connection().execute(select_version_range(), parameters).first()
    if row is None:
        raise AccountDeletedError
    items, latest_version = row
    return f"[{items or ''}]", latest_version


def read_stored_changes(user_id: UUID, changes: Sequence[Change]) -> dict[RecordKey, SyncChange]:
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
