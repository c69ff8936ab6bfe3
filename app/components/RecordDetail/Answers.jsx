import { sectionsOf } from '@prestart/domain';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { AppText, GroupTitle, ListRow, Panel, Pill, Row, Stack, StatusPill } from '../common';

function AnswerRow({ answer: { label, value, note } }) {
  return (
    <Row gap="md" style={styles.row}>
      <Stack grow gap="xs">
        <AppText color={value ? 'text' : 'muted'}>{label}</AppText>
        {Boolean(note) && (
          <AppText variant="small" color="muted">
            {note}
          </AppText>
        )}
      </Stack>
      {value ? <StatusPill kind="answer" value={value} /> : <Pill label="Not checked" />}
    </Row>
  );
}

function Group({ title, children }) {
  return (
    <Stack gap="sm">
      <GroupTitle>{title}</GroupTitle>
      <Panel rows>{children}</Panel>
    </Stack>
  );
}

/** The repairs that the driver was shown, then every item of the checklist as it was that day, by section. */
export default function Answers({ prestart: { answers, unanswered, repairs_seen } }) {
  return (
    <>
      {repairs_seen.length > 0 && (
        <Group title="Repairs the driver was shown">
          {repairs_seen.map(({ id, description, resolution_note }) => (
            <ListRow key={id} icon="build-outline" tone="success" title={description} subtitle={resolution_note} />
          ))}
        </Group>
      )}
      {sectionsOf([...answers, ...unanswered]).map(({ name, items }) => (
        <Group key={name} title={name}>
          {items.map((answer) => (
            <AnswerRow key={answer.item_id} answer={answer} />
          ))}
        </Group>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
