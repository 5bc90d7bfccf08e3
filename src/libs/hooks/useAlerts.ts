import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { countUnreadAlerts, listAlerts, markAlertRead, markAllAlertsRead } from '../../api';
import { createPagedQuery } from './pagedQuery';

export const alertsQuery = createPagedQuery(['alerts', 'list'], cursor =>
  listAlerts({ query: { cursor } }),
);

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
