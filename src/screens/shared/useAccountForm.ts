import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';
import { formatValidationMessage } from '../../features/validation/validationText';
import { useTranslator } from '../../i18n/useTranslator';
import { getFailureCode, type FailureCode } from '../../services/account';

type Options<Values> = {
  schema: Schema<Values>;
  initialValues: Values;
  /** Receives the values as `schema` normalizes them. A rejection becomes `failureMessage`. */
  onSubmit(values: Values): Promise<void>;
};

export function useAccountForm<Values extends Record<string, string>>(options: Options<Values>) {
  const t = useTranslator();
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);
  const formik = useFormik<Record<string, string>>({
    initialValues: options.initialValues,
    validationSchema: options.schema,
    async onSubmit(values) {
      Keyboard.dismiss();
      try {
        await options.onSubmit(options.schema.cast(values));
      } catch (error) {
        setFailureCode(getFailureCode(error));
      }
    },
  });

  function submitForm(): void {
    if (!formik.isSubmitting) {
      setFailureCode(null);
      void formik.submitForm();
    }
  }

  function clearErrors(): void {
    setFailureCode(null);
    formik.resetForm({ values: formik.values, isSubmitting: formik.isSubmitting });
  }

  function getFieldProps(name: keyof Values & string) {
    const message = formik.submitCount > 0 ? formik.errors[name] : undefined;
    return {
      value: formik.values[name],
      error: message && formatValidationMessage(message, t),
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
    };
  }

  const failureMessage = failureCode && t(`account.failures.${failureCode}`);
  return { failureMessage, isSubmitting: formik.isSubmitting, submitForm, clearErrors, getFieldProps };
}
