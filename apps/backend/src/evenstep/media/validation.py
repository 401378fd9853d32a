"""Checks an uploaded file by its content. The client's file name and MIME type are ignored."""

import os
from typing import IO

import filetype

from evenstep.errors import ApiError

MAX_FILE_MEGABYTES = 15
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
SIGNATURE_BYTES = 8192

# Maps a detected type to the served one. A container's signature does not reveal its tracks,
# so an audio recording can be detected as video.
CONTENT_TYPES_BY_KIND = {
    "photo": {"image/jpeg": "image/jpeg", "image/png": "image/png"},
    "audio": {"audio/mp4": "audio/mp4", "video/mp4": "audio/mp4", "video/webm": "audio/webm"},
}


class FileTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"The file exceeds the limit of {MAX_FILE_MEGABYTES} MB."
        super().__init__(413, "file_too_large", message)


def measure_file_size(stream: IO[bytes]) -> int:
    """Return the size of `stream` in bytes, or raise if it is empty or over the limit."""
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes == 0:
        raise ApiError(422, "file_empty", "The file is empty.")
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError
    return size_bytes


def detect_content_type(stream: IO[bytes], kind: str) -> str:
    """Return the MIME type of `stream`, or raise if an attachment of `kind` cannot have it."""
    stream.seek(0)
    detected_type = filetype.guess_mime(stream.read(SIGNATURE_BYTES)) or "of an unknown type"
    content_types = CONTENT_TYPES_BY_KIND[kind]
    if detected_type not in content_types:
        expected_types = " or ".join(sorted(set(content_types.values())))
        message = f"The file is {detected_type}, but kind {kind} requires {expected_types}."
        raise ApiError(422, "file_type_unsupported", message)
    return content_types[detected_type]
