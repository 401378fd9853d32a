from contextvars import Context

from flask.testing import FlaskClient


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's app context, so it gets its own database session."""

    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **kwargs)


class Device(IsolatedClient):
    """A client that sends the token of one session."""

    def __init__(self, app, *, email, token, session):
        super().__init__(app, app.response_class)
        self.email = email
        self.token = token
        self.user_id = session.user_id
        self.session_id = session.id
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def push(self, *changes):
        response = self.post("/sync", json={"changes": changes})
        assert response.status_code == 200, response.text
        return response.json["results"]

    def pull(self, since=None):
        response = self.get("/sync", query_string={"since": since})
        assert response.status_code == 200, response.text
        return response.json


def get_error(response):
    return response.status_code, response.json["code"]
