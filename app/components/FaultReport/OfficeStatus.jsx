import { WORDS } from '@prestart/domain';

import { counted } from '../../utils/counted';
import { AppText, Icon, Notice, Row, Stack } from '../common';
import CallAdminButton from './CallAdminButton';

const NOT_TOLD = {
  pending: {
    tone: 'warning',
    title: WORDS.officeNotTold,
    message: 'Keep the app open, and it sends as soon as there is signal.',
  },
  attention: { tone: 'error', title: WORDS.officeNotTold, message: 'It could not be sent. See Pending items.' },
  unsaved: {
    tone: 'error',
    title: 'Not saved, and office not told yet',
    message: 'Keep the app open until it has been sent.',
  },
};

const by = (name) => (name ? ` by ${name}` : '');

function progressOf({ status, acknowledged_by_name, resolved_by_name, photos_pending }) {
  if (status === 'resolved') return `Resolved${by(resolved_by_name)}`;
  if (status === 'acknowledged') return `Acknowledged${by(acknowledged_by_name)}`;
  return photos_pending > 0 ? `${counted(photos_pending, 'photo')} still to send` : undefined;
}

/**
 * Whether the office has a fault, and who there has seen it. A defect with no `sync` came from the server.
 * `callable={false}` is for a screen with a call button of its own.
 */
export default function OfficeStatus({ defect, callable = true }) {
  const notTold = NOT_TOLD[defect.sync];
  if (!notTold) {
    const progress = progressOf(defect);
    return (
      <Row aria-live="polite" align="flex-start">
        <Icon name="cloud-done" color="success" />
        <Stack grow style={{ gap: 0 }}>
          <AppText variant="strong" color="success">
            {WORDS.officeHasIt}
          </AppText>
          {progress && (
            <AppText variant="small" color="soft">
              {progress}
            </AppText>
          )}
        </Stack>
      </Row>
    );
  }
  return (
    <Notice icon="cloud-offline" {...notTold}>
      {callable && defect.severity !== 'minor' && <CallAdminButton about={defect.item_label ?? defect.description} />}
    </Notice>
  );
}
