import { useState, type ReactElement } from 'react';
import { Card, type CardProps } from './controls';

export function InputCard({ services: { links, sharing, speech } }: CardProps): ReactElement {
  const [url, setUrl] = useState('');
  return (
    <Card title="Input">
      <label className="field">
        Speech transcript
        <input
          defaultValue={speech.getTranscript()}
          onChange={({ target }) => speech.setTranscript(target.value)}
        />
      </label>
      <label className="field">
        Phone’s clipboard
        <textarea
          value={sharing.getClipboardText()}
          onChange={({ target }) => sharing.copyText(target.value)}
        />
      </label>
      <label className="field">
        Link
        <input
          placeholder="cuelight://join/…"
          value={url}
          onChange={({ target }) => setUrl(target.value)}
        />
      </label>
      <div className="buttons">
        <button disabled={!url} onClick={() => links.receiveUrl(url)}>
          Open link
        </button>
        <button
          disabled={!speech.isRecording()}
          onClick={() => speech.fail(new Error('Speech recognition failed'))}
        >
          Fail recording
        </button>
      </div>
    </Card>
  );
}
