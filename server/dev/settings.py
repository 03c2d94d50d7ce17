import secrets
from pathlib import Path

from pydantic import SecretStr

from ojeada.settings import ModelSettings, Settings, load_settings

# The dev app's HTTP client routes this origin to the fake model in the same process.
FAKE_MODEL_ORIGIN = "http://fake-model.invalid"
FAKE_MODEL_BASE_URL = f"{FAKE_MODEL_ORIGIN}/v1"


class DevSettings(Settings):
    """Defaults to the fake model. The LLM_* variables select a real one."""

    port: int = 8000
    admin_requires_https: bool = False
    llm_base_url: str = FAKE_MODEL_BASE_URL
    llm_api_key: SecretStr = SecretStr("fake-key")
    llm_model: str = "fake-model"


def load_dev_settings(database_url: str, data_directory: Path) -> DevSettings:
    """Keep media and a generated JWT secret in `data_directory`, so sessions survive a restart."""
    data_directory.mkdir(parents=True, exist_ok=True)
    secret_path = data_directory / "jwt_secret"
    if not secret_path.exists():
        secret_path.touch(mode=0o600)
        secret_path.write_text(secrets.token_urlsafe(48))
    settings = load_settings(
        DevSettings,
        database_url=database_url,
        jwt_secret=secret_path.read_text(),
        media_directory=data_directory / "media",
    )
    if settings.llm_base_url != FAKE_MODEL_BASE_URL:
        # Exits if LLM_API_KEY or LLM_MODEL would fall back to the fake model's value.
        load_settings(ModelSettings)
    return settings
