from itertools import permutations

from tests.support.changes import (
    EARLIER,
    LATER,
    TIMESTAMP,
    build_change,
    build_change_of_each_type,
    build_edit,
)


def test_later_edit_replaces_stored_record(device):
    flare = build_change("flare")
    edit = build_edit(flare, severity=3)
    device.push(flare)

    [result] = device.push(edit)

    assert result == {"recordType": "flare", "id": flare["id"], "status": "applied"}
    assert device.pull()["changes"] == [edit]


def test_earlier_edit_of_each_record_type_is_superseded_by_stored_change(device):
    changes = build_change_of_each_type(device.user_id)
    device.push(*changes)

    results = device.push(*(build_edit(change, EARLIER) for change in changes))

    assert {result["status"] for result in results} == {"superseded"}
    assert [result["storedChange"] for result in results] == changes


def test_timestamps_are_compared_as_instants(device):
    flare = build_change("flare", updated_at="2026-03-08T10:00:00.000Z")
    device.push(flare)

    [result] = device.push(build_edit(flare, "2026-03-08T22:00:00.000+13:00"))

    assert result["status"] == "superseded"


def test_equal_timestamps_resolve_alike_in_any_arrival_order(create_device):
    flare = build_change("flare")
    edits = [build_edit(flare, TIMESTAMP, notes=notes) for notes in ("a", "B", "é")]
    winners = set()

    for ordered_edits in permutations(edits):
        device = create_device()
        for edit in ordered_edits:
            device.push(edit)
        winners.add(device.pull()["changes"][0]["data"]["notes"])

    assert len(winners) == 1


def test_repeated_push_gives_same_results(device):
    changes = build_change_of_each_type(device.user_id)

    assert device.push(*changes) == device.push(*changes)


def test_repeated_push_leaves_cursor_current(device):
    flare = build_change("flare")
    device.push(flare)
    cursor = device.pull()["cursor"]

    device.push(flare)

    assert device.pull(cursor) == {"changes": [], "cursor": cursor, "hasMore": False}


def test_record_repeated_in_one_push_keeps_latest_revision(device):
    flare = build_change("flare")
    latest = build_edit(flare, LATER, severity=1)

    results = device.push(latest, flare, latest)

    assert [result["status"] for result in results] == ["applied", "superseded", "applied"]
    assert device.pull()["changes"] == [latest]


def test_timestamp_from_fast_clock_is_stored_unaltered(device):
    flare = build_change("flare", updated_at="2099-01-01T00:00:00.001Z")

    device.push(flare)

    assert device.pull()["changes"] == [flare]
