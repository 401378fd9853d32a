from uuid import UUID

from flask import Blueprint, Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_user_id
from evenstep.database import db
from evenstep.errors import ErrorResponse, handle_api_error
from evenstep.media.schemas import UploadMediaForm, UploadMediaResponse
from evenstep.media.service import get_media_file, store_media
from evenstep.media.storage import get_file_path
from evenstep.media.validation import MAX_FILE_BYTES, FileTooLargeError

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def prepare_for_upload() -> None:
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    # Authentication took a pooled connection, which a slow upload would hold for minutes.
    db.session.close()


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> Response:
    return handle_api_error(FileTooLargeError())


@blueprint.post("/media")
@declare_operation(
    {200: UploadMediaResponse, 402: ErrorResponse, 404: ErrorResponse, 410: ErrorResponse}
)
def upload_media(form: UploadMediaForm) -> UploadMediaResponse:
    """Store the file of a synced attachment. A repeat returns the same id."""
    media_id = store_media(get_current_user_id(), form.attachment_id, form.file.stream)
    return UploadMediaResponse(media_id=media_id)


@blueprint.get("/media/<uuid:media_id>")
@declare_operation({200: None, 206: None, 304: None, 404: ErrorResponse, 416: ErrorResponse})
def download_media(media_id: UUID) -> Response:
    """Stream one of the account's files, or the part that a Range header selects."""
    media_file = get_media_file(get_current_user_id(), media_id)
    path = get_file_path(media_file.user_id, media_file.attachment_id)
    response = send_file(path, media_file.content_type, etag=str(media_id))
    response.headers["Cache-Control"] = "no-store"
    return response
