import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Cluster, Initials, Note, Tappable } from '@/components/core';
import { DESK_LIST } from '@/components/office/tables/deskList';
import type { Hand } from '@/hooks/board/useHand';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSettled } from '@/hooks/ui/useSettled';
import { personMatches } from '@/lib/rooms/gridRows';
import { radius, space, usePalette } from '@/theme';
import { DragArea } from './DragArea';

interface Props<Who> {
  title: string;
  chips: ReactNode;
  /** Shown while nobody waits. */
  hint: string;
  waiting: Who[];
  editor: Pick<Hand<Who>, 'office' | 'search' | 'hold' | 'drag'>;
  /** A phone's strip shows only `brief`. */
  describe: (who: Who) => { detail: string; more: string; brief: string; isHeld: boolean };
  onDrop: (() => void) | undefined;
}

/** The people still without a place: a column beside the board on a desk, and a strip over it on a phone. */
export function WaitingPane<Who extends { userId: string }>(props: Props<Who>): ReactElement {
  const { title, chips, hint, waiting, editor, describe, onDrop } = props;
  const palette = usePalette();
  const wide = useIsWide();
  const search = useSettled(editor.search);
  const shown = search
    ? waiting.filter(({ userId }) => personMatches(userId, search, editor.office))
    : waiting;

  function card(who: Who): ReactElement {
    const { detail, more, brief, isHeld } = describe(who);
    const name = editor.office.nameOf(who.userId);
    const quiet = isHeld ? 'onInk' : 'quiet';
    return (
      <DragArea style={styles.slot} onDrag={(underWay) => editor.drag(underWay ? who : null)}>
        <Tappable
          aria-label={`${name}, ${detail}`}
          onPress={() => editor.hold(isHeld ? null : who)}
          style={[
            styles.card,
            { backgroundColor: isHeld ? palette.ink : palette.card, borderColor: palette.rule },
          ]}
        >
          <Initials name={name} size={30} />
          <View style={wide ? styles.fill : styles.stripWords}>
            <AppText
              variant={wide ? 'strong' : 'noteStrong'}
              tone={isHeld ? 'onInk' : 'ink'}
              numberOfLines={1}
            >
              {name}
            </AppText>
            <AppText variant="note" tone={quiet} numberOfLines={1}>
              {wide ? detail : brief}
            </AppText>
            {wide && more ? (
              <AppText variant="note" tone={quiet} numberOfLines={2}>
                {more}
              </AppText>
            ) : null}
          </View>
        </Tappable>
      </DragArea>
    );
  }

  return (
    <DragArea
      role="region"
      aria-label={title}
      onDrop={onDrop}
      style={wide ? [styles.column, { borderColor: palette.rule }] : styles.strip}
    >
      <Cluster style={wide ? styles.columnHead : styles.stripHead}>
        <AppText variant="label" heading={2}>
          {title}
        </AppText>
        {chips}
      </Cluster>
      {shown.length > 0 ? (
        <View style={wide && styles.fill}>
          <FlashList
            {...DESK_LIST}
            horizontal={!wide}
            data={shown}
            keyExtractor={(who) => `${who.userId} ${describe(who).detail}`}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={wide ? styles.columnCards : styles.stripCards}
            renderItem={({ item }) => card(item)}
          />
        </View>
      ) : (
        wide && (
          <Note style={styles.hint}>{waiting.length > 0 ? 'Nobody here matches the search.' : hint}</Note>
        )
      )}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  column: { width: 320, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  columnHead: { minHeight: 40, paddingHorizontal: space.lg, paddingVertical: space.sm },
  columnCards: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  fill: { flex: 1 },
  strip: { gap: space.xs, paddingBottom: space.sm },
  stripHead: { paddingHorizontal: space.gutter },
  stripCards: { paddingHorizontal: space.gutter - 3 },
  stripWords: { maxWidth: 180 },
  hint: { paddingHorizontal: space.lg },
  slot: { padding: 3 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
