import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/layout/Overlay';
import { Text } from '@/components/ui/Text';
import { ConfirmContext, type ConfirmRequest, type RequestConfirmation } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { SPACING } from '@/lib/theme/metrics';

interface PendingConfirmation extends ConfirmRequest {
  resolve(isConfirmed: boolean): void;
}

/** Shows confirmation dialogs one at a time, in request order. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) => new Promise((resolve) => setQueue((pending) => [...pending, { ...request, resolve }])),
    [],
  );
  const current = queue[0];

  function answerCurrent(isConfirmed: boolean): void {
    setQueue((pending) => pending.filter((confirmation) => confirmation !== current));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {current && <ConfirmDialog request={current} onAnswer={answerCurrent} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  request,
  onAnswer,
}: {
  request: ConfirmRequest;
  onAnswer(isConfirmed: boolean): void;
}): ReactElement {
  const { t } = useTranslator();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = request;
  return (
    <Overlay label={title} placement="center" onDismiss={() => onAnswer(false)}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!message && <Text color="mutedText">{message}</Text>}
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
              style={styles.button}
            />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '80%',
    borderRadius: 28,
    gap: SPACING.lg,
  },
  texts: { padding: SPACING.sm, gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
