"""Answers what an account may use, from stored state alone: no store is called."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from evenstep.database import db
from evenstep.entitlements.models import Subscription
from evenstep.entitlements.schemas import Entitlement
from evenstep.entitlements.verifier import Store

# The app keeps a paid entitlement for this long after its expiry while it cannot refresh it.
OFFLINE_GRACE_PERIOD = timedelta(days=3)

SELECT_HAS_ACCESS = select(
    exists().where(
        Subscription.user_id == bindparam("user_id"), Subscription.access_ends_at > bindparam("now")
    )
)


def has_premium_access(user_id: UUID) -> bool:
    parameters = {"user_id": user_id, "now": datetime.now(UTC)}
    return bool(db.session.connection().scalar(SELECT_HAS_ACCESS, parameters))


def is_before_premium_expiry(user_id: UUID, instant: datetime) -> bool:
    """Return whether `instant` precedes the end of premium access on the user's devices."""
    subscriptions = db.session.execute(
        select(Subscription.access_ends_at, Subscription.is_trial).filter_by(user_id=user_id)
    )
    return any(
        instant < (access_ends_at if is_trial else access_ends_at + OFFLINE_GRACE_PERIOD)
        for access_ends_at, is_trial in subscriptions
    )


def load_entitlement(user_id: UUID) -> Entitlement:
    """Return the entitlement of the user's subscription whose access ends last."""
    subscription = db.session.scalar(
        select(Subscription).filter_by(user_id=user_id).order_by(Subscription.access_ends_at.desc())
    )
    if subscription is None:
        return Entitlement(status="none", product_id=None, expires_at=None, source=None)

    entitlement = Entitlement(
        status="trial" if subscription.is_trial else "active",
        product_id=subscription.product_id,
        expires_at=min(subscription.expires_at, subscription.access_ends_at),
        source=Store(subscription.source),
    )
    now = datetime.now(UTC)
    if subscription.access_ends_at <= now:
        entitlement.status = "expired"
    elif subscription.expires_at <= now:
        # The app locks at `expiresAt`, so it must be in the future while a renewal is unconfirmed.
        entitlement.expires_at = subscription.access_ends_at
    return entitlement
