import {createReadStream, createWriteStream, existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {dirname} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {isInsideDirectory} from '../../test/platform/paths';
import {PROFILES_DIRECTORY} from '../dataPaths';
import {PREVIEW_URL} from '../previewAddress';

async function transferFile(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const path = new URL(request.url ?? '', PREVIEW_URL).searchParams.get('path') ?? '';
  const isSameOrigin = request.headers['sec-fetch-site'] === 'same-origin';
  if (!isSameOrigin || !isInsideDirectory(path, PROFILES_DIRECTORY)) {
    response.writeHead(403).end();
  } else if (request.method === 'PUT') {
    await mkdir(dirname(path), {recursive: true});
    await pipeline(request, createWriteStream(path, {flags: 'wx'}));
    response.writeHead(201).end();
  } else if (existsSync(path)) {
    response.writeHead(200, {'Content-Type': 'application/octet-stream'});
    await pipeline(createReadStream(path), response);
  } else {
    response.writeHead(404).end();
  }
}

/** Streams file content, which is too large for the socket, to and from the preview's own page. */
export function handleFileRequest(request: IncomingMessage, response: ServerResponse): void {
  transferFile(request, response).catch(() => response.destroy());
}
