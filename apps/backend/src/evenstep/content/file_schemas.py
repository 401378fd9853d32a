"""The records of the files in the content directory."""

from typing import Annotated

from pydantic import ConfigDict, Field, StrictBool, StrictInt

from evenstep.coach.models import TermRole
from evenstep.content.models import CarePlanSection, MotivationStatus
from evenstep.fields import ApiModel

Slug = Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
Order = Annotated[StrictInt, Field(ge=1, le=10_000)]
SourceRef = Annotated[str, Field(pattern=r"\shttps://\S+$")]


class FileRecord(ApiModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, str_min_length=1)


class ChapterRecord(FileRecord):
    id: Slug
    order: Order
    title: str
    summary: str


class LessonRecord(FileRecord):
    id: Slug
    chapter_id: Slug
    order: Order
    title: str
    body: str
    free: StrictBool
    source_refs: list[SourceRef]


class CarePlanItemRecord(FileRecord):
    id: Slug
    section: CarePlanSection
    order: Order
    text: str
    detail: str | None = None
    advice: str | None = None
    source_refs: list[SourceRef]


class MotivationMessageRecord(FileRecord):
    id: Slug
    status: MotivationStatus
    text: str


class CoachEntryRecord(FileRecord):
    id: Slug
    question: str
    phrasings: list[str]
    keywords: list[str]
    answer: str
    lesson_id: Slug


class CoachTermRecord(FileRecord):
    id: Slug
    role: TermRole = "topic"
    synonyms: list[str] = Field(default_factory=list)
    broader_terms: list[Slug] = Field(default_factory=list)


class CoachExampleSetRecord(FileRecord):
    id: Slug
    entry_id: Slug | None = None
    messages: list[str]


class UrgentAdviceRecord(FileRecord):
    id: Slug
    order: Order
    text: str
    withholds_answer: StrictBool = False


class UrgentWordGroupRecord(FileRecord):
    id: Slug
    phrases: list[str]


class UrgentRuleRecord(FileRecord):
    id: Slug
    advice_id: Slug
    patterns: list[str]
    context: str | None = None
    skip_general_questions: StrictBool = False


class UrgentExampleSetRecord(FileRecord):
    id: Slug
    advice_id: Slug
    messages: list[str]


class DrugNameRecord(FileRecord):
    name: str
    rxcui: Annotated[str, Field(pattern=r"^\d+$")] | None = None
