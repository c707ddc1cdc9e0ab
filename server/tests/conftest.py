import asyncio
import secrets

import httpx
import hypothesis
import pytest
from typer.testing import CliRunner

from roadcue import cli
from roadcue.app import create_app
from roadcue.config import ServerSettings
from roadcue.database import create_engine, create_session_factory
from roadcue.migrations import upgrade_database
from tests.support.databases import create_temporary_database, delete_all_rows
from tests.support.fakes import FakeClock, FakeGoogleVerifier, FakeMailer

pytest_plugins = ["tests.support.drivers", "tests.support.sockets"]

hypothesis.settings.register_profile(
    "seeded", derandomize=True, max_examples=50, deadline=None, database=None
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def migrated_database_url():
    async with create_temporary_database() as database_url:
        await upgrade_database(database_url)
        yield database_url


@pytest.fixture
async def database_url(migrated_database_url):
    await delete_all_rows(migrated_database_url)
    return migrated_database_url


@pytest.fixture
async def session_factory(database_url):
    engine = create_engine(database_url)
    yield create_session_factory(engine)
    await engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return ServerSettings(
        _env_file=None,
        database_url=database_url,
        data_directory=tmp_path / "data",
        jwt_secret=secrets.token_hex(32),
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def google_verifier():
    return FakeGoogleVerifier()


@pytest.fixture
async def app(settings, mailer, google_verifier, clock):
    app = create_app(settings, mailer, google_verifier, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def run_cli(settings, monkeypatch):
    """Return a coroutine function that runs `roadcue` against the test's database."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("DATA_DIRECTORY", str(settings.data_directory))

    async def invoke_cli(*arguments):
        return await asyncio.to_thread(
            CliRunner().invoke, cli.app, list(map(str, arguments)), catch_exceptions=False
        )

    return invoke_cli
