import type { Route } from './route';

export interface BillingState {}

export function createBillingState(): BillingState {
  return {};
}

export const billingRoutes: Route[] = [];
