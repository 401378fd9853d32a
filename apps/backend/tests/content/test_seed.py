import shutil

import pytest
from sqlalchemy import select

from evenstep.content.files import CONTENT_DIRECTORY, read_content
from evenstep.content.models import CarePlanItem, Chapter
from evenstep.database import db
from tests.support.content import execute_sql, get_versions, read_shipped_content

LESSON_FILE = "lessons/01-what-gout-is.md"


@pytest.fixture
def content_directory(tmp_path):
    return shutil.copytree(CONTENT_DIRECTORY, tmp_path / "content")


def run_seed(app, *arguments):
    return app.test_cli_runner().invoke(args=["content", "seed", *map(str, arguments)])


def replace_in_file(path, old, new):
    path.write_bytes(path.read_bytes().replace(old.encode(), new.encode(), 1))


def get_chapter_titles():
    return db.session.scalars(select(Chapter.title).order_by(Chapter.order)).all()


def test_seed_inserts_missing_rows(app):
    execute_sql("DELETE FROM care_plan_items WHERE id = 'check-warning-signs'")

    run_seed(app)

    assert db.session.get(CarePlanItem, "check-warning-signs").section == "immediate"


def test_seed_keeps_sql_edits(app):
    execute_sql("UPDATE chapters SET title = 'Edited'")

    run_seed(app)

    assert set(get_chapter_titles()) == {"Edited"}


def test_overwrite_replaces_sql_edits(app):
    shipped_titles = get_chapter_titles()
    execute_sql("UPDATE chapters SET title = 'Edited'")

    run_seed(app, "--overwrite")

    assert get_chapter_titles() == shipped_titles


def test_overwrite_keeps_rows_that_an_editor_added(app):
    execute_sql("INSERT INTO chapters VALUES ('added', 10, 'Added', 'A summary')")

    run_seed(app, "--overwrite")

    assert get_chapter_titles()[-1] == "Added"


@pytest.mark.parametrize(
    ("file_name", "old", "new", "expected_reason"),
    [
        (LESSON_FILE, "free: true", "free: maybe", "free: Input should be a valid boolean"),
        (LESSON_FILE, "title:", "titel:", "title: Field required"),
        (LESSON_FILE, "understanding-gout", "missing", "chapterId: 'missing' is not an id"),
        (LESSON_FILE, "https://", "", "sourceRefs.0: String should match"),
        (LESSON_FILE, "order: 1", "order: [", "line "),
        ("care-plan.json", '"immediate"', '"later"', "section: Input should be 'immediate'"),
        ("care-plan.json", '"start-flare-medicine"', '"check-warning-signs"', "is used twice"),
        ("chapters.json", "{", "", "line 3"),
        ("coach/urgent/rules.yaml", "adviceId: self-harm", "adviceId: x", "adviceId: 'x' is not"),
        ("drug-names.json", '"519"', '"none"', "record 'allopurinol': rxcui:"),
    ],
)
def test_invalid_file_is_named_with_the_reason(
    app, content_directory, file_name, old, new, expected_reason
):
    replace_in_file(content_directory / file_name, old, new)

    result = run_seed(app, "--directory", content_directory)

    assert result.exit_code == 1
    assert file_name in result.output
    assert expected_reason in result.output


def test_missing_file_is_named(app, content_directory):
    (content_directory / "messages.json").unlink()

    assert "messages.json: no such file" in run_seed(app, "--directory", content_directory).output


def test_invalid_file_changes_nothing(app, content_directory):
    (content_directory / "drug-names.json").write_text("{}")
    versions = get_versions()

    run_seed(app, "--overwrite", "--directory", content_directory)

    assert get_versions() == versions


def test_file_with_another_extension_is_not_skipped(content_directory):
    path = content_directory / "coach/entries/what-gout-is.yaml"
    path.rename(path.with_suffix(".yml"))

    assert read_content(content_directory) == read_shipped_content()


def test_files_saved_on_windows_give_the_same_rows(content_directory):
    for path in content_directory.rglob("*.*"):
        path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")

    assert read_content(content_directory) == read_shipped_content()
