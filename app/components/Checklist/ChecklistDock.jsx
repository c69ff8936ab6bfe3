import { WORDS } from '@prestart/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import SubmitReview from './SubmitReview';
import TrailerActions from './TrailerActions';
import { CORNER, SIZE, SPACE } from '../../constants/tokens';
import useChecklistDock from '../../hooks/checklist/useChecklistDock';
import { useRunTally } from '../../hooks/checklist/useChecklistRun';
import useTheme from '../../hooks/common/useTheme';
import { AppText, Button, Notice, Row, Touch } from '../common';

const TRAILERS_NOT_KEPT = 'Report now also sends the trailers’ faults, but not their passes.';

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

const Actions = memo(function Actions({ run: { units, sections, section, vehicles, unfitUnit }, missing, guide }) {
  const { submit, reportNow } = useChecklistDock(guide);
  const left = missing.length;
  const here = missing.find(({ sectionIndex }) => sectionIndex === section);
  const first = here ?? missing[0];
  const unfitTrailer = unfitUnit?.vehicle.towed ? unfitUnit : null;

  if (unfitTrailer) {
    const message = `Do not tow ${unfitTrailer.vehicle.registration}.`;
    return (
      <>
        <Notice tone="error" icon="hand-left" title={WORDS.vehicleUnfit} message={message} />
        <TrailerActions unit={unfitTrailer} />
      </>
    );
  }
  return (
    <>
      {unfitUnit && (
        <Notice
          tone="error"
          icon="hand-left"
          title={WORDS.vehicleUnfit}
          message={units.length > 1 && left > 0 ? TRAILERS_NOT_KEPT : undefined}
        />
      )}
      {unfitUnit && left > 0 && <Button icon="send" label="Report now" haptic="warning" onPress={reportNow} />}
      {left === 0 && <SubmitReview vehicles={vehicles} />}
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
            kind={!here && left > 0 && !unfitUnit ? 'filled' : 'outline'}
            onPress={() => guide.showSection(section + 1)}
            style={styles.next}
          />
        )}
      </Row>
    </>
  );
});

/**
 * What comes next, under the thumb: the next section, or Submit. A Critical fault offers Report now, or on a trailer
 * the ways to go on without it.
 */
export default function ChecklistDock(props) {
  return <Actions {...props} missing={useRunTally().missing} />;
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
