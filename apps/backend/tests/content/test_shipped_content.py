"""Editorial rules for the content files. Each test lists the ids that break one."""

import re
from collections import Counter
from typing import get_args

import pytest

from evenstep.coach.models import CoachEntry, CoachExampleSet, UrgentAdvice
from evenstep.coach.text import split_words
from evenstep.content.models import (
    CarePlanItem,
    CarePlanSection,
    Chapter,
    Lesson,
    MotivationMessage,
    MotivationStatus,
)
from tests.support.content import read_shipped_content

DOSE = re.compile(r"\d ?(mg|mcg|milligrams?|micrograms?)\b(?!/dL)")
KEEP_TAKING = re.compile(r"keep taking", re.IGNORECASE)
SENSITIVE_WORD = re.compile(
    r"gout|flare|uric|medic|pills?\b|allopurinol|colchicine|\d", re.IGNORECASE
)


def get_rows(model):
    return read_shipped_content()[model]


def find_ids(model, predicate):
    return [row["id"] for row in get_rows(model) if predicate(row)]


def count_words(markdown):
    return len(re.findall(r"\S*\w\S*", markdown))


def test_course_has_9_chapters():
    assert [chapter["order"] for chapter in get_rows(Chapter)] == list(range(1, 10))


def test_course_has_34_lessons():
    assert [lesson["order"] for lesson in get_rows(Lesson)] == list(range(1, 35))


def test_lessons_have_450_to_750_words():
    assert find_ids(Lesson, lambda row: not 450 <= count_words(row["body"]) <= 750) == []


def test_lessons_end_with_key_points_and_questions():
    final_headings = {
        tuple(re.findall(r"^## (.+)", lesson["body"], re.MULTILINE)[-2:])
        for lesson in get_rows(Lesson)
    }

    assert final_headings == {("Key points", "Questions for your doctor")}


def test_no_paragraph_is_repeated_between_lessons():
    paragraph_counts = Counter(
        paragraph
        for lesson in get_rows(Lesson)
        for paragraph in lesson["body"].split("\n\n")
        if not paragraph.startswith("#")
    )

    assert [paragraph for paragraph, count in paragraph_counts.items() if count > 1] == []


@pytest.mark.parametrize("model", [Lesson, CarePlanItem])
def test_medical_advice_cites_a_source(model):
    assert find_ids(model, lambda row: not row["source_refs"]) == []


def test_library_has_at_least_200_entries():
    assert len(get_rows(CoachEntry)) >= 200


def test_coach_answers_have_50_to_110_words():
    assert find_ids(CoachEntry, lambda row: not 50 <= count_words(row["answer"]) <= 110) == []


@pytest.mark.parametrize("status", get_args(MotivationStatus))
def test_each_status_has_at_least_20_messages(status):
    assert len(find_ids(MotivationMessage, lambda row: row["status"] == status)) >= 20


def test_messages_reveal_nothing_on_a_lock_screen():
    assert find_ids(MotivationMessage, lambda row: SENSITIVE_WORD.search(row["text"])) == []


def test_care_plan_has_every_section():
    assert {item["section"] for item in get_rows(CarePlanItem)} == set(get_args(CarePlanSection))


def test_every_warning_sign_says_what_to_do():
    warnings = [item for item in get_rows(CarePlanItem) if item["section"] == "warning"]

    assert [item["id"] for item in warnings if not item["advice"]] == []


@pytest.mark.parametrize(
    ("model", "field"),
    [(Lesson, "body"), (CoachEntry, "answer"), (UrgentAdvice, "text"), (CarePlanItem, "text")],
)
def test_no_text_gives_a_dose(model, field):
    assert find_ids(model, lambda row: DOSE.search(row[field])) == []


@pytest.mark.parametrize(("model", "field"), [(Lesson, "body"), (CoachEntry, "answer")])
def test_advice_to_keep_taking_a_medicine_has_the_rash_exception(model, field):
    def lacks_exception(row):
        return KEEP_TAKING.search(row[field]) and "rash" not in row[field]

    assert find_ids(model, lacks_exception) == []


def test_no_coach_question_or_example_is_listed_twice():
    texts = [text for row in get_rows(CoachEntry) for text in (row["question"], *row["phrasings"])]
    texts += [text for row in get_rows(CoachExampleSet) for text in row["messages"]]

    wording_counts = Counter(" ".join(split_words(text)) for text in texts)

    assert [wording for wording, count in wording_counts.items() if count > 1] == []
