import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import CameraCapture from '@/components/shared/camera/CameraCapture';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Dock from '@/components/ui/layout/Dock';
import { READABLE_WIDTH, SPACE, TARGET } from '@/constants/Layout';
import { confirmSaved } from '@/lib/device/screen/confirmSaved';
import {
  changeDraft,
  choosePlace,
  draftProblem,
  selectDraft,
} from '@/stores/actions/composer';
import { useRecords } from '@/stores/records';
import ComposerActions from './ComposerActions';
import ComposerField from './ComposerField';
import PlaceChips from './PlaceChips';
import { usePhotoCapture } from './usePhotoCapture';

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
 * the camera, and the buttons that save. They keep their places in every mode.
 */
export default function Composer({ visit, onAdded }) {
  const { colors } = useTheme();
  const draft = useRecords((state) => selectDraft(state, visit.id));
  const field = useRef(null);
  const problem = draftProblem(draft);
  const change = (fields) => changeDraft(visit.id, fields);

  async function onSave(saving, words) {
    if (!(await saving)) return;
    confirmSaved(words);
    onAdded();
  }

  function begin(fields) {
    change(fields);
    // After a sheet that was open has handed the focus back.
    requestAnimationFrame(() => field.current?.focus());
  }

  const photos = usePhotoCapture(visit.id, onSave);
  useComposeLink({
    photo: () => photos.setIsCameraOpen(true),
    note: () => begin(draft.caption ? {} : { mode: 'note' }),
  });

  const prompt = photos.isSavingOne
    ? 'Saving photo…'
    : draft.mode === 'impression' && 'Your impression';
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
        {prompt ? (
          <View role="status" style={styles.prompt}>
            <Text variant="labelMedium">{prompt}</Text>
          </View>
        ) : (
          <PlaceChips
            value={draft.mode === 'note' ? draft.place : null}
            onChange={(place) => choosePlace(visit.id, place)}
          />
        )}
        <View style={styles.writing}>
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
  prompt: { minHeight: TARGET, justifyContent: 'center' },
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
