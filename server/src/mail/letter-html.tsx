import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { FirmLetter } from './letter.ts';

// Inline, because many mail programs drop style sheets.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F4F6F9;color:#0E1526',
  column: 'max-width:520px;margin:0 auto;font:16px/1.5 Inter,-apple-system,Segoe UI,sans-serif',
  firm: 'margin:0 0 16px;font-size:18px;font-weight:600',
  card: 'padding:8px 24px;border:1px solid #DCE1E9;border-radius:16px;background:#FFFFFF',
  title: 'margin:16px 0;font-size:22px;line-height:1.3',
  paragraph: 'margin:16px 0;overflow-wrap:anywhere',
  button:
    'display:inline-block;padding:12px 20px;border-radius:12px;background:#1C56BE;' +
    'color:#FFFFFF;font-weight:600;text-decoration:none',
  footnote: 'margin:16px 0;color:#4B5B76;font-size:13px',
};

export function letterAsHtml(letter: FirmLetter): string {
  return `<!doctype html>${renderToString(<LetterPage {...letter} />)}`;
}

function LetterPage({ firmName, subject, paragraphs, action, footnote }: FirmLetter): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.column}>
          <p style={STYLES.firm}>{firmName}</p>
          <div style={STYLES.card}>
            <h1 style={STYLES.title}>{subject}</h1>
            {paragraphs.map((text) => (
              <Paragraph key={text} text={text} />
            ))}
            {action && (
              <p style={STYLES.paragraph}>
                <a href={action.url} style={STYLES.button}>
                  {action.label}
                </a>
              </p>
            )}
          </div>
          {footnote && <p style={STYLES.footnote}>{footnote}</p>}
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
