import { trimEnd } from 'lodash-es';
import { Platform } from 'react-native';
import type { BuildInfo } from '../services/appServices';

/** What metro.config.js records when the bundler starts. */
export interface BuildSettings extends Omit<BuildInfo, 'mosqueApiUrl'> {
  /** Null when MOSQUE_API_URL is unset, which a release build refuses. */
  mosqueApiUrl: string | null;
}

/** The API of `npm run dev`, as the emulator and the simulator address their host. */
function getLocalApiUrl(): string {
  return `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:4000`;
}

export function createBuildInfo(settings: BuildSettings): BuildInfo {
  return {
    ...settings,
    mosqueApiUrl: trimEnd(settings.mosqueApiUrl ?? getLocalApiUrl(), '/'),
  };
}
