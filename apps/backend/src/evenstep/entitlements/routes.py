import logging

from flask import Blueprint

from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_user_id
from evenstep.entitlements.access import load_entitlement
from evenstep.entitlements.ownership import SubscriptionInUseError
from evenstep.entitlements.receipts import enqueue_receipt, redeem_receipt
from evenstep.entitlements.schemas import Entitlement, VerifyReceiptRequest
from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from evenstep.errors import ApiError, ErrorResponse
from evenstep.limiter import limiter
from evenstep.services import get_services
from evenstep.sync.events import notify_entitlement_changed

logger = logging.getLogger(__name__)
blueprint = Blueprint("entitlements", __name__)

RETRY_NOTICE = "The server keeps the receipt and retries it."


@blueprint.get("/entitlements")
@declare_operation({200: Entitlement})
def get_entitlement() -> Entitlement:
    """Return the account's premium status."""
    return load_entitlement(get_current_user_id())


@blueprint.post("/entitlements/verify")
@declare_operation({200: Entitlement, 409: ErrorResponse})
@limiter.limit("20 per minute; 200 per day", key_func=lambda: str(get_current_user_id()))
def verify_receipt(json: VerifyReceiptRequest) -> Entitlement:
    """Verify a purchase with its store, and return the account's resulting premium status."""
    user_id = get_current_user_id()
    if json.source not in get_services().receipt_verifiers:
        message = f"This server has no credentials for source {json.source}."
        raise ApiError(503, "store_not_configured", message)

    try:
        redeem_receipt(user_id, json.source, json.receipt)
    except InvalidReceiptError as error:
        raise ApiError(422, "receipt_invalid", f"The receipt is invalid: {error}.") from None
    except SubscriptionInUseError:
        message = "The subscription already unlocks another account."
        raise ApiError(409, "subscription_in_use", message) from None
    except PurchasePendingError:
        enqueue_receipt(user_id, json.source, json.receipt)
        message = f"The store has not received the payment yet. {RETRY_NOTICE}"
        raise ApiError(409, "purchase_pending", message) from None
    except StoreUnavailableError as error:
        logger.warning("Receipt verification is postponed: %s", error)
        enqueue_receipt(user_id, json.source, json.receipt)
        message = f"The store is unavailable. {RETRY_NOTICE}"
        raise ApiError(503, "store_unavailable", message) from None

    notify_entitlement_changed(user_id)
    return load_entitlement(user_id)
