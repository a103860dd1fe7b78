import { canAttend, type NextUp } from '@crew-travel/contract/journey/nextUp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Icon, Tappable } from '@/components/core';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useNow } from '@/hooks/ui/useNow';
import { dotted, whereText } from '@/lib/itinerary/itemWords';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { radius, space, usePalette } from '@/theme';
import { countdownText, stateText } from './countdownText';
import { DifferenceList } from './DifferenceList';
import { HeroFigures } from './HeroFigures';
import { ItemBadges } from './ItemBadges';
import { OtherLine } from './OtherLine';
import { TYPE_ICONS } from './typeIcons';
import { useItemActions } from './useItemActions';
import { useLineLimit } from './useLineLimit';

/** Past this many, what the person cannot make is left to the timeline. */
const LINES_BENEATH = 2;

interface Props {
  nextUp: NextUp<PlanLine>;
  /** The weekend on screen, which need not be named again. */
  weekendId?: string;
  onOpen(line: PlanLine): void;
}

export function NextUpCard({ nextUp: { now, next, lead, beneath }, weekendId, onOpen }: Props): ReactElement {
  const palette = usePalette();
  const lineLimit = useLineLimit(2);
  const nowMs = useNow();
  const dutyPhone = useWeekends().data?.find(({ id }) => id === lead.weekendId)?.dutyPhone;
  const [action] = useItemActions(lead, dutyPhone);
  const isUnderWay = lead === now;
  const others = beneath.filter(({ step }, index) => index < LINES_BENEATH || canAttend(step, nowMs));
  const where = dotted(whereText(lead), lead.vehicle);

  return (
    <View
      testID="next-up"
      role="region"
      aria-label="What is next"
      style={[styles.card, { backgroundColor: palette.hero }]}
    >
      <Tappable onPress={() => onOpen(lead)} style={styles.words}>
        <View style={styles.head}>
          <Icon name={TYPE_ICONS[lead.type]} size={15} tone="onHeroQuiet" />
          <AppText variant="label" tone={isUnderWay ? 'onHero' : 'onHeroQuiet'} style={styles.state}>
            {stateText(lead, nowMs)}
          </AppText>
          <AppText variant="mono" tone="onHero">
            {countdownText(lead, nowMs)}
          </AppText>
        </View>
        <AppText variant="section" tone="onHero" numberOfLines={lineLimit}>
          {lead.title}
        </AppText>
        {where ? (
          <AppText tone="onHero" numberOfLines={lineLimit}>
            {where}
          </AppText>
        ) : null}
        {lead.weekendId !== weekendId && (
          <AppText variant="note" tone="onHeroQuiet" numberOfLines={1}>
            {lead.weekendName}
          </AppText>
        )}
      </Tappable>
      <ItemBadges line={lead} nowMs={nowMs} onHero />
      {lead.weekendId !== weekendId && lead.differences.length > 0 && (
        <DifferenceList differences={lead.differences} tone="onHero" lines={1} />
      )}
      <View style={styles.figures}>
        <HeroFigures line={lead} nowMs={nowMs} />
        {action && <ActionButton compact kind="onHero" {...action} style={styles.action} />}
      </View>
      {others.map((line) => (
        <OtherLine
          key={`${line.weekendId} ${line.id}`}
          line={line}
          isFurther={line !== next}
          nowMs={nowMs}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.lg, borderRadius: radius.hero },
  words: { gap: 2 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginBottom: space.xs,
  },
  state: { flexGrow: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 18, rowGap: 10 },
  action: { marginLeft: 'auto' },
});
