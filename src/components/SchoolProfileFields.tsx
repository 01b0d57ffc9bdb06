import type {ReactElement} from 'react';
import {Controller, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LOGO_IMAGE_REQUEST} from '../models/images';
import type {SchoolProfileInput} from '../models/schemas/school';
import {FormField} from './FormField';
import {ImageField} from './ImageField';

interface SchoolProfileFieldsProps {
  control: Control<SchoolProfileInput>;
  storedLogoUri?: string | null;
  onSubmit: () => void;
}

export function SchoolProfileFields({
  control,
  storedLogoUri,
  onSubmit,
}: SchoolProfileFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="logo"
        render={({field: {value, onChange}}) => (
          <ImageField
            value={value}
            onChange={onChange}
            storedUri={storedLogoUri}
            request={LOGO_IMAGE_REQUEST}
            addLabel={t('setup.addLogo')}
            changeLabel={t('setup.changeLogo')}
            hint={t('setup.logoHint')}
            resizeMode="contain"
          />
        )}
      />
      <FormField
        control={control}
        name="name"
        label={t('setup.schoolName')}
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
