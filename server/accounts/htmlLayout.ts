import {APP_NAME} from '@hail/common/appIdentity';

// Mails and web pages share this layout. It uses tables and inline styles, because mail clients support little else.
// Arguments are inserted as HTML: never pass text that a user supplied.

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const FONT_FAMILY = "Lato, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export function renderButton(label: string, url: string): string {
  return `<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="margin: 24px 0">
  <tr><td align="center" style="background: #096DD9; border-radius: 8px">
    <a href="${url}" style="display: block; padding: 13px 16px; color: #FFFFFF; font-weight: 700; text-decoration: none">${label}</a>
  </td></tr>
</table>`;
}

export function renderFootnote(contentHtml: string): string {
  return `<p style="color: #4D4D4D; font-size: 14px">${contentHtml}</p>`;
}

export function renderDocument(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · ${APP_NAME}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: #F6F8FC">
  <table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0"
    style="max-width: 560px; table-layout: fixed; overflow-wrap: break-word; color: #262626; font: 16px/1.5 ${FONT_FAMILY}">
    <tr><td style="padding: 20px 24px; background: #152E57; border-radius: 10px 10px 0 0; color: #FFFFFF; font-size: 20px; font-weight: 900">
      ${APP_NAME}
    </td></tr>
    <tr><td role="main" style="padding: 24px 24px 12px; background: #FFFFFF; border-radius: 0 0 10px 10px">
      <h1 style="margin: 0; font-size: 28px; line-height: 1.2">${title}</h1>
      ${contentHtml}
    </td></tr>
  </table>
</body>
</html>`;
}
