import type { PhoneRemote } from '@hitohi/dev-phone/protocol';

export const PHONE_FRAME = 'phone';

type PhoneWindow = Window & { phoneRemote?: PhoneRemote; navigator: { connection?: EventTarget } };

function phoneWindow(): PhoneWindow | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`iframe[name=${PHONE_FRAME}]`)?.contentWindow;
}

/** Undefined until the app has loaded. */
export function remote(): PhoneRemote | undefined {
  return phoneWindow()?.phoneRemote;
}

export function restartApp(): void {
  phoneWindow()?.location.reload();
}

/** As a phone tells its apps. Where a browser has no such event, the app finds out by itself. */
export function announceNetworkChange(): void {
  phoneWindow()?.navigator.connection?.dispatchEvent(new Event('change'));
}
