import pytest
from sqlalchemy import select

from evenstep.database import db
from evenstep.sync.models import Flare
from tests.support.changes import EARLIER, LATER, build_change, build_deletion, build_edit


@pytest.mark.parametrize(
    "record_type", ["flare", "attachment", "reading", "appointment", "tophiStatus", "medication"]
)
def test_deletion_is_pulled_as_tombstone(device, record_type):
    change = build_change(record_type)
    device.push(change)
    cursor = device.pull()["cursor"]

    device.push(build_deletion(change))

    assert device.pull(cursor)["changes"] == [build_deletion(change)]


def test_deletion_removes_content_from_database(device):
    flare = build_change("flare")
    device.push(flare)

    device.push(build_deletion(flare))

    assert db.session.scalars(select(Flare)).all() == []


def test_deletion_beats_later_stored_edit(device):
    flare = build_change("flare", updated_at=LATER)
    deletion = build_deletion(flare, EARLIER)
    device.push(flare)

    device.push(deletion)

    assert device.pull()["changes"] == [deletion]


def test_later_edit_does_not_restore_deleted_record(device):
    flare = build_change("flare")
    deletion = build_deletion(flare, EARLIER)
    device.push(deletion)

    [result] = device.push(build_edit(flare, LATER))

    assert (result["status"], result["storedChange"]) == ("superseded", deletion)
    assert device.pull()["changes"] == [deletion]


def test_deletion_beats_edit_in_same_push(device):
    flare = build_change("flare", updated_at=LATER)

    results = device.push(flare, build_deletion(flare, EARLIER))

    assert [result["status"] for result in results] == ["superseded", "applied"]


def test_deletion_leaves_other_record_type_with_same_id(device):
    flare = build_change("flare")
    reading = build_change("reading", flare["id"])

    device.push(build_deletion(flare), reading)

    assert reading in device.pull()["changes"]


@pytest.mark.parametrize("record_type", ["user", "lessonProgress"])
def test_permanent_record_type_cannot_be_deleted(device, record_type):
    [result] = device.push(build_deletion(build_change(record_type, device.user_id)))

    assert list(result["error"]["fieldErrors"]) == ["deleted"]


def test_flare_deletion_deletes_only_its_attachments(device):
    flare = build_change("flare")
    attachment = build_change("attachment", flareId=flare["id"])
    unrelated_attachment = build_change("attachment")
    device.push(flare, attachment, unrelated_attachment)

    device.push(build_deletion(flare))

    expected = [unrelated_attachment, build_deletion(flare), build_deletion(attachment)]
    assert device.pull()["changes"] == expected


def test_attachment_added_to_deleted_flare_is_superseded_by_tombstone(device):
    flare = build_change("flare")
    attachment = build_change("attachment", flareId=flare["id"])
    device.push(build_deletion(flare))

    [result] = device.push(attachment)

    assert result["storedChange"] == build_deletion(attachment)
