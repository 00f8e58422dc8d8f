import {
  EMULATOR_HOST,
  type EmulatorPorts,
  PROJECT_ID,
} from '../../../dev/cloud/emulatorAddress';
import { createNoOps, EMITTER_METHODS, type NativeModules } from './device';
import type { Host } from './host';
import type { Callback } from './realm';

interface BlobReference {
  blobId: string;
}

type BlobPart =
  { type: 'blob'; data: BlobReference } | { type: 'string'; data: string };

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: { string?: string; base64?: string; blob?: BlobReference };
  responseType: 'text' | 'base64' | 'blob';
}

const AUTH_HOST = /^(identitytoolkit|securetoken)\.googleapis\.com$/;
const FIRESTORE_HOST = 'firestore.googleapis.com';
const FUNCTIONS_HOST_SUFFIX = `-${PROJECT_ID}.cloudfunctions.net`;

/** Maps a production Firebase URL to its emulator. Returns undefined for any other URL. */
function findEmulatorUrl(url: string, ports: EmulatorPorts) {
  if (!URL.canParse(url)) return undefined;
  const { protocol, host, pathname, search } = new URL(url);
  if (protocol !== 'https:') return undefined;
  const createUrl = (port: number, prefix: string) =>
    `http://${EMULATOR_HOST}:${port}${prefix}${pathname}${search}`;

  if (AUTH_HOST.test(host)) return createUrl(ports.auth, `/${host}`);
  if (host === FIRESTORE_HOST) return createUrl(ports.firestore, '');
  if (!host.endsWith(FUNCTIONS_HOST_SUFFIX)) return undefined;
  const region = host.slice(0, -FUNCTIONS_HOST_SUFFIX.length);
  return createUrl(ports.functions, `/${PROJECT_ID}/${region}`);
}

/**
 * The modules under React Native's `fetch`. They connect only to the emulators on `ports`.
 * A request to any other address, or any request if `ports` is undefined, is a fault and is never sent.
 */
export function createNetworkModules(
  { device, loop, reportFault }: Host,
  ports?: EmulatorPorts,
): NativeModules {
  const blobs = new Map<string, Buffer>();
  const isAndroid = device.platform === 'android';
  let lastRequestId = 0;

  const readBlob = ({ blobId }: BlobReference) => blobs.get(blobId)!;

  function encodeBody({ string, base64, blob }: NativeRequest['data']) {
    if (blob) return new Uint8Array(readBlob(blob));
    return base64 ? Buffer.from(base64, 'base64') : string;
  }

  function decodeBody(body: Buffer, type: NativeRequest['responseType']) {
    if (type !== 'blob') return body.toString(type === 'text' ? 'utf8' : type);
    const blobId = crypto.randomUUID();
    blobs.set(blobId, body);
    return { blobId, offset: 0, size: body.length };
  }

  function rejectRequest(
    { method, url }: NativeRequest,
    reason: string,
  ): never {
    reportFault(`Bad request ${method} ${JSON.stringify(url)}: ${reason}.`);
    throw new Error(reason);
  }

  async function fetchResponse(requestId: number, request: NativeRequest) {
    const { method, url } = request;
    const emulatorUrl = ports && findEmulatorUrl(url, ports);
    const headers = new Headers(request.headers);
    const body = encodeBody(request.data);
    device.requests.push({ url, body: Buffer.from(body ?? '').toString() });
    if (!emulatorUrl) rejectRequest(request, 'no emulator serves this address');
    if (isAndroid && body && !headers.has('content-type'))
      rejectRequest(request, 'Android requires a Content-Type with a body');
    if (!device.online) throw new Error('Unable to resolve host');

    const response = await fetch(emulatorUrl, {
      method,
      // An emulator may close an idle connection while the app blocks Node's event loop.
      headers: [...headers, ['connection', 'close']],
      body,
      redirect: 'error',
    });
    const responseBody = Buffer.from(await response.arrayBuffer());
    device.emitEvent('didReceiveNetworkResponse', [
      requestId,
      response.status,
      Object.fromEntries(response.headers),
      url,
    ]);
    device.emitEvent('didReceiveNetworkData', [
      requestId,
      decodeBody(responseBody, request.responseType),
    ]);
  }

  function sendRequest(requestId: number, request: NativeRequest): void {
    const completeRequest = (error?: Error | void) =>
      device.emitEvent('didCompleteNetworkResponse', [
        requestId,
        error ? error.message : null,
      ]);
    loop.addPendingWork(
      fetchResponse(requestId, request).then(completeRequest, completeRequest),
    );
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headers: NativeRequest['headers'],
    data: NativeRequest['data'],
    responseType: NativeRequest['responseType'],
  ): void {
    sendRequest(requestId, { method, url, headers, data, responseType });
  }

  function sendIosRequest(request: NativeRequest, onStart: Callback): void {
    onStart(++lastRequestId);
    sendRequest(lastRequestId, request);
  }

  return {
    Networking: {
      ...EMITTER_METHODS,
      ...createNoOps('abortRequest', 'clearCookies'),
      sendRequest: isAndroid ? sendAndroidRequest : sendIosRequest,
    },
    BlobModule: {
      getConstants: () => ({ BLOB_URI_SCHEME: isAndroid ? null : 'blob' }),
      addNetworkingHandler() {},
      createFromParts(parts: BlobPart[], blobId: string) {
        const buffers = parts.map(({ type, data }) =>
          type === 'blob' ? readBlob(data) : Buffer.from(data),
        );
        blobs.set(blobId, Buffer.concat(buffers));
      },
      release: (blobId: string) => blobs.delete(blobId),
    },
    FileReaderModule: {
      readAsText: async (blob: BlobReference) => readBlob(blob).toString(),
    },
    WebSocketModule: {
      ...EMITTER_METHODS,
      connect: (url: string) => reportFault(`Unexpected WebSocket to ${url}.`),
    },
  };
}
