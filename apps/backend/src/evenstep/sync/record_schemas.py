"""The `data` of each record type, with its validation rules."""

from datetime import UTC, date, datetime, timedelta, timezone
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    StrictBool,
    StrictFloat,
    StrictInt,
    ValidationInfo,
)
from pydantic.json_schema import JsonSchemaValue

from evenstep.fields import (
    MAX_LIST_LENGTH,
    ApiModel,
    CalendarDate,
    NonEmptyText,
    Note,
    Text,
    Timestamp,
)

EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))
MAX_CLOCK_SKEW = timedelta(days=1)
MAX_AUDIO_DURATION_SECONDS = 300
READING_RANGES = {"uric": (0.5, 20, "mg/dL"), "weight": (20, 300, "kg")}

Joint = Literal[
    "left_big_toe", "right_big_toe",
    "left_other_toes", "right_other_toes",
    "left_midfoot", "right_midfoot",
    "left_heel", "right_heel",
    "left_ankle", "right_ankle",
    "left_knee", "right_knee",
    "left_hip", "right_hip",
    "left_fingers", "right_fingers",
    "left_thumb", "right_thumb",
    "left_wrist", "right_wrist",
    "left_elbow", "right_elbow",
    "left_shoulder", "right_shoulder",
]  # fmt: skip


def reject_future_date(value: date) -> date:
    if value > datetime.now(EASTERNMOST_TIME_ZONE).date():
        raise ValueError("must not be in the future")
    return value


def reject_future_timestamp(value: datetime) -> datetime:
    if value > datetime.now(UTC) + MAX_CLOCK_SKEW:
        raise ValueError("must not be in the future")
    return value


def reject_end_before_start(end_date: date, info: ValidationInfo) -> date:
    if end_date < info.data.get("start_date", date.min):
        raise ValueError("must not be before startDate")
    return end_date


def require_reading_range(value: float, info: ValidationInfo) -> float:
    if "type" in info.data:
        minimum, maximum, unit = READING_RANGES[info.data["type"]]
        if not minimum <= value <= maximum:
            raise ValueError(f"must be between {minimum} and {maximum} {unit}")
    return value


PastOrPresentDate = Annotated[CalendarDate, AfterValidator(reject_future_date)]
EndDate = Annotated[CalendarDate, AfterValidator(reject_end_before_start)]


def require_all_properties(schema: JsonSchemaValue) -> None:
    schema["required"] = list(schema["properties"])


class RecordData(ApiModel):
    """A push may omit a field that has a default, but a pull always has every field."""

    model_config = ConfigDict(json_schema_extra=require_all_properties)


class UserData(RecordData):
    display_name: Text | None = None
    uric_unit: Literal["mgdl", "umol", "mmol"]
    weight_unit: Literal["kg", "lb"]
    uric_goal: Annotated[StrictFloat, Field(ge=2, le=10)] | None = Field(
        default=None, description="In mg/dL."
    )
    message_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    message_enabled: StrictBool = True
    disclaimer_accepted_at: Timestamp
    created_at: Timestamp


class FlareData(RecordData):
    start_date: PastOrPresentDate
    end_date: EndDate | None = None
    joints: list[Joint] = Field(min_length=1, max_length=MAX_LIST_LENGTH)
    severity: StrictInt = Field(ge=0, le=10)
    triggers: list[Text] = Field(max_length=MAX_LIST_LENGTH)
    notes: Note
    created_at: Timestamp


class AttachmentData(RecordData):
    flare_id: UUID
    kind: Literal["photo", "audio"]
    duration_sec: Annotated[StrictInt, Field(ge=0, le=MAX_AUDIO_DURATION_SECONDS)] | None = None
    taken_at: Timestamp
    media_id: UUID | None = Field(
        default=None, description="Set by an upload. A pushed value is ignored."
    )


class ReadingData(RecordData):
    type: Literal["uric", "weight"]
    value: Annotated[StrictFloat, AfterValidator(require_reading_range)] = Field(
        description="In mg/dL or kg."
    )
    measured_at: Annotated[Timestamp, AfterValidator(reject_future_timestamp)]
    note: Note | None = None


class AppointmentMedication(RecordData):
    name: NonEmptyText
    rxcui: Text | None = None


class AppointmentData(RecordData):
    date: Timestamp
    doctor_label: Text
    questions: list[Text] = Field(max_length=MAX_LIST_LENGTH)
    medications: list[AppointmentMedication] = Field(max_length=MAX_LIST_LENGTH)
    notes: Note | None = None


class TophiStatusData(RecordData):
    status: Literal["none", "present", "reducing", "resolved"]
    recorded_at: PastOrPresentDate
    note: Note | None = None


class LessonProgressData(RecordData):
    completed_at: Timestamp


class MedicationData(RecordData):
    name: NonEmptyText
    rxcui: Text | None = None
    dose: Text | None = None
    start_date: CalendarDate
    end_date: EndDate | None = None
    note: Note | None = None
