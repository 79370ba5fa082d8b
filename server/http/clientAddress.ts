import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

/** The client's IPv4 address, or its IPv6 subnet, since one client controls a whole subnet. */
export function getClientAddress({ ip = '' }: Request): string {
  return ipKeyGenerator(ip);
}
