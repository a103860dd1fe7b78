import { plural } from '@crew-travel/contract/text/counts';
import { dateAt, daysBetween, toInstant } from '@crew-travel/contract/time/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FigureStrip, type StripFigure } from '@/components/core';
import { useReadiness } from '@/hooks/api/useAttention';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useNow } from '@/hooks/ui/useNow';

export function SeasonFigures(): ReactElement | null {
  const navigation = useNavigation();
  const wide = useIsWide();
  const now = toInstant(useNow());
  const coming = useReadiness().data ?? [];
  const next = useOfficeWeekends().data?.find(
    ({ withdrawn, startDate, timezone }) => !withdrawn && startDate > dateAt(now, timezone),
  );
  if (coming.length === 0) return null;

  const broken = coming.reduce((sum, weekend) => sum + weekend.broken, 0);
  const planned = coming.filter(({ items }) => items > 0).length;
  const figures: StripFigure[] = [
    { label: plural(broken, 'Broken journey'), value: broken, attention: broken > 0 },
  ];
  if (wide || !next) figures.push({ label: 'Weekends planned', value: `${planned}/${coming.length}` });
  if (next) {
    const weekendId = next.id;
    const days = daysBetween(dateAt(now, next.timezone), next.startDate);
    const { confirmed = 0, party = 0 } = coming.find((weekend) => weekend.weekendId === weekendId) ?? {};
    if (wide && party > 0) {
      figures.unshift({
        label: 'Have confirmed its plan',
        value: `${confirmed}/${party}`,
        onPress: () => navigation.navigate('OfficeReceipts', { weekendId }),
      });
    }
    figures.unshift({
      label: `${plural(days, 'Day')} to next weekend`,
      value: days,
      onPress: () => navigation.navigate('OfficeBoard', { weekendId }),
    });
  }
  return <FigureStrip figures={figures} />;
}
