"""What the prompts know about a learner."""

from typing import Literal

from pydantic import BaseModel

from ojeada.llm.task import ModelInput


class LearnerContext(BaseModel):
    level: Literal["A1", "A2", "B1", "B2", "C1", "C2"]
    native_language: str
    variety: Literal["es-ES", "es-MX"]
    goals: list[str]
    interests: list[str]


class LearnerInput(ModelInput):
    """Input of a task whose prompt adapts to the learner's level and variety of Spanish."""

    learner: LearnerContext

    def get_prompt_variables(self) -> dict[str, str]:
        return {"level": self.learner.level, "variety": self.learner.variety}


class Scene(BaseModel):
    """A photo as text. `objects` holds nouns with their articles, such as "la taza"."""

    title: str
    description: str
    objects: list[str]
