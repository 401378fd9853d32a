"""Background checks with the stores. Task arguments are row ids, so Redis holds no receipt."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, delete, func, update

from evenstep.database import db
from evenstep.entitlements import lifecycle
from evenstep.entitlements.access import load_entitlement
from evenstep.entitlements.models import PendingReceipt, Subscription
from evenstep.entitlements.ownership import SubscriptionInUseError
from evenstep.entitlements.receipts import redeem_receipt, send_acknowledgement
from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    PurchasePendingError,
    Store,
    StoreUnavailableError,
    SubscriptionState,
)
from evenstep.services import get_services
from evenstep.sync.events import notify_entitlement_changed

logger = logging.getLogger(__name__)

MAX_RECEIPT_RETRY_DELAY = timedelta(hours=1)
PENDING_RECEIPT_LIFETIME = timedelta(days=30)


@shared_task
def dispatch_store_checks() -> None:
    now = datetime.now(UTC)
    receipt_age = now - PendingReceipt.created_at
    db.session.execute(delete(PendingReceipt).where(receipt_age > PENDING_RECEIPT_LIFETIME))
    # A delay equal to the receipt's age doubles with each attempt.
    retry_delay = func.least(receipt_age, MAX_RECEIPT_RETRY_DELAY)
    for row_id in _claim_due_rows(PendingReceipt, now, now + retry_delay):
        retry_pending_receipt.delay(row_id)
    for row_id in _claim_due_rows(Subscription, now, now + lifecycle.RETRY_INTERVAL):
        refresh_subscription.delay(row_id)


@shared_task
def retry_pending_receipt(row_id: UUID) -> None:
    pending = db.session.get(PendingReceipt, row_id)
    if pending is None:
        return
    try:
        redeem_receipt(pending.user_id, Store(pending.source), pending.receipt)
    except (PurchasePendingError, StoreUnavailableError) as error:
        logger.warning("Pending receipt %s is still unconfirmed: %s", row_id, error)
        return
    except (InvalidReceiptError, SubscriptionInUseError) as error:
        logger.warning("Pending receipt %s is discarded: %r", row_id, error)
    db.session.execute(delete(PendingReceipt).filter_by(id=row_id))
    db.session.commit()
    notify_entitlement_changed(pending.user_id)


@shared_task
def refresh_subscription(row_id: UUID) -> None:
    # The lock spans the store call, so that its answer cannot overwrite a newer one.
    subscription = db.session.get(Subscription, row_id, with_for_update=True)
    if subscription is None or subscription.next_check_at is None:
        return
    verifier = get_services().receipt_verifiers[Store(subscription.source)]
    previous_entitlement = load_entitlement(subscription.user_id)
    now = datetime.now(UTC)
    try:
        state = verifier.fetch_state(_build_known_state(subscription, now))
    except StoreUnavailableError as error:
        logger.warning("Subscription %s could not be refreshed: %s", row_id, error)
        lifecycle.apply_outage(subscription, now)
    except InvalidReceiptError as error:
        logger.warning("Subscription %s was rejected by its store: %s", row_id, error)
        lifecycle.apply_rejection(subscription, now)
    else:
        lifecycle.apply_state(subscription, state, now)
        send_acknowledgement(verifier, state)
    db.session.commit()
    if load_entitlement(subscription.user_id) != previous_entitlement:
        notify_entitlement_changed(subscription.user_id)


def _claim_due_rows(
    model: type[PendingReceipt | Subscription],
    now: datetime,
    retry_at: datetime | ColumnElement[datetime],
) -> list[UUID]:
    """Postpone the due rows to `retry_at`, which repeats a check that fails or gets lost."""
    statement = (
        update(model)
        .where(model.next_check_at <= now, model.source.in_(list(get_services().receipt_verifiers)))
        .values(next_check_at=retry_at)
        .returning(model.id)
    )
    row_ids = list(db.session.scalars(statement))
    db.session.commit()
    return row_ids


def _build_known_state(subscription: Subscription, now: datetime) -> SubscriptionState:
    return SubscriptionState(
        subscription_id=subscription.store_subscription_id,
        product_id=subscription.product_id,
        expires_at=subscription.expires_at,
        is_active=subscription.access_ends_at > now,
        is_trial=subscription.is_trial,
        is_sandbox=subscription.is_sandbox,
        will_renew=subscription.will_renew,
    )
