/** In a browser its bytes are read only when its turn comes. */
export interface DroppedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export function pastedFile(text: string): DroppedFile {
  const bytes = new TextEncoder().encode(text);
  return { name: 'Pasted text', size: bytes.length, bytes: async () => bytes };
}

export function browserFile(file: File): DroppedFile {
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
