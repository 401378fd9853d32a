from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base, build_list_check

TermRole = Literal["gout", "gout_hint", "topic", "other_topic", "detail", "common", "ignored"]

OFF_TOPIC_LABEL = "(off topic)"


class CoachEntry(Base):
    __tablename__ = "coach_entries"

    id: Mapped[str] = mapped_column(primary_key=True)
    question: Mapped[str]
    phrasings: Mapped[list[str]] = mapped_column(build_list_check("phrasings"), server_default="{}")
    keywords: Mapped[list[str]] = mapped_column(build_list_check("keywords"), server_default="{}")
    answer: Mapped[str]
    lesson_id: Mapped[str] = mapped_column(ForeignKey("lessons.id"))

    def list_questions(self) -> list[str]:
        return [self.question, *self.phrasings]

    def list_examples(self) -> list[str]:
        # A keyword needs an example of its own to get a weight. The suffix keeps a generic keyword
        # from making off-topic messages score high.
        return [*self.list_questions(), *(f"{keyword} with gout" for keyword in self.keywords)]


class CoachTerm(Base):
    """A word of the matcher's vocabulary. The `id` is one of its own synonyms."""

    __tablename__ = "coach_terms"
    __table_args__ = (
        CheckConstraint(
            "role IN ('gout', 'gout_hint', 'topic', 'other_topic', 'detail', 'common', 'ignored')",
            "role",
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    role: Mapped[TermRole] = mapped_column(Text, server_default="topic")
    synonyms: Mapped[list[str]] = mapped_column(build_list_check("synonyms"), server_default="{}")
    broader_terms: Mapped[list[str]] = mapped_column(
        build_list_check("broader_terms"), server_default="{}"
    )


class CoachExampleSet(Base):
    """Messages that train the weights of an entry. Without `entry_id`, they are off topic."""

    __tablename__ = "coach_example_sets"

    id: Mapped[str] = mapped_column(primary_key=True)
    entry_id: Mapped[str | None] = mapped_column(
        ForeignKey("coach_entries.id", onupdate="CASCADE", ondelete="CASCADE")
    )
    messages: Mapped[list[str]] = mapped_column(build_list_check("messages"))


class KeywordWeights(Base):
    """Derived from the library by `evenstep.coach.training`. Editors do not change it."""

    __tablename__ = "coach_keyword_weights"

    label: Mapped[str] = mapped_column(primary_key=True, doc="An entry id, or OFF_TOPIC_LABEL.")
    bias: Mapped[float]
    weights: Mapped[dict[str, float]] = mapped_column(JSONB)
    library_digest: Mapped[str]


class UrgentAdvice(Base):
    __tablename__ = "urgent_advice"

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    text: Mapped[str]
    withholds_answer: Mapped[bool] = mapped_column(server_default="false")


class UrgentWordGroup(Base):
    __tablename__ = "urgent_word_groups"

    id: Mapped[str] = mapped_column(primary_key=True)
    phrases: Mapped[list[str]] = mapped_column(build_list_check("phrases"))


class UrgentRule(Base):
    __tablename__ = "urgent_rules"

    id: Mapped[str] = mapped_column(primary_key=True)
    advice_id: Mapped[str] = mapped_column(ForeignKey("urgent_advice.id"))
    patterns: Mapped[list[str]] = mapped_column(build_list_check("patterns"))
    context: Mapped[str | None]
    skip_general_questions: Mapped[bool] = mapped_column(server_default="false")


class UrgentExampleSet(Base):
    __tablename__ = "urgent_example_sets"

    id: Mapped[str] = mapped_column(primary_key=True)
    advice_id: Mapped[str] = mapped_column(ForeignKey("urgent_advice.id"))
    messages: Mapped[list[str]] = mapped_column(build_list_check("messages"))


class CoachExchange(Base):
    """A question and a copy of its reply, which later edits of the library do not change."""

    __tablename__ = "coach_exchanges"
    __table_args__ = (UniqueConstraint("user_id", "request_id", "question"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    request_id: Mapped[str | None]
    question: Mapped[str]
    entry_id: Mapped[str | None]
    matched_question: Mapped[str | None]
    answer: Mapped[str]
    lesson_id: Mapped[str | None]
    alternative_entry_ids: Mapped[list[str]] = mapped_column(server_default="{}")
    urgent_advice: Mapped[str | None]
    asked_at: Mapped[datetime] = mapped_column(server_default=func.now())
