const COLUMN_GAP = '  ';

/** Aligns the cells in columns, and returns one line for each row. */
export function formatTable(rows: (string | number)[][]): string[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, String(cell).length)));
  }
  const padCell = (cell: string | number, index: number) => String(cell).padEnd(widths[index] ?? 0);
  return rows.map((row) => row.map(padCell).join(COLUMN_GAP).trimEnd());
}
