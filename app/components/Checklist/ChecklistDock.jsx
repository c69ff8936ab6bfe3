import { WORDS } from '@prestart/domain';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useChecklistSubmit from '../../hooks/checklist/useChecklistSubmit';
import useDraft from '../../hooks/checklist/useDraft';
import useRuntime from '../../hooks/common/useRuntime';
import useTheme from '../../hooks/common/useTheme';
import { stillToAnswer } from '../../services/checklist/draftView';
import { AppText, Button, Notice, Row, Touch } from '../common';
import SubmitReview from './SubmitReview';

/** Submit while it is disabled. It says what is missing, and a second control laid over it leads there. */
function NotYet({ left, first, onPress }) {
  const { colors } = useTheme();
  return (
    <View style={styles.share}>
      <Touch disabled style={[styles.notYet, { backgroundColor: colors.well }]}>
        <AppText variant="heading" color="muted" maxFontSizeMultiplier={1.5}>
          Submit
        </AppText>
        <AppText variant="caption" color="soft" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {left} left · {first.label}
        </AppText>
      </Touch>
      <Touch aria-label={`${left} left. Go to ${first.label}`} onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** What comes next, under the thumb: the next section, Report now for a Critical fault, or Submit. */
export default function ChecklistDock({ template, sections, section, isUnfit, guide }) {
  const { checklist } = useRuntime();
  const submit = useChecklistSubmit(guide);
  const { left, first, isSectionDone } = useDraft(({ draft }) => {
    const missing = sections.flatMap(({ items }) => stillToAnswer(draft, items));
    const isHere = (item) => item.section === sections[section].name;
    return { left: missing.length, first: missing.find(isHere) ?? missing[0], isSectionDone: !missing.some(isHere) };
  }, shallowEqual);

  return (
    <>
      {isUnfit && <Notice tone="error" icon="hand-left" title={WORDS.vehicleUnfit} />}
      {isUnfit && left > 0 && <Button icon="send" label="Report now" haptic="warning" onPress={checklist.reportNow} />}
      {left === 0 && <SubmitReview items={template.items} />}
      <Row align="stretch">
        {left > 0 ? (
          <NotYet left={left} first={first} onPress={() => guide.goTo(first)} />
        ) : (
          <Button label="Submit" haptic="firm" onPress={submit} style={styles.share} />
        )}
        {section < sections.length - 1 && (
          <Button
            label="Next"
            aria-label="Next section"
            icon="arrow-forward"
            kind={isSectionDone && left > 0 && !isUnfit ? 'filled' : 'outline'}
            onPress={() => guide.showSection(section + 1)}
            style={styles.next}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1, minWidth: 0 },
  next: { minWidth: '42%' },
  notYet: {
    flexGrow: 1,
    minHeight: SIZE.glove,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.lg,
  },
});
