import re

import pytest

from ojeada.dictionary.tasks import DICTIONARY_TASK, TRANSLATION_TASK
from ojeada.enums import Level
from ojeada.lessons.tasks import GAP_FILL_TASK, READING_TASK, SPEAKING_TASK
from ojeada.photos.tasks import PHOTO_ANALYSIS_TASK
from ojeada.teaching.learner import LearnerContext, LearnerInput
from ojeada.topics.tasks import TOPIC_TASKS
from ojeada.tutor.tasks import CHAT_TASK, CORRECTION_TASK, TURN_TASK

TEACHING_TASKS = [
    PHOTO_ANALYSIS_TASK,
    GAP_FILL_TASK,
    READING_TASK,
    SPEAKING_TASK,
    CORRECTION_TASK,
    TURN_TASK,
    CHAT_TASK,
    *TOPIC_TASKS,
]
ALL_TASKS = [*TEACHING_TASKS, DICTIONARY_TASK, TRANSLATION_TASK]


def render_prompt(task, level="A1", variety="es-ES"):
    learner = LearnerContext(
        level=level, native_language="fr", variety=variety, goals=[], interests=[]
    )
    return task.render_prompt(LearnerInput(learner=learner))


def list_object_schemas(task):
    schemas = [task.json_schema, *task.json_schema.get("$defs", {}).values()]
    return [schema for schema in schemas if schema["type"] == "object"]


@pytest.mark.parametrize("task", ALL_TASKS, ids=lambda task: task.name)
def test_schema_follows_the_rules_of_strict_mode(task):
    for schema in list_object_schemas(task):
        assert schema["additionalProperties"] is False
        assert schema["required"] == list(schema["properties"])
        for field in schema["properties"].values():
            assert set(field) <= {"type", "title", "items", "enum", "anyOf"} or set(field) == {
                "$ref"
            }


@pytest.mark.parametrize("task", ALL_TASKS, ids=lambda task: task.name)
def test_prompt_explains_every_text_field_of_the_answer(task):
    self_explanatory_fields = {"x", "y", "entries", "question"}
    field_names = {name for schema in list_object_schemas(task) for name in schema["properties"]}

    quoted_names = set(re.findall(r"(?<=[`.])\w+(?=[`.])", render_prompt(task)))

    assert field_names - self_explanatory_fields <= quoted_names


@pytest.mark.parametrize("task", TEACHING_TASKS, ids=lambda task: task.name)
def test_each_level_has_its_own_guidance(task):
    prompts = {render_prompt(task, level).replace(f"Level {level}", "") for level in Level}

    assert len(prompts) == len(Level)


@pytest.mark.parametrize(("variety", "word"), [("es-ES", "ordenador"), ("es-MX", "computadora")])
def test_prompt_teaches_the_variety_and_names_the_native_language(variety, word):
    prompt = render_prompt(GAP_FILL_TASK, variety=variety)

    assert word in prompt
    assert "French" in prompt
