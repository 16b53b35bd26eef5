import type { ImportProgress, ImportReport, SheetKind } from '@hitohi/core/contract/console/sheets';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refresh } from '../../data/api';
import { uploadSheet } from '../../data/files';

interface Attempt {
  file: File;
  /** The preview that is being saved. */
  confirmed?: ImportReport;
}

type ImportState =
  | { step: 'choosing' }
  | { step: 'working'; file: File; progress: ImportProgress; isSaving: boolean }
  | { step: 'failed'; file: File; message: string; retry: () => void }
  | { step: 'previewing'; file: File; report: ImportReport; isStale: boolean; save: () => void };

interface Import {
  state: ImportState;
  preview: (file: File) => void;
  startOver: () => void;
}

const STARTING: ImportProgress = { stage: 'reading', done: 0, total: 0 };

/** The file is sent for its preview and again to be saved, so any server can answer either. */
export function useImport(kind: SheetKind, onSaved: (report: ImportReport) => void): Import {
  const [progress, setProgress] = useState(STARTING);
  const attempt = useMutation({
    mutationFn: ({ file, confirmed }: Attempt) =>
      uploadSheet(
        { kind, fileName: file.name, fingerprint: confirmed?.fingerprint },
        file,
        setProgress,
      ),
    onMutate: () => setProgress(STARTING),
    onSuccess: async (report) => {
      if (!report.saved) return;
      await refresh();
      onSaved(report);
    },
  });

  function currentState(): ImportState {
    if (attempt.isIdle) return { step: 'choosing' };
    const { file, confirmed } = attempt.variables;
    const isSaving = confirmed !== undefined;
    if (attempt.isError) {
      const retry = (): void => attempt.mutate({ file, confirmed });
      return { step: 'failed', file, message: attempt.error.message, retry };
    }
    if (attempt.isPending || attempt.data.saved)
      return { step: 'working', file, progress, isSaving };
    const report = attempt.data;
    const save = (): void => attempt.mutate({ file, confirmed: report });
    return { step: 'previewing', file, report, isStale: isSaving, save };
  }

  return {
    state: currentState(),
    preview: (file) => attempt.mutate({ file }),
    startOver: attempt.reset,
  };
}
