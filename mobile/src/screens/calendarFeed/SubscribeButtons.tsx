import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showProblem, showToast } from '../../components/Toasts';
import { useDevice } from '../../device/context';

export function SubscribeButtons({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const { links } = useDevice();

  async function copy(): Promise<void> {
    if (await setStringAsync(url)) showToast(t('copied'));
    else showProblem(t('unexpected', { ns: 'common' }));
  }

  async function subscribe(): Promise<void> {
    if (!(await links.subscribeToCalendar(url))) showProblem(t('noCalendarApp'));
  }

  return (
    <>
      <Button kind="secondary" icon="copy-outline" label={t('copy')} onPress={() => void copy()} />
      <Button label={t('open')} onPress={() => void subscribe()} />
    </>
  );
}
