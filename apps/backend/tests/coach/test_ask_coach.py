import json

import pytest

from evenstep.coach.models import CoachEntry
from evenstep.database import db
from tests.support.coach import MATCHED_QUESTION, UNMATCHED_QUESTION, ask_coach, use_free_questions
from tests.support.content import execute_sql


def test_reply_has_the_library_question_its_answer_and_its_lesson(device):
    entry = db.session.get(CoachEntry, "beer")

    reply = ask_coach(device, "lager and gout").json

    assert reply["entryId"] == "beer"
    assert reply["matchedQuestion"] == entry.question
    assert reply["answer"] == entry.answer
    assert reply["lessonId"] == entry.lesson_id


def test_unmatched_question_gets_the_fallback_reply(device):
    reply = ask_coach(device, UNMATCHED_QUESTION).json

    assert (reply["entryId"], reply["matchedQuestion"], reply["lessonId"]) == (None, None, None)
    assert reply["answer"] == (
        "I don't have an answer for that in my library — please ask your doctor."
    )


def test_urgent_advice_comes_with_a_matched_answer(device):
    reply = ask_coach(device, "fever and chills with my gout flare").json

    assert reply["entryId"] == "fever-with-flare"
    assert "urgent care" in reply["urgentAdvice"]


def test_urgent_advice_comes_with_the_fallback_reply(device):
    reply = ask_coach(device, "my neighbor collapsed in the garden").json

    assert reply["entryId"] is None
    assert "emergency number" in reply["urgentAdvice"]


def test_urgent_advice_comes_with_the_refusal_at_zero_questions(device):
    use_free_questions(device)

    response = ask_coach(device, "I have chest pain")

    assert response.status_code == 402
    assert "emergency number" in response.json["urgentAdvice"]


@pytest.mark.parametrize("question", ["", "  \n", "\0", "a" * 301, None, 7])
def test_invalid_question_is_rejected(device, question):
    response = ask_coach(device, question)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["question"])


@pytest.mark.parametrize("question", ["a" * 300, "???", "🍺", "痛风", "gout\0", "\ud83d", "'"])
def test_unusual_question_gets_a_reply(device, question):
    assert ask_coach(device, question).status_code == 200


def test_31st_question_in_a_minute_is_rate_limited(device):
    statuses = [ask_coach(device, UNMATCHED_QUESTION).status_code for _ in range(31)]

    assert statuses == [200] * 30 + [429]


def test_rate_limit_is_per_user(device, create_device):
    for _ in range(31):
        ask_coach(device, UNMATCHED_QUESTION)

    assert ask_coach(create_device()).status_code == 200


def test_edited_answer_is_served_without_a_restart(device):
    ask_coach(device)

    execute_sql("UPDATE coach_entries SET answer = 'Edited' WHERE id = 'beer'")

    assert ask_coach(device).json["answer"] == "Edited"


def test_library_loaded_by_a_refused_request_serves_later_ones(device, create_device):
    use_free_questions(device)
    execute_sql("UPDATE coach_entries SET answer = 'Edited' WHERE id = 'beer'")
    ask_coach(device)

    assert ask_coach(create_device()).json["answer"] == "Edited"


def test_match_command_prints_the_reply_of_the_endpoint(app, device):
    questions = [MATCHED_QUESTION, UNMATCHED_QUESTION, "I can’t breathe"]
    replies = [ask_coach(device, question).json for question in questions]

    result = app.test_cli_runner().invoke(args=["coach", "match"], input="\n".join(questions))

    assert [json.loads(line) for line in result.output.splitlines()] == [
        {field: reply[field] for field in ("entryId", "answer", "urgentAdvice")}
        for reply in replies
    ]


def test_match_command_prints_one_line_for_every_input_line(app):
    result = app.test_cli_runner().invoke(args=["coach", "match"], input=b"\r\n\xff\r\nbeer\r\n")

    entry_ids = [json.loads(line)["entryId"] for line in result.output.splitlines()]
    assert entry_ids == [None, None, "beer"]
