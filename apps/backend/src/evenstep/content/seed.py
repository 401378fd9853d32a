from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import insert

from evenstep.content.files import RowsByModel
from evenstep.database import db


def seed_content(rows_by_model: RowsByModel, *, overwrite: bool = False) -> int:
    """Write the rows in one transaction, and return how many were inserted or replaced."""
    row_count = 0
    for model, rows in rows_by_model.items():
        statement = insert(model).values(rows)
        if overwrite:
            statement = statement.on_conflict_do_update(
                index_elements=inspect(model).primary_key,
                set_={column_name: statement.excluded[column_name] for column_name in rows[0]},
            )
        else:
            statement = statement.on_conflict_do_nothing()
        row_count += db.session.connection().execute(statement).rowcount
    db.session.commit()
    return row_count
