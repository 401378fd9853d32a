from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from evenstep.database import Base

SOURCE_CONDITION = "source IN ('appstore', 'playstore')"


class Subscription(Base):
    """A store subscription and the one account that it unlocks."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        UniqueConstraint("source", "store_subscription_id"),
        CheckConstraint(SOURCE_CONDITION, name="source"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    source: Mapped[str]
    store_subscription_id: Mapped[str]
    replaced_subscription_id: Mapped[str | None] = mapped_column(index=True)
    product_id: Mapped[str]
    is_trial: Mapped[bool]
    is_sandbox: Mapped[bool]
    will_renew: Mapped[bool]
    expires_at: Mapped[datetime]
    # The only column that decides access. It is later than `expires_at` while a renewal is
    # expected, and earlier after a refund or a replacement.
    access_ends_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


class PendingReceipt(Base):
    """A receipt whose verification awaits the end of a store outage, or a first payment."""

    __tablename__ = "pending_receipts"
    __table_args__ = (
        UniqueConstraint("user_id", "source", "receipt_hash"),
        CheckConstraint(SOURCE_CONDITION, name="source"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    source: Mapped[str]
    receipt: Mapped[str]
    # A signed transaction exceeds the maximum size of an index key.
    receipt_hash: Mapped[str]
    created_at: Mapped[datetime]
    next_check_at: Mapped[datetime] = mapped_column(index=True)
