import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Cluster, Drawer, Icon, Initials, ListRow } from '@/components/core';
import { call, sendText } from '@/lib/itinerary/reachOut';

interface Props {
  name: string;
  detail?: string;
  /** Empty unless its owner shares it. */
  phone: string | undefined;
}

/** A name, which opens Call and Text if there is a number. */
export function TravellerRow({ name, detail, phone }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const row = { title: name, detail, leading: <Initials name={name} /> };
  if (!phone) return <ListRow {...row} />;
  return (
    <>
      <ListRow {...row} trailing={<Icon name="call" size={16} />} onPress={() => setOpen(true)} />
      {open && (
        <Drawer open small title={name} onClose={() => setOpen(false)}>
          <AppText selectable variant="figure">
            {phone}
          </AppText>
          <Cluster>
            <ActionButton icon="call" label="Call" grow onPress={() => call(phone)} />
            <ActionButton
              kind="secondary"
              icon="chatbubble"
              label="Text"
              grow
              onPress={() => sendText(phone)}
            />
          </Cluster>
        </Drawer>
      )}
    </>
  );
}
