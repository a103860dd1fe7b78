declare module 'microdata-node' {
  export function toJson(html: string): { items: unknown[] };
}
