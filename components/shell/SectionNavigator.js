import Screen from '@/components/frame/Screen';
import SectionTabs from '@/components/ui/controls/SectionTabs';
import TabScenes from './TabScenes';

/** A bottom tab whose `sections`, `{id, label}`, are the routes in its folder. */
export default function SectionNavigator({ title, sections }) {
  return (
    <Screen title={title} isTab>
      <TabScenes
        names={sections.map(({ id }) => id)}
        barAbove={(current, select) => (
          <SectionTabs tabs={sections} value={current} onChange={select} />
        )}
      />
    </Screen>
  );
}
