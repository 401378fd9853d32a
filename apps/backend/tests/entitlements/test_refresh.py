from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest

from evenstep.entitlements.tasks import dispatch_store_checks
from tests.entitlements.store_stubs import EXPIRES_AT, PURCHASE_TOKEN
from tests.support.premium import get_premium_status, post_receipt

RENEWED_EXPIRY = f"{EXPIRES_AT + timedelta(days=30):%Y-%m-%dT%H:%M:%S.000Z}"
UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


@pytest.fixture
def subscribe(device, play_store):
    def post_purchase(**purchase):
        play_store.set_purchase(**purchase)
        assert post_receipt(device, PURCHASE_TOKEN, "playstore").json["status"] == "active"

    return post_purchase


@pytest.fixture
def run_checks_at(time_machine):
    def run_checks(instant):
        time_machine.move_to(instant)
        dispatch_store_checks()

    return run_checks


def test_renewal_is_detected_before_the_expiry(device, play_store, subscribe, run_checks_at):
    subscribe()
    run_checks_at(EXPIRES_AT - timedelta(hours=3))
    play_store.set_purchase(line_item={"expiryTime": RENEWED_EXPIRY})

    run_checks_at(EXPIRES_AT - timedelta(minutes=59))

    assert device.get("/entitlements").json["expiresAt"] == RENEWED_EXPIRY


def test_failed_renewal_ends_access_at_the_expiry(device, play_store, subscribe, run_checks_at):
    subscribe()
    run_checks_at(EXPIRES_AT - timedelta(minutes=59))
    play_store.set_purchase(state="ON_HOLD")

    run_checks_at(EXPIRES_AT)

    assert get_premium_status(device) == "expired"


def test_refund_is_detected_within_a_day(device, play_store, subscribe, run_checks_at):
    subscribe()
    play_store.set_purchase(state="EXPIRED")

    run_checks_at(datetime.now(UTC) + timedelta(days=1))

    assert get_premium_status(device) == "expired"


def test_store_is_not_called_before_a_check_is_due(play_store, subscribe, run_checks_at):
    subscribe()

    run_checks_at(datetime.now(UTC) + timedelta(hours=23))

    assert len(play_store.get_requests(PURCHASE_TOKEN)) == 1


def test_recovered_payment_restores_access(device, play_store, subscribe, run_checks_at):
    subscribe()
    play_store.set_purchase(state="ON_HOLD")
    run_checks_at(EXPIRES_AT)
    play_store.set_purchase(line_item={"expiryTime": RENEWED_EXPIRY})

    run_checks_at(EXPIRES_AT + timedelta(days=10))

    assert get_premium_status(device) == "active"


def test_checks_stop_after_the_billing_retry_period(play_store, subscribe, run_checks_at):
    subscribe()
    play_store.set_purchase(state="EXPIRED")
    run_checks_at(EXPIRES_AT + timedelta(days=61))
    play_store.server.clear_log()

    run_checks_at(EXPIRES_AT + timedelta(days=70))

    assert play_store.server.log == []


@pytest.mark.parametrize("status", [401, 503])
def test_outage_of_weeks_revokes_nothing(device, play_store, subscribe, run_checks_at, status):
    subscribe()
    play_store.set_error_status(status)

    run_checks_at(EXPIRES_AT + timedelta(days=21))

    assert get_premium_status(device) == "active"


def test_outage_does_not_extend_a_canceled_subscription(
    device, play_store, subscribe, run_checks_at
):
    subscribe(state="CANCELED", line_item={"autoRenewingPlan": {}})
    play_store.set_error_status(503)

    run_checks_at(EXPIRES_AT)

    assert get_premium_status(device) == "expired"


def test_failed_check_is_retried_after_15_minutes(device, play_store, subscribe, run_checks_at):
    subscribe()
    play_store.set_error_status(503)
    run_checks_at(EXPIRES_AT)
    play_store.set_purchase(line_item={"expiryTime": RENEWED_EXPIRY})

    run_checks_at(EXPIRES_AT + timedelta(minutes=16))

    assert device.get("/entitlements").json["expiresAt"] == RENEWED_EXPIRY


@pytest.mark.parametrize(("days_after_expiry", "expected_status"), [(-1, "active"), (4, "expired")])
def test_subscription_unknown_to_its_store_expires_unrenewed(
    device, play_store, subscribe, run_checks_at, days_after_expiry, expected_status
):
    subscribe()
    play_store.set_error_status(404)

    run_checks_at(EXPIRES_AT + timedelta(days=days_after_expiry))

    assert get_premium_status(device) == expected_status


@pytest.mark.parametrize(("purchase", "expected_count"), [(UNACKNOWLEDGED, 1), ({}, 0)])
def test_only_a_new_purchase_is_acknowledged(play_store, subscribe, purchase, expected_count):
    play_store.expect_acknowledgement().respond_with_data(status=204)

    subscribe(**purchase)

    assert len(play_store.get_requests(":acknowledge")) == expected_count


def test_failed_acknowledgement_is_retried(play_store, subscribe, run_checks_at):
    play_store.expect_acknowledgement().respond_with_data(status=503)
    play_store.expect_acknowledgement().respond_with_data(status=204)
    subscribe(**UNACKNOWLEDGED)

    run_checks_at(datetime.now(UTC) + timedelta(minutes=16))

    assert len(play_store.get_requests(":acknowledge")) == 2


@pytest.mark.parametrize(
    ("state", "expected_events"),
    [("EXPIRED", ["entitlement_changed"]), ("ACTIVE", [])],
)
def test_devices_are_notified_only_of_a_change(
    app, monkeypatch, play_store, subscribe, run_checks_at, state, expected_events
):
    subscribe()
    play_store.set_purchase(state=state)
    monkeypatch.setitem(app.extensions, "event_publisher", Mock())

    run_checks_at(datetime.now(UTC) + timedelta(days=1))

    calls = app.extensions["event_publisher"].emit.call_args_list
    assert [call.args[0] for call in calls] == expected_events
