import {APP_NAME} from '@hail/common/appIdentity';
import {MAX_CLAIMS_PER_OWNER_CODE} from '@hail/common/limits';
import type {ServerContext} from '../context';
import type {Api} from '../http/types';
import {HTML_CONTENT_TYPE, renderDocument} from './htmlLayout';

const TERMS_HTML = `
<p>${APP_NAME} warns of possible hail at the locations you save in the United States, and passes on the National
Weather Service alerts you choose. By using it, you agree to these terms.</p>
<h2>Your safety comes first</h2>
<p>Our hail alerts are estimates, not official warnings. Hail can fall without an alert, and most alerts bring no hail to
your exact spot. Any alert can be late or lost when a weather source, our service, your network or your phone fails.
Keep another way to get warnings, follow official instructions, and never go out in a storm to protect a vehicle.</p>
<h2>Subscriptions</h2>
<p>Monthly and yearly plans are billed by the App Store or Google Play at the price shown before you buy. A plan renews
automatically unless you cancel it in your store account at least 24 hours before the period ends. The store handles
refunds. Deleting the app or your account does not cancel a subscription. When a subscription ends, alerts stop and your
locations stay saved.</p>
<h2>System owners</h2>
<p>Owners of our vehicle hail-protection system use the app free of charge. One serial and receipt code can be used on
up to ${MAX_CLAIMS_PER_OWNER_CODE} accounts. Use only a code that belongs to you or your household.</p>
<h2>No warranty</h2>
<p>The service is provided as is. As far as the law allows, we are not liable for damage or loss that follows from a
missing, late or wrong alert or forecast. Weather data comes from NOAA, which does not endorse this app.</p>`;

const PRIVACY_HTML = `
<p>We store what it takes to send your alerts. We show no ads, use no analytics of our own and do not sell your data.</p>
<h2>What we store</h2>
<ul>
  <li>Your e-mail address, to sign you in and to tell you if your alerts pause.</li>
  <li>The names and positions of the locations you save, and your settings. The app reads your phone’s position only when
  you ask it to, and never tracks where you go.</li>
  <li>For each phone you sign in on: its notification address, its time zone and whether it runs iOS or Android.</li>
  <li>The alerts we recently sent you, so that you don’t get them twice.</li>
  <li>Your subscription’s store reference, status and dates, or a scrambled form of your owner code. We never see your
  payment details.</li>
  <li>To prevent abuse, counts of recent requests under a scrambled form of your e-mail and network addresses. These are
  erased within two hours.</li>
</ul>
<p>Our server’s logs hold no e-mail addresses, positions or codes.</p>
<h2>Who else receives data</h2>
<ul>
  <li>The National Weather Service receives the position of a saved location, and nothing about you, so that we can get
  its forecast and alert zones.</li>
  <li>Apple or Google delivers your notifications, which name your locations, and handles your purchases, which carry a
  random account number.</li>
  <li>Mapbox draws the maps. It receives your network address, the areas you view and technical data about your phone.</li>
  <li>Our hosting and e-mail providers process data on our behalf.</li>
</ul>
<h2>Deleting your data</h2>
<p>Choose Delete account in the app, under Settings or on the subscription screen. That erases your account and all that
is stored with it, and frees your owner code. It does not cancel a subscription: do that in your store account.</p>`;

function renderContactSection(email: string | undefined): string {
  return email === undefined ? '' : `<h2>Contact</h2><p>Write to <a href="mailto:${email}">${email}</a>.</p>`;
}

export function registerLegalPages(api: Api, {settings}: ServerContext): void {
  const contactHtml = renderContactSection(settings.SUPPORT_EMAIL);
  const htmlByPath = {
    '/terms': renderDocument('Terms of use', TERMS_HTML + contactHtml),
    '/privacy': renderDocument('Privacy policy', PRIVACY_HTML + contactHtml),
  };
  for (const [path, html] of Object.entries(htmlByPath)) {
    api.get(path, {config: {access: 'public'}}, (_request, reply) => reply.type(HTML_CONTENT_TYPE).send(html));
  }
}
