import pytest
from sqlalchemy import select

from evenstep.account.errors import AccountDeletedError
from evenstep.coach.exchanges import record_exchange
from evenstep.coach.models import CoachExchange
from evenstep.coach.schemas import CoachRequest
from evenstep.database import db
from tests.support.coach import (
    UNMATCHED_QUESTION,
    answer_question,
    ask_coach,
    get_history,
    use_free_questions,
)
from tests.support.content import execute_sql
from tests.support.premium import grant_premium


def test_history_repeats_the_replies_oldest_first(device):
    questions = ["gout flare with a fever", UNMATCHED_QUESTION]
    replies = [ask_coach(device, question).json for question in questions]

    assert get_history(device)["exchanges"] == [
        {field: value for field, value in reply.items() if field not in ("counted", "remaining")}
        for reply in replies
    ]


def test_history_is_private_to_its_account(device, create_device):
    ask_coach(device)

    assert get_history(create_device()) == {"exchanges": [], "remaining": 3}


def test_history_has_no_remaining_count_with_premium(device):
    grant_premium(device)

    assert get_history(device)["remaining"] is None


def test_refused_question_is_not_stored(device):
    use_free_questions(device)

    ask_coach(device)

    assert len(get_history(device)["exchanges"]) == 3


def test_history_keeps_an_answer_after_its_entry_is_deleted(device):
    answer = ask_coach(device).json["answer"]

    execute_sql("DELETE FROM coach_entries")

    assert get_history(device)["exchanges"][0]["answer"] == answer


def test_long_history_keeps_the_newest_exchanges(device, monkeypatch):
    monkeypatch.setattr("evenstep.coach.exchanges.MAX_HISTORY_LENGTH", 2)
    for question in ("first", "second", "third"):
        ask_coach(device, question)

    exchanges = get_history(device)["exchanges"]

    assert [exchange["question"] for exchange in exchanges] == ["second", "third"]


def test_account_deletion_removes_the_history(device):
    ask_coach(device)

    device.delete("/account")

    assert db.session.scalars(select(CoachExchange)).all() == []


def test_question_in_flight_during_account_deletion_is_refused(device):
    reply = answer_question(UNMATCHED_QUESTION)
    device.delete("/account")

    with pytest.raises(AccountDeletedError):
        record_exchange(device.user_id, CoachRequest(question=UNMATCHED_QUESTION), reply)
