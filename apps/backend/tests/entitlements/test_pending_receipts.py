from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from evenstep.database import db
from evenstep.entitlements.models import PendingReceipt
from evenstep.entitlements.tasks import dispatch_store_checks
from tests.entitlements.store_stubs import PURCHASE_TOKEN
from tests.support.clients import get_error
from tests.support.premium import get_premium_status, post_receipt


@pytest.fixture
def outage_response(device, play_store, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    play_store.set_error_status(503)
    return post_receipt(device, PURCHASE_TOKEN, "playstore")


def count_pending_receipts():
    return db.session.scalar(select(func.count(PendingReceipt.id)))


def test_outage_is_reported_and_grants_nothing(device, outage_response):
    assert get_error(outage_response) == (503, "store_unavailable")
    assert get_premium_status(device) == "none"


def test_receipt_is_verified_after_the_outage(device, play_store, outage_response):
    play_store.set_purchase()

    dispatch_store_checks()

    assert (get_premium_status(device), count_pending_receipts()) == ("active", 0)


def test_signed_transaction_is_verified_after_the_outage(device, app_store):
    app_store.expect_status_request().respond_with_data(status=500)
    post_receipt(device, app_store.sign_transaction())
    app_store.set_subscription()

    dispatch_store_checks()

    assert get_premium_status(device) == "active"


def test_repeated_receipt_is_queued_once(device, outage_response):
    post_receipt(device, PURCHASE_TOKEN, "playstore")

    assert count_pending_receipts() == 1


def test_retry_delay_doubles(play_store, outage_response, time_machine):
    retry_minutes = []

    for minute in range(1, 10):
        play_store.server.clear_log()
        time_machine.shift(timedelta(minutes=1))
        dispatch_store_checks()
        if play_store.server.log:
            retry_minutes.append(minute)

    assert retry_minutes == [1, 2, 4, 8]


def test_receipt_that_proves_invalid_is_discarded(device, play_store, outage_response):
    play_store.set_error_status(404)

    dispatch_store_checks()

    assert (get_premium_status(device), count_pending_receipts()) == ("none", 0)


def test_receipt_claimed_by_another_account_is_discarded(
    device, create_device, play_store, outage_response
):
    play_store.set_purchase()
    post_receipt(create_device(), PURCHASE_TOKEN, "playstore")

    dispatch_store_checks()

    assert (get_premium_status(device), count_pending_receipts()) == ("none", 0)


def test_receipt_is_discarded_after_30_days(outage_response, time_machine):
    time_machine.shift(timedelta(days=31))

    dispatch_store_checks()

    assert count_pending_receipts() == 0


def test_pending_payment_grants_access_once_it_completes(device, play_store):
    play_store.set_purchase(state="PENDING")
    response = post_receipt(device, PURCHASE_TOKEN, "playstore")
    play_store.set_purchase()

    dispatch_store_checks()

    assert (response.json["code"], get_premium_status(device)) == ("purchase_pending", "active")


def test_log_omits_the_purchase_token(outage_response, caplog):
    caplog.set_level("INFO")

    dispatch_store_checks()

    assert "status 503" in caplog.text
    own_messages = [record.getMessage() for record in caplog.records if record.name != "werkzeug"]
    assert PURCHASE_TOKEN not in "".join(own_messages)
