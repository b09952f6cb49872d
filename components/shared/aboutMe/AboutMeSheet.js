import SubmitButton from '@/components/ui/forms/SubmitButton';
import Sheet from '@/components/ui/overlays/Sheet';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import { QUESTIONS } from './questions';
import { useAboutMeForm } from './useAboutMeForm';
import { ShareSwitch, WhereItGoes } from './WhoSeesIt';

const PARTS = {
  all: ['About me', ...Object.keys(QUESTIONS)],
  interests: ['What matters to me', 'majors', 'sport', 'zip'],
  needs: ['What I need', 'majors', 'sport', 'zip', 'miles', 'budget', 'sizes'],
  majors: ['My majors', 'majors'],
  sport: ['My sport', 'sport'],
  home: ['My home', 'zip'],
  distance: ['How far from home', 'zip', 'miles'],
  price: ['My family’s price', 'homeState', 'income'],
  budget: ['My family’s budget', 'budget', 'homeState', 'income'],
  scores: ['My test scores', 'scores'],
  sizes: ['College size', 'sizes'],
};

function AboutMeForm({ part = 'all', visible, onClose, onSaved }) {
  const [title, ...asked] = PARTS[part];
  const fields = asked.flatMap((name) => QUESTIONS[name].fields);
  const form = useAboutMeForm(fields, (told) => {
    onClose();
    onSaved?.(told);
  });

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form}>Save</SubmitButton>}
    >
      {part === 'all' && <WhereItGoes fields={fields} />}
      {asked.map((name) => {
        const { Question } = QUESTIONS[name];
        return <Question key={name} form={form} isAlone={asked.length === 1} />;
      })}
      {part === 'all' ? <ShareSwitch /> : <WhereItGoes fields={fields} />}
    </Sheet>
  );
}

/** Asks for one of the PARTS. Closing it keeps what was typed, and `onSaved` gets the saved fields. */
export default function AboutMeSheet(props) {
  return useHasOpened(props.visible) ? <AboutMeForm {...props} /> : null;
}
