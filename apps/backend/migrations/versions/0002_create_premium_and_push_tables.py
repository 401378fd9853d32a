"""Create premium and push tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
        sa.UniqueConstraint(
            "user_id", "attachment_id", name=op.f("uq_media_files_user_id_attachment_id")
        ),
    )
    op.create_table(
        "pending_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.Column("receipt_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "source IN ('appstore', 'playstore')", name=op.f("ck_pending_receipts_source")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_receipts")),
        sa.UniqueConstraint(
            "user_id",
            "source",
            "receipt_hash",
            name=op.f("uq_pending_receipts_user_id_source_receipt_hash"),
        ),
    )
    op.create_index(
        op.f("ix_pending_receipts_next_check_at"),
        "pending_receipts",
        ["next_check_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("store_subscription_id", sa.Text(), nullable=False),
        sa.Column("replaced_subscription_id", sa.Text(), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("access_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "source IN ('appstore', 'playstore')", name=op.f("ck_subscriptions_source")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "source",
            "store_subscription_id",
            name=op.f("uq_subscriptions_source_store_subscription_id"),
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_subscription_id"),
        "subscriptions",
        ["replaced_subscription_id"],
        unique=False,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("last_scheduled_date", sa.Date(), nullable=False),
        sa.Column("last_sent_date", sa.Date(), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("platform IN ('ios', 'android')", name=op.f("ck_push_tokens_platform")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(op.f("ix_push_tokens_time_zone"), "push_tokens", ["time_zone"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_push_tokens_time_zone"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_replaced_subscription_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_pending_receipts_next_check_at"), table_name="pending_receipts")
    op.drop_table("pending_receipts")
    op.drop_table("media_files")
