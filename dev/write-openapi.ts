import { writeFileSync } from 'node:fs';

import { startDevServer } from './server/dev-server.ts';
import { describeApi, OPENAPI_FILE } from './server/openapi/describe-api.ts';

const server = await startDevServer();
const api = await describeApi(server.parts);
writeFileSync(OPENAPI_FILE, api.swagger({ yaml: true }));
await server.stop();
