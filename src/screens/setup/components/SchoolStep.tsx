import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SchoolProfileFields} from '../../../components/SchoolProfileFields';
import type {SchoolProfileInput} from '../../../models/schemas/school';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {WizardStep} from './WizardStep';

interface SchoolStepProps {
  form: UseFormReturn<SchoolProfileInput>;
  onValid: () => void;
}

export function SchoolStep({form, onValid}: SchoolStepProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const submit = (): void => void form.handleSubmit(onValid)();
  return (
    <WizardStep
      stepNumber={1}
      title={t('setup.schoolTitle')}
      onSubmit={submit}
      belowCard={
        <RowGroup>
          <ListRow
            title={t('setup.restoreTitle')}
            subtitle={t('setup.restoreSubtitle')}
            leading={<IconSquare icon="time-outline" tone="success" />}
            hasChevron
            onPress={() => navigation.navigate('Restore', {source: 'file'})}
          />
        </RowGroup>
      }>
      <SchoolProfileFields control={form.control} onSubmit={submit} />
    </WizardStep>
  );
}
