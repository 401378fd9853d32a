"""The messages of the sync protocol."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    Field,
    SkipValidation,
    StrictBool,
    ValidationInfo,
    field_validator,
)
from pydantic.json_schema import SkipJsonSchema
from typing_extensions import TypeAliasType

from evenstep.errors import ErrorResponse
from evenstep.fields import ApiModel, NonEmptyText, Text, Timestamp, omit_when_none
from evenstep.sync import record_schemas

MAX_PUSH_SIZE = 500
PULL_PAGE_SIZE = 1000

RecordKey = tuple[str, str]


class Change(ApiModel):
    record_type: str
    id: UUID | str
    updated_at: Timestamp
    deleted: StrictBool
    data: ApiModel | None

    @field_validator("data")
    @classmethod
    def require_data_unless_deleted(cls, data: object, info: ValidationInfo) -> object:
        if "deleted" in info.data and info.data["deleted"] != (data is None):
            raise ValueError("must be null if and only if deleted is true")
        return data

    @property
    def key(self) -> RecordKey:
        return self.record_type, str(self.id)


class UserChange(Change):
    record_type: Literal["user"]
    id: UUID
    data: record_schemas.UserData | None


class FlareChange(Change):
    record_type: Literal["flare"]
    id: UUID
    data: record_schemas.FlareData | None


class AttachmentChange(Change):
    record_type: Literal["attachment"]
    id: UUID
    data: record_schemas.AttachmentData | None


class ReadingChange(Change):
    record_type: Literal["reading"]
    id: UUID
    data: record_schemas.ReadingData | None


class AppointmentChange(Change):
    record_type: Literal["appointment"]
    id: UUID
    data: record_schemas.AppointmentData | None


class TophiStatusChange(Change):
    record_type: Literal["tophiStatus"]
    id: UUID
    data: record_schemas.TophiStatusData | None


class LessonProgressChange(Change):
    record_type: Literal["lessonProgress"]
    id: NonEmptyText
    data: record_schemas.LessonProgressData | None


class MedicationChange(Change):
    record_type: Literal["medication"]
    id: UUID
    data: record_schemas.MedicationData | None


SyncChange = TypeAliasType(
    "SyncChange",
    Annotated[
        UserChange
        | FlareChange
        | AttachmentChange
        | ReadingChange
        | AppointmentChange
        | TophiStatusChange
        | LessonProgressChange
        | MedicationChange,
        Field(discriminator="record_type"),
    ],
)


class PushRequest(ApiModel):
    # Changes are validated one by one later, so that an invalid one does not block the others.
    changes: list[SkipValidation[SyncChange]] = Field(max_length=MAX_PUSH_SIZE)


class PushResult(ApiModel):
    record_type: str
    id: str
    status: Literal["applied", "superseded", "rejected"]
    stored_change: SyncChange | SkipJsonSchema[None] = omit_when_none()
    error: ErrorResponse | SkipJsonSchema[None] = omit_when_none()


class PushResponse(ApiModel):
    results: list[PushResult]


class PullQuery(ApiModel):
    since: Text = Field(default="", description="The cursor of the previous pull.")


class PullResponse(ApiModel):
    changes: list[SyncChange] = Field(max_length=PULL_PAGE_SIZE)
    cursor: str
    has_more: bool
