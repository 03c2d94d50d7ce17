import re

import pytest

from ojeada.enums import PartOfSpeech
from ojeada.topics.built_in import load_built_in_topics

DEFINITIONS = [built_in.definition for built_in in load_built_in_topics()]

parametrize_topics = pytest.mark.parametrize("topic", DEFINITIONS, ids=lambda topic: topic.title)


def test_eight_topics_ship_and_three_are_free():
    assert len(DEFINITIONS) == 8
    assert {topic.title for topic in DEFINITIONS if topic.is_free} == {"Food", "Travel", "At home"}


@parametrize_topics
def test_topic_has_20_distinct_words_and_8_distinct_phrases(topic):
    assert len(topic.words) == len({word.lemma for word in topic.words}) == 20
    assert len(topic.phrases) == len({phrase.text for phrase in topic.phrases}) == 8


@parametrize_topics
def test_topic_has_one_story_for_each_level(topic):
    assert [story.level for story in topic.stories] == ["beginner", "intermediate"]


@parametrize_topics
def test_photo_has_4_to_8_marked_objects(topic):
    assert 4 <= len(topic.photo.objects) <= 8
    assert all(item.position for item in topic.photo.objects)


@parametrize_topics
def test_every_example_contains_its_lemma(topic):
    for word in [*topic.words, *topic.photo.objects]:
        assert word.lemma in re.findall(r"\w+", word.example.lower())


@parametrize_topics
def test_only_nouns_have_an_article_and_a_gender(topic):
    for word in topic.words:
        is_noun = word.part_of_speech is PartOfSpeech.NOUN
        assert bool(word.article) == bool(word.gender) == is_noun


@parametrize_topics
def test_question_and_exclamation_marks_are_paired(topic):
    sentences = [*topic.phrases, *(line for story in topic.stories for line in story.sentences)]
    for text in [*(line.text for line in sentences), *(word.example for word in topic.words)]:
        assert (text.count("¿"), text.count("¡")) == (text.count("?"), text.count("!"))
