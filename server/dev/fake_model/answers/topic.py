import re

from pydantic import BaseModel

from dev.fake_model.answers.dictionary import build_sense_output
from dev.fake_model.content_files import read_toml
from dev.fake_model.spanish.lexicon import get_sense
from ojeada.topics.tasks import (
    TopicInput,
    TopicPhrasesOutput,
    TopicSentenceOutput,
    TopicStoriesOutput,
    TopicWordOutput,
    TopicWordsOutput,
)

_COOKING_TITLE = re.compile(r"\b(cook|kitchen|recipe|cocina|cuisine)", re.IGNORECASE)


class SampleWord(BaseModel):
    lemma: str
    example: str


class SampleTopic(BaseModel):
    spanish_title: str
    words: list[SampleWord]
    phrases: list[TopicSentenceOutput]
    stories: TopicStoriesOutput


def _select_topic(document: TopicInput) -> SampleTopic:
    name = "cooking" if _COOKING_TITLE.search(document.title) else "general"
    return read_toml(f"custom-topics/{name}.toml", SampleTopic)


def write_topic_words(document: TopicInput) -> TopicWordsOutput:
    topic = _select_topic(document)
    language = document.learner.native_language
    words = [
        TopicWordOutput(
            **build_sense_output(get_sense(word.lemma), language).model_dump(), example=word.example
        )
        for word in topic.words
    ]
    return TopicWordsOutput(spanish_title=topic.spanish_title, words=words)


def write_topic_phrases(document: TopicInput) -> TopicPhrasesOutput:
    return TopicPhrasesOutput(phrases=_select_topic(document).phrases)


def write_topic_stories(document: TopicInput) -> TopicStoriesOutput:
    return _select_topic(document).stories
