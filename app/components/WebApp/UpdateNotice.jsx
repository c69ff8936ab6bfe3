import useNewRelease from '../../hooks/webApp/useNewRelease';
import { Button, Notice } from '../common';

export default function UpdateNotice() {
  const { isReady, update } = useNewRelease();
  if (!isReady) return null;
  return (
    <Notice icon="sparkles-outline" title="A new version is ready" message="Unfinished and unsent work is kept.">
      <Button small kind="outline" label="Update now" onPress={update} />
    </Notice>
  );
}
