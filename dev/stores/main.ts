/** Serves the fictional stores on loopback, each at `<store>.localhost`. */
import { createServer, type IncomingMessage } from 'node:http';
import { z } from 'zod';
import { getProductUrl, getStoreDomain, PORT, SHORT_LINK_HOST } from './addresses';
import { serveControlApi } from './control';
import { STORES } from './data/stores';
import { findProductById, loadProducts } from './inventory';
import { renderIndexPage } from './pages/listPages';
import { createHtmlReply, createTextReply, NOT_FOUND } from './replies';
import { serveStorefront } from './storefront';
import type { Reply } from './types';

const LOOPBACK_ADDRESS = '127.0.0.1';

function resolveShortLink(pathname: string): Reply {
  const product = findProductById(pathname.slice(1));
  if (!product) {
    return NOT_FOUND;
  }
  const location = `${getProductUrl(product)}?utm_source=share&utm_medium=app`;
  return { status: 302, headers: { Location: location }, body: '' };
}

async function routeRequest(request: IncomingMessage): Promise<Reply> {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  if (url.hostname === 'localhost' || url.hostname === LOOPBACK_ADDRESS) {
    return url.pathname === '/'
      ? createHtmlReply(renderIndexPage())
      : serveControlApi(request, url.pathname);
  }
  if (url.hostname === SHORT_LINK_HOST) {
    return resolveShortLink(url.pathname);
  }
  const store = STORES.find(candidate => getStoreDomain(candidate) === url.hostname);
  const isBrowser = 'sec-fetch-dest' in request.headers;
  return store ? serveStorefront(store, url, isBrowser) : NOT_FOUND;
}

function createErrorReply(error: unknown): Reply {
  if (error instanceof z.ZodError) {
    return createTextReply(z.prettifyError(error), 400);
  }
  return createTextReply(String(error), error instanceof SyntaxError ? 400 : 500);
}

loadProducts();

createServer(async (request, response) => {
  const { status, headers, body } = await routeRequest(request).catch(createErrorReply);
  response.writeHead(status, headers).end(body);
}).listen(PORT, LOOPBACK_ADDRESS, () => console.log(`Demo stores: http://localhost:${PORT}`));
