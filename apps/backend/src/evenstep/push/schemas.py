from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from evenstep.fields import ApiModel, CalendarDate, Text
from evenstep.push.sender import PushPlatform

MAX_TOKEN_LENGTH = 1024
# "localtime" is a file on some hosts only, so the worker that sends the push may not have it.
TIME_ZONE_NAMES = available_timezones() - {"localtime"}


def require_known_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as America/Chicago")
    return name


class PushTokenRequest(ApiModel):
    token: str = Field(
        max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$", description="An APNs or FCM token."
    )
    platform: PushPlatform
    time_zone: Annotated[Text, AfterValidator(require_known_time_zone)]
    last_scheduled_date: CalendarDate = Field(
        description="The last local date for which the device has scheduled its own notification."
    )
