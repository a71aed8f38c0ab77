import { useState, type ReactElement } from 'react';
import type { AppRuntime } from '../../src/services/create-app-runtime';
import { usesRealEngine } from '../preview-settings';
import './dev-menu.css';
import { MENU_SECTIONS, type MenuAction } from './menu-actions';

interface DevMenuProps {
  runtime: AppRuntime;
}

export function DevMenu({ runtime }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(action: MenuAction): Promise<void> {
    await action.run(runtime);
    setIsOpen(false);
  }

  return (
    <aside className="dev-menu">
      {isOpen && (
        <div role="menu">
          <p>
            {usesRealEngine
              ? 'The real engine runs. Other device features are stand-ins.'
              : 'Stand-ins are active. Nothing is streamed.'}
          </p>
          {Object.entries(MENU_SECTIONS).map(([title, actions]) => (
            <section key={title}>
              <h2>{title}</h2>
              {actions.map((action) => (
                <button key={action.label} role="menuitem" onClick={() => runAction(action)}>
                  {action.label}
                </button>
              ))}
            </section>
          ))}
        </div>
      )}
      <button aria-label="Dev menu" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        DEV
      </button>
    </aside>
  );
}
