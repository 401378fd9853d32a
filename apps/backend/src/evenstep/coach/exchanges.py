"""Stores a user's questions and counts the free ones."""

from uuid import UUID

from sqlalchemy import bindparam, insert, select, update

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

SELECT_USED_COUNT = select(User.coach_questions_used).where(User.id == bindparam("user_id"))
LOCK_USED_COUNT = SELECT_USED_COUNT.with_for_update(key_share=True)
INCREMENT_USED_COUNT = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(coach_questions_used=User.coach_questions_used + 1)
)
SELECT_EXCHANGE = select(CoachExchange).filter_by(
    user_id=bindparam("user_id"), request_id=bindparam("request_id"), question=bindparam("question")
)
INSERT_EXCHANGE = insert(CoachExchange).returning(CoachExchange)


class QuestionLimitError(ApiError):
    def __init__(self, urgent_advice: str | None) -> None:
        code, message = "coach_limit_reached", f"All {FREE_QUESTION_COUNT} free questions are used."
        super().__init__(402, code, message)
        self.body = CoachLimitResponse(code=code, message=message, urgent_advice=urgent_advice)


def calculate_remaining(used_count: int, *, is_premium: bool) -> int | None:
    return None if is_premium else max(FREE_QUESTION_COUNT - used_count, 0)


def record_exchange(user_id: UUID, request: CoachRequest, reply: CoachReply) -> CoachResponse:
    """Store and count the exchange once, or raise 402 if no free question is left."""
    connection = db.session.connection()
    is_premium = has_premium_access(user_id)
    # The row lock serializes one user's questions, so neither a race nor a retry counts twice.
    used_count = connection.scalar(LOCK_USED_COUNT, {"user_id": user_id})
    if used_count is None:
        raise AccountDeletedError

    key = {"user_id": user_id, "request_id": request.request_id, "question": request.question}
    exchange = connection.execute(SELECT_EXCHANGE, key).mappings().first()
    if exchange is None:
        if calculate_remaining(used_count, is_premium=is_premium) == 0:
            raise QuestionLimitError(reply.urgent_advice)
        exchange = connection.execute(INSERT_EXCHANGE, key | dict(reply)).mappings().one()
        if reply.entry_id and not is_premium:
            connection.execute(INCREMENT_USED_COUNT, {"user_id": user_id})
            used_count += 1
    db.session.commit()
    return CoachResponse(
        **exchange,
        counted=exchange["entry_id"] is not None and not is_premium,
        remaining=calculate_remaining(used_count, is_premium=is_premium),
    )


def load_history(user_id: UUID) -> CoachHistoryResponse:
    newest_exchanges = db.session.scalars(
        select(CoachExchange)
        .filter_by(user_id=user_id)
        .order_by(CoachExchange.asked_at.desc())
        .limit(MAX_HISTORY_LENGTH)
    ).all()
    used_count = db.session.scalar(SELECT_USED_COUNT, {"user_id": user_id}) or 0
    return CoachHistoryResponse(
        exchanges=[
            CoachExchangeResponse.model_validate(exchange, from_attributes=True)
            for exchange in reversed(newest_exchanges)
        ],
        remaining=calculate_remaining(used_count, is_premium=has_premium_access(user_id)),
    )
