import {useState} from 'react';
import {useFormatter} from './useFormatter';

export interface Bar {
  /** Unique within a chart: an hour or a date. */
  label: string;
  axisLabel: string;
  amount: number;
}

export interface BarSelection {
  index: number;
  /** Such as `09:00 · Rp510,000`. */
  description: string;
  /** Ignores an `index` that is out of range. */
  selectBar: (index: number) => void;
}

/** Selects the tallest bar until the user selects another. `bars` must not be empty. */
export function useBarSelection(bars: readonly Bar[]): BarSelection {
  const {formatRupiah} = useFormatter();
  // A label, because indexes shift when a sale adds an earlier hour to the chart.
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedBar =
    bars.find(bar => bar.label === selectedLabel) ??
    bars.reduce((tallest, bar) => (bar.amount > tallest.amount ? bar : tallest));
  return {
    index: bars.indexOf(selectedBar),
    description: `${selectedBar.label} · ${formatRupiah(selectedBar.amount)}`,
    selectBar: index => setSelectedLabel((bars[index] ?? selectedBar).label),
  };
}
