import Notice from '@/components/ui/feedback/Notice';
import AskBlock from './AskBlock';
import BarsBlock from './BarsBlock';
import ChecksBlock from './ChecksBlock';
import DotsBlock from './DotsBlock';
import FactsBlock from './FactsBlock';
import GroupsBlock from './GroupsBlock';
import LinksBlock from './LinksBlock';
import MetersBlock from './MetersBlock';
import NearbyBlock from './NearbyBlock';
import RangesBlock from './RangesBlock';
import RingsBlock from './RingsBlock';
import SharesBlock from './SharesBlock';
import SplitBlock from './SplitBlock';
import StickerBlock from './StickerBlock';
import TilesBlock from './TilesBlock';
import TrendBlock from './TrendBlock';

const NoteBlock = ({ text }) => <Notice>{text}</Notice>;

const COMPONENTS = {
  ask: AskBlock,
  bars: BarsBlock,
  checks: ChecksBlock,
  dots: DotsBlock,
  facts: FactsBlock,
  groups: GroupsBlock,
  links: LinksBlock,
  meters: MetersBlock,
  nearby: NearbyBlock,
  note: NoteBlock,
  ranges: RangesBlock,
  rings: RingsBlock,
  shares: SharesBlock,
  split: SplitBlock,
  sticker: StickerBlock,
  tiles: TilesBlock,
  trend: TrendBlock,
};

/** Draws a block from core/profile/sections. */
export default function Block({ type, ...props }) {
  const Component = COMPONENTS[type];
  return <Component {...props} />;
}
