import { getIn, setIn, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Formik, with this app's habits: `onSubmit` gets the values as the schema cleans them, and whatever it throws is
 * shown, beside its field where the server names one, else as `failure`. What was typed always stays.
 * Errors are worked out again when `revalidateOn` changes, for a schema that depends on it.
 * @returns Formik's bag, plus `submit()`, `errorOf(name)` and `failure`
 */
export default function useForm({ initialValues, schema, onSubmit, revalidateOn, ...options }) {
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnBlur: false,
    ...options,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.cast(values), helpers);
      } catch (error) {
        const ours = Object.entries(error.fields ?? {}).filter(([path]) => getIn(values, path) !== undefined);
        if (ours.length === 0) helpers.setStatus(error.message);
        helpers.setErrors(ours.reduce((errors, [path, message]) => setIn(errors, path, message), {}));
      }
    },
  });

  const revalidate = useEffectEvent(() => formik.submitCount > 0 && formik.validateForm());
  useEffect(() => void revalidate(), [revalidateOn]);

  // Formik submits what was last drawn, so a submit waits for the draw that shows whatever was set just before it.
  const [requests, setRequests] = useState(0);
  const submitNow = useEffectEvent(() => formik.isSubmitting || formik.submitForm());
  useEffect(() => {
    if (requests > 0) submitNow();
  }, [requests]);

  return {
    ...formik,
    failure: formik.status,
    submit: () => setRequests((count) => count + 1),
    // Errors wait for the first submit: one that appeared on blur would move the button from under the thumb.
    errorOf: (name) => (formik.submitCount > 0 ? getIn(formik.errors, name) : undefined),
  };
}
