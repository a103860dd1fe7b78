import { matchesSearch } from '@crew-travel/contract/text/matching';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { SearchPicker } from '@/components/forms/SearchPicker';
import { useReadiness } from '@/hooks/api/useAttention';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { dateText } from '@/lib/time/formats';

const NEW_WEEKEND = { value: '', title: 'A new weekend', detail: 'Not in the calendar yet' };

interface Props {
  sourceId: string;
  /** A weekend's id, or '' for a new one. */
  value: string;
  onChange: (weekendId: string) => void;
}

/** Offers the coming weekends that have no plan yet. */
export function CopyTargetField({ sourceId, value, onChange }: Props): ReactElement | null {
  const unplanned = useReadiness().data?.filter(({ items }) => items === 0);
  const options = (useOfficeWeekends().data ?? [])
    .filter(({ id }) => id === value || (id !== sourceId && unplanned?.some((one) => one.weekendId === id)))
    .map(({ id, name, venue, startDate }) => ({
      value: id,
      title: name,
      detail: dotted(dateText(startDate), venue),
    }));
  if (options.length === 0) return null;
  const chosen = options.find((option) => option.value === value);
  return (
    <SearchPicker
      label="Copy to"
      icon="flag"
      shown={(chosen ?? NEW_WEEKEND).title}
      placeholder="Choose a weekend"
      hint={chosen?.detail ?? 'Or choose one of the season’s that has no plan yet.'}
      searchLabel="Search weekends"
      find={(search) =>
        [NEW_WEEKEND, ...options].filter(({ title, detail }) => matchesSearch(`${title} ${detail}`, search))
      }
      onChange={onChange}
    />
  );
}
