import { useEffect, useState, type ReactElement } from 'react';
import { getBackend } from '../../backend/addresses';
import { fetchMail } from '../../servers/fetchMail';
import type { ReceivedMail } from '../../servers/ReceivedMail';
import { Card, List, type CardProps } from './controls';

const MAIL_POLL_INTERVAL_MS = 2000;

function downloadFile(name: string, text: string): void {
  const anchor = document.createElement('a');
  anchor.href = `data:application/octet-stream,${encodeURIComponent(text)}`;
  anchor.download = name;
  anchor.click();
}

export function SharedItemsCard({ services: { files, links, sharing } }: CardProps): ReactElement {
  const sharedEntries = sharing.getSharedItems().map((item) =>
    item.kind === 'text'
      ? { title: 'Shared text', detail: item.text }
      : {
          title: 'Shared file',
          detail: item.name,
          action: (
            <button onClick={() => downloadFile(item.name, files.readText(item.uri))}>Save</button>
          ),
        },
  );
  const openedEntries = links.getOpenedUrls().map((url) => ({ title: 'Opened', detail: url }));
  return (
    <Card title="Shared and opened">
      <List
        emptyText="The app has shared nothing."
        entries={[...sharedEntries, ...openedEntries]}
      />
    </Card>
  );
}

export function MailCard(): ReactElement {
  const [mail, setMail] = useState<ReceivedMail[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () => fetchMail(getBackend()).then(setMail, () => setMail(null)),
      MAIL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Card title="Received mail">
      <List
        emptyText={
          mail ? 'Sign-in codes and reminders arrive here.' : 'The mail server is not running.'
        }
        entries={(mail ?? [])
          .toReversed()
          .map(({ to, subject, text }) => ({ title: subject, detail: `To ${to}\n${text.trim()}` }))}
      />
    </Card>
  );
}
