"""Caches that all learners share. Neither table holds a learner's sentence or id."""

from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from ojeada.enums import NativeLanguage


class DictionaryEntry(SQLModel, table=True):
    __tablename__ = "dictionary_entry"

    language: NativeLanguage = Field(primary_key=True)
    form: str = Field(primary_key=True)
    senses: list[dict[str, Any]] = Field(sa_type=JSONB)


class CachedTranslation(SQLModel, table=True):
    __tablename__ = "cached_translation"

    language: NativeLanguage = Field(primary_key=True)
    source_hash: str = Field(primary_key=True)
    text: str
