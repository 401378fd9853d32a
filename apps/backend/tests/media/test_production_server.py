"""Runs the production command while Redis refuses connections."""

import socket

import pytest

from dev.production_server import run_production_server
from evenstep.media.tasks import remove_deleted_media
from tests.support.changes import build_deletion
from tests.support.live_server import create_http_client
from tests.support.media import JPEG


@pytest.fixture(scope="module")
def server(app, settings):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{refusing_socket.getsockname()[1]}"
        with run_production_server(settings, "--workers=1", REDIS_URL=redis_url) as server:
            yield server


@pytest.fixture
def http_client(server, device):
    with create_http_client(server, device) as http_client:
        yield http_client


def upload_file(http_client, attachment, content, *, is_chunked=False):
    request = http_client.build_request(
        "POST", "/media", data={"attachmentId": attachment["id"]}, files={"file": content}
    )
    if is_chunked:
        del request.headers["Content-Length"]
        request.headers["Transfer-Encoding"] = "chunked"
    return http_client.send(request)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_large_file_is_returned_unchanged(http_client, attachment, is_chunked):
    content = JPEG * 10_000

    response = upload_file(http_client, attachment, content, is_chunked=is_chunked)

    assert http_client.get(f"/media/{response.json()['mediaId']}").content == content


@pytest.mark.parametrize("is_chunked", [False, True])
def test_client_can_read_the_error_of_an_oversized_upload(http_client, attachment, is_chunked):
    response = upload_file(http_client, attachment, JPEG * 20_000, is_chunked=is_chunked)

    assert response.json()["code"] == "file_too_large"


def test_range_request_returns_that_part(http_client, media_id):
    response = http_client.get(f"/media/{media_id}", headers={"Range": "bytes=100-199"})

    assert response.content == JPEG[100:200]


def test_attachment_deleted_without_redis_loses_its_file(
    http_client, attachment, media_id, list_stored_files
):
    http_client.post("/sync", json={"changes": [build_deletion(attachment)]}).raise_for_status()

    remove_deleted_media()

    assert list_stored_files() == []


def test_account_deleted_without_redis_loses_its_files(http_client, media_id, list_stored_files):
    http_client.delete("/account").raise_for_status()

    remove_deleted_media()

    assert list_stored_files() == []
