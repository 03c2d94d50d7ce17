"""What the prompts know about a learner."""

from typing import Literal

from pydantic import BaseModel

from ojeada.accounts.models import User
from ojeada.enums import Goal, Interest, Level, NativeLanguage
from ojeada.llm.task import ModelInput
from ojeada.voices import VOICES


class LearnerContext(BaseModel):
    level: Level
    native_language: NativeLanguage
    variety: Literal["es-ES", "es-MX"]
    goals: list[Goal]
    interests: list[Interest]


class LearnerInput(ModelInput):
    """Input of a task whose prompt adapts to the learner's level and variety of Spanish."""

    learner: LearnerContext

    def get_prompt_variables(self) -> dict[str, str]:
        return {
            "level": self.learner.level,
            "variety": self.learner.variety,
            "native_language": self.learner.native_language.english_name,
        }


class Scene(BaseModel):
    """A photo as text. `objects` holds nouns with their articles, such as "la taza"."""

    title: str
    description: str
    objects: list[str]


def build_learner_context(user: User) -> LearnerContext:
    profile = user.effective_profile
    return LearnerContext(
        level=profile.level,
        native_language=profile.native_language,
        variety=VOICES[profile.voice_id].locale,
        goals=profile.goals,
        interests=profile.interests,
    )
