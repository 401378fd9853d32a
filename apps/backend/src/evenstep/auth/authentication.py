"""Requires a session on every route that is not declared public."""

from uuid import UUID

import jwt
from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager

from evenstep.api import public_views
from evenstep.auth.sessions import ActiveSession, verify_session_token


def init_authentication(app: Flask) -> None:
    app.config["JWT_SECRET_KEY"] = jwt.Key.load(app.config["SECRET_KEY"], "HS256")
    app.config["JWT_COOKIE_CSRF_PROTECT"] = False
    # A token issued by one host must be valid at once on another whose clock is behind.
    app.config["JWT_DECODE_LEEWAY"] = 300
    JWTManager(app)
    app.before_request(authenticate_request)


def authenticate_request() -> None:
    # Flask answers unmatched URLs and OPTIONS itself, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if current_app.view_functions[request.endpoint] in public_views:
        return
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    g.session = verify_session_token(token if scheme.lower() == "bearer" else "")


def get_current_session() -> ActiveSession:
    session: ActiveSession = g.session
    return session


def get_current_user_id() -> UUID:
    return get_current_session().user_id
