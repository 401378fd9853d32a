"""Finds the API's operations and tables, for the tests that must cover every one."""

from io import BytesIO

from sqlalchemy import inspect, text

from evenstep.database import db
from evenstep.openapi import build_document
from tests.support.changes import build_change_of_each_type, build_deletion, build_edit
from tests.support.media import JPEG, post_file, push_attachment
from tests.support.premium import build_fake_receipt, grant_premium
from tests.support.push import REGISTRATION, register_token
from tests.support.sign_in import request_code

DEFINITIONS = {
    f"{method.upper()} {path}": definition
    for path, methods in build_document()["paths"].items()
    for method, definition in methods.items()
}
PUBLIC_OPERATIONS = {"GET /health", "POST /auth/codes", "POST /auth/sessions"}
PRIVATE_OPERATIONS = sorted(DEFINITIONS.keys() - PUBLIC_OPERATIONS)

PRIVATE_QUESTION = "What is gout? I got it at the wedding."


class PopulatedAccount:
    """An account that has used every feature."""

    def __init__(self, device):
        self.device = device
        grant_premium(device)
        self.changes = build_change_of_each_type(device.user_id)
        device.push(*self.changes, build_deletion(self.changes[-1]))
        self.attachment = push_attachment(device)
        self.media_id = post_file(device, self.attachment).json["mediaId"]
        device.post("/coach", json={"question": PRIVATE_QUESTION, "requestId": "request-1"})
        register_token(device, token="private-push-token")
        request_code(device, device.email)
        self.private_values = [
            str(device.user_id),
            str(device.session_id),
            device.email,
            self.media_id,
            PRIVATE_QUESTION,
            "private-push-token",
        ]

    def find_private_values(self, content):
        return [value for value in self.private_values if value in content]

    def send_request_as(self, other_device, operation):
        """Call `operation` with the session of `other_device` and the ids of this account."""
        changes = [*map(build_edit, self.changes), *map(build_deletion, self.changes)]
        receipt = build_fake_receipt(subscription_id=str(self.device.user_id))
        upload = {"attachmentId": self.attachment["id"], "file": (BytesIO(JPEG + b"x"), "a.jpg")}
        bodies = {
            "POST /sync": {"json": {"changes": changes}},
            "POST /media": {"data": upload},
            "POST /coach": {"json": {"question": "What is a flare?", "requestId": "request-1"}},
            "POST /entitlements/verify": {"json": {"source": "appstore", "receipt": receipt}},
            "POST /push-token": {"json": REGISTRATION | {"token": "other-push-token"}},
        }
        # A new operation with a body fails here until it has an entry above.
        body = bodies[operation] if "requestBody" in DEFINITIONS[operation] else {}
        method, path = operation.format(media_id=self.media_id).split()
        return other_device.open(path, method=method, buffered=True, **body)


def dump_database():
    """Return every row of every table as text."""
    db.session.rollback()
    return {
        f"{table} {row}"
        for table in inspect(db.engine).get_table_names()
        for row in db.session.scalars(text(f"SELECT row::text FROM {table} AS row"))
    }


def dump_files(directory):
    return {path: path.is_file() and path.read_bytes() for path in directory.rglob("*")}
