from flask import Blueprint, Response

from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_user_id
from evenstep.content.commands import run_seed
from evenstep.content.schemas import ContentQuery, ContentResponse
from evenstep.content.service import get_content_version, load_content
from evenstep.entitlements.access import has_premium_access

blueprint = Blueprint("content", __name__)
blueprint.cli.add_command(run_seed)


@blueprint.get("/content")
@declare_operation({200: ContentResponse, 204: None})
def get_content(query: ContentQuery) -> ContentResponse | Response:
    """Return all content that the account may read, or 204 if `version` is current."""
    is_premium = has_premium_access(get_current_user_id())
    # Read before the rows, so that a concurrent edit leaves the client with an outdated version.
    version = get_content_version(is_premium=is_premium)
    if query.version == version:
        return Response(status=204)
    return load_content(version, is_premium=is_premium)
