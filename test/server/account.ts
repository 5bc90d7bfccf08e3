import type { Account, GetAccountData, UpdateAccountData } from '../../src/api';
import { buildAccount } from '../factories';
import { defineRoute, type Route } from './route';

export interface AccountState {
  account: Account;
}

export function createAccountState(): AccountState {
  return { account: buildAccount() };
}

export const accountRoutes: Route[] = [
  defineRoute<GetAccountData, Account>('GET', '/account', ({ state }) => state.account),

  defineRoute<UpdateAccountData, Account>('PATCH', '/account', ({ body, state }) =>
    Object.assign(state.account, body),
  ),
];
