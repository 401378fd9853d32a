import re
import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from aiosmtpd.smtp import AuthResult

from evenstep.auth.mailer import MailSettings, SmtpMailer
from tests.support.clients import get_error
from tests.support.sign_in import EMAIL, receive_code, request_code, submit_code

TRUSTED_AUTHORITY = trustme.CA()

both_tls_modes = pytest.mark.parametrize("use_ssl", [False, True], ids=["starttls", "ssl"])


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_mailer(port, **settings):
    sender = "Evenstep <codes@example.com>"
    return SmtpMailer(
        MailSettings(
            mail_server="127.0.0.1", mail_port=port, mail_default_sender=sender, **settings
        )
    )


def build_tls_options(use_ssl=False, authority=TRUSTED_AUTHORITY, hostname="127.0.0.1"):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return {"ssl_context": context} if use_ssl else {"tls_context": context}


@pytest.fixture
def start_smtp_server(services, monkeypatch):
    """Return a function that points the app at a new SMTP server and returns its messages."""

    def start_server(server_options, **mail_settings):
        handler, port = RecordingHandler(), find_free_port()
        controller = Controller(handler, "127.0.0.1", port, **server_options)
        controller.start()
        stack.callback(controller.stop)
        services.mailer = create_mailer(port, **mail_settings)
        return handler.messages

    with ExitStack() as stack, TRUSTED_AUTHORITY.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield start_server


@both_tls_modes
def test_emailed_code_signs_in(client, start_smtp_server, use_ssl):
    messages = start_smtp_server(build_tls_options(use_ssl), mail_use_ssl=use_ssl)

    request_code(client)

    [message] = messages
    assert message["X-RcptTo"] == EMAIL
    assert submit_code(client, re.search(r"\d{6}", message.get_payload())[0]).status_code == 201


@both_tls_modes
@pytest.mark.parametrize(
    "certificate",
    [{"authority": trustme.CA()}, {"hostname": "other.example.com"}],
    ids=["untrusted", "wrong_hostname"],
)
def test_invalid_certificate_gets_no_mail(client, start_smtp_server, use_ssl, certificate):
    messages = start_smtp_server(build_tls_options(use_ssl, **certificate), mail_use_ssl=use_ssl)

    assert (request_code(client).status_code, messages) == (503, [])


def test_server_without_tls_gets_no_mail_by_default(client, start_smtp_server):
    messages = start_smtp_server({})

    assert (request_code(client).status_code, messages) == (503, [])


@pytest.mark.filterwarnings("ignore:Session.login_data")
@pytest.mark.parametrize(("password", "expected_status"), [("correct", 204), ("wrong", 503)])
def test_mailer_authenticates(client, start_smtp_server, password, expected_status):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"evenstep", b"correct"), handled=False)

    options = build_tls_options() | {"authenticator": check_credentials, "auth_required": True}
    start_smtp_server(options, mail_username="evenstep", mail_password=password)

    assert request_code(client).status_code == expected_status


def test_debug_mode_does_not_print_smtp_dialogue(
    app, client, start_smtp_server, monkeypatch, capfd
):
    monkeypatch.setattr(app.extensions["mail"], "debug", 1)
    start_smtp_server({}, mail_use_tls=False)

    assert request_code(client).status_code == 204
    assert EMAIL not in "".join(capfd.readouterr())


def test_smtp_outage_is_reported(client, services):
    services.mailer = create_mailer(find_free_port())

    response = request_code(client)

    assert get_error(response) == (503, "mail_unavailable")


def test_smtp_outage_leaves_previous_code_valid(client, services):
    code = receive_code(client)
    services.mailer = create_mailer(find_free_port())

    request_code(client)

    assert submit_code(client, code).status_code == 201


def test_unresponsive_smtp_server_times_out(client, services):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        services.mailer = create_mailer(listener.getsockname()[1], mail_timeout_seconds=0.1)

        assert request_code(client).json["code"] == "mail_unavailable"
