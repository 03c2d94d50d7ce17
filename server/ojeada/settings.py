"""Configuration from the environment or server/.env. See docs/configuration.md."""

import json
from pathlib import Path
from typing import Annotated, Any, Literal, TypeVar

from pydantic import BeforeValidator, Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from ojeada.enums import VoiceId

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

HTTP_URL_PATTERN = r"^https?://"


def parse_json(value: object) -> object:
    return json.loads(value) if isinstance(value, str) else value


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env", extra="ignore")

    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, values: dict[str, Any]) -> dict[str, Any]:
        """An empty environment variable selects the default, even if server/.env has a value."""
        # A value that was read from a secret file often ends with a line break.
        stripped_values = {
            name: value.strip() if isinstance(value, str) else value
            for name, value in values.items()
        }
        return {name: value for name, value in stripped_values.items() if value != ""}


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class ModelSettings(EnvironmentSettings):
    llm_base_url: str = Field(pattern=HTTP_URL_PATTERN)
    llm_api_key: SecretStr
    llm_model: str
    llm_timeout_seconds: float = Field(default=45, gt=0)
    # Includes reasoning tokens, so the default is far above the longest answer.
    llm_max_tokens: int = Field(default=8192, gt=0)


class Settings(DatabaseSettings, ModelSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path = SERVER_DIRECTORY / ".data" / "media"

    speech_base_url: str | None = Field(default=None, pattern=HTTP_URL_PATTERN)
    speech_api_key: SecretStr | None = None
    speech_model: str = "tts-1"
    speech_voices: Annotated[dict[VoiceId, str], NoDecode, BeforeValidator(parse_json)] = Field(
        default={
            VoiceId.LUCIA: "nova",
            VoiceId.MATEO: "onyx",
            VoiceId.VALENTINA: "shimmer",
            VoiceId.DIEGO: "echo",
        },
        min_length=len(VoiceId),
    )

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = Field(default="Ojeada <no-reply@localhost>", pattern=r"\w@\w")

    sign_ups_per_hour: int = Field(default=30, gt=0)
    admin_requires_https: bool = True


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_type: type[SettingsType], **overrides: Any) -> SettingsType:
    """Load `settings_type`, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_type(**overrides)
    except ValidationError as error:
        problems = "; ".join(
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid ({detail['msg']})")
            for detail in error.errors()
        )
        raise SystemExit(
            f"{problems}. Set the value in the environment or in server/.env "
            "(see docs/configuration.md)."
        ) from None
