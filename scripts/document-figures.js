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

- **Similar colleges** are open colleges of the same level and type. A figure is set beside their median where at least five report it, and is "close" within 2 points for a share or 5% for an amount.
- **A gap** reads "Not reported", never 0. A rate that rests on fewer than 30 people says so.
- **About me** (home state, family income, SAT, ACT) stays on the device. It picks the tuition and net price that apply, and marks scores on the ranges. The app never predicts admission.
- **The family's price**, on the profile and in lists, is the net price for its income, or else the average. A public college reports net prices for its own state's residents only, so a family from another state sees the out-of-state sticker price, labeled as that.
- **Questions for the tour** are up to three from figures that stand out (at most two about money), then the student's most heavily weighted categories, five in all.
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
