import type { Route } from './route';

export interface EventState {}

export function createEventState(): EventState {
  return {};
}

export const eventRoutes: Route[] = [];
