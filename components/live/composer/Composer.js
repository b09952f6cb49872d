import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import CameraCapture from '@/components/shared/camera/CameraCapture';
import IconButton from '@/components/ui/controls/IconButton';
import Dock from '@/components/ui/layout/Dock';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { useCanEdit } from '@/hooks/account/useUser';
import { confirmSaved } from '@/lib/device/screen/confirmSaved';
import {
  changeDraft,
  choosePrivate,
  draftProblem,
  selectDraft,
  selectIsPrivate,
} from '@/stores/actions/composer';
import { beginAnswer } from '@/stores/actions/questions';
import { useRecords } from '@/stores/records';
import OnlyMeButton from '../OnlyMeButton';
import ComposerActions from './ComposerActions';
import ComposerField from './ComposerField';
import ComposerPrompt from './ComposerPrompt';
import ReasonChips from './ReasonChips';
import { usePhotoCapture } from './usePhotoCapture';
import WhoWillSee from './WhoWillSee';

/** Acts once on a link's `?compose=photo|note`, as sent by the lock screen. */
function useComposeLink(actions) {
  const { compose } = useLocalSearchParams();
  const act = useEffectEvent(() => {
    if (compose === 'photo') actions.photo();
    if (compose === 'note') actions.note();
    router.setParams({ compose: undefined });
  });
  useEffect(() => {
    if (compose) act();
  }, [compose]);
}

/**
 * Three rows at the foot of a visit, above the keyboard: places, the field with
 * the camera, and the buttons that save. They keep their places in every mode,
 * so whatever comes and goes is above them.
 */
export default function Composer({ visit, onAdded }) {
  const { colors } = useTheme();
  const draft = useRecords((state) => selectDraft(state, visit.id));
  const isPrivate = useRecords((state) => selectIsPrivate(state, draft));
  const canHide = useCanEdit();
  const [lastSaved, setLastSaved] = useState(null);
  const isIdle =
    draft.mode === 'note' && !draft.place && !draft.note && !draft.question;
  const field = useRef(null);
  const problem = draftProblem(draft);
  const change = (fields) => changeDraft(visit.id, fields);

  async function onSave(saving, words) {
    setLastSaved(null);
    const saved = await saving;
    if (!saved) return;
    setLastSaved(saved);
    confirmSaved(words);
    onAdded();
  }

  function begin(fields) {
    change(fields);
    // After a sheet that was open has handed the focus back.
    requestAnimationFrame(() => field.current?.focus());
  }

  async function answer(question) {
    await beginAnswer(visit, question);
    begin({});
  }

  const photos = usePhotoCapture(visit.id, onSave);
  useComposeLink({
    photo: () => photos.setIsCameraOpen(true),
    note: () => begin(draft.caption ? {} : { mode: 'note' }),
  });

  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };

  return (
    <Dock style={[styles.dock, look]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.rows}
      >
        {isIdle && <ReasonChips noteId={lastSaved} />}
        <WhoWillSee isPrivate={isPrivate} isPhoto={draft.mode === 'caption'} />
        <ComposerPrompt
          visitId={visit.id}
          draft={draft}
          isSavingPhoto={photos.isSavingOne}
        />
        <View style={styles.writing}>
          {canHide && (
            <OnlyMeButton
              label="Only me"
              isOn={isPrivate}
              onChange={(isOn) => choosePrivate(visit.id, isOn)}
            />
          )}
          <ComposerField
            ref={field}
            draft={draft}
            error={draft[draft.mode].trim() ? problem : null}
            onChangeText={(text) => change({ [draft.mode]: text })}
          />
          <IconButton
            icon="photo-camera"
            label="Take a photo"
            tone="onFill"
            size={26}
            onPress={photos.openCamera}
            style={[styles.camera, { backgroundColor: colors.primary }]}
          />
        </View>
        <View style={styles.actions}>
          <ComposerActions
            visit={visit}
            draft={draft}
            canSave={!problem}
            onSave={onSave}
            onBegin={begin}
            onAsk={answer}
            onPickPhotos={photos.openLibrary}
          />
        </View>
      </ScrollView>
      {photos.isCameraOpen && (
        <CameraCapture
          onCapture={(uri) => photos.save([uri])}
          onClose={photos.closeCamera}
        />
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, borderTopWidth: 1 },
  rows: {
    ...READABLE_WIDTH,
    paddingHorizontal: SPACE.wide,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.gap,
  },
  writing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.gap,
  },
  camera: { width: 52, height: 52 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
