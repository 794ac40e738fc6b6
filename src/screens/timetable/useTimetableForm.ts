import { useFormik } from 'formik';
import {
  buildInitialValues,
  convertToTimetable,
  type TimetableValues,
} from '../../features/times/timetableForm';
import { agiaryTimesSchema, timetableSchema } from '../../features/times/timetableSchema';
import { collectSchemaErrors } from '../../features/validation/schemaErrors';
import { useToday } from '../../hooks/useClock';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

export type TimetableForm = ReturnType<typeof useTimetableForm>;

export function useTimetableForm() {
  const settings = { city: useSetting('city'), timetable: useSetting('timetable') };
  const updateSettings = useUpdateSettings();
  const formik = useFormik<TimetableValues>({
    initialValues: buildInitialValues(settings, useToday()),
    validate: values =>
      collectSchemaErrors(agiaryTimesSchema.nullable(), convertToTimetable(values, settings).agiaryTimes),
    onSubmit: values => updateSettings({ timetable: convertToTimetable(values, settings) }),
  });
  const timetable = convertToTimetable(formik.values, settings);
  return {
    values: formik.values,
    errors: formik.errors,
    hasChanges: formik.dirty,
    isSaving: formik.isSubmitting,
    /** Null while a field is invalid. */
    timetable: timetableSchema.isValidSync(timetable) ? timetable : null,
    editValues: (change: Partial<TimetableValues>) => void formik.setValues({ ...formik.values, ...change }),
    /** Resolves to whether the timetable was stored. */
    saveTimetable: async () => (await formik.submitForm()) === true,
  };
}
