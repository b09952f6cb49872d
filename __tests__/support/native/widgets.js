// The part of expo-widgets that the app uses, after its LiveActivityFactory.swift.
import { randomUUID } from 'node:crypto';
import { system } from './system';

const asSent = (props) => JSON.parse(JSON.stringify(props));

const handleOf = (activity) => ({
  getId: () => activity.id,
  async update(props) {
    activity.props = asSent(props);
  },
  async end(policy) {
    // By default an ended activity stays on the lock screen for hours.
    activity.state = policy === 'immediate' ? 'dismissed' : 'ended';
  },
});

export const createLiveActivity = (name, layout) => ({
  start(props, url) {
    if (!system.allowsActivities) throw new Error('Live Activities are off.');
    const activity = {
      id: randomUUID(),
      state: 'active',
      layout,
      url,
      props: asSent(props),
    };
    system.activities.push(activity);
    return handleOf(activity);
  },
  getInstances: () =>
    system.activities.filter(({ state }) => state === 'active').map(handleOf),
});
