"""The three concurrent model calls that write a custom topic."""

from typing import Annotated

from pydantic import field_validator

from ojeada.dictionary.tasks import SenseOutput
from ojeada.llm.task import ModelOutput, ModelTask, Text, keep_valid_items, trim_items
from ojeada.teaching.learner import LearnerInput

MIN_WORD_COUNT = 8
MAX_WORD_COUNT = 20
MIN_PHRASE_COUNT = 4
MAX_PHRASE_COUNT = 8


class TopicInput(LearnerInput):
    title: str
    description: str | None


class TopicWordOutput(SenseOutput):
    example: Text


class TopicWordsOutput(ModelOutput):
    spanish_title: Text
    words: Annotated[list[TopicWordOutput], keep_valid_items(MIN_WORD_COUNT, MAX_WORD_COUNT)]

    @field_validator("words")
    @classmethod
    def remove_duplicate_words(cls, words: list[TopicWordOutput]) -> list[TopicWordOutput]:
        words_by_lemma = {word.lemma.casefold(): word for word in words}
        return trim_items(list(words_by_lemma.values()), MIN_WORD_COUNT, MAX_WORD_COUNT)


class TopicSentenceOutput(ModelOutput):
    text: Text
    translation: Text


class TopicPhrasesOutput(ModelOutput):
    phrases: Annotated[
        list[TopicSentenceOutput], keep_valid_items(MIN_PHRASE_COUNT, MAX_PHRASE_COUNT)
    ]

    @field_validator("phrases")
    @classmethod
    def remove_duplicate_phrases(
        cls, phrases: list[TopicSentenceOutput]
    ) -> list[TopicSentenceOutput]:
        phrases_by_text = {phrase.text.casefold(): phrase for phrase in phrases}
        return trim_items(list(phrases_by_text.values()), MIN_PHRASE_COUNT, MAX_PHRASE_COUNT)


class TopicStoryOutput(ModelOutput):
    title: TopicSentenceOutput
    sentences: list[TopicSentenceOutput]

    @field_validator("sentences")
    @classmethod
    def trim_sentences(cls, sentences: list[TopicSentenceOutput]) -> list[TopicSentenceOutput]:
        # The maximum is twice the requested count, since trimming removes a story's ending.
        return trim_items(sentences, 3, 12)


class TopicStoriesOutput(ModelOutput):
    beginner: TopicStoryOutput
    intermediate: TopicStoryOutput


TOPIC_WORDS_TASK = ModelTask("topics/prompts/words.md", TopicInput, TopicWordsOutput)
TOPIC_PHRASES_TASK = ModelTask("topics/prompts/phrases.md", TopicInput, TopicPhrasesOutput)
TOPIC_STORIES_TASK = ModelTask("topics/prompts/stories.md", TopicInput, TopicStoriesOutput)
TOPIC_TASKS = (TOPIC_WORDS_TASK, TOPIC_PHRASES_TASK, TOPIC_STORIES_TASK)
