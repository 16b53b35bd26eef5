import { position, type Site } from '@hitohi/core/contract/console/sites';
import type { Point } from '@hitohi/core/rules/geo';
import { unswapped } from '@hitohi/core/rules/sites';
import { formatPosition, readPosition } from '@hitohi/core/text/position';
import { useStore } from '@tanstack/react-form';
import { ArrowLeftRight } from 'lucide-react';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { FieldRow } from '../../components/form/Form';
import type { CheckedForm } from '../../components/form/useCheckedForm';
import { useFieldLabels } from '../../i18n/fields';
import { SiteMap } from './SiteMap';
import { useWords } from './wording';

export type TypedSite = Omit<Site, 'id' | 'lat' | 'lng'> & { position: string };

export function SiteFormFields({ form }: { form: CheckedForm<TypedSite> }): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const typed = useStore(form.store, ({ values }) => values.position);
  const pin = (point: Point): void => form.setFieldValue('position', formatPosition(point));
  const accepted = v.safeParse(position, typed);
  const read = readPosition(typed);
  const meant = read && unswapped(read);

  return (
    <div className="grid grid-cols-1 gap-x-6 gap-y-4 md:grid-cols-2">
      <div className="flex flex-col gap-4">
        <TextField form={form} name="siteName" label={t('name')} />
        <TextField form={form} name="address" label={labelOf('address')} optional />
        <TextField form={form} name="meetingPoint" label={labelOf('meetingPoint')} optional />
        <FieldRow>
          <TextField form={form} name="siteContact" label={labelOf('siteContact')} optional />
          <TextField
            form={form}
            name="sitePhone"
            label={labelOf('sitePhone')}
            type="tel"
            optional
          />
        </FieldRow>
        <TextField
          form={form}
          name="position"
          label={t('positionOrLink')}
          hint={t('positionHint')}
          spellCheck={false}
        />
        {meant && (
          <Button icon={ArrowLeftRight} className="self-start" onClick={() => pin(meant)}>
            {t('swap')}
          </Button>
        )}
      </div>
      <SiteMap
        point={accepted.success ? accepted.output : null}
        onPick={pin}
        className="min-h-96"
      />
    </div>
  );
}
