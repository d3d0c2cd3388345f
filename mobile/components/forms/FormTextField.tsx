import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The schema's length limit. Longer text is refused with a message, never cut. */
  limit?: number;
  /** What to say when the text has the wrong form. */
  invalid?: string;
}

/** A text field of a joi-checked form, with its error in the user's language. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limit,
  invalid,
  ...input
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const explain = (rule: string): string =>
    rule === 'string.max' && limit
      ? t('account.form.tooLong', { limit })
      : (invalid ?? t('account.form.required'));
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      error={error && explain(error.type)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
