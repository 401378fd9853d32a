from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import select

from evenstep.auth.models import UserSession
from evenstep.auth.tasks import delete_expired_credentials
from evenstep.database import db
from tests.support.clients import get_error


@pytest.fixture
def advance_days(time_machine):
    return lambda days: time_machine.move_to(datetime.now(UTC) + timedelta(days=days))


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic c2FtOnNhbQ=="])
def test_malformed_authorization_is_unauthorized(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_server_signature_is_unauthorized(client, device, key, algorithm):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_session_expires_after_180_idle_days(device, advance_days):
    advance_days(180)

    assert device.get("/account").json["code"] == "session_expired"


def test_use_extends_session(device, advance_days):
    advance_days(179)
    device.get("/account")
    advance_days(179)

    assert device.get("/account").status_code == 200


def test_sign_out_revokes_only_current_session(device, create_device):
    second_device = create_device(device.email)

    device.delete("/auth/sessions/current")

    assert device.get("/account").json["code"] == "session_expired"
    assert second_device.get("/account").status_code == 200


def test_sign_out_of_others_revokes_only_other_sessions(device, create_device):
    second_device = create_device(device.email)

    device.delete("/auth/sessions/others")

    assert second_device.get("/account").json["code"] == "session_expired"
    assert device.get("/account").status_code == 200


def test_cleanup_deletes_only_idle_sessions(create_device, advance_days):
    create_device()
    advance_days(181)
    active_device = create_device()

    delete_expired_credentials()

    assert db.session.scalars(select(UserSession.id)).all() == [active_device.session_id]
