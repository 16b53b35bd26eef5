import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { PHONE_PATH } from '@hitohi/dev-phone/protocol';
import { ExternalLink, LoaderCircle } from 'lucide-react';
import type { ReactElement, SyntheticEvent } from 'react';
import { PHONE_FRAME } from './phone';

export function Caption({ title, href }: { title: string; href?: string }): ReactElement {
  return (
    <div className="flex h-8 shrink-0 items-center justify-between px-2 text-caption">
      <h2 className="font-bold text-muted">{title}</h2>
      {href && (
        <a href={href} target="_blank" className="link flex items-center gap-1">
          Own tab <ExternalLink className="size-3.5" />
        </a>
      )}
    </div>
  );
}

export function PhoneFrame({ built }: { built: boolean }): ReactElement {
  return (
    <section className="flex shrink-0 flex-col">
      <Caption title="The worker's phone" href={PHONE_PATH} />
      <div className="box-content max-h-[844px] w-[390px] grow overflow-hidden rounded-[28px] border-6 border-inverse bg-page">
        {built ? (
          <iframe name={PHONE_FRAME} title="The phone app" src={PHONE_PATH} className="size-full" />
        ) : (
          <div role="status" className="grid h-full place-content-center gap-2 p-10 text-center">
            <LoaderCircle className="mx-auto size-7 animate-spin text-accent" />
            <p className="text-heading font-bold">Building the phone app</p>
            <p className="text-muted">The first build takes about a minute. It opens by itself.</p>
          </div>
        )}
      </div>
    </section>
  );
}

/** The console is sized in rem, so this makes more of it fit beside the phone. */
function drawSmaller({ currentTarget: frame }: SyntheticEvent<HTMLIFrameElement>): void {
  frame.contentDocument?.documentElement.style.setProperty('font-size', 'clamp(13px, 1.5vw, 16px)');
}

export function ConsoleFrame(): ReactElement {
  const address = `${CONSOLE_PATH}/`;
  return (
    <section className="flex min-w-0 grow flex-col">
      <Caption title="The coordinator's console" href={address} />
      <div className="grow overflow-hidden rounded-card border bg-page">
        <iframe
          name="console"
          title="The console"
          src={address}
          className="size-full"
          onLoad={drawSmaller}
        />
      </div>
    </section>
  );
}
