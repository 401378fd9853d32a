"""A PushSender for gorush (https://github.com/appleboy/gorush), which relays to APNs and FCM."""

import logging
from collections.abc import Sequence

import httpx
from pydantic import BaseModel, ValidationError

from evenstep.push.sender import PushNotification, PushOutcome, PushPlatform

logger = logging.getLogger(__name__)

PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# The app's Android notification channel. As the collapse key, it also makes a phone that was
# offline for several days receive only the latest notification.
CHANNEL_ID = "daily-message"

# gorush relays only the text of an error: the `reason` from APNs or the `message` from FCM.
OUTCOMES_BY_ERROR_TEXT = {
    "unregistered": PushOutcome.UNREGISTERED,
    "notregistered": PushOutcome.UNREGISTERED,
    "expiredtoken": PushOutcome.UNREGISTERED,
    "requested entity was not found": PushOutcome.UNREGISTERED,
    "baddevicetoken": PushOutcome.REJECTED,
    "devicetokennotfortopic": PushOutcome.REJECTED,
    "not a valid fcm registration token": PushOutcome.REJECTED,
}


class _Failure(BaseModel):
    notif_id: int
    error: str


class _PushResponse(BaseModel):
    logs: list[_Failure]


class GorushSender:
    def __init__(self, client: httpx.Client, ios_topic: str) -> None:
        """`client` holds the gateway's base URL and credentials; `ios_topic` is the bundle id."""
        self._client = client
        self._ios_topic = ios_topic

    def send_notifications(self, notifications: Sequence[PushNotification]) -> list[PushOutcome]:
        payloads = [self._build_payload(index, item) for index, item in enumerate(notifications)]
        try:
            response = self._client.post("/api/push", json={"notifications": payloads})
            failures = _PushResponse.model_validate_json(response.raise_for_status().content).logs
        except httpx.ReadTimeout:
            # gorush keeps sending a batch that it has received, so a retry would duplicate it.
            logger.warning("Push gateway did not confirm %d notifications", len(notifications))
            return [PushOutcome.SENT] * len(notifications)
        except httpx.HTTPStatusError as error:
            logger.warning("Push gateway returned status %d", error.response.status_code)
            return [PushOutcome.FAILED] * len(notifications)
        except (httpx.RequestError, ValidationError) as error:
            logger.warning("Push gateway request failed: %s", type(error).__name__)
            return [PushOutcome.FAILED] * len(notifications)

        outcomes = {failure.notif_id: _classify_error(failure.error) for failure in failures}
        return [outcomes.get(index, PushOutcome.SENT) for index in range(len(notifications))]

    def _build_payload(self, index: int, notification: PushNotification) -> dict[str, object]:
        payload: dict[str, object] = {
            # gorush masks tokens in its response, so failures are matched by this id.
            "notif_id": str(index),
            "tokens": [notification.token],
            "platform": PLATFORM_CODES[notification.platform],
            "title": notification.title,
            "message": notification.body,
            # Android defers normal-priority messages while the phone is idle.
            "priority": "high",
        }
        if notification.platform is PushPlatform.IOS:
            # For Android, `topic` would broadcast to the FCM topic of that name.
            ios = {"topic": self._ios_topic, "push_type": "alert", "collapse_id": CHANNEL_ID}
            return payload | ios
        android = {"collapse_key": CHANNEL_ID, "notification": {"channel_id": CHANNEL_ID}}
        return payload | {"android": android}


def _classify_error(error_text: str) -> PushOutcome:
    for fragment, outcome in OUTCOMES_BY_ERROR_TEXT.items():
        if fragment in error_text.lower():
            return outcome
    return PushOutcome.FAILED
