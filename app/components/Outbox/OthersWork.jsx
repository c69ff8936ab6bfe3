import { counted } from '../../utils/counted';
import { Notice } from '../common';

/** Another member's work is counted, and never shown. */
export default function OthersWork({ count, needsSignIn }) {
  const next = needsSignIn
    ? 'Ask whoever used this phone before to sign in on it again, so that it can all be sent.'
    : 'The phone keeps trying to send it.';
  return (
    <Notice
      tone="warning"
      title="Someone's work is waiting"
      message={`The office has yet to get ${counted(count, 'item')} from an earlier sign-in. ${next}`}
    />
  );
}
