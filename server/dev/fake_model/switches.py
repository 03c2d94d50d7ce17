from typing import Literal

from pydantic import Field

from ojeada.schemas import ApiModel

Mode = Literal["normal", "error", "invalid_json", "refuse_photo", "hang"]


class Switches(ApiModel):
    """How the fake model answers. The defaults answer correctly and at once."""

    mode: Mode = "normal"
    # The tasks, such as "ReadingOutput", that `mode` applies to. None applies it to all.
    task_names: list[str] | None = None
    first_token_delay_seconds: float = Field(default=0, ge=0, le=600)
    # None takes no time to write.
    tokens_per_second: float | None = Field(default=None, gt=0)

    def get_mode(self, task_name: str) -> Mode:
        return self.mode if self.task_names is None or task_name in self.task_names else "normal"

    def get_delay_seconds(self, token_count: int) -> float:
        writing_seconds = token_count / self.tokens_per_second if self.tokens_per_second else 0
        return self.first_token_delay_seconds + writing_seconds


class ModelStatus(Switches):
    # False when LLM_BASE_URL selects a real model, which ignores the switches.
    is_sample_tutor: bool
    call_counts: dict[str, int]


# Slow enough to see each waiting state: about 1.5 s for a lesson and 0.6 s for a reply.
NATURAL_SWITCHES = Switches(first_token_delay_seconds=0.3, tokens_per_second=400)
