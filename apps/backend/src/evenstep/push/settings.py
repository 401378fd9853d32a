"""Builds the production push sender from environment variables."""

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings

from evenstep.push.gorush import GorushSender
from evenstep.push.sender import PushSender
from evenstep.settings import load_settings

REQUEST_TIMEOUT_SECONDS = 10


class PushSettings(BaseSettings):
    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_topic: str = "app.evenstep.mobile"


def create_push_sender() -> PushSender | None:
    """Return a sender for PUSH_GATEWAY_URL, or None if that variable is not set."""
    settings = load_settings(PushSettings)
    if settings.push_gateway_url is None:
        return None
    client = httpx.Client(base_url=str(settings.push_gateway_url), timeout=REQUEST_TIMEOUT_SECONDS)
    if settings.push_gateway_token:
        client.headers["Authorization"] = f"Bearer {settings.push_gateway_token.get_secret_value()}"
    return GorushSender(client, settings.push_ios_topic)
