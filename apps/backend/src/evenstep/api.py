"""Declares a route's input, output and access, for both validation and the OpenAPI document."""

from collections.abc import Callable, Mapping
from typing import Any

import spectree
from flask import Request, Response
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from spectree.plugins.flask_plugin import FlaskPlugin
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from evenstep.errors import ApiError, ErrorResponse, InvalidInputError, collect_field_errors

View = Callable[..., Any]

COMMON_ERROR_STATUSES = (400, 401, 413, 415, 422, 429, 503)

public_views: set[View] = set()


def require_json_body(request: Request) -> None:
    if request.content_length is None:
        # Werkzeug truncates a chunked body at the limit, and raises 413 only on the next read.
        request.get_data()
        request.stream.read(1)
    try:
        request.get_json()
    except (BadRequest, RecursionError):
        raise ApiError(400, "invalid_json", "The request body is not valid JSON.") from None


class StrictFlaskPlugin(FlaskPlugin):
    """Replaces SpecTree defaults that accept malformed bodies, log input and buffer streams."""

    def request_validation(
        self, request: Request, query: Any, json: Any, form: Any, headers: Any, cookies: Any
    ) -> None:
        if json:
            require_json_body(request)
        if form and request.mimetype != "multipart/form-data":
            raise UnsupportedMediaType("Content-Type must be multipart/form-data.")
        try:
            super().request_validation(request, query, json, form, headers, cookies)  # type: ignore[no-untyped-call]
        except ValidationError as error:
            raise InvalidInputError(collect_field_errors(error)) from None

    def validate_response(self, resp: Any, *args: Any, **kwargs: Any) -> tuple[Response, None]:
        if isinstance(resp, Response):
            return resp, None
        response, error = super().validate_response(resp, *args, **kwargs)
        if error:
            raise error
        return response, None


api = spectree.SpecTree(
    backend=StrictFlaskPlugin,
    title="Evenstep API",
    version="1.0.0",
    mode="strict",
    annotations=True,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[{"name": "sessionToken", "data": {"type": "http", "scheme": "bearer"}}],
    security={"sessionToken": []},
)


def declare_operation(
    responses: Mapping[int, object], *, public: bool = False
) -> Callable[[View], View]:
    """Validate the view's `json`, `query` and `form` parameters against their annotations.

    `responses` maps a status to its schema, or to None when the body is not JSON. A view requires
    a session unless `public` is true. A returned `flask.Response` is sent as it is.
    """
    schemas = {**dict.fromkeys(COMMON_ERROR_STATUSES, ErrorResponse), **responses}

    def decorate_view(view: View) -> View:
        validated_view: View = api.validate(
            resp=spectree.Response(**{f"HTTP_{code}": schemas[code] for code in sorted(schemas)}),
            operation_id=to_camel(view.__name__),
            security=[] if public else None,
        )(view)
        if public:
            public_views.add(validated_view)
        return validated_view

    return decorate_view
