import { z } from 'zod';

export const PUSH_SOCKET_PATH = '/push';
export const PUSH_HEARTBEAT_INTERVAL_MS = 25_000;
/** The session is unknown or has ended, so reconnecting with its token cannot succeed. */
export const PUSH_UNAUTHORIZED_CLOSE_CODE = 4401;

/** The client's only message. A URL would put the token in the logs of proxies. */
export const pushRegistrationSchema = z.object({ sessionToken: z.string() });
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** `sync` means that the server may hold changes. No message carries any of the user's data. */
export const pushMessageSchema = z.object({ type: z.enum(['sync', 'heartbeat']) });
export type PushMessage = z.infer<typeof pushMessageSchema>;
