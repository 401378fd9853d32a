import subprocess
import sys

import httpx
import pytest

from dev.production_server import BACKEND_DIRECTORY, build_environment, run_production_server
from evenstep import create_app


@pytest.fixture
def production_environment(settings, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)


@pytest.fixture(scope="module")
def proxied_client(app, settings):
    with (
        run_production_server(settings, "--workers=1", TRUSTED_PROXY_COUNT="1") as server,
        httpx.Client(base_url=server.url, timeout=20, trust_env=False) as client,
    ):
        yield client


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "SECRET_KEY",
        "MEDIA_DIRECTORY",
        "MAIL_SERVER",
        "MAIL_DEFAULT_SENDER",
    ],
)
def test_startup_names_missing_variable(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_app()


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "mysql://sam:hunter2@localhost/evenstep"),
        ("DATABASE_URL", "postgresql://sam:hunter2@localhost:port/evenstep"),
        ("DATABASE_URL", "hunter2"),
        ("REDIS_URL", "localhost:6379"),
        ("REDIS_URL", "redis://:hunter2@localhost:port"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_startup_names_invalid_variable_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        create_app()

    assert "hunter2" not in str(error.value)


def test_gunicorn_exits_on_invalid_environment(settings):
    command = [sys.executable, "-m", "gunicorn", "--bind=127.0.0.1:0", "evenstep:create_app()"]
    environment = build_environment(settings) | {"SECRET_KEY": ""}

    result = subprocess.run(
        command, cwd=BACKEND_DIRECTORY, env=environment, capture_output=True, timeout=60
    )

    assert result.returncode == 1
    assert b"SECRET_KEY" in result.stderr


def test_production_has_no_demo_sign_in(proxied_client):
    assert proxied_client.post("/dev/demo-sessions", json={"account": "new"}).status_code == 404


def test_rate_limit_uses_address_appended_by_trusted_proxy(proxied_client):
    def submit_code(forwarded_for):
        body = {"email": "sam@example.com", "code": "000000"}
        headers = {"X-Forwarded-For": forwarded_for}
        return proxied_client.post("/auth/sessions", json=body, headers=headers)

    for index in range(15):
        submit_code(f"198.51.100.{index}, 192.0.2.1")

    assert [submit_code(ip).status_code for ip in ("192.0.2.1", "192.0.2.2")] == [429, 401]


def test_chunked_body_over_4_mb_is_refused(proxied_client):
    chunks = iter([b" " * 4 * 1024 * 1024, b"{}"])

    response = proxied_client.post(
        "/auth/codes", content=chunks, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 413


def test_each_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    assert set(celery.conf.beat_schedule) <= set(celery.tasks)
