import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from sqlmodel import SQLModel

from dev import learners
from dev.application import create_dev_app
from dev.databases import create_temporary_database, require_temporary_database
from dev.fake_mail import FileMailSender
from dev.fake_model.application import FakeModel
from dev.settings import FAKE_MODEL_BASE_URL
from ojeada.accounts.passwords import password_context
from ojeada.database import migrate_database
from ojeada.settings import DatabaseSettings, Settings, load_settings

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")
# Nearly every test creates a learner, so the tests use the cheapest Argon2 parameters.
password_context.update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(load_settings(DatabaseSettings).database_url) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        media_directory=tmp_path / "media",
        llm_base_url=FAKE_MODEL_BASE_URL,
        llm_api_key="test-key",
        llm_model="test-model",
        speech_base_url=None,
    )


@pytest.fixture
def fake_model():
    return FakeModel()


@pytest.fixture
def mail_sender(tmp_path):
    return FileMailSender(tmp_path / "mail.jsonl")


@pytest.fixture
async def app(settings, fake_model, mail_sender):
    """The app on an empty database. Its lifespan (start-up hook and scheduler) does not run."""
    require_temporary_database(settings.database_url)
    app = create_dev_app(settings, fake_model, mail_sender)
    async with app.state.context.engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await connection.execute(table.delete())
    yield app
    await app.state.context.close()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.session_factory() as session:
        yield session


@pytest.fixture
async def client(app):
    """A request returns after its background tasks have finished."""
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


@pytest.fixture
def create_learner(context):
    """Create a signed-in learner. Keyword arguments are the fields of LearnerOptions."""

    async def create(**options):
        return await learners.create_learner(context, learners.LearnerOptions(**options))

    return create


@pytest.fixture
async def learner(create_learner):
    return await create_learner()


@pytest.fixture
async def premium_learner(create_learner):
    return await create_learner(tier="premium")
