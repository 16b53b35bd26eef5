import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useChoice, useChoose } from '../../hooks/search/useSearchChoices';
import type { Navigation } from '../../navigation/params';
import { OverMap } from '../places/OverMap';
import { PlaceFinder } from '../places/PlaceFinder';

interface Props {
  /** There is no position and no home area, so the panel stays until a place is chosen. */
  needed: boolean;
  onClose: () => void;
}

export function PlacePanel({ needed, onClose }: Props): ReactElement {
  const { t } = useTranslation(['places', 'location', 'common']);
  const navigation = useNavigation<Navigation>();
  const choose = useChoose();
  const fix = useChoice('fix');
  return (
    <OverMap>
      <Card plain padding={needed ? 'full' : 'row'}>
        {needed && (
          <Stack gap="none">
            <Text heading size="heading">
              {t('whereToSearch')}
            </Text>
            {fix?.point === null && (
              <Text size="caption" ink="muted">
                {t(`location:${fix.status}`)}
              </Text>
            )}
          </Stack>
        )}
        <PlaceFinder
          autoFocus={!needed}
          beside={!needed && <Button kind="quiet" label={t('common:close')} onPress={onClose} />}
          onPick={(place) => {
            choose({ around: { kind: 'place', ...place } });
            onClose();
          }}
        />
        {needed && (
          <Button
            kind="secondary"
            icon="home-outline"
            label={t('setHome')}
            onPress={() => navigation.navigate('HomeArea', { thenSearch: true })}
          />
        )}
      </Card>
    </OverMap>
  );
}
