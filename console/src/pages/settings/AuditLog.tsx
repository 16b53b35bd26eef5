import { AUDIT_SUBJECTS } from '@hitohi/core/contract/console/audit';
import type { ReactElement } from 'react';
import { History } from '../../components/audit/History';
import { SUBJECT_LABELS } from '../../components/audit/labels';
import { Select } from '../../components/Select';
import { useChoiceFilter } from '../../hooks/useFilter';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

const KINDS = ['all', ...AUDIT_SUBJECTS] as const;

export function AuditLog(): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const [kind, setKind] = useChoiceFilter('kind', KINDS);
  const kinds = KINDS.map((value) => ({
    value,
    label: value === 'all' ? t('everything') : SUBJECT_LABELS[value][language],
  }));
  return (
    <div className="flex flex-col gap-2">
      <Select
        aria-label={t('kind')}
        className="self-start"
        options={kinds}
        value={kind}
        onChange={setKind}
      />
      <History subject={kind === 'all' ? undefined : kind} />
    </div>
  );
}
