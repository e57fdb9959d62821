import { errorSchema } from '@feenote/domain/api/errors';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, UnreachableError } from './errors';

const TIMEOUT_MS = 20_000;

/** A fault in the server, or its upkeep. A full disk has another status, and shows its message. */
const OUT_OF_SERVICE = [500, 503];
/** What a proxy answers when the server behind it is down. */
const BAD_GATEWAY = [502, 504];

export type Send = <Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>) => Promise<Reply>;

export interface Connection {
  /** Throws an `ApiError` or an `UnreachableError`. */
  send: Send;
  /** Whether the server answered last time. Requests are tried either way. */
  isOnline: StoreApi<boolean>;
}

export function createConnection(apiUrl: string): Connection {
  const isOnline = createStore<boolean>(() => true);
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  const send: Send = async (request, schema) => {
    try {
      const reply = readReply(await http.request(request), schema);
      isOnline.setState(true);
      return reply;
    } catch (error) {
      if (axios.isCancel(error)) throw new UnreachableError('noSignal');
      isOnline.setState(error instanceof ApiError);
      if (error instanceof ApiError || error instanceof UnreachableError) throw error;
      const timedOut = axios.isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      throw new UnreachableError(timedOut ? 'timeout' : 'noSignal');
    }
  };

  return { send, isOnline };
}

/** Believes only replies in the API's own shapes, because other machines answer too. */
function readReply<Reply>(response: AxiosResponse<unknown>, schema: z.ZodType<Reply>): Reply {
  const { status } = response;
  if (OUT_OF_SERVICE.includes(status)) throw new UnreachableError('outage');
  const body = bodyOf(response);
  if (status < 300) return schema.parse(body);

  const refusal = errorSchema.safeParse(body);
  if (refusal.success) throw new ApiError(status, refusal.data);
  // A push with a conflict answers 409, with its results.
  if (status === 409) return schema.parse(body);
  throw new UnreachableError(BAD_GATEWAY.includes(status) ? 'outage' : 'noSignal');
}

/** A download's body is a file, unless the server refused it in JSON. */
function bodyOf({ config, data, headers }: AxiosResponse<unknown>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  const bytes = new Uint8Array(data as ArrayBuffer);
  const [type] = String(headers['content-type']).split(';');
  return type === 'application/json'
    ? JSON.parse(new TextDecoder().decode(bytes))
    : { type, bytes };
}
