import { groupDigits } from '@prestart/domain';

import useShowMore from '../../hooks/common/useShowMore';
import { counted } from '../../utils/counted';
import { Button, ListRow, Notice, Panel, Row } from '../common';

const FIRST_SHOWN = 3;
const SHARE = { flexGrow: 1 };

const EXISTING = { archived: 'Archived', invited: 'Invited', deactivated: 'Deactivated' };

function Lines({ title, icon, tone, entries, wordsOf }) {
  const { shown, showMore } = useShowMore(entries, FIRST_SHOWN);
  if (entries.length === 0) return null;
  return (
    <Panel rows icon={icon} tone={tone} title={title}>
      {shown.map((entry, index) => {
        const [first, ...rest] = wordsOf(entry).filter(Boolean);
        return <ListRow key={index} title={first} subtitle={rest.join(' · ')} />;
      })}
      {showMore && (
        <Button small kind="plain" label="Show more" aria-label={`Show more: ${title}`} onPress={showMore} />
      )}
    </Panel>
  );
}

/** What an import would add, what is already there, and each problem by its line. */
export default function ImportPreview({ kind, preview: { rows, problems, ignored_columns }, adding, onAdd, onBack }) {
  const fresh = rows.filter((row) => !row.existing);
  const existing = rows.filter((row) => row.existing);
  const canAdd = problems.length === 0 && fresh.length > 0;
  return (
    <>
      {problems.length > 0 && (
        <Notice tone="error" title="Nothing has been added" message="Correct each problem, then import again." />
      )}
      <Lines
        icon="alert-circle"
        tone="error"
        title={counted(problems.length, 'problem')}
        entries={problems}
        wordsOf={({ line, message }) => [line && `Line ${line}`, message]}
      />
      <Lines
        icon="add"
        tone="accent"
        title={`${groupDigits(fresh.length)} to add`}
        entries={fresh}
        wordsOf={kind.wordsOf}
      />
      <Lines
        icon="checkmark"
        title={`${groupDigits(existing.length)} already there`}
        entries={existing}
        wordsOf={(row) => [...kind.wordsOf(row), EXISTING[row.existing]]}
      />
      {ignored_columns.length > 0 && <Notice title="Columns left out" message={ignored_columns.join(', ')} />}
      {adding?.error && <Notice tone="error" title={adding.error.message} />}
      <Row wrap>
        <Button kind="outline" label="Change rows" style={SHARE} onPress={onBack} />
        {canAdd && (
          <Button
            label={`Add ${counted(fresh.length, kind.noun)}`}
            busy={adding?.isPending}
            style={SHARE}
            onPress={onAdd}
          />
        )}
      </Row>
    </>
  );
}
