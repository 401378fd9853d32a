from uuid import uuid4

import pytest

from tests.support.changes import EARLIER, build_change, build_edit
from tests.support.operations import (
    DEFINITIONS,
    PRIVATE_OPERATIONS,
    PUBLIC_OPERATIONS,
    PopulatedAccount,
    dump_database,
    dump_files,
)
from tests.support.premium import grant_premium


def list_routes(app):
    return [
        (method, rule.build({name: uuid4() for name in rule.arguments})[1])
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def find_accessible_routes(app, client):
    """Return the routes that do not answer 401. Public ones reject the missing body with 415."""
    return {
        f"{method} {path}"
        for method, path in list_routes(app)
        if client.open(path, method=method).status_code != 401
    }


@pytest.fixture
def account(device):
    return PopulatedAccount(device)


@pytest.fixture
def other_device(create_device):
    other_device = create_device()
    grant_premium(other_device)
    other_device.push(build_change("reading"))
    return other_device


def test_only_public_routes_are_accessible_without_session(app, client):
    assert find_accessible_routes(app, client) == PUBLIC_OPERATIONS


def test_only_public_routes_are_accessible_after_sign_out(app, device):
    device.delete("/auth/sessions/current")

    assert find_accessible_routes(app, device) == PUBLIC_OPERATIONS


def test_every_route_is_in_openapi_document(app):
    assert len(list_routes(app)) == len(DEFINITIONS)


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_operation_returns_nothing_of_another_user(account, other_device, operation):
    response = account.send_request_as(other_device, operation)

    # A push result echoes the id of each change, and the profile's id is the user id.
    expected = [str(account.device.user_id)] if operation == "POST /sync" else []
    assert account.find_private_values(f"{response.headers}{response.data}") == expected


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_operation_changes_nothing_of_another_user(account, other_device, settings, operation):
    rows = set(filter(account.find_private_values, dump_database()))
    files = dump_files(settings.media_directory)

    account.send_request_as(other_device, operation)

    assert set(filter(account.find_private_values, dump_database())) == rows
    assert dump_files(settings.media_directory).items() >= files.items()


def test_accounts_can_hold_different_records_under_one_id(device, create_device):
    flare = build_change("flare", notes="private")
    older_flare = build_edit(flare, EARLIER, notes="other")
    other_device = create_device()
    device.push(flare)
    other_device.push(older_flare)

    [repeat_result] = other_device.push(older_flare)

    assert "storedChange" not in repeat_result
    assert (device.pull()["changes"], other_device.pull()["changes"]) == ([flare], [older_flare])
