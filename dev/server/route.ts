import type { IncomingMessage } from 'node:http';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

/** Serves `/stand-ins/<name>`. What `answer` throws comes back as a 500 with its message. */
export function route(
  name: string,
  answer: (request: IncomingMessage) => Promise<Uint8Array | string>,
): Plugin {
  const serve = ({ middlewares }: ViteDevServer | PreviewServer): void => {
    middlewares.use(`/stand-ins/${name}`, (request, response) => {
      answer(request).then(
        body => response.end(body),
        error => response.writeHead(500).end(String(error)),
      );
    });
  };
  return {
    name: `stand-in-${name}`,
    configureServer: serve,
    configurePreviewServer: serve,
  };
}
