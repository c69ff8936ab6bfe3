import { useInviteMessage } from '../../hooks/setup/usePeople';
import { AppText, Button, Notice, Sheet } from '../common';

export default function InviteMessageSheet({ invite, onClose }) {
  const { message, unreachable, share } = useInviteMessage(invite);
  return (
    <Sheet title={`Message for ${invite.name}`} onClose={onClose}>
      <AppText selectable>{message}</AppText>
      {unreachable && (
        <Notice
          tone="warning"
          title="Other phones cannot reach this link"
          message="Open the app at the server’s network address, or ask whoever runs it to set PUBLIC_URL."
        />
      )}
      <Button icon="share-outline" label="Share message" onPress={share} />
    </Sheet>
  );
}
