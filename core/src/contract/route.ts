import * as z from 'zod';
import {typedText} from './fields';

/**
 * Who may call: anyone; a signed-in account on a device that may not be bound
 * yet; the bound device; or the holder of a municipality's key.
 */
export type Access = 'public' | 'session' | 'device' | 'key';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the route answers 204. */
  response?: z.ZodType | 'file';
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>;
};

/** What a handler gets, checked and normalised. */
export type RouteRequest<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export interface FileContent {
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

export type RouteOutput<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : R['response'] extends 'file'
    ? FileContent
    : void;

type UrlValues = Record<string, unknown>;

/** The path and query string of a call. */
export function urlOf(
  {path}: Route,
  {params = {}, query = {}}: {params?: UrlValues; query?: UrlValues},
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search ? `${filled}?${search}` : filled;
}

export const TIMEOUT_MS = 15_000;
export const MAX_PAGE_SIZE = 1000;

export const pageQuery = z.object({
  cursor: typedText(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(200),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
