from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base


class SyncedRecord(Base):
    """The columns that sync needs. `version` orders all of one user's writes, across tables."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]


def build_table_args(**checks: str) -> tuple[Index | CheckConstraint, ...]:
    """Return the index that pulls use, and a named CHECK constraint for each of `checks`."""
    constraints = [CheckConstraint(condition, name=name) for name, condition in checks.items()]
    return Index(None, "user_id", "version"), *constraints


class Tombstone(SyncedRecord):
    """Replaces a deleted record's row for the life of the account."""

    __tablename__ = "tombstones"
    __table_args__ = build_table_args()

    record_type: Mapped[str] = mapped_column(primary_key=True)


class Profile(SyncedRecord):
    __tablename__ = "profiles"
    __table_args__ = build_table_args(
        id="id = user_id",
        uric_unit="uric_unit IN ('mgdl', 'umol', 'mmol')",
        weight_unit="weight_unit IN ('kg', 'lb')",
        uric_goal="uric_goal BETWEEN 2 AND 10",
    )

    display_name: Mapped[str | None]
    uric_unit: Mapped[str]
    weight_unit: Mapped[str]
    uric_goal: Mapped[float | None]
    message_time: Mapped[str]
    message_enabled: Mapped[bool]
    disclaimer_accepted_at: Mapped[datetime]
    created_at: Mapped[datetime]


class Flare(SyncedRecord):
    __tablename__ = "flares"
    __table_args__ = build_table_args(
        end_date="end_date >= start_date",
        joints="cardinality(joints) > 0",
        severity="severity BETWEEN 0 AND 10",
    )

    start_date: Mapped[date]
    end_date: Mapped[date | None]
    joints: Mapped[list[str]]
    severity: Mapped[int]
    triggers: Mapped[list[str]]
    notes: Mapped[str]
    created_at: Mapped[datetime]


class Attachment(SyncedRecord):
    __tablename__ = "attachments"
    __table_args__ = build_table_args(kind="kind IN ('photo', 'audio')")

    # Not a foreign key: an attachment can be pushed before its flare.
    flare_id: Mapped[UUID]
    kind: Mapped[str]
    duration_sec: Mapped[int | None]
    taken_at: Mapped[datetime]
    media_id: Mapped[UUID | None]


class Reading(SyncedRecord):
    __tablename__ = "readings"
    __table_args__ = build_table_args(
        value="(type = 'uric' AND value BETWEEN 0.5 AND 20)"
        " OR (type = 'weight' AND value BETWEEN 20 AND 300)"
    )

    type: Mapped[str]
    value: Mapped[float]
    measured_at: Mapped[datetime]
    note: Mapped[str | None]


class Appointment(SyncedRecord):
    __tablename__ = "appointments"
    __table_args__ = build_table_args()

    date: Mapped[datetime]
    doctor_label: Mapped[str]
    questions: Mapped[list[str]]
    medications: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    notes: Mapped[str | None]


class TophiStatus(SyncedRecord):
    __tablename__ = "tophi_statuses"
    __table_args__ = build_table_args(
        status="status IN ('none', 'present', 'reducing', 'resolved')"
    )

    status: Mapped[str]
    recorded_at: Mapped[date]
    note: Mapped[str | None]


class LessonProgress(SyncedRecord):
    __tablename__ = "lesson_progress"
    __table_args__ = build_table_args()

    # The lesson's id. Not a foreign key: progress outlives a lesson that an editor removes.
    id: Mapped[str] = mapped_column(primary_key=True)  # type: ignore[assignment]
    completed_at: Mapped[datetime]


class Medication(SyncedRecord):
    __tablename__ = "medications"
    __table_args__ = build_table_args(end_date="end_date >= start_date")

    name: Mapped[str]
    rxcui: Mapped[str | None]
    dose: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    note: Mapped[str | None]
