"""The sample scenes and lessons, as stored under `content/`."""

from functools import cache
from typing import Literal

from pydantic import BaseModel

from dev.fake_model.content_files import CONTENT_DIRECTORY, read_toml
from ojeada.enums import Level
from ojeada.lessons.tasks import ReadingOutput
from ojeada.photos.tasks import PositionOutput
from ojeada.teaching.learner import Scene
from ojeada.tutor.tasks import UtteranceOutput

DESK_SCENE_NAME = "desk"

Band = Literal["A", "B", "C"]


class Utterance(BaseModel):
    text: str
    translation: str
    starters: list[str] = []

    def to_output(self) -> UtteranceOutput:
        return UtteranceOutput(**self.model_dump())


class SampleObject(BaseModel):
    """`meaning` selects the English sense of a `lemma` that has several."""

    lemma: str
    meaning: str = ""
    position: PositionOutput | None = None
    example: str


class SampleGap(BaseModel):
    """`sentence` holds its answers as `[first/second]`. `hint` defaults to the answer's meaning."""

    sentence: str
    distractors: list[str]
    hint: str = ""
    translation: str


class SampleSentence(BaseModel):
    """`tip` is an id in `tips.txt`."""

    sentence: str
    other_orders: list[str] = []
    translation: str
    tip: str


class SampleLesson(BaseModel):
    gaps: list[SampleGap]
    reading: ReadingOutput
    sentences: list[SampleSentence]
    questions: list[Utterance]


class LessonSet(BaseModel):
    lessons: dict[Band, SampleLesson]


class SampleScene(LessonSet):
    title: str
    description: str
    objects: list[SampleObject]


class TopicLessonSet(LessonSet):
    """`title` is the title of the built-in topic's photo analysis."""

    title: str


def get_band(level: Level) -> Band:
    return "A" if level.startswith("A") else "B" if level.startswith("B") else "C"


@cache
def load_scenes() -> dict[str, SampleScene]:
    """Return the scenes by name. Each name but the desk's is also a file in dev/photos."""
    paths = sorted(CONTENT_DIRECTORY.glob("scenes/*.toml"))
    return {path.stem: read_toml(f"scenes/{path.name}", SampleScene) for path in paths}


@cache
def load_lesson_sets() -> dict[str, LessonSet]:
    """Return the lessons of every scene and built-in topic, by photo title."""
    topics = [
        read_toml(f"topics/{path.name}", TopicLessonSet)
        for path in sorted(CONTENT_DIRECTORY.glob("topics/*.toml"))
    ]
    return {
        **{scene.title: scene for scene in load_scenes().values()},
        **{topic.title: topic for topic in topics},
    }


def select_lesson(scene: Scene, level: Level) -> SampleLesson:
    """Return the lesson on `scene`, or the desk's if its title is unknown."""
    lesson_set = load_lesson_sets().get(scene.title, load_scenes()[DESK_SCENE_NAME])
    return lesson_set.lessons[get_band(level)]
