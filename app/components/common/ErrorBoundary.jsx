import { ErrorBoundary as Boundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { log } from '../../utils/log';
import Button from './Button';
import Empty from './Empty';
import Screen from './Screen';
import ShareLog from './ShareLog';

function Failure({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('retry')} onPress={resetErrorBoundary} />}>
      <Empty icon="bug-outline" title={t('bug.title')} hint={t('bug.hint')}>
        <ShareLog />
      </Empty>
    </Screen>
  );
}

/** Keeps a programming error to what it wraps, which can then start afresh. */
export default function ErrorBoundary({ children }) {
  return (
    <Boundary
      FallbackComponent={Failure}
      onError={error => log.error('A screen failed', error)}
    >
      {children}
    </Boundary>
  );
}
