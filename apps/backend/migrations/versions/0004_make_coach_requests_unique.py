"""Make coach requests unique"""

from alembic import op

revision = "0004"
down_revision = "0003"

INDEX_NAME = "ix_coach_exchanges_user_id_request_id"
CONSTRAINT_NAME = "uq_coach_exchanges_user_id_request_id_question"


def upgrade() -> None:
    op.create_unique_constraint(
        CONSTRAINT_NAME, "coach_exchanges", ["user_id", "request_id", "question"]
    )
    op.drop_index(INDEX_NAME)


def downgrade() -> None:
    op.create_index(INDEX_NAME, "coach_exchanges", ["user_id", "request_id"])
    op.drop_constraint(CONSTRAINT_NAME, "coach_exchanges")
