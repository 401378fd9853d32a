from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base, build_list_check

CarePlanSection = Literal["immediate", "warning", "call"]
MotivationStatus = Literal["inFlare", "recovering", "flareFree30", "flareFree90", "noData"]


class DatasetVersion(Base):
    """Triggers replace `version` after every statement that writes to a table of `dataset`.

    It is random because a counter would repeat its values after a database restore.
    """

    __tablename__ = "dataset_versions"

    dataset: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[UUID]


class Chapter(Base):
    __tablename__ = "chapters"

    id: Mapped[str] = mapped_column(primary_key=True)
    order: Mapped[int]
    title: Mapped[str]
    summary: Mapped[str]


class Lesson(Base):
    __tablename__ = "lessons"

    id: Mapped[str] = mapped_column(primary_key=True)
    chapter_id: Mapped[str] = mapped_column(ForeignKey("chapters.id"))
    order: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
    free: Mapped[bool] = mapped_column(server_default="false")
    source_refs: Mapped[list[str]] = mapped_column(
        build_list_check("source_refs"), server_default="{}"
    )


class CarePlanItem(Base):
    __tablename__ = "care_plan_items"
    __table_args__ = (CheckConstraint("section IN ('immediate', 'warning', 'call')", "section"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    section: Mapped[CarePlanSection] = mapped_column(Text)
    order: Mapped[int]
    text: Mapped[str]
    detail: Mapped[str | None]
    advice: Mapped[str | None]
    source_refs: Mapped[list[str]] = mapped_column(
        build_list_check("source_refs"), server_default="{}"
    )


class MotivationMessage(Base):
    __tablename__ = "motivation_messages"
    __table_args__ = (
        CheckConstraint(
            "status IN ('inFlare', 'recovering', 'flareFree30', 'flareFree90', 'noData')", "status"
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[MotivationStatus] = mapped_column(Text)
    text: Mapped[str]
