"""Reduces the examples to what answering needs, so that no API process holds them all."""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from evenstep.coach.models import CoachExampleSet
from evenstep.coach.spelling import count_tokens

# A tenth of the gout questions is enough for the urgent classifier's word frequencies.
SAMPLE_STEP = 10


class ExampleSummary(NamedTuple):
    token_counts: Counter[str]
    sampled_questions: list[str]
    off_topic_messages: list[str]


def summarize_examples(example_sets: Iterable[CoachExampleSet]) -> ExampleSummary:
    summary = ExampleSummary(Counter(), [], [])
    for examples in example_sets:
        summary.token_counts.update(count_tokens(examples.messages))
        if examples.entry_id:
            summary.sampled_questions.extend(examples.messages[::SAMPLE_STEP])
        else:
            summary.off_topic_messages.extend(examples.messages)
    return summary
