from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base


class MediaFile(Base):
    """A stored file. It has no foreign keys, so that it remains until the file is removed."""

    __tablename__ = "media_files"
    __table_args__ = (UniqueConstraint("user_id", "attachment_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]
    attachment_id: Mapped[UUID]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
