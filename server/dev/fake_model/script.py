"""The sample tutor's conversational lines, as stored in `content/conversation.toml`."""

from pydantic import BaseModel

from dev.fake_model.content_files import read_toml
from dev.fake_model.samples import Band, Utterance


class BandScript(BaseModel):
    describe: Utterance
    farewell: Utterance
    answer_opening: str
    description_extension: str
    acknowledgements: list[Utterance]
    questions: list[Utterance]


class PatternResponse(BaseModel):
    pattern: str
    answer: Utterance


class Subject(BaseModel):
    lemmas: set[str]
    comment: Utterance
    questions: list[Utterance]


class Script(BaseModel):
    spanish_request: Utterance
    word_meaning: Utterance
    word_translation: Utterance
    unknown_word: Utterance
    unknown_answer: Utterance
    noun_praise: Utterance
    bands: dict[Band, BandScript]
    responses: list[PatternResponse]
    subjects: list[Subject]


SCRIPT = read_toml("conversation.toml", Script)
