import { whereText } from '@crew-travel/contract/trip/placeWords';
import { canAttend, type NextUp } from '@crew-travel/contract/journey/nextUp';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton, AppText, Icon, Tappable } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { detailsBesideTicket } from '@/lib/itinerary/changeNews';
import { edgesOf, eventTimeText } from '@/lib/itinerary/edges';
import type { PlanLine } from '@/lib/itinerary/planLines';
import type { Tonight } from '@/lib/itinerary/tonight';
import { radius, space, usePalette } from '@/theme';
import { AirportBy } from './AirportBy';
import { countdownText, isDistant, stateText } from './countdownText';
import { DifferenceList } from './DifferenceList';
import { FootLine } from './FootLine';
import { HeroFigures } from './HeroFigures';
import { ItemBadges } from './ItemBadges';
import { OtherLine } from './OtherLine';
import { Ticket } from './Ticket';
import { TYPE_ICONS } from './typeIcons';
import { useItemActions } from './useItemActions';
import { useLineLimit } from './useLineLimit';

/** Past this many, what the person cannot make is left to the timeline. */
const LINES_BENEATH = 2;
/** On a narrower phone the button fits beside the gate and seat only without its icon. */
const WIDTH_FOR_ICON = 360;

interface Props {
  nextUp: NextUp<PlanLine>;
  /** The weekend on screen, which need not be named again. */
  weekendId?: string;
  /** That weekend's bed and morning. */
  tonight?: Tonight | null;
  /** It is scrolling away under its bar, which is Next up meanwhile. */
  isShrunk?: boolean;
  onOpen(line: PlanLine): void;
}

export function NextUpCard({ nextUp, weekendId, tonight, isShrunk = false, onOpen }: Props): ReactElement {
  const { now, next, lead, beneath } = nextUp;
  const navigation = useNavigation();
  const palette = usePalette();
  const lineLimit = useLineLimit(2);
  const nowMs = useNow();
  // Ringing the office is the thing to do only when something is broken.
  const [action] = useItemActions(lead, lead.step.trouble ? lead.step.weekend.dutyPhone : '');
  const isNarrow = useWindowDimensions().width < WIDTH_FOR_ICON;
  const isFlight = lead.type === 'flight';
  const isElsewhere = lead.weekendId !== weekendId;
  const changes = isFlight ? detailsBesideTicket(lead) : lead.differences;
  const others = beneath.filter(({ step }, index) => index < LINES_BENEATH || canAttend(step, nowMs));
  const where = dotted(whereText({ ...lead, from: null, to: null }), lead.vehicle);
  const aside = dotted(isElsewhere && lead.weekendName, !isFlight && eventTimeText(lead, edgesOf(lead)));
  const morning = weekendId ? tonight?.morning : null;
  const { instant, offset } = edgesOf(lead).start;
  // The Tonight line then gives its time and the countdown the hours until then, each once.
  const isMorning = !isFlight && morning?.id === lead.id && morning.atMs === Date.parse(instant);
  const untilMorning = morning
    ? [morning.text + (isMorning ? ` (${offset})` : `, in ${durationInWords(morning.atMs - nowMs)}`)]
    : [];

  return (
    <View
      role="region"
      testID={isShrunk ? undefined : 'next-up'}
      aria-label={isShrunk ? lead.title : 'What is next'}
      style={[styles.card, { backgroundColor: palette.hero }]}
    >
      <View style={styles.main}>
        <Tappable onPress={() => onOpen(lead)} style={styles.item}>
          <View>
            <View style={styles.head}>
              <Icon name={TYPE_ICONS[lead.type]} size={15} tone="onHeroQuiet" />
              <AppText variant="label" tone={lead === now ? 'onHero' : 'onHeroQuiet'} style={styles.state}>
                {stateText(lead, nowMs)}
              </AppText>
              <AppText variant="strong" tone="onHero">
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
            {aside ? (
              <AppText variant="note" tone="onHeroQuiet">
                {aside}
              </AppText>
            ) : null}
          </View>
          {isFlight && <Ticket line={lead} look="hero" dated={isDistant(lead, nowMs)} />}
          <ItemBadges line={lead} nowMs={nowMs} onHero gateShown />
          <AirportBy line={lead} nowMs={nowMs} onHero />
          {isElsewhere && changes.length > 0 && (
            <DifferenceList differences={changes} tone="amber" lines={1} />
          )}
        </Tappable>
        <View style={styles.figures}>
          <HeroFigures line={lead} nowMs={nowMs} showsTime={!isMorning} />
          {action && (
            <ActionButton
              compact
              kind="onHero"
              {...action}
              icon={isNarrow ? undefined : action.icon}
              style={styles.action}
            />
          )}
        </View>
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
      {tonight && weekendId && (
        <FootLine
          testID="tonight"
          label="Tonight"
          title={[...tonight.stay, ...untilMorning]}
          isLarge={isMorning}
          onPress={() => navigation.navigate('Weekend', { weekendId, screen: 'Room' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  main: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  item: { gap: space.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginBottom: 2,
  },
  state: { flexGrow: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 10 },
  action: { marginLeft: 'auto' },
});
