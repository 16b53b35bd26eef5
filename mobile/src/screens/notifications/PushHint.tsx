import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../device/context';
import { usePushPermission } from '../../hooks/notices/usePushPermission';

/** Shown while the phone lets no notification through. A tap goes to where that is changed. */
export function PushHint(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { push, links } = useDevice();
  const { data: permission, refetch: recheck } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  async function turnOn(): Promise<void> {
    await (permission === 'denied' ? links.openSettings() : push.register());
    await recheck();
  }
  return (
    <Banner
      tone="orange"
      icon="notifications-off"
      title={t('pushOffTitle')}
      message={t('pushOff')}
      onPress={() => void turnOn()}
    />
  );
}
