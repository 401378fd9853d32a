"""Sockets connect to the production command, and pushes go through the test process."""

from contextlib import suppress

import pytest
from redis import Redis
from websocket import WebSocketBadStatusException, WebSocketConnectionClosedException

from dev.production_server import run_production_server
from evenstep.sync.events import REDIS_CHANNEL, notify_entitlement_changed, notify_sessions
from evenstep.sync.socket_limit import MAX_RECEIVED_BYTES, MAX_SOCKETS_PER_PROCESS
from tests.support.changes import build_change
from tests.support.concurrency import wait_until
from tests.support.live_server import (
    RECORDS_CHANGED_PACKET,
    create_http_client,
    open_websocket,
    receive_packet,
    send_handshake,
)


@pytest.fixture(scope="module")
def server(app, settings):
    with run_production_server(settings, "--workers=1") as server:
        yield server


@pytest.fixture
def open_socket(server):
    connections = []

    def open_connection(device=None):
        connections.append(open_websocket(server))
        if device:
            send_handshake(connections[-1], {"token": device.token})
        return connections[-1]

    yield open_connection
    for connection in connections:
        connection.close()


@pytest.fixture(autouse=True)
def redis_subscription(create_device, open_socket):
    """Wait for the subscription, which the server starts in the background at its first socket."""
    device = create_device()
    connection = open_socket(device)

    def is_event_delivered():
        notify_sessions([device.session_id])
        return receive_packet(connection, timeout_seconds=0.2)

    wait_until(is_event_delivered)


def test_push_sends_data_free_event_across_processes(device, create_device, open_socket):
    connection = open_socket(create_device(device.email))

    device.push(build_change("flare"))

    assert connection.recv() == RECORDS_CHANGED_PACKET


def test_entitlement_change_sends_its_own_event(device, open_socket):
    connection = open_socket(device)

    notify_entitlement_changed(device.user_id)

    assert connection.recv() == '42["entitlement_changed"]'


def test_other_user_receives_no_event(device, create_device, open_socket):
    connection = open_socket(create_device())

    device.push(build_change("flare"))

    assert receive_packet(connection, timeout_seconds=0.3) is None


def test_empty_session_list_is_not_broadcast(device, open_socket):
    connection = open_socket(device)

    notify_sessions([])

    assert receive_packet(connection, timeout_seconds=0.3) is None


def test_revoked_session_receives_no_event(device, create_device, open_socket):
    revoked_device = create_device(device.email)
    connection = open_socket(revoked_device)
    revoked_device.delete("/auth/sessions/current")

    device.push(build_change("flare"))

    assert receive_packet(connection, timeout_seconds=0.3) is None


@pytest.mark.parametrize("path", ["/account", "/auth/sessions/others"])
def test_remote_sign_out_prompts_device_to_pull(device, create_device, open_socket, path):
    connection = open_socket(create_device(device.email))

    device.delete(path)

    assert connection.recv() == RECORDS_CHANGED_PACKET


@pytest.mark.parametrize(
    "auth", [None, {}, [], {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}]
)
def test_handshake_without_valid_token_is_refused(open_socket, auth):
    assert send_handshake(open_socket(), auth) == {"message": "unauthorized"}


def test_long_polling_is_refused(client):
    assert client.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_oversized_message_closes_socket_before_it_is_complete(open_socket):
    connection = open_socket()
    gigabyte_frame_header = b"\x81\xff" + (2**30).to_bytes(8) + bytes(4)

    connection.sock.sendall(gigabyte_frame_header + b"x" * MAX_RECEIVED_BYTES)

    with pytest.raises((WebSocketConnectionClosedException, ConnectionResetError)):
        connection.recv()


def test_http_is_served_while_sockets_are_at_limit(server, device, open_socket):
    with suppress(WebSocketBadStatusException):
        for _ in range(2 * MAX_SOCKETS_PER_PROCESS):
            open_socket()

    with create_http_client(server, device) as http_client:
        assert http_client.get("/sync").status_code == 200


def test_worker_subscribes_to_events_before_its_first_socket(app, settings):
    def count_subscribers():
        [(_channel, subscriber_count)] = redis.pubsub_numsub(REDIS_CHANNEL)
        return subscriber_count

    with Redis.from_url(settings.redis_url) as redis:
        initial_count = count_subscribers()
        with run_production_server(settings, "--workers=1"):
            wait_until(lambda: count_subscribers() != initial_count)

            assert count_subscribers() == initial_count + 1
