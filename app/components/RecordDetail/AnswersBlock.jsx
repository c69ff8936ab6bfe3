import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { AppText, GroupTitle, Panel, Pill, Row, Stack } from '../common';
import FaultPhotos from './FaultPhotos';

function Answer({ answer: { label, mark, reading, details, note, photos } }) {
  return (
    <Stack gap="xs" style={styles.answer}>
      <Row wrap spread>
        <AppText style={styles.label}>{label}</AppText>
        {Boolean(reading) && (
          <AppText selectable variant="strong">
            {reading}
          </AppText>
        )}
        <Pill {...mark} />
      </Row>
      {details.length > 0 && (
        <AppText variant="small" color="muted">
          {details.join(' · ')}
        </AppText>
      )}
      {Boolean(note) && (
        <AppText selectable variant="small" color="soft">
          {note}
        </AppText>
      )}
      <FaultPhotos report={photos} of={label} />
    </Stack>
  );
}

export default function AnswersBlock({ block: { title, subtitle, sections } }) {
  return (
    <>
      <Stack gap="none" style={styles.heading}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {subtitle}
        </AppText>
      </Stack>
      {sections.map(({ name, answers }) => (
        <Stack key={name} gap="sm">
          <GroupTitle>{name}</GroupTitle>
          <Panel rows>
            {answers.map((answer) => (
              <Answer key={answer.id} answer={answer} />
            ))}
          </Panel>
        </Stack>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, marginTop: SPACE.sm },
  answer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
