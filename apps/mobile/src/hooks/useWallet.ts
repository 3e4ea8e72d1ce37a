import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../context/SessionContext';
import { walletApi } from '../services/api/walletApi';
import { newId } from '../services/ids';
import { keys, refresh } from '../services/queryCache';
import { usePhoneStore } from '../store';
import { useNote } from './useNote';
import { usePages } from './usePages';

const POLL_MS = 20_000;
const PAYING_POLL_MS = 3000;

/** The socket tells of changes at once; polling covers for it on a poor signal. */
export function useWallet(pollMs = POLL_MS) {
  const isFocused = useIsFocused();
  return usePages({
    queryKey: keys.wallet,
    fetchPage: walletApi.page,
    enabled: useSession().isSignedIn,
    pollMs: isFocused && pollMs,
  });
}

interface TopUpUnderWay {
  key: string;
  amountDop: number;
  payment?: { transactionId: string; url: string };
}

/** A top-up from its amount to its result. It is kept on the phone, so a lost reply or a killed app resumes it. */
export function useTopUp(askedDop: number | undefined) {
  const store = usePhoneStore();
  const [stored, keep] = useNote<TopUpUnderWay>('topUp');
  const [isResumed, setResumed] = useState(
    askedDop === undefined || askedDop === stored?.amountDop,
  );
  const current = isResumed ? stored : undefined;
  const wallet = useWallet(current?.payment && PAYING_POLL_MS);
  const status =
    current?.payment &&
    (wallet.items?.find(({ id }) => id === current.payment?.transactionId)
      ?.status ??
      'pending');

  const start = useMutation({
    async mutationFn(amountDop: number) {
      const key =
        stored?.amountDop === amountDop && !stored.payment
          ? stored.key
          : newId();
      keep({ key, amountDop });
      setResumed(true);
      // A key that could not be stored risks only a second pending row, which charges nothing.
      await store.save().catch(() => {});
      const { transaction, paymentUrl } = await walletApi.startTopUp(
        amountDop,
        key,
      );
      keep({
        key,
        amountDop,
        payment: { transactionId: transaction.id, url: paymentUrl },
      });
    },
    onSettled: () => refresh(keys.wallet),
  });

  const forgetIfSettled = useEffectEvent(() => {
    if (status === undefined || status === 'pending') return;
    keep(undefined);
    refresh(keys.profile);
  });
  useEffect(() => () => forgetIfSettled(), []);

  return { current, status, wallet, start, startOver: () => keep(undefined) };
}
