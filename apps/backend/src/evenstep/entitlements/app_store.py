"""Receipt verification through the App Store Server API.

A receipt is a StoreKit 2 signed transaction. It still verifies after a refund, so it only
identifies the subscription; the state always comes from the API.
"""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Literal

import httpx
import jwt
from cryptography import x509
from pydantic import AwareDatetime

from evenstep.entitlements.app_store_signature import decode_signed_payload
from evenstep.entitlements.store_api import StorePayload, parse_body, parse_response, send_request
from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    StoreUnavailableError,
    SubscriptionState,
)

STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
ERROR_TRANSACTION_NOT_FOUND = 4040010
API_TOKEN_LIFETIME = timedelta(minutes=5)


class _Transaction(StorePayload):
    bundle_id: str
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    offer_discount_type: str | None = None


class _RenewalInfo(StorePayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class _SubscriptionStatus(StorePayload):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class _SubscriptionGroup(StorePayload):
    last_transactions: list[_SubscriptionStatus]


class _StatusResponse(StorePayload):
    data: list[_SubscriptionGroup]


class _ErrorResponse(StorePayload):
    error_code: int


@dataclass(frozen=True, kw_only=True)
class AppStoreVerifier:
    bundle_id: str
    product_ids: frozenset[str]
    root_certificate: x509.Certificate
    issuer_id: str
    key_id: str
    private_key: jwt.Key
    production_url: str
    sandbox_url: str
    client: httpx.Client = field(default_factory=httpx.Client)

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = decode_signed_payload(receipt, self.root_certificate, _Transaction)
        self._require_own_product(transaction)
        return self._query_state(
            transaction.original_transaction_id, is_sandbox=transaction.environment == "Sandbox"
        )

    def fetch_state(self, known_state: SubscriptionState) -> SubscriptionState:
        return self._query_state(known_state.subscription_id, is_sandbox=known_state.is_sandbox)

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Do nothing: the device finishes an App Store transaction."""

    def _require_own_product(self, transaction: _Transaction) -> None:
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id} is another app")
        if transaction.product_id not in self.product_ids:
            raise InvalidReceiptError(f"productId {transaction.product_id} is not premium")

    def _query_state(self, subscription_id: str, *, is_sandbox: bool) -> SubscriptionState:
        base_url = self.sandbox_url if is_sandbox else self.production_url
        item = self._fetch_status(base_url, subscription_id)
        root = self.root_certificate
        try:
            transaction = decode_signed_payload(item.signed_transaction_info, root, _Transaction)
            renewal = decode_signed_payload(item.signed_renewal_info, root, _RenewalInfo)
        except InvalidReceiptError as error:
            raise StoreUnavailableError(f"App Store response: {error}") from error
        self._require_own_product(transaction)

        expires_at = transaction.revocation_date or transaction.expires_date
        if item.status == STATUS_GRACE_PERIOD and renewal.grace_period_expires_date:
            expires_at = renewal.grace_period_expires_date
        return SubscriptionState(
            subscription_id=subscription_id,
            product_id=transaction.product_id,
            expires_at=expires_at,
            is_active=item.status in (STATUS_ACTIVE, STATUS_GRACE_PERIOD),
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
            is_sandbox=is_sandbox,
            will_renew=renewal.auto_renew_status,
        )

    def _fetch_status(self, base_url: str, subscription_id: str) -> _SubscriptionStatus:
        request = self.client.build_request(
            "GET",
            f"{base_url}/inApps/v1/subscriptions/{subscription_id}",
            headers={"Authorization": f"Bearer {self._create_api_token()}"},
        )
        response = send_request(self.client, request)
        if (
            response.status_code == HTTPStatus.NOT_FOUND
            and parse_body(response, _ErrorResponse).error_code == ERROR_TRANSACTION_NOT_FOUND
        ):
            raise InvalidReceiptError("originalTransactionId is unknown to the App Store")
        for group in parse_response(response, _StatusResponse).data:
            for item in group.last_transactions:
                if item.original_transaction_id == subscription_id:
                    return item
        raise InvalidReceiptError("originalTransactionId has no subscription in the App Store")

    def _create_api_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})
