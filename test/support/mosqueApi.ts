import { createFakeMosqueApi } from '../../dev/mosque/fakeMosqueApi';

/**
 * The fake mosque API, with a record of its requests. A test can replace the items of
 * `mosques`, and can intercept or delay the next request.
 */
export function createRecordedApi(...mosques) {
  const api = createFakeMosqueApi({ getMosques: () => mosques });
  const fetch = jest.fn(api.fetch);

  /** Holds back the next response until the returned function is called. */
  function delayNextResponse() {
    let releaseResponse;
    const released = new Promise(resolve => {
      releaseResponse = resolve;
    });
    fetch.mockImplementationOnce(async (url, options) => {
      const response = await api.fetch(url, options);
      await released;
      return response;
    });
    return releaseResponse;
  }

  return {
    mosques,
    fetch,
    switches: api.switches,
    delayNextResponse,
    listRequests: () =>
      fetch.mock.calls.map(([url, { headers }]) => ({ url, headers })),
  };
}
