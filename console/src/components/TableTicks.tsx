import { xorBy } from 'es-toolkit';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import type { Selection } from '../hooks/useSelection';
import { useCommonWords } from '../i18n/common';

interface TickProps {
  label: string;
  buttonsId: string;
  checked: boolean;
  mixed?: boolean;
  onChange: () => void;
  children?: ReactNode;
}

function Tick({ label, buttonsId, mixed = false, children, ...input }: TickProps): ReactElement {
  const showMixed = (box: HTMLInputElement | null): void => {
    if (box) box.indeterminate = mixed;
  };
  // Tab would first pass through every row below.
  const goToButtons = ({ key }: KeyboardEvent): void => {
    if (key === 'Enter')
      document.getElementById(buttonsId)?.querySelector<HTMLElement>('button:last-child')?.focus();
  };
  return (
    <label className="flex h-9 cursor-pointer items-center gap-4 px-3 pointer-coarse:h-11 pointer-coarse:min-w-11 stacked:h-11">
      <input
        ref={showMixed}
        type="checkbox"
        aria-label={label}
        className="size-4 shrink-0"
        onKeyUp={goToButtons}
        {...input}
      />
      {children}
    </label>
  );
}

export function TickAll<Row>({ selection }: { selection: Selection<Row> }): ReactNode {
  const t = useCommonWords();
  const { selectable, selected, select } = selection;
  const all = selected.length === selectable.length;
  return (
    selectable.length > 0 && (
      <Tick
        label={t('selectAll')}
        buttonsId={selection.buttonsId}
        checked={all}
        mixed={!all && selected.length > 0}
        onChange={() => select(all ? [] : selectable)}
      >
        <span className="hidden stacked:inline">{t('selectAll')}</span>
      </Tick>
    )
  );
}

export function TickRow<Row extends { id: string }>({
  selection,
  row,
}: {
  selection: Selection<Row>;
  row: Row;
}): ReactNode {
  const t = useCommonWords();
  const isRow = ({ id }: Row): boolean => id === row.id;
  return (
    selection.selectable.some(isRow) && (
      <Tick
        label={t('selectRow', { name: selection.nameOf(row) })}
        buttonsId={selection.buttonsId}
        checked={selection.selected.some(isRow)}
        onChange={() => selection.select(xorBy(selection.selected, [row], ({ id }) => id))}
      />
    )
  );
}
