import { CircleAlert, CircleCheck } from 'lucide-react';
import { Toast } from 'radix-ui';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { useCommonWords } from '../i18n/common';

const KINDS = {
  success: { Icon: CircleCheck, duration: 4000 },
  failure: { Icon: CircleAlert, duration: 10_000 },
};

type Kind = keyof typeof KINDS;
type Show = (text: string, kind?: Kind) => void;

const ToastContext = createContext<Show>(() => undefined);

export function useToast(): Show {
  return use(ToastContext);
}

/** Shows one toast at a time: a new one replaces the last. */
export function Toasts({ children }: { children: ReactNode }): ReactElement {
  const t = useCommonWords();
  const [toast, setToast] = useState<{ key: string; text: string } & (typeof KINDS)[Kind]>();
  const show = useCallback<Show>(
    (text, kind = 'success') => setToast({ key: crypto.randomUUID(), text, ...KINDS[kind] }),
    [],
  );

  return (
    <Toast.Provider label={t('notifications')}>
      <ToastContext value={show}>{children}</ToastContext>
      {toast && (
        <Toast.Root
          key={toast.key}
          duration={toast.duration}
          className="flex gap-2 rounded-card bg-inverse px-4 py-3 text-on-inverse transition starting:translate-y-2"
        >
          <toast.Icon className="h-lh w-4 shrink-0" />
          <Toast.Description>{toast.text}</Toast.Description>
        </Toast.Root>
      )}
      <Toast.Viewport
        label={t('notifications')}
        className="fixed bottom-16 left-1/2 z-50 w-max max-w-[min(32rem,100vw-32px)] -translate-x-1/2"
      />
    </Toast.Provider>
  );
}
