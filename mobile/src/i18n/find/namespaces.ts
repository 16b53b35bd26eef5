export const findNamespaces = {};
