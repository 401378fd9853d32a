from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.changes import build_change, build_change_of_each_type

INVALID_VALUES = [
    ("flare", "endDate", "2026-03-05"),
    ("flare", "endDate", "9999-12-31"),
    ("flare", "startDate", "2999-01-01"),
    ("flare", "startDate", "0001-01-01"),
    ("flare", "startDate", "2026-02-30"),
    ("flare", "startDate", "2026-03-06T00:00:00Z"),
    ("flare", "startDate", 0),
    ("flare", "startDate", "0"),
    ("flare", "joints", []),
    ("flare", "joints", ["nose"]),
    ("flare", "joints", ["\ud800"]),
    ("flare", "severity", -1),
    ("flare", "severity", 11),
    ("flare", "severity", 6.5),
    ("flare", "severity", True),
    ("flare", "severity", "7"),
    ("flare", "notes", "x" * 2001),
    ("flare", "triggers", ["x" * 301]),
    ("flare", "triggers", ["x"] * 51),
    ("flare", "createdAt", "0001-01-01T00:00:00+14:00"),
    ("flare", "createdAt", "9999-12-31T23:59:59-12:00"),
    ("flare", "createdAt", "2999-12-31T23:59:59-12:00"),
    ("flare", "createdAt", "2026-03-08T10:00:00"),
    ("flare", "createdAt", 1772964000),
    ("reading", "type", "glucose"),
    ("reading", "value", 0.49),
    ("reading", "value", 20.01),
    ("reading", "value", True),
    ("reading", "value", float("nan")),
    ("reading", "value", 10**400),
    ("reading", "measuredAt", "2999-01-01T00:00:00Z"),
    ("user", "uricGoal", 1.99),
    ("user", "uricGoal", 10.01),
    ("user", "uricUnit", "grains"),
    ("user", "messageTime", "24:00"),
    ("user", "messageTime", "09:00\n"),
    ("user", "messageEnabled", 1),
    ("attachment", "durationSec", 301),
    ("attachment", "flareId", "\ud800"),
    ("appointment", "medications", [{"name": "\0", "rxcui": None}]),
    ("tophiStatus", "recordedAt", "2999-01-01"),
    ("medication", "name", ""),
    ("medication", "endDate", "2026-03-05"),
]

BOUNDARY_VALUES = [
    ("flare", {"endDate": "2026-03-06", "severity": 0}),
    ("flare", {"notes": "🦶" * 2000, "triggers": ["x" * 300] * 50, "severity": 10}),
    ("reading", {"value": 0.5}),
    ("reading", {"value": 20}),
    ("reading", {"type": "weight", "value": 20}),
    ("reading", {"type": "weight", "value": 300}),
    ("user", {"uricGoal": 2}),
    ("user", {"uricGoal": 10}),
    ("user", {"uricGoal": None, "displayName": None}),
    ("attachment", {"kind": "audio", "durationSec": 300}),
    ("appointment", {"date": "2999-12-31T23:59:59.999Z", "questions": [], "medications": []}),
    ("appointment", {"date": "1900-01-01T00:00:00.000Z"}),
]


def omit_null_fields(data):
    return {name: value for name, value in data.items() if value is not None}


@pytest.mark.parametrize(
    ("record_type", "field", "value"), INVALID_VALUES, ids=lambda value: ascii(value)[:30]
)
def test_invalid_value_is_rejected_under_its_field(device, record_type, field, value):
    [result] = device.push(build_change(record_type, device.user_id, **{field: value}))

    assert result["status"] == "rejected"
    assert [path.split(".")[0] for path in result["error"]["fieldErrors"]] == [field]


@pytest.mark.parametrize(("record_type", "data"), BOUNDARY_VALUES)
def test_boundary_value_is_stored(device, record_type, data):
    change = build_change(record_type, device.user_id, **data)

    device.push(change)

    assert device.pull()["changes"] == [change]


@pytest.mark.parametrize(
    "overrides",
    [
        {"recordType": "entitlement"},
        {"recordType": ["flare"]},
        {"recordType": "\ud800"},
        {"id": "not-a-uuid"},
        {"id": None},
        {"updatedAt": "9999-12-31T23:59:59-12:00"},
        {"deleted": True},
        {"data": None},
        {"data": []},
    ],
)
def test_invalid_envelope_is_rejected(device, overrides):
    [result] = device.push(build_change("flare") | overrides)

    assert result["status"] == "rejected"


def test_invalid_changes_do_not_block_valid_ones(device):
    results = device.push(build_change("flare"), None, "flare", {}, build_change("reading"))

    assert [result["status"] for result in results] == ["applied", *["rejected"] * 3, "applied"]


def test_weight_error_states_range(device):
    [result] = device.push(build_change("reading", type="weight", value=5))

    assert result["error"]["fieldErrors"] == {"value": "must be between 20 and 300 kg"}


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(9, "rejected"), (10, "applied")])
def test_start_date_may_be_today_at_utc_plus_14(
    create_device, time_machine, utc_hour, expected_status
):
    time_machine.move_to(datetime(2027, 1, 8, utc_hour, tzinfo=UTC))

    [result] = create_device().push(build_change("flare", startDate="2027-01-09"))

    assert result["status"] == expected_status


def test_push_of_501_changes_is_refused_with_limit(device):
    response = device.post("/sync", json={"changes": [build_change("reading")] * 501})

    assert response.status_code == 422
    assert "at most 500" in response.json["message"]


def test_profile_with_another_id_is_rejected(device):
    [result] = device.push(build_change("user", uuid4()))

    assert list(result["error"]["fieldErrors"]) == ["id"]


def test_lesson_progress_accepts_any_lesson_id(device):
    progress = build_change("lessonProgress", 'Lesson 35: "café"')

    device.push(progress)

    assert device.pull()["changes"] == [progress]


def test_pushed_media_id_is_ignored(device):
    device.push(build_change("attachment", mediaId=str(uuid4())))

    assert device.pull()["changes"][0]["data"]["mediaId"] is None


def test_omitted_optional_fields_are_stored_as_null(device):
    changes = build_change_of_each_type(device.user_id)

    device.push(*(change | {"data": omit_null_fields(change["data"])} for change in changes))

    assert device.pull()["changes"] == changes


def test_daily_message_is_enabled_by_default(device):
    profile = build_change("user", device.user_id)
    del profile["data"]["messageEnabled"]

    device.push(profile)

    assert device.pull()["changes"][0]["data"]["messageEnabled"] is True
