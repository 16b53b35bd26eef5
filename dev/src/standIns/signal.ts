/** `offline` fails every call at once. `dead` is Wi-Fi that is connected and carries nothing. */
export const SIGNALS = ['online', 'offline', 'dead'] as const;
export type Signal = (typeof SIGNALS)[number];
