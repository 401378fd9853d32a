from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select

from evenstep.account.service import lock_user
from evenstep.database import db
from evenstep.entitlements.access import has_premium_access, is_before_premium_expiry
from evenstep.errors import ApiError
from evenstep.media.models import MediaFile
from evenstep.media.storage import get_file_path, write_file
from evenstep.media.validation import detect_content_type, measure_file_size
from evenstep.sync.events import notify_records_changed
from evenstep.sync.models import Attachment, Tombstone
from evenstep.sync.versions import reserve_versions

MAX_USER_GIGABYTES = 5
MAX_USER_BYTES = MAX_USER_GIGABYTES * 1024**3

HAS_ATTACHMENT = exists().where(
    Attachment.user_id == MediaFile.user_id, Attachment.id == MediaFile.attachment_id
)


def store_media(user_id: UUID, attachment_id: UUID, stream: IO[bytes]) -> UUID:
    """Store `stream` as the attachment's file unless it has one, and return its media id."""
    # The lock orders this upload with its repeats, with other uploads and with deletions.
    lock_user(user_id)
    attachment = _get_attachment(user_id, attachment_id)
    if attachment.media_id:
        return attachment.media_id

    if not (has_premium_access(user_id) or is_before_premium_expiry(user_id, attachment.taken_at)):
        message = "Uploads require premium access, or a takenAt before its expiry."
        raise ApiError(402, "premium_required", message)
    media_file = MediaFile(
        id=uuid4(),
        user_id=user_id,
        attachment_id=attachment_id,
        size_bytes=measure_file_size(stream),
        content_type=detect_content_type(stream, attachment.kind),
    )
    _require_quota(user_id, media_file.size_bytes)

    db.session.add(media_file)
    attachment.media_id = media_file.id
    # A new version delivers the media id to other devices; `updated_at` belongs to the client.
    [attachment.version] = reserve_versions(user_id, 1)
    db.session.flush()
    write_file(get_file_path(user_id, attachment_id), stream)
    db.session.commit()
    notify_records_changed(user_id)
    return media_file.id


def get_media_file(user_id: UUID, media_id: UUID) -> MediaFile:
    query = select(MediaFile).filter_by(id=media_id, user_id=user_id).where(HAS_ATTACHMENT)
    media_file = db.session.scalar(query)
    # A database restore brings back the rows of files that were removed after the backup.
    if media_file is None or not get_file_path(user_id, media_file.attachment_id).exists():
        raise ApiError(404, "media_not_found", "The account has no file with this mediaId.")
    return media_file


def _get_attachment(user_id: UUID, attachment_id: UUID) -> Attachment:
    key = {"user_id": user_id, "id": attachment_id}
    if attachment := db.session.get(Attachment, key):
        return attachment
    if db.session.get(Tombstone, {**key, "record_type": "attachment"}):
        raise ApiError(410, "attachment_deleted", "The attachment has been deleted.")
    message = "The account has no attachment with this attachmentId. Push its record first."
    raise ApiError(404, "attachment_not_found", message)


def _require_quota(user_id: UUID, additional_bytes: int) -> None:
    used_bytes = db.session.scalar(
        select(func.sum(MediaFile.size_bytes)).where(MediaFile.user_id == user_id, HAS_ATTACHMENT)
    )
    if (used_bytes or 0) + additional_bytes > MAX_USER_BYTES:
        message = f"The account's media would exceed the limit of {MAX_USER_GIGABYTES} GB."
        raise ApiError(413, "media_quota_exceeded", message)
