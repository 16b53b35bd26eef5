import { lastTap, objectToStep } from '@hitohi/core/rules/steps';
import { STEP_LABELS } from '@hitohi/core/wording/labels';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import { useLanguage } from '../../i18n/language';
import { LateSheet } from './LateSheet';
import type { JobNowProps } from './props';

/** "I'm coming" and "Running late", from the day before until the worker has arrived. */
export function OnTheWay({ application, now }: JobNowProps): ReactElement | null {
  const language = useLanguage();
  const { add } = useReportQueue();
  const [askingHowLate, setAskingHowLate] = useState(false);
  if (objectToStep(application, 'coming', now)) return null;

  return (
    <>
      <Columns>
        <Button
          grow
          kind="secondary"
          icon="checkmark"
          label={STEP_LABELS.coming[language]}
          disabled={lastTap(application, 'coming') !== undefined}
          onPress={() => void add(application.id, { step: 'coming', minutes: null })}
        />
        <Button
          grow
          kind="secondary"
          icon="time-outline"
          label={STEP_LABELS.running_late[language]}
          onPress={() => setAskingHowLate(true)}
        />
      </Columns>
      <LateSheet
        visible={askingHowLate}
        onClose={() => setAskingHowLate(false)}
        onSend={(minutes) => add(application.id, { step: 'running_late', minutes })}
      />
    </>
  );
}
