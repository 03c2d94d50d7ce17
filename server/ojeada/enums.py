"""Closed sets that several domains share. PostgreSQL stores the member names."""

from enum import StrEnum


class Level(StrEnum):
    A1 = "A1"
    A2 = "A2"
    B1 = "B1"
    B2 = "B2"
    C1 = "C1"
    C2 = "C2"


class NativeLanguage(StrEnum):
    """An ISO 639-1 language code."""

    ENGLISH = "en"
    FRENCH = "fr"
    GERMAN = "de"
    ITALIAN = "it"
    PORTUGUESE = "pt"
    DUTCH = "nl"
    POLISH = "pl"
    SWEDISH = "sv"
    DANISH = "da"
    NORWEGIAN = "no"
    RUSSIAN = "ru"
    TURKISH = "tr"
    ARABIC = "ar"
    HINDI = "hi"
    THAI = "th"
    VIETNAMESE = "vi"
    JAPANESE = "ja"
    KOREAN = "ko"
    CHINESE = "zh"

    @property
    def english_name(self) -> str:
        return self.name.title()


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    DETERMINER = "determiner"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    INTERJECTION = "interjection"
    NUMERAL = "numeral"
    PHRASE = "phrase"


class Gender(StrEnum):
    MASCULINE = "masculine"
    FEMININE = "feminine"


class Article(StrEnum):
    EL = "el"
    LA = "la"
    LOS = "los"
    LAS = "las"


class Goal(StrEnum):
    TRAVEL = "travel"
    WORK = "work"
    STUDY = "study"
    MOVING_ABROAD = "moving_abroad"
    DAILY_LIFE = "daily_life"


class Interest(StrEnum):
    FOOD = "food"
    TRAVEL = "travel"
    NATURE = "nature"
    ANIMALS = "animals"
    MUSIC = "music"
    FILM = "film"
    BOOKS = "books"
    ART = "art"
    HISTORY = "history"
    SPORTS = "sports"
    TECHNOLOGY = "technology"
    FASHION = "fashion"


class VoiceId(StrEnum):
    LUCIA = "lucia"
    MATEO = "mateo"
    VALENTINA = "valentina"
    DIEGO = "diego"
