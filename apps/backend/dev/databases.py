"""Creates and drops the development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from evenstep.database import parse_database_url


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the maintenance database, with the credentials of `database_url`."""
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    with engine.connect() as connection:
        yield connection


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
