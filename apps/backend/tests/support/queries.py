from contextlib import contextmanager

from sqlalchemy import event

from evenstep.database import db


@contextmanager
def record_queries():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
