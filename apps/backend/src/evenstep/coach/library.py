from collections.abc import Iterable, Sequence
from itertools import chain

from sqlalchemy.orm import Session

from evenstep.coach.example_summary import summarize_examples
from evenstep.coach.matcher import EntryMatcher, Match
from evenstep.coach.models import (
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
from evenstep.coach.spelling import SpellingCorrector, count_tokens
from evenstep.coach.urgent import UrgentDetector
from evenstep.coach.vocabulary import Vocabulary
from evenstep.content.versions import VersionedCache
from evenstep.database import db, stream_rows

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
        example_sets: Iterable[CoachExampleSet],
        urgent_rules: Sequence[UrgentRule],
        urgent_advice: Sequence[UrgentAdvice],
        word_groups: Sequence[UrgentWordGroup],
        urgent_example_sets: Sequence[UrgentExampleSet],
    ) -> None:
        summary = summarize_examples(example_sets)
        self._urgent_detector = UrgentDetector(
            rules=urgent_rules,
            advice_rows=urgent_advice,
            group_rows=word_groups,
            terms=terms,
            example_sets=urgent_example_sets,
            ordinary_sources=[summary.sampled_questions, summary.off_topic_messages],
        )
        other_texts = chain(
            *([entry.answer, *entry.list_examples()] for entry in entries),
            *([term.id, *term.synonyms] for term in terms),
            *(rule.patterns for rule in urgent_rules),
            *(group.phrases for group in word_groups),
            *(examples.messages for examples in urgent_example_sets),
        )
        token_counts = summary.token_counts + count_tokens(other_texts)
        self._spelling_corrector = SpellingCorrector(token_counts)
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
        return CoachLibrary(
            entries=list(stream_rows(session, CoachEntry)),
            terms=list(stream_rows(session, CoachTerm)),
            weight_rows=stream_rows(session, KeywordWeights),
            example_sets=stream_rows(session, CoachExampleSet),
            urgent_rules=list(stream_rows(session, UrgentRule)),
            urgent_advice=list(stream_rows(session, UrgentAdvice)),
            word_groups=list(stream_rows(session, UrgentWordGroup)),
            urgent_example_sets=list(stream_rows(session, UrgentExampleSet)),
        )


library_cache = VersionedCache("content", load_library)
