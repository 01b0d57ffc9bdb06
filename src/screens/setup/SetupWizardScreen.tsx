import {zodResolver} from '@hookform/resolvers/zod';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useDataStore} from '../../context/DataContext';
import {useAction} from '../../hooks/useAction';
import {newPasswordFormSchema} from '../../models/schemas/password';
import {schoolProfileSchema, type LowStockInput} from '../../models/schemas/school';
import {createSchool} from '../../services/schoolService';
import {PasswordStep} from './components/PasswordStep';
import {SchoolStep} from './components/SchoolStep';
import {ThresholdStep} from './components/ThresholdStep';

const Steps = createNativeStackNavigator<Record<'School' | 'Password' | 'Threshold', undefined>>();

/** The steps are routes, so that the system's back action returns to the previous step. */
export function SetupWizardScreen(): ReactElement {
  const {store} = useDataStore();
  const schoolForm = useForm({
    resolver: zodResolver(schoolProfileSchema),
    defaultValues: {name: '', logo: null},
  });
  const passwordForm = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: {password: '', confirmation: ''},
  });
  const finish = useAction((threshold: LowStockInput) =>
    store.initialize(async context => {
      const password = passwordForm.getValues('password');
      await createSchool(context, {...schoolForm.getValues(), password, ...threshold});
    }),
  );

  return (
    <Steps.Navigator screenOptions={{headerShown: false, animation: 'fade'}}>
      <Steps.Screen name="School">
        {({navigation}) => (
          <SchoolStep form={schoolForm} onValid={() => navigation.navigate('Password')} />
        )}
      </Steps.Screen>
      <Steps.Screen name="Password">
        {({navigation}) => (
          <PasswordStep form={passwordForm} onValid={() => navigation.navigate('Threshold')} />
        )}
      </Steps.Screen>
      <Steps.Screen name="Threshold">{() => <ThresholdStep finish={finish} />}</Steps.Screen>
    </Steps.Navigator>
  );
}
