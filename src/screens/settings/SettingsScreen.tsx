import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {useSchool} from '../../hooks/useSchool';
import {AboutSection} from './components/AboutSection';
import {DataSection} from './components/DataSection';
import {DisplaySection} from './components/DisplaySection';
import {SchoolSection} from './components/SchoolSection';
import {SecuritySection} from './components/SecuritySection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const schoolQuery = useSchool();
  return (
    <Screen header={<ScreenHeader title={t('admin.areas.settings.title')} />} contentWidth="wide">
      <QueryContent query={schoolQuery}>
        {school => (
          <ScrollBody>
            <Columns
              first={
                <>
                  <SchoolSection school={school} />
                  <DisplaySection />
                  <DataSection />
                </>
              }
              second={
                <>
                  <SecuritySection />
                  <AboutSection />
                </>
              }
            />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
