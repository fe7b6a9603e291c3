import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnection';
import ListRow from '../ListRow';
import AccountChoiceSheet from './AccountChoiceSheet';

/** Shows the account's `field`, and opens a sheet with its possible `values`. */
const AccountChoiceRow = ({ icon, field, values }) => {
  const { t } = useTranslation('settings', { keyPrefix: field });
  const selectedValue = useAccount()?.[field];
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={t('title')}
        value={selectedValue && t(selectedValue, { context: 'short' })}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AccountChoiceSheet
          title={t('title')}
          field={field}
          options={values.map((value) => ({ value, label: t(value) }))}
          selectedValue={selectedValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default AccountChoiceRow;
