from uuid import uuid4

import pytest

from tests.support.changes import build_deletion
from tests.support.clients import get_error
from tests.support.media import (
    JPEG,
    M4A,
    MP4,
    PNG,
    WEBM,
    get_file,
    post_file,
    push_attachment,
)


@pytest.mark.parametrize(
    ("kind", "content", "expected_type"),
    [
        pytest.param("photo", JPEG, "image/jpeg", id="jpeg"),
        pytest.param("photo", PNG, "image/png", id="png"),
        pytest.param("audio", M4A, "audio/mp4", id="m4a"),
        pytest.param("audio", MP4, "audio/mp4", id="mp4"),
        pytest.param("audio", WEBM, "audio/webm", id="webm"),
    ],
)
def test_second_device_gets_the_file_with_its_detected_type(
    device, create_device, kind, content, expected_type
):
    media_id = post_file(device, push_attachment(device, kind=kind), content).json["mediaId"]

    response = get_file(create_device(device.email), media_id)

    assert (response.data, response.content_type) == (content, expected_type)


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [("0-1", slice(0, 2)), ("1000-", slice(1000, None)), ("-16", slice(-16, None))],
)
def test_range_request_returns_that_part(device, media_id, byte_range, expected_slice):
    response = get_file(device, media_id, Range=f"bytes={byte_range}")

    assert (response.status_code, response.data) == (206, JPEG[expected_slice])
    assert response.content_range.length == len(JPEG)


def test_range_beyond_the_file_reports_its_length(device, media_id):
    response = get_file(device, media_id, Range="bytes=99999-")

    assert (response.status_code, response.content_range.length) == (416, len(JPEG))


def test_response_is_not_cached(device, media_id):
    assert get_file(device, media_id).headers["Cache-Control"] == "no-store"


def test_another_accounts_media_is_indistinguishable_from_none(create_device, media_id):
    other_device = create_device()

    response = get_file(other_device, media_id)

    assert get_error(response) == (404, "media_not_found")
    assert response.data == get_file(other_device, uuid4()).data


def test_media_of_a_deleted_attachment_is_not_found(device, attachment, media_id):
    device.push(build_deletion(attachment))

    assert get_error(get_file(device, media_id)) == (404, "media_not_found")


def test_row_without_its_file_is_not_found(device, media_id, list_stored_files):
    list_stored_files()[0].unlink()

    assert get_error(get_file(device, media_id)) == (404, "media_not_found")
