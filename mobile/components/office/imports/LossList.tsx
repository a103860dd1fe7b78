import type { ImportLoss } from '@crew-travel/contract/imports/sheets';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Checkbox, Icon, Note, StatusChip, ToolButton } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, space, usePalette } from '@/theme';

const PAGE = { desk: 80, phone: 20 };

interface Props {
  losses: ImportLoss[];
  ticked: string[];
  onTick: (ids: string[]) => void;
}

/** Leads every preview. One tick covers only the lines that are listed. */
export function LossList({ losses, ticked, onTick }: Props): ReactElement | null {
  const wide = useIsWide();
  const palette = usePalette();
  const [limit, setLimit] = useState(wide ? PAGE.desk : PAGE.phone);
  if (losses.length === 0) return null;

  const idsOf = (list: ImportLoss[]): string[] => list.flatMap(({ id }) => id ?? []);
  const tickedIn = (ids: string[]): number => ids.filter((id) => ticked.includes(id)).length;
  const tick = (ids: string[], isOn: boolean): void =>
    onTick([...ticked.filter((id) => !ids.includes(id)), ...(isOn ? ids : [])]);
  const shown = losses.slice(0, limit);
  const [offered, inView] = [idsOf(losses), idsOf(shown)];
  const width = wide ? styles.half : styles.whole;

  return (
    <Card>
      <View style={styles.line}>
        <AppText variant="card" heading={2} style={styles.fill}>
          What people would lose
        </AppText>
        {offered.length > 0 && (
          <StatusChip
            label={`${tickedIn(offered)} of ${offered.length} ticked`}
            tone={tickedIn(offered) > 0 ? 'red' : 'amber'}
          />
        )}
      </View>
      {offered.length > 0 && <Note>Whatever you do not tick stays as it is.</Note>}
      <View style={styles.grid}>
        {inView.length > 1 && (
          <Checkbox
            label={`Tick these ${inView.length}`}
            checked={tickedIn(inView) === inView.length || (tickedIn(inView) > 0 && 'mixed')}
            onChange={(isOn) => tick(inView, isOn)}
            style={[styles.whole, styles.all, { borderColor: palette.rule }]}
          />
        )}
        {shown.map(({ id, message, detail }, index) =>
          id ? (
            <Checkbox
              key={id}
              label={message}
              detail={detail}
              checked={ticked.includes(id)}
              onChange={(isOn) => tick([id], isOn)}
              style={width}
            />
          ) : (
            <View key={index} style={[styles.line, styles.told, width]}>
              <Icon name="remove-circle" size={20} tone="quiet" />
              <View style={styles.fill}>
                <AppText>{message}</AppText>
                <Note>{detail}</Note>
              </View>
            </View>
          ),
        )}
      </View>
      {losses.length > limit && (
        <ToolButton label={`Show more (${losses.length - limit})`} onPress={() => setLimit(8 * limit)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  told: { minHeight: measure.touch, paddingVertical: space.xs },
  fill: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  all: { borderBottomWidth: 1 },
  whole: { width: '100%' },
  half: { width: '50%', paddingRight: space.lg },
});
