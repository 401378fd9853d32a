from concurrent.futures import ThreadPoolExecutor

import pytest

from evenstep.push.registration import save_registration
from evenstep.push.schemas import PushTokenRequest
from tests.support.push import DUE_AT, REGISTRATION, TOKEN, register_token


def test_new_token_replaces_the_sessions_previous_token(device, run_job_at):
    register_token(device)

    response = register_token(device, token="rotated-token")

    assert (response.status_code, run_job_at(DUE_AT)) == (204, ["rotated-token"])


def test_each_device_of_an_account_is_notified(device, create_device, run_job_at):
    register_token(device, token="phone")
    register_token(create_device(device.email), token="tablet", platform="android")

    assert sorted(run_job_at(DUE_AT)) == ["phone", "tablet"]


def test_token_moves_to_the_session_that_registered_it_last(device, create_device, run_job_at):
    register_token(device)
    register_token(create_device(device.email))

    device.delete("/push-token")

    assert run_job_at(DUE_AT) == [TOKEN]


def test_concurrent_registrations_of_one_token_keep_one(device, create_device, run_job_at):
    devices = [create_device(device.email) for _ in range(4)] * 4

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(register_token, devices)

    assert {response.status_code for response in responses} == {204}
    assert run_job_at(DUE_AT) == [TOKEN]


@pytest.mark.parametrize("path", ["/push-token", "/auth/sessions/current", "/account"])
def test_deletion_removes_the_token(device, run_job_at, path):
    register_token(device)

    response = device.delete(path)

    assert (response.status_code, run_job_at(DUE_AT)) == (204, [])


def test_sign_out_during_registration_leaves_no_token(device, run_job_at):
    device.delete("/auth/sessions/current")

    save_registration(device.session_id, PushTokenRequest.model_validate(REGISTRATION))

    assert run_job_at(DUE_AT) == []


def test_deletion_without_a_token_succeeds(device):
    assert device.delete("/push-token").status_code == 204


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev", "US/Eastern", "GMT"])
def test_time_zone_alias_is_accepted(device, time_zone):
    assert register_token(device, timeZone=time_zone).status_code == 204


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("token", ""),
        ("token", "a\0b"),
        pytest.param("token", "a" * 1025, id="oversized_token"),
        ("platform", "web"),
        ("timeZone", "America/Springfield"),
        ("timeZone", "America"),
        ("timeZone", "localtime"),
        ("lastScheduledDate", "03/01/2027"),
    ],
)
def test_invalid_value_names_its_field(device, field, value):
    assert list(register_token(device, **{field: value}).json["fieldErrors"]) == [field]
