from flask import Blueprint

from evenstep.api import declare_operation
from evenstep.auth.authentication import get_current_user_id
from evenstep.coach.commands import match_questions
from evenstep.coach.exchanges import load_history, record_exchange
from evenstep.coach.library import library_cache
from evenstep.coach.schemas import (
    CoachHistoryResponse,
    CoachLimitResponse,
    CoachRequest,
    CoachResponse,
)
from evenstep.limiter import limiter

blueprint = Blueprint("coach", __name__)
blueprint.cli.add_command(match_questions)


@blueprint.post("/coach")
@declare_operation({200: CoachResponse, 402: CoachLimitResponse})
@limiter.limit("30 per minute", key_func=lambda: str(get_current_user_id()))
def ask_coach(json: CoachRequest) -> CoachResponse:
    """Answer a question from the library. Urgent advice also comes with a 402."""
    reply = library_cache.get_value().answer_question(json.question)
    return record_exchange(get_current_user_id(), json, reply)


@blueprint.get("/coach/exchanges")
@declare_operation({200: CoachHistoryResponse})
def list_coach_exchanges() -> CoachHistoryResponse:
    """Return the account's latest 1,000 exchanges and its remaining free questions."""
    return load_history(get_current_user_id())
