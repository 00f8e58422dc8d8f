import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { z } from 'zod';

const FOLDER = '.cache/media';

/** A folder of photos that every browser on this server shares. */
export async function serveMedia(
  request: IncomingMessage,
): Promise<Uint8Array | string> {
  if (request.method === 'POST') {
    const remoteKey = randomUUID();
    await mkdir(FOLDER, { recursive: true });
    await writeFile(join(FOLDER, remoteKey), request);
    return remoteKey;
  }
  const file = join(FOLDER, z.uuid().parse(request.url?.slice(1)));
  if (request.method !== 'DELETE') return readFile(file);
  await rm(file, { force: true });
  return '';
}
