import { HEARTBEAT_MS } from '@hitohi/core/contract/live';

/** What a socket may cost the server. */
export const SOCKET_LIMITS = {
  helloMs: 5000,
  heartbeatMs: HEARTBEAT_MS,
  /** Clients are told to load again at random over this long, so that they do not come at once. */
  resyncSpreadMs: 3000,
  messageBytes: 4096,
  messagesPerHeartbeat: 300,
  /** Sent but not yet taken by the network. */
  unreadBytes: 1024 * 1024,
};

export type SocketLimits = typeof SOCKET_LIMITS;
