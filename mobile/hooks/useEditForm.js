import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * A form that fills a screen: it closes once `saveValues` resolves, keeps its values when that
 * rejects, and asks before changes are discarded.
 *
 * @returns {{ control: object, footerProps: object }} `footerProps` are for SaveFooter.
 */
export function useEditForm({ schema, defaultValues, saveValues }) {
  const navigation = useNavigation();
  const [error, setError] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitting } = formState;
  useDiscardConfirmation(isDirty && !isSubmitting);

  const handleSave = handleSubmit(async (values) => {
    setError(null);
    try {
      await saveValues(values);
      if (navigation.isFocused()) navigation.goBack();
    } catch (saveError) {
      setError(saveError);
    }
  });

  return { control, footerProps: { onSave: handleSave, isSaving: isSubmitting, error } };
}
