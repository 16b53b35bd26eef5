import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useNarrow } from '../../components/growth';
import { HeaderBar } from '../../components/HeaderBar';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/context';

const PROMISES = [
  ['onlyToPlace', 'map'],
  ['neverSaved', 'lock-closed'],
  ['optional', 'home'],
] as const;

export function LocationPrimer({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['location', 'tabs']);
  const { location } = useDevice();
  const narrow = useNarrow();
  const footer = (
    <>
      <Button
        label={t('allow')}
        onPress={() => void location.requestPermission().finally(onDone)}
      />
      <Button kind="quiet" label={t('notNow')} onPress={onDone} />
    </>
  );
  return (
    <>
      <HeaderBar icon="map" title={t('tabs:Search')} />
      <Screen kind="tab" footer={footer}>
        <Stack gap={narrow ? 'md' : 'xl'} justify="center" style={styles.page}>
          <Stack gap="md" align="center">
            {!narrow && <IconTile large icon="navigate" />}
            <Text heading size="figure" align="center">
              {t('primerTitle')}
            </Text>
          </Stack>
          <Card gap="lg">
            {PROMISES.map(([promise, icon]) => (
              <Row key={promise} gap="md">
                <IconTile icon={icon} />
                <Text grow>{t(promise)}</Text>
              </Row>
            ))}
          </Card>
        </Stack>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
