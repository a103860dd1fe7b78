import { createHash } from 'node:crypto';
import { ApiClient, type Json } from '../../testing/apiClient';

const LISTS = ['/me', '/weekends', '/papers', '/paper-requests', '/expenses'];
const WEEKEND_PARTS = ['itinerary', 'room', 'documents', 'messages'];

/** All that one session reads, by path, with a digest for each file that it refers to. */
export async function viewOf(url: string, token: string | undefined): Promise<Record<string, Json>> {
  const client = new ApiClient(url, token);
  const weekends: { id: string }[] = await client.get('/weekends');
  const paths = [
    ...LISTS,
    ...weekends.flatMap(({ id }) => WEEKEND_PARTS.map((part) => `/weekends/${id}/${part}`)),
  ];
  const view: Record<string, Json> = {};
  for (const path of paths) view[path] = await client.get(path);
  for (const path of new Set(JSON.stringify(view).match(/\/api\/files\/[\w-]+/g))) {
    const { status, bytes } = await client.send('GET', path);
    view[path] = `${status} ${createHash('sha256').update(bytes).digest('hex')}`;
  }
  return view;
}
