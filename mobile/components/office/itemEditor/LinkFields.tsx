import { delaysIn } from '@crew-travel/contract/journey/linkedDelays';
import { minutesBetween, movesBetween, UNLINKED, withLinksKept } from '@crew-travel/contract/plan/links';
import { linkInWords, type Link } from '@crew-travel/contract/plan/linkWords';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Chip,
  Cluster,
  FieldShell,
  Icon,
  Note,
  Segmented,
  TextField,
} from '@/components/core';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { ItemPicker } from '@/components/office/fields/ItemPicker';
import { MovesNotice } from '@/components/office/fields/MovesNotice';
import { readEdge } from '@/lib/board/itemForm';
import { linkedAsTyped, offeredLinks, possibleAnchors, timesFrom } from '@/lib/board/linkForm';
import { withStatus } from '@/lib/office/linkedPlan';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import type { ItemFormState } from './itemFormState';

const SIDES = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
] as const;

interface CardProps {
  link: Link;
  anchor: PlanItem;
  delayMinutes: number;
  onChange: (link: Link) => void;
  onUnlink: () => void;
}

function LinkCard({ link, anchor, delayMinutes, onChange, onUnlink }: CardProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [signAtZero, setSignAtZero] = useState(1);
  const [sign, size] = [Math.sign(link.minutes) || signAtZero, Math.abs(link.minutes)];
  const setGap = (newSign: number, newSize: number): void => {
    setSignAtZero(newSign);
    onChange({ ...link, minutes: newSign * newSize });
  };
  const [starts, ends] = anchor.type === 'flight' ? ['It leaves', 'It lands'] : ['It starts', 'It ends'];
  const waits = delayMinutes === 0 ? '' : `It has also moved ${delayMinutes} min for the flight’s delay. `;
  return (
    <Card>
      <View style={styles.heading}>
        <Icon name="link" />
        <AppText variant="strong" style={styles.words}>
          Starts {linkInWords(link, anchor)}
        </AppText>
        <Chip label="Unlink" onPress={onUnlink} />
      </View>
      <FieldPair ratio={0.5}>
        <TextField
          mono
          label="Minutes"
          inputMode="numeric"
          maxLength={5}
          value={typed ?? String(size)}
          onBlur={() => setTyped(undefined)}
          onChangeText={(text) => {
            const digits = text.replace(/\D/g, '');
            setTyped(digits);
            setGap(sign, Number(digits));
          }}
        />
        <FieldShell label="When">
          <Segmented
            label="Before or after"
            options={SIDES}
            value={sign < 0 ? 'before' : 'after'}
            onChange={(side) => setGap(side === 'before' ? -1 : 1, size)}
          />
        </FieldShell>
      </FieldPair>
      {anchor.end && (
        <Segmented
          label="Counted from"
          options={[
            { value: 'start', label: starts },
            { value: 'end', label: ends },
          ]}
          value={link.edge}
          onChange={(edge) => onChange({ ...link, edge })}
        />
      )}
      <Note>
        {waits}It moves with {anchor.title}. Typing another start time changes the gap.
      </Note>
    </Card>
  );
}

interface Props extends ItemFormState {
  itemId: string;
  office: OfficeView;
}

/** What the item's time follows, and what follows it. */
export function LinkFields({ itemId, office, form, change, context, errors }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { plan, statusByItem } = withStatus(office);
  const [start, end] = [readEdge(form, 'start', context).moment, readEdge(form, 'end', context).moment];
  const others = plan.items.filter(({ id }) => id !== itemId);
  const typed = start && {
    ...linkedAsTyped({ ...form, start, end }, context.original, plan.items),
    id: itemId,
  };
  const saved = typed
    ? withLinksKept(plan.items, { ...plan, items: [...others, typed] }, delaysIn(statusByItem)).items
    : [];
  const { follows, delayMinutes } = saved.at(-1) ?? form;
  const anchor = others.find(({ id }) => id === follows?.itemId);

  const follow = (link: Link, item: PlanItem): void => {
    const waited = link.edge === follows?.edge ? delayMinutes : 0;
    change((old) => ({
      follows: link,
      delayMinutes: waited,
      ...timesFrom(old, item[link.edge] ?? item.start, link.minutes + waited, context),
    }));
  };
  const followFromHere = (item: PlanItem): void => {
    const edge = item.end && (start ? start.at >= item.end.at : item.type === 'flight') ? 'end' : 'start';
    follow(
      { itemId: item.id, edge, minutes: start ? minutesBetween(item[edge] ?? item.start, start) : 0 },
      item,
    );
  };

  return (
    <>
      {follows && anchor ? (
        <LinkCard
          link={follows}
          {...{ anchor, delayMinutes }}
          onChange={(link) => follow(link, anchor)}
          onUnlink={() => change(UNLINKED)}
        />
      ) : (
        form.type !== 'flight' &&
        others.length > 0 && (
          <Cluster tight role="group" aria-label="Link the time">
            {offeredLinks(form, start, others).map(([link, flight]) => (
              <Chip
                key={`${flight.id} ${link.edge}`}
                icon="link"
                label={`Link: ${linkInWords(link, flight)}`}
                onPress={() => {
                  follow(link, flight);
                  if (form.assigneeIds.length === 0) change({ assigneeIds: flight.assigneeIds });
                }}
              />
            ))}
            <Chip icon="link" label="Follow another item" onPress={() => setPicking(true)} />
          </Cluster>
        )
      )}
      {errors.follows && <FieldShell error={errors.follows} />}
      <MovesNotice moves={movesBetween(others, saved)} />
      {picking && (
        <ItemPicker
          title="Follow which item?"
          items={possibleAnchors(itemId, plan.items)}
          onPick={followFromHere}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
