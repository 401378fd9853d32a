"""Files under MEDIA_DIRECTORY, at `<user id>/<attachment id>`.

The path depends only on the attachment, so a retry overwrites whatever a crash left behind.
"""

import os
import shutil
from pathlib import Path
from typing import IO
from uuid import UUID

from flask import current_app
from werkzeug.utils import secure_filename


def get_media_directory() -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory


def get_user_directory(user_id: UUID) -> Path:
    return get_media_directory() / secure_filename(str(user_id))


def get_file_path(user_id: UUID, attachment_id: UUID) -> Path:
    return get_user_directory(user_id) / secure_filename(str(attachment_id))


def write_file(path: Path, stream: IO[bytes]) -> None:
    """Copy `stream` to `path` in chunks, leaving no partial file after a failure."""
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    stream.seek(0)
    try:
        with path.open("wb") as file:
            shutil.copyfileobj(stream, file)
            # The phone may discard its copy as soon as the upload is confirmed.
            file.flush()
            os.fsync(file.fileno())
    except OSError:
        path.unlink(missing_ok=True)
        raise
