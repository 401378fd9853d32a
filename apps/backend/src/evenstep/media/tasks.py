"""Removes the files of deleted attachments, flares and accounts.

The work is derived from the database and not queued at deletion, so a Redis outage loses none,
and each run retries what the previous one could not remove.
"""

import logging
import shutil

from celery import shared_task
from sqlalchemy import delete, select

from evenstep.account.models import DeletedUser
from evenstep.database import db
from evenstep.media.models import MediaFile
from evenstep.media.service import HAS_ATTACHMENT
from evenstep.media.storage import get_file_path, get_media_directory, get_user_directory

logger = logging.getLogger(__name__)


@shared_task
def remove_deleted_media() -> None:
    _remove_unreferenced_files()
    _remove_deleted_user_directories()


def _remove_unreferenced_files() -> None:
    for media_file in db.session.scalars(select(MediaFile).where(~HAS_ATTACHMENT)).all():
        try:
            get_file_path(media_file.user_id, media_file.attachment_id).unlink(missing_ok=True)
        except OSError as error:
            logger.error("Media file %s was not removed: %s", media_file.id, error.strerror)
        else:
            db.session.connection().execute(delete(MediaFile).filter_by(id=media_file.id))
            db.session.commit()


def _remove_deleted_user_directories() -> None:
    """Also removes a file without a row, which a crash during an upload or a restore leaves."""
    existing_directories = set(get_media_directory().glob("*"))
    deleted_directories = map(get_user_directory, db.session.scalars(select(DeletedUser.id)))
    for directory in existing_directories.intersection(deleted_directories):
        try:
            shutil.rmtree(directory)
        except OSError as error:
            logger.error("Media directory %s was not removed: %s", directory.name, error.strerror)
