"""Create content, coach and drug tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

TABLES_BY_DATASET = {
    "content": [
        "chapters",
        "lessons",
        "care_plan_items",
        "motivation_messages",
        "coach_entries",
        "coach_terms",
        "urgent_advice",
        "urgent_word_groups",
        "urgent_rules",
        "urgent_example_sets",
    ],
    "drugs": ["drug_names"],
}

CREATE_TRIGGER_FUNCTION = """
CREATE FUNCTION replace_dataset_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE dataset_versions SET version = gen_random_uuid() WHERE dataset = TG_ARGV[0];
    RETURN NULL;
END
$$
"""


def create_version_triggers() -> None:
    op.execute(CREATE_TRIGGER_FUNCTION)
    for dataset, tables in TABLES_BY_DATASET.items():
        op.execute(f"INSERT INTO dataset_versions VALUES ('{dataset}', gen_random_uuid())")
        for table in tables:
            op.execute(
                "CREATE TRIGGER replace_dataset_version"
                f" AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table}"
                f" FOR EACH STATEMENT EXECUTE FUNCTION replace_dataset_version('{dataset}')"
            )


def upgrade() -> None:
    op.create_table(
        "care_plan_items",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("advice", sa.Text(), nullable=True),
        sa.Column("source_refs", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint(
            "section IN ('immediate', 'warning', 'call')", name=op.f("ck_care_plan_items_section")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_plan_items")),
    )
    op.create_table(
        "chapters",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chapters")),
    )
    op.create_table(
        "coach_terms",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), server_default="topic", nullable=False),
        sa.Column("synonyms", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "broader_terms", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.CheckConstraint(
            "role IN ('gout', 'gout_hint', 'topic', 'other_topic', 'detail', 'common', 'ignored')",
            name=op.f("ck_coach_terms_role"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_terms")),
    )
    op.create_table(
        "dataset_versions",
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("dataset", name=op.f("pk_dataset_versions")),
    )
    op.create_table(
        "drug_names",
        sa.Column(
            "lowercase_name", sa.Text(), sa.Computed("lower(name)", persisted=True), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rxcui", sa.Text(), nullable=True),
        sa.Column("is_common", sa.Boolean(), server_default="true", nullable=False),
        sa.PrimaryKeyConstraint("lowercase_name", name=op.f("pk_drug_names")),
    )
    op.create_table(
        "motivation_messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "status IN ('inFlare', 'recovering', 'flareFree30', 'flareFree90', 'noData')",
            name=op.f("ck_motivation_messages_status"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_motivation_messages")),
    )
    op.create_table(
        "urgent_advice",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("withholds_answer", sa.Boolean(), server_default="false", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_urgent_advice")),
    )
    op.create_table(
        "urgent_word_groups",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("phrases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_urgent_word_groups")),
    )
    op.create_table(
        "coach_exchanges",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=True),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("entry_id", sa.Text(), nullable=True),
        sa.Column("matched_question", sa.Text(), nullable=True),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("lesson_id", sa.Text(), nullable=True),
        sa.Column("urgent_advice", sa.Text(), nullable=True),
        sa.Column(
            "asked_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_coach_exchanges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_exchanges")),
        sa.UniqueConstraint("user_id", "request_id", "question"),
    )
    op.create_table(
        "lessons",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("chapter_id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("free", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("source_refs", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(
            ["chapter_id"], ["chapters.id"], name=op.f("fk_lessons_chapter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
    )
    op.create_table(
        "urgent_rules",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("advice_id", sa.Text(), nullable=False),
        sa.Column("patterns", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("context", sa.Text(), nullable=True),
        sa.Column("skip_general_questions", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["advice_id"], ["urgent_advice.id"], name=op.f("fk_urgent_rules_advice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_urgent_rules")),
    )
    op.create_table(
        "urgent_example_sets",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("advice_id", sa.Text(), sa.ForeignKey("urgent_advice.id"), nullable=False),
        sa.Column("messages", postgresql.ARRAY(sa.Text()), nullable=False),
    )
    op.create_table(
        "coach_entries",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("phrasings", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("lesson_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_coach_entries_lesson_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coach_entries")),
    )
    create_version_triggers()


def downgrade() -> None:
    op.drop_table("coach_entries")
    op.drop_table("urgent_example_sets")
    op.drop_table("urgent_rules")
    op.drop_table("lessons")
    op.drop_table("coach_exchanges")
    op.drop_table("urgent_word_groups")
    op.drop_table("urgent_advice")
    op.drop_table("motivation_messages")
    op.drop_table("drug_names")
    op.drop_table("dataset_versions")
    op.drop_table("coach_terms")
    op.drop_table("chapters")
    op.drop_table("care_plan_items")
    op.execute("DROP FUNCTION replace_dataset_version")
