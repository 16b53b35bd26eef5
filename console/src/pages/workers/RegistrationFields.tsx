import type { Registration } from '@hitohi/core/contract/console/workers';
import { type Language, LANGUAGES } from '@hitohi/core/enums';
import { formatMobile } from '@hitohi/core/text/contact';
import { LANGUAGE_LABELS } from '@hitohi/core/wording/fields';
import type { ReactElement } from 'react';
import { CheckboxField, SelectField, TextField } from '../../components/form/fields';
import { FieldRow } from '../../components/form/Form';
import type { CheckedForm } from '../../components/form/useCheckedForm';
import { useFieldLabels } from '../../i18n/fields';
import { useLanguage } from '../../i18n/language';
import { useWords } from './wording';

export type TypedRegistration = Record<
  Exclude<keyof Registration, 'language' | 'weeklyPayEligible'>,
  string
> & {
  language: Language;
  weeklyPayEligible: boolean;
};

/** A registration as the form holds it. With none, a blank form. */
export function asTyped(registration?: Registration): TypedRegistration {
  return {
    registrationNumber: registration?.registrationNumber ?? '',
    displayName: registration?.displayName ?? '',
    email: registration?.email ?? '',
    phone: formatMobile(registration?.phone ?? ''),
    birthDate: registration?.birthDate ?? '',
    hoursCap: String(registration?.hoursCap ?? ''),
    language: registration?.language ?? 'ja',
    weeklyPayEligible: registration?.weeklyPayEligible ?? false,
  };
}

interface RegistrationFieldsProps {
  form: CheckedForm<TypedRegistration>;
  emailHint: string;
  phoneHint?: string;
}

export function RegistrationFields({
  form,
  emailHint,
  phoneHint,
}: RegistrationFieldsProps): ReactElement {
  const t = useWords();
  const labelOf = useFieldLabels();
  const language = useLanguage();
  const languages = LANGUAGES.map((value) => ({ value, label: LANGUAGE_LABELS[value][language] }));
  return (
    <>
      <FieldRow>
        <TextField form={form} name="displayName" label={labelOf('displayName')} />
        <TextField form={form} name="registrationNumber" label={labelOf('registrationNumber')} />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="email"
          label={labelOf('email')}
          hint={emailHint}
          inputMode="email"
        />
        <TextField form={form} name="phone" label={labelOf('phone')} hint={phoneHint} type="tel" />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="birthDate"
          label={labelOf('birthDate')}
          hint={t('birthDateHint')}
          type="date"
          optional
        />
        <TextField
          form={form}
          name="hoursCap"
          label={labelOf('hoursCap')}
          hint={t('hoursCapHint')}
          inputMode="numeric"
          optional
        />
      </FieldRow>
      <SelectField
        form={form}
        name="language"
        label={labelOf('language')}
        hint={t('languageHint')}
        options={languages}
      />
      <CheckboxField form={form} name="weeklyPayEligible" label={t('mayRequestPay')} />
    </>
  );
}
