import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackupStatusBanner} from '../../components/BackupStatusBanner';
import {BarChartCard} from '../../components/BarChartCard';
import {CardsSkeleton} from '../../components/CardsSkeleton';
import {Columns} from '../../components/Columns';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {useDataQuery} from '../../hooks/useDataQuery';
import {useHourlyBars} from '../../hooks/useHourlyBars';
import {useLayout} from '../../hooks/useLayout';
import {useToday} from '../../hooks/useToday';
import type {DashboardSummary} from '../../models/reports';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {getDashboardSummary} from '../../services/dashboardService';
import {AreaGrid} from './components/AreaGrid';
import {CountTiles} from './components/CountTiles';
import {DashboardHeader} from './components/DashboardHeader';
import {FirstSteps} from './components/FirstSteps';
import {LowStockSection} from './components/LowStockSection';

function DashboardContent({summary}: {summary: DashboardSummary}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {isTablet, isWide, hasTwoColumns} = useLayout();
  const bars = useHourlyBars(summary.hours);
  const chart = isTablet && summary.saleCount > 0 && (
    <BarChartCard title={t('dashboard.salesByHour')} bars={bars} />
  );
  const firstSteps = <FirstSteps progress={summary.firstSteps} />;
  return (
    <ScrollBody>
      {!isWide && chart}
      <Columns
        first={
          <>
            <CountTiles summary={summary} />
            {!hasTwoColumns && firstSteps}
            <BackupStatusBanner onPress={() => navigation.navigate('Backup')} />
            <AreaGrid />
            {isWide && chart}
          </>
        }
        second={
          <>
            {hasTwoColumns && firstSteps}
            <LowStockSection products={summary.lowStockProducts} />
          </>
        }
      />
    </ScrollBody>
  );
}

export function DashboardScreen(): ReactElement {
  const today = useToday();
  const query = useDataQuery(['dashboard', today], ({db}) => getDashboardSummary(db, today));
  return (
    <Screen header={<DashboardHeader today={today} summary={query.data} />} contentWidth="wide">
      <QueryContent query={query} skeleton={<CardsSkeleton />}>
        {summary => <DashboardContent summary={summary} />}
      </QueryContent>
    </Screen>
  );
}
