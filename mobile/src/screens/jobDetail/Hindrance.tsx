import { findClash } from '@hitohi/core/rules/apply';
import { JOB_CANCELLED } from '@hitohi/core/rules/posting';
import { formatHours } from '@hitohi/core/wording/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useApplications } from '../../hooks/applications/useApplications';
import type { Posting } from '../../hooks/search/usePosting';
import { useOnline } from '../../hooks/useOnline';
import { useLanguage } from '../../i18n/language';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';

/** Why the button under it is disabled. */
export function Hindrance({
  job,
  objection,
}: Pick<Posting, 'job' | 'objection'>): ReactElement | null {
  const { t } = useTranslation(['jobDetail', 'myJob']);
  const language = useLanguage();
  const online = useOnline();
  const navigation = useNavigation<Navigation>();
  const clash = findClash(job, useApplications().data ?? [])?.job;
  if (objection?.code === 'overlap' && clash) {
    return (
      <Banner
        tone="orange"
        title={objection.message[language]}
        message={`${clash.title} · ${formatHours(clash, language)}`}
        onPress={() => navigation.navigate('MyJob', { jobId: clash.id }, BACK_IF_OPEN)}
      />
    );
  }
  if (objection === JOB_CANCELLED) {
    const reason = job.cancelReason ? `\n${t('myJob:reason', { reason: job.cancelReason })}` : '';
    return <Banner tone="red" message={objection.message[language] + reason} />;
  }
  if (objection) return <Banner tone="orange" message={objection.message[language]} />;
  return online ? null : (
    <Banner tone="slate" icon="cloud-offline-outline" message={t('needsConnection')} />
  );
}
