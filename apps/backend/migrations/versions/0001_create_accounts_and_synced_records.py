"""Create accounts and synced records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def create_record_table(name: str, *items: sa.schema.SchemaItem, id_type: type = sa.Uuid) -> None:
    op.create_table(
        name,
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("id", id_type(), primary_key=True),
        *items,
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_index(f"ix_{name}_user_id_version", name, ["user_id", "version"])


def upgrade() -> None:
    op.create_table(
        "deleted_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_users")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("coach_questions_used", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "sync_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("sync_version", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    create_record_table(
        "appointments",
        sa.Column("date", sa.DateTime(timezone=True), nullable=False),
        sa.Column("doctor_label", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("medications", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
    )
    create_record_table(
        "attachments",
        sa.Column("flare_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("kind IN ('photo', 'audio')", name=op.f("ck_attachments_kind")),
    )
    create_record_table(
        "flares",
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("joints", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("triggers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cardinality(joints) > 0", name=op.f("ck_flares_joints")),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_flares_end_date")),
        sa.CheckConstraint("severity BETWEEN 0 AND 10", name=op.f("ck_flares_severity")),
    )
    create_record_table(
        "lesson_progress",
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        id_type=sa.Text,
    )
    create_record_table(
        "medications",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rxcui", sa.Text(), nullable=True),
        sa.Column("dose", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_medications_end_date")),
    )
    create_record_table(
        "profiles",
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("uric_unit", sa.Text(), nullable=False),
        sa.Column("weight_unit", sa.Text(), nullable=False),
        sa.Column("uric_goal", sa.Double(), nullable=True),
        sa.Column("message_time", sa.Text(), nullable=False),
        sa.Column("message_enabled", sa.Boolean(), nullable=False),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "uric_unit IN ('mgdl', 'umol', 'mmol')", name=op.f("ck_profiles_uric_unit")
        ),
        sa.CheckConstraint("weight_unit IN ('kg', 'lb')", name=op.f("ck_profiles_weight_unit")),
        sa.CheckConstraint("id = user_id", name=op.f("ck_profiles_id")),
        sa.CheckConstraint("uric_goal BETWEEN 2 AND 10", name=op.f("ck_profiles_uric_goal")),
    )
    create_record_table(
        "readings",
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(type = 'uric' AND value BETWEEN 0.5 AND 20)"
            " OR (type = 'weight' AND value BETWEEN 20 AND 300)",
            name=op.f("ck_readings_value"),
        ),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    create_record_table(
        "tombstones",
        sa.Column("record_type", sa.Text(), primary_key=True),
    )
    create_record_table(
        "tophi_statuses",
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('none', 'present', 'reducing', 'resolved')",
            name=op.f("ck_tophi_statuses_status"),
        ),
    )


def downgrade() -> None:
    op.drop_table("tophi_statuses")
    op.drop_table("tombstones")
    op.drop_table("sessions")
    op.drop_table("readings")
    op.drop_table("profiles")
    op.drop_table("medications")
    op.drop_table("lesson_progress")
    op.drop_table("flares")
    op.drop_table("attachments")
    op.drop_table("appointments")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("deleted_users")
