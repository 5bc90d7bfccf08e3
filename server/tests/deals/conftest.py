import pytest
import time_machine

from tests.deals.factories import START_TIME, FeedStore, follow_store, insert_store


@pytest.fixture
async def store(session, owner):
    """A store with a catalog, which `owner` follows."""
    store = await insert_store(session)
    await follow_store(session, owner.user, store)
    return store


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture
def feed_store(context, store_server, store, owner, clock):
    return FeedStore(context, store_server, store, owner.user, clock)
