import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { createOpenApiDocument } from '../http/openApiDocument.ts';
import { modules } from '../modules/index.ts';
import { coreSocketEvents } from '../realtime/socketEvents.ts';

const routes = modules.flatMap((module) => module.routes ?? []);
const serverEvents = modules.flatMap((module) => module.socketEvents ?? []);
const clientEvents = modules
  .flatMap((module) => module.socketHandlers ?? [])
  .map((handler) => handler.schema);

const document = createOpenApiDocument(
  routes,
  z.object({
    server: z
      .union([...coreSocketEvents, ...serverEvents])
      .meta({ id: 'ServerEvent' }),
    client: z.union(clientEvents).meta({ id: 'ClientEvent' }),
  }),
);

await writeFile(
  join(import.meta.dirname, '../../openapi.json'),
  `${JSON.stringify(document, null, 2)}\n`,
);
