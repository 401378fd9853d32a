from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest

from tests.support.changes import build_change, build_deletion
from tests.support.clients import get_error
from tests.support.media import JPEG, M4A, post_file, push_attachment

FILE_LIMIT_BYTES = 15 * 1024 * 1024


@pytest.fixture
def two_file_quota(monkeypatch):
    monkeypatch.setattr("evenstep.media.service.MAX_USER_BYTES", 2 * len(JPEG))


def test_file_at_the_size_limit_is_accepted(device, attachment):
    assert post_file(device, attachment, JPEG.ljust(FILE_LIMIT_BYTES)).status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_oversized_file_is_refused(device, attachment, list_stored_files, excess_bytes):
    response = post_file(device, attachment, JPEG.ljust(FILE_LIMIT_BYTES + excess_bytes))

    assert get_error(response) == (413, "file_too_large")
    assert "15 MB" in response.json["message"]
    assert list_stored_files() == []


def test_empty_file_is_refused(device, attachment, list_stored_files):
    assert get_error(post_file(device, attachment, b"")) == (422, "file_empty")
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("photo", b"<html></html>", id="html_as_photo"),
        pytest.param("photo", b"GIF89a\x01\x00\x01\x00", id="gif_as_photo"),
        pytest.param("photo", b"\xff", id="single_byte_as_photo"),
        pytest.param("photo", M4A, id="audio_as_photo"),
        pytest.param("audio", JPEG, id="photo_as_audio"),
    ],
)
def test_mislabelled_file_is_refused(device, list_stored_files, kind, content):
    response = post_file(device, push_attachment(device, kind=kind), content)

    assert get_error(response) == (422, "file_type_unsupported")
    assert list_stored_files() == []


def test_refused_upload_can_be_repeated_with_a_valid_file(device, attachment):
    post_file(device, attachment, b"")

    assert post_file(device, attachment).status_code == 200


@pytest.mark.parametrize(
    "file_field",
    [[], "text", [(BytesIO(JPEG), "a.jpg"), (BytesIO(JPEG), "b.jpg")]],
    ids=["missing", "text", "repeated"],
)
def test_form_requires_exactly_one_file(device, attachment, file_field):
    form = {"attachmentId": attachment["id"], "file": file_field}

    response = device.post("/media", data=form, content_type="multipart/form-data")

    assert list(response.json["fieldErrors"]) == ["file"]


def test_attachment_id_must_be_a_uuid(device):
    assert list(post_file(device, {"id": "photo-1"}).json["fieldErrors"]) == ["attachmentId"]


def test_unsynced_attachment_is_not_found(device):
    assert get_error(post_file(device, build_change("attachment"))) == (404, "attachment_not_found")


def test_another_accounts_attachment_is_not_found(device, create_device):
    response = post_file(device, push_attachment(create_device()))

    assert get_error(response) == (404, "attachment_not_found")


def test_upload_to_a_deleted_attachment_is_refused(device, attachment, list_stored_files):
    device.push(build_deletion(attachment))

    assert get_error(post_file(device, attachment)) == (410, "attachment_deleted")
    assert list_stored_files() == []


def test_concurrent_uploads_cannot_exceed_the_quota(device, two_file_quota, list_stored_files):
    attachments = [push_attachment(device) for _ in range(6)]

    with ThreadPoolExecutor(len(attachments)) as executor:
        responses = executor.map(lambda attachment: post_file(device, attachment), attachments)

    errors = [get_error(response) for response in responses if response.status_code != 200]
    assert errors == [(413, "media_quota_exceeded")] * 4
    assert len(list_stored_files()) == 2


def test_deletion_frees_quota_before_the_file_is_removed(
    device, attachment, media_id, two_file_quota
):
    post_file(device, push_attachment(device))
    device.push(build_deletion(attachment))

    assert post_file(device, push_attachment(device)).status_code == 200
