import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import IconTile from '../ui/IconTile';
import Touchable from '../ui/Touchable';
import ImageViewer from './ImageViewer';

/** A thumbnail that opens the viewer. */
export default function ImagePreview({ uri, label }) {
  const { t } = useTranslation('files');
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('viewer.open', { name: label })}
        onPress={() => setIsViewerOpen(true)}
        style={previewStyles.frame}
      >
        <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        <IconTile icon="expand" size={32} style={previewStyles.badge} />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer uri={uri} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

export const previewStyles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 180,
    padding: spacing.md,
    overflow: 'hidden',
    backgroundColor: tones.neutral.backgroundColor,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
