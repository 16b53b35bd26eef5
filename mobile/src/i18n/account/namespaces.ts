export const accountNamespaces = {};
