import pytest

from tests.support.changes import EARLIER, build_change, build_deletion, build_edit
from tests.support.queries import record_queries

OPERATIONS = {
    "insert": lambda device, flares: device.push(*(build_change("reading") for _ in flares)),
    "update": lambda device, flares: device.push(*map(build_edit, flares)),
    "supersede": lambda device, flares: device.push(
        *(build_edit(flare, EARLIER) for flare in flares)
    ),
    "delete": lambda device, flares: device.push(*map(build_deletion, flares)),
    "pull": lambda device, _flares: device.pull(),
    "delete_account": lambda device, _flares: device.delete("/account"),
}


def count_queries(operation, device, flare_count):
    flares = [build_change("flare") for _ in range(flare_count)]
    device.push(*flares, *(build_change("attachment", flareId=flare["id"]) for flare in flares))
    with record_queries() as statements:
        operation(device, flares)
    return len(statements)


@pytest.mark.parametrize("operation", OPERATIONS.values(), ids=OPERATIONS)
def test_query_count_is_independent_of_record_count(create_device, operation):
    expected = count_queries(operation, create_device(), flare_count=1)

    assert count_queries(operation, create_device(), flare_count=200) == expected


def test_pull_without_changes_runs_only_session_query(device):
    device.push(build_change("flare"))
    cursor = device.pull()["cursor"]

    with record_queries() as statements:
        device.pull(cursor)

    assert len(statements) == 1
