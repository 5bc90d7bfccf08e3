import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { countUnreadAlerts, listAlerts, markAlertRead, markAllAlertsRead } from '../../api';

export const alertsQuery = infiniteQueryOptions({
  queryKey: ['alerts', 'list'],
  queryFn: async ({ pageParam }) => (await listAlerts({ query: { cursor: pageParam } })).data,
  initialPageParam: null as string | null,
  getNextPageParam: page => page.nextCursor,
  select: data => data.pages.flatMap(page => page.items),
});

export function useAlerts() {
  return useInfiniteQuery(alertsQuery);
}

export function useUnreadAlertCount(): number {
  const { data } = useQuery({
    queryKey: ['alerts', 'unreadCount'],
    queryFn: async () => (await countUnreadAlerts()).data.count,
  });
  return data ?? 0;
}

function useInvalidateAlerts() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['alerts'] });
}

export function useMarkAlertRead() {
  return useMutation({
    mutationFn: (alertId: string) => markAlertRead({ path: { alert_id: alertId } }),
    onSuccess: useInvalidateAlerts(),
  });
}

export function useMarkAllAlertsRead() {
  return useMutation({ mutationFn: () => markAllAlertsRead(), onSuccess: useInvalidateAlerts() });
}
