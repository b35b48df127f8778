import { DAY_MS, HOUR_MS, listTimeZones, MINUTE_MS } from '@cuelight/domain';
import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { parseClock } from '../previewParameters';
import { Card, type CardProps } from './controls';

const CLOCK_STEPS = {
  '−1 h': -HOUR_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

const TIME_ZONE_OPTIONS = listTimeZones().map((name) => <option key={name}>{name}</option>);

export function ClockCard({ services: { clock } }: CardProps): ReactElement {
  const timeZone = clock.getTimeZone();
  return (
    <Card title="Clock">
      <label className="row">
        Time
        <input
          type="datetime-local"
          value={moment.tz(clock.now(), timeZone).format('YYYY-MM-DDTHH:mm')}
          onChange={({ target }) => {
            if (target.value) clock.setTime(parseClock(target.value, timeZone, Date.now()));
          }}
        />
      </label>
      <label className="row">
        Zone
        <select value={timeZone} onChange={({ target }) => clock.setTimeZone(target.value)}>
          {TIME_ZONE_OPTIONS}
        </select>
      </label>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.advance(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.setTime(Date.now())}>Now</button>
      </div>
    </Card>
  );
}
