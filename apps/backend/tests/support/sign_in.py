from evenstep.services import get_services

EMAIL = "sam@example.com"
IP = "192.0.2.1"


def request_code(client, email=EMAIL, ip=IP, **options):
    return client.post(
        "/auth/codes", json={"email": email}, environ_base={"REMOTE_ADDR": ip}, **options
    )


def receive_code(client, email=EMAIL):
    assert request_code(client, email).status_code == 204
    return get_services().mailer.last_codes[email]


def submit_code(client, code, email=EMAIL, ip=IP):
    return client.post(
        "/auth/sessions", json={"email": email, "code": code}, environ_base={"REMOTE_ADDR": ip}
    )


def sign_in(client, email=EMAIL):
    return submit_code(client, receive_code(client, email), email).json


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"
