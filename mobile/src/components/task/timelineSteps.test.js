import { buildTimelineSteps } from './timelineSteps';

const TASK = { postedAt: 1000, acceptedAt: 2000, submittedAt: null, endedAt: null };
const EVENTS = [
  { to: 'on_the_way', at: 3000 },
  { to: 'at_court', at: 4000 },
];

test('marks the steps before, at and after the current status', () => {
  expect(buildTimelineSteps({ ...TASK, status: 'accepted' }, []).slice(0, 3)).toEqual([
    { status: 'posted', state: 'completed', at: 1000 },
    { status: 'accepted', state: 'current', at: 2000 },
    { status: 'on_the_way', state: 'upcoming', at: null },
  ]);
});

test('every step of a completed task has its instant', () => {
  const task = { ...TASK, status: 'done', submittedAt: 5000, endedAt: 6000 };

  const instants = buildTimelineSteps(task, EVENTS).map(({ at }) => at);

  expect(instants).toEqual([1000, 2000, 3000, 4000, 5000, 6000]);
});

test('a cancelled task omits the steps that it never reached', () => {
  const steps = buildTimelineSteps({ ...TASK, status: 'cancelled', endedAt: 3000 }, []);

  expect(steps.map(({ status }) => status)).toEqual(['posted', 'accepted', 'cancelled']);
});
