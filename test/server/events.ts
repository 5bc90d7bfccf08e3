import type {
  AddGiftsData,
  CreateEventData,
  DeleteEventData,
  EventDetail,
  EventSummary,
  GetEventData,
  GiftCandidate,
  ItemDetail,
  ListEventsData,
  ListGiftCandidatesData,
  PageEventSummary,
  PageGiftCandidate,
  PauseEventData,
  PublishEventData,
  FinishEventData,
  RemoveGiftData,
  ReorderGiftsData,
  ResumeEventData,
  UpdateEventData,
} from '../../src/api';
import type { EventAction } from '../../src/libs/hooks/useEvents';
import { buildEvent, buildGift } from '../eventFactories';
import { defineRoute, findOrThrow, HttpError, type Route } from './route';
import type { ServerState } from './state';

/** Its gifts hold their reservations even in surprise mode; responses strip them. */
export type StoredEvent = Omit<
  EventDetail,
  'slug' | 'url' | 'previewUrl' | 'allowedActions' | 'isEditable' | 'isShareable'
>;

export interface EventState {
  /** Newest first. */
  events: StoredEvent[];
}

export function createEventState(): EventState {
  return { events: [] };
}

type TransitionData = PublishEventData | PauseEventData | ResumeEventData | FinishEventData;

const ALLOWED_ACTIONS: Record<StoredEvent['state'], EventAction[]> = {
  draft: ['publish'],
  published: ['pause', 'finish'],
  paused: ['resume', 'finish'],
  finished: [],
  removed: [],
};

function buildDetail(event: StoredEvent): EventDetail {
  const allowedActions = ALLOWED_ACTIONS[event.state];
  return {
    ...event,
    slug: event.id,
    url: `https://api.test/e/${event.id}`,
    previewUrl: `https://api.test/preview/${event.id}`,
    allowedActions,
    isEditable: allowedActions.length > 0,
    isShareable: allowedActions.includes('finish'),
    gifts: event.gifts.map(gift => (event.surprise ? { ...gift, reservation: null } : gift)),
  };
}

function buildSummary({ gifts, ...fields }: StoredEvent): EventSummary {
  const coverPhotos = gifts.flatMap(gift => gift.photo ?? []).slice(0, 3);
  return { ...fields, giftCount: gifts.length, coverPhotos };
}

function buildCandidate(state: ServerState, eventId: string, item: ItemDetail): GiftCandidate {
  const events = state.events.filter(({ gifts }) => gifts.some(gift => gift.itemId === item.id));
  return {
    ...buildGift(item),
    isInEvent: events.some(({ id }) => id === eventId),
    otherEventTitles: events.filter(({ id }) => id !== eventId).map(({ title }) => title),
  };
}

function changeEvent(
  state: ServerState,
  eventId: string,
  getChanges: (event: StoredEvent) => object,
): EventDetail {
  const event = findOrThrow(state.events, eventId);
  if (!buildDetail(event).isEditable) {
    throw new HttpError(409, 'event_ended');
  }
  return buildDetail(Object.assign(event, getChanges(event)));
}

function defineTransitionRoute(action: EventAction, nextState: StoredEvent['state']): Route {
  const url = `/events/{event_id}/${action}` as const;
  return defineRoute<TransitionData, EventDetail>('POST', url, ({ path, state }) => {
    const event = findOrThrow(state.events, path.event_id);
    if (!ALLOWED_ACTIONS[event.state].includes(action)) {
      throw new HttpError(409, 'invalid_transition');
    }
    event.state = nextState;
    return buildDetail(event);
  });
}

export const eventRoutes: Route[] = [
  defineRoute<ListEventsData, PageEventSummary>('GET', '/events', ({ state }) => ({
    items: state.events.map(buildSummary),
    nextCursor: null,
  })),

  defineRoute<CreateEventData, EventDetail>('POST', '/events', ({ body, state, setStatus }) => {
    const event = buildEvent({ ...body, state: 'draft' });
    state.events.unshift(event);
    setStatus(201);
    return buildDetail(event);
  }),

  defineRoute<GetEventData, EventDetail>('GET', '/events/{event_id}', ({ path, state }) =>
    buildDetail(findOrThrow(state.events, path.event_id)),
  ),

  defineRoute<UpdateEventData, EventDetail>(
    'PATCH',
    '/events/{event_id}',
    ({ body, path, state }) => changeEvent(state, path.event_id, () => body),
  ),

  defineRoute<DeleteEventData, void>('DELETE', '/events/{event_id}', ({ path, state }) => {
    const deletedEvent = findOrThrow(state.events, path.event_id);
    state.events = state.events.filter(event => event !== deletedEvent);
  }),

  defineTransitionRoute('publish', 'published'),
  defineTransitionRoute('pause', 'paused'),
  defineTransitionRoute('resume', 'published'),
  defineTransitionRoute('finish', 'finished'),

  defineRoute<ListGiftCandidatesData, PageGiftCandidate>(
    'GET',
    '/events/{event_id}/gift-candidates',
    ({ path, query, state }) => {
      const search = query.search?.toLowerCase() ?? '';
      const items = state.items
        .filter(item => item.status === 'active' && item.title.toLowerCase().includes(search))
        .map(item => buildCandidate(state, path.event_id, item));
      return { items, nextCursor: null };
    },
  ),

  defineRoute<AddGiftsData, EventDetail>(
    'POST',
    '/events/{event_id}/gifts',
    ({ body, path, state }) =>
      changeEvent(state, path.event_id, ({ gifts }) => ({
        gifts: [...gifts, ...body.itemIds.map(id => buildGift(findOrThrow(state.items, id)))],
      })),
  ),

  defineRoute<ReorderGiftsData, EventDetail>(
    'PUT',
    '/events/{event_id}/gifts/order',
    ({ body, path, state }) =>
      changeEvent(state, path.event_id, ({ gifts }) => ({
        gifts: body.giftIds.map(id => findOrThrow(gifts, id)),
      })),
  ),

  defineRoute<RemoveGiftData, EventDetail>(
    'DELETE',
    '/events/{event_id}/gifts/{gift_id}',
    ({ path, state }) =>
      changeEvent(state, path.event_id, ({ gifts }) => ({
        gifts: gifts.filter(({ id }) => id !== path.gift_id),
      })),
  ),
];
