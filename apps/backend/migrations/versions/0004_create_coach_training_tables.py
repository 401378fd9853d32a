"""Create coach training tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

TABLES = ["coach_example_sets", "coach_keyword_weights"]


def upgrade() -> None:
    op.create_table(
        "coach_example_sets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("entry_id", sa.Text(), nullable=True),
        sa.Column("messages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["coach_entries.id"],
            name=op.f("fk_coach_example_sets_entry_id_coach_entries"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_example_sets")),
    )
    op.create_table(
        "coach_keyword_weights",
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("bias", sa.Double(), nullable=False),
        sa.Column("weights", postgresql.JSONB(), nullable=False),
        sa.Column("library_digest", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("label", name=op.f("pk_coach_keyword_weights")),
    )
    for table in TABLES:
        op.execute(
            "CREATE TRIGGER replace_dataset_version"
            f" AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table}"
            " FOR EACH STATEMENT EXECUTE FUNCTION replace_dataset_version('content')"
        )


def downgrade() -> None:
    for table in TABLES:
        op.drop_table(table)
