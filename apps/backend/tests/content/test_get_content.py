import pytest
from sqlalchemy.exc import IntegrityError

from evenstep.content.files import SOURCES
from tests.support.content import execute_sql
from tests.support.premium import grant_premium

LOCKED_LESSON_ID = "allopurinol"
CONTENT_TABLES = sorted({source.model.__tablename__ for source in SOURCES} - {"drug_names"})


def get_content(device, version=None):
    return device.get("/content", query_string={"version": version})


def get_lesson(device, lesson_id):
    return next(item for item in get_content(device).json["lessons"] if item["id"] == lesson_id)


def test_free_user_gets_the_bodies_of_free_lessons_only(device):
    lessons = get_content(device).json["lessons"]

    assert [lesson["order"] for lesson in lessons if lesson["body"]] == [1, 2, 3, 4, 6, 7, 10, 17]


@pytest.mark.parametrize("status", ["trial", "active"])
def test_premium_user_gets_every_lesson_body(device, status):
    grant_premium(device, status)

    assert all(lesson["body"] for lesson in get_content(device).json["lessons"])


def test_expiry_locks_lessons_again(device):
    grant_premium(device, "expired")

    assert get_lesson(device, LOCKED_LESSON_ID)["body"] is None


def test_locked_lesson_has_its_reading_time_rounded_up(device):
    execute_sql("UPDATE lessons SET body = repeat('word ', 361)")

    assert get_lesson(device, LOCKED_LESSON_ID)["readingMinutes"] == 3


def test_coach_entries_come_without_answers(device):
    entries = get_content(device).json["coachEntries"]

    assert {field for entry in entries for field in entry} == {"id", "question", "lessonId"}


def test_current_version_gets_an_empty_response(device):
    version = get_content(device).json["version"]

    response = get_content(device, version)

    assert (response.status_code, response.data) == (204, b"")


def test_unknown_version_gets_the_content(device):
    assert get_content(device, "unknown").status_code == 200


def test_gaining_premium_changes_the_version(device):
    version = get_content(device).json["version"]

    grant_premium(device)

    assert get_content(device, version).status_code == 200


def test_premium_version_does_not_unlock_lessons_for_a_free_user(device, create_device):
    grant_premium(device)
    premium_version = get_content(device).json["version"]

    lessons = get_content(create_device(), premium_version).json["lessons"]

    assert all(lesson["body"] is None for lesson in lessons if not lesson["free"])


def test_sql_edit_reaches_a_client_that_holds_the_previous_version(device):
    version = get_content(device).json["version"]

    execute_sql("""UPDATE chapters SET title = 'Edited' WHERE "order" = 1""")

    assert get_content(device, version).json["chapters"][0]["title"] == "Edited"


@pytest.mark.parametrize("table", CONTENT_TABLES)
def test_write_to_any_content_table_changes_the_version(device, table):
    version = get_content(device).json["version"]

    execute_sql(f"UPDATE {table} SET id = id")

    assert get_content(device, version).status_code == 200


def test_edit_keeps_the_order_of_messages(device):
    message_ids = [message["id"] for message in get_content(device).json["motivationMessages"]]

    execute_sql("UPDATE motivation_messages SET text = 'Edited' WHERE id = :id", id=message_ids[0])

    messages = get_content(device).json["motivationMessages"]
    assert [message["id"] for message in messages] == message_ids


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE care_plan_items SET section = 'other'",
        "UPDATE motivation_messages SET status = 'other'",
        "UPDATE coach_terms SET role = 'other'",
        "DELETE FROM lessons",
    ],
)
def test_database_refuses_an_edit_that_would_break_clients(statement):
    with pytest.raises(IntegrityError):
        execute_sql(statement)
