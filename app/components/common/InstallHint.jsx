import { useTranslation } from 'react-i18next';
import Banner from './Banner';

/** On an iPhone, the browser and the Home Screen app have separate storage. */
export default function InstallHint() {
  const { t } = useTranslation('scanner');
  // Only Apple's browsers have this flag, and on a Mac there is no touch.
  const { standalone, maxTouchPoints } = globalThis.navigator ?? {};
  if (standalone !== false || !maxTouchPoints) return null;
  return <Banner tone="neutral" icon="share-outline" text={t('installHint')} />;
}
