import pytest

from evenstep.sync.schemas import PullResponse
from tests.support.changes import (
    EARLIER,
    build_change,
    build_change_of_each_type,
    build_deletion,
    build_edit,
)
from tests.support.clients import get_error


def test_second_device_pulls_each_record_type_as_pushed(device, create_device):
    changes = build_change_of_each_type(device.user_id)

    device.push(*changes)

    assert create_device(device.email).pull()["changes"] == changes


def test_json_built_by_postgresql_matches_response_schema(device):
    device.push(*build_change_of_each_type(device.user_id), build_deletion(build_change("flare")))

    page = device.pull()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_pull_returns_late_upload_with_old_timestamp(device):
    device.push(build_change("flare"))
    cursor = device.pull()["cursor"]
    late_upload = build_change("reading", updated_at="2020-01-01T00:00:00.000Z")

    device.push(late_upload)

    assert device.pull(cursor)["changes"] == [late_upload]


def test_superseded_change_is_not_pulled(device):
    flare, reading = build_change("flare"), build_change("reading")
    device.push(flare)
    cursor = device.pull()["cursor"]

    device.push(reading, build_edit(flare, EARLIER))

    assert device.pull(cursor)["changes"] == [reading]


@pytest.fixture
def stored_changes(device):
    changes = [build_change("reading" if index % 9 else "flare") for index in range(1200)]
    for start in (0, 500, 1000):
        device.push(*changes[start : start + 500])
    return changes


def test_pull_is_paginated_at_1000_changes(device, stored_changes):
    first_page = device.pull()
    second_page = device.pull(first_page["cursor"])

    assert (first_page["changes"], first_page["hasMore"]) == (stored_changes[:1000], True)
    assert (second_page["changes"], second_page["hasMore"]) == (stored_changes[1000:], False)


def test_edit_between_pages_is_on_next_page(device, stored_changes):
    cursor = device.pull()["cursor"]
    edit = build_edit(stored_changes[0], severity=1)

    device.push(edit)

    assert device.pull(cursor)["changes"] == [*stored_changes[1000:], edit]


def test_page_emptied_by_later_edits_still_advances(device, stored_changes):
    for start in (0, 500):
        device.push(*map(build_edit, stored_changes[start : start + 500]))

    first_page = device.pull()

    assert (first_page["changes"], first_page["hasMore"]) == ([], True)
    assert len(device.pull(first_page["cursor"])["changes"]) == 1000


@pytest.mark.parametrize("cursor", ["0", "2027-01-08T10:00:00Z", "0" * 32 + ".0", "é"])
def test_unknown_cursor_has_expired(device, cursor):
    response = device.get("/sync", query_string={"since": cursor})

    assert get_error(response) == (409, "cursor_expired")


def test_cursor_of_another_user_has_expired(device, create_device):
    cursor = create_device().pull()["cursor"]

    assert device.get(f"/sync?since={cursor}").status_code == 409
