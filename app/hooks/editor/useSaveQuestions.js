import { useTranslation } from 'react-i18next';
import { isMove } from '../../../rules/notices';
import { describeReach } from '../../services/api/broadcasts';
import { doubtsAbout } from '../../utils/eventForm/doubts';
import { useConfirm } from '../common/useConfirm';

/** What the editor asks before a save that is hard to take back. */
export function useSaveQuestions() {
  const { t } = useTranslation('editor');
  const confirm = useConfirm();

  async function maySave(body, stored) {
    const moves = Boolean(stored) && isMove(stored, body);
    const doubts = [...doubtsAbout(body, stored), ...(moves ? ['move'] : [])];
    if (doubts.length === 0) return true;
    const texts = doubts.map(doubt => t(`doubts.${doubt}.body`));
    if (moves) texts.push(await describeReach(stored.id, { about: 'change' }));
    const isLive = stored?.status === 'published';
    return confirm({
      title: t(`doubts.${doubts[0]}.title`),
      body: texts.join('\n\n'),
      action: t(isLive ? 'saveAnyway' : 'publishAnyway'),
    });
  }

  async function mayCancel({ id }) {
    const question = t('cancel.question', { returnObjects: true });
    const reach = await describeReach(id, { about: 'cancellation' });
    return confirm({ ...question, body: `${question.body}\n\n${reach}` });
  }

  return { maySave, mayCancel };
}
