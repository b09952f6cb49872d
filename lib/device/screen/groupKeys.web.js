const GROUP = '[role=radiogroup], [role=tablist]';
const MEMBER = ':is([role=radio], [role=tab]):not([aria-disabled=true])';
const CHOSEN = '[aria-checked=true], [aria-selected=true]';

const MOVES = {
  ArrowRight: (index) => index + 1,
  ArrowDown: (index) => index + 1,
  ArrowLeft: (index) => index - 1,
  ArrowUp: (index) => index - 1,
  Home: () => 0,
  End: () => -1,
};

const membersOf = (group) => [...group.querySelectorAll(MEMBER)];

function leaveOneStopInEachGroup() {
  for (const members of [...document.querySelectorAll(GROUP)].map(membersOf)) {
    const stop =
      members.find((member) => member === document.activeElement) ??
      members.find((member) => member.matches(CHOSEN)) ??
      members[0];
    for (const member of members) member.tabIndex = member === stop ? 0 : -1;
  }
}

function moveWithinGroup(event) {
  const { key, target, altKey, ctrlKey, metaKey } = event;
  const group = target.matches(MEMBER) && target.closest(GROUP);
  if (!group || altKey || ctrlKey || metaKey) return;
  event.preventDefault();
  const members = membersOf(group);
  const next = members.at(MOVES[key](members.indexOf(target)) % members.length);
  next.focus();
  if (!group.dataset.menu && !next.matches(CHOSEN)) next.click();
}

function onKeyDown(event) {
  if (event.key === 'Tab') leaveOneStopInEachGroup();
  else if (event.key in MOVES) moveWithinGroup(event);
}

/**
 * Makes each radio group and row of tabs one stop for Tab, in which the arrow
 * keys choose. In a group marked `dataSet={{menu: true}}`, where choosing closes
 * it, they only move. Returns the way to stop.
 */
export function watchGroupKeys() {
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
