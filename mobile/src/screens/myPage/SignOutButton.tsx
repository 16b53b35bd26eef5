import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSession } from '../../hooks/account/useSession';
import { useReportQueue } from '../../hooks/reports/useReportQueue';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('myPage');
  const { signOut } = useSession();
  const { unsentCount } = useReportQueue();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="caution"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('signOutTitle')}
        message={unsentCount > 0 ? t('unsent', { count: unsentCount }) : t('signOutMessage')}
        confirmLabel={t('signOut')}
        onConfirm={() => void signOut()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
