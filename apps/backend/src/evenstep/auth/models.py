from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base

CODE_LIFETIME = timedelta(minutes=10)
SESSION_IDLE_LIFETIME = timedelta(days=180)


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int]


class UserSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime]
