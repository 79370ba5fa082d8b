import * as watchLinkModule from '@furrow/watch-link';

import type { PhoneLink } from '../phoneLink';

export const nativePhoneLink: PhoneLink = watchLinkModule;
