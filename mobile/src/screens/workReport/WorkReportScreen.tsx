import type { Application } from '@hitohi/core/entities/application';
import { objectToCorrecting, MAX_COMMENT_LENGTH } from '@hitohi/core/rules/report';
import { formatShift } from '@hitohi/core/wording/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useApplicationTo } from '../../hooks/applications/useApplications';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { useOnline } from '../../hooks/useOnline';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/params';
import { NoApplication } from '../myJob/NoApplication';
import { TimeFields } from './TimeFields';

function ReportForm({
  application,
  onDone,
}: {
  application: Application;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('workReport');
  const language = useLanguage();
  const online = useOnline();
  const { form, refusal } = useReportForm(application, () => {
    showToast(t('saved'), { detail: online ? undefined : t('savedOffline') });
    onDone();
  });
  const leaving = useLeaveGuard(form);
  const { job } = application;
  const closed = objectToCorrecting(application.report);

  const footer = (
    <>
      <form.AppField name="confirmed">
        {(field) => <field.Checkbox label={t('confirm')} />}
      </form.AppField>
      <form.Submit label={t('submit')} disabled={closed !== null} />
    </>
  );
  return (
    <form.AppForm>
      <Screen wordyFooter footer={footer}>
        <Stack gap="none">
          <Text heading size="heading">
            {job.title}
          </Text>
          <Text size="caption" ink="muted">
            {t('scheduled', {
              shift: formatShift(job, language),
              rest: t('break', { ns: 'common', count: job.breakMinutes }),
            })}
          </Text>
        </Stack>
        {closed && <Banner tone="slate" message={closed.message[language]} />}
        {refusal !== null && <Banner tone="red" title={t('refused')} message={refusal} />}
        <TimeFields form={form} application={application} />
        <form.AppField name="comment">
          {(field) => <field.Text multiline label={t('comment')} limit={MAX_COMMENT_LENGTH} />}
        </form.AppField>

        <form.Failure />
      </Screen>
      <ConfirmDialog {...leaving} />
    </form.AppForm>
  );
}

export function WorkReportScreen({ navigation, route }: ScreenProps<'WorkReport'>): ReactElement {
  const { jobId } = route.params;
  const loading = useApplicationTo(jobId);
  if (!loading.data) return <NoApplication jobId={jobId} loading={loading} />;
  return <ReportForm application={loading.data} onDone={() => navigation.goBack()} />;
}
