"""The model calls that fill the shared dictionary and translation caches."""

from typing import Self

from pydantic import BaseModel, ConfigDict, ValidationInfo, field_validator, model_validator

from ojeada.enums import Article, Gender, NativeLanguage, PartOfSpeech
from ojeada.llm.task import ModelInput, ModelOutput, ModelTask, OptionalText, Text

MAX_SENSE_COUNT = 3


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
            self.lemma = self.lemma.removeprefix(f"{self.article} ")
        return self


class EntryOutput(ModelOutput):
    form: OptionalText
    senses: list[SenseOutput]

    @field_validator("senses")
    @classmethod
    def trim_senses(cls, senses: list[SenseOutput]) -> list[SenseOutput]:
        return senses[:MAX_SENSE_COUNT]


class DictionaryOutput(ModelOutput):
    entries: list[EntryOutput]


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
