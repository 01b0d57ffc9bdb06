import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import packageJson from '../../../../package.json';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';

export function AboutSection(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <RowGroup>
        <ListRow
          title={t('common.appName')}
          subtitle={t('settings.version', {version: packageJson.version})}
          leading={<IconSquare icon="wallet" />}
        />
        <ListRow
          title={t('settings.privacyTitle')}
          subtitle={t('settings.privacyMessage')}
          leading={<IconSquare icon="phone-portrait-outline" tone="neutral" />}
        />
        <ListRow
          title={t('settings.balanceTitle')}
          subtitle={t('settings.balanceMessage')}
          leading={<IconSquare icon="storefront-outline" tone="neutral" />}
        />
      </RowGroup>
    </>
  );
}
