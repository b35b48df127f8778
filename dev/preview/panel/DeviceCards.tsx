import type { Coordinates } from '@cuelight/domain';
import type { ReactElement } from 'react';
import type { PermissionName } from '../../../mobile/src/services/PermissionService';
import { PURCHASE_OUTCOMES } from '../../fakes/createFakeBilling';
import { SIGN_IN_OUTCOMES } from '../../fakes/createFakeSignIn';
import { SAMPLE_PLACES } from '../../seeds/samplePlaces';
import { Card, Choice, type CardProps } from './controls';

const POSITIONS: Record<string, Coordinates | null> = {
  venue: SAMPLE_PLACES.fernleighEstate,
  reception: SAMPLE_PLACES.boathouse,
  Sydney: SAMPLE_PLACES.sydney,
  'no fix': null,
};

const PERMISSION_LABELS: Record<PermissionName, string> = {
  notifications: 'Notifications',
  exactAlarms: 'Exact alarms',
  location: 'Location',
  microphone: 'Microphone',
  camera: 'Camera',
};

export function DeviceCard({ services }: CardProps): ReactElement {
  const { billing, connectivity, lifecycle, location, signIn } = services;
  const positionNames = Object.keys(POSITIONS);
  const latitude = location.getPosition()?.latitude;
  return (
    <Card title="Phone">
      <Choice
        label="Network"
        options={['online', 'offline']}
        value={connectivity.isOnline() ? 'online' : 'offline'}
        onChange={(value) => connectivity.setOnline(value === 'online')}
      />
      <Choice
        label="Position"
        options={positionNames}
        value={positionNames.find((name) => POSITIONS[name]?.latitude === latitude)}
        onChange={(name) => location.setPosition(POSITIONS[name] ?? null)}
      />
      <Choice
        label="Purchase"
        options={PURCHASE_OUTCOMES}
        value={billing.getOutcome()}
        onChange={billing.setOutcome}
      />
      <Choice
        label="Sign-in"
        options={SIGN_IN_OUTCOMES}
        value={signIn.getOutcome()}
        onChange={signIn.setOutcome}
      />
      <div className="buttons">
        <button onClick={lifecycle.enterBackground}>Enter background</button>
        <button onClick={lifecycle.enterForeground}>Enter foreground</button>
      </div>
    </Card>
  );
}

export function PermissionsCard({ services: { lifecycle, permissions } }: CardProps): ReactElement {
  const statuses = permissions.getStatuses();
  return (
    <Card title="Permissions">
      {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map((name) => (
        <Choice
          key={name}
          label={PERMISSION_LABELS[name]}
          options={['granted', 'undetermined', 'denied']}
          value={statuses[name]}
          onChange={(status) => {
            permissions.setStatus(name, status);
            // On a phone the user returns from the system's settings.
            lifecycle.enterForeground();
          }}
        />
      ))}
    </Card>
  );
}
