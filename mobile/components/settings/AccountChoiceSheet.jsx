import { View } from 'react-native';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useUpdateAccount } from '../../hooks/useAccount';
import ChoiceRow from '../ChoiceRow';
import InlineError from '../InlineError';
import Sheet from '../Sheet';

/** Saves the chosen option in the account's `field`. It stays open when that fails. */
const AccountChoiceSheet = ({ title, field, options, selectedValue, onClose }) => {
  const update = useUpdateAccount();

  return (
    <Sheet
      title={title}
      footer={update.isError && <InlineError message={getErrorMessage(update.error)} />}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            title={label}
            isSelected={value === selectedValue}
            isDisabled={update.isPending}
            onPress={() => update.mutate({ [field]: value }, { onSuccess: onClose })}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default AccountChoiceSheet;
