from typing import Annotated, Self

from fastapi import Depends, Form
from pydantic import BaseModel, Field, Json, model_validator

from ojeada.daily_photos.drafts import Draft, DraftObject

Coordinate = Annotated[float, Field(ge=0, le=1)]


class DraftForm(BaseModel):
    """The editor's form. Each object adds one entry to each of the three lists."""

    date: str = ""
    title: str = ""
    label_es: list[str] = []
    label_en: list[str] = []
    polygon: list[Json[list[tuple[Coordinate, Coordinate]]]] = []

    @model_validator(mode="after")
    def check_list_lengths(self) -> Self:
        if not len(self.label_es) == len(self.label_en) == len(self.polygon):
            raise ValueError("label_es, label_en and polygon must have the same length")
        return self


async def read_draft(form: Annotated[DraftForm, Form()]) -> Draft:
    objects = list(map(DraftObject, form.label_es, form.label_en, form.polygon))
    return Draft(form.date, form.title, objects)


SubmittedDraft = Annotated[Draft, Depends(read_draft)]
