import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getServerUrl, LOOPBACK_HOST, type Backend } from '../backend/addresses';
import type { RunningService } from '../backend/RunningService';
import type { ReceivedMail } from './ReceivedMail';

/** Accepts mail by SMTP and lists it as JSON, oldest first, at `GET /?to=ADDRESS` on the inbox port. */
export async function startMailServer(backend: Backend): Promise<RunningService> {
  const receivedMail: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          receivedMail.push({ to: address, subject, text, receivedAt: Date.now() });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`[smtp] ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const address = new URL(request.url ?? '/', getServerUrl('inbox', backend)).searchParams.get(
      'to',
    );
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': getServerUrl('preview', backend),
    });
    response.end(
      JSON.stringify(receivedMail.filter(({ to }) => address === null || to === address)),
    );
  });

  await once(smtpServer.listen(backend.ports.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(backend.ports.inbox, LOOPBACK_HOST), 'listening');

  return {
    async stop() {
      inboxServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
