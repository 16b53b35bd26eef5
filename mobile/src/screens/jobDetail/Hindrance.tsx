import { JOB_CANCELLED } from '@hitohi/core/rules/posting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Posting } from '../../hooks/search/usePosting';
import { useOnline } from '../../hooks/useOnline';
import { useLanguage } from '../../i18n/language';

/** Why the button under it is disabled. */
export function Hindrance({
  job,
  objection,
}: Pick<Posting, 'job' | 'objection'>): ReactElement | null {
  const { t } = useTranslation(['jobDetail', 'myJob']);
  const language = useLanguage();
  const online = useOnline();
  if (objection === JOB_CANCELLED) {
    const reason = job.cancelReason ? `\n${t('myJob:reason', { reason: job.cancelReason })}` : '';
    return <Banner tone="red" message={objection.message[language] + reason} />;
  }
  if (objection) return <Banner tone="orange" message={objection.message[language]} />;
  return online ? null : (
    <Banner tone="slate" icon="cloud-offline-outline" message={t('needsConnection')} />
  );
}
