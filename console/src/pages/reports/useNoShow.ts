import { consoleApi } from '@hitohi/core/contract/console';
import type { Timesheet } from '@hitohi/core/contract/console/reports';
import { type LucideIcon, Undo2, UserRoundX } from 'lucide-react';
import { useAction } from '../../hooks/useAction';
import { useWords } from './wording';

interface NoShowControl {
  label: string;
  icon: LucideIcon;
  toggle: () => void;
}

export function useNoShow(hire: Pick<Timesheet, 'id' | 'worker' | 'noShow'>): NoShowControl {
  const t = useWords();
  const deed = hire.noShow ? 'undoNoShow' : 'flagNoShow';
  const action = useAction(consoleApi[deed], t(`${deed}Done`, { name: hire.worker.displayName }));
  return {
    label: t(deed),
    icon: hire.noShow ? Undo2 : UserRoundX,
    toggle: () => action.mutate({ id: hire.id }),
  };
}
