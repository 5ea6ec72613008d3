const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 0 auto; padding: 1rem; background: light-dark(#f1f2f7, #0e131a); }
  article { margin: 0.75rem 0; padding: 1rem; border-radius: 1rem; background: light-dark(#fff, #1a212b); }
  h2 { margin: 0; font-size: 1.1rem; }
  small { color: light-dark(#56606e, #a3aebd); }
  iframe { width: 100%; height: 36rem; margin-top: 0.75rem; border: 0; border-radius: 0.5rem; }
  p { margin-bottom: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
`;

const escapeHtml = text =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const renderText = text =>
  escapeHtml(text.trim()).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');

const renderAttachment = ({ fileName, path }) =>
  `<p>Attachment: <a href="${path}">${escapeHtml(fileName)}</a></p>`;

const renderHtml = html =>
  `<iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>`;

const renderMessage = message => `
  <article>
    <h2>${escapeHtml(message.subject)}</h2>
    <small>
      From ${escapeHtml(message.from)} to ${escapeHtml(message.to)},
      ${message.date.toLocaleString()}
    </small>
    ${message.html ? renderHtml(message.html) : ''}
    <p>${renderText(message.text)}</p>
    ${message.attachments.map(renderAttachment).join('')}
  </article>`;

export const renderMailPage = messages => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Mail sink</title>
  <style>${STYLES}</style>
  <main>
    <h1>Mail sink</h1>
    ${
      messages.map(renderMessage).join('') ||
      '<p>No mail yet. Email an invoice from the app, then reload this page.</p>'
    }
  </main>
  </html>`;
