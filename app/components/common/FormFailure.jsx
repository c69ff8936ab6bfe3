import Notice from './Notice';

/** Why a `useForm` form was not saved, when no one field is to blame. */
export default function FormFailure({ form }) {
  return form.failure ? <Notice tone="error" title={form.failure} /> : null;
}
