from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from evenstep.errors import ErrorResponse
from evenstep.fields import ApiModel, NonEmptyText, Timestamp

Remaining = Annotated[int | None, Field(description="Free questions left; null with premium.")]


class CoachRequest(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    question: NonEmptyText
    request_id: NonEmptyText | None = Field(
        default=None, description="A retry with the same id and question repeats the first reply."
    )


class CoachReply(ApiModel):
    entry_id: str | None = Field(description="Null when `answer` is the fallback reply.")
    matched_question: str | None
    answer: str
    lesson_id: str | None
    alternative_entry_ids: list[str] = Field(
        default_factory=list, description="Up to three other close entries, the closest first."
    )
    urgent_advice: str | None


class CoachExchangeResponse(CoachReply):
    id: UUID
    question: str
    asked_at: Timestamp


class CoachResponse(CoachExchangeResponse):
    counted: bool = Field(description="Whether this exchange used a free question.")
    remaining: Remaining


class CoachLimitResponse(ErrorResponse):
    urgent_advice: str | None


class CoachHistoryResponse(ApiModel):
    exchanges: list[CoachExchangeResponse] = Field(description="Oldest first.")
    remaining: Remaining
