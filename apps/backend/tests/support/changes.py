"""Builders of valid `SyncChange` JSON."""

from uuid import uuid4

EARLIER = "2026-03-08T09:00:00.000Z"
TIMESTAMP = "2026-03-08T10:00:00.120Z"
LATER = "2026-03-08T11:00:00.000Z"

SAMPLE_DATA = {
    "user": {
        "displayName": "Sam",
        "uricUnit": "mgdl",
        "weightUnit": "kg",
        "uricGoal": 6,
        "messageTime": "09:00",
        "messageEnabled": True,
        "disclaimerAcceptedAt": TIMESTAMP,
        "createdAt": TIMESTAMP,
    },
    "flare": {
        "startDate": "2026-03-06",
        "endDate": None,
        "joints": ["right_knee"],
        "severity": 7,
        "triggers": ["alcohol"],
        "notes": "",
        "createdAt": TIMESTAMP,
    },
    "attachment": {
        "flareId": "7b0f6c1e-52d4-4c0a-9a55-0d6f3a1c8e21",
        "kind": "photo",
        "durationSec": None,
        "takenAt": TIMESTAMP,
        "mediaId": None,
    },
    "reading": {"type": "uric", "value": 360 / 59.48, "measuredAt": TIMESTAMP, "note": None},
    "appointment": {
        "date": TIMESTAMP,
        "doctorLabel": "Dr. Okafor",
        "questions": ["When is my next blood test?"],
        "medications": [{"name": "allopurinol", "rxcui": "519"}],
        "notes": None,
    },
    "tophiStatus": {"status": "reducing", "recordedAt": "2026-03-06", "note": None},
    "lessonProgress": {"completedAt": TIMESTAMP},
    "medication": {
        "name": "allopurinol",
        "rxcui": "519",
        "dose": "As prescribed",
        "startDate": "2026-03-06",
        "endDate": None,
        "note": None,
    },
}


def build_change(record_type, record_id=None, updated_at=TIMESTAMP, **data):
    return {
        "recordType": record_type,
        "id": str(record_id or uuid4()),
        "updatedAt": updated_at,
        "deleted": False,
        "data": SAMPLE_DATA[record_type] | data,
    }


def build_edit(change, updated_at=LATER, **data):
    return change | {"updatedAt": updated_at, "data": change["data"] | data}


def build_deletion(change, updated_at=LATER):
    return change | {"updatedAt": updated_at, "deleted": True, "data": None}


def build_change_of_each_type(user_id):
    return [build_change(name, user_id if name == "user" else None) for name in SAMPLE_DATA]
