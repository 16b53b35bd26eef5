import { formatMobile } from '@hitohi/core/text/contact';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { FailureBanner } from '../../components/States';
import { Text } from '../../components/Text';
import { useAgency } from '../../hooks/useAgency';
import { useLinks } from '../../hooks/useLinks';

/** The page's address comes from the server, so a first launch may still have to ask for it. */
export function RegistrationButton(
  look: Pick<ButtonProps, 'label' | 'kind' | 'icon'>,
): ReactElement {
  const agency = useAgency();
  const links = useLinks();
  const open = useMutation({
    mutationFn: async () => agency.data ?? (await agency.refetch({ throwOnError: true })).data,
    onSuccess: (known) => known && links.openPage(known.registrationUrl),
  });
  return (
    <>
      <Button {...look} busy={open.isPending} onPress={open.mutate} />
      <FailureBanner error={open.error} onRetry={open.mutate} />
    </>
  );
}

interface Props {
  identifier: string;
  onChange: () => void;
}

export function RegistrationRequired({ identifier, onChange }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  return (
    <>
      <Card>
        <Row role="alert" gap="md">
          <IconTile icon="person-add" tone="orange" />
          <Text heading size="heading">
            {t('registrationRequired')}
          </Text>
        </Row>
        <Text>{t('noRegistration', { to: formatMobile(identifier) })}</Text>
        <RegistrationButton icon="open-outline" label={t('reserve')} />
      </Card>
      <Button kind="quiet" label={t('useAnother')} onPress={onChange} />
    </>
  );
}
