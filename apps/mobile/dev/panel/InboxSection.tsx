import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_EMAIL_COUNT = 2;

interface Email {
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

export function InboxSection() {
  const [emails, setEmails] = useState<Email[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/dev/emails').catch(() => null);
      if (response?.ok) setEmails((await response.json()) as Email[]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Sent e-mails</h2>
      {emails.length === 0 && <small>Sign in with any address. Its code appears here.</small>}
      {emails.slice(0, VISIBLE_EMAIL_COUNT).map(({ to, subject, text, receivedAt }) => (
        <p key={`${to}-${receivedAt}`} title={text}>
          <small>{to}</small>
          <strong>{subject}</strong>
        </p>
      ))}
    </section>
  );
}
