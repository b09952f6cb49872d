import Notice from '@/components/ui/feedback/Notice';
import AnswersBlock from './AnswersBlock';
import AskBlock from './AskBlock';
import BarsBlock from './BarsBlock';
import ChecksBlock from './ChecksBlock';
import DotsBlock from './DotsBlock';
import FactsBlock from './FactsBlock';
import GroupsBlock from './GroupsBlock';
import LinksBlock from './LinksBlock';
import MajorsBlock from './MajorsBlock';
import MetersBlock from './MetersBlock';
import NearbyBlock from './NearbyBlock';
import Opening from './Opening';
import RangesBlock from './RangesBlock';
import RingsBlock from './RingsBlock';
import SharesBlock from './SharesBlock';
import SplitBlock from './SplitBlock';
import StickerBlock from './StickerBlock';
import TeamsBlock from './TeamsBlock';
import TilesBlock from './TilesBlock';
import TrendBlock from './TrendBlock';

// Wrapped, so that a block's code is first run when one is drawn.
const DRAWINGS = {
  answers: (props) => <AnswersBlock {...props} />,
  ask: (props) => <AskBlock {...props} />,
  bars: (props) => <BarsBlock {...props} />,
  checks: (props) => <ChecksBlock {...props} />,
  dots: (props) => <DotsBlock {...props} />,
  facts: (props) => <FactsBlock {...props} />,
  groups: (props) => <GroupsBlock {...props} />,
  links: (props) => <LinksBlock {...props} />,
  majors: (props) => <MajorsBlock {...props} />,
  meters: (props) => <MetersBlock {...props} />,
  nearby: (props) => <NearbyBlock {...props} />,
  note: ({ text }) => <Notice>{text}</Notice>,
  passage: (props) => <Opening {...props} isLater />,
  ranges: (props) => <RangesBlock {...props} />,
  rings: (props) => <RingsBlock {...props} />,
  shares: (props) => <SharesBlock {...props} />,
  split: (props) => <SplitBlock {...props} />,
  sticker: (props) => <StickerBlock {...props} />,
  teams: (props) => <TeamsBlock {...props} />,
  tiles: (props) => <TilesBlock {...props} />,
  trend: (props) => <TrendBlock {...props} />,
};

/** Draws a block from core/profile/sections. */
export default function Block({ type, ...props }) {
  return DRAWINGS[type](props);
}
