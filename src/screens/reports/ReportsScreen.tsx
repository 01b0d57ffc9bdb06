import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAdminSession} from '../../context/AdminSessionContext';
import {useDataQuery} from '../../hooks/useDataQuery';
import {useToday} from '../../hooks/useToday';
import {getDailyReport, getMonthlyReport} from '../../services/reportService';
import {getMonth} from '../../utils/calendar';
import {DailyTab} from './components/DailyTab';
import {MonthlyTab} from './components/MonthlyTab';
import {ShareStatus} from './components/ShareStatus';
import {useShareReport} from './useShareReport';

const TABS = ['daily', 'monthly'] as const;
const QUERY_OPTIONS = {keepsPreviousData: true};

type Tab = (typeof TABS)[number];

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {isUnlocked} = useAdminSession();
  const [tab, setTab] = useState<Tab>('daily');
  const [isOpenedFromMonth, setIsOpenedFromMonth] = useState(false);
  // The day does not follow midnight: an admin may still be counting that day's cash.
  const [day, setDay] = useState(today);
  const [month, setMonth] = useState(getMonth(today));

  const dailyQuery = useDataQuery(
    ['dailyReport', day],
    ({db}) => getDailyReport(db, day),
    QUERY_OPTIONS,
  );
  const monthlyQuery = useDataQuery(
    ['monthlyReport', month],
    ({db}) => getMonthlyReport(db, month),
    QUERY_OPTIONS,
  );
  const query = tab === 'daily' ? dailyQuery : monthlyQuery;
  // Placeholder data is the report of the period that was selected before.
  const currentReport = query.isSuccess && !query.isPlaceholderData ? query.data : null;
  const share = useShareReport();

  function selectTab(nextTab: Tab): void {
    setTab(nextTab);
    setIsOpenedFromMonth(false);
  }

  function openDay(selectedDay: string): void {
    setDay(selectedDay);
    setTab('daily');
    setIsOpenedFromMonth(true);
  }

  function shareReport(): void {
    if (currentReport) {
      share.run(currentReport);
    }
  }

  // The back arrow and Android's back button return to the month from which a day was opened.
  usePreventRemove(isOpenedFromMonth && isUnlocked, () => selectTab('monthly'));

  const header = (
    <ScreenHeader
      title={t('reports.title')}
      action={{
        icon: 'share-social-outline',
        label: t('reports.share'),
        isDisabled: currentReport === null || share.isPending,
        onPress: shareReport,
      }}>
      <SegmentedControl
        options={TABS.map(value => ({value, label: t(`reports.${value}.tab`)}))}
        value={tab}
        onChange={selectTab}
        isOnHeader
      />
    </ScreenHeader>
  );
  const hasShareStatus = share.isPending || share.error !== null;

  return (
    <Screen
      header={header}
      contentWidth="wide"
      footer={hasShareStatus && <ShareStatus share={share} onRetry={shareReport} />}>
      {tab === 'daily' && (
        <DailyTab query={dailyQuery} day={day} today={today} onChangeDay={setDay} />
      )}
      {/* Stays mounted behind a day that it opened, to keep its scroll position. */}
      {(tab === 'monthly' || isOpenedFromMonth) && (
        <View style={tab === 'monthly' ? styles.visible : styles.hidden}>
          <MonthlyTab
            query={monthlyQuery}
            month={month}
            today={today}
            onChangeMonth={setMonth}
            onOpenDay={openDay}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
