import pytest
from redis import Redis

from tests.support.sign_in import EMAIL, receive_code, request_code, submit_code


@pytest.fixture(autouse=True)
def fast_hashing(monkeypatch):
    monkeypatch.setattr("evenstep.auth.codes.BCRYPT_ROUNDS", 4)


def test_codes_are_limited_per_address_and_ip(client):
    statuses = [request_code(client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_codes_are_limited_per_address(client):
    statuses = [request_code(client, ip=f"192.0.2.{index}").status_code for index in range(21)]

    assert statuses == [204] * 20 + [429]


def test_codes_are_limited_per_ip(client):
    statuses = [request_code(client, f"{index}@example.com").status_code for index in range(61)]

    assert statuses == [204] * 60 + [429]


def test_rate_limit_response_names_limit_and_retry_delay(client):
    *_, response = [request_code(client) for _ in range(6)]

    assert response.json == {
        "code": "rate_limited",
        "message": "Rate limit exceeded: 5 per 1 hour.",
    }
    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)


def test_one_ip_cannot_exhaust_limit_of_address(client):
    for _ in range(25):
        request_code(client)

    assert request_code(client, ip="192.0.2.2").status_code == 204


def test_address_case_does_not_evade_limit(client):
    for _ in range(5):
        request_code(client)

    assert request_code(client, EMAIL.upper()).status_code == 429


def test_ipv6_prefix_shares_one_limit(client):
    statuses = [request_code(client, ip=f"2001:db8::{index}").status_code for index in range(6)]

    assert statuses == [204] * 5 + [429]


def test_forwarded_header_is_ignored_without_trusted_proxy(client):
    for _ in range(5):
        request_code(client)

    assert request_code(client, headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 429


def test_failures_are_limited_per_address_and_ip(client):
    statuses = [submit_code(client, "000000").status_code for _ in range(16)]

    assert statuses == [401] * 15 + [429]


def test_failures_are_limited_per_address(client):
    ips = [f"192.0.2.{index}" for index in range(51)]

    statuses = [submit_code(client, "000000", ip=ip).status_code for ip in ips]

    assert statuses == [401] * 50 + [429]


def test_new_code_does_not_reset_failure_limit(client):
    for _ in range(15):
        submit_code(client, "000000")

    assert submit_code(client, receive_code(client)).status_code == 429


def test_success_does_not_count_as_failure(client):
    for _ in range(14):
        submit_code(client, "000000")
    submit_code(client, receive_code(client))

    assert submit_code(client, receive_code(client)).status_code == 201


def test_redis_keys_hold_no_email_address(client, settings):
    request_code(client)

    keys = Redis.from_url(settings.redis_url).keys("LIMITS*")

    assert keys
    assert not any(b"example.com" in key for key in keys)
