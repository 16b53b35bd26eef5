import type { BulkResult } from '@hitohi/core/contract/console/bulk';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { BulkResultDialog, type NamedOutcome } from '../components/BulkResultDialog';
import { useToast } from '../components/Toasts';

/** Few enough that a call ends well inside its timeout. */
const ROWS_PER_CALL = 50;

type Run<Row, Result> = (
  rows: Row[],
  send: (ids: string[]) => Promise<BulkResult>,
  done: string,
) => Result;

export interface Bulk<Row> {
  /** For a button: a failed call shows in a toast. */
  start: Run<Row, void>;
  /** For a dialog: a failed call rejects, so that the dialog stays open and shows it. */
  run: Run<Row, Promise<void>>;
  isBusy: boolean;
  /** Draw this. It says what happened to each row, whenever any was refused. */
  result: ReactNode;
}

export function useBulk<Row extends { id: string }>(nameOf: (row: Row) => string): Bulk<Row> {
  const toast = useToast();
  const [isBusy, setBusy] = useState(false);
  const [shown, show] = useState<NamedOutcome[] | null>(null);

  const run: Run<Row, Promise<void>> = async (rows, send, done) => {
    const names = new Map(rows.map((row) => [row.id, nameOf(row)]));
    const named: NamedOutcome[] = [];
    setBusy(true);
    try {
      for (const ids of chunk([...names.keys()], ROWS_PER_CALL)) {
        const { outcomes } = await send(ids);
        named.push(...outcomes.map((row) => ({ ...row, name: names.get(row.id) ?? row.id })));
      }
      if (named.every((row) => row.refusal === null)) toast(done);
    } finally {
      setBusy(false);
      if (named.some((row) => row.refusal)) show(named);
    }
  };

  return {
    start: (...given) =>
      void run(...given).catch((error: Error) => toast(error.message, 'failure')),
    run,
    isBusy,
    result: shown && <BulkResultDialog outcomes={shown} onClose={() => show(null)} />,
  };
}
