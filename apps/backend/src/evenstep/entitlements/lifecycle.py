"""How a store's answer changes a subscription's access and the time of its next check."""

from datetime import datetime, timedelta

from evenstep.entitlements.models import Subscription
from evenstep.entitlements.verifier import SubscriptionState

# Renewals are detected by polling, so a renewing subscription keeps access this long past expiry.
RENEWAL_MARGIN = timedelta(days=3)
CHECK_INTERVAL = timedelta(days=1)
CHECK_BEFORE_EXPIRY = timedelta(hours=1)
RETRY_INTERVAL = timedelta(minutes=15)
# Both stores can recover a failed payment for up to this long after the expiry.
BILLING_RETRY_PERIOD = timedelta(days=60)


def apply_state(subscription: Subscription, state: SubscriptionState, now: datetime) -> None:
    subscription.product_id = state.product_id
    subscription.expires_at = state.expires_at
    subscription.is_trial = state.is_trial
    subscription.is_sandbox = state.is_sandbox
    subscription.will_renew = state.is_active and state.will_renew
    subscription.next_check_at = calculate_next_check(state, now)
    if subscription.will_renew:
        subscription.access_ends_at = state.expires_at + RENEWAL_MARGIN
    elif state.is_active:
        subscription.access_ends_at = state.expires_at
    else:
        # Not backdated, so that attachments made before the store reported the end still upload.
        subscription.access_ends_at = min(subscription.access_ends_at, now)


def apply_replacement(subscription: Subscription, now: datetime) -> None:
    subscription.will_renew = False
    subscription.access_ends_at = min(subscription.access_ends_at, now)
    subscription.next_check_at = None


def apply_outage(subscription: Subscription, now: datetime) -> None:
    """Keep a renewing subscription's access for as long as its store is unavailable."""
    if subscription.will_renew:
        subscription.access_ends_at = max(subscription.access_ends_at, now + RENEWAL_MARGIN)


def apply_rejection(subscription: Subscription, now: datetime) -> None:
    """Stop renewal without revoking access, because a wrong setting also causes rejections."""
    subscription.will_renew = False
    subscription.next_check_at = calculate_recovery_check(subscription.expires_at, now)


def calculate_next_check(state: SubscriptionState, now: datetime) -> datetime | None:
    if not state.is_active:
        return calculate_recovery_check(state.expires_at, now)
    if state.needs_acknowledgement or state.expires_at <= now:
        return now + RETRY_INTERVAL
    candidates = [now + CHECK_INTERVAL, state.expires_at - CHECK_BEFORE_EXPIRY, state.expires_at]
    return min(candidate for candidate in candidates if candidate > now)


def calculate_recovery_check(expires_at: datetime, now: datetime) -> datetime | None:
    return now + CHECK_INTERVAL if now < expires_at + BILLING_RETRY_PERIOD else None
