"""Each test runs against the real application on an emptied PostgreSQL database."""

from contextlib import aclosing

import httpx
import hypothesis
import psycopg
import pytest

from dev.billing import create_dev_receipt_verifiers
from dev.databases import open_temporary_database
from dev.push import RecordingPushGateway
from tests.support.factories import insert_user
from tests.support.fakes import FakeStoreServer, RecordingMailer
from tests.support.servers import serve_app
from wishfall.accounts.sessions import start_auth_session
from wishfall.application import create_app_without_context
from wishfall.config import Settings
from wishfall.context import AppContext, Dependencies
from wishfall.metadata import load_metadata

PUBLIC_URL = "https://wishfall.example"

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    with open_temporary_database("wishfall_test") as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    tables = reversed(load_metadata().sorted_tables)
    with psycopg.connect(migrated_database_url) as connection:
        connection.execute(";".join(f'DELETE FROM "{table.name}"' for table in tables))
    return migrated_database_url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789-0123456789",
        public_url=PUBLIC_URL,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def list_photo_files(settings):
    return lambda: sorted(settings.media_directory.rglob("*.jpg"))


@pytest.fixture
def store_server():
    return FakeStoreServer()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def push_gateway():
    return RecordingPushGateway()


@pytest.fixture
def receipt_verifiers():
    return create_dev_receipt_verifiers()


@pytest.fixture
def dependencies(store_server, push_gateway, mailer, receipt_verifiers):
    return Dependencies(store_server.transport, push_gateway, mailer, receipt_verifiers)


@pytest.fixture(scope="session")
def app_without_context():
    """Shared, because FastAPI takes longer to prepare the routes than most tests take to run."""
    return create_app_without_context()


@pytest.fixture
async def app(app_without_context, settings, dependencies):
    async with aclosing(AppContext(settings, dependencies)) as context:
        app_without_context.state.context = context
        yield app_without_context


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.create_session() as session:
        yield session


@pytest.fixture
async def api_address(app):
    """The `host:port` of `app` on a real socket, for WebSocket tests."""
    async with serve_app(app) as address:
        yield address


@pytest.fixture
def create_client(app):
    return lambda: httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=PUBLIC_URL)


@pytest.fixture
def client(create_client):
    """A client without credentials."""
    return create_client()


@pytest.fixture
def create_user_client(create_client, session, settings):
    """Create a user and a signed-in client, which has `.user` and `.access_token`."""

    async def create_signed_in_client(**user_columns):
        client = create_client()
        client.user = await insert_user(session, **user_columns)
        client.access_token = start_auth_session(session, settings, client.user.id).access_token
        await session.commit()
        client.headers["Authorization"] = f"Bearer {client.access_token}"
        return client

    return create_signed_in_client


@pytest.fixture
async def owner(create_user_client):
    return await create_user_client(email="owner@example.com")


@pytest.fixture
async def other_user(create_user_client):
    return await create_user_client(email="other@example.com")
