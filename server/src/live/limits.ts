import { HEARTBEAT_MS } from '@hitohi/core/contract/live';

/** What a socket may cost the server before it is dropped. */
export const SOCKET_LIMITS = {
  helloMs: 5000,
  heartbeatMs: HEARTBEAT_MS,
  messageBytes: 4096,
  messagesPerHeartbeat: 300,
  /** Sent but not yet taken by the network. */
  unreadBytes: 1024 * 1024,
};

export type SocketLimits = typeof SOCKET_LIMITS;
