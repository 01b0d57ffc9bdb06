/** Lengths are millimetres on an A4 page. */
import type {SalesTotals} from '../../models/reports';
import {A4} from '../pdfDocument';
import {PRINT_COLORS} from '../printColors';
import {renderElement, renderText} from '../svg';

export const MARGIN = 15;
export const CONTENT_WIDTH = A4.viewWidth - 2 * MARGIN;
const COLUMN_GAP = 8;
export const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
export const SECOND_COLUMN_X = MARGIN + COLUMN_WIDTH + COLUMN_GAP;

/** An hour of a daily report, or a day of a monthly report. */
export interface ReportInterval extends SalesTotals {
  label: string;
  axisLabel: string;
}

export function renderRule(y: number, width: number): string {
  return renderElement('path', {
    d: `M0 ${y}h${width}`,
    stroke: PRINT_COLORS.rule,
    'stroke-width': 0.2,
  });
}

/** Occupies the line above y = 0, so that a section's content starts at its origin. */
export function renderSectionTitle(text: string): string {
  return renderText({text, x: 0, y: -2.5, fontSize: 3.9, color: PRINT_COLORS.text, isBold: true});
}
