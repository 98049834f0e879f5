import { debounce } from 'lodash-es';
import { useEffect, useMemo, useState } from 'react';
import { MIN_QUERY_LENGTH } from '../../../contract/mosque';
import { useRuntime } from '../../state/runtimeContext';
import { useHomeCoordinates } from './useHomeCoordinates';
import { useRequest } from './useRequest';

const DEBOUNCE_DELAY_MS = 300;

/** The state of one search, by text or near the home. Only `searchNearby` sends coordinates. */
export function useMosqueSearch() {
  const { client } = useRuntime().mosque;
  const home = useHomeCoordinates();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [isNearby, setIsNearby] = useState(false);
  const setQueryDebounced = useMemo(
    () => debounce(setQuery, DEBOUNCE_DELAY_MS),
    [],
  );
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  const sendRequest = useMemo(() => {
    if (isNearby && home) {
      return () => client.searchNearby(home.latitude, home.longitude);
    }
    return query.length >= MIN_QUERY_LENGTH
      ? () => client.searchByText(query)
      : null;
  }, [client, home, isNearby, query]);

  function changeText(nextText: string) {
    setText(nextText);
    setIsNearby(false);
    setQueryDebounced(nextText.trim());
    if (nextText === '') {
      setQueryDebounced.flush();
    }
  }

  function searchNearby() {
    changeText('');
    setIsNearby(true);
  }

  return {
    ...useRequest(sendRequest),
    text,
    isNearby,
    isIdle: sendRequest === null,
    changeText,
    submitText: () => setQueryDebounced.flush(),
    /** Null while the home has no location. */
    searchNearby: home && searchNearby,
  };
}

export type MosqueSearch = ReturnType<typeof useMosqueSearch>;
