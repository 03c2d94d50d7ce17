from typing import Annotated

from pydantic import Field

from ojeada.enums import Article, Gender, NativeLanguage, PartOfSpeech
from ojeada.schemas import ApiModel, RequestModel

MAX_FORM_COUNT = 300
MAX_FORM_LENGTH = 40


class WordSense(ApiModel):
    lemma: str
    part_of_speech: PartOfSpeech
    article: Article | None
    gender: Gender | None
    translation: str


class LookupRequest(RequestModel):
    forms: list[Annotated[str, Field(max_length=MAX_FORM_LENGTH)]] = Field(
        max_length=MAX_FORM_COUNT
    )


class LookupEntry(ApiModel):
    """`form` is trimmed, lower-case and NFC. `senses` is empty if it is not a Spanish word."""

    form: str
    senses: list[WordSense]


class LookupResult(ApiModel):
    """A form that the model failed to define has no entry, and can be looked up again."""

    language: NativeLanguage
    entries: list[LookupEntry]
