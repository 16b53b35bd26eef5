import {
  MAX_FILE_MEGABYTES,
  MAX_SHEET_ROWS,
  objectToFileSize,
} from '@hitohi/core/rules/sheetLimits';
import { formatCount } from '@hitohi/core/wording/format';
import { clsx } from 'clsx';
import { FileUp } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { Banner } from '../Banner';
import { useImportWords } from './wording';

export function DropZone({ onChoose }: { onChoose: (file: File) => void }): ReactElement {
  const t = useImportWords();
  const language = useLanguage();
  const [isHovered, setHovered] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function take(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    input.value = '';
    if (!file) return;
    const tooLarge = objectToFileSize(file.size);
    if (tooLarge) return setProblem(tooLarge.message[language]);
    // A copy, so that what is saved is what was previewed, even if the file is edited meanwhile.
    const bytes = await file.arrayBuffer().catch(() => null);
    return bytes ? onChoose(new File([bytes], file.name)) : setProblem(t('cannotOpen'));
  }

  return (
    <>
      <label
        className={clsx(
          'relative flex flex-col items-center gap-1 rounded-card border border-dashed px-4 py-8 text-center outline-offset-2 transition hover:border-accent has-focus-visible:outline-2',
          isHovered ? 'border-accent bg-accent-tint' : 'border-muted bg-surface',
        )}
      >
        <span className="mb-2 grid size-11 place-items-center rounded-card bg-accent-tint text-accent">
          <FileUp className="size-5" />
        </span>
        <span className="font-bold text-accent">{t('chooseFile')}</span>
        <span className="text-caption text-balance text-muted">
          {t('limits', { megabytes: MAX_FILE_MEGABYTES, rows: formatCount(MAX_SHEET_ROWS) })}
        </span>
        <input
          type="file"
          accept=".xlsx,.csv,.tsv,.txt"
          className="absolute inset-0 size-full cursor-pointer opacity-0"
          onDragEnter={() => setHovered(true)}
          onDragLeave={() => setHovered(false)}
          onDrop={() => setHovered(false)}
          onChange={({ target }) => void take(target)}
        />
      </label>
      {problem && <Banner tone="red">{problem}</Banner>}
    </>
  );
}
