import { NOTICE_TYPES, type NoticeType } from '@hitohi/core/enums';
import { NOTICE_TYPE_LABELS } from '@hitohi/core/wording/labels';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { NOTICE_LOOKS } from '../../components/noticeLooks';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FailureBanner } from '../../components/States';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useUpdateWorker, useWorker } from '../../hooks/account/useWorker';
import { usePreference } from '../../hooks/usePreference';
import { useLanguage } from '../../i18n/language';
import { PushHint } from './PushHint';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const worker = useWorker();
  const update = useUpdateWorker();
  const [reminders, setReminders] = usePreference('shiftReminders');

  // A switch moves at once, and moves back if the change cannot be saved.
  const muted = (update.isPending && update.variables.mutedNotices) || worker.mutedNotices;
  function turn(type: NoticeType, on: boolean): void {
    const others = muted.filter((other) => other !== type);
    update.mutate({ mutedNotices: on ? others : [...others, type] });
  }

  return (
    <Screen
      footer={
        update.isError && (
          <FailureBanner error={update.error} onRetry={() => update.mutate(update.variables)} />
        )
      }
    >
      <PushHint />
      <Text ink="muted">{t('settingsIntro')}</Text>
      <Card padding="row" gap="lg">
        {NOTICE_TYPES.map((type) => (
          <SwitchRow
            key={type}
            {...NOTICE_LOOKS[type]}
            label={NOTICE_TYPE_LABELS[type][language]}
            detail={t(`about_${type}`)}
            value={!muted.includes(type)}
            onChange={(on) => turn(type, on)}
          />
        ))}
      </Card>
      <Section title={t('onThisPhone')}>
        <Card padding="row">
          <SwitchRow
            icon="time"
            label={t('reminders')}
            detail={t('aboutReminders')}
            value={reminders}
            onChange={setReminders}
          />
        </Card>
      </Section>
    </Screen>
  );
}
