import { sortBy } from 'es-toolkit';
import { type ChangeEvent, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { DEV_SETTINGS, useDevSettings } from '../dev-settings';
import type { DevTools } from '../dev-tools';

/** public/index.html styles the panel, and hides it at phone width unless `isOpen`. */
export function mountDevPanel(devTools: DevTools, isOpen: boolean): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <DevPanel devTools={devTools} isInitiallyOpen={isOpen} />,
  );
}

function DevPanel({ devTools, isInitiallyOpen }: { devTools: DevTools; isInitiallyOpen: boolean }) {
  const values = useDevSettings();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <aside id="dev-panel" aria-label="Dev panel" data-open={isOpen}>
      <h1>Dev panel</h1>
      <button onClick={devTools.loadSampleJournal}>Replace journal with sample</button>
      {sortBy(DEV_SETTINGS, ['label']).map(({ name, label, options }) => {
        const controlProps = {
          value: values[name] ?? options?.[0] ?? '',
          onChange: ({ target }: ChangeEvent<HTMLInputElement | HTMLSelectElement>) =>
            devTools.configure({ [name]: target.value }),
        };
        return (
          <label key={name}>
            {label}
            {options ? (
              <select {...controlProps}>
                {options.map((option) => (
                  <option key={option}>{option}</option>
                ))}
              </select>
            ) : (
              <input type="date" {...controlProps} />
            )}
          </label>
        );
      })}
      {isOpen && <button onClick={() => setIsOpen(false)}>Hide panel</button>}
    </aside>
  );
}
