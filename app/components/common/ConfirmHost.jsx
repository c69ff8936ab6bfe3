import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Overlay, { OverlayHost } from './Overlay';
import Scrim from './Scrim';
import Stack from './Stack';
import { CORNER, SPACE } from '../../constants/tokens';
import { ConfirmContext } from '../../hooks/common/useConfirm';
import useTheme from '../../hooks/common/useTheme';

function Question({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onAnswer }) {
  const { colors, lift } = useTheme();
  return (
    <View style={styles.centre}>
      <Scrim />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border, boxShadow: lift }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="soft">{message}</AppText>}
          <Stack gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              kind={destructive ? 'tinted' : 'filled'}
              tone="error"
              onPress={() => onAnswer(true)}
            />
            {cancelLabel && <Button label={cancelLabel} kind="outline" onPress={() => onAnswer(false)} />}
          </Stack>
        </ScrollView>
      </View>
    </View>
  );
}

/**
 * Shows the questions asked through `useConfirm`, one at a time; a new one counts as a no to the last. It holds the
 * OverlayHost, so that a sheet can ask too.
 */
export default function ConfirmHost({ children }) {
  const [question, setQuestion] = useState(null);
  const settle = useRef(null);

  const confirm = useCallback((next) => {
    settle.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  const answer = useCallback((agreed) => {
    setQuestion(null);
    settle.current(agreed);
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {question && (
          <Overlay onDismiss={() => answer(false)}>
            <Question {...question} onAnswer={answer} />
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xxl },
  card: { width: '100%', maxWidth: 400, maxHeight: '90%', borderRadius: CORNER.xl, borderWidth: 1 },
  content: { padding: SPACE.xl, gap: SPACE.sm },
  buttons: { marginTop: SPACE.md },
});
