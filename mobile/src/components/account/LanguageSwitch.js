import { useTranslation } from 'react-i18next';
import { changeLanguage } from '../../i18n/language';
import SegmentedTabs from '../ui/SegmentedTabs';

// Each language is named in itself, so that it can be found from any other.
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export default function LanguageSwitch({ onDark }) {
  const { t, i18n } = useTranslation('signIn');
  return (
    <SegmentedTabs
      label={t('language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={changeLanguage}
      onDark={onDark}
    />
  );
}
