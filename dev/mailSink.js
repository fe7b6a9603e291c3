import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MESSAGE_COUNT = 50;

async function parseMessage(stream, envelope) {
  const { subject = '', text = '' } = await simpleParser(stream);
  return {
    to: envelope.rcptTo[0].address,
    subject,
    text: text.trim(),
    code: text.match(/\b\d{6}\b/)?.[0] ?? null,
    receivedAt: new Date(),
  };
}

/**
 * Starts an SMTP server on a free loopback port that keeps mail in memory and delivers none.
 *
 * @returns {Promise<{ url: string, listMessages: Function, clearMessages: Function, stopMailSink: Function }>}
 *   Messages are `{ to, subject, text, code, receivedAt }`, newest first.
 */
export async function startMailSink() {
  let messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then((message) => {
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    listMessages: () => messages,
    clearMessages: () => {
      messages = [];
    },
    stopMailSink: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
