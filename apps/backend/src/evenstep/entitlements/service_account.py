"""OAuth access tokens for the Google service account that reads Play purchases."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import Field

from evenstep.entitlements.store_api import StorePayload, parse_response, send_request

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
EXPIRY_MARGIN = timedelta(minutes=1)


class _TokenResponse(StorePayload):
    access_token: str = Field(alias="access_token")
    lifetime: timedelta = Field(alias="expires_in")


@dataclass(kw_only=True)
class ServiceAccount:
    email: str
    private_key: jwt.Key
    token_url: str
    _access_token: str = field(default="", init=False, repr=False)
    _refresh_at: datetime | None = field(default=None, init=False)

    def get_access_token(self, client: httpx.Client) -> str:
        """Return the cached access token, or request one through `client` near its expiry."""
        now = datetime.now(UTC)
        if self._refresh_at is None or now >= self._refresh_at:
            form = {"grant_type": GRANT_TYPE, "assertion": self._create_assertion(now)}
            response = send_request(client, client.build_request("POST", self.token_url, data=form))
            token = parse_response(response, _TokenResponse)
            self._access_token = token.access_token
            self._refresh_at = now + token.lifetime - EXPIRY_MARGIN
        return self._access_token

    def _create_assertion(self, now: datetime) -> str:
        claims = {
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        return jwt.encode(claims, self.private_key)
