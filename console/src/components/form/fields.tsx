import { type AnyFormApi, type DeepKeysOfType, useField } from '@tanstack/react-form';
import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';
import { useCommonWords } from '../../i18n/common';
import { type Option, Select } from '../Select';
import type { CheckedForm } from './useCheckedForm';

interface Labels {
  label: string;
  hint?: string | undefined;
  optional?: boolean | undefined;
}

interface FieldProps<Typed, Value> extends Labels {
  form: CheckedForm<Typed>;
  name: DeepKeysOfType<Typed, Value>;
}

type Native<Tag extends 'input' | 'textarea'> = Omit<
  ComponentProps<Tag>,
  'form' | 'name' | 'value' | 'onChange'
>;

interface Bound {
  value: unknown;
  set: (value: string | boolean) => void;
  error: string | undefined;
  /** Ties the control to its label and its note. */
  control: { id: string; name: string; 'aria-invalid': boolean; 'aria-describedby': string };
}

function useBound(form: AnyFormApi, name: string): Bound {
  const id = useId();
  const field = useField({ form, name });
  const errors: unknown[] = field.state.meta.errors;
  const error = errors.find((message) => typeof message === 'string');
  return {
    value: field.state.value,
    set: field.handleChange,
    error,
    control: { id, name, 'aria-invalid': error !== undefined, 'aria-describedby': `${id}-note` },
  };
}

/** The error, or else the hint. */
function Note({
  field: { control, error },
  hint,
}: { field: Bound } & Pick<Labels, 'hint'>): ReactElement {
  return (
    <p id={control['aria-describedby']} className="text-caption text-muted empty:hidden">
      {error ? (
        <span role="alert" className="text-danger">
          {error}
        </span>
      ) : (
        hint
      )}
    </p>
  );
}

function Labelled({
  field,
  label,
  hint,
  optional,
  children,
}: Labels & { field: Bound; children: ReactNode }): ReactElement {
  const t = useCommonWords();
  return (
    <div className="flex flex-col gap-1">
      <div className="flex flex-wrap gap-x-2 text-caption">
        <label htmlFor={field.control.id} className="font-bold">
          {label}
        </label>
        {optional && <span className="text-muted">{t('optional')}</span>}
      </div>
      {children}
      <Note field={field} hint={hint} />
    </div>
  );
}

/** Numbers and times are text too: the contract reads them as people type them. */
export function TextField<Typed>({
  form,
  name,
  label,
  hint,
  optional,
  ...input
}: FieldProps<Typed, string> & Native<'input'>): ReactElement {
  const field = useBound(form, name);
  return (
    <Labelled {...{ field, label, hint, optional }}>
      <input
        autoComplete="off"
        className="control"
        value={String(field.value)}
        onChange={({ target }) => field.set(target.value)}
        {...field.control}
        {...input}
      />
    </Labelled>
  );
}

export function TextAreaField<Typed>({
  form,
  name,
  label,
  hint,
  optional,
  ...textarea
}: FieldProps<Typed, string> & Native<'textarea'>): ReactElement {
  const field = useBound(form, name);
  return (
    <Labelled {...{ field, label, hint, optional }}>
      <textarea
        rows={3}
        className="control"
        value={String(field.value)}
        onChange={({ target }) => field.set(target.value)}
        {...field.control}
        {...textarea}
      />
    </Labelled>
  );
}

export function SelectField<Typed>({
  form,
  name,
  options,
  ...labels
}: FieldProps<Typed, string> & { options: readonly Option[] }): ReactElement {
  const field = useBound(form, name);
  return (
    <Labelled field={field} {...labels}>
      <Select
        options={options}
        value={String(field.value)}
        onChange={field.set}
        {...field.control}
      />
    </Labelled>
  );
}

export function CheckboxField<Typed>({
  form,
  name,
  label,
  hint,
}: FieldProps<Typed, boolean>): ReactElement {
  const field = useBound(form, name);
  return (
    <div className="grid grid-cols-[auto_1fr] items-center gap-x-2.5">
      <input
        type="checkbox"
        className="size-4"
        checked={field.value === true}
        onChange={({ target }) => field.set(target.checked)}
        {...field.control}
      />
      <label htmlFor={field.control.id} className="cursor-pointer pointer-coarse:py-2.5">
        {label}
      </label>
      <div className="col-start-2">
        <Note field={field} hint={hint} />
      </div>
    </div>
  );
}
