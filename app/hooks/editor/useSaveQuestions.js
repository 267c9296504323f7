import { useTranslation } from 'react-i18next';
import { doubtsAbout } from '../../utils/eventForm/doubts';
import { useConfirm } from '../common/useConfirm';

/** What the editor asks before a save that is hard to take back. */
export function useSaveQuestions() {
  const { t } = useTranslation('editor');
  const confirm = useConfirm();
  return {
    async maySave(body, stored) {
      const doubts = doubtsAbout(body, stored);
      if (doubts.length === 0) return true;
      return confirm({
        title: t(`doubts.${doubts[0]}.title`),
        body: doubts.map(doubt => t(`doubts.${doubt}.body`)).join('\n\n'),
        action: t(
          stored?.status === 'published' ? 'saveAnyway' : 'publishAnyway',
        ),
      });
    },
    mayCancel: () => confirm(t('cancel.question', { returnObjects: true })),
  };
}
