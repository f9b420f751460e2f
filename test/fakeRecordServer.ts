import type { AxiosRequestConfig } from 'axios';

import { ApiError } from '@/api/errors';

export type NetworkFault = 'none' | 'request_lost' | 'response_lost' | 'server_error';

interface StoredRecord {
  id: string;
  title: string;
  updatedAt: string;
}

/** Serves `/records` with the API's rules for client IDs, idempotency keys and `updatedAt`. */
export function createFakeRecordServer() {
  const records = new Map<string, StoredRecord>();
  const responsesByKey = new Map<string, { requestText: string; response: unknown }>();
  /** Each applied write, as `<id>:<title>` or `<id>:deleted`. */
  const writes: string[] = [];
  /** Each request takes the first of these. */
  const faults: NetworkFault[] = [];

  function writeRecord(id: string, title: string): StoredRecord {
    if (title === '')
      throw new ApiError(422, 'validation_failed', 'invalid', { title: 'This can’t be blank.' });
    writes.push(`${id}:${title}`);
    const record = { id, title, updatedAt: `version-${writes.length}` };
    records.set(id, record);
    return record;
  }

  function handleRequest({ method, url = '', data }: AxiosRequestConfig): unknown {
    if (method === 'POST') {
      if (records.has(data.id)) throw new ApiError(409, 'already_exists', `id=${data.id} exists`);
      return writeRecord(data.id, data.title);
    }
    const record = records.get(url.replace('/records/', ''));
    if (!record) throw new ApiError(404, 'not_found', `url=${url} not found`);
    if (method === 'GET') return record;
    if (method === 'DELETE') {
      records.delete(record.id);
      writes.push(`${record.id}:deleted`);
      return '';
    }
    if (data.updatedAt !== record.updatedAt) throw new ApiError(409, 'edit_conflict', 'stale updatedAt');
    return writeRecord(record.id, data.title);
  }

  function handleIdempotently(request: AxiosRequestConfig): unknown {
    const key = request.headers?.['Idempotency-Key'];
    if (typeof key !== 'string') return handleRequest(request);
    const requestText = JSON.stringify([request.method, request.url, request.data]);
    const stored = responsesByKey.get(key) ?? { requestText, response: handleRequest(request) };
    if (stored.requestText !== requestText) throw new ApiError(422, 'idempotency_key_reused', `key=${key}`);
    responsesByKey.set(key, stored);
    return stored.response;
  }

  async function sendRequest(request: AxiosRequestConfig): Promise<unknown> {
    const fault = faults.shift();
    if (fault === 'request_lost') throw new ApiError(null, 'network', 'request lost');
    if (fault === 'server_error') throw new ApiError(500, 'internal_server_error', 'server error');
    const response = handleIdempotently(request);
    if (fault === 'response_lost') throw new ApiError(null, 'network', 'response lost');
    return response;
  }

  return { records, writes, faults, writeRecord, sendRequest };
}

export type FakeRecordServer = ReturnType<typeof createFakeRecordServer>;
