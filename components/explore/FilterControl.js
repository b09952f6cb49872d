import Text from '@/components/ui/content/Text';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import { rangeChange, rangeOf } from '@/core/search/chosenFilters';
import { TUITION_RATES } from '@/core/search/filters';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';
import ChoiceFilter from './ChoiceFilter';
import QuestionFilter from './QuestionFilter';
import RangeFilter from './RangeFilter';

const inYear = (year) => (year ? ` in ${year}` : '');

function explainPrice({ incomeBracket, homeState, prices }) {
  const whose = incomeBracket ? 'at your family’s income' : 'on average';
  const publics = homeState
    ? 'Public colleges in other states count at their out-of-state price before aid.'
    : 'At public colleges this is for in-state or in-district students.';
  const typed =
    Object.keys(prices).length > 0 ? ' A price typed in counts instead.' : '';
  return `A year’s cost with housing, after grants, ${whose}. ${publics}${typed}`;
}

function explain(filterId, sources, aboutMe) {
  const admissions = inYear(sources?.admissions?.year);
  return {
    major: 'Colleges where someone recently graduated in it.',
    sport: 'Varsity teams only.',
    miles: 'From home, in a straight line. The drive is longer.',
    size: 'The number of undergraduates.',
    netPrice: explainPrice(aboutMe),
    tuition: `A year’s tuition and fees${inYear(sources?.prices?.year)}, before aid.`,
    acceptanceRate: 'Open admission counts as 100%.',
    testPolicy: `As reported${admissions}. Some have changed since, so check with the college.`,
    sat: `The middle score of students who enrolled${admissions}.`,
    act: `The middle score of students who enrolled${admissions}.`,
  }[filterId];
}

/** One filter that is not a flag. `onChange` takes the keys of `filters` to change. */
export default function FilterControl({ filter, filters, isAlone, onChange }) {
  const meta = useCatalogue((state) => state.meta);
  const [aboutMe] = useAboutMe();
  const note = explain(filter.id, meta?.sources, aboutMe);

  return (
    <>
      {note && (
        <Text variant="bodyMedium" tone="muted">
          {note}
        </Text>
      )}
      {filter.id === 'tuition' && (
        <ChipGroup
          label="Tuition rate"
          options={TUITION_RATES}
          value={filters.tuitionRate ?? TUITION_RATES[0].id}
          onChange={(tuitionRate) => onChange({ tuitionRate })}
        />
      )}
      {filter.kind === 'question' && (
        <QuestionFilter
          filter={filter}
          filters={filters}
          isAlone={isAlone}
          onChange={onChange}
        />
      )}
      {filter.kind === 'range' && (
        <RangeFilter
          filter={filter}
          range={rangeOf(filter, filters)}
          onChange={(range) => onChange(rangeChange(filter, range))}
        />
      )}
      {filter.kind === 'choice' && (
        <ChoiceFilter
          filter={filter}
          chosen={filters[filter.id] ?? []}
          startsOpen={isAlone}
          onChange={(chosen) => onChange({ [filter.id]: chosen })}
        />
      )}
    </>
  );
}
