import type { StartedTopUp, WalletPage } from '@cotiza/domain';
import { get, post } from '../http';

export const walletApi = {
  page: (cursor?: string) => get<WalletPage>('/wallet', { cursor }),
  startTopUp: (amountDop: number, key: string) =>
    post<StartedTopUp>('/wallet/topups', { amountDop }, key),
};
