import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string> extends Omit<
  ComponentProps<'select'>,
  'value' | 'onChange'
> {
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
}

/** The browser's own menu. As a filter it needs an `aria-label`. */
export function Select<Value extends string>({
  options,
  onChange,
  className,
  ...select
}: SelectProps<Value>): ReactElement {
  return (
    <span className={clsx('relative flex items-center', className)}>
      <select
        className="control field-sizing-content w-full appearance-none pr-8 text-ellipsis"
        onChange={({ target }) => {
          const chosen = options[target.selectedIndex];
          if (chosen) onChange(chosen.value);
        }}
        {...select}
      >
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute right-2.5 size-4 text-muted" />
    </span>
  );
}
