import { z } from 'zod';

// What a route names as its `response` when it answers with something other than JSON.

export const NO_CONTENT: object = { 204: z.undefined() };
export const REDIRECT: object = { 303: z.undefined() };
export const HTML_PAGE: object = { 200: { content: { 'text/html': { schema: z.string() } } } };
export const ARCHIVE = fileOf('application/zip');

export function fileOf(...mediaTypes: string[]): object {
  const choices = mediaTypes.map((type) => [type, { schema: z.file() }] as const);
  return { 200: { content: Object.fromEntries(choices) } };
}
