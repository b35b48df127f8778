import type { ReactElement } from 'react';
import type { PreviewParameters } from '../previewParameters';
import { Card, Choice, type CardProps } from './controls';
import { setUrlParameters } from './setUrlParameters';

export function DisplayCard({
  services,
  parameters,
}: CardProps & { parameters: PreviewParameters }): ReactElement {
  return (
    <Card title="Display">
      <Choice
        label="Theme"
        options={['system', 'light', 'dark']}
        value={parameters.theme}
        onChange={(theme) => setUrlParameters({ theme })}
      />
      <Choice
        label="Hours"
        options={['12', '24']}
        value={parameters.hours}
        onChange={(hours) => {
          setUrlParameters({ hours });
          services.clock.setUses24HourClock(hours === '24');
        }}
      />
      <Choice
        label="Width"
        options={['320', '390', '430']}
        value={String(parameters.width)}
        onChange={(width) => setUrlParameters({ width })}
      />
      <Choice
        label="Text scale"
        options={['1', '1.5', '2']}
        value={String(parameters.textScale)}
        onChange={(textScale) => {
          setUrlParameters({ textScale });
          location.reload();
        }}
      />
    </Card>
  );
}
