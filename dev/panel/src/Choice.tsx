import { Select } from '@hitohi/console/src/components/Select';
import type { ReactElement } from 'react';

interface Props<Value extends string> {
  label: string;
  value: Value;
  choices: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  label,
  choices,
  ...select
}: Props<Value>): ReactElement {
  const options = (Object.keys(choices) as Value[]).map((value) => ({
    value,
    label: choices[value],
  }));
  return (
    <label className="flex flex-col gap-1">
      <span className="text-caption text-muted">{label}</span>
      <Select options={options} {...select} />
    </label>
  );
}
