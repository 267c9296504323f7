import { useTranslation } from 'react-i18next';
import { Row, Sheet } from '../common';

const ICONS = { csv: 'grid-outline', txt: 'document-text-outline' };

export default function ExportSheet({ list, onClose }) {
  const { t } = useTranslation('guests');
  return (
    <Sheet title={t('export.title', { count: list.total })} onClose={onClose}>
      {Object.entries(ICONS).map(([format, icon]) => (
        <Row
          key={format}
          icon={icon}
          title={t(`export.${format}.title`)}
          detail={t(`export.${format}.detail`)}
          onPress={() => {
            onClose();
            list.download.mutate(format);
          }}
        />
      ))}
    </Sheet>
  );
}
