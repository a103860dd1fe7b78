/** "1 item", "3 items" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function countedPeople(count: number): string {
  return counted(count, 'person', 'people');
}
