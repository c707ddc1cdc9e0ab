import { useEffect, useState, type ReactNode } from 'react';

import type { DevServerClient, Mail } from '../simulator/DevServerClient';

const POLL_INTERVAL_MS = 1500;

/** Lists the mail that the server has sent to its local SMTP sink. */
export function Inbox({ server }: { server: DevServerClient }): ReactNode {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => server.fetchMails().then(setMails, () => setMails([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [server]);

  return (
    <section>
      <h2>Mail inbox</h2>
      <ul className="log">
        {mails.length === 0 && (
          <li className="muted">Sign in with any address, and its code arrives here.</li>
        )}
        {mails.map(({ recipient, subject, body }, index) => (
          <li key={mails.length - index}>
            <details>
              <summary>
                {subject}
                <div className="muted">{recipient}</div>
              </summary>
              <p className="mail-body">{body}</p>
            </details>
          </li>
        ))}
      </ul>
    </section>
  );
}
