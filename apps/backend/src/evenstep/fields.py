"""The base model and the field types that every request and response schema uses."""

import re
from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NOTE_LENGTH = 2000
MAX_TEXT_LENGTH = 300
MAX_LIST_LENGTH = 50
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)

DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)")


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        allow_inf_nan=False,
    )


def omit_when_none() -> Any:
    """Declare an optional field that is left out of the JSON instead of being null."""
    return Field(default_factory=lambda: None, exclude_if=lambda value: value is None)


def sanitize_text(value: object) -> object:
    """Drop NUL characters and replace lone surrogates, neither of which PostgreSQL stores."""
    if not isinstance(value, str):
        return value
    return value.replace("\0", "").encode("utf-16", "surrogatepass").decode("utf-16", "replace")


def require_iso_date(value: object) -> object:
    if isinstance(value, date) or (isinstance(value, str) and DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("must be a date in YYYY-MM-DD format")


def require_iso_timestamp(value: object) -> object:
    if isinstance(value, str) and TIMESTAMP_PATTERN.fullmatch(value):
        return value
    if isinstance(value, datetime) and value.tzinfo:
        return value
    raise ValueError("must be an ISO 8601 timestamp with a UTC offset")


def normalize_timestamp(value: datetime) -> datetime:
    """Return `value` in UTC, at the millisecond precision of a JavaScript Date."""
    return value.astimezone(UTC) - timedelta.resolution * (value.microsecond % 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Sanitized = BeforeValidator(sanitize_text)

Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), Sanitized]
NonEmptyText = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH), Sanitized]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), Sanitized]
CalendarDate = Annotated[
    date, Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date()), BeforeValidator(require_iso_date)
]
Timestamp = Annotated[
    datetime,
    Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
    BeforeValidator(require_iso_timestamp),
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
