import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import LegalDocument from './LegalDocument';

const DOCUMENT_NAMES = ['privacy', 'terms'];

/** Opens Privacy and Terms in a sheet, for the sign-in screen, which has no navigator. */
export default function LegalLinks({ initialDocumentName }) {
  const { t } = useTranslation('legal');
  const [openName, setOpenName] = useState(initialDocumentName);

  return (
    <Row justify="center" gap="none" wrap>
      {DOCUMENT_NAMES.map((name) => (
        <Touchable key={name} style={styles.link} onPress={() => setOpenName(name)}>
          <Text variant="captionStrong" color="onDarkMuted">
            {t(`title.${name}`)}
          </Text>
        </Touchable>
      ))}
      {openName && (
        <Sheet visible title={t(`title.${openName}`)} onClose={() => setOpenName(null)}>
          <LegalDocument name={openName} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
