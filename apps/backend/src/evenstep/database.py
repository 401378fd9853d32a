from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from typing import TypeVar

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    CheckConstraint,
    DateTime,
    Double,
    MetaData,
    Text,
    func,
    inspect,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session, registry

from evenstep.connection_pool import FairQueuePool

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
        },
    )


ModelT = TypeVar("ModelT", bound=Base)

db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def build_list_check(column_name: str) -> CheckConstraint:
    """Refuse an editor's NULL, empty or nested item in a text array."""
    return CheckConstraint(
        f"array_position({column_name}, NULL) IS NULL AND '' <> ALL({column_name})",
        f"{column_name}_has_no_empty_item",
    )


def acquire_advisory_lock(key: str) -> None:
    """Lock `key` until the transaction ends. Unlike a row lock, it needs no existing row."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def stream_rows(session: Session, model: type[ModelT]) -> Iterable[ModelT]:
    """Return every row of `model` by primary key, with few in memory at a time."""
    query = select(model).order_by(*inspect(model).primary_key)
    return session.scalars(query.execution_options(yield_per=20))


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, because SQLAlchemy maps a plain `postgresql://` URL to psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "poolclass": FairQueuePool,
        "pool_pre_ping": True,
        "pool_size": 10,
        "max_overflow": 0,
        "pool_timeout": 10,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
