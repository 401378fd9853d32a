from tests.support.coach import UNMATCHED_QUESTION, ask_coach, get_history, use_free_questions
from tests.support.concurrency import run_concurrently
from tests.support.premium import grant_premium


def test_each_answer_uses_one_free_question(device):
    assert [ask_coach(device).json["remaining"] for _ in range(3)] == [2, 1, 0]


def test_fallback_reply_is_not_counted(device):
    reply = ask_coach(device, UNMATCHED_QUESTION).json

    assert (reply["counted"], reply["remaining"]) == (False, 3)


def test_fourth_question_is_refused_without_an_answer(device):
    use_free_questions(device)

    response = ask_coach(device)

    assert response.status_code == 402
    assert response.json == {
        "code": "coach_limit_reached",
        "message": "All 3 free questions are used.",
        "urgentAdvice": None,
    }


def test_count_is_shared_by_the_devices_of_an_account(device, create_device):
    use_free_questions(device)

    assert ask_coach(create_device(device.email)).status_code == 402


def test_premium_removes_the_limit(device):
    use_free_questions(device)
    grant_premium(device)

    reply = ask_coach(device).json

    assert (reply["entryId"], reply["counted"], reply["remaining"]) == ("beer", False, None)


def test_questions_asked_with_premium_leave_the_free_ones(device):
    grant_premium(device)
    ask_coach(device)

    grant_premium(device, "expired")

    assert get_history(device)["remaining"] == 3


def test_20_concurrent_questions_get_3_answers(device):
    responses = run_concurrently(lambda: ask_coach(device), 20)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 17


def test_concurrent_retries_count_once(device):
    run_concurrently(lambda: ask_coach(device, request_id="request-1"), 10)

    history = get_history(device)
    assert (len(history["exchanges"]), history["remaining"]) == (1, 2)


def test_retry_of_the_last_free_question_repeats_its_reply(device):
    use_free_questions(device, 2)
    first_reply = ask_coach(device, request_id="request-1").json

    assert ask_coach(device, request_id="request-1").json == first_reply


def test_reused_request_id_does_not_make_another_question_free(device):
    ask_coach(device, request_id="request-1")

    reply = ask_coach(device, "What are tophi?", request_id="request-1").json

    assert (reply["entryId"], reply["remaining"]) == ("what-tophi-are", 1)


def test_request_id_of_another_user_is_not_a_retry(device, create_device):
    first_reply = ask_coach(device, request_id="request-1").json

    assert ask_coach(create_device(), request_id="request-1").json["id"] != first_reply["id"]
