import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Card} from '../../components/Card';
import {ErrorBanner} from '../../components/ErrorBanner';
import {QueryContent} from '../../components/QueryContent';
import {SchoolProfileFields} from '../../components/SchoolProfileFields';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {useShowToast} from '../../context/ToastContext';
import {useImageUri} from '../../hooks/useImageUri';
import {useSchool} from '../../hooks/useSchool';
import {useFormAction} from '../../hooks/useFormAction';
import {createImageInput} from '../../models/images';
import {schoolProfileSchema} from '../../models/schemas/school';
import type {RootScreenProps} from '../../navigation/routes';
import {updateSchoolProfile} from '../../services/schoolService';

export function SchoolProfileScreen({navigation}: RootScreenProps<'SchoolProfile'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const schoolQuery = useSchool();
  const school = schoolQuery.data;
  const logoUri = useImageUri(school?.logoPath ?? null);
  const form = useForm({
    resolver: zodResolver(schoolProfileSchema),
    values: {name: school?.name ?? '', logo: createImageInput(school?.logoPath ?? null)},
  });
  const save = useFormAction(form, async (context, input) => {
    await updateSchoolProfile(context, input);
    showToast(t('settings.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile')} />}
      footer={
        school && (
          <AppButton label={t('common.save')} isLoading={save.isPending} onPress={save.run} />
        )
      }>
      <QueryContent query={schoolQuery}>
        {() => (
          <ScrollBody>
            <Card>
              <SchoolProfileFields
                control={form.control}
                storedLogoUri={logoUri}
                onSubmit={() => save.run()}
              />
            </Card>
            <ErrorBanner error={save.error} />
          </ScrollBody>
        )}
      </QueryContent>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} isSaving={save.isPending} />
    </Screen>
  );
}
