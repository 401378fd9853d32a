"""The API's one error shape, and the handlers that convert every exception to it."""

import logging
import traceback

from flask import Flask, Response, request
from pydantic import ValidationError
from pydantic.json_schema import SkipJsonSchema
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, TooManyRequests

from evenstep.fields import ApiModel, omit_when_none

DATABASE_OUTAGE_ERRORS = (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError)

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = omit_when_none()


class ApiError(Exception):
    """Ends the request with `status` and an `ErrorResponse`."""

    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors)


class InvalidInputError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(422, "validation_failed", format_field_errors(field_errors), field_errors)


def format_field_errors(field_errors: dict[str, str]) -> str:
    return "; ".join(f"{field}: {reason}" for field, reason in field_errors.items())


def collect_field_errors(error: ValidationError) -> dict[str, str]:
    """Map each invalid field's dotted path to the rule that it breaks."""
    return {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"].removeprefix("Value error, ")
        for detail in error.errors(include_input=False)
    }


def describe_exception(error: BaseException) -> str:
    """Return the type and stack of `error`. Its message is omitted: it can quote user data."""
    cause = error.orig if isinstance(error, sqlalchemy_errors.DBAPIError) else error
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(cause).__module__}.{type(cause).__name__}\n{stack}"


def handle_api_error(error: ApiError) -> Response:
    response = Response(error.body.model_dump_json(), error.status, mimetype="application/json")
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = handle_api_error(ApiError(error.code or 500, code, error.description or error.name))
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds the limit of {request.max_content_length} bytes."
    return handle_api_error(ApiError(413, "payload_too_large", message))


def handle_rate_limit(error: TooManyRequests) -> Response:
    message = f"Rate limit exceeded: {error.description}."
    return handle_api_error(ApiError(429, "rate_limited", message))


def handle_database_outage(error: Exception) -> Response:
    logger.error("Database unavailable in %s: %s", request.endpoint, describe_exception(error))
    return handle_api_error(ApiError(503, "database_unavailable", "The database is unavailable."))


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("Unhandled exception in %s: %s", request.endpoint, describe_exception(error))
    return handle_api_error(ApiError(500, "internal_error", "The request failed unexpectedly."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(TooManyRequests, handle_rate_limit)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
