import pytest

from tests.support.events import create_published_event
from tests.support.factories import insert_user


@pytest.fixture
async def moderator(session):
    return await insert_user(session, email="moderator@example.com", is_moderator=True)


@pytest.fixture
async def event(session, owner):
    return await create_published_event(session, owner)
