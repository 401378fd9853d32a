"""Turns a receipt into premium access, or queues it when its store cannot confirm it yet."""

import logging
from datetime import UTC, datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from evenstep.account.service import lock_user
from evenstep.database import db
from evenstep.entitlements.models import PendingReceipt
from evenstep.entitlements.ownership import claim_subscription
from evenstep.entitlements.verifier import (
    ReceiptVerifier,
    Store,
    StoreUnavailableError,
    SubscriptionState,
)
from evenstep.services import get_services

logger = logging.getLogger(__name__)


def redeem_receipt(user_id: UUID, source: Store, receipt: str) -> None:
    """Verify `receipt` and commit its subscription as that of `user_id`."""
    verifier = get_services().receipt_verifiers[source]
    # A slow store must not hold a pooled database connection.
    db.session.close()
    state = verifier.verify_receipt(receipt)
    claim_subscription(user_id, source, state)
    db.session.commit()
    send_acknowledgement(verifier, state)


def send_acknowledgement(verifier: ReceiptVerifier, state: SubscriptionState) -> None:
    """Acknowledge a granted purchase. After a failure, the subscription's next check retries."""
    if state.is_active and state.needs_acknowledgement:
        try:
            verifier.acknowledge_purchase(state)
        except StoreUnavailableError as error:
            logger.warning("Purchase acknowledgement failed: %s", error)


def enqueue_receipt(user_id: UUID, source: Store, receipt: str) -> None:
    """Keep `receipt` for a retry. The queue is a table, so it also works while Redis is down."""
    now = datetime.now(UTC)
    lock_user(user_id)
    statement = insert(PendingReceipt).values(
        user_id=user_id,
        source=source,
        receipt=receipt,
        receipt_hash=sha256(receipt.encode()).hexdigest(),
        created_at=now,
        next_check_at=now,
    )
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()
