import { useEffect, useState } from 'react';
import type { RequestResult } from '../../mosque/mosqueClient';
import { useRuntime } from '../../state/runtimeContext';

type SendRequest<T> = () => Promise<RequestResult<T>>;

/**
 * Calls the memoized `sendRequest` whenever it changes, and again if connectivity returns
 * after a failure. `result` is null while loading, and is never that of an earlier request.
 */
export function useRequest<T>(sendRequest: SendRequest<T> | null) {
  const { isConnected } = useRuntime().mosque;
  const [response, setResponse] = useState<{
    sendRequest: SendRequest<T>;
    result: RequestResult<T>;
  } | null>(null);
  const result = response?.sendRequest === sendRequest ? response.result : null;

  useEffect(() => {
    let isCurrent = true;
    if (sendRequest && !result) {
      void sendRequest().then(
        nextResult =>
          isCurrent && setResponse({ sendRequest, result: nextResult }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [sendRequest, result]);

  useEffect(() => {
    if (result?.status === 'UNREACHABLE') {
      return isConnected.subscribe(
        () => isConnected.get() && setResponse(null),
      );
    }
  }, [isConnected, result]);

  return { result, retryRequest: () => setResponse(null) };
}
