"""Test logins. Only the development entry point registers these routes."""

from typing import Literal, cast
from uuid import UUID, uuid4

from flask import Blueprint

from dev.console_mailer import ConsoleMailer
from dev.demo_history import build_history
from dev.demo_premium import add_premium_demo
from evenstep.account.service import get_or_create_user_id
from evenstep.api import declare_operation
from evenstep.auth.schemas import CodeRequest, Email, SessionResponse
from evenstep.auth.sessions import create_session_token
from evenstep.database import db
from evenstep.errors import ApiError
from evenstep.fields import ApiModel
from evenstep.services import get_services
from evenstep.sync.models import Profile
from evenstep.sync.push import apply_changes, parse_change

blueprint = Blueprint("dev", __name__, url_prefix="/dev")

DemoAccount = Literal["new", "history", "premium", "expired"]


class DemoSessionRequest(ApiModel):
    account: DemoAccount
    email: Email | None = None


class DemoSessionResponse(SessionResponse):
    email: str


class SignInCodeResponse(ApiModel):
    code: str


def fill_demo_account(user_id: UUID, account: DemoAccount) -> None:
    apply_changes(user_id, [parse_change(user_id, change) for change in build_history(user_id)])
    if account != "history":
        add_premium_demo(user_id, is_expired=account == "expired")


@blueprint.post("/demo-sessions")
@declare_operation({201: DemoSessionResponse}, public=True)
def create_demo_session(json: DemoSessionRequest) -> tuple[DemoSessionResponse, int]:
    local_part = f"new-{uuid4().hex[:8]}" if json.account == "new" else json.account
    email = json.email or f"{local_part}@example.com"
    user_id = get_or_create_user_id(email)
    if json.account != "new" and db.session.get(Profile, (user_id, user_id)) is None:
        fill_demo_account(user_id, json.account)
    token = create_session_token(user_id)
    return DemoSessionResponse(token=token, user_id=user_id, email=email), 201


@blueprint.get("/sign-in-codes")
@declare_operation({200: SignInCodeResponse}, public=True)
def get_sign_in_code(query: CodeRequest) -> SignInCodeResponse:
    code = cast(ConsoleMailer, get_services().mailer).last_codes.get(query.email)
    if code is None:
        raise ApiError(404, "not_found", "No code has been sent to this address.")
    return SignInCodeResponse(code=code)
