from collections.abc import Callable
from threading import Lock
from typing import Generic, Literal, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select

from evenstep.content.models import DatasetVersion
from evenstep.database import db

Dataset = Literal["content", "drugs"]
ValueT = TypeVar("ValueT")

SELECT_VERSION = select(DatasetVersion.version).filter_by(dataset=bindparam("dataset"))


def get_dataset_version(dataset: Dataset) -> UUID:
    return db.session.connection().execute(SELECT_VERSION, {"dataset": dataset}).scalar_one()


class VersionedCache(Generic[ValueT]):
    """Holds the result of `load_value` in this process until `dataset` changes."""

    def __init__(self, dataset: Dataset, load_value: Callable[[], ValueT]) -> None:
        self._dataset = dataset
        self._load_value = load_value
        self._version: UUID | None = None
        self._value: ValueT | None = None
        self._lock = Lock()

    def get_value(self) -> ValueT:
        version = get_dataset_version(self._dataset)
        with self._lock:
            if self._value is None or version != self._version:
                # Frees the outdated value first, so that two are never in memory.
                self._value = None
                self._value = self._load_value()
                self._version = version
            return self._value
