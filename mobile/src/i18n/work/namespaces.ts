import { withdrawal } from './withdrawal';

export const workNamespaces = { withdrawal };
