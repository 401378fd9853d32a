"""Gives a demo account a subscription, and photos on a recent flare."""

from datetime import UTC, datetime, time, timedelta
from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo_photos import draw_foot_photo
from dev.fake_receipt_verifier import FakeReceipt
from evenstep.database import db
from evenstep.entitlements.receipts import redeem_receipt
from evenstep.entitlements.verifier import Store
from evenstep.media.service import store_media
from evenstep.sync.models import Attachment, Flare
from evenstep.sync.versions import reserve_versions

SWELLING_BY_DAY = [1.0, 0.65, 0.25]


def add_premium_demo(user_id: UUID, *, is_expired: bool) -> None:
    """Add a paid subscription, or an ended trial if `is_expired`. The user must have a flare."""
    now = datetime.now(UTC)
    receipt = FakeReceipt(
        subscription_id=f"demo-{user_id}",
        product_id="evenstep.premium.yearly",
        status="expired" if is_expired else "active",
        expires_at=now - timedelta(days=1) if is_expired else now + timedelta(days=300),
    )
    redeem_receipt(user_id, Store.APP_STORE, receipt.model_dump_json())

    newest_first = select(Flare).filter_by(user_id=user_id).order_by(Flare.start_date.desc())
    flare = db.session.scalars(newest_first.limit(1)).one()
    for day_index, swelling in enumerate(SWELLING_BY_DAY):
        taken_at = datetime.combine(flare.start_date + timedelta(days=day_index), time(14), UTC)
        _add_photo(flare, taken_at, swelling)


def _add_photo(flare: Flare, taken_at: datetime, swelling: float) -> None:
    attachment = Attachment(
        user_id=flare.user_id,
        id=uuid4(),
        version=reserve_versions(flare.user_id, 1)[0],
        updated_at=taken_at,
        flare_id=flare.id,
        kind="photo",
        taken_at=taken_at,
    )
    db.session.add(attachment)
    photo = draw_foot_photo(swelling, is_left=flare.joints[0].startswith("left_"))
    store_media(flare.user_id, attachment.id, BytesIO(photo))
