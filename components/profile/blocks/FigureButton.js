import Tappable from '@/components/ui/controls/Tappable';
import { standingInWords } from '@/core/profile/figures';
import { useProfileSheets } from '../ProfileSheets';

/** Makes a figure open its explanation. Its label is the text equivalent of whatever is drawn inside. */
export default function FigureButton({ figure, ...props }) {
  const { explain } = useProfileSheets();
  const { label, text, qualifier, median, isOwn, own } = figure;
  const spoken = [
    `${label}: ${text}`,
    qualifier,
    isOwn && 'Yours',
    own?.text,
    median && standingInWords(median),
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join('. ')}
      accessibilityHint="Explains this figure"
      onPress={() => explain(figure)}
      {...props}
    />
  );
}
