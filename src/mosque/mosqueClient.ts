import { round } from 'lodash-es';
import type { z } from 'zod';
import {
  mosqueDetailsSchema,
  mosqueListSchema,
  type MosqueDetails,
  type MosqueSummary,
} from '../../contract/mosque';
import type { AppServices } from '../services/appServices';
import { SECOND_MS } from '../time/durations';
import { isKnownTimezone } from '../time/zones';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** About a kilometre: enough to sort mosques, and too coarse to identify a home. */
const COORDINATE_DECIMALS = 2;
const HTTP_NOT_MODIFIED = 304;
const HTTP_FIRST_ERROR_STATUS = 400;

/**
 * UNREACHABLE covers a network error, a timeout, and a body that is not the API's, such
 * as a captive portal's page. REFUSED is a 4xx or 5xx status.
 */
export type RequestFailure = 'UNREACHABLE' | 'REFUSED' | 'UNKNOWN_TIMEZONE';

export type RequestResult<T> =
  { status: 'OK'; value: T } | { status: RequestFailure };

export interface MosqueSnapshot {
  details: MosqueDetails;
  etag: string | null;
  fetchedAt: number;
}

/** No method rejects: each resolves with a value or a failure within the timeout. */
export interface MosqueClient {
  searchByText(query: string): Promise<RequestResult<MosqueSummary[]>>;
  searchNearby(
    latitude: number,
    longitude: number,
  ): Promise<RequestResult<MosqueSummary[]>>;
  /** With `cached`, the request is conditional, and a 304 resolves with the same details. */
  fetchDetails(
    mosqueId: string,
    cached?: Omit<MosqueSnapshot, 'fetchedAt'> | null,
  ): Promise<RequestResult<MosqueSnapshot>>;
}

interface ApiResponse {
  status: number;
  etag: string | null;
  body: string;
}

function parseResponse<T>(
  response: ApiResponse | null,
  schema: z.ZodType<T>,
): RequestResult<T> {
  if (!response) {
    return { status: 'UNREACHABLE' };
  }
  if (response.status >= HTTP_FIRST_ERROR_STATUS) {
    return { status: 'REFUSED' };
  }
  try {
    return { status: 'OK', value: schema.parse(JSON.parse(response.body)) };
  } catch {
    return { status: 'UNREACHABLE' };
  }
}

export function createMosqueClient({
  build,
  clock,
  fetch,
}: Pick<AppServices, 'build' | 'clock' | 'fetch'>): MosqueClient {
  /** Resolves with null unless the whole response, body included, arrives in time. */
  async function sendRequest(
    path: string,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse | null> {
    const abortController = new AbortController();
    const { signal } = abortController;
    const startedAt = clock.getNow();
    const cancelTimeout = clock.subscribe(now => {
      if (Math.abs(now - startedAt) >= REQUEST_TIMEOUT_MS) {
        abortController.abort();
      }
    });
    try {
      const response = await fetch(build.mosqueApiUrl + path, {
        headers,
        signal,
      });
      return {
        status: response.status,
        etag: response.headers.get('ETag'),
        body: await response.text(),
      };
    } catch {
      return null;
    } finally {
      cancelTimeout();
    }
  }

  async function searchMosques(queryString: string) {
    return parseResponse(
      await sendRequest(`/mosques?${queryString}`),
      mosqueListSchema,
    );
  }

  return {
    // encodeURIComponent throws for an unpaired surrogate, which a length limit can leave.
    searchByText: query =>
      searchMosques(
        `q=${encodeURIComponent(query.replace(/[\uD800-\uDBFF]$/, ''))}`,
      ),
    searchNearby: (latitude, longitude) =>
      searchMosques(
        `lat=${round(latitude, COORDINATE_DECIMALS)}&lng=${round(longitude, COORDINATE_DECIMALS)}`,
      ),
    async fetchDetails(mosqueId, cached) {
      const response = await sendRequest(
        `/mosques/${encodeURIComponent(mosqueId)}`,
        cached?.etag ? { 'If-None-Match': cached.etag } : {},
      );
      const fetchedAt = clock.getNow();
      if (cached && response?.status === HTTP_NOT_MODIFIED) {
        return { status: 'OK', value: { ...cached, fetchedAt } };
      }
      const result = parseResponse(response, mosqueDetailsSchema);
      if (result.status !== 'OK') {
        return result;
      }
      const details = result.value;
      if (details.id !== mosqueId) {
        return { status: 'UNREACHABLE' };
      }
      if (!isKnownTimezone(details.timezone)) {
        return { status: 'UNKNOWN_TIMEZONE' };
      }
      const etag = response?.etag ?? null;
      return { status: 'OK', value: { details, etag, fetchedAt } };
    },
  };
}
