import type { SignedIn } from '@cotiza/domain';
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { authorise } from '../services/http';
import { forgetAccountData, keys, queryClient } from '../services/queryCache';
import { tokenVault } from '../services/tokenVault';
import { usePhoneDispatch } from '../store';
import { noteWritten } from '../store/notes';

export const SESSION_ENDED_AT = 'sessionEndedAt';

interface Session {
  token: string | null;
  isSignedIn: boolean;
  begin: (signedIn: SignedIn) => Promise<void>;
  /** Forgets the session and the account's cached data on this phone. Drafts stay. */
  end: () => Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({
  storedToken,
  children,
}: {
  storedToken: string | null;
  children: ReactNode;
}) {
  const dispatch = usePhoneDispatch();
  // Calls carry the token from before the first render, since children's effects run ahead of ours.
  const [token, setToken] = useState(() => {
    authorise(
      storedToken ? { token: storedToken, onEnded: () => void end() } : null,
    );
    return storedToken;
  });

  const end = useCallback(async () => {
    authorise(null);
    setToken(null);
    dispatch(noteWritten({ key: SESSION_ENDED_AT, value: Date.now() }));
    await Promise.all([tokenVault.clear(), forgetAccountData()]);
  }, [dispatch]);

  const begin = useCallback(
    async (signedIn: SignedIn) => {
      await Promise.all([
        // The code is spent by now. With a broken keystore or a full disk, the session lasts while the app is open.
        tokenVault.write(signedIn.token).catch(() => {}),
        forgetAccountData(),
      ]);
      authorise({ token: signedIn.token, onEnded: () => void end() });
      queryClient.setQueryData(keys.profile, signedIn.provider, {
        updatedAt: 0,
      });
      setToken(signedIn.token);
    },
    [end],
  );

  const session = useMemo(
    () => ({ token, isSignedIn: token !== null, begin, end }),
    [token, begin, end],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider');
  return session;
}
