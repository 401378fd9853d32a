from typing import Annotated, Literal

from pydantic import StringConstraints

from evenstep.entitlements.verifier import Store
from evenstep.fields import ApiModel, Sanitized, Timestamp

MAX_RECEIPT_LENGTH = 20_000


class VerifyReceiptRequest(ApiModel):
    source: Store
    receipt: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_RECEIPT_LENGTH),
        Sanitized,
    ]


class Entitlement(ApiModel):
    """An account's premium status. The other fields are null only when `status` is `none`."""

    status: Literal["none", "trial", "active", "expired"]
    product_id: str | None
    expires_at: Timestamp | None
    source: Store | None
