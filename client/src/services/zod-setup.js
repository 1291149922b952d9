import { config } from 'zod';

// Before any schema is made: the web app's security policy forbids the code that zod would generate.
config({ jitless: true });
