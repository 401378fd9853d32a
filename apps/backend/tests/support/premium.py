"""Builders of the receipts that the fake verifier accepts."""

import json
from datetime import UTC, datetime, timedelta


def build_fake_receipt(status="active", *, subscription_id="subscription-1", expires_at=None):
    default_expiry = datetime.now(UTC) + timedelta(days=-7 if status == "expired" else 7)
    receipt = {
        "subscriptionId": subscription_id,
        "productId": "evenstep.premium.monthly",
        "status": status,
        "expiresAt": (expires_at or default_expiry).isoformat(),
    }
    return json.dumps(receipt)


def post_receipt(device, receipt, source="appstore"):
    return device.post("/entitlements/verify", json={"source": source, "receipt": receipt})


def grant_premium(device, status="active", expires_at=None):
    receipt = build_fake_receipt(status, subscription_id=str(device.user_id), expires_at=expires_at)
    response = post_receipt(device, receipt)
    assert response.status_code == 200, response.text


def get_premium_status(device):
    return device.get("/entitlements").json["status"]
