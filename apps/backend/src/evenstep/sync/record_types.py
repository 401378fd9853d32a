"""The registry that lets one code path sync every record type."""

from dataclasses import dataclass
from functools import cached_property

from evenstep.sync import models, schemas

SYNC_COLUMN_NAMES = ["user_id", "id", "version", "updated_at"]


@dataclass(frozen=True)
class RecordType:
    name: str
    schema: type[schemas.Change]
    model: type[models.SyncedRecord]
    server_column_names: tuple[str, ...] = ()
    is_deletable: bool = True

    @cached_property
    def data_column_names(self) -> list[str]:
        columns = self.model.__table__.columns
        return [column.name for column in columns if column.name not in SYNC_COLUMN_NAMES]

    @cached_property
    def writable_column_names(self) -> list[str]:
        return [name for name in self.data_column_names if name not in self.server_column_names]


RECORD_TYPES = {
    record_type.name: record_type
    for record_type in [
        RecordType("user", schemas.UserChange, models.Profile, is_deletable=False),
        RecordType("flare", schemas.FlareChange, models.Flare),
        RecordType(
            "attachment",
            schemas.AttachmentChange,
            models.Attachment,
            server_column_names=("media_id",),
        ),
        RecordType("reading", schemas.ReadingChange, models.Reading),
        RecordType("appointment", schemas.AppointmentChange, models.Appointment),
        RecordType("tophiStatus", schemas.TophiStatusChange, models.TophiStatus),
        RecordType(
            "lessonProgress",
            schemas.LessonProgressChange,
            models.LessonProgress,
            is_deletable=False,
        ),
        RecordType("medication", schemas.MedicationChange, models.Medication),
    ]
}
