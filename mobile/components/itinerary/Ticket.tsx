import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/core';
import { edgesOf, eventTimeText, type Edge } from '@/lib/itinerary/edges';
import { EDGE_NAMES } from '@/lib/itinerary/itemWords';
import { startQualifier } from '@/lib/itinerary/clocks';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { dateText } from '@/lib/time/formats';
import { space, usePalette } from '@/theme';
import { textStyles } from './textStyles';

const LOOKS = {
  hero: { strong: 'onHero', soft: 'onHeroQuiet' },
  page: { strong: 'ink', soft: 'quiet' },
  past: { strong: 'quiet', soft: 'quiet' },
} as const;

/** The two ends stay side by side, and their figures are large already. */
const MOST_SCALE = 1.3;

interface Props {
  line: PlanLine;
  look?: keyof typeof LOOKS;
  /** Gives each end its date, where no heading does. */
  dated?: boolean;
}

/** From one end to the other, each on its own clock, with the weekend's time beneath. */
export function Ticket({ line, look = 'page', dated = false }: Props): ReactElement {
  const palette = usePalette();
  const { strong, soft } = LOOKS[look];
  const edges = edgesOf(line);
  const { start, end } = edges;
  const names = EDGE_NAMES[line.type];
  const isOff = isCalledOff(line);
  const eventTime = eventTimeText(line, edges);
  const rule = <View style={[styles.rule, { backgroundColor: palette.edge }]} />;

  const place = (code: string | null, name: string): ReactElement => (
    <AppText variant={code ? 'mono' : 'label'} tone={code ? strong : soft} maxFontSizeMultiplier={MOST_SCALE}>
      {code ?? name}
    </AppText>
  );

  const time = ({ clock, planned, date, dayShift, offset }: Edge, isEnd: boolean): ReactElement => (
    <View style={[styles.edge, isEnd && styles.end]}>
      <View style={[styles.clocks, isEnd && styles.endClocks]}>
        <AppText
          variant="figure"
          tone={isOff ? soft : strong}
          maxFontSizeMultiplier={MOST_SCALE}
          style={[look === 'hero' && styles.large, isOff && textStyles.struck]}
        >
          {clock}
        </AppText>
        {planned && (
          <View accessible role="img" aria-label={`planned ${planned}`}>
            <AppText variant="monoNote" tone={soft} style={textStyles.struck}>
              {planned}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="note" tone={soft} style={isEnd && styles.endWords}>
        {dotted(dated ? dateText(date) : `${weekdayInWords(date)} ${dayShift}`.trim(), offset)}
      </AppText>
    </View>
  );

  return (
    <View testID="ticket">
      <View style={styles.route}>
        {place(line.from, startQualifier(line) ?? names.start)}
        {(end !== null || line.to !== null) && (
          <>
            {rule}
            {end && line.type !== 'hotel' && (
              <>
                <AppText variant="note" tone={soft} maxFontSizeMultiplier={MOST_SCALE} style={styles.length}>
                  {durationInWords(Date.parse(end.instant) - Date.parse(start.instant))}
                </AppText>
                {rule}
              </>
            )}
            <Icon name={line.type === 'flight' ? 'airplane' : 'arrow-forward'} size={15} tone={soft} />
            {place(line.to, names.end)}
          </>
        )}
      </View>
      <View style={styles.times}>
        {time(start, false)}
        {end && time(end, true)}
      </View>
      {eventTime && !isOff ? (
        <AppText variant="note" tone={soft} style={styles.eventTime}>
          {eventTime}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rule: { flex: 1, height: StyleSheet.hairlineWidth },
  length: { flexShrink: 1, textAlign: 'center' },
  times: { flexDirection: 'row', gap: space.sm },
  edge: { flex: 1 },
  end: { alignItems: 'flex-end' },
  clocks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, maxWidth: '100%' },
  endClocks: { flexDirection: 'row-reverse' },
  endWords: { textAlign: 'right' },
  eventTime: { marginTop: space.xs },
  large: { fontSize: 26, lineHeight: 32, letterSpacing: -1 },
});
