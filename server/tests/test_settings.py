import pytest

from ojeada.settings import ModelSettings, Settings, load_settings


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def test_production_exits_with_one_line_that_names_every_missing_setting():
    with pytest.raises(SystemExit) as exit_info:
        load_settings(Settings, _env_file=None)

    [message] = str(exit_info.value).splitlines()
    for name in ("DATABASE_URL", "JWT_SECRET", "LLM_BASE_URL", "LLM_API_KEY", "LLM_MODEL"):
        assert f"{name} is not set" in message


def test_short_jwt_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "changeme")

    with pytest.raises(SystemExit, match="JWT_SECRET is invalid") as exit_info:
        load_settings(Settings, _env_file=None)

    assert "changeme" not in str(exit_info.value)


def test_speech_voices_that_are_not_json_are_named(monkeypatch):
    monkeypatch.setenv("SPEECH_VOICES", "nova")

    with pytest.raises(SystemExit, match="SPEECH_VOICES is invalid"):
        load_settings(Settings, _env_file=None)


def test_empty_speech_voices_select_the_default(monkeypatch, settings):
    monkeypatch.setenv("SPEECH_VOICES", "")

    reloaded = Settings(_env_file=None, **settings.model_dump(exclude={"speech_voices"}))

    assert reloaded.speech_voices == settings.speech_voices


def test_api_key_loses_its_trailing_line_break(monkeypatch):
    monkeypatch.setenv("LLM_API_KEY", "key\n")

    settings = ModelSettings(_env_file=None, llm_base_url="http://model.test", llm_model="any")

    assert settings.llm_api_key.get_secret_value() == "key"
