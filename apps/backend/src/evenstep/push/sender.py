"""The gateway-independent interface to remote notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Protocol

MAX_BATCH_SIZE = 100


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushOutcome(Enum):
    SENT = auto()
    FAILED = auto()
    """A transient failure: a retry may succeed."""
    REJECTED = auto()
    """A retry would fail too. The cause may be our configuration, so the token is kept."""
    UNREGISTERED = auto()
    """The token is permanently invalid, typically because the app was uninstalled."""


@dataclass(frozen=True, kw_only=True)
class PushNotification:
    token: str
    platform: PushPlatform
    title: str
    body: str


class PushSender(Protocol):
    def send_notifications(self, notifications: Sequence[PushNotification]) -> list[PushOutcome]:
        """Send up to MAX_BATCH_SIZE `notifications`, and return their outcomes in order."""
