from flask import Blueprint, Response

from evenstep.account.service import get_or_create_user_id
from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_session
from evenstep.auth.codes import consume_sign_in_code, issue_sign_in_code
from evenstep.auth.rate_limits import (
    get_email_and_ip_key,
    get_email_key,
    get_ip_key,
    is_unauthorized,
)
from evenstep.auth.schemas import CodeRequest, SessionRequest, SessionResponse
from evenstep.auth.sessions import create_session_token, list_session_ids, revoke_sessions
from evenstep.limiter import limiter
from evenstep.services import get_services
from evenstep.sync.events import notify_sessions

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/codes")
@declare_operation({204: None}, public=True)
@limiter.limit("20 per hour", key_func=get_email_key)
@limiter.limit("60 per hour", key_func=get_ip_key)
@limiter.limit("5 per hour", key_func=get_email_and_ip_key)
def request_sign_in_code(json: CodeRequest) -> Response:
    """Email a sign-in code, whether or not the account exists."""
    issue_sign_in_code(json.email, get_services().mailer)
    return Response(status=204)


@blueprint.post("/sessions")
@declare_operation({201: SessionResponse}, public=True)
@limiter.limit("50 per day", key_func=get_email_key, deduct_when=is_unauthorized)
@limiter.limit("15 per day", key_func=get_email_and_ip_key, deduct_when=is_unauthorized)
def create_session(json: SessionRequest) -> tuple[SessionResponse, int]:
    """Exchange a sign-in code for a session token, creating the account on first use."""
    consume_sign_in_code(json.email, json.code)
    user_id = get_or_create_user_id(json.email)
    return SessionResponse(token=create_session_token(user_id), user_id=user_id), 201


@blueprint.delete("/sessions/current")
@declare_operation({204: None})
def delete_current_session() -> Response:
    """Sign out this device."""
    revoke_sessions([get_current_session().id])
    return Response(status=204)


@blueprint.delete("/sessions/others")
@declare_operation({204: None})
def delete_other_sessions() -> Response:
    """Sign out every other device."""
    current = get_current_session()
    other_ids = [id_ for id_ in list_session_ids(current.user_id) if id_ != current.id]
    revoke_sessions(other_ids)
    notify_sessions(other_ids)
    return Response(status=204)
