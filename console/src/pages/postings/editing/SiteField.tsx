import { type Site, SITE_FIELDS } from '@hitohi/core/contract/console/sites';
import { useField, useStore } from '@tanstack/react-form';
import { MapPin } from 'lucide-react';
import { type ReactElement, useRef, useState } from 'react';
import { Button } from '../../../components/Button';
import type { CheckedForm } from '../../../components/form/useCheckedForm';
import { useFieldLabels } from '../../../i18n/fields';
import { SiteChooser } from '../../sites/SiteChooser';
import { whereIs } from '../../sites/whereIs';
import type { TypedPosting } from './typedPosting';
import { useWords } from './wording';

/** Choosing a site copies its fields into the form, except over what has been typed there. */
export function SiteField({ form }: { form: CheckedForm<TypedPosting> }): ReactElement {
  const t = useWords();
  const label = useFieldLabels()('siteName');
  const group = useRef<HTMLDivElement>(null);
  const [isChanging, setChanging] = useState(false);
  const typed = useStore(form.store, ({ values }) => values);
  const [copied, setCopied] = useState<TypedPosting | Site>(typed);
  const isMissing = useField({ form, name: 'siteName' }).state.meta.errors.length > 0;

  function choose(site: Site): void {
    const untouched = SITE_FIELDS.filter((name) =>
      ['', String(copied[name])].includes(typed[name]),
    );
    for (const name of untouched) form.setFieldValue(name, String(site[name]));
    setCopied(site);
    setChanging(false);
    // The chosen row is about to go, and the keyboard's place would go with it.
    requestAnimationFrame(() => group.current?.focus());
  }

  return (
    <div
      ref={group}
      role="group"
      aria-label={label}
      aria-invalid={isMissing}
      tabIndex={-1}
      className="flex flex-col gap-1 outline-none"
    >
      <p className="text-caption font-bold">{label}</p>
      {typed.siteName && (
        <div className="flex flex-wrap items-center gap-x-3 rounded-control border bg-surface px-3 py-2">
          <MapPin className="size-5 shrink-0 text-accent max-xs:hidden" />
          <div className="flex-1 basis-[8rem]">
            <p className="font-bold sm:truncate">{typed.siteName}</p>
            <p className="truncate text-caption text-muted">{whereIs(typed)}</p>
          </div>
          <Button look="link" onClick={() => setChanging(!isChanging)}>
            {t(isChanging ? 'keepSite' : 'changeSite')}
          </Button>
        </div>
      )}
      {(isChanging || !typed.siteName) && <SiteChooser onChoose={choose} />}
      {isMissing && (
        <p role="alert" className="text-caption text-danger">
          {t('chooseSite')}
        </p>
      )}
    </div>
  );
}
