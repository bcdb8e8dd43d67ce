import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { logWarning } from '../../store/logWarning';
import AppModal from '../ui/AppModal';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { getGestureChange, INITIAL_VIEW, measureTouches, transformView } from './zoomView';

const ZOOM_STEP = 2;
/** A bitmap takes 4 bytes a pixel, and Android crashes when it draws one of 100 MB. */
const MAX_FULL_SIZE_PIXEL_COUNT = 13_000_000;

/** Android halves an image above 2048 pixels, which blurs small print, unless this is 'none'. */
function useResizeMethod(uri) {
  const [resizeMethod, setResizeMethod] = useState('scale');

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) =>
        setResizeMethod(width * height > MAX_FULL_SIZE_PIXEL_COUNT ? 'scale' : 'none'),
      (error) => logWarning('Reading the size of an image failed.', error),
    );
  }, [uri]);

  return resizeMethod;
}

/** A full-screen image that zooms by pinch or by button, pans by dragging, and rotates. */
export default function ImageViewer({ uri, label, onClose }) {
  const { t } = useTranslation('files');
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(INITIAL_VIEW);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const resizeMethod = useResizeMethod(uri);
  const lastTouchesRef = useRef(null);

  const changeView = (change) => setView((current) => transformView(current, change, frame));

  function handleGestureStart({ nativeEvent }) {
    lastTouchesRef.current = measureTouches(nativeEvent.touches);
  }

  function handleGestureMove({ nativeEvent }) {
    const touches = measureTouches(nativeEvent.touches);
    changeView(getGestureChange(lastTouchesRef.current, touches));
    lastTouchesRef.current = touches;
  }

  const isSideways = quarterTurnCount % 2 === 1;
  const imageStyle = {
    width: isSideways ? frame.height : frame.width,
    height: isSideways ? frame.width : frame.height,
    transform: [
      { translateX: view.x },
      { translateY: view.y },
      { scale: view.scale },
      { rotate: `${quarterTurnCount * 90}deg` },
    ],
  };

  return (
    <AppModal label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <Text variant="heading" color="onDark" numberOfLines={2}>
            {label}
          </Text>
          <IconButton onDark icon="close" label={t('viewer.close')} onPress={onClose} />
        </Row>
        <View
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handleGestureStart}
          onResponderMove={handleGestureMove}
        >
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod={resizeMethod}
            style={imageStyle}
          />
        </View>
        <Row justify="center" style={styles.bar}>
          <IconButton
            onDark
            icon="remove"
            label={t('viewer.zoomOut')}
            onPress={() => changeView({ factor: 1 / ZOOM_STEP })}
          />
          <Text variant="strong" color="onDark" align="center" style={styles.zoomLevel}>
            {`${Math.round(view.scale * 100)}%`}
          </Text>
          <IconButton
            onDark
            icon="add"
            label={t('viewer.zoomIn')}
            onPress={() => changeView({ factor: ZOOM_STEP })}
          />
          <IconButton
            onDark
            icon="refresh"
            label={t('viewer.rotate')}
            onPress={() => setQuarterTurnCount(quarterTurnCount + 1)}
          />
        </Row>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.deepNavy },
  bar: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'none',
  },
  zoomLevel: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
