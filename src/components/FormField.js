import { useController } from 'react-hook-form';
import Field from './Field';

/** A `Field` that belongs to a react-hook-form. */
const FormField = ({ control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message;
  return <Field value={field.value} onChangeText={field.onChange} problem={problem} {...props} />;
};

export default FormField;
