import pytest

from evenstep.database import db
from tests.support.changes import build_change

TABLE_NAMES = ["users", "sessions", "readings"]


def back_up_tables():
    tables = [db.metadata.tables[name] for name in TABLE_NAMES]
    return {table: db.session.execute(table.select()).mappings().all() for table in tables}


def restore_tables(backup):
    for table, rows in backup.items():
        db.session.execute(table.delete())
        db.session.execute(table.insert(), rows)
    db.session.commit()


@pytest.fixture
def local_page(device):
    """The two records that a device holds, after a restore has removed the second."""
    device.push(build_change("reading"))
    backup = back_up_tables()
    device.push(build_change("reading"))
    page = device.pull()
    restore_tables(backup)
    return page


def test_cursor_ahead_of_restored_database_has_expired(device, local_page):
    assert device.get(f"/sync?since={local_page['cursor']}").json["code"] == "cursor_expired"


def test_epoch_reset_expires_cursor_whose_version_is_reused(app, device, local_page):
    app.test_cli_runner().invoke(args=["sync", "reset-epoch"])
    device.push(build_change("reading"))

    assert device.get(f"/sync?since={local_page['cursor']}").json["code"] == "cursor_expired"


def test_full_push_recovers_records_missing_from_backup(app, device, local_page):
    app.test_cli_runner().invoke(args=["sync", "reset-epoch"])

    device.push(*local_page["changes"])

    assert device.pull()["changes"] == local_page["changes"]
