import type { Route } from './route';

export interface AlertState {}

export function createAlertState(): AlertState {
  return {};
}

export const alertRoutes: Route[] = [];
