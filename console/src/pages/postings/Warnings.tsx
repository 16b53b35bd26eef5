import type { PostingFile } from '@hitohi/core/contract/console/postings';
import { camelCase } from 'es-toolkit';
import type { ReactElement } from 'react';
import { nameField } from '../../components/audit/fieldWording';
import { Banner } from '../../components/Banner';
import { useLanguage } from '../../i18n/language';
import { countOutsideHires, OutsideHiresButton } from './OutsideHiresButton';
import { useWords } from './wording';

export function Warnings({ file }: { file: PostingFile }): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const { nonsense, slotsFilled, slotsTotal, status, cancelReason: reason } = file.posting;
  const hired = file.hires.all;
  const recount = <OutsideHiresButton file={file}>{t('recount')}</OutsideHiresButton>;
  return (
    <>
      {nonsense && (
        <Banner tone="red" action={nonsense === 'slots_filled' && recount}>
          {t('nonsenseBody', { field: nameField(camelCase(nonsense), language) })}
        </Banner>
      )}
      {slotsFilled > slotsTotal && (
        <Banner tone="red" action={countOutsideHires(file) > 0 && recount}>
          {t('overHiredBody', { slotsFilled, slotsTotal })}
        </Banner>
      )}
      {!nonsense && slotsFilled < hired && (
        <Banner tone="orange" action={recount}>
          {t('undercounted', { slotsFilled, hired })}
        </Banner>
      )}
      {status === 'cancelled' && reason && (
        <Banner tone="slate">{t('cancelledBecause', { reason })}</Banner>
      )}
    </>
  );
}
