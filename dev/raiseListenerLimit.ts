import { setMaxListeners } from 'node:events';

// Each service and each active request of an account listens to its `closeSignal`. Node, unlike
// React Native, reports more than 10 listeners as a leak.
setMaxListeners(50);
