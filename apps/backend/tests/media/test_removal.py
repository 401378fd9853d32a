from pathlib import Path
from unittest.mock import patch

from sqlalchemy import select

from evenstep.database import db
from evenstep.media.models import MediaFile
from evenstep.media.tasks import remove_deleted_media
from tests.support.changes import build_change, build_deletion
from tests.support.media import JPEG, get_file, post_file, push_attachment


def test_file_of_a_deleted_attachment_is_removed(device, attachment, media_id, list_stored_files):
    device.push(build_deletion(attachment))

    remove_deleted_media()

    assert list_stored_files() == []


def test_only_the_files_of_a_deleted_flare_are_removed(device, media_id, list_stored_files):
    flare = build_change("flare")
    device.push(flare)
    post_file(device, push_attachment(device, flareId=flare["id"]))
    device.push(build_deletion(flare))

    remove_deleted_media()

    assert len(list_stored_files()) == 1
    assert get_file(device, media_id).data == JPEG


def test_deleted_account_leaves_no_directory_or_row(device, media_id, settings):
    device.delete("/account")

    remove_deleted_media()

    assert list(settings.media_directory.iterdir()) == []
    assert db.session.scalars(select(MediaFile)).all() == []


def test_deleted_accounts_file_without_a_row_is_removed(device, media_id, list_stored_files):
    list_stored_files()[0].with_name("interrupted-upload").write_bytes(JPEG)
    device.delete("/account")

    remove_deleted_media()

    assert list_stored_files() == []


def test_file_unknown_to_the_database_is_kept(settings):
    path = settings.media_directory / "unknown-user" / "unknown-attachment"
    path.parent.mkdir()
    path.write_bytes(JPEG)

    remove_deleted_media()

    assert path.exists()


def test_failed_removal_is_retried_by_the_next_run(device, attachment, media_id, list_stored_files):
    device.push(build_deletion(attachment))
    with patch.object(Path, "unlink", side_effect=PermissionError):
        remove_deleted_media()
    assert len(list_stored_files()) == 1

    remove_deleted_media()

    assert list_stored_files() == []
