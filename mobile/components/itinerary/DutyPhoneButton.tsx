import type { ReactElement } from 'react';
import { IconButton } from '@/components/core';
import { call } from '@/lib/itinerary/reachOut';

export function DutyPhoneButton({ phone }: { phone: string | undefined }): ReactElement | null {
  return phone ? <IconButton icon="call" label="Call the travel office" onPress={() => call(phone)} /> : null;
}
