import type { ImportReport, SheetKind } from '@hitohi/core/contract/console/sheets';
import { formatCount } from '@hitohi/core/wording/format';
import { FileX2 } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useCommonWords } from '../../i18n/common';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { DialogButtons } from '../Dialog';
import { Empty } from '../States';
import { PreviewTabs } from './PreviewTabs';
import { useImportWords } from './wording';

interface ImportPreviewProps {
  kind: SheetKind;
  report: ImportReport;
  /** It came back from a save, in place of the preview that was confirmed. */
  isStale: boolean;
  save: () => void;
  onBack: () => void;
  onClose: () => void;
}

const countDue = ({ added, changed }: ImportReport): number => added.count + changed.count;

function Findings({ kind, report }: ImportPreviewProps): ReactElement {
  const t = useImportWords();
  const [error] = report.errors.first;
  if (error?.row === null) return <Empty icon={FileX2}>{error.message}</Empty>;
  if (!error && countDue(report) + report.unchanged.count === 0)
    return <Empty>{t('noRows')}</Empty>;
  return <PreviewTabs kind={kind} report={report} />;
}

function Verdict({ report, isStale }: ImportPreviewProps): ReactNode {
  const t = useImportWords();
  const [error] = report.errors.first;
  if (error) return error.row !== null && <Banner tone="red">{t('hasErrors')}</Banner>;
  if (countDue(report) > 0) return isStale && <Banner tone="orange">{t('stale')}</Banner>;
  return report.unchanged.count > 0 && <Banner tone="emerald">{t('upToDate')}</Banner>;
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { report, save, onBack, onClose } = props;
  const [t, common] = [useImportWords(), useCommonWords()];
  const due = countDue(report);
  const canSave = report.errors.count === 0 && due > 0;
  const ignored = (['ignoredSheets', 'ignoredColumns'] as const).filter(
    (part) => report[part].length > 0,
  );

  return (
    <>
      {ignored.map((part) => (
        <Banner key={part} tone="slate">
          {t(part, { names: report[part].join(t('separator')) })}
        </Banner>
      ))}
      <Findings {...props} />
      <DialogButtons above={<Verdict {...props} />}>
        {!canSave && <Button onClick={onClose}>{common('close')}</Button>}
        <Button look={canSave ? 'secondary' : 'primary'} onClick={onBack}>
          {t('another')}
        </Button>
        {canSave && (
          <Button look="primary" onClick={save}>
            {due === 1 ? t('saveOne') : t('saveMany', { rows: formatCount(due) })}
          </Button>
        )}
      </DialogButtons>
    </>
  );
}
