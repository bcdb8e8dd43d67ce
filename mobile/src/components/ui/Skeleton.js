import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import Card from './Card';
import Row from './Row';
import Stack from './Stack';

export default function Skeleton({ count = 3, height = 96 }) {
  const { t } = useTranslation('ui');
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <Row>
            <View style={styles.tile} />
            <Stack gap="sm" fill>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', overflow: 'hidden' },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.border },
  line: { width: '75%', height: 12, borderRadius: radii.small, backgroundColor: colors.border },
  shortLine: { width: '45%' },
});
