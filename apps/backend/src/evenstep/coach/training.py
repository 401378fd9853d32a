"""Keeps the stored keyword weights in step with the library."""

import hashlib
import json
from collections.abc import Iterable, Mapping, Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from evenstep.coach.models import (
    OFF_TOPIC_LABEL,
    CoachEntry,
    CoachExampleSet,
    CoachTerm,
    KeywordWeights,
)
from evenstep.coach.vocabulary import Vocabulary
from evenstep.database import acquire_advisory_lock, db, stream_rows

# Increment this after a change to features.py or fitting.py, so that stored weights are refitted.
ALGORITHM_VERSION = 2
# scikit-learn fits weights per label only from three labels on. An unseeded database has none.
MIN_LABEL_COUNT = 3


def collect_examples(
    entries: Iterable[CoachEntry], example_sets: Iterable[CoachExampleSet]
) -> dict[str, list[str]]:
    examples_by_label = {entry.id: entry.list_examples() for entry in entries}
    for examples in example_sets:
        for message in examples.messages:
            examples_by_label.setdefault(examples.entry_id or OFF_TOPIC_LABEL, []).append(message)
    return examples_by_label


def calculate_digest(examples: Mapping[str, Sequence[str]], terms: Sequence[CoachTerm]) -> str:
    term_values = [(term.id, term.role, term.synonyms, term.broader_terms) for term in terms]
    inputs = json.dumps([ALGORITHM_VERSION, examples, term_values])
    return hashlib.sha256(inputs.encode()).hexdigest()


def update_keyword_weights() -> None:
    """Refit the weights if the questions, keywords, examples or vocabulary changed."""
    acquire_advisory_lock("coach training")
    # A session of its own releases its table locks before the slow fit.
    with Session(db.engine) as session:
        terms = list(stream_rows(session, CoachTerm))
        examples = collect_examples(
            stream_rows(session, CoachEntry), stream_rows(session, CoachExampleSet)
        )
    digest = calculate_digest(examples, terms)
    is_current = digest == db.session.scalar(select(KeywordWeights.library_digest).limit(1))
    if not is_current and len(examples) >= MIN_LABEL_COUNT:
        # Imported here, because scikit-learn would add 100 MB to each API process.
        from evenstep.coach.fitting import fit_keyword_weights

        rows = fit_keyword_weights(examples, Vocabulary(terms))
        for row in rows:
            row.library_digest = digest
        db.session.execute(delete(KeywordWeights))
        db.session.add_all(rows)
    db.session.commit()
