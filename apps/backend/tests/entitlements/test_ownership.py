from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from dev.fake_receipt_verifier import FakeReceiptVerifier
from evenstep.database import db
from evenstep.entitlements.verifier import Store
from tests.support.clients import get_error
from tests.support.premium import build_fake_receipt, get_premium_status, post_receipt


@pytest.fixture
def plan_change(play_store):
    """Two purchase tokens that Google reports as active, of which "new" replaces "old"."""
    play_store.set_purchase(token="old")
    play_store.set_purchase(token="new", linkedPurchaseToken="old")


def test_subscription_cannot_unlock_a_second_account(device, create_device):
    other_device = create_device()
    post_receipt(device, build_fake_receipt())

    response = post_receipt(other_device, build_fake_receipt())

    assert get_error(response) == (409, "subscription_in_use")
    assert (get_premium_status(device), get_premium_status(other_device)) == ("active", "none")


def test_concurrent_claims_unlock_exactly_one_account(create_device, services):
    devices = [create_device() for _ in range(8)]
    barrier = Barrier(len(devices), timeout=20)

    class SynchronizedVerifier(FakeReceiptVerifier):
        def verify_receipt(self, receipt):
            # Opening a connection takes longer than a claim, which would serialize the claims.
            db.session.connection()
            barrier.wait()
            return super().verify_receipt(receipt)

    services.receipt_verifiers[Store.APP_STORE] = SynchronizedVerifier()

    with ThreadPoolExecutor(len(devices)) as executor:
        responses = executor.map(lambda device: post_receipt(device, build_fake_receipt()), devices)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_owner_can_verify_the_same_receipt_again(device):
    receipt = build_fake_receipt()
    first_response = post_receipt(device, receipt)

    second_response = post_receipt(device, receipt)

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_account_deletion_releases_the_subscription(device, create_device):
    post_receipt(device, build_fake_receipt())
    device.delete("/account")

    response = post_receipt(create_device(device.email), build_fake_receipt())

    assert response.json["status"] == "active"


def test_purchase_after_an_expiry_goes_to_the_buying_account(device, create_device):
    buyer = create_device()
    post_receipt(device, build_fake_receipt("expired"))

    post_receipt(buyer, build_fake_receipt("active"))

    assert (get_premium_status(device), get_premium_status(buyer)) == ("none", "active")


def test_expired_subscription_stays_with_its_account(device, create_device):
    other_device = create_device()
    post_receipt(device, build_fake_receipt("expired"))

    post_receipt(other_device, build_fake_receipt("expired"))

    assert (get_premium_status(device), get_premium_status(other_device)) == ("expired", "none")


def test_plan_change_ends_access_of_the_replaced_token(device, create_device, plan_change):
    other_device = create_device()
    post_receipt(device, "old", "playstore")

    post_receipt(other_device, "new", "playstore")

    assert (get_premium_status(device), get_premium_status(other_device)) == ("expired", "active")


def test_replaced_token_cannot_be_claimed_later(device, create_device, plan_change):
    post_receipt(device, "new", "playstore")

    response = post_receipt(create_device(), "old", "playstore")

    assert response.json["status"] == "none"
