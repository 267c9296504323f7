import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { may } from '../../../rules/roles';
import { useErrorReveal } from '../../hooks/editor/useErrorReveal';
import { EditingContext, useEventForm } from '../../hooks/editor/useEventForm';
import { useEventSave } from '../../hooks/editor/useEventSave';
import { Button, Screen } from '../common';
import { DeleteDraft } from '../ManageEvent';
import SaveBar from './SaveBar';
import Sections from './Sections';

/** Edits `event` as it was when this opened, or makes a new one. */
export default function EventForm({ event }) {
  const { t } = useTranslation('editor');
  const { form, editing, upload } = useEventForm(event);
  const saving = useEventSave(form, event);
  const { scroll, content, reveal } = useErrorReveal(saving.failure);
  const context = useMemo(() => ({ ...editing, reveal }), [editing, reveal]);
  const mayEnd = may(event?.role, 'cancelEvent');

  return (
    <EditingContext.Provider value={context}>
      <Screen
        scrollRef={scroll}
        footer={
          <SaveBar
            saving={saving}
            errors={form.errors}
            isWaiting={upload.isPending}
          />
        }
      >
        <View ref={content} collapsable={false} className="gap-4">
          <Sections
            values={form.values}
            upload={upload}
            isFeatured={event?.featured}
          />
          {mayEnd && saving.status === 'draft' && (
            <DeleteDraft event={event} onDeleted={saving.allowLeaving} />
          )}
          {mayEnd && saving.status === 'published' && (
            <Button
              small
              look="danger"
              label={t('cancel.button')}
              busy={saving.savingAs === 'cancelled'}
              onPress={() => saving.saveAs('cancelled')}
            />
          )}
        </View>
      </Screen>
    </EditingContext.Provider>
  );
}
