// Installs React Native's fetch, URL and AbortController over a stand-in for RCTNetworking.mm.
const { DeviceEventEmitter, NativeModules } = require('react-native');

const { fetch: nodeFetch, AbortController: NodeAbortController } = globalThis;

const abortControllers = new Map();
const blobTexts = new Map();
let lastRequestId = 0;

function createBlob(text) {
  const blobId = crypto.randomUUID();
  blobTexts.set(blobId, text);
  return { blobId, offset: 0, size: Buffer.byteLength(text) };
}

async function performRequest(requestId, request) {
  const { url, method, headers, data, responseType } = request;
  const emitEvent = (name, ...values) =>
    DeviceEventEmitter.emit(name, [requestId, ...values]);
  const abortController = new NodeAbortController();
  abortControllers.set(requestId, abortController);
  try {
    const response = await nodeFetch(url, {
      method,
      // While Babel blocks the event loop, an emulator can close an idle connection that Node would then reuse.
      headers: { ...headers, connection: 'close' },
      body: data.string,
      signal: abortController.signal,
    });
    const text = await response.text();
    emitEvent(
      'didReceiveNetworkResponse',
      response.status,
      Object.fromEntries(response.headers),
      response.url,
    );
    emitEvent(
      'didReceiveNetworkData',
      responseType === 'blob' ? createBlob(text) : text,
    );
    emitEvent('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message, false);
  } finally {
    abortControllers.delete(requestId);
  }
}

Object.assign(NativeModules.Networking, {
  sendRequest(request, onStart) {
    const requestId = ++lastRequestId;
    onStart(requestId);
    performRequest(requestId, request);
  },
  abortRequest: requestId => abortControllers.get(requestId)?.abort(),
});

NativeModules.FileReaderModule = {
  readAsText: async ({ blobId }) => blobTexts.get(blobId),
};

require('react-native/Libraries/Core/setUpXHR');
