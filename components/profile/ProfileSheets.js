import { createContext, useContext, useMemo, useState } from 'react';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import FigureSheet from '@/components/shared/college/FigureSheet';
import { useHasOpened } from '@/hooks/screen/useHasOpened';

const SheetsContext = createContext(null);

/** `explain(figure)` and `askAboutMe(part, onSaved?)`, for anything inside a profile. */
export const useProfileSheets = () => useContext(SheetsContext);

export default function ProfileSheets({ children }) {
  const [figure, setFigure] = useState(null);
  const [asking, setAsking] = useState(null);
  const sheets = useMemo(
    () => ({
      explain: setFigure,
      askAboutMe: (part, onSaved) =>
        setAsking({ part, onSaved, visible: true }),
    }),
    []
  );
  return (
    <SheetsContext value={sheets}>
      {children}
      {useHasOpened(figure !== null) && (
        <FigureSheet figure={figure} onClose={() => setFigure(null)} />
      )}
      {asking && (
        <AboutMeSheet
          {...asking}
          onClose={() => setAsking({ ...asking, visible: false })}
        />
      )}
    </SheetsContext>
  );
}
