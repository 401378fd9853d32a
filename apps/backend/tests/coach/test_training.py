import pytest

from evenstep.coach.models import KeywordWeights
from evenstep.coach.tasks import train_coach
from evenstep.coach.training import update_keyword_weights
from evenstep.content.versions import get_dataset_version
from evenstep.database import db
from tests.support.coach import answer_question
from tests.support.content import execute_sql

ADD_PHRASINGS = """
    UPDATE coach_entries
    SET phrasings = phrasings || '{gout and moonshine, is moonshine ok, can I sip moonshine}'
    WHERE id = 'tea'
"""


@pytest.fixture(autouse=True)
def small_library(shipped_content):
    """Reduce the library to train quickly, then restore the shipped weights without training."""
    execute_sql("CREATE TABLE shipped_weights AS SELECT * FROM coach_keyword_weights")
    execute_sql("DELETE FROM coach_entries WHERE id NOT IN ('tea', 'beer', 'wine', 'what-is-gout')")
    execute_sql("DELETE FROM coach_example_sets WHERE entry_id IS NULL AND id NOT LIKE '%chat'")
    update_keyword_weights()
    yield
    execute_sql("DELETE FROM coach_keyword_weights")
    execute_sql("INSERT INTO coach_keyword_weights SELECT * FROM shipped_weights")
    execute_sql("DROP TABLE shipped_weights")


def test_job_learns_from_added_phrasings():
    execute_sql(ADD_PHRASINGS)
    assert answer_question("moonshine with gout").entry_id != "tea"

    train_coach()

    assert answer_question("moonshine with gout").entry_id == "tea"


def test_added_keyword_gets_a_weight():
    execute_sql("UPDATE coach_entries SET keywords = keywords || '{samovar}' WHERE id = 'tea'")

    update_keyword_weights()

    assert db.session.get(KeywordWeights, "tea").weights["samovar"] > 0


def test_match_command_learns_from_added_phrasings(app):
    execute_sql(ADD_PHRASINGS)

    result = app.test_cli_runner().invoke(args=["coach", "match"], input="moonshine with gout")

    assert '"entryId": "tea"' in result.output


def test_entry_with_only_a_question_matches_after_training():
    execute_sql(
        "INSERT INTO coach_entries (id, question, answer, lesson_id)"
        " VALUES ('diving', 'Can I go scuba diving with gout?', 'Ask first.', 'what-gout-is')"
    )

    update_keyword_weights()

    assert answer_question("gout and scuba diving").entry_id == "diving"


def test_added_off_topic_examples_end_an_answer():
    assert answer_question("tea towel").entry_id == "tea"
    execute_sql(
        "INSERT INTO coach_example_sets (id, messages) VALUES"
        " ('laundry', '{washing a tea towel, folding a tea towel, tea towel stains}')"
    )

    update_keyword_weights()

    assert answer_question("tea towel").entry_id is None


def test_edited_answer_needs_no_training():
    execute_sql("UPDATE coach_entries SET answer = 'Yes.' WHERE id = 'tea'")
    version = get_dataset_version("content")

    update_keyword_weights()

    assert get_dataset_version("content") == version


def test_training_removes_the_weights_of_a_deleted_entry():
    execute_sql("DELETE FROM coach_entries WHERE id = 'tea'")

    update_keyword_weights()

    assert db.session.get(KeywordWeights, "tea") is None


@pytest.mark.parametrize("entry_ids", [[], ["tea"], ["tea", "beer"]])
def test_library_of_fewer_than_three_labels_is_not_trained(entry_ids):
    execute_sql("DELETE FROM coach_example_sets")
    execute_sql("DELETE FROM coach_entries WHERE NOT id = ANY(:entry_ids)", entry_ids=entry_ids)
    version = get_dataset_version("content")

    update_keyword_weights()

    assert get_dataset_version("content") == version
