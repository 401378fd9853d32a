import logging
import socket
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock
from urllib.parse import urlsplit

import pytest
from sqlalchemy import Integer, cast, literal, select

from dev.production_server import run_production_server
from evenstep.database import db
from tests.support.changes import build_change
from tests.support.sign_in import EMAIL, receive_code, request_code, submit_code

PRIVATE_TEXT = "swollen since the wedding"


@pytest.fixture(autouse=True)
def debug_logging(caplog):
    caplog.set_level(logging.DEBUG)


def raise_database_error(*_):
    """PostgreSQL quotes the value in its error message."""
    db.session.execute(select(cast(literal(PRIVATE_TEXT), Integer)))


def test_sign_in_logs_no_credentials(client, caplog):
    code = receive_code(client)
    token = submit_code(client, code).json["token"]

    assert [value for value in (EMAIL, code, token) if value in caplog.text] == []


def test_exceeded_rate_limit_logs_no_address(client, caplog):
    for _ in range(6):
        request_code(client)

    assert "exceeded" in caplog.text
    assert EMAIL not in caplog.text


def test_refused_recipient_logs_no_address(client, services, caplog):
    services.mailer.send_sign_in_code = Mock(side_effect=SMTPRecipientsRefused({EMAIL: (550, b"")}))

    request_code(client)

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text


@pytest.mark.parametrize("changes", [PRIVATE_TEXT, [build_change("flare", severity=PRIVATE_TEXT)]])
def test_invalid_request_logs_no_input(device, caplog, changes):
    device.post("/sync", json={"changes": changes})

    assert PRIVATE_TEXT not in caplog.text


def test_invalid_response_is_neither_logged_nor_sent(device, monkeypatch, caplog):
    monkeypatch.setattr("evenstep.account.routes.AccountResponse", lambda **_: {"x": PRIVATE_TEXT})

    response = device.get("/account")

    assert response.json["code"] == "internal_error"
    assert PRIVATE_TEXT not in caplog.text + response.text


def test_database_error_in_request_logs_no_value(device, monkeypatch, caplog):
    monkeypatch.setattr("evenstep.account.routes.get_email", raise_database_error)

    response = device.get("/account")

    assert "InvalidTextRepresentation" in caplog.text
    assert PRIVATE_TEXT not in caplog.text + response.text


def test_database_error_in_task_logs_no_value(app, caplog):
    app.extensions["celery"].task(raise_database_error).apply()

    assert "InvalidTextRepresentation" in caplog.text
    assert PRIVATE_TEXT not in caplog.text


def test_malformed_request_line_logs_no_search_term(settings, capfd):
    with (
        run_production_server(settings, "--workers=1") as server,
        socket.create_connection(("127.0.0.1", urlsplit(server.url).port), 20) as connection,
    ):
        connection.sendall(f"GET /drugs?q= {PRIVATE_TEXT} HTTP/1.1\r\n\r\n".encode())
        connection.recv(1)

    log = capfd.readouterr().err
    assert "Invalid request" in log
    assert PRIVATE_TEXT not in log
