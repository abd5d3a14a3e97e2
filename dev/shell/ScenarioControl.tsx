import axios from 'axios';
import { useState } from 'react';

import { getServerUrl } from '../device/stores';

/** Switches what the development server's stand-in feeds report. */
export function ScenarioControl() {
  const [scenario, setScenario] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function selectScenario(name: string) {
    try {
      await axios.post(`${getServerUrl()}/dev/scenario`, { name });
      setScenario(name);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`POST /dev/scenario failed: ${String(error)}`);
    }
  }

  return (
    <>
      <label>
        Scenario
        <select
          value={scenario}
          onChange={({ target }) => selectScenario(target.value)}
        >
          <option value="" disabled>
            Choose…
          </option>
          <option value="no-warnings">No warnings</option>
          <option value="typhoon">Typhoon</option>
          <option value="upstream-error">Upstream error</option>
        </select>
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
