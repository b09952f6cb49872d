// Writes docs/figures.md from the definitions that the app shows.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format } from 'prettier';
import { FIGURE_GROUPS } from '../core/profile/figures/index.js';
import { describeSources } from '../server/catalogue/provenance.js';

export const FIGURES_PAGE = fileURLToPath(
  new URL('../docs/figures.md', import.meta.url)
);

const INTRODUCTION = `# Figures

Every figure on a college's profile. \`node scripts/document-figures.js\` writes this page from [the app's own definitions](../core/profile/figures/README.md). Years depend on the [files imported](catalogue.md), and tapping a figure in the app shows its own.

- **Similar colleges** are a college's [peers](catalogue.md#peers), about 25, which Overview lists as "More like this". A figure is set beside their median where at least five report it, and is "close" within 2 points for a share or 5% for an amount. Its sheet adds the median of every open college of that level and type, which also stands in where a college has under five peers.
- **The student's list** can take their place: the other loved or liked colleges of the same level, where at least two report the figure. A net price that isn't for the family's state is left out of that median.
- **A gap** reads "Not reported", never 0. Where the catalogue was imported without a file, the tab says so.
- **A rate from fewer than 30 people** is shown with its count. It comes last in a sort, passes a filter only with the colleges that lack the figure, enters no median, is not set beside one, and raises no tour question. Test scores follow the same rule, by how many sent them. Retention counts as few where Scorecard's average of several years rests on under 30, or else where another year's first-year class does.
- **About me** is [private](privacy.md#about-me). It picks the tuition and net price that apply, and marks scores on the ranges. The app never predicts admission. A new ZIP code fills in an empty home state.
- **For you**, on Overview and in Compare, answers About me: each major, the team, miles from home in a straight line, the price, and the better placed of the two scores.
- **A major is "Offered"** only if someone finished it in the latest year, and at a four-year college only with a degree. Its earnings and debt are those of its four-digit field, beside the median college's for that field and award.
- **A roster** is that of the survey's own row, which may join cross country with track, or diving with swimming. Of indoor and outdoor track, "For you" gives the larger.
- **The family's price** is the same on the profile, in lists and in Compare: the net price for its income, else the average, else the sticker price, else tuition alone. Tuition alone, or a whole program's price, comes last in a sort by price.
- **From another state**, a family sees a public college's out-of-state sticker price, since net prices count its own state's residents. Where everyone pays one tuition, or no out-of-state price is reported, it sees the net price "as a guide", which may include state grants.
- **Two sticker prices** appear, each with its year: the newest listed one on Costs, and on Net Price the average of the net price's own year.
- **Questions for the tour** are five: any that an academy, a tribal college or a branch calls for, one each about the student's major and team, then up to three figures that stand out, at most two of them about money, then the student's most heavily weighted categories. Online, certificate and graduate schools have questions of their own.

[Rules that every college's words must meet](../__tests__/support/profileRules.js) run over the whole real catalogue for an in-state, an out-of-state and an unknown family. Cover a new kind of sentence by adding a rule there.
`;

export function figuresPage() {
  const sources = describeSources({ years: {}, release: { years: {} } });
  const row = ({ label, meaning, covers, source }) => {
    const credit =
      source === 'firstGeneration'
        ? ' (through Truewise, CC BY 4.0, in the 2023–24 release)'
        : '';
    return `| ${label} | ${meaning} | ${covers} | ${sources[source].source}${credit} |`;
  };
  const tables = FIGURE_GROUPS.map(({ label, figures }) =>
    [
      `## ${label}\n`,
      '| Figure | Meaning | Covers | Source |',
      '|-|-|-|-|',
      ...figures.map(row),
    ].join('\n')
  );
  return format([INTRODUCTION, ...tables].join('\n\n'), { parser: 'markdown' });
}

if (process.argv[1] === fileURLToPath(import.meta.url))
  await writeFile(FIGURES_PAGE, await figuresPage());
