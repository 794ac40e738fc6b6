import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';
import { getFailureCode } from '../../services/account';
import { FAILURE_MESSAGES } from './failureMessages';

type Options<Values> = {
  schema: Schema<Values>;
  initialValues: Values;
  /** Receives the values as `schema` normalizes them. A rejection becomes `failureMessage`. */
  onSubmit(values: Values): Promise<void>;
};

export function useAccountForm<Values extends Record<string, string>>(options: Options<Values>) {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const formik = useFormik<Record<string, string>>({
    initialValues: options.initialValues,
    validationSchema: options.schema,
    async onSubmit(values) {
      Keyboard.dismiss();
      try {
        await options.onSubmit(options.schema.cast(values));
      } catch (error) {
        setFailureMessage(FAILURE_MESSAGES[getFailureCode(error)]);
      }
    },
  });

  function submitForm(): void {
    if (!formik.isSubmitting) {
      setFailureMessage(null);
      void formik.submitForm();
    }
  }

  function clearErrors(): void {
    setFailureMessage(null);
    formik.resetForm({ values: formik.values, isSubmitting: formik.isSubmitting });
  }

  function getFieldProps(name: keyof Values & string) {
    return {
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.errors[name] : undefined,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
    };
  }

  return { failureMessage, isSubmitting: formik.isSubmitting, submitForm, clearErrors, getFieldProps };
}
