import pytest

from tests.support.tracking import insert_tracked_item, move_to_next_day, run_checks


@pytest.fixture
async def item(session, owner):
    """Saved today at 100 PLN, in stock."""
    return await insert_tracked_item(session, owner.user)


@pytest.fixture
def check_next_day(context, time_machine):
    async def run_next_day_checks():
        move_to_next_day(time_machine)
        return await run_checks(context)

    return run_next_day_checks
