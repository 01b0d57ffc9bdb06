/** The face of a student card, in millimetres. The PDF and the on-screen preview both draw it. */
import type {TFunction} from 'i18next';
import type {Student} from '../models/entities';
import {PRINT_COLORS} from './printColors';
import {fitText, measureText, positionBlock, type TextBlock, type TextLine} from './textLayout';

/** CR80. */
export const CARD = {width: 85.6, height: 54};
export const CARD_HEADER_HEIGHT = 12.6;
export const CARD_LOGO_TILE = {x: 3.7, y: 2.1, width: 8.4, height: 8.4, rx: 2};
export const CARD_LOGO = {x: 4.4, y: 2.8, size: 7};
/** Has at least 4 mm of blank space on each side: four modules of the shortest payload's code. */
export const CARD_QR_CODE = {x: 49.4, y: 17.3, size: 32};

const MARGIN = 3.7;
const BODY_WIDTH = CARD_QR_CODE.x - 4 - MARGIN;
const NAME_GAP = 3;
const LABEL_FONT_SIZE = 2.1;
const LABEL_HEIGHT = 2.9;
const VALUE_FONT_SIZE = 3.5;
const COLUMN_GAP = 4;
const ROW_GAP = 1.2;

export type CardHolder = Pick<Student, 'name' | 'studentNo' | 'className'>;

type FieldLabels = Record<'studentNo' | 'className', string>;

interface Field {
  label: string;
  value: TextBlock;
  /** Relative to the first field. */
  offsetX: number;
  offsetY: number;
}

function positionLabel(text: string, x: number, top: number, color: string): TextLine {
  return {text, x, y: top + LABEL_FONT_SIZE, fontSize: LABEL_FONT_SIZE, color, isBold: true};
}

export function layOutCardHeader(
  {schoolName, hasLogo}: {schoolName: string; hasLogo: boolean},
  t: TFunction,
): TextLine[] {
  const x = hasLogo ? CARD_LOGO_TILE.x + CARD_LOGO_TILE.width + 2.2 : MARGIN;
  const name = fitText(schoolName, 3.1, {width: CARD.width - MARGIN - x, height: 6.4});
  const top = (CARD_HEADER_HEIGHT - name.height - LABEL_HEIGHT) / 2;
  return [
    ...positionBlock(name, {x, top, color: PRINT_COLORS.paper, isBold: true}),
    positionLabel(t('documents.card.kind'), x, top + name.height + 0.2, PRINT_COLORS.primaryTint),
  ];
}

function createField(label: string, value: string): Field {
  const block = fitText(value, VALUE_FONT_SIZE, {width: BODY_WIDTH, height: 5.2});
  return {label, value: block, offsetX: 0, offsetY: 0};
}

function measureField(label: string, value: string): number {
  return Math.max(measureText(label, LABEL_FONT_SIZE), measureText(value, VALUE_FONT_SIZE));
}

/** Puts the class beside the number or, when they do not fit in one row, below it. */
function arrangeFields({studentNo, className}: CardHolder, labels: FieldLabels): Field[] {
  const numberField = createField(labels.studentNo, studentNo);
  if (className === null) {
    return [numberField];
  }
  const classField = createField(labels.className, className);
  const offsetX = measureField(numberField.label, studentNo) + COLUMN_GAP;
  const offset =
    offsetX + measureField(classField.label, className) <= BODY_WIDTH
      ? {offsetX}
      : {offsetY: LABEL_HEIGHT + numberField.value.height + ROW_GAP};
  return [numberField, {...classField, ...offset}];
}

/** A translation costs more than a card's layout, so a sheet translates once for all its cards. */
export function translateFieldLabels(t: TFunction): FieldLabels {
  return {studentNo: t('documents.card.studentNo'), className: t('documents.card.className')};
}

export function layOutLabeledCardBody(holder: CardHolder, labels: FieldLabels): TextLine[] {
  const name = fitText(holder.name, 4.4, {width: BODY_WIDTH, height: 14});
  const fields = arrangeFields(holder, labels);
  const fieldsHeight = Math.max(
    ...fields.map(field => field.offsetY + LABEL_HEIGHT + field.value.height),
  );
  const top = (CARD_HEADER_HEIGHT + CARD.height - name.height - NAME_GAP - fieldsHeight) / 2;
  const valueStyle = {color: PRINT_COLORS.text, isBold: true};
  return [
    ...positionBlock(name, {...valueStyle, x: MARGIN, top}),
    ...fields.flatMap(({label, value, offsetX, offsetY}) => {
      const x = MARGIN + offsetX;
      const fieldTop = top + name.height + NAME_GAP + offsetY;
      return [
        positionLabel(label, x, fieldTop, PRINT_COLORS.secondaryText),
        ...positionBlock(value, {...valueStyle, x, top: fieldTop + LABEL_HEIGHT}),
      ];
    }),
  ];
}

export function layOutCardBody(holder: CardHolder, t: TFunction): TextLine[] {
  return layOutLabeledCardBody(holder, translateFieldLabels(t));
}
