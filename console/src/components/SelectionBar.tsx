import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { Selection } from '../hooks/useSelection';
import { useCommonWords } from '../i18n/common';
import { Toolbar } from './Page';

interface SelectionBarProps<Row> {
  selection: Selection<Row>;
  /** Follows the count: "1 selected · 1 slot left". */
  note?: string | undefined;
  /** The buttons. They are disabled while nothing is selected. */
  children: ReactNode;
}

/** Goes under a table. Once a row is ticked, it stays in view while a long one scrolls. */
export function SelectionBar<Row>({
  selection,
  note,
  children,
}: SelectionBarProps<Row>): ReactNode {
  const t = useCommonWords();
  if (selection.selectable.length === 0) return null;
  const count = selection.selected.length;
  const buttons = (
    <fieldset
      id={selection.buttonsId}
      disabled={count === 0}
      className="flex flex-wrap gap-2 *:grow"
    >
      {children}
    </fieldset>
  );
  return (
    <div
      className={clsx(
        '-mt-4 -mb-3 bg-page py-3',
        count > 0 && 'bottom-0 shadow-[0_-1px] shadow-border xs:sticky',
      )}
    >
      <Toolbar actions={buttons}>
        <p role="status" className="text-caption text-muted">
          {t('selected', { count })}
          {note && ` · ${note}`}
        </p>
        {count > 0 && (
          <p className="ml-auto hidden text-caption text-muted group-has-[td_input:focus-visible]/page:block">
            {t('enterForButtons')}
          </p>
        )}
      </Toolbar>
    </div>
  );
}
