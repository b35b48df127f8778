import { useState, type ReactElement } from 'react';
import { parsePreviewParameters } from '../previewParameters';
import { useRefresh } from '../useRefresh';
import { AccountCard } from './AccountCard';
import { AlarmsCard, CountdownCard } from './AlarmCards';
import { ClockCard } from './ClockCard';
import { DeviceCard, PermissionsCard } from './DeviceCards';
import { DisplayCard } from './DisplayCard';
import { InputCard } from './InputCard';
import { MailCard, SharedItemsCard } from './OutputCards';

export function PreviewPage(): ReactElement {
  const refresh = useRefresh();
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [initialQuery] = useState(location.search);
  const parameters = parsePreviewParameters(location.search);
  const services = frame?.contentWindow?.previewServices;

  return (
    <main>
      <div className="phone">
        {/* An iframe's `color-scheme` sets `prefers-color-scheme` for the page inside it. */}
        <iframe
          ref={setFrame}
          title="Cuelight"
          src={`phone.html${initialQuery}`}
          style={{
            width: parameters.width,
            colorScheme: parameters.theme === 'system' ? 'light dark' : parameters.theme,
          }}
        />
      </div>
      <div className="panel" onClick={refresh} onChange={refresh}>
        <header>
          <h1>Cuelight dev panel</h1>
          <p>The app runs against the Firebase emulators. These controls stand in for the phone.</p>
        </header>
        <div className="cards">
          <AccountCard services={services} />
          {services && (
            <>
              <ClockCard services={services} />
              <DisplayCard parameters={parameters} services={services} />
              <DeviceCard services={services} />
              <PermissionsCard services={services} />
              <InputCard services={services} />
              <AlarmsCard services={services} />
              <CountdownCard services={services} />
              <SharedItemsCard services={services} />
              <MailCard />
            </>
          )}
        </div>
      </div>
    </main>
  );
}
