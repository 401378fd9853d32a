"""Stores a user's questions and counts the free ones."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from evenstep.account.errors import AccountDeletedError
from evenstep.account.models import User
from evenstep.coach.models import CoachExchange
from evenstep.coach.schemas import (
    CoachExchangeResponse,
    CoachHistoryResponse,
    CoachLimitResponse,
    CoachReply,
    CoachRequest,
    CoachResponse,
)
from evenstep.database import db
from evenstep.entitlements.access import has_premium_access
from evenstep.errors import ApiError

FREE_QUESTION_COUNT = 3
MAX_HISTORY_LENGTH = 1000

ADD_TO_USED_COUNT = (
    update(User)
    .where(User.id == bindparam("user_id"), User.coach_questions_used < FREE_QUESTION_COUNT)
    .values(coach_questions_used=User.coach_questions_used + bindparam("increment"))
    .returning(User.coach_questions_used)
)
INSERT_EXCHANGE = insert(CoachExchange).on_conflict_do_nothing().returning(CoachExchange)


class QuestionLimitError(ApiError):
    def __init__(self, urgent_advice: str | None) -> None:
        code, message = "coach_limit_reached", f"All {FREE_QUESTION_COUNT} free questions are used."
        super().__init__(402, code, message)
        self.body = CoachLimitResponse(code=code, message=message, urgent_advice=urgent_advice)


def get_remaining(user_id: UUID) -> int | None:
    if has_premium_access(user_id):
        return None
    used_count = db.session.scalar(select(User.coach_questions_used).filter_by(id=user_id)) or 0
    return max(FREE_QUESTION_COUNT - used_count, 0)


def count_free_question(user_id: UUID, reply: CoachReply) -> int:
    """Check the limit and count `reply` in one atomic statement. Return the remaining count."""
    parameters = {"user_id": user_id, "increment": 1 if reply.entry_id else 0}
    used_count = db.session.connection().scalar(ADD_TO_USED_COUNT, parameters)
    if used_count is None:
        db.session.rollback()
        raise QuestionLimitError(reply.urgent_advice)
    return FREE_QUESTION_COUNT - used_count


def record_exchange(user_id: UUID, request: CoachRequest, reply: CoachReply) -> CoachResponse:
    """Store and count the exchange once, or raise 402 if no free question is left."""
    connection = db.session.connection()
    is_premium = has_premium_access(user_id)
    key = {"user_id": user_id, "request_id": request.request_id, "question": request.question}
    try:
        exchange = connection.execute(INSERT_EXCHANGE, key | dict(reply)).mappings().first()
    except IntegrityError:
        raise AccountDeletedError from None

    if exchange is None:
        # A retry: the first request has been stored and counted.
        exchange = connection.execute(select(CoachExchange).filter_by(**key)).mappings().one()
        remaining = get_remaining(user_id)
    else:
        remaining = None if is_premium else count_free_question(user_id, reply)
    db.session.commit()
    counted = exchange["entry_id"] is not None and not is_premium
    return CoachResponse(**exchange, counted=counted, remaining=remaining)


def load_history(user_id: UUID) -> CoachHistoryResponse:
    newest_exchanges = db.session.scalars(
        select(CoachExchange)
        .filter_by(user_id=user_id)
        .order_by(CoachExchange.asked_at.desc())
        .limit(MAX_HISTORY_LENGTH)
    ).all()
    return CoachHistoryResponse(
        exchanges=[
            CoachExchangeResponse.model_validate(exchange, from_attributes=True)
            for exchange in reversed(newest_exchanges)
        ],
        remaining=get_remaining(user_id),
    )
