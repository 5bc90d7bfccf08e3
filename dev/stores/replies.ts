import type { Markup } from './markup';
import type { Reply } from './types';

export function createReply(contentType: string, body: string | Buffer, status = 200): Reply {
  return { status, headers: { 'Content-Type': contentType }, body };
}

export function createTextReply(text: string, status = 200): Reply {
  return createReply('text/plain; charset=utf-8', text, status);
}

export function createHtmlReply(page: Markup, status = 200): Reply {
  return createReply('text/html; charset=utf-8', page.source, status);
}

export function createXmlReply(root: Markup): Reply {
  return createReply('application/xml', `<?xml version="1.0" encoding="UTF-8"?>\n${root.source}`);
}

export function createJsonReply(value: unknown, status = 200): Reply {
  return createReply('application/json', JSON.stringify(value), status);
}

export const NOT_FOUND = createTextReply('Not found', 404);
