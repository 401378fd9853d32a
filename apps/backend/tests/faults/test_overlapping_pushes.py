from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import delete, text

from evenstep.account.models import User
from evenstep.database import db
from evenstep.sync.push import parse_change
from evenstep.sync.versions import reserve_versions
from evenstep.sync.writes import write_changes
from tests.support.changes import build_change, build_deletion
from tests.support.concurrency import wait_until


def write_without_commit(user_id, change):
    [version] = reserve_versions(user_id, 1)
    write_changes(user_id, {version: parse_change(user_id, change)})


def start_overlapping_push(device, change):
    """Return the push's future once it has finished or is blocked by the test's transaction."""
    is_blocking = text(
        "SELECT true FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    future = ThreadPoolExecutor().submit(device.post, "/sync", json={"changes": [change]})
    wait_until(lambda: future.done() or db.session.scalar(is_blocking))
    return future


def test_slow_push_does_not_commit_behind_issued_cursor(device):
    slow_change, fast_change = build_change("flare"), build_change("reading")
    write_without_commit(device.user_id, slow_change)
    fast_push = start_overlapping_push(device, fast_change)
    first_page = device.pull()

    db.session.commit()
    fast_push.result()

    second_page = device.pull(first_page["cursor"])
    assert first_page["changes"] + second_page["changes"] == [slow_change, fast_change]


def test_edit_overlapping_deletion_does_not_restore_record(device):
    flare = build_change("flare")
    write_without_commit(device.user_id, build_deletion(flare))
    push = start_overlapping_push(device, flare)

    db.session.commit()
    push.result()

    assert device.pull()["changes"] == [build_deletion(flare)]


def test_push_overlapping_account_deletion_is_unauthorized(device):
    db.session.execute(delete(User))
    push = start_overlapping_push(device, build_change("flare"))

    db.session.commit()

    assert push.result().json["code"] == "account_deleted"


def test_connection_loss_during_push_stores_nothing(device, monkeypatch):
    def terminate_connection(*_):
        db.session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    monkeypatch.setattr("evenstep.sync.push.read_stored_changes", terminate_connection)

    response = device.post("/sync", json={"changes": [build_change("flare")]})

    assert response.status_code == 503
    assert device.pull()["changes"] == []
