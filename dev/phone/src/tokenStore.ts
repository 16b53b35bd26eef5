import type { TokenStore } from '@hitohi/mobile/device/device';

const KEY = 'stand-in.session-token';

export const tokenStore: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: (token) => Promise.resolve(localStorage.setItem(KEY, token)),
  clear: () => Promise.resolve(localStorage.removeItem(KEY)),
};
