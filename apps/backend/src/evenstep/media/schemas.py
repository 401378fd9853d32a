from typing import Annotated
from uuid import UUID

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from evenstep.fields import ApiModel

UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class UploadMediaForm(ApiModel):
    attachment_id: UUID
    file: UploadedFile


class UploadMediaResponse(ApiModel):
    media_id: UUID
