import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { object } from 'yup';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import { closeSheet } from '../../../components/overlay/overlays';
import Sheet from '../../../components/overlay/Sheet';
import { cleanName, field } from '../../../domain';
import { renameSession } from '../sessionActions';

const resolver = yupResolver(object({ name: field.sessionName.transform(cleanName) }));

const RenameSheet = ({ session }) => {
  const dispatch = useDispatch();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: session.name },
    resolver,
  });
  const save = handleSubmit(({ name }) => {
    dispatch(renameSession(session.id, name));
    closeSheet();
  });
  return (
    <Sheet
      title="Edit name"
      edited={formState.isDirty}
      footer={<Button title="Save" onPress={save} />}
    >
      <FormField
        control={control}
        name="name"
        label="Session name"
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
};

export default RenameSheet;
