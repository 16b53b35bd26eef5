import { PHONE_PATH } from '@hitohi/dev-phone/protocol';
import { retry } from 'es-toolkit';

/** Gives the page at `url`, once its server is up. */
export function whenServed(url: string): Promise<string> {
  const ask = async (): Promise<string> => {
    const response = await fetch(url, { headers: { Accept: 'text/html' } });
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    return response.text();
  };
  return retry(ask, { delay: 200 });
}

/** Metro builds on the first request, so this makes it. A broken build shows in the phone's frame. */
export async function whenBundled(metroUrl: string): Promise<void> {
  const page = await whenServed(metroUrl + PHONE_PATH);
  const [, script = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  await fetch(metroUrl + script)
    .then((response) => response.arrayBuffer())
    .catch(() => undefined);
}
