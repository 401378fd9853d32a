"""The store-independent interface to receipt verification."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    APP_STORE = "appstore"
    PLAY_STORE = "playstore"


class InvalidReceiptError(Exception):
    """The receipt proves no purchase of our products. A retry gives the same result."""


class PurchasePendingError(Exception):
    """The store has not received the first payment yet."""


class StoreUnavailableError(Exception):
    """The store gave no usable response, which implies nothing about the subscription."""


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """A subscription as its store reports it."""

    subscription_id: str
    product_id: str
    expires_at: datetime
    is_active: bool
    is_trial: bool = False
    is_sandbox: bool = False
    will_renew: bool = False
    needs_acknowledgement: bool = False
    replaced_subscription_id: str | None = None


class ReceiptVerifier(Protocol):
    """One store. Each method may raise InvalidReceiptError or StoreUnavailableError."""

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Return the current state of the subscription that `receipt` proves.

        Raises PurchasePendingError until the first payment completes.
        """

    def fetch_state(self, known_state: SubscriptionState) -> SubscriptionState:
        """Return the current state of a subscription that was verified before."""

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Tell the store that access was granted for a state with `needs_acknowledgement`."""
