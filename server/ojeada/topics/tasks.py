"""The three concurrent model calls that write a custom topic."""

from pydantic import field_validator

from ojeada.dictionary.tasks import SenseOutput
from ojeada.llm.task import ModelOutput, ModelTask, Text, trim_items
from ojeada.teaching.learner import LearnerInput


class TopicInput(LearnerInput):
    title: str
    description: str | None


class TopicWordOutput(SenseOutput):
    example: Text


class TopicWordsOutput(ModelOutput):
    spanish_title: Text
    words: list[TopicWordOutput]

    @field_validator("words")
    @classmethod
    def trim_words(cls, words: list[TopicWordOutput]) -> list[TopicWordOutput]:
        words_by_lemma = {word.lemma.casefold(): word for word in words}
        return trim_items(list(words_by_lemma.values()), 8, 20)


class TopicSentenceOutput(ModelOutput):
    text: Text
    translation: Text


class TopicPhrasesOutput(ModelOutput):
    phrases: list[TopicSentenceOutput]

    @field_validator("phrases")
    @classmethod
    def trim_phrases(cls, phrases: list[TopicSentenceOutput]) -> list[TopicSentenceOutput]:
        phrases_by_text = {phrase.text.casefold(): phrase for phrase in phrases}
        return trim_items(list(phrases_by_text.values()), 4, 8)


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
