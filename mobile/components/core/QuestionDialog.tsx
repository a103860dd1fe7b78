import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { answerQuestion } from '@/lib/feedback/question';
import { space } from '@/theme';
import type { ConfirmQuestion } from '@/store/slices/overlaySlice';
import { ActionButton, ToolButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Cluster } from './Cluster';
import { Dialog } from './Dialog';

export function QuestionDialog({ question }: { question: ConfirmQuestion }): ReactElement {
  const decline = (): void => answerQuestion(false);
  return (
    <Dialog label={question.title} onClose={() => question.needsAnswer || decline()}>
      <View style={styles.centre}>
        <Card style={styles.card}>
          <AppText variant="section" heading={2}>
            {question.title}
          </AppText>
          {question.message ? (
            <ScrollView tabIndex={question.message.includes('\n') ? 0 : undefined}>
              <AppText tone="quiet">{question.message}</AppText>
            </ScrollView>
          ) : null}
          <Cluster style={styles.buttons}>
            <ToolButton label={question.cancelLabel ?? 'Cancel'} onPress={decline} />
            <ActionButton
              compact
              kind={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answerQuestion(true)}
            />
          </Cluster>
        </Card>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 420, maxHeight: '100%', padding: space.gutter },
  buttons: { justifyContent: 'flex-end', marginTop: space.sm },
});
