import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { ShownToast, type Toast } from '../components/overlays/ToastOverlay';
import { announceAtOnce } from '../components/ui/announcements';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 8000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  const show = useCallback(
    (next: Toast) => setToast(shown => (next.isMinor && shown ? shown : next)),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    announceAtOnce(toast.title);
    const timer = setTimeout(
      () => setToast(null),
      toast.onPress ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const shown = useMemo(
    () => toast && { ...toast, dismiss: () => setToast(null) },
    [toast],
  );
  return (
    <ToastContext value={show}>
      <ShownToast value={shown}>{children}</ShownToast>
    </ToastContext>
  );
}

export const useToast = () => use(ToastContext);
