import { type Send, SEND_TIMEOUT_MS, type Sms } from './messages';

/** Without these Kannel accepts Japanese text and garbles it. */
const UNICODE = { coding: '2', charset: 'UTF-8' };

/** `gatewayUrl` is the whole `sendsms` address, with its `username`, `password` and `from`. */
export function kannelSender(gatewayUrl: string): Send<Sms> {
  return async (sms) => {
    const url = new URL(gatewayUrl);
    for (const [name, value] of Object.entries({ ...sms, ...UNICODE })) {
      url.searchParams.set(name, value);
    }
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    const response = await fetch(url, { signal, redirect: 'error' });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  };
}
