import { setOf } from './vocabulary.js';

/** Tells a name from a motto when nothing else on the card does. No name needs to be here. */
export const GIVEN_NAMES = setOf(`
  aaron abigail adam adrian aisha alan albert alejandro alex alexander alexandra
  alexis ali alice alicia alison allison alyssa amanda amber amy ana andre
  andrea andrew angela ann anna anne anthony antonio ashley austin barbara ben
  benjamin beth bill bob brad brandon brenda brett brian brianna brittany brooke
  bryan caitlin caleb cameron carl carla carlos carmen carol caroline carolyn
  casey catherine chad charles charlotte chelsea chloe chris christian christina
  christine christopher claire cody colin connor courtney craig crystal cynthia
  dan dana daniel danielle darius david deborah denise dennis derek diana diane
  diego donald donna douglas dylan edward elena elizabeth ellen emily emma eric
  erica erin ethan evan fatima frank gabriel gabriela gary george grace greg
  gregory hannah heather helen henry holly ian isaac isabel jack jacob
  jacqueline jake jamal james jamie jane janet jared jasmine jason javier jeff
  jeffrey jen jenna jennifer jeremy jesse jessica jill jim joe joel john jon
  jonathan jordan jorge jose joseph josh joshua juan julia julie justin karen
  kate katherine kathleen kathryn katie kayla keith kelly kelsey kenneth kevin
  kim kimberly kristen kristin kyle laura lauren leah linda lindsay lindsey lisa
  logan lori luis luke madison malik marcus margaret maria mark martha mary matt
  matthew maya megan meghan melanie melissa michael michelle miguel mike
  mohammed molly monica morgan nancy natalie nathan nicholas nick nicole noah
  olivia omar pamela patricia patrick paul peter philip priya rachel raymond
  rebecca renee richard rob robert ronald rosa ruth ryan sam samantha samuel
  sandra sara sarah scott sean shannon sharon sofia sophia stephanie stephen
  steve steven susan sydney tara taylor teresa terrence thomas tiffany tim
  timothy todd tom tony tracy travis trevor tyler valerie vanessa victor
  victoria vincent wei wendy william zach zachary
`);
