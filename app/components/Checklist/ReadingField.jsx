import { judgeReading, LIMITS, numbersMeant, rangeWords, readingWords } from '@prestart/domain';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { AppText, Button, ChoiceSheet, FieldError, Row, Stack, StatusPill, TextBox } from '../common';

function problemWith(numbers) {
  if (numbers.length === 0) return 'Type the reading as a number, like 12 or 1.5.';
  return numbers.some((number) => Math.abs(number) > LIMITS.reading) ? 'That reading is too large.' : null;
}

/** A number item's reading, with the other answers as `children`. The text is drawn from here, so typing never waits for the store. */
export default function ReadingField({ item, typed = '', reading, onType, onEnter, children }) {
  const [text, setText] = useState(typed);
  const [seen, setSeen] = useState(typed);
  const [problem, setProblem] = useState(null);
  const [choices, setChoices] = useState([]);
  if (typed !== seen) {
    setSeen(typed);
    setText(typed);
  }

  function type(next) {
    setText(next);
    setProblem(null);
    onType({ typed: next });
  }

  function enter() {
    const numbers = numbersMeant(text, item.unit);
    setProblem(problemWith(numbers));
    if (problemWith(numbers)) return;
    Keyboard.dismiss();
    if (numbers.length > 1) setChoices(numbers);
    else onEnter(numbers[0]);
  }

  const range = rangeWords(item);
  return (
    <Stack gap="sm">
      <Row wrap align="stretch">
        <TextBox
          aria-label={`${item.label}: Reading`}
          aria-invalid={Boolean(problem)}
          // Only the full keypad has a minus sign on an iPhone.
          keyboardType={item.min >= 0 && item.min !== null ? 'decimal-pad' : 'numbers-and-punctuation'}
          placeholder="Reading"
          value={text}
          onChangeText={type}
          onSubmitEditing={enter}
          trailing={Boolean(item.unit) && <AppText color="soft">{item.unit}</AppText>}
          style={styles.box}
        />
        <Button kind="tinted" label="Enter" aria-label={`${item.label}: Enter`} haptic="firm" onPress={enter} />
      </Row>
      <FieldError message={problem} />
      <Row wrap>
        <Stack gap="xs" style={styles.range}>
          <AppText variant="small" color="soft">
            {range ? `Passes at ${range}` : 'Any reading passes'}
          </AppText>
          {reading !== undefined && <StatusPill kind="answer" value={judgeReading(item, reading)} />}
        </Stack>
        {children}
      </Row>
      <ChoiceSheet
        open={choices.length > 0}
        title={`Which do you mean by ${text.trim()}?`}
        options={choices.map((number) => ({
          value: number,
          icon: 'speedometer-outline',
          label: readingWords(item, number),
        }))}
        onChoose={onEnter}
        onClose={() => setChoices([])}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 140, justifyContent: 'center' },
  range: { flexGrow: 1, flexBasis: 120, alignItems: 'flex-start', paddingHorizontal: SPACE.xs },
});
