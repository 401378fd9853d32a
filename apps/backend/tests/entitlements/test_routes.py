import os
from datetime import timedelta

import pytest

from dev.production_server import build_environment
from evenstep.entitlements.access import has_premium_access
from evenstep.services import create_production_services
from tests.entitlements.store_stubs import EXPIRES_AT, PRODUCT_ID, PURCHASE_TOKEN
from tests.support.clients import get_error
from tests.support.premium import (
    build_fake_receipt,
    get_premium_status,
    grant_premium,
    post_receipt,
)
from tests.support.queries import record_queries


def test_new_account_has_no_entitlement(device):
    expected = {"status": "none", "productId": None, "expiresAt": None, "source": None}

    assert device.get("/entitlements").json == expected
    assert not has_premium_access(device.user_id)


def test_app_store_receipt_returns_its_entitlement(device, app_store):
    app_store.set_subscription(offerDiscountType="FREE_TRIAL")

    response = post_receipt(device, app_store.sign_transaction())

    assert response.json == {
        "status": "trial",
        "productId": PRODUCT_ID,
        "expiresAt": f"{EXPIRES_AT:%Y-%m-%dT%H:%M:%S.000Z}",
        "source": "appstore",
    }


def test_play_store_receipt_unlocks_the_accounts_other_devices(device, create_device, play_store):
    play_store.set_purchase()

    post_receipt(device, PURCHASE_TOKEN, "playstore")

    assert get_premium_status(create_device(device.email)) == "active"


@pytest.mark.parametrize(
    ("status", "expected_access"), [("trial", True), ("active", True), ("expired", False)]
)
def test_status_decides_premium_access(device, status, expected_access):
    grant_premium(device, status)

    assert get_premium_status(device) == status
    assert has_premium_access(device.user_id) is expected_access


def test_access_check_is_one_query(device):
    with record_queries() as statements:
        has_premium_access(device.user_id)

    assert len(statements) == 1


def test_subscription_without_renewal_ends_at_its_expiry(device, time_machine):
    grant_premium(device, "trial", EXPIRES_AT)

    time_machine.move_to(EXPIRES_AT, tick=False)

    assert get_premium_status(device) == "expired"
    assert not has_premium_access(device.user_id)


def test_restoring_an_old_subscription_keeps_the_current_one(device):
    post_receipt(device, build_fake_receipt("active", subscription_id="current"))

    response = post_receipt(device, build_fake_receipt("expired", subscription_id="old"))

    assert response.json["status"] == "active"


def test_refunded_receipt_grants_nothing(device, app_store):
    app_store.set_subscription(status=5)

    assert post_receipt(device, app_store.sign_transaction()).json["status"] == "expired"


def test_expiry_stays_in_the_future_while_a_renewal_is_unconfirmed(device, app_store, time_machine):
    app_store.set_subscription()
    post_receipt(device, app_store.sign_transaction())

    time_machine.move_to(EXPIRES_AT + timedelta(minutes=1))

    expected_expiry = f"{EXPIRES_AT + timedelta(days=3):%Y-%m-%dT%H:%M:%S.000Z}"
    assert device.get("/entitlements").json["expiresAt"] == expected_expiry


@pytest.mark.usefixtures("app_store", "play_store")
@pytest.mark.parametrize("source", ["appstore", "playstore"])
def test_real_verifier_refuses_a_fake_receipt(device, source):
    response = post_receipt(device, build_fake_receipt(), source)

    assert get_error(response) == (422, "receipt_invalid")
    assert get_premium_status(device) == "none"


def test_production_without_store_settings_names_the_store(app, device, settings, monkeypatch):
    monkeypatch.setattr(os, "environ", {})
    os.environ.update(build_environment(settings))
    app.extensions["services"] = create_production_services()

    response = post_receipt(device, build_fake_receipt(), "playstore")

    assert get_error(response) == (503, "store_not_configured")
    assert "playstore" in response.json["message"]


@pytest.mark.parametrize(
    ("source", "receipt", "invalid_field"),
    [("other", "a", "source"), ("appstore", " ", "receipt"), ("appstore", "a" * 20_001, "receipt")],
    ids=["unknown_source", "blank_receipt", "oversized_receipt"],
)
def test_invalid_request_names_the_field(device, source, receipt, invalid_field):
    assert list(post_receipt(device, receipt, source).json["fieldErrors"]) == [invalid_field]


def test_verification_is_limited_to_20_per_minute(device):
    statuses = [post_receipt(device, "invalid").status_code for _ in range(21)]

    assert statuses == [422] * 20 + [429]


def test_rate_limit_does_not_affect_another_account(device, create_device):
    for _ in range(21):
        post_receipt(device, "invalid")

    assert post_receipt(create_device(), "invalid").status_code == 422
