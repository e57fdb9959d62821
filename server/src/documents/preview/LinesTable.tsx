import type { VNode } from 'preact';

import type { DocumentTable } from '../document-model.ts';

export function LinesTable({ title, columns, rows, total }: DocumentTable): VNode {
  const cells = (texts: string[]): VNode[] =>
    columns.map(({ heading, kind }, index) => (
      <td key={heading} class={kind} data-heading={heading}>
        {texts[index]}
      </td>
    ));

  return (
    <table>
      <caption>{title}</caption>
      <thead>
        <tr>
          {columns.map(({ heading, kind }) => (
            <th key={heading} scope="col" class={kind}>
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((texts, position) => (
          <tr key={position}>{cells(texts)}</tr>
        ))}
        {total && <tr class="total">{cells(total)}</tr>}
      </tbody>
    </table>
  );
}
