import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCramped } from '../../components/growth';
import { IconButton } from '../../components/IconButton';
import { showProblem } from '../../components/Toasts';
import { useReadNotices } from '../../hooks/notices/useReadNotices';

export function MarkAllRead(): ReactElement {
  const { t } = useTranslation('notifications');
  const readAll = useReadNotices();
  const action = {
    label: t('markAllRead'),
    disabled: readAll.isPending,
    onPress: () => readAll.mutate({}, { onError: ({ message }) => showProblem(message) }),
  };
  return useCramped() ? (
    <IconButton icon="checkmark-done" ink="accent" {...action} />
  ) : (
    <Button kind="quiet" {...action} />
  );
}
