import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import Card from './Card';
import Row from './Row';
import Stack from './Stack';

function Line({ width, style }) {
  return <View style={[styles.line, { width }, style]} />;
}

function InlineShape({ height }) {
  return (
    <Row style={{ height }}>
      <View style={styles.tile} />
      <Stack gap="sm" fill>
        <Line width="75%" />
        <Line width="45%" />
      </Stack>
    </Row>
  );
}

function RowShape({ height = 78 }) {
  return (
    <Card style={[styles.centered, { height }]}>
      <InlineShape />
    </Card>
  );
}

function CardShape() {
  return (
    <Card style={styles.card}>
      <InlineShape />
      <Line width="85%" />
      <Line width="60%" />
      <Line width={88} style={styles.title} />
    </Card>
  );
}

function HeroShape({ height = 111 }) {
  return (
    <Stack style={[styles.hero, styles.centered, { height }]}>
      <Line width="30%" style={styles.onDark} />
      <Line width="60%" style={[styles.title, styles.onDark]} />
      <Line width="45%" style={styles.onDark} />
    </Stack>
  );
}

function FormShape() {
  return (
    <Card>
      <Line width="35%" />
      <Line style={styles.control} />
      <Line width="45%" />
      <Line style={styles.control} />
    </Card>
  );
}

function ThreadShape() {
  return (
    <Stack>
      <Line width="65%" style={styles.control} />
      <Line width="50%" style={[styles.control, styles.outgoing]} />
    </Stack>
  );
}

/** `inline` goes inside a card. `detail` is a screen that starts with a hero card. */
const PARTS_BY_SHAPE = {
  rows: [RowShape, RowShape, RowShape],
  cards: [CardShape, CardShape],
  inline: [InlineShape],
  hero: [HeroShape],
  detail: [HeroShape, CardShape, CardShape],
  form: [FormShape, FormShape],
  thread: [ThreadShape, ThreadShape],
};

/** `count` limits the number of parts. `height` applies to a row, an inline row and a hero card. */
export default function Skeleton({ shape = 'rows', count, height }) {
  const { t } = useTranslation('ui');
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {PARTS_BY_SHAPE[shape].slice(0, count).map((Part, index) => (
        <Part key={index} height={height} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  card: { gap: spacing.lg },
  hero: { paddingHorizontal: spacing.xl, borderRadius: radii.hero, backgroundColor: colors.navy },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.border },
  line: { height: 12, borderRadius: radii.control, backgroundColor: colors.border },
  title: { height: 22 },
  control: { height: sizes.control },
  onDark: { backgroundColor: colors.onDarkSurface },
  outgoing: { alignSelf: 'flex-end' },
});
