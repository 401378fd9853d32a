import pytest

from tests.support.clients import get_error


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 5000],
    ids=["empty", "truncated", "not_utf8", "deeply_nested", "huge_integer"],
)
def test_malformed_json_is_bad_request(device, body):
    response = device.post("/sync", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_json")


@pytest.mark.parametrize("body", ["null", "[1]", '"text"', '{"changes": {}}'])
def test_json_of_wrong_shape_fails_validation(device, body):
    response = device.post("/sync", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_form_body_on_json_route_is_unsupported(client):
    response = client.post("/auth/codes", data={"email": "sam@example.com"})

    assert get_error(response) == (415, "unsupported_media_type")


def test_body_at_4_mb_is_accepted(device):
    body = '{"changes": []}'.ljust(4 * 1024 * 1024)

    assert device.post("/sync", data=body, content_type="application/json").status_code == 200


def test_body_over_4_mb_is_refused_with_limit(device):
    body = '{"changes": []}'.ljust(4 * 1024 * 1024 + 1)

    response = device.post("/sync", data=body, content_type="application/json")

    assert response.status_code == 413
    assert "4194304 bytes" in response.json["message"]


def test_unknown_path_has_error_shape(client):
    response = client.get("/unknown")

    assert (response.status_code, list(response.json)) == (404, ["code", "message"])


def test_unsupported_method_lists_allowed_methods(device):
    response = device.put("/sync")

    assert response.json["code"] == "method_not_allowed"
    assert {"GET", "POST"} <= set(response.allow)


def test_validation_error_does_not_echo_input(device):
    assert "private note" not in device.post("/sync", json={"changes": "private note"}).text


def test_records_are_not_cacheable(device):
    assert device.get("/sync").cache_control.no_store
