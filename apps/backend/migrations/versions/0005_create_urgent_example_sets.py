"""Create urgent example sets"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "urgent_example_sets",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("advice_id", sa.Text(), sa.ForeignKey("urgent_advice.id"), nullable=False),
        sa.Column("messages", postgresql.ARRAY(sa.Text()), nullable=False),
    )
    op.execute(
        "CREATE TRIGGER replace_dataset_version"
        " AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON urgent_example_sets"
        " FOR EACH STATEMENT EXECUTE FUNCTION replace_dataset_version('content')"
    )


def downgrade() -> None:
    op.drop_table("urgent_example_sets")
