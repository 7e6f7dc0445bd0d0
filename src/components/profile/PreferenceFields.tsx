import { getEdition } from '../../data/editions';
import { getEvent } from '../../data/events';
import { getMainEventId, THEME_SETTINGS } from '../../domain/profile';
import { useCollection } from '../../hooks/useCollection';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatEventTitle } from '../../i18n/formatText';
import { ListCard } from '../common/ListCard';
import { EventPickerSheet } from '../events/EventPickerSheet';
import { PickerField } from '../forms/PickerField';
import { SegmentedField } from '../forms/SegmentedField';
import { SwitchRow } from '../forms/SwitchRow';
import { EditionList } from '../grading/EditionList';
import { Sheet } from '../sheets/Sheet';

function DefaultEditionSheet() {
  const closeSheet = useCloseSheet();
  const editionId = useProfile((profile) => profile.defaultEditionId);
  const updateProfile = useUpdateProfile();

  return (
    <Sheet title={t('profile.defaultEdition')} subtitle={t('profile.defaultEditionHint')}>
      <EditionList
        value={editionId}
        onChange={(defaultEditionId) => updateProfile({ defaultEditionId }) && closeSheet()}
      />
    </Sheet>
  );
}

export function PreferenceFields() {
  const openSheet = useOpenSheet();
  const profile = useCollection('profile');
  const updateProfile = useUpdateProfile();

  return (
    <>
      <PickerField
        testID="main-event"
        label={t('profile.mainEvent')}
        valueText={formatEventTitle(getEvent(getMainEventId(profile)))}
        onPress={() =>
          openSheet(<EventPickerSheet onSelect={({ id }) => updateProfile({ mainEventId: id })} />)
        }
      />
      <PickerField
        testID="default-edition"
        label={t('profile.defaultEdition')}
        valueText={getEdition(profile.defaultEditionId).name}
        onPress={() => openSheet(<DefaultEditionSheet />)}
      />
      <SegmentedField
        label={t('profile.theme')}
        options={THEME_SETTINGS.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={profile.theme}
        onChange={(theme) => updateProfile({ theme })}
      />
      <ListCard>
        <SwitchRow
          testID="voice"
          title={t('profile.voice')}
          subtitle={t('profile.voiceHint')}
          value={profile.isVoiceOn}
          onChange={(isVoiceOn) => updateProfile({ isVoiceOn })}
        />
      </ListCard>
    </>
  );
}
