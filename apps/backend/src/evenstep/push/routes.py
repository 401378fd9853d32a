from flask import Blueprint, Response

from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_session
from evenstep.push.registration import delete_registration, save_registration
from evenstep.push.schemas import PushTokenRequest

blueprint = Blueprint("push", __name__)


@blueprint.post("/push-token")
@declare_operation({204: None})
def register_push_token(json: PushTokenRequest) -> Response:
    """Register this device for the daily notification on the dates after `lastScheduledDate`."""
    save_registration(get_current_session().id, json)
    return Response(status=204)


@blueprint.delete("/push-token")
@declare_operation({204: None})
def delete_push_token() -> Response:
    """Stop the daily notification on this device."""
    delete_registration(get_current_session().id)
    return Response(status=204)
