import { mapKeys } from 'lodash-es';

function keyByBaseName(urlsByPath: Record<string, string>) {
  return mapKeys(urlsByPath, (_url, path) => path.replace(/^.*\/|\.\w+$/g, ''));
}

/** By font family. */
export const FONT_URLS = keyByBaseName(
  import.meta.glob<string>('../assets/fonts/*.ttf', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
);

/** By recording id, for the files that exist. */
export const RECORDING_URLS = keyByBaseName(
  import.meta.glob<string>('../assets/audio/*/*.{m4a,wav}', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
);
