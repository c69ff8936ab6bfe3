import { statusLook } from '../../constants/statuses';
import { Row } from '../common';
import AnswerButton from './AnswerButton';
import Inset from './Inset';
import FaultSummary from '../FaultReport/FaultSummary';

/** Whether a fault only says that a known one is still there. */
export const isSameAs = (fault, known) =>
  fault?.repeat_of === known.id &&
  fault.severity === known.severity &&
  fault.description === known.description &&
  fault.photos.length === 0;

/** A fault that the office already has, answered in one tap. `fault` is what the driver has saved on the item. */
export default function KnownFault({ known, about, fault, onStillThere, onWorse }) {
  const same = isSameAs(fault, known);
  return (
    <Inset tone={statusLook('severity', known.severity).tone}>
      <FaultSummary fault={known} title="Known fault" />
      <Row wrap role="radiogroup" aria-label={`Known fault: ${about}`}>
        <AnswerButton
          about={about}
          label="Still there"
          icon="repeat"
          tone="warning"
          chosen={same}
          onPress={() => same || onStillThere(known)}
        />
        <AnswerButton
          about={about}
          label="Worse"
          icon="trending-up"
          tone="error"
          chosen={fault?.repeat_of === known.id && !same}
          onPress={() => onWorse(known)}
        />
      </Row>
    </Inset>
  );
}
