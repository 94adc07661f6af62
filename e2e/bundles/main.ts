import {readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';

import {z} from 'zod';

import {platformSchema} from '@hail/common/schemas/devices';
import {runEntryPoint} from '@hail/server/environment';
import {exportApp} from '../exportApp';
import {listBundleViolations, type Bundle} from './bundleRules';

const metadataSchema = z.object({fileMetadata: z.record(platformSchema, z.object({bundle: z.string()}))});
const sourceMapSchema = z.object({sources: z.array(z.string())});

async function readJson<Output>(filePath: string, schema: z.ZodType<Output>): Promise<Output> {
  return schema.parse(JSON.parse(await readFile(filePath, 'utf8')));
}

async function readBundle(bundlePath: string): Promise<Bundle> {
  const {size} = await stat(bundlePath);
  const {sources} = await readJson(`${bundlePath}.map`, sourceMapSchema);
  return {byteCount: size, sourcePaths: sources};
}

// Exports the production iOS and Android bundles, and exits with code 1 when one has a violation.
await runEntryPoint(async () => {
  const outputDirectory = await exportApp({
    projectDirectory: path.join(import.meta.dirname, '../..'),
    args: ['--platform', 'ios', '--platform', 'android', '--source-maps'],
    environment: {EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example'},
  });
  const {fileMetadata} = await readJson(path.join(outputDirectory, 'metadata.json'), metadataSchema);
  for (const platform of platformSchema.options) {
    const bundle = await readBundle(path.join(outputDirectory, fileMetadata[platform].bundle));
    console.log(`${platform} bundle: ${bundle.byteCount} bytes from ${bundle.sourcePaths.length} source files`);
    for (const violation of listBundleViolations(bundle)) {
      console.error(`The ${platform} bundle ${violation}`);
      process.exitCode = 1;
    }
  }
  await rm(outputDirectory, {recursive: true});
});
