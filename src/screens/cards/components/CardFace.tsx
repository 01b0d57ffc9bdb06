import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {Rect, Text} from 'react-native-svg';
import {
  CARD,
  CARD_HEADER_HEIGHT,
  CARD_LOGO,
  CARD_LOGO_TILE,
  CARD_QR_CODE,
  layOutCardBody,
  layOutCardHeader,
} from '../../../documents/cardLayout';
import {PRINT_COLORS} from '../../../documents/printColors';
import {QR_ERROR_CORRECTION_LEVEL} from '../../../documents/qrCode';
import {useImageUri} from '../../../hooks/useImageUri';
import type {StudentCard} from '../../../models/cards';
import type {School} from '../../../models/entities';

/** Android has no such family and falls back to Roboto, as it does in the PDF. */
const FONT_FAMILY = 'Helvetica';

interface CardFaceProps {
  card: StudentCard;
  school: School;
  width: number;
}

/** Draws the layout that the PDF prints, scaled from millimetres to `width`. */
export function CardFace({card, school, width}: CardFaceProps): ReactElement {
  const {t} = useTranslation();
  const logoUri = useImageUri(school.logoPath);
  const scale = width / CARD.width;
  const transform = `scale(${scale})`;
  const textLines = [
    ...layOutCardHeader({schoolName: school.name, hasLogo: logoUri !== null}, t),
    ...layOutCardBody(card.student, t),
  ];
  const getSquareStyle = ({x, y, size}: typeof CARD_LOGO) => [
    styles.overlay,
    {left: x * scale, top: y * scale, width: size * scale, height: size * scale},
  ];

  return (
    <View accessible role="img" aria-label={t('cards.preview', {name: card.student.name})}>
      <Svg width={width} height={CARD.height * scale}>
        <Rect {...CARD} transform={transform} fill={PRINT_COLORS.paper} />
        <Rect
          width={CARD.width}
          height={CARD_HEADER_HEIGHT}
          transform={transform}
          fill={PRINT_COLORS.primary}
        />
        {logoUri !== null && (
          <Rect {...CARD_LOGO_TILE} transform={transform} fill={PRINT_COLORS.paper} />
        )}
        {textLines.map(({text, x, y, fontSize, color}, index) => (
          <Text
            key={index}
            x={x * scale}
            y={y * scale}
            fill={color}
            fontFamily={FONT_FAMILY}
            fontSize={fontSize * scale}
            fontWeight="bold">
            {text}
          </Text>
        ))}
      </Svg>
      {logoUri !== null && (
        <Image source={{uri: logoUri}} resizeMode="contain" style={getSquareStyle(CARD_LOGO)} />
      )}
      <View style={getSquareStyle(CARD_QR_CODE)}>
        <QRCode
          value={card.payload}
          size={CARD_QR_CODE.size * scale}
          ecl={QR_ERROR_CORRECTION_LEVEL}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute'},
});
