from flask import Blueprint, Response

from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_session, get_current_user_id
from evenstep.errors import ErrorResponse
from evenstep.sync.commands import reset_epoch
from evenstep.sync.pull import build_pull_json
from evenstep.sync.push import process_push
from evenstep.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = Blueprint("sync", __name__)
blueprint.cli.add_command(reset_epoch)


@blueprint.post("/sync")
@declare_operation({200: PushResponse})
def push_changes(json: PushRequest) -> PushResponse:
    """Store a device's changes, and answer for each one."""
    return PushResponse(results=process_push(get_current_user_id(), json.changes))


@blueprint.get("/sync")
@declare_operation({200: PullResponse, 409: ErrorResponse})
def pull_changes(query: PullQuery) -> Response:
    """Return one page of the changes after a cursor."""
    body = build_pull_json(get_current_session(), query.since)
    return Response(body, mimetype="application/json")
