from uuid import UUID

import pytest

from tests.support.events import create_event, create_published_event
from tests.support.responses import get_error
from wishfall.events.models import Event, EventState

ACTIONS = ["publish", "pause", "resume", "finish"]
EXPECTED_STATES = {
    "draft": {"publish": "published"},
    "published": {"pause": "paused", "finish": "finished"},
    "paused": {"resume": "published", "finish": "finished"},
    "finished": {},
    "removed": {},
}
PAIRS = [(state, action) for state in EXPECTED_STATES for action in ACTIONS]
VALID_PAIRS = [(state, action) for state, action in PAIRS if action in EXPECTED_STATES[state]]


async def set_state(session, event, state):
    row = await session.get_one(Event, UUID(event["id"]))
    row.state = EventState(state)
    await session.commit()
    return f"/events/{event['id']}"


@pytest.mark.parametrize(("state", "action"), VALID_PAIRS)
async def test_valid_transition_changes_the_state(owner, session, state, action):
    path = await set_state(session, await create_event(owner), state)

    await owner.post(f"{path}/{action}")

    assert (await owner.get(path)).json()["state"] == EXPECTED_STATES[state][action]


@pytest.mark.parametrize(("state", "action"), [pair for pair in PAIRS if pair not in VALID_PAIRS])
async def test_invalid_transition_is_a_conflict(owner, session, state, action):
    path = await set_state(session, await create_event(owner), state)

    assert get_error(await owner.post(f"{path}/{action}")) == (409, "invalid_transition")


@pytest.mark.parametrize("state", EXPECTED_STATES)
async def test_response_lists_the_allowed_actions(owner, session, state):
    path = await set_state(session, await create_event(owner), state)

    assert (await owner.get(path)).json()["allowedActions"] == list(EXPECTED_STATES[state])


@pytest.mark.parametrize("state", ["finished", "removed"])
async def test_ended_event_is_read_only(owner, session, state):
    event = await create_published_event(session, owner, gift_count=1)
    path = await set_state(session, event, state)
    gift = event["gifts"][0]

    responses = [
        await owner.patch(path, json={"title": "New"}),
        await owner.post(f"{path}/gifts", json={"itemIds": [gift["itemId"]]}),
        await owner.put(f"{path}/gifts/order", json={"giftIds": [gift["id"]]}),
        await owner.delete(f"{path}/gifts/{gift['id']}"),
    ]

    assert [get_error(response) for response in responses] == [(409, "event_ended")] * 4
