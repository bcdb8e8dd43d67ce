import { useTranslation } from 'react-i18next';

import { getRunnerProfilePath } from '../../../api/queries/paths';
import { useLiveDocument } from '../../../hooks/server/useLiveDocument';
import RemoteImage from '../../files/RemoteImage';
import Card from '../../ui/Card';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

const IMAGE_NAMES = { bar_council: ['idCard'], aadhaar: ['front', 'back'] };

export default function IdImagesCard({ verification }) {
  const { t } = useTranslation('operator');
  const { id: verificationId, kind, userId } = verification;
  const runnerProfile = useLiveDocument(kind === 'aadhaar' ? getRunnerProfilePath(userId) : null);

  const images = IMAGE_NAMES[kind].map((name, imageIndex) => ({
    name,
    file: { kind: 'idImage', verificationId, imageIndex },
  }));
  if (runnerProfile.data?.portraitFileKey)
    images.push({ name: 'portrait', file: { kind: 'portrait', userId } });

  return (
    <Card title={t('review.images')}>
      {images.map(({ name, file }) => (
        <Stack key={name} gap="xs">
          <Text variant="captionStrong">{t(`review.image.${name}`)}</Text>
          <RemoteImage file={file} label={t(`review.image.${name}`)} />
        </Stack>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('review.imagesHint')}
      </Text>
    </Card>
  );
}
