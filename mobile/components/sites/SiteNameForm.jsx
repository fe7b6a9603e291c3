import { MAX_SITE_NAME_LENGTH } from '@inglenook/domain/limits';
import { siteUpdateSchema } from '@inglenook/domain/requestSchemas';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../hooks/useEditForm';
import { useUpdateSite } from '../../hooks/useSite';
import BackHeader from '../BackHeader';
import FormField from '../FormField';
import SaveFooter from '../SaveFooter';
import Screen from '../Screen';

const SiteNameForm = ({ site }) => {
  const { t } = useTranslation('sites');
  const { mutateAsync: updateSite } = useUpdateSite();
  const { control, footerProps } = useEditForm({
    schema: siteUpdateSchema,
    defaultValues: { name: site.name },
    saveValues: ({ name }) => updateSite({ siteId: site.id, name }),
  });

  return (
    <Screen header={<BackHeader title={t('rename')} />} footer={<SaveFooter {...footerProps} />}>
      <FormField
        control={control}
        name="name"
        label={t('pairing:siteName')}
        errorText={t('pairing:siteNameInvalid', { maxLength: MAX_SITE_NAME_LENGTH })}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={footerProps.onSave}
      />
    </Screen>
  );
};

export default SiteNameForm;
