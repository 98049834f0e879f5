// Loads in a browser, in Jest and in Node, so it imports no Node module.
import type { MosqueDetails } from '../../contract/mosque';
import {
  describeIssues,
  mosqueSearchSchema,
  type ErrorResponse,
} from '../../contract/mosqueRequests';
import type { HttpFetch, HttpResponse } from '../../src/services/appServices';
import { searchMosquesInMemory } from './fakeSearch';

export const SLOW_RESPONSE_DELAY_MS = 6000;

export interface FakeApiSwitches {
  /** Delays each response by `SLOW_RESPONSE_DELAY_MS`. */
  slow: boolean;
  /** Fails each request with a network error. */
  offline: boolean;
  /** Answers each request with status 503. */
  refusing: boolean;
}

export interface FakeMosqueApi {
  /** Mutable; each request reads the current values. */
  switches: FakeApiSwitches;
  fetch: HttpFetch;
}

// Unanchored at the start, because a base URL can have a path of its own.
const ROUTE_PATTERN = /\/mosques(?:\/([^/]+))?$/;

function createResponse(
  status: number,
  body: unknown,
  etag?: string,
): HttpResponse {
  const headers = new Map([
    ['cache-control', 'no-store'],
    ['content-type', body ? 'application/json; charset=utf-8' : undefined],
    ['etag', etag],
  ]);
  const text = body ? JSON.stringify(body) : '';
  return {
    status,
    headers: { get: name => headers.get(name.toLowerCase()) ?? null },
    text: async () => text,
  };
}

function createErrorResponse(statusCode: number, message: string) {
  return createResponse(statusCode, {
    statusCode,
    message,
  } satisfies ErrorResponse);
}

function computeEtag(mosque: MosqueDetails): string {
  const json = JSON.stringify(mosque);
  let hash = 0;
  for (let index = 0; index < json.length; index += 1) {
    hash = (hash * 65_599 + json.charCodeAt(index)) % 2_147_483_647;
  }
  return `W/"${hash.toString(36)}"`;
}

function respondToSearch(mosques: MosqueDetails[], params: URLSearchParams) {
  const search = mosqueSearchSchema.safeParse(Object.fromEntries(params));
  return search.success
    ? createResponse(200, searchMosquesInMemory(mosques, search.data))
    : createErrorResponse(400, describeIssues(search.error).join('; '));
}

function respondWithDetails(
  mosque: MosqueDetails,
  headers: Record<string, string>,
) {
  const etag = computeEtag(mosque);
  const isCurrent = Object.entries(headers).some(
    ([name, value]) =>
      name.toLowerCase() === 'if-none-match' && value.includes(etag),
  );
  return isCurrent
    ? createResponse(304, null, etag)
    : createResponse(200, mosque, etag);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const finishWaiting = () => {
      clearTimeout(timeout);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timeout = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);
  });
}

/** An in-memory mosque API that follows the server's contract. */
export function createFakeMosqueApi({
  getMosques,
}: {
  getMosques: () => MosqueDetails[];
}): FakeMosqueApi {
  const switches = { slow: false, offline: false, refusing: false };

  const fetch: HttpFetch = async (url, { headers, signal }) => {
    if (switches.slow && !signal.aborted) {
      await waitForDelay(SLOW_RESPONSE_DELAY_MS, signal);
    }
    signal.throwIfAborted();
    if (switches.offline) {
      throw new TypeError('Network request failed');
    }
    if (switches.refusing) {
      return createErrorResponse(503, 'The "refusing" switch is on.');
    }

    const { pathname, searchParams } = new URL(url, 'https://mosques.test');
    const route = ROUTE_PATTERN.exec(pathname);
    if (!route) {
      return createErrorResponse(404, 'Unknown route.');
    }
    const [, id] = route;
    if (id === undefined) {
      return respondToSearch(getMosques(), searchParams);
    }
    const mosque = getMosques().find(candidate => candidate.id === id);
    return mosque
      ? respondWithDetails(mosque, headers)
      : createErrorResponse(404, 'Unknown mosque id.');
  };

  return { switches, fetch };
}
