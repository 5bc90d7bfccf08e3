"""The life cycle of an event."""

from enum import StrEnum

from wishfall.events.errors import InvalidTransitionError
from wishfall.events.models import EventState


class Transition(StrEnum):
    PUBLISH = "publish"
    PAUSE = "pause"
    RESUME = "resume"
    FINISH = "finish"
    TAKE_DOWN = "take_down"


TRANSITIONS: dict[EventState, dict[Transition, EventState]] = {
    EventState.DRAFT: {
        Transition.PUBLISH: EventState.PUBLISHED,
        Transition.TAKE_DOWN: EventState.REMOVED,
    },
    EventState.PUBLISHED: {
        Transition.PAUSE: EventState.PAUSED,
        Transition.FINISH: EventState.FINISHED,
        Transition.TAKE_DOWN: EventState.REMOVED,
    },
    EventState.PAUSED: {
        Transition.RESUME: EventState.PUBLISHED,
        Transition.FINISH: EventState.FINISHED,
        Transition.TAKE_DOWN: EventState.REMOVED,
    },
    EventState.FINISHED: {Transition.TAKE_DOWN: EventState.REMOVED},
    EventState.REMOVED: {},
}

# Read-only for the owner, and closed to guests.
ENDED_STATES = frozenset({EventState.FINISHED, EventState.REMOVED})


def get_next_state(state: EventState, transition: Transition) -> EventState:
    if transition not in TRANSITIONS[state]:
        raise InvalidTransitionError(f"Transition {transition} is not allowed in state {state}.")
    return TRANSITIONS[state][transition]


def list_owner_transitions(state: EventState) -> list[Transition]:
    return [transition for transition in TRANSITIONS[state] if transition != Transition.TAKE_DOWN]
