import AnswerButton from './AnswerButton';
import FaultSummary from './FaultSummary';
import Inset from './Inset';
import { statusLook } from '../../constants/statuses';
import { deferralLine } from '../../utils/vehicleFaults';
import { AppText, Row } from '../common';

/** A fault that the office already has, answered in one tap. `report` is the driver's answer to it so far. */
export default function KnownFault({ known, title = 'Known fault', about, report, onStillThere, onWorse }) {
  const isSame = report?.worse === false;
  return (
    <Inset tone={statusLook('severity', known.severity).tone}>
      <FaultSummary fault={known} title={title} />
      {Boolean(known.deferred_until) && (
        <AppText variant="small" color="soft">
          {deferralLine(known)}
        </AppText>
      )}
      <Row wrap role="radiogroup" aria-label={`Known fault: ${about}`}>
        <AnswerButton
          about={about}
          label="Still there"
          icon="repeat"
          tone="warning"
          chosen={isSame}
          onPress={() => isSame || onStillThere(known)}
        />
        <AnswerButton
          about={about}
          label="Worse"
          icon="trending-up"
          tone="error"
          chosen={Boolean(report?.worse)}
          onPress={() => onWorse(known)}
        />
      </Row>
    </Inset>
  );
}
