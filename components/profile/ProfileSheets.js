import { createContext, useContext, useMemo, useState } from 'react';
import AboutMeSheet from '@/components/shared/aboutMe/AboutMeSheet';
import FigureSheet from '@/components/shared/college/FigureSheet';

const SheetsContext = createContext(null);

/** `explain(figure)` and `askAboutMe()`, for anything inside a profile. */
export const useProfileSheets = () => useContext(SheetsContext);

export default function ProfileSheets({ children }) {
  const [figure, setFigure] = useState(null);
  const [isAsking, setIsAsking] = useState(false);
  const sheets = useMemo(
    () => ({ explain: setFigure, askAboutMe: () => setIsAsking(true) }),
    []
  );
  return (
    <SheetsContext value={sheets}>
      {children}
      <FigureSheet figure={figure} onClose={() => setFigure(null)} />
      <AboutMeSheet visible={isAsking} onClose={() => setIsAsking(false)} />
    </SheetsContext>
  );
}
