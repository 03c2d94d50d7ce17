"""Initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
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
        "password_reset_code",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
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


def downgrade() -> None:
    op.drop_table("streak")
    op.drop_index(op.f("ix_rate_limit_counter_user_id"), table_name="rate_limit_counter")
    op.drop_table("rate_limit_counter")
    op.drop_index("ix_quota_reservation_user_date", table_name="quota_reservation")
    op.drop_table("quota_reservation")
    op.drop_index(op.f("ix_purchase_user_id"), table_name="purchase")
    op.drop_table("purchase")
    op.drop_table("profile")
    op.drop_table("password_reset_code")
    op.drop_table("entitlement")
    op.drop_index(op.f("ix_auth_session_user_id"), table_name="auth_session")
    op.drop_index(op.f("ix_auth_session_expires_at"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("active_date")
    op.drop_index(
        "ix_user_deleted_at", table_name="user", postgresql_where=sa.text("deleted_at IS NOT NULL")
    )
    op.drop_index(
        "ix_user_auth_subject", table_name="user", postgresql_where=sa.text("deleted_at IS NULL")
    )
    op.drop_table("user")
