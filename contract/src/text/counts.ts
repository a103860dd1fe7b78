/** "item" for one, and "items" for any other number. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return count === 1 ? one : many;
}

/** "1 item", "3 items" */
export function counted(count: number, one: string, many?: string): string {
  return `${count} ${plural(count, one, many)}`;
}

export function countedPeople(count: number): string {
  return counted(count, 'person', 'people');
}

/** "Ilka, Imre and Zoë" or, past `most`, "Ilka, Imre and 4 more". */
export function listInWords(names: readonly string[], most = Infinity): string {
  const shown = names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : (shown[0] ?? '');
}
