import { hasProAccess, type User } from '@furrow/core';

import { ApiError } from '../http/apiError';

export function requireProAccess(user: User): void {
  if (!hasProAccess(user)) throw new ApiError('pro_required', 'This request requires isPro');
}
