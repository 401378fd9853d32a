from datetime import timedelta

import jwt
import pytest

from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    StoreUnavailableError,
    SubscriptionState,
)
from tests.entitlements.certificate_chain import CertificateChain, convert_to_milliseconds
from tests.entitlements.store_stubs import (
    APP_ID,
    APP_STORE_API_KEY,
    EXPIRES_AT,
    PRODUCT_ID,
    TRANSACTION_ID,
)


def verify_transaction(app_store, **overrides):
    return app_store.verifier.verify_receipt(app_store.sign_transaction(**overrides))


def test_returns_state_of_active_subscription(app_store):
    app_store.set_subscription()

    assert verify_transaction(app_store) == SubscriptionState(
        subscription_id=TRANSACTION_ID,
        product_id=PRODUCT_ID,
        expires_at=EXPIRES_AT,
        is_active=True,
        will_renew=True,
    )


@pytest.mark.parametrize(("discount", "is_trial"), [("FREE_TRIAL", True), ("PAY_UP_FRONT", False)])
def test_only_free_introductory_offer_is_a_trial(app_store, discount, is_trial):
    app_store.set_subscription(offerType=1, offerDiscountType=discount)

    assert verify_transaction(app_store).is_trial is is_trial


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing_retry", "revoked"])
def test_api_status_overrides_unexpired_receipt(app_store, status):
    app_store.set_subscription(status=status)

    assert not verify_transaction(app_store).is_active


def test_refund_expires_subscription_at_revocation_date(app_store):
    revoked_at = EXPIRES_AT - timedelta(days=31)
    app_store.set_subscription(status=5, revocationDate=convert_to_milliseconds(revoked_at))

    assert verify_transaction(app_store).expires_at == revoked_at


def test_grace_period_is_active_until_its_own_expiry(app_store):
    grace_ends_at = EXPIRES_AT + timedelta(days=16)
    renewal = {"gracePeriodExpiresDate": convert_to_milliseconds(grace_ends_at)}
    app_store.set_subscription(status=4, renewal=renewal)

    state = verify_transaction(app_store)

    assert (state.is_active, state.expires_at) == (True, grace_ends_at)


def test_canceled_subscription_is_active_without_renewal(app_store):
    app_store.set_subscription(renewal={"autoRenewStatus": 0})

    state = verify_transaction(app_store)

    assert (state.is_active, state.will_renew) == (True, False)


def test_sandbox_receipt_is_checked_and_refreshed_in_the_sandbox(app_store):
    app_store.set_subscription(environment="sandbox")

    state = verify_transaction(app_store, environment="Sandbox")

    assert app_store.verifier.fetch_state(state).is_sandbox


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
def test_rejects_foreign_transaction_without_calling_the_api(app_store, overrides):
    with pytest.raises(InvalidReceiptError):
        verify_transaction(app_store, **overrides)

    assert app_store.server.log == []


def test_rejects_subscription_that_changed_to_another_product(app_store):
    app_store.set_subscription(productId="other.product")

    with pytest.raises(InvalidReceiptError, match="productId"):
        verify_transaction(app_store)


def test_rejects_transaction_unknown_to_the_api(app_store):
    app_store.expect_status_request().respond_with_json({"errorCode": 4040010}, status=404)

    with pytest.raises(InvalidReceiptError, match="unknown"):
        verify_transaction(app_store)


@pytest.mark.parametrize(
    ("status", "body"),
    [(401, ""), (404, '{"errorCode": 4040006}'), (429, ""), (503, ""), (200, "<html>")],
)
def test_unusable_response_is_an_outage(app_store, status, body):
    app_store.expect_status_request().respond_with_data(body, status=status)

    with pytest.raises(StoreUnavailableError):
        verify_transaction(app_store)


def test_response_with_untrusted_signature_is_an_outage(app_store):
    receipt = app_store.sign_transaction()
    app_store.chain = CertificateChain()
    app_store.set_subscription()

    with pytest.raises(StoreUnavailableError):
        app_store.verifier.verify_receipt(receipt)


def test_api_request_carries_token_signed_with_the_api_key(app_store):
    app_store.set_subscription()

    verify_transaction(app_store)

    [(request, _)] = app_store.server.log
    token = jwt.decode_complete(
        request.authorization.token,
        jwt.Key.load(APP_STORE_API_KEY.public_key(), "ES256"),
        audience="appstoreconnect-v1",
        issuer="issuer-id",
    )
    assert (token["header"]["kid"], token["payload"]["bid"]) == ("key-id", APP_ID)
