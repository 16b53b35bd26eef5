export const workNamespaces = {};
