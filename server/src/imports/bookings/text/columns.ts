const LIKE_A_FLIGHT = /\b(?:[A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?\d{2,4}\b/;

function halvesOf(line: string): [string, string] | null {
  const cells = line.split('  ');
  const middle = cells.length / 2;
  return Number.isInteger(middle)
    ? [cells.slice(0, middle).join('  '), cells.slice(middle).join('  ')]
    : null;
}

/** Where two flights stand side by side, puts the right one beneath the left. */
export function unfoldColumns(text: string): string {
  const runs: string[][] = [];
  for (const line of text.split('\n')) {
    const run = runs.at(-1);
    if (run && halvesOf(run[0] ?? '') && (!line || halvesOf(line))) run.push(line);
    else runs.push([line]);
  }
  const unfolded = runs.flatMap((run) => {
    const rows = run.map(halvesOf).filter((halves) => halves !== null);
    const hasTwoFlights = rows.some((halves) => halves.every((half) => LIKE_A_FLIGHT.test(half)));
    return hasTwoFlights ? [...rows.map(([left]) => left), '', ...rows.map(([, right]) => right), ''] : run;
  });
  return unfolded.join('\n');
}
