from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qs

import jwt
import pytest

from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
    SubscriptionState,
)
from tests.entitlements.store_stubs import (
    EXPIRES_AT,
    PRODUCT_ID,
    PURCHASE_TOKEN,
    SERVICE_ACCOUNT_KEY,
)


def verify_purchase(play_store, **purchase):
    play_store.set_purchase(**purchase)
    return play_store.verifier.verify_receipt(PURCHASE_TOKEN)


def test_returns_state_of_active_subscription(play_store):
    assert verify_purchase(play_store) == SubscriptionState(
        subscription_id=PURCHASE_TOKEN,
        product_id=PRODUCT_ID,
        expires_at=EXPIRES_AT,
        is_active=True,
        will_renew=True,
    )


@pytest.mark.parametrize("state", ["IN_GRACE_PERIOD", "CANCELED"])
def test_state_is_active_until_expiry(play_store, state):
    assert verify_purchase(play_store, state=state).is_active


@pytest.mark.parametrize("state", ["PAUSED", "ON_HOLD", "EXPIRED", "UNSPECIFIED"])
def test_state_is_inactive_despite_future_expiry(play_store, state):
    assert not verify_purchase(play_store, state=state).is_active


def test_empty_free_trial_object_marks_a_trial(play_store):
    assert verify_purchase(play_store, line_item={"offerPhase": {"freeTrial": {}}}).is_trial


def test_empty_test_purchase_object_marks_the_sandbox(play_store):
    assert verify_purchase(play_store, testPurchase={}).is_sandbox


def test_linked_token_is_reported_as_replaced(play_store):
    assert verify_purchase(play_store, linkedPurchaseToken="old").replaced_subscription_id == "old"


def test_unpaid_purchase_is_pending(play_store):
    with pytest.raises(PurchasePendingError):
        verify_purchase(play_store, state="PENDING", line_item={"expiryTime": None})


def test_canceled_plan_change_returns_the_previous_purchase(play_store):
    play_store.set_purchase(token="old")

    state = verify_purchase(
        play_store, state="PENDING_PURCHASE_CANCELED", linkedPurchaseToken="old"
    )

    assert (state.subscription_id, state.replaced_subscription_id) == ("old", None)


def test_rejects_purchase_canceled_before_payment(play_store):
    with pytest.raises(InvalidReceiptError, match="canceled"):
        verify_purchase(play_store, state="PENDING_PURCHASE_CANCELED")


def test_rejects_another_product(play_store):
    with pytest.raises(InvalidReceiptError, match="productId"):
        verify_purchase(play_store, line_item={"productId": "other.product"})


@pytest.mark.parametrize("status", [400, 404, 410])
def test_rejects_token_unknown_to_the_api(play_store, status):
    play_store.set_error_status(status)

    with pytest.raises(InvalidReceiptError, match="unknown"):
        play_store.verifier.verify_receipt(PURCHASE_TOKEN)


@pytest.mark.parametrize("receipt", ["..", "a/b", "a?b", "a\n", "é", "{}", "a" * 2001], ids=len)
def test_rejects_malformed_token_without_calling_the_api(play_store, receipt):
    with pytest.raises(InvalidReceiptError):
        play_store.verifier.verify_receipt(receipt)

    assert play_store.server.log == []


@pytest.mark.parametrize("status", [200, 401, 403, 429, 500])
def test_unusable_response_is_an_outage_whose_message_omits_the_token(play_store, status):
    play_store.expect_purchase_request().respond_with_data(PURCHASE_TOKEN, status=status)

    with pytest.raises(StoreUnavailableError) as raised:
        play_store.verifier.verify_receipt(PURCHASE_TOKEN)

    assert PURCHASE_TOKEN not in str(raised.value)


def test_refused_credentials_are_an_outage(play_store):
    play_store.server.expect_oneshot_request("/token").respond_with_data(status=400)

    with pytest.raises(StoreUnavailableError, match="status 400"):
        verify_purchase(play_store)


def test_token_request_carries_assertion_signed_by_the_service_account(play_store):
    verify_purchase(play_store)

    [request] = play_store.get_requests("/token")
    [assertion] = parse_qs(request.get_data(as_text=True))["assertion"]
    claims = jwt.decode(
        assertion,
        jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"),
        audience=request.url,
        issuer="billing@example.com",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize(("elapsed_minutes", "expected_request_count"), [(50, 1), (60, 2)])
def test_access_token_is_reused_until_it_expires(
    play_store, time_machine, elapsed_minutes, expected_request_count
):
    state = verify_purchase(play_store)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=elapsed_minutes))

    play_store.verifier.fetch_state(state)

    assert len(play_store.get_requests("/token")) == expected_request_count
