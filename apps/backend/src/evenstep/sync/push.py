"""Validates, applies and answers a push, record by record."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from pydantic import ValidationError

from evenstep.auth.sessions import list_session_ids
from evenstep.database import db
from evenstep.errors import InvalidInputError, collect_field_errors
from evenstep.fields import MAX_TEXT_LENGTH, sanitize_text
from evenstep.sync.events import notify_sessions
from evenstep.sync.reads import read_stored_changes
from evenstep.sync.record_types import RECORD_TYPES
from evenstep.sync.schemas import Change, PushResult, RecordKey, SyncChange
from evenstep.sync.versions import reserve_versions
from evenstep.sync.writes import delete_orphaned_attachments, write_changes


def process_push(user_id: UUID, raw_changes: Sequence[object]) -> list[PushResult]:
    """Commit the valid changes, and return one result per change in request order."""
    results: dict[int, PushResult] = {}
    valid_changes: dict[int, Change] = {}
    for index, raw_change in enumerate(raw_changes):
        try:
            valid_changes[index] = parse_change(user_id, raw_change)
        except InvalidInputError as error:
            results[index] = PushResult(
                record_type=get_text_field(raw_change, "recordType"),
                id=get_text_field(raw_change, "id"),
                status="rejected",
                error=error.body,
            )
    if valid_changes:
        applied_results = apply_changes(user_id, list(valid_changes.values()))
        results.update(zip(valid_changes, applied_results, strict=True))
    return [results[index] for index in range(len(raw_changes))]


def get_text_field(raw_change: object, name: str) -> str:
    """Return a string field of an unvalidated change, or "" if it has none."""
    value = sanitize_text(raw_change.get(name)) if isinstance(raw_change, dict) else None
    return value[:MAX_TEXT_LENGTH] if isinstance(value, str) else ""


def parse_change(user_id: UUID, raw_change: object) -> Change:
    record_type = RECORD_TYPES.get(get_text_field(raw_change, "recordType"))
    if record_type is None:
        raise InvalidInputError({"recordType": f"must be one of {', '.join(RECORD_TYPES)}"})
    try:
        change = record_type.schema.model_validate(raw_change)
    except ValidationError as error:
        reasons = collect_field_errors(error).items()
        raise InvalidInputError(
            {path.removeprefix("data."): reason for path, reason in reasons}
        ) from None
    if change.deleted and not record_type.is_deletable:
        raise InvalidInputError({"deleted": f"a {record_type.name} record cannot be deleted"})
    if change.record_type == "user" and change.id != user_id:
        raise InvalidInputError({"id": "must be the id of the signed-in user"})
    return change


def apply_changes(user_id: UUID, changes: Sequence[Change]) -> list[PushResult]:
    pushed = dict(zip(reserve_versions(user_id, len(changes)), changes, strict=True))
    written_versions = write_changes(user_id, pushed)
    may_orphan = any(change.deleted or change.record_type == "attachment" for change in changes)
    orphan_ids = delete_orphaned_attachments(user_id) if may_orphan else set()
    unwritten_changes = [
        change
        for version, change in pushed.items()
        if version not in written_versions or change.id in orphan_ids
    ]
    stored_changes = read_stored_changes(user_id, unwritten_changes)

    if written_versions:
        session_ids = list_session_ids(user_id)
        db.session.commit()
        notify_sessions(session_ids)
    else:
        # Releasing the reserved versions leaves every cursor current after a repeated push.
        db.session.rollback()
    return [build_result(change, stored_changes) for change in changes]


def build_result(change: Change, stored_changes: Mapping[RecordKey, SyncChange]) -> PushResult:
    record_type, record_id = change.key
    stored_change = stored_changes.get((record_type, record_id))
    if stored_change is None or stored_change == change:
        return PushResult(record_type=record_type, id=record_id, status="applied")
    return PushResult(
        record_type=record_type, id=record_id, status="superseded", stored_change=stored_change
    )
