import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useCramped, useRoom } from '../../components/growth';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/Toasts';
import { useDevice } from '../../device/context';
import { useLocate } from '../../hooks/search/useLocate';
import { useCentre, useChoose, useHome } from '../../hooks/search/useSearchChoices';
import type { Navigation } from '../../navigation/params';

/** On a narrower phone the icons would push the radius out of view. */
const WIDTH_FOR_ICONS = 375;

/** Marks the centre that is in use, which is the home area when there is no position to be had. */
export function CentreToggle(): ReactElement {
  const { t } = useTranslation('location');
  const navigation = useNavigation<Navigation>();
  const { location, links } = useDevice();
  const choose = useChoose();
  const locate = useLocate();
  const home = useHome();
  const inUse = useCentre()?.kind;
  const isNarrow = useRoom() < WIDTH_FOR_ICONS;
  const cramped = useCramped();
  // Under large text one centre has its name, and the other its icon.
  const folds = (kind: typeof inUse): boolean =>
    cramped && (kind === 'home') !== (inUse === 'home');
  const iconOf = (kind: typeof inUse, icon: 'navigate' | 'home'): IconName | undefined => {
    if (isNarrow && !folds(kind)) return undefined;
    return kind === inUse ? icon : `${icon}-outline`;
  };

  const goToPosition = useMutation({
    async mutationFn() {
      await location.requestPermission();
      const { status, point } = await locate();
      if (point) return choose({ around: { kind: 'current' } });
      const settings = { detail: t('openSettings'), onPress: () => void links.openSettings() };
      showToast(t(status), { icon: 'alert-circle', ...(status === 'denied' && settings) });
    },
  });
  const goHome = (): void => {
    if (home) choose({ around: { kind: 'home' } });
    else navigation.navigate('HomeArea', { thenSearch: true });
  };

  return (
    <Row role="radiogroup" aria-label={t('searchAround')}>
      <Chip
        role="radio"
        icon={goToPosition.isPending ? 'hourglass-outline' : iconOf('current', 'navigate')}
        folded={folds('current')}
        label={t('current')}
        selected={inUse === 'current'}
        onPress={goToPosition.mutate}
      />
      <Chip
        role="radio"
        icon={iconOf('home', 'home')}
        folded={folds('home')}
        label={t('home')}
        selected={inUse === 'home'}
        onPress={goHome}
      />
    </Row>
  );
}
