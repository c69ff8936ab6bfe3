import useNewRelease from '../../hooks/webApp/useNewRelease';
import { Button, Notice } from '../common';

export default function UpdateNotice() {
  const { isReady, isUpdating, update } = useNewRelease();
  if (!isReady) return null;
  return (
    <Notice icon="sparkles-outline" title="A new version is ready" message="Unfinished and unsent work is kept.">
      <Button small kind="outline" label="Update now" busy={isUpdating} onPress={update} />
    </Notice>
  );
}
