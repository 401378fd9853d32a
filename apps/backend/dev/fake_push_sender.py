"""A PushSender that records and logs notifications instead of sending them."""

import logging
from collections.abc import Sequence

from evenstep.push.sender import PushNotification, PushOutcome

logger = logging.getLogger(__name__)


class FakePushSender:
    def __init__(self) -> None:
        self.notifications: list[PushNotification] = []
        self.outcome = PushOutcome.SENT

    def send_notifications(self, notifications: Sequence[PushNotification]) -> list[PushOutcome]:
        self.notifications.extend(notifications)
        for notification in notifications:
            logger.info("Push to %s: %s", notification.platform, notification.body)
        return [self.outcome] * len(notifications)
