"""Two years of invented records: flares thin out as uric acid falls toward the goal.

Dates are given in days before today, so the history never ages.
"""

from datetime import UTC, date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4

RawChange = dict[str, Any]

# Start, duration in days, joints, severity, triggers, notes
FLARES: list[tuple[int, int, list[str], int, list[str], str]] = [
    (722, 10, ["right_big_toe"], 9, ["alcohol", "red meat"], "Couldn't bear the bedsheet on it."),
    (671, 8, ["right_big_toe"], 8, ["dehydration"], "After a long day in the yard."),
    (628, 11, ["right_big_toe", "right_ankle"], 9, ["alcohol", "seafood"], "Missed work."),
    (581, 7, ["left_knee"], 7, ["new medicine"], "Dr. Patel warned me this could happen."),
    (539, 8, ["right_big_toe"], 7, ["alcohol"], ""),
    (472, 6, ["right_midfoot", "right_ankle"], 6, ["new medicine"], "Stairs were hard."),
    (396, 6, ["right_big_toe"], 7, ["red meat", "alcohol"], "Two days after the wedding."),
    (301, 5, ["left_knee"], 5, ["dehydration"], "Long flight. Ice helped."),
    (192, 4, ["right_big_toe"], 4, ["seafood"], ""),
    (76, 3, ["right_big_toe"], 3, ["dehydration"], "Caught it early and followed my plan."),
]

URIC_MGDL_BY_DAYS_AGO = {
    705: 9.4, 650: 9.1, 604: 9.6, 560: 8.3, 520: 7.9, 488: 7.7, 445: 7.1, 402: 7.3, 352: 6.8,
    310: 6.6, 262: 6.1, 221: 5.9, 178: 6.2, 139: 5.8, 104: 5.6, 66: 5.9, 41: 5.5, 24: 5.6, 5: 5.4,
}  # fmt: skip
URIC_NOTES = {705: "First blood test", 402: "Missed a week of tablets", 24: "Home meter"}

# Name, RxCUI, dose, start, end, note
MEDICATIONS = [
    ("naproxen", "7258", None, 721, 714, "For the first flare"),
    ("colchicine", "2683", "0.6 mg daily", 598, 418, "While starting allopurinol"),
    ("allopurinol", "519", "100 mg daily", 598, 484, None),
    ("allopurinol", "519", "200 mg daily", 483, 306, None),
    ("allopurinol", "519", "300 mg daily", 305, None, "With breakfast"),
]

TOPHI_STATUSES = [
    (598, "present", "Small lump on the right big toe"),
    (305, "reducing", "Softer than at the last visit"),
    (98, "reducing", "About half its old size"),
]

# Days ago, doctor, questions, notes
APPOINTMENTS = [
    (598, "Dr. Patel, rheumatology", ["Why does this keep coming back?"], "Agreed on my goal."),
    (305, "Dr. Patel, rheumatology", ["Why am I still getting flares?"], "Retest in six weeks."),
    (98, "Dr. Moreno, family doctor", ["How are my kidneys doing?"], "Kidney test was fine."),
    (-12, "Dr. Patel, rheumatology", ["Will the lump go away?", "How often should I test?"], None),
]

COMPLETED_LESSON_IDS = ["what-gout-is", "uric-acid-and-crystals"]


def get_date(days_ago: int) -> date:
    return datetime.now().astimezone().date() - timedelta(days=days_ago)


def get_timestamp(days_ago: int, hour: int = 8, minute: int = 30) -> datetime:
    return datetime.combine(get_date(days_ago), time(hour, minute)).astimezone()


def build_change(record_type: str, record_id: UUID | str | None = None, **data: Any) -> RawChange:
    return {
        "recordType": record_type,
        "id": str(record_id or uuid4()),
        "updatedAt": datetime.now(UTC) - timedelta(days=1),
        "deleted": False,
        "data": data,
    }


def build_profile(user_id: UUID) -> RawChange:
    return build_change(
        "user",
        user_id,
        display_name="Ray",
        uric_unit="mgdl",
        weight_unit="kg",
        uric_goal=6,
        message_time="09:00",
        message_enabled=True,
        disclaimer_accepted_at=get_timestamp(730),
        created_at=get_timestamp(730),
    )


def build_flares() -> list[RawChange]:
    return [
        build_change(
            "flare",
            start_date=get_date(start),
            end_date=get_date(start - duration_days + 1),
            joints=joints,
            severity=severity,
            triggers=triggers,
            notes=notes,
            created_at=get_timestamp(start),
        )
        for start, duration_days, joints, severity, triggers, notes in FLARES
    ]


def build_readings() -> list[RawChange]:
    random = Random(1)
    uric = [
        ("uric", days_ago, value, URIC_NOTES.get(days_ago))
        for days_ago, value in URIC_MGDL_BY_DAYS_AGO.items()
    ]
    weight = [
        ("weight", days_ago, round(91 + days_ago / 100 + random.uniform(-0.6, 0.6), 1), None)
        for days_ago in range(2, 730, 12)
    ]
    return [
        build_change(
            "reading",
            type=reading_type,
            value=value,
            measured_at=get_timestamp(days_ago, random.randint(7, 9), random.randrange(0, 60, 5)),
            note=note,
        )
        for reading_type, days_ago, value, note in [*uric, *weight]
    ]


def build_medications() -> list[RawChange]:
    return [
        build_change(
            "medication",
            name=name,
            rxcui=rxcui,
            dose=dose,
            start_date=get_date(start),
            end_date=get_date(end) if end else None,
            note=note,
        )
        for name, rxcui, dose, start, end, note in MEDICATIONS
    ]


def build_appointments() -> list[RawChange]:
    return [
        build_change(
            "appointment",
            date=get_timestamp(days_ago, hour=10),
            doctor_label=doctor_label,
            questions=questions,
            medications=[{"name": "allopurinol", "rxcui": "519"}],
            notes=notes,
        )
        for days_ago, doctor_label, questions, notes in APPOINTMENTS
    ]


def build_history(user_id: UUID) -> list[RawChange]:
    return [
        build_profile(user_id),
        *build_flares(),
        *build_readings(),
        *build_medications(),
        *build_appointments(),
        *(
            build_change("tophiStatus", status=status, recorded_at=get_date(days_ago), note=note)
            for days_ago, status, note in TOPHI_STATUSES
        ),
        *(
            build_change("lessonProgress", lesson_id, completed_at=get_timestamp(700))
            for lesson_id in COMPLETED_LESSON_IDS
        ),
    ]
