"""Answers a pull. A cursor is `<epoch>.<version>`, and is opaque to clients."""

import json
import re

from evenstep.auth.sessions import ActiveSession
from evenstep.errors import ApiError
from evenstep.sync.reads import read_version_range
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
    changes_json, latest_version = "[]", session.sync_version
    if version < latest_version:
        # A page is a range of versions, so its cost does not grow with the account. Versions that
        # were overwritten leave gaps: a page can be short, or empty, although more follow.
        page_end = version + PULL_PAGE_SIZE
        changes_json, latest_version = read_version_range(session.user_id, version + 1, page_end)
        version = min(page_end, latest_version)
    has_more = version < latest_version
    next_cursor = f"{session.sync_epoch.hex}.{version}"
    return f'{{"changes":{changes_json},"cursor":"{next_cursor}","hasMore":{json.dumps(has_more)}}}'
