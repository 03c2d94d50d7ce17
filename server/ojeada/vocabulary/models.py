from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from ojeada.clock import get_current_time
from ojeada.enums import Article, Gender, NativeLanguage, PartOfSpeech


class PracticeMode(StrEnum):
    FLASHCARDS = "flashcards"
    CHOICE = "choice"
    LISTENING = "listening"
    TYPING = "typing"
    MATCHING = "matching"
    MIXED = "mixed"


class SavedWord(SQLModel, table=True):
    """The app chooses `id`, so it is unique only together with `user_id`."""

    __tablename__ = "saved_word"
    __table_args__ = (
        UniqueConstraint(
            "user_id",
            "lemma_key",
            "part_of_speech",
            "gender",
            name="saved_word_identity",
            postgresql_nulls_not_distinct=True,
        ),
        CheckConstraint("box BETWEEN 1 AND 5", "saved_word_box"),
        CheckConstraint("lapse_count >= 0", "saved_word_lapse_count"),
        Index("ix_saved_word_user_id_due_at", "user_id", "due_at"),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    lemma: str
    # `lemma` in lower case. Computed in Python, because SQL lower() depends on the collation.
    lemma_key: str
    part_of_speech: PartOfSpeech
    article: Article | None = None
    gender: Gender | None = None
    translation: str
    translation_language: NativeLanguage
    example: str = ""
    example_form: str | None = None
    # Not a foreign key: a save made offline can arrive after its lesson was deleted.
    source_lesson_id: UUID | None = None
    photo_id: UUID | None = Field(None, foreign_key="photo.id", ondelete="SET NULL", index=True)
    position_x: float | None = None
    position_y: float | None = None
    box: int = 1
    due_at: datetime = Field(default_factory=get_current_time)
    lapse_count: int = 0
    # None until the first answer, so that an answer given before the save was synced still wins.
    schedule_updated_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)


class PracticeSession(SQLModel, table=True):
    __tablename__ = "practice_session"
    __table_args__ = (CheckConstraint("correct BETWEEN 0 AND total", "practice_session_score"),)

    user_id: UUID = Field(primary_key=True, foreign_key="user.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    mode: PracticeMode
    correct: int
    total: int
    finished_at: datetime
