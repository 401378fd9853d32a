import math

from sqlalchemy import select

from evenstep.coach.models import CoachEntry
from evenstep.content.models import CarePlanItem, Chapter, Lesson, MotivationMessage
from evenstep.content.schemas import ContentResponse, LessonContent
from evenstep.content.versions import get_dataset_version
from evenstep.database import db

WORDS_PER_MINUTE = 180


def get_content_version(*, is_premium: bool) -> str:
    """Return a version that changes with any edit, and when lessons lock or unlock."""
    access = "premium" if is_premium else "free"
    return f"{get_dataset_version('content')}.{access}"


def build_lesson_content(lesson: Lesson, *, is_premium: bool) -> LessonContent:
    return LessonContent(
        id=lesson.id,
        chapter_id=lesson.chapter_id,
        order=lesson.order,
        title=lesson.title,
        body=lesson.body if lesson.free or is_premium else None,
        free=lesson.free,
        reading_minutes=math.ceil(len(lesson.body.split()) / WORDS_PER_MINUTE),
        source_refs=lesson.source_refs,
    )


def load_content(version: str, *, is_premium: bool) -> ContentResponse:
    chapters = db.session.scalars(select(Chapter).order_by(Chapter.order, Chapter.id))
    lessons = db.session.scalars(select(Lesson).order_by(Lesson.order, Lesson.id))
    entries = db.session.scalars(select(CoachEntry).order_by(CoachEntry.id))
    items = db.session.scalars(select(CarePlanItem).order_by(CarePlanItem.order, CarePlanItem.id))
    messages = db.session.scalars(select(MotivationMessage).order_by(MotivationMessage.id))
    content = {
        "version": version,
        "chapters": chapters.all(),
        "lessons": [build_lesson_content(lesson, is_premium=is_premium) for lesson in lessons],
        "coach_entries": entries.all(),
        "care_plan_items": items.all(),
        "motivation_messages": messages.all(),
    }
    return ContentResponse.model_validate(content, from_attributes=True)
