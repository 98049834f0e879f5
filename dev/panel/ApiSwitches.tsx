import { useEffect, useState } from 'react';
import type { FakeApiSwitches } from '../mosque/fakeMosqueApi';
import { PREVIEW_API_URL } from '../standIns/browserServices';

const SWITCHES_URL = `${PREVIEW_API_URL}/dev/switches`;
const SWITCH_NAMES = ['slow', 'offline', 'refusing'] as const;

interface ApiSwitchesProps {
  /** A scenario's in-memory switches; null for those of the HTTP fake. */
  localSwitches: FakeApiSwitches | null;
  onChange(): void;
}

/** Shows nothing with the real server, which has no switches. */
export function ApiSwitches({ localSwitches, onChange }: ApiSwitchesProps) {
  const [switches, setSwitches] = useState(localSwitches);

  useEffect(() => {
    if (!localSwitches) {
      void fetch(SWITCHES_URL).then(async response =>
        setSwitches(response.ok ? await response.json() : null),
      );
    }
  }, [localSwitches]);

  async function saveSwitches(nextSwitches: FakeApiSwitches) {
    setSwitches(nextSwitches);
    if (localSwitches) {
      Object.assign(localSwitches, nextSwitches);
    } else {
      await fetch(SWITCHES_URL, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(nextSwitches),
      });
    }
    onChange();
  }

  return (
    switches &&
    SWITCH_NAMES.map(name => (
      <label key={name}>
        <input
          type="checkbox"
          checked={switches[name]}
          onChange={event =>
            saveSwitches({ ...switches, [name]: event.target.checked })
          }
        />
        Mosque API: {name}
      </label>
    ))
  );
}
