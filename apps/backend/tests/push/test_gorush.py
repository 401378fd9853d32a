import json
import socket

import httpx
import pytest

from evenstep.push.gorush import GorushSender
from evenstep.push.sender import PushNotification, PushOutcome, PushPlatform
from evenstep.push.settings import create_push_sender

IOS = PushNotification(token="ios-token", platform=PushPlatform.IOS, title="Title", body="Body")
ANDROID = PushNotification(
    token="android-token", platform=PushPlatform.ANDROID, title="Title", body="Body"
)


@pytest.fixture
def sender(httpserver, monkeypatch):
    monkeypatch.setenv("PUSH_GATEWAY_URL", httpserver.url_for("/"))
    monkeypatch.setenv("PUSH_GATEWAY_TOKEN", "gateway-token")
    monkeypatch.setenv("PUSH_IOS_TOPIC", "com.example.evenstep")
    return create_push_sender()


@pytest.fixture
def push_endpoint(httpserver):
    headers = {"Authorization": "Bearer gateway-token"}
    endpoint = httpserver.expect_request("/api/push", method="POST", headers=headers)
    endpoint.respond_with_json({"success": "ok", "counts": 1, "logs": []})
    return endpoint


@pytest.fixture
def bound_socket():
    with socket.socket() as bound:
        bound.bind(("127.0.0.1", 0))
        yield bound


def create_sender_for_socket(bound_socket):
    host, port = bound_socket.getsockname()
    client = httpx.Client(base_url=f"http://{host}:{port}", timeout=httpx.Timeout(5, read=0.01))
    return GorushSender(client, "com.example.evenstep")


def get_sent_payloads(httpserver):
    [(request, _)] = httpserver.log
    return json.loads(request.data)["notifications"]


def test_no_sender_without_gateway_url(monkeypatch):
    monkeypatch.delenv("PUSH_GATEWAY_URL", raising=False)

    assert create_push_sender() is None


def test_ios_payload_is_an_alert_for_the_bundle_id(sender, push_endpoint, httpserver):
    sender.send_notifications([IOS])

    assert get_sent_payloads(httpserver) == [
        {
            "notif_id": "0",
            "tokens": ["ios-token"],
            "platform": 1,
            "title": "Title",
            "message": "Body",
            "priority": "high",
            "topic": "com.example.evenstep",
            "push_type": "alert",
            "collapse_id": "daily-message",
        }
    ]


def test_android_payload_targets_only_its_token(sender, push_endpoint, httpserver):
    sender.send_notifications([ANDROID])

    [payload] = get_sent_payloads(httpserver)
    assert (payload["platform"], payload["tokens"]) == (2, ["android-token"])
    assert "topic" not in payload


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", PushOutcome.UNREGISTERED),
        ("ExpiredToken", PushOutcome.UNREGISTERED),
        ("NotRegistered", PushOutcome.UNREGISTERED),
        ("Requested entity was not found.", PushOutcome.UNREGISTERED),
        ("BadDeviceToken", PushOutcome.REJECTED),
        ("DeviceTokenNotForTopic", PushOutcome.REJECTED),
        ("ServiceUnavailable", PushOutcome.FAILED),
        ("max capacity reached", PushOutcome.FAILED),
    ],
)
def test_failure_is_classified_and_matched_by_id(sender, push_endpoint, error, expected_outcome):
    failure = {"notif_id": "1", "type": "failed-push", "token": "**********", "error": error}
    push_endpoint.respond_with_json({"success": "ok", "counts": 2, "logs": [failure]})

    assert sender.send_notifications([IOS, ANDROID]) == [PushOutcome.SENT, expected_outcome]


@pytest.mark.parametrize("status", [200, 401, 503])
def test_unusable_response_fails_the_batch(sender, push_endpoint, status):
    push_endpoint.respond_with_data("<html>", status=status)

    assert sender.send_notifications([IOS, ANDROID]) == [PushOutcome.FAILED] * 2


def test_refused_connection_fails_the_batch(bound_socket):
    assert create_sender_for_socket(bound_socket).send_notifications([IOS]) == [PushOutcome.FAILED]


def test_received_but_unconfirmed_batch_counts_as_sent(bound_socket):
    bound_socket.listen()

    assert create_sender_for_socket(bound_socket).send_notifications([IOS]) == [PushOutcome.SENT]
