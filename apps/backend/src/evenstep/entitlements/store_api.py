"""Request and response handling that both stores' APIs share.

Error messages omit URLs and bodies, because those contain purchase tokens and reach the log.
"""

import logging
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from evenstep.entitlements.verifier import StoreUnavailableError

# httpx logs each request's URL at level INFO.
logging.getLogger("httpx").setLevel(logging.WARNING)


class StorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


PayloadT = TypeVar("PayloadT", bound=StorePayload)


def send_request(client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return client.send(request)
    except httpx.RequestError as error:
        raise StoreUnavailableError(f"{request.url.host}: {type(error).__name__}") from error


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"{response.url.host}: status {response.status_code}")


def parse_response(response: httpx.Response, payload_type: type[PayloadT]) -> PayloadT:
    require_success(response)
    return parse_body(response, payload_type)


def parse_body(response: httpx.Response, payload_type: type[PayloadT]) -> PayloadT:
    try:
        return payload_type.model_validate_json(response.content)
    except ValidationError as error:
        message = f"{response.url.host}: body is not a valid {payload_type.__name__}"
        raise StoreUnavailableError(message) from error
