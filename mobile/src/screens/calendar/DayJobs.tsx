import type { Application } from '@hitohi/core/entities/application';
import { standingOf } from '@hitohi/core/rules/standing';
import { formatDate } from '@hitohi/core/wording/format';
import { STANDING_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobCard } from '../../components/JobCard';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/language';

interface Props {
  day: string;
  applications: readonly Application[];
  now: Date;
  onOpen: (jobId: string) => void;
}

export function DayJobs({ day, applications, now, onOpen }: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  return (
    <Section title={formatDate(day, language)}>
      {applications.length === 0 && <Text ink="muted">{t('emptyDay')}</Text>}
      {applications.map((application) => {
        const standing = STANDING_LABELS[standingOf(application, now)];
        return (
          <JobCard
            key={application.id}
            {...application.job}
            place={application.job.siteName}
            badge={standing[language]}
            badgeTone={standing.tone}
            onOpen={onOpen}
          />
        );
      })}
    </Section>
  );
}
