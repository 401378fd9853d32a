from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base


class User(Base):
    """An account. Every table with user data references it with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    coach_questions_used: Mapped[int] = mapped_column(server_default="0")
    sync_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    sync_version: Mapped[int] = mapped_column(BigInteger, server_default="0")


class DeletedUser(Base):
    """The id of a deleted account, kept so that its other devices learn of the deletion."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
