import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../testLogins';
import type { PreviewServices } from '../createPreviewServices';
import { SIGNED_OUT_LOGIN } from '../previewParameters';
import { Card } from './controls';
import { setUrlParameters } from './setUrlParameters';

function restartAs(login: string): void {
  setUrlParameters({ login, clock: null, zone: null, link: null });
  location.reload();
}

export function AccountCard({ services }: { services?: PreviewServices }): ReactElement {
  const uid = services?.firebase.auth.currentUser?.uid;
  return (
    <Card title="Test logins">
      <div className="logins">
        {Object.entries(TEST_LOGINS).map(([name, login]) => (
          <button key={name} aria-pressed={login.id === uid} onClick={() => restartAs(name)}>
            <strong>{login.description}</strong>
            <span>{login.email}</span>
          </button>
        ))}
      </div>
      <div className="buttons">
        <button onClick={() => restartAs(SIGNED_OUT_LOGIN)}>Start signed out</button>
      </div>
    </Card>
  );
}
