import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { FailureBanner } from '../../components/States';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import type { NamedPoint } from '../../data/search/searchChoices';
import { useUpdateWorker } from '../../hooks/account/useWorker';
import { useCentre, useChoose, useHome } from '../../hooks/search/useSearchChoices';
import type { ScreenProps } from '../../navigation/params';
import { MapPicker } from './MapPicker';

/** The map never opens on the phone's position, so that it cannot be saved by accident. */
export function HomeAreaScreen({ navigation, route }: ScreenProps<'HomeArea'>): ReactElement {
  const { t } = useTranslation(['places', 'location']);
  const choose = useChoose();
  const home = useHome();
  const centre = useCentre();
  const [picked, setPicked] = useState<NamedPoint | null>(
    !home && centre?.kind === 'place' ? centre : null,
  );
  const [deleting, setDeleting] = useState(false);
  const shown = picked ?? home;

  const update = useUpdateWorker();
  const setHome = (spot: NamedPoint | null): void => {
    setDeleting(false);
    update.mutate(
      { homeLat: spot?.lat ?? null, homeLng: spot?.lng ?? null, homeLabel: spot?.label || null },
      {
        onSuccess() {
          if (spot && route.params?.thenSearch) choose({ around: { kind: 'home' } });
          showToast(spot ? t('homeSaved') : t('homeDeleted'));
          navigation.goBack();
        },
      },
    );
  };
  const triedToDelete = update.variables?.homeLat === null;

  const footer = (
    <>
      <Stack gap="none">
        <Text bold accessibilityLiveRegion="polite">
          {shown ? shown.label || t('location:map') : t('howToPick')}
        </Text>
        <Text size="caption" ink="muted">
          {t('homeIsPrivate')}
        </Text>
      </Stack>
      <FailureBanner error={update.error} onRetry={() => setHome(triedToDelete ? null : picked)} />
      <Row align="stretch">
        {home && (
          <Button
            kind="caution"
            label={t('delete')}
            busy={update.isPending && triedToDelete}
            onPress={() => setDeleting(true)}
          />
        )}
        <Button
          grow
          label={t('saveHome')}
          disabled={!picked}
          busy={update.isPending && !triedToDelete}
          onPress={() => setHome(picked)}
        />
      </Row>
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <MapPicker start={shown} onPick={setPicked} />
      <ConfirmDialog
        danger
        visible={deleting}
        title={t('deleteHomeQuestion')}
        message={t('deleteHomeConsequence')}
        confirmLabel={t('deleteHome')}
        onConfirm={() => setHome(null)}
        onCancel={() => setDeleting(false)}
      />
    </Screen>
  );
}
