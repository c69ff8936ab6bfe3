import { statusLook } from '../../constants/statuses';
import { Notice } from '../common';

const MEANINGS = {
  conflict: 'This shift was started with no signal, while the driver or the vehicle was on another.',
  unfit_vehicle: 'This shift was started with no signal, while the vehicle had an unresolved Critical fault.',
  clock: 'The phone’s clock was wrong, so a time shown is when the record arrived.',
  after_deactivation: 'This reached the office after the driver was deactivated.',
};

/** Explains the flags whose pill can't say it all. */
export default function FlagNotices({ flags }) {
  return Object.keys(MEANINGS)
    .filter((flag) => flags.includes(flag))
    .map((flag) => {
      const { tone, icon } = statusLook('flag', flag);
      return <Notice key={flag} tone={tone} icon={icon} message={MEANINGS[flag]} />;
    });
}
