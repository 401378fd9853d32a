"""Sends the daily notification to devices whose local schedule has run out."""

import logging
from collections import Counter
from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from celery import shared_task
from sqlalchemy import func, or_, select

from evenstep.auth.models import SESSION_IDLE_LIFETIME, UserSession
from evenstep.database import db
from evenstep.push.models import PushToken
from evenstep.push.sender import (
    MAX_BATCH_SIZE,
    PushNotification,
    PushOutcome,
    PushPlatform,
    PushSender,
)
from evenstep.services import get_services
from evenstep.sync.models import Profile

logger = logging.getLogger(__name__)

# The text passes through Apple or Google to a lock screen, so it is the same for everyone.
NOTIFICATION_TITLE = "Evenstep"
NOTIFICATION_BODY = "Your message for today is ready."
RETRY_DELAY = timedelta(minutes=15)


class DueRange(NamedTuple):
    """The message times (HH:MM, inclusive) that are due for a local date."""

    local_date: date
    first_time: str
    last_time: str


@shared_task
def send_daily_notifications() -> None:
    sender = get_services().push_sender
    if sender is None:
        return
    now = datetime.now(UTC)
    for time_zone in db.session.scalars(select(PushToken.time_zone).distinct()).all():
        for due_range in _list_due_ranges(now.astimezone(ZoneInfo(time_zone))):
            while tokens := _lock_due_tokens(time_zone, due_range, now):
                _send_batch(sender, tokens, due_range.local_date, now)


def _list_due_ranges(local_now: datetime) -> list[DueRange]:
    """Include every elapsed time of the day, so that a clock change or late run skips none."""
    today = DueRange(local_now.date(), "00:00", f"{local_now:%H:%M}")
    # A message time just before midnight has no later run on its own date.
    previous_hour = DueRange(local_now.date() - timedelta(days=1), "23:00", "23:59")
    return [previous_hour, today] if local_now.hour == 0 else [today]


def _lock_due_tokens(time_zone: str, due_range: DueRange, now: datetime) -> Sequence[PushToken]:
    last_covered_date = func.greatest(PushToken.last_scheduled_date, PushToken.last_sent_date)
    query = (
        select(PushToken)
        .join(UserSession)
        .join(Profile, Profile.user_id == UserSession.user_id)
        .where(
            PushToken.time_zone == time_zone,
            last_covered_date < due_range.local_date,
            or_(PushToken.retry_at.is_(None), PushToken.retry_at <= now),
            UserSession.last_used_at > now - SESSION_IDLE_LIFETIME,
            Profile.message_enabled,
            Profile.message_time.between(due_range.first_time, due_range.last_time),
        )
        .limit(MAX_BATCH_SIZE)
        # Overlapping runs divide the tokens instead of sending to them twice.
        .with_for_update(of=PushToken, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(query).all()


def _send_batch(
    sender: PushSender, tokens: Sequence[PushToken], local_date: date, now: datetime
) -> None:
    outcomes = sender.send_notifications([_build_notification(token) for token in tokens])
    for token, outcome in zip(tokens, outcomes, strict=True):
        if outcome is PushOutcome.UNREGISTERED:
            db.session.delete(token)
        elif outcome is PushOutcome.FAILED:
            token.retry_at = now + RETRY_DELAY
        else:
            token.last_sent_date = local_date
    db.session.commit()
    logger.info("Daily notifications: %s", dict(Counter(outcome.name for outcome in outcomes)))


def _build_notification(token: PushToken) -> PushNotification:
    return PushNotification(
        token=token.token,
        platform=PushPlatform(token.platform),
        title=NOTIFICATION_TITLE,
        body=NOTIFICATION_BODY,
    )
