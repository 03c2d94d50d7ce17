"""Initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "cached_audio",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("content_type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index(
        op.f("ix_cached_audio_last_used_at"), "cached_audio", ["last_used_at"], unique=False
    )
    op.create_table(
        "cached_translation",
        sa.Column(
            "language",
            sa.Enum(
                "ENGLISH",
                "FRENCH",
                "GERMAN",
                "ITALIAN",
                "PORTUGUESE",
                "DUTCH",
                "POLISH",
                "SWEDISH",
                "DANISH",
                "NORWEGIAN",
                "RUSSIAN",
                "TURKISH",
                "ARABIC",
                "HINDI",
                "THAI",
                "VIETNAMESE",
                "JAPANESE",
                "KOREAN",
                "CHINESE",
                name="nativelanguage",
            ),
            nullable=False,
        ),
        sa.Column("source_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("language", "source_hash"),
    )
    op.create_table(
        "dictionary_entry",
        sa.Column(
            "language",
            sa.Enum(
                "ENGLISH",
                "FRENCH",
                "GERMAN",
                "ITALIAN",
                "PORTUGUESE",
                "DUTCH",
                "POLISH",
                "SWEDISH",
                "DANISH",
                "NORWEGIAN",
                "RUSSIAN",
                "TURKISH",
                "ARABIC",
                "HINDI",
                "THAI",
                "VIETNAMESE",
                "JAPANESE",
                "KOREAN",
                "CHINESE",
                name="nativelanguage",
            ),
            nullable=False,
        ),
        sa.Column("form", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("senses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("language", "form"),
    )
    op.create_table(
        "operator",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_user_auth_subject",
        "user",
        ["auth_subject"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_user_deleted_at",
        "user",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "work_claim",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_table(
        "active_date",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "local_date"),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "entitlement",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tier", sa.Enum("FREE", "PREMIUM", name="tier"), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("source", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "operator_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["operator_id"], ["operator.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_operator_session_operator_id"), "operator_session", ["operator_id"], unique=False
    )
    op.create_table(
        "password_reset_code",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("SNAP", "DAILY", "TOPIC", name="photokind"), nullable=False),
        sa.Column("storage_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "analysis", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("upload_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("available_on", sa.Date(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("(kind = 'SNAP') = (owner_id IS NOT NULL)", name="photo_owner"),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("owner_id", "upload_hash", name="photo_upload"),
    )
    op.create_table(
        "practice_session",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "FLASHCARDS",
                "CHOICE",
                "LISTENING",
                "TYPING",
                "MATCHING",
                "MIXED",
                name="practicemode",
            ),
            nullable=False,
        ),
        sa.Column("correct", sa.Integer(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("correct BETWEEN 0 AND total", name="practice_session_score"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "profile",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "native_language",
            sa.Enum(
                "ENGLISH",
                "FRENCH",
                "GERMAN",
                "ITALIAN",
                "PORTUGUESE",
                "DUTCH",
                "POLISH",
                "SWEDISH",
                "DANISH",
                "NORWEGIAN",
                "RUSSIAN",
                "TURKISH",
                "ARABIC",
                "HINDI",
                "THAI",
                "VIETNAMESE",
                "JAPANESE",
                "KOREAN",
                "CHINESE",
                name="nativelanguage",
            ),
            nullable=False,
        ),
        sa.Column(
            "level", sa.Enum("A1", "A2", "B1", "B2", "C1", "C2", name="level"), nullable=False
        ),
        sa.Column(
            "goals",
            sa.ARRAY(
                sa.Enum("TRAVEL", "WORK", "STUDY", "MOVING_ABROAD", "DAILY_LIFE", name="goal")
            ),
            nullable=False,
        ),
        sa.Column(
            "interests",
            sa.ARRAY(
                sa.Enum(
                    "FOOD",
                    "TRAVEL",
                    "NATURE",
                    "ANIMALS",
                    "MUSIC",
                    "FILM",
                    "BOOKS",
                    "ART",
                    "HISTORY",
                    "SPORTS",
                    "TECHNOLOGY",
                    "FASHION",
                    name="interest",
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "voice_id",
            sa.Enum("LUCIA", "MATEO", "VALENTINA", "DIEGO", name="voiceid"),
            nullable=False,
        ),
        sa.Column("speech_rate", sa.Float(), nullable=False),
        sa.Column("reminder_on", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("push_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.CheckConstraint("speech_rate BETWEEN 0.6 AND 1", name="profile_speech_rate"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "purchase",
        sa.Column("source", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("purchase_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("source", "purchase_id"),
    )
    op.create_index(op.f("ix_purchase_user_id"), "purchase", ["user_id"], unique=False)
    op.create_table(
        "quota_reservation",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("LESSON", "CHAT_MESSAGE", name="quotakind"), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "kind", "resource_id"),
    )
    op.create_index(
        "ix_quota_reservation_user_date",
        "quota_reservation",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index(
        op.f("ix_rate_limit_counter_user_id"), "rate_limit_counter", ["user_id"], unique=False
    )
    op.create_table(
        "streak",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("current", sa.Integer(), nullable=False),
        sa.Column("longest", sa.Integer(), nullable=False),
        sa.Column("last_active_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "daily_photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("objects", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photo.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("date"),
        sa.UniqueConstraint("photo_id"),
    )
    op.create_table(
        "saved_word",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lemma", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lemma_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "part_of_speech",
            sa.Enum(
                "NOUN",
                "VERB",
                "ADJECTIVE",
                "ADVERB",
                "PRONOUN",
                "DETERMINER",
                "PREPOSITION",
                "CONJUNCTION",
                "INTERJECTION",
                "NUMERAL",
                "PHRASE",
                name="partofspeech",
            ),
            nullable=False,
        ),
        sa.Column("article", sa.Enum("EL", "LA", "LOS", "LAS", name="article"), nullable=True),
        sa.Column("gender", sa.Enum("MASCULINE", "FEMININE", name="gender"), nullable=True),
        sa.Column("translation", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "translation_language",
            sa.Enum(
                "ENGLISH",
                "FRENCH",
                "GERMAN",
                "ITALIAN",
                "PORTUGUESE",
                "DUTCH",
                "POLISH",
                "SWEDISH",
                "DANISH",
                "NORWEGIAN",
                "RUSSIAN",
                "TURKISH",
                "ARABIC",
                "HINDI",
                "THAI",
                "VIETNAMESE",
                "JAPANESE",
                "KOREAN",
                "CHINESE",
                name="nativelanguage",
            ),
            nullable=False,
        ),
        sa.Column("example", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("example_form", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("source_lesson_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("position_x", sa.Float(), nullable=True),
        sa.Column("position_y", sa.Float(), nullable=True),
        sa.Column("box", sa.Integer(), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("lapse_count", sa.Integer(), nullable=False),
        sa.Column("schedule_updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("box BETWEEN 1 AND 5", name="saved_word_box"),
        sa.CheckConstraint("lapse_count >= 0", name="saved_word_lapse_count"),
        sa.ForeignKeyConstraint(["photo_id"], ["photo.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
        sa.UniqueConstraint(
            "user_id",
            "lemma_key",
            "part_of_speech",
            "gender",
            name="saved_word_identity",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_saved_word_photo_id"), "saved_word", ["photo_id"], unique=False)
    op.create_index(
        "ix_saved_word_user_id_due_at", "saved_word", ["user_id", "due_at"], unique=False
    )
    op.create_table(
        "topic",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("spanish_title", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("display_order", sa.Integer(), nullable=False),
        sa.Column(
            "goals",
            sa.ARRAY(
                sa.Enum("TRAVEL", "WORK", "STUDY", "MOVING_ABROAD", "DAILY_LIFE", name="goal")
            ),
            nullable=False,
        ),
        sa.Column(
            "interests",
            sa.ARRAY(
                sa.Enum(
                    "FOOD",
                    "TRAVEL",
                    "NATURE",
                    "ANIMALS",
                    "MUSIC",
                    "FILM",
                    "BOOKS",
                    "ART",
                    "HISTORY",
                    "SPORTS",
                    "TECHNOLOGY",
                    "FASHION",
                    name="interest",
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "status", sa.Enum("GENERATING", "READY", "FAILED", name="topicstatus"), nullable=False
        ),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "language",
            sa.Enum(
                "ENGLISH",
                "FRENCH",
                "GERMAN",
                "ITALIAN",
                "PORTUGUESE",
                "DUTCH",
                "POLISH",
                "SWEDISH",
                "DANISH",
                "NORWEGIAN",
                "RUSSIAN",
                "TURKISH",
                "ARABIC",
                "HINDI",
                "THAI",
                "VIETNAMESE",
                "JAPANESE",
                "KOREAN",
                "CHINESE",
                name="nativelanguage",
            ),
            nullable=False,
        ),
        sa.Column("failure_message", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("generation_started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("was_resumed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("(status = 'READY') = (content IS NOT NULL)", name="topic_content"),
        sa.CheckConstraint(
            "(owner_id IS NULL) = (photo_id IS NOT NULL)", name="topic_owner_or_photo"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photo.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_topic_generation_started_at",
        "topic",
        ["generation_started_at"],
        unique=False,
        postgresql_where=sa.text("status = 'GENERATING'"),
    )
    op.create_index(op.f("ix_topic_owner_id"), "topic", ["owner_id"], unique=False)
    op.create_index(op.f("ix_topic_photo_id"), "topic", ["photo_id"], unique=False)
    op.create_table(
        "lesson",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("topic_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "level", sa.Enum("A1", "A2", "B1", "B2", "C1", "C2", name="level"), nullable=False
        ),
        sa.Column(
            "language",
            sa.Enum(
                "ENGLISH",
                "FRENCH",
                "GERMAN",
                "ITALIAN",
                "PORTUGUESE",
                "DUTCH",
                "POLISH",
                "SWEDISH",
                "DANISH",
                "NORWEGIAN",
                "RUSSIAN",
                "TURKISH",
                "ARABIC",
                "HINDI",
                "THAI",
                "VIETNAMESE",
                "JAPANESE",
                "KOREAN",
                "CHINESE",
                name="nativelanguage",
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "GENERATING", "READY", "IN_PROGRESS", "COMPLETED", "FAILED", name="lessonstatus"
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum("ERROR", "TIMEOUT", "REFUSED", "CANCELLED", name="lessonfailure"),
            nullable=True,
        ),
        sa.Column("model_input", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("objects", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("turns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("current_step", sa.Integer(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("counts_for_day", sa.Date(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint("(status = 'FAILED') = (failure IS NOT NULL)", name="lesson_failure"),
        sa.CheckConstraint("current_step BETWEEN 1 AND 5", name="lesson_current_step"),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photo.id"],
        ),
        sa.ForeignKeyConstraint(["topic_id"], ["topic.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_lesson_job",
        "lesson",
        ["status", "attempt_started_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('GENERATING', 'FAILED')"),
    )
    op.create_index(op.f("ix_lesson_photo_id"), "lesson", ["photo_id"], unique=False)
    op.create_index(op.f("ix_lesson_topic_id"), "lesson", ["topic_id"], unique=False)
    op.create_index(
        "ix_lesson_user_started", "lesson", ["user_id", "started_at", "id"], unique=False
    )
    op.create_table(
        "chat_thread",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["lesson_id"], ["lesson.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_chat_thread_lesson_id"), "chat_thread", ["lesson_id"], unique=False)
    op.create_index(
        "ix_chat_thread_user_updated", "chat_thread", ["user_id", "updated_at"], unique=False
    )
    op.create_table(
        "correction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lesson_id", sa.Uuid(), nullable=True),
        sa.Column("daily_id", sa.Uuid(), nullable=True),
        sa.Column("original", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("corrected", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("improved", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("feedback", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("notes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("(lesson_id IS NULL) <> (daily_id IS NULL)", name="correction_subject"),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name="correction_score"),
        sa.ForeignKeyConstraint(["daily_id"], ["daily_photo.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["lesson_id"], ["lesson.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_correction_daily_id"), "correction", ["daily_id"], unique=False)
    op.create_index(op.f("ix_correction_lesson_id"), "correction", ["lesson_id"], unique=False)
    op.create_index("ix_correction_user_daily", "correction", ["user_id", "daily_id"], unique=False)
    op.create_table(
        "step_result",
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("step", sa.Integer(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("correct_count", sa.Integer(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.CheckConstraint("correct_count BETWEEN 0 AND total", name="step_result_correct_count"),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name="step_result_score"),
        sa.CheckConstraint("step BETWEEN 1 AND 5", name="step_result_step"),
        sa.ForeignKeyConstraint(["lesson_id"], ["lesson.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("lesson_id", "step"),
    )
    op.create_table(
        "chat_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("role", sa.Enum("TUTOR", "LEARNER", name="chatrole"), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("better_version", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("translation", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("starters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["thread_id"], ["chat_thread.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("thread_id", "sequence", name="chat_message_sequence"),
    )


def downgrade() -> None:
    op.drop_table("chat_message")
    op.drop_table("step_result")
    op.drop_index("ix_correction_user_daily", table_name="correction")
    op.drop_index(op.f("ix_correction_lesson_id"), table_name="correction")
    op.drop_index(op.f("ix_correction_daily_id"), table_name="correction")
    op.drop_table("correction")
    op.drop_index("ix_chat_thread_user_updated", table_name="chat_thread")
    op.drop_index(op.f("ix_chat_thread_lesson_id"), table_name="chat_thread")
    op.drop_table("chat_thread")
    op.drop_index("ix_lesson_user_started", table_name="lesson")
    op.drop_index(op.f("ix_lesson_topic_id"), table_name="lesson")
    op.drop_index(op.f("ix_lesson_photo_id"), table_name="lesson")
    op.drop_index(
        "ix_lesson_job",
        table_name="lesson",
        postgresql_where=sa.text("status IN ('GENERATING', 'FAILED')"),
    )
    op.drop_table("lesson")
    op.drop_index(op.f("ix_topic_photo_id"), table_name="topic")
    op.drop_index(op.f("ix_topic_owner_id"), table_name="topic")
    op.drop_index(
        "ix_topic_generation_started_at",
        table_name="topic",
        postgresql_where=sa.text("status = 'GENERATING'"),
    )
    op.drop_table("topic")
    op.drop_index("ix_saved_word_user_id_due_at", table_name="saved_word")
    op.drop_index(op.f("ix_saved_word_photo_id"), table_name="saved_word")
    op.drop_table("saved_word")
    op.drop_table("daily_photo")
    op.drop_table("streak")
    op.drop_index(op.f("ix_rate_limit_counter_user_id"), table_name="rate_limit_counter")
    op.drop_table("rate_limit_counter")
    op.drop_index("ix_quota_reservation_user_date", table_name="quota_reservation")
    op.drop_table("quota_reservation")
    op.drop_index(op.f("ix_purchase_user_id"), table_name="purchase")
    op.drop_table("purchase")
    op.drop_table("profile")
    op.drop_table("practice_session")
    op.drop_table("photo")
    op.drop_table("password_reset_code")
    op.drop_index(op.f("ix_operator_session_operator_id"), table_name="operator_session")
    op.drop_table("operator_session")
    op.drop_table("entitlement")
    op.drop_index(op.f("ix_auth_session_user_id"), table_name="auth_session")
    op.drop_index(op.f("ix_auth_session_expires_at"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("active_date")
    op.drop_table("work_claim")
    op.drop_index(
        "ix_user_deleted_at", table_name="user", postgresql_where=sa.text("deleted_at IS NOT NULL")
    )
    op.drop_index(
        "ix_user_auth_subject", table_name="user", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_table("user")
    op.drop_table("operator")
    op.drop_table("dictionary_entry")
    op.drop_table("cached_translation")
    op.drop_index(op.f("ix_cached_audio_last_used_at"), table_name="cached_audio")
    op.drop_table("cached_audio")
