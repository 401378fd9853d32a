"""Runs the production command with PostgreSQL and Redis behind proxies that can fail."""

from contextlib import closing

import pytest
from sqlalchemy import make_url

from dev.production_server import run_production_server
from tests.support.changes import build_change
from tests.support.concurrency import wait_until
from tests.support.live_server import (
    RECORDS_CHANGED_PACKET,
    create_http_client,
    open_websocket,
    receive_packet,
    send_handshake,
)
from tests.support.tcp_proxy import TcpProxy


def create_proxy(service_url, default_port):
    url = make_url(service_url)
    return TcpProxy((url.host or "localhost", url.port or default_port))


def build_proxied_url(service_url, proxy):
    url = make_url(service_url).set(host="127.0.0.1", port=proxy.port)
    return url.render_as_string(hide_password=False)


@pytest.fixture(scope="module")
def postgresql_proxy(settings):
    with create_proxy(settings.database_url, 5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(settings):
    with create_proxy(settings.redis_url, 6379) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def server(app, settings, postgresql_proxy, redis_proxy):
    with run_production_server(
        settings,
        "--workers=1",
        DATABASE_URL=build_proxied_url(settings.database_url, postgresql_proxy),
        REDIS_URL=build_proxied_url(settings.redis_url, redis_proxy),
    ) as server:
        yield server


@pytest.fixture
def http_client(server, device):
    with create_http_client(server, device) as http_client:
        yield http_client


def push_reading(http_client):
    return http_client.post("/sync", json={"changes": [build_change("reading")]})


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_postgresql_outage_is_reported_as_unavailable(http_client, postgresql_proxy, path):
    with postgresql_proxy.inject_fault("down"):
        response = http_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_first_request_after_postgresql_restart_succeeds(http_client, postgresql_proxy):
    push_reading(http_client)
    with postgresql_proxy.inject_fault("down"):
        pass

    assert push_reading(http_client).status_code == 200


def test_socket_is_refused_during_postgresql_outage(server, device, postgresql_proxy):
    with postgresql_proxy.inject_fault("down"), closing(open_websocket(server)) as connection:
        reply = send_handshake(connection, {"token": device.token})

    assert reply == {"message": "database_unavailable"}


def test_events_resume_after_redis_outage(server, device, http_client, redis_proxy):
    def is_push_announced():
        push_reading(http_client)
        return receive_packet(connection, timeout_seconds=0.2) == RECORDS_CHANGED_PACKET

    with closing(open_websocket(server)) as connection:
        send_handshake(connection, {"token": device.token})
        with redis_proxy.inject_fault("down"):
            assert not is_push_announced()

        wait_until(is_push_announced)


@pytest.mark.parametrize("fault", ["down", "unresponsive"])
def test_push_succeeds_without_redis(http_client, redis_proxy, fault):
    with redis_proxy.inject_fault(fault):
        response = push_reading(http_client)

    assert response.json()["results"][0]["status"] == "applied"


def test_sign_in_stays_rate_limited_without_redis(http_client, redis_proxy):
    body = {"email": "sam@example.com", "code": "000000"}

    with redis_proxy.inject_fault("down"):
        statuses = [http_client.post("/auth/sessions", json=body).status_code for _ in range(16)]

    assert statuses == [401] * 15 + [429]
