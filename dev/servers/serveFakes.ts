import { existsSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getBackend, getServerUrl, LOOPBACK_HOST } from '../backend/addresses';

// Serves each handlers/<name>.ts at /<name>. The handler sees the path without that prefix.

interface HandlerModule {
  handleRequest(request: Request): Promise<Response>;
}

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': getServerUrl('preview'),
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Allow-Methods': '*',
};

async function routeRequest(message: IncomingMessage): Promise<Response> {
  if (message.method === 'OPTIONS') return new Response(null, { status: 204 });

  const [, handlerName, remainder] = /^\/([\w-]+)\/?(.*)$/.exec(message.url ?? '') ?? [];
  const handlerPath = path.join(__dirname, 'handlers', `${handlerName}.ts`);
  if (!existsSync(handlerPath)) {
    return new Response(`No handler serves ${message.url}`, { status: 404 });
  }

  const { handleRequest } = (await import(handlerPath)) as HandlerModule;
  const body = await buffer(message);
  return handleRequest(
    new Request(`${getServerUrl('fakes')}/${remainder}`, {
      method: message.method,
      headers: message.headers as Record<string, string>,
      body: body.length > 0 ? body : undefined,
    }),
  );
}

createServer(async (message, serverResponse) => {
  const response = await routeRequest(message).catch((error: unknown) => {
    console.error(error);
    return new Response(String(error), { status: 500 });
  });
  serverResponse.writeHead(response.status, {
    ...Object.fromEntries(response.headers),
    ...CORS_HEADERS,
  });
  serverResponse.end(Buffer.from(await response.arrayBuffer()));
}).listen(getBackend().ports.fakes, LOOPBACK_HOST, () => {
  console.log(`Listening at ${getServerUrl('fakes')}`);
});
