import pytest

from tests.support.events import create_published_event


@pytest.fixture
async def event(session, owner):
    """A published event in surprise mode, with two gifts."""
    return await create_published_event(session, owner)
