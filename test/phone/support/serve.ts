// The server without its command line, which would also read a developer's own .env.
import { startServer } from '../../../server/src/startServer.ts';

await startServer({ env: process.env });
