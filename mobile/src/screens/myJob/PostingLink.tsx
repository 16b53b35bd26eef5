import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BACK_IF_OPEN, type Navigation } from '../../navigation/params';

export function PostingLink({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('myJob');
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      kind="secondary"
      label={t('seePosting')}
      onPress={() => navigation.navigate('JobDetail', { jobId }, BACK_IF_OPEN)}
    />
  );
}
