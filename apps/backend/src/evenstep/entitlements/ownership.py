"""Binds each store subscription to at most one account."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import exists, select

from evenstep.account.service import lock_user
from evenstep.database import acquire_advisory_lock, db
from evenstep.entitlements.lifecycle import apply_replacement, apply_state
from evenstep.entitlements.models import Subscription
from evenstep.entitlements.verifier import Store, SubscriptionState


class SubscriptionInUseError(Exception):
    """The subscription currently unlocks another account."""


def claim_subscription(user_id: UUID, source: Store, state: SubscriptionState) -> None:
    """Store `state` as a subscription of `user_id`. The caller commits."""
    lock_user(user_id)
    _lock_store_ids(state)
    if _is_replaced(source, state.subscription_id):
        return

    now = datetime.now(UTC)
    subscription = _find_subscription(source, state.subscription_id)
    if subscription is None:
        subscription = Subscription(
            source=source,
            store_subscription_id=state.subscription_id,
            replaced_subscription_id=state.replaced_subscription_id,
            access_ends_at=state.expires_at,
        )
    elif subscription.user_id != user_id:
        if not state.is_active:
            return
        # The App Store reuses the id for a purchase after an expiry, which goes to the buyer.
        if subscription.access_ends_at > now:
            raise SubscriptionInUseError

    subscription.user_id = user_id
    apply_state(subscription, state, now)
    db.session.add(subscription)
    if state.replaced_subscription_id and (
        replaced := _find_subscription(source, state.replaced_subscription_id)
    ):
        apply_replacement(replaced, now)


def _lock_store_ids(state: SubscriptionState) -> None:
    """Serialize claims on one purchase. The fixed lock order prevents a deadlock."""
    for store_id in sorted(filter(None, [state.subscription_id, state.replaced_subscription_id])):
        acquire_advisory_lock(store_id)


def _is_replaced(source: Store, store_id: str) -> bool:
    has_successor = exists().where(
        Subscription.source == source, Subscription.replaced_subscription_id == store_id
    )
    return bool(db.session.scalar(select(has_successor)))


def _find_subscription(source: Store, store_id: str) -> Subscription | None:
    query = select(Subscription).filter_by(source=source, store_subscription_id=store_id)
    return db.session.scalar(query.with_for_update())
