import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { Dialog as Radix } from 'radix-ui';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { useCommonWords } from '../i18n/common';

const WIDTHS = { narrow: 'max-w-md', medium: 'max-w-2xl', wide: 'max-w-4xl' };

export interface DialogProps {
  title: string;
  description?: string | undefined;
  width?: keyof typeof WIDTHS;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is drawn: `{editing && <Dialog … />}`. End it with `DialogButtons`. */
export function Dialog({
  title,
  description,
  width = 'narrow',
  onClose,
  children,
}: DialogProps): ReactElement {
  const t = useCommonWords();
  const returnFocus = useFocusReturn();

  // A toast takes the Escape from Radix's dialog, which would then need a second one.
  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || event.isDefaultPrevented()) return;
    event.preventDefault();
    onClose();
  }

  return (
    <Radix.Root open onOpenChange={onClose}>
      <Radix.Portal>
        {/* Radix’s own overlay adds a style element, which the content policy forbids. */}
        <div className="pointer-events-auto fixed inset-0 z-40 flex items-center justify-center overflow-hidden overscroll-contain bg-backdrop p-2 transition-opacity sm:p-6 starting:opacity-0">
          <Radix.Content
            {...(description === undefined && { 'aria-describedby': undefined })}
            onCloseAutoFocus={returnFocus}
            onKeyDown={closeOnEscape}
            onInteractOutside={(event) => event.preventDefault()}
            className={clsx(
              'relative flex max-h-full w-full flex-col gap-4 overflow-y-auto overscroll-contain rounded-sheet border bg-page px-4 pt-5 outline-none *:shrink-0 sm:px-5 tall:scroll-py-24',
              WIDTHS[width],
            )}
          >
            <div className="flex flex-col gap-1">
              <Radix.Title className="text-heading font-bold before:float-right before:h-7 before:w-10">
                {title}
              </Radix.Title>
              {description && (
                <Radix.Description className="text-muted">{description}</Radix.Description>
              )}
            </div>
            {children}
            <Radix.Close
              aria-label={t('close')}
              className="absolute top-2.5 right-2.5 grid size-11 place-items-center rounded-control text-muted -outline-offset-6 hover:text-text"
            >
              <X className="size-5" />
            </Radix.Close>
          </Radix.Content>
        </div>
      </Radix.Portal>
    </Radix.Root>
  );
}

interface DialogButtonsProps {
  /** A banner that must be seen together with the buttons. */
  above?: ReactNode;
  children: ReactNode;
}

/** Stays in view while a long dialog scrolls. */
export function DialogButtons({ above, children }: DialogButtonsProps): ReactElement {
  return (
    <div className="bottom-0 z-10 -mx-4 mt-1 flex flex-col gap-3 border-t bg-page px-4 py-3 sm:-mx-5 sm:px-5 tall:sticky">
      {above}
      <div className="flex flex-wrap justify-end gap-2 max-xs:*:grow">{children}</div>
    </div>
  );
}
