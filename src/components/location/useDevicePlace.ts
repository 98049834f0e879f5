import { useEffect, useRef, useState } from 'react';
import { createDevicePlace } from '../../location/createPlace';
import type { Place } from '../../location/place';
import type {
  LocationFailure,
  LocationResult,
} from '../../services/appServices';
import { useRuntime } from '../../state/runtimeContext';

export type DevicePlaceStatus = 'IDLE' | 'LOCATING' | LocationFailure;

export function useDevicePlace(onFound: (place: Place) => void) {
  const { location, preferences } = useRuntime().services;
  const [status, setStatus] = useState<DevicePlaceStatus>('IDLE');
  const pendingRequest = useRef<Promise<LocationResult> | null>(null);
  useEffect(
    () => () => {
      pendingRequest.current = null;
    },
    [],
  );

  async function requestPlace() {
    const request = location.requestPosition();
    pendingRequest.current = request;
    setStatus('LOCATING');
    const result = await request;
    if (pendingRequest.current !== request) {
      return;
    }
    if (result.status === 'FOUND') {
      setStatus('IDLE');
      onFound(createDevicePlace(result, preferences.getTimezone()));
    } else {
      setStatus(result.status);
    }
  }

  /** Clears a failure, and keeps a late position from replacing a newer choice. */
  function resetRequest() {
    pendingRequest.current = null;
    setStatus('IDLE');
  }

  return { status, requestPlace, resetRequest };
}
