"""The model calls that fill the shared dictionary and translation caches."""

import re
from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, ValidationInfo, field_validator, model_validator

from ojeada.dictionary.schemas import MAX_FORM_COUNT
from ojeada.enums import Article, Gender, NativeLanguage, PartOfSpeech
from ojeada.llm.task import ModelInput, ModelOutput, ModelTask, OptionalText, Text, keep_valid_items

MAX_SENSE_COUNT = 3

_LEADING_ARTICLE = re.compile(r"^(el|la|los|las|una?)\s+", re.IGNORECASE)
# "el" implies no gender, because of feminine nouns such as "el agua".
ARTICLE_GENDERS = {
    Article.LA: Gender.FEMININE,
    Article.LAS: Gender.FEMININE,
    Article.LOS: Gender.MASCULINE,
}


def remove_article(noun: str) -> str:
    return _LEADING_ARTICLE.sub("", noun)


class DictionaryInput(ModelInput):
    native_language: NativeLanguage
    forms: list[str]


class SenseOutput(ModelOutput):
    lemma: Text
    part_of_speech: PartOfSpeech
    article: Article | None
    gender: Gender | None
    translation: Text

    @model_validator(mode="after")
    def keep_article_on_nouns_only(self) -> Self:
        if self.part_of_speech is not PartOfSpeech.NOUN:
            self.article = self.gender = None
        elif self.article:
            self.lemma = remove_article(self.lemma)
            self.gender = ARTICLE_GENDERS.get(self.article, self.gender)
        return self


class EntryOutput(ModelOutput):
    form: OptionalText
    senses: list[SenseOutput]

    @field_validator("senses")
    @classmethod
    def trim_senses(cls, senses: list[SenseOutput]) -> list[SenseOutput]:
        return senses[:MAX_SENSE_COUNT]


class DictionaryOutput(ModelOutput):
    entries: Annotated[list[EntryOutput], keep_valid_items(1, MAX_FORM_COUNT)]


class TranslationSource(BaseModel):
    """`spanish` is the text that `english` renders, and selects its sense ("glass": "el vaso")."""

    model_config = ConfigDict(frozen=True)

    english: str
    spanish: str


class TranslationInput(ModelInput):
    native_language: NativeLanguage
    sources: list[TranslationSource]


class TranslationOutput(ModelOutput):
    translations: list[Text]

    @model_validator(mode="after")
    def require_one_translation_per_source(self, info: ValidationInfo) -> Self:
        document = info.context
        if document and len(self.translations) != len(document.sources):
            raise ValueError(f"translations must have exactly {len(document.sources)} items")
        return self


DICTIONARY_TASK = ModelTask("dictionary/prompts/lookup.md", DictionaryInput, DictionaryOutput)
TRANSLATION_TASK = ModelTask(
    "dictionary/prompts/translation.md", TranslationInput, TranslationOutput
)
