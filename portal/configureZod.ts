import { z } from 'zod';

// Otherwise each page load probes for `eval`, which the content security policy reports.
z.config({ jitless: true });
