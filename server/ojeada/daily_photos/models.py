import datetime
from uuid import UUID, uuid4

from sqlalchemy import Column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel
from typing_extensions import TypedDict


class TaggedObject(TypedDict):
    """`labelEs` is an article and a lemma. Points are [x, y] pairs from 0 to 1."""

    labelEs: str
    labelEn: str
    polygon: list[list[float]]
    position: list[float]


class DailyPhoto(SQLModel, table=True):
    __tablename__ = "daily_photo"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    date: datetime.date = Field(unique=True)
    photo_id: UUID = Field(foreign_key="photo.id", unique=True)
    title: str
    objects: list[TaggedObject] = Field(sa_column=Column(JSONB, nullable=False))
