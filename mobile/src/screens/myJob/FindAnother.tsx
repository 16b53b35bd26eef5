import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';

/** The way on from a job that has come to nothing. */
export function FindAnother(): ReactElement {
  const { t } = useTranslation('myJob');
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      icon="search"
      label={t('findAnother')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, BACK_IF_OPEN)}
    />
  );
}
