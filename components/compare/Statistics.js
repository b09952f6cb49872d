import { useState } from 'react';
import FigureSheet from '@/components/shared/college/FigureSheet';
import Section from '@/components/ui/layout/Section';
import { compareStatistics } from '@/core/compare/statistics';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';
import ComparisonTable from './ComparisonTable';

export default function Statistics({ colleges, columns }) {
  const meta = useCatalogue((state) => state.meta);
  const [aboutMe] = useAboutMe();
  const [explained, setExplained] = useState(null);

  return (
    <>
      {compareStatistics(colleges, { meta, aboutMe }).map(
        ({ id, label, rows }) => (
          <Section key={id} title={label}>
            <ComparisonTable
              label={label}
              columns={columns}
              rows={rows}
              onExplain={setExplained}
            />
          </Section>
        )
      )}
      <FigureSheet figure={explained} onClose={() => setExplained(null)} />
    </>
  );
}
