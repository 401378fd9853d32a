"""A ReceiptVerifier that trusts the JSON receipts of the app's fake Billing."""

from typing import Literal

from pydantic import ValidationError

from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    ReceiptVerifier,
    Store,
    SubscriptionState,
)
from evenstep.fields import ApiModel, NonEmptyText, Timestamp


class FakeReceipt(ApiModel):
    subscription_id: NonEmptyText
    product_id: NonEmptyText
    status: Literal["trial", "active", "expired"]
    expires_at: Timestamp


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> SubscriptionState:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("value is not the JSON of a fake receipt") from error
        return SubscriptionState(
            subscription_id=fake_receipt.subscription_id,
            product_id=fake_receipt.product_id,
            expires_at=fake_receipt.expires_at,
            is_active=fake_receipt.status != "expired",
            # "expired" stands for an ended trial, which has no grace period.
            is_trial=fake_receipt.status != "active",
            is_sandbox=True,
        )

    def fetch_state(self, known_state: SubscriptionState) -> SubscriptionState:
        return known_state

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing: there is no store to notify."""


def create_fake_receipt_verifiers() -> dict[Store, ReceiptVerifier]:
    return {store: FakeReceiptVerifier() for store in Store}
