import { z } from 'zod';

// The content security policy forbids eval, which Zod probes for when it builds its first schema.
z.config({ jitless: true });
