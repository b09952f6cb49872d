/** The question whose answer comes back under Ask on a revisit. */
export const STILL_TO_LEARN = 'still_to_learn';

/** Asked after a visit. Answers are stored under these ids, so ids never change. */
export const REFLECTION_QUESTIONS = [
  {
    id: 'typical_tuesday',
    text: 'What would a typical Tuesday feel like here?',
  },
  {
    id: 'belonging',
    text: 'Could you see yourself among the students you met?',
  },
  { id: 'best_moment', text: 'Which moment will you remember in a month?' },
  { id: 'worry', text: 'What worried you, even a little?' },
  { id: STILL_TO_LEARN, text: 'What do you still need to find out?' },
];

export const questionText = (questionId) =>
  REFLECTION_QUESTIONS.find(({ id }) => id === questionId).text;
