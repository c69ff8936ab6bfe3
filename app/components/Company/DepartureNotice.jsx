import { Notice } from '../common';

/** Why someone who was in a company has signed in to none. */
export default function DepartureNotice({ departure: { reason, company_name } }) {
  const words =
    reason === 'company_deleted'
      ? { title: 'Your company was deleted', message: 'Its owner deleted it, with all its records.' }
      : {
          title: `${company_name} has deactivated you`,
          message: 'If that is a mistake, ask one of its admins to reactivate you.',
        };
  return <Notice tone="warning" {...words} />;
}
