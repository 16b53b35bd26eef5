import type { Transport } from './call';

/** The transport for a browser or Node. */
export const overFetch: Transport = async ({ url, headers, body, ...request }) => {
  const response = await fetch(url, {
    ...request,
    headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  const data: unknown = await response.json();
  return { status: response.status, data };
};
