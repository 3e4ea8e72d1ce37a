import { createContext, use, type ReactNode } from 'react';

/** Any larger, and what is pinned leaves a small phone no room for what scrolls. */
const MOST_PINNED_GROWTH = 1.4;

const MostGrowth = createContext<number | undefined>(undefined);

/** Around what stays on screen while the rest scrolls. Its text grows less with the phone's text size. */
export const Pinned = ({ children }: { children: ReactNode }) => (
  <MostGrowth value={MOST_PINNED_GROWTH}>{children}</MostGrowth>
);

/** For a sheet or a dialog, which a pinned part may open. */
export const Unpinned = ({ children }: { children: ReactNode }) => (
  <MostGrowth value={undefined}>{children}</MostGrowth>
);

export const usePinnedGrowth = () => use(MostGrowth);
