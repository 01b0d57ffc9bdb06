import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {useLayout} from '../../hooks/useLayout';
import type {CodeKind} from '../../platform/types';
import {DARK_PALETTE, FIXED_COLORS, type Tone} from '../../theme/colors';
import {CONTENT_WIDTHS, RADII, SPACING} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {IconButton} from '../IconButton';
import {ScanFrame} from './ScanFrame';

/** The outcome of the last scan. */
export interface ScanFeedback {
  tone: Tone;
  title: string;
  message?: string;
}

export interface ViewfinderProps {
  codeKinds: readonly CodeKind[];
  hint: string;
  /** Replaces `hint`, and colors the frame. */
  feedback?: ScanFeedback;
  onReadCode: (code: string) => void;
}

/** The camera library applies the torch and the front camera only after it has mounted. */
export function Viewfinder({codeKinds, hint, feedback, onReadCode}: ViewfinderProps): ReactElement {
  const {t} = useTranslation();
  const {isPhoneLandscape} = useLayout();
  const {ScannerView} = usePlatform();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isFrontCamera, setIsFrontCamera] = useState(false);

  function switchCamera(): void {
    setIsTorchOn(false);
    setIsFrontCamera(!isFrontCamera);
  }

  return (
    <>
      <ScannerView
        codeKinds={codeKinds}
        isTorchOn={isTorchOn}
        cameraFacing={isFrontCamera ? 'front' : 'back'}
        onReadCode={onReadCode}
      />
      <View style={styles.overlay}>
        <View style={styles.frameArea}>
          <ScanFrame
            color={feedback ? DARK_PALETTE.tones[feedback.tone].text : FIXED_COLORS.onFill}
            isSquare={!codeKinds.includes('barcode')}
          />
        </View>
        <View style={isPhoneLandscape ? styles.sideMessageArea : styles.messageArea}>
          {feedback ? (
            <Banner {...feedback} />
          ) : (
            <AppText variant="bodyStrong" color="onFill" align="center" style={styles.hint}>
              {hint}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-outline'}
          label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
          color="onFill"
          isDisabled={isFrontCamera}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.control, isTorchOn && styles.activeControl]}
        />
        <IconButton
          icon="camera-reverse-outline"
          label={t('scanner.switchCamera')}
          color="onFill"
          onPress={switchCamera}
          style={styles.control}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  frameArea: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  messageArea: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.form,
    minHeight: 64,
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
  sideMessageArea: {position: 'absolute', left: SPACING.lg, bottom: SPACING.lg, width: '30%'},
  hint: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: FIXED_COLORS.backdrop,
  },
  controls: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  control: {
    borderWidth: 1,
    borderColor: FIXED_COLORS.headerControl,
    backgroundColor: FIXED_COLORS.backdrop,
  },
  activeControl: {backgroundColor: FIXED_COLORS.primaryFill},
});
