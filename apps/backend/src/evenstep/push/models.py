from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base


class PushToken(Base):
    """A device's push registration, deleted with its session. Its dates are local to the device."""

    __tablename__ = "push_tokens"
    __table_args__ = (CheckConstraint("platform IN ('ios', 'android')", name="platform"),)

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[str]
    time_zone: Mapped[str] = mapped_column(index=True)
    last_scheduled_date: Mapped[date]
    last_sent_date: Mapped[date | None]
    retry_at: Mapped[datetime | None]
