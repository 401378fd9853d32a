import errno
import os
import tracemalloc
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from unittest.mock import Mock

from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from evenstep.database import db
from tests.support.changes import build_edit
from tests.support.media import JPEG, PNG, get_file, post_file, push_attachment
from tests.support.premium import grant_premium


def post_stream(device, attachment, stream_type):
    form = {"attachmentId": attachment["id"], "file": FileStorage(BytesIO(JPEG), "photo.jpg")}
    boundary, body = encode_multipart(form)
    content_type = f"multipart/form-data; boundary={boundary}"
    return device.post("/media", input_stream=stream_type(body), content_type=content_type)


def test_next_pull_has_the_media_id_and_the_same_updated_at(device, attachment):
    earlier_pull = device.pull()

    media_id = post_file(device, attachment).json["mediaId"]

    [change] = device.pull(earlier_pull["cursor"])["changes"]
    assert change["data"]["mediaId"] == media_id
    assert change["updatedAt"] == earlier_pull["changes"][0]["updatedAt"]


def test_upload_prompts_the_accounts_devices_to_pull(app, device, attachment, monkeypatch):
    publisher = Mock()
    monkeypatch.setitem(app.extensions, "event_publisher", publisher)

    post_file(device, attachment)

    assert publisher.emit.call_args.kwargs["room"] == [str(device.session_id)]


def test_later_push_of_the_attachment_keeps_its_media_id(device, attachment, media_id):
    device.push(build_edit(attachment, mediaId=None))

    assert device.pull()["changes"][0]["data"]["mediaId"] == media_id


def test_repeat_keeps_the_first_file(device, attachment, media_id):
    response = post_file(device, attachment, PNG)

    assert response.json == {"mediaId": media_id}
    assert get_file(device, media_id).data == JPEG


def test_repeat_adds_no_change_to_pull(device, attachment, media_id):
    cursor = device.pull()["cursor"]

    post_file(device, attachment)

    assert device.pull(cursor)["changes"] == []


def test_concurrent_repeats_store_one_file(device, attachment, list_stored_files):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: post_file(device, attachment), range(8))

    assert len({response.json["mediaId"] for response in responses}) == 1
    assert [path.read_bytes() for path in list_stored_files()] == [JPEG]


def test_same_attachment_id_in_another_account_is_another_file(
    device, create_device, attachment, media_id
):
    other_device = create_device()
    grant_premium(other_device)

    response = post_file(other_device, push_attachment(other_device, attachment["id"]), PNG)

    assert get_file(other_device, response.json["mediaId"]).data == PNG
    assert get_file(device, media_id).data == JPEG


def test_client_file_name_does_not_affect_the_path(device, attachment, settings, list_stored_files):
    post_file(device, attachment, file_name="../photo.jpg")

    expected_path = settings.media_directory / str(device.user_id) / attachment["id"]
    assert list_stored_files() == [expected_path]


def test_failed_write_leaves_no_file_or_media_id(
    device, attachment, list_stored_files, monkeypatch
):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = post_file(device, attachment)

    assert (response.status_code, list_stored_files()) == (500, [])
    assert device.pull()["changes"][0]["data"]["mediaId"] is None


def test_upload_is_not_held_in_memory(device, attachment):
    content = JPEG.ljust(12_000_000, b"\0")

    tracemalloc.start()
    response = post_file(device, attachment, content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 200
    assert peak_bytes < len(content) / 4


def test_no_database_connection_is_held_while_the_body_arrives(device, attachment):
    connection_counts = set()

    class ObservedStream(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    post_stream(device, attachment, ObservedStream)

    assert connection_counts == {0}
