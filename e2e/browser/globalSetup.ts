import {rm} from 'node:fs/promises';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import type {TestProject} from 'vitest/node';

import {runEntryPoint} from '@hail/server/environment';
import {exportApp} from '../exportApp';
import {launchChromium} from './chromium';

declare module 'vitest' {
  interface ProvidedContext {
    appOrigin: string;
  }
}

/** Exports the dev app for the web, once per run, and serves it at `appOrigin`. Returns the teardown function. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  // A missing Chromium ends the run here, with one short message.
  await runEntryPoint(async () => (await launchChromium()).close());

  // Vitest sets NODE_ENV to "test", for which Babel compiles differently.
  const outputDirectory = await exportApp({
    args: ['--platform', 'web', '--no-minify'],
    environment: {NODE_ENV: 'production'},
  });
  const server = Fastify().register(fastifyStatic, {root: outputDirectory});
  project.provide('appOrigin', await server.listen({host: '127.0.0.1', port: 0}));

  return async () => {
    await server.close();
    await rm(outputDirectory, {recursive: true});
  };
}
