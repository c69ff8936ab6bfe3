import { AppText, LabelledValue, Panel, Row, Stack } from '../common';
import AnswersBlock from './AnswersBlock';
import FaultsBlock from './FaultsBlock';
import NoticeBlock from './NoticeBlock';
import Marks from '../RecordLists/Marks';

function SummaryBlock({ block: { icon, title, subtitle, marks, values, notices }, children }) {
  return (
    <Panel icon={icon} tone="accent" title={title} subtitle={subtitle}>
      {marks.length > 0 && (
        <Row wrap gap="xs">
          <Marks marks={marks} />
        </Row>
      )}
      {values.map(([label, value]) => (
        <LabelledValue key={`${label} ${value}`} label={label} value={value} />
      ))}
      {notices.map((notice) => (
        <NoticeBlock key={notice.id} block={notice} />
      ))}
      {children}
    </Panel>
  );
}

function StatementBlock({ block: { title, sentences, signature } }) {
  return (
    <Panel icon="create-outline" tone="accent" title={title} subtitle={signature}>
      {sentences.map((sentence) => (
        <AppText key={sentence} selectable>{`“${sentence}”`}</AppText>
      ))}
    </Panel>
  );
}

const BLOCKS = {
  notice: NoticeBlock,
  summary: SummaryBlock,
  faults: FaultsBlock,
  answers: AnswersBlock,
  statement: StatementBlock,
};

/**
 * The blocks and footnotes of a model from utils/recordModel.
 * @param {{extras?: Record<string, object>}} props `extras` adds what paper can't hold to a summary, by the block's id
 */
export default function RecordBlocks({ model: { blocks, footnotes }, extras = {}, ...reader }) {
  return (
    <>
      {blocks.map((block) => {
        const Block = BLOCKS[block.type];
        return (
          <Block key={block.id} block={block} {...reader}>
            {extras[block.id]}
          </Block>
        );
      })}
      <Stack gap="none">
        {footnotes.map((line) => (
          <AppText key={line} center selectable variant="caption" color="muted">
            {line}
          </AppText>
        ))}
      </Stack>
    </>
  );
}
