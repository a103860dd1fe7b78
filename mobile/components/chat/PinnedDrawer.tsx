import { useEffect, type ReactElement } from 'react';
import { Drawer } from '@/components/core';
import { AnnouncementCard } from './AnnouncementCard';
import { useThreadSetting } from './threadContext';

/** Every announcement that waits for a "Got it", in full. It closes after the last. */
export function PinnedDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { pinned } = useThreadSetting().pins;
  useEffect(() => {
    if (pinned.length === 0) onClose();
  }, [pinned.length, onClose]);
  return (
    <Drawer open title="Please confirm" label="From the travel office" onClose={onClose}>
      {pinned.map((message) => (
        <AnnouncementCard key={message.seq} message={message} />
      ))}
    </Drawer>
  );
}
