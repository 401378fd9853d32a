import os
import shutil
from uuid import uuid4

import flask_migrate
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from dev.databases import create_database_if_missing, drop_database
from dev.services import create_dev_services
from dev.settings import DevSettings
from evenstep import create_app
from evenstep.account.models import DeletedUser, User
from evenstep.account.service import get_or_create_user_id
from evenstep.auth.models import SignInCode
from evenstep.auth.sessions import create_session_token, verify_session_token
from evenstep.database import db
from evenstep.limiter import limiter
from evenstep.media.models import MediaFile
from tests.support.clients import Device, IsolatedClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    return DevSettings(
        database_name=os.environ.get("TEST_DATABASE_NAME", "evenstep_test"),
        media_directory=tmp_path_factory.mktemp("media"),
        trusted_proxy_count=0,
    )


@pytest.fixture(scope="session")
def app(settings):
    """The application, on a new database that the migrations build."""
    drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    app = create_app(create_dev_services(), settings)
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def services(app):
    """New stand-ins for each test."""
    app.extensions["services"] = create_dev_services()
    return app.extensions["services"]


@pytest.fixture(autouse=True)
def app_context(app, settings):
    """Give the test a database session, then remove its users, media and rate limit counts."""
    with app.app_context():
        yield
    with app.app_context():
        for model in (User, DeletedUser, SignInCode, MediaFile):
            db.session.execute(delete(model))
        db.session.commit()
    limiter.reset()
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    settings.media_directory.mkdir()


@pytest.fixture
def client(app):
    """A client without a session."""
    return app.test_client()


@pytest.fixture
def create_device(app):
    """Return a function that signs in to the account of `email`, or to a new account."""

    def sign_in_device(email=None):
        email = email or f"{uuid4().hex}@example.com"
        with app.app_context():
            token = create_session_token(get_or_create_user_id(email))
            return Device(app, email=email, token=token, session=verify_session_token(token))

    return sign_in_device


@pytest.fixture
def device(create_device):
    return create_device()
