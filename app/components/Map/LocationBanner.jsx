import useLocationAccess from '../../hooks/location/useLocationAccess';
import { showFailure } from '../../utils/toast';
import { Button, Notice } from '../common';

const UNSEEN = 'Your company can’t see where this vehicle is.';

const TITLES = {
  unasked: 'Location is not shared',
  denied: 'Location is not allowed',
  off: 'Location is switched off',
  approximate: 'Precise location is off',
  foreground: 'Tracking only while the app is open',
};

/** Says what is missing from a shift's tracking, with the way to fix it. Nothing when all is well. */
export default function LocationBanner() {
  const { level, isAvailable, ask, advice, openSettings } = useLocationAccess();
  if (!TITLES[level]) return null;

  const tone = isAvailable ? 'info' : 'warning';
  const message = [!isAvailable && UNSEEN, advice[level]].filter(Boolean).join(' ');
  const action =
    level === 'unasked'
      ? { label: 'Turn on location', onPress: ask }
      : openSettings && { label: 'Open location settings', onPress: () => openSettings(level).catch(showFailure) };
  return (
    <Notice tone={tone} icon="location-outline" title={TITLES[level]} message={message}>
      {action && <Button small kind="outline" {...action} />}
    </Notice>
  );
}
