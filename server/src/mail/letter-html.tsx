import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { FirmLetter } from './letter.ts';

// Inline, because many mail programs drop style sheets.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F4F6F9;color:#0E1526;overflow-wrap:anywhere',
  column:
    'max-width:520px;margin:0 auto;font:16px/1.5 Inter,-apple-system,Segoe UI,Arial,sans-serif',
  firm: 'margin:0 0 16px;font-size:18px;font-weight:600',
  card: 'padding:4px 20px;border:1px solid #DCE1E9;border-radius:16px;background:#FFFFFF',
  title: 'margin:16px 0;font-size:20px;line-height:1.3',
  paragraph: 'margin:16px 0',
  button:
    'display:inline-block;padding:12px 20px;border-radius:12px;background:#1C56BE;' +
    'color:#FFFFFF;font-weight:600;text-decoration:none',
  footnote: 'margin:16px 0;color:#4B5B76;font-size:13px',
};

// A mail program that drops this shows the light colors, or darkens them its own way.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  body { background: #080C16 !important; color: #F2F5F9 !important }
  .card { border-color: #222E48 !important; background: #141D30 !important }
  .button { background: #6AA9F7 !important; color: #080C16 !important }
  .footnote { color: #9EACC1 !important }
}`;

export function letterAsHtml(letter: FirmLetter): string {
  return `<!doctype html>${renderToString(<LetterPage {...letter} />)}`;
}

function LetterPage({ firmName, subject, paragraphs, action, footnote }: FirmLetter): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{subject}</title>
        <style>{DARK_STYLES}</style>
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.column}>
          <p style={STYLES.firm}>{firmName}</p>
          <div class="card" style={STYLES.card}>
            <h1 style={STYLES.title}>{subject}</h1>
            {paragraphs.map((text) => (
              <Paragraph key={text} text={text} />
            ))}
            {action && (
              <p style={STYLES.paragraph}>
                <a href={action.url} class="button" style={STYLES.button}>
                  {action.label}
                </a>
              </p>
            )}
          </div>
          {footnote && (
            <p class="footnote" style={STYLES.footnote}>
              {footnote}
            </p>
          )}
        </div>
      </body>
    </html>
  );
}

function Paragraph({ text }: { text: string }): VNode {
  const [firstLine, ...otherLines] = text.split('\n');
  return (
    <p style={STYLES.paragraph}>
      {firstLine}
      {otherLines.map((line, position) => [<br key={position} />, line])}
    </p>
  );
}
