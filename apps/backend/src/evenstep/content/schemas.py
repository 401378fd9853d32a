from pydantic import Field

from evenstep.content.models import CarePlanSection, MotivationStatus
from evenstep.fields import ApiModel, Text


class ContentQuery(ApiModel):
    version: Text | None = Field(default=None, description="The version that the client holds.")


class ChapterContent(ApiModel):
    id: str
    order: int
    title: str
    summary: str


class LessonContent(ApiModel):
    id: str
    chapter_id: str
    order: int
    title: str
    body: str | None = Field(description="Markdown, or null while the lesson is locked.")
    free: bool
    reading_minutes: int
    source_refs: list[str]


class CoachEntryContent(ApiModel):
    id: str
    question: str
    lesson_id: str


class CarePlanItemContent(ApiModel):
    id: str
    section: CarePlanSection
    order: int
    text: str
    detail: str | None
    advice: str | None = Field(description="Shown while the item is ticked.")
    source_refs: list[str]


class MotivationMessageContent(ApiModel):
    id: str
    status: MotivationStatus
    text: str


class ContentResponse(ApiModel):
    version: str
    chapters: list[ChapterContent]
    lessons: list[LessonContent]
    coach_entries: list[CoachEntryContent]
    care_plan_items: list[CarePlanItemContent]
    motivation_messages: list[MotivationMessageContent]
