const LIKE_A_FLIGHT = /\b(?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?\d{2,4}\b/;

function halvesOf(line: string): [string, string] | null {
  const cells = line.split('  ');
  const [label, left, right] = cells;
  // A row's label serves both columns.
  if (cells.length === 3) return [`${label}  ${left}`, `${label}  ${right}`];
  const middle = cells.length / 2;
  return Number.isInteger(middle)
    ? [cells.slice(0, middle).join('  '), cells.slice(middle).join('  ')]
    : null;
}

/** Where two flights stand side by side, puts the right one beneath the left. */
export function unfoldColumns(text: string): string {
  const hasLabel = (line = ''): boolean => line.split('  ').length === 3;
  const runs: string[][] = [];
  for (const line of text.replaceAll(' | ', '  ').split('\n')) {
    const run = runs.at(-1);
    const isAlike = halvesOf(line) && hasLabel(line) === hasLabel(run?.[0]);
    if (run && halvesOf(run[0] ?? '') && (!line || isAlike)) run.push(line);
    else runs.push([line]);
  }
  const unfolded = runs.flatMap((run) => {
    const rows = run.map(halvesOf).filter((halves) => halves !== null);
    const hasTwoFlights = rows.some((halves) => halves.every((half) => LIKE_A_FLIGHT.test(half)));
    return hasTwoFlights ? [...rows.map(([left]) => left), '', ...rows.map(([, right]) => right), ''] : run;
  });
  return unfolded.join('\n');
}

const ONLY_A_FLIGHT = new RegExp(`^${LIKE_A_FLIGHT.source}$`);
const MAX_COLUMNS = 12;

/** Where a table came out a column at a time, each under its heading, gives it a row at a time. */
export function unstackColumns(text: string): string {
  const lines = text.split('\n');
  const isFlight = (index: number): boolean => ONLY_A_FLIGHT.test(lines[index] ?? '');
  const first = lines.findIndex((_, index) => isFlight(index) && isFlight(index + 1));
  if (first < 1) return text;
  let height = 2;
  while (isFlight(first + height - 1)) height++;

  const columnAt = (top: number): string[] => lines.slice(Math.max(0, top), Math.max(0, top + height));
  const isColumn = ([heading = '', ...cells]: string[]): boolean =>
    /^\D{1,30}$/.test(heading) &&
    cells.length === height - 1 &&
    cells.every((cell) => cell && /\d/.test(cell) === /\d/.test(cells[0] ?? ''));
  const columns: string[][] = [];
  let [start, end] = [first - 1, first - 1];
  for (; columns.length < MAX_COLUMNS && isColumn(columnAt(end)); end += height) columns.push(columnAt(end));
  for (; columns.length < MAX_COLUMNS && isColumn(columnAt(start - height)); start -= height)
    columns.unshift(columnAt(start - height));
  const rows = Array.from({ length: height - 1 }, (_, row) =>
    columns.map((column) => `${column[0]}: ${column[row + 1]}\n`).join(''),
  );
  return [...lines.slice(0, start), ...rows, ...lines.slice(end)].join('\n');
}

/** Copying a table can drop the space between its cells: "FlightBA866", "1 Jul 202708:45". */
export function partCells(text: string): string {
  return text.replace(
    /(?<=[a-z]{2})(?=[A-Z]{2}|\d\d?:\d\d)|(?<=20\d\d|\d:\d\d)(?=\d\d:\d\d|[A-Z][A-Za-z]{2})/g,
    '  ',
  );
}

/** A time in a flight's headline may come again in its details. */
export function withoutHeadlineTimes(text: string): string {
  return text.replace(
    /\b(\d\d?:\d\d(?: ?[ap]m(?: \/ \d\d:\d\d)?|(?! ?[ap]m)))(?=[^:\n]{0,120}\n(?:[^:]|:(?!\d)){0,200}\b\1)/gi,
    '',
  );
}
