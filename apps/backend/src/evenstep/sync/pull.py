"""Answers a pull. A cursor is `<epoch>.<version>`, and is opaque to clients."""

import json
import re

from evenstep.auth.sessions import ActiveSession
from evenstep.errors import ApiError
from evenstep.sync.reads import read_page
from evenstep.sync.schemas import PULL_PAGE_SIZE

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<version>[0-9]+)")


def parse_cursor(cursor: str, session: ActiveSession) -> int:
    """Return the cursor's version, or raise 409 if this database cannot have issued it."""
    match = CURSOR_PATTERN.fullmatch(cursor)
    if (
        match is None
        or match["epoch"] != session.sync_epoch.hex
        or int(match["version"]) > session.sync_version
    ):
        raise ApiError(
            409, "cursor_expired", "The cursor has expired. Push all records, then pull without it."
        )
    return int(match["version"])


def build_pull_json(session: ActiveSession, cursor: str) -> str:
    """Return the `PullResponse` JSON for the changes after `cursor`, or for all if it is empty."""
    version = parse_cursor(cursor, session) if cursor else 0
    changes_json, change_count = "[]", 0
    if version < session.sync_version:
        changes_json, change_count, version = read_page(session.user_id, version)
    if change_count < PULL_PAGE_SIZE:
        # Skip the versions that were reserved for superseded changes.
        version = max(version, session.sync_version)
    has_more = change_count == PULL_PAGE_SIZE and version != session.sync_version
    next_cursor = f"{session.sync_epoch.hex}.{version}"
    return f'{{"changes":{changes_json},"cursor":"{next_cursor}","hasMore":{json.dumps(has_more)}}}'
