import type {
  CountUnreadAlertsData,
  InboxAlert,
  ListAlertsData,
  ListAlertsResponse,
  MarkAlertReadData,
  MarkAllAlertsReadData,
  UnreadAlertCount,
} from '../../src/api';
import { defineRoute, findOrThrow, type Route } from './route';

export interface AlertState {
  /** Newest first. */
  alerts: InboxAlert[];
}

export function createAlertState(): AlertState {
  return { alerts: [] };
}

export const alertRoutes: Route[] = [
  defineRoute<ListAlertsData, ListAlertsResponse>('GET', '/alerts', ({ state }) => ({
    items: state.alerts,
    nextCursor: null,
  })),

  defineRoute<CountUnreadAlertsData, UnreadAlertCount>(
    'GET',
    '/alerts/unread-count',
    ({ state }) => ({ count: state.alerts.filter(alert => !alert.isRead).length }),
  ),

  defineRoute<MarkAllAlertsReadData, void>('POST', '/alerts/read', ({ state }) => {
    state.alerts = state.alerts.map(alert => ({ ...alert, isRead: true }));
  }),

  defineRoute<MarkAlertReadData, void>('POST', '/alerts/{alert_id}/read', ({ path, state }) => {
    findOrThrow(state.alerts, path.alert_id).isRead = true;
  }),
];
