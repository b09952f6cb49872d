import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import SectionTabs from '@/components/ui/controls/SectionTabs';
import ErrorState from '@/components/ui/feedback/ErrorState';
import LoadingState from '@/components/ui/feedback/LoadingState';
import { READABLE_WIDTH, SPACE, TARGET } from '@/constants/Layout';
import { SECTIONS } from '@/core/profile/sections';
import { useCatalogue } from '@/stores/catalogue';
import ProfileHeader from './ProfileHeader';
import ProfileSection from './ProfileSection';

const NAME_HEIGHT = 36;

function Waiting({ status, retry }) {
  const isOnDevice = useCatalogue((state) => state.hasDetails);
  // Reading from the device takes a frame, in which a spinner would only flash.
  if (status === 'loading' && isOnDevice) return null;
  return status === 'error' ? (
    <ErrorState
      title="These figures aren’t on this device yet"
      message="Connect once, and every college’s profile will work offline."
      onRetry={retry}
    />
  ) : (
    <LoadingState label="Loading the figures…" />
  );
}

/** The header scrolls away, and the tabs stay. `onNameHidden` is told whether the name is out of sight. */
export default function ProfileTabs({ college, details, onNameHidden }) {
  const [sectionId, setSectionId] = useState(SECTIONS[0].id);
  // Taking the last section apart waits until the new one has been painted.
  const lastId = useDeferredValue(sectionId);
  const [height, setHeight] = useState(0);
  const scroller = useRef(null);
  const headerHeight = useRef(0);
  const offset = useRef(0);

  function open(id) {
    setSectionId(id);
    // A section starts at its top, and the tabs stay where they were pressed.
    if (offset.current > headerHeight.current)
      scroller.current.scrollTo({ y: headerHeight.current, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        onNameHidden(offset.current > NAME_HEIGHT);
      }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <ProfileHeader
        college={college}
        onLayout={({ nativeEvent }) => {
          headerHeight.current = nativeEvent.layout.height;
        }}
      />
      <SectionTabs tabs={SECTIONS} value={sectionId} onChange={open} />
      {/* Tall enough that the tabs stay put on a short section. */}
      <View style={[styles.page, { minHeight: Math.max(0, height - TARGET) }]}>
        {details.college ? (
          [...new Set([lastId, sectionId])].map((id) => (
            <View key={id} style={id !== sectionId && styles.gone}>
              <ProfileSection sectionId={id} college={college} onOpen={open} />
            </View>
          ))
        ) : (
          <View>
            <Waiting {...details} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...READABLE_WIDTH, padding: SPACE.gutter },
  gone: { display: 'none' },
});
