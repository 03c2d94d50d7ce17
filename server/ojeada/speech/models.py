from datetime import datetime

from sqlmodel import Field, SQLModel

from ojeada.clock import get_current_time


class CachedAudio(SQLModel, table=True):
    """One synthesized file. `key` hashes the text and voice; the text itself is not stored."""

    __tablename__ = "cached_audio"

    key: str = Field(primary_key=True)
    content_type: str
    last_used_at: datetime = Field(default_factory=get_current_time, index=True)
