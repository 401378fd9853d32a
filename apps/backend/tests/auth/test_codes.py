from datetime import UTC, datetime, timedelta

import bcrypt
import pytest
from sqlalchemy import select

from evenstep.account.models import User
from evenstep.auth.models import SignInCode
from evenstep.auth.tasks import delete_expired_credentials
from evenstep.database import db
from tests.support.clients import get_error
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import (
    EMAIL,
    get_wrong_code,
    receive_code,
    request_code,
    sign_in,
    submit_code,
)


def test_correct_code_creates_session(client):
    session = sign_in(client)

    response = client.get("/account", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json == {"userId": session["userId"], "email": EMAIL}


def test_second_sign_in_reaches_same_account(client):
    assert sign_in(client)["userId"] == sign_in(client)["userId"]


def test_code_request_does_not_reveal_whether_account_exists(client, device):
    known, unknown = request_code(client, device.email), request_code(client)

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_code_request_creates_no_account(client):
    request_code(client)

    assert db.session.scalars(select(User)).all() == []


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("  Sam@Example.COM\n", EMAIL),
        ("sam@example.com\u00a0", EMAIL),
        ("o'neil+gout@example.com", "o'neil+gout@example.com"),
        ("sam@münchen.example.com", "sam@xn--mnchen-3ya.example.com"),
    ],
)
def test_email_is_normalized(client, services, typed, expected):
    request_code(client, typed)

    assert list(services.mailer.last_codes) == [expected]


@pytest.mark.parametrize(
    "email",
    ["", "sam", "sam@example", "a@example.com\r\nBcc: b@example.com", "\ud800@example.com", 7],
)
def test_invalid_email_is_rejected(client, email):
    response = request_code(client, email)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["email"])


def test_pasted_code_with_spaces_is_accepted(client):
    code = receive_code(client)

    assert submit_code(client, f" {code[:3]} {code[3:]}\n").status_code == 201


@pytest.mark.parametrize(
    "code", ["", "12345", "1" * 73, "12345\0", "12345\ud800", "١٢٣٤٥٦", 123456]
)
def test_malformed_code_is_rejected(client, code):
    response = submit_code(client, code)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["code"])


def test_code_is_stored_as_bcrypt_hash(client):
    code = receive_code(client)

    assert bcrypt.checkpw(code.encode(), db.session.get(SignInCode, EMAIL).code_hash.encode())


def test_wrong_code_is_unauthorized(client):
    response = submit_code(client, get_wrong_code(receive_code(client)))

    assert get_error(response) == (401, "invalid_code")


def test_code_is_bound_to_its_address(client):
    assert submit_code(client, receive_code(client), "other@example.com").status_code == 401


def test_code_is_single_use_under_concurrent_requests(client):
    code = receive_code(client)

    responses = run_concurrently(lambda: submit_code(client, code), 4)

    assert sorted(response.status_code for response in responses) == [201, 401, 401, 401]


def test_new_code_replaces_previous_code(client, monkeypatch):
    values = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(values))
    previous_code = receive_code(client)
    receive_code(client)

    assert submit_code(client, previous_code).json["code"] == "invalid_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 201), (600, 401)])
def test_code_expires_after_ten_minutes(client, time_machine, age_seconds, expected_status):
    code = receive_code(client)
    time_machine.move_to(datetime.now(UTC) + timedelta(seconds=age_seconds))

    assert submit_code(client, code).status_code == expected_status


def test_code_survives_four_failures(client):
    code = receive_code(client)
    for _ in range(4):
        submit_code(client, get_wrong_code(code))

    assert submit_code(client, code).status_code == 201


def test_five_concurrent_failures_void_code(client):
    code = receive_code(client)

    run_concurrently(lambda: submit_code(client, get_wrong_code(code)), 5)

    assert submit_code(client, code).json["code"] == "code_voided"


def test_cleanup_deletes_only_expired_codes(client, time_machine):
    request_code(client, "expired@example.com")
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=11))
    request_code(client)

    delete_expired_credentials()

    assert db.session.scalars(select(SignInCode.email)).all() == [EMAIL]
