"""Every answer goes through the real model client, and so through the real validation."""

import json
from io import BytesIO

import httpx
import pytest
from PIL import Image

from dev.fake_model.application import FakeModel
from dev.fake_model.photo_matching import PHOTO_DIRECTORY
from dev.fake_model.samples import load_lesson_sets, load_scenes
from ojeada.dictionary.tasks import DICTIONARY_TASK, TRANSLATION_TASK
from ojeada.lessons.tasks import GAP_FILL_TASK, READING_TASK, SPEAKING_TASK
from ojeada.llm.client import ModelClient
from ojeada.photos.tasks import PHOTO_ANALYSIS_TASK
from ojeada.settings import SERVER_DIRECTORY
from ojeada.topics.tasks import TOPIC_PHRASES_TASK, TOPIC_STORIES_TASK, TOPIC_WORDS_TASK
from ojeada.tutor.tasks import CHAT_TASK, CORRECTION_TASK, TURN_TASK

CAFE = {
    "title": "Un café solo",
    "description": "",
    "objects": ["la taza", "el café", "la cuchara", "el plato"],
}


@pytest.fixture
async def generate(settings):
    transport = httpx.ASGITransport(FakeModel().application)
    async with httpx.AsyncClient(transport=transport) as http_client:
        client = ModelClient(settings, http_client)

        async def generate_output(task, jpeg=None, level="A2", language="en", **fields):
            learner = {
                "level": level,
                "native_language": language,
                "variety": "es-ES",
                "goals": [],
                "interests": [],
            }
            defaults = {"learner": learner, "native_language": language, "history": []}
            defaults |= dict.fromkeys(["topic", "task", "lesson", "last_photo", "description"])
            defaults |= {"scene": CAFE, "review_words": [], "is_final_turn": False}
            document = task.input_type.model_validate(defaults | fields)
            return await client.generate(task, document, jpeg)

        yield generate_output


def encode_jpeg(image):
    buffer = BytesIO()
    image.convert("RGB").save(buffer, "JPEG", quality=50)
    return buffer.getvalue()


@pytest.mark.parametrize("path", sorted(PHOTO_DIRECTORY.glob("*.jpg")), ids=lambda path: path.stem)
async def test_resized_sample_photo_gets_its_own_marked_objects(generate, path):
    analysis = await generate(PHOTO_ANALYSIS_TASK, encode_jpeg(Image.open(path).reduce(3)))

    assert analysis.title == load_scenes()[path.stem].title
    assert 4 <= len(analysis.objects) <= 8
    assert all(item.position for item in analysis.objects)


async def test_unknown_photo_gets_the_desk_without_markers(generate):
    analysis = await generate(PHOTO_ANALYSIS_TASK, encode_jpeg(Image.radial_gradient("L")))

    assert analysis.objects[0].lemma == "escritorio"
    assert not any(item.position for item in analysis.objects)


async def test_blank_photo_has_no_objects(generate):
    analysis = await generate(PHOTO_ANALYSIS_TASK, encode_jpeg(Image.new("RGB", (90, 60), "teal")))

    assert analysis.status == "no_objects"


async def test_photo_objects_have_french_meanings(generate):
    jpeg = (PHOTO_DIRECTORY / "cafe-espresso.jpg").read_bytes()

    analysis = await generate(PHOTO_ANALYSIS_TASK, jpeg, language="fr")

    assert {"tasse", "soucoupe"} <= {item.translation for item in analysis.objects}


@pytest.mark.parametrize("title", load_lesson_sets())
async def test_lesson_is_valid_and_differs_in_each_band(generate, title):
    for task in (GAP_FILL_TASK, READING_TASK, SPEAKING_TASK):
        outputs = [
            await generate(task, level=level, scene=CAFE | {"title": title})
            for level in ("A1", "B2", "C1")
        ]

        assert len({output.model_dump_json() for output in outputs}) == 3


@pytest.mark.parametrize("level", ["A1", "B1", "C1"])
async def test_describe_task_names_an_object_of_the_photo(generate, level):
    speaking = await generate(SPEAKING_TASK, level=level)

    assert "la taza" in speaking.describe.text


def test_readings_have_60_to_200_words_and_lengthen_with_the_band():
    for title, lesson_set in load_lesson_sets().items():
        a, b, c = (len(lesson.reading.text.split()) for lesson in lesson_set.lessons.values())

        assert 60 <= a < b < c <= 200, title


def test_every_scene_and_built_in_topic_has_its_own_lessons():
    topic_paths = (SERVER_DIRECTORY / "ojeada/topics/content").glob("*.json")
    titles = [json.loads(path.read_bytes())["photo"]["title"] for path in topic_paths]
    titles += [scene.title for scene in load_scenes().values()]

    assert sorted(titles) == sorted(load_lesson_sets())


async def test_description_is_corrected_and_states_the_limits(generate):
    correction = await generate(CORRECTION_TASK, text="yo tiene un gato")

    assert correction.corrected == "Yo tengo un gato."
    assert correction.score < 100
    assert "checks only" in correction.feedback


async def test_description_that_names_objects_scores_higher(generate):
    relevant = await generate(CORRECTION_TASK, text="Hay una taza y un plato.")
    unrelated = await generate(CORRECTION_TASK, text="Hay una vaca y un perro.")

    assert relevant.score > unrelated.score


async def test_english_description_scores_zero(generate):
    correction = await generate(CORRECTION_TASK, text="I see a cup on a table")

    assert (correction.is_spanish, correction.score) == (False, 0)


async def test_conversation_never_repeats_a_reply(generate):
    history = []
    for _ in range(6):
        turn = await generate(TURN_TASK, text="Me gusta el café.", history=history)
        history.append({"role": "tutor", "text": turn.reply.text})

    assert len({message["text"].rpartition("¿")[2] for message in history}) == 6


async def test_final_turn_asks_nothing(generate):
    turn = await generate(TURN_TASK, text="Me gusta el café.", is_final_turn=True)

    assert "?" not in turn.reply.text


@pytest.mark.parametrize(
    ("text", "expected_fragment"),
    [
        ("Tengo dos perros", "animal favorito"),
        ("How do you say spoon in Spanish?", "«la cuchara»"),
        ("Comment dit-on fromage ?", "«el queso»"),
        ('What does "tazas" mean?', "“cup”"),
        ("What is a cuchara?", "“spoon”"),
        ("What is the difference between ser and estar?", "Ser says what"),
        ("How do you say flabbergasted?", "no está en mi diccionario"),
        ("Who won the World Cup?", "no sé la respuesta"),
        ("I had a long day", "en español"),
    ],
)
async def test_chat_reacts_then_asks_a_spanish_question(generate, text, expected_fragment):
    chat = await generate(CHAT_TASK, text=text)

    assert expected_fragment in chat.reply.text
    assert "¿" in chat.reply.text


@pytest.mark.parametrize(
    ("text", "expected_version"), [("yo tiene un gato", "Tengo un gato."), ("Tengo un gato", None)]
)
async def test_chat_offers_a_better_version_only_when_needed(generate, text, expected_version):
    chat = await generate(CHAT_TASK, text=text)

    assert chat.better_version == expected_version


async def test_unknown_form_has_no_senses(generate):
    output = await generate(DICTIONARY_TASK, forms=["xilófono"])

    assert output.entries[0].senses == []


async def test_translation_selects_the_sense_and_keeps_sentences_in_english(generate):
    sources = [
        {"english": "bench", "spanish": "el banco"},
        {"english": "Have a good trip!", "spanish": "¡Buen viaje!"},
    ]

    output = await generate(TRANSLATION_TASK, language="fr", sources=sources)

    assert output.translations == ["banc", "Have a good trip!"]


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [("Cooking at home", "Cocinar en casa"), ("Beekeeping", "Tema de ejemplo: mis aficiones")],
)
async def test_custom_topic_is_complete(generate, title, expected_title):
    words = await generate(TOPIC_WORDS_TASK, title=title)
    phrases = await generate(TOPIC_PHRASES_TASK, title=title)
    stories = await generate(TOPIC_STORIES_TASK, title=title)

    assert words.spanish_title == expected_title
    assert (len(words.words), len(phrases.phrases), len(stories.beginner.sentences)) == (20, 8, 6)
