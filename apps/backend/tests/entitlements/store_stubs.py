"""Loopback stand-ins for the two stores' APIs, built from their documented responses."""

from datetime import UTC, datetime, timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from evenstep.entitlements.app_store import AppStoreVerifier
from evenstep.entitlements.play_store import PlayStoreVerifier
from evenstep.entitlements.service_account import ServiceAccount
from tests.entitlements.certificate_chain import CertificateChain, convert_to_milliseconds

APP_ID = "com.example.evenstep"
PRODUCT_ID = "evenstep.premium.monthly"
TRANSACTION_ID = "2000000123456789"
PURCHASE_TOKEN = "opaque-token.AO-J1Oz_1"
EXPIRES_AT = datetime.now(UTC).replace(microsecond=0) + timedelta(days=30)
APP_STORE_API_KEY = ec.generate_private_key(ec.SECP256R1())
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PURCHASES_PATH = f"/androidpublisher/v3/applications/{APP_ID}/purchases"


class AppStoreStub:
    def __init__(self, server):
        self.server = server
        self.chain = CertificateChain()
        self.verifier = AppStoreVerifier(
            bundle_id=APP_ID,
            product_ids=frozenset({PRODUCT_ID}),
            root_certificate=self.chain.root.certificate,
            issuer_id="issuer-id",
            key_id="key-id",
            private_key=jwt.Key.load(APP_STORE_API_KEY, "ES256"),
            production_url=server.url_for("/production"),
            sandbox_url=server.url_for("/sandbox"),
        )

    def sign_transaction(self, **overrides):
        transaction = {
            "bundleId": APP_ID,
            "environment": "Production",
            "originalTransactionId": TRANSACTION_ID,
            "productId": PRODUCT_ID,
            "expiresDate": convert_to_milliseconds(EXPIRES_AT),
        }
        return self.chain.sign_payload(transaction | overrides)

    def expect_status_request(self, environment="production"):
        self.server.clear_all_handlers()
        path = f"/{environment}/inApps/v1/subscriptions/{TRANSACTION_ID}"
        return self.server.expect_request(path, method="GET")

    def set_subscription(self, *, status=1, renewal=None, environment="production", **transaction):
        item = {
            "originalTransactionId": TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": self.sign_transaction(**transaction),
            "signedRenewalInfo": self.chain.sign_payload({"autoRenewStatus": 1, **(renewal or {})}),
        }
        body = {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}]}
        self.expect_status_request(environment).respond_with_json(body)


class PlayStoreStub:
    def __init__(self, server):
        self.server = server
        self.verifier = PlayStoreVerifier(
            package_name=APP_ID,
            product_ids=frozenset({PRODUCT_ID}),
            service_account=ServiceAccount(
                email="billing@example.com",
                private_key=jwt.Key.load(SERVICE_ACCOUNT_KEY, "RS256"),
                token_url=server.url_for("/token"),
            ),
            api_url=server.url_for("/play"),
        )
        self.purchase_handlers = {}
        token = {"access_token": "access-token", "expires_in": 3599, "token_type": "Bearer"}
        self.server.expect_request("/token", method="POST").respond_with_json(token)

    def expect_purchase_request(self, token=PURCHASE_TOKEN):
        if token not in self.purchase_handlers:
            self.purchase_handlers[token] = self.server.expect_request(
                f"/play{PURCHASES_PATH}/subscriptionsv2/tokens/{token}",
                method="GET",
                headers={"Authorization": "Bearer access-token"},
            )
        return self.purchase_handlers[token]

    def set_error_status(self, status):
        self.expect_purchase_request().respond_with_data(status=status)

    def expect_acknowledgement(self):
        path = f"/play{PURCHASES_PATH}/subscriptions/{PRODUCT_ID}/tokens/{PURCHASE_TOKEN}"
        return self.server.expect_oneshot_request(f"{path}:acknowledge", method="POST")

    def set_purchase(self, *, token=PURCHASE_TOKEN, state="ACTIVE", line_item=None, **overrides):
        default_line_item = {
            "productId": PRODUCT_ID,
            "expiryTime": EXPIRES_AT.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
            "autoRenewingPlan": {"autoRenewEnabled": True},
            "offerPhase": {"basePrice": {}},
        }
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [default_line_item | (line_item or {})],
        }
        self.expect_purchase_request(token).respond_with_json(purchase | overrides)

    def get_requests(self, path_suffix):
        return [request for request, _ in self.server.log if request.path.endswith(path_suffix)]
