from flask import Blueprint, Response

from evenstep.account.schemas import AccountResponse
from evenstep.account.service import delete_user, get_email
from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_user_id

blueprint = Blueprint("account", __name__)


@blueprint.get("/account")
@declare_operation({200: AccountResponse})
def get_account() -> AccountResponse:
    """Return the signed-in account."""
    user_id = get_current_user_id()
    return AccountResponse(user_id=user_id, email=get_email(user_id))


@blueprint.delete("/account")
@declare_operation({204: None})
def delete_account() -> Response:
    """Delete the account, its records and its sessions."""
    delete_user(get_current_user_id())
    return Response(status=204)
