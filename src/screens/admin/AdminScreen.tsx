import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Banner} from '../../components/Banner';
import {Columns} from '../../components/Columns';
import {IconSquare} from '../../components/IconSquare';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {useAdminSession} from '../../context/AdminSessionContext';
import {ADMIN_AREAS} from '../../navigation/adminAreas';
import {useRootNavigation} from '../../navigation/useRootNavigation';

const AREAS_PER_GROUP = 4;

function AreaGroup({areas}: {areas: (typeof ADMIN_AREAS)[number][]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <RowGroup>
      {areas.map(({key, route, icon, tone}) => (
        <ListRow
          key={key}
          title={t(`admin.areas.${key}.title`)}
          subtitle={t(`admin.areas.${key}.description`)}
          leading={<IconSquare icon={icon} tone={tone} />}
          hasChevron
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowGroup>
  );
}

function SessionBanner(): ReactElement {
  const {t} = useTranslation();
  const {isUnlocked, lockSession} = useAdminSession();
  if (!isUnlocked) {
    return (
      <Banner
        tone="primary"
        icon="lock-closed"
        title={t('admin.lockedTitle')}
        message={t('admin.lockedMessage')}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="lock-open"
      title={t('admin.unlockedTitle')}
      message={t('admin.unlockedMessage')}
      trailing={
        <AppButton label={t('admin.lockNow')} variant="cash" isCompact onPress={lockSession} />
      }
    />
  );
}

export function AdminScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('common.tabs.admin')} hasBackButton={false} />}
      contentWidth="wide">
      <ScrollBody>
        <SessionBanner />
        <Columns
          first={<AreaGroup areas={ADMIN_AREAS.slice(0, AREAS_PER_GROUP)} />}
          second={<AreaGroup areas={ADMIN_AREAS.slice(AREAS_PER_GROUP)} />}
        />
      </ScrollBody>
    </Screen>
  );
}
