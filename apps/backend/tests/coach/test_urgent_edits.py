"""Urgent advice after SQL edits to its rules, word groups and examples."""

import pytest

from evenstep.coach.library import load_library
from tests.support.coach import find_advice_id
from tests.support.content import execute_sql


def test_added_rule_applies_without_a_restart():
    assert find_advice_id("my earlobe hurts") is None

    execute_sql("INSERT INTO urgent_rules VALUES ('earlobe', 'emergency', '{earlobe + $pain}')")

    assert find_advice_id("my earlobe hurts") == "emergency"


@pytest.mark.parametrize("phrase", ["$undefined", "$pain"])
def test_invalid_group_reference_leaves_the_other_phrases_working(phrase):
    execute_sql(
        "UPDATE urgent_word_groups SET phrases = array_append(phrases, :phrase) WHERE id = 'pain'",
        phrase=phrase,
    )

    assert find_advice_id("calf pain") == "vein-clot"


def test_shipped_rules_reference_only_defined_groups(caplog):
    load_library()

    assert caplog.messages == []


def test_urgent_message_that_no_rule_matches_gets_the_general_advice():
    execute_sql("DELETE FROM urgent_rules")

    assert find_advice_id("her face has gone numb and she can't lift her arm") == "unwell"


def test_added_ordinary_example_stops_a_false_alarm_of_the_classifier():
    message = "the paint is bubbling and peeling and coming off in sheets"
    assert find_advice_id(message) == "unwell"

    execute_sql(
        "UPDATE urgent_example_sets SET messages = ARRAY[:message] WHERE id = 'ordinary-messages'",
        message=message,
    )

    assert find_advice_id(message) is None


def test_rules_work_without_example_sets():
    execute_sql("DELETE FROM urgent_example_sets")

    assert find_advice_id("calf pain") == "vein-clot"


def test_brand_name_added_to_the_vocabulary_reaches_the_rules():
    execute_sql("UPDATE coach_terms SET synonyms = synonyms || '{zorvax}' WHERE id = 'colchicine'")

    assert find_advice_id("I have the runs from Zorvax") == "colchicine-toxicity"


def test_group_member_without_words_does_not_silence_advice():
    execute_sql("UPDATE urgent_word_groups SET phrases = phrases || '{-}' WHERE id = 'negation'")

    assert find_advice_id("I have chest pain") == "heart-or-lung"
