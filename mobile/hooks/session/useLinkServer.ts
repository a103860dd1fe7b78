import { useState } from 'react';
import { presetServer } from '@/lib/api/presetServer';
import { serverOfLink } from '@/lib/navigation/launchUrl';
import { useAppState } from '@/store/hooks';

export interface LinkServer {
  server: string;
  /** The link names a server other than this phone's, and its owner has not yet agreed to contact it. */
  mustAsk: boolean;
  agree(): void;
}

/** Which server a link belongs to: the one that it names, else the one that it came from, else this phone's. */
export function useLinkServer(token: string, named: string | undefined): LinkServer {
  const known = useAppState((state) => state.session.server);
  const [agreed, setAgreed] = useState<string>();
  const linked = named ?? serverOfLink(token);
  const server = presetServer.isFixed ? known : (linked ?? known);
  return {
    server,
    mustAsk: known !== '' && server !== known && server !== agreed,
    agree: () => setAgreed(server),
  };
}
