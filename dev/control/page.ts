import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';
import type {FastifyInstance} from 'fastify';

const PAGE_DIRECTORY = path.join(import.meta.dirname, '../app/controlPage');

/** Serves the control page at the root path. Its script is bundled for each request, so a reload shows an edit. */
export function registerControlPage(gateway: FastifyInstance): void {
  gateway.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(path.join(PAGE_DIRECTORY, 'index.html'))),
  );
  gateway.get('/dev/page.css', async (_request, reply) =>
    reply.type('text/css').send(await readFile(path.join(PAGE_DIRECTORY, 'page.css'))),
  );
  gateway.get('/dev/page.js', async (_request, reply) => {
    const entryPoints = [path.join(PAGE_DIRECTORY, 'main.tsx')];
    const {outputFiles} = await build({entryPoints, bundle: true, jsx: 'automatic', write: false});
    return reply.type('text/javascript').send(outputFiles[0]?.text);
  });
}
