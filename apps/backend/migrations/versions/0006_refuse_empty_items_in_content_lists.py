"""Refuse null and empty items in content lists"""

from alembic import op

revision = "0006"
down_revision = "0005"

LIST_COLUMNS = [
    ("lessons", "source_refs"),
    ("care_plan_items", "source_refs"),
    ("coach_entries", "phrasings"),
    ("coach_entries", "keywords"),
    ("coach_terms", "synonyms"),
    ("coach_terms", "broader_terms"),
    ("coach_example_sets", "messages"),
    ("urgent_word_groups", "phrases"),
    ("urgent_rules", "patterns"),
    ("urgent_example_sets", "messages"),
]


def upgrade() -> None:
    for table, column in LIST_COLUMNS:
        condition = f"array_position({column}, NULL) IS NULL AND '' <> ALL({column})"
        op.execute(
            f"UPDATE {table} SET {column} = array_remove(array_remove({column}, NULL), '')"
            f" WHERE NOT ({condition})"
        )
        op.create_check_constraint(op.f(f"ck_{table}_{column}_has_no_empty_item"), table, condition)


def downgrade() -> None:
    for table, column in LIST_COLUMNS:
        op.drop_constraint(op.f(f"ck_{table}_{column}_has_no_empty_item"), table)
