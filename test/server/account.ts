import type {
  Account,
  AccountExport,
  CountUsageData,
  DeleteAccountData,
  ExportAccountData,
  GetAccountData,
  UpdateAccountData,
} from '../../src/api';
import { buildAccount } from '../factories';
import { defineRoute, HttpError, type Route } from './route';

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

  defineRoute<ExportAccountData, Pick<AccountExport, 'exportedAt'>>(
    'GET',
    '/account/export',
    () => ({
      exportedAt: '2027-01-10T12:00:00Z',
    }),
  ),

  defineRoute<DeleteAccountData, void>('POST', '/account/deletion', ({ body, state }) => {
    if (body.password !== state.password) {
      throw new HttpError(403, 'wrong_password');
    }
    state.accessToken = null;
    state.refreshTokens = [];
  }),

  defineRoute<CountUsageData, void>('POST', '/statistics', () => {}),
];
