"""Receipt verification through the Google Play Developer API. A receipt is a purchase token."""

import re
from dataclasses import dataclass, field
from http import HTTPStatus

import httpx
from pydantic import AwareDatetime, Field

from evenstep.entitlements.service_account import ServiceAccount
from evenstep.entitlements.store_api import (
    StorePayload,
    parse_response,
    require_success,
    send_request,
)
from evenstep.entitlements.verifier import (
    InvalidReceiptError,
    PurchasePendingError,
    SubscriptionState,
)

# CANCELED only means that renewal is off: the paid period continues until expiryTime.
ACTIVE_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# The token becomes a URL path segment and an index key, which restricts its alphabet and length.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)


class _AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class _LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)
    auto_renewing_plan: _AutoRenewingPlan = Field(default_factory=_AutoRenewingPlan)


class _Purchase(StorePayload):
    subscription_state: str
    line_items: list[_LineItem] = Field(default_factory=list)
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


@dataclass(frozen=True, kw_only=True)
class PlayStoreVerifier:
    package_name: str
    product_ids: frozenset[str]
    service_account: ServiceAccount
    api_url: str
    client: httpx.Client = field(default_factory=httpx.Client)

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        purchase = self._fetch_purchase(receipt)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise PurchasePendingError("subscriptionState is PENDING")
        if purchase.subscription_state != "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
            return self._build_state(receipt, purchase)

        # An unpaid plan change leaves the previous purchase in effect.
        linked_token = purchase.linked_purchase_token
        if linked_token is None:
            raise InvalidReceiptError("purchase was canceled before its first payment")
        return self._build_state(linked_token, self._fetch_purchase(linked_token))

    def fetch_state(self, known_state: SubscriptionState) -> SubscriptionState:
        purchase_token = known_state.subscription_id
        return self._build_state(purchase_token, self._fetch_purchase(purchase_token))

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        path = f"subscriptions/{state.product_id}/tokens/{state.subscription_id}:acknowledge"
        require_success(self._call_api("POST", path))

    def _fetch_purchase(self, purchase_token: str) -> _Purchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("value is not a Google Play purchase token")
        response = self._call_api("GET", f"subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError("purchase token is unknown to Google Play")
        return parse_response(response, _Purchase)

    def _build_state(self, purchase_token: str, purchase: _Purchase) -> SubscriptionState:
        # A deferred plan change has two line items; the one that has not begun has no expiry.
        items_by_expiry = {
            item.expiry_time: item
            for item in purchase.line_items
            if item.product_id in self.product_ids and item.expiry_time
        }
        if not items_by_expiry:
            raise InvalidReceiptError("lineItems has no premium productId")
        expires_at = max(items_by_expiry)
        item = items_by_expiry[expires_at]
        return SubscriptionState(
            subscription_id=purchase_token,
            product_id=item.product_id,
            expires_at=expires_at,
            is_active=purchase.subscription_state in ACTIVE_STATES,
            # Both markers are empty objects, so only their presence is significant.
            is_trial="freeTrial" in item.offer_phase,
            is_sandbox=purchase.test_purchase is not None,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
            replaced_subscription_id=purchase.linked_purchase_token,
        )

    def _call_api(self, method: str, path: str) -> httpx.Response:
        access_token = self.service_account.get_access_token(self.client)
        request = self.client.build_request(
            method,
            f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {access_token}"},
        )
        return send_request(self.client, request)
