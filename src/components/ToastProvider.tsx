import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 6000;

type Toast = { message: string; tone?: 'neutral' | 'danger'; onUndo?: () => void };

const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Holds the current toast above the navigator, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

/** Returns a function that replaces the current toast; null dismisses it. */
export function useShowToast(): (toast: Toast | null) => void {
  const setToast = useContext(SetToastContext);
  if (setToast === null) {
    throw new Error('useShowToast must be called inside ToastProvider');
  }
  return setToast;
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
