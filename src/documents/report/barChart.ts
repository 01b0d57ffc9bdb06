import type {DocumentContext} from '../pdfDocument';
import {PRINT_COLORS} from '../printColors';
import {renderElement, renderGroup, renderText} from '../svg';
import {measureText} from '../textLayout';
import {CONTENT_WIDTH, renderRule, type ReportInterval} from './reportLayout';

const PLOT_TOP = 3;
const PLOT_HEIGHT = 32;
const BASELINE = PLOT_TOP + PLOT_HEIGHT;
const BAR_WIDTH_RATIO = 0.68;
/** Keeps an interval with one small sale distinguishable from an interval with none. */
const MIN_BAR_HEIGHT = 0.4;
const AXIS_TEXT = {fontSize: 2.5, color: PRINT_COLORS.secondaryText};

/** Returns the smallest even number with two significant digits that is at least `peak`. */
function getAxisMaximum(peak: number): number {
  const step = 2 * 10 ** Math.max(String(peak).length - 2, 0);
  return Math.ceil(peak / step) * step;
}

/** At least one of `intervals` has a turnover above zero. */
export function renderBarChart(
  intervals: readonly ReportInterval[],
  {formatter}: DocumentContext,
): string {
  const peak = Math.max(...intervals.map(interval => interval.turnover));
  const axisMaximum = getAxisMaximum(peak);
  const plotX = measureText(formatter.formatRupiah(axisMaximum), AXIS_TEXT.fontSize) + 2;
  const plotWidth = CONTENT_WIDTH - plotX;
  const slotWidth = plotWidth / intervals.length;

  const gridLines = [0, 0.5, 1].map(ratio => {
    const y = BASELINE - ratio * PLOT_HEIGHT;
    const text = formatter.formatRupiah(ratio * axisMaximum);
    return (
      renderRule(y, plotWidth) + renderText({...AXIS_TEXT, text, x: -2, y: y + 0.9, anchor: 'end'})
    );
  });
  const bars = intervals.map(({turnover, axisLabel}, index) => {
    const center = (index + 0.5) * slotWidth;
    const width = slotWidth * BAR_WIDTH_RATIO;
    const height =
      turnover === 0 ? 0 : Math.max((turnover / axisMaximum) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
    const fill = turnover === peak ? PRINT_COLORS.primary : PRINT_COLORS.primarySoft;
    return (
      renderElement('rect', {
        x: center - width / 2,
        y: BASELINE - height,
        width,
        height,
        rx: 0.6,
        fill,
      }) + renderText({...AXIS_TEXT, text: axisLabel, x: center, y: BASELINE + 4, anchor: 'middle'})
    );
  });
  return renderGroup(plotX, 0, [...gridLines, ...bars]);
}
