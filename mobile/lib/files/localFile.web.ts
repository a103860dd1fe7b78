export async function readLocalFile(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function forgetLocalFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
