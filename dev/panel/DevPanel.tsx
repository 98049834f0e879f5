import { listAlerts } from '../../src/alerts/listAlerts';
import type { AppRuntime } from '../../src/runtime/startRuntime';
import { SECOND_MS } from '../../src/time/durations';
import type { PreviewSetup } from '../previewSetup';
import { SCENARIOS } from '../scenarios/allScenarios';
import { ApiSwitches } from './ApiSwitches';

const JUMP_LEAD_MS = 5 * SECOND_MS;

interface DevPanelProps {
  setup: PreviewSetup;
  runtime: AppRuntime;
}

export function DevPanel({ setup, runtime }: DevPanelProps) {
  function jumpToNextAlert() {
    const { timeline } = runtime.schedule.get();
    const alerts = timeline
      ? listAlerts(
          timeline,
          runtime.mosque.iqamahEntries.get(),
          runtime.settings.get(),
        )
      : [];
    const nextAlert = alerts.find(
      ({ dueAt }) => dueAt - JUMP_LEAD_MS > runtime.now.get(),
    );
    if (nextAlert) {
      setup.jumpTo(nextAlert.dueAt - JUMP_LEAD_MS);
    }
  }

  return (
    <details className="panel">
      <summary>Preview</summary>
      <button onClick={jumpToNextAlert}>
        Jump to just before the next alert
      </button>
      <ApiSwitches
        localSwitches={setup.apiSwitches}
        onChange={runtime.mosque.syncNow}
      />
      <a href="/">First launch</a>
      {Object.keys(SCENARIOS).map(name => (
        <a key={name} href={`/?scenario=${name}`}>
          {name}
        </a>
      ))}
    </details>
  );
}
