from enum import StrEnum


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    DETERMINER = "determiner"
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
