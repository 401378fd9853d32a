"""Writes changes with one statement per record type. The caller holds the user's row lock."""

from collections.abc import Mapping
from functools import cache
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic_core import to_json
from sqlalchemy.dialects.postgresql import insert

from evenstep.database import db
from evenstep.sync.models import Attachment, SyncedRecord, Tombstone
from evenstep.sync.record_types import RECORD_TYPES, RecordType
from evenstep.sync.schemas import AttachmentChange, Change
from evenstep.sync.versions import reserve_versions

ChangesByVersion = Mapping[int, Change]

USER_ID = sa.bindparam("owner_id", type_=sa.Uuid)


def build_precedence(columns: Any, data_names: list[str]) -> sa.Tuple:
    """Order a record's revisions by timestamp, then by content, so that ties are deterministic."""
    content = sa.cast(sa.func.row(*(columns[name] for name in data_names)), sa.Text)
    return sa.tuple_(columns.updated_at, content.collate("C"))


def build_upsert(
    model: type[SyncedRecord], data_names: list[str], *conditions: sa.ColumnElement[bool]
) -> sa.Executable:
    """Build a last-write-wins upsert of the JSON array `rows` that returns the written versions."""
    table = db.metadata.tables[model.__tablename__]
    names = ["id", "version", "updated_at", *data_names]
    pushed = (
        sa.func.json_to_recordset(sa.bindparam("rows"))
        .table_valued(*(sa.column(name, table.c[name].type) for name in names))
        .render_derived("pushed", with_types=True)
    )
    statement = insert(table).from_select(
        ["user_id", *names], sa.select(USER_ID, pushed).where(*conditions)
    )
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={name: statement.excluded[name] for name in names},
        where=build_precedence(statement.excluded, data_names)
        > build_precedence(table.c, data_names),
    ).returning(table.c.version)


@cache
def build_record_upsert(record_type: RecordType) -> sa.Executable:
    has_tombstone = sa.exists().where(
        Tombstone.user_id == USER_ID,
        Tombstone.id == sa.literal_column("pushed.id"),
        Tombstone.record_type == record_type.name,
    )
    conditions = [~has_tombstone] if record_type.is_deletable else []
    return build_upsert(record_type.model, record_type.writable_column_names, *conditions)


UPSERT_TOMBSTONES = build_upsert(Tombstone, ["record_type"])


def build_row(version: int, change: Change) -> dict[str, Any]:
    return {
        "id": change.id,
        "version": version,
        "updated_at": change.updated_at,
        **(vars(change.data) if change.data else {"record_type": change.record_type}),
    }


def execute_upsert(statement: sa.Executable, user_id: UUID, changes: ChangesByVersion) -> set[int]:
    rows = [build_row(version, change) for version, change in changes.items()]
    parameters = {"owner_id": user_id, "rows": to_json(rows).decode()}
    return set(db.session.connection().scalars(statement, parameters).all())


def select_latest_revisions(changes: ChangesByVersion) -> ChangesByVersion:
    """Keep one change per record id, because an upsert cannot write a row twice."""
    oldest_first = sorted(changes, key=lambda version: changes[version].updated_at)
    latest_versions = {changes[version].id: version for version in oldest_first}
    return {version: changes[version] for version in sorted(latest_versions.values())}


def write_changes(user_id: UUID, changes: ChangesByVersion) -> set[int]:
    """Store each change that beats the stored state, and return the versions of those that did."""
    batches: dict[tuple[bool, str], dict[int, Change]] = {}
    for version, change in changes.items():
        batches.setdefault((change.deleted, change.record_type), {})[version] = change

    written_versions: set[int] = set()
    # Deletions go first, so that they also beat an edit in the same push.
    for (deleted, type_name), batch in sorted(batches.items(), reverse=True):
        record_type = RECORD_TYPES[type_name]
        if deleted:
            model = record_type.model
            ids = [change.id for change in batch.values()]
            db.session.execute(sa.delete(model).where(model.user_id == user_id, model.id.in_(ids)))
        statement = UPSERT_TOMBSTONES if deleted else build_record_upsert(record_type)
        written_versions |= execute_upsert(statement, user_id, select_latest_revisions(batch))
    return written_versions


def delete_orphaned_attachments(user_id: UUID) -> set[UUID]:
    """Delete the attachments of deleted flares, and return their ids."""
    orphans = db.session.execute(
        sa.select(Attachment.id, Tombstone.updated_at).where(
            Attachment.user_id == user_id,
            Tombstone.user_id == user_id,
            Tombstone.id == Attachment.flare_id,
            Tombstone.record_type == "flare",
        )
    )
    deletions = [
        AttachmentChange(
            record_type="attachment", id=id_, updated_at=deleted_at, deleted=True, data=None
        )
        for id_, deleted_at in orphans
    ]
    if deletions:
        versions = reserve_versions(user_id, len(deletions))
        write_changes(user_id, dict(zip(versions, deletions, strict=True)))
    return {deletion.id for deletion in deletions}
