import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {useAdminSession} from '../../../context/AdminSessionContext';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {CardKeySheet} from './CardKeySheet';

export function SecuritySection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {lockSession} = useAdminSession();
  const [isCardKeyOpen, setIsCardKeyOpen] = useState(false);

  function lockAndLeave(): void {
    navigation.popToTop();
    lockSession();
  }

  return (
    <>
      <SectionHeader title={t('settings.security')} />
      <RowGroup>
        <ListRow
          title={t('settings.changePassword')}
          leading={<IconSquare icon="key-outline" />}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          title={t('settings.lockNow')}
          subtitle={t('settings.lockNowSubtitle')}
          leading={<IconSquare icon="lock-closed-outline" tone="neutral" />}
          onPress={lockAndLeave}
        />
        <ListRow
          title={t('settings.cardKey.title')}
          titleColor="danger"
          subtitle={t('settings.cardKey.warningTitle')}
          leading={<IconSquare icon="qr-code-outline" tone="danger" />}
          hasChevron
          onPress={() => setIsCardKeyOpen(true)}
        />
      </RowGroup>
      {isCardKeyOpen && <CardKeySheet onClose={() => setIsCardKeyOpen(false)} />}
    </>
  );
}
