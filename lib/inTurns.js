/** Returns a function that runs each piece of work after the one before has ended. */
export function inTurns() {
  let turn = Promise.resolve();
  return (work) => {
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  };
}
