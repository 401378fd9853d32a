from collections.abc import Iterable, Sequence
from itertools import chain

from sqlalchemy import select
from sqlalchemy.orm import Session

from evenstep.coach.matcher import EntryMatcher, Match
from evenstep.coach.models import (
    OFF_TOPIC_LABEL,
    CoachEntry,
    CoachExampleSet,
    CoachTerm,
    KeywordWeights,
    UrgentAdvice,
    UrgentExampleSet,
    UrgentRule,
    UrgentWordGroup,
)
from evenstep.coach.schemas import CoachReply
from evenstep.coach.spelling import SpellingCorrector
from evenstep.coach.training import collect_examples, load_training_rows
from evenstep.coach.urgent import UrgentDetector
from evenstep.coach.vocabulary import Vocabulary
from evenstep.content.versions import VersionedCache
from evenstep.database import db

FALLBACK_ANSWER = "I don't have an answer for that in my library — please ask your doctor."
FALLBACK_REPLY = CoachReply(
    entry_id=None, matched_question=None, answer=FALLBACK_ANSWER, lesson_id=None, urgent_advice=None
)


def build_reply(entry: CoachEntry) -> CoachReply:
    return CoachReply(
        entry_id=entry.id,
        matched_question=entry.question,
        answer=entry.answer,
        lesson_id=entry.lesson_id,
        urgent_advice=None,
    )


class CoachLibrary:
    def __init__(
        self,
        *,
        entries: Sequence[CoachEntry],
        terms: Sequence[CoachTerm],
        weight_rows: Iterable[KeywordWeights],
        example_sets: Sequence[CoachExampleSet],
        urgent_rules: Sequence[UrgentRule],
        urgent_advice: Sequence[UrgentAdvice],
        word_groups: Sequence[UrgentWordGroup],
        urgent_example_sets: Sequence[UrgentExampleSet],
    ) -> None:
        examples_by_label = collect_examples(entries, example_sets)
        off_topic_messages = examples_by_label.pop(OFF_TOPIC_LABEL, [])
        questions = list(chain.from_iterable(examples_by_label.values()))
        self._urgent_detector = UrgentDetector(
            rules=urgent_rules,
            advice_rows=urgent_advice,
            group_rows=word_groups,
            terms=terms,
            example_sets=urgent_example_sets,
            # A tenth of the questions is enough for word frequencies, and loads faster.
            ordinary_sources=[questions[::10], off_topic_messages],
        )
        self._spelling_corrector = SpellingCorrector(
            chain(
                questions,
                off_topic_messages,
                (entry.answer for entry in entries),
                *([term.id, *term.synonyms] for term in terms),
                *(rule.patterns for rule in urgent_rules),
                *(group.phrases for group in word_groups),
                *(examples.messages for examples in urgent_example_sets),
            )
        )
        self._replies_by_entry_id = {entry.id: build_reply(entry) for entry in entries}
        self._matcher = EntryMatcher(entries, Vocabulary(terms), weight_rows)

    def answer_question(self, question: str) -> CoachReply:
        sentences = self._spelling_corrector.parse_sentences(question)
        advice = self._urgent_detector.find_advice([sentence.words for sentence in sentences])
        is_withheld = advice and advice.withholds_answer
        match = Match() if is_withheld else self._matcher.match_message(sentences)
        reply = self._replies_by_entry_id[match.entry_id] if match.entry_id else FALLBACK_REPLY
        return reply.model_copy(
            update={
                "alternative_entry_ids": list(match.alternative_ids),
                "urgent_advice": advice.text if advice else None,
            }
        )


def load_library() -> CoachLibrary:
    # The rows outlive the request, so they must not belong to its session: a rollback expires them.
    with Session(db.session.connection()) as session:
        entries, terms, example_sets = load_training_rows(session)
        return CoachLibrary(
            entries=entries,
            terms=terms,
            weight_rows=session.scalars(select(KeywordWeights).execution_options(yield_per=20)),
            example_sets=example_sets,
            urgent_rules=session.scalars(select(UrgentRule)).all(),
            urgent_advice=session.scalars(select(UrgentAdvice)).all(),
            word_groups=session.scalars(select(UrgentWordGroup)).all(),
            urgent_example_sets=session.scalars(select(UrgentExampleSet)).all(),
        )


library_cache = VersionedCache("content", load_library)
