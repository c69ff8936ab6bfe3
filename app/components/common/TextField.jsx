import { getIn } from 'formik';
import { useEffect, useRef } from 'react';

import TextBox from './TextBox';

/** A TextBox bound to `name` in a `useForm` form. After a refused submit, the first wrong field takes the focus. */
export default function TextField({ form, name, onChangeText, ...props }) {
  const input = useRef(null);
  const seenSubmits = useRef(form.submitCount);
  const firstWrong = Object.keys(form.values).find(form.errorOf) === name;

  useEffect(() => {
    if (form.isSubmitting || seenSubmits.current === form.submitCount) return;
    seenSubmits.current = form.submitCount;
    if (firstWrong) input.current?.focus();
  }, [firstWrong, form.isSubmitting, form.submitCount]);

  return (
    <TextBox
      ref={input}
      value={String(getIn(form.values, name) ?? '')}
      error={form.errorOf(name)}
      onChangeText={(text) => {
        form.setFieldValue(name, text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
