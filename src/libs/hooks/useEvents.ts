import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {
  addGifts,
  createEvent,
  deleteEvent,
  finishEvent,
  getEvent,
  listEvents,
  listGiftCandidates,
  pauseEvent,
  publishEvent,
  removeGift,
  reorderGifts,
  resumeEvent,
  updateEvent,
  type EventCreation,
  type EventDetail,
  type Gift,
} from '../../api';
import { createPagedQuery, removeCachedRow } from './pagedQuery';
import { useCountUsage } from './useUsageStatistics';

export type EventAction = EventDetail['allowedActions'][number];

const REORDER_KEY = ['events', 'reorder'];

const ACTION_REQUESTS = {
  publish: publishEvent,
  pause: pauseEvent,
  resume: resumeEvent,
  finish: finishEvent,
} satisfies Record<EventAction, unknown>;

export const eventsQuery = createPagedQuery(['events', 'list'], cursor =>
  listEvents({ query: { cursor } }),
);

function createEventQuery(eventId: string) {
  return queryOptions({
    queryKey: ['events', 'detail', eventId],
    queryFn: async () => (await getEvent({ path: { event_id: eventId } })).data,
  });
}

export function useEvents() {
  return useInfiniteQuery(eventsQuery);
}

export function useEvent(eventId: string) {
  return useQuery(createEventQuery(eventId));
}

export function useGiftCandidates(eventId: string, search: string) {
  const path = { event_id: eventId };
  return useInfiniteQuery({
    ...createPagedQuery(['events', 'candidates', eventId, search], cursor =>
      listGiftCandidates({ path, query: { search, cursor } }),
    ),
    placeholderData: keepPreviousData,
    // A reopened picker must not start from the marks that it showed before the last change.
    gcTime: 0,
    meta: { persist: false },
  });
}

/** An item's detail names its events. */
function invalidateEventLists(queryClient: QueryClient): void {
  for (const queryKey of [eventsQuery.queryKey, ['items', 'detail']]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

/** A mutation whose response is the changed event. */
function useEventMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data: EventDetail }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    async onSuccess(event) {
      const { queryKey } = createEventQuery(event.id);
      // An older response could otherwise restore reservations after surprise mode is turned on.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, event);
      invalidateEventLists(queryClient);
    },
    // A rejection often means that another device or a moderator has changed the event.
    onError() {
      queryClient.invalidateQueries({ queryKey: ['events'] });
    },
  });
}

/** Creates an event when `eventId` is undefined. */
export function useSaveEvent(eventId: string | undefined) {
  return useEventMutation((body: EventCreation) =>
    eventId === undefined
      ? createEvent({ body })
      : updateEvent({ path: { event_id: eventId }, body }),
  );
}

export function useSetSurprise(eventId: string) {
  return useEventMutation((surprise: boolean) =>
    updateEvent({ path: { event_id: eventId }, body: { surprise } }),
  );
}

export function useEventAction(eventId: string) {
  const countUsage = useCountUsage();
  return useEventMutation(async (action: EventAction) => {
    const response = await ACTION_REQUESTS[action]({ path: { event_id: eventId } });
    if (action === 'publish') {
      countUsage('event_published');
    }
    return response;
  });
}

export function useAddGifts(eventId: string) {
  return useEventMutation((itemIds: string[]) =>
    addGifts({ path: { event_id: eventId }, body: { itemIds } }),
  );
}

export function useRemoveGift(eventId: string) {
  return useEventMutation((giftId: string) =>
    removeGift({ path: { event_id: eventId, gift_id: giftId } }),
  );
}

/** Applies the order at once and reverts it when the request fails. */
export function useReorderGifts(eventId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = createEventQuery(eventId);
  const setCachedGifts = (gifts: Gift[] | undefined) =>
    queryClient.setQueryData(queryKey, event => event && gifts && { ...event, gifts });

  return useMutation({
    mutationKey: REORDER_KEY,
    // A shared scope sends consecutive drags in order.
    scope: { id: eventId },
    mutationFn: (gifts: Gift[]) =>
      reorderGifts({ path: { event_id: eventId }, body: { giftIds: gifts.map(({ id }) => id) } }),
    async onMutate(gifts) {
      await queryClient.cancelQueries({ queryKey });
      const previousGifts = queryClient.getQueryData(queryKey)?.gifts;
      setCachedGifts(gifts);
      return previousGifts;
    },
    onError: (_error, _gifts, previousGifts) => setCachedGifts(previousGifts),
    onSettled() {
      if (queryClient.isMutating({ mutationKey: REORDER_KEY }) === 1) {
        queryClient.invalidateQueries({ queryKey: ['events'] });
      }
    },
  });
}

export function useDeleteEvent(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteEvent({ path: { event_id: eventId } }),
    onSuccess() {
      removeCachedRow(queryClient, eventsQuery.queryKey, eventId);
      invalidateEventLists(queryClient);
      // A refetch would show an error on the detail screen while it closes.
      const { queryKey } = createEventQuery(eventId);
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });
}
