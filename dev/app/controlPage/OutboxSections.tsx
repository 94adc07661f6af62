import type {ReactElement} from 'react';

import type {ControlState} from 'dev/control/schemas';
import {AppLink, MailPreview, RequestButton} from './inputs';

const SIGN_IN_URL_PATTERN = /http\S+\/auth\/open\S+/g;

export function PushSection({pushes}: Pick<ControlState, 'pushes'>): ReactElement {
  const items = pushes.map(({title, body, data, sound, result}, index) => (
    <article key={index} className="push">
      <div>
        <strong>{title}</strong> {!sound && '(silent)'}
        <p>{body}</p>
      </div>
      {result.status === 'sent' ? (
        <RequestButton label="Tap" path="/dev/device/events" body={{type: 'tap', data}} />
      ) : (
        <strong className="error">Failed</strong>
      )}
    </article>
  ));
  return (
    <section aria-label="Pushes">
      <h2>Pushes</h2>
      {items.length > 0 && (
        <div className="row">
          <p>
            Early hail is pushed when the risk rises, once per level in 3 hours. To get it again, press Calm, then this
            button, then a scenario.
          </p>
          <RequestButton label="Skip the 3 hours" path="/dev/clear-hail-history" />
        </div>
      )}
      {items.length === 0 ? <p>None yet. Sign in as the owner, then choose a storm or a warning.</p> : items.reverse()}
    </section>
  );
}

export function MailSection({mails}: Pick<ControlState, 'mails'>): ReactElement {
  const items = mails.map(({to, subject, text, html}, index) => (
    <article key={index}>
      <strong>{subject}</strong>
      <p>To {to}</p>
      {text.match(SIGN_IN_URL_PATTERN)?.map(url => (
        <AppLink key={url} url={url} />
      ))}
      <details>
        <summary>Show the message</summary>
        <MailPreview subject={subject} html={html} />
      </details>
    </article>
  ));
  return (
    <section aria-label="Mail">
      <h2>Mail</h2>
      {items.length === 0 ? <p>None yet. Sign in with any e-mail address in the app.</p> : items.reverse()}
    </section>
  );
}
