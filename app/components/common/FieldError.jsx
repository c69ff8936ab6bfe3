import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import useAnnouncement from '../../hooks/common/useAnnouncement';

/** What is wrong with the control above it, or nothing. */
export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="error" style={{ marginTop: 1 }} />
      <AppText role="alert" aria-live="polite" variant="small" color="error" style={{ flex: 1 }}>
        {message}
      </AppText>
    </Row>
  );
}
